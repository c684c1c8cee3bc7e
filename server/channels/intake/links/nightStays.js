// What a closed-nights poll means for the stays that its link already has. Pure.
import {
  hasBegun,
  hasSameDates,
  RELEASED,
  isLive,
  isWithin,
  LINK_LAG_MS,
  pieceOf,
} from "../stays.js";
import {
  cancelVanished,
  canGoMissing,
  markListed,
  markMissing,
  settleDropped,
} from "./absence.js";
import { isPlaceholder } from "./adoption.js";
import { asDates, comingNights, nightsFrom, rangesOf } from "./nightSets.js";

const NOTE = "nights_reopened";

/** Its dates are only what the link said, so it follows the link. */
function reshape(plan, stay, { closed, taken, today }) {
  const coming = comingNights(stay, today);
  const all = nightsFrom(stay.checkIn, stay.checkOut);
  const isTaken = (night) => isPlaceholder(stay) && taken.has(night);
  const left = all.filter(
    (night) => !isTaken(night) && (night < coming[0] || closed.has(night)),
  );
  const note = all.some(isTaken) ? "taken_over" : NOTE;
  const [first, ...others] = rangesOf(left);
  const isInHouse = stay.status === "checked_in";
  if (isInHouse && !closed.has(coming[0])) {
    markMissing(plan, stay);
  } else if (first) {
    plan.update(stay, { ...asDates(first), note });
    markListed(plan, stay);
    for (const { from, to } of others) {
      plan.create(pieceOf(stay, from, to), {
        note: { code: note },
        notify: false,
      });
    }
  } else if (all.some(isTaken)) {
    plan.update(stay, { status: "cancelled", ...RELEASED, note });
  } else if (!hasBegun(stay, today)) {
    cancelVanished(plan, stay, NOTE);
  }
}

/** Of two units with the same dates, the one that reopens is the guest's who cancelled, however we paired them. */
const cancelledOnAnotherLink = (stay, { stays, now }) =>
  stays.find(
    (other) =>
      !isLive(other) &&
      !other.intake.vanished &&
      other.mappingId &&
      other.mappingId !== stay.mappingId &&
      hasSameDates(other, stay) &&
      isWithin(LINK_LAG_MS, other.updatedAt, now),
  );

export function planOwnStay(plan, stay, poll) {
  const { closed, closedBefore, today } = poll;
  const coming = comingNights(stay, today);
  if (coming.length === 0) return;
  const open = coming.filter((night) => !closed.has(night));
  if (isPlaceholder(stay) && coming.some((night) => poll.taken.has(night))) {
    return reshape(plan, stay, poll);
  }
  if (open.length === 0) return markListed(plan, stay);
  if (stay.intake.kept || poll.isUncertain) return;
  const twin =
    open.length === coming.length && cancelledOnAnotherLink(stay, poll);
  if (twin) {
    plan.update(stay, { mappingId: twin.mappingId });
    return plan.update(twin, RELEASED);
  }
  if (stay.intake.fromNights) return reshape(plan, stay, poll);

  // A message gave its dates. Nights that the link has not caught up with did not reopen.
  if (!canGoMissing(stay, today)) return;
  const hasReopened = open.some((night) => closedBefore.has(night));
  if (hasReopened && open.length === coming.length) {
    settleDropped(plan, stay, today, NOTE);
  } else if (
    hasReopened ||
    !isWithin(LINK_LAG_MS, stay.intake.heardAt, poll.now)
  ) {
    markMissing(plan, stay);
  }
}

/** Nights that a stay gave up, by a cancellation or a move, which the link should reopen. */
export const givenUpBy = (stay, today) =>
  comingNights(isLive(stay) ? (stay.intake.vacated ?? NO_NIGHTS) : stay, today);

const NO_NIGHTS = { checkIn: "2000-01-01", checkOut: "2000-01-01" };

/** If they stay closed, somebody may have taken them between two polls. */
export function planGivenUp(plan, stay, isUnexplained, { today, now }) {
  const nights = givenUpBy(stay, today).filter(isUnexplained);
  if (nights.length === 0) {
    plan.update(stay, isLive(stay) ? { facts: { vacated: null } } : RELEASED);
  } else if (!isWithin(LINK_LAG_MS, stay.updatedAt, now)) {
    for (const range of rangesOf(nights)) {
      const report = asDates(range);
      if (isLive(stay)) plan.ask("closed_nights", range.to, { report });
      else
        plan.ask("still_listed", [stay.id, range.to], {
          stays: [stay],
          report,
        });
    }
  }
}
