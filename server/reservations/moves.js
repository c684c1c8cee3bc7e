// Moving a stay is the house's own business: its dates, its amount and the room that a channel sold stay as they are.
import { heldUntil, holdsNights } from "../../rules/availability.js";
import { earlierOf, todayIn } from "../../rules/dates.js";
import {
  bestChoiceFirst,
  holdsParty,
  unitsAfterMove,
} from "../../rules/moveChoices.js";
import {
  allLegsOf,
  chosenNames,
  fieldsAfterMove,
  legAfterMove,
} from "../../rules/moves.js";
import { brokenRule } from "../http/refusal.js";
import { listRooms } from "../rooms/rooms.js";
import { findRoom } from "../rooms/stored.js";
import { changeReservation } from "./desk.js";
import { memberActor } from "./history.js";
import { obstaclesTo, occupancyOfRooms } from "./occupancy.js";
import { requireChosenUnits, unitChoicesIn } from "./unitChoices.js";
import { updateReservation } from "./write.js";

function requireMovable(stay, from = stay.checkIn) {
  if (!holdsNights(stay)) {
    throw brokenRule("not_movable", "A cancelled stay cannot be moved");
  }
  if (from < stay.checkIn || from >= heldUntil(stay)) {
    throw brokenRule(
      "move_outside_stay",
      `The stay holds no night on ${from}`,
      { field: "from", date: from },
    );
  }
}

/** `move` is `{ roomId, from?, to?, units?, unit? or unitNames?, despiteDoubt? }`. */
export async function moveStay(change, actor, stay, move) {
  const { from, despiteDoubt } = move;
  requireMovable(stay, from);
  await findRoom(change.trx, change.property.id, move.roomId);
  const note = { code: "moved", from: from > stay.checkIn ? from : undefined };
  const soldRoomId = stay.soldRoomId ?? stay.roomId;
  const fields = { ...fieldsAfterMove(stay, move), soldRoomId };
  const saved = await updateReservation(change, actor, stay, fields, {
    note,
    despiteDoubt,
  });
  const leg = legAfterMove(stay, move);
  await requireChosenUnits(change, stay, {
    ...leg,
    to: earlierOf(leg.to, heldUntil(stay)),
    unitNames: chosenNames(move) ?? [],
  });
  return saved;
}

export const moveReservation = (app, caller, id, move) =>
  changeReservation(app, caller, id, move, (change, stay) =>
    moveStay(change, memberActor(caller), stay, move),
  );

/** Each room as a place for the stay's nights from `from` up to `to`: first the free ones, and among those the ones that fit the party. */
export async function moveChoices(
  db,
  property,
  stay,
  { from = stay.checkIn, to = heldUntil(stay) },
) {
  requireMovable(stay, from);
  const nights = { from, to };
  const rooms = await listRooms(db, property.id);
  const occupancies = await occupancyOfRooms(db, property.id, rooms, nights);
  const current = allLegsOf(stay).findLast((leg) => leg.from <= from);
  const left = rooms.find(({ id }) => id === current.roomId);
  const choices = rooms.map((room, at) => {
    const { id: roomId, name, maxGuests, unitNames } = room;
    const units = unitsAfterMove(room, stay, left, current.units);
    const wanted = { ...nights, units };
    const { fullOn, doubtOn } = obstaclesTo(occupancies[at], wanted, stay);
    return {
      ...{ roomId, name, maxGuests, units, unitNames, fullOn, doubtOn },
      available: !fullOn && !doubtOn,
      fitsParty: holdsParty(room, units, stay),
      freeUnits: [],
      takenUnits: [],
      ...unitChoicesIn(occupancies[at], room, stay, todayIn(property.timeZone)),
    };
  });
  return choices.sort(bestChoiceFirst);
}
