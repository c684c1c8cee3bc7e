// Writes a question of format 1 as a row of format 2. Its id stays, so it is not asked anew.
import { hash } from "node:crypto";

export const fingerprint = (...values) =>
  hash("sha256", JSON.stringify(values), "hex").slice(0, 32);

export const insert = (db, table, row) =>
  db.insertInto(table).values(row).execute();

/** The empty `gist` makes the next run of intake bring the row up to date. */
export const addQuestion = (db, { stayIds = [], report, ...question }) =>
  insert(db, "questions", {
    position: 0,
    gist: "",
    ...question,
    stayIds: JSON.stringify(stayIds),
    report: report ? JSON.stringify(report) : null,
  });

export async function moveQuestion(db, old, more) {
  const { propertyId, position, createdAt, kind, channelId, channelCode } = old;
  const { roomCode, roomId, from, to, stayIds, report } = old;
  const question = {
    ...{ id: old.id, propertyId, position, createdAt, kind, channelId },
    ...{ channelCode, roomCode, roomId, stayIds, report },
    reason: old.details.reason,
    ...more,
  };
  await addQuestion(db, question);
  if (!from) return;
  const onlyWarns =
    !roomId ||
    report.kind === "cancelled" ||
    ["long", "day_use", "unverified_sender"].includes(question.reason);
  await insert(db, "doubts", {
    ...{ questionId: question.id, propertyId, roomId, from, to },
    holds: Number(!onlyWarns),
    heldBy: stayIds.length > 0 ? JSON.stringify(stayIds) : null,
  });
}

/** In format 1 a stay's `missing` flag was its question, and `kept` the answer. */
export async function moveAbsence(db, stay, question) {
  const { kept } = stay.intake;
  if (!stay.missing && !kept) return;
  const { propertyId, channelId, updatedAt } = stay;
  await addQuestion(db, {
    ...{ propertyId, channelId, createdAt: updatedAt },
    ...{ kind: "missing", groupId: stay.id, stayIds: [stay.id] },
    ...question,
    ...(kept && {
      reason: null,
      answer: "keep",
      answeredAt: new Date().toISOString(),
    }),
  });
}
