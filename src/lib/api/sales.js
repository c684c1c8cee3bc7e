import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { ASSISTANT_LIMITS } from "../../../rules/assistant.js";
import { MINUTE_MS } from "../../../rules/dates.js";
import { settlementFileName } from "../../../rules/settlement.js";
import { i18n } from "../i18n";
import { api } from "./client";

const FIGURE_TOPICS = ["reservations", "rooms", "closures", "channels"];

const useFigures = (path, query) =>
  useQuery({
    queryKey: ["sales", path, query],
    queryFn: () => api.get(path, query),
    meta: { topics: FIGURE_TOPICS },
  });

export const useSettlement = (month) => useFigures("/settlement", { month });

export const useSettledStays = (month, channelId) =>
  useFigures("/settlement/stays", { month, channel: channelId ?? "direct" });

export const useStatistics = (period, date) =>
  useFigures("/statistics", { period, date });

export const exportSettlement = (month) =>
  api.download(
    "/settlement/export",
    { month, language: i18n.language },
    settlementFileName(month),
  );

// The server waits for the mail relay, and a slow relay must not look like being offline.
export const mailSettlement = (month, to) =>
  api.post(
    "/settlement/email",
    { month, to, language: i18n.language },
    { timeoutMs: MINUTE_MS },
  );

export const useDiscounts = () =>
  useQuery({
    queryKey: ["discounts"],
    queryFn: async () => (await api.get("/discounts")).items,
  });

export const createDiscount = (details) => api.post("/discounts", details);

export const updateDiscount = (id, details) =>
  api.patch(`/discounts/${id}`, details);

export const deleteDiscount = (id) => api.delete(`/discounts/${id}`);

export const useAssistantRequests = () =>
  useInfiniteQuery({
    queryKey: ["assistant"],
    queryFn: ({ pageParam }) => api.get("/assistant", { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  });

export const askAssistant = (question) =>
  api.post(
    "/assistant",
    { ...question, language: i18n.language },
    { timeoutMs: ASSISTANT_LIMITS.waitMs },
  );
