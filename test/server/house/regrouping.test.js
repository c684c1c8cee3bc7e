// Intake puts nights on other records, and meets stays again in the owner's list. Where people put a guest outlasts that.
import assert from "node:assert/strict";
import { test } from "node:test";
import { on } from "../../../standIns/channelDesk.js";
import { openHouse, openPension } from "../../support/house.js";

const CODE = { code: "HMAAAAAAA1" };

test("a guest who turns out to be in a moved run of closed nights is where it was moved", async (t) => {
  const { desk, a, b } = await openPension(t);
  await (await desk.link("booking", a)).close("07-10/07-14");
  await desk.move(await desk.arriving("07-10"), b);
  await desk.take(a, "07-10/07-14");
  await desk.report("booking", on("07-12/07-14", { externalId: "5" }));
  assert.deepEqual(await desk.places(), [
    "07-10/07-12 Ocean B",
    "07-10/07-14 Ocean A",
    "07-12/07-14 Ocean B",
  ]);
});

test("two runs that turn out to be one guest keep a leg each", async (t) => {
  const { desk, a, b } = await openPension(t);
  const link = await desk.link("booking", a);
  await link.close("07-10/07-12");
  await link.close("07-10/07-14");
  await desk.move(await desk.arriving("07-12"), b);
  await desk.report("booking", on("07-10/07-14", { externalId: "5" }));
  assert.deepEqual(await desk.places(), [
    "07-10/07-12 Ocean A, 07-12/07-14 Ocean B",
  ]);
});

test("a pinned unit survives a hole in the link, and the stay joins up again", async (t) => {
  const desk = await openHouse(t);
  const twin = await desk.addRoom({ name: "Twin", unitNames: ["201", "202"] });
  const link = await desk.link("booking");
  await link.close("07-10/07-16");
  await desk.move(await desk.arriving("07-10"), twin, { unit: "202" });
  await link.close("07-10/07-12", "07-14/07-16");
  assert.equal(
    await desk.take(twin, "07-14/07-15", { unit: "202" }),
    "unit_taken 07-14",
  );
  await link.close("07-10/07-16");
  assert.deepEqual(await desk.places(), ["07-10/07-16 Twin 202"]);
});

test("a booking that replaces a moved one is where that was", async (t) => {
  const { desk, a, b } = await openPension(t);
  await desk.report("naver", on("07-10/07-12", { externalId: "1" }));
  await desk.move(await desk.arriving("07-10"), b);
  await desk.take(a, "07-10/07-12");
  await desk.report(
    "naver",
    on("07-10/07-12", { externalId: "2", replacesExternalId: "1" }),
  );
  assert.deepEqual(await desk.places(), [
    "07-10/07-12 Ocean A",
    "07-10/07-12 Ocean B",
  ]);
});

test("a question about a moved guest holds no night that they have left", async (t) => {
  const { desk, a, b } = await openPension(t);
  const link = await desk.link("airbnb", a);
  await link.list([on("07-01/07-06", CODE)]);
  await desk.move(
    await desk.editArriving("07-01", { status: "checked_in" }),
    b,
    { from: "07-02" },
  );
  await link.list([on("07-01/07-04", CODE)]);
  assert.deepEqual(await desk.why(), ["held shorten_checked_in"]);
  assert.deepEqual(await desk.free(a, "07-01/07-04"), [0, 1, 1]);
});

test("a second link's copy of a moved stay is asked about", async (t) => {
  const { desk, a, b } = await openPension(t);
  await (await desk.link("airbnb", a)).list([on("07-10/07-12", CODE)]);
  await desk.move(await desk.arriving("07-10"), b);
  await (await desk.link("booking", a)).close("07-10/07-12");
  assert.deepEqual(await desk.why(), ["closed_nights other_channel"]);
});

test("the owner's list doubles no stay by naming the room it was booked in, one leg, or its beds", async (t) => {
  const { desk, a, b, loft } = await openPension(t);
  await desk.move(await desk.take(a, "07-10/07-12", { guestName: "Kim" }), b);
  await desk.move(await desk.take(a, "07-12/07-16", { guestName: "Lee" }), b, {
    from: "07-14",
  });
  await desk.take(loft, "07-10/07-12", { guestName: "Park", units: 2 });
  await desk.take(loft, "07-12/07-14", { guestName: "Choi", units: 2 });
  await (await desk.link("airbnb", a)).list([on("07-20/07-22", CODE)]);
  await desk.move(await desk.arriving("07-20"), b);
  const before = await desk.places();
  const rows = [
    ["Kim", "Ocean A", "07-10/07-12"],
    ["Lee", "Ocean A", "07-12/07-14"],
    ["Lee", "Ocean B", "07-14/07-16"],
    ["Park", "Loft", "07-10/07-12", "2"],
    ["Choi", "Loft", "07-12/07-14"],
    ["Choi", "Loft", "07-12/07-14"],
    ["Jung", "Ocean A", "07-20/07-22", "1", "Airbnb"],
  ];
  for (const time of ["first", "second"]) {
    const { body } = await desk.importList(...rows);
    assert.deepEqual(
      [body.created, body.inbox, await desk.places()],
      [0, 0, before],
      time,
    );
  }
});

test("a listed stay that was moved is joined by its channel's link", async (t) => {
  const { desk, a, b } = await openPension(t);
  await desk.importList(["Kim", "Ocean A", "07-10/07-12", "1", "Airbnb"]);
  await desk.move(await desk.arriving("07-10"), b);
  await (await desk.link("airbnb", a)).list([on("07-10/07-12", CODE)]);
  assert.deepEqual(await desk.places(), ["07-10/07-12 Ocean B"]);
});
