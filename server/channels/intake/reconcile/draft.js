// The working copy that reconciling edits, and the edits that all its steps share.
// A stay's `note` explains its history row, and `by` is "owner" or "system" if the channel did not do it.
import { heldUntil } from "../../../../rules/availability.js";
import { earlierOf, laterOf } from "../../../../rules/dates.js";
import { legsAfterEdit } from "../../../../rules/moves.js";
import { hasArrived } from "../../../../rules/status.js";
import { fingerprint } from "../report.js";
import { UNPLACED } from "./places.js";
import { datesOf, isLive } from "./stays.js";

/** The stays that earlier rows, of this file or an earlier import, already stand for. No other row may match them. */
function claimedStays({ inputs, stays, claimed }) {
  const rows = inputs.filter(
    ({ isRepeat, route }) => isRepeat && (route === "file" || route === "list"),
  );
  const bookingIds = new Set(rows.map(({ bookingId }) => bookingId));
  return stays.flatMap(({ id, bookingId }) =>
    claimed?.has(id) || (bookingId && bookingIds.has(bookingId)) ? id : [],
  );
}

export function draftOf(known) {
  const copies = (rows) => rows.map((row) => ({ ...row }));
  const bookings = copies(known.bookings);
  const bookingById = new Map(bookings.map((it) => [it.id, it]));
  return {
    ...known,
    channel: known.channel && { ...known.channel },
    mappings: [...known.mappings],
    inputs: copies(known.inputs),
    bookings,
    stays: known.stays.map((stay) => ({
      ...stay,
      booking: bookingById.get(stay.bookingId) ?? null,
      onLink: stay.onLink && { ...stay.onLink },
    })),
    links: known.links.map((it) => ({ ...it, nights: new Map(it.nights) })),
    claimed: new Set(claimedStays(known)),
    listedUnits: new Map(),
    answers: new Map(known.answers),
    askedBefore: new Map(known.questions.map((it) => [it.id, it])),
    questions: new Map(),
  };
}

// These answers change nothing about the cause, so they are kept until the cause goes.
const LASTING_ANSWERS = ["dismiss", "keep", "complete"];

/**
 * Says that `question` applies, and gives the owner's answer if there is one. A question that
 * nothing asks is withdrawn. `isOutdated(before)` tells when an earlier answer no longer counts.
 */
export function ask(draft, question, isOutdated = () => false) {
  const before = draft.askedBefore.get(question.id);
  const earlier = before?.answer && !isOutdated(before) && before;
  const answer =
    draft.answers.get(question.id) ??
    (earlier ? { action: earlier.answer } : undefined);
  if (earlier) {
    draft.questions.set(question.id, earlier);
  } else if (!answer) {
    draft.questions.set(question.id, question);
  } else if (LASTING_ANSWERS.includes(answer.action)) {
    const answered = { answer: answer.action, answeredAt: draft.now };
    draft.questions.set(question.id, { ...question, ...answered, doubts: [] });
  }
  return answer;
}

export function addStay(draft, fields) {
  const stay = {
    id: draft.newId(),
    isNew: true,
    source: "channel",
    channelId: draft.channel?.id ?? null,
    soldRoomId: fields.roomId,
    ...UNPLACED,
    externalId: null,
    soldVia: null,
    requests: null,
    byHand: false,
    guestName: null,
    guestPhone: null,
    adults: null,
    children: null,
    amount: null,
    amountIsNet: false,
    paidAmount: 0,
    refundedAmount: 0,
    memo: "",
    lockedFields: [],
    status: "confirmed",
    pending: false,
    missing: false,
    booking: null,
    bookingId: null,
    linkId: null,
    onLink: null,
    createdAt: draft.now,
    updatedAt: draft.now,
    ...fields,
  };
  draft.stays.push(stay);
  return stay;
}

export function cancel(draft, stay, why) {
  const flags = { missing: false, pending: false };
  Object.assign(
    stay,
    { status: "cancelled", updatedAt: draft.now },
    flags,
    why,
  );
}

export function revive(draft, stay, why) {
  if (!isLive(stay)) stay.status = "confirmed";
  Object.assign(stay, { ownBlock: false }, why);
  // The room that the owner had moved it to may have been removed since.
  const isThere = ({ roomId }) => draft.rooms.some(({ id }) => id === roomId);
  if (!isThere(stay)) stay.roomId = stay.soldRoomId;
  if (!stay.moves.every(isThere)) stay.moves = stay.moves.filter(isThere);
  if (stay.onLink) Object.assign(stay.onLink, { goneAt: null, absence: null });
}

/** The owner's word that a cancelled guest is coming. It overrules the channel's cancellations so far. */
export function restore(draft, stay) {
  revive(draft, stay, { by: "owner", note: { code: "restored" } });
  if (stay.booking) {
    stay.booking.state = "booked";
    stay.booking.restoredPosition = draft.position;
  }
}

/**
 * Gives `stay` the dates that its channel now says. A guest who has arrived loses nights only if
 * the owner agrees; `about` names the input or link that says so. False while that is asked.
 */
export function changeDates(draft, stay, dates, about) {
  const widest = {
    checkIn: earlierOf(stay.checkIn, dates.checkIn),
    checkOut: laterOf(stay.checkOut, dates.checkOut),
  };
  const keepsHeldNights =
    dates.checkIn <= stay.checkIn && dates.checkOut >= heldUntil(stay);
  if (!hasArrived(stay) || keepsHeldNights) {
    Object.assign(stay, datesOf(dates));
    return true;
  }
  const answer = ask(draft, {
    id: fingerprint(stay.id, "shorten", datesOf(dates)),
    kind: "held",
    reason: "shorten_checked_in",
    stayIds: [stay.id],
    report: { kind: "booked", ...datesOf(dates) },
    doubts: legsAfterEdit(stay, dates).map(({ roomId, from, to }) => ({
      ...{ roomId, from, to },
      holds: true,
      heldBy: [stay.id],
    })),
    ...about,
  });
  if (answer?.action === "apply") {
    Object.assign(stay, datesOf(dates), { by: "owner" });
  } else if (dates.checkIn <= stay.checkOut && stay.checkIn <= dates.checkOut) {
    Object.assign(stay, widest);
  }
  return Boolean(answer);
}
