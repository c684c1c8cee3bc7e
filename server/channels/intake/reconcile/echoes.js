// An echo is a night that a channel shows as closed only because it read our export.
// `link.exported` has each night that the channel read as closed: `readAt`, since when, and `freedAt`,
// when it then read that the night is free. `isBlind` says that we could not read its link at the time.
import { addDays, HOUR_MS, nightsOf, runsOf } from "../../../../rules/dates.js";
import { isWithin } from "./stays.js";

/** This long after a channel reads our export, its link is taken to show it. */
export const CATCH_UP_MS = 2 * HOUR_MS;
// Some channels import no further than a year ahead.
const SURELY_IMPORTED_DAYS = 300;

export const isExported = (link, night) =>
  Boolean(link.exported.get(night)?.readAt) &&
  !link.exported.get(night).freedAt;

/** Whether the link's showing of this night may be our export's doing. */
export const isUnderExport = (link, night) =>
  isExported(link, night) ||
  isWithin(CATCH_UP_MS, link.exported.get(night)?.freedAt, link.polledAt);

export const isEchoing = ({ channel }, link) =>
  link.calendar.mayEcho && channel.echoes !== false;

/** The nights that lie in a range which the channel read and now lists whole. */
export function nightsInWholeRanges(link, closed) {
  const read = [...link.exported].filter(([, it]) => !it.freedAt);
  const found = new Set();
  // A range that grew may so far be listed only as it was read before.
  for (const time of new Set(read.map(([, it]) => it.readAt))) {
    const nights = read.flatMap(([night, it]) =>
      it.readAt <= time ? night : [],
    );
    for (const { from, to } of runsOf(nights)) {
      const range = nightsOf(from, to);
      if (range.every((night) => closed.has(night))) {
        for (const night of range) found.add(night);
      }
    }
  }
  return found;
}

export function learnWhetherItEchoes(draft, echoes) {
  Object.assign(draft.channel, { echoes, echoesLearntAt: draft.now });
}

/** A channel that has read most of our ranges and lists none of their nights does not echo. */
export function learnFromUnlistedRanges(draft, link, closed) {
  const { echoes, echoesLearntAt } = draft.channel;
  if (echoes === false) return;
  const last = addDays(draft.today, SURELY_IMPORTED_DAYS);
  const telling = [...link.exported].filter(
    ([night, { readAt, freedAt }]) =>
      !freedAt &&
      night <= last &&
      !(readAt < echoesLearntAt) &&
      !isWithin(CATCH_UP_MS, readAt, link.polledAt),
  );
  const ranges = runsOf(telling.map(([night]) => night));
  const unlisted = ranges.filter(
    ({ from, to }) => !nightsOf(from, to).some((night) => closed.has(night)),
  );
  if (unlisted.length * 2 > ranges.length) learnWhetherItEchoes(draft, false);
}

/**
 * Echoes and own blocks that are still closed although the channel has read that they are free.
 * A link that `hasChanged(night)` right beside them has caught up already.
 */
export function lingeringNights(link, hasChanged) {
  const freedAtOf = (night) => link.exported.get(night)?.freedAt;
  const freed = [...link.nights].filter(
    ([night, { takenFor, since }]) =>
      (takenFor === "echo" && freedAtOf(night)) ||
      (takenFor === "own_block" && freedAtOf(night) > since),
  );
  return runsOf(freed.map(([night]) => night)).flatMap(({ from, to }) => {
    const hasCaughtUp = hasChanged(addDays(from, -1)) || hasChanged(to);
    return nightsOf(from, to).filter(
      (night) => hasCaughtUp || !isUnderExport(link, night),
    );
  });
}
