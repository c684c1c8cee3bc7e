// Close-by-hand items are worked out from the stock, so one that is no longer true is simply not there.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { listRooms } from "../../rooms/rooms.js";
import { activeChannels } from "../stored.js";
import {
  covers,
  idOfRange,
  isClosedByHand,
  nightsToSet,
  rangeOfId,
  rangesOf,
} from "./byHand.js";
import { stockReader } from "./stock.js";

// For each stock, a Map from a channel's id to what was last worked out from it.
const rangesByStock = new WeakMap();

/** `[{ channel, rooms }]`: the rooms that each channel sells by hand, with the JSON of what it was `offered`. */
async function soldByHand(db, property) {
  const channels = await activeChannels(db)
    .where("propertyId", "=", property.id)
    .orderBy("createdAt")
    .execute();
  const rooms = await listRooms(db, property.id);
  const sold = [];
  for (const channel of channels) {
    const mappings = await db
      .selectFrom("mappings")
      .leftJoin("handSetRooms as set", (join) =>
        join
          .onRef("set.channelId", "=", "mappings.channelId")
          .onRef("set.roomId", "=", "mappings.roomId"),
      )
      .select(["mappings.roomId", "feedUrlHash", "exportReadAt", "offered"])
      .where("mappings.channelId", "=", channel.id)
      .execute();
    const offeredIn = new Map(
      mappings
        .filter((mapping) => isClosedByHand(channel, mapping))
        .map(({ roomId, offered }) => [roomId, offered ?? "{}"]),
    );
    sold.push({
      channel,
      rooms: rooms
        .filter(({ id }) => offeredIn.has(id))
        .map((room) => ({ ...room, offered: offeredIn.get(room.id) })),
    });
  }
  return sold;
}

async function rangesIn({ ahead, stockOf }, channel, room) {
  const stock = await stockOf(room);
  if (!rangesByStock.has(stock)) rangesByStock.set(stock, new Map());
  const known = rangesByStock.get(stock).get(channel.id);
  const { id: roomId, name: roomName, offered } = room;
  if (known?.offered === offered && known.roomName === roomName)
    return known.ranges;
  const nights = nightsToSet(channel.id, stock, JSON.parse(offered), ahead);
  const ranges = rangesOf(nights).map((it) => ({ roomId, roomName, ...it }));
  rangesByStock.get(stock).set(channel.id, { offered, roomName, ranges });
  await yieldToOthers();
  return ranges;
}

function nearest(ranges, count) {
  const byStart = {};
  for (const range of ranges) (byStart[range.from] ??= []).push(range);
  const found = [];
  for (const from of Object.keys(byStart).sort()) {
    if (found.push(...byStart[from]) >= count) break;
  }
  return found.slice(0, count);
}

/** `[{ channel, ranges }]` for each channel that has a night to close or reopen. */
export async function pendingByHand(db, property) {
  const reader = stockReader(db, property);
  const pending = [];
  for (const { channel, rooms } of await soldByHand(db, property)) {
    const ranges = [];
    for (const room of rooms)
      ranges.push(...(await rangesIn(reader, channel, room)));
    if (ranges.length > 0) pending.push({ channel, ranges });
  }
  return pending;
}

/** An item lists the nearest ranges, and counts the later ones. */
export function itemOf({ channel, ranges }) {
  const listed = nearest(ranges, SYNC_LIMITS.listedRanges);
  return {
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
    details: {
      ranges: listed.map((range) => ({ id: idOfRange(range), ...range })),
      laterRanges: ranges.length - listed.length,
    },
  };
}

export const closeByHandItems = async (db, property) =>
  (await pendingByHand(db, property)).map(itemOf);

function saveOffered(trx, key, offeredOn, today) {
  const coming = Object.entries(offeredOn).filter(([date]) => date >= today);
  const offered = JSON.stringify(Object.fromEntries(coming));
  return trx
    .insertInto("handSetRooms")
    .values({ ...key, offered })
    .onConflict((conflict) =>
      conflict.columns(["channelId", "roomId"]).doUpdateSet({ offered }),
    )
    .execute();
}

/**
 * Records the pending nights that the owner has set on the channels.
 * `doneIn({ channelId, roomId }, stock)` gives a test for that room's nights, or nothing to skip it.
 */
export async function markNights({ app, trx, property, touch }, doneIn) {
  const { ahead, stockOf } = stockReader(app.db, property, trx);
  for (const { channel, rooms } of await soldByHand(trx, property)) {
    for (const room of rooms) {
      const key = { channelId: channel.id, roomId: room.id };
      const stock = await stockOf(room);
      const isDone = doneIn(key, stock);
      if (!isDone) continue;
      const offeredOn = JSON.parse(room.offered);
      const done = nightsToSet(channel.id, stock, offeredOn, ahead).filter(
        isDone,
      );
      for (const { date, available, ownSales } of done)
        offeredOn[date] = available + ownSales;
      if (done.length > 0) await saveOffered(trx, key, offeredOn, ahead.from);
      await yieldToOthers();
    }
  }
  touch("inbox");
}

/** An id names its nights, so a range that has grown since it was shown is done only in those. */
export function markClosedByHand(change, channelId, rangeIds) {
  const ranges = rangeIds?.map(rangeOfId);
  return markNights(change, (key) => {
    const named = ranges?.filter(({ roomId }) => roomId === key.roomId);
    if (key.channelId !== channelId || named?.length === 0) return null;
    return (night) =>
      named?.some(
        (it) => it.change === night.change && covers(it, night.date),
      ) ?? true;
  });
}
