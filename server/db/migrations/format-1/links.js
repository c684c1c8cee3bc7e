// In format 1 a link was its mapping, whose id it now keeps. Its last calendar was not stored, so one
// is put together from what it had made, to stand in until the next poll.
import { randomUUID } from "node:crypto";
import { groupBy } from "es-toolkit";
import { nightsBetween, nightsOf, runsOf } from "../../../../rules/dates.js";
import { marksOf } from "./marks.js";
import {
  addQuestion,
  fingerprint,
  insert,
  moveAbsence,
  moveQuestion,
} from "./questions.js";

const isLive = (stay) => stay.status !== "cancelled";

const eventOn = ({ from, to }) => ({
  uid: `${from}/${to}`,
  checkIn: from,
  checkOut: to,
});

function eventOf({ intake: { listed } }) {
  const { key, uid, isCode, checkIn, checkOut, pending } = listed;
  return {
    uid: uid ?? key,
    code: isCode ? key : null,
    checkIn,
    checkOut,
    pending,
  };
}

function calendarOf({ lists, mayEcho, memory, stays, questions, isEmpty }) {
  const undecided = questions.filter(({ kind }) => kind === "ambiguous");
  const listed = stays.filter(
    ({ intake }) => intake.listed && !intake.listed.isAbsent,
  );
  const events =
    lists === "nights"
      ? [...(memory.closed ?? []), ...undecided].map(eventOn)
      : [
          ...listed.map(eventOf),
          ...undecided.map(({ event }) => event),
          ...runsOf(Object.keys(memory.echoes ?? {})).map(eventOn),
        ];
  const unreadable = questions
    .filter(({ kind }) => kind === "unreadable")
    .map(({ details: { reason }, text, report }) => ({
      uid: null,
      reason,
      text,
      report,
    }));
  return { lists, mayEcho, events: isEmpty ? [] : events, unreadable };
}

function absenceOf({ missing, intake }, { isEmpty }) {
  if (intake.vanished) return "vanished";
  if (intake.emptied) return isEmpty ? "feed_emptied" : "mass";
  return missing || intake.kept ? "dropped" : null;
}

async function moveStay(db, link, stay) {
  const { listed, listedAt, wasChanged, emptied } = stay.intake;
  const absence = absenceOf(stay, link);
  stay.linkId = link.id;
  await db
    .updateTable("reservations")
    .set({ linkId: link.id })
    .where("id", "=", stay.id)
    .execute();
  await insert(db, "linkStays", {
    stayId: stay.id,
    ...(listed && {
      ...{ key: listed.key, uid: listed.uid, position: 0 },
      ...{ checkIn: listed.checkIn, checkOut: listed.checkOut },
      listedAt: listedAt ?? stay.createdAt,
    }),
    isCode: Number(Boolean(listed?.isCode)),
    pending: Number(Boolean(listed?.pending)),
    wasChanged: Number(Boolean(wasChanged)),
    goneAt: absence || listed?.isAbsent ? stay.updatedAt : null,
    absence,
    blinks: 0,
  });
  if (!isLive(stay)) return;
  await moveAbsence(db, stay, {
    id: fingerprint(link.id, "missing", stay.id),
    linkId: link.id,
    reason: absence,
    ...(emptied && { groupId: link.id }),
  });
}

function reasonOf({ kind, details, from, to }, { lists }) {
  if (kind === "still_listed") return "cancelled";
  if (kind === "ambiguous") return lists === "nights" ? "which_guest" : null;
  if (kind !== "closed_nights") return details.reason;
  if (lists === "bookings") return "longer_on_link";
  return nightsBetween(from, to) > 30 ? "long" : "beside_closure";
}

async function moveQuestionsOf(db, link, { propertyId, id: channelId }) {
  for (const question of link.questions) {
    const { kind, event, text, reason } = question;
    // An event with no code is now known by its dates.
    const id =
      kind === "ambiguous" && event && !event.code
        ? fingerprint(link.id, kind, `${event.checkIn}/${event.checkOut}`)
        : question.id;
    await moveQuestion(db, question, { id, linkId: link.id, text, reason });
  }
  for (const id of new Set(link.memory.dismissed)) {
    await addQuestion(db, {
      ...{ id, propertyId, channelId, linkId: link.id, kind: "unreadable" },
      ...{
        createdAt: link.polledAt,
        answer: "dismiss",
        answeredAt: link.polledAt,
      },
    });
  }
}

