// What the owner and staff do to reservations.
import {
  DIRECT_DEFAULTS,
  editableFields,
  staySchema,
} from "../../rules/reservations.js";
import { statusMoveProblem } from "../../rules/status.js";
import { findOwned } from "../db/owned.js";
import { brokenRule, Refusal } from "../http/refusal.js";
import { checked } from "../http/schemas.js";
import { changeProperty } from "../properties/change.js";
import { memberActor } from "./history.js";
import { priceDirectStay } from "./quote.js";
import { shownReservation } from "./stored.js";
import {
  findReservation,
  insertReservation,
  isIdTaken,
  numberTaken,
  updateReservation,
} from "./write.js";

/** An amount other than the computed one was typed: it bears no discount and is never repriced. */
async function priceFields({ trx, property }, stay, amount) {
  const room = await findOwned(trx, "rooms", property.id, stay.roomId);
  const price = await priceDirectStay(trx, property, room, stay);
  return amount === undefined || amount === price.amount
    ? {
        amount: price.amount,
        discountId: price.discountId,
        amountIsTyped: false,
      }
    : { amount, discountId: null, amountIsTyped: true };
}

async function makeDirectStay(app, caller, body) {
  const { propertyId } = caller;
  const { despiteDoubt, channelId, externalId, ...input } = body;
  const isNew = await changeProperty(app, propertyId, async (change) => {
    if (await isIdTaken(change, input.id)) return false;
    const fields = {
      ...DIRECT_DEFAULTS,
      ...input,
      ...(await priceFields(change, input, input.amount)),
    };
    await insertReservation(change, memberActor(caller), fields, {
      despiteDoubt,
    });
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

function requireAllowed(stay, { status, ...edits }, today) {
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

async function withPrice(change, stay, edits, sentAmount) {
  if (["roomId", "checkIn", "checkOut"].some((field) => field in edits)) {
    const moved = checked(staySchema, { ...stay, ...edits });
    if (stay.byHand) return { ...edits, soldRoomId: moved.roomId };
    const amount = sentAmount ?? (stay.amountIsTyped ? stay.amount : undefined);
    return { ...edits, ...(await priceFields(change, moved, amount)) };
  }
  if (!("amount" in edits)) return edits;
  return { ...edits, amountIsTyped: true, discountId: null };
}

/** Returns the record, and the version that this edit made, also when it is a replay. */
export async function editReservation(app, caller, id, input) {
  const { propertyId } = caller;
  const { version, changeId, despiteDoubt, ...fields } = input;
  const savedVersion = await changeProperty(app, propertyId, async (change) => {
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
      throw new Refusal(409, "changed_elsewhere", "Changed elsewhere", {
        current: await shownReservation(trx, propertyId, id),
      });
    }

    const edits = Object.fromEntries(
      Object.entries(fields).filter(([field, value]) => value !== stay[field]),
    );
    requireAllowed(stay, edits, change.today);
    if (edits.externalId)
      await requireUnusedNumber(trx, stay, edits.externalId);
    const saved = await updateReservation(
      change,
      memberActor(caller),
      stay,
      await withPrice(change, stay, edits, fields.amount),
      { despiteDoubt },
    );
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
