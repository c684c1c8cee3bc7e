// Close-by-hand items are worked out from the stock, so one that is no longer true is simply not there.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { groupBy } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { countsToSet } from "./byHand.js";
import { listingsToSet } from "./listings.js";
import { opened, placesByChannel, readSetUp } from "./places.js";
import { idOfRange, rangesOf } from "./ranges.js";
import { countSales } from "./sales.js";
import { stockReader } from "./stock.js";

// For each stock, a Map from a channel's id to what was last worked out from it.
const rangesByStock = new WeakMap();

export const salesOfPlace = ({ sales }, { channel }) =>
  sales.filter(({ channelId }) => channelId === channel.id);

/** The units of one room may share a code, and are then told apart by their order. */
function listingName({ listings }, index) {
  if (listings.length === 1) return undefined;
  const { name } = listings[index];
  const isShared = listings.filter((it) => it.name === name).length > 1;
  return isShared ? `${name} (${index + 1})` : name;
}

/** A range's `targetId` is its listing, or else its room. */
function workOutRanges(stock, place, ahead) {
  const { id: roomId, name: roomName, units } = place.room;
  const rangesFor = (nights, about) =>
    rangesOf(nights, ahead).map((it) => ({
      roomId,
      roomName,
      ...about,
      ...it,
    }));
  if (place.listings) {
    return listingsToSet(stock, place, ahead).flatMap((nights, index) =>
      rangesFor(nights, {
        targetId: place.listings[index].id,
        listing: listingName(place, index),
      }).map((it) => (it.awaitsRead ? it : { ...it, isClosedByHand: true })),
    );
  }
  const sales = countSales(salesOfPlace(stock, place), ahead);
  const nights = countsToSet(stock, sales, place, ahead);
  return rangesFor(nights, { targetId: roomId, units });
}

/** All that a place's ranges follow from, besides the stock. */
const basisOf = ({ room, isPaused, doneJson, pushed, listings = [] }) => [
  ...[room.name, isPaused, doneJson, JSON.stringify(pushed)],
  ...listings.flatMap((it) => [
    ...[it.id, it.linkId, it.name, it.hasLink, it.isLate],
    ...[it.readJson, it.doneJson, JSON.stringify(it.blocks)],
  ]),
];

async function rangesIn({ ahead, stockOf }, place) {
  const stock = await stockOf(place.room);
  if (!rangesByStock.has(stock)) rangesByStock.set(stock, new Map());
  const known = rangesByStock.get(stock).get(place.channel.id);
  const basis = basisOf(place);
  const isSame =
    known?.basis.length === basis.length &&
    known.basis.every((part, index) => part === basis[index]);
  if (isSame) return known.ranges;
  const ranges = workOutRanges(stock, opened(place), ahead);
  rangesByStock.get(stock).set(place.channel.id, { basis, ranges });
  await yieldToOthers();
  return ranges;
}

/** `[{ channel, places }]` for every channel. Each place has the `ranges` that are to be set there. */
export async function pendingByHand(db, property, { trx = db, setUp } = {}) {
  const reader = stockReader(db, property, trx);
  setUp ??= await readSetUp(trx, property.id);
  const pending = await placesByChannel(trx, property.id, setUp);
  for (const place of pending.flatMap(({ places }) => places))
    place.ranges = await rangesIn(reader, place);
  return pending;
}

function nearest(ranges, count) {
  const byStart = groupBy(ranges, ({ from }) => from);
  const found = [];
  for (const from of Object.keys(byStart).sort()) {
    if (found.push(...byStart[from]) >= count) break;
  }
  return found.slice(0, count);
}

/** Why the channel does not show these places rightly by itself, or null if it never could. */
function causeOf(places) {
  if (places.some((it) => it.pushed && !it.isPaused)) return "pushes_fail";
  const unread = places.flatMap(({ listings = [], ranges }) =>
    listings.filter(({ id }) =>
      ranges.some((it) => it.targetId === id && it.awaitsRead),
    ),
  );
  if (places.some((it) => it.waitingSince) || unread.some((it) => !it.readAt))
    return "never_read";
  if (unread.some((it) => it.isLate)) return "not_read_lately";
  return unread.length > 0 ? "not_read_yet" : null;
}

function reasonOf(places) {
  if (places[0].isPaused) return "paused";
  const isLinked = places.some((it) => it.listings || it.waitingSince);
  return isLinked ? "link" : "by_hand";
}

export function countTasks(ranges) {
  const toClose = ranges.filter(({ change }) => change === "close").length;
  return { toClose, toReopen: ranges.length - toClose };
}

/** An item lists the nearest ranges, and counts the later ones. */
function itemOf(channel, places) {
  const ranges = places.flatMap((place) => place.ranges);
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
      reason: reasonOf(places),
      cause: causeOf(places),
      ranges: listed.map(({ targetId, ...range }) => ({
        id: idOfRange({ targetId, ...range }),
        ...range,
      })),
      laterRanges: ranges.length - listed.length,
      ...countTasks(ranges),
    },
  };
}

/** One item for each channel that has a night to set. The channel with the soonest comes first. */
export function itemsOf(pending) {
  const soonest = ({ details }) => details.ranges[0].from;
  return pending
    .flatMap(({ channel, places }) => {
      const open = places.filter(({ ranges }) => ranges.length > 0);
      return open.length > 0 ? itemOf(channel, open) : [];
    })
    .sort((a, b) => soonest(a).localeCompare(soonest(b)));
}

export const closeByHandItems = async (db, property) =>
  itemsOf(await pendingByHand(db, property));
