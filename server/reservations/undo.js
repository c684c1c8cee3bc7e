// Taking back a person's status move. The history says which one is next.
import { allLegsOf } from "../../rules/moves.js";
import { findOwned } from "../db/owned.js";
import { brokenRule } from "../http/refusal.js";
import { readRoom } from "../rooms/stored.js";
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

async function requireItsRooms(trx, stay) {
  for (const { roomId } of allLegsOf(stay)) {
    if (!(await readRoom(trx, roomId)).archivedAt) continue;
    throw brokenRule("room_removed", "Its room has been deleted since");
  }
}

export async function undoStatusMove(app, caller, id, input) {
  async function undo(change, stay) {
    const move = lastStatusMove(await historyOf(change.trx, id));
    if (!move) {
      throw brokenRule(
        "nothing_to_undo",
        "No person has changed this stay's status",
      );
    }
    if (stay.checkOut > change.today) await requireItsRooms(change.trx, stay);
    return updateReservation(
      change,
      memberActor(caller),
      stay,
      { status: move.from, releasedFrom: null },
      { note: { code: "undone" }, despiteDoubt: input.despiteDoubt },
    );
  }
  const { channelId, status } = await findOwned(
    app.db,
    "reservations",
    caller.propertyId,
    id,
  );
  const transact =
    channelId && status === "cancelled"
      ? (_app, propertyId, work) =>
          app.channelStays.restore(propertyId, id, work)
      : undefined;
  return changeReservation(app, caller, id, input, undo, transact);
}
