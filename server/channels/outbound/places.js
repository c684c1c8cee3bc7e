// A place is one room on one channel, with all that is known of what the channel shows for it.
// It has `listings` if it is told by links. Otherwise the channel keeps a count of its units.
import { groupBy } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { timestamp } from "../../../rules/dates.js";
import { precompiled } from "../../db/precompiled.js";
import { listRooms } from "../../rooms/rooms.js";
import { INVENTORY } from "../health.js";
import { listChannels, takesInventory } from "../stored.js";
import { isClosedByHand } from "./byHand.js";
import { shownCounts } from "./inventory.js";

// The `listingId` in `handSetNights` of what was done for the room as a whole.
export const WHOLE_ROOM = "";

/** The rows that places are made of, for the `scope` "propertyId" or "roomId". */
const readersBy = (scope) => ({
  mappings: precompiled((db, { id }) =>
    db
      .selectFrom("mappings")
      .leftJoin("links", "links.mappingId", "mappings.id")
      .select(["mappings.id", "mappings.channelId", "mappings.roomId"])
      .select(["externalRoomCode", "feedUrlHash", "mappings.createdAt"])
      .select(["exportReadAt", "exportReadRanges", "links.id as linkId"])
      .select("sealedFeedUrl")
      .where(`mappings.${scope}`, "=", id)
      .orderBy("mappings.createdAt")
      .orderBy("externalRoomCode")
      .orderBy("mappings.id"),
  ),
  done: precompiled((db, { id }) =>
    db
      .selectFrom("rooms")
      .innerJoin("handSetNights", "handSetNights.roomId", "rooms.id")
      .select(["channelId", "roomId", "listingId", "nights"])
      .where(scope === "roomId" ? "rooms.id" : "rooms.propertyId", "=", id),
  ),
  blocks: precompiled((db, { id }) =>
    db
      .selectFrom("links")
      .innerJoin("linkNights", "linkNights.linkId", "links.id")
      .select(["mappingId", "from", "to"])
      .where(`links.${scope}`, "=", id)
      .where("takenFor", "in", ["closure", "own_block"]),
  ),
});

const OF_PROPERTY = readersBy("propertyId");
const OF_ROOM = readersBy("roomId");

const byChannel = (rows) => groupBy(rows, (it) => it.channelId);
const byRoom = (rows = []) => groupBy(rows, (it) => it.roomId);

/** What a property sells where: its `rooms`, its `channels`, and their `mappings` by channel id. */
export const readSetUp = async (db, id) => ({
  rooms: await listRooms(db, id),
  channels: await listChannels(db, id),
  mappings: byChannel(await OF_PROPERTY.mappings(db, { id })),
});

/** Gives `(channelId) => rows`, where that channel's `mappings` and `done` are by room id. */
async function readRows(db, readers, id, mappings) {
  const done = byChannel(await readers.done(db, { id }));
  const blocks = groupBy(
    await readers.blocks(db, { id }),
    (it) => it.mappingId,
  );
  const readSince = timestamp(-SYNC_LIMITS.unreadExportMs);
  return (channelId) => ({
    mappings: byRoom(mappings[channelId]),
    done: byRoom(done[channelId]),
    blocks,
    readSince,
  });
}

const isLinked = ({ feedUrlHash, exportReadAt }) => feedUrlHash || exportReadAt;

/**
 * Those of a channel's `mappings` of one room that each sell one unit. A mapping with no
 * link either way is only a name used in messages. A room of several units with one
 * export and no incoming link is sold by count, so it has none.
 */
export function listingsAmong(mappings, { units }) {
  const linked = mappings.filter(isLinked);
  const isCounted = units > 1 && linked.length === 1 && !linked[0].feedUrlHash;
  return isCounted ? [] : linked;
}

