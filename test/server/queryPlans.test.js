// SQLite keeps no statistics here, so a small change to a query can make it read a property's whole history.
import assert from "node:assert/strict";
import { test } from "node:test";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";

const WHOLE_HISTORY =
  /SCAN reservations|INDEX reservations_(list|departures|withinMonth|acrossMonths) \(propertyId=\?\)/;

test("the desk's daily requests read no more stays for a longer history", async (t) => {
  const desk = await openChannelDesk(t);
  const { sqlite } = desk.app;
  const link = await desk.link("airbnb");
  await desk.connect("naver");
  const all = t.mock.method(
    Object.getPrototypeOf(sqlite.prepare("select 1")),
    "all",
  );

  const stay = await desk.book(desk.room, "2027-07-10", "2027-07-12");
  await desk.edit(stay, on("07-10/07-13"));
  await link.list([on("07-12/07-14")]);
  await desk.report("naver", on("07-20/07-21", { externalId: "N-1" }));
  await link.readExport();
  await desk.quote("07-10/07-12");
  await desk.post("/assistant", { prompt: "This week", preset: "week" });
  for (const path of [
    "/reservations?from=2027-07-01&to=2027-07-31",
    "/reservations?attention=true",
    "/calendar?from=2027-07-01&to=2027-07-31",
    "/statistics?period=day&date=2027-07-01",
    "/statistics?period=month&date=2027-07-01",
    "/settlement?month=2027-07",
    ...["/inbox", "/channels", "/doubts", "/notices/unseen"],
  ]) {
    await desk.get(path);
  }

  const queries = new Map(
    all.mock.calls.map((it) => [it.this.source, it.arguments]),
  );
  const readsWholeHistory = ([sql, values]) =>
    sqlite
      .prepare(`explain query plan ${sql}`)
      .all(...values)
      .some(({ detail }) => WHOLE_HISTORY.test(detail));
  assert.ok(queries.size > 30);
  assert.deepEqual(
    [...queries].filter(readsWholeHistory).map(([sql]) => sql),
    [],
  );
});
