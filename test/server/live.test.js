import assert from "node:assert/strict";
import { test } from "node:test";
import { addOwner, openDesk } from "../../standIns/desk.js";

async function listen(origin, { token }) {
  const response = await fetch(`${origin}/events`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  await reader.read();
  return reader;
}

test("a change reaches its own property's streams, as ids only, until the member is removed", async (t) => {
  const desk = await openDesk(t);
  const neighbour = await addOwner(desk.app);
  const staff = await desk.addStaff();
  const room = await desk.addRoom();
  const origin = await desk.app.listen({ port: 0, host: "127.0.0.1" });
  const stream = await listen(origin, staff);

  await neighbour.addRoom();
  const stay = await desk.book(room, "2037-07-10", "2037-07-12");
  const { value } = await stream.read();
  assert.deepEqual(JSON.parse(/^data: (.*)$/m.exec(value)[1]), {
    topics: ["reservations"],
    reservationIds: [stay.id],
  });

  await desk.delete(`/staff/${(await desk.get("/staff")).items[1].id}`);
  while (!(await stream.read()).done);
});
