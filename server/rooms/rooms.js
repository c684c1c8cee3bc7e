import { randomUUID } from "node:crypto";
import { firstFullNight, holdsOf } from "../../rules/availability.js";
import { laterOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { ROOM_DEFAULTS, roomNameKey } from "../../rules/rooms.js";
import { findOwned } from "../db/owned.js";
import { brokenRule } from "../http/refusal.js";
import { changeProperty } from "../properties/change.js";
import { closuresIn, holdingStays } from "../reservations/holds.js";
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

const comingStays = ({ trx, today }, roomId) =>
  holdingStays(trx, roomId, today, LIMITS.lastDate).execute();

async function requireStaysToFit(change, room) {
  const { trx, today } = change;
  const stays = await comingStays(change, room.id);
  const to = stays.map((stay) => stay.checkOut).reduce(laterOf, today);
  const holds = holdsOf(stays, await closuresIn(trx, room.id, today, to));
  const nothingMore = { from: today, to, units: 0 };
  const date = firstFullNight(room.units, holds, nothingMore);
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
    await findOwned(trx, "rooms", propertyId, id);
    const { length: count } = await comingStays(change, id);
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
