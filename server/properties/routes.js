import { propertyEditSchema, propertySchema } from "../../rules/property.js";
import {
  FOR_ANY_ACCOUNT,
  FOR_STAFF,
  requireOwner,
} from "../accounts/access.js";
import { createProperty, updateProperty } from "./properties.js";

export default async function propertyRoutes(app) {
  app.post(
    "/properties",
    {
      config: FOR_ANY_ACCOUNT,
      onRequest: async ({ caller }) => requireOwner(caller),
      schema: { body: propertySchema },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return createProperty(app.db, caller, body);
    },
  );

  app.get(
    "/properties/current",
    { config: FOR_STAFF },
    ({ caller }) => caller.property,
  );

  app.patch(
    "/properties/current",
    { schema: { body: propertyEditSchema } },
    ({ caller, body }) => updateProperty(app, caller.propertyId, body),
  );
}
