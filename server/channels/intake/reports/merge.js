// What a report may change about a stay's guest and money. Pure.
import { isMasked } from "../guests.js";

const NOTHING_KNOWN = {
  guestName: null,
  guestPhone: null,
  adults: null,
  children: null,
  amount: null,
  soldVia: null,
  lockedFields: [],
};

function isBetter(given, known, isFresh) {
  if (known === null) return true;
  if (isMasked(given)) return false;
  return isFresh || isMasked(known);
}

function isBetterAmount(report, stay, isFresh) {
  if (stay.amount === null) return true;
  // Gross beats net, whichever is newer.
  if (Boolean(report.amountIsNet) !== stay.amountIsNet) return stay.amountIsNet;
  return isFresh;
}

/**
 * The fields that `report` gives `stay` (null for a new one). A report that is not fresh only
 * fills gaps. A masked value is not locked, so that the owner can type the real one.
 */
export function detailsFrom(report, stayOrNull, { isFresh, currency }) {
  const stay = stayOrNull ?? NOTHING_KNOWN;
  const fields = {};
  for (const field of ["guestName", "guestPhone", "adults", "children"]) {
    if (report[field] === undefined) continue;
    if (isBetter(report[field], stay[field], isFresh)) {
      fields[field] = report[field];
    }
  }
  const hasAmount = report.amount !== undefined && !isForeign(report, currency);
  if (hasAmount && isBetterAmount(report, stay, isFresh)) {
    fields.amount = report.amount;
    if (report.paid) fields.paidAmount = report.amount;
  }

  const sent = Object.keys(fields).filter((field) => !isMasked(fields[field]));
  fields.lockedFields = [...new Set([...stay.lockedFields, ...sent])].sort();
  if ("amount" in fields) fields.amountIsNet = Boolean(report.amountIsNet);
  if (report.soldVia && !stay.soldVia) fields.soldVia = report.soldVia;
  return fields;
}

const isForeign = (report, currency) =>
  report.currency !== undefined && report.currency !== currency;

/** Another currency is never converted: the history keeps the figure. */
export const foreignAmountNote = (report, currency) =>
  report.amount !== undefined && isForeign(report, currency)
    ? {
        code: "foreign_amount",
        amount: report.amount,
        currency: report.currency,
      }
    : undefined;
