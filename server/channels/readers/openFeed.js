// One page of the open booking feed. Its amounts are in major units: 85.24 USD, 150000 KRW.
import { z } from "zod";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { isDate } from "../../../rules/dates.js";
import { toMinorUnits } from "../../../rules/money.js";
import { SyncProblem } from "../../net/problem.js";
import { removeCardNumbers } from "./values/index.js";

// A number past 2^53 has lost digits by now, and would name another booking.
const identifier = z.union([
  z.string().trim().min(1),
  z.int().transform(String),
]);
const day = z.string().trim().refine(isDate);
const count = z.coerce.number().int().min(0);

/** Each field's schema, and the reason why a booking with a bad one is unreadable. */
const FIELDS = {
  id: [identifier, "no_id"],
  status: [
    z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(["confirmed", "pending", "cancelled", "canceled"])),
    "unknown_status",
  ],
  roomCode: [identifier, "no_room"],
  checkIn: [day, "bad_dates"],
  checkOut: [day, "bad_dates"],
  guestName: [z.string(), "bad_booking"],
  guestPhone: [identifier, "bad_booking"],
  adults: [count, "bad_booking"],
  children: [count, "bad_booking"],
  currency: [
    z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/),
    "bad_amount",
  ],
  amount: [z.union([z.string(), z.number()]), "bad_amount"],
  updatedAt: [z.iso.datetime({ offset: true }), "bad_booking"],
};

const pageSchema = z.object({
  bookings: z.array(z.unknown()),
  cursor: z.union([z.string(), z.number().transform(String)]).nullish(),
  more: z.boolean().nullish(),
});

function readFields(booking) {
  const values = {};
  const reasons = [];
  for (const [field, [schema, reason]] of Object.entries(FIELDS)) {
    if ((booking?.[field] ?? "") === "") continue;
    const { success, data } = schema.safeParse(booking[field]);
    if (success) values[field] = data;
    else reasons.push(reason);
  }
  return { values, reasons };
}

function whatIsMissing({ kind, externalId, roomCode, checkIn, checkOut }) {
  if (!externalId) return "no_id";
  if (!kind) return "unknown_status";
  if (!roomCode) return "no_room";
  if (!checkIn || !checkOut) return "no_dates";
  return checkOut < checkIn ? "bad_dates" : undefined;
}

function readBooking(booking, propertyCurrency) {
  const { values, reasons } = readFields(booking);
  const { id, status, amount, updatedAt, ...details } = values;
  const report = { ...details, externalId: id };
  if (status) report.kind = /^cancel/.test(status) ? "cancelled" : "booked";
  if (report.kind === "booked") report.pending = status === "pending";
  if (updatedAt) report.reportedAt = new Date(updatedAt).toISOString();
  if (amount !== undefined) {
    const minor = toMinorUnits(amount, details.currency ?? propertyCurrency);
    if (minor === null) reasons.push("bad_amount");
    else report.amount = minor;
  }
  const text = removeCardNumbers(JSON.stringify(booking, null, 2));
  // A cancellation needs only its id.
  const isWhole = report.kind === "cancelled" && id;
  const reason = !isWhole && (reasons[0] ?? whatIsMissing(report));
  if (!reason) return { ...report, text };
  return { kind: "unreadable", reason, text, found: report };
}

/** `{ reports, cursor, more }`, or a SyncProblem if `bytes` are no page of the feed. */
export function readFeedPage(bytes, { currency }) {
  const text = new TextDecoder().decode(bytes);
  let page;
  try {
    page = pageSchema.parse(JSON.parse(text));
  } catch {
    throw new SyncProblem(text.trim() ? "not_a_feed" : "empty_answer");
  }
  if (page.bookings.length > SYNC_LIMITS.feedBookings) {
    throw new SyncProblem("page_too_long");
  }
  return {
    reports: page.bookings.map((booking) => readBooking(booking, currency)),
    cursor: page.cursor || null,
    more: Boolean(page.more),
  };
}
