import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { isEqual, omit } from "es-toolkit";
import { useMemo } from "react";
import { KEPT_CURRENT } from "../live/refetcher";
import { detailKey, snapshotOptions } from "../offline/snapshotCache";
import { useSession } from "../account/session";
import { api } from "./client";
import { fetchInputs, fetchStay } from "./stayRecord";

const PAGE_SIZE = 100;
const NO_DISCOUNTS = [];
const HOLD_TOPICS = ["reservations", "rooms", "closures", "doubts"];

/** With `isWanted`, which must keep its identity, `data` has only those stays, and changes only with them. */
export function useSnapshot(isWanted) {
  const select = useMemo(
    () =>
      isWanted &&
      ((snapshot) => ({ ...snapshot, items: snapshot.items.filter(isWanted) })),
    [isWanted],
  );
  return useQuery({ ...snapshotOptions, select });
}

export const useStayPages = (query, enabled) =>
  useInfiniteQuery({
    queryKey: ["reservations", "list", query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(
        "/reservations",
        { ...query, cursor, limit: PAGE_SIZE },
        { signal },
      ),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    meta: { topics: ["rooms"] },
    enabled,
  });

export const useStayRecord = (id, enabled) =>
  useQuery({
    queryKey: detailKey(id),
    queryFn: () => fetchStay(id),
    meta: { topics: ["rooms"] },
    enabled,
  });

/** Raw messages are cached only while they are on screen. */
export const useStayInputs = (id) =>
  useQuery({
    queryKey: ["reservations", "inputs", id],
    queryFn: () => fetchInputs(id),
    gcTime: 0,
  });

export const useCalendarReply = (range, enabled) =>
  useQuery({
    queryKey: ["calendar", range],
    queryFn: ({ signal }) => api.get("/calendar", range, { signal }),
    meta: { topics: HOLD_TOPICS },
    enabled,
  });

/** The nights that open questions hold, from today on. */
export const useDoubts = () =>
  useQuery({
    queryKey: ["doubts"],
    queryFn: async () => (await api.get("/doubts")).items,
    // Stays change doubts too: a doubt leaves out the nights of a stay that it may be about.
    meta: { topics: ["reservations", "rooms"] },
    ...KEPT_CURRENT,
  });

const withoutParty = (stay) => omit(stay, ["adults", "children"]);

/** While a new party is priced, the last quote stands in: its warnings still hold, and the form does not jump. */
export const useQuote = (stay, enabled) =>
  useQuery({
    queryKey: ["quote", stay],
    queryFn: ({ signal }) => api.get("/quote", stay, { signal }),
    placeholderData: (last, query) =>
      query && isEqual(withoutParty(query.queryKey[1]), withoutParty(stay))
        ? last
        : undefined,
    meta: { topics: [...HOLD_TOPICS, "discounts", "ownBlocks"] },
    gcTime: 0,
    enabled,
  });

export const useMoveChoicesReply = (id, from, enabled) =>
  useQuery({
    queryKey: ["reservations", "moveChoices", id, from],
    queryFn: async ({ signal }) =>
      (await api.get(`/reservations/${id}/move-choices`, { from }, { signal }))
        .items,
    meta: { topics: HOLD_TOPICS },
    gcTime: 0,
    enabled,
  });

export const useFeedActions = (id, enabled) =>
  useQuery({
    queryKey: ["reservations", "feedActions", id],
    queryFn: () => api.get(`/reservations/${id}/feed-actions`),
    meta: { topics: ["ownBlocks"] },
    enabled,
  });

/** Only what tells channels apart, since this reply is stored on the device. */
export const useChannelNames = () =>
  useQuery({
    queryKey: ["channels", "names"],
    queryFn: async () => {
      const { items } = await api.get("/channels");
      return items.map(({ id, code, displayName, externalAccount }) => ({
        id,
        code,
        displayName,
        externalAccount,
      }));
    },
    ...KEPT_CURRENT,
  });

/** Staff may not see discounts, so their estimates are at the base price. */
export function useEstimateDiscounts() {
  const { isOwner } = useSession();
  const { data } = useQuery({
    queryKey: ["discounts", "estimate"],
    queryFn: async () => (await api.get("/discounts")).items,
    enabled: isOwner,
  });
  return (isOwner && data) || NO_DISCOUNTS;
}

export const refreshRoom = (id) => api.post(`/rooms/${id}/refresh`);

export const splitStay = (id, date) =>
  api.post(`/reservations/${id}/split`, { date });

export const joinStays = (id, otherId) =>
  api.post(`/reservations/${id}/join`, { otherId });
