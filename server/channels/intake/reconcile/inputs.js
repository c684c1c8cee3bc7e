// Sorts inputs into those that count towards a booking and those that must wait, and asks about them.
import { isEqual } from "es-toolkit";
import { addDays } from "../../../../rules/dates.js";
import { roomNameKey } from "../../../../rules/rooms.js";
import { datesProblem } from "../report.js";
import { ask } from "./draft.js";
import { likelyRoomsOf, roomFor } from "./rooms.js";
import { hasSameDates, isLive, numberOf } from "./stays.js";
import { isCancellation, isNews, isOwn } from "./word.js";

/** The owner has dealt with it, or an edit of its row has come, so it says nothing more. */
export const isSetAside = ({ answer }) =>
  answer === "dismiss" || answer === "complete" || answer === "replaced";

/** Where a waiting input's booking would be. Without `holds`, the form only warns of it. */
function doubtsAbout(draft, input, report, stays, mayHold) {
  const { checkIn: from, checkOut, externalId } = report;
  if (!from) return [];
  const to = checkOut && !datesProblem(report) ? checkOut : addDays(from, 1);
  const holds =
    mayHold &&
    !isCancellation(input) &&
    input.problem !== "day_use" &&
    input.trust !== "unverified";
  const mayBeIts = (stay) =>
    externalId && numberOf(stay)
      ? numberOf(stay) === externalId
      : (stay.linkId || stay.byHand) && stay.checkIn === from;
  const heldBy = [...stays, ...draft.stays.filter(mayBeIts).filter(isLive)];
  return likelyRoomsOf(draft, input, report).map((room) => {
    const roomId = room?.id ?? stays[0]?.soldRoomId ?? null;
    return {
      roomId,
      from,
      to,
      holds: holds && Boolean(roomId),
      heldBy: [...new Set(heldBy.map(({ id }) => id))],
    };
  });
}

/** An input has one question at a time, under its own id. */
export function askAbout(draft, input, kind, more = {}) {
  const { reason, roomCode, stays = [], mayHold = true } = more;
  const report = more.report ?? input.report;
  ask(draft, {
    id: input.id,
    kind,
    reason,
    inputId: input.id,
    roomCode,
    // All the bookings that wait for one room code are one Inbox item.
    groupId: roomCode && `${draft.channel.id} ${roomNameKey(roomCode)}`,
    stayIds: stays.map(({ id }) => id),
    report: input.report,
    doubts: doubtsAbout(draft, input, report, stays, mayHold),
  });
}

/** A channel that was removed has no mappings, so its booking waits for it to be connected again. */
export function askForRoom(draft, input, roomCode, more) {
  if (draft.channel.archivedAt) {
    askAbout(draft, input, "held", {
      ...more,
      reason: "channel_not_connected",
    });
  } else {
    askAbout(draft, input, "unmapped_room", { ...more, roomCode });
  }
}

/** An answer is stored on its input, and on the booking's other waiting inputs of the same kind. */
function takeAnswers(draft) {
  for (const input of draft.inputs) {
    const answer = draft.answers.get(input.id);
    if (!answer) continue;
    draft.answers.delete(input.id);
    input.chosen = answer;
    if (answer.action === "apply") {
      // The first "apply" only accepts the message as real. What it would change may still be asked about.
      input.answer = input.bookingId ? "apply" : "believe";
    }
    if (!isSetAside({ answer: answer.action })) continue;
    const booking = draft.bookings.find(({ id }) => id === input.bookingId);
    const isUnplacedLikeIt = (other) =>
      booking &&
      other.bookingId === booking.id &&
      !isOwn(other) &&
      isCancellation(other) === isCancellation(input) &&
      isNews(other, booking);
    for (const other of [input, ...draft.inputs.filter(isUnplacedLikeIt)]) {
      other.answer = answer.action;
    }
  }
}

function reasonToHold({ channel }, { route, trust, answer }) {
  if (isOwn({ route })) return null;
  if (!channel || channel.archivedAt) return "channel_not_connected";
  if (answer === "apply" || answer === "believe") return null;
  if (trust === "unverified") return "unverified_sender";
  return channel.status === "paused" && route === "message"
    ? "channel_paused"
    : null;
}

export function addBooking(draft) {
  const booking = {
    id: draft.newId(),
    channelId: draft.channel?.id ?? null,
    externalId: null,
    state: "waiting",
    position: null,
    heardAt: null,
    datesFrom: null,
    numberIsGuess: false,
    restoredPosition: null,
  };
  draft.bookings.push(booking);
  return booking;
}

/** Joins `stay` to `booking`. Inputs that told of the stay before now belong to that booking too. */
export function join(draft, booking, stay) {
  const other = stay.booking;
  booking.externalId ??= numberOf(stay);
  stay.booking = booking;
  if (!other || other === booking) return;
  other.isMerged = true;
  booking.datesFrom = other.datesFrom;
  booking.restoredPosition = other.restoredPosition;
  for (const it of draft.stays) {
    if (it.booking === other) it.booking = booking;
  }
  for (const input of draft.inputs) {
    if (input.bookingId === other.id) input.bookingId = booking.id;
  }
}

