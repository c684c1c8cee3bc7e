import { randomUUID } from "node:crypto";
import { findOwned, isIdTaken } from "../db/owned.js";
import { closuresQuery } from "../reservations/holds.js";
import { requireFreeNights } from "../reservations/occupancy.js";
import { nightsChanged } from "../reservations/review.js";
import { requireChosenUnits } from "../reservations/unitChoices.js";
import { findRoom } from "./stored.js";

/** Closures with a night from `from` to `to`, both included and both optional. */
export const listClosures = (db, propertyId, { from, to }) =>
  closuresQuery(db)
    .where("closures.propertyId", "=", propertyId)
    .$if(Boolean(from), (query) => query.where("to", ">", from))
    .$if(Boolean(to), (query) => query.where("from", "<=", to))
    .orderBy("from")
    .execute();

async function insertClosure(change, details) {
  const { trx, property } = change;
  const room = await findRoom(trx, property.id, details.roomId);
  const { unit = null } = details;
  const row = {
    ...details,
    unit,
    units: unit ? 1 : details.units,
  };
  const closure = { ...row, units: row.units ?? room.units };
  await requireFreeNights(trx, room, closure, {
    despiteDoubt: true,
    isClosure: true,
  });
  if (unit) {
    await requireChosenUnits(change, null, { ...closure, unitNames: [unit] });
    nightsChanged(change, closure);
  }
  await trx
    .insertInto("closures")
    .values({ ...row, propertyId: property.id })
    .execute();
  change.touch("closures");
  return closure;
}

export async function closeNights(change, { id = randomUUID(), ...details }) {
  const isNew = !(await isIdTaken(change, "closures", id));
  const record = isNew
    ? await insertClosure(change, { id, ...details })
    : await closuresQuery(change.trx)
        .where("closures.id", "=", id)
        .executeTakeFirst();
  return { isNew, record };
}

async function deleteClosure(change, closure) {
  await change.trx
    .deleteFrom("closures")
    .where("id", "=", closure.id)
    .execute();
  nightsChanged(change, closure);
  change.touch("closures");
}

const findClosure = ({ trx, property }, id) =>
  findOwned(trx, "closures", property.id, id);

/** A closure that has begun keeps its past nights. One that is over can only be a mistake, and is deleted whole. */
export async function reopenNights(change, id) {
  const { trx, today } = change;
  const closure = await findClosure(change, id);
  await deleteClosure(change, closure);
  if (closure.from < today && today < closure.to) {
    await trx
      .insertInto("closures")
      .values({ ...closure, to: today })
      .execute();
  }
}

/** In one change, so that no night is on sale in between, and a refusal keeps the old closure. */
export async function replaceClosure(change, id, details) {
  await deleteClosure(change, await findClosure(change, id));
  return insertClosure(change, { id, ...details });
}
