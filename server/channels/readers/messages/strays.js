// Where a message in no known layout begins and ends within a paste.
// A `piece` is the message so far, and its lines are those that split.js describes.
import { uniqBy } from "es-toolkit";
import { catalogueEntry } from "../../catalogue/index.js";
import { findDates } from "../values/dateSpellings.js";
import { findHeadline } from "./layout.js";
import { general } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";
import {
  blockOf,
  isChannelTag,
  labelAtStart,
  mayOpen,
  PRICE,
  restOf,
  signsOf,
  TERMS,
  textOf,
} from "./lineSigns.js";
import { ADVERT_MARK, SIGN_IN_CODE } from "./otherMail.js";
import {
  CANCEL_WORD,
  CHANGE_WORD,
  hasKindWord,
  numbersIn,
  STAY_WORD,
  tellsStay,
} from "./signs.js";

const TOP_LINES = 3;
const MOST_LEAD_LINES = 2;
// A longer message is judged by its first lines, which bounds the work for each line of a paste.
const PIECE_LINES = 60;

const PERSON =
  /(?<!고객|사장|호스트|파트너|대표|회원|손)(?<=([\p{L}*]{1,4}) ?)님/gu;
const FOOTER = /고객 ?센터|바로 ?가기|문의|드림/;

const bodyOf = (piece) =>
  textOf(piece.lines.slice(0, PIECE_LINES).filter((it) => !it.isSubject));

const daysIn = (text) =>
  findDates(text).map(({ orders }) => {
    const { month, day } = Object.values(orders)[0] ?? {};
    return `${month}/${day}`;
  });

/** Whether the next line is a value: a room's name may start with a tag, and a guest's note may say anything. */
function awaitsValue({ lines }) {
  const { text } = lines.at(-1);
  return /^\d{16}$/.test(text) || labelAtStart(text)?.end === text.length;
}

/** A tag with a channel's name starts a message, unless it is a logo, a room's name, or repeats the name above it. */
function opensAtChannelTag(piece, line, rest) {
  const { text, channelCode, isTagOnly } = signsOf(line);
  const ownCode = piece.headline?.layout.code;
  const isOtherChannel =
    ownCode &&
    ![channelCode, catalogueEntry(channelCode).via].includes(ownCode);
  const isOnlyHeading =
    !/\d/.test(bodyOf(piece)) &&
    (piece.hasSubject ||
      (piece.lines.length === 1 && (ownCode || isChannelTag(piece.lines[0]))));
  if (isOnlyHeading && !isOtherChannel) return false;
  if (numbersIn(text).length || tellsStay(text)) return true;
  if (FOOTER.test(text) && !findHeadline(general, [text])) {
    return tellsStay(blockOf(line, rest));
  }
  if (hasKindWord(text)) return true;

  if (awaitsValue(piece) || (piece.id && textOf(rest).includes(piece.id))) {
    return false;
  }
  const awaitsDetails = (ownCode || piece.hasSubject) && !piece.hasBody;
  if (awaitsDetails && !isOtherChannel) return false;
  const block = blockOf(line, rest);
  return (
    !isTagOnly || tellsStay(block) || (hasKindWord(block) && /\d/.test(block))
  );
}

const peopleIn = (text) =>
  Array.from(text.matchAll(PERSON), ([, name]) => name);

/** A known message gives its dates among its details. A date above them is the mail's own. */
function hasToldStay(piece) {
  const { headline } = piece;
  if (!headline) return tellsStay(bodyOf(piece));
  // A push, and Booking.com's subject, say all that there is in the headline.
  const hasLabels = Object.keys(headline.layout.labels).length > 0;
  if (!hasLabels && piece.lines.some((it) => it.headline && it.isFact)) {
    return true;
  }
  const lines = piece.lines
    .slice(0, PIECE_LINES)
    .filter((it) => !it.isSubject && !it.headline);
  const details = lines.findIndex((it) => it.isFact);
  return (
    (details >= 0 && daysIn(textOf(lines.slice(details))).length > 0) ||
    ((details < 0 || !piece.hasSubject) && tellsStay(textOf(lines)))
  );
}

