// The list's filters, run on the device so that they answer at once and offline.
import { balanceOf } from "../../../rules/balance.js";
import { addDays, isDate } from "../../../rules/dates.js";
import { stayMatcher } from "../../../rules/search.js";
import {
  needsAttention,
  STATUSES,
  UNSOLD_STATUSES,
} from "../../../rules/status.js";
import { PAST_DAYS } from "../offline/snapshot.js";
import { leavesOn } from "../today/dayPlan.js";

const takesPlace = ({ status }) => !UNSOLD_STATUSES.includes(status);

/** For each tile: the server's query that holds its stays, and which of those count. */
export const TILES = {
  arrivals: {
    query: (today) => ({ from: today, to: today }),
    counts: (stay, today) => stay.checkIn === today && takesPlace(stay),
  },
  departures: {
    query: (today) => ({ from: today, to: today }),
    counts: (stay, today) => leavesOn(stay) === today && takesPlace(stay),
  },
  inHouse: {
    // Reaches back, so that a guest whom nobody checked out still shows.
    query: (today) => ({
      from: addDays(today, -PAST_DAYS),
      status: "checked_in",
    }),
    counts: (stay) => stay.status === "checked_in",
  },
  attention: {
    query: (today) => ({ from: today, attention: true }),
    counts: needsAttention,
  },
};

export const NO_DATES = { from: undefined, to: undefined, tile: undefined };
export const NO_FILTER = {
  ...NO_DATES,
  channel: undefined,
  status: undefined,
  unpaid: undefined,
};

export const pickedDay = ({ from, to }) => (from === to ? from : undefined);

/** The usable part of a link's parameters. */
export const filterFromParams = ({
  from,
  to,
  channel,
  status,
  tile,
  unpaid,
} = {}) => ({
  from: isDate(from) ? from : undefined,
  to: isDate(to) ? to : undefined,
  channel: channel || undefined,
  status: STATUSES.includes(status) ? status : undefined,
  tile: Object.hasOwn(TILES, tile) ? tile : undefined,
  unpaid: String(unpaid) === "true" || undefined,
});

/** A search looks through every date, and so does Unpaid until dates are chosen. */
export const spansAllDates = ({ q, unpaid, from, to, tile }) =>
  Boolean(q || (unpaid && !from && !to && !tile));

/** The query of `GET /reservations` for a filter. No other filter narrows a search; with no start, the latest lead. */
export function queryOf(filter, today) {
  const { from, to, channel, status, tile, unpaid, q } = filter;
  if (q) return { q, order: "desc" };
  const kinds = { channel, status, unpaid };
  if (spansAllDates(filter)) return { ...kinds, order: "desc" };
  if (!tile && !from && to) return { to, ...kinds, order: "desc" };
  if (!tile) return { from: from ?? today, to, ...kinds };
  const query = TILES[tile].query(today);
  return { ...query, ...kinds, status: status ?? query.status };
}

const isOfChannel = (stay, channel) =>
  channel === "direct" ? stay.source !== "channel" : stay.channelId === channel;

/** The server's order: by check-in, then by id. */
export function comparerOf({ order }) {
  const sign = order === "desc" ? -1 : 1;
  return (a, b) => {
    const [x, y] =
      a.checkIn === b.checkIn ? [a.id, b.id] : [a.checkIn, b.checkIn];
    return x === y ? 0 : x < y ? -sign : sign;
  };
}

export function filterStays(stays, filter, today) {
  const query = queryOf(filter, today);
  const { from, to, channel, status, unpaid, q } = query;
  const isFound = q && stayMatcher(q);
  const tile = q ? undefined : TILES[filter.tile];
  return stays
    .filter(
      (stay) =>
        (!from || stay.checkOut >= from) &&
        (!to || stay.checkIn <= to) &&
        (!channel || isOfChannel(stay, channel)) &&
        (!status || stay.status === status) &&
        (!unpaid || balanceOf(stay) > 0) &&
        (!tile || tile.counts(stay, today)) &&
        (!q || isFound(stay)),
    )
    .sort(comparerOf(query));
}

/** Date to the number of parties that arrive on it. */
export function arrivalsByDay(stays) {
  const counts = new Map();
  for (const { checkIn } of stays.filter(takesPlace)) {
    counts.set(checkIn, (counts.get(checkIn) ?? 0) + 1);
  }
  return counts;
}
