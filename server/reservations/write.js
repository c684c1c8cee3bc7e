// The only code that writes a reservation, for people and channels alike.
import { isDeepStrictEqual } from "node:util";
import { holdOf, holdsNights } from "../../rules/availability.js";
import { searchTextOf } from "../../rules/search.js";
import { hasArrived } from "../../rules/status.js";
import { newId } from "../db/ids.js";
import { findOwned } from "../db/owned.js";
import { precompiled } from "../db/precompiled.js";
import { brokenRule, notFound } from "../http/refusal.js";
import { raiseStayNotice } from "../notices/raise.js";
import { recordEvent } from "./history.js";
import { requireFreeNights } from "./occupancy.js";
import { nightsChanged } from "./overbooking.js";
import { reservationFromRow, rowFromFields } from "./stored.js";

const BLANK_STAY = {
  id: null,
  propertyId: null,
  source: null,
  roomId: null,
  checkIn: null,
  checkOut: null,
  channelId: null,
  externalId: null,
  soldVia: null,
  guestName: null,
  guestPhone: null,
  adults: null,
  children: null,
  amount: null,
  amountIsNet: false,
  amountIsTyped: false,
  paidAmount: 0,
  paymentMethod: "channel",
  discountId: null,
  status: "confirmed",
  pending: false,
  missing: false,
  overbooked: false,
  ownBlock: false,
  byHand: false,
  requests: null,
  memo: "",
  lockedFields: [],
  soldRoomId: null,
  bookingId: null,
  linkId: null,
  claim: null,
  search: "",
  version: 1,
  createdAt: null,
  updatedAt: null,
};

const GIVEN_AT_INSERT = Object.keys(BLANK_STAY).filter(
  (field) => !["createdAt", "updatedAt"].includes(field),
);

const insertRow = precompiled((db, row) =>
  db
    .insertInto("reservations")
    .values(
      Object.fromEntries(Object.keys(BLANK_STAY).map((it) => [it, row[it]])),
    ),
);

// Bookkeeping that nobody sees: changing it makes no history row and no new version.
const UNSEEN = [
  "id",
  "claim",
  "lockedFields",
  "soldRoomId",
  "bookingId",
  "linkId",
  "amountIsTyped",
  "byHand",
];
const NO_FLAGS = { overbooked: false, missing: false, pending: false };
const PLACE = ["roomId", "checkIn", "checkOut"];

/** The `[field, value]` pairs of `fields` that `before` does not have already. */
function differences(before, fields, names = Object.keys(fields)) {
  const pairs = [];
  for (const field of names) {
    const [from, to] = [before[field], fields[field]];
    if (to === undefined || to === from) continue;
    if (typeof to === "object" && isDeepStrictEqual(from, to)) continue;
    pairs.push([field, to]);
  }
  return pairs;
}

function describe(before, changes) {
  const changed = {};
  for (const [field, to] of changes) {
    if (UNSEEN.includes(field)) continue;
    changed[field] = { from: before[field] ?? null, to };
  }
  return changed;
}

const takesNewNights = (before, after) =>
  holdsNights(after) &&
  (!holdsNights(before) ||
    after.roomId !== before.roomId ||
    after.checkIn < before.checkIn ||
    after.checkOut > before.checkOut);

const givesUpNights = (before, after) =>
  (holdsNights(before) && !holdsNights(after)) ||
  after.checkIn > before.checkIn ||
  after.checkOut < before.checkOut;

async function requireRoomFor(change, stay, options) {
  const { trx, property } = change;
  const room = await findOwned(trx, "rooms", property.id, stay.roomId);
  await requireFreeNights(trx, room, holdOf(stay), options);
}

const touchNights = (change, stay) =>
  nightsChanged(change, stay.roomId, stay.checkIn, stay.checkOut);

export const findReservation = async ({ trx, property }, id) =>
  reservationFromRow(await findOwned(trx, "reservations", property.id, id));

