import { dateIn } from "../../../../rules/dates.js";
import { MESSAGE_LIMITS } from "../../../../rules/mailbox.js";
import { brokenRule, Refusal } from "../../../http/refusal.js";
import { knownRoomCodes, taughtLayouts } from "../../layouts/stored.js";
import { channelOfSender } from "../../readers/messages/brands.js";
import { boundedWorker } from "../boundedWorker.js";

const { messagesInPaste: limit, linesInPaste } = MESSAGE_LIMITS;

const tooMany = () =>
  brokenRule(
    "too_many_messages",
    `Send at most ${limit} messages, or ${linesInPaste} lines, at a time`,
    { limit },
  );

/** See worker.js for its tasks. */
export const askReader = boundedWorker(
  new URL("./worker.js", import.meta.url),
  {
    seconds: MESSAGE_LIMITS.readSeconds,
    megabytes: MESSAGE_LIMITS.readMegabytes,
    tooHeavy: tooMany,
    isKept: true,
  },
);

/** The mail reader's `openMail`, off the server's thread. */
export const openMail = (mail) =>
  askReader({ name: "mail", mail }).catch((error) => {
    if (error.code !== "EMAXLEN") throw error;
    throw new Refusal(
      413,
      "too_large",
      "The mail has too many parts or headers",
    );
  });

const reportedAt = (instant) => (message) => {
  const { report } = message;
  // A message forwarded by hand is older than the mail that carries it, so it does not take that mail's time.
  if (!instant || message.isPassedOn) return message;
  const dated = { reportedAt: new Date(instant).toISOString() };
  const fields = report.found
    ? { found: { ...report.found, ...dated } }
    : dated;
  return { ...message, report: { ...report, ...fields } };
};

/** `sentAt` is the input's own time. Without one, its reports cannot outrank newer ones. */
export async function messagesInText(
  app,
  property,
  text,
  { sentAt, ...mail } = {},
) {
  if (text.split(/\n+/).length > linesInPaste) throw tooMany();
  const options = {
    ...mail,
    sentOn: dateIn(property.timeZone, sentAt ?? Date.now()),
    currency: property.currency,
  };
  const layouts = await taughtLayouts(app.db, property.id);
  const known = layouts.length > 0 && {
    layouts,
    roomCodes: await knownRoomCodes(app.db, property.id),
  };
  const messages = await askReader({ name: "read", text, options, known });
  if (messages.length > limit) throw tooMany();
  return messages.map(reportedAt(sentAt));
}

/** `mail` is what openMail gives. A channel's own mail is one message, whatever a guest wrote in it. */
export const messagesInMail = (
  app,
  property,
  { text, subject, sender, sentAt, template },
) =>
  messagesInText(app, property, text, {
    subject,
    template,
    sender,
    sentAt,
    isOneMessage: Boolean(channelOfSender(sender)),
  });
