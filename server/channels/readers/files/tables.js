// Finds a sheet's header, its layout, and the column of each field.
import { missingColumns } from "../../../../rules/imports.js";
import { hasDate, readStatus, removeCardNumbers } from "../values/index.js";
import { GENERAL_NAMES, headerKey } from "./columnNames.js";
import { LAYOUTS } from "./layouts.js";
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

function layoutOf(keys, reader) {
  const isSigned = ({ signature }) =>
    signature.every((name) => keys.includes(headerKey(name)));
  const own = LAYOUTS.filter(({ channel }) => channel === reader);
  return own.find(isSigned) ?? LAYOUTS.find(isSigned) ?? own[0] ?? {};
}

/** The owner's picks win over the layout's names, and those over the general ones. */
function columnsOf(names, layout, picks) {
  const keys = names.map(headerKey);
  const withoutUnits = names.map((name) => headerKey(name.replace(UNIT, "")));
  const columns = {};
  for (const [field, name] of Object.entries(picks)) {
    const index = name ? keys.indexOf(headerKey(name)) : -1;
    columns[field] = index < 0 ? null : index;
  }
  const passes = [
    [layout.names ?? {}, keys],
    [GENERAL_NAMES, keys],
    [GENERAL_NAMES, withoutUnits],
  ];
  for (const [known, written] of passes) {
    for (const [field, choices] of Object.entries(known)) {
      if (field in columns) continue;
      const index = choices
        .split("|")
        .map((name) => written.indexOf(headerKey(name)))
        .find((i) => i >= 0 && !Object.values(columns).includes(i));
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
  // A field that had no column then may have one among the new headers.
  const isAsBefore = names.every((name) => among.includes(name));
  return isAsBefore ? columns : Object.fromEntries(chosen);
}

function readHeader(cells, { reader, columns: picked, remembered }) {
  const names = namesOf(cells);
  const keys = names.map(headerKey);
  const layout = layoutOf(keys, reader);
  const picks = picked ?? picksThatFit(names, remembered);
  const columns = columnsOf(names, layout, picks);
  const found = Object.values(columns).filter((index) => index !== null);
  return { names, layout, picks, columns, score: found.length };
}

const filledCount = ({ cells }) => cells.filter(Boolean).length;

/** The row that names the most fields; failing that, the last wide row above the first date. */
function findHeader(rows, options) {
  const head = rows.slice(0, HEAD_ROWS);
  const headers = head.map(({ cells }, index) => ({
    ...readHeader(cells, options),
    index,
  }));
  const best = headers.reduce((a, b) => (b.score > a.score ? b : a));
  const holdsDate = ({ cells }) => cells.some(hasDate);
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

/** A sheet as `{ names, layout, columns: { field: index }, missing, rows }`. */
export function tableOf(sheet, options) {
  const header = findHeader(sheet.rows, options);
  const rows = sheet.rows.slice(header.index + 1);
  const { columns, picks } = header;
  if (!("status" in columns)) {
    columns.status = columnWithCancellations(header, rows);
  }

  const missing = missingColumns(columns);
  const notFound = Object.keys(picks).filter(
    (field) => picks[field] && columns[field] === null,
  );
  // Doing without booking numbers is the owner's decision.
  const lacksId = !options.isList && !("externalId" in columns);
  if (lacksId && !Object.keys(picks).length) missing.push("externalId");
  return {
    ...sheet,
    ...header,
    rows,
    missing: [...new Set([...missing, ...notFound])],
  };
}

/** What the column picker shows: each header with a value under it, and the choices so far. */
export function describeColumns({ names, columns, rows }, fields) {
  const exampleIn = (i) => rows.find(({ cells }) => cells[i])?.cells[i] ?? "";
  return {
    headers: names.map((name, i) => ({
      name,
      example: removeCardNumbers(exampleIn(i)).slice(0, EXAMPLE_LENGTH),
    })),
    columns: Object.fromEntries(
      fields.map((field) => [field, names[columns[field]] ?? null]),
    ),
  };
}
