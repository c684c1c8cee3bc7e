import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { lockDataFolder } from "../db/lock.js";
import { migrate } from "../db/migrate.js";
import { openDatabase } from "../db/open.js";
import { flushToDisk, madeAtOf, newBackupFolder } from "./backups.js";
import { catchUp } from "./catchUp.js";
import { readReplaced } from "./replaced.js";

const inFolder = (folder, file) => path.join(folder, path.basename(file));
const incoming = (file) => `${file}.incoming`;
const withLogs = (databaseFile) =>
  ["", "-wal", "-shm"].map((ending) => databaseFile + ending);

/** Gives the time of the last change to a stay or to the format. */
function checkBackup(file) {
  const sqlite = new Database(file);
  try {
    if (sqlite.pragma("quick_check", { simple: true }) !== "ok") {
      throw new Error("it fails its integrity check");
    }
    return sqlite
      .prepare(
        `select max(at) from (select "appliedAt" as at from migrations union all select at from "reservationEvents")`,
      )
      .pluck()
      .get();
  } catch (error) {
    throw new Error(`The backup is damaged: ${error.message}.`);
  } finally {
    sqlite.close();
  }
}

/** A backup command, or a server of a version before 0.6, has the database open without the folder's lock. */
function requireUnused(databaseFile) {
  if (!fs.existsSync(databaseFile)) return;
  const sqlite = new Database(databaseFile, { timeout: 0 });
  try {
    sqlite.pragma("locking_mode = EXCLUSIVE");
    sqlite.exec("begin exclusive; commit");
  } catch (error) {
    // Any other failure is a damaged database, which is what a restore is for.
    if (error.code === "SQLITE_BUSY") {
      throw new Error("Another program has the database open. Stop it first.");
    }
  } finally {
    sqlite.close();
  }
}

async function prepareCopy({ databaseFile, keyFile }, folder) {
  for (const file of [keyFile, databaseFile])
    fs.copyFileSync(inFolder(folder, file), incoming(file));
  const lastChangeAt = checkBackup(incoming(databaseFile));
  const backupAt = madeAtOf(folder) ?? lastChangeAt;
  const replaced = readReplaced(databaseFile);
  const { db } = openDatabase(incoming(databaseFile));
  try {
    await migrate(db);
    const outcome = await db
      .transaction()
      .execute((trx) => catchUp(trx, replaced, backupAt));
    return { backupAt, ...outcome };
  } finally {
    await db.destroy();
  }
}

function putCopyInPlace(settings) {
  const { databaseFile, keyFile } = settings;
  const files = [keyFile, databaseFile];
  for (const file of files) flushToDisk(incoming(file));
  const replacedFolder = newBackupFolder(settings, "replaced");
  fs.mkdirSync(replacedFolder, { recursive: true, mode: 0o700 });
  const [, ...logs] = withLogs(databaseFile);
  // Hard-link the old files aside, then rename the new ones over them, so that a crash never leaves no database.
  for (const file of [...files, ...logs].filter(fs.existsSync))
    fs.linkSync(file, inFolder(replacedFolder, file));
  for (const file of logs) fs.rmSync(file, { force: true });
  for (const file of files) fs.renameSync(incoming(file), file);
  return replacedFolder;
}

/** Puts a backup in place. Gives its time, the folder that the replaced data went to, and what `catchUp` gives. */
export async function restore(settings, folder) {
  const { databaseFile, keyFile } = settings;
  const absent = [keyFile, databaseFile].find(
    (file) => !fs.existsSync(inFolder(folder, file)),
  );
  if (absent) {
    throw new Error(
      `"${folder}" is no backup: it lacks ${path.basename(absent)}.`,
    );
  }
  const removeCopy = () => {
    for (const file of [incoming(keyFile), ...withLogs(incoming(databaseFile))])
      fs.rmSync(file, { force: true });
  };
  const unlock = lockDataFolder(settings);
  try {
    requireUnused(databaseFile);
    removeCopy();
    const prepared = await prepareCopy(settings, folder).catch((error) => {
      removeCopy();
      throw new Error(`Nothing was restored. ${error.message}`);
    });
    return { ...prepared, replacedFolder: putCopyInPlace(settings) };
  } finally {
    unlock();
  }
}
