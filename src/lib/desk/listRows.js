import { HOUR_MS, timestamp } from "../../../rules/dates.js";

const JUST_ADDED_MS = HOUR_MS;
const MOST_JUST_ADDED = 3;

const roomOrder = new Intl.Collator(undefined, { numeric: true });
const byRoom = (a, b) =>
  roomOrder.compare(a.roomName, b.roomName) ||
  roomOrder.compare(a.unit ?? "", b.unit ?? "");

/** Stays that wait to be created, and the few that came in last, for whatever date. */
export function justAdded(stays) {
  const since = timestamp(-JUST_ADDED_MS);
  const latest = stays
    .filter((stay) => stay.createdAt > since && stay.status !== "cancelled")
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .slice(0, MOST_JUST_ADDED);
  return [...stays.filter((stay) => !stay.createdAt).reverse(), ...latest];
}

/**
 * `stays` under headings and by room, as `{ key, heading?, stay? }`. With `day`, its arrivals come
 * before the guests who arrived earlier. `pinned` stays move to the top.
 */
export function listRows(stays, { day, pinned = [] }) {
  const groups = new Map([["justAdded", pinned]]);
  if (day) groups.set(day, []).set("earlier", []);
  const pinnedIds = new Set(pinned.map((stay) => stay.id));
  for (const stay of stays) {
    if (pinnedIds.has(stay.id)) continue;
    const group = stay.checkIn < day ? "earlier" : stay.checkIn;
    if (!groups.has(group)) groups.set(group, []);
    groups.get(group).push(stay);
  }
  for (const [heading, members] of groups) {
    if (heading !== "justAdded") members.sort(byRoom);
  }
  return [...groups]
    .filter(([, members]) => members.length > 0)
    .flatMap(([heading, members]) => [
      { key: heading, heading },
      ...members.map((stay) => ({ key: stay.id, stay })),
    ]);
}
