// A booking's word is what all its inputs say together, whatever order they came in.
import { isEqual, maxBy } from "es-toolkit";
import { isMasked } from "./guests.js";
import { roomFor } from "./rooms.js";

const dateOf = (input) => input.report.reportedAt;

/** When it was said, or else when it arrived, which is the latest that it can have been said. */
export const timeOf = (input) => dateOf(input) ?? input.receivedAt;

export const isCancellation = ({ report }) => report.kind === "cancelled";

/** People told it, not the channel, so it is no part of the channel's word. */
export const isOwn = ({ route }) => route === "list" || route === "hand";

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

const hasOtherDates = ({ report: a }, { report: b }) =>
  ["checkIn", "checkOut"].some((it) => a[it] && b[it] && a[it] !== b[it]);

function hasOtherRoom(draft, ...inputs) {
  const [a, b] = inputs.map(
    ({ report: { roomCode } }) => roomCode && roomFor(draft, roomCode),
  );
  return Boolean(a && b) && a !== b;
}

/** A booking's message that comes after its cancellation is history. These are real news. */
function newsSince(cancellation, booked) {
  const isAfterIt = ({ position }) => position > cancellation.position;
  const before = booked.filter((input) => !isAfterIt(input));
  // A feed lists oldest first, which dates a cancellation that it gave no time.
  const updatesTheFeed = (input) =>
    cancellation.route === "feed" &&
    before.length > 0 &&
    before.every((it) => dateOf(it) < dateOf(input));
  const isLater = (input) =>
    dateOf(cancellation)
      ? dateOf(input) > dateOf(cancellation) &&
        (cancellation.answer !== "apply" || isAfterIt(input))
      : isAfterIt(input) &&
        (dateOf(input) > cancellation.receivedAt || updatesTheFeed(input));
  const isAmendment = (input) =>
    dateOf(cancellation) &&
    input.trust !== "forwarded" &&
    !input.report.replacesExternalId &&
    (input.report.isChange || hasOtherDates(input, booked[0]));
  return booked.filter(
    (it) => isLater(it) && (it.route === "feed" || isAmendment(it)),
  );
}

/** An open feed lists the booking again after it was cancelled, and no times tell which is newer. */
function relisting(cancellation, booked) {
  const fromFeed = booked.filter(({ route }) => route === "feed");
  const last = fromFeed.at(-1);
  if (!(last?.position > cancellation.position)) return undefined;
  const isUnordered =
    cancellation.route === "feed"
      ? !dateOf(last) || !dateOf(cancellation)
      : !dateOf(last) && fromFeed.length > 1;
  return isUnordered ? last : undefined;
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
  return maxBy(priced.reverse(), weight);
}

/** The newest value of `field`. A blank or masked one replaces no whole one. */
function newest(reports, field) {
  let value;
  for (const { [field]: next } of reports) {
    if (next === undefined) continue;
    if (value === undefined || !isMasked(next) || isMasked(value)) value = next;
  }
  return value;
}

function merged(inputs, currency, { externalId, pending, noShow }) {
  const reports = inputs.map(({ report }) => report);
  const checkIn = reports.findLast((it) => it.checkIn)?.checkIn;
  const checkOut = reports.findLast(
    (it) => it.checkOut && it.checkIn === checkIn,
  )?.checkOut;
  const price = priceIn(reports, { checkIn, checkOut }, currency);
  const placed = inputs.findLast((it) => it.roomId || it.report.roomCode);
  // An export that gives no count of rooms leaves the count as it was.
  const counted = reports.findLast(
    (it) =>
      (it.roomCode === placed?.report.roomCode || !it.roomCode) &&
      (it.units || it.otherRoomCodes || (it.roomCode && !it.noRoomCount)),
  );
  return {
    externalId,
    pending,
    noShow,
    checkIn,
    checkOut,
    room: undefined,
    roomId: placed?.roomId,
    roomCode: placed?.report.roomCode,
    otherRoomCodes: counted?.otherRoomCodes,
    units: counted?.units,
    noRoomCount: !counted && reports.at(-1)?.noRoomCount,
    guestName: newest(reports, "guestName"),
    guestPhone: newest(reports, "guestPhone"),
    adults: newest(reports, "adults"),
    children: newest(reports, "children"),
    soldVia: newest(reports, "soldVia"),
    requests: reports.findLast((it) => it.requests)?.requests,
    amount: price?.amount,
    amountIsNet: price?.amountIsNet,
    paid: price?.paid,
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
export function wordOf(draft, booking, inputs) {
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
    (hasOtherDates(input, latest) || hasOtherRoom(draft, input, latest));
  const report = merged(
    [...cancellations.map(asGapFiller), ...booked],
    draft.currency,
    {
      externalId: booking.externalId ?? undefined,
      pending: Boolean(latest && isPending(booked)),
      noShow: latest?.report.noShow,
    },
  );
  return {
    report,
    inputs,
    latest,
    cancellation: isOverruled ? undefined : last,
    overruled: isOverruled ? last : undefined,
    relisted: last && !isOverruled ? relisting(last, booked) : undefined,
    unsure: booked.filter(mayBeNewer),
  };
}
