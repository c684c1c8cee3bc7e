// What reconciling changed, and what became of each input. Pure.
import { groupBy, uniq } from "es-toolkit";
import { holdsNights } from "../../../rules/availability.js";
import { isCancellation, isNews } from "./reconcile/word.js";

const SHOWN_FIELDS = [
  ...["roomId", "checkIn", "checkOut", "status", "pending", "amount"],
  ...["guestName", "guestPhone", "adults", "children"],
  ...["paidAmount", "memo", "requests"],
];
const SEEN_FIELDS = [
  ...SHOWN_FIELDS,
  ...["externalId", "soldVia", "amountIsNet"],
  ...["missing", "ownBlock", "channelId"],
  ...["paymentMethod", "refundedAmount", "payBy"],
];
const STAY_FIELDS = [
  ...SEEN_FIELDS,
  ...["soldRoomId", "linkId", "lockedFields", "byHand", "source"],
  ...["amountIsTyped", "discountId"],
  ...["unitNames", "unitPinned", "moves"],
];
const BY_WEIGHT = ["created", "cancelled", "updated", "unchanged"];

export const emptyOutcome = () => ({
  created: 0,
  updated: 0,
  cancelled: 0,
  unchanged: 0,
  inbox: 0,
  ignored: 0,
});

function outcomeOf(before, stay, changed) {
  if (!holdsNights(stay) && (!before || holdsNights(before)))
    return "cancelled";
  if (!before) return "created";
  return changed.some((it) => SEEN_FIELDS.includes(it))
    ? "updated"
    : "unchanged";
}

/** For each stay of `draft`: `{ stay, before, changed, outcome }`, where `changed` names fields. */
export function changesIn(known, draft) {
  const byId = new Map(known.stays.map((stay) => [stay.id, stay]));
  return draft.stays.map((stay) => {
    const before = byId.get(stay.id);
    const changed = before
      ? STAY_FIELDS.filter((it) => before[it] !== stay[it])
      : [];
    return { stay, before, changed, outcome: outcomeOf(before, stay, changed) };
  });
}

const isAboutInput = (question) =>
  question && !question.answer && question.kind !== "missing";

/** The question that keeps `input` waiting: its own, or the one about its booking. */
function questionAbout(draft, input, booking) {
  const waitsWithOthers = booking && isNews(input, booking);
  return [...draft.questions.values()].find(
    (question) =>
      isAboutInput(question) &&
      (question.inputId === input.id ||
        (waitsWithOthers &&
          draft.inputs.some(
            (it) => it.id === question.inputId && it.bookingId === booking.id,
          ))),
  );
}

/** Of several inputs that came together, the one that the booking's change is put down to. */
function causeAmong(inputs, outcome) {
  const fitting = inputs.filter(
    (it) => isCancellation(it) === (outcome === "cancelled"),
  );
  return (outcome === "created" ? fitting[0] : fitting.at(-1)) ?? inputs.at(-1);
}

/** By input id: `{ outcome, reservationIds, reason?, inboxId?, changed?, outcomes? }`. */
export function resultsOf(known, draft, changes) {
  const bookingsBefore = new Map(known.bookings.map((it) => [it.id, it]));
  const bookings = new Map(draft.bookings.map((it) => [it.id, it]));
  const changesOf = groupBy(changes, ({ stay }) => stay.booking?.id);
  const inputsOf = groupBy(draft.inputs, ({ bookingId }) => bookingId);
  const wasNews = (input) => {
    const before = bookingsBefore.get(input.bookingId);
    return !before || input.chosen || input.isNew || isNews(input, before);
  };

  function resultOf(input) {
    const booking = bookings.get(input.bookingId);
    const question = questionAbout(draft, input, booking);
    if (question) {
      const { id: inboxId, reason, kind } = question;
      return {
        outcome: "inbox",
        reason: reason ?? kind,
        inboxId,
        reservationIds: [],
      };
    }
    const { replacesExternalId } = input.report;
    const replaced =
      replacesExternalId &&
      draft.bookings.find((it) => it.externalId === replacesExternalId);
    const own = input.stays
      ? changes.filter(({ stay }) => input.stays.includes(stay))
      : uniq([booking, booking && replaced]).flatMap(
          (it) => (it && changesOf[it.id]) || [],
        );
    const news = booking ? inputsOf[booking.id].filter(wasNews) : [];
    const isOff =
      !isCancellation(input) &&
      booking?.state === "cancelled" &&
      news.some(isCancellation);
    const ignored =
      isOff && news.includes(input)
        ? "cancelled_since"
        : (input.ignored ?? booking?.ignored);
    if (ignored)
      return { outcome: "ignored", reason: ignored, reservationIds: [] };

    const weight = ({ outcome }) => BY_WEIGHT.indexOf(outcome);
    const inOrder = own.toSorted((a, b) => weight(a) - weight(b));
    const reservationIds = inOrder.map(({ stay }) => stay.id);
    const { outcome = "unchanged" } = inOrder[0] ?? {};
    const isCause = input.stays || causeAmong(news, outcome) === input;
    if (!isCause) return { outcome: "unchanged", reservationIds };
    return {
      outcome,
      reservationIds,
      outcomes: own.map((it) => it.outcome).filter((it) => it !== "unchanged"),
      changed: uniq(own.flatMap((it) => it.changed)).filter((it) =>
        SHOWN_FIELDS.includes(it),
      ),
    };
  }
  return new Map(draft.inputs.map((input) => [input.id, resultOf(input)]));
}
