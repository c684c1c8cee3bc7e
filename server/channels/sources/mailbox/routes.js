import { mailboxSchema, sendingSchema } from "../../../../rules/mailbox.js";
import { shownSending, startSending, stopSending } from "./sending.js";
import {
  checkAccount,
  findMailbox,
  removeMailbox,
  saveMailbox,
  shownMailbox,
} from "./stored.js";
import { createWatchers } from "./watch.js";

const WITH_ACCOUNT = { schema: { body: mailboxSchema } };

export default async function mailboxRoutes(app) {
  const watchers = createWatchers(app);
  app.jobs.add("mailboxes", { everyMs: 1000, work: watchers.startDue });
  app.addHook("preClose", async () => {
    await watchers.close();
  });

  app.get("/mailbox", async ({ caller }) =>
    shownMailbox(app.db, await findMailbox(app.db, caller.propertyId)),
  );

  app.post("/mailbox/test", WITH_ACCOUNT, async ({ caller, body }) => {
    const { found } = await checkAccount(app, caller.propertyId, body);
    return { ok: true, ...found };
  });

  app.put(
    "/mailbox",
    WITH_ACCOUNT,
    async ({ caller: { propertyId }, body }) => {
      const { account } = await checkAccount(app, propertyId, body);
      const mailbox = await watchers.whileStopped(propertyId, () =>
        saveMailbox(app, propertyId, account),
      );
      app.jobs.wake("mailboxes");
      return shownMailbox(app.db, mailbox);
    },
  );

  app.delete("/mailbox", async ({ caller: { propertyId } }, reply) => {
    await watchers.whileStopped(propertyId, () =>
      removeMailbox(app, propertyId),
    );
    return reply.code(204).send();
  });

  app.get("/mailbox/sending", ({ caller }) =>
    shownSending(app, caller.propertyId),
  );

  app.put(
    "/mailbox/sending",
    { schema: { body: sendingSchema } },
    async ({ caller, body }) => {
      await startSending(app, caller, body);
      return shownSending(app, caller.propertyId);
    },
  );

  app.delete("/mailbox/sending", async ({ caller }, reply) => {
    await stopSending(app, caller.propertyId);
    return reply.code(204).send();
  });
}
