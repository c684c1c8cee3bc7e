// The channel that a run is for, with its rooms and mappings, and which links it has.
import { roomNameKey } from "../../../../rules/rooms.js";
import { precompiled } from "../../../db/precompiled.js";
import { catalogueEntry } from "../../catalogue/index.js";

const readChannels = precompiled((db, { propertyId }) =>
  db
    .selectFrom("channels")
    .select(["id", "propertyId", "code", "displayName", "status", "archivedAt"])
    .select(["echoes", "echoesLearntAt", "closesEvenings"])
    .where("propertyId", "=", propertyId),
);

const readRooms = precompiled((db, { propertyId }) =>
  db
    .selectFrom("rooms")
    .select(["id", "name", "units", "maxGuests"])
    .where("propertyId", "=", propertyId)
    .where("archivedAt", "is", null),
);

const readMappings = precompiled((db, { channelId }) =>
  db
    .selectFrom("mappings")
    .select(["id", "externalRoomCode", "roomId", "feedUrlHash"])
    .where("channelId", "=", channelId),
);

const readLinks = precompiled((db, { channelId }) =>
  db
    .selectFrom("links")
    .select(["id", "roomId", "mappingId", "lists"])
    .where("channelId", "=", channelId),
);

const payerOf = (code) => catalogueEntry(code)?.via ?? code;

const withKeys = (rows, name) =>
  rows.map((row) => Object.assign(row, { key: roomNameKey(row[name]) }));

/** `channelId` is null for the owner's own list, and for a channel that is not connected. */
export async function loadSetting({ trx, property }, channelId = null) {
  const channels = await readChannels(trx, { propertyId: property.id });
  const mappings = await readMappings(trx, { channelId });
  const allLinks = await readLinks(trx, { channelId });
  const channel = channels.find(({ id }) => id === channelId) ?? null;
  // A brand and the channel that it sells through share booking numbers.
  const sharesNumbers = ({ id, code }) =>
    id === channelId ||
    (channel && code !== "other" && payerOf(code) === payerOf(channel.code));
  const read = new Set(mappings.flatMap((it) => (it.feedUrlHash ? it.id : [])));
  const unfollowed = allLinks.filter(({ mappingId }) => !read.has(mappingId));
  return {
    channel: channel && {
      ...channel,
      echoes: channel.echoes === null ? null : Boolean(channel.echoes),
      closesEvenings: Boolean(channel.closesEvenings),
    },
    channels,
    channelIds: channels.filter(sharesNumbers).map(({ id }) => id),
    rooms: withKeys(await readRooms(trx, { propertyId: property.id }), "name"),
    mappings: withKeys(mappings, "externalRoomCode"),
    allLinks,
    linkCount: read.size,
    unfollowedLinkIds: new Set(unfollowed.map(({ id }) => id)),
  };
}
