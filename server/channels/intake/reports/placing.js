// Writes one room of a booking: onto a stay that exists, or as a new one.
import { recordEvent } from "../../../reservations/history.js";
import {
  hasOwnId,
  hasSameDates,
  isLive,
  NOT_MISSING,
  remembering,
  soldAs,
} from "../stays.js";
import { staysHiding } from "./joining.js";
import { detailsFrom, foreignAmountNote } from "./merge.js";
import { isNumberAGuess } from "./numberless.js";
import { factsOf, isOlderThan } from "./order.js";
import { giveUpNights, keepOtherNights, liesInside } from "./takeOver.js";

/** `part` is the report as it concerns one room: with `room`, and that room's share of the amount. */
export async function createStay(ledger, entry, part, extra = {}) {
  const { channel, change } = ledger;
  const { currency } = change.property;
  const foreign = foreignAmountNote(part, currency);
  const { facts, note = foreign, ...fields } = extra;
  return ledger.create(
    {
      source: "channel",
      channelId: channel.id,
      externalId: part.externalId,
      roomId: part.room.id,
      soldRoomId: part.room.id,
      checkIn: part.checkIn,
      checkOut: part.checkOut,
      pending: part.pending,
      status: part.noShow ? "no_show" : "confirmed",
      ...detailsFrom(part, null, { isFresh: true, currency }),
      ...fields,
      intake: remembering(factsOf(entry), {
        roomCode: part.roomCode,
        foreignAmount: foreign?.amount,
        ...facts,
      }),
    },
    { note, notify: fields.claim ? false : undefined },
  );
}

async function hidingStays(ledger, part, own) {
  const { room, checkIn, checkOut } = part;
  const stays = await ledger.staysSoldIn([room], checkIn, checkOut);
  return staysHiding(part, stays, { room, own, today: ledger.change.today });
}

/** A booking that no stay has the dates of. It may still lie in nights that a link reported. */
export async function placeNewStay(ledger, entry, part, stays, extra) {
  const { today } = ledger.change;
  const hiding = staysHiding(part, stays, { room: part.room, today });
  if (hiding.length === 0) return createStay(ledger, entry, part, extra);

  const reusable = hiding.find((stay) => liesInside(stay, part));
  if (reusable) return updateStay(ledger, entry, part, reusable, extra);
  const [{ mappingId, claim }] = hiding;
  await giveUpNights(ledger, hiding, part);
  const facts = {
    fromNights: part.endIsGuessed,
    idIsGuess: isNumberAGuess(ledger, entry, hiding[0]),
  };
  return createStay(ledger, entry, part, { ...extra, mappingId, claim, facts });
}

/** A calendar event that changed after the report was written knows the dates better. */
const mayMove = (entry, stay) =>
  !isOlderThan(entry, stay) &&
  !(entry.report.reportedAt < stay.intake.listedAt);

async function placeFields(ledger, part, stay) {
  const room =
    part.room ?? ledger.rooms.find(({ id }) => id === stay.soldRoomId);
  const fields = { facts: {} };
  if (!room) return fields;
  const staysInRoom = room.id === stay.soldRoomId;
  if (!staysInRoom) {
    Object.assign(fields, soldAs(stay, room.id), { mappingId: null });
    fields.facts.listed = null;
  }
  if (!part.checkOut || !part.checkIn) return fields;

  const { checkIn, checkOut } = part;
  Object.assign(fields, { checkIn, checkOut });
  fields.facts.fromNights = Boolean(part.endIsGuessed);
  if (staysInRoom && hasSameDates(stay, part)) return fields;

  const own = staysInRoom && isLive(stay) ? stay : undefined;
  const hiding = await hidingStays(ledger, { ...part, room }, own);
  if (hiding.length > 0) fields.mappingId = hiding[0].mappingId;
  await giveUpNights(ledger, hiding, part);
  if (own?.intake.fromNights) {
    // Its other nights were closed too, so they are other guests'.
    await keepOtherNights(ledger, own, part);
  } else if (own?.mappingId && !own.intake.listed) {
    fields.facts.vacated = { checkIn: stay.checkIn, checkOut: stay.checkOut };
  }
  fields.missing = false;
  Object.assign(fields.facts, NOT_MISSING);
  return fields;
}

function statusFields(entry, part, stay, isFresh) {
  // Only the open feed can turn a confirmed booking back into a request.
  const follows = entry.route === "feed" && isFresh;
  const staysPending =
    entry.route === "feed" ? stay.pending : stay.pending && part.pending;
  const isNoShow = part.noShow && isFresh && stay.status === "confirmed";
  return {
    pending: Boolean(follows ? part.pending : staysPending),
    status: isNoShow ? "no_show" : undefined,
  };
}

function keepForeignAmount(ledger, part, stay) {
  const { change, actor } = ledger;
  const note = foreignAmountNote(part, change.property.currency);
  if (!note || stay.intake.foreignAmount) return undefined;
  recordEvent(change, actor, stay.id, { changed: {}, note });
  return note.amount;
}

export async function updateStay(ledger, entry, part, stay, extra = {}) {
  const { facts: extraFacts, note, ...extraFields } = extra;
  const willBeLive = isLive({ ...stay, ...extraFields });
  const isFresh = willBeLive && !isOlderThan(entry, stay);
  const { facts: placeFacts, ...place } =
    willBeLive && mayMove(entry, stay)
      ? await placeFields(ledger, part, stay)
      : {};

  // A price for other dates than the stay's is not its price.
  const isForOtherDates =
    part.checkOut && !hasSameDates(part, { ...stay, ...place });
  const details = detailsFrom(
    isForOtherDates ? { ...part, amount: undefined } : part,
    stay,
    { isFresh, currency: ledger.change.property.currency },
  );
  const facts = {
    ...(isFresh && { ...factsOf(entry), roomCode: part.roomCode }),
    foreignAmount: keepForeignAmount(ledger, part, stay),
    idIsUid: part.externalId ? false : undefined,
    idIsGuess: hasOwnId(stay)
      ? stay.intake.idIsGuess && !entry.report.checkOut
      : isNumberAGuess(ledger, entry, stay) && willBeLive,
    ...placeFacts,
    ...extraFacts,
  };
  const fields = {
    externalId: part.externalId,
    ...statusFields(entry, part, stay, isFresh),
    ...details,
    ...place,
    ...extraFields,
  };
  return ledger.save(stay, { ...fields, facts }, { note });
}
