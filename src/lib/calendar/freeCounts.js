// How much of the property is free, as `{ room, bed }`. A kind of unit that it does not have is left out.
import { groupBy, mapValues, sumBy } from "es-toolkit";
import { nightsOf } from "../../../rules/dates.js";
import { unitKind } from "../rooms/words.js";
import { unitsLeft } from "./roomNights.js";

const KINDS = ["room", "bed"];

/** Adds up `{ room, left }`s. A whole house is its rooms over again, so it adds nothing. */
export function countFree(vacancies) {
  const parts = vacancies.filter(({ room }) => room.includes.length === 0);
  return mapValues(
    groupBy(parts, ({ room }) => unitKind(room)),
    (ofKind) => sumBy(ofKind, ({ left }) => Math.max(0, left)),
  );
}

/** For each night from `from` up to `to`: its `counts`, and whether doubt holds a unit that would be free. */
export function freeByDay(rooms, from, to) {
  const all = rooms.map((room) => ({ room, ...unitsLeft(room, from, to) }));
  return nightsOf(from, to).map((_, at) => ({
    counts: countFree(all.map(({ room, left }) => ({ room, left: left[at] }))),
    hasDoubt: all.some(({ free, left }) => left[at] < free[at]),
  }));
}

export const kindsIn = (counts) => KINDS.filter((kind) => kind in counts);

export const freeKindsIn = (counts) => KINDS.filter((kind) => counts[kind] > 0);

/** "3 rooms free, 12 beds free", or why there is none. Without `counts` the nights are unknown. */
export function freeWords({ counts, hasDoubt }, t) {
  if (!counts) return t("desk.calendar.notKnown");
  const words = freeKindsIn(counts).map((kind) =>
    t(`desk.calendar.free.${kind}`, { count: counts[kind] }),
  );
  return (
    words.join(", ") || t(`desk.calendar.night.${hasDoubt ? "doubt" : "full"}`)
  );
}
