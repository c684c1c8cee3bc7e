// The lines of a channel's recent syncs.
import { pick, sumBy } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { timestamp } from "../../../rules/dates.js";
import { perServer } from "../../net/perServer.js";

const COUNTS = ["created", "updated", "cancelled", "inbox"];

const uncountedOf = perServer(() => new Map());

/** Rounds overlap and share batches, so an outcome is counted by whichever of them ends next. */
export function noteOutcome(app, channelId, outcome) {
  const uncounted = uncountedOf(app);
  const counts = pick(outcome, COUNTS);
  uncounted.set(channelId, [...(uncounted.get(channelId) ?? []), counts]);
}

const isEventful = (sync) => COUNTS.some((count) => sync[count] > 0);

/** With a line for the round that has ended, newest first. Syncs that found the same nothing, or the same fault, share one. */
export function recentSyncsAfter(app, channel, results) {
  const outcomes = uncountedOf(app).get(channel.id) ?? [];
  uncountedOf(app).delete(channel.id);
  const sync = {
    at: timestamp(),
    times: 1,
    errorCode: results.find(({ problem }) => problem)?.problem.code ?? null,
  };
  for (const count of COUNTS) {
    sync[count] = sumBy(outcomes, (outcome) => outcome[count]);
  }
  const recent = JSON.parse(channel.recentSyncs);
  const [last, ...older] = recent;
  const repeats =
    last?.errorCode === sync.errorCode &&
    !isEventful(last) &&
    !isEventful(sync);
  if (repeats) return [{ ...sync, times: last.times + 1 }, ...older];
  return [sync, ...recent].slice(0, SYNC_LIMITS.recentSyncs);
}
