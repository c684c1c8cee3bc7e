import { randomUUID } from "node:crypto";
import { roomNameKey } from "../../rules/rooms.js";
import { findOwned } from "../db/owned.js";
import { brokenRule, Refusal } from "../http/refusal.js";
import { changeProperty } from "../properties/change.js";
import { hashToken } from "../secrets.js";
import { forgetSource } from "./health.js";
import {
  attachLink,
  detachLink,
  reviewLink,
  reviewWaiting,
  unplaceBookings,
} from "./intake/index.js";
import {
  inChannelTurn,
  setChannelColumns,
  setMappingColumns,
} from "./stored.js";

/** The same for every spelling of one address: webcal or https, any case of the host. */
function linkHash(feedUrl) {
  const { host, pathname, search } = new URL(
    feedUrl.replace(/^\w+:/, "https:"),
  );
  return hashToken(host + pathname + search);
}

export const findLinkUser = (db, propertyId, feedUrl) =>
  db
    .selectFrom("mappings")
    .select(["id", "channelId", "externalRoomCode"])
    .where("propertyId", "=", propertyId)
    .where("feedUrlHash", "=", linkHash(feedUrl))
    .executeTakeFirst();

async function withSameCode(trx, channelId, roomCode) {
  const mappings = await trx
    .selectFrom("mappings")
    .select(["id", "externalRoomCode", "roomId", "feedUrlHash"])
    .where("channelId", "=", channelId)
    .execute();
  const key = roomNameKey(roomCode);
  return mappings.filter((it) => roomNameKey(it.externalRoomCode) === key);
}

async function requireSoundMapping({ trx, property }, mapping, feedUrl) {
  const { id, channelId, externalRoomCode, roomId } = mapping;
  if (roomId) await findOwned(trx, "rooms", property.id, roomId);
  if (feedUrl && !roomId) {
    throw brokenRule("link_needs_room", "A calendar link needs a room", {
      field: "roomId",
    });
  }
  // The units of one room may share a code, each with its own link.
  const sameCode = await withSameCode(trx, channelId, externalRoomCode);
  if (sameCode.some((it) => it.id !== id && it.roomId !== roomId)) {
    throw brokenRule("room_code_taken", "This code is mapped to another room", {
      field: "externalRoomCode",
    });
  }
  const user = feedUrl && (await findLinkUser(trx, property.id, feedUrl));
  if (user && user.id !== id) {
    throw brokenRule("link_in_use", "This calendar link is already connected", {
      field: "feedUrl",
      channelId: user.channelId,
      externalRoomCode: user.externalRoomCode,
    });
  }
}

async function saveMapping(change, before, { feedUrl: givenUrl, ...details }) {
  const { app, trx } = change;
  const oldUrl = before.sealedFeedUrl && app.vault.open(before.sealedFeedUrl);
  const feedUrl = givenUrl === undefined ? oldUrl : givenUrl;
  const after = { ...before, ...details };
  await requireSoundMapping(change, after, feedUrl);

  const feedUrlHash = feedUrl && linkHash(feedUrl);
  const isSameAddress = feedUrlHash === before.feedUrlHash;
  const isSameLink = isSameAddress && after.roomId === before.roomId;
  if (oldUrl && !isSameAddress) {
    await forgetSource(change, before.channelId, before.id);
  }
  if (before.roomId && after.roomId !== before.roomId) {
    await unplaceBookings(change, before);
  }
  if (!isSameLink) await attachLink(change, { ...after, feedUrlHash }, before);
  if (feedUrl && (!isSameLink || feedUrl !== oldUrl)) {
    await setChannelColumns(trx, before.channelId, { syncDueAt: change.now });
  }
  change.touch("channels");
  return setMappingColumns(trx, before.id, {
    ...details,
    feedUrlHash,
    ...(feedUrl !== oldUrl && {
      sealedFeedUrl: feedUrl && app.vault.seal(feedUrl),
    }),
    ...(!isSameLink && { exportReadHash: null }),
  });
}

async function changeMappings(app, channel, work) {
  const mapping = await inChannelTurn(app, channel.id, () =>
    changeProperty(app, channel.propertyId, work),
  );
  if (mapping) {
    await reviewLink(app, mapping);
    await reviewWaiting(app, channel);
  }
  return mapping;
}

/** Mapping a code to its room again gives the mapping that exists, so that nothing doubles. */
async function putMapping(change, channel, { feedUrl, ...details }) {
  const { id: channelId, propertyId } = channel;
  const { trx, now: createdAt } = change;
  await findOwned(trx, "channels", propertyId, channelId);
  const { externalRoomCode, roomId } = details;
  const ofRoom = (await withSameCode(trx, channelId, externalRoomCode)).filter(
    (it) => it.roomId === roomId,
  );
  const same =
    ofRoom.find((it) => feedUrl && it.feedUrlHash === linkHash(feedUrl)) ??
    ofRoom.find((it) => !(feedUrl && it.feedUrlHash));
  const id = same?.id ?? randomUUID();
  if (!same) {
    await trx
      .insertInto("mappings")
      .values({ id, propertyId, channelId, externalRoomCode, createdAt })
      .execute();
  }
  const before = await findOwned(trx, "mappings", propertyId, id);
  return saveMapping(change, before, { roomId, ...(feedUrl && { feedUrl }) });
}

export const addMapping = (app, channel, details) =>
  changeMappings(app, channel, (change) =>
    putMapping(change, channel, details),
  );

/** The mappings that a channel is connected with. A refusal names the one at fault. */
export async function addFirstMappings(change, channel, mappings) {
  for (const [index, details] of mappings.entries()) {
    try {
      await putMapping(change, channel, details);
    } catch (error) {
      if (error instanceof Refusal) {
        // The only refusal that names no field is a room that is not found.
        const { field = "roomId" } = error.details;
        error.details.field = `mappings.${index}.${field}`;
      }
      throw error;
    }
  }
  // With its rooms mapped, an open feed need not wait for its first read.
  await setChannelColumns(change.trx, channel.id, { syncDueAt: change.now });
}

export async function dropMapping(change, mapping) {
  await detachLink(change, mapping.id);
  await forgetSource(change, mapping.channelId, mapping.id);
  await change.trx
    .deleteFrom("mappings")
    .where("id", "=", mapping.id)
    .execute();
  change.touch("channels");
}

async function changeMapping(app, propertyId, id, work) {
  const { channelId } = await findOwned(app.db, "mappings", propertyId, id);
  const channel = await findOwned(app.db, "channels", propertyId, channelId);
  return changeMappings(app, channel, async (change) =>
    work(change, await findOwned(change.trx, "mappings", propertyId, id)),
  );
}

export const updateMapping = (app, propertyId, id, details) =>
  changeMapping(app, propertyId, id, (change, before) =>
    saveMapping(change, before, details),
  );

export const removeMapping = (app, propertyId, id) =>
  changeMapping(app, propertyId, id, dropMapping);

export async function dropMappingsOfRoom(change, roomId) {
  const mappings = await change.trx
    .selectFrom("mappings")
    .select(["id", "channelId"])
    .where("roomId", "=", roomId)
    .execute();
  for (const mapping of mappings) await dropMapping(change, mapping);
}
