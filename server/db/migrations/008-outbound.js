import { partOf, required } from "../columns.js";

const createNightTable = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("roomId", "text", partOf("rooms"))
    .addColumn("date", "text", required)
    .addPrimaryKeyConstraint(`${table}_key`, ["channelId", "roomId", "date"]);

export async function up(db) {
  // What an open feed has taken, as JSON: { [date]: "available rate" }.
  await db.schema
    .createTable("pushedRooms")
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("roomCode", "text", required)
    .addColumn("nights", "text", required)
    .addPrimaryKeyConstraint("pushedRooms_key", ["channelId", "roomCode"])
    .execute();

  // Units that the owner left a channel to sell, its own sales included. No row: all of them.
  await createNightTable(db, "handSetNights")
    .addColumn("offered", "integer", required)
    .execute();

  await createNightTable(db, "remindedNights").execute();
}
