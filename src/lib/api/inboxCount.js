import { useQuery } from "@tanstack/react-query";
import { KEPT_CURRENT } from "../live/refetcher";
import { api } from "./client";

export function useInboxCount() {
  const { data = 0 } = useQuery({
    queryKey: ["inbox", "count"],
    queryFn: async () => (await api.get("/inbox", { limit: 1 })).total,
    meta: { topics: ["reservations", "closures", "channels", "staff"] },
    ...KEPT_CURRENT,
  });
  return data;
}
