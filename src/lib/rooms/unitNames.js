// Between the names of a room's units and the short way that people write them.
import { LIMITS } from "../../../rules/limits.js";

const SEPARATOR = /[,;\n、]/;
const NUMBERS_APART = /^(?:[a-z]?\d+호?\s+)+[a-z]?\d+호?$/i;
const NUMBERED = /^(.*?)(\d+)(\D*)$/;
const THROUGH = /\s*[~〜–]\s*/;
const HYPHEN = /\s*-\s*/;
const SHORTEST_RUN = 4;

/** The names that "1~40", "A1~A8", "A1~8" or "201~205호" stands for, or null. */
function rangeOf(entry, mark) {
  const ends = entry.split(mark).map((end) => NUMBERED.exec(end));
  if (ends.length !== 2 || ends.includes(null)) return null;
  const [[, before, first, after], [, lastBefore, last, lastAfter]] = ends;
  const isAlike =
    [before, ""].includes(lastBefore) && [lastAfter, ""].includes(after);
  const count = Number(last) - Number(first) + 1;
  if (!isAlike || count < 2) return null;
  // One more than the limit is enough to be refused, however far "1-99999999" goes.
  return Array.from(
    { length: Math.min(count, LIMITS.units + 1) },
    (_, step) =>
      before +
      String(Number(first) + step).padStart(first.length, "0") +
      lastAfter,
  );
}

/** The names in `text`: between commas, one a line, or as ranges. */
export function readUnitNames(text) {
  const entries = text
    .normalize("NFKC")
    .split(SEPARATOR)
    .map((entry) => entry.trim())
    .flatMap((entry) =>
      NUMBERS_APART.test(entry) ? entry.split(/\s+/) : entry,
    )
    .filter(Boolean);
  // In "1-1, 1-2" the first is no range, so the second is a name too.
  const hyphensAreRanges = entries
    .filter((entry) => /\d\s*-/.test(entry) && !THROUGH.test(entry))
    .every((entry) => rangeOf(entry, HYPHEN));
  return entries.flatMap(
    (entry) =>
      rangeOf(entry, THROUGH) ??
      (hyphensAreRanges ? rangeOf(entry, HYPHEN) : null) ??
      entry,
  );
}

const follows = (name, previous) =>
  String(rangeOf(`${previous}~${name}`, THROUGH)) === `${previous},${name}`;

/** `names` in a line, with each long run as its first name, `through` and its last. */
export function writeUnitNames(names, through) {
  const runs = [];
  for (const [index, name] of names.entries()) {
    if (index > 0 && follows(name, names[index - 1])) runs.at(-1).push(name);
    else runs.push([name]);
  }
  return runs
    .flatMap((run) =>
      run.length < SHORTEST_RUN ? run : run[0] + through + run.at(-1),
    )
    .join(", ");
}
