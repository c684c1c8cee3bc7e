// The only code that writes a reservation, for people and channels alike.
import { isDeepStrictEqual } from "node:util";
import { pick } from "es-toolkit";
import { heldUntil, holdsNights, holdsOf } from "../../rules/availability.js";
import { fieldsThatFollow } from "../../rules/moves.js";
import { namePatternOf, searchTextOf } from "../../rules/search.js";
import { hasArrived, leftEarlyOn } from "../../rules/status.js";
import { newId } from "../db/ids.js";
import { findOwned } from "../db/owned.js";
import { precompiled } from "../db/precompiled.js";
import { brokenRule, notFound } from "../http/refusal.js";
import { raiseStayNotice } from "../notices/raise.js";
import { readRoom } from "../rooms/stored.js";
import { recordEvent } from "./history.js";
import { requireFreeNights } from "./occupancy.js";
import { nightsChanged } from "./review.js";
import { reservationFromRow, rowFromFields } from "./stored.js";

const BLANK_STAY = {
  id: null,
  propertyId: null,
  source: null,
  roomId: null,
  units: 1,
  unitNames: [],
  unitPinned: false,
  unitClash: false,
  moves: [],
  releasedFrom: null,
  leftOn: null,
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
  agreedNights: [],
  paidAmount: 0,
  refundedAmount: 0,
  payBy: null,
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
  namePattern: null,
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
  "agreedNights",
  "leftOn",
  "byHand",
];
const NO_FLAGS = { missing: false, pending: false };
const NO_CLASHES = { overbooked: false, unitClash: false };
const PLACE = ["roomId", "checkIn", "checkOut"];
const HOLD = [
  ...PLACE,
  "units",
  "unitNames",
  "unitPinned",
  "moves",
  "releasedFrom",
];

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

const covers = (held, leg) =>
  held.roomId === leg.roomId &&
  held.units >= leg.units &&
  held.from <= leg.from &&
  leg.to <= held.to;

/** The legs of `after` that take something which `before` did not have. */
function grownLegs(before, after) {
  const held = holdsOf([before]);
  return holdsOf([after]).filter((leg) => !held.some((it) => covers(it, leg)));
}

const mayBeAskedAbout = ({ missing, payBy }) => missing || payBy;

const givesUpNights = (before, after) =>
  (holdsNights(before) && !holdsNights(after)) ||
  after.checkIn > before.checkIn ||
  after.checkOut < heldUntil(before);

/** Gives the rooms of `legs`. */
async function requireRoomFor({ trx, property }, legs, options) {
  const rooms = [];
  for (const leg of legs) {
    const room = await readRoom(trx, leg.roomId);
    if (room?.propertyId !== property.id) throw notFound();
    if (room.archivedAt) {
      throw brokenRule("room_removed", "Its room has been deleted since");
    }
    await requireFreeNights(trx, room, leg, options);
    rooms.push(room);
  }
  return rooms;
}

function touchNights(change, stay) {
  for (const leg of holdsOf([stay])) nightsChanged(change, leg);
}

export const findReservation = async ({ trx, property }, id) =>
  reservationFromRow(await findOwned(trx, "reservations", property.id, id));

export const numberTaken = (reservationId) =>
  brokenRule("number_taken", "Another stay has this booking number", {
    field: "externalId",
    reservationId,
  });

/**
 * Options, here and for `updateReservation`:
 * `mayOverbook` stores and flags a clash that would otherwise be refused (channels' default);
 * `despiteDoubt` takes nights that an open question holds;
 * `notify` raises a notice (channels' default); `note` explains the history row.
 */
export async function insertReservation(change, actor, fields, options = {}) {
  const byChannel = actor.kind === "channel";
  const { mayOverbook = byChannel, notify = byChannel, note } = options;
  const placed = fields.moves?.length
    ? { ...fields, ...fieldsThatFollow({ ...BLANK_STAY, ...fields }, {}) }
    : fields;
  const given = differences(BLANK_STAY, placed, GIVEN_AT_INSERT);
  const stay = { ...BLANK_STAY };
  for (const [field, value] of given) stay[field] = value;
  stay.id ??= newId();
  stay.propertyId = change.property.id;
  // Of two stays that clash, the one with the later claim is the overbooked one.
  stay.claim ??= change.nextPosition();
  stay.search = searchTextOf(stay);
  stay.namePattern = namePatternOf(stay);
  stay.createdAt = stay.updatedAt = change.now;
  const rooms = mayOverbook
    ? null
    : await requireRoomFor(change, holdsOf([stay]), options);
  // A stay that fits changes nothing for the others, unless it needs a named unit.
  if (!rooms || rooms.some(({ unitNames }) => unitNames.length > 0)) {
    touchNights(change, stay);
  }

  await insertRow(change.trx, rowFromFields(stay));
  if (stay.payBy) change.touch("inbox");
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
  const asked = Object.fromEntries(differences(before, fields));
  const isPlaced =
    HOLD.some((field) => field in asked) ||
    (before.releasedFrom && asked.status);
  const following =
    isPlaced &&
    fieldsThatFollow(before, { ...asked, ...pick(fields, ["unitNames"]) });
  const changes = differences(before, { ...asked, ...following });
  if (changes.length === 0) return before;

  const edits = Object.fromEntries(changes);
  const after = { ...before, ...edits };
  const changed = describe(before, changes);
  if (byChannel && hasArrived(before) && givesUpNights(before, after)) {
    throw new Error("A channel may not take nights from a guest who arrived");
  }
  const grown = grownLegs(before, after);
  if (!mayOverbook) {
    const returning = holdsNights(before) ? undefined : after;
    await requireRoomFor(change, grown, {
      ...options,
      editing: before,
      returning,
    });
  } else if (grown.length > 0) {
    edits.claim = fields.claim ?? change.nextPosition();
  }
  if (edits.status) edits.leftOn = leftEarlyOn(after, change.today);
  // What was agreed for some nights says nothing of others.
  if (edits.checkIn || edits.checkOut)
    edits.agreedNights = fields.agreedNights ?? [];
  if (!holdsNights(after)) Object.assign(edits, NO_FLAGS);
  if (holdsOf([after]).length === 0) Object.assign(edits, NO_CLASHES);
  if (before.overbooked || [before, after].some(mayBeAskedAbout)) {
    change.touch("inbox");
  }
  // Nobody sees these, but what each listing should have closed follows from them.
  if ("linkId" in edits || "soldRoomId" in edits)
    change.touch("reservations", before.id);
  if (Object.keys(changed).length > 0) {
    edits.search = searchTextOf(after);
    edits.namePattern = namePatternOf(after);
    edits.version = before.version + 1;
    edits.updatedAt = change.now;
    recordEvent(change, actor, before.id, { changed, note });
  }
  await change.trx
    .updateTable("reservations")
    .set(rowFromFields(edits))
    .where("id", "=", before.id)
    .execute();

  // With a status goes the right to keep a unit, which may end a clash.
  if (
    isPlaced ||
    holdsNights(before) !== holdsNights(after) ||
    before.unitClash
  ) {
    touchNights(change, before);
    touchNights(change, after);
  }
  const noticeKind = notify && noticeKindFor(before, after, changed);
  if (noticeKind) raiseStayNotice(change, noticeKind, after);
  return { ...before, ...edits };
}
