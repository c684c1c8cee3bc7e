// What intake knows about a channel's stay beyond its visible fields. It is kept in `stay.intake`:
//   fromNights   its dates are a run of closed nights, not a booking's own dates
//   idIsUid      `externalId` is a calendar UID, not the channel's booking number
//   listed       its calendar event as last applied, and `listedAt`, when that changed
//   reportedAt   the newest time that a report about it carried; `heardAt`, when one last arrived
//   wasChanged   a message or its link has amended it
//   roomCode     the room's code in that report; `feedPrint`, the open feed's last report
//   idIsGuess    its number was joined by arrival alone, and may be another stay's
//   vanished     the id of the link, if it is cancelled only because that stopped listing it
//   emptied      missing in a mass disappearance; `cancelsAt`, when it is given up
//   kept         the owner keeps it although its link does not list it
//   released     cancelled, and no link has a claim on its nights any more
//   vacated      the nights it left when a report moved it, until its link reopens them
//   foreignAmount  a price in another currency that the history already has
import { HOUR_MS } from "../../../rules/dates.js";
import { reservationFromRow } from "../../reservations/stored.js";

/** How long a calendar link may trail the channel's own messages. */
export const LINK_LAG_MS = HOUR_MS;

export const isLive = (stay) => stay.status !== "cancelled";

export const hasOwnId = (stay) =>
  stay.externalId !== null && !stay.intake.idIsUid;

export const hasArrived = (stay) => stay.status.startsWith("checked_");

export const hasBegun = (stay, today) =>
  stay.checkIn < today || stay.status !== "confirmed";

export const hasSameDates = (a, b) =>
  a.checkIn === b.checkIn && a.checkOut === b.checkOut;

export const overlaps = (a, b) =>
  a.checkIn < b.checkOut && b.checkIn < a.checkOut;

export const isWithin = (ms, instant, now) =>
  Date.parse(now) - Date.parse(instant) < ms;

/** `memory` with `facts` added; a null or false fact is forgotten, an undefined one left alone. */
export function remembering(memory, facts = {}) {
  const next = { ...memory };
  for (const [name, fact] of Object.entries(facts)) {
    if (fact) next[name] = fact;
    else if (fact !== undefined) delete next[name];
  }
  return next;
}

/** The facts to forget once a stay is no longer in doubt. */
export const NOT_MISSING = { emptied: null, cancelsAt: null, kept: null };

export const RELEASED = { mappingId: null, facts: { released: true } };

export const REVIVED = {
  status: "confirmed",
  facts: { vanished: null, released: null },
  note: { code: "returned" },
};

/** The channel sold `stay` as `roomId`. A room that the owner moved it to stays. */
export const soldAs = (stay, roomId) => ({
  soldRoomId: roomId,
  roomId: stay.roomId === stay.soldRoomId ? roomId : stay.roomId,
});

/** A further stay on some of the nights of one that was made from closed nights. */
export const pieceOf = (stay, checkIn, checkOut) => ({
  source: "channel",
  channelId: stay.channelId,
  roomId: stay.roomId,
  soldRoomId: stay.soldRoomId,
  mappingId: stay.mappingId,
  claim: stay.claim,
  checkIn,
  checkOut,
  intake: { fromNights: true },
});

export async function readStays(db, narrow) {
  const query = db.selectFrom("reservations").selectAll();
  return (await narrow(query).execute()).map(reservationFromRow);
}
