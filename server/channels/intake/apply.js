// Writes the difference between what was known and what reconciling made of it. It decides nothing.
import { randomUUID } from "node:crypto";
import { isEqual, pick } from "es-toolkit";
import { inBatches } from "../../db/batches.js";
import { precompiled } from "../../db/precompiled.js";
import { raiseNotice } from "../../notices/raise.js";
import {
  channelActor,
  recordEvent,
  SYSTEM_ACTOR,
} from "../../reservations/history.js";
import {
  insertReservation,
  updateReservation,
} from "../../reservations/write.js";
import { setChannelColumns } from "../stored.js";
import { fingerprint } from "./report.js";
import {
  asRuns,
  BOOKING_FIELDS,
  ON_LINK_FIELDS,
  reportColumns,
  saveRuns,
} from "./tables.js";

const OWN_LIST = { kind: "system", id: "import", name: null };
const ABOUT_A_NEW_BOOKING = [
  "unmapped_room",
  "unreadable",
  "held",
  "ambiguous",
];

const asColumn = (value) =>
  typeof value === "boolean" ? Number(value) : (value ?? null);

/** Returns `(trx, row, more)`, which inserts the row, or updates the one with its first column. `more` overrides it. */
function saving(table, columns) {
  const [key, ...others] = columns;
  const save = precompiled((db, row) =>
    db
      .insertInto(table)
      .values(Object.fromEntries(columns.map((it) => [it, row[it]])))
      .onConflict((conflict) =>
        conflict
          .column(key)
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(others.map((it) => [it, ref(`excluded.${it}`)])),
          ),
      ),
  );
  return (trx, row, more) => {
    const values = {};
    for (const column of columns) {
      values[column] = asColumn(column in more ? more[column] : row[column]);
    }
    return save(trx, values);
  };
}

const saveBooking = saving("bookings", ["id", "propertyId", ...BOOKING_FIELDS]);
const saveOnLink = saving("linkStays", ["stayId", ...ON_LINK_FIELDS]);
const saveInput = saving("inputs", [
  ...["id", "propertyId", "channelId", "channelCode", "route", "trust"],
  ...["position", "receivedAt", "externalId", "replacesExternalId"],
  ...["bookingId", "roomId", "problem", "answer", "report", "text", "endsOn"],
  ...["listId", "editOf", "mayBeEditOf", "sender"],
]);
const saveQuestion = saving("questions", [
  ...["id", "propertyId", "position", "createdAt", "kind", "reason"],
  ...["channelId", "channelCode", "inputId", "linkId", "groupId", "roomCode"],
  ...["roomId", "stayIds", "report", "text", "answer", "answeredAt", "gist"],
]);

const differs = (before, after, fields) =>
  !before || fields.some((field) => before[field] !== after[field]);

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

async function saveMappings(change, { channel, mappings }) {
  for (const { externalRoomCode, roomId } of mappings.filter(
    (it) => it.isNew,
  )) {
    await change.trx
      .insertInto("mappings")
      .values({
        id: randomUUID(),
        propertyId: change.property.id,
        channelId: channel.id,
        externalRoomCode,
        roomId,
        createdAt: change.now,
      })
      .execute();
    change.touch("channels");
  }
}

async function saveBookingsAndInputs({ trx, property }, known, draft) {
  const bookings = byId(known.bookings);
  for (const booking of draft.bookings.filter((it) => !it.isMerged)) {
    if (!differs(bookings.get(booking.id), booking, BOOKING_FIELDS)) continue;
    await saveBooking(trx, booking, { propertyId: property.id });
  }
  const inputs = byId(known.inputs);
  for (const input of draft.inputs) {
    const isChanged = differs(inputs.get(input.id), input, [
      "channelId",
      "bookingId",
      "answer",
      "editOf",
    ]);
    if (!input.isNew && !input.isRevised && !isChanged) continue;
    const columns = reportColumns(input);
    await saveInput(trx, input, { propertyId: property.id, ...columns });
  }
}

function actorFor({ by }, { channel }, owner) {
  if (by) return (by === "owner" && owner) || SYSTEM_ACTOR;
  return channel ? channelActor(channel) : OWN_LIST;
}

async function writeStay(change, { stay, before, changed }, actor) {
  const bookingId = stay.booking?.id ?? null;
  const foreign = stay.foreignAmount && {
    code: "foreign_amount",
    ...pick(stay.foreignAmount, ["amount", "currency"]),
  };
  const notify = stay.isQuiet ? false : undefined;
  const options = { mayOverbook: true, notify, note: stay.note };
  if (!before) {
    await insertReservation(
      change,
      actor,
      { ...stay, bookingId },
      {
        ...options,
        note: foreign ?? stay.note,
      },
    );
    return;
  }
  const fields = { ...pick(stay, changed), bookingId };
  if (stay.keepsClaim) fields.claim = stay.claim;
  await updateReservation(change, actor, before, fields, options);
  if (foreign)
    recordEvent(change, actor, stay.id, { changed: {}, note: foreign });
}

