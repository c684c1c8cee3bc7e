// Finds the stay that a link's event, a booking's room or a row of the owner's list is about.
import { groupBy, union } from "es-toolkit";
import { DAY_MS } from "../../../../rules/dates.js";
import { hasArrived } from "../../../../rules/status.js";
import { isExported } from "./echoes.js";
import { isSameGuest, mayBeGuestOf, mayBeSomebodyElse } from "./guests.js";
import {
  cancelledAt,
  claimsItsNights,
  datesKey,
  hasSameDates,
  hasVanished,
  isExpected,
  isLive,
  isReleasedBy,
  isSameNumber,
  isWithin,
  numberOf,
  overlaps,
} from "./stays.js";

/** Nights that a link lists again within this time are the same records. */
export const RETURN_MS = 7 * DAY_MS;

/**
 * Pairs `items` with stays one to one, in `passes` from the surest to the loosest. A pass is
 * `{ find(item), isSure?(found, item) }`. Gives `stayOf` and, where a pass was not sure, `candidatesOf`.
 */
export function match(items, passes) {
  const stayOf = new Map();
  const candidatesOf = new Map();
  const taken = new Set();
  const isFree = (stay) => !taken.has(stay);
  let open = items;
  for (const { find, isSure = () => true } of passes) {
    for (const item of open) {
      const found = (find(item, { open, isFree }) || []).filter(isFree);
      if (found.length === 0) continue;
      if (isSure(found, item)) {
        stayOf.set(item, found[0]);
        taken.add(found[0]);
      } else {
        candidatesOf.set(item, found);
      }
    }
    open = open.filter((it) => !stayOf.has(it) && !candidatesOf.has(it));
  }
  return { stayOf, candidatesOf };
}

export function indexBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const keyOf = (event) => event.code ?? event.uid;

/** The stay is on no link that is still read. */
export const isAdrift = (draft, stay) =>
  !stay.linkId || draft.unfollowedLinkIds.has(stay.linkId);

function isListedByItsLink(draft, stay) {
  if (isAdrift(draft, stay) || !stay.onLink.key) return false;
  const link = draft.links.find(({ id }) => id === stay.linkId);
  return link?.keys?.has(stay.onLink.key) ?? !stay.onLink.goneAt;
}

/** For the events of a link that lists bookings. A code that another link lists too is not sure. */
export function matchEvents(draft, link, events) {
  const isOwn = (stay) => stay.linkId === link.id;
  const rank = (stay) =>
    8 * isLive(stay) +
    4 * hasVanished(stay) +
    2 * isOwn(stay) +
    (stay.soldRoomId === link.roomId);
  const keys = new Set(events.map(keyOf));
  const near = draft.stays
    .filter(
      (stay) =>
        isOwn(stay) ||
        keys.has(stay.externalId) ||
        (stay.soldRoomId === link.roomId && isAdrift(draft, stay)),
    )
    .sort((a, b) => rank(b) - rank(a));
  const byKey = indexBy(near, (stay) => stay.onLink?.key);
  const byNumber = indexBy(near, numberOf);
  const byDates = indexBy(near, datesKey);
  const withKey = (event) =>
    union(
      byKey.get(keyOf(event)) ?? [],
      (event.code && byNumber.get(event.code)) || [],
    );

  const isUnchanged = (event, stay) =>
    isOwn(stay) && hasSameDates(event, stay.onLink);
  const asListed = (event) =>
    byKey.get(keyOf(event))?.filter((it) => isUnchanged(event, it));
  // Some unknown sites give every event a new UID at each fetch, or number them from 1.
  const isUnknownSite = link.calendar.mayEcho;
  const keepsItsUids =
    !isUnknownSite || events.some((it) => asListed(it)?.length);

  function isSameBooking(event, stay) {
    if (!isOwn(stay) && isListedByItsLink(draft, stay)) return false;
    if (event.code) return overlaps(event, stay) || !hasArrived(stay);
    // Some sites cut off the nights that have passed, so only a start after today is a new arrival.
    if (event.checkIn > draft.today && isReleasedBy(stay, event.checkIn))
      return false;
    return (
      mayBeGuestOf(stay, event.guestName) &&
      (overlaps(event, stay) || (isOwn(stay) && stay.checkIn >= draft.today))
    );
  }

  const isListedTwice = (event, stay) =>
    isLive(stay) &&
    !isOwn(stay) &&
    isListedByItsLink(draft, stay) &&
    (event.code ||
      (link.units === 1 &&
        stay.soldRoomId === link.roomId &&
        hasSameDates(event, stay)));

  const mayHaveNewUid = (event, stay) =>
    isOwn(stay) &&
    !event.cancelled &&
    !stay.onLink.isCode &&
    !(event.code && numberOf(stay)) &&
    mayBeGuestOf(stay, event.guestName);
  const onSameDates = (isWanted) => (event) =>
    byDates
      .get(datesKey(event))
      ?.filter((it) => mayHaveNewUid(event, it) && isWanted(it, event));
  const mayBeBack = (stay, event) =>
    hasVanished(stay)
      ? isWithin(RETURN_MS, stay.onLink.goneAt, draft.now) &&
        !(isUnknownSite && isExported(link, event.checkIn))
      : !keepsItsUids && !stay.onLink.goneAt;
  const mayHaveMoved = (event, stay) =>
    !event.code &&
    isExpected(stay) &&
    overlaps(event, stay) &&
    mayHaveNewUid(event, stay);

  return match(events, [
    { find: asListed },
    { find: onSameDates((stay) => isUnknownSite && claimsItsNights(stay)) },
    {
      find: (event) => withKey(event).filter((it) => isSameBooking(event, it)),
    },
    {
      find: (event) =>
        !event.cancelled &&
        withKey(event).filter((it) => isListedTwice(event, it)),
      isSure: () => false,
    },
    {
      find: onSameDates(
        (stay, event) => claimsItsNights(stay) || mayBeBack(stay, event),
      ),
    },
    {
      find(event, { open, isFree }) {
        if (event.code) return null;
        const found = near.filter(
          (it) => isFree(it) && mayHaveMoved(event, it),
        );
        const isOnlyOne =
          found.length === 1 &&
          open.filter((it) => mayHaveMoved(it, found[0])).length === 1;
        return isOnlyOne ? found : null;
      },
    },
    {
      // A stay that a message or file brought, where one side has no number.
      find: (event) =>
        !event.cancelled &&
        byDates
          .get(datesKey(event))
          ?.filter(
            (stay) =>
              isLive(stay) &&
              !isOwn(stay) &&
              isAdrift(draft, stay) &&
              stay.soldRoomId === link.roomId &&
              !(event.code && numberOf(stay)) &&
              mayBeGuestOf(stay, event.guestName),
          ),
      isSure: (found) => found.length === 1,
    },
  ]);
}

