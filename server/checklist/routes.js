import { z } from "zod";
import { closeChecklist, markStep, readChecklist, STEPS } from "./checklist.js";

const markSchema = z.object({
  step: z.enum(STEPS),
  state: z.enum(["done", "skipped"]),
});

export default async function checklistRoutes(app) {
  app.get("/checklist", ({ caller }) => readChecklist(app, caller.property));

  app.patch(
    "/checklist",
    { schema: { body: markSchema } },
    async ({ caller, body }, reply) => {
      await markStep(app, caller.propertyId, body);
      return reply.code(204).send();
    },
  );

  app.delete("/checklist", async ({ caller }, reply) => {
    await closeChecklist(app, caller.propertyId);
    return reply.code(204).send();
  });
}
