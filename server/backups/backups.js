// A backup is a folder with the database and the key that opens its links and passwords.
import fs from "node:fs";
import path from "node:path";
import { uniq } from "es-toolkit";
import { timestamp } from "../../rules/dates.js";

const DATE_LENGTH = 10;

// How many are kept of each kind. Backups with the same `key` count as one.
const KEPT = {
  daily: { count: 14, key: (name) => name.slice(0, DATE_LENGTH) },
  upgrade: { count: 5, key: (name) => name },
};

// Sorts by time, and is a valid folder name on Windows too.
const stampOf = (instant) => instant.replace(/[:.]/g, "-");

/** When the backup in `folder` was made, unless it has been renamed. */
export function madeAtOf(folder) {
  const stamp = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3}Z)/;
  const parts = stamp.exec(path.basename(path.resolve(folder)));
  return parts && `${parts[1]}:${parts[2]}:${parts[3]}.${parts[4]}`;
}

const backupsIn = ({ dataDir }) => path.join(dataDir, "backups");

export const newBackupFolder = (settings, kind, parent = backupsIn(settings)) =>
  path.join(parent, `${stampOf(timestamp())}-${kind}`);

const remove = (folder) => fs.rmSync(folder, { recursive: true, force: true });

/** Backups dated after `newest` were made before the clock was put back. They are kept, and not counted. */
function removeOld(newest, kind) {
  const { count, key } = KEPT[kind];
  const parent = path.dirname(newest);
  const earlier = fs
    .readdirSync(parent)
    .filter((it) => it.endsWith(`-${kind}`) && it <= path.basename(newest))
    .sort();
  const kept = uniq(earlier.map(key)).slice(-count);
  for (const name of earlier) {
    if (!kept.includes(key(name))) remove(path.join(parent, name));
  }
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
  if (kind in KEPT) removeOld(folder, kind);
  return folder;
}

/** A file names the last backup, since the newest date is not the last made once the clock has been put back. */
export async function backUpIfDue({ sqlite, settings }) {
  if (sqlite.memory) return;
  const note = path.join(settings.dataDir, "last-backup");
  const last = fs.existsSync(note) ? fs.readFileSync(note, "utf8") : "";
  const isDone =
    last.startsWith(timestamp().slice(0, DATE_LENGTH)) &&
    fs.existsSync(path.join(backupsIn(settings), last));
  if (isDone) return;
  fs.writeFileSync(
    note,
    path.basename(await backUp(sqlite, settings, "daily")),
  );
}
