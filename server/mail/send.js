// Mail goes through SMTP_URL, or without it through the mailbox of the property that it is from.
import { brokenRule, Refusal } from "../http/refusal.js";
import { announce } from "../properties/change.js";
import { sendThroughMailbox } from "./throughMailbox.js";
import { transmit } from "./transmit.js";

export const NOT_SENDING = {
  smtpHost: null,
  smtpPort: null,
  smtpSecure: null,
  sendsFrom: null,
  sendingAgreedBy: null,
};

export const sendingMailboxes = (db) =>
  db
    .selectFrom("mailboxes")
    .innerJoin("properties", "properties.id", "propertyId")
    .selectAll("mailboxes")
    .select("properties.name")
    .where("smtpHost", "is not", null);

export const sendingMailboxOf = (db, propertyId) =>
  sendingMailboxes(db).where("propertyId", "=", propertyId).executeTakeFirst();

export const canMail = async ({ settings }, db, propertyId) =>
  Boolean(settings.smtpUrl || (await sendingMailboxOf(db, propertyId)));

async function sendThroughRelay(app, message) {
  const { smtpUrl: url, mailFrom: from = "guesthouse@localhost" } =
    app.settings;
  try {
    await transmit(app, { url }, { ...message, from });
  } catch (error) {
    // A refused certificate has no error code of its own, so the message is checked.
    const isUntrusted = /certificate/.test(error.message);
    const reason = error.response ?? (isUntrusted ? error.message : error.code);
    const message = `The mail server did not take the message (${reason})`;
    throw new Refusal(502, "mail_failed", message, { reason });
  }
}

/** Alerts are sent with nobody watching, so Settings shows how the last try went. */
async function noteOutcome(app, mailbox, sendErrorCode) {
  if (sendErrorCode === mailbox.sendErrorCode) return;
  await app.db
    .updateTable("mailboxes")
    .set({ sendErrorCode })
    .where("id", "=", mailbox.id)
    .execute();
  announce(app, mailbox.propertyId, { topics: ["mailbox"] });
}

/** Sends now, or throws a refusal that says whether mail is not set up or why it failed. */
export async function sendMail(app, propertyId, message) {
  if (app.settings.smtpUrl) return sendThroughRelay(app, message);
  const mailbox = await sendingMailboxOf(app.db, propertyId);
  if (!mailbox) {
    throw brokenRule(
      "mail_not_set_up",
      "Mail is not set up: let the connected mailbox send, or set SMTP_URL and MAIL_FROM",
    );
  }
  try {
    await sendThroughMailbox(app, mailbox, message);
  } catch (error) {
    await noteOutcome(app, mailbox, error.code);
    throw error;
  }
  await noteOutcome(app, mailbox, null);
}
