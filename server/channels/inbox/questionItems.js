// Inbox items for the questions that intake stored.
import { roomNameKey } from "../../../rules/rooms.js";
import { readQuestions } from "../intake/questions.js";

export function actionsFor({ kind, details, report, mappingId, channelId }) {
  switch (kind) {
    case "unmapped_room":
      return ["map", "not_a_room"];
    case "still_listed":
      return mappingId
        ? ["restore", "new_guest", "dismiss"]
        : ["restore", "dismiss"];
    case "closed_nights":
      return ["book", "dismiss"];
    case "ambiguous": {
      const canBeNew =
        report.kind === "booked" &&
        report.checkOut &&
        (mappingId || report.roomCode);
      return [
        "join",
        ...(canBeNew ? ["new_stay"] : []),
        ...(mappingId ? [] : ["dismiss"]),
      ];
    }
    case "held":
      return channelId && details.reason !== "channel_not_connected"
        ? ["apply", "dismiss"]
        : ["dismiss"];
    default:
      return ["complete", "dismiss"];
  }
}

function itemOf(question, roomNames) {
  const { id, kind, channelId, channelCode, stayIds, roomId, from, to } =
    question;
  const place = roomId && { roomId, roomName: roomNames.get(roomId), from, to };
  return {
    id,
    kind,
    channelId,
    channelCode,
    stayIds,
    createdAt: question.createdAt,
    report: question.report ?? null,
    text: ["unreadable", "held"].includes(kind)
      ? (question.text ?? null)
      : null,
    actions: actionsFor(question),
    details: {
      ...question.details,
      ...place,
      channelCode,
      isOwnList: question.arrival?.route === "list",
    },
  };
}

/** All the bookings that wait for one room code are one item. */
export async function questionItems(db, propertyId, rooms) {
  const roomNames = new Map(rooms.map(({ id, name }) => [id, name]));
  const ofProperty = (query) => query.where("propertyId", "=", propertyId);
  const waiting = await db
    .selectFrom("questions")
    .select(({ fn }) => [
      fn.min("position").as("first"),
      fn.countAll().as("count"),
    ])
    .select(["channelId", "roomCode"])
    .$call(ofProperty)
    .where("kind", "=", "unmapped_room")
    .groupBy(["channelId", "roomCode"])
    .orderBy("first")
    .execute();
  const byCode = new Map();
  for (const { channelId, roomCode, first, count } of waiting) {
    const key = `${channelId} ${roomNameKey(roomCode)}`;
    if (byCode.has(key)) byCode.get(key).count += count;
    else byCode.set(key, { first, count });
  }
  const counts = new Map(
    [...byCode.values()].map((it) => [it.first, it.count]),
  );

  const questions = await readQuestions(db, (query) =>
    ofProperty(query)
      .where(({ or, eb }) =>
        or([
          eb("kind", "!=", "unmapped_room"),
          eb("position", "in", [-1, ...counts.keys()]),
        ]),
      )
      .orderBy("position"),
  );
  return questions.map((question) => {
    const item = itemOf(question, roomNames);
    if (counts.has(question.position))
      item.details.count = counts.get(question.position);
    return item;
  });
}

/** Open questions on a stay's nights, for the reservation form to warn of. */
export async function openQuestionWarnings(db, property, stay) {
  const rows = await db
    .selectFrom("questions")
    .leftJoin("channels", "channels.id", "questions.channelId")
    .select(["kind", "displayName as channelName"])
    .distinct()
    .where("questions.propertyId", "=", property.id)
    .where("to", ">", stay.checkIn)
    .where("from", "<", stay.checkOut)
    .where(({ or, eb }) =>
      or([eb("roomId", "is", null), eb("roomId", "=", stay.roomId)]),
    )
    .execute();
  return rows.map((row) => ({ code: "open_question", ...row }));
}
