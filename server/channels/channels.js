import { randomUUID } from "node:crypto";
import { firstRates } from "../../rules/commission.js";
import { MINUTE_MS, timestamp } from "../../rules/dates.js";
import { findOwned, isIdTaken } from "../db/owned.js";
import { brokenRule, invalidInput } from "../http/refusal.js";
import { changeProperty } from "../properties/change.js";
import { catalogueEntry, OTHER } from "./catalogue/index.js";
import { changeRate, storeRates } from "./commission.js";
import { FEED, forgetSource, INVENTORY, refreshStatus } from "./health.js";
import { claimListedStays, reviewWaiting } from "./intake/index.js";
import { addFirstMappings, dropMapping } from "./mappings.js";
import { forgetPushes } from "./outbound/inventory.js";
import {
  bookingFeedOf,
  inChannelTurn,
  mappingsOf,
  setChannelColumns,
} from "./stored.js";

// A new feed's first poll waits for the owner to map the rooms, or its bookings would all land in the Inbox.
const FIRST_FEED_POLL_MS = 2 * MINUTE_MS;

export function requireCatalogueEntry(code) {
  const entry = catalogueEntry(code);
  if (!entry) throw invalidInput({ field: "code", problem: "invalid" });
  return entry;
}

/** An edit that leaves out the token keeps the saved one, unless the address is now another site's. */
function feedAfter(before, given) {
  if (given === undefined) return before;
  if (given === null) return null;
  const isSameSite =
    before && new URL(before.url).origin === new URL(given.url).origin;
  const kept = isSameSite ? before.token : null;
  return {
    url: given.url,
    token: given.token === undefined ? kept : given.token,
  };
}

async function saveFeed(change, channel, { bookingFeed, externalAccount }) {
  const { app, trx } = change;
  const before = bookingFeedOf(app, channel);
  const feed = feedAfter(before, bookingFeed);
  const isSameFeed =
    feed?.url === before?.url && externalAccount === channel.externalAccount;
  if (!(feed || before) || (isSameFeed && feed.token === before.token)) return;

  await setChannelColumns(trx, channel.id, {
    sealedBookingFeed: feed && app.vault.seal(JSON.stringify(feed)),
    feedCursor: isSameFeed ? channel.feedCursor : null,
    refusesInventory: 0,
    syncDueAt: timestamp(before ? 0 : FIRST_FEED_POLL_MS),
  });
  await forgetPushes(trx, channel.id);
  await forgetSource(change, channel.id, FEED);
  await forgetSource(change, channel.id, INVENTORY);
}

async function saveDetails(change, channel, details) {
  const { trx, property } = change;
  const { bookingFeed, status, commissionPct, commissionFrom, ...given } =
    details;
  const { externalAccount: account = channel.externalAccount } = given;
  const externalAccount = account ?? "";
  await setChannelColumns(trx, channel.id, { ...given, externalAccount });
  await changeRate(change, channel.id, { commissionPct, commissionFrom });
  await saveFeed(change, channel, { bookingFeed, externalAccount });
  if (status && (status === "paused") !== (channel.status === "paused")) {
    await setChannelColumns(trx, channel.id, { status, syncDueAt: change.now });
    // No notice on resuming: an outage from before the pause has raised one already.
    await refreshStatus(change, channel.id, { notify: false });
  }
  change.touch("channels");
  return findOwned(trx, "channels", property.id, channel.id);
}

/** The channel's row from an earlier connection. Using it again keeps its stays, ids and rates. */
async function findEarlier(change, { code, displayName }, clientId) {
  const { trx, property } = change;
  // An earlier try made the channel, but its reply was lost.
  if (clientId && (await isIdTaken(change, "channels", clientId))) {
    return findOwned(trx, "channels", property.id, clientId);
  }
  const rows = await trx
    .selectFrom("channels")
    .selectAll()
    .where("propertyId", "=", property.id)
    .where("code", "=", code)
    .$if(code === OTHER.code, (it) => it.where("displayName", "=", displayName))
    .execute();
  if (code === OTHER.code && !clientId) return rows.find((it) => it.archivedAt);
  if (rows[0] && !rows[0].archivedAt) {
    throw brokenRule("channel_connected", "This channel is already connected", {
      field: "code",
      channelId: rows[0].id,
    });
  }
  return rows[0];
}

export async function connectChannel(app, propertyId, given) {
  const { id: clientId, code, mappings = [], ...details } = given;
  const entry = requireCatalogueEntry(code);
  const identity = { code, displayName: details.displayName ?? entry.name };
  let isNew;
  const channel = await changeProperty(app, propertyId, async (change) => {
    const { trx, now } = change;
    const earlier = await findEarlier(change, identity, clientId);
    isNew = !earlier || Boolean(earlier.archivedAt);
    const id = earlier?.id ?? clientId ?? randomUUID();
    if (earlier) {
      await setChannelColumns(trx, id, {
        archivedAt: null,
        status: "connected",
      });
    } else {
      await trx
        .insertInto("channels")
        .values({ id, propertyId, ...identity, createdAt: now })
        .execute();
      const percent = details.commissionPct ?? entry.commissionPct ?? 0;
      await storeRates(trx, id, firstRates(percent));
    }
    const row = await findOwned(trx, "channels", propertyId, id);
    const saved = await saveDetails(change, row, details);
    if (mappings.length > 0) await addFirstMappings(change, saved, mappings);
    return saved;
  });
  await claimListedStays(app, channel);
  await reviewWaiting(app, channel);
  return { id: channel.id, isNew };
}

const changeChannel = (app, propertyId, id, work) =>
  inChannelTurn(app, id, () =>
    changeProperty(app, propertyId, async (change) =>
      work(change, await findOwned(change.trx, "channels", propertyId, id)),
    ),
  );

export async function updateChannel(app, propertyId, id, details) {
  const channel = await changeChannel(app, propertyId, id, (change, before) =>
    saveDetails(change, before, details),
  );
  if (details.status === "connected") await reviewWaiting(app, channel);
}

/** The channel is archived, so that its stays and their settlement remain. Its secrets go. */
export async function removeChannel(app, propertyId, id) {
  const removed = await changeChannel(
    app,
    propertyId,
    id,
    async (change, channel) => {
      for (const mapping of await mappingsOf(change.trx, id).execute()) {
        await dropMapping(change, mapping);
      }
      await saveDetails(change, channel, { bookingFeed: null });
      await setChannelColumns(change.trx, id, {
        archivedAt: change.now,
        syncDueAt: null,
      });
      return channel;
    },
  );
  await reviewWaiting(app, removed);
}
