import { discountFields } from "../../rules/discounts.js";
import {
  editOf,
  idParams,
  sendCreated,
  wholeList,
  withClientId,
} from "../http/schemas.js";
import { changeProperty } from "../properties/change.js";
import { createDiscount, deleteDiscount, updateDiscount } from "./discounts.js";
import { listDiscounts } from "./stored.js";

export default async function discountRoutes(app) {
  app.get("/discounts", async ({ caller }) =>
    wholeList(await listDiscounts(app.db, caller.propertyId)),
  );

  app.post(
    "/discounts",
    { schema: { body: withClientId(discountFields) } },
    async ({ caller, body }, reply) =>
      sendCreated(
        reply,
        await changeProperty(app, caller.propertyId, (change) =>
          createDiscount(change, body),
        ),
      ),
  );

  app.patch(
    "/discounts/:id",
    { schema: { params: idParams, body: editOf(discountFields) } },
    ({ caller, params, body }) =>
      changeProperty(app, caller.propertyId, (change) =>
        updateDiscount(change, params.id, body),
      ),
  );

  app.delete(
    "/discounts/:id",
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await changeProperty(app, caller.propertyId, (change) =>
        deleteDiscount(change, params.id),
      );
      return reply.code(204).send();
    },
  );
}
