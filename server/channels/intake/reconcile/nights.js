// A link that lists closed nights: which of them are new guests.
// Its UIDs change every midnight and touching stays merge, so only the set of nights counts.
import {
  addDays,
  earlierOf,
  laterOf,
  nightsBetween,
  nightsOf,
  runsOf,
} from "../../../../rules/dates.js";
import { noteReturn } from "./absence.js";
import {
  askAboutDoubts,
  forgetOpenNights,
  isFresh,
  LONGEST_GUEST_RUN,
  mark,
  markCopies,
  markDoubt,
  needsStay,
  nightsTakenFor,
  noteEmptyCalendar,
  SIGHT_DAYS,
} from "./closedNights.js";
import { addStay } from "./draft.js";
import { RETURN_MS } from "./match.js";
import { placeFrom, UNPLACED } from "./places.js";
import { absorb } from "./regroup.js";
import {
  asDates,
  claimsItsNights,
  comingNights,
  hasNight,
  hasSameDates,
  hasVanished,
  isExpected,
  isFromNights,
  isLive,
  isPlaceholder,
  isSomebody,
  isWithin,
  LINK_LAG_MS,
  putOnLink,
  workOn,
} from "./stays.js";

// An event that runs further out than this is the dates that are not yet on sale.
const HORIZON_DAYS = 300;
const EVENING_HOUR = 17;

export const staysOn = (draft, link) =>
  draft.stays.filter(({ linkId }) => linkId === link.id);

const nightsOfAll = (events, today) =>
  new Set(events.flatMap((event) => comingNights(event, today)));

/** Merges long events that overlap, and cuts them at SIGHT_DAYS, since some run "for ever". */
function mergedLong(events, today) {
  const end = addDays(today, SIGHT_DAYS + LONGEST_GUEST_RUN);
  const merged = [];
  for (const it of events.toSorted((a, b) =>
    a.checkIn < b.checkIn ? -1 : 1,
  )) {
    const last = merged.at(-1);
    const checkOut = earlierOf(it.checkOut, end);
    if (last?.checkOut > it.checkIn)
      last.checkOut = laterOf(last.checkOut, checkOut);
    else merged.push({ checkIn: it.checkIn, checkOut });
  }
  return merged;
}

/** Sorts the link's events, and brings its marks up to what it lists and to its stays. */
export function readClosedNights(draft, link) {
  const { today } = draft;
  const last = addDays(today, SIGHT_DAYS);
  const inSight = link.events.filter(
    (it) => !it.cancelled && it.checkOut > today && it.checkIn <= last,
  );
  const isLong = (it) =>
    nightsBetween(it.checkIn, it.checkOut) > LONGEST_GUEST_RUN;
  link.short = inSight.filter((event) => !isLong(event));
  link.long = mergedLong(inSight.filter(isLong), today);
  const inShort = nightsOfAll(link.short, today);
  link.closed = new Set([...inShort, ...nightsOfAll(link.long, today)]);

  const own = staysOn(draft, link);
  // If the future stays went too, the link may be briefly empty, so infer nothing about guests who have left.
  const hasJustGone = ({ checkIn }) =>
    checkIn > today && link.nights.has(checkIn) && !link.closed.has(checkIn);
  const mayBlink =
    link.isEmpty ||
    (link.short.length === 0 && own.filter(isExpected).some(hasJustGone));
  for (const stay of mayBlink ? [] : own) {
    const hasEnded = isLive(stay) && !isExpected(stay);
    if (
      hasEnded &&
      comingNights(stay, today).some((it) => !link.closed.has(it))
    ) {
      stay.onLink.goneAt ??= link.polledAt;
    }
  }
  const held = nightsOfAll(own.filter(claimsItsNights), today);
  for (const night of nightsTakenFor(link, "guest")) {
    if (held.has(night) || needsStay(link, night)) continue;
    const stay = own.findLast(
      (it) =>
        hasNight(it, night) && !isLive(it) && !it.ownBlock && !hasVanished(it),
    );
    const since = stay?.onLink.goneAt ?? stay?.updatedAt ?? draft.now;
    mark(link, [night], "given_up", { stayId: stay?.id ?? null, since });
  }
  if (link.isEmpty) noteEmptyCalendar(link);
  else forgetOpenNights(draft, link, link.closed, (it) => inShort.has(it));
  link.markedBefore = new Set(link.nights.keys());
}

/** The vanished stays whose nights have all just closed again, latest first and none twice. */
function returningStays(draft, link) {
  const taken = new Set();
  return staysOn(draft, link)
    .filter(hasVanished)
    .filter(({ onLink }) => isWithin(RETURN_MS, onLink.goneAt, link.polledAt))
    .sort((a, b) => b.onLink.goneAt.localeCompare(a.onLink.goneAt))
    .filter((stay) => {
      const nights = comingNights(stay, draft.today);
      const isFree = (night) => isFresh(link, night) && !taken.has(night);
      if (nights.length === 0 || !nights.every(isFree)) return false;
      for (const night of nights) taken.add(night);
      return true;
    });
}

function reviveReturned(draft, link) {
  const returning = returningStays(draft, link);
  const theirs = nightsOfAll(returning, draft.today);
  // More nights closed than the vanished stay had, so it is probably a new guest. Revive only a record that is worth keeping.
  const isInLongerRun = (stay) =>
    !link.short.some((event) => hasSameDates(event, stay)) &&
    [addDays(stay.checkIn, -1), stay.checkOut].some(
      (night) => isFresh(link, night) && !theirs.has(night),
    );
  const isBrief = ({ onLink }) =>
    isWithin(LINK_LAG_MS, onLink.goneAt, link.polledAt);
  const isWorthIt = (stay) =>
    isBrief(stay) || stay.booking || workOn(stay) > 0 || !isInLongerRun(stay);
  for (const stay of returning.filter(isWorthIt)) {
    const nights = comingNights(stay, draft.today);
    if (isSomebody(stay) && !isBrief(stay)) {
      markDoubt(link, nights, "returned", stay.id);
    } else {
      noteReturn(draft, link, stay, stay.onLink.goneAt);
      mark(link, nights, "guest");
    }
  }
}

