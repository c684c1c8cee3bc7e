// An era is a run of nights in which no room came, went, or changed its units or the rooms that it includes.
import { groupBy, sumBy, uniq } from "es-toolkit";
import { freeByNight, shareANight } from "./availability.js";
import { nightsBetween } from "./dates.js";
import { roomsSharingWith, roomsWithin } from "./rooms.js";

const isWhole = ({ includes }) => includes.length > 0;

function roomOn(night, room) {
  const { id, opensOn, closesOn, history } = room;
  const { units, includes } = history.find((it) => night < it.until) ?? room;
  const isThere =
    (opensOn ?? night) <= night && !(closesOn && closesOn <= night);
  return { id, includes, units: isThere ? units : 0 };
}

/** A whole house has no units of its own. A closure with no `units` closes all that its room had then. */
function onSaleByNight(rooms, closures, { from, to }) {
  const parts = rooms.filter((room) => !isWhole(room));
  const all = sumBy(parts, (room) => room.units);
  const onSale = new Array(nightsBetween(from, to)).fill(all);
  if (closures.length === 0) return onSale;
  const byRoom = groupBy(closures, (it) => it.roomId);
  for (const { id, units } of parts) {
    const own = byRoom[id] ?? [];
    const shared = roomsSharingWith(rooms, id).flatMap(
      (it) => byRoom[it] ?? [],
    );
    const holds = [
      ...own.map((it) => ({ ...it, units: it.units ?? units })),
      ...shared.map((it) => ({ ...it, isShared: true })),
    ];
    if (holds.length === 0) continue;
    freeByNight(units, holds, from, to).forEach((free, night) => {
      onSale[night] -= units - Math.max(0, free);
    });
  }
  return onSale;
}

function unitsByWholeHouse(rooms) {
  const unitsIn = ({ id }) => {
    const within = roomsWithin(rooms, id);
    const parts = rooms.filter((it) => within.has(it.id) && !isWhole(it));
    return sumBy(parts, (it) => it.units);
  };
  return new Map(rooms.filter(isWhole).map((it) => [it.id, unitsIn(it)]));
}

/**
 * The eras of `span`, each `{ from, to, onSale, wholeHouses }`: the units on sale on each night, and those that each whole house fills, by its id.
 * A room has its present `units` and `includes`, a `history` of earlier ones, each `until` a night, and may have a night that it `opensOn` or `closesOn`.
 */
export function erasOf({ rooms, closures }, span) {
  const changes = rooms
    .flatMap((it) => [
      it.opensOn,
      it.closesOn,
      ...it.history.map(({ until }) => until),
    ])
    .filter((night) => night && span.from < night && night < span.to);
  const starts = [span.from, ...uniq(changes).sort()];
  return starts.map((from, at) => {
    const era = { from, to: starts[at + 1] ?? span.to };
    const then = rooms.map((room) => roomOn(from, room));
    const closed = closures.filter((it) => shareANight(it, era));
    return {
      ...era,
      onSale: onSaleByNight(then, closed, era),
      wholeHouses: unitsByWholeHouse(then),
    };
  });
}
