// A stay keeps the amount that it was saved with, so nothing here touches a reservation.
import { randomUUID } from "node:crypto";
import { isEqual } from "es-toolkit";
import { DISCOUNT_DEFAULTS, discountSchema } from "../../rules/discounts.js";
import { findOwned, isIdTaken } from "../db/owned.js";
import { changedElsewhere } from "../http/refusal.js";
import { checked } from "../http/schemas.js";
import { listRooms } from "../rooms/rooms.js";
import { discountFromRow, rowFromDiscount } from "./stored.js";

const TABLE_OF = { roomIds: "rooms", channelIds: "channels" };

/** A removed room stays on a discount that had it: with none listed, it would cover them all. */
async function checkedEdit({ trx, property }, before, edits) {
  const after = { ...before, ...edits };
  for (const [field, table] of Object.entries(TABLE_OF)) {
    for (const id of after[field]) {
      if (before[field].includes(id)) continue;
      await findOwned(trx, table, property.id, id);
    }
  }
  const rooms = await listRooms(trx, property.id);
  return checked(discountSchema(rooms, before), after);
}

const findDiscount = async ({ trx, property }, id) =>
  discountFromRow(await findOwned(trx, "discounts", property.id, id));

export async function createDiscount(
  change,
  { id = randomUUID(), ...details },
) {
  if (await isIdTaken(change, "discounts", id)) {
    return { isNew: false, record: await findDiscount(change, id) };
  }
  const discount = {
    id,
    version: 1,
    propertyId: change.property.id,
    ...(await checkedEdit(change, DISCOUNT_DEFAULTS, details)),
    createdAt: change.now,
  };
  await change.trx
    .insertInto("discounts")
    .values(rowFromDiscount(discount))
    .execute();
  change.touch("discounts");
  return { isNew: true, record: discount };
}

export async function updateDiscount(change, id, { version, ...edits }) {
  const before = await findDiscount(change, id);
  if (version && version !== before.version) throw changedElsewhere(before);
  const after = { ...before, ...(await checkedEdit(change, before, edits)) };
  if (!isEqual(after, before)) after.version += 1;
  await change.trx
    .updateTable("discounts")
    .set(rowFromDiscount(after))
    .where("id", "=", id)
    .execute();
  change.touch("discounts");
  return after;
}

export async function deleteDiscount(change, id) {
  await findDiscount(change, id);
  await change.trx.deleteFrom("discounts").where("id", "=", id).execute();
  change.touch("discounts");
}
