import { columnAdder, startsAt } from "../columns.js";

export async function up(db) {
  // The property's revision at the row's last update. Unlike `version`, it also counts what nobody edited.
  await columnAdder(db)("reservations", "revision", "bigint", startsAt(0));
}
