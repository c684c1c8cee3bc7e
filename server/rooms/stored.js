import { roomsSharingWith } from "../../rules/rooms.js";
import { listFromColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";
import { notFound } from "../http/refusal.js";

export const roomsQuery = (db) =>
  db
    .selectFrom("rooms")
    .select(["id", "propertyId", "name", "units", "basePrice", "maxGuests"])
    .select(["fridayPrice", "saturdayPrice", "baseGuests", "extraGuestPrice"])
    .select(["includes", "unitNames", "seasons", "version"]);

export const roomFromRow = (row) => ({
  ...row,
  includes: listFromColumn(row.includes),
  unitNames: listFromColumn(row.unitNames),
  seasons: listFromColumn(row.seasons),
});

const readById = precompiled((db, { id }) =>
  roomsQuery(db).select("archivedAt").where("id", "=", id),
);

/** Also one that has been removed. */
export const readRoom = async (db, id) =>
  (await readById(db, { id })).map(roomFromRow)[0];

/** One of the property's rooms. Another property's id is not found, like one that never was. */
export async function findRoom(db, propertyId, id) {
  const { archivedAt, ...room } = (await readRoom(db, id)) ?? {};
  if (room.propertyId !== propertyId || archivedAt) throw notFound();
  return room;
}

const readWholeHouses = precompiled((db, { propertyId }) =>
  db
    .selectFrom("rooms")
    .select(["id", "includes"])
    .where("propertyId", "=", propertyId)
    .where("includes", "is not", null)
    .where("archivedAt", "is", null),
);

export const wholeHousesOf = async (db, propertyId) =>
  (await readWholeHouses(db, { propertyId })).map(roomFromRow);

/** The ids of the rooms that cannot be sold on a night when `room` is. */
export const sharingRoomsOf = async (db, { id, propertyId }) =>
  roomsSharingWith(await wholeHousesOf(db, propertyId), id);
