// The order of the list: what matters now comes first. A group is `{ heading, stays }`, and its
// heading is a date or the name of its words.
import { groupBy, partition, sortBy } from "es-toolkit";
import { isOverdue } from "../../../rules/balance.js";
import { addDays, HOUR_MS } from "../../../rules/dates.js";
import { PAST_DAYS } from "../offline/snapshot.js";
import { spansAllDates } from "./stayFilter.js";

const JUST_ADDED_MS = HOUR_MS;
const MOST_JUST_ADDED = 3;

const roomOrder = new Intl.Collator(undefined, { numeric: true });
const byRoom = (a, b) =>
  roomOrder.compare(a.roomName, b.roomName) ||
  roomOrder.compare(a.unit ?? "", b.unit ?? "");

const inRoomOrder = (heading, stays) => ({
  heading,
  stays: [...stays].sort(byRoom),
});

/** One group for each day of arrival, in the order of `stays`. */
const byArrival = (stays) =>
  Object.entries(groupBy(stays, (stay) => stay.checkIn)).map(
    ([date, members]) => inRoomOrder(date, members),
  );

const soonestFirst = (stays) => sortBy(stays, ["checkIn"]);

/** The day's arrivals, those who leave or stay on, the `news`, and the days that follow. */
function aroundDay(stays, day, news = []) {
  const newIds = new Set(news.map(({ id }) => id));
  const [leaving, staying] = partition(
    stays.filter(({ checkIn }) => checkIn < day),
    ({ checkOut }) => checkOut <= day,
  );
  const later = stays.filter(
    ({ id, checkIn }) => checkIn > day && !newIds.has(id),
  );
  return [
    inRoomOrder(
      day,
      stays.filter(({ checkIn }) => checkIn === day),
    ),
    {
      heading: "earlier",
      stays: [leaving, staying].flatMap((each) => each.sort(byRoom)),
    },
    { heading: "justAdded", stays: news },
    ...byArrival(later),
  ];
}

/** Of the stays that begin after today: those that wait to be created, and the few that came in last. */
function justAdded(stays, today, now) {
  const since = new Date(now - JUST_ADDED_MS).toISOString();
  const coming = stays.filter(
    ({ checkIn, status }) => checkIn > today && status !== "cancelled",
  );
  const latest = coming
    .filter((stay) => stay.createdAt > since)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .slice(0, MOST_JUST_ADDED);
  return [...coming.filter((stay) => !stay.createdAt), ...latest];
}

/** `stays` come with the latest first. The oldest go last, since that is where further pages land. */
function byUrgency(stays, today) {
  const longAgo = addDays(today, -PAST_DAYS);
  const groups = groupBy(stays, (stay) => {
    if (isOverdue(stay, today)) return "overdue";
    if (stay.checkIn > today) return "coming";
    if (stay.checkOut >= today && stay.status !== "checked_out") return "here";
    return stay.checkOut >= longAgo ? "left" : "leftLongAgo";
  });
  const {
    overdue = [],
    here = [],
    left = [],
    coming = [],
    leftLongAgo = [],
  } = groups;
  return [
    { heading: "overdue", stays: soonestFirst(overdue) },
    { heading: "here", stays: sortBy(here, ["checkOut", "roomName"]) },
    { heading: "left", stays: left },
    { heading: "coming", stays: soonestFirst(coming) },
    { heading: "leftLongAgo", stays: leftLongAgo },
  ];
}

function groupsOf(stays, filter, today, now) {
  const { from, to, q, tile } = filter;
  if (q) {
    const [past, ahead] = partition(stays, (stay) => stay.checkOut < today);
    return [
      ...aroundDay(soonestFirst(ahead), today),
      { heading: "past", stays: past },
    ];
  }
  if (spansAllDates(filter)) return byUrgency(stays, today);
  if (tile === "departures") return [inRoomOrder("leaving", stays)];
  if (tile || from !== to) return byArrival(stays);
  const isNarrowed = Object.values(filter).some(Boolean);
  return aroundDay(
    stays,
    from ?? today,
    isNarrowed ? [] : justAdded(stays, today, now),
  );
}

// The list skips a row whose object is the same as before, so a stay keeps its row.
const stayRows = new WeakMap();

function rowOf(stay, isLast) {
  if (stayRows.get(stay)?.isLast !== isLast)
    stayRows.set(stay, { key: stay.id, stay, isLast });
  return stayRows.get(stay);
}

/**
 * The `stays` of a filter under headings, as `{ key, heading }` and `{ key, stay, isLast }`.
 * Only `saved`, the booking that was entered here a moment ago, goes before the day's arrivals.
 */
export function listRows(stays, { filter, today, saved, now = Date.now() }) {
  const others = saved ? stays.filter(({ id }) => id !== saved.id) : stays;
  return [
    { heading: "justSaved", stays: saved ? [saved] : [] },
    ...groupsOf(others, filter, today, now),
  ]
    .filter((group) => group.stays.length > 0)
    .flatMap(({ heading, stays: members }) => [
      { key: heading, heading },
      ...members.map((stay) => rowOf(stay, stay === members.at(-1))),
    ]);
}
