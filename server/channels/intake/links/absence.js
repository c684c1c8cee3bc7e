// What becomes of a stay that its link no longer lists.
import { HOUR_MS } from "../../../../rules/dates.js";
import { hasBegun, NOT_MISSING } from "../stays.js";

// Airbnb's feeds have given nothing for up to nine hours and then come back whole.
export const EMPTY_FEED_PATIENCE_MS = 12 * HOUR_MS;
const MOST_CANCELLED_UNASKED = 2;

export const canGoMissing = (stay, today) =>
  ["confirmed", "checked_in"].includes(stay.status) &&
  stay.checkOut > today &&
  !stay.intake.kept;

export const markListed = (plan, stay) =>
  plan.update(stay, { missing: false, facts: NOT_MISSING });

export const markMissing = (plan, stay) =>
  plan.update(stay, { missing: true, facts: NOT_MISSING });

export const cancelVanished = (plan, stay, note = "vanished") =>
  plan.update(stay, {
    status: "cancelled",
    facts: { ...NOT_MISSING, vanished: plan.link.id },
    note,
  });

/** A guest who may be in the house is never cancelled by a feed. */
export function settleDropped(plan, stay, today, note) {
  if (hasBegun(stay, today)) markMissing(plan, stay);
  else cancelVanished(plan, stay, note);
}

/** Too much went at once to believe: all keep their nights. Returns those still in doubt. */
export function holdMassLoss(plan, lost, { today, now }) {
  const deadline = new Date(Date.parse(now) + EMPTY_FEED_PATIENCE_MS);
  const isFew = lost.length <= MOST_CANCELLED_UNASKED;
  return lost.filter((stay) => {
    const { emptied, cancelsAt } = stay.intake;
    if (isFew && cancelsAt <= now && !hasBegun(stay, today)) {
      cancelVanished(plan, stay);
      return false;
    }
    const due = emptied ? cancelsAt : deadline.toISOString();
    plan.update(stay, {
      missing: true,
      facts: {
        emptied: true,
        cancelsAt: isFew && !hasBegun(stay, today) && due,
      },
    });
    return true;
  });
}
