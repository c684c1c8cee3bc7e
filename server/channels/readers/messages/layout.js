import { labelFinder, NOTE } from "./labels.js";

const HEADLINE_CHARS = 300;

// These are tried on a headline without its spaces.
const CHANGE = /변경|modified|amended|changed|updated|^change$/i;
const REFUSED = "declined|rejected|denied|withdrawn|failed|expired";
const NOT_CANCELLED = new RegExp(
  `취소.{0,3}(?:요청|철회|실패|거절|거부)|취소.{0,6}않|(?:옵션|부분).{0,4}취소|cancell?ation(?:request(?!accepted|confirmed)|(?:fee)?waiver|${REFUSED})|(?:not(?:yet|been|be){0,2}|wants.{0,20})cancel`,
  "i",
);
const NOT_BOOKED = new RegExp(
  `(?:예약|확정|요청|신청|결제|변경)[이가]?(?:실패|거절|거부|만료|철회)|(?:확정|완료|변경).{0,3}지않았|(?:booking|reservation|request|payment)(?:was|has|been){0,2}(?:${REFUSED})|not(?:yet|been|be){0,2}confirmed`,
  "i",
);

export const SIGN_IN_CODE =
  /인증 ?(?:번호|코드)|(?:verification|security|sign-?in|log-?in|one-time) (?:code|pin|password)|\bOTP\b/i;

/** Neither a paragraph nor a "label: value". */
export const mayBeHeadline = (line) =>
  line.length < 150 && !/^[^[]{1,20}:/.test(line);

/** What of a line can be a headline: without spaces, which channels vary, and without a guest's note. */
export const headlineText = (line) =>
  line.slice(0, HEADLINE_CHARS).split(NOTE)[0].replace(/\s/g, "");

const withoutSpaces = ({ source }) =>
  new RegExp(source.replaceAll(" ", ""), "i");

/**
 * One form of one channel's messages.
 * - `code`: the channel. `marks`: a pattern that only this form's text fits.
 * - `headlines`: `{ cancelled, pending, booked, no_show }` patterns, in which spaces
 *   mean nothing. The first that fits a line wins. `opener` starts a message but says no kind.
 * - `labels`, `flowing`: see labelFinder. The fields are those of fields.js.
 * - `read(message, fields)`: what labels cannot give. It may name the `status`.
 * - `lacks`: fields that this form never has. `notBookings`: subjects to pass over.
 * - `subjectDecides`: a guest writes near the top, so plain words there give no kind. `hasGuestTotal`: "Total" is not the host's.
 * - `unbranded`: the text does not name the channel, so the owner's choice comes first.
 */
export function defineLayout({ headlines = {}, labels, flowing, ...rest }) {
  return {
    lacks: [],
    read: () => ({}),
    ...rest,
    headlines: Object.entries(headlines).map(([status, pattern]) => ({
      status: status === "opener" ? undefined : status,
      pattern: withoutSpaces(pattern),
    })),
    findLabels: labels ? labelFinder(labels, { flowing }) : () => () => [],
  };
}

/** The first headline among `lines`, as `{ status, isChange }`. One that is taken back has no status. */
export function findHeadline(layout, lines) {
  for (const text of lines.map(headlineText)) {
    const headline = layout.headlines.find(
      ({ status, pattern }) => status && pattern.test(text),
    );
    if (!headline) continue;
    const { status, pattern } = headline;
    const undoing = status === "cancelled" ? NOT_CANCELLED : NOT_BOOKED;
    if (undoing.test(text)) return {};
    const isChange = status === "booked" && CHANGE.test(pattern.exec(text)[0]);
    return { status, isChange };
  }
  return undefined;
}
