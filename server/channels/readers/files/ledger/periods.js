// The year and month that a sheet's name, a title or a heading between rows gives.
import { uniq } from "es-toolkit";
import { hasDate, withoutBlanks } from "../../values/index.js";

const YEAR = /(?<![\d,-])(?:(20\d\d)(?![\d,원]|-\d{3})|(\d\d) ?년)/g;
const MONTH = /(?<!\d)(\d\d?) ?월|(?<!\d)20\d\d ?[-./_] ?(\d\d?)(?!\d)/g;
// A sheet named "27.01" or "202701".
const SHORT = /^(?:20)?([2-9]\d)[-._ ]?(0[1-9]|1[0-2])$/;

// "3월부터 요금 인상" is a note, and begins no new month.
const HEADING = /^(?:[^\p{L}]|[년월]|예약|장부|현황|내역|손님)+$/u;

/** The number that `pattern` finds, or undefined if a title has several years or months. */
function theOne(text, pattern) {
  const found = uniq(
    Array.from(text.matchAll(pattern), ([, a, b]) => Number(a ?? b)),
  );
  return found.length === 1 ? found[0] : undefined;
}

/** `{ year?, month? }`. A whole date in a title is when it was written, not what it covers. */
export function periodIn(text = "") {
  const [, shortYear, shortMonth] = /^20\d\d$/.test(text)
    ? []
    : (SHORT.exec(text) ?? []);
  if (shortYear)
    return { year: 2000 + Number(shortYear), month: Number(shortMonth) };
  if (hasDate(text) || /20\d\d ?[-~] ?(?:20\d\d|[2-9]\d)(?!\d)/.test(text))
    return {};
  const year = theOne(text, YEAR);
  const month = theOne(text, MONTH);
  return withoutBlanks({
    year: year < 100 ? 2000 + year : year,
    month: month >= 1 && month <= 12 ? month : undefined,
  });
}

/** The sheet's name wins, as a title is often copied from the month before. */
export const periodOf = ({ name, titles }) =>
  Object.assign({}, ...titles.map(periodIn), periodIn(name));

/** The period under a heading such as "2월", which follows `period`. */
export function periodAfter(period, heading) {
  const next = HEADING.test(heading) ? periodIn(heading) : {};
  if (!next.year && !next.month) return period;
  const isNewYear = period.year && period.month - next.month > 6;
  return { year: isNewYear ? period.year + 1 : period.year, ...next };
}
