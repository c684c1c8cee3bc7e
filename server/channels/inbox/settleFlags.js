// The owner's answers about overbooked and missing stays.
import { brokenRule } from "../../http/refusal.js";
import { checked } from "../../http/schemas.js";
import {
  findReservation,
  updateReservation,
} from "../../reservations/write.js";
import { markOwnBlock } from "../intake/links/reshaping.js";
import { hasArrived, NOT_MISSING, remembering } from "../intake/stays.js";
import { alreadySettled, requireAction, roomAnswer } from "./answers.js";
import { missingItems, overbookedItems } from "./flagItems.js";

async function findItem(change, listItems, id, { action }) {
  const items = await listItems(change.trx, change.property.id, change.today);
  const item = items.find((it) => it.id === id);
  if (!item) throw alreadySettled();
  requireAction(item.actions, action);
  return item;
}

function requireAmong(stayIds, id) {
  if (!stayIds.includes(id)) throw alreadySettled();
  return id;
}

const guestIsHere = () =>
  brokenRule(
    "guest_has_arrived",
    "This guest has checked in, so the stay cannot be cancelled. Keep it, or check the guest out",
  );

export async function settleOverbooked(change, actor, id, answer) {
  const item = await findItem(change, overbookedItems, id, answer);
  const { stayIds } = await item.describe();
  const stayId = requireAmong(stayIds, answer.reservationId ?? stayIds[0]);
  const stay = await findReservation(change, stayId);
  if (answer.action === "own_block") {
    await markOwnBlock(change, actor, stay);
  } else if (answer.action === "move") {
    const options = { note: { code: "moved" } };
    await updateReservation(
      change,
      actor,
      stay,
      checked(roomAnswer, answer),
      options,
    );
  } else if (hasArrived(stay)) {
    throw guestIsHere();
  } else {
    await updateReservation(change, actor, stay, { status: "cancelled" });
  }
}

/** "Cancel all" passes over a guest who is in the house. */
export async function settleMissing(change, actor, id, answer) {
  const { stayIds } = await findItem(change, missingItems, id, answer);
  const { action, reservationId } = answer;
  const chosen = reservationId
    ? [requireAmong(stayIds, reservationId)]
    : stayIds;
  let settled = 0;
  for (const stayId of chosen) {
    const stay = await findReservation(change, stayId);
    const cancels = action === "cancel";
    if (cancels && hasArrived(stay)) continue;
    const facts = { ...NOT_MISSING, kept: !cancels };
    const fields = { missing: false, intake: remembering(stay.intake, facts) };
    if (cancels) fields.status = "cancelled";
    await updateReservation(change, actor, stay, fields);
    settled++;
  }
  if (settled === 0) throw guestIsHere();
}
