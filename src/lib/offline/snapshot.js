// The snapshot is the stays around today: { items, from, before }. It holds every stay that ends
// on or after `from` and starts before `before` (null: however late). Screens draw from it at
// once, online or not, and ask the server only for what lies outside it.
import { isEqual, sortBy } from "es-toolkit";
import { addDays } from "../../../rules/dates.js";
import { LIMITS } from "../../../rules/limits.js";

export const PAST_DAYS = 30;
const COMING_PAGES = 2;

async function fetchComing(fetchPage, today) {
  const items = [];
  let cursor;
  for (let page = 0; page < COMING_PAGES && cursor !== null; page++) {
    const reply = await fetchPage({ from: today, limit: LIMITS.page, cursor });
    items.push(...reply.items);
    cursor = reply.next;
  }
  return { items, before: cursor ? items.at(-1).checkIn : null };
}

export async function fetchSnapshot(fetchPage, today) {
  const from = addDays(today, -PAST_DAYS);
  const to = addDays(today, -1);
  const [coming, past] = await Promise.all([
    fetchComing(fetchPage, today),
    fetchPage({ from, to, order: "desc", limit: LIMITS.page }),
  ]);
  return {
    items: newestOf(past.items, coming.items),
    from: past.next ? today : from,
    before: coming.before,
  };
}

/** A snapshot of at most `count` stays, the nearest from `today` on, which says where it ends. */
export function cutSnapshot({ items, from, before }, today, count) {
  const coming = sortBy(
    items.filter(({ checkOut }) => checkOut >= today),
    ["checkIn"],
  );
  const ends = [before, coming[count]?.checkIn].filter(Boolean).sort();
  return {
    items: coming.slice(0, count),
    from: from > today ? from : today,
    before: ends[0] ?? null,
  };
}

/** Whether the snapshot holds every stay that touches `from` to `to`; a missing end is open. */
export const covers = (snapshot, { from, to }) =>
  Boolean(snapshot) &&
  from >= snapshot.from &&
  (snapshot.before === null || to < snapshot.before);

// The overbooked flag changes `updatedAt` but not the version.
const isOlder = (stay, other) =>
  stay.version < other.version ||
  (stay.version === other.version && stay.updatedAt < other.updatedAt);

/** `next`, with the objects of `held` for all that is the same in both, so that their rows are not drawn again. */
export function reusingUnchanged(held, next) {
  if (!held) return next;
  const heldById = new Map(held.items.map((stay) => [stay.id, stay]));
  const reused = (old, value) => (isEqual(old, value) ? old : value);
  const items = next.items.map((stay) => reused(heldById.get(stay.id), stay));
  return reused(held, { ...next, items });
}

/** Each reservation once, in its newest state; on a tie the later list wins. */
export function newestOf(...lists) {
  const byId = new Map();
  for (const stay of lists.flat()) {
    const known = byId.get(stay.id);
    if (!known || !isOlder(stay, known)) byId.set(stay.id, stay);
  }
  return [...byId.values()];
}
