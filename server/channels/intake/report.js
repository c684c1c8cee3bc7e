// Readers pass on what they found. From here on, a report's fields are present and valid, or absent.
import { hash } from "node:crypto";
import { isDate, nightsBetween } from "../../../rules/dates.js";
import { LIMITS } from "../../../rules/limits.js";

/** A short, stable id for any JSON values. */
export const fingerprint = (...values) =>
  hash("sha256", JSON.stringify(values), "hex").slice(0, 32);

const textOf = (value, max) =>
  String(value ?? "")
    .normalize("NFC")
    .trim()
    .slice(0, max) || undefined;

const countOf = (value, max) =>
  Number.isInteger(value) && value >= 0 && value <= max ? value : undefined;

const isInRange = (date) =>
  isDate(date) && date >= LIMITS.firstDate && date <= LIMITS.lastDate;

const instantOf = (value) =>
  Date.parse(value) ? new Date(value).toISOString() : undefined;

export function tidyReport(raw) {
  const otherRoomCodes = (raw.otherRoomCodes ?? [])
    .slice(0, LIMITS.units)
    .map((code) => textOf(code, LIMITS.code))
    .filter(Boolean);
  const report = {
    kind: raw.kind,
    externalId: textOf(raw.externalId, LIMITS.code),
    replacesExternalId: textOf(raw.replacesExternalId, LIMITS.code),
    roomCode: textOf(raw.roomCode, LIMITS.code),
    otherRoomCodes: otherRoomCodes.length > 0 ? otherRoomCodes : undefined,
    // How many rooms the order has, where no codes tell it.
    units: countOf(raw.units, LIMITS.units) > 1 ? raw.units : undefined,
    // The order may be for several rooms, and its source does not say.
    noRoomCount: raw.noRoomCount || undefined,
    checkIn: isInRange(raw.checkIn) ? raw.checkIn : undefined,
    checkOut: isInRange(raw.checkOut) ? raw.checkOut : undefined,
    guestName: textOf(raw.guestName, LIMITS.name),
    guestPhone: textOf(raw.guestPhone, LIMITS.phone),
    // The party and the amount are the whole order's.
    adults: countOf(raw.adults, LIMITS.guests),
    children: countOf(raw.children, LIMITS.guests),
    amount: countOf(raw.amount, LIMITS.money),
    currency: textOf(raw.currency, 3)?.toUpperCase(),
    amountIsNet: raw.amountIsNet || undefined,
    paid: raw.paid || undefined,
    pending: raw.pending || undefined,
    isChange: raw.isChange || undefined,
    noShow: raw.noShow || undefined,
    soldVia: textOf(raw.soldVia, LIMITS.code),
    reportedAt: instantOf(raw.reportedAt),
    requests: textOf(raw.requests, LIMITS.memo),
    // Only people tell the rest.
    soldOn: textOf(raw.soldOn, LIMITS.code),
    memo: textOf(raw.memo, LIMITS.memo),
    paidAmount: countOf(raw.paidAmount, LIMITS.money),
    paymentMethod: raw.paymentMethod ?? undefined,
    source: raw.source ?? undefined,
  };
  const present = {};
  for (const field in report) {
    if (report[field] !== undefined) present[field] = report[field];
  }
  return present;
}

/** Why these dates cannot be a stay; null if they can, or if they are not both given. */
export function datesProblem({ checkIn, checkOut }) {
  if ([checkIn, checkOut].some((date) => date && !isInRange(date))) {
    return "bad_dates";
  }
  if (!checkIn || !checkOut) return null;
  const nights = nightsBetween(checkIn, checkOut);
  if (nights === 0) return "day_use";
  return nights < 0 || nights > LIMITS.stayNights ? "bad_dates" : null;
}
