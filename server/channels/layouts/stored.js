// The layouts that the owner has taught, as readers and screens need them.
import { precompiled } from "../../db/precompiled.js";

const layoutsOf = (db, propertyId) =>
  db
    .selectFrom("layouts")
    .innerJoin("channels", "channels.id", "layouts.channelId")
    .select(["layouts.id", "channelId", "code as channelCode", "kind"])
    .select(["parts", "isConfirmed", "sender"])
    .where("layouts.propertyId", "=", propertyId)
    .where("channels.archivedAt", "is", null);

const readLayouts = precompiled((db, { propertyId }) =>
  layoutsOf(db, propertyId)
    .leftJoin("rooms", "rooms.id", "layouts.roomId")
    .select(["roomId", "rooms.name as roomName"]),
);

const readRoomNames = precompiled((db, { propertyId }) =>
  db
    .selectFrom("rooms")
    .select(["name as code", "id as roomId"])
    .where("propertyId", "=", propertyId)
    .where("archivedAt", "is", null),
);

const readMappedCodes = precompiled((db, { propertyId }) =>
  db
    .selectFrom("mappings")
    .select(["externalRoomCode as code", "roomId", "channelId"])
    .where("propertyId", "=", propertyId),
);

export const taughtLayouts = (db, propertyId) =>
  readLayouts(db, { propertyId });

/** What rooms are called: by the property, and then by each channel. */
export const knownRoomCodes = async (db, propertyId) => [
  ...(await readRoomNames(db, { propertyId })),
  ...(await readMappedCodes(db, { propertyId })),
];

/** The owner has accepted a mail from `sender`. Layouts taught by pasting have no sender, so they get this one. */
export const fillLayoutSenders = (db, channelId, sender) =>
  db
    .updateTable("layouts")
    .set({ sender })
    .where("channelId", "=", channelId)
    .where("sender", "is", null)
    .execute();

function shownPart({ text, choices, fields }) {
  if (choices) return { text: choices.filter(Boolean).join(" / ") };
  if (!fields) return { text };
  const [field = "other"] = fields;
  return { field: field === "lastNight" ? "checkOut" : field };
}

export async function listLayouts(db, propertyId, { channelId }) {
  const rows = await layoutsOf(db, propertyId)
    .select(["displayName as channelName", "layouts.createdAt"])
    .$if(Boolean(channelId), (query) =>
      query.where("channelId", "=", channelId),
    )
    .orderBy("layouts.createdAt")
    .execute();
  return rows.map((row) => ({
    ...row,
    isConfirmed: row.isConfirmed === 1,
    parts: JSON.parse(row.parts).parts.map(shownPart),
  }));
}
