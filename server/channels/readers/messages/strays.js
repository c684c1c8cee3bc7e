// Where a message in no known layout begins and ends within a paste.
// A `piece` is the message so far, and its lines are those that split.js describes.
import { findDates } from "../values/dateSpellings.js";
import { channelOfTag } from "./brands.js";
import { labelFinder } from "./labels.js";
import { general } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";
import { ADVERT_MARK, SIGN_IN_CODE } from "./otherMail.js";
import {
  BOOKING_WORD,
  CANCEL_WORD,
  CHANGE_WORD,
  hasKindWord,
  numbersIn,
  STAY_WORD,
  tellsStay,
} from "./signs.js";

const LINE_CHARS = 300;
const BLOCK_LINES = 12;
const MOST_LEAD_LINES = 2;
// A longer message is judged by its first lines, which bounds the work for each line of a paste.
const PIECE_LINES = 60;

const TAG =
  /^(?:\(광고\) ?)?[^\p{L}\p{N}[【<(]{0,3}[[【<(]([^\]】>)]{1,40})[\]】>)]/u;
const LINK = /https?:\/\/\S+/g;
const PRICE = /\d ?만? ?원|[₩$] ?\d|KRW/;
const TERMS =
  /^※|규정|정책|약관|수수료|유의|취소 ?시|%|policy|\bfees?\b|free cancel|\buntil\b|\bbefore\b/i;
const ANY_LABEL = /^[^:[\]]{1,20}(?<!\d):/;

const findLabels = labelFinder({
  any: [general, ...LAYOUTS]
    .flatMap(({ labels }) => Object.values(labels))
    .join("|"),
});

/** What a line shows of a booking. It is worked out once, and only for lines that are asked about. */
function signsOf(line) {
  if (line.signs) return line.signs;
  const text = line.text.replace(LINK, "").slice(0, LINE_CHARS).trim();
  const tag = TAG.exec(text);
  line.signs = {
    text,
    tag: tag?.[1],
    isTagOnly: tag?.[0] === text || /logo/i.test(tag?.[1]),
    hasWord: BOOKING_WORD.test(text) || CANCEL_WORD.test(text),
  };
  return line.signs;
}

const textOf = (lines) => lines.map((line) => signsOf(line).text).join("\n");

const bodyOf = (piece) =>
  textOf(piece.lines.slice(0, PIECE_LINES).filter((it) => !it.isSubject));

const daysIn = (text) =>
  findDates(text).map(({ orders }) => {
    const { month, day } = Object.values(orders)[0] ?? {};
    return `${month}/${day}`;
  });

const labelAtStart = (text) =>
  findLabels(text)("any").find(({ start }) => start < 4);

/** Whether the next line is a value: a room's name may start with a tag, and a guest's note may say anything. */
function awaitsValue({ lines }) {
  const { text } = signsOf(lines.at(-1));
  return /^\d{16}$/.test(text) || labelAtStart(text)?.value === "";
}

const isBoundary = (line) =>
  line.opens || line.isSubject || line.headline || isChannelTag(line);

function isChannelTag(line) {
  const { tag } = signsOf(line);
  return Boolean(tag && channelOfTag(tag));
}

/** A line that a message could start with: a tag, a title, or the whole booking at once. */
function mayOpen(line) {
  const { text, tag, hasWord } = signsOf(line);
  if (!tag && !hasWord && !/\d[^]*[/|,]/.test(text)) return false;
  const isPersonal = () => /님/.test(text) || numbersIn(text).length > 0;
  if (TERMS.test(text) && !isPersonal()) return false;
  if (tag) return true;
  if (!hasWord && !(tellsStay(text) && (isPersonal() || PRICE.test(text)))) {
    return false;
  }
  const isLabelled =
    labelAtStart(text) ||
    (ANY_LABEL.test(text) && !(tellsStay(text) && isPersonal()));
  return !isLabelled;
}

const upTo = (lines, isEnd) => {
  const end = lines.findIndex(isEnd);
  return end < 0 ? lines : lines.slice(0, end);
};

