// The records of the owner's own list, with what they leave unsaid written out:
// repeated cells, the month of a bare day, and the nights of a single date.
import { findPhone } from "../../values/index.js";
import { headerKey, LIST_NAMES } from "../columnNames.js";
import { recordOf, saysTotal } from "../records.js";
import { spelledOut } from "../stayDates.js";
import { isDitto } from "./marks.js";
import { nightsFillerOf } from "./nights.js";
import { periodAfter, periodOf } from "./periods.js";

const MEMO_KEYS = LIST_NAMES.memo.split("|").map(headerKey);
const ROW_NUMBER = /^\d{0,3}$/;
const BARE_DAY = /^(\d\d?) ?일?(?= ?(?:$|[(~-]))/;
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)$/;
const BARE_WEEKDAY =
  /(?<=\d) ?([월화수목금토])(?:요일)?$|(?<=\d[/.]\d\d?) (일)(?:요일)?$/;
const NOTE_IN_NAME =
  /\s*[([]?\s*(?:예약 ?)?(?:취소|캔슬|노쇼|환불|cancel).*$|^[([](?:취소|노쇼)[)\]]\s*/i;
const VACANT = /^(?:공실|빈 ?방|예약 ?없음|x)$/i;

/** Ditto marks take the cell above. */
function withoutDittos(row, above) {
  if (!above || !row.cells.some(isDitto)) return row;
  const cells = row.cells.map((cell, i) =>
    isDitto(cell) ? (above.cells[i] ?? "") : cell,
  );
  return { ...row, cells };
}

/** A name's cell may also hold the phone, or "(취소)". */
function splitName(record) {
  const { cells } = record;
  if (!cells.guestName) return;
  const found = /\d{4}/.test(cells.guestName) && findPhone(cells.guestName);
  if (found) {
    cells.guestName = found.rest.replace(/^[\s/,]+|[\s/,]+$/g, "");
    cells.guestPhone ||= found.phone;
  }
  record.noteInName = NOTE_IN_NAME.exec(cells.guestName)?.[0];
  if (record.noteInName)
    cells.guestName = cells.guestName.replace(NOTE_IN_NAME, "");
}

/** A date is written once for all of that day's rows. A row with neither of two dates has none. */
function repeatDate({ table, cells, row }, above) {
  cells.month ||= above?.cells.month;
  const isOfDayAbove = table.columns.checkOut == null || cells.checkOut;
  if (cells.checkIn || !above || !isOfDayAbove) return;
  cells.checkIn = above.cells.checkIn;
  cells.weekday ||= above.cells.weekday;
  row.hidesYears ||= above.row.hidesYears;
}

function spellDates(record) {
  const { cells, row, period } = record;
  cells.checkIn = spelledOut(cells.checkIn);
  const month = parseInt(cells.month, 10) || period.month;
  const [firstDay, lastDay] = [cells.checkIn, cells.checkOut].map(
    (cell = "") =>
      /^\d\d?-\d/.test(cell) ? NaN : Number(BARE_DAY.exec(cell)?.[1]),
  );
  if (month && firstDay) {
    cells.checkIn = cells.checkIn.replace(BARE_DAY, `${month}월 $1일`);
    const lastMonth = lastDay < firstDay ? (month % 12) + 1 : month;
    if (lastDay)
      cells.checkOut = cells.checkOut.replace(BARE_DAY, `${lastMonth}월 $1일`);
  }
  // Excel added this year and hides it, so the owner may not have meant it. It is kept only as a clue.
  if (row.hidesYears && ISO_DATE.test(cells.checkIn)) {
    record.typedYear = Number(cells.checkIn.slice(0, 4));
    for (const field of ["checkIn", "checkOut"]) {
      cells[field] &&= cells[field].replace(ISO_DATE, "$2월 $3일");
    }
  }
  cells.checkIn = cells.checkIn.replace(BARE_WEEKDAY, (all, day, sunday) =>
    day === "월" && !/[/.]/.test(cells.checkIn) ? all : `(${day ?? sunday})`,
  );
  const weekday = /^\(?([월화수목금토일])/.exec(cells.weekday ?? "")?.[1];
  if (weekday && /^[\d/.월일 ]+$/.test(cells.checkIn))
    cells.checkIn += `(${weekday})`;
}

/** A day or room that is listed in advance, with nobody in it yet. */
function isVacant({ table, cells }) {
  if (table.columns.guestName == null || table.columns.checkOut != null)
    return false;
  if (VACANT.test(cells.guestName)) return true;
  const signs = ["guestName", "guestPhone", "externalId", "source", "adults"];
  if (signs.some((field) => cells[field]) || /[1-9]/.test(cells.amount ?? ""))
    return false;
  return !(cells.roomCode && cells.memo);
}

export function ledgerRecords(table) {
  const { rows, names, columns, impliedRoom } = table;
  const memoColumns = [...names.keys()].filter(
    (i) =>
      MEMO_KEYS.includes(headerKey(names[i])) &&
      !Object.values(columns).includes(i),
  );
  const countsRows = rows.every(({ cells }) => {
    const id = cells[columns.externalId] ?? "";
    return ROW_NUMBER.test(id) || !/\d/.test(id);
  });
  const fillNights = nightsFillerOf(table);
  let period = periodOf(table);
  let above;

  return rows.map((written) => {
    const record = recordOf(table, withoutDittos(written, above?.row));
    const { row, cells } = record;
    const filled = row.cells.filter(Boolean);
    if (filled.length === 1) period = periodAfter(period, filled[0]);
    record.period = period;
    if (countsRows) cells.externalId = undefined;
    const isHeader = cells.checkIn === names[columns.checkIn];
    const isNoStay =
      isHeader || saysTotal(row) || (filled.length === 1 && !cells.checkIn);
    if (isNoStay) {
      above = undefined;
      return record;
    }
    if (memoColumns.length && columns.memo != null) {
      const more = memoColumns.map((i) => row.cells[i]);
      cells.memo = [cells.memo, ...more].filter(Boolean).join("\n");
    }
    repeatDate(record, above);
    record.isVacant = isVacant(record);
    cells.roomCode ??= impliedRoom;
    above = { row, cells: { ...cells } };
    splitName(record);
    spellDates(record);
    fillNights(record);
    return record;
  });
}
