import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { flushToDisk, newBackupFolder } from "./backups.js";

function requireSound(file) {
  const sqlite = new Database(file);
  try {
    if (sqlite.pragma("quick_check", { simple: true }) !== "ok") {
      throw new Error("it fails its integrity check");
    }
    sqlite.prepare("select name from migrations").all();
  } finally {
    sqlite.close();
  }
}

function requireStopped(databaseFile) {
  if (!fs.existsSync(databaseFile)) return;
  const sqlite = new Database(databaseFile, { timeout: 0 });
  try {
    sqlite.pragma("locking_mode = EXCLUSIVE");
    sqlite.exec("begin exclusive; commit");
  } catch (error) {
    // Any other failure is a damaged database, which is what a restore is for.
    if (error.code === "SQLITE_BUSY") {
      throw new Error("The server is running. Stop it, then restore.");
    }
  } finally {
    sqlite.close();
  }
}

/** Puts a backup in place, and returns the folder to which the replaced data was moved. */
export function restore(settings, folder) {
  const { dataDir, databaseFile, keyFile } = settings;
  const files = [keyFile, databaseFile];
  const inFolder = (parent, file) => path.join(parent, path.basename(file));
  const incoming = (file) => `${file}.incoming`;
  const absent = files.find((file) => !fs.existsSync(inFolder(folder, file)));
  if (absent) {
    throw new Error(
      `"${folder}" is no backup: it lacks ${path.basename(absent)}.`,
    );
  }
  requireStopped(databaseFile);

  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  for (const file of files) {
    fs.copyFileSync(inFolder(folder, file), incoming(file));
    flushToDisk(incoming(file));
  }
  try {
    requireSound(incoming(databaseFile));
  } catch (error) {
    for (const file of files) fs.rmSync(incoming(file));
    throw new Error(
      `The backup is damaged, so nothing was restored: ${error.message}.`,
    );
  }

  const replaced = newBackupFolder(settings, "replaced");
  fs.mkdirSync(replaced, { recursive: true, mode: 0o700 });
  for (const file of [...files, `${databaseFile}-wal`, `${databaseFile}-shm`]) {
    if (fs.existsSync(file)) fs.renameSync(file, inFolder(replaced, file));
  }
  for (const file of files) fs.renameSync(incoming(file), file);
  return replaced;
}
