// An owner's agreement that the property's mail goes out through its mailbox.
import wellKnown from "nodemailer/lib/well-known";
import { brokenRule, invalidInput, notFound } from "../../../http/refusal.js";
import { NOT_SENDING } from "../../../mail/send.js";
import { sendThroughMailbox } from "../../../mail/throughMailbox.js";
import { noticeMail } from "../../../notices/urgentMail.js";
import { changeProperty } from "../../../properties/change.js";
import { ownAddress } from "./sender.js";
import { findMailbox, setColumns } from "./stored.js";

const TLS_PORT = 465;

// By the IMAP server, since an address may be in the house's own domain. Nodemailer's list lacks Daum, Kakao and Nate.
const PROVIDERS = new Map([
  ["imap.naver.com", wellKnown("Naver")],
  ["imap.daum.net", { host: "smtp.daum.net", port: TLS_PORT }],
  ["imap.kakao.com", { host: "smtp.kakao.com", port: TLS_PORT }],
  ["imap.nate.com", { host: "smtp.mail.nate.com", port: TLS_PORT }],
  ["imap.gmail.com", wellKnown("Gmail")],
  ["imap-mail.outlook.com", wellKnown("Hotmail")],
  ["outlook.office365.com", wellKnown("Outlook365")],
  ["imap.mail.me.com", wellKnown("iCloud")],
  ["imap.mail.yahoo.com", wellKnown("Yahoo")],
  ["imap.fastmail.com", wellKnown("FastMail")],
  ["imap.zoho.com", wellKnown("Zoho")],
]);

/** What sending would use if the owner typed nothing. For an unknown provider it is a guess. */
export function suggestedSending(mailbox) {
  const provider = PROVIDERS.get(mailbox.host);
  return {
    host: provider?.host ?? mailbox.host.replace(/^imap\./, "smtp."),
    port: provider?.port ?? TLS_PORT,
    from: ownAddress(mailbox),
    isKnownProvider: Boolean(provider),
  };
}

export async function shownSending(app, propertyId) {
  if (app.settings.smtpUrl) return { status: "not_needed" };
  const mailbox = await findMailbox(app.db, propertyId);
  if (!mailbox) return { status: "no_mailbox" };
  const suggested = suggestedSending(mailbox);
  if (!mailbox.smtpHost) return { status: "off", ...suggested };
  return {
    status: "on",
    ...suggested,
    host: mailbox.smtpHost,
    port: mailbox.smtpPort,
    from: mailbox.sendsFrom,
    errorCode: mailbox.sendErrorCode,
  };
}

/** The saved password goes to a server that was typed only if whoever typed it knows that password. */
function requireRightToUse(app, mailbox, host, password) {
  if ([mailbox.host, PROVIDERS.get(mailbox.host)?.host].includes(host)) return;
  if (!password) throw invalidInput({ field: "password", problem: "required" });
  if (password !== app.vault.open(mailbox.sealedPassword)) {
    throw brokenRule(
      "not_mailbox_password",
      "This is not the password that the mailbox was connected with",
      { field: "password" },
    );
  }
}

const saveSending = (app, { id, propertyId }, columns) =>
  changeProperty(app, propertyId, async ({ trx, touch }) => {
    await setColumns(trx, id, { ...columns, sendErrorCode: null });
    touch("mailbox");
  });

/** Saved only once a test alert to `caller` has gone out that way. */
export async function startSending(app, caller, given) {
  const { property, email, userId } = caller;
  const mailbox = await findMailbox(app.db, property.id);
  if (!mailbox) throw notFound();
  const {
    host,
    port,
    secure = port === TLS_PORT,
    from,
    password,
  } = { ...suggestedSending(mailbox), ...given };
  requireRightToUse(app, mailbox, host, password);
  const columns = {
    smtpHost: host,
    smtpPort: port,
    smtpSecure: Number(secure),
    sendsFrom: from,
    sendingAgreedBy: userId,
  };
  await sendThroughMailbox(
    app,
    { ...mailbox, ...columns, name: property.name },
    {
      to: email,
      ...noticeMail({ app, property }, { kind: "test", details: {} }),
    },
  );
  await saveSending(app, mailbox, columns);
}

export async function stopSending(app, propertyId) {
  const mailbox = await findMailbox(app.db, propertyId);
  if (!mailbox) return;
  await saveSending(app, mailbox, NOT_SENDING);
}
