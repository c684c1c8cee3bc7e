import { inviteSchema, roleChangeSchema } from "../../rules/accounts.js";
import { linkBase } from "../http/links.js";
import { idParams, wholeList } from "../http/schemas.js";
import {
  changeRole,
  inviteMember,
  listMembers,
  makeStaffPasswordLink,
  removeMember,
} from "./members.js";

export default async function staffRoutes(app) {
  app.get("/staff", async ({ caller }) =>
    wholeList(await listMembers(app.db, caller.propertyId)),
  );

  app.post(
    "/staff/invite",
    { schema: { body: inviteSchema } },
    (request, reply) => {
      const { caller, body } = request;
      reply.code(201);
      return inviteMember(app, caller.propertyId, body, linkBase(request));
    },
  );

  app.post(
    "/staff/:id/password-link",
    { schema: { params: idParams } },
    (request, reply) => {
      const { caller, params } = request;
      reply.code(201);
      return makeStaffPasswordLink(app, caller, params.id, linkBase(request));
    },
  );

  app.patch(
    "/staff/:id",
    { schema: { params: idParams, body: roleChangeSchema } },
    ({ caller, params, body }) =>
      changeRole(app, caller.propertyId, params.id, body.role),
  );

  app.delete(
    "/staff/:id",
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await removeMember(app, caller.propertyId, params.id);
      return reply.code(204).send();
    },
  );
}
