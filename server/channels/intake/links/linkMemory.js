// What intake remembers of a calendar link between polls.
import { updateReservation } from "../../../reservations/write.js";
import { SYSTEM_ACTOR } from "../../../reservations/history.js";
import { withdraw } from "../questions.js";
import { NOT_MISSING, readStays, remembering, soldAs } from "../stays.js";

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

async function staysOfLink({ trx }, mappingId) {
  const { channelId, roomId } = await trx
    .selectFrom("mappings")
    .select(["channelId", "roomId"])
    .where("id", "=", mappingId)
    .executeTakeFirstOrThrow();
  return readStays(trx, (query) =>
    query
      .where("channelId", "=", channelId)
      .where("soldRoomId", "=", roomId)
      .where("mappingId", "=", mappingId),
  );
}

const withdrawQuestionsOf = (change, mappingId) =>
  withdraw(change, (all) => all.where("mappingId", "=", mappingId));

/**
 * Call before a link's address changes or goes. Its stays remain, and join whichever link
 * lists them next. What the channel has read from our export is still true, so that is kept.
 */
export async function resetLink(change, mappingId) {
  const { exported } = await readLinkMemory(change.trx, mappingId);
  await saveLinkMemory(change.trx, mappingId, { exported });
  await withdrawQuestionsOf(change, mappingId);
  for (const stay of await staysOfLink(change, mappingId)) {
    const intake = remembering(stay.intake, NOT_MISSING);
    await updateReservation(change, SYSTEM_ACTOR, stay, {
      mappingId: null,
      intake,
    });
  }
}

/** Call before a link is mapped to another room: the guests still to leave go with it. */
export async function moveLink(change, mappingId, roomId) {
  await withdrawQuestionsOf(change, mappingId);
  for (const stay of await staysOfLink(change, mappingId)) {
    const isOver = stay.checkOut <= change.today;
    const fields = isOver ? { soldRoomId: roomId } : soldAs(stay, roomId);
    await updateReservation(change, SYSTEM_ACTOR, stay, fields, {
      mayOverbook: true,
    });
  }
}
