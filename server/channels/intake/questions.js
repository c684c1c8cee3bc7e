// What intake could not be sure of, stored until the owner answers or it no longer applies.
// Overbooked and missing stays need no row: their flags are the question.
import { addDays } from "../../../rules/dates.js";
import { raiseNotice } from "../../notices/raise.js";

const ABOUT_A_NEW_BOOKING = [
  "unmapped_room",
  "unreadable",
  "held",
  "ambiguous",
];

function questionFromRow({ content, ...row }) {
  return { ...row, ...JSON.parse(content) };
}

export async function readQuestions(db, narrow) {
  const query = db.selectFrom("questions").selectAll();
  return (await narrow(query).execute()).map(questionFromRow);
}

/** The columns say what the question is about, so that the form can warn of it on its dates. */
function rowFromQuestion(question) {
  const { id, kind, channelId, channelCode, mappingId, roomId, ...content } =
    question;
  const { externalId, checkIn, checkOut } = content.report ?? {};
  const firstNightEnd = checkIn && addDays(checkIn, 1);
  return {
    id,
    kind,
    channelId: channelId ?? null,
    channelCode: channelCode ?? null,
    mappingId: mappingId ?? null,
    externalId: externalId ?? null,
    roomCode: content.details.roomCode ?? null,
    roomId: roomId ?? null,
    from: checkIn ?? null,
    to: checkOut > checkIn ? checkOut : (firstNightEnd ?? null),
    content: JSON.stringify(content),
  };
}

const gistOf = ({ kind, channelId, details, report, stayIds }) =>
  JSON.stringify([kind, channelId ?? null, details, report, stayIds]);

export const isAskedAlready = (question, open) =>
  Boolean(open) && gistOf(question) === gistOf(open);

/** Opens `question`, or brings up to date the `open` one with its id. */
export async function ask(change, question, open) {
  if (isAskedAlready(question, open)) return;
  const { trx, property, today } = change;
  const row = rowFromQuestion(question);
  change.touch("inbox");
  if (open) {
    await trx
      .updateTable("questions")
      .set(row)
      .where("id", "=", row.id)
      .execute();
    return;
  }
  await trx
    .insertInto("questions")
    .values({
      ...row,
      propertyId: property.id,
      position: change.nextPosition(),
      createdAt: change.now,
    })
    .execute();
  const isOver = row.to !== null && row.to < today;
  if (ABOUT_A_NEW_BOOKING.includes(row.kind) && !isOver) {
    const { checkIn, checkOut } = question.report ?? {};
    raiseNotice(change, {
      kind: "unplaced",
      channelId: row.channelId,
      details: { checkIn, checkOut: checkIn && (checkOut ?? row.to) },
    });
  }
}

export async function withdraw(change, narrow) {
  const { numDeletedRows } = await narrow(
    change.trx.deleteFrom("questions"),
  ).executeTakeFirst();
  if (numDeletedRows > 0) change.touch("inbox");
}

export const withdrawOne = (change, id) =>
  withdraw(change, (questions) => questions.where("id", "=", id));

/** A disconnected channel's links ask nothing more. Its unplaced bookings still wait for the owner. */
export const forgetChannel = (change, channelId) =>
  withdraw(change, (questions) =>
    questions
      .where("channelId", "=", channelId)
      .where("mappingId", "is not", null),
  );
