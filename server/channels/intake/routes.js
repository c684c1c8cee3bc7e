import { z } from "zod";
import { DAY_MS, HOUR_MS } from "../../../rules/dates.js";
import { date, id } from "../../../rules/fields.js";
import { FOR_STAFF } from "../../accounts/access.js";
import { notFound } from "../../http/refusal.js";
import { idParams, wholeList } from "../../http/schemas.js";
import { memberActor } from "../../reservations/history.js";
import { shownReservation } from "../../reservations/stored.js";
import { liveChannels } from "../stored.js";
import { blockWarnings, listOwnBlocks } from "./blocks.js";
import {
  correct,
  correctionsOffered,
  restoreUnlessCancelled,
} from "./corrections.js";
import { forgetOldInputs, inputsOfStay } from "./inputs.js";
import { recordByHand } from "./ownList.js";
import { reviewMissing } from "./polls.js";
import { reviewAsked, reviewWaiting } from "./reports.js";
import { changeByIntake } from "./run.js";

const CORRECTIONS = [
  ["split", "split", { body: z.object({ date }) }],
  ["join", "join", { body: z.object({ otherId: id }) }],
  ["own-block", "own_block", {}],
];

const rangeQuery = z.object({ from: date.optional(), to: date.optional() });

const allProperties = (db) => db.selectFrom("properties").selectAll().execute();

/** At start-up too, since a new release may place what an older one could not. */
async function goOverInputs(app) {
  for (const channel of await liveChannels(app.db).execute())
    await reviewWaiting(app, channel);
  for (const property of await allProperties(app.db))
    await forgetOldInputs(app, property);
}

async function goOverMissing(app) {
  for (const property of await allProperties(app.db))
    await reviewMissing(app, property);
}

export default async function intakeRoutes(app) {
  app.jobs.add("inputs", { everyMs: DAY_MS, work: () => goOverInputs(app) });
  app.jobs.add("missing", { everyMs: HOUR_MS, work: () => goOverMissing(app) });
  app.stayWarnings.push((_property, stay) => blockWarnings(app.db, stay));
  app.stayFacts.push(
    async ({ role }, stay) =>
      role === "owner" && { inputs: await inputsOfStay(app.db, stay.id) },
  );

  app.channelStays.record = async (caller, booking) => {
    const { channel, ...made } = await recordByHand(
      app,
      caller.propertyId,
      memberActor(caller),
      booking,
    );
    await reviewAsked(app, channel, { alsoUnmapped: true });
    return made;
  };

  app.channelStays.restore = (...about) =>
    restoreUnlessCancelled(app, ...about);

  async function correctAs(caller, correction) {
    const { channel, correctedIds } = await changeByIntake(
      app,
      caller.propertyId,
      (change) => correct(change, memberActor(caller), correction),
    );
    await reviewAsked(app, channel);
    return correctedIds;
  }

  app.get(
    "/reservations/:id/feed-actions",
    { schema: { params: idParams } },
    ({ caller, params }) => correctionsOffered(app, caller.property, params.id),
  );

  // Each answers with the stay that remains.
  for (const [path, action, schema] of CORRECTIONS) {
    app.post(
      `/reservations/:id/${path}`,
      { schema: { params: idParams, ...schema } },
      async ({ caller, params, body }) => {
        const fields = schema.body && body;
        const [keptId] = await correctAs(caller, {
          ...fields,
          action,
          stayId: params.id,
        });
        return shownReservation(app.db, caller.propertyId, keptId);
      },
    );
  }

  app.get(
    "/own-blocks",
    { config: FOR_STAFF, schema: { querystring: rangeQuery } },
    async ({ caller, query }) =>
      wholeList(await listOwnBlocks(app.db, caller.property, query)),
  );

  app.delete(
    "/own-blocks/:id",
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      const blocks = await listOwnBlocks(app.db, caller.property);
      const [linkId, from, to] = params.id.split("_");
      if (!blocks.some((block) => block.id === params.id)) throw notFound();
      await correctAs(caller, { action: "undo_own_block", linkId, from, to });
      return reply.code(204).send();
    },
  );
}
