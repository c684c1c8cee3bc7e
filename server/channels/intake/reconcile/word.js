// A booking's word is what all its inputs say together, whatever order they came in.
import { isEqual, maxBy, pick } from "es-toolkit";
import { GUEST_FIELDS, isMasked } from "./guests.js";

const dateOf = (input) => input.report.reportedAt;

/** When it was said, or else when it arrived, which is the latest that it can have been said. */
export const timeOf = (input) => dateOf(input) ?? input.receivedAt;

export const isCancellation = ({ report }) => report.kind === "cancelled";

/** The booking's stays do not reflect it yet. */
export const isNews = (input, booking) =>
  booking.position === null || input.position > booking.position;

export const isFirstMessage = ({ route, report }) =>
  route === "message" && !report.isChange;

const undated = ({ report: { reportedAt, ...content } }) => content;

/** A pasted message has lost its date, so it is the same as the mail that it was copied from. */
function withoutRepeats(inputs) {
  const kept = [];
  for (const input of inputs) {
    const isCopy = (earlier) =>
      earlier.route === "message" &&
      input.route === "message" &&
      (!dateOf(input) ||
        (!dateOf(earlier) && dateOf(input) <= earlier.receivedAt)) &&
      isEqual(undated(earlier), undated(input));
    const index = kept.findIndex(isCopy);
    if (index < 0) kept.push(input);
    else if (dateOf(input))
      kept[index] = { ...kept[index], report: input.report };
  }
  return kept;
}

/** Whether `input` was said before `other`, although it arrived after it. */
function isOlder(input, other) {
  if (input.answer === "apply") return false;
  if (dateOf(input) && dateOf(other)) return dateOf(input) < dateOf(other);
  if (dateOf(input) && other.route === "file") {
    return dateOf(input) < other.receivedAt;
  }
  if (isFirstMessage(input)) return !isFirstMessage(other);
  const isUndatedChange = input.route === "message" && !dateOf(input);
  return (
    isUndatedChange &&
    (other.route === "file" || Boolean(other.report.isChange && dateOf(other)))
  );
}

function oldestFirst(inputs) {
  const ranked = [];
  for (const input of withoutRepeats(inputs)) {
    const newer = ranked.findIndex((other) => isOlder(input, other));
    ranked.splice(newer < 0 ? ranked.length : newer, 0, input);
  }
  return ranked;
}

const isElsewhere = ({ report: a }, { report: b }) =>
  ["checkIn", "checkOut"].some((it) => a[it] && b[it] && a[it] !== b[it]);

/** A booking's message that comes after its cancellation is history. These are real news. */
function newsSince(cancellation, booked) {
  const isLater = (input) =>
    dateOf(input) > timeOf(cancellation) &&
    ((dateOf(cancellation) && cancellation.answer !== "apply") ||
      input.position > cancellation.position);
  const isAmendment = (input) =>
    dateOf(cancellation) &&
    input.trust !== "forwarded" &&
    !input.report.replacesExternalId &&
    (input.report.isChange || isElsewhere(input, booked[0]));
  return booked.filter(
    (it) => isLater(it) && (it.route === "feed" || isAmendment(it)),
  );
}

/** An open feed with no times lists the booking again after it was cancelled. */
function relisting(cancellation, booked) {
  const fromFeed = booked.filter(({ route }) => route === "feed");
  const last = fromFeed.at(-1);
  const isNews = cancellation.route === "feed" || fromFeed.length > 1;
  return isNews && last?.position > cancellation.position && !dateOf(last)
    ? last
    : undefined;
}

export const isForeign = (report, currency) =>
  report.amount !== undefined && (report.currency ?? currency) !== currency;

/** Gross beats net, and then the price for the stay's own dates beats one for others. */
function priceIn(reports, { checkIn, checkOut }, currency) {
  const weight = (report) =>
    2 * !report.amountIsNet +
    (!report.checkOut ||
      (report.checkIn === checkIn && report.checkOut === checkOut));
  const priced = reports.filter(
    (it) => it.amount !== undefined && !isForeign(it, currency),
  );
  const best = maxBy(priced.toReversed(), weight);
  return best && pick(best, ["amount", "amountIsNet", "paid"]);
}

/** The newest word on each field. A blank or masked value replaces no whole one. */
function merged(inputs, currency) {
  const reports = inputs.map(({ report }) => report);
  const report = {};
  for (const field of [...GUEST_FIELDS, "soldVia", "checkIn"]) {
    const values = reports.map((it) => it[field]).filter((it) => it != null);
    report[field] = values.findLast((it) => !isMasked(it)) ?? values.at(-1);
  }
  report.checkOut = reports.findLast(
    (it) => it.checkOut && it.checkIn === report.checkIn,
  )?.checkOut;
  const placed = inputs.findLast((it) => it.roomId || it.report.roomCode);
  return {
    ...report,
    ...priceIn(reports, report, currency),
    roomId: placed?.roomId,
    roomCode: placed?.report.roomCode,
    otherRoomCodes: placed?.report.otherRoomCodes,
  };
}

/** Only the open feed can turn a confirmed booking back into a request. */
const isPending = (booked) =>
  booked.at(-1).route === "feed"
    ? booked.at(-1).report.pending
    : booked.every(({ report }) => report.pending);

/** A refund is often written as a price of nothing. */
const asGapFiller = ({ report, ...input }) => ({
  ...input,
  report: { ...report, amount: report.amount || undefined },
});

/**
 * `inputs` are one booking's, in the order of their arrival. The word has the merged `report`, and:
 *   latest        the input that booked it last
 *   cancellation  the input that cancelled it, if that stands; `overruled`, if later news undid it
 *   relisted      an input that may undo the cancellation
 *   unsure        changes that lost to `latest` although they may be newer
 */
export function wordOf(inputs, booking, currency) {
  const booked = oldestFirst(inputs.filter((it) => !isCancellation(it)));
  const cancellations = inputs.filter(
    (it) => isCancellation(it) && !(it.position < booking.restoredPosition),
  );
  const latest = booked.at(-1);
  const last =
    cancellations.findLast(({ answer }) => answer === "apply") ??
    maxBy(cancellations.toReversed(), (it) => Date.parse(timeOf(it)));
  const isOverruled = last && newsSince(last, booked).length > 0;
  const mayBeNewer = (input) =>
    input.position > latest.position &&
    !isFirstMessage(input) &&
    !(dateOf(input) && dateOf(latest)) &&
    isElsewhere(input, latest);
  return {
    report: {
      ...merged([...cancellations.map(asGapFiller), ...booked], currency),
      externalId: booking.externalId ?? undefined,
      pending: Boolean(latest && isPending(booked)),
      noShow: latest?.report.noShow,
    },
    inputs,
    latest,
    cancellation: isOverruled ? undefined : last,
    overruled: isOverruled ? last : undefined,
    relisted: last && !isOverruled ? relisting(last, booked) : undefined,
    unsure: booked.filter(mayBeNewer),
  };
}
