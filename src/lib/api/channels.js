import { useQuery, useQueryClient } from "@tanstack/react-query";
import { MINUTE_MS } from "../../../rules/dates.js";
import { useMinute } from "../propertyTime";
import { api } from "./client";

// These calls wait for other people's servers; an early timeout would read as being offline.
export const PATIENTLY = { timeoutMs: 2 * MINUTE_MS };

// A poll that finds nothing new sends no live event, yet moves "last synced". A verdict changes by the clock too.
const KEEP_FRESH = { refetchInterval: MINUTE_MS, meta: { topics: ["rooms"] } };
const VERDICT_LIFE_MS = 3 * MINUTE_MS;

const CHANNELS = {
  queryKey: ["channels", "list"],
  queryFn: async () => (await api.get("/channels")).items,
  ...KEEP_FRESH,
  // A verdict counts the channel's tasks in the Inbox.
  meta: { topics: ["rooms", "inbox"] },
};

export const useChannels = () => useQuery(CHANNELS);

export const useRemovedChannels = () =>
  useQuery({
    queryKey: ["channels", "removed"],
    queryFn: async () => (await api.get("/removed-channels")).items,
  });

/** Whether the channels on screen are too old to vouch for. It renders each minute, which keeps ages right. */
export function useHasLapsed() {
  const { dataUpdatedAt } = useQuery({
    ...CHANNELS,
    refetchOnMount: false,
    refetchInterval: false,
  });
  return useMinute() - dataUpdatedAt > VERDICT_LIFE_MS;
}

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
