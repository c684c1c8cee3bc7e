// Taking back a person's status move. The history says which one is next.
import { mapValues, pick } from "es-toolkit";
import { PAYMENT_FIELDS } from "../../rules/balance.js";
import { findOwned } from "../db/owned.js";
import { brokenRule } from "../http/refusal.js";
import { changeReservation } from "./desk.js";
import { historyOf, memberActor } from "./history.js";
import { updateReservation } from "./write.js";

/**
 * `{ from, to, money? }` of the move that an undo would take back, or null. What a channel did ends all undoing.
 * `money` is the payment or refund that was recorded with it, as `{ field: { from, to } }`, unless one has been recorded since.
 */
export function lastStatusMove(events) {
  let moves = [];
  for (const event of events) {
    const changed = JSON.parse(event.change);
    const { status } = changed;
    const money = pick(changed, PAYMENT_FIELDS);
    const hasMoney = Object.keys(money).length > 0;
    if (event.note?.code === "undone") {
      moves.pop();
      continue;
    }
    if (hasMoney) moves = moves.map(({ from, to }) => ({ from, to }));
    if (!status) continue;
    // A status that came with a note is part of something larger, such as a join.
    if (event.kind === "changed" && !event.note && event.byPerson)
      moves.push({ ...status, ...(hasMoney && { money }) });
    else moves = [];
  }
  return moves.at(-1) ?? null;
}

export async function undoStatusMove(app, caller, id, input) {
  const { channelId, status } = await findOwned(
    app.db,
    "reservations",
    caller.propertyId,
    id,
  );
  // The stay was read before the lock is taken. If it changes meanwhile, the version check refuses the undo.
  const intake = channelId && status === "cancelled" ? app.channelStays : null;

  async function undo(change, stay) {
    const move = lastStatusMove(await historyOf(change.trx, id));
    if (!move) {
      throw brokenRule(
        "nothing_to_undo",
        "No person has changed this stay's status",
      );
    }
    const saved = await updateReservation(
      change,
      memberActor(caller),
      stay,
      { status: move.from, ...mapValues(move.money ?? {}, (it) => it.from) },
      { note: { code: "undone" }, despiteDoubt: input.despiteDoubt },
    );
    await intake?.catchUp(change, saved);
    return saved;
  }
  return changeReservation(app, caller, id, input, undo, intake?.transact);
}