/** One sender's messages have the same tag, or the same first line. */
function startsAlike(piece, line) {
  const [first, { text, tag }] = [piece.lines[0], line].map(signsOf);
  return tag ? tag === first.tag : !piece.headline && text === first.text;
}

/** A cancellation needs no dates. It names a number or a guest, and may be about the very booking above it. */
function isOwnCancellation(piece, text, told) {
  if (!CANCEL_WORD.test(text)) return false;
  const isNew = (value) => !told.includes(value);
  const numbers = numbersIn(text);
  const isNumbered = piece.id || numbersIn(told).length > 0;
  if (isNumbered && numbers.some(isNew) && !text.includes(piece.id))
    return true;
  const isBelowBooking =
    !piece.hasSubject &&
    !CANCEL_WORD.test(textOf(piece.lines.slice(0, TOP_LINES))) &&
    !TERMS.test(text) &&
    hasToldStay(piece);
  const isNamed = (isNumbered && numbers.length) || peopleIn(text).length;
  return isBelowBooking && text.includes("취소") && Boolean(isNamed);
}

/** With no channel's name, a line starts a message only if it brings a new stay, guest or number. */
function opensAtNews(piece, line, rest) {
  const { text, tag, hasWord } = signsOf(line);
  const block = blockOf(line, rest);
  const hasStay = tellsStay(block);
  if (!hasStay && !CANCEL_WORD.test(text) && !startsAlike(piece, line))
    return false;

  const told = textOf(piece.lines.slice(0, PIECE_LINES));
  if (startsAlike(piece, line)) {
    return /\d/.test(told) && (hasStay || numbersIn(block).length > 0);
  }
  const news = tellsStay(text) ? text : block;
  const toldDays = daysIn(told);
  const hasNewDay = daysIn(news).some((day) => !toldDays.includes(day));
  // Airbnb's cancellation gives its code last, in a sentence that repeats the dates.
  const bringsId = !piece.id && (line.id || rest[0]?.id);
  if (bringsId && !hasNewDay) return false;
  if (!hasStay) return isOwnCancellation(piece, text, told);
  if (piece.id && textOf([line, ...rest]).includes(piece.id)) return false;
  const isNew = (value) => !told.includes(value);
  const isNumbered = Boolean(piece.id) || numbersIn(told).length > 0;

  // In a mail of no known kind, such as a guest's chat, anything may be said.
  if (piece.hasSubject && !piece.headline && !piece.hasBody) return false;
  const hasNewGuest =
    peopleIn(news).some(isNew) || (isNumbered && numbersIn(block).some(isNew));
  // A change gives both old and new dates, so new dates alone start no new message.
  const isChange = ["booked", "cancelled"].includes(piece.headline?.says)
    ? false
    : CHANGE_WORD.test(told);
  if (isChange && !hasNewGuest) return false;
  // A cancellation with a number is complete even without dates.
  const isCalledOff =
    piece.id && CANCEL_WORD.test(textOf(piece.lines.slice(0, TOP_LINES)));
  if (tellsStay(text)) {
    const isDone =
      (piece.headline && (piece.hasFacts || piece.id)) || isCalledOff;
    return (isDone || hasToldStay(piece)) && (hasNewGuest || hasNewDay);
  }
  // An agency's long mail has dates and numbers all through its rates and terms.
  const isDeadline = daysIn(text).length > 0 && !peopleIn(text).length;
  const isTitle =
    !isDeadline && (/[가-힣]/.test(text) || findHeadline(general, [text]));
  const hasStayLine = block.split("\n").some(tellsStay);
  const isNews = hasStayLine
    ? hasNewDay || hasNewGuest
    : hasNewDay && (hasNewGuest || (tag && hasWord));
  const isDone = (isCalledOff && hasStayLine) || hasToldStay(piece);
  return Boolean(isTitle && isNews && isDone);
}

