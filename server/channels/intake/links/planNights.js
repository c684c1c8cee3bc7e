// What a poll of a feed that lists closed nights means. Pure.
// Its UIDs change every midnight and touching stays merge, so only the set of nights counts.
import { addDays, earlierOf, nightsBetween } from "../../../../rules/dates.js";
import { hasSameDates, isLive, isWithin, LINK_LAG_MS } from "../stays.js";
import {
  canGoMissing,
  EMPTY_FEED_PATIENCE_MS,
  holdMassLoss,
} from "./absence.js";
import { adoptStays } from "./adoption.js";
import { readEchoes } from "./echoes.js";
import {
  asDates,
  comingNights,
  nightsOfRanges,
  nightsOfStays,
  rangesOf,
} from "./nightSets.js";
import { givenUpBy, planGivenUp, planOwnStay } from "./nightStays.js";
import { linkedStay } from "./plan.js";

const LONGEST_STAY_NIGHTS = 30;
const HORIZON_DAYS = 300;
const LONGEST_FOLLOWED_NIGHTS = 10 * 365;

export const stayFromNights = (link, dates) =>
  linkedStay(link, dates, { fromNights: true });

const isLong = ({ checkIn, checkOut }) =>
  nightsBetween(checkIn, checkOut) > LONGEST_STAY_NIGHTS;

/** Some closures run "for ever". */
const withinSight = (event) => ({
  ...event,
  checkOut: earlierOf(
    event.checkOut,
    addDays(event.checkIn, LONGEST_FOLLOWED_NIGHTS),
  ),
});

/** An empty calendar may be a blink, so the last real one is remembered for a while. */
function planEmptyCalendar(plan, poll, own, echoes) {
  const { memory, today, now } = poll;
  const lost = own.filter((stay) => canGoMissing(stay, today));
  const inDoubt = holdMassLoss(plan, lost, poll);
  const emptySince = memory.emptySince ?? now;
  const held = nightsOfStays(inDoubt, today);
  const gone = own.filter((it) => !isLive(it) || lost.includes(it));
  for (const stay of own.filter((it) => !isLive(it))) {
    planGivenUp(plan, stay, () => false, poll);
  }

  const reopened = nightsOfStays(gone, today);
  const isRemembered = (night) =>
    held.has(night) ||
    (isWithin(EMPTY_FEED_PATIENCE_MS, emptySince, now) &&
      !reopened.has(night) &&
      !echoes.known.get(night));
  const remembered = (ranges) =>
    rangesOf([...nightsOfRanges(ranges, today)].filter(isRemembered));
  const doubtful = remembered(memory.doubtful);
  askAboutDoubtful(plan, doubtful);
  plan.memory = {
    emptySince,
    closed: remembered(memory.closed),
    inShort: rangesOf(held),
    doubtful,
    echoes: echoes.toMemory([...echoes.known.keys()].filter(isRemembered)),
  };
}

function askAboutDoubtful(plan, ranges) {
  for (const range of ranges) {
    plan.ask("closed_nights", range.to, { report: asDates(range) });
  }
}

/** A booking that a message cancelled a moment ago, on a link that has only now caught up. */
const laggingCancellation = ({ stays, now }, dates) =>
  stays.find(
    (stay) =>
      !stay.mappingId &&
      !isLive(stay) &&
      !stay.intake.released &&
      hasSameDates(stay, dates) &&
      isWithin(LINK_LAG_MS, stay.updatedAt, now),
  );

/** Nights that may be a guest or a closure. The window of dates not yet on sale slides daily. */
function doubtfulNights(poll, isNew) {
  const { events, memory, closedBefore, today } = poll;
  const shortBefore = nightsOfRanges(memory.inShort, today);
  return events.flatMap((event) => {
    const nights = comingNights(event, today);
    if (!isLong(event)) {
      const wasOnlyInLong = (it) =>
        closedBefore.has(it) && !shortBefore.has(it);
      return event.checkIn > today ? nights.filter(wasOnlyInLong) : [];
    }
    const runsToHorizon = nightsBetween(today, event.checkOut) > HORIZON_DAYS;
    const end = runsToHorizon
      ? nights.findLastIndex((night) => closedBefore.has(night))
      : nights.length;
    return nights.slice(0, Math.max(end, 0)).filter(isNew);
  });
}

export function planNights(plan, given) {
  const { link, stays, calendar, memory, today } = given;
  const own = stays.filter((stay) => stay.mappingId === link.id);
  const echoes = readEchoes(memory, given);
  const events = given.events
    .filter((event) => !event.cancelled)
    .map(withinSight);
  // An event that could not be read may be any of the nights that seem to have reopened.
  const isUncertain = calendar.unreadable.length > 0;
  if (events.length === 0 && !isUncertain) {
    return planEmptyCalendar(plan, given, own, echoes);
  }

  const shortEvents = events.filter((event) => !isLong(event));
  const inShort = nightsOfStays(shortEvents, today);
  const closed = nightsOfStays(events, today);
  const closedBefore = nightsOfRanges(memory.closed, today);
  const poll = { ...given, events, closed, closedBefore, isUncertain };
  const live = own.filter(isLive);
  const held = nightsOfStays(live, today);
  const givenUp = new Set(own.flatMap((stay) => givenUpBy(stay, today)));
  const isNew = (night) =>
    !held.has(night) && (!closedBefore.has(night) || echoes.hasFaded(night));
  const isVacant = (night) =>
    inShort.has(night) &&
    !held.has(night) &&
    (isNew(night) || givenUp.has(night));
  const { adopted, undecided } = adoptStays(plan, poll, live, isVacant);
  for (const night of nightsOfStays(adopted, today)) held.add(night);
  const taken = nightsOfStays([
    ...live.filter((it) => !it.intake.fromNights),
    ...adopted,
  ]);
  for (const stay of live) planOwnStay(plan, stay, { ...poll, taken });

  const echoed = [...closed].filter(
    (night) =>
      !held.has(night) &&
      (echoes.known.has(night) || isNew(night)) &&
      echoes.explains(night),
  );
  const explained = new Set([...undecided, ...echoed]);
  const isUnexplained = (night) => !held.has(night) && !explained.has(night);
  for (const event of shortEvents) {
    const fresh = comingNights(event, today).filter(
      (it) => isNew(it) && isUnexplained(it),
    );
    for (const range of rangesOf(fresh)) {
      const cancelled = laggingCancellation(poll, asDates(range));
      if (cancelled) plan.update(cancelled, { mappingId: link.id });
      else plan.create(stayFromNights(link, asDates(range)));
    }
    for (const night of fresh) held.add(night);
  }

  for (const stay of own.filter((it) => !isLive(it) || it.intake.vacated)) {
    const isStillClosed = (night) => inShort.has(night) && isUnexplained(night);
    if (!isUncertain) planGivenUp(plan, stay, isStillClosed, poll);
  }

  const booked = nightsOfStays(
    stays.filter((it) => !it.mappingId && isLive(it)),
    today,
  );
  const doubtful = rangesOf(
    new Set(
      [
        ...nightsOfRanges(memory.doubtful, today),
        ...doubtfulNights(poll, isNew),
      ].filter(
        (night) =>
          closed.has(night) && isUnexplained(night) && !booked.has(night),
      ),
    ),
  );
  askAboutDoubtful(plan, doubtful);

  const settled = [...closed, ...(isUncertain ? closedBefore : [])].filter(
    (night) => !undecided.has(night),
  );
  plan.memory = {
    closed: rangesOf(new Set(settled)),
    inShort: rangesOf(inShort),
    doubtful,
    echoes: echoes.toMemory(echoed),
  };
}
