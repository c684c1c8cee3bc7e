// Reads the values that stand in a layout's slots.
import { isEqual, uniq, uniqWith } from "es-toolkit";
import { addDays } from "../../../../rules/dates.js";
import { readDate, readStay, withoutBlanks } from "../values/index.js";
import { asDateText, BARE_DAY, valueAt } from "./slots.js";
import { textOf } from "./tokens.js";

const PLAIN_FIELDS = [
  ...["externalId", "roomCode", "guestName", "guestPhone"],
  ...["adults", "children", "units", "amount"],
];

/** Each slot that the fit reached, as `{ slot, from, to, text }`. */
export const filledSlots = (message, moves) =>
  moves.flatMap((move) =>
    move.step?.shape && !move.differs
      ? {
          slot: move.step.part,
          from: move.from,
          to: move.to,
          text: textOf(message, move),
        }
      : [],
  );

function stayOf(start, { field, text }, options) {
  const first = asDateText(start.text);
  if (field === "nights") {
    return readStay(first, { ...options, nights: Number(text) });
  }
  const stay = BARE_DAY.test(text)
    ? readStay(`${first}~${text}`, options)
    : readStay([first, asDateText(text)], options);
  return field === "lastNight" && stay.checkOut
    ? { ...stay, checkOut: addDays(stay.checkOut, 1) }
    : stay;
}

/** The stay for each slot and order of day and month that may be the right one. */
function staysIn(slotsFor, reference) {
  const ends = ["checkOut", "nights", "lastNight"].flatMap((field) =>
    slotsFor(field).map(({ text }) => ({ field, text })),
  );
  return slotsFor("checkIn").flatMap((start) =>
    start.slot.orders.flatMap((order) => {
      const options = { reference, order };
      if (ends.length > 0)
        return ends.map((end) => stayOf(start, end, options));
      const { date, problem } = readDate(asDateText(start.text), options);
      return date ? { checkIn: date } : { problem };
    }),
  );
}

/**
 * `{ values, isSure }`. An example may have had one value in several places, and until a later
 * one tells them apart they must agree.
 */
export function readSlots(filled, { sentOn, currency }) {
  const slotsFor = (field) =>
    filled.filter(({ slot }) => slot.fields.includes(field));
  const stays = uniqWith(staysIn(slotsFor, sentOn), isEqual);
  const { problem, ...found } =
    stays.find((it) => !it.problem) ?? stays[0] ?? {};
  let isSure = stays.length <= 1 && !problem;
  for (const field of PLAIN_FIELDS) {
    const values = slotsFor(field)
      .map(({ text, slot }) => valueAt(text, field, slot, currency))
      .filter((value) => value !== undefined);
    found[field] = values.at(-1);
    isSure &&= uniq(values).length <= 1;
  }
  const [price] = slotsFor("amount");
  if (found.amount !== undefined) {
    found.currency = price.slot.currency;
    found.amountIsNet = price.slot.amountIsNet;
  }
  return { values: withoutBlanks(found), isSure };
}
