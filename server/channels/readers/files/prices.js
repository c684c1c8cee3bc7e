// A row's price: `{ amount?, currency?, amountIsNet?, isOrderTotal? }` or `{ problem }`.
import { memoize } from "es-toolkit";
import { readAmount, readCurrency } from "../values/index.js";

function currencyOf({ table, cells }, field, expected) {
  const inHeader = /[([]\s*(\S+?)\s*[)\]]$/.exec(
    table.names[table.columns[field]],
  );
  return readCurrency(
    cells.currency?.replace(/[\s.]/g, "") || inHeader?.[1],
    expected,
  );
}

// A file has few different prices, and reading one is the slowest part of a row.
const readSoFar = memoize(() => new Map(), { cache: new WeakMap() });

/** As readAmount, for `text` that stands in the column of `field`. */
export function moneyIn(record, field, options, text = record.cells[field]) {
  if (!text) return null;
  const known = readSoFar(record.table);
  const key = `${field}|${record.cells.currency}|${text}`;
  if (!known.has(key)) {
    const named = currencyOf(record, field, options.currency);
    const money = readAmount(text, {
      currency: named ?? options.currency,
      decimalMark: record.table.layout.decimalMark,
      signed: field === "commission",
    });
    const isUnknown = record.cells.currency && !named && !money?.currency;
    const read = isUnknown
      ? { problem: "bad_amount" }
      : { currency: named, ...money };
    known.set(key, money && read);
  }
  return known.get(key);
}

/** The gross price if the row gives or implies it, else the payout. `read(field)` gives a column's money. */
export function priceOf({ table, cells }, read) {
  const total = read("orderAmount");
  if (total?.amount) return { ...total, isOrderTotal: true };
  const gross = read("amount");
  if (gross?.problem) return gross;
  if (gross?.amount) {
    return { ...gross, amountIsNet: table.layout.isNet?.(cells) ?? false };
  }
  const net = read("netAmount");
  if (!net?.amount) return net ?? gross ?? {};
  const commission = read("commission")?.amount;
  return commission
    ? { ...net, amount: net.amount + Math.abs(commission), amountIsNet: false }
    : { ...net, amountIsNet: true };
}
