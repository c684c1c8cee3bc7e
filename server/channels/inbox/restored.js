// After a restore, one item tells the owner what to check, until they say that they have.
import { uniq } from "es-toolkit";
import { alreadyAnswered, requireAction } from "./answers.js";

const ACTIONS = ["dismiss"];

/** Leaves out those that a channel or a person has since entered again or moved, going by room and dates. */
async function stillLost(db, stays, restoredAt) {
  const placeOf = (it) => `${it.roomId} ${it.checkIn} ${it.checkOut}`;
  if (stays.length === 0) return stays;
  const changed = await db
    .selectFrom("reservations")
    .select(["id", "roomId", "checkIn", "checkOut", "createdAt"])
    .where("roomId", "in", uniq(stays.map(({ roomId }) => roomId)))
    .where("checkOut", ">=", stays[0].checkIn)
    .where("updatedAt", ">=", restoredAt)
    .where("status", "!=", "cancelled")
    .execute();
  return stays.filter((stay) => {
    const index = changed.findIndex(
      (it) =>
        placeOf(it) === placeOf(stay) &&
        (it.id === stay.id || it.createdAt >= restoredAt),
    );
    if (index >= 0) changed.splice(index, 1);
    return index < 0;
  });
}

export async function restoredItems(db, propertyId) {
  const rows = await db
    .selectFrom("restores")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("checkedAt", "is", null)
    .execute();
  return rows.map(({ backupAt, restoredAt, isCarried, lostStays }) => ({
    id: `restored:${propertyId}`,
    kind: "restored",
    channelId: null,
    createdAt: restoredAt,
    actions: ACTIONS,
    describe: async () => ({
      details: {
        backupAt,
        isCarried: isCarried === 1,
        lostStays: await stillLost(db, JSON.parse(lostStays), restoredAt),
      },
    }),
  }));
}

export async function answerRestored(
  { trx, property, now },
  _owner,
  id,
  answer,
) {
  const [item] = await restoredItems(trx, property.id);
  if (item?.id !== id) throw alreadyAnswered();
  requireAction(ACTIONS, answer.action);
  await trx
    .updateTable("restores")
    .set({ checkedAt: now, lostStays: "[]" })
    .where("propertyId", "=", property.id)
    .execute();
}
