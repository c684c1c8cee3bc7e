// What one line of a paste shows: whether a message could start with it, and which lines would then be that message's.
import { channelOfTag } from "./brands.js";
import { labelFinder } from "./labels.js";
import { general } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";
import { BOOKING_WORD, CANCEL_WORD, numbersIn, tellsStay } from "./signs.js";

const LINE_CHARS = 300;
const LABEL_CHARS = 60;
const BLOCK_LINES = 12;

const TAG = /^[^\p{L}\p{N}[【<(]{0,3}([[【<(])([^\]】>)]{1,40})[\]】>)]/u;
const LINK = /https?:\/\/\S+/g;
export const PRICE = /\d ?만? ?원|[₩$] ?\d|KRW/;
export const TERMS =
  /^※|규정|정책|약관|수수료|유의|주의|안내 ?사항|취소 ?시|무료 ?취소|기한|%|policy|\bfees?\b|free cancel|\buntil\b|\bbefore\b/i;
const PERSON_LABEL = /^(?:guest|customer|게스트|예약자|투숙객)$/;
const ANY_LABEL = /^[^:[\]]{1,20}(?<!\d):/;

const findLabels = labelFinder({
  any: [general, ...LAYOUTS]
    .flatMap(({ labels }) => Object.values(labels))
    .join("|"),
});

/** What a line shows of a booking. It is worked out once, and only for lines that are asked about. */
export function signsOf(line) {
  if (line.signs) return line.signs;
  const text = line.text.replace(LINK, "").slice(0, LINE_CHARS).trim();
  const [opening, bracket = "", name] = TAG.exec(text) ?? [];
  const channelCode = name && channelOfTag(name);
  // Round and angle brackets have other uses, so they are a tag only around a channel's name or "광고".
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

export const textOf = (lines) =>
  lines.map((line) => signsOf(line).text).join("\n");

export const labelAtStart = (text) =>
  findLabels(text.slice(0, LABEL_CHARS))("any").find(({ start }) => start < 4);

export const isChannelTag = (line) => Boolean(signsOf(line).channelCode);

const isBoundary = (line) =>
  line.opens || line.isSubject || line.headline || isChannelTag(line);

/** A line that a message could start with: a tag, a title, or the whole booking at once. */
export function mayOpen(line) {
  const { text, tag, hasWord } = signsOf(line);
  if (!tag && !hasWord && !/\d[^]*[/|,]/.test(text)) return false;
  const isPersonal = () => /님/.test(text) || numbersIn(text).length > 0;
  if (TERMS.test(text) && !isPersonal()) return false;
  if (tag) return true;
  if (ANY_LABEL.test(text) && !(isPersonal() && tellsStay(text))) return false;
  if (!hasWord && !((isPersonal() || PRICE.test(text)) && tellsStay(text))) {
    return false;
  }
  // "Guest Kim booked 19 to 21 Sep" starts with a label, but is a sentence and may open a message.
  const label = labelAtStart(text);
  return (
    !label || (PERSON_LABEL.test(label.name) && hasWord && tellsStay(text))
  );
}

const upTo = (lines, isEnd) => {
  const end = lines.findIndex(isEnd);
  return end < 0 ? lines : lines.slice(0, end);
};

/** The lines that would be the message which `line` opens. A later start takes them, unless it is in the same paragraph. */
export function blockOf(line, rest) {
  const ownsParagraph = line.isAfterGap || signsOf(line).tag;
  const isNextStart = (next) =>
    ownsParagraph
      ? signsOf(next).tag ||
        (next.isAfterGap && !signsOf(line).tag && mayOpen(next))
      : mayOpen(next);
  return textOf([line, ...upTo(rest.slice(0, BLOCK_LINES), isNextStart)]);
}

/** Those of `following` that come before anything that surely starts a message. */
export const restOf = (following) => upTo(following, isBoundary);
