// A backup is a folder with the database and the key that opens its links and passwords.
import fs from "node:fs";
import path from "node:path";
import { timestamp } from "../../rules/dates.js";

const KEPT = { daily: 14, upgrade: 5 };

// Sorts by time, and is a valid folder name on Windows too.
const stampOf = (instant) => instant.replace(/[:.]/g, "-");

const backupsIn = ({ dataDir }) => path.join(dataDir, "backups");

export const newBackupFolder = (settings, kind, parent = backupsIn(settings)) =>
  path.join(parent, `${stampOf(timestamp())}-${kind}`);

function backupsOfKind(settings, kind) {
  const parent = backupsIn(settings);
  const names = fs.existsSync(parent) ? fs.readdirSync(parent) : [];
  return names.filter((name) => name.endsWith(`-${kind}`)).sort();
}

export function flushToDisk(file) {
  const handle = fs.openSync(file, "r+");
  fs.fsyncSync(handle);
  fs.closeSync(handle);
}

/** Safe while the server runs. The folder gets its name only once it is whole. */
export async function backUp(sqlite, settings, kind, parent) {
  const folder = newBackupFolder(settings, kind, parent);
  const draft = path.join(path.dirname(folder), `${kind}.unfinished`);
  const inDraft = (file) => path.join(draft, path.basename(file));
  const remove = (it) => fs.rmSync(it, { recursive: true, force: true });
  remove(draft);
  fs.mkdirSync(draft, { recursive: true, mode: 0o700 });
  try {
    await sqlite.backup(inDraft(settings.databaseFile));
    fs.copyFileSync(settings.keyFile, inDraft(settings.keyFile));
    for (const file of fs.readdirSync(draft)) flushToDisk(inDraft(file));
    fs.renameSync(draft, folder);
  } finally {
    remove(draft);
  }
  if (kind in KEPT) {
    for (const old of backupsOfKind(settings, kind).slice(0, -KEPT[kind])) {
      remove(path.join(backupsIn(settings), old));
    }
  }
  return folder;
}

export async function backUpIfDue({ sqlite, settings }) {
  const newest = backupsOfKind(settings, "daily").at(-1) ?? "";
  if (sqlite.memory || newest.startsWith(timestamp().slice(0, 10))) return;
  await backUp(sqlite, settings, "daily");
}
