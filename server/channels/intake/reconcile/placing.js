// Finds or makes the stays of a booking that has none yet.
import { addDays } from "../../../../rules/dates.js";
import { allLegsOf } from "../../../../rules/moves.js";
import { addStay } from "./draft.js";
import { askAbout, askForRoom, join } from "./inputs.js";
import { matchNewRooms } from "./match.js";
import { isPlacedByPeople, placeFrom } from "./places.js";
import { takeOver } from "./regroup.js";
import { isUnmapped, onlyRoomOf, partsOf } from "./rooms.js";
import {
  datesOf,
  hasNight,
  isLive,
  isWithin,
  LINK_LAG_MS,
  mayHide,
  numberOf,
  overlaps,
  putOnLink,
} from "./stays.js";
import { timeOf } from "./word.js";

export function takeNumberFrom(stay) {
  stay.booking.numberIsGuess = false;
  Object.assign(stay, { booking: null, externalId: null });
}

export const addRoomOf = (draft, booking, part, fields) =>
  addStay(draft, {
    booking,
    roomId: part.room.id,
    ...datesOf(part),
    ...fields,
  });

/** The closed nights from `checkIn` on that no stay has, and that a guest may have bought. */
function unheldRunOn(link, checkIn) {
  const isOpenToIt = (night) =>
    ["given_up", "doubt"].includes(link.nights.get(night)?.takenFor);
  let checkOut = checkIn;
  while (isOpenToIt(checkOut)) checkOut = addDays(checkOut, 1);
  const { id: linkId, roomId: soldRoomId } = link;
  return checkOut > checkIn ? { linkId, soldRoomId, checkOut } : [];
}

/**
 * A report with only an arrival takes its room and end from the nights that a link closed.
 * Gives `{ linkId, soldRoomId, checkOut, host? }`, where `host` is the stay that has them; or null.
 */
export function arrivalOnLink(draft, { checkIn, room }, own) {
  const isHost = (stay) =>
    stay !== own && hasNight(stay, checkIn) && mayHide(stay, checkIn);
  const found = [
    ...draft.stays.filter(isHost).map((host) => ({ ...host, host })),
    ...draft.links.flatMap((link) => unheldRunOn(link, checkIn)),
  ].filter(({ soldRoomId }) => !room || soldRoomId === room.id);
  return found.length === 1 ? found[0] : null;
}

export function takeArrival(draft, stay, { linkId, host }) {
  putOnLink(stay, linkId);
  stay.booking.datesFrom = "link";
  if (host) takeOver(draft, stay, [host], (it) => it.checkIn === stay.checkIn);
}

/**
 * A number given by arrival alone may belong to a stay that another link has not shown yet.
 * It is sure on a channel's only link, or if the stay appeared together with the mail.
 */
const isAGuess = (draft, { latest, report }, stay) =>
  !report.checkOut &&
  !report.roomCode &&
  !latest.chosen &&
  draft.linkCount > 1 &&
  !isWithin(LINK_LAG_MS, stay.createdAt, timeOf(latest));

function addStayFor(draft, { booking, word }, part) {
  if (part.checkOut) return addRoomOf(draft, booking, part);
  const arrival = arrivalOnLink(draft, part);
  const { soldRoomId: id, checkOut, host } = arrival;
  booking.numberIsGuess = Boolean(host) && isAGuess(draft, word, host);
  const stay = addRoomOf(draft, booking, { ...part, room: { id }, checkOut });
  takeArrival(draft, stay, arrival);
}

function whatIsLacking(draft, part) {
  if (part.checkOut) return part.room ? null : "no_room";
  return part.checkIn && arrivalOnLink(draft, part) ? null : "no_dates";
}

/** Taking one room for a group that bought several would leave the others on sale. */
const isTooManyFor = ({ today }, part) =>
  part.noRoomCount &&
  part.checkOut > today &&
  (part.adults ?? 0) + (part.children ?? 0) > part.room?.maxGuests;

/** "This number replaces that one": the owner's memo and moves go on to the new record. */
function inheritFromReplaced(draft, booking, { inputs }) {
  const externalId = inputs.findLast((it) => it.report.replacesExternalId)
    ?.report.replacesExternalId;
  const replaced = externalId
    ? draft.stays.filter((it) => numberOf(it) === externalId)
    : [];
  const [old] = replaced;
  if (!old || old.booking === booking) return;
  const hasRooms = (stay) =>
    allLegsOf(stay).every(({ roomId }) =>
      draft.rooms.some(({ id }) => id === roomId),
    );
  for (const stay of draft.stays.filter((it) => it.booking === booking)) {
    const at = replaced.findIndex(
      (it) =>
        it.soldRoomId === stay.soldRoomId && overlaps(it, stay) && hasRooms(it),
    );
    if (at >= 0 && !isPlacedByPeople(stay))
      Object.assign(stay, placeFrom(replaced.splice(at, 1), stay));
    stay.memo ||= old.memo;
    stay.note = { code: "replaces", externalId };
  }
}

/** An order is placed whole or not at all. False if it must wait. */
export function placeBooking(draft, order) {
  const { booking, word } = order;
  const { latest, report } = word;
  const wait = (kind, more) => {
    askAbout(draft, latest, kind, { report, ...more });
    return false;
  };
  const parts = partsOf(draft, report);
  if (parts.length === 0) {
    booking.ignored = "not_a_room";
    return false;
  }
  const unmapped = parts.find(isUnmapped);
  if (unmapped) {
    askForRoom(draft, latest, unmapped.roomCode, { report });
    return false;
  }

  if (isTooManyFor(draft, parts[0])) {
    return wait("unreadable", { reason: "too_many_guests" });
  }

  const { stayOf, candidatesOf } = matchNewRooms(draft, parts, latest);
  const [candidates] = candidatesOf.values();
  if (candidates) return wait("ambiguous", { stays: candidates });
  const unmatched = parts.filter((part) => !stayOf.has(part));
  for (const part of unmatched) part.room ??= onlyRoomOf(draft);
  const reason = unmatched.map((it) => whatIsLacking(draft, it)).find(Boolean);
  if (reason) return wait("unreadable", { reason });

  for (const stay of stayOf.values()) {
    join(draft, booking, stay);
    booking.numberIsGuess = isLive(stay) && isAGuess(draft, word, stay);
  }
  for (const part of unmatched) addStayFor(draft, order, part);
  inheritFromReplaced(draft, booking, word);
  return true;
}