/** A stay that the link shortened or split gets its nights back if they all close again. */
function restoreShortened(draft, link) {
  for (const stay of staysOn(draft, link)) {
    const { onLink } = stay;
    const { shortenedAt } = onLink ?? {};
    const waitMs = isSomebody(stay) ? LINK_LAG_MS : RETURN_MS;
    if (!isLive(stay) || !isFromNights(stay)) continue;
    if (!isWithin(waitMs, shortenedAt, link.polledAt)) continue;
    const isItsPiece = (it) =>
      it !== stay &&
      isPlaceholder(it) &&
      it.createdAt === shortenedAt &&
      it.claim === stay.claim &&
      workOn({ ...it, ...UNPLACED, roomId: it.soldRoomId }) === 0;
    const pieces = staysOn(draft, link).filter(isItsPiece);
    const isLost = (night) =>
      ![stay, ...pieces].some((it) => hasNight(it, night));
    const lost = comingNights(onLink, draft.today).filter(isLost);
    if (lost.length === 0 || !lost.every((it) => isFresh(link, it))) continue;
    noteReturn(draft, link, stay, shortenedAt);
    onLink.shortenedAt = null;
    const held = [{ ...stay }, ...pieces];
    stay.checkIn = earlierOf(stay.checkIn, lost[0]);
    stay.checkOut = [onLink, ...pieces]
      .map((it) => it.checkOut)
      .reduce(laterOf, stay.checkOut);
    for (const piece of pieces)
      absorb(draft, stay, piece, { note: { code: "joined" }, isQuiet: true });
    Object.assign(stay, placeFrom(held, stay));
    mark(link, lost, "guest");
  }
}

/** A booking that a message cancelled a moment ago, on a link that has only now caught up. */
const laggingCancellation = (draft, link, dates) =>
  draft.stays.find(
    (stay) =>
      stay.booking &&
      !stay.linkId &&
      !isLive(stay) &&
      stay.soldRoomId === link.roomId &&
      hasSameDates(stay, dates) &&
      isWithin(LINK_LAG_MS, stay.updatedAt, link.polledAt),
  );

function explainRun(draft, link, range) {
  const nights = nightsOf(range.from, range.to);
  const isUnasked = isFresh(link, range.from);
  const isEveningClose =
    link.calendar.closesEvenings &&
    draft.hour >= EVENING_HOUR &&
    range.to === addDays(draft.today, 1);
  const cancelled =
    isUnasked && laggingCancellation(draft, link, asDates(range));
  if (isUnasked && isEveningClose) {
    if (draft.channel.closesEvenings) mark(link, nights, "closure");
    else markDoubt(link, nights, "evening");
  } else if (cancelled) {
    putOnLink(cancelled, link.id);
    const { id: stayId, updatedAt: since } = cancelled;
    mark(link, nights, "given_up", { stayId, since });
  } else {
    const stay = addStay(draft, { roomId: link.roomId, ...asDates(range) });
    stay.isQuiet = !isUnasked;
    putOnLink(stay, link.id);
    mark(link, nights, "guest");
  }
}

function explainShortEvent(draft, link, event) {
  const nights = comingNights(event, draft.today);
  // A long closure gets shorter each midnight. What is left of it is still a closure, not a guest.
  if (event.checkIn > draft.today || link.reopened.has(event.checkOut)) {
    const isClosure = (night) => {
      const { takenFor, reason } = link.nights.get(night) ?? {};
      return takenFor === "closure" || reason === "long";
    };
    markDoubt(link, nights.filter(isClosure), "under_closure");
  }
  for (const range of runsOf(nights.filter((it) => isFresh(link, it)))) {
    explainRun(draft, link, range);
  }
}

/** A long event makes no stay. The dates not yet on sale slide daily, so there only growth at the start is asked about. */
function explainLongEvent(draft, link, event) {
  const nights = comingNights(event, draft.today);
  const fresh = nights.filter((night) => isFresh(link, night));
  mark(link, fresh, "closure");
  const isHorizon = nightsBetween(draft.today, event.checkOut) > HORIZON_DAYS;
  const end = isHorizon
    ? nights.findLast((night) => link.markedBefore.has(night))
    : event.checkOut;
  for (const { from, to } of runsOf(fresh.filter((night) => night < end))) {
    const isLong = nightsBetween(from, to) > LONGEST_GUEST_RUN;
    markDoubt(link, nightsOf(from, to), isLong ? "long" : "beside_closure");
  }
}

/** Gives every closed night a mark, and new guests their stays. Call it once reported stays have their links. */
export function explainClosedNights(draft, link) {
  const { closed } = link;
  const held = nightsOfAll(
    staysOn(draft, link).filter(claimsItsNights),
    draft.today,
  );
  const isListed = (night) => closed.has(night) || link.nights.has(night);
  mark(link, [...held].filter(isListed), "guest");
  if (!link.isEmpty) {
    markCopies(draft, link, [...link.short, ...link.long]);
    reviveReturned(draft, link);
    restoreShortened(draft, link);
    for (const event of link.short) explainShortEvent(draft, link, event);
    for (const event of link.long) explainLongEvent(draft, link, event);
  }
  const answered = nightsTakenFor(link, "guest").filter((it) =>
    needsStay(link, it),
  );
  for (const range of runsOf(answered)) explainRun(draft, link, range);
  askAboutDoubts(draft, link);
}
