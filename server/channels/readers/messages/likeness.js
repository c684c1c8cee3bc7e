// How much a message looks like a booking, which decides whether it is kept.
import { hasDate } from "../values/index.js";
import { FIRM_NEWS, isOtherMail, isOwnTrip } from "./otherMail.js";
import {
  BOOKING_WORD,
  hasKindWord,
  numbersIn,
  STAY_WORD,
  tellsStay,
  tokensIn,
} from "./signs.js";

const MOST_CHARS = 4000;
const INVITATION = /(?:받으|참여하|신청하|누리|예약하)세요|[하시]면 /;

function readsAsBooking({ found, reason }, { layout, channelCode }) {
  const { kind, externalId, roomCode, checkIn, checkOut } = found;
  // A dentist or a railway also cancels by number, so a layout, a channel or a date is needed too.
  if (!reason) return Boolean(layout || channelCode || checkIn);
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
    FIRM_NEWS.test(text) ||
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
    // Long figures between slashes may be a booking in a form that only the owner can explain.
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
  const hasDetails = () =>
    !INVITATION.test(message.heading) &&
    (numbersIn(text).length > 0 ||
      tellsStay(text) ||
      (!message.subject &&
        hasDate(text) &&
        (hasKindWord(text) || STAY_WORD.test(text))));
  // A body that was copied without its subject opens with names, which may hold any word.
  const { externalId, checkOut } = reading.found;
  const isWhole =
    !reading.reason || (!message.subject && externalId && checkOut);
  const isInItsLayout = hasHeadline || (layout && isWhole);
  const isOther =
    family?.isOtherMail?.(message, hasHeadline) ||
    (!isInItsLayout && isOtherMail(message, reading.found, hasDetails));
  if (isOther) return { likeness: "none", numbers: [] };

  // Keep the numbers even if it reads like the owner's own trip: one of them may be a known booking's.
  const numbers = reading.reason || !layout ? tokensIn(text) : [];
  if (!layout && isOwnTrip(message, source.channelCode)) {
    return { likeness: "none", numbers };
  }
  const likeness = readsAsBooking(reading, source)
    ? "booking"
    : likenessOfText(message, reading, source, text);
  return { likeness, numbers };
}
