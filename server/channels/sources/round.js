// One sync of one channel: its links and its open feed, then its history and next due time.
import { compact } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { earlierOf, timestamp } from "../../../rules/dates.js";
import { callsAreStopped } from "../../net/call.js";
import { changeProperty } from "../../properties/change.js";
import { findProperty } from "../../properties/properties.js";
import { INVENTORY, isQuiet, sourceStatesOf } from "../health.js";
import { findActiveChannel, setChannelColumns } from "../stored.js";
import { pollFeed } from "./feed/pollFeed.js";
import { recentSyncsAfter } from "./history.js";
import { pollLinks } from "./links/pollLinks.js";

// Jitter only makes a poll earlier, so the interval is never exceeded.
const JITTER = 0.1;

/** An interval after the round began, or when a failed source is to be tried again. */
async function nextDueAt(db, channelId, startedAt) {
  const intervalMs = SYNC_LIMITS.pollEveryMs * (1 - JITTER * Math.random());
  const usual = new Date(Date.parse(startedAt) + intervalMs).toISOString();
  return [...(await sourceStatesOf(db, channelId)).values()]
    .filter(
      ({ source, retryAt }) => source !== INVENTORY && retryAt > startedAt,
    )
    .map(({ retryAt }) => retryAt)
    .reduce(earlierOf, usual);
}

async function finishRound(change, round, results) {
  const { app, trx } = change;
  const channel = await findActiveChannel(trx, round.channel.id);
  if (!channel) return;
  // An edit, or another round, has set a due time meanwhile.
  if (round.isWhole && channel.syncDueAt === round.channel.syncDueAt) {
    const syncDueAt = await nextDueAt(trx, channel.id, round.startedAt);
    await setChannelColumns(trx, channel.id, { syncDueAt });
  }

  if (results.length === 0) return;
  const recent = recentSyncsAfter(app, channel, results);
  const wasRead = results.some(({ problem }) => !problem);
  await setChannelColumns(trx, channel.id, {
    recentSyncs: JSON.stringify(recent),
    ...(wasRead && { lastSyncAt: change.now }),
  });
  // A routine poll that found nothing new is not worth a reload of every open app.
  const isFirst = results.some(({ source }) => !round.states.has(source));
  const wasAskedFor = round.isWhole && round.isUrgent;
  if (recent[0].times === 1 || isFirst || wasAskedFor) change.touch("channels");
}

/**
 * `wanted` is `{ isWhole, sources, isUrgent }`: every source or only some, and whether somebody waits.
 * Only the schedule leaves a failed source alone until its retry; Retry-After holds for all.
 */
export async function runRound(app, channel, wanted) {
  const startedAt = timestamp();
  const states = await sourceStatesOf(app.db, channel.id);
  const round = {
    ...wanted,
    startedAt,
    channel,
    states,
    property: await findProperty(app.db, channel.propertyId),
    wants: (source) => wanted.isWhole || wanted.sources.includes(source),
    mayCall(source) {
      const state = states.get(source);
      return wanted.isUrgent ? !isQuiet(state) : !(state?.retryAt > startedAt);
    },
  };
  const polled = await Promise.all([
    pollLinks(app, round),
    pollFeed(app, round),
  ]);
  if (callsAreStopped(app)) return;
  await changeProperty(app, channel.propertyId, (change) =>
    finishRound(change, round, compact(polled.flat())),
  );
}
