// What reconciling asks of a stay. Beside a reservation's fields, a stay here has:
//   booking  the channel's order, once a report has told of it
//   onLink   what its link last showed of it, a row of `linkStays`
import { HOUR_MS, laterOf, nightsOf } from "../../../../rules/dates.js";

/** How long a link may trail the channel's own messages. */
export const LINK_LAG_MS = HOUR_MS;

export const isWithin = (ms, instant, now) =>
  Date.parse(now) - Date.parse(instant) < ms;

export const isLive = (stay) => stay.status !== "cancelled";

/** The guest is still to come, or is in the house. */
export const isExpected = (stay) =>
  stay.status === "confirmed" || stay.status === "checked_in";

/** A guest who left early or never came keeps the nights here, but not on a link that has let them go. */
export const claimsItsNights = (stay) =>
  isExpected(stay) || (isLive(stay) && !stay.onLink?.goneAt);

export const hasBegun = (stay, today) =>
  stay.checkIn < today || stay.status !== "confirmed";

export const hasSameDates = (a, b) =>
  a.checkIn === b.checkIn && a.checkOut === b.checkOut;

export const overlaps = (a, b) =>
  a.checkIn < b.checkOut && b.checkIn < a.checkOut;

export const hasNight = ({ checkIn, checkOut }, night) =>
  checkIn <= night && night < checkOut;

export const datesOf = ({ checkIn, checkOut }) => ({ checkIn, checkOut });

export const datesKey = ({ checkIn, checkOut }) => `${checkIn}/${checkOut}`;

export const asDates = ({ from, to }) => ({ checkIn: from, checkOut: to });

/** The nights of a stay or event that have not passed. */
export const comingNights = ({ checkIn, checkOut }, today) =>
  nightsOf(laterOf(checkIn, today), checkOut);

/** The channel's booking number. A stay from an event with no code has its UID as `externalId` instead. */
export const numberOf = ({ booking, onLink, externalId }) =>
  booking?.externalId ?? (onLink && !onLink.isCode ? null : externalId);

const bareNumber = (number) => number.toUpperCase().replace(/[\s#-]/g, "");

/** People type a number with or without its dashes and capitals. */
export const isSameNumber = (a, b) =>
  Boolean(a && b) && bareNumber(a) === bareNumber(b);

/** Each occurrence of a repeating event has the event's UID and its own date. */
export const hasUid = ({ onLink }, uid) =>
  Boolean(uid) && (onLink.uid === uid || onLink.uid?.startsWith(`${uid}/`));

/** Its dates are a run of closed nights, which may be several guests or none. */
export const isFromNights = ({ onLink, booking }) =>
  Boolean(onLink) && !onLink.key && booking?.datesFrom !== "report";

/** The channel has told nothing of it but its nights. */
export const isPlaceholder = (stay) =>
  isLive(stay) && isFromNights(stay) && !stay.booking;

/**
 * It may hide a guest who arrives on `checkIn`. One with a number is known to begin on its own first night,
 * and whoever comes on a released night is not its guest.
 */
export const mayHide = (stay, checkIn) =>
  claimsItsNights(stay) &&
  isFromNights(stay) &&
  !(stay.releasedFrom <= checkIn) &&
  (!stay.booking || stay.checkIn < checkIn);

/** It is cancelled only because its link stopped listing it. */
export const hasVanished = (stay) =>
  !isLive(stay) && stay.onLink?.absence === "vanished";

export const cancelledAt = (stay) =>
  hasVanished(stay) ? stay.onLink.goneAt : stay.updatedAt;

/** If its nights come back, it matters whether they are the same guest's. */
export const isSomebody = (stay) =>
  Boolean(stay.guestName || numberOf(stay) || stay.paidAmount);

/** How much of the owner's work is on it. Of two records for one guest, the heavier survives. */
export function workOn(stay) {
  const isTyped = (field) =>
    stay[field] !== null && !stay.lockedFields.includes(field);
  const isMoved =
    stay.roomId !== stay.soldRoomId ||
    stay.moves.length > 0 ||
    Boolean(stay.unitPinned);
  return (
    8 * (stay.status !== "confirmed") +
    4 * (stay.paidAmount > 0 && !stay.isNew) +
    2 * (stay.memo !== "" || isMoved) +
    (!stay.booking && ["guestName", "guestPhone", "amount"].some(isTyped))
  );
}

/** The channel sold `stay` as `roomId`. A room that the owner moved it to stays. */
export function sellAs(stay, roomId) {
  if (stay.roomId === stay.soldRoomId) stay.roomId = roomId;
  stay.soldRoomId = roomId;
}

const NEW_ON_LINK = {
  key: null,
  uid: null,
  isCode: false,
  checkIn: null,
  checkOut: null,
  pending: false,
  listedAt: null,
  position: null,
  wasChanged: false,
  goneAt: null,
  absence: null,
  shortenedAt: null,
  blinks: false,
};

/** The channel itself has now told of a stay that people had entered. */
export function leaveToChannel(stay) {
  if (!stay.byHand) return;
  stay.byHand = false;
  stay.booking.externalId ??= stay.externalId;
}

export function putOnLink(stay, linkId) {
  leaveToChannel(stay);
  stay.linkId = linkId;
  stay.onLink = linkId && { ...NEW_ON_LINK };
}
