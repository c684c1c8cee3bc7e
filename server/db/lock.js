import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

/**
 * Keeps other servers and restores out of the data folder, and gives a function that lets them in again.
 * It is SQLite's file lock, which the system ends with the process, so a crash leaves nothing to clear away.
 */
export function lockDataFolder({ dataDir }) {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Database(path.join(dataDir, "server.lock"), { timeout: 0 });
  try {
    lock.pragma("journal_mode = MEMORY");
    lock.exec("begin exclusive");
  } catch (error) {
    lock.close();
    if (error.code !== "SQLITE_BUSY") throw error;
    throw new Error(
      `A server is running on ${dataDir}. Stop it first, or set another DATA_DIR.`,
    );
  }
  return () => lock.close();
}
