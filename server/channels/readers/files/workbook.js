import * as XLSX from "@e965/xlsx";
import * as codePages from "@e965/xlsx/dist/cpexcel";
import { IMPORT_LIMITS } from "../../../../rules/imports.js";
import { struckCellsOf, withoutStruckRuns } from "./strikes.js";

XLSX.set_cptable(codePages);

// A spreadsheet keeps 15 digits of a number and turns the rest into zeros.
const FIRST_CUT_NUMBER = 1e15;
// "$" also opens a locale tag, as in [$-412] and [$€-2].
const CURRENCY_IN_FORMAT = /[₩€£¥]|(?<!\[)\$/;

const formats = new Map();

function formatOf(code = "General") {
  if (!formats.has(code)) {
    const mark = CURRENCY_IN_FORMAT.exec(code)?.[0] ?? "";
    const isDate = XLSX.SSF.is_date(code);
    formats.set(code, { isDate, hidesYear: isDate && !/y/i.test(code), mark });
  }
  return formats.get(code);
}

function numberText({ v: value, z: code }, date1904) {
  const { isDate, mark } = formatOf(code);
  if (isDate) return XLSX.SSF.format("yyyy-mm-dd", value, { date1904 });
  if (value >= FIRST_CUT_NUMBER) {
    const isWhole = Number.isSafeInteger(value) && value % 10 !== 0;
    return isWhole ? String(value) : value.toExponential();
  }
  // A fraction gets four decimals, or 1.234 could be read as 1,234.
  return mark + (Number.isInteger(value) ? value : value.toFixed(4));
}

const hidesYear = (cell) => cell?.t === "n" && formatOf(cell.z).hidesYear;

function rowsOf(sheet, date1904, struckCells) {
  const textOf = (cell) =>
    cell?.t === "n"
      ? numberText(cell, date1904)
      : String(cell?.t === "e" ? cell.w : (withoutStruckRuns(cell) ?? ""));
  const rows = (sheet["!data"] ?? []).map((cells, index) => ({
    number: index + 1,
    cells: Array.from(cells.slice(0, IMPORT_LIMITS.columns), textOf),
    hidesYears: cells.some(hidesYear),
  }));
  for (const { r, c } of struckCells) {
    if (rows[r]) (rows[r].struckColumns ??= []).push(c);
  }
  for (const { s: first, e: last } of sheet["!merges"] ?? []) {
    if (first.c !== last.c || first.c >= IMPORT_LIMITS.columns) continue;
    for (const row of rows.slice(first.r + 1, last.r + 1).filter(Boolean)) {
      row.cells[first.c] = rows[first.r]?.cells[first.c] ?? "";
      row.hidesYears ||= rows[first.r]?.hidesYears;
      (row.mergedColumns ??= []).push(first.c);
    }
  }
  return rows.filter(Boolean);
}

/** The visible sheets of a workbook's bytes, or of an HTML table's text. */
export function readWorkbook(content) {
  const book = XLSX.read(content, {
    type: typeof content === "string" ? "string" : "buffer",
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
    bookFiles: true,
  });
  const { SheetNames, Sheets, Workbook } = book;
  const date1904 = Workbook?.WBProps?.date1904;
  return SheetNames.filter((_, i) => !Workbook?.Sheets?.[i]?.Hidden).map(
    (name) => ({
      name,
      rows: rowsOf(Sheets[name], date1904, struckCellsOf(book, name)),
    }),
  );
}
