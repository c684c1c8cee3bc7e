import { useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "./client";

export const useLayouts = (channelId) =>
  useQuery({
    queryKey: ["layouts", channelId],
    queryFn: async () => (await api.get("/layouts", { channelId })).items,
  });

export function useRemoveLayout() {
  const client = useQueryClient();
  return async (id) => {
    await api.delete(`/layouts/${id}`);
    await client.invalidateQueries({ queryKey: ["layouts"] });
  };
}
