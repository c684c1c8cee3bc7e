import { z } from "zod";
import { id } from "../../../rules/fields.js";
import { findOwned } from "../../db/owned.js";
import { idParams, wholeList } from "../../http/schemas.js";
import { changeProperty } from "../../properties/change.js";
import { listLayouts } from "./stored.js";

export default async function layoutRoutes(app) {
  app.get(
    "/layouts",
    { schema: { querystring: z.object({ channelId: id.optional() }) } },
    async ({ caller, query }) =>
      wholeList(await listLayouts(app.db, caller.propertyId, query)),
  );

  app.delete(
    "/layouts/:id",
    { schema: { params: idParams } },
    async ({ caller: { propertyId }, params }, reply) => {
      await changeProperty(app, propertyId, async ({ trx, touch }) => {
        await findOwned(trx, "layouts", propertyId, params.id);
        await trx.deleteFrom("layouts").where("id", "=", params.id).execute();
        touch("layouts");
      });
      return reply.code(204).send();
    },
  );
}
