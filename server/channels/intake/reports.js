// Takes what readers made of messages, files and the open feed through intake.
import { chunk, partition } from "es-toolkit";
import { sql } from "kysely";
import { precompiled } from "../../db/precompiled.js";
import { unindexed } from "../../db/unindexed.js";
import { setChannelColumns } from "../stored.js";
import { emptyOutcome, resultsOf } from "./outcome.js";
import { findEdits } from "./ownList.js";
import { inputsOf } from "./receive.js";
import { isCancellation } from "./reconcile/word.js";
import {
  changeByIntake,
  decide,
  INPUTS_PER_STEP,
  inSteps,
  run,
} from "./run.js";
import { inputFromRow, reportColumns } from "./tables.js";

const sourceOf = (channel, channelCode) => ({
  channelId: channel?.id,
  channelCode: channel?.code ?? channelCode ?? null,
});

/** Cancellations that may go by room and dates come last, so that the booking which has those nights takes them first. */
function stepsOf(inputs) {
  if (inputs.length <= INPUTS_PER_STEP) return [inputs];
  const booked = new Set(
    inputs.flatMap((it) =>
      isCancellation(it) ? [] : (it.report.externalId ?? []),
    ),
  );
  const isAlone = (it) =>
    isCancellation(it) && !booked.has(it.report.externalId);
  const [alone, others] = partition(inputs, isAlone);
  return chunk([...others, ...alone], INPUTS_PER_STEP);
}

/** Goes over stored inputs again, and gives their results by id. */
async function reviewInputs(app, propertyId, source, inputIds) {
  const results = new Map();
  const steps = chunk(inputIds, INPUTS_PER_STEP).map(
    (some) => async (change) => {
      const { known, draft, changes } = await run(change, source, {
        inputIds: some,
      });
      for (const entry of resultsOf(known, draft, changes))
        results.set(...entry);
    },
  );
  await inSteps((work) => changeByIntake(app, propertyId, work), steps);
  return results;
}

const askedInputs = (db, { id, code, propertyId }) =>
  db
    .selectFrom("questions")
    .innerJoin("inputs", "inputs.id", "questions.inputId")
    .select(["inputs.id", "inputs.position"])
    .where("questions.propertyId", "=", propertyId)
    .where("questions.answer", "is", null)
    .where(({ or, and, eb }) =>
      or([
        eb("questions.channelId", "=", id),
        and([
          eb("questions.channelId", "is", null),
          eb("questions.channelCode", "=", code),
        ]),
      ]),
    );

const idsInOrder = (rows) => [
  ...new Set(rows.sort((a, b) => a.position - b.position).map(({ id }) => id)),
];

/** A channel's stays have changed, which may be all that an input was waiting for. Only a link tells a room. */
export async function reviewAsked(app, channel, { alsoUnmapped } = {}) {
  const rows = await askedInputs(app.db, channel)
    .where(({ or, eb }) =>
      or([eb("problem", "is", null), eb("questions.roomId", "is not", null)]),
    )
    .$if(!alsoUnmapped, (query) => query.where("kind", "!=", "unmapped_room"))
    .execute();
  return reviewInputs(
    app,
    channel.propertyId,
    sourceOf(channel),
    idsInOrder(rows),
  );
}

/** Goes over all that waits, once the channel or its mappings have changed. */
export async function reviewWaiting(app, channel) {
  const asked = await askedInputs(app.db, channel).execute();
  const unplaced = await app.db
    .selectFrom("bookings")
    .innerJoin("inputs", "inputs.bookingId", "bookings.id")
    .select(["inputs.id", "inputs.position"])
    .where("bookings.channelId", "=", channel.id)
    .where("bookings.position", "is", null)
    .execute();
  const ids = idsInOrder([...asked, ...unplaced]);
  await reviewInputs(app, channel.propertyId, sourceOf(channel), ids);
}

/** The messages that wait because they could not be read, and are `channel`'s or nobody's yet. Oldest first. */
export async function unreadMessages(db, { id, propertyId }) {
  const rows = await db
    .selectFrom("questions")
    .innerJoin("inputs", "inputs.id", "questions.inputId")
    .selectAll("inputs")
    .where("questions.propertyId", "=", propertyId)
    .where("route", "=", "message")
    .where("problem", "is not", null)
    .where("inputs.text", "is not", null)
    .where(({ or, eb }) =>
      or([eb("inputs.channelId", "=", id), eb("inputs.channelId", "is", null)]),
    )
    .orderBy("inputs.position")
    .execute();
  return rows.map(inputFromRow);
}

