import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { freezeClock } from "../../../standIns/desk.js";
import { copyRelease, openCopy } from "../../support/releases.js";

/** Opens format 5's property, of July 2027, with Agoda at 12.5% and further `rooms` as that format stored them. */
async function upgraded(t, rooms) {
  const dataDir = copyRelease(t, "format-5");
  const old = new Database(path.join(dataDir, "guesthouse.db"));
  const insert = old.prepare(`
    insert into rooms (id, propertyId, name, units, basePrice, maxGuests, position, createdAt, archivedAt)
    select @name, id, @name, @units, 1, 2, 0, @createdAt, @archivedAt from properties`);
  for (const room of rooms) insert.run({ archivedAt: null, ...room });
  old.exec(`
    insert into channels (id, propertyId, code, displayName, commissionPct, createdAt)
    select 'agoda', id, 'agoda', 'Agoda', 12.5, createdAt from properties`);
  old.close();
  return (await openCopy(t, dataDir)).owner;
}

test("an upgrade gives past months today's rates and units, and counts the rooms that were counted before", async (t) => {
  freezeClock(t, "2027-11-01T03:00:00Z");
  const plain = await upgraded(t, []);
  const owner = await upgraded(t, [
    { name: "Early", units: 1, createdAt: "2027-07-20T03:00:00Z" },
    { name: "Late", units: 10, createdAt: "2027-09-20T15:00:00Z" },
    {
      name: "Never used",
      units: 100,
      createdAt: "2027-07-20T03:00:00Z",
      archivedAt: "2027-10-05T03:00:00Z",
    },
  ]);
  const onSale = async (client) =>
    (await client.get("/statistics?period=month")).buckets
      .slice(5, 10)
      .map((it) => it.nightsOnSale);
  const without = await onSale(plain);
  assert.deepEqual(
    (await onSale(owner)).map((it, at) => it - without[at]),
    [30, 31, 31, 30 + 100, 31 + 310],
  );

  const { items } = await owner.get("/channels");
  assert.deepEqual(items.find(({ id }) => id === "agoda").commissionRates, [
    { from: "2000-01", commissionPct: 12.5 },
  ]);
});
