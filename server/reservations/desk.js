// What the owner and staff do to reservations.
import { pick } from "es-toolkit";
import { legsOf } from "../../rules/availability.js";
import { keptOf } from "../../rules/balance.js";
import { laterOf } from "../../rules/dates.js";
import { chosenNames, fieldsAfterEdit } from "../../rules/moves.js";
import { isRepriced } from "../../rules/pricing.js";
import {
  DIRECT_DEFAULTS,
  editableFields,
  PLACE_FIELDS,
  staySchema,
} from "../../rules/reservations.js";
import {
  hasNightsLeft,
  RELEASING_STATUSES,
  statusMoveProblem,
} from "../../rules/status.js";
import { isIdTaken } from "../db/owned.js";
import { brokenRule, changedElsewhere } from "../http/refusal.js";
import { checked } from "../http/schemas.js";
import { changeProperty } from "../properties/change.js";
import { readRoom } from "../rooms/stored.js";
import { memberActor } from "./history.js";
import { priceFields } from "./prices.js";
import { shownReservation } from "./stored.js";
import { requireChosenUnits } from "./unitChoices.js";
import {
  findReservation,
  insertReservation,
  numberTaken,
  updateReservation,
} from "./write.js";

async function makeDirectStay(app, caller, body) {
  const { propertyId } = caller;
  const { despiteDoubt, channelId, externalId, unit, ...input } = body;
  const unitNames = chosenNames(body) ?? [];
  const isNew = await changeProperty(app, propertyId, async (change) => {
    if (await isIdTaken(change, "reservations", input.id)) return false;
    const wanted = { ...DIRECT_DEFAULTS, ...input };
    const fields = {
      ...wanted,
      ...{ unitNames, unitPinned: unitNames.length > 0 },
      ...(await priceFields(change, wanted, input.amount)),
    };
    await insertReservation(change, memberActor(caller), fields, {
      despiteDoubt,
    });
    await requireChosenUnits(change, fields, legsOf(fields)[0]);
    return true;
  });
  return { isNew, stayId: input.id };
}

/** Sending the same id again is harmless: it answers with the first record. */
export async function createReservation(app, caller, body) {
  const { isNew, stayId } = await (body.source === "channel"
    ? app.channelStays.record(caller, body)
    : makeDirectStay(app, caller, body));
  const reservation = await shownReservation(app.db, caller.propertyId, stayId);
  return { isNew, reservation };
}

function requireAllowed(stay, { status, refundedAmount, ...edits }, today) {
  const editable = editableFields(stay);
  const field = Object.keys(edits).find((name) => !editable.includes(name));
  if (field) {
    throw brokenRule(
      "set_by_channel",
      `${field} comes from the channel and cannot be edited here`,
      { field },
    );
  }
  const problem = status && statusMoveProblem(stay, status, today);
  if (problem) {
    const message =
      problem === "no_show_too_early"
        ? "A no-show can be marked only after the check-in date"
        : `A reservation cannot go from ${stay.status} to ${status}`;
    throw brokenRule(problem, message, { from: stay.status, to: status });
  }
}

async function requireUnusedNumber(trx, { channelId }, externalId) {
  const other = await trx
    .selectFrom("reservations")
    .select("id")
    .where("channelId", "=", channelId)
    .where("externalId", "=", externalId)
    .where("byHand", "=", 0)
    .executeTakeFirst();
  if (other) throw numberTaken(other.id);
}

function requireRefundWithinPaid(stay, edits) {
  const field = ["refundedAmount", "paidAmount"].find((it) => it in edits);
  if (!field || keptOf({ ...stay, ...edits }) >= 0) return;
  throw brokenRule("refund_over_paid", "More is refunded than was paid", {
    field,
  });
}

async function withPrice(change, stay, edits, sentAmount) {
  const after = { ...stay, ...edits };
  if (PLACE_FIELDS.some((field) => field in edits)) checked(staySchema, after);
  if (stay.source === "channel") {
    const amountIsTyped = "amount" in edits || undefined;
    return { ...edits, amountIsTyped, soldRoomId: edits.roomId };
  }
  const room = await readRoom(change.trx, stay.roomId);
  const wanted = pick(after, [...PLACE_FIELDS, "adults", "children"]);
  const isPriced = "amount" in edits || isRepriced(stay, edits, room);
  return {
    ...edits,
    ...(isPriced && (await priceFields(change, wanted, sentAmount, stay))),
    // An edit to another room is a new booking there, not a move, so no sold room is kept.
    ...(edits.roomId && { soldRoomId: null }),
  };
}

/**
 * Runs `work(change, stay)`, which gives the stay as it saved it, if `version` is still the stay's and `changeId` is new.
 * Returns the record, and the version that this change made, also when it is a replay.
 */
export async function changeReservation(
  app,
  caller,
  id,
  input,
  work,
  transact = changeProperty,
) {
  const { propertyId } = caller;
  const { version, changeId } = input;
  const savedVersion = await transact(app, propertyId, async (change) => {
    const { trx } = change;
    const stay = await findReservation(change, id);
    const applied =
      changeId &&
      (await trx
        .selectFrom("appliedEdits")
        .select("version")
        .where("reservationId", "=", id)
        .where("changeId", "=", changeId)
        .executeTakeFirst());
    if (applied) return applied.version;
    if (version !== stay.version) {
      throw changedElsewhere(await shownReservation(trx, propertyId, id));
    }

    const saved = await work(change, stay);
    if (changeId) {
      await trx
        .insertInto("appliedEdits")
        .values({ reservationId: id, changeId, version: saved.version })
        .execute();
    }
    return saved.version;
  });
  const reservation = await shownReservation(app.db, propertyId, id);
  return { savedVersion, reservation };
}

function releaseFields(stay, today) {
  if (!RELEASING_STATUSES.includes(stay.status)) {
    throw brokenRule(
      "release_too_early",
      "Nights can be released only with a check-out or a no-show",
      { field: "release" },
    );
  }
  return hasNightsLeft(stay, today)
    ? { releasedFrom: laterOf(today, stay.checkIn) }
    : {};
}

export function editReservation(app, caller, id, input) {
  const {
    version,
    changeId,
    despiteDoubt,
    release,
    unit,
    unitNames,
    ...fields
  } = input;
  const chosen = chosenNames(input);
  return changeReservation(app, caller, id, input, async (change, stay) => {
    const edits = Object.fromEntries(
      Object.entries(fields).filter(([field, value]) => value !== stay[field]),
    );
    requireAllowed(stay, edits, change.today);
    requireRefundWithinPaid(stay, edits);
    if (edits.externalId)
      await requireUnusedNumber(change.trx, stay, edits.externalId);
    const saved = await updateReservation(
      change,
      memberActor(caller),
      stay,
      {
        ...(await withPrice(change, stay, edits, fields.amount)),
        ...(release && releaseFields({ ...stay, ...edits }, change.today)),
        ...fieldsAfterEdit(stay, { ...edits, unitNames: chosen }),
      },
      { despiteDoubt },
    );
    const [first] = legsOf(saved);
    if (chosen && first) {
      await requireChosenUnits(change, stay, { ...first, unitNames: chosen });
    }
    return saved;
  });
}
