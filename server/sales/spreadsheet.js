import { keptOf } from "../../rules/balance.js";
import { calendarDay } from "../../rules/dates.js";
import { currencyDigits, toMajorUnits } from "../../rules/money.js";
import { moneyText, sellerName } from "./words.js";
import { SETTLEMENT_WORDS } from "./words.js";

// Every cell names its type, so that a guest called "=1+1" stays text.
const textCell = (value) => ({ type: String, value });
const numberCell = (value, format) => ({ type: Number, value, format });
const dateCell = (date) => ({
  type: Date,
  value: calendarDay(date).toDate(),
  format: "yyyy-mm-dd",
  align: "left",
});

function moneyCellIn(currency) {
  const digits = currencyDigits(currency);
  const format = digits ? `#,##0.${"0".repeat(digits)}` : "#,##0";
  return (amount) =>
    amount === null ? null : numberCell(toMajorUnits(amount, currency), format);
}

const bold = (cells) => cells.map((cell) => ({ ...cell, fontWeight: "bold" }));

/** A column is `[heading, width, cellOf]`. */
function sheetOf(sheet, columns, records, total) {
  const rowOf = (record) => columns.map(([, , cellOf]) => cellOf(record));
  return {
    sheet,
    stickyRowsCount: 1,
    columns: columns.map(([, width]) => ({ width })),
    data: [
      bold(columns.map(([heading]) => textCell(heading))),
      ...records.map(rowOf),
      ...(total ? [bold(rowOf(total))] : []),
    ],
  };
}

function summarySheet({ lines, total }, { currency, language }) {
  const words = SETTLEMENT_WORDS[language];
  const moneyCell = moneyCellIn(currency);
  const rateCell = ({ commissionPct }) =>
    commissionPct === undefined
      ? null
      : numberCell(Math.round(commissionPct * 100) / 10_000, "0.00%");
  const noteOf = ({ unknownAmounts, alreadyNet }) =>
    [
      unknownAmounts && words.incomplete(unknownAmounts),
      alreadyNet && words.payouts(moneyText(alreadyNet, currency, language)),
    ]
      .filter(Boolean)
      .join("; ");
  const columns = [
    [words.channel, 24, (it) => textCell(sellerName(it, language))],
    [words.bookings, 10, (it) => numberCell(it.bookings)],
    [words.gross, 16, (it) => moneyCell(it.gross)],
    [words.rate, 16, rateCell],
    [words.commission, 16, (it) => moneyCell(it.commission)],
    [words.net, 16, (it) => moneyCell(it.net)],
    [words.note, 60, (it) => textCell(noteOf(it))],
  ];
  const totalLine = { ...total, channelName: words.total };
  return sheetOf(words.summary, columns, lines, totalLine);
}

const roomOf = ({ roomName, units }) =>
  units > 1 ? `${roomName} ×${units}` : roomName;

function staysSheet(stays, { currency, language }) {
  const words = SETTLEMENT_WORDS[language];
  const moneyCell = moneyCellIn(currency);
  function noteOf({ amount, amountIsNet }) {
    if (amount === null) return words.unknown;
    return amountIsNet ? words.alreadyNet : null;
  }
  const columns = [
    [words.channel, 24, (it) => textCell(sellerName(it, language))],
    [words.bookingNumber, 22, (it) => textCell(it.externalId)],
    [words.guest, 20, (it) => textCell(it.guestName)],
    [words.room, 20, (it) => textCell(roomOf(it))],
    [words.checkIn, 12, (it) => dateCell(it.checkIn)],
    [words.checkOut, 12, (it) => dateCell(it.checkOut)],
    [words.nights, 8, (it) => numberCell(it.nights)],
    [words.status, 13, (it) => textCell(words.statuses[it.status])],
    [words.amount, 16, (it) => moneyCell(it.amount)],
    [words.paid, 16, (it) => moneyCell(keptOf(it))],
    [words.note, 26, (it) => textCell(noteOf(it))],
  ];
  return sheetOf(words.stays, columns, stays);
}

/** The .xlsx as bytes. `locale` is `{ currency, language }`. */
export async function settlementWorkbook(settlement, stays, locale) {
  // Used about once a month, so it stays out of the server's start and memory.
  const { default: writeExcelFile } = await import("write-excel-file/node");
  const sheets = [summarySheet(settlement, locale), staysSheet(stays, locale)];
  return writeExcelFile(sheets).toBuffer();
}
