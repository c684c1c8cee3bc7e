import { randomUUID } from "node:crypto";
import { partition } from "es-toolkit";
import { MINUTE_MS, timestamp } from "../../../../rules/dates.js";
import { brokenRule, invalidInput } from "../../../http/refusal.js";
import { raiseNotice } from "../../../notices/raise.js";
import { changeProperty } from "../../../properties/change.js";
import { MAILBOX_PROBLEMS, tryMailbox } from "./connection.js";

// The first retry is quick and raises no alarm: servers drop idle connections all day.
const RETRY_MS = [1000, 2000, 5000, 15_000, MINUTE_MS, 5 * MINUTE_MS];
// Providers lock an account that keeps failing to sign in.
export const SIGN_IN_RETRY_MS = 15 * MINUTE_MS;
export const HEALTHY = { failures: 0, retryAt: null, errorCode: null };

export const findMailbox = (db, propertyId) =>
  db
    .selectFrom("mailboxes")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .executeTakeFirst();

export async function shownMailbox(db, mailbox) {
  if (!mailbox) return { status: "none" };
  const { host, port, username, errorCode, lastCheckedAt } = mailbox;
  const folders = await db
    .selectFrom("mailboxFolders")
    .selectAll()
    .where("mailboxId", "=", mailbox.id)
    .orderBy("path")
    .execute();
  const paths = folders.map(({ path }) => path);
  const working = lastCheckedAt ? "connected" : "connecting";
  return {
    status: errorCode ? "error" : working,
    host,
    port,
    secure: Boolean(mailbox.secure),
    username,
    folder: mailbox.onlyFolder,
    folders: partition(paths, (path) => path === "INBOX").flat(),
    serverName: mailbox.serverName,
    errorCode,
    lastError: MAILBOX_PROBLEMS[errorCode] ?? null,
    lastCheckedAt,
    lastBookingAt: mailbox.lastBookingAt,
    lookingBack:
      !lastCheckedAt || folders.some((it) => it.lastUid < it.lastOldUid),
  };
}

const isSameAccount = (saved, given) =>
  saved?.host === given.host && saved.username === given.username;

/** Connects with `given`, or refuses with the reason. A saved password goes only to its own server. */
export async function checkAccount(app, propertyId, { folder, ...given }) {
  const saved = await findMailbox(app.db, propertyId);
  if (!given.password && !isSameAccount(saved, given)) {
    throw invalidInput({ field: "password", problem: "required" });
  }
  const password = given.password || app.vault.open(saved.sealedPassword);
  const account = { ...given, password, onlyFolder: folder };
  const { problem, ...found } = await tryMailbox(app, account);
  if (problem) throw brokenRule(problem, MAILBOX_PROBLEMS[problem]);
  return { account, found };
}

export function touchHealth(change) {
  change.touch("mailbox");
  change.touch("channels");
}

async function forget(change) {
  await change.trx
    .deleteFrom("mailboxes")
    .where("propertyId", "=", change.property.id)
    .execute();
  touchHealth(change);
}

export const removeMailbox = (app, propertyId) =>
  changeProperty(app, propertyId, forget);

export const setColumns = (db, id, columns) =>
  db.updateTable("mailboxes").set(columns).where("id", "=", id).execute();

/** In the same account, each folder that is still watched goes on from where it was. */
export const saveMailbox = (app, propertyId, { password, ...account }) =>
  changeProperty(app, propertyId, async (change) => {
    const { trx } = change;
    const saved = await findMailbox(trx, propertyId);
    const columns = {
      ...account,
      ...HEALTHY,
      // Saving makes us learn the name again, in case the provider has renamed its servers.
      serverName: null,
      secure: Number(account.secure),
      sealedPassword: app.vault.seal(password),
    };
    if (isSameAccount(saved, account)) {
      if (saved.onlyFolder !== account.onlyFolder) columns.lastCheckedAt = null;
      await setColumns(trx, saved.id, columns);
      touchHealth(change);
    } else {
      await forget(change);
      await trx
        .insertInto("mailboxes")
        .values({
          id: randomUUID(),
          propertyId,
          watchedSince: change.now,
          ...columns,
        })
        .execute();
    }
    return findMailbox(trx, propertyId);
  });

/** One outage raises one notice. */
export const noteFailure = (app, mailbox, problem) =>
  changeProperty(app, mailbox.propertyId, async (change) => {
    const isSignIn = problem === "mailbox_sign_in";
    const errorCode = isSignIn || mailbox.failures > 0 ? problem : null;
    const waitMs = RETRY_MS[mailbox.failures] ?? RETRY_MS.at(-1);
    await setColumns(change.trx, mailbox.id, {
      errorCode,
      failures: mailbox.failures + 1,
      retryAt: timestamp(isSignIn ? SIGN_IN_RETRY_MS : waitMs),
    });
    if (errorCode !== mailbox.errorCode) touchHealth(change);
    if (!errorCode || mailbox.errorCode) return;
    const message = MAILBOX_PROBLEMS[errorCode];
    raiseNotice(change, {
      kind: "channel_error",
      details: { mailbox: true, errorCode, message },
    });
  });
