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

export async function listDiscounts(db, propertyId) {
  const rows = await db
    .selectFrom("discounts")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  return rows.map(discountFromRow);
}
