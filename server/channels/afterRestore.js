// The channels have moved on since a backup: each is read again, and nothing that one was known to show is relied on.
import { mapValues } from "es-toolkit";
import { timestamp } from "../../rules/dates.js";
import { inBatches } from "../db/batches.js";
import { lapsed } from "./outbound/byHand.js";
import { HEALTHY } from "./sources/mailbox/stored.js";

async function lapseDone(trx) {
  const rows = await trx.selectFrom("handSetNights").selectAll().execute();
  for (const { nights, ...key } of rows) {
    await trx
      .updateTable("handSetNights")
      .set({ nights: JSON.stringify(mapValues(JSON.parse(nights), lapsed)) })
      .where((row) => row.and(key))
      .execute();
  }
}

export async function forgetWhatChannelsShow(trx) {
  const setAll = (table, columns) => trx.updateTable(table).set(columns);
  await setAll("channels", { syncDueAt: timestamp() })
    .where("archivedAt", "is", null)
    .execute();
  await setAll("sourceStates", { goodAt: null, retryAt: null }).execute();
  await setAll("mailboxes", HEALTHY).execute();
  await setAll("mappings", {
    exportReadAt: null,
    exportReadHash: null,
  }).execute();
  await trx.deleteFrom("pushedRooms").execute();
  await lapseDone(trx);
}

/**
 * After a restore, an echo of a stay that the backup lacks looks like a guest. `exportedByLink`, if
 * known, is what the channels had read of our exports by then, and tells the two apart. The restored
 * data never saw those reads, so the owner is asked about each such echo.
 */
export async function doubtEchoes(trx, propertyId, exportedByLink) {
  const links = await trx
    .selectFrom("links")
    .select("id")
    .where("propertyId", "=", propertyId)
    .execute();
  for (const { id } of links) {
    const ofLink = (query) => query.where("linkId", "=", id);
    if (exportedByLink) {
      await ofLink(trx.deleteFrom("exportedNights")).execute();
      for (const rows of inBatches(exportedByLink[id] ?? []))
        await trx.insertInto("exportedNights").values(rows).execute();
    } else {
      await ofLink(trx.deleteFrom("linkNights"))
        .where("takenFor", "=", "echo")
        .execute();
    }
    await ofLink(
      trx.updateTable("exportedNights").set({ isBlind: 1 }),
    ).execute();
  }
}
