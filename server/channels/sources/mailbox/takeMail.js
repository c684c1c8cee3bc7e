// Reads the mail that has come since the last look, and keeps only bookings.
import { uniqBy } from "es-toolkit";
import { DAY_MS, timestamp, todayIn } from "../../../../rules/dates.js";
import { MESSAGE_LIMITS } from "../../../../rules/mailbox.js";
import { inBatches } from "../../../db/batches.js";
import {
  channelFor,
  connectedChannels,
  deliver,
  fieldsOf,
} from "../messages/deliver.js";
import { worthKeeping } from "../messages/keeping.js";
import { messagesInMail, openMail } from "../messages/read.js";
import { isFromChannel, serverNameIn } from "./sender.js";
import { noteProgress } from "./stored.js";

const MAILS_PER_STEP = 50;
const MAILS_TO_LEARN_FROM = 30;
// A mail's text comes before its attachments.
const FETCHED_BYTES = 1024 * 1024;
const UNDATED_KEPT_DAYS = 30;

/** Old mail about a stay that is over needs neither a reservation nor a question. */
function isHistory({ report }, sentAt, today) {
  const { checkIn, checkOut = checkIn } = fieldsOf(report);
  if (checkOut) return checkOut < today;
  const isOld = sentAt < timestamp(-UNDATED_KEPT_DAYS * DAY_MS);
  return report.kind === "unreadable" && isOld;
}

/** One mail that cannot be parsed must not block all that come after it. */
const orLogged = (app, reading) =>
  reading.catch((err) => app.log.warn({ err }, "a mail could not be read"));

async function opened(app, fetched) {
  const mails = [];
  for (const { uid, source, headers, internalDate } of fetched) {
    const bytes = source ?? headers;
    const mail = bytes && (await orLogged(app, openMail(bytes)));
    if (!mail) continue;
    mail.sentAt ??= new Date(internalDate).toISOString();
    mails.push({ ...mail, uid });
  }
  return mails.sort((a, b) => a.uid - b.uid);
}

/** Learns from `mails` and the open folder's newest, until the name is known. */
async function learnServerName(app, client, mailbox, mails = []) {
  const { exists } = client.mailbox;
  if (mailbox.serverName || !exists) return;
  const newest = await client.fetchAll(
    `${Math.max(1, exists - MAILS_TO_LEARN_FROM + 1)}:*`,
    { uid: true, internalDate: true, headers: true },
  );
  requireConnected(client);
  const all = [...mails, ...(await opened(app, newest))];
  const serverName = serverNameIn(
    uniqBy(all, ({ uid }) => uid),
    mailbox,
  );
  if (serverName) await noteProgress(app, mailbox, { serverName });
}

async function bookingsIn(app, mail, { mailbox, property, channels }) {
  const wasThere = mail.uid <= mailbox.lastOldUid;
  const today = todayIn(property.timeZone);
  const messages = (await messagesInMail(app, property, mail))
    .filter((message) => !(wasThere && isHistory(message, mail.sentAt, today)))
    .map((message) => ({
      ...message,
      channel: channelFor(message, channels),
      trust: isFromChannel(mail, message.channelCode, mailbox)
        ? "owner"
        : "unverified",
    }));
  return worthKeeping(app.db, channels, messages);
}

async function takeSome(app, client, mailbox, uids) {
  const { propertyId } = mailbox;
  const fetched = await client.fetchAll(
    uids,
    { uid: true, internalDate: true, source: { maxLength: FETCHED_BYTES } },
    { uid: true },
  );
  requireConnected(client);
  const property = await app.db
    .selectFrom("properties")
    .selectAll()
    .where("id", "=", propertyId)
    .executeTakeFirstOrThrow();
  const channels = await connectedChannels(app.db, propertyId);
  const context = { mailbox, property, channels };

  const bookings = [];
  const mails = await opened(app, fetched);
  await learnServerName(app, client, mailbox, mails);
  for (const mail of mails) {
    const found = await orLogged(app, bookingsIn(app, mail, context));
    bookings.push(...(found ?? []));
  }
  await deliver(app, propertyId, bookings);
  // A crash before this reads the same mail again, which intake knows for a repeat.
  await noteProgress(app, mailbox, {
    lastUid: uids.at(-1),
    channelIds: bookings.flatMap(({ channel }) => channel?.id ?? []),
    ...(bookings.length > 0 && { lastBookingAt: timestamp() }),
  });
}

// On a connection that has dropped, the client answers with nothing instead of failing.
function requireConnected(client, answer = true) {
  if (!client.usable || !answer) throw new Error("The connection was lost");
}

async function takeMatching(app, client, mailbox, query) {
  const after = mailbox.lastUid;
  const found = await client.search(
    { uid: `${after + 1}:*`, ...query },
    { uid: true },
  );
  requireConnected(client, found);
  // "n:*" gives the last mail even when n is past it.
  const uids = found.filter((uid) => uid > after).sort((a, b) => a - b);
  const wanted = uids.filter((uid) => !query || uid <= mailbox.lastOldUid);
  for (const some of inBatches(wanted, MAILS_PER_STEP)) {
    await takeSome(app, client, mailbox, some);
  }
}

export async function takeNewMail(app, client, mailbox) {
  const { uidValidity, exists } = client.mailbox;
  // A server that renumbers its mail makes the old position meaningless.
  if (String(uidValidity) !== mailbox.uidValidity) {
    const newest = exists
      ? await client.fetchOne("*", { uid: true })
      : { uid: 0 };
    requireConnected(client, newest);
    await noteProgress(app, mailbox, {
      uidValidity: String(uidValidity),
      lastUid: 0,
      lastOldUid: newest.uid,
    });
  }
  if (mailbox.lastUid < mailbox.lastOldUid) {
    const since = new Date(Date.now() - MESSAGE_LIMITS.lookBackDays * DAY_MS);
    await takeMatching(app, client, mailbox, { since });
    await noteProgress(app, mailbox, { lastUid: mailbox.lastOldUid });
  }
  if (client.mailbox.exists !== 0) await takeMatching(app, client, mailbox);
  await noteProgress(app, mailbox);
}
