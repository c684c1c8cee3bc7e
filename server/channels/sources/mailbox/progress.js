// How far each folder of a mailbox has been read, and which mails intake has had.
import { timestamp } from "../../../../rules/dates.js";
import { changeProperty } from "../../../properties/change.js";
import { findMailbox, HEALTHY, setColumns, touchHealth } from "./stored.js";

/** Sets `columns`, in `mailbox` too, and runs `alsoSave(trx)`. Any progress shows that the mailbox works. */
export async function noteProgress(app, mailbox, given, alsoSave) {
  const columns = { ...given, ...HEALTHY };
  await changeProperty(app, mailbox.propertyId, async (change) => {
    const { trx } = change;
    if ((await findMailbox(trx, mailbox.propertyId))?.id !== mailbox.id) return;
    await setColumns(trx, mailbox.id, columns);
    await alsoSave?.(trx);
    if (mailbox.errorCode) touchHealth(change);
    else change.touch("mailbox");
  });
  Object.assign(mailbox, columns);
}

async function insertMissing(trx, table, rows) {
  if (rows.length === 0) return;
  await trx
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Saves `folder`'s position, with the `hashes` of the mails taken from it and their `channelIds`. */
export function noteFolder(app, mailbox, folder, taken = {}) {
  const { hashes = [], channelIds = [] } = taken;
  const mailboxId = mailbox.id;
  const columns = hashes.length > 0 ? { lastBookingAt: timestamp() } : {};
  return noteProgress(app, mailbox, columns, async (trx) => {
    await trx
      .insertInto("mailboxFolders")
      .values(folder)
      .onConflict((conflict) =>
        conflict.columns(["mailboxId", "path"]).doUpdateSet(folder),
      )
      .execute();
    await insertMissing(
      trx,
      "takenMails",
      hashes.map((hash) => ({ mailboxId, hash })),
    );
    await insertMissing(
      trx,
      "mailboxChannels",
      [...new Set(channelIds)].map((channelId) => ({ mailboxId, channelId })),
    );
  });
}

/** Notes that each of `paths` was looked at, and forgets the folders that are no longer among them. */
export const noteLook = (app, mailbox, paths) =>
  noteProgress(app, mailbox, { lastCheckedAt: timestamp() }, (trx) =>
    trx
      .deleteFrom("mailboxFolders")
      .where("mailboxId", "=", mailbox.id)
      .where("path", "not in", paths)
      .execute(),
  );

export const findFolder = (db, mailbox, path) =>
  db
    .selectFrom("mailboxFolders")
    .selectAll()
    .where("mailboxId", "=", mailbox.id)
    .where("path", "=", path)
    .executeTakeFirst();

export async function takenAmong(db, mailbox, hashes) {
  const rows = await db
    .selectFrom("takenMails")
    .select("hash")
    .where("mailboxId", "=", mailbox.id)
    .where("hash", "in", hashes)
    .execute();
  return new Set(rows.map(({ hash }) => hash));
}
