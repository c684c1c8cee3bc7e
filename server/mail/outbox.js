import { randomUUID } from "node:crypto";
import { groupBy } from "es-toolkit";
import { HOUR_MS, MINUTE_MS, timestamp } from "../../rules/dates.js";
import { canMail, sendMail } from "./send.js";

export const LONGEST_RETRY_MS = HOUR_MS;
// With waits that double up to an hour, this is three days.
const MOST_ATTEMPTS = 78;

/** Queues a mail with the change that caused it; false if the property cannot mail. */
export async function queueMail(change, to, { subject, text, expiresAt }) {
  const { app, trx, now, property } = change;
  const propertyId = property.id;
  if (!(await canMail(app, trx, propertyId))) return false;
  // Sealed, because the text of an invitation or a password link holds its token.
  const sealedText = app.vault.seal(text);
  await trx
    .insertInto("outgoingMail")
    .values({
      id: randomUUID(),
      propertyId,
      to,
      subject,
      sealedText,
      expiresAt,
      dueAt: now,
    })
    .execute();
  app.jobs.wake("mail");
  return true;
}

const forget = (db, { id }) =>
  db.deleteFrom("outgoingMail").where("id", "=", id).execute();

function retryLater({ db, log }, mail) {
  const { id, attempts } = mail;
  if (attempts >= MOST_ATTEMPTS) {
    log.error("a mail was given up after three days");
    return forget(db, mail);
  }
  const waitMs = Math.min(MINUTE_MS * 2 ** attempts, LONGEST_RETRY_MS);
  return db
    .updateTable("outgoingMail")
    .set({ attempts: attempts + 1, dueAt: timestamp(waitMs) })
    .where("id", "=", id)
    .execute();
}

async function sendInTurn(app, mails) {
  for (const [index, mail] of mails.entries()) {
    const { propertyId, to, subject, sealedText } = mail;
    try {
      await sendMail(app, propertyId, {
        to,
        subject,
        text: app.vault.open(sealedText),
      });
    } catch ({ code }) {
      // Providers lock an account that keeps failing to sign in, so the rest are not tried.
      if (code === "sending_sign_in") {
        for (const waiting of mails.slice(index))
          await retryLater(app, waiting);
        return;
      }
      await retryLater(app, mail);
      continue;
    }
    await forget(app.db, mail);
  }
}

export async function sendDueMail(app) {
  const { db } = app;
  await db
    .deleteFrom("outgoingMail")
    .where("expiresAt", "<=", timestamp())
    .execute();
  const due = await db
    .selectFrom("outgoingMail")
    .selectAll()
    .where("dueAt", "<=", timestamp())
    .orderBy("dueAt")
    .execute();
  // One property's slow server must not hold up another's alerts.
  const byProperty = Object.values(groupBy(due, (mail) => mail.propertyId));
  await Promise.all(byProperty.map((mails) => sendInTurn(app, mails)));
}
