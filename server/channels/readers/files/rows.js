// Reads one record into a report's fields, and the `problem` that stops it, if any.
import { LIMITS } from "../../../../rules/limits.js";
import {
  readAmount,
  readCurrency,
  readGuests,
  readPaid,
  readPhone,
  readStatus,
  removeCardNumbers,
  STATUS_FIELDS,
} from "../values/index.js";
import { isShifted } from "./records.js";

const WALK_IN = /현장|방문|워크 ?인|walk|on-?site/i;

/** The spelling under which a status word is asked about and remembered. */
export const statusKey = (word) =>
  word.toLowerCase().slice(0, LIMITS.name).trim();

function statusOf({ status, cancelledAt }, { statuses, isList }) {
  if (!status && cancelledAt) return STATUS_FIELDS.cancelled;
  // A file with no status says nothing of whether a stay is still pending.
  if (status === undefined || (isList && !status)) return { kind: "booked" };
  const word = statusKey(status);
  const meaning = statuses.get(word);
  if (meaning === "skip") return { isSkipped: true };
  return STATUS_FIELDS[meaning] ?? readStatus(status) ?? { unknownWord: word };
}

function currencyOf({ table, cells }, field, expected) {
  const inHeader = /[([]\s*(\S+?)\s*[)\]]$/.exec(
    table.names[table.columns[field]],
  );
  return readCurrency(cells.currency || inHeader?.[1], expected);
}

function moneyIn(record, field, options) {
  if (!record.cells[field]) return null;
  const named = currencyOf(record, field, options.currency);
  const money = readAmount(record.cells[field], {
    currency: named ?? options.currency,
    decimalMark: record.table.layout.decimalMark,
    signed: field === "commission",
  });
  return money && { currency: named, ...money };
}

/** The gross price if the row gives or implies it, else the payout. */
function priceOf(record, options) {
  const read = (field) => moneyIn(record, field, options);
  const total = read("orderAmount");
  if (total?.amount) return { ...total, isOrderTotal: true };
  const gross = read("amount");
  if (gross?.problem) return gross;
  if (gross?.amount) {
    const amountIsNet = record.table.layout.isNet?.(record.cells) ?? false;
    return { ...gross, amountIsNet };
  }
  const net = read("netAmount");
  if (!net?.amount) return net ?? gross ?? {};
  const commission = read("commission")?.amount;
  return commission
    ? { ...net, amount: net.amount + Math.abs(commission), amountIsNet: false }
    : { ...net, amountIsNet: true };
}

const countIn = (cell = "") => {
  const digits = /^\d{1,3}(?!\d)/.exec(cell);
  return digits ? Number(digits[0]) : undefined;
};

function guestOf(cells) {
  const guests = readGuests(cells.adults ?? "");
  const young = [cells.children, cells.infants].map(countIn);
  if (young.some((count) => count !== undefined)) {
    guests.children = (young[0] ?? 0) + (young[1] ?? 0);
  }
  const name = cells.visitorName || cells.guestName || cells.bookerName;
  return {
    guestName: name ? removeCardNumbers(name) : undefined,
    guestPhone: readPhone(cells.visitorPhone || cells.guestPhone || ""),
    ...guests,
  };
}

/** One code for each room. Booking.com lists different ones with commas. */
function roomsOf({ roomCode, rooms }) {
  if (!roomCode) return [];
  const count = Math.min(countIn(rooms) || 1, LIMITS.units);
  const listed = roomCode.split(",").map((code) => code.trim());
  return listed.length === count ? listed : new Array(count).fill(roomCode);
}

const listFieldsOf = (record, options) => ({
  paidAmount: moneyIn(record, "paidAmount", options)?.amount,
  memo: record.cells.memo ? removeCardNumbers(record.cells.memo) : undefined,
  source: WALK_IN.test(record.cells.source) ? "onsite" : "phone",
});

function idProblem({ externalId }, { damagedIds, isList }) {
  if (damagedIds.has(externalId)) return "damaged_id";
  return externalId === "" && !isList ? "no_id" : undefined;
}

export function readRow(record, stay, options) {
  const { cells } = record;
  const { unknownWord, isSkipped, ...status } = statusOf(cells, options);
  const {
    problem: priceProblem,
    isOrderTotal,
    ...price
  } = priceOf(record, options);
  const rooms = roomsOf(cells);
  const badId = idProblem(cells, options);
  const externalId = (!badId && cells.externalId) || undefined;
  const isCancelled = status.kind === "cancelled";

  const problems = [
    isShifted(record) && "bad_booking",
    badId,
    unknownWord !== undefined && "unknown_status",
    // Its id is all that a cancellation needs.
    ...(isCancelled && externalId
      ? []
      : [stay.problem, !rooms.length && "no_room", priceProblem]),
  ];
  return {
    record,
    rooms,
    problem: problems.find(Boolean),
    unknownWord,
    isSkipped,
    isOrderTotal,
    // Channels zero the price of a cancelled stay, which keeps what it cost.
    price: isCancelled && !price.amount ? {} : price,
    fields: {
      externalId,
      checkIn: stay.checkIn,
      checkOut: stay.checkOut,
      ...status,
      ...guestOf(cells),
      paid: cells.payment ? readPaid(cells.payment) : undefined,
      ...(options.isList && listFieldsOf(record, options)),
    },
  };
}
