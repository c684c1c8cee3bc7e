// Puts an edit that was made on one state of a room or a discount on top of a newer one.
import {
  isEqual,
  isPlainObject,
  mapValues,
  omitBy,
  pick,
  pickBy,
} from "es-toolkit";

const isBlank = (value) => value == null || value.length === 0;

// A record leaves out some of what a form has as null or as an empty list.
function filled(value) {
  if (isBlank(value)) return null;
  if (Array.isArray(value)) return value.map(filled);
  return isPlainObject(value)
    ? mapValues(omitBy(value, isBlank), filled)
    : value;
}

export const isAlike = (a, b) => isEqual(filled(a), filled(b));

export const changedFields = (before, after) =>
  pickBy(after, (value, field) => !isAlike(value, before[field]));

/**
 * A part is what is kept or given up as one: `of(record)` reads it, and `put(record, side)` gives the record with it.
 * These are the parts for `{ name: fields }`.
 */
export const fieldParts = (groups) =>
  Object.entries(groups).map(([name, fields]) => ({
    name,
    of: (record) => pick(record, fields),
    put: (record, side) => ({ ...record, ...side }),
  }));

/**
 * `mine` was made from `seen`, and `current` is saved now. `tries` are this form's saves that got no answer,
 * so what `current` has of them is no other person's. Gives
 * - `merged`: `current` with each part that `mine` changed
 * - `clashes`: `{ part, sides: { mine, theirs } }` for each part that both changed, in different ways
 */
export function mergeRecord(parts, { seen, mine, current, tries = [] }) {
  let merged = current;
  const clashes = [];
  for (const part of parts) {
    const sides = { mine: part.of(mine), theirs: part.of(current) };
    const isSavedAs = (record) => isAlike(part.of(record), sides.theirs);
    const isOursAlone = [seen, ...tries].some(isSavedAs);
    if (!isOursAlone && isAlike(sides.mine, part.of(seen))) continue;
    merged = part.put(merged, sides.mine);
    if (!isOursAlone && !isSavedAs(mine)) clashes.push({ part, sides });
  }
  return { merged, clashes };
}
