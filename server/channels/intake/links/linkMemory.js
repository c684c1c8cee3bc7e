// What intake remembers of a calendar link between polls.
import { updateReservation } from "../../../reservations/write.js";
import { SYSTEM_ACTOR } from "../../../reservations/history.js";
import { withdraw } from "../questions.js";
import { NOT_MISSING, readStays, remembering } from "../stays.js";

export async function readLinkMemory(db, mappingId) {
  const row = await db
    .selectFrom("linkMemories")
    .select("memory")
    .where("mappingId", "=", mappingId)
    .executeTakeFirst();
  return JSON.parse(row?.memory ?? "{}");
}

export async function saveLinkMemory(db, mappingId, value) {
  const memory = JSON.stringify(value);
  await db
    .insertInto("linkMemories")
    .values({ mappingId, memory })
    .onConflict((conflict) =>
      conflict.column("mappingId").doUpdateSet({ memory }),
    )
    .execute();
}

/**
 * A link with a new address or room starts afresh. Its stays remain, and join whichever link
 * lists them next. What the channel has read from our export is still true, so that is kept.
 */
export async function resetLink(change, mappingId) {
  const { trx, property, today } = change;
  const { exported } = await readLinkMemory(trx, mappingId);
  await trx
    .deleteFrom("linkMemories")
    .where("mappingId", "=", mappingId)
    .execute();
  if (exported) await saveLinkMemory(trx, mappingId, { exported });
  await withdraw(change, (all) => all.where("mappingId", "=", mappingId));

  const itsStays = (query) =>
    query
      .where("propertyId", "=", property.id)
      .where("mappingId", "=", mappingId);
  const coming = await readStays(trx, (query) =>
    itsStays(query).where("checkOut", ">=", today),
  );
  for (const stay of coming) {
    const intake = remembering(stay.intake, NOT_MISSING);
    await updateReservation(change, SYSTEM_ACTOR, stay, {
      mappingId: null,
      intake,
    });
  }
}
