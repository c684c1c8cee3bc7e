import { z } from "zod";
import { todayIn } from "../../rules/dates.js";
import { date } from "../../rules/fields.js";
import { closureSchema, roomSchema } from "../../rules/rooms.js";
import { FOR_STAFF } from "../accounts/access.js";
import {
  editOf,
  idParams,
  sendCreated,
  wholeList,
  withClientId,
} from "../http/schemas.js";
import { changeProperty } from "../properties/change.js";
import {
  closeNights,
  listClosures,
  reopenNights,
  replaceClosure,
} from "./closures.js";
import { previewRemoval, removeRoom } from "./removal.js";
import { createRoom, listRooms, updateRoom } from "./rooms.js";

const closureQuery = z.object({ from: date.optional(), to: date.optional() });

export default async function roomRoutes(app) {
  app.get("/rooms", { config: FOR_STAFF }, async ({ caller }) =>
    wholeList(await listRooms(app.db, caller.propertyId)),
  );

  app.post(
    "/rooms",
    { schema: { body: withClientId(roomSchema) } },
    async ({ caller, body }, reply) =>
      sendCreated(reply, await createRoom(app, caller.propertyId, body)),
  );

  app.patch(
    "/rooms/:id",
    { schema: { params: idParams, body: editOf(roomSchema) } },
    ({ caller, params, body }) =>
      updateRoom(app, caller.propertyId, params.id, body),
  );

  app.get(
    "/rooms/:id/removal",
    { schema: { params: idParams } },
    ({ caller: { property }, params }) =>
      previewRemoval(
        app.db,
        property.id,
        params.id,
        todayIn(property.timeZone),
      ),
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
    { schema: { body: withClientId(closureSchema) } },
    async ({ caller, body }, reply) =>
      sendCreated(
        reply,
        await changeProperty(app, caller.propertyId, (change) =>
          closeNights(change, body),
        ),
      ),
  );

  app.put(
    "/closures/:id",
    { schema: { params: idParams, body: closureSchema } },
    ({ caller, params, body }) =>
      changeProperty(app, caller.propertyId, (change) =>
        replaceClosure(change, params.id, body),
      ),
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
