// Deleting a room: what stands in its way, and what goes with it.
import { uniq } from "es-toolkit";
import { allLegsOf } from "../../rules/moves.js";
import { roomsWithin } from "../../rules/rooms.js";
import { listDiscounts } from "../discounts/stored.js";
import { brokenRule } from "../http/refusal.js";
import { changeProperty } from "../properties/change.js";
import { comingOccupancyOf } from "../reservations/occupancy.js";
import { reservationFromRow } from "../reservations/stored.js";
import { endRoom } from "./history.js";
import { listRooms, reviewComingNights } from "./rooms.js";
import { findRoom, sharingRoomsOf, wholeHousesOf } from "./stored.js";
import { takeOutOfWholeHouses } from "./wholeHouses.js";

async function requireNoComingStays(db, room, today) {
  const { stays } = await comingOccupancyOf(db, room, today);
  const own = stays.filter(({ isShared }) => !isShared);
  const count = uniq(own.map((stay) => stay.id)).length;
  if (count === 0) return;
  throw brokenRule(
    "room_has_reservations",
    "This room has future reservations. Move or cancel them first",
    { count },
  );
}

/** A checked-in guest occupies their last room until they are checked out, even past their last night. */
async function requireNoGuest(db, room, today) {
  const wholes = await wholeHousesOf(db, room.propertyId);
  const rows = await db
    .selectFrom("reservations")
    .selectAll()
    .where("propertyId", "=", room.propertyId)
    .where("status", "=", "checked_in")
    .orderBy("checkOut")
    .execute();
  const isInRoom = (stay) =>
    allLegsOf(stay)
      .filter(({ to }) => to > today || to === stay.checkOut)
      .some(({ roomId }) => roomsWithin(wholes, roomId).has(room.id));
  const stay = rows.map(reservationFromRow).find(isInRoom);
  if (!stay) return;
  throw brokenRule(
    "room_has_guest",
    `A guest who leaves on ${stay.checkOut} is still checked in to this room. Check them out first`,
    { reservationId: stay.id, date: stay.checkOut },
  );
}

async function findRemovable(db, propertyId, id, today) {
  const room = await findRoom(db, propertyId, id);
  await requireNoComingStays(db, room, today);
  await requireNoGuest(db, room, today);
  return room;
}

/** What deleting the room would take with it. It is refused just as the deletion would be. */
export async function previewRemoval(db, propertyId, id, today) {
  await findRemovable(db, propertyId, id, today);
  const mappings = await db
    .selectFrom("mappings")
    .innerJoin("channels", "channels.id", "mappings.channelId")
    .select(["code as channelCode", "displayName as channelName"])
    .select(["externalRoomCode", "feedUrlHash"])
    .where("roomId", "=", id)
    .orderBy("displayName")
    .orderBy("externalRoomCode")
    .execute();
  const others = (await listRooms(db, propertyId)).filter((it) => it.id !== id);
  return {
    mappings: mappings.map(({ feedUrlHash, ...mapping }) => ({
      ...mapping,
      hasLink: Boolean(feedUrlHash),
    })),
    discounts: (await listDiscounts(db, propertyId))
      .filter(({ roomIds }) => roomIds.includes(id))
      .map(({ name, roomIds }) => ({
        name,
        hasOtherRooms: others.some((it) => roomIds.includes(it.id)),
      })),
    wholeHouses: others
      .filter(({ includes }) => includes.includes(id))
      .map(({ name }) => ({ name })),
  };
}

/** The room is archived, so that its past stays and their settlement remain. */
export function removeRoom(app, propertyId, id) {
  return changeProperty(app, propertyId, async (change) => {
    const { trx } = change;
    const room = await findRemovable(trx, propertyId, id, change.today);
    reviewComingNights(change, await sharingRoomsOf(trx, room));
    await takeOutOfWholeHouses(change, room);
    for (const forgetRoom of app.onRoomRemoved) await forgetRoom(change, id);
    await endRoom(change, id);
    change.touch("rooms");
  });
}
