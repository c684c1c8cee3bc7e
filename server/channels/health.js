// How each of a channel's sources last went, and the channel's status that follows from it.
import { SYNC_LIMITS } from "../../rules/channels.js";
import { timestamp } from "../../rules/dates.js";
import { inBatches } from "../db/batches.js";
import { precompiled } from "../db/precompiled.js";
import { SyncProblem } from "../net/problem.js";
import { raiseNotice } from "../notices/raise.js";
import { setChannelColumns } from "./stored.js";

export const FEED = "feed";
export const INVENTORY = "inventory";

const readStates = precompiled((db, { channelId }) =>
  db.selectFrom("sourceStates").selectAll().where("channelId", "=", channelId),
);

/** A Map from a source (a mapping's id, FEED or INVENTORY) to its state. */
export async function sourceStatesOf(db, channelId) {
  const rows = await readStates(db, { channelId });
  return new Map(
    rows.map((row) => [
      row.source,
      {
        ...row,
        found: JSON.parse(row.found),
        problem: JSON.parse(row.problem),
      },
    ]),
  );
}

/** The site sent Retry-After, and that time has not come. */
export const isQuiet = (state) => state?.quietUntil > timestamp();

/** A failure of our own shows on the channel too, or it would look healthy while it reads nothing. */
export function asSyncProblem(app, error) {
  if (error instanceof SyncProblem) return error;
  app.log.error({ err: error }, "sync failed");
  return new SyncProblem("not_applied");
}

function stateRow(channelId, { source, found, problem }) {
  const waitMs = problem?.waitMs ?? 0;
  return {
    channelId,
    source,
    checkedAt: timestamp(),
    goodAt: problem ? null : timestamp(),
    found: found ? JSON.stringify(found) : null,
    problem: problem ? JSON.stringify(problem) : null,
    retryAt: problem
      ? timestamp(Math.max(SYNC_LIMITS.retryAfterMs, waitMs))
      : null,
    quietUntil: waitMs ? timestamp(waitMs) : null,
  };
}

/** Sets `status` and `lastError` from the sources' states, with one notice for each outage. */
export async function refreshStatus(change, channelId, { notify = true } = {}) {
  const { trx } = change;
  const channel = await trx
    .selectFrom("channels")
    .select(["status", "lastError"])
    .where("id", "=", channelId)
    .executeTakeFirstOrThrow();
  const failing = await trx
    .selectFrom("sourceStates")
    .select("problem")
    .where("channelId", "=", channelId)
    .where("problem", "is not", null)
    .orderBy("source")
    .executeTakeFirst();
  const problem = failing && JSON.parse(failing.problem);
  const lastError = problem?.message ?? null;
  const health = problem ? "error" : "connected";
  const status = channel.status === "paused" ? "paused" : health;
  if (status === channel.status && lastError === channel.lastError) return;

  await setChannelColumns(trx, channelId, { status, lastError });
  change.touch("channels");
  if (notify && status === "error" && channel.status !== "error") {
    const details = { errorCode: problem.code };
    raiseNotice(change, { kind: "channel_error", channelId, details });
  }
}

/** `results` are `{ source, found }` or `{ source, problem }`. A failure keeps what was last found. */
export async function recordSources(change, channelId, results) {
  const newest = (row, column) => row.ref(`excluded.${column}`);
  const lastKnown = (row, column) =>
    row.fn.coalesce(`excluded.${column}`, `sourceStates.${column}`);
  for (const batch of inBatches(results)) {
    await change.trx
      .insertInto("sourceStates")
      .values(batch.map((result) => stateRow(channelId, result)))
      .onConflict((conflict) =>
        conflict.columns(["channelId", "source"]).doUpdateSet((row) => ({
          checkedAt: newest(row, "checkedAt"),
          problem: newest(row, "problem"),
          retryAt: newest(row, "retryAt"),
          quietUntil: newest(row, "quietUntil"),
          goodAt: lastKnown(row, "goodAt"),
          found: lastKnown(row, "found"),
        })),
      )
      .execute();
  }
  await refreshStatus(change, channelId);
}

/** For a source that is gone, or has a new address. */
export async function forgetSource(change, channelId, source) {
  await change.trx
    .deleteFrom("sourceStates")
    .where("channelId", "=", channelId)
    .where("source", "=", source)
    .execute();
  await refreshStatus(change, channelId);
}
