import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { api } from "./client";

export const PREFERENCES_KEY = ["notices", "preferences"];

export const useNotices = () =>
  useInfiniteQuery({
    queryKey: ["notices", "list"],
    queryFn: ({ pageParam: cursor }) => api.get("/notices", { cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  });

export const noticesAfter = async (after, limit) =>
  (await api.get("/notices", { after, limit })).items;

export const useNoticePreferences = () =>
  useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.get("/notices/preferences"),
  });

export const saveNoticePreferences = (chosen) =>
  api.put("/notices/preferences", chosen);

/** Only the owner may ask, and only the owner is mailed. */
export const useCanMail = (isOwner) =>
  useQuery({
    queryKey: ["notices", "mail"],
    queryFn: async () => (await api.get("/notices/mail")).available,
    enabled: isOwner,
  }).data;

export const sendTestMail = () =>
  api.post("/notices/mail/test", undefined, { timeoutMs: 45_000 });
