import {
  createIndex,
  createPropertyTable,
  partOf,
  primaryKey,
  required,
} from "../columns.js";

export async function up(db) {
  await createPropertyTable(db, "questions")
    .addColumn("position", "bigint", required)
    .addColumn("kind", "text", required)
    .addColumn("channelId", "text")
    .addColumn("channelCode", "text")
    .addColumn("mappingId", "text")
    .addColumn("externalId", "text")
    .addColumn("roomCode", "text")
    .addColumn("roomId", "text")
    .addColumn("from", "text")
    .addColumn("to", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("content", "text", required)
    .execute();
  const index = (name, columns) =>
    createIndex(db, "questions", name, columns).execute();
  await index("list", ["propertyId", "position"]);
  await index("dates", ["propertyId", "to"]);
  await index("booking", ["channelId", "externalId"]);
  await index("link", ["mappingId"]);

  await db.schema
    .createTable("seenReports")
    .addColumn("id", "text", primaryKey)
    .addColumn("reportedAt", "text")
    .execute();

  await db.schema
    .createTable("linkMemories")
    .addColumn("mappingId", "text", (column) =>
      partOf("mappings")(column).primaryKey(),
    )
    .addColumn("memory", "text", required)
    .execute();
}
