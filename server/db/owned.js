import { notFound } from "../http/refusal.js";

/** One of the property's rows. Another property's id is not found, like one that never was. */
export async function findOwned(db, table, propertyId, id) {
  const row = await db
    .selectFrom(table)
    .selectAll()
    .where("id", "=", id)
    .where("propertyId", "=", propertyId)
    .executeTakeFirst();
  if (!row || row.archivedAt) throw notFound();
  return row;
}
