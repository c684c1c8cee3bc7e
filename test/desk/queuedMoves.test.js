import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { legsOf } from "../../rules/availability.js";
import { notSavedEntries } from "../../src/lib/offline/notSaved.js";
import {
  createWrite,
  editWrite,
  moveWrite,
  undoWrite,
  withWrites,
} from "../../src/lib/offline/overlay.js";
import { planSteps } from "../../src/lib/offline/redo.js";
import { freezeClock, openDesk } from "../../standIns/desk.js";
import { diskOf, IDLE, LATER, openApp } from "./queuedApp.js";

async function setUp(t) {
  freezeClock(t, "2031-07-03T10:00:00+09:00");
  const owner = await openDesk(t);
  const dorm = await owner.addRoom({
    name: "Dorm",
    basePrice: 30000,
    units: 3,
    unitNames: ["A", "B", "C"],
  });
  const twin = await owner.addRoom({
    name: "Twin",
    units: 2,
    unitNames: ["201", "202"],
  });
  return { owner, dorm, twin };
}

const inBrief = (stay) => [
  stay.status,
  ...legsOf(stay).map(
    (leg) =>
      `${leg.from.slice(8)}-${leg.to.slice(8)} ${leg.roomName} x${leg.units} ${leg.unitNames}`,
  ),
];

test("a queue stored in format 2 shows and applies once, though every reply is lost first", async (t) => {
  const { owner, dorm, twin } = await setUp(t);
  const disk = diskOf("queueFormat2.json", {
    DORM_ID: dorm.id,
    TWIN_ID: twin.id,
  });
  const later = disk.get("writes:home:later");
  const app = openApp(owner, disk);
  const expected = ["checked_out", "01-02 Dorm x2 A,B", "02-03 Twin x1 202"];
  await app.reload();
  while (app.getState().waiting.length > 0) {
    // Also over a record that has the first waiting write in it already.
    const shown = withWrites(await owner.stays(), app.getState().waiting);
    assert.deepEqual(shown.map(inBrief), [expected]);
    app.faults.push(undefined, "replyLost");
    await app.flush();
  }

  const [stay] = await owner.stays();
  assert.deepEqual(
    [inBrief(stay), stay.amount, stay.version],
    [expected, 240000, 6],
  );
  assert.deepEqual(app.getState(), IDLE);
  assert.equal(disk.get("writes:home:later"), later);
});

test("a waiting stay carries its units, and the name that a person chose", async (t) => {
  const { owner, dorm, twin } = await setUp(t);
  const shown = (write) => withWrites([], [{ ...write, id: "w" }])[0];
  const units = ({ units, unit, unitNames }) => [units, unit, unitNames];
  const booking = (more) =>
    owner.bookingFor(dorm, "2031-07-10", "2031-07-12", more);
  assert.deepEqual(units(shown(createWrite(booking()))), [1, null, []]);
  assert.deepEqual(units(shown(createWrite(booking({ unit: "B" })))), [
    1,
    "B",
    ["B"],
  ]);

  const stay = await owner.post("/reservations", booking({ units: 3 }));
  assert.deepEqual(units(shown(editWrite(stay, { memo: "Cot" }))), [
    3,
    "A",
    ["A", "B", "C"],
  ]);
  assert.deepEqual(units(shown(editWrite(stay, { units: 2 }))), [
    2,
    "A",
    ["A", "B"],
  ]);
  assert.deepEqual(
    units(shown(editWrite(stay, { roomId: twin.id, units: 1 }))),
    [1, null, []],
  );
});

test("any run of waiting moves shows what the server then saves", async (t) => {
  const { owner, dorm, twin } = await setUp(t);
  const move = fc.record({
    place: fc.constantFrom([dorm, ["A"]], [dorm, ["B", "C"]], [twin, ["202"]]),
    from: fc.constantFrom(undefined, "2031-07-11", "2031-07-12", "2031-07-13"),
  });
  const property = fc.asyncProperty(
    fc.array(move, { minLength: 1, maxLength: 5 }),
    async (moves) => {
      const stay = await owner.book(dorm, "2031-07-10", "2031-07-14", {
        unit: "A",
      });
      const app = openApp(owner);
      const seen = () => app.shown(stay.id, [stay]);
      for (const {
        place: [room, unitNames],
        from,
      } of moves) {
        const fields = {
          roomId: room.id,
          units: unitNames.length,
          unitNames,
          from,
        };
        await app.submit(
          moveWrite(seen(), fields, { roomName: room.name }),
          LATER,
        );
      }
      const shown = inBrief(seen());
      await app.flush();
      const saved = await owner.get(`/reservations/${stay.id}`);
      assert.deepEqual([inBrief(saved), app.getState()], [shown, IDLE]);
      await owner.edit(saved, { status: "cancelled" });
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 40 });
});

/** The "Not saved" entry of `writes`, each made on the one before, after a change elsewhere. */
async function refusedEntry(owner, stay, writes) {
  const app = openApp(owner);
  for (const write of writes)
    await app.submit(write(app.shown(stay.id, [stay])), LATER);
  await owner.edit(stay, { memo: "Changed elsewhere" });
  await app.flush();
  return notSavedEntries(app.getState().refused)[0];
}

const planAt = (entry, status) =>
  planSteps(entry, { ...entry.seen, status }, "2031-07-03");

test("a refused status move that was undone is not made again, nor its release", async (t) => {
  const { owner, dorm, twin } = await setUp(t);
  const stay = await owner.book(dorm, "2031-07-01", "2031-07-05");
  const entry = await refusedEntry(owner, stay, [
    (seen) => editWrite(seen, { status: "no_show", release: true }),
    (seen) => moveWrite(seen, { roomId: twin.id, despiteDoubt: true }),
    undoWrite,
    (seen) => editWrite(seen, { status: "checked_in" }),
  ]);
  const { fields, steps } = entry;
  assert.deepEqual(fields, {});
  assert.deepEqual(
    steps.map((step) => step.fields),
    [{ roomId: twin.id }, { status: "checked_in" }],
  );
  assert.deepEqual(planAt(entry, "checked_in"), {
    left: [steps[0]],
    barred: [],
  });
});

test("a refused undo is sent again only for the status that it was meant for", async (t) => {
  const { owner, dorm } = await setUp(t);
  const booked = await owner.book(dorm, "2031-07-01", "2031-07-05");
  const stay = await owner.edit(booked, { status: "checked_in" });
  const entry = await refusedEntry(owner, stay, [undoWrite]);
  const [step] = entry.steps;
  assert.deepEqual(planAt(entry, "checked_in"), { left: [step], barred: [] });
  assert.deepEqual(planAt(entry, "confirmed"), { left: [], barred: [] });
  assert.deepEqual(planAt(entry, "checked_out"), {
    left: [],
    barred: [{ step, problem: { code: "status_move" }, status: "checked_out" }],
  });
});
