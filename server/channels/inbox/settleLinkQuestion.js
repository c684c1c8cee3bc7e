// The owner's answers to what a calendar link left in doubt.
import { checked } from "../../http/schemas.js";
import { channelActor } from "../../reservations/history.js";
import {
  findReservation,
  insertReservation,
  updateReservation,
} from "../../reservations/write.js";
import { readLinkMemory, saveLinkMemory } from "../intake/links/linkMemory.js";
import { nightsOfRanges, rangesOf } from "../intake/links/nightSets.js";
import { listingOf, stayFromEvent } from "../intake/links/planBookings.js";
import { stayFromNights } from "../intake/links/planNights.js";
import { remembering } from "../intake/stays.js";
import { alreadySettled, stayAnswer } from "./answers.js";

/** The link remembers, so that it does not ask again while the cause lasts. */
export async function dismissLinkQuestion({ trx }, question) {
  const { id, mappingId, kind, from, to } = question;
  const memory = await readLinkMemory(trx, mappingId);
  const dismissed = [...(memory.dismissed ?? []), id];
  const doubtful = nightsOfRanges(memory.doubtful);
  if (kind === "closed_nights") {
    for (const night of nightsOfRanges([{ from, to }])) doubtful.delete(night);
  }
  await saveLinkMemory(trx, mappingId, {
    ...memory,
    dismissed,
    doubtful: rangesOf(doubtful),
  });
}

async function addGuest(change, channel, question) {
  const { mappingId: id, channelId, roomId, event, report } = question;
  const link = { id, channelId, roomId };
  const { checkIn, checkOut } = report;
  const fields = event
    ? stayFromEvent(link, event, change.now)
    : stayFromNights(link, { checkIn, checkOut });
  await insertReservation(change, channelActor(channel), fields, {
    notify: false,
  });
}

export async function settleLinkQuestion(
  change,
  actor,
  channel,
  question,
  answer,
) {
  const { mappingId, event, stayIds } = question;
  const { action } = answer;
  if (action === "dismiss") return dismissLinkQuestion(change, question);
  if (action === "new_stay" || stayIds.length === 0) {
    return addGuest(change, channel, question);
  }

  const stayId =
    action === "join" ? checked(stayAnswer, answer).reservationId : stayIds[0];
  if (!stayIds.includes(stayId)) throw alreadySettled();
  const stay = await findReservation(change, stayId);
  const save = (fields, facts, options) =>
    updateReservation(
      change,
      actor,
      stay,
      { ...fields, intake: remembering(stay.intake, facts) },
      options,
    );

  if (action === "new_guest") {
    await save({ mappingId: null }, { listed: null, released: true });
    return addGuest(change, channel, question);
  }
  const listed = event && listingOf(event);
  if (action === "join") {
    if (stay.mappingId) throw alreadySettled();
    return save({ mappingId }, { listed });
  }
  const dates = event && { checkIn: event.checkIn, checkOut: event.checkOut };
  if (action === "book") return save(dates, {}, { mayOverbook: true });
  const options = { note: { code: "restored" }, mayOverbook: true };
  return save(
    { status: "confirmed", mappingId, ...dates },
    { listed, released: null },
    options,
  );
}
