import { randomUUID } from "node:crypto";
import { isEqual, uniq } from "es-toolkit";
import { LIMITS } from "../../rules/limits.js";
import { ROOM_DEFAULTS, roomNameKey } from "../../rules/rooms.js";
import { listToColumn } from "../db/lists.js";
import { isIdTaken } from "../db/owned.js";
import { brokenRule, changedElsewhere } from "../http/refusal.js";
import { changeProperty } from "../properties/change.js";
import { comingOccupancyOf, obstaclesTo } from "../reservations/occupancy.js";
import { nightsChanged } from "../reservations/review.js";
import { keepPastNights, openingNight } from "./history.js";
import { findRoom, roomFromRow, roomsQuery, sharingRoomsOf } from "./stored.js";
import { renameUnits, withUnitCount } from "./unitNames.js";
import { requireIncludable } from "./wholeHouses.js";

const BLANK_ROOM = {
  ...ROOM_DEFAULTS,
  ...{ includes: [], unitNames: [], seasons: [] },
  ...{ fridayPrice: null, saturdayPrice: null },
  ...{ baseGuests: null, extraGuestPrice: null },
};

export const listRooms = async (db, propertyId) =>
  (
    await roomsQuery(db)
      .where("propertyId", "=", propertyId)
      .where("archivedAt", "is", null)
      .orderBy("position")
      .execute()
  ).map(roomFromRow);

// Channels map a room by its name, so two of one name would be a guess.
function requireFreeName(rooms, { id: ownId, name }) {
  const key = roomNameKey(name);
  if (rooms.some((it) => it.id !== ownId && roomNameKey(it.name) === key)) {
    throw brokenRule("room_name_taken", "Another room has this name", {
      field: "name",
    });
  }
}

/** The room that `details` make of `before`, if the property can have it. */
async function checkedRoom({ trx, property }, before, details) {
  const room = withUnitCount(before, details);
  room.includes = uniq(room.includes);
  const rooms = await listRooms(trx, property.id);
  if (details.name) requireFreeName(rooms, room);
  requireIncludable(rooms, room);
  if (room.extraGuestPrice && !room.baseGuests) {
    throw brokenRule(
      "base_guests_required",
      "An extra-guest price needs the number of guests that the price includes",
      { field: "baseGuests" },
    );
  }
  return room;
}

const rowOf = (room) => ({
  ...room,
  includes: listToColumn(room.includes),
  unitNames: listToColumn(room.unitNames),
  seasons: listToColumn(room.seasons),
});

export function createRoom(app, propertyId, { id = randomUUID(), ...details }) {
  return changeProperty(app, propertyId, async (change) => {
    if (await isIdTaken(change, "rooms", id)) {
      return {
        isNew: false,
        record: await findRoom(change.trx, propertyId, id),
      };
    }
    const blank = { id, propertyId, version: 1, ...BLANK_ROOM };
    const room = await checkedRoom(change, blank, details);
    await change.trx
      .insertInto("rooms")
      .values({
        ...rowOf(room),
        position: change.nextPosition(),
        opensOn: await openingNight(change),
        createdAt: change.now,
      })
      .execute();
    change.touch("rooms");
    return { isNew: true, record: room };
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

export function reviewComingNights(change, roomIds) {
  for (const roomId of roomIds) {
    nightsChanged(change, { roomId, from: change.today, to: LIMITS.lastDate });
  }
}

export function updateRoom(app, propertyId, id, { version, ...details }) {
  return changeProperty(app, propertyId, async (change) => {
    const { trx } = change;
    const before = await findRoom(trx, propertyId, id);
    if (version && version !== before.version) throw changedElsewhere(before);
    const wasSharing = await sharingRoomsOf(trx, before);
    const room = await checkedRoom(change, before, details);
    if (!isEqual(room, before)) room.version += 1;
    await trx
      .updateTable("rooms")
      .set(rowOf(room))
      .where("id", "=", id)
      .execute();
    if (room.units < before.units) await requireStaysToFit(change, room);
    await renameUnits(change, before, room);
    const isReshaped = ["units", "includes", "unitNames"].some(
      (field) => !isEqual(before[field], room[field]),
    );
    if (isReshaped) {
      await keepPastNights(change, before);
      reviewComingNights(change, [id, ...wasSharing]);
    }
    change.touch("rooms");
    return room;
  });
}