/** For the rooms of a booking that has `stays`: each has its own room's, or else any that is left. */
export function matchOwnRooms(parts, stays) {
  const liveFirst = stays.toSorted((a, b) => isLive(b) - isLive(a));
  const inRoom = ({ room }) =>
    liveFirst.filter((it) => (it.soldRoomId ?? it.roomId) === room?.id);
  return match(parts, [
    { find: (part) => inRoom(part).filter(isLive) },
    { find: inRoom },
    { find: () => liveFirst },
  ]).stayOf;
}

/** The stays that `part` could be if one side has no number: same dates, or same arrival if it has no more. */
export function staysLike(draft, part, isWanted = () => true) {
  const alike = draft.stays.filter(
    (stay) =>
      stay.checkIn === part.checkIn &&
      (!part.checkOut || stay.checkOut === part.checkOut) &&
      (!part.room || stay.soldRoomId === part.room.id) &&
      !(part.externalId && numberOf(stay)) &&
      (isLive(stay) ? claimsItsNights(stay) : stay.booking || stay.onLink) &&
      (!isReleasedBy(stay, part.checkIn) ||
        isSameGuest(stay.guestName, part.guestName)) &&
      !stay.ownBlock &&
      !draft.claimed.has(stay.id) &&
      isWanted(stay) &&
      mayBeGuestOf(stay, part.guestName),
  );
  const named = alike.filter((it) => isSameGuest(it.guestName, part.guestName));
  return named.some(isLive) ? named : alike;
}

/** For the rooms of a booking whose number, if it has one, no stay has. `input` is its latest word. */
export function matchNewRooms(draft, parts, input) {
  const { chosen, report, trust, receivedAt } = input;
  const writtenAt =
    report.reportedAt ?? (trust === "forwarded" ? receivedAt : undefined);
  const roomsLike = groupBy(parts, ({ room }) => room?.id);
  const cancelledLike = (part) =>
    staysLike(draft, part)
      .filter((stay) => numberOf(stay) || hasVanished(stay))
      .slice(-1);
  if (chosen?.action === "new_stay") return match(parts, []);
  return match(parts, [
    {
      find: () => draft.stays.filter(({ id }) => id === chosen?.reservationId),
    },
    {
      find: (part) => staysLike(draft, part).filter(isLive),
      isSure: (found, part) =>
        found.length <= roomsLike[part.room?.id].length &&
        !found.some((stay) => mayBeSomebodyElse(stay, part)),
    },
    {
      find: (part) =>
        draft.stays.filter(
          (it) => it.byHand && isSameNumber(it.externalId, part.externalId),
        ),
    },
    {
      // People may have entered it with a slip, in the room that they gave the guest, or before its dates changed.
      find: (part) =>
        draft.stays.filter(
          (stay) =>
            stay.byHand &&
            isLive(stay) &&
            overlaps(stay, part) &&
            (isSameGuest(stay.guestName, part.guestName) ||
              (hasSameDates(stay, part) &&
                stay.roomId === part.room?.id &&
                !stay.externalId)),
        ),
      isSure: () => false,
    },
    {
      find: (part) =>
        cancelledLike(part).filter((stay) => writtenAt < cancelledAt(stay)),
    },
    {
      // With no date of its own, a late copy of a cancelled booking looks just like a new one.
      find: (part) =>
        !writtenAt && part.room && part.checkOut && cancelledLike(part),
      isSure: () => false,
    },
  ]);
}
