import { useQuery } from "@tanstack/react-query";
import { KEPT_CURRENT } from "../live/refetcher";
import { useToday } from "../today";
import { api } from "./client";

export const useRooms = () =>
  useQuery({
    queryKey: ["rooms"],
    queryFn: async () => (await api.get("/rooms")).items,
    ...KEPT_CURRENT,
  });

/** The closures that are not over yet. */
export function useClosures() {
  const today = useToday();
  return useQuery({
    queryKey: ["closures"],
    queryFn: async () => (await api.get("/closures", { from: today })).items,
    meta: { topics: ["rooms"] },
    ...KEPT_CURRENT,
  });
}

export const saveRoom = (id, details) =>
  id ? api.patch(`/rooms/${id}`, details) : api.post("/rooms", details);

export const removeRoom = (id) => api.delete(`/rooms/${id}`);

export const closeNights = (closure) => api.post("/closures", closure);

export const reopenNights = (id) => api.delete(`/closures/${id}`);
