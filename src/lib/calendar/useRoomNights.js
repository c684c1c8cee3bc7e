import { useCallback, useMemo } from "react";
import { addDays } from "../../../rules/dates.js";
import { useCalendarReply, useDoubts, useSnapshot } from "../api/reservations";
import { useClosures, useRooms } from "../api/rooms";
import { withWrites } from "../offline/overlay";
import { covers } from "../offline/snapshot";
import { useWrites } from "../offline/useWrites";
import { useToday } from "../propertyTime";
import { legStaysOf, withHolds } from "./roomNights";

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/**
 * Rooms with what holds their nights from `from` up to `to` (see roomNights.js), waiting writes
 * included. `isComplete` is false while some of those nights are unknown to this device, and `knows(night)` says which.
 * A form that does not count its own stay gives that as `ignoredId`, and so is not drawn again as it is saved.
 */
export function useRoomNights(from, to, ignoredId) {
  const today = useToday();
  const roomsQuery = useRooms();
  const { data: comingClosures } = useClosures();
  const { data: comingDoubts } = useDoubts();
  const isCounted = useCallback(({ id }) => id !== ignoredId, [ignoredId]);
  const { data: snapshot } = useSnapshot(ignoredId ? isCounted : undefined);
  const waiting = useWrites((writes) =>
    writes.waiting.filter((write) => write.reservationId !== ignoredId),
  );
  const range = { from, to: addDays(to, -1) };
  const hasLists = Boolean(comingClosures && comingDoubts);
  const isCovered = hasLists && covers(snapshot, range);
  // Closures and doubts that are over come only with the server's calendar.
  const asksServer = !isCovered || from < today;
  const calendar = useCalendarReply(range, asksServer);
  const reply = asksServer ? calendar.data : undefined;

  const rooms = useMemo(() => {
    // A calendar that an earlier release stored has no doubts.
    const fetched = (field) =>
      reply?.rooms.flatMap((room) =>
        (room[field] ?? []).map((hold) => ({ ...hold, roomId: room.id })),
      ) ?? [];
    // The server's calendar has only legs, so a whole record or a waiting write replaces all of them.
    const records = byId(withWrites(snapshot?.items ?? [], waiting));
    const isInRange = (stay) => stay.checkIn < to && from < stay.checkOut;
    const stays = [
      ...fetched("stays").filter((it) => isCounted(it) && !records.has(it.id)),
      ...[...records.values()].filter(isInRange).flatMap(legStaysOf),
    ].filter(isInRange);
    const isOver = (hold) => hold.to <= today;
    const closures = byId([
      ...fetched("closures").filter(isOver),
      ...(comingClosures ?? fetched("closures")),
    ]);
    const doubts = [
      ...fetched("doubts").filter(isOver),
      ...(comingDoubts ?? fetched("doubts")).filter((doubt) => !isOver(doubt)),
    ];
    return withHolds(roomsQuery.data ?? [], {
      stays,
      closures: [...closures.values()],
      doubts,
    });
  }, [
    reply,
    snapshot,
    comingClosures,
    comingDoubts,
    roomsQuery.data,
    waiting,
    isCounted,
    from,
    to,
    today,
  ]);

  const isComplete = isCovered || Boolean(reply);
  const knows = useCallback(
    (night) =>
      isComplete || (hasLists && covers(snapshot, { from: night, to: night })),
    [isComplete, hasLists, snapshot],
  );
  return { rooms, roomsQuery, calendar, isComplete, knows };
}
