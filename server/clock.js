// When the server's clock is put back, stored times lie ahead of it, and whatever waits on one would wait that much longer.
import { SYNC_LIMITS } from "../rules/channels.js";
import { timestamp } from "../rules/dates.js";
import { LINK_LIFE_MS } from "./accounts/passwordLinks.js";
import { SIGN_IN_RETRY_MS } from "./channels/sources/mailbox/stored.js";
import { LONGEST_RETRY_MS } from "./mail/outbox.js";
import { announce } from "./properties/change.js";
import { INVITE_LIFE_MS } from "./staff/members.js";

// The stored times that something waits on, each with how far ahead of now it
// can rightly be. Times that are only history are left alone.
const FURTHEST_AHEAD_MS = {
  channels: { syncDueAt: SYNC_LIMITS.pollEveryMs, echoesLearntAt: 0 },
  sourceStates: { checkedAt: 0, goodAt: 0 },
  mappings: { exportReadAt: 0 },
  mailboxes: { retryAt: SIGN_IN_RETRY_MS },
  outgoingMail: { dueAt: LONGEST_RETRY_MS },
  links: { polledAt: 0, emptiedAt: 0 },
  linkStays: { goneAt: 0, shortenedAt: 0 },
  linkNights: { since: 0 },
  exportedNights: { readAt: 0, freedAt: 0 },
};

// An expiry that lies too far ahead is reset to a full life from now, not to now.
const LONGEST_LIFE_MS = {
  members: { inviteExpiresAt: INVITE_LIFE_MS },
  passwordLinks: { expiresAt: LINK_LIFE_MS },
};

// A time service steps the clock by moments, which is no reason to end a wait.
const SLACK_MS = 5000;

async function replaceTimes(trx, limits, timeFor) {
  for (const [table, columns] of Object.entries(limits)) {
    for (const [column, aheadMs] of Object.entries(columns)) {
      await trx
        .updateTable(table)
        .set({ [column]: timeFor(aheadMs) })
        .where(column, ">", timestamp(aheadMs + SLACK_MS))
        .execute();
    }
  }
}

async function bringTimesBack(trx) {
  // A site may ask for a wait of any length, so a wait is cleared only if it was set in the future.
  await trx
    .updateTable("sourceStates")
    .set({ retryAt: null, quietUntil: null })
    .where("checkedAt", ">", timestamp(SLACK_MS))
    .execute();
  await replaceTimes(trx, FURTHEST_AHEAD_MS, () => timestamp());
  await replaceTimes(trx, LONGEST_LIFE_MS, timestamp);
}

export function watchClock(app) {
  const clock = { timesPutBack: 0 };
  app.decorate("clock", clock);
  // The clock may have been put back while the server was stopped.
  let latest = Infinity;
  async function work() {
    if (Date.now() > latest - SLACK_MS) {
      latest = Math.max(latest, Date.now());
      return;
    }
    await app.db.transaction().execute(bringTimesBack);
    if (latest !== Infinity) clock.timesPutBack++;
    latest = Date.now();
    // Pushes and reminders keep their due times in memory, and start over on this news.
    const rows = await app.db.selectFrom("properties").select("id").execute();
    for (const { id } of rows) announce(app, id, { topics: ["channels"] });
  }
  app.jobs.add("clock", { everyMs: 1000, work });
}
