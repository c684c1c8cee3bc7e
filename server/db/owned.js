import { memoize } from "es-toolkit";
import { notFound } from "../http/refusal.js";
import { precompiled } from "./precompiled.js";

const readerOf = memoize((table) =>
  precompiled((db, { id }) =>
    db.selectFrom(table).selectAll().where("id", "=", id),
  ),
);

/** One of the property's rows. Another property's id is not found, like one that never was. */
export async function findOwned(db, table, propertyId, id) {
  const [row] = await readerOf(table)(db, { id });
  if (!row || row.propertyId !== propertyId || row.archivedAt) throw notFound();
  return row;
}

/** Whether a create with this id of the client's has been saved before. */
export async function isIdTaken({ trx, property }, table, id) {
  const [row] = await readerOf(table)(trx, { id });
  if (row && row.propertyId !== property.id) throw notFound();
  return Boolean(row);
}