async function moveExportReads(
  db,
  { id: linkId, memory, exportReadAt, polledAt },
) {
  const read = {
    linkId,
    readAt: exportReadAt ?? polledAt ?? new Date().toISOString(),
    isBlind: 0,
  };
  for (const range of memory.exported ?? []) {
    await insert(db, "exportedNights", { ...read, ...range });
  }
  const exported = new Set(
    memory.exported?.flatMap(({ from, to }) => nightsOf(from, to)),
  );
  const freedAtOf = (night) => !exported.has(night) && memory.echoes[night];
  const freed = Object.keys(memory.echoes ?? {}).filter(freedAtOf);
  for (const range of runsOf(freed, (a, b) => freedAtOf(a) === freedAtOf(b))) {
    await insert(db, "exportedNights", {
      ...read,
      ...range,
      freedAt: freedAtOf(range.from),
    });
  }
}

async function moveLink(db, { channel, today, stays }, link) {
  const { id, roomId, mappingId, addressHash, lists, polledAt, memory } = link;
  link.questions = link.questions.map((it) => ({
    ...it,
    reason: reasonOf(it, link),
  }));
  await insert(db, "links", {
    ...{ id, propertyId: channel.propertyId, channelId: channel.id, roomId },
    ...{ mappingId, addressHash, polledAt },
    ...(polledAt && { lists, calendar: JSON.stringify(calendarOf(link)) }),
    emptiedAt: memory.emptySince,
  });
  const ownBlocks = stays.filter(
    (it) => it.ownBlock && !it.linkId && it.soldRoomId === roomId,
  );
  const marks = marksOf(link, ownBlocks, today);
  for (const mark of marks)
    await insert(db, "linkNights", { linkId: id, ...mark });
  const isMarked = (stay) => marks.some(({ stayId }) => stayId === stay.id);
  for (const stay of [...link.stays, ...ownBlocks.filter(isMarked)]) {
    await moveStay(db, link, stay);
  }
  await moveQuestionsOf(db, link, channel);
  await moveExportReads(db, link);
  if (!marks.some(({ takenFor }) => takenFor === "echo")) return;
  const learnt = { echoes: 1, echoesLearntAt: new Date().toISOString() };
  await db
    .updateTable("channels")
    .set(learnt)
    .where("id", "=", channel.id)
    .execute();
}

async function linksOfMappings(db, { channel, stays, questions }) {
  const rows = await db
    .selectFrom("mappings")
    .leftJoin("linkMemories", "linkMemories.mappingId", "mappings.id")
    .leftJoin("sourceStates", "sourceStates.source", "mappings.id")
    .select([
      "id",
      "roomId",
      "feedUrlHash",
      "exportReadAt",
      "memory",
      "goodAt",
      "found",
    ])
    .where("mappings.channelId", "=", channel.id)
    .where("roomId", "is not", null)
    .execute();
  return rows
    .filter((row) => row.feedUrlHash || row.memory)
    .map(({ id, roomId, feedUrlHash, exportReadAt, goodAt, ...row }) => {
      const memory = JSON.parse(row.memory ?? "{}");
      const found = JSON.parse(row.found);
      const lists = found?.lists ?? (memory.closed ? "nights" : "bookings");
      const own = stays.filter(
        (it) => (it.mappingId ?? it.intake.vanished) === id,
      );
      return {
        ...{
          id,
          roomId,
          mappingId: id,
          addressHash: feedUrlHash,
          exportReadAt,
        },
        ...{ memory, lists, stays: own },
        polledAt:
          goodAt ?? (memory.dismissed ? new Date().toISOString() : null),
        mayEcho: lists === "nights" || found?.dialect === "standard",
        isEmpty: found?.stays + found?.blocks === 0,
        questions: questions.filter(({ mappingId }) => mappingId === id),
      };
    });
}

/** Format 1 cut a link's stays loose when its address changed. They get a link that is no longer read. */
function formerLinks(stays) {
  const isLoose = ({ mappingId, intake }) =>
    !mappingId && !intake.released && (intake.fromNights || intake.listed);
  const listsOf = (stay) => (stay.intake.listed ? "bookings" : "nights");
  const groups = groupBy(
    stays.filter(isLoose),
    (it) => it.soldRoomId + listsOf(it),
  );
  return Object.values(groups).map((own) => {
    const held = own.filter(
      (it) => isLive(it) && !it.missing && !it.intake.kept,
    );
    const closed = held.map(({ checkIn, checkOut }) => ({
      from: checkIn,
      to: checkOut,
    }));
    const lists = listsOf(own[0]);
    return {
      ...{ id: randomUUID(), roomId: own[0].soldRoomId, lists, stays: own },
      polledAt: own[0].createdAt,
      memory: lists === "nights" ? { closed } : {},
      questions: [],
    };
  });
}

export async function moveLinks(db, state) {
  for (const link of await linksOfMappings(db, state))
    await moveLink(db, state, link);
  const unlinked = state.stays.filter(({ linkId }) => !linkId);
  for (const link of formerLinks(unlinked)) await moveLink(db, state, link);
}
