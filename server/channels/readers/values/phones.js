// libphonenumber drops masked numbers and misreads the 12-digit 050 relay
// numbers that Korean channels hand out, so a phone is kept as it was written.
const PHONE =
  /(?<![\d*])(?:\+ ?|\((?=\d{2,4}\) ?\d))?[\d*](?:[-. ()]{0,2}[\d*]){7,14}(?![\d*])/g;
const DATE = /^(?:19|20)\d\d[-./]\d\d?[-./]\d/;
const KOREAN_FROM_ABROAD = /^(?:\+ ?82|82(?=(?:\D*\d){9}))[-. ()]*0?[ )]*/;
// A spreadsheet takes 01012345678 for a number and drops the zero.
const LOST_ZERO = /^(?:1[016-9]|50[2-8])[- ]?\d{4}[- ]?\d{4}$/;
const NUMBER_FORMAT = /^\d{1,3}(?:,\d{3}){3}(?:\.0+)?$|^\d{10,}\.0+$/;
const ROUNDED = /^\d\.\d+e\+\d+$/i;

/** The first phone number in `text` and the text around it: `{ phone, rest }`, or null. */
export function findPhone(raw) {
  const text = raw.normalize("NFKC");
  for (const { 0: written, index } of text.matchAll(PHONE)) {
    if (DATE.test(written) || !/\d/.test(written)) continue;
    const phone = LOST_ZERO.test(written)
      ? `0${written}`
      : written.replace(KOREAN_FROM_ABROAD, "0");
    const rest = text.slice(0, index) + text.slice(index + written.length);
    return { phone, rest: rest.replace(/\(\s?\)/, "").trim() };
  }
  return null;
}

/** Undefined where a channel writes "-" or "안심번호 만료" in its place. */
export function readPhone(text) {
  if (ROUNDED.test(text)) return undefined;
  const isNumber = NUMBER_FORMAT.test(text);
  return findPhone(isNumber ? text.replace(/,|\.0+$/g, "") : text)?.phone;
}
