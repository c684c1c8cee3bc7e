import { labelFinder, NOTE } from "./labels.js";

const HEADLINE_CHARS = 300;

// These are tried on a headline without its spaces.
const REFUSED = "declined|rejected|denied|withdrawn|failed|expired";
const NOT_CANCELLED = new RegExp(
  `취소.{0,3}(?:요청|철회|실패|거절|거부)|취소.{0,6}않|キャンセル.{0,2}(?:リクエスト|申請|依頼)|(?:옵션|부분).{0,4}취소|cancell?ation(?:request(?!accepted|confirmed)|(?:fee)?waiver|${REFUSED})|(?:not(?:yet|been|be){0,2}|wants.{0,20})cancel`,
  "i",
);
const NOT_BOOKED = new RegExp(
  `(?:예약|확정|요청|신청|결제|변경)[이가]?(?:실패|거절|거부|만료|철회)|(?:확정|완료|변경).{0,3}지않았|(?:booking|reservation|request|payment)(?:was|has|been){0,2}(?:${REFUSED})|not(?:yet|been|be){0,2}confirmed`,
  "i",
);

/** Neither a paragraph nor a "label: value". */
export const mayBeHeadline = (line) =>
  line.length < 150 && !/^[^[]{1,20}:/.test(line);

/** What of a line can be a headline: without spaces, which channels vary, and without a guest's note. */
export const headlineText = (line) =>
  line.slice(0, HEADLINE_CHARS).split(NOTE)[0].replace(/\s/g, "");

const withoutSpaces = ({ source }) =>
  new RegExp(source.replaceAll(" ", ""), "i");

/** Any of `patterns`, for a headline. */
export const either = (...patterns) => ({
  source: patterns.map(({ source }) => source).join("|"),
});

/**
 * One form of one channel's messages.
 * - `code`: the channel. `marks`: a pattern that only this form's text fits.
 * - `headlines`: `{ cancelled, pending, changed, booked }` patterns, in which spaces mean nothing.
 *   The first that fits a line wins. `opener` starts a message but says no kind;
 *   `unknown` is the headline's shape with other words in it, which the owner must read.
 * - `isMixed(line, says)`: the line fits that headline, but says something else as well.
 * - `labels`, `flowing`: see labelFinder. The fields are those of fields.js.
 * - `focus(body)`: the part to read. `read(message, fields)`: what labels cannot give. It may name the `status`.
 * - `lacks`: fields that this form never has. `isOtherMail(message)`: the sender's mail that is no booking.
 * - `subjectDecides`: a guest writes near the top, so plain words give no kind. `hasGuestTotal`: "Total" is not the host's.
 * - `unbranded`: the text does not name the channel, so the owner's choice comes first.
 * - `aboveHeadline`: what the line before the headline looks like, if it is part of the message.
 * - `isBilingual`: it may say everything twice, in two languages.
 * - `writesToTravellers`: the sender's mail in any other form may be about the owner's own trip.
 */
export function defineLayout({
  headlines = {},
  labels = {},
  flowing,
  ...rest
}) {
  const hasLabels = Object.keys(labels).length > 0;
  return {
    lacks: [],
    focus: (body) => body,
    read: () => ({}),
    ...rest,
    labels,
    headlines: Object.entries(headlines).map(([says, pattern]) => ({
      says,
      pattern: withoutSpaces(pattern),
    })),
    findLabels: hasLabels ? labelFinder(labels, { flowing }) : () => () => [],
  };
}

/** The first headline among `lines`, as `{ status, isChange }`. One that is unknown or taken back has no status. */
export function findHeadline(layout, lines) {
  for (const text of lines.map(headlineText)) {
    const { says } =
      layout.headlines.find(
        ({ says, pattern }) => says !== "opener" && pattern.test(text),
      ) ?? {};
    if (!says) continue;
    const undoing = says === "cancelled" ? NOT_CANCELLED : NOT_BOOKED;
    const isUnsure = undoing.test(text) || layout.isMixed?.(text, says);
    if (says === "unknown" || isUnsure) return {};
    return says === "changed"
      ? { status: "booked", isChange: true }
      : { status: says };
  }
  return undefined;
}
