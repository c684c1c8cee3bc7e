import { timestamp } from "../../../rules/dates.js";
import { partOf, required, startsAt } from "../columns.js";

const REPLACED = ["folder", "uidValidity", "lastUid", "lastOldUid"];

async function createTables(db) {
  // How far each watched folder has been read.
  await db.schema
    .createTable("mailboxFolders")
    .addColumn("mailboxId", "text", partOf("mailboxes"))
    .addColumn("path", "text", required)
    .addColumn("uidValidity", "text", required)
    .addColumn("lastUid", "bigint", startsAt(0))
    // Mail up to this UID was there before the folder was watched.
    .addColumn("lastOldUid", "bigint", startsAt(0))
    .addPrimaryKeyConstraint("mailboxFolders_key", ["mailboxId", "path"])
    .execute();

  // The mails that intake has had, so that one is not taken again from another folder.
  await db.schema
    .createTable("takenMails")
    .addColumn("mailboxId", "text", partOf("mailboxes"))
    .addColumn("hash", "text", required)
    .addPrimaryKeyConstraint("takenMails_key", ["mailboxId", "hash"])
    .execute();
}

export async function up(db) {
  const alter = (table) => db.schema.alterTable(table);
  await createTables(db);
  for (const column of ["onlyFolder", "serverName", "watchedSince"]) {
    await alter("mailboxes").addColumn(column, "text").execute();
  }
  await alter("forwardingAddresses").addColumn("lastOutcome", "text").execute();

  const mailboxes = await db
    .selectFrom("mailboxes")
    .select(["id", "lastCheckedAt", ...REPLACED])
    .execute();
  for (const old of mailboxes) {
    const { id, folder, uidValidity, lastUid, lastOldUid } = old;
    // INBOX was stored for an owner who named no folder, and that now means all of them.
    const isDefault = folder.toUpperCase() === "INBOX";
    await db
      .updateTable("mailboxes")
      .set({
        onlyFolder: isDefault ? null : folder,
        watchedSince: old.lastCheckedAt ?? timestamp(),
      })
      .where("id", "=", id)
      .execute();
    if (!uidValidity) continue;
    const path = isDefault ? "INBOX" : folder;
    await db
      .insertInto("mailboxFolders")
      .values({ mailboxId: id, path, uidValidity, lastUid, lastOldUid })
      .execute();
  }
  for (const column of REPLACED) {
    await alter("mailboxes").dropColumn(column).execute();
  }
}
