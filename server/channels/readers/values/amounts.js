import { currencyDigits, toMinorUnits } from "../../../../rules/money.js";

const CODES = new Set(Intl.supportedValuesOf("currency"));

// A mark that several currencies share means the expected one, else its first.
// Korean Windows stores the won sign as a backslash.
const MARKS = {
  "₩": ["KRW"],
  "\\": ["KRW"],
  원: ["KRW"],
  won: ["KRW"],
  US$: ["USD"],
  CA$: ["CAD"],
  AU$: ["AUD"],
  NZ$: ["NZD"],
  HK$: ["HKD"],
  NT$: ["TWD"],
  A$: ["AUD"],
  C$: ["CAD"],
  S$: ["SGD"],
  R$: ["BRL"],
  $: ["USD", "CAD", "AUD", "NZD", "HKD", "SGD", "TWD", "MXN"],
  "€": ["EUR"],
  "£": ["GBP"],
  "¥": ["JPY", "CNY"],
  円: ["JPY"],
  "฿": ["THB"],
  "₫": ["VND"],
  "₱": ["PHP"],
  "₹": ["INR"],
  Rp: ["IDR"],
  RM: ["MYR"],
};

const MARK = [
  "(?<![A-Za-z])[A-Z]{3}(?![A-Za-z])",
  ...Object.keys(MARKS).map((mark) => mark.replace(/[$\\]/g, "\\$&")),
].join("|");
const FIGURE = String.raw`\d{1,3}(?:[ '’]\d{3}(?![\d,.]\d{3}|\d)){1,4}(?:[.,]\d{1,4})?|\d(?:[\d.,]{0,30}\d)?`;
const KOREAN_UNITS = String.raw`(?<tenThousands> ?만(?: ?(?<thousands>\d) ?천)?)?`;
const AMOUNT = new RegExp(
  String.raw`(?<minus>(?<![\p{L}\d])[-−])?(?:(?<before>${MARK}) ?(?<minusInside>[-−])?)?(?<figure>${FIGURE})(?<exponent>[eE][+-]?\d)?${KOREAN_UNITS}(?: ?(?<after>${MARK}))?`,
  "gu",
);

const PERCENTAGE = /\d{1,3}(?:[.,]\d{1,2})? ?%/g;

/** The currency that a code or mark stands for; undefined if it is neither. */
export function readCurrency(mark, expected) {
  if (CODES.has(mark?.toUpperCase())) return mark.toUpperCase();
  if (!Object.hasOwn(MARKS, mark)) return undefined;
  return MARKS[mark].includes(expected) ? expected : MARKS[mark][0];
}

const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{2,3}(?:\1\d{2,3})*\1|[.,])\d{3}$/;

/** `figure` as a plain decimal; null if its separators make no sense or could mean either. */
function plainDecimal(figure, currency, decimalMark) {
  const digits = figure.replace(/[ '’]/g, "");
  if (GROUPED.test(digits)) {
    const isLoneDot = /^\d+\.\d+$/.test(digits);
    if (!isLoneDot || currencyDigits(currency) === 0) {
      return digits.replace(/[.,]/g, "");
    }
    return decimalMark === "." ? digits : null;
  }
  const [, whole, mark, fraction = ""] = /^(.*?)(?:([.,])(\d+))?$/.exec(digits);
  const isWhole = /^\d+$/.test(whole);
  if (!isWhole && (!GROUPED.test(whole) || whole.includes(mark))) return null;
  // "15,0000" is a typing slip, and must not be read as 15.
  if (mark === "," && isWhole && fraction.length > 2) return null;
  return `${whole.replace(/[.,]/g, "")}.${fraction}`;
}

function minorUnits(found, currency, decimalMark) {
  const decimal = plainDecimal(found.figure, currency, decimalMark);
  if (decimal === null || found.exponent) return null;
  if (!found.tenThousands) return toMinorUnits(decimal, currency);
  const whole = Number(decimal) * 10_000 + Number(found.thousands ?? 0) * 1000;
  return toMinorUnits(Math.round(whole), currency);
}

/**
 * The price in `text`: `{ amount, currency? }`, `{ problem: "bad_amount" }`, or
 * null if it holds no figure. It is the first figure with a currency mark after
 * the last "=", else the first figure. `currency` is the one to assume; it is
 * in the answer only if the text names one. A minus is a problem unless `signed`.
 */
export function readAmount(text, { currency, decimalMark, signed } = {}) {
  const total = text
    .normalize("NFKC")
    .split("=")
    .at(-1)
    .replace(/\s+/g, " ")
    .replace(PERCENTAGE, "");
  const figures = Array.from(total.matchAll(AMOUNT), ({ groups }) => groups);
  // "$85.24 CAD": a code after the figure says more than a mark before it.
  const currencyOf = ({ before, after }) =>
    readCurrency(after, currency) ?? readCurrency(before, currency);
  const found = figures.find(currencyOf) ?? figures[0];
  if (!found) return null;

  const named = currencyOf(found);
  const unit = named ?? currency ?? "KRW";
  const size = minorUnits(found, unit, decimalMark);
  const isNegative = Boolean(found.minus ?? found.minusInside) && size > 0;
  if (size === null || (isNegative && !signed))
    return { problem: "bad_amount" };
  const amount = isNegative ? -size : size;
  return named ? { amount, currency: named } : { amount };
}
