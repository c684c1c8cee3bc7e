// Finds the inputs, stays and bookings that belong with the inputs in hand.
import { uniq } from "es-toolkit";
import { addDays, laterOf } from "../../../../rules/dates.js";
import { LIMITS } from "../../../../rules/limits.js";
import { readWhereIn } from "../../../db/batches.js";
import { unindexed } from "../../../db/unindexed.js";
import { roomCodesOf, roomFor } from "../reconcile/rooms.js";
import { cancellationId } from "../tables.js";

const takeUnseen = (seen, values) =>
  values.filter((value) => value && !seen.has(value) && seen.add(value));

const numbersIn = ({ report }) => [
  report.externalId,
  report.replacesExternalId,
];

/** Adds every input and stay of the bookings in hand, and of those that they replace or are replaced by. */
async function completeBookings(found, arriving, bookingIds = []) {
  const { inputs, stays, propertyId, channelIds, channelCode } = found;
  const isOurs = (input) =>
    input.channelId
      ? channelIds.includes(input.channelId)
      : input.channelCode === channelCode;
  for (;;) {
    const inHand = [...arriving, ...inputs.all()];
    const numbers = takeUnseen(found.numbers, inHand.flatMap(numbersIn));
    const ofProperty = inputs.query.where("propertyId", "=", propertyId);
    for (const column of ["externalId", "replacesExternalId"]) {
      inputs.keep(
        (await readWhereIn(ofProperty, column, numbers)).filter(isOurs),
      );
    }
    const ofChannel =
      channelIds.length > 0
        ? stays.query.where("channelId", "in", channelIds)
        : stays.query
            .where("channelId", "is", null)
            .where(unindexed("propertyId"), "=", propertyId);
    const numbered = await stays.add("externalId", numbers, ofChannel);

    const named = [...inputs.all(), ...numbered].map((it) => it.bookingId);
    const ids = takeUnseen(found.bookingIds, [...bookingIds, ...named]);
    if (ids.length === 0) return;
    await inputs.add("bookingId", ids);
    await stays.add("bookingId", ids);
  }
}

/** The rooms that an input may be about: all of them, if it names none that is known. */
function roomIdsOf(setting, { roomId, report }) {
  if (roomId) return [roomId];
  const rooms = roomCodesOf(report).map((it) => it && roomFor(setting, it));
  const some = rooms.includes(undefined)
    ? setting.rooms
    : rooms.filter(Boolean);
  return some.map(({ id }) => id);
}

/** Where one side has no number, an input can only be a stay that arrives on the same day. */
async function addSameArrivals({ stays, channel }, reports, roomIds) {
  const arrivals = reports.map(({ checkIn }) => checkIn).sort();
  const lastCheckOut = reports
    .map((it) => it.checkOut ?? addDays(it.checkIn, LIMITS.stayNights))
    .reduce(laterOf);
  const inRooms = channel
    ? stays.query
        .where("channelId", "=", channel.id)
        .where("soldRoomId", "in", roomIds)
    : stays.query.where("roomId", "in", roomIds);
  return stays.add(
    "checkIn",
    arrivals,
    inRooms
      .where("checkOut", ">", arrivals[0])
      .where("checkOut", "<=", lastCheckOut),
  );
}

/** Adds what the `arriving` inputs and the stored ones in hand are about. Gives the ids of those rooms. */
export async function addBookingsOfInputs(found, arriving) {
  await completeBookings(found, arriving);
  const inHand = [...arriving, ...found.inputs.all()];
  const roomIds = uniq([
    ...inHand.flatMap((input) => roomIdsOf(found, input)),
    ...found.stays.all().flatMap(({ soldRoomId }) => soldRoomId ?? []),
  ]);
  const reports = inHand.flatMap(({ route, report }) =>
    report.checkIn && (found.channel || route === "list") ? report : [],
  );
  if (reports.length === 0 || roomIds.length === 0) return roomIds;

  const alike = await addSameArrivals(found, reports, roomIds);
  const hasNumberless = reports.some(({ externalId }) => !externalId);
  const mayBeJoined = ({ bookingId, linkId, externalId }) =>
    found.channel && bookingId && (hasNumberless || linkId || !externalId);
  const ids = alike.filter(mayBeJoined).map(({ bookingId }) => bookingId);
  if (ids.length > 0) await completeBookings(found, arriving, ids);
  return roomIds;
}

export async function loadBookings({ bookings, channelIds, numbers }, owners) {
  if (channelIds.length > 0) {
    const ofChannel = bookings.query.where("channelId", "in", channelIds);
    await bookings.add("externalId", numbers, ofChannel);
  }
  const isWanted = (id) => id && !bookings.has(id);
  await bookings.add("id", owners.map((it) => it.bookingId).filter(isWanted));
  return bookings.all();
}

export const readForgotten = (trx, ids) =>
  readWhereIn(trx.selectFrom("forgottenInputs").selectAll(), "id", ids);

/** By number, when it was cancelled, for the numbers that no stay has. */
export async function loadForgottenCancellations({
  trx,
  channel,
  numbers,
  stays,
}) {
  const withStay = new Set(stays.all().map(({ externalId }) => externalId));
  const unknown = channel ? [...numbers].filter((it) => !withStay.has(it)) : [];
  const byId = new Map(
    unknown.map((it) => [cancellationId(channel.id, it), it]),
  );
  const rows = await readForgotten(trx, byId.keys());
  return new Map(rows.map(({ id, reportedAt }) => [byId.get(id), reportedAt]));
}
