// Who comes, goes and stays on one day, and which rooms that leaves to clean.
import { groupBy, partition, sumBy } from "es-toolkit";
import { heldUntil } from "../../../rules/availability.js";
import { earlierOf } from "../../../rules/dates.js";
import { allLegsOf } from "../../../rules/moves.js";
import { roomsSharingWith } from "../../../rules/rooms.js";
import { UNSOLD_STATUSES } from "../../../rules/status.js";

/** Older check-outs have no `leftOn`, so an early one shows only if it released its nights. */
export const leavesOn = (stay) =>
  stay.status === "checked_out"
    ? earlierOf(stay.leftOn ?? stay.checkOut, heldUntil(stay))
    : stay.checkOut;

/** The units of `leg` that its guest does not also have in `other`. */
function apartFrom(leg, other) {
  if (!leg || other?.roomId !== leg.roomId) return leg ?? [];
  const unitNames = leg.unitNames.filter((it) => !other.unitNames.includes(it));
  const units = Math.max(unitNames.length, leg.units - other.units);
  return units > 0 ? { ...leg, units, unitNames } : [];
}

/** The guest's legs on the night before `day` and on its own. One who came and went that day has slept there as well. */
function nightsAround(stay, end, day) {
  const legs = allLegsOf(stay).map((leg) => ({ ...leg, stay }));
  const before = legs.findLast(({ from }) => from < day);
  const after = legs.findLast(({ from }) => from <= day);
  return end === day ? { before: before ?? after } : { before, after };
}

/** A room's `vacated` units as up to two jobs: those that `taken` needs again that day, and the rest. */
function jobsIn(room, vacated, taken, sharingIds) {
  const own = taken.filter(({ roomId }) => roomId === room.id);
  const shared = taken.filter(({ roomId }) => sharingIds.includes(roomId));
  const names = vacated
    .flatMap(({ unitNames }) => unitNames)
    .sort((a, b) => room.unitNames.indexOf(a) - room.unitNames.indexOf(b));
  const wanted = own.flatMap(({ unitNames }) => unitNames);
  const [soon, later] = partition(
    names,
    (name) => shared.length > 0 || wanted.includes(name),
  );
  const count = (legs) => sumBy(legs, ({ units }) => units);
  const units = Math.min(count(vacated), room.units);
  // A party that has no unit yet may get any that is left.
  const unnamed = count(own) - wanted.length;
  const urgent =
    shared.length > 0 ? units : Math.min(units, soon.length + unnamed);
  const ordered = [...soon, ...later];
  const job = (isTurnover, from, to) => ({
    roomId: room.id,
    units: to - from,
    unitNames: ordered.slice(from, to),
    isTurnover,
  });
  return [job(true, 0, urgent), job(false, urgent, units)].filter(
    (it) => it.units > 0,
  );
}

/** In a room of several unnamed units, nobody is in the way: the guest may get another unit. */
function isInTheWay(other, leg, rooms) {
  if (other.roomId !== leg.roomId) {
    return roomsSharingWith(rooms, leg.roomId).includes(other.roomId);
  }
  const room = rooms.find(({ id }) => id === leg.roomId);
  return (
    room?.units === 1 ||
    other.unitNames.some((it) => leg.unitNames.includes(it))
  );
}

/**
 * `arriving`, `leaving` and `staying` are legs, each with its `stay`, in the order of `rooms`; `movingIn` are those that a guest
 * in the house takes that day. `toClean` is `{ roomId, units, unitNames, isTurnover }`, same-day turnovers first.
 * An arrival `isOccupied` until the guest before has checked out.
 */
export function dayPlan({ stays, rooms, day }) {
  const plan = { arriving: [], leaving: [], staying: [], movingIn: [] };
  const [vacated, taken] = [[], []];
  for (const stay of stays) {
    const mayBeThere = stay.checkIn <= day && day <= stay.checkOut;
    if (!mayBeThere || UNSOLD_STATUSES.includes(stay.status)) continue;
    const end = leavesOn(stay);
    if (end < day) continue;
    const { before, after } = nightsAround(stay, end, day);
    const entered = [apartFrom(after, before)].flat();
    vacated.push(...[apartFrom(before, after)].flat());
    taken.push(...entered);
    if (!after) plan.leaving.push(before);
    else if (!before) plan.arriving.push(after);
    else {
      plan.staying.push(after);
      plan.movingIn.push(...entered);
    }
  }

  const places = rooms.flatMap(({ id, unitNames }) =>
    [...unitNames, undefined].map((name) => `${id} ${name}`),
  );
  const rank = (leg) => places.indexOf(`${leg.roomId} ${leg.unitNames[0]}`);
  for (const legs of Object.values(plan))
    legs.sort((a, b) => rank(a) - rank(b));
  const stillIn = plan.leaving.filter(
    ({ stay }) => stay.status === "checked_in",
  );
  for (const leg of plan.arriving) {
    leg.isOccupied = stillIn.some((other) => isInTheWay(other, leg, rooms));
  }
  const vacatedIn = groupBy(vacated, ({ roomId }) => roomId);
  const toClean = rooms
    .filter(({ id }) => vacatedIn[id])
    .flatMap((room) =>
      jobsIn(room, vacatedIn[room.id], taken, roomsSharingWith(rooms, room.id)),
    )
    .sort((a, b) => b.isTurnover - a.isTurnover);
  return { ...plan, toClean };
}
