// A record is one row's cells by field: `{ table, row, cells: { externalId, checkIn, ... } }`.
import { LIMITS } from "../../../../rules/limits.js";
import { hasDate, removeCardNumbers } from "../values/index.js";
import { headerKey } from "./columnNames.js";

// A cell merged over several rows counts once, not once for each.
const ADDED_UP = [
  ...["amount", "netAmount", "commission", "paidAmount", "balance"],
  ...["adults", "children", "infants"],
];
const FREE_TEXT = ["memo", "requests"];
const NOTHING = /^(?:[-–—]+|n\/?a|null|none|없음|#[A-Z/0]+[!?]|#N\/A)$/i;
const TOTAL =
  /^[\s\d년월[(<]*(?:[합총소월누] ?계|총 ?(?:합계?|매출|액)|매출 ?합계|계|(?:grand |sub)?totals?|sum)[\s\d:(),건\]>]*$/i;
const CARD_HEADER = /card|cv[cv]|expir|카드 ?번호|유효 ?기간|보안 ?코드/i;
const GAPS = /[\s\p{Cc}]+/gu;
const MOST_TEXT = 4000;

export function recordOf(table, row) {
  const cells = {};
  for (const [field, index] of Object.entries(table.columns)) {
    if (index == null) continue;
    const written = (row.cells[index] ?? "").slice(0, LIMITS.memo);
    const cell = FREE_TEXT.includes(field)
      ? written
      : written.replace(GAPS, " ").trim();
    const isRepeat =
      row.mergedColumns?.includes(index) && ADDED_UP.includes(field);
    cells[field] = isRepeat || NOTHING.test(cell) ? "" : cell;
  }
  return { table, row, cells };
}

export const saysTotal = (row) => row.cells.some((cell) => TOTAL.test(cell));

/** False for totals, footnotes, repeated headers, vacant nights and the rows that a layout rules out. */
export function isBooking({ table, row, cells, isVacant }) {
  if (isVacant) return false;
  if (table.layout.isStay && !table.layout.isStay(cells)) return false;
  const filled = row.cells.filter(Boolean);
  if (filled.length === 1) return /^[\w-]*\d[\w-]*$/.test(cells.externalId);
  if (saysTotal(row)) return hasDate(cells.checkIn);
  if (/\d/.test(cells.checkIn)) return true;
  const header = table.names[table.columns.checkIn];
  if (headerKey(cells.checkIn) === headerKey(header)) return false;
  return Boolean(cells.externalId || cells.guestName);
}

/** An unquoted "150,000" in a CSV pushes every later cell into the wrong column. */
export const isShifted = ({ table, row }) =>
  table.isDelimited && row.cells.slice(table.names.length).some(Boolean);

/** The row as "header: value" lines for the owner to read, without card details. */
export function textOf({ table, row }) {
  const lines = row.cells
    .map((cell, i) => {
      const name = table.names[i] ?? "?";
      return cell && !CARD_HEADER.test(name) && `${name}: ${cell}`;
    })
    .filter(Boolean);
  return removeCardNumbers(lines.join("\n")).slice(0, MOST_TEXT);
}

export const placeOf = ({ table, row }) => ({
  row: row.number,
  sheet: table.label,
});
