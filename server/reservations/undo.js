// Taking back a person's status move. The history says which one is next.
import { findOwned } from "../db/owned.js";
import { brokenRule } from "../http/refusal.js";
import { changeReservation } from "./desk.js";
import { historyOf, memberActor } from "./history.js";
import { updateReservation } from "./write.js";

/** `{ from, to }` of the move that an undo would take back, or null. What a channel did ends all undoing. */
export function lastStatusMove(events) {
  let moves = [];
  for (const event of events) {
    const { status } = JSON.parse(event.change);
    if (!status) continue;
    if (event.note?.code === "undone") moves.pop();
    // A status that came with a note is part of something larger, such as a join.
    else if (event.kind === "changed" && !event.note && event.byPerson)
      moves.push(status);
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
  // If the stay changes after this look, its version refuses the undo.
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
      { status: move.from },
      { note: { code: "undone" }, despiteDoubt: input.despiteDoubt },
    );
    await intake?.catchUp(change, saved);
    return saved;
  }
  return changeReservation(app, caller, id, input, undo, intake?.transact);
}
