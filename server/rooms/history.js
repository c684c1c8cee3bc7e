// What rooms were on past nights, so that a change of rooms counts from tonight and past occupancy stays.
import { addDays, dateIn } from "../../rules/dates.js";
import { UNSOLD_STATUSES } from "../../rules/status.js";
import { listToColumn } from "../db/lists.js";

const SET_UP_DAYS = 30;

/** A new property with no past stay is still being entered, so its room changes apply to past nights too. */
async function isBeingSetUp({ trx, property, today }) {
  const startedOn = dateIn(property.timeZone, property.createdAt);
  if (today > addDays(startedOn, SET_UP_DAYS)) return false;
  const pastStay = await trx
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", property.id)
    .where("checkIn", "<", today)
    .where("status", "not in", UNSOLD_STATUSES)
    .limit(1)
    .executeTakeFirst();
  return !pastStay;
}

/** The `opensOn` of a room that is added now. */
export const openingNight = async (change) =>
  (await isBeingSetUp(change)) ? null : change.today;

/** Keeps `room`, whose units or included rooms are changing, as that of the nights before tonight. */
export async function keepPastNights(change, { id, units, includes }) {
  const { trx, today } = change;
  if (await isBeingSetUp(change)) return;
  // The past nights have a row already if the room was changed earlier today, or the clock was put back.
  const told = await trx
    .selectFrom("roomHistory")
    .select("until")
    .where("roomId", "=", id)
    .where("until", ">=", today)
    .executeTakeFirst();
  if (told) return;
  await trx
    .insertInto("roomHistory")
    .values({
      roomId: id,
      until: today,
      units,
      includes: listToColumn(includes),
    })
    .execute();
}

/** Takes a room that is being removed off sale from tonight. Its closures keep their past nights. */
export async function endRoom(change, id) {
  const { trx, today } = change;
  await trx
    .deleteFrom("closures")
    .where("roomId", "=", id)
    .where("from", ">=", today)
    .execute();
  await trx
    .updateTable("closures")
    .set({ to: today })
    .where("roomId", "=", id)
    .where("to", ">", today)
    .execute();
  const wasNeverOpen = await isBeingSetUp(change);
  await trx
    .updateTable("rooms")
    .set({ archivedAt: change.now, ...(wasNeverOpen && { opensOn: today }) })
    .where("id", "=", id)
    .execute();
}
