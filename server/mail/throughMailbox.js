// Sends through the SMTP server of the mailbox that an owner has connected.
import { isIP } from "node:net";
import { Refusal } from "../http/refusal.js";
import { addressToCall, isPublicAddress } from "../net/guard.js";
import { transmit } from "./transmit.js";

export const SENDING_PROBLEMS = {
  sending_sign_in:
    "The outgoing mail server refused the name or password. Turn on SMTP, and use an app password",
  sending_not_found: "No outgoing mail server has this name",
  sending_unreachable:
    "The outgoing mail server did not answer. Check its name and port, and that this server's host allows outgoing mail",
  sending_certificate:
    "The outgoing mail server's certificate cannot be trusted",
  sending_encryption:
    "No encrypted connection could be made, so the password was not sent. Use port 465 or 587",
  sending_private_host: "The outgoing mail server is on a private network",
  sending_refused: "The outgoing mail server did not take the message",
};

function problemOf({ code, message, responseCode }) {
  if (code === "private_address") return "sending_private_host";
  if (code === "unknown_host") return "sending_not_found";
  if (code === "EAUTH" && !(responseCode < 500)) return "sending_sign_in";
  if (code === "EENVELOPE" || code === "EMESSAGE") return "sending_refused";
  // A failed handshake has no error code of its own, so the message is checked.
  if (/certificate/.test(message)) return "sending_certificate";
  if (code === "ETLS" || /SSL routines/.test(message))
    return "sending_encryption";
  return "sending_unreachable";
}

/** As with IMAP, the password may travel unencrypted only on the owner's own network. */
export function smtpOptions(
  { smtpHost, smtpPort, smtpSecure, username, password },
  address,
) {
  return {
    host: address,
    port: smtpPort,
    secure: Boolean(smtpSecure),
    requireTLS: isPublicAddress(address),
    tls: isIP(smtpHost) ? {} : { servername: smtpHost },
    auth: { user: username, pass: password },
  };
}

/** `mailbox` is its row with the property's `name`. Throws a refusal whose code is in SENDING_PROBLEMS. */
export async function sendThroughMailbox(app, mailbox, message) {
  const password = app.vault.open(mailbox.sealedPassword);
  try {
    const address = await addressToCall(app.settings, mailbox.smtpHost);
    await transmit(app, smtpOptions({ ...mailbox, password }, address), {
      ...message,
      from: { name: mailbox.name, address: mailbox.sendsFrom },
    });
  } catch (error) {
    const code = problemOf(error);
    const reason = error.response?.slice(0, 300);
    throw new Refusal(502, code, SENDING_PROBLEMS[code], { reason });
  }
}
