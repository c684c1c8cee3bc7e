// An echo is a night that the channel shows as closed only because it read our export.
// `memory.exported` is what it last read; `memory.echoes` maps each echoed night to null
// or, once the channel has read that the night is free, to when it did.
import { HOUR_MS } from "../../../../rules/dates.js";
import { isWithin } from "../stays.js";
import { dateOf, nightOf, nightsOfRanges } from "./nightSets.js";

const ECHO_FADES_MS = 6 * HOUR_MS;

export function readEchoes(memory, { today, now }) {
  const exported = nightsOfRanges(memory.exported, today);
  const known = new Map(
    Object.entries(memory.echoes ?? {})
      .filter(([date]) => date >= today)
      .map(([date, freedAt]) => [nightOf(date), freedAt]),
  );
  const hasFaded = (night) =>
    Boolean(known.get(night)) &&
    !isWithin(ECHO_FADES_MS, known.get(night), now);
  return {
    known,
    hasFaded,
    explains: (night) =>
      exported.has(night) || (known.has(night) && !hasFaded(night)),
    toMemory: (nights) =>
      Object.fromEntries(
        [...nights].map((night) => [dateOf(night), known.get(night) ?? null]),
      ),
  };
}

export function afterExportRead(memory, ranges, now) {
  const exported = nightsOfRanges(ranges);
  const echoes = Object.entries(memory.echoes ?? {}).map(([date, freedAt]) => [
    date,
    exported.has(nightOf(date)) ? null : (freedAt ?? now),
  ]);
  return { ...memory, exported: ranges, echoes: Object.fromEntries(echoes) };
}
