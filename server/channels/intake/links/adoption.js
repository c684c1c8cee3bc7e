// Gives a link of closed nights the stays that a message or file brought before it showed them. Pure.
import { hasOwnId, hasSameDates, isLive } from "../stays.js";
import { comingNights, nightsOfStays } from "./nightSets.js";

/** Nothing is known of it but its nights, so a real booking may take them. */
export const isPlaceholder = (stay) =>
  stay.intake.fromNights && !hasOwnId(stay) && stay.status === "confirmed";

/**
 * A stay fits if it explains a night that `isVacant`. In a room of several units,
 * the link must also show all its nights, and have no other booking on them.
 * Returns the `adopted` stays, and the `undecided` nights, for which several are in line.
 */
export function adoptStays(plan, poll, own, isVacant) {
  const { link, stays, events, closed, today } = poll;
  const nightsOf = (stay) => comingNights(stay, today);
  const booked = nightsOfStays(
    own.filter((it) => !isPlaceholder(it)),
    today,
  );
  const isListedExactly = (stay) =>
    events.some((event) => hasSameDates(event, stay));
  const fits = (stay) =>
    nightsOf(stay).some((night) => isVacant(night) && !booked.has(night)) &&
    (link.units === 1 ||
      nightsOf(stay).every((night) => closed.has(night) && !booked.has(night)));
  const inLine = stays
    .filter((stay) => !stay.mappingId && isLive(stay) && fits(stay))
    .sort(
      (a, b) => isListedExactly(b) - isListedExactly(a) || a.claim - b.claim,
    );

  const adopted = [];
  const undecided = new Set();
  for (const stay of inLine) {
    if (!fits(stay) || nightsOf(stay).some((it) => undecided.has(it))) continue;
    const twins = inLine.filter((other) => hasSameDates(other, stay));
    if (twins.length > 1) {
      const { checkIn, checkOut } = stay;
      const report = { kind: "booked", checkIn, checkOut };
      plan.ask("ambiguous", checkOut, { stays: twins, report });
    } else {
      plan.update(stay, { mappingId: link.id });
      adopted.push(stay);
    }
    for (const night of nightsOf(stay)) {
      (twins.length > 1 ? undecided : booked).add(night);
    }
  }
  return { adopted, undecided };
}
