// What a link's closed nights are taken for. `link.nights` has a mark for each: `{ takenFor, reason, stayId, since }`.
//   guest      a stay has it
//   echo       our export coming back, or with the reason "other_link", another link's stay
//   own_block  the owner says that no guest has it
//   by_hand    the owner closed it there because it is taken here; "awaited" until the link lists it
//   closure    the channel's own block, or dates not yet on sale
//   given_up   its stay was cancelled or moved, and the link should reopen it soon
//   doubt      the owner is asked, for `reason`
import {
  addDays,
  MINUTE_MS,
  nightsOf,
  runsOf,
} from "../../../../rules/dates.js";
import { fingerprint } from "../report.js";
import { ask, restore } from "./draft.js";
import {
  CATCH_UP_MS,
  isEchoing,
  isExported,
  learnFromUnlistedRanges,
  learnWhetherItEchoes,
  lingeringNights,
  nightsInWholeRanges,
} from "./echoes.js";
import {
  asDates,
  comingNights,
  hasNight,
  hasSameDates,
  isWithin,
  LINK_LAG_MS,
} from "./stays.js";

/** Closed nights further out than this make no stay and no question. */
export const SIGHT_DAYS = 400;
/** A longer run of closed nights is more likely a closure than a guest. */
export const LONGEST_GUEST_RUN = 30;
const BLINK_MS = 30 * MINUTE_MS;

export function mark(link, nights, takenFor, more) {
  const value = { takenFor, reason: null, stayId: null, since: null, ...more };
  for (const night of nights) link.nights.set(night, value);
}

export const markDoubt = (link, nights, reason, stayId = null) =>
  mark(link, nights, "doubt", { reason, stayId });

export const nightsTakenFor = (link, takenFor) =>
  [...link.nights].flatMap(([night, it]) =>
    it.takenFor === takenFor ? night : [],
  );

/** It is closed, and nothing says yet what for. */
export const isFresh = (link, night) =>
  link.closed.has(night) &&
  !link.nights.has(night) &&
  !link.undecided.has(night);

export const unmarked = (link, nights) =>
  nights.filter((night) => !link.nights.has(night));

/** A link that is no longer read asks only about the stays that it left missing. */
export function askOfLink(draft, link, kind, about, content, isOutdated) {
  if (!link.isFollowed && kind !== "missing") return undefined;
  const { id: linkId, roomId } = link;
  const { stays = [], holds = true, ...more } = content;
  const { checkIn: from, checkOut: to } = content.report ?? {};
  const stayIds = stays.map(({ id }) => id);
  const doubts =
    from && to > from ? [{ roomId, from, to, holds, heldBy: stayIds }] : [];
  const id = fingerprint(linkId, kind, about);
  const question = { id, kind, linkId, roomId, stayIds, doubts, ...more };
  return ask(draft, question, isOutdated);
}

/** The calendar may be empty only briefly, so only the nights that were expected to reopen are forgotten. */
export function noteEmptyCalendar(link) {
  link.emptiedAt ??= link.polledAt;
  for (const [night, { takenFor, reason }] of link.nights) {
    const wasToReopen = ["lingering", "evening", "cancelled"].includes(reason);
    if (takenFor === "given_up" || wasToReopen) link.nights.delete(night);
  }
}

/** If an own block's range has changed, a guest may have booked there, so its nights are asked about. */
function reviewOwnBlocks(link, closed, wasBlocked, isInShortEvent) {
  const { emptiedAt, polledAt } = link;
  // If the block was all that the link listed, a calendar that stayed empty may mean that the block ended.
  const mayHaveEnded =
    emptiedAt &&
    !isWithin(BLINK_MS, emptiedAt, polledAt) &&
    [...link.nights.values()].every(({ takenFor }) => takenFor === "own_block");
  for (const { from, to } of runsOf(wasBlocked)) {
    const nights = nightsOf(from, to);
    const left = nights.filter((night) => closed.has(night));
    const hasGrown =
      emptiedAt && [addDays(from, -1), to].some((it) => isFresh(link, it));
    if (left.length < nights.length || hasGrown || mayHaveEnded) {
      markDoubt(link, left.filter(isInShortEvent), "block_changed");
    }
  }
}

