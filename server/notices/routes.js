import { z } from "zod";
import { DAY_MS, MINUTE_MS } from "../../rules/dates.js";
import { noticePreferencesSchema, seenSchema } from "../../rules/notices.js";
import { FOR_STAFF } from "../accounts/access.js";
import { pageQuery } from "../http/schemas.js";
import { sendDueMail } from "../mail/outbox.js";
import { canMail, sendMail } from "../mail/send.js";
import {
  forgetOldNotices,
  listNotices,
  preferencesOf,
  savePreferences,
} from "./notices.js";
import { markSeen, unseenOverbookings } from "./unseen.js";
import { noticeMail } from "./urgentMail.js";

const listQuery = z.object({
  after: z.coerce.number().int().min(0).default(0),
  ...pageQuery(50),
});

export default async function noticeRoutes(app) {
  const config = FOR_STAFF;
  app.jobs.add("mail", { everyMs: MINUTE_MS, work: () => sendDueMail(app) });
  app.jobs.add("oldNotices", {
    everyMs: DAY_MS,
    work: () => forgetOldNotices(app.db),
  });

  app.get(
    "/notices",
    { config, schema: { querystring: listQuery } },
    ({ caller, query }) => listNotices(app.db, caller, query),
  );

  app.get("/notices/unseen", { config }, ({ caller }) =>
    unseenOverbookings(app.db, caller),
  );

  app.post(
    "/notices/seen",
    { config, schema: { body: seenSchema } },
    async ({ caller, body }, reply) => {
      await markSeen(app, caller, body.reservationIds);
      return reply.code(204).send();
    },
  );

  app.get("/notices/preferences", { config }, ({ caller }) =>
    preferencesOf(app.db, caller),
  );

  app.put(
    "/notices/preferences",
    { config, schema: { body: noticePreferencesSchema } },
    ({ caller, body }) => savePreferences(app.db, caller, body),
  );

  app.get("/notices/mail", async ({ caller }) => ({
    available: await canMail(app, app.db, caller.propertyId),
  }));

  app.post("/notices/mail/test", async ({ caller }, reply) => {
    const { property, email } = caller;
    const mail = noticeMail({ app, property }, { kind: "test", details: {} });
    await sendMail(app, property.id, { to: email, ...mail });
    return reply.code(204).send();
  });
}
