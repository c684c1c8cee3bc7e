import { sql } from "kysely";

/**
 * A text column for a condition that must not choose the index. Without statistics SQLite takes
 * any equality for a narrow one, and would read a whole property rather than look up ten ids.
 */
export const unindexed = (column) => sql`${sql.ref(column)} || ''`;
