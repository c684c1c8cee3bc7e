// Which nights the owner must close or reopen on a channel that nothing else tells.
import { addDays } from "../../../rules/dates.js";
import { catalogueEntry, closesByHand, OTHER } from "../catalogue/index.js";
import { takesInventory } from "../stored.js";

export function isClosedByHand(channel, mapping) {
  if (takesInventory(channel) || mapping.exportReadAt) return false;
  if (channel.code === OTHER.code) return !mapping.sealedFeedUrl;
  return closesByHand(catalogueEntry(channel.code));
}

/**
 * "close", "reopen" or null for one night. The channel counts its own sales down from
 * what it was `offered`, so only the others' need a hand, and only where one side is sold out.
 */
export function handChangeFor({ free, offered, ownSales }) {
  const isOnSale = offered > ownSales;
  if (isOnSale === free > 0) return null;
  return isOnSale ? "close" : "reopen";
}

/** Runs of touching nights of one room that need the same thing. `nights` are in order. */
export function rangesOf(nights) {
  const ranges = [];
  for (const { roomId, roomName, date, available, change } of nights) {
    const last = ranges.at(-1);
    const to = addDays(date, 1);
    const continues =
      last?.roomId === roomId &&
      last.to === date &&
      last.available === available;
    if (continues) last.to = to;
    else ranges.push({ roomId, roomName, from: date, to, available, change });
  }
  return ranges
    .map((range) => ({
      id: [range.roomId, range.from, range.to, range.change].join(":"),
      ...range,
    }))
    .sort((a, b) => a.from.localeCompare(b.from));
}

export function rangeOfId(id) {
  const [roomId, from, to, change] = id.split(":");
  return { roomId, from, to, change };
}

export const isInRange = (night, { roomId, from, to, change }) =>
  night.roomId === roomId &&
  night.change === change &&
  from <= night.date &&
  night.date < to;
