// How much a message looks like a booking, which decides whether it is kept.
import { hasDate } from "../values/index.js";
import { isOtherMail, isOwnTrip } from "./otherMail.js";
import {
  BOOKING_WORD,
  hasKindWord,
  numbersIn,
  STAY_WORD,
  tellsStay,
  tokensIn,
} from "./signs.js";

const MOST_CHARS = 4000;

function readsAsBooking({ found, reason }, { layout, channelCode }) {
  if (!reason) return true;
  const { kind, externalId, roomCode, checkIn, checkOut } = found;
  if (layout) return Boolean(externalId || checkIn || kind);
  const signs = [kind, externalId, roomCode, checkOut].filter(Boolean).length;
  return channelCode ? signs >= 2 : Boolean(checkOut) && signs >= 3;
}

function likenessOfText(message, { found }, { channelCode }, text) {
  const hasWord = hasKindWord(text) || STAY_WORD.test(text);
  // A text has no subject, but the line with the channel's name serves as one.
  const { subject, heading } = message;
  const title =
    subject || (channelCode || heading.startsWith("[") ? heading : "");
  const isLikely =
    found.kind ||
    hasKindWord(title) ||
    (hasWord && hasDate(text)) ||
    tellsStay(text);
  if (isLikely) return "likely";
  const hasNumber = numbersIn(text).length > 0;
  const isPossible =
    found.externalId ||
    found.roomCode ||
    BOOKING_WORD.test(text) ||
    STAY_WORD.test(text) ||
    (hasNumber && (channelCode || hasWord)) ||
    (hasDate(text) && (channelCode || hasNumber)) ||
    // Figures between slashes, in spellings that only the owner can explain.
    (/\d{5}/.test(text) && /(?:[/|][^/|]+){2}/.test(text));
  return isPossible ? "perhaps" : "none";
}

/**
 * `{ likeness, numbers }`; see readMessages. `reading` is what labels gave, and `source`
 * the `layout` that fits, the sender's `family` of layouts, the `channelCode`, and `hasHeadline` if it is the layout's own.
 */
export function likenessOf(message, reading, source) {
  const { layout, family, hasHeadline } = source;
  const text = `${message.subject}\n${message.body}`.slice(0, MOST_CHARS);
  const hasDetails = () => numbersIn(text).length > 0 || tellsStay(text);
  const isInItsLayout = hasHeadline || (layout && !reading.reason);
  const isOther =
    family?.isOtherMail?.(message, hasHeadline) ||
    (!isInItsLayout && isOtherMail(message, reading.found, hasDetails));
  if (isOther) return { likeness: "none", numbers: [] };

  // A number that we know outweighs words that seem to address a traveller.
  const numbers = reading.reason || !layout ? tokensIn(text) : [];
  if (!layout && isOwnTrip(message, source.channelCode)) {
    return { likeness: "none", numbers };
  }
  const likeness = readsAsBooking(reading, source)
    ? "booking"
    : likenessOfText(message, reading, source, text);
  return { likeness, numbers };
}
