// Where a message in no known layout begins and ends within a paste.
// A `piece` is the message so far, and its lines are those that split.js describes.
import { catalogueEntry } from "../../catalogue/index.js";
import { findDates } from "../values/dateSpellings.js";
import { channelOfTag } from "./brands.js";
import { labelFinder } from "./labels.js";
import { findHeadline } from "./layout.js";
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

const TAG = /^[^\p{L}\p{N}[【<(]{0,3}([[【<(])([^\]】>)]{1,40})[\]】>)]/u;
const PERSON =
  /(?<!고객|사장|호스트|파트너|대표|회원|손)(?<=([\p{L}*]{1,4}) ?)님/gu;
const LINK = /https?:\/\/\S+/g;
const PRICE = /\d ?만? ?원|[₩$] ?\d|KRW/;
const TERMS =
  /^※|규정|정책|약관|수수료|유의|주의|안내 ?사항|취소 ?시|%|policy|\bfees?\b|free cancel|\buntil\b|\bbefore\b/i;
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
  const [opening, bracket = "", name] = TAG.exec(text) ?? [];
  const channelCode = name && channelOfTag(name);
  // Round and angle brackets have other uses.
  const isTag = channelCode || /[[【]/.test(bracket) || name === "광고";
  line.signs = {
    text,
    tag: isTag ? name : undefined,
    channelCode,
    isTagOnly: opening === text || /logo/i.test(name),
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
  const { text } = lines.at(-1);
  return /^\d{16}$/.test(text) || labelAtStart(text)?.end === text.length;
}

const isChannelTag = (line) => Boolean(signsOf(line).channelCode);

const isBoundary = (line) =>
  line.opens || line.isSubject || line.headline || isChannelTag(line);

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
  const isWhole =
    hasKindWord(text) || numbersIn(text).length || tellsStay(text);
  if (isWhole) return true;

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
  // Booking.com's headline is all that it has to say.
  if (headline.layout.code === "booking") return true;
  const lines = piece.lines
    .slice(0, PIECE_LINES)
    .filter((it) => !it.isSubject && !it.headline);
  const details = lines.findIndex((it) => it.isFact);
  return details < 0
    ? tellsStay(textOf(lines))
    : daysIn(textOf(lines.slice(details))).length > 0;
}

/** Without a channel's name, it takes a stay, guest or number that the message so far has not told. */
function opensAtNews(piece, line, rest) {
  const { text, tag, hasWord } = signsOf(line);
  const block = blockOf(line, rest);
  const hasStay = tellsStay(block);
  if (!hasStay && !(hasWord && numbersIn(text).length)) return false;

  const told = textOf(piece.lines.slice(0, PIECE_LINES));
  if (tag && tag === signsOf(piece.lines[0]).tag) return /\d/.test(told);
  if (piece.id && textOf([line, ...rest]).includes(piece.id)) return false;
  const isNew = (value) => !told.includes(value);
  if (!hasStay) {
    const isNumbered = piece.id || numbersIn(told).length > 0;
    return isNumbered && CANCEL_WORD.test(text) && numbersIn(text).some(isNew);
  }

  // In a mail of no known kind, such as a guest's chat, anything may be said.
  if (piece.hasSubject && !piece.headline && !piece.hasBody) return false;
  const hasNewGuest = [...numbersIn(block), ...peopleIn(block)].some(isNew);
  // A change tells two stays of one guest.
  if (CHANGE_WORD.test(told) && !hasNewGuest) return false;
  const toldDays = daysIn(told);
  const hasNewDay = daysIn(block).some((day) => !toldDays.includes(day));
  if (tellsStay(text)) {
    const isDone =
      (piece.headline && (piece.hasFacts || piece.id)) || hasToldStay(piece);
    return isDone && (hasNewGuest || hasNewDay);
  }
  // An agency's long mail has dates and numbers all through its rates and terms.
  const isTitle = /[가-힣]/.test(text) || findHeadline(general, [text]);
  const isNews = block.split("\n").some(tellsStay)
    ? hasNewDay || hasNewGuest
    : hasNewDay && (hasNewGuest || (tag && hasWord));
  return Boolean(isTitle && isNews) && hasToldStay(piece);
}

/** Whether a message in no known layout starts at `line`. `following` are the lines after it. */
export function opensUnknown(piece, line, following) {
  if (!(piece.hasText || piece.headline) || piece.idsToCome > 0) return false;
  if (line.opens || line.isSubject || line.headline) return false;
  const { text, tag, channelCode } = signsOf(line);
  if (tag && (SIGN_IN_CODE.test(text) || ADVERT_MARK.test(text))) return true;
  const rest = () => upTo(following, isBoundary);
  if (channelCode) return opensAtChannelTag(piece, line, rest());
  return (
    mayOpen(line) && !awaitsValue(piece) && opensAtNews(piece, line, rest())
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

/** Whether `line`, a number or a status, starts a screen's copy or a labelled message below an unknown one. */
export function followsUnknown(piece, line, following) {
  if (piece.headline || piece.id || !endsUnknown(piece)) return false;
  const told = bodyOf(piece);
  const lines = [line, ...upTo(following, isBoundary)];
  const block = textOf(lines);
  const fits = ({ marks }) => marks.test(block) && !marks.test(told);
  if (LAYOUTS.some(fits)) return true;
  const stay = ["checkIn", "stay"].flatMap(general.findLabels(block))[0];
  const [arrival] = daysIn(stay?.block ?? "");
  if (!arrival) return false;
  const id = lines.find((it) => it.idLabel)?.id;
  return tellsStay(told)
    ? arrival !== daysIn(told)[0] && !CHANGE_WORD.test(told)
    : Boolean(id) && numbersIn(told).length > 0 && !told.includes(id);
}

/** The index from which the piece's last lines belong to the known message that `line` opens. */
export function leadOf({ lines }, line) {
  const last = lines.length - 1;
  if (line.opens || line.isSubject || last < 1) return lines.length;
  const isPlain = ({ text }) => !/\d|:|방문$/.test(text) && !labelAtStart(text);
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
