// What it means for a stay that its link of closed nights no longer shows all of it.
import { addDays, nightsOf, runsOf } from "../../../../rules/dates.js";
import { hasArrived } from "../../../../rules/status.js";
import {
  cancelVanished,
  canGoMissing,
  holdAbsent,
  judgeAbsences,
  leaveAsItIs,
  letGo,
  noteListed,
} from "./absence.js";
import { SIGHT_DAYS } from "./closedNights.js";
import { changeDates } from "./draft.js";
import { isEchoing, isUnderExport } from "./echoes.js";
import { staysOn } from "./nights.js";
import { addPiece } from "./regroup.js";
import {
  asDates,
  comingNights,
  datesOf,
  isFromNights,
  isLive,
  isWithin,
  LINK_LAG_MS,
} from "./stays.js";

const REOPENED = "nights_reopened";

/** Its dates are only what the link said, so it follows the link. */
function giveUp(draft, link, stay, reopened) {
  const why = { note: { code: REOPENED } };
  const nights = nightsOf(stay.checkIn, stay.checkOut);
  const left = runsOf(nights.filter((night) => !reopened.includes(night)));
  const before = datesOf(stay);
  // A number is known by its arrival, so it goes when that night does.
  if (stay.booking && !hasArrived(stay) && left[0].from > stay.checkIn) {
    for (const run of left)
      addPiece(draft, stay, asDates(run), { ...why, isQuiet: true });
    stay.checkOut = left[0].from;
    return cancelVanished(draft, link, stay, REOPENED);
  }
  const [first, ...others] = left.map(asDates);
  changeDates(draft, stay, first, { linkId: link.id });
  if (stay.checkIn !== first.checkIn || stay.checkOut !== first.checkOut)
    return;
  Object.assign(stay, why);
  for (const dates of others)
    addPiece(draft, stay, dates, { ...why, isQuiet: true });
  Object.assign(stay.onLink, before, { shortenedAt: link.polledAt });
}

function followPartlyOpen(draft, link, stay, open) {
  const isUnder = (night) => isUnderExport(link, night);
  const closed = comingNights(stay, draft.today).filter(
    (it) => !open.includes(it),
  );
  const reopened = open.filter((night) => !isUnder(night));
  const isLeftOut = reopened.length < open.length;
  if (isLeftOut || (isEchoing(draft, link) && closed.every(isUnder))) {
    const reason = isLeftOut ? "under_export" : "partly_reopened";
    if (!holdAbsent(draft, link, stay, reason)) return;
  }
  if (!isLeftOut) noteListed(stay);
  if (reopened.length > 0) giveUp(draft, link, stay, reopened);
}

export function judgeReopenedNights(draft, link) {
  const { today } = draft;
  const last = addDays(today, SIGHT_DAYS);
  const listed = [];
  const gone = [];
  const partlyOpen = new Map();
  for (const stay of staysOn(draft, link).filter(isLive)) {
    if (!canGoMissing(stay, today) || stay.checkIn > last) {
      stay.missing = false;
      continue;
    }
    const coming = comingNights(stay, today);
    const open = coming.filter((night) => !link.closed.has(night));
    if (open.length > 0 && link.isUncertain) {
      leaveAsItIs(draft, link, stay);
      continue;
    }
    const { absence } = stay.onLink;
    const hasReopened = open.some((it) => link.reopened.has(it));
    // Nights that a report gave, and that the link has yet to show, did not reopen.
    const wasListed =
      isFromNights(stay) ||
      link.isEmpty ||
      hasReopened ||
      (absence && absence !== "dates_differ");
    if (open.length === coming.length && wasListed) {
      gone.push(stay);
    } else {
      listed.push(stay);
      if (open.length > 0) partlyOpen.set(stay, { open, hasReopened });
    }
  }

  for (const stay of judgeAbsences(draft, link, listed, gone)) {
    const isOverEarly =
      isFromNights(stay) && stay.status === "confirmed" && stay.checkIn < today;
    if (!isOverEarly) letGo(draft, link, stay, REOPENED);
    else giveUp(draft, link, stay, comingNights(stay, today));
    if (isOverEarly) noteListed(stay);
  }
  for (const stay of listed) {
    const { open, hasReopened } = partlyOpen.get(stay) ?? {};
    const mayLag =
      !hasReopened &&
      !stay.onLink.absence &&
      isWithin(LINK_LAG_MS, stay.booking?.heardAt, link.polledAt);
    if (open && isFromNights(stay)) followPartlyOpen(draft, link, stay, open);
    else if (open && !mayLag) holdAbsent(draft, link, stay, "dates_differ");
    else noteListed(stay);
  }
}
