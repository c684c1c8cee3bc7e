// The only code that writes a reservation, for people and channels alike.
import { isDeepStrictEqual } from "node:util";
import { pick } from "es-toolkit";
import { v7 as newId } from "uuid";
import { heldUntil, holdsNights, holdsOf } from "../../rules/availability.js";
import { fieldsThatFollow } from "../../rules/moves.js";
import { namePatternOf, searchTextOf } from "../../rules/search.js";
import { hasArrived, leftEarlyOn } from "../../rules/status.js";
import { findOwned } from "../db/owned.js";
import { precompiled } from "../db/precompiled.js";
import { brokenRule, notFound } from "../http/refusal.js";
import { raiseStayNotice } from "../notices/raise.js";
import { readRoom } from "../rooms/stored.js";
import { BLANK_STAY, UNSEEN } from "./fields.js";
import { recordEvent } from "./history.js";
import { requireFreeNights } from "./occupancy.js";
import { nightsChanged } from "./review.js";
import { reservationFromRow, rowFromFields, updateRow } from "./stored.js";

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
  // Ids in time order go to the end of an index, so a bulk write touches few pages.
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
  // New dates drop the agreed nightly prices, unless the edit brings its own.
  if (edits.checkIn || edits.checkOut)
    edits.agreedNights = fields.agreedNights ?? [];
  if (!holdsNights(after)) Object.assign(edits, NO_FLAGS);
  if (holdsOf([after]).length === 0) Object.assign(edits, NO_CLASHES);
  if (before.overbooked || [before, after].some(mayBeAskedAbout)) {
    change.touch("inbox");
  }
  // These fields are not shown, but they decide what each listing closes, so the change is announced.
  if ("linkId" in edits || "soldRoomId" in edits)
    change.touch("reservations", before.id);
  if (Object.keys(changed).length > 0) {
    edits.search = searchTextOf(after);
    edits.namePattern = namePatternOf(after);
    edits.version = before.version + 1;
    edits.updatedAt = change.now;
    recordEvent(change, actor, before.id, { changed, note });
  }
  await updateRow(change, before.id, edits);

  // A new status may let a stay be given another unit, so one with a unit clash is reviewed after any edit.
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
