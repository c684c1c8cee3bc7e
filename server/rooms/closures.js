import { randomUUID } from "node:crypto";
import { findOwned } from "../db/owned.js";
import { closuresQuery, requireFreeNights } from "../reservations/occupancy.js";
import { nightsChanged } from "../reservations/overbooking.js";

/** Closures with a night from `from` to `to`, both included and both optional. */
export const listClosures = (db, propertyId, { from, to }) =>
  closuresQuery(db)
    .where("closures.propertyId", "=", propertyId)
    .$if(Boolean(from), (query) => query.where("to", ">", from))
    .$if(Boolean(to), (query) => query.where("from", "<=", to))
    .orderBy("from")
    .execute();

export async function closeNights(change, details) {
  const { trx, property } = change;
  const room = await findOwned(trx, "rooms", property.id, details.roomId);
  const row = { id: randomUUID(), ...details };
  const closure = { ...row, units: details.units ?? room.units };
  await requireFreeNights(trx, room, closure, { despiteDoubt: true });
  await trx
    .insertInto("closures")
    .values({ ...row, propertyId: property.id })
    .execute();
  change.touch("closures");
  return closure;
}

export async function reopenNights(change, id) {
  const { trx, property } = change;
  const closure = await findOwned(trx, "closures", property.id, id);
  await trx.deleteFrom("closures").where("id", "=", id).execute();
  nightsChanged(change, closure.roomId, closure.from, closure.to);
  change.touch("closures");
}
