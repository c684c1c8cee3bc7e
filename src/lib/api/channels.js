import { useQuery, useQueryClient } from "@tanstack/react-query";
import { MINUTE_MS } from "../../../rules/dates.js";
import { api } from "./client";

// These calls wait for other people's servers; an early timeout would read as being offline.
export const PATIENTLY = { timeoutMs: 2 * MINUTE_MS };

// A poll that finds nothing new sends no live event, yet moves "last synced".
const KEEP_FRESH = { refetchInterval: MINUTE_MS, meta: { topics: ["rooms"] } };

export const useChannels = () =>
  useQuery({
    queryKey: ["channels", "list"],
    queryFn: async () => (await api.get("/channels")).items,
    ...KEEP_FRESH,
  });

export const useMappings = (channelId) =>
  useQuery({
    queryKey: ["channels", "mappings", channelId],
    queryFn: async () =>
      (await api.get(`/channels/${channelId}/mappings`)).items,
    ...KEEP_FRESH,
  });

/** What a calendar link holds, without saving it. Idle while `feedUrl` is missing. */
export const useLinkCheck = (code, feedUrl) =>
  useQuery({
    queryKey: ["linkCheck", code, feedUrl],
    queryFn: () => api.post("/links/check", { code, feedUrl }, PATIENTLY),
    enabled: Boolean(feedUrl),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

const WRITES = {
  saveChannel: (id, details) =>
    id
      ? api.patch(`/channels/${id}`, details, PATIENTLY)
      : api.post("/channels", details, PATIENTLY),
  removeChannel: (id) => api.delete(`/channels/${id}`),
  sync: (id) =>
    api.post(`/channels/${id}/sync?wait=true`, undefined, PATIENTLY),
  saveMapping: (channelId, id, details) =>
    id
      ? api.patch(`/mappings/${id}`, details, PATIENTLY)
      : api.post(`/channels/${channelId}/mappings`, details, PATIENTLY),
  removeMapping: (id) => api.delete(`/mappings/${id}`),
  renewExportLink: (id) => api.post(`/mappings/${id}/renew-export`),
};

/** The writes, each resolving once the channels on screen show its result. */
export function useChannelWrites() {
  const client = useQueryClient();
  const refreshing =
    (write) =>
    async (...details) => {
      const result = await write(...details);
      await client.invalidateQueries({ queryKey: ["channels"] });
      return result;
    };
  return Object.fromEntries(
    Object.entries(WRITES).map(([name, write]) => [name, refreshing(write)]),
  );
}
