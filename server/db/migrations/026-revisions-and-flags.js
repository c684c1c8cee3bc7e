import { sql } from "kysely";
import { columnAdder, createIndex, startsAt } from "../columns.js";

export async function up(db) {
  // The property's revision at the row's last update. Unlike `version`, it also counts what nobody edited.
  await columnAdder(db)("reservations", "revision", "bigint", startsAt(0));

  // The few flagged stays get an index of their own, so that finding them does not read every coming stay.
  const byDeparture = ["propertyId", "checkOut", "checkIn"];
  await db.schema.dropIndex("reservations_departures").execute();
  await createIndex(db, "reservations", "departures", byDeparture).execute();
  await createIndex(db, "reservations", "flagged", byDeparture)
    .where(
      sql`(overbooked = 1 or missing = 1 or pending = 1 or "unitClash" = 1)`,
    )
    .execute();

  await db.schema.dropIndex("reservations_uneven").execute();
  await createIndex(db, "reservations", "uneven", [
    ...byDeparture,
    "moves",
    "status",
  ])
    .where(sql`(units > 1 or moves is not null or "releasedFrom" is not null)`)
    .execute();
}
