import { brokenRule, Refusal } from "../http/refusal.js";

const TIME_LIMIT_MS = 10_000;

export const canMail = (app) => Boolean(app.settings.smtpUrl);

/** Sends now, or throws a refusal that says whether mail is not set up or the relay failed. */
export async function sendMail(app, message) {
  if (!canMail(app)) {
    throw brokenRule(
      "mail_not_set_up",
      "Mail is not set up on this server: set SMTP_URL and MAIL_FROM",
    );
  }
  const { default: nodemailer } = await import("nodemailer");
  const transport = nodemailer.createTransport({
    url: app.settings.smtpUrl,
    connectionTimeout: TIME_LIMIT_MS,
    greetingTimeout: TIME_LIMIT_MS,
    socketTimeout: 2 * TIME_LIMIT_MS,
  });
  try {
    await transport.sendMail({
      from: app.settings.mailFrom ?? "guesthouse@localhost",
      ...message,
    });
  } catch (error) {
    app.log.warn({ code: error.code }, "mail failed");
    // A refused certificate has only the code of any broken connection.
    const isUntrusted = /certificate/.test(error.message);
    const reason = error.response ?? (isUntrusted ? error.message : error.code);
    const message = `The mail server did not take the message (${reason})`;
    throw new Refusal(502, "mail_failed", message, { reason });
  }
}
