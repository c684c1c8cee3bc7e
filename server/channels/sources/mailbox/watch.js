// Keeps one connection open to each mailbox.
import { timestamp } from "../../../../rules/dates.js";
import { openMailbox, problemOf } from "./connection.js";
import { follow } from "./follow.js";
import { noteFailure } from "./stored.js";

async function watch(app, mailbox, signal) {
  let problem = "mailbox_unreachable";
  let client;
  try {
    const password = app.vault.open(mailbox.sealedPassword);
    client = await openMailbox(app, { ...mailbox, password }, signal);
    await follow(app, client, mailbox);
  } catch (err) {
    problem = problemOf(err);
    if (client?.usable) app.log.error({ err }, "mail could not be taken");
  }
  client?.close();
  if (!signal.aborted) await noteFailure(app, mailbox, problem);
}

export function createWatchers(app) {
  const watchers = new Map();
  const changing = new Set();
  let isClosed = false;

  async function stop(propertyId) {
    const watcher = watchers.get(propertyId);
    watcher?.controller.abort();
    await watcher?.ended;
  }

  return {
    /** Connects to each mailbox that has no connection and is not waiting to retry. */
    async startDue() {
      const mailboxes = await app.db
        .selectFrom("mailboxes")
        .selectAll()
        .execute();
      for (const mailbox of mailboxes) {
        const { propertyId, retryAt } = mailbox;
        const isTaken = watchers.has(propertyId) || changing.has(propertyId);
        if (isClosed || isTaken || retryAt > timestamp()) continue;
        const controller = new AbortController();
        const ended = watch(app, mailbox, controller.signal)
          .catch((err) => app.log.error({ err }, "mailbox watch failed"))
          .finally(() => watchers.delete(propertyId));
        watchers.set(propertyId, { controller, ended });
      }
    },
    /** Runs `work` while the property's mailbox is not being read. */
    async whileStopped(propertyId, work) {
      changing.add(propertyId);
      try {
        await stop(propertyId);
        return await work();
      } finally {
        changing.delete(propertyId);
      }
    },
    async close() {
      isClosed = true;
      await Promise.all([...watchers.keys()].map(stop));
    },
  };
}
