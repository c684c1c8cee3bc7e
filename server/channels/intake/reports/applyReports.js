import { emptyOutcome } from "../outcome.js";
import { readQuestions } from "../questions.js";
import { entriesOf } from "./entries.js";
import { placeInSteps } from "./inSteps.js";
import { applyWaiting } from "./waiting.js";

async function noteMessage({ trx, now, touch }, channel) {
  await trx
    .updateTable("channels")
    .set({ lastMessageAt: now })
    .where("id", "=", channel.id)
    .execute();
  touch("channels");
}

/** A booking that had to wait may have been cancelled further on in the same input. */
async function noteWithdrawn(db, entries, results) {
  const cancelledIds = new Set(
    entries
      .filter(({ report }) => report.kind === "cancelled")
      .map(({ report }) => report.externalId),
  );
  for (const [i, { inboxId }] of results.entries()) {
    if (!inboxId || !cancelledIds.has(entries[i].report.externalId)) continue;
    const open = await readQuestions(db, (all) =>
      all.where("id", "=", inboxId),
    );
    if (open.length > 0) continue;
    results[i] = {
      outcome: "ignored",
      reason: "cancelled_since",
      reservationIds: [],
    };
  }
}

/**
 * Applies what a reader made of one input, and returns the counts with one result for each report.
 *
 * `channel` is null if it is not connected (then give `channelCode`, if known) or for route "list".
 * `route` is "feed", "message", "file" or "list". `trust` is "owner", "forwarded" (cancels only by
 * exact number) or "unverified" (waits for the owner). `text` is shown if a report has to wait.
 * `preview` keeps nothing. `alsoSave(change)` runs in the last transaction.
 */
export async function applyReports(app, input) {
  const { propertyId, channel = null, channelCode, route, reports } = input;
  const { trust = "owner", text, preview, onProgress } = input;
  const code = channel?.code ?? channelCode ?? null;
  // By code, so that what waited for a channel to be connected is still a repeat afterwards.
  const scope = [propertyId, code === "other" ? channel?.id : code];
  const entries = await entriesOf(reports, { scope, route, trust, text });

  const alsoSave = async (change) => {
    if (channel && route === "message") await noteMessage(change, channel);
    await input.alsoSave?.(change);
  };
  const placed = await placeInSteps(
    app,
    propertyId,
    { channel, channelCode },
    entries,
    {
      preview,
      alsoSave,
      onProgress,
    },
  );

  if (!preview) await noteWithdrawn(app.db, entries, placed);

  const counts = emptyOutcome();
  const results = placed.map(({ outcomes, ...result }) => {
    const changes = outcomes?.filter((it) => it !== "unchanged") ?? [];
    for (const outcome of changes.length > 0 ? changes : [result.outcome]) {
      counts[outcome]++;
    }
    return result;
  });
  if (channel && !preview && counts.created + counts.updated > 0) {
    // This input may have told what an earlier one about the same booking lacked.
    const placedIds = new Set(
      entries
        .filter((it, i) => results[i].outcome !== "inbox")
        .map(({ report }) => report.externalId),
    );
    await applyWaiting(app, channel, ({ externalId }) =>
      placedIds.has(externalId),
    );
  }
  return { ...counts, results };
}
