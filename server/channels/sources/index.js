// Starts syncs. Rounds never wait for each other; only one source's polls do.
import { groupBy } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { MINUTE_MS, timestamp } from "../../../rules/dates.js";
import { callsAreStopped } from "../../net/call.js";
import { perServer } from "../../net/perServer.js";
import { sharingRoomsOf } from "../../rooms/stored.js";
import { FEED } from "../health.js";
import { activeChannels, findActiveChannel } from "../stored.js";
import { runRound } from "./round.js";
import { pollsInHand } from "./turns.js";

const REFRESH_GAP_MS = MINUTE_MS / 2;
// After a round that could not even be recorded, as on a full disk.
const REST_AFTER_CRASH_MS = MINUTE_MS;

// The difference may be negative if the clock was put back.
const isRecent = (at, ms) => Math.abs(Date.now() - at) < ms;

const syncsOf = perServer(() => ({
  rounds: new Set(),
  wholeRounds: new Map(),
  crashedAt: new Map(),
  refreshedAt: new Map(),
}));

async function tryRound(app, channelId, { sources, isUrgent }) {
  const { wholeRounds, crashedAt } = syncsOf(app);
  const begun = { at: Date.now() };
  try {
    const channel = await findActiveChannel(app.db, channelId);
    if (!channel || callsAreStopped(app)) return;
    begun.dueAt = channel.syncDueAt;
    if (!sources) wholeRounds.set(channelId, begun);
    await runRound(app, channel, { isWhole: !sources, sources, isUrgent });
  } catch (err) {
    app.log.error({ err }, "sync failed");
    crashedAt.set(channelId, Date.now());
  } finally {
    if (wholeRounds.get(channelId) === begun) wholeRounds.delete(channelId);
  }
}

function startRound(app, channelId, wanted) {
  const { rounds } = syncsOf(app);
  const round = tryRound(app, channelId, wanted).then(() => {
    rounds.delete(round);
  });
  rounds.add(round);
  return round;
}

/**
 * Resolves after a fetch that began after this call, and never rejects.
 * `sources` narrows it to some mappings' links.
 */
export const syncChannel = (app, channel, sources) =>
  startRound(app, channel.id, { sources, isUrgent: true });

/**
 * A channel stays due until its round ends, so skip it, unless an edit
 * made it due again or the round outlasts the interval.
 */
const isInHand = (begun, { syncDueAt }) =>
  begun?.dueAt === syncDueAt && isRecent(begun.at, SYNC_LIMITS.pollEveryMs);

/** Starts what is due and returns at once, so that a slow channel holds up no later tick. */
export async function startDueSyncs(app) {
  const { wholeRounds, crashedAt } = syncsOf(app);
  const due = await activeChannels(app.db)
    .clearSelect()
    .select(["id", "syncDueAt"])
    .where("syncDueAt", "<=", timestamp())
    .execute();
  for (const channel of due) {
    const { id } = channel;
    const isResting = isRecent(crashedAt.get(id), REST_AFTER_CRASH_MS);
    if (isResting || isInHand(wholeRounds.get(id), channel)) continue;
    startRound(app, id, { isUrgent: false });
  }
}

export async function syncsInHand(app) {
  await Promise.all(syncsOf(app).rounds);
  await pollsInHand(app);
}

/** Starts a poll of whatever sells this room or one that shares with it, at most twice a minute. */
export async function refreshRoom(app, room) {
  const { id: roomId } = room;
  const { refreshedAt } = syncsOf(app);
  if (isRecent(refreshedAt.get(roomId), REFRESH_GAP_MS)) return;
  refreshedAt.set(roomId, Date.now());
  const sellers = await app.db
    .selectFrom("mappings")
    .innerJoin("channels", "channels.id", "mappings.channelId")
    .select(["mappings.id", "channelId", "sealedFeedUrl", "sealedBookingFeed"])
    .where("roomId", "in", [roomId, ...(await sharingRoomsOf(app.db, room))])
    .execute();
  const polled = sellers.filter(
    (it) => it.sealedFeedUrl || it.sealedBookingFeed,
  );
  const byChannel = groupBy(polled, ({ channelId }) => channelId);
  for (const [id, mappings] of Object.entries(byChannel)) {
    syncChannel(app, { id }, [...mappings.map((it) => it.id), FEED]);
  }
}
