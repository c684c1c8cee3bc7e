// Finds where the values that the owner typed stand in a message, and what else is bound to vary.
import { addDays, nightsBetween } from "../../../../rules/dates.js";
import { DATE_ORDERS } from "../../../../rules/imports.js";
import { hasDate, readPhone } from "../values/index.js";
import { BARE_DAY, isDateAt, SHAPES, valueAt } from "./slots.js";
import { textOf } from "./tokens.js";

// A bare count says what it counts by the words before or after it.
const COUNTED = {
  nights: [/(?:박수|일수|기간|nights)[\s:]*$/i, /^ ?(?:박|泊|nights?\b|N\b)/i],
  units: [
    /(?:수량|객실 ?수|qty|quantity|rooms|beds)[\s:]*$/i,
    /^ ?(?:실|개|베드|rooms?\b|beds?\b|units?\b|[x×] )/i,
  ],
  adults: [/(?:인원수?|성인|guests|adults|pax|persons)[\s:]*$/i, /^ ?pax\b/i],
  children: [/(?:아동|소인|children|kids)[\s:]*$/i, /^(?!)/],
};
const RANGE_MARK = /(?:[-~–—〜∼]|부터) ?$/;
const PARTICLE = /^(?:님|고객|객실|[을를이가은는에의로으]|[^가-힣]|$)/;
const MOST_NAME_TOKENS = 60;

const squeezed = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

export const overlap = (a, b) => a.from < b.to && b.from < a.to;

/** Every run of tokens in one cell that passes `test`, the longest first. */
function spansWhere(message, most, test) {
  const { text, tokens } = message;
  const spans = [];
  tokens.forEach(({ cell, start }, from) => {
    for (let to = from + 1; to <= from + most; to++) {
      if (tokens[to - 1]?.cell !== cell) break;
      const span = { from, to, text: textOf(message, { from, to }) };
      if (!test(span.text)) continue;
      const { end } = tokens[to - 1];
      const before = text.slice(Math.max(0, start - 20), start);
      spans.push({ ...span, before, after: text.slice(end, end + 10) });
    }
  });
  return spans.sort((a, b) => b.text.length - a.text.length);
}

function spansShaped(message, shape) {
  const { most, cost } = SHAPES[shape];
  const spans = spansWhere(message, most, (it) => cost(it, {}) !== undefined);
  return spans.map((span) => ({ ...span, shape }));
}

/** Without those that lie in a longer one: 150,000 is not in 1,150,000. */
function outermost(spans) {
  const kept = [];
  for (const span of spans) {
    if (!kept.some((it) => overlap(it, span))) kept.push(span);
  }
  return kept;
}

/** A name may also be part of another word, as a room's is of the property's. */
function spansSaying(message, words, shape) {
  const wanted = squeezed(words);
  const isIt = (text) => squeezed(text) === wanted;
  const spans = wanted
    ? spansWhere(
        message,
        MOST_NAME_TOKENS,
        (it) => it.length <= 2 * words.length + 8 && isIt(it),
      )
    : [];
  const gapTo = ({ text }) => Math.abs(text.length - words.length);
  const found = outermost(spans.sort((a, b) => gapTo(a) - gapTo(b)));
  const wholeWords = found.filter(
    ({ from, after }) => !message.tokens[from].isGlued && PARTICLE.test(after),
  );
  return (wholeWords.length > 0 ? wholeWords : found).map((it) => ({
    ...it,
    shape,
  }));
}

const countedBy = ({ before, after }) =>
  Object.keys(COUNTED).find((field) => COUNTED[field][1].test(after)) ??
  Object.keys(COUNTED).find((field) => COUNTED[field][0].test(before));

/** The owner's values by field, with those that follow from the dates. */
export const valuesOf = (report) => ({
  ...report,
  ...(report.checkIn &&
    report.checkOut && {
      nights: nightsBetween(report.checkIn, report.checkOut),
      lastNight: addDays(report.checkOut, -1),
    }),
});

/** Whether a slot that has `text` says what the owner gave for `field`. */
export function agrees(text, field, slot, values, currency) {
  const given = values[field];
  if (slot.shape === "date") {
    return (
      Boolean(given) && slot.orders.some((it) => isDateAt(text, given, it))
    );
  }
  const value = valueAt(text, field, slot, currency);
  // A slot may be empty this time, and a party may leave out its children.
  if (value === undefined) return text.length <= 1 || slot.shape === "party";
  if (typeof value === "number") return value === (given ?? 0);
  const plain = slot.shape === "phone" ? readPhone(given ?? "") : given;
  return squeezed(value) === squeezed(plain ?? "");
}

