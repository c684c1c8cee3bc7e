// Stays as screens show them: the snapshot, then the server's newer word, then waiting writes.
import { useCallback, useEffect, useMemo, useState } from "react";
import { useSnapshot, useStayPages, useStayRecord } from "../api/reservations";
import { withWrites } from "../offline/overlay";
import { covers, newestOf } from "../offline/snapshot";
import { useWrites } from "../offline/useWrites";
import { useOnline } from "../offline/online";
import { useToday } from "../propertyTime";
import {
  comparerOf,
  filterStays,
  queryOf,
  spansAllDates,
} from "../list/stayFilter";

// The snapshot answers each keystroke; the server is asked once typing pauses.
const TYPING_PAUSE_MS = 150;

function useHasPaused(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return !text || settled === text;
}

/** Every stay that this device knows of, beside `more` from the server. */
export function useKnownStays(more) {
  const { data: snapshot } = useSnapshot();
  const { waiting } = useWrites();
  return useMemo(() => {
    const items = snapshot?.items ?? [];
    // The snapshot wins a tie, so that a search's answer redraws no row that it repeats.
    const stays = withWrites(more ? newestOf(more, items) : items, waiting);
    // A live event brings the record of a stay that turned out to be an own block.
    return stays.filter((stay) => !stay.ownBlock);
  }, [snapshot, more, waiting]);
}

/** `filter` must keep its identity between renders. `isPartial`: the server may have more. */
export function useStayList(filter) {
  const today = useToday();
  const isOnline = useOnline();
  const snapshot = useSnapshot();
  const query = useMemo(() => queryOf(filter, today), [filter, today]);
  const isCovered = covers(snapshot.data, query);
  const hasPaused = useHasPaused(query.q);
  const asksServer = !isCovered && !snapshot.isPending;
  const pages = useStayPages(query, asksServer && hasPaused);

  const loaded = asksServer ? pages.data : undefined;
  const fetched = useMemo(
    () => loaded?.pages.flatMap((page) => page.items),
    [loaded],
  );
  const known = useKnownStays(fetched);
  const hasMore = Boolean(fetched && pages.hasNextPage);

  const stays = useMemo(() => {
    const matching = filterStays(known, filter, today);
    // A list of all dates starts with the snapshot's stays, so they need not wait for the server's pages.
    if (!hasMore || !isOnline || spansAllDates(filter)) return matching;
    // Past the last page, the snapshot's stays would show with gaps between them.
    const compare = comparerOf(query);
    return matching.filter((stay) => compare(stay, fetched.at(-1)) <= 0);
  }, [known, filter, today, hasMore, isOnline, query, fetched]);

  const source = isCovered ? snapshot : pages;
  return {
    stays,
    hasMore,
    isPartial: !isCovered && (!fetched || hasMore),
    isLoading: isOnline && !isCovered && pages.isPending,
    error: isOnline ? source.error : null,
    retry: source.refetch,
    loadMore: () => hasMore && !pages.isFetching && pages.fetchNextPage(),
  };
}

/** Only the server knows whether a person set the status. Offline, assume so, except for a channel stay's cancellation. */
function isUndoable(stay, record, isOnline) {
  if (stay.status === "confirmed") return false;
  if (record?.status === stay.status && "undo" in record)
    return Boolean(record.undo);
  const mayBeChannels =
    stay.source === "channel" && stay.status === "cancelled";
  return Boolean(stay.lastWriteId) || (!isOnline && !mayBeChannels);
}

/** One stay, shaped like a query for `QueryState`. `events` and `hasInputs` are missing until the server sent them. */
export function useStay(askedId, asksServer = true) {
  const isOnline = useOnline();
  const id = useWrites(({ listedIds }) => listedIds[askedId] ?? askedId);
  const isAsked = useCallback((stay) => stay.id === id, [id]);
  const { data: snapshot } = useSnapshot(isAsked);
  const writes = useWrites(({ waiting }) =>
    waiting.filter((write) => write.reservationId === id),
  );
  // A refusal brings the stay as it was then, and outlasts a reload that the cache may not.
  const atRefusal = useWrites(({ refused }) =>
    refused
      .map(({ refusal }) => refusal.details?.current)
      .filter((stay) => stay && stay.id === id),
  );
  const isUnsent = writes.some((write) => write.kind === "create");
  const record = useStayRecord(id, asksServer && Boolean(id) && !isUnsent);

  const data = useMemo(() => {
    const cached = snapshot?.items ?? [];
    const saved = newestOf(atRefusal, cached, record.data ?? []);
    const [stay] = withWrites(saved, writes);
    const { events, hasInputs } = record.data ?? {};
    if (!stay) return undefined;
    const canUndo = isUndoable(stay, record.data, isOnline);
    return { ...stay, events, hasInputs, canUndo };
  }, [snapshot, atRefusal, record.data, writes, isOnline]);

  return { ...record, data };
}
