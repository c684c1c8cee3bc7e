// What `guesthouse COMMAND` does, other than serving.
import fs from "node:fs";
import { resetPassword } from "./accounts/passwords.js";
import { buildApp } from "./app.js";
import { backUp } from "./backups/backups.js";
import { restore } from "./backups/restore.js";
import { openDatabase } from "./db/open.js";

function requireData({ databaseFile }) {
  if (!fs.existsSync(databaseFile)) {
    throw new Error(`There is no database at ${databaseFile}. Check DATA_DIR.`);
  }
}

export async function resetPasswordCommand(settings, email) {
  if (!email) throw new Error("Name the account: reset-password EMAIL");
  requireData(settings);
  const app = await buildApp(settings);
  try {
    console.log(`New password: ${await resetPassword(app, email)}`);
    console.log("Sign in with it, then change it in Settings.");
  } finally {
    await app.close();
  }
}

export async function backupCommand(settings, parent) {
  requireData(settings);
  const { sqlite } = openDatabase(settings.databaseFile);
  console.log(
    `Backed up to ${await backUp(sqlite, settings, "manual", parent)}`,
  );
  sqlite.close();
}

export async function restoreCommand(settings, folder) {
  if (!folder) throw new Error("Name the backup's folder: restore FOLDER");
  const { backupAt, replacedFolder, isCarried, lacking } = await restore(
    settings,
    folder,
  );
  console.log(`Restored the backup of ${backupAt}. Everyone is signed out.`);
  console.log(`The data that it replaced is in ${replacedFolder}`);
  for (const name of lacking)
    console.log(`The backup lacks "${name}" and its accounts.`);
  console.log(
    isCarried
      ? "Members, passwords and secret addresses are as they were just now."
      : "Members, passwords and secret addresses are the backup's: no later ones could be read. Check them.",
  );
}
