// Reads the dates of a whole file, since one row can settle the order and the year for all.
import { isEqual } from "es-toolkit";
import { addDays } from "../../../../rules/dates.js";
import { DATE_ORDERS } from "../../../../rules/imports.js";
import {
  fittingOrders,
  LEAP_YEAR,
  readCount,
  readNights,
  readStart,
  readStay,
} from "../values/index.js";
import { inferYears } from "./ledger/years.js";

const SERIAL_DAY_ZERO = "1899-12-30";
const WEEKDAY = /\([월화수목금토일]\)|요일|\b(?:mon|tue|wed|thu|fri|sat|sun)/i;
const DOTTED_RANGE =
  /^(\d\d?)\. ?(\d\d?)\.? ?[-~] ?(?:(\d\d?)\. ?)?(\d\d?)\.?$/;

/** Spellings that are dates only because they fill a date column. */
export function spelledOut(cell = "") {
  if (/^[3-7]\d{4}(?:\.\d+)?$/.test(cell)) {
    return addDays(SERIAL_DAY_ZERO, Math.floor(cell));
  }
  if (/^\d{6}$/.test(cell)) return cell.match(/../g).join("/");
  const [, month, day, endMonth = month, endDay] =
    DOTTED_RANGE.exec(cell) ?? [];
  if (month) return `${month}/${day}~${endMonth}/${endDay}`;
  return cell.replace(/^(\d\d?)[.-] ?(\d\d?)\.?$/, "$1/$2");
}

/** A table's rows by what their date cells say, so that equal ones are read once. */
function writtenStaysOf(records) {
  const distinct = new Map();
  for (const record of records) {
    const { checkIn, checkOut, nights = "" } = record.cells;
    const key = `${checkIn}|${checkOut}|${nights}`;
    if (!distinct.has(key)) {
      distinct.set(key, {
        texts: [spelledOut(checkIn), spelledOut(checkOut)],
        nights: readCount(nights) ?? readNights(nights),
        records: [],
        byYear: new Map(),
      });
    }
    distinct.get(key).records.push(record);
  }
  return [...distinct.values()];
}

// An export may be years old, so today supplies a year only beside a weekday.
function yearOptionOf({ texts }, { year, today }) {
  if (Number(year)) return { year: Number(year) };
  return year || WEEKDAY.test(texts[0]) ? { reference: today } : {};
}

function habitOf({ layout, names }) {
  return layout.dateOrder ?? (/[가-힣]/.test(names.join("")) ? "ymd" : null);
}

/** The order that suits every row of a table, if the rows or its habit leave only one. */
function orderOf(table, stays, options) {
  const given = (stay) => ({
    nights: stay.nights,
    year: LEAP_YEAR,
    ...(WEEKDAY.test(stay.texts[0]) && { year: undefined }),
    ...yearOptionOf(stay, options),
  });
  const orders = stays.reduce((left, stay) => {
    const fitting = fittingOrders(stay.texts, given(stay));
    return left.filter((order) => fitting?.includes(order) ?? true);
  }, DATE_ORDERS);
  // Without a year, "year first" and "month first" are the same.
  const readsAlike = (stay) =>
    isEqual(
      ...orders.map((order) => readStay(stay.texts, { ...given(stay), order })),
    );
  const isSettled =
    orders.length === 1 || (orders.length === 2 && stays.every(readsAlike));
  return orders.find((order) => isSettled || order === habitOf(table));
}

const exampleOf = ({ texts }) => texts.filter(Boolean).join(" ~ ");

/** What to ask about a stay that stayed ambiguous: its year, or else its order. */
function questionAbout(stay, given) {
  const example = exampleOf(stay);
  const choices = DATE_ORDERS.map((order) => ({
    order,
    ...readStay(stay.texts, { ...given, order }),
  })).filter(({ problem }) => !problem);
  return choices.length
    ? { dateOrder: { example, choices } }
    : { year: { example } };
}

function writtenByRecord(records, options) {
  const byRecord = new Map();
  for (const table of new Set(records.map((record) => record.table))) {
    const stays = writtenStaysOf(records.filter((it) => it.table === table));
    const order = options.dateOrder ?? orderOf(table, stays, options);
    for (const stay of stays) {
      stay.order = order;
      if (options.isList)
        stay.start = readStart(stay.texts, { nights: stay.nights, order });
      for (const record of stay.records) byRecord.set(record, stay);
    }
  }
  return byRecord;
}

/** `{ stayOf(record), dateQuestions, inferredYears }`. The last is for the preview to show. */
export function readStayDates(records, options) {
  const written = writtenByRecord(records, options);
  const { years, guessed } = inferYears(
    options.isList ? records : [],
    (record) => written.get(record).start,
    options,
  );

  let dateQuestions;
  function read(stay, year) {
    if (year === null) return { problem: "ambiguous_dates" };
    const { texts, nights, order } = stay;
    const given = {
      nights,
      ...(year ? { year } : yearOptionOf(stay, options)),
    };
    const dates = readStay(texts, { ...given, order });
    if (dates.problem === "ambiguous_dates") {
      dateQuestions ??= questionAbout(stay, given);
    }
    return dates;
  }
  for (const record of records) {
    const [stay, year] = [written.get(record), years.get(record)];
    if (!stay.byYear.has(year)) stay.byYear.set(year, read(stay, year));
  }

  const inferred = [...new Set(years.values())].filter(Boolean).sort();
  return {
    stayOf: (record) => written.get(record).byYear.get(years.get(record)),
    dateQuestions,
    inferredYears: inferred.length
      ? {
          years: inferred,
          guess: guessed && {
            example: exampleOf(written.get(guessed)),
            year: years.get(guessed),
          },
        }
      : undefined,
  };
}
