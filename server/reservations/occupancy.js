// What takes a unit of a room on a night: stays, closures and doubt. Whatever needs to know asks here.
// An occupancy is `{ roomIds, units, from, to, stays, closures, doubts }`, for the nights `from` up to `to`.
// Its `stays` are legs, each with its stay's fields. The holds of the other `roomIds`, which
// share with the room, are among them with `isShared`.
// The arithmetic is in rules/availability.js.
import {
  afterDoubt,
  firstFullNight,
  freeByNight,
  overbookedIds,
} from "../../rules/availability.js";
import { laterOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { roomsSharingWith } from "../../rules/rooms.js";
import { brokenRule } from "../http/refusal.js";
import { sharingRoomsOf } from "../rooms/stored.js";
import { holdsOfProperty, holdsOfRooms } from "./holds.js";

function assemble({ id, units }, sharingIds, { from, to }, byRoom) {
  const own = byRoom.get(id);
  const holds = (kind) =>
    own[kind].concat(
      ...sharingIds.map((other) =>
        byRoom.get(other)[kind].map((hold) => ({ ...hold, isShared: true })),
      ),
    );
  return {
    roomIds: [id, ...sharingIds],
    units,
    from,
    to,
    stays: holds("stays"),
    closures: holds("closures"),
    doubts: holds("doubts"),
  };
}

export async function occupancyOf(db, room, range) {
  const { id, propertyId } = room;
  const sharingIds = await sharingRoomsOf(db, room);
  const ids = [id, ...sharingIds];
  const byRoom = await holdsOfRooms(db, propertyId, ids, range);
  return assemble(room, sharingIds, range, byRoom);
}

/** From `today` to the last night that anything holds. */
export async function comingOccupancyOf(db, room, today) {
  const all = { from: today, to: LIMITS.lastDate };
  const occupancy = await occupancyOf(db, room, all);
  const { stays, closures, doubts } = occupancy;
  const ends = [...stays, ...closures, ...doubts].map(({ to }) => to);
  return { ...occupancy, to: ends.reduce(laterOf, today) };
}

/** The occupancy of each of `rooms`, which are all the property's, in their order. `readers` are for `holdsOfProperty`. */
export async function occupancyOfRooms(db, propertyId, rooms, range, readers) {
  const ids = rooms.map(({ id }) => id);
  const byRoom = await holdsOfProperty(db, propertyId, ids, range, readers);
  return rooms.map((room) =>
    assemble(room, roomsSharingWith(rooms, room.id), range, byRoom),
  );
}

const without = (occupancy, isLeftOut) => ({
  ...occupancy,
  stays: occupancy.stays.filter((it) => !isLeftOut(it)),
  doubts: occupancy.doubts.filter((it) => !isLeftOut(it)),
});

const freeButForDoubt = ({ units, stays, closures, from, to }) =>
  freeByNight(units, stays.concat(closures), from, to);

/** Units left on each night; negative where overbooked. */
export const freeUnitsIn = (occupancy) =>
  afterDoubt(freeButForDoubt(occupancy), occupancy.from, occupancy.doubts);

/** Ids of the stays that found no unit left. Of two that clash, that is the later claim. */
export function overbookedIn({ units, stays, closures, from, to }) {
  const inOrder = stays.toSorted((a, b) => a.claim - b.claim);
  return overbookedIds(units, inOrder, closures, from, to);
}

/**
 * What is in the way of `wanted`, which has the nights of `occupancy`: the first night that is full,
 * the first that only doubt fills, and those `doubts`.
 * `editing` is the stay being changed: nights that it already has there are not checked.
 */
export function obstaclesTo(occupancy, wanted, editing) {
  const isEdited = ({ id }) => editing && id === editing.id;
  const others = editing ? without(occupancy, isEdited) : occupancy;
  const alreadyHeld = occupancy.stays.filter(
    (leg) => isEdited(leg) && !leg.isShared,
  );
  const firstIn = (free) => firstFullNight(free, wanted, ...alreadyHeld);
  const fullOn = firstIn(freeButForDoubt(others));
  const doubtOn = fullOn ? null : firstIn(freeUnitsIn(others));
  return { fullOn, doubtOn, doubts: doubtOn ? others.doubts : [] };
}

export async function requireFreeNights(db, room, wanted, options) {
  const { editing, returning, isClosure } = options;
  const occupancy = await occupancyOf(db, room, { ...wanted, returning });
  // A whole house and one of its rooms may both be closed on the same night.
  if (isClosure)
    occupancy.closures = occupancy.closures.filter((it) => !it.isShared);
  const { fullOn, doubtOn, doubts } = obstaclesTo(occupancy, wanted, editing);
  if (fullOn) {
    throw brokenRule("room_full", `Room full on ${fullOn}`, { date: fullOn });
  }
  if (doubtOn && !options.despiteDoubt) {
    throw brokenRule(
      "room_in_doubt",
      `A channel may have sold this room on ${doubtOn}`,
      { date: doubtOn, doubts },
    );
  }
}
