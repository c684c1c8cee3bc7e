// Which nights the owner must close or reopen on a channel that nothing else tells.
import { freeByNight, holdsOf } from "../../../rules/availability.js";
import { catalogueEntry, closesByHand, OTHER } from "../catalogue/index.js";
import { takesInventory } from "../stored.js";

export function isClosedByHand(channel, mapping) {
  if (takesInventory(channel) || mapping.exportReadAt) return false;
  if (channel.code === OTHER.code) return !mapping.feedUrlHash;
  return closesByHand(catalogueEntry(channel.code));
}

/**
 * "close", "reopen" or null for one night. The channel counts its own sales down from
 * what it was `offered`, so only the others' need a hand, and only where one side is sold out.
 */
function handChangeFor({ free, offered, ownSales }) {
  const isOnSale = offered > ownSales;
  if (isOnSale === free > 0) return null;
  return isOnSale ? "close" : "reopen";
}

/** A room's nights that need a hand, in order. `offeredOn` is `{ [date]: units }`; no entry means all. */
export function nightsToSet(
  channelId,
  { units, sales, free },
  offeredOn,
  ahead,
) {
  const own = [...sales.values()].filter((it) => it.channelId === channelId);
  const afterOwn = freeByNight(units, holdsOf(own), ahead.from, ahead.to);
  return ahead.dates.flatMap((date, night) => {
    const ownSales = units - afterOwn[night];
    const offered = offeredOn[date] ?? units;
    const change = handChangeFor({ free: free[night], offered, ownSales });
    if (!change) return [];
    const nextDate = ahead.dates[night + 1] ?? ahead.to;
    const available = Math.max(0, free[night]);
    return { date, nextDate, change, available, ownSales };
  });
}

/** Runs of touching nights that need the same thing. */
export function rangesOf(nights) {
  const ranges = [];
  for (const { date, nextDate, available, change } of nights) {
    const last = ranges.at(-1);
    if (last?.to === date && last.available === available) last.to = nextDate;
    else ranges.push({ from: date, to: nextDate, available, change });
  }
  return ranges;
}

export const idOfRange = ({ roomId, from, to, change }) =>
  [roomId, from, to, change].join(":");

export function rangeOfId(id) {
  const [roomId, from, to, change] = id.split(":");
  return { roomId, from, to, change };
}

export const covers = ({ from, to }, date) => from <= date && date < to;