/** Whether a message in no known layout starts at `line`. `following` are the lines after it. */
export function opensUnknown(piece, line, following) {
  if (!(piece.hasText || piece.headline) || piece.idsToCome > 0) return false;
  if (line.opens || line.isSubject || line.headline) return false;
  const { text, tag, channelCode } = signsOf(line);
  if (tag && (SIGN_IN_CODE.test(text) || ADVERT_MARK.test(text))) return true;
  const rest = () => restOf(following);
  if (channelCode) return opensAtChannelTag(piece, line, rest());
  return (
    (mayOpen(line) || (text && startsAlike(piece, line))) &&
    !awaitsValue(piece) &&
    opensAtNews(piece, line, rest())
  );
}

/** Whether the lines so far are a message of their own, and not the top of the known one that follows. */
export function endsUnknown(piece) {
  if (!piece.hasText || piece.hasSubject) return false;
  const text = bodyOf(piece);
  const hasNumber = numbersIn(text).length > 0;
  const isTagged = piece.lines
    .slice(0, PIECE_LINES)
    .some((line) => isChannelTag(line) && !signsOf(line).isTagOnly);
  if (isTagged && /\d/.test(text)) return true;
  const hasWord = hasKindWord(text) || STAY_WORD.test(text);
  return tellsStay(text)
    ? hasWord || hasNumber || PRICE.test(text)
    : hasWord && hasNumber;
}

const numberOf = ({ id, text }) => id ?? /^\d{16}$/.exec(text)?.[0];

/** The lines up to a second booking number. */
function detailsFrom(line, following) {
  const lines = [line, ...restOf(following)];
  const [, second] = uniqBy(lines.filter(numberOf), numberOf);
  return second ? lines.slice(0, lines.indexOf(second)) : lines;
}

/** Whether `line`, a number or a status, starts a message that has no headline, such as a screen's copy. */
export function opensAtDetails(piece, line, following) {
  const lines = detailsFrom(line, following);
  const isKnown = piece.headline || piece.id;
  const isDone = isKnown
    ? piece.hasFacts &&
      (piece.id ? !textOf(lines).includes(piece.id) : hasToldStay(piece))
    : endsUnknown(piece);
  if (!isDone || piece.idsToCome > 0) return false;
  const told = textOf(piece.lines.slice(0, PIECE_LINES));
  const block = textOf(lines);
  const fits = ({ marks, code }) =>
    code !== piece.headline?.layout.code &&
    marks.test(block) &&
    !marks.test(told);
  if (LAYOUTS.some(fits)) return true;
  if (isKnown) return false;
  const stay = ["checkIn", "stay"].flatMap(general.findLabels(block))[0];
  const [arrival] = daysIn(stay?.block ?? "");
  if (!arrival) return false;
  const id = lines.find((it) => it.idLabel)?.id;
  if (id && told.includes(id)) return false;
  return tellsStay(told)
    ? arrival !== daysIn(told)[0] && !CHANGE_WORD.test(told)
    : Boolean(id) && numbersIn(told).length > 0;
}

/** The index from which the piece's last lines belong to the known message that `line` opens. */
export function leadOf({ lines }, line) {
  const last = lines.length - 1;
  if (line.opens || line.isSubject || last < 1) return lines.length;
  const isPlain = ({ text }) =>
    !/\d|:|방문$|^예약완료$/.test(text) && !labelAtStart(text);
  const start = lines.findLastIndex((it) => it.isAfterGap);
  const isInParagraph =
    !line.isAfterGap &&
    !signsOf(line).tag &&
    start > 0 &&
    last - start < MOST_LEAD_LINES &&
    lines.slice(start).every(isPlain);
  if (isInParagraph) return start;
  const isAbove =
    line.headline?.layout.aboveHeadline?.test(lines[last].text) &&
    !signsOf(line).tag &&
    (!line.isAfterGap || lines[last].isAfterGap) &&
    isPlain(lines[last]) &&
    !awaitsValue({ lines: lines.slice(0, last) });
  return isAbove ? last : lines.length;
}
