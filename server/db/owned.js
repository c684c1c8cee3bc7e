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

/** Whether a create with this id of the client's has been saved before. */
export async function isIdTaken({ trx, property }, table, id) {
  const row = await trx
    .selectFrom(table)
    .select("propertyId")
    .where("id", "=", id)
    .executeTakeFirst();
  if (row && row.propertyId !== property.id) throw notFound();
  return Boolean(row);
}
