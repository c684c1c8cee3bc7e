import Database from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";

const KEPT_STATEMENTS = 300;
const NOTHING_TO_DO = { reader: false, run: () => ({}) };

// The driver's own row objects are slower to make and serialise: 1.3 against 0.8 ms for a month's calendar.
function withFastRows(statement) {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  function toRow(values) {
    const row = { ...blank };
    for (let at = 0; at < names.length; at++) row[names[at]] = values[at];
    return row;
  }
  statement.raw();
  return { reader: true, all: (values) => statement.all(values).map(toRow) };
}

// Kysely prepares each query afresh, which costs more than running most of them.
function reusingStatements(sqlite) {
  const statements = new Map();
  return {
    close: () => sqlite.close(),
    prepare(sql) {
      // On a full disk SQLite has rolled back by itself, and a second try would hide that error.
      if (sql === "rollback" && !sqlite.inTransaction) return NOTHING_TO_DO;
      // A kept "select *" would go on naming the columns that its table had before.
      if (/^(?:alter|drop) /.test(sql)) statements.clear();
      if (!statements.has(sql)) {
        if (statements.size >= KEPT_STATEMENTS) statements.clear();
        statements.set(sql, withFastRows(sqlite.prepare(sql)));
      }
      return statements.get(sql);
    },
  };
}

export function openDatabase(file) {
  const sqlite = new Database(file);
  sqlite.pragma("journal_mode = WAL");
  // An acknowledged booking must survive a power cut.
  sqlite.pragma("synchronous = FULL");
  sqlite.pragma("foreign_keys = ON");
  // 32 MB holds the index that a search of 100,000 stays reads, which saves a third of its time.
  sqlite.pragma("cache_size = -32000");
  const dialect = new SqliteDialect({ database: reusingStatements(sqlite) });
  return { db: new Kysely({ dialect }), sqlite };
}
