import { z } from "zod";
import { FOR_STAFF } from "../../accounts/access.js";
import { idParams, pageQuery } from "../../http/schemas.js";
import { answerSchema } from "./answers.js";
import { listInbox } from "./list.js";
import { openQuestionWarnings } from "./questions.js";
import { resolveItem } from "./resolve.js";

const listQuery = z.object({
  kind: z.string().optional(),
  id: z.string().optional(),
  ...pageQuery(100),
});

export default async function inboxRoutes(app) {
  app.stayWarnings.push((property, stay) =>
    openQuestionWarnings(app.db, property, stay),
  );

  app.get(
    "/inbox",
    { config: FOR_STAFF, schema: { querystring: listQuery } },
    ({ caller, query }) => listInbox(app.db, caller, query),
  );

  app.post(
    "/inbox/:id/resolve",
    { config: FOR_STAFF, schema: { params: idParams, body: answerSchema } },
    ({ caller, params, body }) => resolveItem(app, caller, params.id, body),
  );
}
