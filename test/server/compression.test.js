import assert from "node:assert/strict";
import { test } from "node:test";
import { brotliDecompressSync, gunzipSync, gzipSync } from "node:zlib";
import { openDesk } from "../../standIns/desk.js";

const ask = (desk, request, headers) =>
  desk.app.inject({
    ...request,
    headers: { authorization: `Bearer ${desk.token}`, ...headers },
  });

test("a large answer is compressed for a client that asks, and a small one is not", async (t) => {
  const desk = await openDesk(t);
  const room = await desk.addRoom({ units: 5 });
  for (let n = 0; n < 5; n++) await desk.book(room, "2037-07-10", "2037-07-12");
  const list = { url: "/reservations" };
  const plain = await ask(desk, list);
  assert.equal(plain.headers["content-encoding"], undefined);

  const unpackers = { gzip: gunzipSync, br: brotliDecompressSync };
  for (const [encoding, unpack] of Object.entries(unpackers)) {
    const packed = await ask(desk, list, { "accept-encoding": encoding });
    assert.equal(packed.headers["content-encoding"], encoding);
    assert.deepEqual(unpack(packed.rawPayload), plain.rawPayload);
  }
  const gzip = { "accept-encoding": "gzip" };
  const small = await ask(desk, { url: "/health" }, gzip);
  assert.equal(small.headers["content-encoding"], undefined);
});

test("the event stream is never compressed", async (t) => {
  const desk = await openDesk(t);
  const origin = await desk.app.listen({ port: 0, host: "127.0.0.1" });
  const { headers, body } = await fetch(`${origin}/events`, {
    headers: {
      authorization: `Bearer ${desk.token}`,
      "accept-encoding": "br, gzip",
    },
  });
  assert.equal(headers.get("content-encoding"), null);
  await body.cancel();
});

test("a compressed request is not unpacked", async (t) => {
  const desk = await openDesk(t);
  const payload = gzipSync(JSON.stringify({ name: "Renamed" }));
  const { statusCode } = await ask(
    desk,
    { method: "PATCH", url: "/properties/current", payload },
    { "content-type": "application/json", "content-encoding": "gzip" },
  );
  assert.equal(statusCode, 400);
});
