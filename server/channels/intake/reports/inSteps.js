import { setImmediate as yieldToOthers } from "node:timers/promises";
import { inBatches } from "../../../db/batches.js";
import { raiseNotice } from "../../../notices/raise.js";
import { changeProperty } from "../../../properties/change.js";
import { placeEntries } from "./placeEntries.js";

// Small enough that the desk never waits noticeably for the lock.
const ENTRIES_PER_STEP = 150;

/** A clash seen in one step may have been cleared by a cancellation in a later one. */
async function raiseHeldNotices(change, notices) {
  const flagged = await change.trx
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", change.property.id)
    .where("checkOut", ">", change.today)
    .where("overbooked", "=", 1)
    .execute();
  const stillOverbooked = new Set(flagged.map(({ id }) => id));
  for (const notice of notices) {
    if (
      notice.kind !== "overbooked" ||
      stillOverbooked.has(notice.reservationId)
    ) {
      raiseNotice(change, notice);
    }
  }
}

/**
 * Places entries in short transactions, and returns their results in order. One that would cancel
 * by room and dates goes last, so that the booking which really has those nights takes them first.
 */
export async function placeInSteps(
  app,
  propertyId,
  source,
  entries,
  options = {},
) {
  const { preview: dryRun, alsoSave, onProgress } = options;
  const sameInput = { ...source, claimed: new Set() };
  const results = new Map();
  const heldNotices = [];

  async function placeSome(change, some, mayDefer) {
    const tried = some.map((entry) => ({ ...entry, mayDefer }));
    const placed = await placeEntries(change, sameInput, tried);
    for (const [i, result] of placed.entries()) results.set(some[i], result);
  }
  const deferred = () => entries.filter((it) => results.get(it).isDeferred);

  async function step(some, mayDefer) {
    const work = (change) =>
      placeSome(Object.assign(change, { heldNotices }), some, mayDefer);
    await changeProperty(app, propertyId, work, { dryRun });
    onProgress?.(results.size);
    await yieldToOthers();
  }

  const isSmall = entries.length <= ENTRIES_PER_STEP;
  if (!isSmall) {
    for (const some of inBatches(entries, ENTRIES_PER_STEP))
      await step(some, true);
    for (const some of inBatches(deferred(), ENTRIES_PER_STEP))
      await step(some, false);
  }
  await changeProperty(
    app,
    propertyId,
    async (change) => {
      if (isSmall) {
        await placeSome(change, entries, true);
        await placeSome(change, deferred(), false);
      } else {
        await raiseHeldNotices(change, heldNotices);
      }
      await alsoSave?.(change);
    },
    { dryRun },
  );
  onProgress?.(entries.length);
  return entries.map((entry) => results.get(entry));
}
