import { markedAsOwn } from "./ownMail.js";

const TIME_LIMIT_MS = 10_000;

/** Hands `message` to the SMTP server that nodemailer's `options` name, or throws nodemailer's error. */
export async function transmit(app, options, message) {
  const { default: nodemailer } = await import("nodemailer");
  const transport = nodemailer.createTransport({
    ...options,
    connectionTimeout: TIME_LIMIT_MS,
    greetingTimeout: TIME_LIMIT_MS,
    socketTimeout: 2 * TIME_LIMIT_MS,
  });
  const from = message.from.address ?? message.from;
  const domain = /@([\w.-]+)/.exec(from)?.[1] ?? "localhost";
  try {
    await transport.sendMail(markedAsOwn(app, message, domain));
  } catch (error) {
    app.log.warn({ code: error.code }, "mail failed");
    throw error;
  }
}
