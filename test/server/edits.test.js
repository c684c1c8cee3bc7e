// Two people edit one record, and a save whose reply was lost is sent again.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { openChannelDesk } from "../../standIns/channelDesk.js";
import { addOwner, openDesk } from "../../standIns/desk.js";
import { startStandInChannel } from "../../standIns/standInChannel.js";

const RECORDS = {
  "/rooms": { name: "Twin", basePrice: 100000 },
  "/discounts": {
    name: "Sale",
    kind: "permanent",
    valueType: "percent",
    value: 10,
  },
};

for (const [path, details] of Object.entries(RECORDS)) {
  test(`${path}: an edit of an old version is refused with the record, and one without a version is saved`, async (t) => {
    const desk = await openDesk(t);
    const { id, version } = await desk.post(path, details);
    const url = `${path}/${id}`;
    const first = await desk.patch(url, { version, name: "First" });
    const { status, body } = await desk.send("PATCH", url, {
      version,
      name: "Second",
    });
    assert.deepEqual(
      [status, body.message, body.current],
      [409, "Changed elsewhere", first],
    );
    assert.deepEqual((await desk.get(path)).items, [first]);

    assert.equal((await desk.patch(url, { name: "First" })).version, 2);
    assert.deepEqual(await desk.patch(url, { name: "Third" }), {
      ...first,
      name: "Third",
      version: 3,
    });
  });

  test(`${path}: the same id again answers with the first record, and another property's is not found`, async (t) => {
    const desk = await openDesk(t);
    const body = { ...details, id: randomUUID() };
    const both = await Promise.all(
      [1, 2].map(() => desk.send("POST", path, body)),
    );
    assert.deepEqual(both.map(({ status }) => status).sort(), [200, 201]);
    const late = await desk.post(path, { ...body, name: "Altered" });
    assert.deepEqual(late, both[0].body);
    assert.deepEqual((await desk.get(path)).items, [late]);
    const stranger = await addOwner(desk.app);
    assert.equal((await stranger.send("POST", path, body)).status, 404);
  });
}

test("a whole house that loses a room has a new version", async (t) => {
  const desk = await openDesk(t);
  const [a, b] = [await desk.addRoom(), await desk.addRoom({ name: "B" })];
  const { id, version } = await desk.addRoom({
    name: "House",
    includes: [a.id, b.id],
  });
  await desk.delete(`/rooms/${b.id}`);
  const { body } = await desk.send("PATCH", `/rooms/${id}`, {
    version,
    includes: [b.id],
  });
  assert.deepEqual(body.current.includes, [a.id]);
});

test("a closure is made once, and is replaced whole or not at all", async (t) => {
  const desk = await openDesk(t);
  const room = await desk.addRoom({ units: 2 });
  await desk.book(room, "2037-07-13", "2037-07-14");
  const nights = { roomId: room.id, from: "2037-07-10", to: "2037-07-12" };
  const body = { ...nights, id: randomUUID(), units: 1 };
  const first = await desk.post("/closures", body);
  assert.deepEqual(await desk.post("/closures", body), first);

  const url = `/closures/${first.id}`;
  const refused = await desk.send("PUT", url, { ...nights, to: "2037-07-14" });
  assert.equal(refused.body.message, "Room full on 2037-07-13");
  assert.deepEqual((await desk.get("/closures")).items, [first]);
  await desk.put(url, { ...nights, to: "2037-07-13" });
  assert.deepEqual((await desk.get("/closures")).items, [
    { ...first, to: "2037-07-13", units: 2 },
  ]);
});

test("a channel of the owner's own naming, and a mapping with its link, are made once", async (t) => {
  const desk = await openChannelDesk(t);
  const room = await desk.addRoom({ name: "Twin" });
  const { url: feedUrl } = (await startStandInChannel(t)).addCalendar(
    "airbnb",
    [],
  );
  const mapping = { externalRoomCode: "T", roomId: room.id, feedUrl };
  const body = {
    id: randomUUID(),
    code: "other",
    displayName: "Agency",
    mappings: [mapping],
  };
  const others = async () =>
    (await desk.get("/channels")).items
      .filter((it) => it.code === "other")
      .map((it) => it.displayName);

  const { id } = await desk.post("/channels", body);
  await desk.post("/channels", { ...body, displayName: "Tour agency" });
  await desk.post(`/channels/${id}/mappings`, mapping);
  assert.deepEqual(await others(), ["Tour agency"]);
  assert.equal((await desk.get(`/channels/${id}/mappings`)).items.length, 1);

  await desk.delete(`/channels/${id}`);
  const again = { id: randomUUID(), code: "other", displayName: "Tour agency" };
  await desk.post("/channels", again);
  assert.equal(
    (await desk.send("POST", "/channels", again)).body.code,
    "channel_connected",
  );
  assert.deepEqual(await others(), ["Tour agency"]);
});

test("a question that is sent again is kept once", async (t) => {
  const desk = await openDesk(t);
  const question = { id: randomUUID(), prompt: "Summarize this week" };
  const first = await desk.post("/assistant", question);
  assert.deepEqual(await desk.post("/assistant", question), first);
  assert.deepEqual((await desk.get("/assistant")).items, [first]);
});
