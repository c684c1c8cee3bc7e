// Makes the copy of a backup fit to be served today, before it is put in place.
import { timestamp } from "../../rules/dates.js";
import {
  doubtEchoes,
  forgetWhatChannelsShow,
} from "../channels/afterRestore.js";
import { readWhereIn } from "../db/batches.js";
import { carryOver } from "./carryOver.js";

// Each holds a token that may have been spent or withdrawn since.
const EMPTIED = ["sessions", "setupTokens", "passwordLinks", "outgoingMail"];

// A device tells only of notices past the last position that it saw. This is more than a busy year's changes.
const REVISIONS_SKIPPED = 20_000_000;

async function staysLacking(trx, stays) {
  const kept = await readWhereIn(
    trx.selectFrom("reservations").select("id"),
    "id",
    stays.map(({ id }) => id),
  );
  const keptIds = new Set(kept.map(({ id }) => id));
  return stays.filter(({ id }) => !keptIds.has(id));
}

/** The replaced rows, unless they are older than the backup: a machine that was left behind, or a wrong backup restored first. */
function laterRows(replaced, revision, backupAt) {
  const unchecked = replaced?.restores?.find(({ isCarried }) => !isCarried);
  const isLater =
    replaced?.revision >= revision && !(unchecked?.backupAt < backupAt);
  return isLater ? { ...replaced, isUnchecked: Boolean(unchecked) } : {};
}

async function catchUpProperty(trx, { id, revision }, replaced, backupAt) {
  const later = laterRows(replaced, revision, backupAt);
  const isCarried = (await carryOver(trx, id, later)) && !later.isUnchecked;
  if (!isCarried) {
    await trx
      .deleteFrom("members")
      .where("propertyId", "=", id)
      .where("status", "=", "invited")
      .execute();
  }
  await doubtEchoes(trx, id, later.exportedByLink);
  await trx
    .updateTable("properties")
    .set({ revision: later.revision ?? revision + REVISIONS_SKIPPED })
    .where("id", "=", id)
    .execute();
  const { comingStays } = later;
  await trx
    .insertInto("restores")
    .values({
      propertyId: id,
      backupAt,
      restoredAt: timestamp(),
      isCarried: Number(isCarried),
      lostStays: JSON.stringify(await staysLacking(trx, comingStays ?? [])),
    })
    .execute();
  return isCarried;
}

/** `replaced` is from `readReplaced`. Gives whether every property's members and addresses were carried over. */
export async function catchUp(trx, replaced, backupAt) {
  for (const table of [...EMPTIED, "restores"])
    await trx.deleteFrom(table).execute();
  const carried = [];
  for (const it of await trx.selectFrom("properties").selectAll().execute())
    carried.push(await catchUpProperty(trx, it, replaced.get(it.id), backupAt));
  await forgetWhatChannelsShow(trx);
  return carried.every(Boolean);
}
