// Which nights the owner must set on a channel that keeps a count of a room's units.
// A night to set is `{ night, available, change, isRecheck? }`, where `night` indexes `ahead.dates`.
import { catalogueEntry, closesByHand, OTHER } from "../catalogue/index.js";
import { takesInventory } from "../stored.js";

export function isClosedByHand(channel, mapping) {
  if (takesInventory(channel) || mapping.exportReadAt) return false;
  if (channel.code === OTHER.code) return !mapping.feedUrlHash;
  return closesByHand(catalogueEntry(channel.code));
}

/** What Done stores for a night: the units left on sale, and the channel's own sales at that time. */
export const doneRecord = (available, { sold, cancelled }, night) => [
  available,
  sold[night],
  cancelled[night],
];

/** A Done record with sales counts that never match, so that its night is checked again. */
export const lapsed = ([available]) => [available, -1, -1];

/**
 * Done holds only while the channel's sales are unchanged. A new sale may have been on its
 * way, and after a cancellation the channel may or may not reopen the night.
 */
export const stillHolds = ([, sold, cancelled], sales, night) =>
  sold === sales.sold[night] && cancelled === sales.cancelled[night];

/**
 * The nights on which the channel is not known to show the units that are left. It shows what
 * it was last `pushed`, or what was `done` by hand, or else all the units less its own sales.
 */
export function countsToSet({ units, free }, sales, { done, pushed }, ahead) {
  const nights = [];
  for (const [night, date] of ahead.dates.entries()) {
    const available = Math.max(0, free[night]);
    const record = pushed ? undefined : done[date];
    const shown =
      pushed?.[date] ?? record?.[0] ?? Math.max(0, units - sales.sold[night]);
    const isRecheck = Boolean(record) && !stillHolds(record, sales, night);
    if (shown === available && !isRecheck) continue;
    const change = available === 0 || available < shown ? "close" : "reopen";
    nights.push({ night, available, change, isRecheck });
  }
  return nights;
}
