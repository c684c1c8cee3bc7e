import { z } from "zod";
import { language } from "../../rules/assistant.js";
import { date, text } from "../../rules/fields.js";
import { LIMITS } from "../../rules/limits.js";
import { month, recipientSchema, XLSX_TYPE } from "../../rules/settlement.js";
import { PERIODS } from "../../rules/statistics.js";
import { wholeList } from "../http/schemas.js";
import { settledStays, settlementOf } from "./settlement.js";
import { mailSettlement, settlementFile } from "./settlementFile.js";
import { statisticsOf } from "./statistics.js";

const monthQuery = z.object({ month });
const staysQuery = monthQuery.extend({ channel: text(LIMITS.code).optional() });
const fileQuery = monthQuery.extend({ language: language.default("en") });
const mailBody = fileQuery.extend(recipientSchema.shape);
const statisticsQuery = z.object({
  period: z.enum(PERIODS),
  date: date.optional(),
});

export default async function salesRoutes(app) {
  app.get(
    "/settlement",
    { schema: { querystring: monthQuery } },
    ({ caller, query }) => settlementOf(app.db, caller.propertyId, query.month),
  );

  app.get(
    "/settlement/stays",
    { schema: { querystring: staysQuery } },
    async ({ caller, query }) =>
      wholeList(await settledStays(app.db, caller.propertyId, query)),
  );

  app.get(
    "/settlement/export",
    { schema: { querystring: fileQuery } },
    async ({ caller, query }, reply) => {
      const file = await settlementFile(app.db, caller.property, query);
      return reply
        .type(XLSX_TYPE)
        .header(
          "Content-Disposition",
          `attachment; filename="${file.filename}"`,
        )
        .send(file.content);
    },
  );

  app.post(
    "/settlement/email",
    { schema: { body: mailBody } },
    async ({ caller, body }) => {
      await mailSettlement(app, caller.property, body);
      return { month: body.month, to: body.to };
    },
  );

  app.get(
    "/statistics",
    { schema: { querystring: statisticsQuery } },
    ({ caller, query }) => statisticsOf(app.db, caller.property, query),
  );
}
