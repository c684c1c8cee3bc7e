const REMOVED = "[removed]";

const LABELLED =
  /((?:card ?(?:number|no\b\.?)|카드 ?번호|expiration date|expiry(?: date)?|valid (?:until|thru)|유효 ?기간|validation code|security code|보안 ?코드|\bcv[cv]2?\b(?:[ -]code)?)[\s:#]{0,40})(?:[a-z]{3} )?\d[\d */-]{1,22}\d/gi;
const GROUPED =
  /(?<![\d-])(?:\d{4}([ -])\d{4}\1\d{4}\1\d{4}|3\d{3}([ -])\d{6}\2\d{4,5})(?![\d-])/g;
// NOL's and Trip.com's booking numbers have 16 digits too, and start with 1 or 2.
const UNBROKEN = /(?<![\dA-Za-z])[3-69]\d{13,15}(?![\dA-Za-z])/g;
// In a table the labels stand in a row above, and the code and expiry follow the number.
const REST_OF_ROW =
  /(?<=\[removed\])(?:\s{1,3}(?:\d{3,4}|\d\d?[/-](?:20)?\d\d|20\d\d[/-]\d\d)(?!\S)){1,2}/g;

function passesLuhn(number) {
  const digits = [...number.replace(/\D/g, "")].reverse().map(Number);
  const doubled = (digit) => (digit > 4 ? digit * 2 - 9 : digit * 2);
  const sum = digits.reduce(
    (total, digit, i) => total + (i % 2 ? doubled(digit) : digit),
    0,
  );
  return sum % 10 === 0;
}

const removeIfCard = (number) => (passesLuhn(number) ? REMOVED : number);

/** `text` without card numbers, expiry dates and security codes. */
export const removeCardNumbers = (text) =>
  text
    .replace(LABELLED, `$1${REMOVED}`)
    .replace(GROUPED, removeIfCard)
    .replace(UNBROKEN, removeIfCard)
    .replace(REST_OF_ROW, "");
