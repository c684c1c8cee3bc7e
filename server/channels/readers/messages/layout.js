import { labelFinder } from "./labels.js";

const HEADLINE_CHARS = 300;
const NOTE =
  /요청 ?사항|전달 ?사항|취소 ?사유|메모|비고|special requests?|remarks?\b|notes? ?:/i;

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

/** The status that the first headline among `lines` gives. */
export function headlineStatus(layout, lines) {
  for (const text of lines.map(headlineText)) {
    const headline = layout.headlines.find(
      ({ status, pattern }) => status && pattern.test(text),
    );
    if (headline) return headline.status;
  }
  return undefined;
}
