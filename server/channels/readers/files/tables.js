// Finds a sheet's header, its layout, and the column of each field.
import { roomNameKey } from "../../../../rules/rooms.js";
import { hasDate, readStatus, removeCardNumbers } from "../values/index.js";
import {
  EXPORT_NAMES,
  GENERAL_NAMES,
  headerKey,
  LIST_NAMES,
} from "./columnNames.js";
import { LAYOUTS } from "./layouts.js";
import { hasOtherDates } from "./ledger/nights.js";
import { HEAD_ROWS } from "./sheets.js";

const EXAMPLE_LENGTH = 60;
const HEADER_LENGTH = 100;
const UNIT = /[([][^()[\]]*[)\]]$/;

const letterOf = (index) =>
  (index < 26 ? "" : letterOf(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** A different name for each column; one without a header goes by its letter. */
function namesOf(cells) {
  const names = cells.map((cell) => cell.slice(0, HEADER_LENGTH).trim());
  return names.map((name, i) => {
    if (!name) return letterOf(i);
    return names.indexOf(name) === i ? name : `${name} #${letterOf(i)}`;
  });
}

const keysOf = (known = {}) =>
  Object.entries(known).map(([field, choices]) => [
    field,
    choices.split("|").map(headerKey),
  ]);

const GENERAL_KEYS = keysOf(GENERAL_NAMES);
const EXPORT_KEYS = keysOf(EXPORT_NAMES);
const LIST_KEYS = keysOf(LIST_NAMES);
const VAGUE_DATES = new Map(LIST_KEYS).get("checkIn");

/** The layout that the header signs, or else the one whose shape the row `below` has. */
function layoutOf(keys, below, reader) {
  const isSigned = ({ signature }) =>
    signature.every((name) => keys.includes(headerKey(name)));
  const fitsShape = ({ shape }) =>
    shape?.every(([, pattern], i) => pattern.test(below[i] ?? ""));
  const own = LAYOUTS.filter(({ channel }) => channel === reader);
  const signed = own.find(isSigned) ?? LAYOUTS.find(isSigned);
  const shaped = !signed && below && LAYOUTS.find(fitsShape);
  if (shaped) return { ...shaped, isByShape: true };
  // The export is not recognised, so it must have a room column.
  return signed ?? { ...own[0], mayLackRoom: false };
}

/** The columns of a translated export, by where they stand. */
function placedColumns({ isByShape, shape, following = {} }, keys, below) {
  if (!isByShape) return [];
  const later = Object.entries(following).flatMap(([field, [name, n]]) => {
    const index = keys.indexOf(headerKey(name)) + n;
    // If the export leaves this column out, a count stands in its place, so the cell must have letters.
    return index >= n && /\p{L}/u.test(below[index] ?? "")
      ? [[field, index]]
      : [];
  });
  const first = shape.slice(0, keys.length).map(([field], i) => [field, i]);
  return [...first, ...later];
}

/** The owner's picks win over the layout, and that over the general names. */
function columnsOf(names, layout, picks, { below, isList }) {
  const keys = names.map(headerKey);
  const withoutUnits = names.map((name) => headerKey(name.replace(UNIT, "")));
  const columns = {};
  const isFree = (index) =>
    index >= 0 && !Object.values(columns).includes(index);
  for (const [field, name] of Object.entries(picks)) {
    const index = name ? keys.indexOf(headerKey(name)) : -1;
    columns[field] = index < 0 ? null : index;
  }
  for (const [field, index] of placedColumns(layout, keys, below)) {
    if (!(field in columns) && isFree(index)) columns[field] = index;
  }
  const particular = isList ? LIST_KEYS : EXPORT_KEYS;
  const passes = [
    [keysOf(layout.names), keys],
    [GENERAL_KEYS, keys],
    [GENERAL_KEYS, withoutUnits],
    [particular, keys],
    [particular, withoutUnits],
  ];
  for (const [known, written] of passes) {
    for (const [field, choices] of known) {
      if (field in columns) continue;
      const index = choices.map((key) => written.indexOf(key)).find(isFree);
      if (index !== undefined) columns[field] = index;
    }
  }
  return columns;
}

/** Picks made `among` one file's headers say nothing about a file that lacks the picked ones. */
function picksThatFit(names, { columns = {}, among = [] } = {}) {
  const keys = names.map(headerKey);
  const chosen = Object.entries(columns).filter(([, name]) => name);
  if (!chosen.every(([, name]) => keys.includes(headerKey(name)))) return {};
  // If the file has new headers, a field that had no column is looked for again.
  const isAsBefore = names.every((name) => among.includes(name));
  return isAsBefore ? columns : Object.fromEntries(chosen);
}

function readHeader(cells, options, below) {
  const { reader, columns: picked, remembered, isList } = options;
  const names = namesOf(cells);
  const keys = names.map(headerKey);
  const layout = layoutOf(keys, below, reader);
  const picks = picked ?? picksThatFit(names, remembered);
  const columns = columnsOf(names, layout, picks, { below, isList });
  const found = Object.values(columns).filter((index) => index !== null);
  return { names, layout, picks, columns, score: found.length };
}

const filledCount = ({ cells }) => cells.filter(Boolean).length;

/** The row that names the most fields; failing that, the last wide row above the first date. */
function findHeader(rows, options) {
  const head = rows.slice(0, HEAD_ROWS);
  const holdsDate = ({ cells }) => cells.some(hasDate);
  const headers = head.map((row, index) => {
    const below = holdsDate(row) ? undefined : rows[index + 1]?.cells;
    return { ...readHeader(row.cells, options, below), index };
  });
  const best = headers.reduce((a, b) => (b.score > a.score ? b : a));
  if (best.score >= 2 && !holdsDate(head[best.index])) return best;

  const width = Math.max(...head.map(filledCount));
  const isWide = (row) => filledCount(row) > width / 2;
  const firstStay = head.findIndex((row) => isWide(row) && holdsDate(row));
  if (firstStay < 0) return headers[head.findIndex(isWide)];
  const above = head.slice(0, firstStay).findLastIndex(isWide);
  if (above >= 0) return headers[above];
  const blank = new Array(Math.max(...head.map((row) => row.cells.length)));
  return { ...readHeader(blank.fill(""), options), index: firstStay - 1 };
}

/** Missing a status column under an unknown name would turn cancellations into stays. */
function columnWithCancellations({ names, columns }, rows) {
  const taken = Object.values({ ...columns, payment: null });
  const index = names.findIndex((_, i) => {
    const values = [...new Set(rows.map(({ cells }) => cells[i] ?? ""))];
    return (
      !taken.includes(i) &&
      values.length <= HEAD_ROWS &&
      values.some((value) => readStatus(value)?.kind === "cancelled")
    );
  });
  return index < 0 ? undefined : index;
}

/** A list of guests needs no room column if its sheet is named after a room, or there is only one. */
function impliedRoomOf({ name = "" }, { columns }, options) {
  const { isList, knownRooms, onlyRoom } = options;
  if (!isList || columns.roomCode != null || columns.guestName == null) return;
  return knownRooms.has(roomNameKey(name)) ? name : onlyRoom;
}

/** A sheet as `{ names, layout, columns: { field: index }, required, missing, titles, rows }`. */
export function tableOf(sheet, options) {
  const header = findHeader(sheet.rows, options);
  const rows = sheet.rows.slice(header.index + 1);
  const { columns, picks } = header;
  // In the owner's list, every cell is searched for a word of cancellation.
  if (!("status" in columns) && !options.isList) {
    columns.status = columnWithCancellations(header, rows);
  }

  // "날짜" beside other dates may be the day on which the booking was taken.
  const isVague =
    !picks.checkIn &&
    VAGUE_DATES.includes(headerKey(header.names[columns.checkIn] ?? ""));
  if (isVague && hasOtherDates({ ...header, rows })) columns.checkIn = null;

  const impliedRoom = impliedRoomOf(sheet, header, options);
  const needsRoom = !impliedRoom && !header.layout.mayLackRoom;
  // A check-in cell may hold the whole range.
  const required = needsRoom ? ["roomCode", "checkIn"] : ["checkIn"];
  const missing = required.filter((field) => columns[field] == null);
  const notFound = Object.keys(picks).filter(
    (field) => picks[field] && columns[field] === null,
  );
  // An export with no booking numbers is read only once the owner has picked its columns.
  const lacksId = !options.isList && !("externalId" in columns);
  if (lacksId && !Object.keys(picks).length) missing.push("externalId");
  return {
    ...sheet,
    ...header,
    rows,
    titles: sheet.rows
      .slice(0, Math.max(0, header.index))
      .map(({ cells }) => cells.join(" ").trim()),
    impliedRoom,
    required,
    missing: [...new Set([...missing, ...notFound])],
  };
}

/** What the column picker shows: each header with a value under it, and the choices so far. */
export function describeColumns({ names, columns, required, rows }, fields) {
  const exampleIn = (i) => rows.find(({ cells }) => cells[i])?.cells[i] ?? "";
  return {
    headers: names.map((name, i) => ({
      name,
      example: removeCardNumbers(exampleIn(i)).slice(0, EXAMPLE_LENGTH),
    })),
    columns: Object.fromEntries(
      fields.map((field) => [field, names[columns[field]] ?? null]),
    ),
    required,
  };
}
