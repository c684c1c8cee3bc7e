// Inbox items for the questions that intake stored.
import { groupBy, isEqual, uniqWith } from "es-toolkit";
import { precompiled } from "../../db/precompiled.js";
import { isSet } from "../../reservations/stored.js";
import { listRooms } from "../../rooms/rooms.js";
import { questionFromRow } from "../intake/tables.js";

function actionsFor({ kind, reason, report, linkId, channelId, route }) {
  switch (kind) {
    case "missing":
      return ["cancel", "keep"];
    case "unmapped_room":
      return ["map", "not_a_room"];
    case "still_listed":
      return linkId
        ? ["restore", "new_guest", "dismiss"]
        : ["restore", "dismiss"];
    case "closed_nights":
      return ["book", "dismiss"];
    case "ambiguous": {
      if (linkId)
        return reason === "which_guest" ? ["join"] : ["join", "new_stay"];
      const canBeNew =
        route === "list" ||
        (report.kind === "booked" && report.checkOut && report.roomCode);
      return ["join", ...(canBeNew ? ["new_stay"] : []), "dismiss"];
    }
    case "held":
      return channelId && reason !== "channel_not_connected"
        ? ["apply", "dismiss"]
        : ["dismiss"];
    default:
      return ["complete", "dismiss"];
  }
}

// Thousands of bookings can wait for one room, so the rest of a question is read only when it is shown.
const readOpen = precompiled((db, { propertyId }) =>
  db
    .selectFrom("questions")
    .select(["id", "kind", "groupId", "channelId"])
    .where("propertyId", "=", propertyId)
    .where("answer", "is", null)
    .orderBy("position"),
);

const readMissingStays = precompiled((db, { propertyId, today }) =>
  db
    .selectFrom("reservations")
    .select(["id", "checkIn"])
    .where("propertyId", "=", propertyId)
    .where("checkOut", ">", today)
    .where(isSet("missing"))
    .where("status", "in", ["confirmed", "checked_in"]),
);

export async function readQuestion(db, id) {
  const row = await db
    .selectFrom("questions")
    .leftJoin("inputs", "inputs.id", "questions.inputId")
    .leftJoin("doubts", "doubts.questionId", "questions.id")
    .selectAll("questions")
    .select(["route", "inputs.text as inputText", "editOf", "sender"])
    .select(["from", "to", "holds"])
    .where("questions.id", "=", id)
    .executeTakeFirst();
  return row && questionFromRow(row);
}

async function describe(db, id, more) {
  const question = await readQuestion(db, id);
  if (!question) return {};
  const { kind, reason, roomCode, roomId, channelCode, from, to } = question;
  const rooms = roomId ? await listRooms(db, question.propertyId) : [];
  const roomName = rooms.find((room) => room.id === roomId)?.name;
  const isUnread = ["unreadable", "held"].includes(kind);
  return {
    channelCode,
    stayIds: question.stayIds,
    createdAt: question.createdAt,
    report: question.report,
    text: isUnread ? (question.text ?? question.inputText) : null,
    actions: actionsFor(question),
    ...more.item,
    details: {
      ...(reason && { reason }),
      ...(roomCode && { roomCode }),
      ...(roomName && { roomId, roomName }),
      ...(from && { from, to }),
      holdsNights: Boolean(question.holds),
      channelCode,
      route: question.route ?? undefined,
      isOwnList: question.route === "list",
      ...more.details,
    },
  };
}

/** Stays that went together are one item. One that the desk has dealt with meanwhile needs no answer. */
async function missingItems(db, propertyId, today) {
  const stays = await readMissingStays(db, { propertyId, today });
  const arrivals = new Map(stays.map(({ id, checkIn }) => [id, checkIn]));
  const rows = await db
    .selectFrom("questions")
    .select(["id", "groupId", "channelId", "stayIds"])
    .where("propertyId", "=", propertyId)
    .where("kind", "=", "missing")
    .where("answer", "is", null)
    .execute();
  const questions = rows
    .map((row) => ({ ...row, stayId: JSON.parse(row.stayIds)[0] }))
    .filter(({ stayId }) => arrivals.has(stayId))
    .sort((a, b) =>
      arrivals.get(a.stayId).localeCompare(arrivals.get(b.stayId)),
    );
  return Object.values(groupBy(questions, (it) => it.groupId)).map((group) => {
    const [{ id, groupId, channelId }] = group;
    const item = { stayIds: group.map(({ stayId }) => stayId) };
    return {
      id: `missing:${groupId}`,
      kind: "missing",
      channelId,
      questionIds: group.map((it) => it.id),
      describe: () => describe(db, id, { item }),
    };
  });
}

/** Each item has the `questionIds` that it stands for, and `describe()` gives the rest of it. */
export async function questionItems(db, propertyId, today) {
  const open = await readOpen(db, { propertyId });
  const groups = new Map();
  for (const question of open.filter(({ kind }) => kind !== "missing")) {
    const key = question.groupId ?? question.id;
    if (!groups.has(key)) groups.set(key, { ...question, questionIds: [] });
    groups.get(key).questionIds.push(question.id);
  }
  const items = [...groups.values()].map(({ groupId, ...item }) => {
    const details = groupId && { count: item.questionIds.length };
    return { ...item, describe: () => describe(db, item.id, { details }) };
  });
  const hasMissing = open.some(({ kind }) => kind === "missing");
  return hasMissing
    ? [...items, ...(await missingItems(db, propertyId, today))]
    : items;
}

/** A doubt names a question, not its item, so an item is also found by its questions' ids. */
export const hasId = (item, id) =>
  item.id === id || Boolean(item.questionIds?.includes(id));

const readWarnings = precompiled((db, { propertyId, checkIn, checkOut }) =>
  db
    .selectFrom("doubts")
    .innerJoin("questions", "questions.id", "doubts.questionId")
    .leftJoin("channels", "channels.id", "questions.channelId")
    .select(["kind", "channelCode", "displayName as channelName"])
    .select("doubts.roomId")
    .distinct()
    .where("doubts.propertyId", "=", propertyId)
    .where("to", ">", checkIn)
    .where("from", "<", checkOut),
);

/** Open questions on a stay's nights in the `roomIds` that it takes, for the reservation form to warn of. */
export async function openQuestionWarnings(db, property, stay) {
  const rows = await readWarnings(db, { ...stay, propertyId: property.id });
  const warnings = rows.flatMap(({ roomId, ...row }) =>
    !roomId || stay.roomIds.includes(roomId)
      ? { code: "open_question", ...row }
      : [],
  );
  return uniqWith(warnings, isEqual);
}
