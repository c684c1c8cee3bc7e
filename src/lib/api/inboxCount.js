import { useQuery } from "@tanstack/react-query";
import { api } from "./client";

export function useInboxCount() {
  const { data = 0 } = useQuery({
    queryKey: ["inbox", "count"],
    queryFn: async () => (await api.get("/inbox", { limit: 1 })).total,
    meta: { topics: ["reservations", "closures", "channels", "staff"] },
  });
  return data;
}
