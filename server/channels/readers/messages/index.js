import { unwrapLines } from "./envelope.js";
import { readMessage } from "./message.js";
import { plainLines } from "./plainText.js";
import { splitMessages } from "./split.js";

/**
 * Reads the messages in `text`.
 * `sentOn` (a date) places dates that have no year, and `currency` is the one to assume.
 * A mail also gives its `subject`, `sender` and `template` (Airbnb's X-Template), and `isOneMessage` if it must not be cut.
 *
 * Gives for each:
 * - `report`, and `heading`, its first words.
 * - `channelCode`, or else the channels `mentioned` anywhere in it. `isNamed` if its sender or tag
 *   names the channel, `isBranded` if its layout proves it, `isPassedOn` if it quotes a mail's header.
 * - `likeness`: "booking" if it reads as one, "likely" if it has a word for one with dates or in
 *   its subject, "perhaps" if it has any sign of one, and else "none".
 * - `numbers` that could be a known booking's. Mail that is known to be no booking has none.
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
