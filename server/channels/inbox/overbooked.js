// An overbooked stay's flag is its Inbox item, which so goes by itself when the flag clears.
import { holdOf } from "../../../rules/availability.js";
import { addDays } from "../../../rules/dates.js";
import { hasArrived } from "../../../rules/status.js";
import { checked } from "../../http/schemas.js";
import {
  freeUnitsIn,
  occupancyOf,
  readRoom,
} from "../../reservations/occupancy.js";
import {
  findReservation,
  updateReservation,
} from "../../reservations/write.js";
import { listRooms } from "../../rooms/rooms.js";
import { correct } from "../intake/corrections.js";
import {
  alreadyAnswered,
  guestIsHere,
  requireAction,
  roomAnswer,
} from "./answers.js";

const MOST_STAYS_SIDE_BY_SIDE = 4;

async function freeRoomsFor(db, rooms, stay) {
  const free = [];
  for (const room of rooms) {
    const units = freeUnitsIn(await occupancyOf(db, room, holdOf(stay)));
    if (units.every((left) => left > 0))
      free.push({ id: room.id, name: room.name });
  }
  return free;
}

/** The first night that is over, who else has it, and where each of them could go. */
async function describeClash(db, stay) {
  const rooms = await listRooms(db, stay.propertyId);
  const room = await readRoom(db, stay.roomId);
  const occupancy = await occupancyOf(db, room, holdOf(stay));
  const overNights = freeUnitsIn(occupancy).flatMap((left, i) =>
    left < 0 ? [addDays(stay.checkIn, i)] : [],
  );
  const clashes = ({ from, to }) =>
    overNights.some((it) => from <= it && it < to);

  const others = occupancy.stays
    .filter((it) => it.id !== stay.id && clashes(holdOf(it)))
    .sort((a, b) => b.claim - a.claim);
  const shown = [stay, ...others].slice(0, MOST_STAYS_SIDE_BY_SIDE);
  const otherRooms = rooms.filter(({ id }) => id !== room.id);
  const freeRooms = {};
  for (const it of shown)
    freeRooms[it.id] = await freeRoomsFor(db, otherRooms, it);
  return {
    stayIds: shown.map(({ id }) => id),
    details: {
      date: overNights[0],
      closures: occupancy.closures.filter(clashes),
      freeRooms,
    },
  };
}

/** A link made it from closed nights, and nothing else has told of it. */
const mayBeOwnBlock = ({ linkId, bookingId, externalId, status }) =>
  linkId && !bookingId && !externalId && status === "confirmed";

export async function overbookedItems(db, propertyId, today) {
  const stays = await db
    .selectFrom("reservations")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("checkOut", ">", today)
    .where("overbooked", "=", 1)
    .execute();
  return stays
    .sort((a, b) => a.checkIn.localeCompare(b.checkIn) || a.claim - b.claim)
    .map((stay) => ({
      id: `overbooked:${stay.id}`,
      kind: "overbooked",
      channelId: stay.channelId,
      actions: [
        "move",
        "cancel",
        ...(mayBeOwnBlock(stay) ? ["own_block"] : []),
      ],
      describe: () => describeClash(db, stay),
    }));
}

/** Moving or cancelling a guest is the desk's own edit. That there is no guest is news for intake. */
export async function answerOverbooked(change, owner, id, answer) {
  const items = await overbookedItems(
    change.trx,
    change.property.id,
    change.today,
  );
  const item = items.find((it) => it.id === id);
  if (!item) throw alreadyAnswered();
  const { stayIds } = await item.describe();
  const { action, reservationId: stayId = stayIds[0], despiteDoubt } = answer;
  if (!stayIds.includes(stayId)) throw alreadyAnswered();
  const stay = await findReservation(change, stayId);
  if (action !== "own_block" || !mayBeOwnBlock(stay))
    requireAction(item.actions, action);

  if (action === "own_block") {
    await correct(change, owner, { action, stayId });
  } else if (action === "move") {
    const options = { note: { code: "moved" }, despiteDoubt };
    await updateReservation(
      change,
      owner,
      stay,
      checked(roomAnswer, answer),
      options,
    );
  } else if (hasArrived(stay)) {
    throw guestIsHere();
  } else {
    await updateReservation(change, owner, stay, { status: "cancelled" });
  }
}