/** Marks the nights that the owner closed or reopened on the channel. Those that the link listed before keep their marks. */
export function markSetByHand(link, closed, reopened, since) {
  mark(link, unmarked(link, closed), "by_hand", { reason: "awaited", since });
  for (const night of reopened) {
    if (link.nights.get(night)?.takenFor !== "by_hand") continue;
    mark(link, [night], "given_up", { since });
  }
}

const isAwaited = (link, { reason, since }) =>
  reason === "awaited" && isWithin(CATCH_UP_MS, since, link.polledAt);

/** Forgets the nights that have passed or reopened, and keeps the marks of the latter in `link.reopened`. */
export function forgetOpenNights(draft, link, closed, isInShortEvent) {
  const { reopened } = link;
  for (const [night, it] of link.nights) {
    if (night < draft.today) link.nights.delete(night);
    else if (closed.has(night)) {
      if (it.reason === "awaited") mark(link, [night], "by_hand");
    } else if (!link.isUncertain && !isAwaited(link, it)) {
      reopened.set(night, it);
    }
  }
  if (!link.isUncertain) {
    const wasBlocked = nightsTakenFor(link, "own_block");
    reviewOwnBlocks(link, closed, wasBlocked, isInShortEvent);
  }
  for (const night of reopened.keys()) link.nights.delete(night);
  link.emptiedAt = null;
}

/**
 * At a link's first poll, an exact copy of another channel's stay suggests that the two read each
 * other. In a room of one unit, a copy from the same channel suggests a second address of one listing.
 */
function markCopiesOfOtherLinks(draft, link, events) {
  const isOtherChannel = (stay) => stay.channelId !== link.channelId;
  const others = draft.otherLinksStays.filter(
    (stay) =>
      stay.soldRoomId === link.roomId &&
      stay.linkId !== link.id &&
      (isOtherChannel(stay) || link.units === 1),
  );
  for (const event of link.isFirstPoll ? events : []) {
    const original = others.find((stay) => hasSameDates(stay, event));
    if (!original) continue;
    const nights = unmarked(link, comingNights(event, draft.today));
    const reason = isOtherChannel(original) ? "other_channel" : "two_links";
    markDoubt(link, nights, reason, original.id);
  }
  for (const night of nightsTakenFor(link, "echo")) {
    const isCopy = link.nights.get(night).reason === "other_link";
    if (isCopy && !others.some((stay) => hasNight(stay, night))) {
      mark(link, [night], "given_up", { since: link.polledAt });
    }
  }
}

/**
 * Marks the nights of `events`, which no stay explains, that only repeat our export or another
 * link. `link.closed` is all the nights that it lists, and `link.reopened` those that it just dropped.
 */
export function markCopies(draft, link, events) {
  const { closed, reopened } = link;
  markCopiesOfOtherLinks(draft, link, events);
  if (!link.calendar.mayEcho) return;
  learnFromUnlistedRanges(draft, link, closed);
  const hasChanged = (night) => reopened.has(night) || isFresh(link, night);
  markDoubt(link, lingeringNights(link, hasChanged), "lingering");

  const { echoes } = draft.channel;
  const inWholeRange = nightsInWholeRanges(link, closed);
  const listed = new Set(events.flatMap((it) => comingNights(it, draft.today)));
  for (const night of inWholeRange) {
    if (!listed.has(night)) continue;
    const { takenFor, reason } = link.nights.get(night) ?? {};
    const isSure = echoes && !link.exported.get(night).isBlind;
    if (takenFor === "echo" && !reason && echoes === false) {
      markDoubt(link, [night], "copy");
    } else if (!takenFor && echoes !== false && !isSure) {
      markDoubt(link, [night], "copy");
    } else if (
      isSure &&
      (!takenFor || takenFor === "given_up" || reason === "copy")
    ) {
      mark(link, [night], "echo");
    }
  }
}

