import { holdsOf, shareANight } from "../../../rules/availability.js";
import { spanOf } from "./bars";
import { dropOn } from "./dragMove";
import { takenUnits, vacancyFor } from "../reservationForm/vacancy";

function verdictOn({ room, unit }, leg, stay, today) {
  const { fullOn, doubtOn } = vacancyFor([leg], [room], stay);
  if (fullOn) return { verdict: "full", date: fullOn };
  if (takenUnits(room, leg, stay, today).includes(unit))
    return { verdict: "taken" };
  if (doubtOn) return { verdict: "doubt", date: doubtOn };
  const isHeld = holdsOf(room.stays.filter(({ id }) => id !== stay.id)).some(
    (other) => other.unitNames.includes(unit) && shareANight(other, leg),
  );
  return { verdict: isHeld ? "givesWay" : "free" };
}

/**
 * Where `drag` would land in `row`: its nights there, a `verdict` by the nights in `view`, and the move
 * dialog's `initial` values unless it would be refused. Null where the stay is already.
 */
export function targetIn(row, drag, view) {
  const drop = dropOn(row, drag);
  if (!drop) return null;
  const judged = verdictOn(row, drop.leg, drag.stay, view.today);
  const isRefused = ["full", "taken"].includes(judged.verdict);
  return {
    ...spanOf(drop.leg, view),
    ...judged,
    initial: isRefused ? null : drop.initial,
  };
}