/** `changes` come from `changesIn`, and `owner` is the actor for what the owner answered. */
export async function saveStays(change, draft, changes, owner) {
  const { trx } = change;
  for (const each of changes) {
    const { stay, before, changed } = each;
    const isChanged =
      !before ||
      changed.length > 0 ||
      stay.foreignAmount ||
      before.bookingId !== (stay.booking?.id ?? null);
    if (isChanged) await writeStay(change, each, actorFor(stay, draft, owner));
    if (stay.onLink && differs(before?.onLink, stay.onLink, ON_LINK_FIELDS)) {
      await saveOnLink(trx, stay.onLink, { stayId: stay.id });
    } else if (!stay.onLink && before?.onLink) {
      await trx.deleteFrom("linkStays").where("stayId", "=", stay.id).execute();
    }
  }
}

const ownBlocksIn = (runs) => runs.filter((it) => it.takenFor === "own_block");

async function saveLinks(change, known, draft) {
  const { trx } = change;
  const before = byId(known.links);
  for (const link of draft.links) {
    const { id, stored, polledAt, emptiedAt } = link;
    const calendar = link.isPolled
      ? JSON.stringify(link.calendar)
      : stored.calendar;
    const columns = { polledAt, emptiedAt };
    if (calendar !== stored.calendar)
      Object.assign(columns, { calendar, lists: link.calendar.lists });
    if (differs(stored, columns, Object.keys(columns))) {
      await trx
        .updateTable("links")
        .set(columns)
        .where("id", "=", id)
        .execute();
    }
    const [was, is] = [before.get(id), link].map(({ nights }) =>
      asRuns(nights),
    );
    if (isEqual(was, is)) continue;
    await saveRuns(trx, "linkNights", id, is);
    if (!isEqual(ownBlocksIn(was), ownBlocksIn(is))) change.touch("ownBlocks");
  }

  const learnt = ["echoes", "echoesLearntAt", "closesEvenings"];
  if (draft.channel && differs(known.channel, draft.channel, learnt)) {
    const columns = learnt.map((it) => [it, asColumn(draft.channel[it])]);
    await setChannelColumns(trx, draft.channel.id, Object.fromEntries(columns));
    change.touch("channels");
  }
}

function noticeOfNew(change, { kind, doubts, report }, channelId) {
  const { checkIn } = report ?? {};
  const checkOut = checkIn && (report.checkOut ?? doubts[0]?.to);
  if (!ABOUT_A_NEW_BOOKING.includes(kind) || checkOut < change.today)
    return null;
  return { kind: "unplaced", channelId, details: { checkIn, checkOut } };
}

/** Gives the number of questions that are new. */
async function saveQuestions(change, known, draft) {
  const { trx, property } = change;
  const channelId = draft.channel?.id ?? null;
  const askedBefore = byId(known.questions);
  const withdrawn = known.questions.filter(
    ({ id }) => !draft.questions.has(id),
  );
  for (const some of inBatches(withdrawn.map(({ id }) => id))) {
    await trx.deleteFrom("questions").where("id", "in", some).execute();
  }
  let count = 0;
  let isChanged = withdrawn.length > 0;
  for (const question of draft.questions.values()) {
    const { id, doubts = [] } = question;
    const before = askedBefore.get(id);
    const gist =
      question === before ? before.gist : fingerprint(question, channelId);
    if (gist === before?.gist) continue;
    const isNew = !before || Boolean(before.answer && !question.answer);
    await saveQuestion(trx, question, {
      ...(isNew
        ? { position: change.nextPosition(), createdAt: change.now }
        : pick(before, ["position", "createdAt"])),
      propertyId: property.id,
      channelId,
      channelCode: draft.channelCode,
      roomId: question.roomId ?? doubts[0]?.roomId,
      stayIds: JSON.stringify(question.stayIds),
      report: question.report && JSON.stringify(question.report),
      gist,
    });
    if (before)
      await trx.deleteFrom("doubts").where("questionId", "=", id).execute();
    const rows = doubts.map(({ holds, heldBy, ...nights }) => ({
      ...nights,
      questionId: id,
      propertyId: property.id,
      holds: Number(holds),
      heldBy: heldBy.length > 0 ? JSON.stringify(heldBy) : null,
    }));
    if (rows.length > 0) await trx.insertInto("doubts").values(rows).execute();
    isChanged = true;
    if (!isNew || question.answer) continue;
    count++;
    const notice = noticeOfNew(change, { doubts, ...question }, channelId);
    if (notice) raiseNotice(change, { ...notice, questionId: id });
  }
  if (isChanged) for (const topic of ["inbox", "doubts"]) change.touch(topic);
  return count;
}

/** Gives the number of questions that are new. */
export async function apply(change, { known, draft, changes }, owner) {
  await saveMappings(change, draft);
  await saveBookingsAndInputs(change, known, draft);
  await saveStays(change, draft, changes, owner);
  const merged = draft.bookings.flatMap((it) => (it.isMerged ? it.id : []));
  for (const some of inBatches(merged)) {
    await change.trx.deleteFrom("bookings").where("id", "in", some).execute();
  }
  await saveLinks(change, known, draft);
  return saveQuestions(change, known, draft);
}
