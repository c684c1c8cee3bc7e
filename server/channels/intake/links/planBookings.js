// What a poll of a feed that lists bookings means. Pure.
import { earlierOf, laterOf } from "../../../../rules/dates.js";
import { detailsFrom } from "../reports/merge.js";
import { tidyReport } from "../reports/tidy.js";
import {
  hasBegun,
  hasOwnId,
  hasSameDates,
  isLive,
  isWithin,
  LINK_LAG_MS,
  soldAs,
} from "../stays.js";
import {
  canGoMissing,
  holdMassLoss,
  markListed,
  settleDropped,
} from "./absence.js";
import { readEchoes } from "./echoes.js";
import { keyOf, matchEvents } from "./matchEvents.js";
import { asDates, comingNights, nightsOfStays, rangesOf } from "./nightSets.js";
import { linkedStay } from "./plan.js";

const FEWEST_IN_A_MASS_LOSS = 3;

/** The event as a stay remembers it. */
export const listingOf = (event) => ({
  key: keyOf(event),
  uid: event.uid ?? null,
  isCode: Boolean(event.code),
  checkIn: event.checkIn,
  checkOut: event.checkOut,
  pending: Boolean(event.pending),
});

const guestOf = (event, stay) =>
  detailsFrom(tidyReport(event), stay, { isFresh: false });

export const stayFromEvent = (link, event, now, fields) =>
  linkedStay(
    link,
    {
      externalId: event.code ?? event.uid,
      checkIn: event.checkIn,
      checkOut: event.checkOut,
      pending: Boolean(event.pending),
      ...guestOf(event, null),
      ...fields,
    },
    { listed: listingOf(event), listedAt: now, idIsUid: !event.code },
  );

/** The event's dates, except that nights which have passed stay as they were. */
function datesFor(event, stay, today) {
  const { checkIn, checkOut } = event;
  const isPostponed = checkIn > today && stay.status === "confirmed";
  if (!isLive(stay) || !hasBegun(stay, today) || isPostponed) {
    return { checkIn, checkOut };
  }
  const passedUntil = earlierOf(today, stay.checkOut);
  const end = checkOut < today ? passedUntil : laterOf(checkOut, passedUntil);
  return end > stay.checkIn ? { checkIn: stay.checkIn, checkOut: end } : {};
}

/** A message moved the stay, and the link has had time to agree but does not. */
function askAboutUnheldNights(plan, event, stay, today) {
  if (hasSameDates(event, stay)) return;
  const held = nightsOfStays([stay], today);
  const [range] = rangesOf(
    comingNights(event, today).filter((it) => !held.has(it)),
  );
  if (!range) return;
  plan.ask("closed_nights", [stay.id, range.to], {
    stays: [stay],
    report: asDates(range),
    event,
  });
}

function followEvent(plan, event, stay, { link, today, now }) {
  const { listed, heardAt } = stay.intake;
  const isNewToLink = !listed || stay.mappingId !== link.id;
  const agrees = hasSameDates(event, stay) && stay.soldRoomId === link.roomId;
  // A message has just said otherwise, and the link may not have caught up.
  if (isNewToLink && !agrees && isWithin(LINK_LAG_MS, heardAt, now)) return;

  const listing = listingOf(event);
  plan.update(stay, { ...guestOf(event, stay), facts: { listed: listing } });
  if (isNewToLink) {
    plan.update(stay, { mappingId: link.id, ...soldAs(stay, link.roomId) });
  }
  const hasMoved = isNewToLink ? !agrees : !hasSameDates(event, listed);
  if (hasMoved) {
    const facts = { listedAt: now, wasChanged: true };
    plan.update(stay, { ...datesFor(event, stay, today), facts });
  }
  if (!hasMoved && !isWithin(LINK_LAG_MS, heardAt, now)) {
    askAboutUnheldNights(plan, event, stay, today);
  }
  if (!hasOwnId(stay) && (event.code || hasMoved)) {
    const externalId = event.code ?? event.uid;
    plan.update(stay, { externalId, facts: { idIsUid: !event.code } });
  }
  if (listed && listed.pending !== listing.pending) {
    plan.update(stay, { pending: listing.pending });
  }
  if (isNewToLink || stay.intake.emptied || listed.isAbsent)
    markListed(plan, stay);
}