/** The booking of a number. A stay that has the number from its link or from the desk joins it. */
export function bookingFor(draft, number) {
  const stays = draft.stays.filter((stay) => numberOf(stay) === number);
  const booking =
    draft.bookings.find(({ externalId }) => externalId === number) ??
    stays.find((stay) => stay.booking)?.booking ??
    addBooking(draft);
  booking.externalId = number;
  for (const stay of stays) {
    if (!stay.booking || stay.byHand) join(draft, booking, stay);
  }
  return booking;
}

const saysTheSame = (a, b) =>
  isEqual({ ...a.report, reportedAt: null }, { ...b.report, reportedAt: null });

/** Gives each input that can be believed its booking. */
export function acceptInputs(draft) {
  takeAnswers(draft);
  const heardOf = new Set(
    draft.inputs.map((input) => !isOwn(input) && input.bookingId),
  );
  for (const { externalId, id } of draft.bookings) {
    if (externalId && heardOf.has(id)) bookingFor(draft, externalId);
  }
  // Each export repeats its rows, and the owner need not discard one twice.
  const discarded = draft.inputs.filter(
    (it) => it.route === "file" && it.answer === "dismiss",
  );
  for (const input of draft.inputs) {
    if (!isOwn(input)) input.channelId ??= draft.channel?.id ?? null;
    const isIt = (row) =>
      input.route === "file" &&
      row.problem === input.problem &&
      saysTheSame(row, input);
    if (input.isNew && discarded.some(isIt)) input.answer = "dismiss";
    if (input.bookingId || input.problem || isSetAside(input)) continue;
    if (isOwn(input) || reasonToHold(draft, input)) continue;
    const { externalId } = input.report;
    const booking = externalId
      ? bookingFor(draft, externalId)
      : addBooking(draft);
    input.bookingId = booking.id;
  }
}

/** Why an input that could not be read needs no answer after all. */
function reasonToIgnore(draft, input, others) {
  const { roomCode, externalId, kind } = input.report;
  if (roomCode && roomFor(draft, roomCode) === null) return "not_a_room";
  const booking = draft.bookings.find(
    (it) => externalId && it.externalId === externalId,
  );
  const accepted = others.filter(({ bookingId }) => bookingId);
  const later = accepted.filter(({ position }) => position > input.position);
  // An unread message that came after the cancellation may take it back, so it is not ignored.
  if (booking?.state === "cancelled" && (kind || later.some(isCancellation))) {
    return "cancelled_before";
  }
  // A message that is read better than before, as by a layout taught since, comes as a new input.
  const isItself = (other) =>
    other.text === input.text &&
    (other.bookingId ||
      (other.answer === "dismiss" && input.trust !== "owner") ||
      (other.position < input.position && !isSetAside(other)));
  if (input.route === "message" && input.text && draft.inputs.some(isItself)) {
    return "read_since";
  }
  // An older file that merely lists the booking must not dismiss what may be its cancellation.
  const readsTheRow = (other) =>
    other.route === "file" &&
    (other.text === input.text ||
      (input.problem !== "unknown_status" && other === accepted[0]));
  return input.route === "file" && later.some(readsTheRow)
    ? "read_since"
    : null;
}

/** An earlier row gives way to its edit, but keeps its stay while the edit waits. */
function replaceEditedRows(draft) {
  const byId = new Map(draft.inputs.map((input) => [input.id, input]));
  for (const input of draft.inputs.filter((it) => !isSetAside(it))) {
    const earlier = byId.get(input.editOf);
    const givesWay = earlier && (input.bookingId || !earlier.bookingId);
    for (const row of [givesWay && earlier, byId.get(input.mends)]) {
      if (!row) continue;
      row.answer = "replaced";
      draft.questions.delete(row.id);
    }
    if (givesWay) input.editOf = null;
  }
}

/** Asks about the inputs that were not accepted. Call it once the bookings are decided. */
export function askAboutTheRest(draft) {
  replaceEditedRows(draft);
  for (const input of draft.inputs.toReversed()) {
    if (input.bookingId || isSetAside(input)) continue;
    const { externalId } = input.report;
    const others = draft.inputs.filter(
      (it) => externalId && it.report.externalId === externalId,
    );
    // A booking holds one unit, however many of its messages wait.
    const mayHold = !others.some(
      ({ id, report }) =>
        hasSameDates(report, input.report) &&
        draft.questions.get(id)?.doubts.some(({ holds }) => holds),
    );
    const heldFor = reasonToHold(draft, input);
    if (input.problem) {
      input.ignored = reasonToIgnore(draft, input, others);
      if (input.ignored) continue;
      const stays = draft.stays.filter(
        (it) => externalId && numberOf(it) === externalId && isLive(it),
      );
      askAbout(draft, input, "unreadable", {
        reason: input.problem,
        stays,
        mayHold,
      });
    } else if (heldFor) {
      if (others.some((it) => it.bookingId && saysTheSame(it, input))) continue;
      askAbout(draft, input, "held", { reason: heldFor, mayHold });
    }
  }
}
