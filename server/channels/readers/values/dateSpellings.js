// Finds dates in text, as written. What they mean is settled in dates.js.

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const WEEKDAYS = "sun mon tue wed thu fri sat".split(" ");
const KOREAN_WEEKDAYS = "일월화수목금토";
const JAPANESE_WEEKDAYS = "日月火水木金土";
// Channels write to a host in the language of the account.
const LANGUAGES = "fr de es it pt nl pl ru tr id".split(" ");

const MONTH = String.raw`(?<![a-z])(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const START = String.raw`(?<![\d:]|\d[./])`;
const END = String.raw`(?![\d:]|[./]\d)`;
const YEAR = String.raw`((?:19|20)\d\d)(?![\d:])`;
const DASH = "[-~–—〜∼]";

const monthOf = (name) => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const fullYear = (digits) =>
  digits && Number(digits) + (digits.length === 2 ? 2000 : 0);
const parts = (year, month, day) => ({
  year: fullYear(year),
  month: Number(month),
  day: Number(day),
});
const certain = (year, month, day) => ({ any: parts(year, month, day) });

let foreignMonths;

/** The month that `name` is in one of LANGUAGES, written in full or short. */
function foreignMonthOf(name) {
  // Loading the languages takes a moment, and most text never needs them.
  foreignMonths ??= new Map(
    LANGUAGES.flatMap((language) =>
      ["long", "short"].flatMap((month) => {
        const format = new Intl.DateTimeFormat(language, {
          day: "numeric",
          month,
        });
        return MONTHS.map((_, i) => {
          const { value } = format
            .formatToParts(new Date(2000, i, 15))
            .find(({ type }) => type === "month");
          return [value.toLowerCase().replace(".", ""), i + 1];
        });
      }),
    ),
  );
  return foreignMonths.get(name.toLowerCase());
}

// The first spelling that fits at a position wins. Each gives the date's parts
// for `any` order, or for each order of year, month and day that could be meant,
// or nothing if it is no date after all.
const SPELLINGS = [
  [
    String.raw`(?<!\d)(?:(\d{4}|\d\d) ?[년年] ?)?(\d{1,2}) ?[월月] ?(\d{1,2})(?!\d) ?[일日]?`,
    certain,
  ],
  [
    String.raw`(?<!\d)${YEAR} ?[-./] ?(\d{1,2}) ?[-./] ?(\d{1,2})(?!\d)\.?`,
    certain,
  ],
  [String.raw`${START}(\d\d)\. ?(\d{1,2})\. ?(\d{1,2})\.(?!\d)`, certain],
  [
    String.raw`${START}(\d{1,2})[-./] ?(\d{1,2})[-./] ?${YEAR}`,
    (a, b, year) => ({ mdy: parts(year, a, b), dmy: parts(year, b, a) }),
  ],
  [
    String.raw`${START}(?<!\d-)(\d{1,2})([-./])(\d{1,2})(?:\2)(\d{1,2})${END}(?!-\d)`,
    (a, _, b, c) => ({
      ...(a.length === 2 && { ymd: parts(a, b, c) }),
      ...(c.length === 2 && { mdy: parts(c, a, b), dmy: parts(c, b, a) }),
    }),
  ],
  [
    String.raw`${START}(\d{1,2})([-/])${MONTH}(?:\2)(\d{4}|\d\d)(?!\d)`,
    (day, _, month, year) => certain(year, monthOf(month), day),
  ],
  [
    String.raw`${START}(\d{1,2}) (?:tháng|thg) (\d{1,2}),? (?:năm )?${YEAR}`,
    (day, month, year) => certain(year, month, day),
  ],
  [
    // The short start of "27–29 Oct 2026".
    String.raw`${START}(?<!\d-)${DAY}(?= ?${DASH} ?(\d{1,2})(?:st|nd|rd|th)? ${MONTH}(?:,? ${YEAR})?)`,
    (day, lastDay, month, year) =>
      Number(day) < Number(lastDay) && certain(year, monthOf(month), day),
  ],
  [
    String.raw`${START}${DAY}\.?[ -]?(?:of )?${MONTH}(?! \d{1,2}(?![\d:]))(?:,? ?${YEAR})?`,
    (day, month, year) => certain(year, monthOf(month), day),
  ],
  [
    String.raw`${START}(\d{1,2})(?:\.|er)? (?:de )?(?!${MONTH})([a-zà-ÿā-žа-я]{3,12})\.?,? (?:de )?${YEAR}`,
    (day, _, name, year) =>
      foreignMonthOf(name) && certain(year, foreignMonthOf(name), day),
  ],
  [
    String.raw`${MONTH}[ -]?${DAY}(?![\d:])(?:(?:, ?|[ -])${YEAR})?`,
    (month, day, year) => certain(year, monthOf(month), day),
  ],
  [
    String.raw`(?<![\w.,/])(20\d\d)(0[1-9]|1[0-2])([0-3]\d)(?![\da-su-z])`,
    certain,
  ],
  [
    String.raw`${START}(\d{1,2})[./] ?(\d{1,2})\.?(?= ?\([${KOREAN_WEEKDAYS}])`,
    (month, day) => certain(undefined, month, day),
  ],
  [
    // "7.9" alone may be any figure, but not on either side of "7.9~7.11".
    String.raw`${START}(?:(?=\d\d?\.\d\d? ?~ ?\d\d?\.\d)|(?<=\d\.\d\d? ?~ ?))(1[0-2]|0?[1-9])\.(\d{1,2})(?![\d:]|\.\d)`,
    (month, day) => certain(undefined, month, day),
  ],
  [
    String.raw`${START}(\d{1,2})/(\d{1,2})${END}(?![박명인])`,
    (a, b) => ({
      ymd: parts(undefined, a, b),
      mdy: parts(undefined, a, b),
      dmy: parts(undefined, b, a),
    }),
  ],
].map(([source, read]) => ({ pattern: new RegExp(source, "gi"), read }));

const ISO_DATE = /^(20\d\d)-(\d\d)-(\d\d)(?: \d\d:\d\d)?$/;
const WEEKDAY_AFTER = new RegExp(
  String.raw`^ ?(?:\( ?([${KOREAN_WEEKDAYS}${JAPANESE_WEEKDAYS}])(?:요일)? ?\)|([${KOREAN_WEEKDAYS}])요일|\((${WEEKDAYS.join("|")})[a-z]{0,6}\.?\))`,
  "i",
);
const WEEKDAY_BEFORE = new RegExp(
  String.raw`\b(${WEEKDAYS.join("|")})(?:s|r|rs|day|sday|nesday|rsday|urday)?\.?,? $`,
  "i",
);
// The short end of "7월 2일~4일" or "Jul 2 - 4, 2027".
const BARE_DAY = new RegExp(
  String.raw`^(?: ?\([^)]{1,9}\))? ?${DASH} ?(\d{1,2})(?![\d:/박명시-]|\. ?\d| ?[월년月年])[일日]?(?:, ?${YEAR})?`,
);

function weekdayAround(text, start, end) {
  const after = WEEKDAY_AFTER.exec(text.slice(end, end + 16));
  const sign = after?.[1] ?? after?.[2];
  if (sign) return (KOREAN_WEEKDAYS + JAPANESE_WEEKDAYS).indexOf(sign) % 7;
  const before = text.slice(Math.max(0, start - 14), start);
  const english = after?.[3] ?? WEEKDAY_BEFORE.exec(before)?.[1];
  return english && WEEKDAYS.indexOf(english.toLowerCase());
}

function matchesIn(text) {
  const all = SPELLINGS.flatMap(({ pattern, read }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
      orders: read(...match.slice(1)),
    })),
  )
    .filter(({ orders }) => orders)
    .sort((a, b) => a.start - b.start);
  const kept = [];
  for (const match of all) {
    if (match.start >= (kept.at(-1)?.end ?? 0)) kept.push(match);
  }
  return kept;
}

function bareDayAfter(text, { end, orders }) {
  const match = BARE_DAY.exec(text.slice(end, end + 40));
  if (!match) return [];
  const sameMonth = ([order, { year, month }]) => [
    order,
    { year: fullYear(match[2]) ?? year, month, day: Number(match[1]) },
  ];
  const entries = Object.entries(orders).map(sameMonth);
  return [{ orders: Object.fromEntries(entries) }];
}

/** The dates in `raw`, in order, as `{ orders: { any | ymd | mdy | dmy: { year?, month, day } }, weekday? }`. */
export function findDates(raw) {
  // Most cells of an export, which need not be tried against every spelling.
  const iso = ISO_DATE.exec(raw);
  if (iso) return [{ orders: certain(...iso.slice(1)) }];

  const text = raw.normalize("NFKC").replace(/\s+/g, " ");
  if (!/\d/.test(text)) return [];
  const matches = matchesIn(text);
  // Agoda repeats a date in brackets: "22-Dec-2026 (22-12-2026)".
  const isRepeat = ({ start, end }, i) =>
    i > 0 &&
    text[end] === ")" &&
    text.slice(matches[i - 1].end, start).trim() === "(";
  const dates = matches
    .filter((match, i) => !isRepeat(match, i))
    .map(({ start, end, orders }) => ({
      orders,
      weekday: weekdayAround(text, start, end),
    }));
  return dates.length === 1
    ? [...dates, ...bareDayAfter(text, matches[0])]
    : dates;
}
