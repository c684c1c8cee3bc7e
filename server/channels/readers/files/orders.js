// Makes one report of the rows that share a booking number: options, further
// rooms, single nights, instalments, or the same row twice.
import { sumBy, uniq } from "es-toolkit";
import { laterOf } from "../../../../rules/dates.js";
import { withoutBlanks } from "../values/index.js";
import { textOf } from "./records.js";

// An option's row often leaves out what the order's first row says.
const INHERITED = ["status", "roomCode", "checkIn", "checkOut", "guestName"];

// In the file's order. A library's grouping is an object, which would sort booking numbers.
function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

const distinctBy = (items, keyOf) =>
  items.length < 2 ? items : groupBy(items, keyOf).map(([first]) => first);

/** The records of each order, in the file's order. */
export function groupOrders(records, { damagedIds, isList }) {
  const orders = groupBy(records, (record) => {
    const { externalId } = record.cells;
    if (!externalId || damagedIds.has(externalId)) return record;
    // The owner's own numbers may start again on each sheet.
    return isList ? `${record.table.label}|${externalId}` : externalId;
  });
  for (const [first, ...others] of orders) {
    for (const { cells } of others) {
      for (const field of INHERITED) cells[field] ||= first.cells[field];
    }
  }
  return orders;
}

const unitOf = ({ rooms, fields }) => `${rooms[0]}|${fields.guestName}`;
const stayOf = (row) =>
  `${unitOf(row)}|${row.fields.checkIn}|${row.fields.checkOut}`;

/** The nights that one room's rows cover; null if they leave a gap. */
function spanOf(rows) {
  const [first, ...later] = rows
    .map(({ fields }) => fields)
    .sort((a, b) => a.checkIn.localeCompare(b.checkIn));
  let { checkOut } = first;
  for (const next of later) {
    if (next.checkIn > checkOut) return null;
    if (next.checkIn < checkOut && next.checkOut !== checkOut) return null;
    checkOut = laterOf(checkOut, next.checkOut);
  }
  return { checkIn: first.checkIn, checkOut };
}

function priceOf(rows) {
  const total = rows.find((row) => row.isOrderTotal);
  if (total) return total.price;
  const priced = rows.filter(({ price }) => price.amount !== undefined);
  const charges = distinctBy(priced, (row) =>
    row.record.table.layout.addsRows
      ? row.record.row.cells.join("\t")
      : `${stayOf(row)}|${row.price.amount}`,
  );
  if (!charges.length) return {};
  const amount = charges.reduce((sum, { price }) => sum + price.amount, 0);
  return { ...charges[0].price, amount };
}

/** The party and payment of the whole order, where each of its rooms has a row. */
function totalsOf(rows, rowOfEachRoom) {
  if (rows.length === 1) return {};
  const total = (some, field) =>
    some.some(({ fields }) => fields[field] !== undefined)
      ? sumBy(some, ({ fields }) => fields[field] ?? 0)
      : undefined;
  const texts = (field) =>
    uniq(rows.flatMap(({ fields }) => fields[field] ?? [])).join("\n") ||
    undefined;
  return {
    adults: total(rowOfEachRoom, "adults"),
    children: total(rowOfEachRoom, "children"),
    paidAmount: total(distinctBy(rows, stayOf), "paidAmount"),
    guestPhone: rows.find(({ fields }) => fields.guestPhone)?.fields.guestPhone,
    memo: texts("memo"),
    ...(rowOfEachRoom.length > 1 && { noRoomCount: undefined }),
  };
}

/** The options that were ordered, and then what the guest asked for. */
function requestsOf(rows) {
  const options = uniq(rows.flatMap(({ option }) => option ?? []));
  const asked = uniq(rows.flatMap(({ requests }) => requests));
  return [options.join(", "), ...asked].filter(Boolean).join("\n") || undefined;
}

function merge(rows) {
  const [cancelled, live] = [true, false].map((wanted) =>
    rows.filter(({ fields }) => (fields.kind === "cancelled") === wanted),
  );
  if (!live.length) {
    const areNights = rows.every(
      ({ record, fields }) => record.isNightly && fields.checkOut,
    );
    return { kept: rows, dates: areNights ? spanOf(rows) : undefined };
  }
  // One room or date of an order may be cancelled alone. If the same one is both booked and cancelled, the owner is asked.
  const liveStays = new Set(live.map(stayOf));
  if (cancelled.some((row) => liveStays.has(stayOf(row)))) {
    return { kept: live, problem: "unknown_status" };
  }
  const spans = groupBy(live, unitOf).map(spanOf);
  const isOneStay = distinctBy(spans, JSON.stringify).length === 1 && spans[0];
  return isOneStay
    ? { kept: live, dates: spans[0] }
    : { kept: live, problem: "bad_booking" };
}

/** The report for the read rows of one order. */
export function reportOf(rows) {
  const rowProblem = rows.find((row) => row.problem)?.problem;
  const isSettled = rowProblem || rows.length === 1;
  const {
    kept,
    dates,
    problem = rowProblem,
  } = isSettled ? { kept: rows } : merge(rows);
  // An option's row counts breakfasts, not rooms, so the room's own row leads.
  const roomsFirst = kept.toSorted(
    (a, b) => Boolean(a.option) - Boolean(b.option),
  );
  const rowOfEachRoom = distinctBy(roomsFirst, unitOf);
  const [roomCode, ...otherRoomCodes] = rowOfEachRoom.flatMap(
    ({ rooms }) => rooms,
  );
  // Spreading this many objects into one is several times slower.
  const found = withoutBlanks(
    Object.assign(
      {},
      kept[0].fields,
      dates,
      priceOf(kept),
      totalsOf(kept, rowOfEachRoom),
      {
        requests: requestsOf(kept),
        roomCode,
        otherRoomCodes: otherRoomCodes.length > 0 ? otherRoomCodes : undefined,
      },
    ),
  );
  const text = rows
    .slice(0, 5)
    .map(({ record }) => textOf(record))
    .join("\n\n");
  if (!problem) return Object.assign(found, { text });
  if (problem === "unknown_status") delete found.kind;
  return { kind: "unreadable", reason: problem, text, found };
}
