// The SQL twin of `stayMatcher` in rules/search.js.
import { isRoomFound, isUnitFound } from "../../rules/search.js";
import { listRooms } from "../rooms/rooms.js";

/** Gives the condition that a stay is found by `term`. Every column that it asks about is in the list's index. */
export async function matching(db, propertyId, term) {
  const rooms = await listRooms(db, propertyId);
  const roomIds = rooms
    .filter(({ name }) => isRoomFound(name, term))
    .map(({ id }) => id);
  const units = rooms
    .flatMap(({ unitNames }) => unitNames)
    .filter((name) => isUnitFound(name, term))
    .map((name) => JSON.stringify(name));
  return ({ eb, or, ref, val }) =>
    or([
      eb("search", "like", `%${term}%`),
      eb("namePattern", "is not", null).and(
        val(term),
        "like",
        ref("namePattern"),
      ),
      ...(roomIds.length > 0 ? [eb("roomId", "in", roomIds)] : []),
      ...units.map((name) => eb("unitNames", "like", `%${name}%`)),
      ...[...roomIds, ...units].map((it) => eb("moves", "like", `%${it}%`)),
    ]);
}
