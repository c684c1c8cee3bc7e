// A link that lists bookings: each event is one guest.
import {
  addDays,
  earlierOf,
  laterOf,
  runsOf,
} from "../../../../rules/dates.js";
import { tidyReport } from "../report.js";
import { noteReturn } from "./absence.js";
import {
  askAboutDoubts,
  askOfLink,
  forgetOpenNights,
  mark,
  markCopies,
  needsStay,
  nightsTakenFor,
  noteEmptyCalendar,
  SIGHT_DAYS,
  unmarked,
} from "./closedNights.js";
import { addStay, changeDates, restore } from "./draft.js";
import { isUnderExport } from "./echoes.js";
import { isSameGuest, takeDetails } from "./guests.js";
import { isAdrift, keyOf, matchEvents } from "./match.js";
import {
  asDates,
  comingNights,
  datesKey,
  datesOf,
  hasBegun,
  hasNight,
  hasSameDates,
  hasVanished,
  isLive,
  isSomebody,
  isWithin,
  LINK_LAG_MS,
  numberOf,
  overlaps,
  putOnLink,
  sellAs,
} from "./stays.js";

const reportOf = (event) =>
  tidyReport({ ...event, kind: "booked", externalId: event.code });

/** The stay remembers the event, and when the link last said something new about its dates. */
function noteEvent(draft, link, stay, event, isNews) {
  if (stay.linkId !== link.id || !stay.onLink) putOnLink(stay, link.id);
  const { onLink } = stay;
  onLink.key = keyOf(event);
  onLink.uid = event.uid;
  onLink.isCode = Boolean(event.code);
  onLink.checkIn = event.checkIn;
  onLink.checkOut = event.checkOut;
  onLink.pending = event.pending;
  if (isNews) {
    Object.assign(onLink, {
      listedAt: link.polledAt,
      position: draft.position,
    });
  }
}

function addGuest(draft, link, event) {
  const stay = addStay(draft, {
    roomId: link.roomId,
    ...datesOf(event),
    externalId: keyOf(event),
    pending: event.pending,
    booking: (event.code && draft.bookingByNumber.get(event.code)) || null,
  });
  takeGuestOf(event, stay);
  noteEvent(draft, link, stay, event, true);
  link.listed.add(stay);
  return stay;
}

/** The event's dates, except that nights which have passed stay as they were. */
function datesFor(event, stay, today) {
  const isPostponed =
    event.checkIn > today &&
    (stay.status === "confirmed" ||
      (stay.status === "no_show" && stay.releasedFrom));
  if (!hasBegun(stay, today) || isPostponed) return event;
  const passedUntil = earlierOf(today, stay.checkOut);
  const checkOut =
    event.checkOut < today ? passedUntil : laterOf(event.checkOut, passedUntil);
  return checkOut > stay.checkIn ? { checkIn: stay.checkIn, checkOut } : stay;
}

/** A message moved the stay, and the link has had time to agree but does not. */
function isLinkRight(draft, link, event, stay) {
  const isUnheld = (night) => !hasNight(stay, night);
  const [range] = runsOf(comingNights(event, draft.today).filter(isUnheld));
  const answer =
    range &&
    askOfLink(draft, link, "closed_nights", [stay.id, range.to], {
      reason: "longer_on_link",
      stays: [stay],
      report: asDates(range),
    });
  if (answer?.action !== "book") return false;
  stay.by = "owner";
  return true;
}

function takeGuestOf(event, stay) {
  if (event.guestName || event.guestPhone) {
    takeDetails(stay, tidyReport(event), { replaces: false });
  }
}

function followEvent(draft, link, event, stay) {
  const hasHadItsSay = Boolean(stay.onLink?.listedAt);
  const before = hasHadItsSay && stay.linkId === link.id && stay.onLink;
  const isInRoom = stay.soldRoomId === link.roomId;
  const agrees = isInRoom && hasSameDates(event, stay);
  const mayLag =
    !agrees && isWithin(LINK_LAG_MS, stay.booking?.heardAt, link.polledAt);
  takeGuestOf(event, stay);
  // A message has just said otherwise, and the link may not have caught up.
  if (mayLag && !hasHadItsSay) {
    if (isInRoom) noteEvent(draft, link, stay, event, false);
    return;
  }

  const hasMoved = before
    ? !hasSameDates(event, before) ||
      (!agrees && !mayLag && isLinkRight(draft, link, event, stay))
    : !agrees;
  if (before && before.pending !== event.pending) stay.pending = event.pending;
  if (!numberOf(stay) && (event.code || hasMoved || !before)) {
    stay.externalId = keyOf(event);
  }
  if (!before) sellAs(stay, link.roomId);
  const dates = hasMoved && datesFor(event, stay, draft.today);
  const isDone = !dates || changeDates(draft, stay, dates, { linkId: link.id });
  // Until the owner answers, keep the old dates, so that the next poll sees the change again.
  const remembered = isDone ? event : { ...event, ...datesOf(stay) };
  noteEvent(draft, link, stay, remembered, !before || (hasMoved && isDone));
  stay.onLink.wasChanged ||= hasMoved;
}

