const ADULTS = "성인|어른|대인|adults?";
const CHILDREN =
  "청소년|아동|어린이|소인|소아|유아|영아|child(?:ren)?|kids?|infants?";

const KIND = `(?:(?<adult>${ADULTS})|${CHILDREN})`;
const KIND_FIRST = new RegExp(
  String.raw`${KIND}(?:\(s\))?[ :-]{0,3}(?<count>\d{1,3})(?!\d| ?[세살~])`,
  "gi",
);
const COUNT_FIRST = new RegExp(
  String.raw`(?<!\d)(?<count>\d{1,3}) ?${KIND}`,
  "gi",
);
const TOTAL =
  /^(\d{1,3})$|(?<!\d)(\d{1,3}) ?(?:명|인|guests?|persons?|people)/i;

/**
 * `{ adults?, children? }` from "성인 2명 / 아동 1명", "2 adults, 1 child" or
 * "3명". Infants count as children, and a bare total as adults.
 */
export function readGuests(raw) {
  const text = raw.normalize("NFKC").replace(/\s+/g, " ").trim();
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
  const total = matches.length ? null : TOTAL.exec(text);
  return total ? { adults: Number(total[1] ?? total[2]) } : guests;
}
