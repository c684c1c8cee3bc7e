// After a restore, one item tells the owner what to check, until they say that they have.
import { alreadyAnswered, requireAction } from "./answers.js";

const ACTIONS = ["dismiss"];

/** Leaves out those that a channel has brought again or a person has typed in, going by room and dates. */
async function stillLost(db, stays, restoredAt) {
  const placeOf = (it) => `${it.roomId} ${it.checkIn} ${it.checkOut}`;
  if (stays.length === 0) return stays;
  const added = await db
    .selectFrom("reservations")
    .select(["roomId", "checkIn", "checkOut"])
    .where("roomId", "in", [...new Set(stays.map(({ roomId }) => roomId))])
    .where("checkOut", ">=", stays[0].checkIn)
    .where("createdAt", ">=", restoredAt)
    .execute();
  const places = added.map(placeOf);
  return stays.filter((stay) => {
    const index = places.indexOf(placeOf(stay));
    if (index >= 0) places.splice(index, 1);
    return index < 0;
  });
}

export async function restoredItems(db, propertyId) {
  const rows = await db
    .selectFrom("restores")
    .selectAll()
    .where("propertyId", "=", propertyId)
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

export async function answerRestored({ trx, property }, _owner, id, answer) {
  const [item] = await restoredItems(trx, property.id);
  if (item?.id !== id) throw alreadyAnswered();
  requireAction(ACTIONS, answer.action);
  await trx
    .deleteFrom("restores")
    .where("propertyId", "=", property.id)
    .execute();
}
