const ADULTS = "大人|성인|어른|대인|adults?";
const CHILDREN =
  "子ども|子供|乳幼児|청소년|아동|어린이|소인|소아|유아|영아|아이|아기|애기|초등(?:학?생)?|child(?:ren)?|kids?|infants?|bab(?:y|ies)";

// Not a part of a longer figure, as the 5 of "2.5" is.
const COUNT = String.raw`(?<!\d|\d[.,])(?<count>\d{1,3})(?:\.0+)?(?!\d|\.\d)`;
const KIND = `(?:(?<adult>${ADULTS})|${CHILDREN})`;
const KIND_FIRST = new RegExp(
  String.raw`${KIND}(?:\(s\))?[ :-]{0,3}${COUNT}(?! ?(?:[세살~]|개월))`,
  "gi",
);
const COUNT_FIRST = new RegExp(`${COUNT} ?${KIND}`, "gi");
const TOTAL = new RegExp(
  `${COUNT} ?(?:명|인|guests?|persons?|people|pax)`,
  "i",
);
const LEADING = /^(?:총 ?)?(\d{1,3}) ?(?:명|인|guests?)? ?([+(,/]|$)/i;
// How owners write adults and children: "4+1".
const SUM = /^\d{1,3} ?[명인]?(?: ?\+ ?\d{1,2} ?[명인]?)+$/;
const FIGURE = /^\+?\d+(?:\.\d+|,\d{1,2})?(?:e[+-]?\d+)?$/i;

/** A whole number alone, however a spreadsheet formats it: "2", "2.0", "2.00E+00". */
export function readCount(text) {
  const count = FIGURE.test(text) ? Number(text.replace(",", ".")) : NaN;
  return Number.isInteger(count) && count < 1000 ? count : undefined;
}

function countsByKind(text) {
  const [kindFirst, countFirst] = [KIND_FIRST, COUNT_FIRST].map((pattern) => [
    ...text.matchAll(pattern),
  ]);
  // "2 adults 1 child" fits both ways; the way that starts earlier is meant.
  const startOf = (matches) => matches[0]?.index ?? Infinity;
  const matches =
    startOf(countFirst) < startOf(kindFirst) ? countFirst : kindFirst;

  const guests = {};
  for (const { groups } of matches) {
    const kind = groups.adult ? "adults" : "children";
    guests[kind] = (guests[kind] ?? 0) + Number(groups.count);
  }
  return guests;
}

/** "4명(아동 1)" has the child among the four, and "4명 + 아동 1" beside them. */
function adultsBeside(children, text) {
  const [, count, mark] = LEADING.exec(text) ?? [];
  if (!count) return {};
  const isAmong =
    /포함|총|incl/i.test(text) || (mark === "(" && !/\+|추가|별도/.test(text));
  const adults = count - (isAmong ? children : 0);
  return adults > 0 ? { adults } : {};
}

/**
 * `{ adults?, children? }` from "성인 2명 / 아동 1명", "2 adults, 1 child", "4+1"
 * or "3명". Infants count as children, and a bare total as adults.
 */
export function readGuests(raw) {
  const text = raw.normalize("NFKC").replace(/\s+/g, " ").trim();
  const count = readCount(text);
  if (count !== undefined) return { adults: count };
  if (SUM.test(text)) {
    const [adults, ...others] = text.match(/\d+/g).map(Number);
    return { adults, children: others.reduce((a, b) => a + b) };
  }
  const guests = countsByKind(text);
  if ("adults" in guests) return guests;
  if ("children" in guests) {
    return { ...adultsBeside(guests.children, text), ...guests };
  }
  const total = TOTAL.exec(text);
  return total ? { adults: Number(total.groups.count) } : {};
}
