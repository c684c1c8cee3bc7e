// What holds each room's nights, in the shape of the server's calendar. A room's `stays` are legs: the
// stay's fields, with the dates and units of that leg. Its `shared` are the holds of the rooms that it overlaps.
import {
  afterDoubt,
  freeByNight,
  holdsOf,
} from "../../../rules/availability.js";
import { roomsSharingWith } from "../../../rules/rooms.js";

/** A reservation as the calendar has it: one stay for each leg, and none once it is cancelled. */
export const legStaysOf = (stay) =>
  holdsOf([stay]).map(({ from, to, ...place }, at, legs) => ({
    ...stay,
    ...place,
    checkIn: from,
    checkOut: to,
    moves: [],
    releasedFrom: null,
    movesIn: at > 0,
    movesOn: at < legs.length - 1,
  }));

/** Each keeps what it is under its `kind`, for the calendar to name and open. */
function sharedHoldsOf({ id: roomId, name, stays, closures, doubts }) {
  const shared = (kind, hold, from = hold.from, to = hold.to) => ({
    kind,
    [kind]: hold,
    id: hold.id ?? hold.questionId,
    roomId,
    roomName: name,
    from,
    to,
    isShared: true,
  });
  return [
    ...stays.map((stay) => shared("stay", stay, stay.checkIn, stay.checkOut)),
    ...closures.map((closure) => shared("closure", closure)),
    ...doubts.map((doubt) => shared("doubt", doubt)),
  ];
}

/** `rooms`, each with its own of the `stays`, `closures` and `doubts`, and its `shared`. */
export function withHolds(rooms, holds) {
  const held = new Map(
    rooms.map((room) => [
      room.id,
      // Rooms that an earlier release stored have neither list.
      {
        includes: [],
        unitNames: [],
        ...room,
        stays: [],
        closures: [],
        doubts: [],
      },
    ]),
  );
  for (const [kind, all] of Object.entries(holds)) {
    for (const hold of all) held.get(hold.roomId)?.[kind].push(hold);
  }
  return [...held.values()].map((room) => ({
    ...room,
    shared: roomsSharingWith(rooms, room.id).flatMap((id) =>
      held.has(id) ? sharedHoldsOf(held.get(id)) : [],
    ),
  }));
}

/** A room's units left on each night but for the stay `exceptId`: `free` beside stays and closures, `left` after doubt too. */
export function unitsLeft(room, from, to, exceptId) {
  const isOther = ({ id }) => id !== exceptId;
  const shared = room.shared.filter(isOther);
  const holds = holdsOf(room.stays.filter(isOther), [
    ...room.closures,
    ...shared.filter(({ doubt }) => !doubt),
  ]);
  const doubts = [...room.doubts, ...shared.filter(({ doubt }) => doubt)];
  const free = freeByNight(room.units, holds, from, to);
  return { free, left: afterDoubt(free, from, doubts) };
}