/**
 * For each field, `(isFree) => spans` for the places that have its value. A span is a slot with
 * the tokens that it takes. `roomCodes` are the names that the room may go by.
 */
export function findersFor(message, values, { currency, roomCodes }) {
  const having = (field, spans) =>
    spans.filter((it) => agrees(it.text, field, it, values, currency));
  const saying = (field, shape) => () =>
    spansSaying(message, values[field], shape);
  const shaped = (shape, isFree) => spansShaped(message, shape).filter(isFree);

  const dates = (field) => (isFree) => {
    const isKorean = /[가-힣]/.test(message.text);
    const spans = shaped("date", isFree).flatMap((span) => {
      const isEnd = field !== "checkIn" && RANGE_MARK.test(span.before);
      if (BARE_DAY.test(span.text) && (!isEnd || countedBy(span))) return [];
      const all = DATE_ORDERS.filter((it) =>
        isDateAt(span.text, values[field], it),
      );
      const orders = isKorean && all.includes("ymd") ? ["ymd"] : all;
      return orders.length > 0 ? { ...span, orders } : [];
    });
    return outermost(spans);
  };
  const counts = (field, mayBeBare) => (isFree) => {
    const spans = having(field, shaped("number", isFree));
    const named = spans.filter((it) => countedBy(it) === field);
    const isBare = (span) =>
      !countedBy(span) && !/^[\p{L}\d]|^[.,:]\d/u.test(span.after);
    return named.length > 0 || !mayBeBare() ? named : spans.filter(isBare);
  };
  const party = (field) => (isFree) => {
    const spans = partiesIn(message).filter(isFree);
    const named = having("adults", having("children", spans));
    return named.length > 0
      ? named
      : counts(field, () => values[field] > 0)(isFree);
  };

  return {
    externalId: () =>
      saying("externalId", "id")().filter(
        ({ text }) => SHAPES.id.cost(text) !== undefined,
      ),
    guestPhone: (isFree) =>
      outermost(having("guestPhone", shaped("phone", isFree))),
    checkIn: dates("checkIn"),
    checkOut: dates("checkOut"),
    guestName: saying("guestName", "name"),
    roomCode: (isFree) =>
      roomCodes
        .map((code) => spansSaying(message, code, "room").filter(isFree))
        .find((spans) => spans.length > 0) ?? [],
    amount(isFree) {
      const { currency, amountIsNet } = values;
      const spans = outermost(shaped("money", isFree));
      const priced = spans.map((it) => ({ ...it, currency, amountIsNet }));
      return values.amount > 0 ? having("amount", priced) : [];
    },
    adults: party("adults"),
    children: party("children"),
    nights: (isFree, has) => counts("nights", () => !has("checkOut"))(isFree),
    lastNight(isFree, has) {
      if (has("checkOut") || has("nights")) return [];
      const spans = dates("lastNight")(isFree).sort((a, b) => a.from - b.from);
      // For one night, the first and last night are the same date, so the first place is left to the check-in.
      return values.nights === 1 && spans.length > 1 ? spans.slice(1) : spans;
    },
    units: counts("units", () => values.units > 1),
  };
}

// "4인실" names a room for four, not a party of four.
const partiesIn = (message) =>
  outermost(spansShaped(message, "party")).filter(
    ({ after }) =>
      !/^(?:[실용]| ?(?:객실|룸|방|도미|room|dorm|suite))/i.test(after),
  );

/**
 * The figures that differ in each message although the owner typed none of them. A short number
 * is not among them unless its words explain it, since it may name the room or count rooms.
 */
export function figuresIn(message, mayBeRoom) {
  const withDigits = (least) => (span) =>
    span.text.replace(/\D/g, "").length >= least;
  const shaped = (shape, test) => spansShaped(message, shape).filter(test);
  return [
    ...shaped("date", ({ text }) => hasDate(text)),
    ...shaped(
      "phone",
      ({ text }) => /^[+0]\S*-/.test(text) && !/\s/.test(text),
    ),
    ...shaped(
      "money",
      (it) => /[,.만]/.test(it.text) || /^ ?원/.test(it.after),
    ),
    ...shaped("id", withDigits(mayBeRoom ? 7 : 5)),
    ...partiesIn(message).filter(
      (it) => !mayBeRoom || !/인$|person$/.test(it.text),
    ),
    ...shaped(
      "number",
      (it) => /박 ?$/.test(it.before) && /^일/.test(it.after),
    ),
    ...shaped("number", (it) => ![undefined, "units"].includes(countedBy(it))),
  ];
}
