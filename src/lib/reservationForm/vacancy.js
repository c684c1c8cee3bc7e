// What the reservation form can offer, from the rooms of `useRoomNights`. `editing` is the stay being changed.
import {
  firstFullNight,
  holdsOf,
  legsOf,
  shareANight,
} from "../../../rules/availability.js";
import { nightsOf } from "../../../rules/dates.js";
import { keepsItsUnit } from "../../../rules/unitNames.js";
import { placeAfterEdit } from "../offline/placePreview";
import { unitsLeft } from "../calendar/roomNights";

/** Where the stay would sleep if `place`, its room, units and dates, were saved. */
export const legsIn = (place, editing) =>
  legsOf(
    editing
      ? { ...editing, ...place, ...placeAfterEdit(editing, place) }
      : place,
  );

function legVacancy(room, leg, editing) {
  const held = holdsOf(editing ? [editing] : []).filter(
    ({ roomId }) => roomId === room.id,
  );
  const { free, left } = unitsLeft(room, leg.from, leg.to, editing?.id);
  const fullOn = firstFullNight(free, leg, ...held);
  const doubtOn = fullOn ? null : firstFullNight(left, leg, ...held);
  const doubts = [
    ...room.doubts,
    ...room.shared.flatMap((it) => it.doubt ?? []),
  ];
  const fills = ({ id, doubt, from, to }) =>
    !doubt && id !== editing?.id && from <= fullOn && fullOn < to;
  return {
    fullOn,
    doubtOn,
    doubts: doubtOn ? doubts.filter((it) => shareANight(it, leg)) : [],
    left: Math.min(...left),
    fullThrough: fullOn && room.shared.find(fills),
  };
}

/**
 * `{ fullOn, doubtOn, doubts, left }` for `legs`, as the server would judge. `fullThrough` is the
 * hold that fills the room from its whole house, or a whole house from one of its rooms.
 */
export function vacancyFor(legs, rooms, editing) {
  const each = legs.flatMap((leg) => {
    const room = rooms.find(({ id }) => id === leg.roomId);
    return room ? legVacancy(room, leg, editing) : [];
  });
  return (
    each.find((it) => it.fullOn) ?? each.find((it) => it.doubtOn) ?? each[0]
  );
}

/** The names that cannot be chosen for `leg`. A stay that does not keep its unit would give way. */
export function takenUnits(room, leg, editing, today) {
  const keeps = (stay) =>
    stay.id !== editing?.id &&
    keepsItsUnit({ ...stay, from: stay.checkIn }, today);
  return holdsOf(room.stays.filter(keeps), room.closures)
    .filter((hold) => shareANight(hold, leg))
    .flatMap((hold) => hold.unitNames ?? hold.unit ?? []);
}

/** The nights from `from` up to `to` on which none of `rooms` has `wanted` units left: those that are full, and those that doubt fills. */
export function takenNights(rooms, from, to, editing, wanted) {
  const units = rooms.map((room) => unitsLeft(room, from, to, editing?.id));
  const isTaken = (count, night) =>
    units.every((it) => it[count][night] < wanted);
  const nights = rooms.length > 0 ? nightsOf(from, to) : [];
  return {
    fullNights: nights.filter((_, night) => isTaken("free", night)),
    doubtNights: nights.filter(
      (_, night) => isTaken("left", night) && !isTaken("free", night),
    ),
  };
}
