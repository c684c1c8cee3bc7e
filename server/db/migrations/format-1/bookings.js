// Format 1 threw a report away once it was applied. What it said is rebuilt from its stays, as an
// input with no text, so that an older report that comes later still undoes nothing.
import { randomUUID } from "node:crypto";
import { groupBy, pick, sumBy } from "es-toolkit";
import { addDays } from "../../../../rules/dates.js";
import { roomNameKey } from "../../../../rules/rooms.js";
import { fingerprint, insert, moveAbsence, moveQuestion } from "./questions.js";

const KEPT_DAYS = 90;

const isLive = (stay) => stay.status !== "cancelled";

const numberOf = ({ externalId, intake }) =>
  intake.idIsUid ? null : externalId;

/** A message, file or feed told of it, and not a link alone. */
const wasReported = (stay) =>
  stay.intake.heardAt ||
  (numberOf(stay)
    ? !stay.intake.listed?.isCode
    : !stay.intake.fromNights && !stay.intake.idIsUid);

// An order that lost a room left that stay missing, with no link to ask.
const isSurplus = (stay) => !stay.linkId && (stay.missing || stay.intake.kept);

/** The id that the same booking has when the open feed sends it again. */
const feedInputId = ({ id, propertyId, code }, print) =>
  fingerprint([propertyId, code === "other" ? id : code], "feed", print);

function reportOf(stays, isContested) {
  const inOrder = stays.filter((it) => isLive(it) && !isSurplus(it));
  const rooms = inOrder.length > 0 ? inOrder : stays;
  const [stay] = rooms;
  const { fromNights, reportedAt, wasChanged } = stay.intake;
  const [roomCode, ...others] = rooms.flatMap((it) => it.intake.roomCode ?? []);
  const locked = JSON.parse(stay.lockedFields);
  return {
    kind: "booked",
    externalId: numberOf(stay) ?? undefined,
    roomCode,
    otherRoomCodes: others.length > 0 ? others : undefined,
    checkIn: stay.checkIn,
    checkOut: fromNights ? undefined : stay.checkOut,
    ...pick(stay, locked),
    ...(locked.includes("amount") && {
      amount: sumBy(rooms, (it) => it.amount ?? 0),
      amountIsNet: Boolean(stay.amountIsNet) || undefined,
    }),
    pending: Boolean(stay.pending) || undefined,
    isChange: wasChanged || isContested || undefined,
    reportedAt,
  };
}

async function moveBooking(db, { channel, questions }, stays) {
  const { propertyId, id: channelId, code: channelCode } = channel;
  const stay = stays.find(isLive) ?? stays[0];
  const {
    fromNights,
    idIsGuess,
    feedPrint,
    heardAt = stay.createdAt,
  } = stay.intake;
  const owners = { propertyId, channelId, externalId: numberOf(stay) };
  const bookingId = randomUUID();
  const isCancelled = stays.every((it) => !isLive(it) && !it.intake.vanished);
  await insert(db, "bookings", {
    ...{ id: bookingId, ...owners, position: 1, heardAt },
    state: isCancelled ? "cancelled" : "booked",
    datesFrom: fromNights ? "link" : "report",
    numberIsGuess: Number(Boolean(idIsGuess)),
  });
  const ids = stays.map(({ id }) => id);
  await db
    .updateTable("reservations")
    .set({ bookingId })
    .where("id", "in", ids)
    .execute();

  // A cancellation that was in doubt must stay so.
  const isContested = questions.some(
    (it) =>
      it.details.reason === "cancel_unsure" && it.stayIds.includes(stay.id),
  );
  const inputId = feedPrint ? feedInputId(channel, feedPrint) : randomUUID();
  await db
    .insertInto("inputs")
    .values({
      ...{ id: inputId, ...owners, channelCode, bookingId, position: 1 },
      route: feedPrint ? "feed" : "message",
      trust: "owner",
      receivedAt: heardAt,
      report: JSON.stringify(reportOf(stays, isContested)),
      endsOn: stay.checkOut,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const surplus of stays.filter(isSurplus)) {
    const id = fingerprint(surplus.id, "missing");
    await moveAbsence(db, surplus, { id, inputId, reason: "not_in_order" });
  }
}

/** A question about a report held that report whole. */
async function moveWaitingInput(db, channel, question) {
  const { propertyId, channelId, channelCode, position, report, roomCode } =
    question;
  const { route, trust, heardAt, problem } = question.arrival;
  const isFeedBooking =
    route === "feed" && !problem && report.kind === "booked";
  const id = isFeedBooking
    ? feedInputId(channel, fingerprint(report))
    : question.id;
  await db
    .insertInto("inputs")
    .values({
      ...{
        id,
        propertyId,
        channelId,
        channelCode,
        route,
        trust,
        position,
        problem,
      },
      ...pick(report, ["externalId", "replacesExternalId"]),
      receivedAt: heardAt,
      text: question.text,
      report: JSON.stringify(report),
      roomId: report.roomCode ? null : question.roomId,
      endsOn: report.checkOut ?? heardAt.slice(0, 10),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const groupId = roomCode && `${channelId} ${roomNameKey(roomCode)}`;
  await moveQuestion(db, question, { id, inputId: id, groupId });
}

/** Call it after `moveLinks`. A stay that is long over needs no booking: its number finds it. */
export async function moveBookings(db, state) {
  const since = addDays(state.today, -KEPT_DAYS);
  const reported = state.stays.filter(
    (stay) => wasReported(stay) && (stay.linkId || stay.checkOut >= since),
  );
  const orders = groupBy(reported, (stay) => `#${numberOf(stay) ?? stay.id}`);
  for (const stays of Object.values(orders))
    await moveBooking(db, state, stays);
  for (const question of state.questions.filter((it) => !it.mappingId)) {
    await moveWaitingInput(db, state.channel, question);
  }
}
