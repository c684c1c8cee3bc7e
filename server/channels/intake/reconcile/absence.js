// What becomes of a stay that its link does not list. `stay.onLink.absence` says why it is held:
//   feed_emptied     the calendar has no events at all
//   no_stays, mass   many went at once, and the link lists no other stay, or some
//   under_export     our export covers its nights, and some channels leave out what they import
//   blinking         it has vanished and returned before
//   dropped          the guest may be in the house, or the owner has kept it once
//   partly_reopened  some nights reopened, and the rest may be only our export coming back
//   dates_differ     the link does not show all the nights that a report gave
// or, as "vanished", that it was cancelled for it and may return.
import { addDays, DAY_MS, HOUR_MS } from "../../../../rules/dates.js";
import { askOfLink } from "./closedNights.js";
import { cancel, revive } from "./draft.js";
import { isUnderExport } from "./echoes.js";
import { fingerprint } from "../report.js";
import {
  comingNights,
  hasBegun,
  isExpected,
  isLive,
  isWithin,
  overlaps,
} from "./stays.js";

const FEWEST_IN_A_MASS = 3;
const TOGETHER = ["feed_emptied", "no_stays", "mass"];
const BLINK_RETURN_MS = 2 * DAY_MS;
const BLINK_PATIENCE_MS = DAY_MS;
// A stay that arrives soon is asked about sooner, so that its nights can still be sold again.
const NEAR = { days: 30, patienceMs: 6 * HOUR_MS };

export const canGoMissing = (stay, today) =>
  isExpected(stay) && stay.checkOut > today;

export function noteListed(stay) {
  stay.missing = false;
  Object.assign(stay.onLink, { goneAt: null, absence: null });
}

/** Nights of `stay` that went at `goneAt` are back on its link. */
export function noteReturn(draft, link, stay, goneAt) {
  stay.onLink.blinks ||=
    stay.linkId === link.id && isWithin(BLINK_RETURN_MS, goneAt, link.polledAt);
  revive(draft, stay, { note: { code: "returned" } });
}

/** A stay that has vanished and returned before is given time to return again, and so are those that vanished with it. */
function isStillBlinking(draft, { onLink, checkIn }, many) {
  if (![...TOGETHER, "blinking"].includes(onLink.absence)) return false;
  const isWaited = (ms) => isWithin(ms, onLink.goneAt, draft.now);
  if (many) return many.anyBlinks && isWaited(BLINK_PATIENCE_MS);
  const isNear = checkIn <= addDays(draft.today, NEAR.days);
  return (
    onLink.blinks && isWaited(isNear ? NEAR.patienceMs : BLINK_PATIENCE_MS)
  );
}

/** Marks `stay` as missing and asks about it. True if the owner keeps it. */
export function holdAbsent(draft, link, stay, reason, many) {
  stay.onLink.goneAt ??= link.polledAt;
  stay.onLink.absence = reason;
  stay.missing = true;
  if (isStillBlinking(draft, stay, many)) return false;

  // After "Keep", the owner is asked again only if the reason changes, or the channel sells those nights again.
  const isSoldSince = (at) => (other) =>
    isLive(other) &&
    other.linkId &&
    other.createdAt > at &&
    other.soldRoomId === stay.soldRoomId &&
    overlaps(other, stay);
  const isOutdated = (before) =>
    (before.reason ?? reason) !== reason ||
    draft.stays.some(isSoldSince(before.answeredAt));
  const groupId = TOGETHER.includes(reason) ? link.id : stay.id;
  const question = { reason, groupId, stays: [stay] };
  const answer = askOfLink(
    draft,
    link,
    "missing",
    stay.id,
    question,
    isOutdated,
  );
  stay.missing = !answer;
  return Boolean(answer);
}

/** Applies "Cancel" answers before the link is reconciled, since it may still show some of those nights as closed. */
export function cancelAsAnswered(draft, link, stays) {
  for (const stay of draft.answers.size > 0 ? stays : []) {
    const id = fingerprint(link.id, "missing", stay.id);
    if (draft.answers.get(id)?.action !== "cancel") continue;
    cancel(draft, stay, { by: "owner" });
    stay.onLink.absence = null;
  }
}

/** An event that cannot be read may be this stay's, so nothing about it changes. */
export function leaveAsItIs(draft, link, stay) {
  const { absence } = stay.onLink;
  if (absence) holdAbsent(draft, link, stay, absence);
}

export function cancelVanished(draft, link, stay, code) {
  cancel(draft, stay, { note: { code } });
  Object.assign(stay.onLink, { goneAt: link.polledAt, absence: "vanished" });
}

const wasKept = (draft, link, stay) =>
  draft.askedBefore.get(fingerprint(link.id, "missing", stay.id))?.answer ||
  draft.answers.has(fingerprint(link.id, "missing", stay.id));

/** Which of the `gone` stays went in a mass: three or more that were over half of the future ones. */
function massAmong(draft, { listed, gone, anyReturned }) {
  const isFuture = (stay) => stay.checkIn >= draft.today;
  const isIn = (reasons) => (stay) => reasons.includes(stay.onLink.absence);
  const still = anyReturned ? [] : gone.filter(isIn(["no_stays", "mass"]));
  const suspects = gone.filter(isIn([null, ...TOGETHER]));
  const lost = suspects.filter((it) => isFuture(it) && !still.includes(it));
  const before = [...gone, ...listed.filter((it) => !it.isNew)];
  const isMass =
    lost.length >= FEWEST_IN_A_MASS &&
    lost.length * 2 > before.filter(isFuture).length - still.length;
  return new Set(isMass ? suspects : still);
}

function reasonToHold(draft, link, stay, { mass, listed }) {
  const { absence, blinks } = stay.onLink;
  if (link.isEmpty) return absence ?? "feed_emptied";
  if (mass.has(stay)) {
    return listed.length > 0 || absence === "mass" ? "mass" : "no_stays";
  }
  const nights = comingNights(stay, draft.today);
  if (nights.some((it) => isUnderExport(link, it))) return "under_export";
  const isAskedAlone = absence && ![...TOGETHER, "blinking"].includes(absence);
  if (isAskedAlone || wasKept(draft, link, stay)) return "dropped";
  return blinks ? "blinking" : null;
}

/**
 * `listed` and `gone` are the link's stays that it does and does not list.
 * Gives the gone ones that nothing speaks for holding.
 */
export function judgeAbsences(draft, link, listed, gone) {
  const anyReturned = listed.some((it) => TOGETHER.includes(it.onLink.absence));
  const mass = massAmong(draft, { listed, gone, anyReturned });
  const many = gone.length >= FEWEST_IN_A_MASS && {
    anyBlinks: gone.some((it) => it.onLink.blinks),
  };
  return gone.filter((stay) => {
    const reason = reasonToHold(draft, link, stay, { mass, listed });
    if (reason)
      holdAbsent(draft, link, stay, reason, TOGETHER.includes(reason) && many);
    return !reason;
  });
}

/** A link never cancels a guest who may be in the house. */
export function letGo(draft, link, stay, code) {
  if (hasBegun(stay, draft.today)) holdAbsent(draft, link, stay, "dropped");
  else cancelVanished(draft, link, stay, code);
}
