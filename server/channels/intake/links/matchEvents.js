// Pairs a booking feed's events with stays, one to one. Pure.
import { areDifferentGuests } from "../guests.js";
import {
  hasArrived,
  hasOwnId,
  hasSameDates,
  isLive,
  overlaps,
} from "../stays.js";

const datesKey = ({ checkIn, checkOut }) => `${checkIn}/${checkOut}`;

export const keyOf = (event) => event.code ?? event.uid ?? datesKey(event);

const listedKey = (stay) => stay.intake.listed?.key ?? stay.externalId;

function groupBy(items, keyFor) {
  const groups = new Map();
  for (const item of items) {
    const key = keyFor(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

const mayBeOneGuest = (event, stay) =>
  !stay.lockedFields.includes("guestName") ||
  !areDifferentGuests(stay.guestName, event.guestName);

/**
 * `keysByLink` has the keys that each of the channel's links listed in this round.
 * Returns `matches` (event to stay), `doubts` (event to candidates) and `elsewhere`
 * (events whose stay another link of the same room holds).
 */
export function matchEvents({ link, events, stays, keysByLink, today }) {
  const matches = new Map();
  const doubts = new Map();
  const elsewhere = new Set();
  const taken = new Set();
  const open = () =>
    events.filter((it) => !matches.has(it) && !elsewhere.has(it));
  const free = (some = []) => some.filter((stay) => !taken.has(stay));
  const pair = (event, stay) => {
    if (!stay) return;
    matches.set(event, stay);
    taken.add(stay);
  };
  const isOwn = (stay) => stay.mappingId === link.id;
  const isStillListedByItsLink = (stay) =>
    keysByLink.get(stay.mappingId)?.has(listedKey(stay));

  /** Some sites number each listing's events from 1, or use a UID again. */
  function isSameBooking(event, stay) {
    if (event.code) {
      if (hasArrived(stay) && !overlaps(event, stay)) return false;
      return isOwn(stay) || !isStillListedByItsLink(stay);
    }
    if (isOwn(stay)) return stay.checkIn >= today || overlaps(event, stay);
    if (!stay.mappingId)
      return stay.soldRoomId === link.roomId && overlaps(event, stay);
    return (
      keysByLink.has(stay.mappingId) &&
      !isStillListedByItsLink(stay) &&
      overlaps(event, stay)
    );
  }

  const rank = (stay) =>
    4 * isLive(stay) + 2 * isOwn(stay) + (stay.soldRoomId === link.roomId);
  const ranked = [...stays].sort((a, b) => rank(b) - rank(a));
  const byKey = groupBy(ranked, listedKey);
  const byNumber = groupBy(ranked.filter(hasOwnId), (stay) => stay.externalId);
  const withKey = (event) =>
    free(byKey.get(keyOf(event)) ?? byNumber.get(event.code));

  const isAsListed = (event, stay) =>
    isOwn(stay) && hasSameDates(event, stay.intake.listed ?? stay);
  for (const event of events) {
    pair(
      event,
      withKey(event).find((stay) => isAsListed(event, stay)),
    );
  }
  for (const event of open()) {
    const others = withKey(event);
    pair(
      event,
      others.find((stay) => isSameBooking(event, stay)),
    );
    const isHeld = (stay) => !isOwn(stay) && stay.soldRoomId === link.roomId;
    if (!matches.has(event) && event.code && others.some(isHeld)) {
      elsewhere.add(event);
    }
  }

  // A UID that went, and one that came on its nights, are one stay.
  const unnamed = () => open().filter((it) => !it.code && !it.cancelled);
  const gone = free(stays).filter(
    (stay) => isOwn(stay) && isLive(stay) && !stay.intake.listed?.isCode,
  );
  const goneByDates = groupBy(gone, datesKey);
  for (const event of unnamed()) {
    const same = free(goneByDates.get(datesKey(event)));
    pair(
      event,
      same.find((stay) => mayBeOneGuest(event, stay)),
    );
  }
  for (const stay of free(gone)) {
    const fits = (event, it) => overlaps(event, it) && mayBeOneGuest(event, it);
    const [event, another] = unnamed().filter((it) => fits(it, stay));
    const isOnlyOne =
      event &&
      !another &&
      free(gone).filter((it) => fits(event, it)).length === 1;
    if (isOnlyOne) pair(event, stay);
  }

  // A stay that a message or file brought, where one side has no number.
  const unlinked = groupBy(
    stays.filter((it) => !it.mappingId && it.soldRoomId === link.roomId),
    datesKey,
  );
  for (const event of open().filter(({ cancelled }) => !cancelled)) {
    const twins = free(unlinked.get(datesKey(event))).filter(
      (stay) =>
        isLive(stay) &&
        !(event.code && hasOwnId(stay)) &&
        mayBeOneGuest(event, stay),
    );
    if (twins.length > 1) doubts.set(event, twins);
    else pair(event, twins[0]);
  }
  return { matches, doubts, elsewhere };
}
