import { randomUUID } from "node:crypto";
import { LIMITS } from "../../rules/limits.js";
import { ROOM_DEFAULTS, roomNameKey } from "../../rules/rooms.js";
import { findOwned } from "../db/owned.js";
import { brokenRule } from "../http/refusal.js";
import { changeProperty } from "../properties/change.js";
import { comingOccupancyOf, obstaclesTo } from "../reservations/occupancy.js";
import { nightsChanged } from "../reservations/overbooking.js";

const SHOWN = ["id", "propertyId", "name", "units", "basePrice", "maxGuests"];

export const listRooms = (db, propertyId) =>
  db
    .selectFrom("rooms")
    .select(SHOWN)
    .where("propertyId", "=", propertyId)
    .where("archivedAt", "is", null)
    .orderBy("position")
    .execute();

// Channels map a room by its name, so two of one name would be a guess.
async function requireFreeName({ trx, property }, name, ownId) {
  const rooms = await listRooms(trx, property.id);
  const key = roomNameKey(name);
  if (rooms.some((it) => it.id !== ownId && roomNameKey(it.name) === key)) {
    throw brokenRule("room_name_taken", "Another room has this name", {
      field: "name",
    });
  }
}

export function createRoom(app, propertyId, details) {
  return changeProperty(app, propertyId, async (change) => {
    await requireFreeName(change, details.name);
    change.touch("rooms");
    return change.trx
      .insertInto("rooms")
      .values({
        id: randomUUID(),
        propertyId,
        ...ROOM_DEFAULTS,
        ...details,
        position: change.nextPosition(),
        createdAt: change.now,
      })
      .returning(SHOWN)
      .executeTakeFirst();
  });
}

async function requireStaysToFit({ trx, today }, room) {
  const occupancy = await comingOccupancyOf(trx, room, today);
  const nothingMore = { from: today, to: occupancy.to, units: 0 };
  const date = obstaclesTo(occupancy, nothingMore).fullOn;
  if (date) {
    throw brokenRule(
      "too_few_units",
      `More than ${room.units} units are taken on ${date}`,
      { field: "units", units: room.units, date },
    );
  }
}

export function updateRoom(app, propertyId, id, details) {
  return changeProperty(app, propertyId, async (change) => {
    const before = await findOwned(change.trx, "rooms", propertyId, id);
    if (details.name) await requireFreeName(change, details.name, id);
    const room = await change.trx
      .updateTable("rooms")
      .set({ name: before.name, ...details })
      .where("id", "=", id)
      .returning(SHOWN)
      .executeTakeFirst();
    if (room.units < before.units) await requireStaysToFit(change, room);
    if (room.units > before.units) {
      nightsChanged(change, id, change.today, LIMITS.lastDate);
    }
    change.touch("rooms");
    return room;
  });
}

/** The room is archived, so that its past stays and their settlement remain. */
export function removeRoom(app, propertyId, id) {
  return changeProperty(app, propertyId, async (change) => {
    const { trx } = change;
    const room = await findOwned(trx, "rooms", propertyId, id);
    const { stays } = await comingOccupancyOf(trx, room, change.today);
    const count = stays.length;
    if (count > 0) {
      throw brokenRule(
        "room_has_reservations",
        "This room has future reservations. Move or cancel them first",
        { count },
      );
    }
    for (const forgetRoom of app.onRoomRemoved) await forgetRoom(change, id);
    await trx
      .deleteFrom("closures")
      .where("roomId", "=", id)
      .where("to", ">", change.today)
      .execute();
    await trx
      .updateTable("rooms")
      .set({ archivedAt: change.now })
      .where("id", "=", id)
      .execute();
    change.touch("rooms");
  });
}