function askWhoIsComing(draft, link, event, stay, reason) {
  if (event.checkOut <= draft.today) return;
  const question = { reason, stays: [stay], report: reportOf(event) };
  const isOutdated = ({ report }) =>
    report && !hasSameDates(report, event) && report.checkIn >= draft.today;
  const answer = askOfLink(
    draft,
    link,
    "still_listed",
    stay.id,
    question,
    isOutdated,
  );
  if (answer?.action === "restore") {
    restore(draft, stay);
    Object.assign(stay, datesOf(event));
    followEvent(draft, link, event, stay);
  } else if (answer?.action === "new_guest") {
    const guest = addGuest(draft, link, event);
    restore(draft, guest);
    guest.note = undefined;
  }
}

function followListed(draft, link, event, stay) {
  if (hasVanished(stay)) {
    const { key, goneAt } = stay.onLink;
    const isSame =
      event.code ||
      key === keyOf(event) ||
      !isSomebody(stay) ||
      isSameGuest(stay.guestName, event.guestName) ||
      isWithin(LINK_LAG_MS, goneAt, link.polledAt);
    if (!isSame) return askWhoIsComing(draft, link, event, stay, "returned");
    noteReturn(draft, link, stay, goneAt);
  }
  if (isLive(stay)) return followEvent(draft, link, event, stay);
  if (isAdrift(draft, stay) && stay.soldRoomId === link.roomId) {
    noteEvent(draft, link, stay, event, true);
  } else if (stay.linkId === link.id) {
    // The event may have a new UID, and the next run must find the stay by it.
    Object.assign(stay.onLink, { key: keyOf(event), uid: event.uid });
  }
  if (!isWithin(LINK_LAG_MS, stay.updatedAt, link.polledAt)) {
    askWhoIsComing(draft, link, event, stay, "cancelled");
  }
}

function askWhichStay(draft, link, event, stays) {
  const content = { stays, report: reportOf(event) };
  // Its booking may be moving here from a link that has not caught up yet.
  const answer = stays.some((stay) => !isAdrift(draft, stay))
    ? askOfLink(draft, link, "closed_nights", keyOf(event), {
        ...content,
        reason: "two_links",
      })
    : askOfLink(
        draft,
        link,
        "ambiguous",
        event.code ?? datesKey(event),
        content,
      );
  const chosen = stays.find(({ id }) => id === answer?.reservationId);
  if (answer?.action === "join" && chosen) {
    followEvent(draft, link, event, chosen);
    link.listed.add(chosen);
  } else if (answer && answer.action !== "dismiss") {
    addGuest(draft, link, event);
  }
}

const isInSight = ({ today }, { checkIn, checkOut }) =>
  checkOut > today && checkIn < addDays(today, SIGHT_DAYS);

function nightsInSight(draft, events) {
  const last = addDays(draft.today, SIGHT_DAYS);
  const nights = new Set();
  for (const event of events) {
    if (!isInSight(draft, event)) continue;
    const checkOut = earlierOf(event.checkOut, last);
    for (const night of comingNights({ ...event, checkOut }, draft.today))
      nights.add(night);
  }
  return nights;
}

/** A channel echoes each night once, so a named event that overlaps another is no echo. */
function mayBeCopies(link, unmatched) {
  const copies = [];
  const uncoded = link.calendar.mayEcho
    ? unmatched.filter((it) => !it.code)
    : [];
  const isNamed = (event) => Boolean(event.guestName);
  for (const event of uncoded.sort((a, b) => isNamed(a) - isNamed(b))) {
    if (!isNamed(event) || !copies.some((it) => overlaps(it, event)))
      copies.push(event);
  }
  return new Set(copies);
}

/** An event that no stay has is a new guest, unless it is a copy of nights that are taken elsewhere. */
function explainUnmatched(draft, link, unmatched) {
  for (const night of nightsTakenFor(link, "closure"))
    link.nights.delete(night);
  if (link.isEmpty) return noteEmptyCalendar(link);
  const copies = mayBeCopies(
    link,
    unmatched.filter((it) => isInSight(draft, it)),
  );
  if (link.calendar.mayEcho) link.closed = nightsInSight(draft, link.events);
  forgetOpenNights(draft, link, nightsInSight(draft, copies), () => true);
  if (link.calendar.mayEcho) markCopies(draft, link, [...copies]);
  const isGuest = (event) =>
    !copies.has(event) ||
    [...nightsInSight(draft, [event])].some((night) => needsStay(link, night));
  const guests = unmatched.filter(isGuest);
  for (const event of guests) {
    const stay = addGuest(draft, link, event);
    // Its cancellation came first.
    if (stay.booking?.state === "cancelled") stay.status = "cancelled";
  }
  const wereMarked = guests.filter((event) => copies.has(event));
  for (const night of nightsInSight(draft, wereMarked))
    link.nights.delete(night);

  const blocked = unmarked(link, [...nightsInSight(draft, link.blocks)]);
  const isOwn = (night) => !isUnderExport(link, night);
  mark(link, blocked.filter(isOwn), "closure");
}

export function followEvents(draft, link) {
  const { stayOf, candidatesOf } = matchEvents(draft, link, link.events);
  Object.assign(link, { listed: new Set(), calledOff: new Set() });
  const unmatched = [];
  for (const event of link.events) {
    const stay = stayOf.get(event);
    if (event.cancelled) {
      if (stay) link.calledOff.add(stay);
    } else if (stay) {
      link.listed.add(stay);
      followListed(draft, link, event, stay);
    } else if (candidatesOf.has(event)) {
      askWhichStay(draft, link, event, candidatesOf.get(event));
    } else {
      unmatched.push(event);
    }
  }
  explainUnmatched(draft, link, unmatched);
  askAboutDoubts(draft, link);
}
