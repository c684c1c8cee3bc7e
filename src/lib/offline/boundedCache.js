import { memoize, sumBy } from "es-toolkit";
import { cutSnapshot } from "./snapshot.js";

// Android reads at most 2 MiB under one key, in UTF-8, where a Korean letter takes three bytes.
// A browser holds about 5 MB in all, at up to two bytes a character. No text has more characters
// than UTF-8 bytes, so this leaves room there for unsent writes.
export const CACHE_BYTES = 1_800_000;

const encoder = new TextEncoder();

function measure(value) {
  const text = JSON.stringify(value);
  // One more for the comma after it.
  return { text, bytes: encoder.encode(text).length + 1 };
}

function measured(query, data = query.state.data) {
  // A refetch that failed must not make good data look failed after a restart.
  const state = { ...query.state, data, status: "success", error: null };
  return measure({ ...query, state });
}

// The cache is stored after each save, and measuring all its stays again took a tenth of a save's time.
const measureStay = memoize(measure, { cache: new WeakMap() });

function measuredSnapshot(query, snapshot) {
  const frame = measured(query, { ...snapshot, items: [] });
  const stays = snapshot.items.map((stay) => measureStay(stay));
  const items = `"items":[${stays.map(({ text }) => text)}]`;
  return {
    text: frame.text.replace('"items":[]', () => items),
    bytes: frame.bytes + sumBy(stays, ({ bytes }) => bytes),
  };
}

/** The desk cannot work offline without stays, so too many are cut to the nearest that fit. */
function snapshotWithin(query, room, today) {
  const snapshot = query.state.data;
  let entry = measuredSnapshot(query, snapshot);
  let count = snapshot.items.length;
  while (entry.bytes > room && count > 0) {
    count = Math.floor((count * room) / entry.bytes);
    entry = measuredSnapshot(query, cutSnapshot(snapshot, today, count));
  }
  return entry;
}

/** The query cache as text within `budget` bytes: the essentials, the snapshot, then the most recently fetched. */
export function boundedCacheText(
  { buster, timestamp, clientState },
  { isEssential, isSnapshot, today, budget = CACHE_BYTES },
) {
  const rankOf = (query) => (isSnapshot(query) ? 1 : 2 * isEssential(query));
  const ranked = [...clientState.queries].sort(
    (a, b) =>
      rankOf(b) - rankOf(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const whole = (queries) =>
    `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queries}]}}`;
  let room = budget - whole([]).length;
  const kept = [];
  for (const query of ranked) {
    const { text, bytes } = isSnapshot(query)
      ? snapshotWithin(query, room, today)
      : measured(query);
    if (bytes > room) continue;
    room -= bytes;
    kept.push(text);
  }
  return whole(kept);
}