/** The owner says that no guest has these nights. */
export const markOwnBlock = (link, nights, since, stayId = null) =>
  mark(link, nights, "own_block", { since, stayId });

function takeDismissal(draft, link, nights, reason, answer) {
  if (reason === "other_channel" || reason === "two_links") {
    return mark(link, nights, "echo", { reason: "other_link" });
  }
  if (reason === "evening") {
    if (answer.everyEvening) draft.channel.closesEvenings = true;
    return mark(link, nights, "closure");
  }
  if (reason === "copy") learnWhetherItEchoes(draft, true);
  markOwnBlock(link, nights, draft.now);
  if (!isEchoing(draft, link)) return;
  const exported = nights.filter((night) => isExported(link, night));
  mark(link, exported, "echo");
}

/** The runs of nights in doubt, each with what its question is about. */
function doubtsOn(draft, link) {
  const areAlike = (...nights) => {
    const [a, b] = nights.map((night) => link.nights.get(night));
    return a.reason === b.reason && a.stayId === b.stayId;
  };
  return runsOf(nightsTakenFor(link, "doubt"), areAlike).map((range) => {
    const { reason, stayId } = link.nights.get(range.from);
    const stay = draft.stays.find(({ id }) => id === stayId);
    const [kind, about] =
      stay && ["cancelled", "returned"].includes(reason)
        ? ["still_listed", [stayId, range.to]]
        : ["closed_nights", range.to];
    return { range, reason, stayId, stay, kind, about };
  });
}

/** Nights that the owner says a guest has. They get a stay if they have none. */
export const markAnsweredGuest = (link, nights) =>
  mark(link, nights, "guest", { reason: "answered" });

export const needsStay = (link, night) =>
  !link.nights.has(night) || link.nights.get(night).reason === "answered";

export function takeAnswers(draft, link) {
  const doubts = doubtsOn(draft, link);
  for (const { range, reason, stay, kind, about } of doubts) {
    const id = fingerprint(link.id, kind, about);
    const answer = draft.answers.get(id);
    if (!answer) continue;
    draft.answers.delete(id);
    const nights = nightsOf(range.from, range.to);
    if (answer.action === "restore") restore(draft, stay);
    else if (kind === "still_listed") stay.onLink.absence = null;
    if (answer.action === "dismiss") {
      takeDismissal(draft, link, nights, reason, answer);
      continue;
    }
    markAnsweredGuest(link, nights);
    // One guest among several matches does not show that the others are guests too.
    const copies = doubts.filter((it) => it.reason === "copy");
    if (reason === "copy" && copies.length === 1) {
      learnWhetherItEchoes(draft, false);
    }
  }
}

export function askAboutDoubts(draft, link) {
  for (const { from, to } of runsOf(nightsTakenFor(link, "given_up"))) {
    // Nights that were given up and stay closed may be a new guest's. Ask at once if the link has reopened those beside them.
    const stay = draft.stays.find(
      ({ id }) => id === link.nights.get(from).stayId,
    );
    const hasReopened = (night) =>
      link.reopened.get(night)?.takenFor === "given_up" ||
      (stay?.onLink?.goneAt &&
        night >= draft.today &&
        hasNight(stay, night) &&
        !link.closed.has(night));
    const hasCaughtUp = [addDays(from, -1), to].some(hasReopened);
    for (const night of nightsOf(from, to)) {
      const { since, stayId } = link.nights.get(night);
      if (!hasCaughtUp && isWithin(LINK_LAG_MS, since, link.polledAt)) continue;
      markDoubt(link, [night], stayId ? "cancelled" : "vacated", stayId);
    }
  }
  for (const { range, reason, stayId, kind, about } of doubtsOn(draft, link)) {
    askOfLink(draft, link, kind, about, {
      reason,
      stays: stayId ? [{ id: stayId }] : [],
      report: asDates(range),
      holds: reason !== "long",
    });
  }
}
