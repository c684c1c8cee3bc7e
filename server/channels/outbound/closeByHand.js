// Close-by-hand items are worked out when asked for, so one that is no longer true is simply not there.
import { freeByNight, holdsOf } from "../../../rules/availability.js";
import { todayIn } from "../../../rules/dates.js";
import { inBatches } from "../../db/batches.js";
import { listRooms } from "../../rooms/rooms.js";
import { activeChannels } from "../stored.js";
import {
  handChangeFor,
  isClosedByHand,
  isInRange,
  rangeOfId,
  rangesOf,
} from "./byHand.js";
import { nightsAhead, stockOf } from "./stock.js";

async function handRoomIds(db, channel) {
  const mappings = await db
    .selectFrom("mappings")
    .select(["roomId", "sealedFeedUrl", "exportReadAt"])
    .where("channelId", "=", channel.id)
    .execute();
  const byHand = mappings.filter((it) => isClosedByHand(channel, it));
  return new Set(byHand.map((mapping) => mapping.roomId));
}

async function nightsToSet(db, channel, room, { stays, free }, ahead) {
  const rows = await db
    .selectFrom("handSetNights")
    .select(["date", "offered"])
    .where("channelId", "=", channel.id)
    .where("roomId", "=", room.id)
    .where("date", ">=", ahead.from)
    .execute();
  const offeredOn = new Map(rows.map((row) => [row.date, row.offered]));
  const own = holdsOf(stays.filter((stay) => stay.channelId === channel.id));
  const afterOwn = freeByNight(room.units, own, ahead.from, ahead.to);
  return ahead.dates.flatMap((date, night) => {
    const ownSales = room.units - afterOwn[night];
    const offered = offeredOn.get(date) ?? room.units;
    const change = handChangeFor({ free: free[night], offered, ownSales });
    if (!change) return [];
    const available = Math.max(0, free[night]);
    const place = { roomId: room.id, roomName: room.name, date };
    return { ...place, change, available, ownSales };
  });
}

/** `[{ channel, nights }]` for each channel that has a night to close or reopen. */
export async function pendingByHand(db, property) {
  const channels = await activeChannels(db)
    .where("propertyId", "=", property.id)
    .orderBy("createdAt")
    .execute();
  const rooms = await listRooms(db, property.id);
  const ahead = nightsAhead(todayIn(property.timeZone));
  const stocks = new Map();
  const pending = [];
  for (const channel of channels) {
    const roomIds = await handRoomIds(db, channel);
    const nights = [];
    for (const room of rooms.filter(({ id }) => roomIds.has(id))) {
      if (!stocks.has(room)) stocks.set(room, await stockOf(db, room, ahead));
      nights.push(
        ...(await nightsToSet(db, channel, room, stocks.get(room), ahead)),
      );
    }
    if (nights.length > 0) pending.push({ channel, nights });
  }
  return pending;
}

export async function closeByHandItems(db, property) {
  return (await pendingByHand(db, property)).map(({ channel, nights }) => ({
    id: `close_by_hand:${channel.id}`,
    kind: "close_by_hand",
    channelId: channel.id,
    channelCode: channel.code,
    channelName: channel.displayName,
    reservationId: null,
    report: null,
    text: null,
    actions: ["done"],
    stays: [],
    details: { ranges: rangesOf(nights) },
  }));
}

/** Records that the owner has set on the channels the pending nights that `isDone(night, channel)` picks. */
export async function markNights(change, isDone) {
  const { trx, property } = change;
  for (const { channel, nights } of await pendingByHand(trx, property)) {
    const rows = nights
      .filter((night) => isDone(night, channel))
      .map(({ roomId, date, available, ownSales }) => ({
        channelId: channel.id,
        roomId,
        date,
        offered: available + ownSales,
      }));
    for (const batch of inBatches(rows)) {
      await trx
        .insertInto("handSetNights")
        .values(batch)
        .onConflict((conflict) =>
          conflict
            .columns(["channelId", "roomId", "date"])
            .doUpdateSet((row) => ({ offered: row.ref("excluded.offered") })),
        )
        .execute();
    }
  }
  change.touch("inbox");
}

/** An id names its nights, so a range that has grown since it was shown is done only in those. */
export function markClosedByHand(change, channelId, rangeIds) {
  const ranges = rangeIds?.map(rangeOfId);
  return markNights(
    change,
    (night, channel) =>
      channel.id === channelId &&
      (ranges?.some((range) => isInRange(night, range)) ?? true),
  );
}
