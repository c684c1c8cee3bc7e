// Takes mail as it comes, over one connection. The server tells of new mail only in the
// folder that is open, which is the home folder. The others are asked in turn.
import { MINUTE_MS } from "../../../../rules/dates.js";
import { openMail } from "../messages/read.js";
import { homeOf, openFolder, requireConnected } from "./connection.js";
import { listSortedFolders } from "./folders.js";
import { noteLook } from "./progress.js";
import { learnServerName, takeNextMail } from "./takeMail.js";

// Each folder costs a command a round, and providers limit how many they answer.
const SHORTEST_PAUSE_MS = 1000;
const PAUSE_PER_FOLDER_MS = 300;
// Now and then every folder is opened, whatever its counters say.
const FULL_LOOK_MS = MINUTE_MS;

/** Text that changes when a folder gets mail. It is undefined if the server gives no counters. */
async function countersOf(client, path) {
  const query = { uidValidity: true, uidNext: true, messages: true };
  const status = await client.status(path, query).catch((error) => {
    if (error.code !== "NotFound") throw error;
  });
  requireConnected(client);
  return status
    ? `${status.uidValidity} ${status.uidNext} ${status.messages}`
    : undefined;
}

/** A folder that has just gone, or will not open, is no reason to stop reading the others. */
const opens = (client, path) =>
  openFolder(client, path).then(
    () => true,
    (error) => (error.isFolderMissing ? false : Promise.reject(error)),
  );

/** A step in each of `paths` that has news. `readAt` has the counters at which each was last read to its end. */
async function takeSorted(app, client, mailbox, paths, readAt) {
  let hasLeftHome = false;
  for (const path of paths) {
    const counters = await countersOf(client, path);
    if (readAt.has(path) && readAt.get(path) === counters) continue;
    hasLeftHome = true;
    const hasMore =
      (await opens(client, path)) &&
      (await takeNextMail(app, client, mailbox, path));
    if (hasMore) readAt.delete(path);
    else readAt.set(path, counters);
  }
  if (hasLeftHome) await openFolder(client, homeOf(mailbox));
  return hasLeftHome;
}

/** Runs until the connection ends. */
export async function follow(app, client, mailbox) {
  let wake = () => {};
  client.on("exists", () => wake());
  client.on("close", () => wake());
  const home = homeOf(mailbox);
  const readAt = new Map();
  let fullLookAt = -Infinity;
  // The reader's thread is slow to start, and the first booking should not wait for it.
  await openMail(Buffer.from("Subject:\r\n\r\n"));
  await learnServerName(app, client, mailbox);

  while (client.usable) {
    // Set before reading, so that a mail that comes meanwhile is not missed.
    const news = new Promise((resolve) => (wake = resolve));
    const isFullLook = performance.now() - fullLookAt > FULL_LOOK_MS;
    if (isFullLook) readAt.clear();

    const hasMore = await takeNextMail(app, client, mailbox, home);
    const paths = mailbox.onlyFolder ? [] : await listSortedFolders(client);
    requireConnected(client);
    const hasLeftHome = await takeSorted(app, client, mailbox, paths, readAt);
    const gone = [...readAt.keys()].filter((path) => !paths.includes(path));
    for (const path of gone) readAt.delete(path);
    if (isFullLook || gone.length > 0) {
      await noteLook(app, mailbox, [home, ...paths]);
    }
    if (isFullLook) fullLookAt = performance.now();
    // Mail that reached the home folder while another was open was not announced, so look again.
    if (hasMore || hasLeftHome) continue;

    const timer = setTimeout(
      wake,
      Math.max(SHORTEST_PAUSE_MS, paths.length * PAUSE_PER_FOLDER_MS),
    );
    client.idle().catch(() => client.close());
    await news;
    clearTimeout(timer);
    await client.noop();
  }
}
