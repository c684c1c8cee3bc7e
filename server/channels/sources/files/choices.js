// What the owner answered about a channel's files, or their own list, last time.
const subjectOf = (channel) => channel?.id ?? "list";

/** `{ picked?, amountUnit?, statuses?, rooms? }` */
export async function rememberedChoices(db, propertyId, channel) {
  const row = await db
    .selectFrom("importChoices")
    .select("choices")
    .where("propertyId", "=", propertyId)
    .where("subject", "=", subjectOf(channel))
    .executeTakeFirst();
  return row ? JSON.parse(row.choices) : {};
}

export function rememberChoices({ trx, property }, channel, chosen) {
  const choices = JSON.stringify(chosen);
  return trx
    .insertInto("importChoices")
    .values({ propertyId: property.id, subject: subjectOf(channel), choices })
    .onConflict((conflict) =>
      conflict.columns(["propertyId", "subject"]).doUpdateSet({ choices }),
    )
    .execute();
}
