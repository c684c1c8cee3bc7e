// A stay keeps the amount that it was saved with, so nothing here touches a reservation.
import { randomUUID } from "node:crypto";
import { DISCOUNT_DEFAULTS, discountSchema } from "../../rules/discounts.js";
import { findOwned } from "../db/owned.js";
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

export async function createDiscount(change, details) {
  const discount = {
    id: randomUUID(),
    propertyId: change.property.id,
    ...(await checkedEdit(change, DISCOUNT_DEFAULTS, details)),
    createdAt: change.now,
  };
  await change.trx
    .insertInto("discounts")
    .values(rowFromDiscount(discount))
    .execute();
  change.touch("discounts");
  return discount;
}

export async function updateDiscount(change, id, edits) {
  const before = await findDiscount(change, id);
  const details = await checkedEdit(change, before, edits);
  await change.trx
    .updateTable("discounts")
    .set(rowFromDiscount(details))
    .where("id", "=", id)
    .execute();
  change.touch("discounts");
  return { ...before, ...details };
}

export async function deleteDiscount(change, id) {
  await findDiscount(change, id);
  await change.trx.deleteFrom("discounts").where("id", "=", id).execute();
  change.touch("discounts");
}
