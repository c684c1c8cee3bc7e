// Database format 4 begins here: whole houses, named units, and stays that are moved or released.
import { sql } from "kysely";
import { columnAdder, createIndex, startsAt } from "../columns.js";

export async function up(db) {
  const add = columnAdder(db);

  // Lists, as JSON, or null where there is none: the ids of the rooms that a whole house takes, and names.
  await add("rooms", "includes", "text");
  await add("rooms", "unitNames", "text");
  // The whole houses that included a removed room, which their past stays still filled.
  await add("rooms", "wasPartOf", "text");
  await createIndex(db, "rooms", "wholes", ["propertyId", "includes"])
    .where("includes", "is not", null)
    .execute();
  await add("closures", "unit", "text");

  await add("reservations", "units", "integer", startsAt(1));
  await add("reservations", "unitNames", "text");
  await add("reservations", "unitPinned", "integer", startsAt(0));
  await add("reservations", "unitClash", "integer", startsAt(0));
  // "Needs attention" reads its flags from this index alone.
  await db.schema.dropIndex("reservations_departures").execute();
  await createIndex(db, "reservations", "departures", [
    ...["propertyId", "checkOut", "checkIn"],
    ...["overbooked", "missing", "pending", "unitClash"],
  ]).execute();
  // Where the guest sleeps from later dates on, as JSON: [{ from, roomId, units, unitNames, unitPinned }].
  await add("reservations", "moves", "text");
  await add("reservations", "releasedFrom", "text");
  // The few stays that are not simply one unit of their room on each of their nights.
  await createIndex(db, "reservations", "uneven", [
    "propertyId",
    "checkOut",
    "checkIn",
    "moves",
  ])
    .where(sql`(units > 1 or moves is not null or "releasedFrom" is not null)`)
    .execute();

  await createIndex(db, "reservations", "heldAcrossMonths", [
    "roomId",
    "checkOut",
    "checkIn",
  ])
    .where(sql`substr("checkOut", 1, 7) != substr("checkIn", 1, 7)`)
    .execute();

  // When the owner last pressed Done on the channel's nights to close or reopen.
  await add("channels", "setByHandAt", "text");
}
