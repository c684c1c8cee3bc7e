import {
  channelEditSchema,
  mappingSchema,
  newChannelSchema,
} from "../../rules/channels.js";
import { FOR_STAFF } from "../accounts/access.js";
import { findOwned } from "../db/owned.js";
import { idParams, wholeList } from "../http/schemas.js";
import { connectChannel, removeChannel, updateChannel } from "./channels.js";
import {
  addMapping,
  dropMappingsOfRoom,
  removeMapping,
  updateMapping,
} from "./mappings.js";
import { openElsewhere } from "./openElsewhere.js";
import { renewExportLink } from "./outbound/exportLink.js";
import {
  shownChannel,
  shownChannels,
  shownMappings,
  shownRemovedChannels,
} from "./shown.js";
import { mappingsOf } from "./stored.js";

const byId = { schema: { params: idParams } };
const byIdWith = (body) => ({ schema: { params: idParams, body } });

export default async function channelRoutes(app) {
  app.onRoomRemoved.push(dropMappingsOfRoom);

  const channelIn = ({ caller, params }) =>
    findOwned(app.db, "channels", caller.propertyId, params.id);
  const shownMapping = async (request, mapping) =>
    (await shownMappings(request, [mapping]))[0];

  app.get("/channels", { config: FOR_STAFF }, async ({ caller }) =>
    wholeList(await shownChannels(app, caller)),
  );

  app.get("/removed-channels", async ({ caller }) =>
    wholeList(await shownRemovedChannels(app.db, caller.property)),
  );

  app.get("/open-elsewhere", { config: FOR_STAFF }, async ({ caller }) =>
    wholeList(await openElsewhere(app.db, caller.property)),
  );

  app.get("/channels/:id", byId, ({ caller, params }) =>
    shownChannel(app, caller, params.id),
  );

  app.post(
    "/channels",
    { schema: { body: newChannelSchema } },
    async ({ caller, body }, reply) => {
      const { id, isNew } = await connectChannel(app, caller.propertyId, body);
      reply.code(isNew ? 201 : 200);
      return shownChannel(app, caller, id);
    },
  );

  app.patch(
    "/channels/:id",
    byIdWith(channelEditSchema),
    async ({ caller, params, body }) => {
      await updateChannel(app, caller.propertyId, params.id, body);
      return shownChannel(app, caller, params.id);
    },
  );

  app.delete("/channels/:id", byId, async ({ caller, params }, reply) => {
    await removeChannel(app, caller.propertyId, params.id);
    return reply.code(204).send();
  });

  app.get("/channels/:id/mappings", byId, async (request) => {
    const { id } = await channelIn(request);
    const mappings = await mappingsOf(app.db, id).execute();
    return wholeList(await shownMappings(request, mappings));
  });

  app.post(
    "/channels/:id/mappings",
    byIdWith(mappingSchema),
    async (request, reply) => {
      const channel = await channelIn(request);
      const mapping = await addMapping(app, channel, request.body);
      reply.code(201);
      return shownMapping(request, mapping);
    },
  );

  app.patch(
    "/mappings/:id",
    byIdWith(mappingSchema.partial()),
    async (request) => {
      const { caller, params, body } = request;
      const mapping = await updateMapping(
        app,
        caller.propertyId,
        params.id,
        body,
      );
      return shownMapping(request, mapping);
    },
  );

  app.delete("/mappings/:id", byId, async ({ caller, params }, reply) => {
    await removeMapping(app, caller.propertyId, params.id);
    return reply.code(204).send();
  });

  app.post("/mappings/:id/renew-export", byId, async (request) => {
    const { caller, params } = request;
    const mapping = await renewExportLink(app, caller.propertyId, params.id);
    return shownMapping(request, mapping);
  });
}