function listingOf(mapping, doneRows, rows) {
  const { id, linkId, exportReadAt, createdAt } = mapping;
  const doneFor = (listingId) =>
    doneRows.find((row) => row.listingId === listingId);
  return {
    id,
    linkId,
    name: mapping.externalRoomCode,
    hasLink: Boolean(mapping.feedUrlHash),
    readAt: exportReadAt,
    waitingSince: exportReadAt ?? createdAt,
    isLate: !(exportReadAt > rows.readSince),
    readJson: (exportReadAt && mapping.exportReadRanges) ?? "[]",
    blocks: (mapping.feedUrlHash && rows.blocks[id]) ?? [],
    hasOwnDone: Boolean(doneFor(id)),
    doneJson: (doneFor(id) ?? doneFor(WHOLE_ROOM))?.nights ?? "{}",
  };
}

/** Its stored nights are still JSON, since most places are unchanged and need no second look. See `opened`. */
function placeOf(channel, room, rows, pickListings = listingsAmong) {
  const { id: roomId, units } = room;
  const mappings = rows.mappings[roomId];
  const doneRows = rows.done[roomId] ?? [];
  const linked = pickListings(mappings, room);
  const isPaused = channel.status === "paused";
  if (linked.length > 0) {
    const listings = linked.map((it) => listingOf(it, doneRows, rows));
    return { channel, room, roomId, isPaused, listings };
  }
  const whole = doneRows.find(({ listingId }) => listingId === WHOLE_ROOM);
  return {
    channel,
    room,
    roomId,
    isPaused,
    doneJson: whole?.nights ?? "{}",
    // Since when the channel could have had our export. Not for a room of several units: an export has no counts.
    waitingSince:
      units > 1 || isClosedByHand(channel, mappings[0])
        ? undefined
        : mappings[0].createdAt,
  };
}

/** `place` with its stored nights parsed: `done`, and for each listing `done` and `readRanges`. */
export const opened = (place) => ({
  ...place,
  done: place.doneJson && JSON.parse(place.doneJson),
  listings: place.listings?.map((listing) => ({
    ...listing,
    done: JSON.parse(listing.doneJson),
    readRanges: JSON.parse(listing.readJson),
  })),
});

/** The place of a mapping whose export is asked for, which makes that mapping a listing. */
export async function placeOfMapping(db, { id, channelId, roomId }) {
  const ofRoom = byChannel(await OF_ROOM.mappings(db, { id: roomId }));
  const rows = (await readRows(db, OF_ROOM, roomId, ofRoom))(channelId);
  const pickListings = (mappings) =>
    mappings.filter((it) => it.id === id || isLinked(it));
  return opened(placeOf({ id: channelId }, { id: roomId }, rows, pickListings));
}

/** An open feed has nights to set by hand only while it is paused or our pushes fail. */
async function feedPlaces(db, channel, rooms, rows) {
  const isPaused = channel.status === "paused";
  const failure = await db
    .selectFrom("sourceStates")
    .select("source")
    .where("channelId", "=", channel.id)
    .where("source", "=", INVENTORY)
    .where("problem", "is not", null)
    .executeTakeFirst();
  if (!isPaused && !failure) return [];
  const countsOf = await shownCounts(db, channel.id);
  return rooms.map((room) => {
    const roomCodes = rows.mappings[room.id].map((it) => it.externalRoomCode);
    return {
      channel,
      room,
      roomId: room.id,
      isPaused,
      roomCodes,
      pushed: countsOf(roomCodes),
    };
  });
}

/** `[{ channel, places }]`, with the places in the order of the rooms. */
export async function placesByChannel(db, propertyId, setUp) {
  const { rooms, channels, mappings } = setUp;
  const rowsOf = await readRows(db, OF_PROPERTY, propertyId, mappings);
  const found = [];
  for (const channel of channels) {
    const rows = rowsOf(channel.id);
    const sold = rooms.filter(({ id }) => rows.mappings[id]);
    const places = takesInventory(channel)
      ? await feedPlaces(db, channel, sold, rows)
      : sold.map((room) => placeOf(channel, room, rows));
    found.push({ channel, places });
  }
  return found;
}