export const numberTaken = (reservationId) =>
  brokenRule("number_taken", "Another stay has this booking number", {
    field: "externalId",
    reservationId,
  });

/** Whether a client's id is a stay of this property already. Another property's is refused. */
export async function isIdTaken({ trx, property }, id) {
  const stay = await trx
    .selectFrom("reservations")
    .select("propertyId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (stay && stay.propertyId !== property.id) throw notFound();
  return Boolean(stay);
}

/**
 * Options, here and for `updateReservation`:
 * `mayOverbook` stores and flags a clash that would otherwise be refused (channels' default);
 * `despiteDoubt` takes nights that an open question holds;
 * `notify` raises a notice (channels' default); `note` explains the history row.
 */
export async function insertReservation(change, actor, fields, options = {}) {
  const byChannel = actor.kind === "channel";
  const { mayOverbook = byChannel, notify = byChannel, note } = options;
  const given = differences(BLANK_STAY, fields, GIVEN_AT_INSERT);
  const stay = { ...BLANK_STAY };
  for (const [field, value] of given) stay[field] = value;
  stay.id ??= newId();
  stay.propertyId = change.property.id;
  // Of two stays that clash, the one with the later claim is the overbooked one.
  stay.claim ??= change.nextPosition();
  stay.search = searchTextOf(stay);
  stay.createdAt = stay.updatedAt = change.now;
  if (holdsNights(stay)) {
    if (mayOverbook) touchNights(change, stay);
    else await requireRoomFor(change, stay, options);
  }

  await insertRow(change.trx, rowFromFields(stay));
  const changed = describe({}, given);
  recordEvent(change, actor, stay.id, { kind: "created", changed, note });
  if (notify && holdsNights(stay)) raiseStayNotice(change, "booked", stay);
  return stay;
}

function noticeKindFor(before, after, changed) {
  if (holdsNights(before) !== holdsNights(after)) {
    return holdsNights(after) ? "booked" : "cancelled";
  }
  const moved = PLACE.some((field) => field in changed);
  const repriced = changed.amount && changed.amount.from !== null;
  return holdsNights(after) && (moved || repriced) ? "changed" : null;
}

/** Returns the stay as it is now; `version` is unchanged if nothing that people see changed. */
export async function updateReservation(
  change,
  actor,
  before,
  fields,
  options = {},
) {
  const byChannel = actor.kind === "channel";
  const { mayOverbook = byChannel, notify = byChannel, note } = options;
  const changes = differences(before, fields);
  if (changes.length === 0) return before;

  const edits = Object.fromEntries(changes);
  const after = { ...before, ...edits };
  const changed = describe(before, changes);
  if (byChannel && hasArrived(before) && givesUpNights(before, after)) {
    throw new Error("A channel may not take nights from a guest who arrived");
  }
  if (takesNewNights(before, after)) {
    if (mayOverbook) edits.claim = fields.claim ?? change.nextPosition();
    else await requireRoomFor(change, after, { ...options, editing: before });
  }
  if (!holdsNights(after)) Object.assign(edits, NO_FLAGS);
  if (before.missing || after.missing || before.overbooked) {
    change.touch("inbox");
  }
  if (Object.keys(changed).length > 0) {
    edits.search = searchTextOf(after);
    edits.version = before.version + 1;
    edits.updatedAt = change.now;
    recordEvent(change, actor, before.id, { changed, note });
  }
  await change.trx
    .updateTable("reservations")
    .set(rowFromFields(edits))
    .where("id", "=", before.id)
    .execute();

  const moved = PLACE.some((field) => field in changed);
  if (moved || holdsNights(before) !== holdsNights(after)) {
    touchNights(change, before);
    touchNights(change, after);
  }
  const noticeKind = notify && noticeKindFor(before, after, changed);
  if (noticeKind) raiseStayNotice(change, noticeKind, after);
  return { ...before, ...edits };
}
