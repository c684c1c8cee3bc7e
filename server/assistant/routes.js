import { z } from "zod";
import { questionSchema } from "../../rules/assistant.js";
import { pageQuery, withClientId } from "../http/schemas.js";
import { changeProperty } from "../properties/change.js";
import { answerQuestion } from "./answer.js";
import { listRequests, saveRequest } from "./requests.js";

const historyQuery = z.object(pageQuery(20));

export default async function assistantRoutes(app) {
  app.get(
    "/assistant",
    { schema: { querystring: historyQuery } },
    ({ caller, query }) => listRequests(app.db, caller.propertyId, query),
  );

  app.post(
    "/assistant",
    { schema: { body: withClientId(questionSchema) } },
    async ({ caller, body }) => {
      const reply = await answerQuestion(app, caller.property, body);
      return changeProperty(app, caller.propertyId, (change) =>
        saveRequest(change, body, reply),
      );
    },
  );
}
