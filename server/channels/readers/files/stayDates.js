// Reads the dates of a whole file, since one row can settle the order for all.
import { addDays } from "../../../../rules/dates.js";
import { DATE_ORDERS } from "../../../../rules/imports.js";
import { fittingOrders, readNights, readStay } from "../values/index.js";

const SERIAL_DAY_ZERO = "1899-12-30";
const WEEKDAY = /\([월화수목금토일]\)|요일|\b(?:mon|tue|wed|thu|fri|sat|sun)/i;

/** Spellings that are dates only because they fill a date column. */
function spelledOut(cell = "") {
  if (/^[3-7]\d{4}(?:\.\d+)?$/.test(cell)) {
    return addDays(SERIAL_DAY_ZERO, Math.floor(cell));
  }
  if (/^\d{6}$/.test(cell)) return cell.match(/../g).join("/");
  return cell.replace(/^(\d\d?)[.-] ?(\d\d?)\.?$/, "$1/$2");
}

function writtenOf({ checkIn, checkOut, nights = "" }) {
  const texts = [spelledOut(checkIn), spelledOut(checkOut)];
  return { key: `${texts}|${nights}`, texts, nights: readNights(nights) };
}

/** The orders that suit every row; none if the rows contradict each other. */
const ordersOf = (stays, yearOf) =>
  stays.reduce((orders, { texts, nights }) => {
    const fitting = fittingOrders(texts, { nights, ...yearOf(texts) });
    return orders.filter((order) => fitting?.includes(order) ?? true);
  }, DATE_ORDERS);

function habitOf({ layout, names }) {
  return layout.dateOrder ?? (/[가-힣]/.test(names.join("")) ? "ymd" : null);
}

/** What to ask about a stay that stayed ambiguous: its year, or else its order. */
function questionAbout({ texts, nights }, given) {
  const example = texts.filter(Boolean).join(" ~ ");
  const choices = DATE_ORDERS.map((order) => ({
    order,
    ...readStay(texts, { ...given, nights, order }),
  })).filter(({ problem }) => !problem);
  return choices.length
    ? { dateOrder: { example, choices } }
    : { year: { example } };
}

/** `{ stayOf(cells), questions }` for the records of one table. */
export function readStayDates(table, records, { dateOrder, year, today }) {
  // A file may be years old, so today supplies a year only beside a weekday.
  function yearOf(texts) {
    if (Number(year)) return { year: Number(year) };
    return year || WEEKDAY.test(texts[0]) ? { reference: today } : {};
  }
  const distinct = new Map(
    records.map(({ cells }) => writtenOf(cells)).map((one) => [one.key, one]),
  );
  const orders = dateOrder
    ? [dateOrder]
    : ordersOf([...distinct.values()], yearOf);
  const order = orders.find(
    (one) => orders.length === 1 || one === habitOf(table),
  );

  let questions;
  for (const written of distinct.values()) {
    const { texts, nights } = written;
    written.stay = readStay(texts, { nights, order, ...yearOf(texts) });
    if (written.stay.problem === "ambiguous_dates") {
      questions ??= questionAbout(written, yearOf(texts));
    }
  }
  return {
    stayOf: (cells) => distinct.get(writtenOf(cells).key).stay,
    questions,
  };
}
