// Reading channels and mappings, and the secrets that are sealed in them.
import { precompiled } from "../db/precompiled.js";
import { perServer } from "../net/perServer.js";
import { queuesByKey } from "../net/queues.js";

export const liveChannels = (db) =>
  db.selectFrom("channels").selectAll().where("archivedAt", "is", null);

const readChannels = precompiled((db, { propertyId }) =>
  liveChannels(db)
    .where("propertyId", "=", propertyId)
    .orderBy("createdAt")
    .orderBy("code"),
);

export const listChannels = (db, propertyId) =>
  readChannels(db, { propertyId });

export const activeChannels = (db) =>
  liveChannels(db).where("status", "!=", "paused");

/** Undefined once it is paused or removed. */
export const findActiveChannel = (db, id) =>
  activeChannels(db).where("id", "=", id).executeTakeFirst();

export const mappingsOf = (db, channelId) =>
  db
    .selectFrom("mappings")
    .selectAll()
    .where("channelId", "=", channelId)
    .orderBy("createdAt")
    .orderBy("externalRoomCode");

export const setChannelColumns = (db, id, columns) =>
  db.updateTable("channels").set(columns).where("id", "=", id).execute();

export const setMappingColumns = (db, id, columns) =>
  db
    .updateTable("mappings")
    .set(columns)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();

/** `{ url, token }`, or null for a channel with no open booking feed. */
export const bookingFeedOf = ({ vault }, { sealedBookingFeed }) =>
  sealedBookingFeed && JSON.parse(vault.open(sealedBookingFeed));

export const takesInventory = (channel) =>
  Boolean(channel.sealedBookingFeed) && !channel.refusesInventory;

const turnsOf = perServer(() => queuesByKey(1));

/**
 * Applying what was fetched and editing where it is fetched from take turns, so that
 * an answer is checked against the address that still holds. No network inside `work`.
 */
export const inChannelTurn = (app, channelId, work) =>
  turnsOf(app)(channelId, work);
