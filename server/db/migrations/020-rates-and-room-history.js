// Commission by month, and what a room was on earlier nights. No figure changes: today's rate and units are those of all past months.
import { groupBy } from "es-toolkit";
import { addDays, dateIn } from "../../../rules/dates.js";
import { columnAdder, partOf, required } from "../columns.js";

const SET_UP_DAYS = 30;

async function addCommissionRates(db) {
  // A rate holds from its month until the next one's. A channel's first is from the first month that there is.
  await db.schema
    .createTable("commissionRates")
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("from", "text", required)
    .addColumn("commissionPct", "double precision", required)
    .addPrimaryKeyConstraint("commissionRates_key", ["channelId", "from"])
    .execute();
  await db
    .insertInto("commissionRates")
    .columns(["channelId", "from", "commissionPct"])
    .expression(
      db
        .selectFrom("channels")
        .select((row) => [
          "id",
          row.val("2000-01").as("from"),
          "commissionPct",
        ]),
    )
    .execute();
  await db.schema.alterTable("channels").dropColumn("commissionPct").execute();
}

const datedRooms = async (db) =>
  (
    await db
      .selectFrom("rooms")
      .innerJoin("properties", "properties.id", "rooms.propertyId")
      .selectAll("rooms")
      .select(["timeZone", "properties.createdAt as setUpAt"])
      .execute()
  ).map((room) => ({
    ...room,
    setUpOn: dateIn(room.timeZone, room.setUpAt),
    addedOn: dateIn(room.timeZone, room.createdAt),
    removedOn: room.archivedAt && dateIn(room.timeZone, room.archivedAt),
  }));

const stayIn = (db, { id, propertyId }) =>
  db
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", propertyId)
    .where((row) =>
      row.or([row("roomId", "=", id), row("moves", "like", `%${id}%`)]),
    )
    .limit(1)
    .executeTakeFirst();

/** As earlier formats counted: a room of the first 30 days was always there, and a removed one that had no stay never was. */
async function openingOf(db, room) {
  if (room.removedOn && !(await stayIn(db, room))) return room.removedOn;
  const isLate = room.addedOn > addDays(room.setUpOn, SET_UP_DAYS);
  return isLate ? room.addedOn : null;
}

/** A whole house included its removed rooms until the last of them went. */
function housesBeforeRemovals(rooms) {
  const parts = rooms.flatMap((room) =>
    JSON.parse(room.wasPartOf ?? "[]").map((houseId) => ({ ...room, houseId })),
  );
  return Object.entries(groupBy(parts, (it) => it.houseId)).map(
    ([roomId, removed]) => {
      const { units, includes } = rooms.find(({ id }) => id === roomId);
      const ids = [
        ...JSON.parse(includes ?? "[]"),
        ...removed.map(({ id }) => id),
      ];
      const until = removed
        .map((it) => it.removedOn)
        .sort()
        .at(-1);
      return { roomId, until, units, includes: JSON.stringify(ids) };
    },
  );
}

async function addRoomHistory(db) {
  // The first night on sale, or null for a room that was there before the app was.
  await columnAdder(db)("rooms", "opensOn", "text");
  // What a room was on the nights before `until`, back to its row before this one.
  await db.schema
    .createTable("roomHistory")
    .addColumn("roomId", "text", partOf("rooms"))
    .addColumn("until", "text", required)
    .addColumn("units", "integer", required)
    .addColumn("includes", "text")
    .addPrimaryKeyConstraint("roomHistory_key", ["roomId", "until"])
    .execute();

  const rooms = await datedRooms(db);
  for (const room of rooms) {
    await db
      .updateTable("rooms")
      .set({ opensOn: await openingOf(db, room) })
      .where("id", "=", room.id)
      .execute();
  }
  for (const house of housesBeforeRemovals(rooms)) {
    await db.insertInto("roomHistory").values(house).execute();
  }
  await db.schema.alterTable("rooms").dropColumn("wasPartOf").execute();
}

export async function up(db) {
  await addCommissionRates(db);
  await addRoomHistory(db);
}
