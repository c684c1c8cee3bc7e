import assert from "node:assert/strict";
import { test } from "node:test";
import { addOwner, freezeClock, openDesk } from "../../standIns/desk.js";
import { copyRelease, openCopy } from "../support/releases.js";

const statesOf = async (owner) =>
  (await owner.get("/checklist")).items.map(
    ({ step, state }) => `${step} ${state}`,
  );

const closedAt = async (owner) =>
  (await owner.get("/auth/me")).property.checklistClosedAt;

test("the checklist follows what the owner has done or skipped, and then closes for good", async (t) => {
  const desk = await openDesk(t);
  const neighbour = await addOwner(desk.app);
  const room = await desk.addRoom();
  await desk.patch("/checklist", { step: "channel", state: "skipped" });
  await desk.patch("/checklist", { step: "mailbox", state: "skipped" });
  await desk.post("/channels", { code: "airbnb" });
  assert.deepEqual(await statesOf(desk), [
    "rooms done",
    "channel done",
    "mailbox skipped",
    "alert todo",
  ]);
  assert.equal(await closedAt(desk), null);

  await desk.patch("/checklist", { step: "alert", state: "done" });
  assert.deepEqual(await statesOf(desk), []);
  assert.ok(await closedAt(desk));
  await desk.delete(`/rooms/${room.id}`);
  assert.deepEqual(await statesOf(desk), []);
  assert.deepEqual(await statesOf(neighbour), [
    "rooms todo",
    "channel todo",
    "mailbox todo",
    "alert todo",
  ]);
});

test("an unfinished checklist closes after 30 days", async (t) => {
  const clock = freezeClock(t, "2037-07-01T00:00:00Z");
  const desk = await openDesk(t);
  clock.set("2037-07-30T00:00:00Z");
  assert.equal((await statesOf(desk)).length, 4);
  clock.set("2037-07-31T00:00:00Z");
  assert.deepEqual(await statesOf(desk), []);
  assert.equal(await closedAt(desk), "2037-07-31T00:00:00.000Z");
});

test("a property from an earlier release has none", async (t) => {
  const { app } = await openCopy(t, copyRelease(t, "format-5"));
  const [property] = await app.db
    .selectFrom("properties")
    .selectAll()
    .execute();
  assert.ok(property.checklistClosedAt);
});
