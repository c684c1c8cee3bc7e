import { z } from "zod";
import { linkCheckSchema } from "../../../rules/channels.js";
import { flag } from "../../../rules/fields.js";
import { FOR_STAFF } from "../../accounts/access.js";
import { findOwned } from "../../db/owned.js";
import { idParams } from "../../http/schemas.js";
import { stopCalls } from "../../net/call.js";
import { pushAgain } from "../outbound/push.js";
import { shownChannel } from "../shown.js";
import {
  refreshRoom,
  startDueSyncs,
  syncChannel,
  syncsInHand,
} from "./index.js";
import { checkLink } from "./links/checkLink.js";

const syncQuery = z.object({ wait: flag.optional() });

export default async function sourceRoutes(app) {
  app.jobs.add("polls", { everyMs: 1000, work: () => startDueSyncs(app) });

  // Fetches are cut off and stay due; what is being applied finishes.
  app.addHook("preClose", async () => {
    await stopCalls(app);
    await syncsInHand(app);
  });

  app.post(
    "/channels/:id/sync",
    { schema: { params: idParams, querystring: syncQuery } },
    async ({ caller, params: { id }, query }, reply) => {
      const channel = await findOwned(
        app.db,
        "channels",
        caller.propertyId,
        id,
      );
      const synced = syncChannel(app, channel);
      pushAgain(app, id);
      if (query.wait) await synced;
      else reply.code(202);
      return shownChannel(app, caller, id);
    },
  );

  app.post(
    "/rooms/:id/refresh",
    { config: FOR_STAFF, schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      const room = await findOwned(
        app.db,
        "rooms",
        caller.propertyId,
        params.id,
      );
      await refreshRoom(app, room);
      return reply.code(202).send({});
    },
  );

  app.post(
    "/links/check",
    { schema: { body: linkCheckSchema } },
    ({ caller, body }) => checkLink(app, caller.property, body),
  );
}
