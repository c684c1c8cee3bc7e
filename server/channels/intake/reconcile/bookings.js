// Makes each booking's stays agree with its word.
import { groupBy } from "es-toolkit";
import { cancelBooking, cancelUnplaced } from "./cancellations.js";
import { restore } from "./draft.js";
import { followWord, isMisjoined } from "./following.js";
import { acceptInputs, bookingFor, isSetAside } from "./inputs.js";
import { placeBooking, takeNumberFrom } from "./placing.js";
import { isLive, leaveToChannel } from "./stays.js";
import { isCancellation, isNews, isOwn, wordOf } from "./word.js";

const replacedNumberIn = ({ report }) =>
  report.replacesExternalId !== report.externalId && report.replacesExternalId;

/** Cancellations that have no input: of a booking that another replaces, and those whose text has been deleted. */
function impliedCancellations(draft) {
  const cancelling = (externalId, reportedAt) => ({
    bookingId: bookingFor(draft, externalId).id,
    roomId: null,
    report: { kind: "cancelled", externalId, reportedAt },
  });
  const replaced = draft.inputs
    .filter((it) => it.bookingId && replacedNumberIn(it) && !isSetAside(it))
    .map((input) => ({
      ...input,
      ...cancelling(replacedNumberIn(input), input.report.reportedAt),
      replacement: input,
    }));
  const isRemembered = (number) =>
    draft.inputs.some(
      (it) => isCancellation(it) && it.report.externalId === number,
    );
  const forgotten = [...draft.forgottenCancellations]
    .filter(([number]) => !isRemembered(number))
    .map(([number, at]) => ({
      ...cancelling(number, at ?? undefined),
      isForgotten: true,
      position: 0,
      receivedAt: draft.now,
    }));
  return groupBy([...forgotten, ...replaced], (it) => it.bookingId);
}

/** `{ booking, word, stays }` as they are now. */
function orderOf(draft, booking, implied) {
  const inputs = draft.inputs.filter(
    (it) => it.bookingId === booking.id && !isSetAside(it) && !isOwn(it),
  );
  if (implied[booking.id]) {
    inputs.push(...implied[booking.id]);
    inputs.sort((a, b) => a.position - b.position);
  }
  const stays = draft.stays.filter((stay) => stay.booking === booking);
  return { booking, stays, word: wordOf(draft, booking, inputs) };
}

function takeRestores(draft) {
  for (const { id, chosen } of draft.inputs) {
    if (chosen?.action !== "restore") continue;
    const { stayIds } = draft.askedBefore.get(id);
    for (const stay of draft.stays)
      if (stayIds.includes(stay.id)) restore(draft, stay);
  }
}

/** Notes on the booking that its stays now reflect every input. */
function markApplied(draft, { booking, word, stays }) {
  const news = word.inputs.filter((input) => isNews(input, booking));
  if (news.some(({ route }) => route === "file")) {
    for (const { id } of stays) draft.claimed.add(id);
  }
  booking.position = Math.max(booking.position, word.inputs.at(-1).position);
  booking.heardAt = word.latest?.receivedAt ?? booking.heardAt;
  const staysCancelled = booking.state === "cancelled" && !stays.some(isLive);
  booking.state = word.cancellation || staysCancelled ? "cancelled" : "booked";
}

function reconcileBooking(draft, booking, implied) {
  let order = orderOf(draft, booking, implied);
  const { latest, cancellation, inputs } = order.word;
  // A booking that replaces another waits for as long as that one's cancellation does.
  if (!(latest ?? cancellation) || draft.questions.has(latest?.id)) return;
  if (isMisjoined(draft, order)) {
    takeNumberFrom(order.stays[0]);
    order = orderOf(draft, booking, implied);
  }
  if (order.stays.length === 0) {
    if (!inputs.some((input) => isNews(input, booking))) return;
    // A replaced booking has no stay left to cancel: its guest kept the record under the new number.
    if (cancellation && booking.state === "cancelled" && booking.heardAt)
      return markApplied(draft, order);
    const place = cancellation ? cancelUnplaced : placeBooking;
    if (!place(draft, order)) return;
    order = orderOf(draft, booking, implied);
  }
  order.stays.forEach(leaveToChannel);
  const follow = order.word.cancellation ? cancelBooking : followWord;
  if (follow(draft, order)) markApplied(draft, order);
}

export function reconcileBookings(draft) {
  acceptInputs(draft);
  takeRestores(draft);
  const implied = impliedCancellations(draft);
  const told = draft.inputs.filter((input) => !isOwn(input));
  const idsIn = (inputs) =>
    new Set([...inputs.map((it) => it.bookingId), ...Object.keys(implied)]);
  const [heardOf, calledOff] = [told, told.filter(isCancellation)].map(idsIn);
  const placed = new Set(draft.stays.map(({ booking }) => booking));
  // Nights are freed before they are taken. What would cancel by room and dates alone goes
  // last, so that the booking which really has those nights takes them first.
  const turnOf = (booking) => {
    if (calledOff.has(booking.id)) return placed.has(booking) ? 0 : 3;
    return placed.has(booking) ? 1 : 2;
  };
  const bookings = draft.bookings.filter(({ id }) => heardOf.has(id));
  for (const booking of bookings.sort((a, b) => turnOf(a) - turnOf(b))) {
    if (!booking.isMerged) reconcileBooking(draft, booking, implied);
  }
}
