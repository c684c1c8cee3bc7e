// Reads the mail that has come to the open folder since the last look, and keeps what is worth keeping.
import { createHash } from "node:crypto";
import { uniqBy } from "es-toolkit";
import { DAY_MS, timestamp, todayIn } from "../../../../rules/dates.js";
import { MESSAGE_LIMITS } from "../../../../rules/mailbox.js";
import { isOwnMail } from "../../../mail/ownMail.js";
import {
  channelFor,
  connectedChannels,
  deliver,
  fieldsOf,
} from "../messages/deliver.js";
import { worthKeeping } from "../messages/keeping.js";
import { messagesInMail, openMail } from "../messages/read.js";
import { requireConnected } from "./connection.js";
import { isOutgoing } from "./folders.js";
import {
  findFolder,
  noteFolder,
  noteProgress,
  takenAmong,
} from "./progress.js";
import { isFromChannel, serverNameIn, vouchedSender } from "./sender.js";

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
  for (const { uid, hash, source, headers, internalDate } of fetched) {
    const bytes = source ?? headers;
    const mail = bytes && (await orLogged(app, openMail(bytes)));
    if (!mail || isOwnMail(app, bytes, mail.text)) continue;
    mail.sentAt ??= new Date(internalDate).toISOString();
    mails.push({ ...mail, uid, hash });
  }
  return mails.sort((a, b) => a.uid - b.uid);
}

/** Learns from `mails` and the open folder's newest, until the name is known. */
export async function learnServerName(app, client, mailbox, mails = []) {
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

/** A mail keeps its bytes, and so its hash, in whichever folder it lies. */
async function fetchUntaken(app, client, mailbox, uids) {
  const fetched = await client.fetchAll(
    uids,
    {
      uid: true,
      internalDate: true,
      labels: true,
      source: { maxLength: FETCHED_BYTES },
    },
    { uid: true },
  );
  requireConnected(client);
  const incoming = fetched
    .filter((mail) => mail.source && !isOutgoing(mail))
    .map((mail) => ({
      ...mail,
      hash: createHash("sha256").update(mail.source).digest("base64url"),
    }));
  const hashes = incoming.map(({ hash }) => hash);
  const taken = await takenAmong(app.db, mailbox, hashes);
  return incoming.filter(({ hash }) => !taken.has(hash));
}

async function keptOf(app, mail, { mailbox, folder, property, channels }) {
  // An old mail gets a new UID when it is moved, so its date is checked too.
  const isOld =
    mail.uid <= folder.lastOldUid || mail.sentAt < mailbox.watchedSince;
  const today = todayIn(property.timeZone);
  const sender = vouchedSender(mail, mailbox);
  // The catalogue knows few channels' addresses, so a taught layout remembers its own.
  const isVerified = ({ channelCode, taught }) =>
    (sender && taught?.sender === sender) ||
    isFromChannel(mail, taught?.channelCode ?? channelCode, mailbox);
  const messages = (await messagesInMail(app, property, mail))
    .filter((message) => !(isOld && isHistory(message, mail.sentAt, today)))
    .map((message) => ({
      ...message,
      channel: channelFor(message, channels),
      sender,
      trust: isVerified(message) ? "verified" : "unverified",
    }));
  return worthKeeping(app.db, channels, messages);
}

/** Gives what `noteFolder` takes. */
async function takeSome(app, client, mailbox, folder, uids) {
  const { propertyId } = mailbox;
  const fetched = await fetchUntaken(app, client, mailbox, uids);
  const mails = await opened(app, fetched);
  await learnServerName(app, client, mailbox, mails);
  const property = await app.db
    .selectFrom("properties")
    .selectAll()
    .where("id", "=", propertyId)
    .executeTakeFirstOrThrow();
  const channels = await connectedChannels(app.db, propertyId);
  const context = { mailbox, folder, property, channels };

  const messages = [];
  const hashes = [];
  for (const mail of mails) {
    const kept = (await orLogged(app, keptOf(app, mail, context))) ?? [];
    messages.push(...kept);
    if (kept.length > 0) hashes.push(mail.hash);
  }
  await deliver(app, propertyId, messages);
  const channelIds = messages.flatMap(({ channel }) => channel?.id ?? []);
  return { hashes, channelIds };
}

/** A folder that is new, or that the server has numbered afresh, starts from its beginning. */
async function positionIn(app, client, mailbox, path) {
  const uidValidity = String(client.mailbox.uidValidity);
  const saved = await findFolder(app.db, mailbox, path);
  if (saved?.uidValidity === uidValidity) return saved;
  const newest = client.mailbox.exists
    ? await client.fetchOne("*", { uid: true })
    : { uid: 0 };
  requireConnected(client, newest);
  const folder = {
    mailboxId: mailbox.id,
    path,
    uidValidity,
    lastUid: 0,
    lastOldUid: newest.uid,
  };
  await noteFolder(app, mailbox, folder);
  return folder;
}

async function uidsAfter(client, lastUid, query) {
  if (client.mailbox.exists === 0) return [];
  const found = await client.search(
    { uid: `${lastUid + 1}:*`, ...query },
    { uid: true },
  );
  requireConnected(client, found);
  // "n:*" gives the last mail even when n is past it.
  return found.filter((uid) => uid > lastUid).sort((a, b) => a - b);
}

/** Takes one step's mail from the open folder at `path`, so that no folder holds up the others. True if more may wait. */
export async function takeNextMail(app, client, mailbox, path) {
  const folder = await positionIn(app, client, mailbox, path);
  const isLookingBack = folder.lastUid < folder.lastOldUid;
  const since = new Date(Date.now() - MESSAGE_LIMITS.lookBackDays * DAY_MS);
  const waiting = (
    await uidsAfter(client, folder.lastUid, isLookingBack && { since })
  ).filter((uid) => !isLookingBack || uid <= folder.lastOldUid);
  if (waiting.length === 0 && !isLookingBack) return false;

  const uids = waiting.slice(0, MAILS_PER_STEP);
  const isLastStep = uids.length === waiting.length;
  const taken =
    uids.length > 0 ? await takeSome(app, client, mailbox, folder, uids) : {};
  const lastUid = isLookingBack && isLastStep ? folder.lastOldUid : uids.at(-1);
  // A crash before this reads the same mail again, which intake knows for a repeat.
  await noteFolder(app, mailbox, { ...folder, lastUid }, taken);
  return isLookingBack || !isLastStep;
}
