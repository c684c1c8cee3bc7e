// What each of a room's listings on one channel should have closed, and where it is not known to.
// A listing sells one unit. `places.js` says what is known of it.
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { freeUnitsIn } from "../../reservations/occupancy.js";
import { stillHolds } from "./byHand.js";
import { nightsIn } from "./ranges.js";
import { countSales } from "./sales.js";

// The order in which listings are left open. Those that are open stay so, and no read by the
// channel changes the choice, so listings that read at different times never all close.
const [OPEN, CLOSED_BY_EXPORT, CLOSED_BY_HAND] = [0, 1, 2];

/** The channel's sales of the room that were made on this listing. */
export const salesOfListing = (stock, { channel, listings }, { linkId }) =>
  stock.sales.filter(
    (sale) =>
      sale.channelId === channel.id &&
      (listings.length === 1 || (linkId && sale.linkId === linkId)),
  );

/**
 * A listing's export leaves out its own stays. So too a mail of its channel
 * with only an arrival date, until the link shows the nights.
 */
function withoutOwn(occupancy, channelId, linkId) {
  const isOthers = (hold) =>
    !(linkId && hold.linkId === linkId) &&
    !(hold.reason === "no_dates" && hold.channelId === channelId);
  const { stays, doubts } = occupancy;
  return {
    ...occupancy,
    stays: stays.filter(isOthers),
    doubts: doubts.filter(isOthers),
  };
}

function viewOf(stock, place, listing, span) {
  const { linkId, done } = listing;
  const sales = countSales(salesOfListing(stock, place, listing), span);
  const doubts = stock.occupancy.doubts.filter(
    (doubt) => linkId && doubt.linkId === linkId,
  );
  const blocked = nightsIn([...listing.blocks, ...doubts], span);
  const read = nightsIn(listing.readRanges, span);
  const recordOf = (night) => done[span.dates[night]];
  const isByHand = (night) => recordOf(night)?.[0] === 0;
  return {
    free: freeUnitsIn(withoutOwn(stock.occupancy, place.channel.id, linkId)),
    read,
    isByHand,
    isRecheck: (night) =>
      isByHand(night) && !stillHolds(recordOf(night), sales, night),
    isSold: (night) => sales.sold[night] > 0,
    // The channel has closed it for a reason of its own.
    isTaken: (night) => sales.sold[night] > 0 || blocked[night] === 1,
    rankOn(night) {
      if (isByHand(night)) return CLOSED_BY_HAND;
      return read[night] ? CLOSED_BY_EXPORT : OPEN;
    },
  };
}

/**
 * Sales that a listing with no link may have made. It looks open but is sold,
 * so for each such sale one more listing is left open.
 */
function unplacedSales({ sales }, { channel, listings }, span) {
  const unplaced = listings.every(({ hasLink }) => hasLink)
    ? []
    : sales.filter((it) => it.channelId === channel.id && !it.linkId);
  return countSales(unplaced, span).sold;
}

/** Each listing's view, with the nights of `span` that are `closed` in its export. */
function planListings(stock, place, span) {
  const views = place.listings.map((it) => viewOf(stock, place, it, span));
  for (const view of views) view.closed = view.free.map((units) => units <= 0);
  if (views.length === 1) return views;

  const unplaced = unplacedSales(stock, place, span);
  for (const night of span.dates.keys()) {
    views
      .filter((view) => !view.isTaken(night))
      .sort((a, b) => a.rankOn(night) - b.rankOn(night))
      .forEach((view, before) => {
        view.closed[night] ||= before >= view.free[night] + unplaced[night];
      });
  }
  return views;
}

/** The dates on which the room is full without what this listing brought, or other listings sell what is left. */
export function datesToExport(stock, place, mappingId, span) {
  const index = place.listings.findIndex(({ id }) => id === mappingId);
  const { closed } = planListings(stock, place, span)[index];
  return span.dates.filter((_date, night) => closed[night]);
}

function taskOn(view, night, cannotWait) {
  const isRecheck = view.isRecheck(night);
  if (view.isSold(night)) return null;
  // The owner closed this night by hand. Reading our export will not reopen it, so they must.
  if (!view.closed[night] && view.isByHand(night))
    return { available: 1, change: "reopen" };
  if (!cannotWait || view.isTaken(night)) return null;
  if (view.closed[night] === Boolean(view.read[night])) return null;
  if (!view.closed[night])
    return { available: 1, change: "reopen", awaitsRead: true };
  if (view.isByHand(night) && !isRecheck) return null;
  return { available: 0, change: "close", awaitsRead: true, isRecheck };
}

/** For each listing, its nights to set. One that `awaitsRead` goes when the channel reads the export. */
export const listingsToSet = (stock, place, ahead) =>
  planListings(stock, place, ahead).map((view, index) => {
    const isLate = place.listings[index].isLate || place.isPaused;
    const nights = [];
    for (const night of ahead.dates.keys()) {
      const cannotWait = isLate || night < SYNC_LIMITS.nightsThatCannotWait;
      const task = taskOn(view, night, cannotWait);
      if (task) nights.push({ night, ...task });
    }
    return nights;
  });
