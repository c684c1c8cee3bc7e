// What dragging a stay's bar to another row asks for. Dates never change, so only the row counts.
import { laterOf } from "../../../rules/dates.js";
import { unitsAfterMove } from "../../../rules/moveChoices.js";

/** The first night that a drag of this leg moves, or null if a guest in the house has slept them all. */
export function movesFrom({ status, checkIn, checkOut }, today) {
  const from = status === "checked_in" ? laterOf(checkIn, today) : checkIn;
  return from < checkOut ? from : null;
}

/** A drag of `bar`, in `room`. A move takes the later legs along, so it ends where the last of them does. */
export function dragOf({ stay, unit }, room, rooms, today) {
  const ends = rooms.flatMap(({ stays }) =>
    stays.filter(({ id }) => id === stay.id).map(({ checkOut }) => checkOut),
  );
  const from = movesFrom(stay, today);
  const to = ends.reduce(laterOf, stay.checkOut);
  return { stay, unit, room, from, to };
}

/**
 * A drop on `row`: the `leg` that the stay would have, and the `initial` values for the move dialog.
 * Null where it is already.
 */
export function dropOn({ room, unit }, drag) {
  const { stay, from, to } = drag;
  const held = room.id === drag.room.id ? (stay.unitNames ?? []) : null;
  if (held && (!unit || held.includes(unit))) return null;
  // One bed of several changes, and the rest of the party keep theirs.
  const kept = held?.filter((name) => name !== drag.unit) ?? [];
  const unitNames = unit ? [...kept, unit] : [];
  const units = unitsAfterMove(room, stay, drag.room, stay.units ?? 1);
  const isPart = stay.movesIn || from > stay.checkIn;
  return {
    leg: { roomId: room.id, from, to, units },
    initial: { roomId: room.id, unitNames, from: isPart ? from : undefined },
  };
}
