// Stored inputs outside a run: showing them, having them read again, and forgetting them.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { uniqBy } from "es-toolkit";
import { addDays, todayIn } from "../../../rules/dates.js";
import { roomNameKey } from "../../../rules/rooms.js";
import { inBatches } from "../../db/batches.js";
import { changeProperty } from "../../properties/change.js";
import { roomCodesOf } from "./reconcile/rooms.js";
import { cancellationId, inputFromRow } from "./tables.js";

const KEPT_DAYS = 90;
const FORGOTTEN_PER_STEP = 500;

/** The messages and rows that made a stay, oldest first. Each export repeats its rows, so a text shows once. */
export async function inputsOfStay(db, stayId) {
  const { bookingId, propertyId, channelId, externalId } = await db
    .selectFrom("reservations")
    .select(["bookingId", "propertyId", "channelId", "externalId"])
    .where("id", "=", stayId)
    .executeTakeFirstOrThrow();
  if (!bookingId) return [];
  const replacing = [
    ["propertyId", propertyId],
    ["replacesExternalId", externalId ?? ""],
    ["channelId", channelId ?? ""],
  ];
  const inputs = await db
    .selectFrom("inputs")
    .select(["route", "receivedAt", "text"])
    .where((row) =>
      row.or([
        row("bookingId", "=", bookingId),
        row.and(Object.fromEntries(replacing)),
      ]),
    )
    .where("text", "is not", null)
    .orderBy("position")
    .execute();
  return uniqBy(inputs, ({ route, text }) => `${route} ${text}`);
}

/** The next run takes all the inputs of these bookings as news. */
export async function markUnapplied(trx, bookingIds) {
  for (const some of inBatches(bookingIds)) {
    await trx
      .updateTable("bookings")
      .set({ position: null })
      .where("id", "in", some)
      .execute();
  }
}

/** A mapping was wrong. The coming bookings that it placed in `roomId` count as not yet applied. */
export async function unplaceBookings(
  { trx, today },
  { channelId, externalRoomCode, roomId },
) {
  const rows = await trx
    .selectFrom("reservations")
    .innerJoin("inputs", "inputs.bookingId", "reservations.bookingId")
    .select(["inputs.bookingId", "report"])
    .where("reservations.channelId", "=", channelId)
    .where("soldRoomId", "=", roomId)
    .where("checkOut", ">", today)
    .where("status", "=", "confirmed")
    .execute();
  const key = roomNameKey(externalRoomCode);
  const namesIt = ({ report }) =>
    roomCodesOf(report).some((code) => code && roomNameKey(code) === key);
  const ids = rows
    .map(inputFromRow)
    .filter(namesIt)
    .map(({ bookingId }) => bookingId);
  await markUnapplied(trx, ids);
}

const expiredInputs = (db, { id, timeZone }) => {
  const lastExpired = addDays(todayIn(timeZone), -KEPT_DAYS - 1);
  return db
    .selectFrom("inputs")
    .select(["id", "channelId", "bookingId", "report"])
    .where("propertyId", "=", id)
    .where(({ not, exists, or, eb, selectFrom }) => {
      const stays = selectFrom("reservations")
        .select("id")
        .whereRef("reservations.bookingId", "=", "inputs.bookingId");
      const asked = selectFrom("questions")
        .select("id")
        .whereRef("questions.inputId", "=", "inputs.id");
      return not(
        or([
          exists(stays.where("checkOut", ">", lastExpired)),
          exists(asked.where("questions.answer", "is", null)),
          eb("endsOn", ">", lastExpired).and(not(exists(stays))),
        ]),
      );
    })
    .limit(FORGOTTEN_PER_STEP);
};

/** What stays of an input is its id, so that a repeat changes nothing, and that it cancelled a number. */
function tracesOf({ id, channelId, bookingId, report }) {
  const { kind, externalId, replacesExternalId, reportedAt = null } = report;
  const cancelled = kind === "cancelled" ? externalId : replacesExternalId;
  const ids =
    bookingId && cancelled ? [id, cancellationId(channelId, cancelled)] : [id];
  return ids.map((it) => ({ id: it, reportedAt }));
}

/** Inputs hold guests' details, so they go 90 days after their stay has ended. */
export async function forgetOldInputs(app, property) {
  for (;;) {
    const inputs = (await expiredInputs(app.db, property).execute()).map(
      inputFromRow,
    );
    if (inputs.length === 0) return;
    await changeProperty(app, property.id, async ({ trx }) => {
      await trx
        .insertInto("forgottenInputs")
        .values(inputs.flatMap(tracesOf))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const ids = inputs.map(({ id }) => id);
      await trx.deleteFrom("questions").where("inputId", "in", ids).execute();
      await trx.deleteFrom("inputs").where("id", "in", ids).execute();
    });
    await yieldToOthers();
  }
}
