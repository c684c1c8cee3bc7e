// One run of intake: load, reconcile, apply. Large news is taken in several, so that the desk never waits.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { groupBy } from "es-toolkit";
import { readWhereIn } from "../../db/batches.js";
import { perServer } from "../../net/perServer.js";
import { queuesByKey } from "../../net/queues.js";
import { raiseNotice } from "../../notices/raise.js";
import { changeProperty } from "../../properties/change.js";
import { apply } from "./apply.js";
import { load } from "./load/index.js";
import { changesIn } from "./outcome.js";
import { reconcile } from "./reconcile/index.js";

// Small enough that the desk never waits noticeably for the lock.
export const INPUTS_PER_STEP = 150;

const turnsOf = perServer(() => queuesByKey(1));

/** A run may be written in several transactions, and no other run of the property comes between them. */
export const inIntakeTurn = (app, propertyId, work) =>
  turnsOf(app)(propertyId, work);

/** `changeProperty` for work that runs intake. */
export const changeByIntake = (app, propertyId, work, options) =>
  inIntakeTurn(app, propertyId, () =>
    changeProperty(app, propertyId, work, options),
  );

/** See `load` for `source` and `news`. Writes nothing. */
export async function decide(change, source, news) {
  const known = await load(change, source, news);
  const draft = reconcile(known);
  return { known, draft, changes: changesIn(known, draft) };
}

/** What people told of a channel's stays is news to that channel's links and waiting bookings. */
async function showToChannels(change, changes) {
  const told = changes.filter(
    ({ stay, outcome }) => stay.channelId && outcome !== "unchanged",
  );
  const byChannel = groupBy(told, ({ stay }) => stay.channelId);
  for (const [channelId, some] of Object.entries(byChannel)) {
    const stayIds = some.map(({ stay }) => stay.id);
    await run(change, { channelId }, { stayIds });
  }
}

/** `owner` is the actor for what the owner answered or corrected. */
export async function run(change, source, news, owner) {
  const decided = await decide(change, source, news);
  await apply(change, decided, owner);
  if (!source.channelId) await showToChannels(change, decided.changes);
  return decided;
}

/** What one step raised, a later one may have put right. */
async function raiseStillTrue(change, notices) {
  const { trx } = change;
  const subjectOf = ({ kind, reservationId, questionId }) =>
    kind === "overbooked" ? reservationId : questionId;
  const subjects = notices.flatMap((notice) => subjectOf(notice) ?? []);
  const clashing = trx
    .selectFrom("reservations")
    .select("id")
    .where("overbooked", "=", 1);
  const standing = [
    ...(await readWhereIn(clashing, "id", subjects)),
    ...(await readWhereIn(
      trx.selectFrom("questions").select("id"),
      "id",
      subjects,
    )),
  ];
  const ids = new Set(standing.map(({ id }) => id));
  for (const notice of notices) {
    const subject = subjectOf(notice);
    if (!subject || ids.has(subject)) raiseNotice(change, notice);
  }
}

/**
 * Runs each of `steps` in a transaction of its own, which `transact(work)` opens. A step may add
 * more. The notices of several steps are raised together at the end, so that an import makes one.
 */
export async function inSteps(transact, steps) {
  const notices = [];
  for (const step of steps) {
    await transact(async (change) => {
      if (steps.length > 1) change.heldNotices = notices;
      await step(change, notices);
    });
    await yieldToOthers();
  }
  if (notices.length > 0)
    await transact((change) => raiseStillTrue(change, notices));
}
