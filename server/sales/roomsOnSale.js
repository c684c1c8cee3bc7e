import { groupBy } from "es-toolkit";
import { sql } from "kysely";
import { dateIn } from "../../rules/dates.js";
import { UNSOLD_STATUSES } from "../../rules/status.js";
import { listFromColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";

const readRooms = precompiled((db, { propertyId }) =>
  db
    .selectFrom("rooms")
    .select(["id", "units", "includes", "opensOn", "archivedAt"])
    .select((room) =>
      room
        .selectFrom("reservations")
        .select("checkIn")
        .whereRef("roomId", "=", "rooms.id")
        .where("status", "not in", UNSOLD_STATUSES)
        .orderBy("checkOut")
        .limit(sql.lit(1))
        .as("firstStayOn"),
    )
    .where("propertyId", "=", propertyId),
);

const readHistory = precompiled((db, { propertyId, from }) =>
  db
    .selectFrom("rooms")
    .innerJoin("roomHistory", "roomId", "rooms.id")
    .selectAll("roomHistory")
    .where("propertyId", "=", propertyId)
    .where("until", ">", from)
    .orderBy("until"),
);

const readClosures = precompiled((db, { propertyId, from, to }) =>
  db
    .selectFrom("closures")
    .select(["roomId", "from", "to", "units"])
    .where("propertyId", "=", propertyId)
    .where("to", ">", from)
    .where("from", "<", to),
);

const withIncludes = (row) => ({
  ...row,
  includes: listFromColumn(row.includes),
});

/** All the property's moves, by the room that they led to. */
async function movesOf(db, propertyId) {
  const rows = await db
    .selectFrom("reservations")
    .select("moves")
    .where("propertyId", "=", propertyId)
    .where("moves", "is not", null)
    .where("status", "not in", UNSOLD_STATUSES)
    .execute();
  return groupBy(
    rows.flatMap(({ moves }) => listFromColumn(moves)),
    (it) => it.roomId,
  );
}

/** A room opens on `opensOn`, or earlier if a stay was entered or moved there for an earlier night. */
const openingOf = ({ opensOn, firstStayOn }, moves = []) =>
  opensOn &&
  [opensOn, firstStayOn ?? opensOn, ...moves.map(({ from }) => from)].sort()[0];

/** The property's rooms, removed ones too, and their closures in the span, as `erasOf` takes them. */
export async function roomsOnSale(db, property, { from, to }) {
  const values = { propertyId: property.id, from, to };
  const rows = await readRooms(db, values);
  const history = groupBy(
    (await readHistory(db, values)).map(withIncludes),
    (it) => it.roomId,
  );
  const moves = await movesOf(db, property.id);
  const rooms = rows.map((row) => ({
    id: row.id,
    units: row.units,
    includes: listFromColumn(row.includes),
    history: history[row.id] ?? [],
    opensOn: openingOf(row, moves[row.id]),
    closesOn: row.archivedAt && dateIn(property.timeZone, row.archivedAt),
  }));
  return { rooms, closures: await readClosures(db, values) };
}
