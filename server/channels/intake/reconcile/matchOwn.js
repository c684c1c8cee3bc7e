// Finds the stay that a row of the owner's list, or a booking entered by hand, is about.
import { allLegsOf } from "../../../../rules/moves.js";
import { areDifferentGuests, isSameGuest } from "./guests.js";
import { match } from "./match.js";
import { hasRoom } from "./places.js";
import {
  hasSameDates,
  isLive,
  isSameNumber,
  numberOf,
  overlaps,
} from "./stays.js";

const isGuest = (stay, part) =>
  isSameGuest(stay.guestName, part.guestName) ||
  (!stay.guestName && !part.guestName);

const isOtherGuest = (stay, part) =>
  areDifferentGuests(stay.guestName, part.guestName);

const isInPlace = (stay, part) =>
  hasRoom(stay, part.roomId) && hasSameDates(stay, part);

const isOfChannel = (stay, { channelId }) =>
  Boolean(channelId) && stay.channelId === channelId;

export const hasNumber = (stay, part) =>
  isOfChannel(stay, part) && isSameNumber(numberOf(stay), part.externalId);

const mayBeIt = (stay, part) =>
  isLive(stay) &&
  part.status !== "cancelled" &&
  !(part.externalId && numberOf(stay));

/** On a link of bookings one shared night is enough: a channel cannot sell a one-unit room twice. */
const isOnItsLink = (stay, part) =>
  isOfChannel(stay, part) &&
  mayBeIt(stay, part) &&
  !stay.guestName &&
  hasRoom(stay, part.roomId) &&
  (hasSameDates(stay, part) ||
    (stay.onLink?.key && part.room.units === 1 && overlaps(stay, part)));

const passFor = (draft) => (fits, isSure) => ({
  find: (part) =>
    draft.stays.filter(
      (it) => !draft.claimed.has(it.id) && !it.ownBlock && fits(it, part),
    ),
  isSure,
});

/** Asks no question, since the form shows at once which stay the entry was taken for. */
export function matchByHand(draft, parts) {
  const pass = passFor(draft);
  // A further unit of the booking is entered under its own guest's name.
  const mayShareAUnit = (stay, part) =>
    isLive(stay) &&
    hasRoom(stay, part.roomId) &&
    (part.room.units === 1 || !isOtherGuest(stay, part));
  return match(parts, [
    pass(
      (...pair) =>
        hasNumber(...pair) && overlaps(...pair) && mayShareAUnit(...pair),
    ),
    pass(isOnItsLink),
    pass(
      (stay, part) =>
        isOfChannel(stay, part) &&
        mayBeIt(stay, part) &&
        hasSameDates(stay, part) &&
        mayShareAUnit(stay, part) &&
        (!stay.byHand ||
          (isGuest(stay, part) && (part.externalId || part.room.units === 1))),
    ),
  ]);
}

/** `earlier` pairs the rooms of the row that this one edits with their stays, and `chosen` is the owner's answer. */
export function matchListedRooms(draft, parts, { chosen, earlier }) {
  const pass = passFor(draft);
  const ofGuest = (fits) =>
    pass((...pair) => isGuest(...pair) && fits(...pair));
  const ofEarlier = (fits) => ({
    find: (part) =>
      earlier.flatMap((it) => (fits(it.part, part) ? it.stay : [])),
  });
  const isNumbered = (...pair) => hasNumber(...pair) && !isOtherGuest(...pair);
  const isChannels = (stay, part) =>
    isOfChannel(stay, part) &&
    !stay.byHand &&
    !(part.externalId && numberOf(stay));
  // Another name may be another spelling, and a link gives no name at all.
  const mayBeChannels = (stay, part) =>
    chosen?.action !== "new_stay" &&
    mayBeIt(stay, part) &&
    isInPlace(stay, part) &&
    (part.soldOn ? isChannels(stay, part) : stay.channelId && !stay.guestName);

  return match(parts, [
    ofEarlier((before, part) => before.roomId === part.roomId),
    ofEarlier(() => true),
    {
      find: () => draft.stays.filter(({ id }) => id === chosen?.reservationId),
    },
    pass((...pair) => isNumbered(...pair) && isInPlace(...pair)),
    pass(isNumbered),
    pass(isOnItsLink),
    ofGuest(
      (stay, part) =>
        isInPlace(stay, part) && isLive(stay) === (part.status !== "cancelled"),
    ),
    // A guest who was cancelled here and is in the list again may have booked anew.
    ofGuest(
      (stay, part) =>
        isInPlace(stay, part) &&
        (isLive(stay) ||
          stay.checkOut <= draft.today ||
          isChannels(stay, part)),
    ),
    ofGuest(
      (stay, part) =>
        isChannels(stay, part) &&
        isLive(stay) &&
        stay.guestName &&
        overlaps(stay, part),
    ),
    pass(mayBeChannels, () => false),
  ]);
}

/**
 * A list may give each bed of a party, or each room of a guest who moves, a row of its own.
 * Gives the stay that `parts` are such a share of, and counts their units as told of.
 */
export function takeShareOfStay(draft, parts) {
  const [part] = parts;
  if (
    part.status === "cancelled" ||
    parts.some((it) => it.roomId !== part.roomId)
  )
    return undefined;
  const isShare = (stay) =>
    isLive(stay) &&
    (stay.units > 1 || (stay.moves.length > 0 && !hasSameDates(stay, part))) &&
    isSameGuest(stay.guestName, part.guestName);
  for (const stay of draft.stays.filter(isShare)) {
    const leg = allLegsOf(stay).find(
      ({ roomId, from, to }) =>
        roomId === part.roomId && from === part.checkIn && to === part.checkOut,
    );
    const key = `${stay.id} ${part.checkIn}`;
    const listed = (draft.listedUnits.get(key) ?? 0) + parts.length;
    if (!leg || listed > leg.units) continue;
    draft.listedUnits.set(key, listed);
    return stay;
  }
  return undefined;
}
