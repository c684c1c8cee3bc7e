import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { api } from "./client";

export const PREFERENCES_KEY = ["notices", "preferences"];
const MAIL_KEY = ["notices", "mail"];
const SENDING_KEY = ["mailbox", "sending"];
const WHILE_MAIL_GOES = { timeoutMs: 45_000 };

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
    queryKey: MAIL_KEY,
    queryFn: async () => (await api.get("/notices/mail")).available,
    enabled: isOwner,
    meta: { topics: ["mailbox"] },
  }).data;

export const sendTestMail = () =>
  api.post("/notices/mail/test", undefined, WHILE_MAIL_GOES);

export const useSending = (isOwner = true) =>
  useQuery({
    queryKey: SENDING_KEY,
    queryFn: () => api.get("/mailbox/sending"),
    enabled: isOwner,
  });

export function useSendingWrites() {
  const client = useQueryClient();
  const refresh = () =>
    Promise.all(
      [SENDING_KEY, MAIL_KEY].map((queryKey) =>
        client.invalidateQueries({ queryKey }),
      ),
    );
  return {
    startSending: (server) =>
      api.put("/mailbox/sending", server, WHILE_MAIL_GOES).then(refresh),
    stopSending: () => api.delete("/mailbox/sending").then(refresh),
  };
}
