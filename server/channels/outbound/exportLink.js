// The secret address at which a channel reads a room's closed nights.
import { findOwned } from "../../db/owned.js";
import { notFound } from "../../http/refusal.js";
import { changeProperty } from "../../properties/change.js";
import { hashToken, newToken } from "../../secrets.js";
import { setMappingColumns } from "../stored.js";

function newTokenColumns({ vault }) {
  const token = newToken();
  return {
    sealedExportToken: vault.seal(token),
    exportTokenHash: hashToken(token),
  };
}

// Some channels take only a link that ends in .ics.
export const exportPath = ({ vault }, mapping) =>
  `/calendars/${vault.open(mapping.sealedExportToken)}.ics`;

/** A mapping gets its token when it is first shown, whoever made it. */
export async function withExportToken(app, mapping) {
  if (mapping.sealedExportToken) return mapping;
  await app.db
    .updateTable("mappings")
    .set(newTokenColumns(app))
    .where("id", "=", mapping.id)
    .where("sealedExportToken", "is", null)
    .execute();
  return findOwned(app.db, "mappings", mapping.propertyId, mapping.id);
}

/** The old link stops working at once. */
export const renewExportLink = (app, propertyId, id) =>
  changeProperty(app, propertyId, async ({ trx, touch }) => {
    await findOwned(trx, "mappings", propertyId, id);
    touch("channels");
    const columns = { ...newTokenColumns(app), exportReadAt: null };
    return setMappingColumns(trx, id, columns);
  });

export async function findExportedMapping(db, token) {
  const mapping = await db
    .selectFrom("mappings")
    .selectAll()
    .where("exportTokenHash", "=", hashToken(token))
    .where("roomId", "is not", null)
    .executeTakeFirst();
  if (!mapping) throw notFound();
  return mapping;
}
