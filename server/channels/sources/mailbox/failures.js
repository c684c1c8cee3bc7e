import { MAILBOX_PROBLEMS } from "./connection.js";

/** By channel id, `{ errorCode, lastError }` for the channels whose mailbox cannot be read. */
export async function mailboxFailures(db, propertyId) {
  const rows = await db
    .selectFrom("mailboxes")
    .innerJoin("mailboxChannels", "mailboxId", "mailboxes.id")
    .select(["channelId", "errorCode"])
    .where("propertyId", "=", propertyId)
    .where("errorCode", "is not", null)
    .execute();
  return new Map(
    rows.map(({ channelId, errorCode }) => [
      channelId,
      { errorCode, lastError: MAILBOX_PROBLEMS[errorCode] },
    ]),
  );
}
