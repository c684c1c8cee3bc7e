// Reads what must outlive a restore from the database that it replaces, which may be damaged or of another format.
import Database from "better-sqlite3";
import { attempt, groupBy } from "es-toolkit";
import { todayIn } from "../../rules/dates.js";

const OF_A_PROPERTY = [
  "members",
  "formerMembers",
  "mappings",
  "channels",
  "forwardingAddresses",
  "mailboxes",
  "restores",
];

function readTables(sqlite, property) {
  // Damage in one table is no reason to leave the others behind.
  const rowsOf = (sql, ...values) =>
    attempt(() => sqlite.prepare(sql).all(property.id, ...values))[1];
  const found = Object.fromEntries(
    OF_A_PROPERTY.map((table) => [
      table,
      rowsOf(`select * from "${table}" where "propertyId" = ?`),
    ]),
  );
  const exported = rowsOf(
    `select "exportedNights".* from "exportedNights" join links on links.id = "linkId" where "propertyId" = ?`,
  );
  return {
    ...found,
    name: property.name,
    revision: property.revision,
    users: rowsOf(
      `select users.* from users join members on "userId" = users.id where "propertyId" = ?`,
    ),
    exportedByLink: exported && groupBy(exported, ({ linkId }) => linkId),
    comingStays: rowsOf(
      `select stay.id, "guestName", "guestPhone", "checkIn", "checkOut", "roomId", "updatedAt", rooms.name as "roomName"
       from reservations as stay join rooms on rooms.id = "roomId"
       where stay."propertyId" = ? and "checkOut" >= ? and status != 'cancelled' order by "checkIn"`,
      todayIn(property.timeZone),
    ),
  };
}

/** A Map from each property's id to its rows by table. A table that cannot be read is null. */
export function readReplaced(file) {
  const [, sqlite] = attempt(() => new Database(file, { fileMustExist: true }));
  if (!sqlite) return new Map();
  try {
    // With this SQLite reads on in a file that is cut short or has a broken table.
    attempt(() => sqlite.unsafeMode().pragma("writable_schema = ON"));
    const [, properties] = attempt(() =>
      sqlite.prepare("select * from properties").all(),
    );
    return new Map(properties?.map((it) => [it.id, readTables(sqlite, it)]));
  } finally {
    sqlite.close();
  }
}
