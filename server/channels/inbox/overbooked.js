// An overbooked stay's flag is its Inbox item, which so goes by itself when the flag clears.
import { uniq, uniqBy } from "es-toolkit";
import { heldUntil, legsOf, shareANight } from "../../../rules/availability.js";
import { addDays, laterOf, runsOf, todayIn } from "../../../rules/dates.js";
import { hasArrived } from "../../../rules/status.js";
import { precompiled } from "../../db/precompiled.js";
import { checked } from "../../http/schemas.js";
import { findProperty } from "../../properties/properties.js";
import { moveChoices, moveStay } from "../../reservations/moves.js";
import { freeUnitsIn, occupancyOf } from "../../reservations/occupancy.js";
import {
  isSet,
  shownReservationsById,
  reservationFromRow,
} from "../../reservations/stored.js";
import {
  findReservation,
  updateReservation,
} from "../../reservations/write.js";
import { readRoom } from "../../rooms/stored.js";
import { correct } from "../intake/corrections.js";
import {
  alreadyAnswered,
  guestIsHere,
  requireAction,
  roomAnswer,
} from "./answers.js";

const MOST_STAYS_SIDE_BY_SIDE = 4;

/** The stay's first overbooked leg: its `occupancy`, and the overbooked nights as `runs`. */
async function firstClash(db, stay) {
  for (const leg of legsOf(stay)) {
    const occupancy = await occupancyOf(
      db,
      await readRoom(db, leg.roomId),
      leg,
    );
    const over = freeUnitsIn(occupancy).flatMap((left, night) =>
      left < 0 ? addDays(leg.from, night) : [],
    );
    if (over.length > 0) return { occupancy, runs: runsOf(over) };
  }
  return { occupancy: { stays: [], closures: [] }, runs: [] };
}

/** The first night that is over, who else has it, and where each of them could go. */
async function describeClash(db, stay) {
  const property = await findProperty(db, stay.propertyId);
  const { occupancy, runs } = await firstClash(db, stay);
  const clashes = (hold) => runs.some((run) => shareANight(run, hold));
  const isOther = ({ id }) => id !== stay.id;
  const legs = uniqBy(
    occupancy.stays
      .filter(clashes)
      .sort((a, b) => isOther(a) - isOther(b) || b.claim - a.claim),
    ({ id }) => id,
  ).slice(0, MOST_STAYS_SIDE_BY_SIDE);
  const stayIds = uniq([stay.id, ...legs.map(({ id }) => id)]);
  const stays = await shownReservationsById(db, property.id, stayIds);

  const freeRooms = {};
  const today = todayIn(property.timeZone);
  for (const leg of legs) {
    const shown = stays.find(({ id }) => id === leg.id);
    // A guest who has arrived can be moved only from today on.
    const from =
      hasArrived(leg) && leg.to > today ? laterOf(leg.from, today) : leg.from;
    const to = leg.to < heldUntil(leg) ? leg.to : undefined;
    const choices = await moveChoices(db, property, shown, { from, to });
    // A party that is too large for its own room may take another like it.
    const isCrowded = !choices.find((it) => it.roomId === leg.roomId)
      ?.fitsParty;
    freeRooms[leg.id] = choices
      .filter((it) => it.available && it.roomId !== leg.roomId)
      .filter(
        ({ fitsParty, units }) =>
          fitsParty || (isCrowded && units === leg.units),
      )
      .map(({ roomId, name, units }) => ({
        id: roomId,
        name,
        units,
        from,
        to,
      }));
  }
  return {
    stayIds,
    details: {
      date: runs[0]?.from,
      closures: occupancy.closures.filter(clashes),
      freeRooms,
    },
  };
}

/** A stay may be an own block if a link made it from closed nights and no booking has confirmed it. */
const mayBeOwnBlock = ({ linkId, bookingId, externalId, status }) =>
  linkId && !bookingId && !externalId && status === "confirmed";

const readOverbooked = precompiled((db, { propertyId, today }) =>
  db
    .selectFrom("reservations")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("checkOut", ">", today)
    .where(isSet("overbooked"))
    .where("releasedFrom", "is", null),
);

export async function overbookedItems(db, propertyId, today) {
  const stays = await readOverbooked(db, { propertyId, today });
  return stays
    .map(reservationFromRow)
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

/** "Move" and "cancel" are ordinary desk edits. "Own block" (there is no guest) goes through intake. */
export async function answerOverbooked(change, owner, id, answer) {
  const items = await overbookedItems(
    change.trx,
    change.property.id,
    change.today,
  );
  const item = items.find((it) => it.id === id);
  if (!item) throw alreadyAnswered();
  const { stayIds, details } = await item.describe();
  const { action, reservationId: stayId = stayIds[0], despiteDoubt } = answer;
  if (!stayIds.includes(stayId)) throw alreadyAnswered();
  const stay = await findReservation(change, stayId);
  if (action !== "own_block" || !mayBeOwnBlock(stay))
    requireAction(item.actions, action);

  if (action === "own_block") {
    await correct(change, owner, { action, stayId });
  } else if (action === "move") {
    const { roomId } = checked(roomAnswer, answer);
    const offer = details.freeRooms[stayId]?.find((it) => it.id === roomId);
    const { from, to, units } = offer ?? {};
    await moveStay(change, owner, stay, {
      roomId,
      from,
      to,
      units,
      despiteDoubt,
    });
  } else if (hasArrived(stay)) {
    throw guestIsHere();
  } else {
    await updateReservation(change, owner, stay, { status: "cancelled" });
  }
}
