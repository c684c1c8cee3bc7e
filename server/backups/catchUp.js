// Makes the copy of a backup fit to be served today, before it is put in place.
import { sortBy, uniqBy } from "es-toolkit";
import { timestamp } from "../../rules/dates.js";
import {
  doubtEchoes,
  forgetWhatChannelsShow,
} from "../channels/afterRestore.js";
import { readWhereIn } from "../db/batches.js";
import { carryOver } from "./carryOver.js";

// Each holds a token that may have been spent or withdrawn since.
const EMPTIED = ["sessions", "setupTokens", "passwordLinks", "outgoingMail"];

// Devices alert only for notices past the last position they saw, so a
// restore skips ahead by more than a busy year's changes.
const REVISIONS_SKIPPED = 20_000_000;

const placeOf = (stay) =>
  `${stay.id} ${stay.roomId} ${stay.checkIn} ${stay.checkOut}`;

/** The coming stays that the backup lacks or has on other nights, with those that an earlier restore left so. */
async function lostStaysOf(trx, replaced, changedSince) {
  const { comingStays, restores } = replaced;
  const stays = [
    ...(comingStays ?? []).filter((it) => it.updatedAt >= changedSince),
    ...(restores ?? []).flatMap((it) => JSON.parse(it.lostStays)),
  ];
  const kept = await readWhereIn(
    trx
      .selectFrom("reservations")
      .select(["id", "roomId", "checkIn", "checkOut"])
      .where("status", "!=", "cancelled"),
    "id",
    stays.map(({ id }) => id),
  );
  const places = new Set(kept.map(placeOf));
  const lost = stays.filter((it) => !places.has(placeOf(it)));
  return sortBy(
    uniqBy(lost, ({ id }) => id),
    ["checkIn"],
  );
}

/**
 * `isLater` if the replaced database is newer than the backup. It is not on an old machine that was left
 * behind, or if it came from an older backup that was restored with nothing to carry over.
 */
function compareWithBackup({ revision, restores }, backupRevision, backupAt) {
  const gap = restores?.find((it) => !it.isCarried && backupAt < it.restoredAt);
  return {
    isLater: revision >= backupRevision && !(gap?.backupAt < backupAt),
    isUnchecked: Boolean(gap) && !gap.checkedAt,
  };
}

async function catchUpProperty(trx, { id, revision }, replaced = {}, backupAt) {
  const { isLater, isUnchecked } = compareWithBackup(
    replaced,
    revision,
    backupAt,
  );
  const later = isLater ? replaced : {};
  const isCarried = (await carryOver(trx, id, later)) && !isUnchecked;
  if (!isCarried) {
    await trx
      .deleteFrom("members")
      .where("propertyId", "=", id)
      .where("status", "=", "invited")
      .execute();
  }
  await doubtEchoes(trx, id, later.exportedByLink);
  const skipped = isLater ? revision : revision + REVISIONS_SKIPPED;
  await trx
    .updateTable("properties")
    .set({ revision: Math.max(skipped, replaced.revision ?? 0) })
    .where("id", "=", id)
    .execute();
  const lostStays = await lostStaysOf(trx, replaced, isLater ? "" : backupAt);
  await trx
    .insertInto("restores")
    .values({
      propertyId: id,
      backupAt,
      restoredAt: timestamp(),
      isCarried: Number(isCarried),
      lostStays: JSON.stringify(lostStays),
    })
    .execute();
  return isCarried;
}

/** `replaced` is from `readReplaced`. Gives whether all members and addresses were carried over, and the names of the properties that the backup lacks. */
export async function catchUp(trx, replaced, backupAt) {
  for (const table of [...EMPTIED, "restores"])
    await trx.deleteFrom(table).execute();
  const properties = await trx.selectFrom("properties").selectAll().execute();
  const carried = [];
  for (const it of properties)
    carried.push(await catchUpProperty(trx, it, replaced.get(it.id), backupAt));
  await forgetWhatChannelsShow(trx);
  return {
    isCarried: carried.length > 0 && carried.every(Boolean),
    lacking: [...replaced]
      .filter(([id]) => !properties.some((it) => it.id === id))
      .map(([, { name }]) => name),
  };
}
