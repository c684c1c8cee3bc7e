import { partOf, required } from "../columns.js";

const createRoomTable = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("roomId", "text", partOf("rooms"));

export async function up(db) {
  // What an open feed has taken, as JSON: { [date]: "available rate" }.
  await db.schema
    .createTable("pushedRooms")
    .addColumn("channelId", "text", partOf("channels"))
    .addColumn("roomCode", "text", required)
    .addColumn("nights", "text", required)
    .addPrimaryKeyConstraint("pushedRooms_key", ["channelId", "roomCode"])
    .execute();

  // Units that the owner left a channel to sell, its own sales included, as JSON: { [date]: units }.
  await createRoomTable(db, "handSetRooms")
    .addColumn("offered", "text", required)
    .addPrimaryKeyConstraint("handSetRooms_key", ["channelId", "roomId"])
    .execute();

  await createRoomTable(db, "remindedRanges")
    .addColumn("from", "text", required)
    .addColumn("to", "text", required)
    .addPrimaryKeyConstraint("remindedRanges_key", [
      "channelId",
      "roomId",
      "from",
    ])
    .execute();
}
