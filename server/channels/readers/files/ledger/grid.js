// Knows a sheet that is a grid of dates by rooms, so that the owner is told so
// and not asked for a room column that it cannot have.
import { range } from "es-toolkit";
import { roomNameKey } from "../../../../../rules/rooms.js";
import { hasDate, readStart } from "../../values/index.js";
import { spelledOut } from "../stayDates.js";

const SAMPLE_ROWS = 40;
const LEAST_DAYS_ACROSS = 4;
const DAY = /^\d\d? ?일?(?: ?\(.\))?$/;

const dayIn = (cell) =>
  DAY.test(cell)
    ? parseInt(cell, 10)
    : readStart(spelledOut(cell), { order: "ymd" })?.day;

/** Dates down and rooms across, whose names may not be ours: no column of them is ever full. */
function hasSparseColumns({ names, columns, rows }, isRoom) {
  const taken = Object.values(columns);
  const others = [...names.keys()].filter((i) => !taken.includes(i));
  const isSparse = (i) =>
    rows.some(({ cells }) => !cells[i]) &&
    !rows.some(({ cells }) => isRoom(cells[i]));
  const hasOnlyDates =
    columns.checkIn != null &&
    columns.guestName == null &&
    columns.checkOut == null;
  return hasOnlyDates && others.length >= 2 && others.every(isSparse);
}

/** Days that follow each other, as over a month's chart or in a wall calendar. */
function isRowOfDays(cells) {
  const days = cells.map(dayIn);
  return days.some((_, i) =>
    range(LEAST_DAYS_ACROSS).every((n) => days[i + n] === days[i] + n),
  );
}

/** `table` is what was made of `sheet` in the search for a list. */
export function isGrid(sheet, table, knownRooms) {
  const isRoom = (cell = "") => knownRooms.has(roomNameKey(cell));
  const isRowOfRooms = (cells) =>
    cells.filter(isRoom).length >= 2 && !cells.some(hasDate);
  const lines = sheet.rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const hasDaysDown = lines.some((cells) => cells.slice(0, 2).some(dayIn));
  return (
    (hasDaysDown && lines.some(isRowOfRooms)) ||
    lines.some(isRowOfDays) ||
    hasSparseColumns(table, isRoom)
  );
}
