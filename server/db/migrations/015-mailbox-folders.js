export async function up(db) {
  // The name under which the provider writes its verdicts on senders.
  await db.schema
    .alterTable("mailboxes")
    .addColumn("serverName", "text")
    .execute();
}