/** The lines that would be the message which `line` opens. A later start takes them, unless it is in the same paragraph. */
function blockOf(line, rest) {
  const ownsParagraph = line.isAfterGap || signsOf(line).tag;
  const isNextStart = (next) =>
    ownsParagraph
      ? signsOf(next).tag ||
        (next.isAfterGap && !signsOf(line).tag && mayOpen(next))
      : mayOpen(next);
  return textOf([line, ...upTo(rest.slice(0, BLOCK_LINES), isNextStart)]);
}

/** A tag with a channel's name starts a message, unless it is a logo or repeats the name above it. */
function opensAtChannelTag(piece, line, rest) {
  const { text, isTagOnly } = signsOf(line);
  const before = bodyOf(piece);
  const hasDetails = /\d/.test(before);
  const isHeaded =
    piece.hasSubject || piece.headline || isChannelTag(piece.lines[0]);
  if (
    !hasDetails &&
    (piece.hasSubject || (isHeaded && piece.lines.length === 1))
  ) {
    return false;
  }
  if (!isTagOnly && (hasKindWord(text) || numbersIn(text).length)) return true;
  if (piece.headline && !piece.hasBody && !piece.id) return false;
  if (piece.id && textOf(rest).includes(piece.id)) return false;
  if (!isTagOnly) return true;
  const block = blockOf(line, rest);
  const awaitsDetails = (piece.headline || piece.hasSubject) && !piece.hasBody;
  return (
    !awaitsDetails &&
    (tellsStay(block) || (hasKindWord(block) && /\d/.test(block)))
  );
}

/** Without a channel's name, it takes a stay or number that the message so far has not told. */
function opensAtNews(piece, line, rest) {
  const { text, tag, hasWord } = signsOf(line);
  const block = blockOf(line, rest);
  const hasStay = tellsStay(block);
  if (!hasStay && !(hasWord && numbersIn(text).length)) return false;

  const before = bodyOf(piece);
  const isSameDress = tag && tag === signsOf(piece.lines[0]).tag;
  if (isSameDress) return /\d/.test(before);
  const isTold = piece.headline ? piece.hasFacts : tellsStay(before);
  if (!isTold || (piece.id && textOf([line, ...rest]).includes(piece.id))) {
    return false;
  }
  const told = `${textOf(piece.lines.filter((it) => it.isSubject))}\n${before}`;
  const isNew = (number) => !told.includes(number);
  if (!hasStay) {
    const hasOwnNumber = piece.id || numbersIn(before).length > 0;
    return (
      hasOwnNumber && CANCEL_WORD.test(text) && numbersIn(text).some(isNew)
    );
  }
  const hasNewNumber = numbersIn(block).some(isNew);
  // A change tells two stays, under one number.
  if (CHANGE_WORD.test(told) && !hasNewNumber && !/님/.test(block))
    return false;
  const isWhole = (it) => tellsStay(it) && /님/.test(it);
  return (
    !daysIn(told).includes(daysIn(block)[0]) ||
    (tellsStay(text) && numbersIn(text).some(isNew)) ||
    (!piece.headline && isWhole(text) && before.split("\n").some(isWhole))
  );
}

/** Whether a message in no known layout starts at `line`. `following` are the lines after it. */
export function opensUnknown(piece, line, following) {
  if (!piece.hasText || piece.idsToCome > 0) return false;
  if (line.opens || line.isSubject || line.headline) return false;
  const { text, tag } = signsOf(line);
  const isNamed = isChannelTag(line);
  if (!(isNamed || mayOpen(line)) || awaitsValue(piece)) return false;
  if (tag && (SIGN_IN_CODE.test(text) || ADVERT_MARK.test(text))) return true;
  const rest = upTo(following, isBoundary);
  return isNamed
    ? opensAtChannelTag(piece, line, rest)
    : opensAtNews(piece, line, rest);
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

/** The index from which the piece's last lines belong to the message that `line` opens, such as a name above a headline. */
export function leadOf({ lines }, line) {
  if (line.opens || line.isAfterGap || line.isSubject || signsOf(line).tag) {
    return lines.length;
  }
  const start = lines.findLastIndex((it) => it.isAfterGap);
  const lead = lines.slice(start);
  const isLead =
    start > 0 &&
    lead.length <= MOST_LEAD_LINES &&
    lead.every(({ text }) => !/\d|:|방문$/.test(text) && !labelAtStart(text));
  return isLead ? start : lines.length;
}
