// One sync of one channel: its links and its open feed, then its history and next due time.
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { earlierOf, timestamp } from "../../../rules/dates.js";
import { callsAreStopped } from "../../net/call.js";
import { changeProperty } from "../../properties/change.js";
import { findProperty } from "../../properties/properties.js";
import { INVENTORY, isQuiet, sourceStatesOf } from "../health.js";
import { findActiveChannel, setChannelColumns } from "../stored.js";
import { pollFeed } from "./feed/pollFeed.js";
import { pollLinks } from "./links/pollLinks.js";

const COUNTS = ["created", "updated", "cancelled", "inbox"];
// Only ever early, so that the interval is a promise.
const JITTER = 0.1;

const isEventful = (sync) => COUNTS.some((count) => sync[count] > 0);

/** Newest first. Syncs that found the same nothing, or the same fault, share one line. */
function withSync(recent, results, outcomes) {
  const sync = {
    at: timestamp(),
    times: 1,
    errorCode: results.find(({ problem }) => problem)?.problem.code ?? null,
  };
  for (const count of COUNTS) {
    sync[count] = outcomes.reduce((sum, outcome) => sum + outcome[count], 0);
  }
  const [last, ...older] = recent;
  const repeats =
    last?.errorCode === sync.errorCode &&
    !isEventful(last) &&
    !isEventful(sync);
  if (repeats) return [{ ...sync, times: last.times + 1 }, ...older];
  return [sync, ...recent].slice(0, SYNC_LIMITS.recentSyncs);
}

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

async function finishRound(change, round, polled) {
  const { trx } = change;
  const channel = await findActiveChannel(trx, round.channel.id);
  if (!channel) return;
  // An edit during the round has set a due time of its own.
  if (round.isWhole && channel.syncDueAt === round.channel.syncDueAt) {
    const syncDueAt = await nextDueAt(trx, channel.id, round.startedAt);
    await setChannelColumns(trx, channel.id, { syncDueAt });
  }

  const results = polled.flatMap((it) => it.results);
  if (results.length === 0) return;
  const outcomes = polled.flatMap((it) => it.outcomes);
  const recent = withSync(JSON.parse(channel.recentSyncs), results, outcomes);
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
export async function runRound(app, channelId, wanted) {
  const startedAt = timestamp();
  const channel = await findActiveChannel(app.db, channelId);
  if (!channel) return;
  const states = await sourceStatesOf(app.db, channelId);
  const round = {
    ...wanted,
    startedAt,
    channel,
    states,
    property: await findProperty(app.db, channel.propertyId),
    wants: (source) => wanted.isWhole || wanted.sources.has(source),
    mayCall(source) {
      const state = states.get(source);
      return wanted.isUrgent ? !isQuiet(state) : !(state?.retryAt > startedAt);
    },
  };
  // Settled, not raced: the next round must not begin while half of this one runs.
  const halves = await Promise.allSettled([
    pollLinks(app, round),
    pollFeed(app, round),
  ]);
  const failed = halves.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
  if (callsAreStopped(app)) return;
  const polled = halves.flatMap(({ value }) => value ?? []);
  await changeProperty(app, channel.propertyId, (change) =>
    finishRound(change, round, polled),
  );
}
