// Finds the stay that a report is about when one of the two has no booking number. Pure.
import { nightsOf } from "../../../../rules/dates.js";
import { areDifferentGuests, isSameGuest } from "../guests.js";
import { hasOwnId, hasSameDates, isLive, overlaps } from "../stays.js";

const isNamedByChannel = (stay) => stay.lockedFields.includes("guestName");

/** The stays of `stays` that could be `report`'s: same dates, or same arrival if it has no more. */
export function twinsOf(report, stays) {
  const twins = stays.filter(
    (stay) =>
      !(report.externalId && hasOwnId(stay)) &&
      stay.checkIn === report.checkIn &&
      (!report.checkOut || hasSameDates(stay, report)) &&
      !(
        isNamedByChannel(stay) &&
        areDifferentGuests(stay.guestName, report.guestName)
      ),
  );
  const named = twins.filter((stay) =>
    isSameGuest(stay.guestName, report.guestName),
  );
  return named.some(isLive) ? named : twins;
}

/** The owner typed another name on it: a spelling of the same guest, or somebody else? */
export const isInDoubt = (report, stay) =>
  areDifferentGuests(stay.guestName, report.guestName);

/** One with a booking number is known to begin on its first night, but may hide later guests. */
const mayHide = (stay, { checkIn }) =>
  isLive(stay) &&
  stay.intake.fromNights &&
  (!hasOwnId(stay) || stay.checkIn < checkIn);

function coversAll(stays, dates, today) {
  const isCovered = (night) =>
    stays.some(({ checkIn, checkOut }) => checkIn <= night && night < checkOut);
  const nights = nightsOf(dates.checkIn, dates.checkOut);
  // A link never showed the nights before its first poll.
  const first = nights.findIndex((night) => night >= today || isCovered(night));
  return nights.slice(first).every(isCovered);
}

/**
 * The stays, all of one link, that were made from closed nights inside which a real booking lies.
 * A channel cannot sell a one-unit room twice, so there any overlap is that booking.
 */
export function staysHiding(dates, stays, { room, own, today }) {
  const overlapping = stays.filter(
    (stay) => stay !== own && overlaps(stay, dates) && mayHide(stay, dates),
  );
  const links = own?.mappingId
    ? [own.mappingId]
    : new Set(overlapping.map((stay) => stay.mappingId));
  for (const link of links) {
    const group = overlapping.filter((stay) => stay.mappingId === link);
    const known = own ? [...group, own] : group;
    if (room.units === 1 || coversAll(known, dates, today)) return group;
  }
  return [];
}
