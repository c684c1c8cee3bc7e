import fs from "node:fs";
import { timestamp } from "../../rules/dates.js";

const FOLDER = new URL("./migrations/", import.meta.url);

/** Runs the numbered migrations that this database has not had, oldest first. */
export async function migrate(db, { beforeUpgrade } = {}) {
  await db.schema
    .createTable("migrations")
    .ifNotExists()
    .addColumn("name", "text", (column) => column.primaryKey())
    .addColumn("appliedAt", "text", (column) => column.notNull())
    .execute();
  const rows = await db.selectFrom("migrations").select("name").execute();
  const applied = rows.map((row) => row.name);
  const known = fs
    .readdirSync(FOLDER)
    .filter((file) => file.endsWith(".js"))
    .map((file) => file.slice(0, -3))
    .sort();

  if (applied.some((name) => !known.includes(name))) {
    throw new Error(
      "This database was written by a newer version. Upgrade the server, or restore a backup from before the upgrade.",
    );
  }
  const pending = known.filter((name) => !applied.includes(name));
  if (applied.length > 0 && pending.length > 0) await beforeUpgrade?.();

  // All or none, so that the older version still opens what a failed upgrade leaves.
  // Kysely's own migrator uses no transaction on SQLite.
  await db.transaction().execute(async (trx) => {
    for (const name of pending) {
      const { up } = await import(new URL(`${name}.js`, FOLDER));
      await up(trx);
      await trx
        .insertInto("migrations")
        .values({ name, appliedAt: timestamp() })
        .execute();
    }
  });
}
