import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS, timestamp } from "../../rules/dates.js";
import { canMail, sendMail } from "./send.js";

export const LONGEST_RETRY_MS = HOUR_MS;
// With waits that double up to an hour, this is three days.
const MOST_ATTEMPTS = 78;

/** Queues a mail with the change that caused it; false if this server cannot mail. */
export async function queueMail(change, to, { subject, text }) {
  const { app, trx, now } = change;
  if (!canMail(app)) return false;
  // Sealed, because an invitation's text holds its token.
  const sealedText = app.vault.seal(text);
  await trx
    .insertInto("outgoingMail")
    .values({ id: randomUUID(), to, subject, sealedText, dueAt: now })
    .execute();
  app.jobs.wake("mail");
  return true;
}

export async function sendDueMail(app) {
  const { db } = app;
  const due = await db
    .selectFrom("outgoingMail")
    .selectAll()
    .where("dueAt", "<=", timestamp())
    .orderBy("dueAt")
    .execute();
  for (const { id, to, subject, sealedText, attempts } of due) {
    try {
      await sendMail(app, { to, subject, text: app.vault.open(sealedText) });
    } catch {
      if (attempts < MOST_ATTEMPTS) {
        const waitMs = Math.min(MINUTE_MS * 2 ** attempts, LONGEST_RETRY_MS);
        await db
          .updateTable("outgoingMail")
          .set({ attempts: attempts + 1, dueAt: timestamp(waitMs) })
          .where("id", "=", id)
          .execute();
        continue;
      }
      app.log.error("a mail was given up after three days");
    }
    await db.deleteFrom("outgoingMail").where("id", "=", id).execute();
  }
}
