// Keeps one connection open to each mailbox.
import { MINUTE_MS, timestamp } from "../../../../rules/dates.js";
import { openMailbox, problemOf } from "./connection.js";
import { noteFailure } from "./stored.js";
import { takeNewMail } from "./takeMail.js";

// For a server without IDLE, and to notice a connection that died in silence.
const LOOK_ANYWAY_MS = MINUTE_MS;

/** Takes mail as it comes, until the connection ends. */
async function follow(app, client, mailbox) {
  let wake = () => {};
  client.on("exists", () => wake());
  client.on("close", () => wake());
  while (client.usable) {
    // Set before reading, so that a mail that comes meanwhile is not missed.
    const news = new Promise((resolve) => (wake = resolve));
    await takeNewMail(app, client, mailbox);
    const timer = setTimeout(wake, LOOK_ANYWAY_MS);
    client.idle().catch(() => client.close());
    await news;
    clearTimeout(timer);
    await client.noop();
  }
}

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