/** Stored `inputs` have been read anew as `channel`'s. They keep their place in the order of arrival. */
export async function rereadInputs(app, channel, inputs) {
  const steps = chunk(inputs, INPUTS_PER_STEP).map((some) => async (change) => {
    for (const input of some) {
      const { id, problem, trust } = input;
      await change.trx
        .updateTable("inputs")
        .set({ ...reportColumns(input), problem, trust })
        .set({ channelId: channel.id, channelCode: channel.code })
        .where("id", "=", id)
        .where("answer", "is", null)
        .execute();
    }
    await run(change, sourceOf(channel), { inputIds: some.map((it) => it.id) });
  });
  await inSteps((work) => changeByIntake(app, channel.propertyId, work), steps);
}

const readUnclaimed = precompiled((db, { propertyId }) =>
  db
    .selectFrom("questions")
    .innerJoin("inputs", "inputs.id", "questions.inputId")
    .selectAll("inputs")
    .where(unindexed("questions.propertyId"), "=", propertyId)
    .where("questions.channelId", "is", null)
    .where("route", "=", sql.lit("message")),
);

/** The owner has pasted `reports` as `channel`'s. The same texts may have been waiting as nobody's. */
export async function claimMessages(app, channel, reports) {
  const waiting = await readUnclaimed(app.db, channel);
  const same = waiting.filter((it) =>
    reports.some(({ text }) => text === it.text),
  );
  await rereadInputs(app, channel, same.map(inputFromRow));
}

function countsOf(results) {
  const counts = emptyOutcome();
  for (const { outcome, outcomes } of results) {
    for (const each of outcomes?.length ? outcomes : [outcome]) counts[each]++;
  }
  return counts;
}

/**
 * Takes what a reader made of one paste, mail, file or sync. Returns the counts, and one result for each report.
 *
 * `channel` is null if it is not connected (then give `channelCode`, if known) or for route "list".
 * `route` is "feed", "message", "file" or "list". `trust` is "owner", "verified" (mail that its provider
 * vouches for), "forwarded" (cancels only by exact number) or "unverified" (waits for the owner). `text` stands in for a report's own.
 * `preview` keeps nothing. `alsoSave(change)` runs in the last transaction.
 */
export async function applyReports(app, given) {
  const { propertyId, channel = null, route, reports, preview } = given;
  const { trust = "owner", text, onProgress, alsoSave } = given;
  const source = sourceOf(channel, given.channelCode);
  const { channelCode } = source;
  // By code, so that what waited for a channel to be connected is still a repeat afterwards.
  const scope = [
    propertyId,
    channelCode === "other" ? channel?.id : channelCode,
  ];
  const inputs = await inputsOf(reports, {
    scope,
    route,
    trust,
    text,
    channelCode,
  });
  if (route === "file" || route === "list") {
    await findEdits(app.db, { propertyId, channel }, inputs);
  }

  const results = new Map();
  const claimed = new Set();
  let done = 0;
  const steps = stepsOf(inputs).map((arriving) => async (change) => {
    const { known, draft, changes } = await (preview ? decide : run)(
      change,
      source,
      { arriving, claimed },
    );
    for (const id of draft.claimed) claimed.add(id);
    const ofStep = resultsOf(known, draft, changes);
    for (const { id } of arriving)
      if (!results.has(id)) results.set(id, ofStep.get(id));
    done += arriving.length;
    onProgress?.(done);
    if (done < inputs.length) return;
    if (channel && route === "message") {
      await setChannelColumns(change.trx, channel.id, {
        lastMessageAt: change.now,
      });
      change.touch("channels");
    }
    await alsoSave?.(change);
  });
  await inSteps(
    (work) => changeByIntake(app, propertyId, work, { dryRun: preview }),
    steps,
  );

  const hasChanged = [...results.values()].some((it) => it?.outcomes?.length);
  if (channel && hasChanged && !preview) {
    for (const [id, result] of await reviewAsked(app, channel)) {
      if (results.get(id)?.outcome === "inbox") results.set(id, result);
    }
  }

  const told = new Set();
  const inOrder = inputs.map(({ id }) => {
    const result = results.get(id) ?? {
      outcome: "unchanged",
      reservationIds: [],
    };
    const isRepeat = told.has(id) && result.outcomes;
    told.add(id);
    return isRepeat
      ? { outcome: "unchanged", reservationIds: result.reservationIds }
      : result;
  });
  return {
    ...countsOf(inOrder),
    results: inOrder.map(({ outcomes, ...result }) => result),
  };
}
