// Finds the inputs, stays and bookings that belong with the inputs in hand.
import { uniq } from "es-toolkit";
import { sql } from "kysely";
import { addDays, earlierOf, laterOf } from "../../../../rules/dates.js";
import { LIMITS } from "../../../../rules/limits.js";
import { readWhereIn } from "../../../db/batches.js";
import { precompiled } from "../../../db/precompiled.js";
import { unindexed } from "../../../db/unindexed.js";
import { nightSpan, withNightsIn } from "../../../reservations/stored.js";
import { roomCodesOf, roomFor } from "../reconcile/rooms.js";
import { isOwn } from "../reconcile/word.js";
import { cancellationId } from "../tables.js";

const takeUnseen = (seen, values) =>
  values.filter((value) => value && !seen.has(value) && seen.add(value));

const numbersIn = ({ report }) => [
  report.externalId,
  report.replacesExternalId,
];

const editedBy = (row) => [row.editOf, row.mayBeEditOf, row.mends];

/** Adds every input and stay of the bookings in hand, and of those that they replace or are replaced by. */
async function completeBookings(found, arriving, bookingIds = []) {
  const { inputs, stays, propertyId, channelIds, channelCode } = found;
  const isOurs = (input) =>
    input.channelId
      ? channelIds.includes(input.channelId)
      : input.channelCode === channelCode && !isOwn(input);
  for (;;) {
    const inHand = [...arriving, ...inputs.all()];
    await inputs.add(
      "id",
      takeUnseen(found.editedIds, inHand.flatMap(editedBy)),
    );
    const typed = stays.all().filter(({ byHand }) => byHand);
    const numbers = takeUnseen(found.numbers, [
      ...inHand.flatMap(numbersIn),
      ...typed.map(({ externalId }) => externalId),
    ]);
    const ofProperty = inputs.query.where("propertyId", "=", propertyId);
    for (const column of ["externalId", "replacesExternalId"]) {
      inputs.keep(
        (await readWhereIn(ofProperty, column, numbers)).filter(isOurs),
      );
    }
    const ofChannel = stays.query.where("channelId", "in", channelIds);
    const numbered = found.channel
      ? await stays.add("externalId", numbers, ofChannel)
      : [];

    const named = [...inputs.all(), ...numbered].map((it) => it.bookingId);
    const ids = takeUnseen(found.bookingIds, [...bookingIds, ...named]);
    if (ids.length === 0) return;
    // The owner's list may point to a channel's booking, which only a run for that channel decides.
    if (found.channel) await inputs.add("bookingId", ids);
    await stays.add("bookingId", ids);
  }
}

/** The rooms that an input may be about: all of them, if it names none that is known. */
function roomIdsOf(setting, { roomId, report }) {
  if (roomId && !report.otherRoomCodes) return [roomId];
  const rooms = roomCodesOf(report).map((it) => it && roomFor(setting, it));
  if (roomId) rooms.push({ id: roomId });
  const some = rooms.includes(undefined)
    ? setting.rooms
    : rooms.filter(Boolean);
  return some.map(({ id }) => id);
}

/** Where one side has no number, an input can only be a stay that arrives on the same day. */
async function addSameArrivals(
  { stays, channel, channelIds },
  reports,
  roomIds,
) {
  const arrivals = reports.map(({ checkIn }) => checkIn).sort();
  const lastCheckOut = reports
    .map((it) => it.checkOut ?? addDays(it.checkIn, LIMITS.stayNights))
    .reduce(laterOf);
  const inRooms = channel
    ? stays.query
        .where("channelId", "in", channelIds)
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

const spanOf = (reports) => ({
  from: reports.map(({ checkIn }) => checkIn).reduce(earlierOf),
  to: reports.map((it) => it.checkOut ?? it.checkIn).reduce(laterOf),
});

const readByHand = precompiled((db, { channelId, from, to }) =>
  db
    .selectFrom("reservations")
    .selectAll()
    .where("channelId", "=", channelId)
    .where("byHand", "=", sql.lit(1))
    .where(unindexed("checkOut"), ">", from)
    .where(unindexed("checkIn"), "<=", to),
);

/** What people put down to a channel may be its stay in another room, on other dates, or by its number. */
async function addSellersStays({ stays, channels }, reports) {
  const sold = reports.filter(({ soldOn }) => soldOn);
  if (sold.length === 0 || channels.length === 0) return;
  const { from, to } = spanOf(sold);
  const ids = channels.map(({ id }) => id);
  const ofChannels = stays.query.where("channelId", "in", ids);
  const numbers = sold.flatMap(({ externalId }) => externalId ?? []);
  await stays.add("externalId", numbers, ofChannels);
  stays.keep(await withNightsIn(nightSpan(from, to))(ofChannels).execute());
}

/** A row may name the room that a direct stay was moved out of, or only one of its legs. */
async function addMovedStays({ stays, propertyId }, reports, roomIds) {
  const { from, to } = spanOf(reports);
  const inSpan = withNightsIn(nightSpan(from, to))(stays.query);
  await stays.add("soldRoomId", roomIds, inSpan.where("channelId", "is", null));
  stays.keep(
    await inSpan
      .where("propertyId", "=", propertyId)
      .where("moves", "is not", null)
      .execute(),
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
  const reports = inHand.flatMap((input) =>
    input.report.checkIn && (found.channel || isOwn(input)) ? input.report : [],
  );
  if (reports.length === 0 || roomIds.length === 0) return roomIds;

  const alike = await addSameArrivals(found, reports, roomIds);
  if (found.channel) {
    const near = { channelId: found.channel.id, ...spanOf(reports) };
    alike.push(...found.stays.keep(await readByHand(found.trx, near)));
  } else {
    await addSellersStays(found, reports);
    await addMovedStays(found, reports, roomIds);
  }
  const hasNumberless = reports.some(({ externalId }) => !externalId);
  const mayBeJoined = ({ bookingId, linkId, externalId, byHand }) =>
    found.channel &&
    bookingId &&
    (hasNumberless || linkId || byHand || !externalId);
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
