import { z } from "zod";
import { date } from "../../rules/fields.js";
import { closureSchema, roomSchema } from "../../rules/rooms.js";
import { FOR_STAFF } from "../accounts/access.js";
import { idParams, wholeList } from "../http/schemas.js";
import { changeProperty } from "../properties/change.js";
import { closeNights, listClosures, reopenNights } from "./closures.js";
import { createRoom, listRooms, removeRoom, updateRoom } from "./rooms.js";

const closureQuery = z.object({ from: date.optional(), to: date.optional() });

export default async function roomRoutes(app) {
  app.get("/rooms", { config: FOR_STAFF }, async ({ caller }) =>
    wholeList(await listRooms(app.db, caller.propertyId)),
  );

  app.post(
    "/rooms",
    { schema: { body: roomSchema } },
    ({ caller, body }, reply) => {
      reply.code(201);
      return createRoom(app, caller.propertyId, body);
    },
  );

  app.patch(
    "/rooms/:id",
    { schema: { params: idParams, body: roomSchema.partial() } },
    ({ caller, params, body }) =>
      updateRoom(app, caller.propertyId, params.id, body),
  );

  app.delete(
    "/rooms/:id",
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await removeRoom(app, caller.propertyId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    "/closures",
    { config: FOR_STAFF, schema: { querystring: closureQuery } },
    async ({ caller, query }) =>
      wholeList(await listClosures(app.db, caller.propertyId, query)),
  );

  app.post(
    "/closures",
    { schema: { body: closureSchema } },
    ({ caller, body }, reply) => {
      reply.code(201);
      return changeProperty(app, caller.propertyId, (change) =>
        closeNights(change, body),
      );
    },
  );

  app.delete(
    "/closures/:id",
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await changeProperty(app, caller.propertyId, (change) =>
        reopenNights(change, params.id),
      );
      return reply.code(204).send();
    },
  );
}
