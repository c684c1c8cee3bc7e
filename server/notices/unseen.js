// An overbooking's alert stands for each member until they have seen it. It is read from the
// stay's flag, not from its notice, so it goes with the clash and outlasts a notice that is lost.
import { todayIn } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { inBatches } from "../db/batches.js";
import { changeProperty } from "../properties/change.js";
import { isSet } from "../reservations/stored.js";
import { factsAbout } from "./facts.js";
import { preferencesOf } from "./notices.js";

const overbookedStays = (db, propertyId) =>
  db
    .selectFrom("reservations")
    .select(["id", "channelId"])
    .where("propertyId", "=", propertyId)
    .where(isSet("overbooked"));

/** The coming overbooked stays that the caller has not seen, soonest first, and one notice for them all. */
export async function unseenOverbookings(db, caller) {
  const { property, userId } = caller;
  const { overbooked: isWanted } = await preferencesOf(db, caller);
  const seen = db
    .selectFrom("seenOverbookings")
    .select("reservationId")
    .where("userId", "=", userId);
  const stays = await overbookedStays(db, property.id)
    .where("checkOut", ">", todayIn(property.timeZone))
    .where("id", "not in", seen)
    .orderBy("checkIn")
    .orderBy("id")
    .limit(LIMITS.page)
    .execute();
  if (!isWanted || stays.length === 0)
    return { reservationIds: [], notice: null };

  const [{ id: reservationId, channelId }] = stays;
  const facts = await factsAbout(db, property.id, { reservationId });
  const details = { ...facts, ...(stays[1] && { count: stays.length }) };
  return {
    reservationIds: stays.map(({ id }) => id),
    notice: { kind: "overbooked", reservationId, channelId, details },
  };
}

export const markSeen = (app, { propertyId, userId }, reservationIds) =>
  changeProperty(app, propertyId, async ({ trx, touch }) => {
    const stays = await overbookedStays(trx, propertyId)
      .where("id", "in", reservationIds)
      .execute();
    for (const batch of inBatches(stays)) {
      await trx
        .insertInto("seenOverbookings")
        .values(batch.map(({ id }) => ({ reservationId: id, userId })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      touch("notices");
    }
  });

/** A stay that is overbooked again must alert everybody again. */
export async function forgetSeen({ trx }, reservationIds) {
  for (const batch of inBatches(reservationIds)) {
    await trx
      .deleteFrom("seenOverbookings")
      .where("reservationId", "in", batch)
      .execute();
  }
}
