import { precompiled } from "../db/precompiled.js";

export const discountFromRow = (row) => ({
  ...row,
  weekdays: JSON.parse(row.weekdays),
  roomIds: JSON.parse(row.roomIds),
  channelIds: JSON.parse(row.channelIds),
  active: Boolean(row.active),
});

export const rowFromDiscount = (discount) => ({
  ...discount,
  weekdays: JSON.stringify(discount.weekdays),
  roomIds: JSON.stringify(discount.roomIds),
  channelIds: JSON.stringify(discount.channelIds),
  active: Number(discount.active),
});

const readDiscounts = precompiled((db, { propertyId }) =>
  db
    .selectFrom("discounts")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .orderBy("createdAt")
    .orderBy("id"),
);

export const listDiscounts = async (db, propertyId) =>
  (await readDiscounts(db, { propertyId })).map(discountFromRow);