function planListed(plan, event, stay, poll) {
  const { link, today, now } = poll;
  if (stay.intake.vanished) {
    const facts = { vanished: null };
    plan.update(stay, { status: "confirmed", facts, note: "returned" });
  } else if (!isLive(stay)) {
    if (event.checkOut > today && !isWithin(LINK_LAG_MS, stay.updatedAt, now)) {
      const report = tidyReport({ ...event, externalId: event.code });
      plan.ask("still_listed", stay.id, { stays: [stay], report, event });
    }
    if (!stay.mappingId && stay.soldRoomId === link.roomId) {
      plan.update(stay, {
        mappingId: link.id,
        facts: { listed: listingOf(event) },
      });
    }
    return;
  }
  followEvent(plan, event, stay, poll);
}

function planUnlisted(plan, poll, listed, listedCount) {
  const { link, stays, calendar, movedAway, today } = poll;
  const unreadableUids = new Set(calendar.unreadable.map(({ uid }) => uid));
  const own = stays.filter(
    (stay) => stay.mappingId === link.id && canGoMissing(stay, today),
  );
  const lost = own.filter(
    (stay) =>
      !listed.has(stay) &&
      !unreadableUids.has(stay.intake.listed?.uid) &&
      !movedAway.has(stay.id),
  );
  for (const stay of lost) {
    plan.update(stay, {
      facts: { listed: { ...stay.intake.listed, isAbsent: true } },
    });
  }

  const isFuture = (stay) => stay.checkIn >= today;
  const wasEmptied = (stay) => stay.intake.emptied;
  const anyReturned = [...listed].some(wasEmptied);
  const suspect = anyReturned ? lost.filter((it) => !wasEmptied(it)) : lost;
  const lostFuture = suspect.filter(isFuture).length;
  const isMassLoss =
    listedCount === 0 ||
    suspect.filter(wasEmptied).length >= FEWEST_IN_A_MASS_LOSS ||
    (lostFuture >= FEWEST_IN_A_MASS_LOSS &&
      lostFuture * 2 > own.filter(isFuture).length);
  if (isMassLoss) holdMassLoss(plan, suspect, poll);
  for (const stay of lost) {
    if (!isMassLoss || !suspect.includes(stay))
      settleDropped(plan, stay, today);
  }
}

export function planBookings(plan, poll) {
  const { link, events, calendar, memory, cancelledEarly, today, now } = poll;
  const { matches, doubts, elsewhere } = matchEvents(poll);
  const echoes = readEchoes(memory, poll);
  const echoed = [];
  let listedCount = 0;

  for (const event of events) {
    const stay = matches.get(event);
    const nights = calendar.mayEcho && !stay ? comingNights(event, today) : [];
    if (event.cancelled) {
      if (stay?.mappingId === link.id && canGoMissing(stay, today)) {
        settleDropped(plan, stay, today);
        plan.update(stay, {
          facts: { listed: { ...listingOf(event), isAbsent: true } },
        });
      }
    } else if (stay) {
      planListed(plan, event, stay, poll);
    } else if (doubts.has(event)) {
      const report = { ...tidyReport(event), kind: "booked" };
      plan.ask("ambiguous", keyOf(event), {
        stays: doubts.get(event),
        report,
        event,
      });
    } else if (
      !event.code &&
      nights.length > 0 &&
      nights.every(echoes.explains)
    ) {
      echoed.push(...nights);
      continue;
    } else if (!elsewhere.has(event)) {
      const status = cancelledEarly.has(event.code) ? "cancelled" : undefined;
      plan.create(stayFromEvent(link, event, now, { status }));
    }
    listedCount++;
  }

  const hasNamelessFault = calendar.unreadable.some(({ uid }) => !uid);
  if (!hasNamelessFault) {
    planUnlisted(plan, poll, new Set(matches.values()), listedCount);
  }
  plan.memory = { echoes: echoes.toMemory(echoed) };
}
