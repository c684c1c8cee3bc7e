import { groupBy, sumBy } from "es-toolkit";
import { z } from "zod";
import { isDate } from "./dates.js";
import { date, email } from "./fields.js";
import { percentOf } from "./money.js";

export const month = z
  .string()
  .refine((text) => isDate(`${text}-01`), { error: "not_a_month", abort: true })
  .refine((text) => date.safeParse(`${text}-01`).success, {
    error: "date_out_of_range",
  });

export const recipientSchema = z.object({ to: email });

export const settlementFileName = (yearMonth) => `settlement-${yearMonth}.xlsx`;

export const XLSX_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export const sumOf = (items, field) => sumBy(items, (item) => item[field] ?? 0);

function lineOf(stays) {
  const { channelId, channelCode, channelName } = stays[0];
  const commissionPct = stays[0].commissionPct ?? 0;
  const gross = sumOf(stays, "amount");
  const payouts = stays.filter((stay) => stay.amountIsNet);
  const alreadyNet = sumOf(payouts, "amount");
  const commission = percentOf(gross - alreadyNet, commissionPct);
  return {
    channelId,
    channelCode,
    channelName,
    commissionPct,
    bookings: stays.length,
    gross,
    alreadyNet,
    commission,
    net: gross - commission,
    unknownAmounts: stays.filter((stay) => stay.amount === null).length,
  };
}

const SUMMED = [
  "bookings",
  "gross",
  "alreadyNet",
  "commission",
  "net",
  "unknownAmounts",
];

const marked = (line) => ({ ...line, incomplete: line.unknownAmounts > 0 });

/** One line for each channel and one for direct stays, largest first, and their total. */
export function settle(stays) {
  const byChannel = groupBy(stays, ({ channelId }) => channelId);
  const lines = Object.values(byChannel)
    .map(lineOf)
    .sort((a, b) => b.gross - a.gross || b.bookings - a.bookings);
  const sums = SUMMED.map((field) => [field, sumOf(lines, field)]);
  return { lines: lines.map(marked), total: marked(Object.fromEntries(sums)) };
}
