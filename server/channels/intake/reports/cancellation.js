// What a "cancelled" report means.
import { withdraw } from "../questions.js";
import { hasArrived, isLive, NOT_MISSING } from "../stays.js";
import { isInDoubt, twinsOf } from "./joining.js";
import { staysNear } from "./nearby.js";
import {
  handLinkToTwin,
  takeNumberFrom,
  vanishedNamesake,
} from "./numberless.js";
import { factsOf, isOlderThan } from "./order.js";
import { partsOf, sharedAmong } from "./parts.js";
import { createStay, updateStay } from "./placing.js";
import { datesProblem } from "./tidy.js";
import { askOwner, hold, ignore, unreadable } from "./verdicts.js";

/** A booking that still waits in the Inbox needs no answer once it is cancelled. */
const withdrawWaiting = ({ change, channel }, externalId) =>
  withdraw(change, (questions) =>
    questions
      .where("channelId", "=", channel.id)
      .where("externalId", "=", externalId)
      .where("mappingId", "is", null)
      .where("kind", "!=", "held"),
  );

export async function rememberCancellation(ledger, externalId, reportedAt) {
  ledger.rememberCancellation(externalId, reportedAt);
  await withdrawWaiting(ledger, externalId);
}

export async function cancelKnownBooking(ledger, entry, stays, note) {
  const live = stays.filter(isLive);
  if (!entry.isApproved) {
    if (live.some((stay) => isOlderThan(entry, stay))) {
      // The feed's times are the channel's own; a message's may be a forwarder's.
      return entry.route === "feed"
        ? ignore("older")
        : hold("cancel_unsure", live);
    }
    const guessed = live.find(
      (stay) => stay.intake.idIsGuess && stay.mappingId,
    );
    if (guessed) {
      const namesake = await vanishedNamesake(ledger, guessed);
      if (!namesake) return hold("cancel_unsure", live);
      await takeNumberFrom(ledger, guessed);
      return cancelKnownBooking(ledger, entry, [namesake], note);
    }
    if (live.some(hasArrived)) return hold("cancel_checked_in", live);
  }
  // A refund is often written as a price of nothing.
  const report = { ...entry.report, amount: entry.report.amount || undefined };
  const parts = sharedAmong(
    report,
    stays.map(() => ({})),
  );
  for (const [index, stay] of stays.entries()) {
    await handLinkToTwin(ledger, stay);
    const facts = isOlderThan(entry, stay) ? {} : factsOf(entry);
    if (!isLive(stay)) delete facts.heardAt;
    await updateStay(ledger, entry, parts[index], stay, {
      status: "cancelled",
      facts: { ...facts, ...NOT_MISSING, vanished: null },
      note,
    });
  }
  if (report.externalId) await withdrawWaiting(ledger, report.externalId);
}

/** The same room and dates may have been sold again since, so these are too little to cancel on. */
const isUnsure = (entry, stay) =>
  entry.trust === "forwarded" ||
  entry.route === "file" ||
  (stay.mappingId && !entry.report.checkOut) ||
  entry.report.reportedAt < stay.createdAt ||
  isInDoubt(entry.report, stay);

async function twinsOfParts(ledger, parts) {
  const twins = new Set();
  for (const part of parts.filter(({ checkIn }) => checkIn)) {
    for (const stay of twinsOf(part, await staysNear(ledger, part))) {
      twins.add(stay);
    }
  }
  return [...twins];
}

async function cancelUnknownBooking(ledger, entry) {
  const { externalId, reportedAt, checkIn, checkOut } = entry.report;
  const parts = await partsOf(ledger, entry);
  if (parts.length === 0) return ignore("not_a_room");

  const twins = await twinsOfParts(ledger, parts);
  // If a link has already let such a stay go, that is the one. Should it not be, the link will tell.
  const gone = twins.filter(({ intake }) => intake.vanished);
  const isExplained =
    gone.length >= parts.length &&
    twins.every((it) => !isLive(it) || it.mappingId);
  const live = twins.filter(
    (stay) => isLive(stay) && (!entry.joinId || stay.id === entry.joinId),
  );
  if (live.length > 0 && (entry.joinId || !isExplained)) {
    if (entry.mayDefer) return { isDeferred: true };
    if (externalId) ledger.rememberCancellation(externalId, reportedAt);
    if (live.length > parts.length) return askOwner("ambiguous", {}, live);
    const isSure = parts.every(({ room, roomCode }) => room || !roomCode);
    if (
      !entry.isApproved &&
      (!isSure || live.some((it) => isUnsure(entry, it)))
    ) {
      return hold("cancel_unsure", live);
    }
    return cancelKnownBooking(ledger, entry, live);
  }

  const cancelled = externalId || gone.length > 0 ? gone : twins;
  if (cancelled.length > 0) {
    return cancelKnownBooking(ledger, entry, cancelled.slice(-parts.length));
  }
  if (!externalId && entry.route === "message") return unreadable("no_id");

  const isStay = checkIn && checkOut && !datesProblem(entry.report);
  if (isStay && parts.every(({ room }) => room)) {
    for (const part of parts) {
      await createStay(ledger, entry, part, { status: "cancelled" });
    }
    if (externalId) await withdrawWaiting(ledger, externalId);
    return;
  }
  if (externalId) await rememberCancellation(ledger, externalId, reportedAt);
  return ignore("cancelled_before");
}

export function placeCancellation(ledger, entry) {
  const known = ledger.staysWithId(entry.report.externalId);
  return known.length > 0
    ? cancelKnownBooking(ledger, entry, known)
    : cancelUnknownBooking(ledger, entry);
}
