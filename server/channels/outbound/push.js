// Sends open feeds their stock and rates. What is owed is always the difference from
// what was taken, so a restart loses nothing: it only compares again.
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { todayIn } from "../../../rules/dates.js";
import { callOut, callsAreStopped } from "../../net/call.js";
import { perServer } from "../../net/perServer.js";
import { changeProperty } from "../../properties/change.js";
import { findProperty } from "../../properties/properties.js";
import {
  asSyncProblem,
  forgetSource,
  INVENTORY,
  isQuiet,
  recordSources,
  sourceStatesOf,
} from "../health.js";
import { feedAddress, isSameFeed } from "../sources/feed/address.js";
import {
  findActiveChannel,
  inChannelTurn,
  setChannelColumns,
} from "../stored.js";
import { keyInFlight, nightKey, owedPushes, saveTaken } from "./inventory.js";

const FIRST_RETRY_MS = 1000;
// A failed push is retried quietly. After this many in a row, the owner is told.
const FAILURES_TO_REPORT = 4;

const feedsOf = perServer(() => new Map());

/** Runs `work` unless the channel has been paused or pointed elsewhere; true if it ran. */
const whileSameFeed = (app, channel, work) =>
  inChannelTurn(app, channel.id, async () => {
    const current = await findActiveChannel(app.db, channel.id);
    if (!isSameFeed(current, channel)) return false;
    await work();
    return true;
  });

const record = (app, channel, work) =>
  whileSameFeed(app, channel, () =>
    changeProperty(app, channel.propertyId, work),
  );

/** True if the feed took something. */
async function sendDifference(app, channel, { settled }) {
  const property = await findProperty(app.db, channel.propertyId);
  const { url, ...request } = feedAddress(app, channel, "inventory");
  let wasTaken = false;
  for await (const push of owedPushes(app.db, channel, property, settled)) {
    const mark = (keyOf) =>
      whileSameFeed(app, channel, () =>
        saveTaken(app.db, channel.id, push, keyOf),
      );
    // A push whose answer is lost may have been taken, so until then its nights are unsure.
    if (!(await mark(keyInFlight))) return false;
    const nights = push.flatMap((room) => room.nights);
    const json = { account: channel.externalAccount, nights };
    await callOut(app, url, { ...request, json, isUrgent: true });
    if (!(await mark(nightKey))) return false;
    for (const { roomCode, basis } of push) settled.set(roomCode, basis);
    wasTaken = true;
  }
  return wasTaken;
}

async function setRefusal(change, channel, refuses) {
  if (refuses === Boolean(channel.refusesInventory)) return;
  const columns = { refusesInventory: Number(refuses) };
  await setChannelColumns(change.trx, channel.id, columns);
  change.touch("channels");
}

async function noteFailure(app, channel, feed, problem) {
  if (problem.httpStatus === 404) {
    return record(app, channel, async (change) => {
      await setRefusal(change, channel, true);
      await forgetSource(change, channel.id, INVENTORY);
    });
  }
  const backOffMs = FIRST_RETRY_MS * 2 ** feed.failures++;
  feed.retryAt =
    Date.now() +
    (problem.waitMs ?? Math.min(backOffMs, SYNC_LIMITS.pollEveryMs));
  if (feed.failures >= FAILURES_TO_REPORT || problem.waitMs) {
    await record(app, channel, async (change) => {
      await recordSources(change, channel.id, [{ source: INVENTORY, problem }]);
      change.touch("inbox");
    });
  }
}

async function push(app, channelId, feed, { triesAnyway }) {
  const channel = await findActiveChannel(app.db, channelId);
  if (!channel?.sealedBookingFeed) return;
  if (channel.refusesInventory && !triesAnyway) return;
  const state = (await sourceStatesOf(app.db, channelId)).get(INVENTORY);
  if (isQuiet(state)) {
    feed.retryAt = Date.parse(state.quietUntil);
    return;
  }
  try {
    const wasTaken = await sendDifference(app, channel, feed);
    feed.failures = 0;
    if (!wasTaken && !state?.problem) return;
    await record(app, channel, async (change) => {
      await setRefusal(change, channel, false);
      await recordSources(change, channelId, [{ source: INVENTORY }]);
      if (state?.problem) change.touch("inbox");
    });
  } catch (error) {
    if (callsAreStopped(app)) return;
    await noteFailure(app, channel, feed, asSyncProblem(app, error));
  }
}

/** Starts a push for each feed whose property changed, whose day rolled on or whose retry is due. */
export async function startDuePushes(app) {
  const feeds = feedsOf(app);
  const channels = await app.db
    .selectFrom("channels")
    .innerJoin("properties", "properties.id", "channels.propertyId")
    .select(["channels.id", "propertyId", "timeZone"])
    .where("sealedBookingFeed", "is not", null)
    .execute();
  for (const { id, propertyId, timeZone } of channels) {
    if (!feeds.has(id))
      feeds.set(id, { propertyId, failures: 0, settled: new Map() });
    const feed = feeds.get(id);
    const today = todayIn(timeZone);
    // A feed that took no inventory is asked again once a day.
    const triesAnyway = feed.comparedOn !== today;
    const isDue = triesAnyway || feed.isStale || feed.retryAt <= Date.now();
    if (!isDue || feed.running || callsAreStopped(app)) continue;
    Object.assign(feed, {
      comparedOn: today,
      isStale: false,
      retryAt: Infinity,
    });
    feed.running = push(app, id, feed, { triesAnyway })
      .catch((err) => app.log.error({ err }, "push failed"))
      .finally(() => (feed.running = null));
  }
}

export function notePropertyChanged(app, propertyId) {
  for (const feed of feedsOf(app).values()) {
    if (feed.propertyId === propertyId) feed.isStale = true;
  }
}

/** For "Sync now": also tries a feed that is waiting for a retry, or took no inventory before. */
export function pushAgain(app, channelId) {
  const feed = feedsOf(app).get(channelId);
  if (feed) feed.comparedOn = null;
}

export const pushesInHand = (app) =>
  Promise.all([...feedsOf(app).values()].map((feed) => feed.running));
