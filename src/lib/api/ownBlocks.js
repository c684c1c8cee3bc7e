import { useQuery } from "@tanstack/react-query";
import { api } from "./client";

/** Nights from today on that the owner blocked on a channel. They take no unit here. */
export const fetchOwnBlocks = async () => (await api.get("/own-blocks")).items;

export const useOwnBlocks = () =>
  useQuery({
    queryKey: ["ownBlocks"],
    queryFn: fetchOwnBlocks,
    meta: { topics: ["channels"] },
  });

export const markOwnBlock = (stayId) =>
  api.post(`/reservations/${stayId}/own-block`);

export const removeOwnBlock = (id) =>
  api.delete(`/own-blocks/${encodeURIComponent(id)}`);
