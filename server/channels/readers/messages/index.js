import { unwrapLines } from "./envelope.js";
import { readMessage } from "./message.js";
import { plainLines } from "./plainText.js";
import { splitMessages } from "./split.js";

/**
 * Reads the messages in `text`.
 * `sentOn` (a date) places dates that have no year, and `currency` is the one to assume.
 * A mail also gives its `subject` and `sender`, and `isOneMessage` if it must not be cut.
 *
 * Gives `{ report, channelCode?, isNamed, isBranded, isPassedOn, heading, likeness }` for each:
 * `isNamed` if its sender or tag names the channel, `isBranded` if its layout proves it,
 * `isPassedOn` if it quotes a mail's header, `heading` its first words,
 * and `likeness` "booking", "perhaps" or "none".
 */
export function readMessages(text, { subject, isOneMessage, ...context }) {
  const subjectLine = plainLines(subject ?? "").join(" ");
  const lines = plainLines(text);
  const unwrapped = unwrapLines(
    subjectLine ? [`Subject: ${subjectLine}`, ...lines] : lines,
  );
  return splitMessages(unwrapped, { isOneMessage }).map((message) =>
    readMessage(message, context),
  );
}
