export async function up(db) {
  for (const column of ["intake", "mappingId"])
    await db.schema.alterTable("reservations").dropColumn(column).execute();
}
