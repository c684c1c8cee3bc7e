import { timestamp, todayIn } from "../../rules/dates.js";
import { precompiled } from "../db/precompiled.js";

// Past this many, a client reloads its lists anyway.
const MOST_ANNOUNCED_IDS = 50;
const STEPS_PER_REVISION = 1_000_000;
const ROLL_BACK = Symbol("roll back");

/** Tells open apps and outbound/ that something changed. It carries ids, never data. */
export function announce(app, propertyId, { topics, reservationIds = [] }) {
  app.live.emit("change", { propertyId, topics, reservationIds });
}

function beginChange(app, trx, property) {
  const topics = new Set();
  const reservationIds = new Set();
  const lastSteps = new Map();
  let steps = 0;

  const change = {
    app,
    trx,
    property,
    now: timestamp(),
    today: todayIn(property.timeZone),
    /** A number that only grows within a property; clocks tie and jump back. */
    nextPosition: () => property.revision * STEPS_PER_REVISION + steps++,
    touch(topic, reservationId) {
      topics.add(topic);
      if (reservationId) reservationIds.add(reservationId);
    },
    /** Collects `item` for `step`, which runs once with all its items before the commit. */
    beforeCommit(step, item) {
      if (!lastSteps.has(step)) lastSteps.set(step, []);
      lastSteps.get(step).push(item);
    },
  };
  return {
    change,
    async finish() {
      for (const [step, items] of lastSteps) {
        lastSteps.delete(step);
        await step(change, items);
      }
    },
    announceIfTouched() {
      if (topics.size === 0) return;
      announce(app, property.id, {
        topics: [...topics],
        reservationIds: [...reservationIds].slice(0, MOST_ANNOUNCED_IDS),
      });
    },
  };
}

// Writing first takes the lock, so that what the change then reads stays true.
const raiseRevision = precompiled((db, { propertyId }) =>
  db
    .updateTable("properties")
    .set((row) => ({ revision: row("revision", "+", 1) }))
    .where("id", "=", propertyId)
    .returningAll(),
);

/**
 * Runs `work(change)` in a transaction that holds the property's lock.
 * Inside it, query through `change.trx` only, and make no network call.
 * With `dryRun`, the result is returned and nothing is kept.
 */
export async function changeProperty(app, propertyId, work, { dryRun } = {}) {
  let running;
  let result;
  try {
    await app.db.transaction().execute(async (trx) => {
      const [property] = await raiseRevision(trx, { propertyId });
      running = beginChange(app, trx, property);
      result = await work(running.change);
      if (dryRun) throw ROLL_BACK;
      await running.finish();
    });
    running.announceIfTouched();
  } catch (error) {
    if (error !== ROLL_BACK) throw error;
  }
  return result;
}
