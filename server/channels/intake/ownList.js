// Takes what people tell of stays through intake: the owner's own list, and channels' bookings entered by hand.
import { chunk, partition } from "es-toolkit";
import { holdOf } from "../../../rules/availability.js";
import { todayIn } from "../../../rules/dates.js";
import { chosenNames } from "../../../rules/moves.js";
import { readWhereIn } from "../../db/batches.js";
import { newId } from "../../db/ids.js";
import { findOwned, isIdTaken } from "../../db/owned.js";
import { requireChosenUnits } from "../../reservations/unitChoices.js";
import { numberTaken } from "../../reservations/write.js";
import { inputOf } from "./receive.js";
import { markEdits } from "./reconcile/editedRows.js";
import { fingerprint } from "./report.js";
import { changeByIntake, inSteps, INPUTS_PER_STEP, run } from "./run.js";
import { inputFromRow } from "./tables.js";

const NO_CHANNEL = { channelId: null, channelCode: null };

/** A channel's rows have numbers to go by, so only those that wait without one can be edited. */
function editableRows(db, propertyId, channel) {
  const rows = db
    .selectFrom("inputs")
    .select(["inputs.id", "listId", "editOf", "inputs.answer"])
    .where("inputs.propertyId", "=", propertyId);
  if (!channel) return rows.where("route", "=", "list").execute();
  return rows
    .innerJoin("questions", "questions.inputId", "inputs.id")
    .where("questions.channelId", "=", channel.id)
    .where("route", "=", "file")
    .where("externalId", "is", null)
    .where("bookingId", "is", null)
    .execute();
}

/** Marks those of a file's `inputs` that are edits of an earlier import's rows. */
export async function findEdits(db, { propertyId, channel }, inputs) {
  const stored = await editableRows(db, propertyId, channel);
  const arriving = new Set(inputs.map(({ id }) => id));
  const [kept, lacking] = partition(
    stored.filter(({ answer }) => answer !== "replaced"),
    ({ id }) => arriving.has(id),
  );
  const keptIds = new Set(kept.map(({ id }) => id));
  const fresh = inputs.filter(({ id }) => !keptIds.has(id));
  // An edit that could not be read waits beside its row, and goes when that row is there again.
  const [spoilt, others] = partition(lacking, ({ editOf }) => editOf);
  const goneIds = others.flatMap(({ id, answer }) =>
    answer === "dismiss" || answer === "complete" ? [] : id,
  );
  const rows = db.selectFrom("inputs").selectAll();
  const gone = await readWhereIn(rows, "id", fresh.length > 0 ? goneIds : []);
  const { timeZone } = await db
    .selectFrom("properties")
    .select("timeZone")
    .where("id", "=", propertyId)
    .executeTakeFirstOrThrow();
  const [listId = newId()] = markEdits({
    fresh: gone.length > 0 ? fresh : [],
    kept,
    gone: gone.map(inputFromRow),
    today: todayIn(timeZone),
  });
  const spoiltIds = new Map(spoilt.map(({ id, editOf }) => [editOf, id]));
  for (const input of inputs) {
    input.mends = spoiltIds.get(input.editOf ?? input.id);
    if (!channel) input.listId = listId;
  }
}

/** A channel has just been connected, and gets the stays that the owner's list put down to it. */
export async function claimListedStays(app, { propertyId }) {
  const stays = await app.db
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", propertyId)
    .where("channelId", "is", null)
    .where("soldVia", "is not", null)
    .execute();
  const steps = chunk(stays, INPUTS_PER_STEP).map(
    (some) => (change) =>
      run(change, NO_CHANNEL, { stayIds: some.map(({ id }) => id) }),
  );
  await inSteps((work) => changeByIntake(app, propertyId, work), steps);
}

/** Gives the `channel`, and the `stayId`, which is not `id` if the list had the booking already. */
export function recordByHand(app, propertyId, actor, booking) {
  const { id, channelId, roomId, ...fields } = booking;
  return changeByIntake(app, propertyId, async (change) => {
    const { trx } = change;
    const channel = await findOwned(trx, "channels", propertyId, channelId);
    await findOwned(trx, "rooms", propertyId, roomId);
    if (await isIdTaken(change, "reservations", id))
      return { channel, stayId: id };

    const soldOn =
      channel.code === "other" ? `other:${channelId}` : channel.code;
    const report = { ...fields, kind: "booked", soldOn };
    const unitNames = chosenNames(booking) ?? [];
    const wanted = { ...holdOf(booking), roomId, unitNames };
    await requireChosenUnits(change, null, wanted);
    const pinned = unitNames.map((it) => ({
      unitNames: [it],
      unitPinned: true,
    }));
    const fromForm = [{ id, ...pinned[0] }, ...pinned.slice(1)];
    const input = {
      ...inputOf(report, { route: "hand", trust: "owner", channelCode: null }),
      ...{ id: fingerprint(propertyId, id), fromForm, roomId },
    };
    const { draft } = await run(
      change,
      NO_CHANNEL,
      { arriving: [input] },
      actor,
    );
    const other = draft.inputs.find((it) => it.id === input.id).numberTakenBy;
    if (other) throw numberTaken(other.id);
    // The channel's link may since have put the booking on a record of its own.
    const stays = await trx
      .selectFrom("inputs")
      .innerJoin("reservations", "reservations.bookingId", "inputs.bookingId")
      .select(["reservations.id", "soldRoomId"])
      .where("inputs.id", "=", input.id)
      .execute();
    const stay =
      stays.find((it) => it.id === id) ??
      stays.find(({ soldRoomId }) => soldRoomId === roomId) ??
      stays[0];
    return { channel, stayId: stay.id, isNew: stay.id === id };
  });
}
