// Gives a link of closed nights the stays that it shows but does not have: those that a message
// or file brought first, and those that another link of the room has just lost.
import { groupBy } from "es-toolkit";
import { askOfLink } from "./closedNights.js";
import { revive } from "./draft.js";
import { isSameGuest } from "./guests.js";
import { isAdrift } from "./match.js";
import { staysOn } from "./nights.js";
import { takeOver } from "./regroup.js";
import {
  claimsItsNights,
  comingNights,
  datesKey,
  datesOf,
  hasNight,
  hasSameDates,
  hasVanished,
  isFromNights,
  isLive,
  isPlaceholder,
  isWithin,
  LINK_LAG_MS,
  mayHide,
  overlaps,
  putOnLink,
  workOn,
} from "./stays.js";

const hides = (stay, booked) =>
  stay !== booked && overlaps(stay, booked) && mayHide(stay, booked.checkIn);

function takeNightsOf(draft, link, booked) {
  const others = staysOn(draft, link).filter((it) => hides(it, booked));
  const isItsGuest = (stay) =>
    !stay.booking &&
    (hasNight(booked, stay.checkIn) ||
      isSameGuest(stay.guestName, booked.guestName));
  if (others.length > 0) takeOver(draft, booked, others, isItsGuest);
}

function adopt(draft, link, stay) {
  if (!isLive(stay)) revive(draft, stay, { note: { code: "returned" } });
  if (!stay.booking) stay.externalId = null;
  putOnLink(stay, link.id);
  takeNightsOf(draft, link, stay);
}

const isListedExactly = (link, stay) =>
  link.short.some((event) => hasSameDates(event, stay));

/** Touching stays are one event, so a stay is likelier to be on a link whose event begins or ends with it. */
const endsInCommon = ({ short }, { checkIn, checkOut }) =>
  short.some((event) => event.checkIn === checkIn) +
  short.some((event) => event.checkOut === checkOut);

/** If this is the only link of a one-unit room, one shared night is enough: the channel cannot have sold it twice. */
function fits(draft, link, stay) {
  const live = staysOn(draft, link).filter(
    (it) => it !== stay && claimsItsNights(it),
  );
  const isOpenToIt = (night) =>
    link.closed.has(night) &&
    !link.undecided.has(night) &&
    live.every(
      (it) => !hasNight(it, night) || (stay.booking && hides(it, stay)),
    );
  const nights = comingNights(stay, draft.today);
  // A stay that is over is compared with the nights that the link showed while it lasted.
  if (link.isSole) {
    const isHidden = stay.booking && live.some((it) => hides(it, stay));
    return isHidden || nights.some(isOpenToIt);
  }
  const mayBeGuests = (night) =>
    !["echo", "closure", "own_block"].includes(
      link.nights.get(night)?.takenFor,
    );
  return nights.every(isOpenToIt) && nights.some(mayBeGuests);
}

/** Several bookings have these dates and fewer links show them, so the owner says which booking is this link's. */
function askWhichOne(draft, link, stays) {
  const report = { kind: "booked", ...datesOf(stays[0]) };
  const question = { reason: "which_guest", stays, report };
  const answer = askOfLink(draft, link, "ambiguous", report.checkOut, question);
  const chosen = stays.find(({ id }) => id === answer?.reservationId);
  if (chosen) return adopt(draft, link, chosen);
  for (const night of comingNights(report, draft.today))
    link.undecided.add(night);
}

function adoptAdrift(draft, links, stays) {
  const [first] = stays;
  const fitting = links
    .filter((link) => link.id !== first.linkId && fits(draft, link, first))
    .sort(
      (a, b) =>
        isListedExactly(b, first) - isListedExactly(a, first) ||
        endsInCommon(b, first) - endsInCommon(a, first),
    );
  for (const link of fitting) {
    const waiting = stays.filter(
      (it) => draft.stays.includes(it) && isWaiting(draft, links, it),
    );
    const isUnexplained = !comingNights(first, draft.today).some((night) =>
      link.nights.has(night),
    );
    if (stays.length > fitting.length && waiting.length > 1 && isUnexplained) {
      askWhichOne(draft, link, waiting);
    } else if (waiting.length > 0) {
      adopt(draft, link, waiting[0]);
    }
  }
}

/** The stay has no link, or its link is no longer read and the room has another that is. */
const isWaiting = (draft, links, stay) =>
  isLive(stay) &&
  (!stay.linkId ||
    (isAdrift(draft, stay) && links.some(({ isFollowed }) => isFollowed)));

function hasJustLeft(draft, link, stay) {
  if (hasVanished(stay)) {
    return isWithin(LINK_LAG_MS, stay.onLink.goneAt, draft.now);
  }
  const nights = comingNights(stay, draft.today);
  return (
    isLive(stay) &&
    nights.some((night) => link.reopened.has(night)) &&
    !nights.some((night) => link.closed.has(night))
  );
}

/**
 * The same dates have just closed on `link`, or a guest with those dates has given them up there.
 * Two units look alike, so that is this guest, moved or paired with the wrong link until now.
 */
function hasTurnedUpOn(draft, link, stay) {
  const isRecentCopy = (it) =>
    isPlaceholder(it) &&
    hasSameDates(it, stay) &&
    it.claim > stay.claim &&
    isWithin(LINK_LAG_MS, it.createdAt, draft.now);
  const hasMuchToLose = stay.booking || workOn(stay) > 0;
  if (hasMuchToLose && staysOn(draft, link).some(isRecentCopy)) return true;
  const marks = comingNights(stay, draft.today).map((it) =>
    link.nights.get(it),
  );
  const isLeftByTwin = (it) =>
    it?.takenFor === "given_up" &&
    draft.stays.some(
      (twin) => twin.id === it.stayId && hasSameDates(twin, stay),
    );
  return (
    marks.length > 0 &&
    fits(draft, link, stay) &&
    (marks.every(isLeftByTwin) ||
      (isListedExactly(link, stay) && !marks.some(Boolean)))
  );
}

/** `links` are one room's. */
export function adoptStays(draft, links) {
  const [{ roomId }] = links;
  for (const link of links) {
    for (const stay of staysOn(draft, link)) {
      const isBooked = isLive(stay) && !isFromNights(stay);
      if (isBooked && draft.stays.includes(stay))
        takeNightsOf(draft, link, stay);
    }
  }

  const open = links.filter((it) => it.isFollowed || links.length === 1);
  const waiting = draft.stays.filter(
    (stay) => stay.soldRoomId === roomId && isWaiting(draft, links, stay),
  );
  const isExact = ([stay]) => open.some((it) => isListedExactly(it, stay));
  const groups = Object.values(groupBy(waiting, datesKey));
  for (const stays of groups.sort((a, b) => isExact(b) - isExact(a))) {
    adoptAdrift(draft, open, stays);
  }

  for (const link of open.length > 1 ? open : []) {
    for (const stay of staysOn(draft, link)) {
      if (!hasJustLeft(draft, link, stay)) continue;
      const other = open.find(
        (it) => it !== link && hasTurnedUpOn(draft, it, stay),
      );
      if (other) adopt(draft, other, stay);
    }
  }
}
