import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { clientOf, PASSWORD } from "../../../standIns/desk.js";
import { install } from "../../support/installation.js";

test("no token, password, link or phone is logged, and no secret is stored in the clear", async (t) => {
  const site = await install(t, { environment: { LOG_LEVEL: "info" } });
  const { server, owner, room, feed } = site;
  const anyone = clientOf(server);
  const phone = "010-5555-4821";
  const calendar = site.standIn.addCalendar("airbnb");
  calendar.misbehave("error");
  feed.bookings.misbehave("login");

  await owner.book(room, "2040-07-10", "2040-07-12", { guestPhone: phone });
  await owner.stays(`q=${phone}`);
  await anyone.send("POST", "/auth/sign-in", {
    email: owner.email,
    password: `${PASSWORD}!`,
  });
  const invite = await owner.post("/staff/invite", {
    email: "sun@example.com",
  });
  await anyone.send("GET", `/app/sign-up?token=${invite.token}`);
  const airbnb = await owner.post("/channels", { code: "airbnb" });
  const { exportUrl } = await owner.post(`/channels/${airbnb.id}/mappings`, {
    externalRoomCode: "1",
    roomId: room.id,
    feedUrl: `${calendar.url}?s=link-secret-5678`,
  });
  await owner.post(`/channels/${airbnb.id}/sync?wait=true`);
  await owner.post(site.syncUrl);
  const { url: forwardUrl } = await owner.get("/forwarding");
  const paths = [exportUrl, forwardUrl].map((url) => new URL(url).pathname);
  await anyone.get(paths[0]);
  await anyone.post(paths[1], { text: `Call ${phone}` });
  await anyone.send("DELETE", paths[1]);
  await anyone.send("GET", `${paths[1]}%zz`);
  await server.stop();

  const linkTokens = paths.map((it) => path.basename(it, ".ics"));
  const secrets = [
    owner.token,
    invite.token,
    PASSWORD,
    "feed-token-1234",
    "link-secret-5678",
    ...linkTokens,
  ];
  const stored = fs.readFileSync(path.join(site.dataDir, "guesthouse.db"));
  assert.match(server.output(), /"route":"\/reservations"/);
  assert.ok(stored.includes(phone) && !server.output().includes(phone));
  for (const secret of secrets) {
    assert.ok(!server.output().includes(secret), `logged: ${secret}`);
    assert.ok(!stored.includes(secret), `stored: ${secret}`);
  }
});
