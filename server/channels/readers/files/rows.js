// Reads one record into a report's fields, and the `problem` that stops it, if any.
import { roomNameKey } from "../../../../rules/rooms.js";
import {
  readCount,
  readGuests,
  readPaid,
  readPhone,
  removeCardNumbers,
} from "../values/index.js";
import { listMoneyOf } from "./ledger/money.js";
import { sourceOf } from "./ledger/sources.js";
import { moneyIn, priceOf } from "./prices.js";
import { isShifted } from "./records.js";
import { exportRoomsOf, listRoomsOf } from "./roomCodes.js";
import { exportStatusOf, listStatusOf } from "./status.js";

/** The count that a cell is or starts with, as in "2명" or "1 (5 years)". */
const countIn = (cell) =>
  cell ? readCount(/^[\d.,+e]*/i.exec(cell)[0].replace(/\D+$/, "")) : undefined;

function partyOf(cells) {
  const guests = cells.adults ? readGuests(cells.adults) : {};
  const young = [cells.children, cells.infants].map(countIn);
  if (young.some((count) => count !== undefined)) {
    guests.children = (young[0] ?? 0) + (young[1] ?? 0);
  }
  // Booking.com's count of everyone can be above its adults and children together.
  const rest = countIn(cells.party) - (guests.children ?? 0);
  if (rest > (guests.adults ?? 0)) guests.adults = rest;
  return guests;
}

function guestOf(cells) {
  const name = cells.visitorName || cells.guestName || cells.bookerName;
  const phone = cells.visitorPhone || cells.guestPhone;
  return {
    guestName: name ? removeCardNumbers(name) : undefined,
    guestPhone: phone ? readPhone(phone) : undefined,
    ...partyOf(cells),
  };
}

function optionOf({ option, roomCode = "" }, count) {
  if (!option || roomNameKey(option) === roomNameKey(roomCode))
    return undefined;
  return count > 1 ? `${option} ×${count}` : option;
}

function readExportRow(record, count, options) {
  const { table, cells } = record;
  const { rooms = [], isGuessed } = cells.roomCode
    ? exportRoomsOf(cells.roomCode, count || 1, options.knownRooms)
    : {};
  return {
    status: exportStatusOf(record, options),
    price: priceOf(record, (field) => moneyIn(record, field, options)),
    rooms,
    option: optionOf(cells, count),
    requests: [
      // The rooms were guessed, so keep what the file said for the owner to check.
      isGuessed && `${cells.roomCode} (${count})`,
      cells.requests && removeCardNumbers(cells.requests),
    ].filter(Boolean),
    fields: {
      units: rooms.length ? undefined : count,
      noRoomCount: !count && !table.layout.isOneRoom ? true : undefined,
      paid: cells.payment ? readPaid(cells.payment) : undefined,
    },
  };
}

function readListRow(record, count, options) {
  const { roomCode, memo } = record.cells;
  const { price, smallFigure, ...payment } = listMoneyOf(record, options);
  const { rooms = [] } = roomCode
    ? listRoomsOf(roomCode, count || 1, options.knownRooms)
    : {};
  return {
    status: listStatusOf(record, options),
    price,
    smallFigure,
    rooms,
    requests: [],
    fields: {
      ...payment,
      ...sourceOf(record.cells, options),
      memo: memo ? removeCardNumbers(memo) : undefined,
    },
  };
}

function idProblem({ externalId }, { damagedIds, isList }) {
  if (damagedIds.has(externalId)) return "damaged_id";
  return externalId === "" && !isList ? "no_id" : undefined;
}

export function readRow(record, stay, options) {
  const { table, cells } = record;
  const read = options.isList ? readListRow : readExportRow;
  const row = read(record, countIn(cells.rooms), options);
  const { unknownWord, isSkipped, ...status } = row.status;
  const { problem: priceProblem, isOrderTotal, ...price } = row.price;
  const badId = idProblem(cells, options);
  const externalId = (!badId && cells.externalId) || undefined;
  const isCancelled = status.kind === "cancelled";
  const lacksRoom = !row.rooms.length && !table.layout.mayLackRoom;

  const problems = [
    isShifted(record) && "bad_booking",
    badId,
    unknownWord !== undefined && "unknown_status",
    // Its id is all that a cancellation needs.
    ...(isCancelled && externalId
      ? []
      : [stay.problem, lacksRoom && "no_room", priceProblem]),
  ];
  return {
    record,
    rooms: row.rooms,
    option: row.option,
    requests: row.requests,
    smallFigure: row.smallFigure,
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
      ...row.fields,
    },
  };
}
