import { chunk } from "es-toolkit";

/** `items` in runs of `size`, which keeps a statement under SQL's parameter limit. */
export const inBatches = (items, size = 200) => chunk(items, size);

/** The rows of `query` whose `column` is one of `values`, which may be too many for one statement. */
export async function readWhereIn(query, column, values) {
  const rows = [];
  for (const some of inBatches([...new Set(values)], 500)) {
    for (const row of await query.where(column, "in", some).execute())
      rows.push(row);
  }
  return rows;
}
