import { useQuery } from "@tanstack/react-query";
import { KEPT_CURRENT } from "../live/refetcher";
import { useToday } from "../propertyTime";
import { api, request } from "./client";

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

export const createRoom = (details) => api.post("/rooms", details);

export const updateRoom = (id, details) => api.patch(`/rooms/${id}`, details);

export const previewRemoval = (id) => api.get(`/rooms/${id}/removal`);

export const removeRoom = (id) => api.delete(`/rooms/${id}`);

/** If an earlier try has made the closure with this `id`, it becomes what the form says now. */
export async function closeNights(id, closure) {
  const body = { ...closure, id };
  const { status } = await request("POST", "/closures", { body });
  if (status !== 201) await api.put(`/closures/${id}`, closure);
}

export const reopenNights = (id) => api.delete(`/closures/${id}`);
