import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../rules/dates.js";
import { issueSetupToken } from "../../server/accounts/signUp.js";
import { up as addPasswordTables } from "../../server/db/migrations/022-passwords.js";
import {
  addOwner,
  clientOf,
  freezeClock,
  openDesk,
  PASSWORD,
  startServer,
} from "../../standIns/desk.js";
import { startMailRelay } from "../support/mailRelay.js";

const signUp = (app, email, token) =>
  clientOf(app).send("POST", "/auth/sign-up", {
    email,
    password: PASSWORD,
    token,
  });

const signIn = (app, email, password, headers) =>
  clientOf(app).send("POST", "/auth/sign-in", { email, password }, headers);

const statusOf = async (client) =>
  (await client.send("GET", "/auth/me")).status;

test("the first owner needs the printed link, which works once", async (t) => {
  const app = await startServer(t, { environment: { ALLOW_SIGN_UP: "" } });
  const token = await issueSetupToken(app);
  assert.equal((await signUp(app, "a@example.com")).status, 403);
  assert.equal((await signUp(app, "a@example.com", "guess")).status, 403);

  const first = await signUp(app, "a@example.com", token);
  assert.deepEqual(
    [first.status, first.body.role, first.body.property],
    [201, "owner", null],
  );
  assert.equal((await signUp(app, "b@example.com", token)).status, 403);
  assert.equal(await issueSetupToken(app), null);
});

test("sign-up never changes an account that exists", async (t) => {
  const { app } = await openDesk(t);
  const again = await clientOf(app).send("POST", "/auth/sign-up", {
    email: " Owner@Example.com ",
    password: "another password",
  });
  assert.equal(again.body.code, "email_taken");
  const session = await signIn(app, "OWNER@example.com", PASSWORD);
  assert.equal(session.body.property.timeZone, "Asia/Seoul");
});

test("signing out ends one session, and a new password ends the others", async (t) => {
  const desk = await openDesk(t);
  const another = async () =>
    clientOf(
      desk.app,
      (await signIn(desk.app, desk.email, PASSWORD)).body.token,
    );
  const [phone, tablet] = [await another(), await another()];
  await phone.post("/auth/sign-out");
  assert.deepEqual([await statusOf(phone), await statusOf(tablet)], [401, 200]);

  const change = (current) =>
    desk.send("POST", "/auth/password", { current, next: "a new password" });
  assert.equal((await change("wrong")).body.code, "wrong_password");
  assert.equal((await change(PASSWORD)).status, 204);
  assert.deepEqual([await statusOf(desk), await statusOf(tablet)], [200, 401]);
  assert.equal((await signIn(desk.app, desk.email, PASSWORD)).status, 401);
});

test("a session lasts while it is used, and ends after 90 idle days", async (t) => {
  const clock = freezeClock(t, "2027-01-01T00:00:00Z");
  const desk = await openDesk(t);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    clock.advance(days * DAY_MS);
    assert.equal(await statusOf(desk), status);
  }
});

test("failed sign-ins are throttled for each caller behind a proxy", async (t) => {
  const clock = freezeClock(t, "2027-01-01T00:00:00Z");
  const desk = await openDesk(t);
  const from = (address, password) =>
    signIn(desk.app, desk.email, password, { "x-forwarded-for": address });
  const burst = await Promise.all(
    Array.from({ length: 12 }, (_, i) =>
      from(`forged-${i}, 203.0.113.1`, "wrong"),
    ),
  );
  assert.equal(burst.filter(({ status }) => status === 401).length, 10);
  assert.equal((await from("203.0.113.1", PASSWORD)).status, 429);
  assert.equal((await from("203.0.113.2", PASSWORD)).status, 200);
  assert.equal(await statusOf(desk), 200);
  clock.advance(16 * MINUTE_MS);
  assert.equal((await from("203.0.113.1", PASSWORD)).status, 200);
});

test("an invitation is mailed, is for one address, and lasts 7 days", async (t) => {
  const clock = freezeClock(t, "2027-01-01T00:00:00Z");
  const relay = await startMailRelay(t);
  const environment = {
    SMTP_URL: relay.url,
    PUBLIC_URL: "https://desk.example/",
  };
  const desk = await openDesk(t, { environment });
  const invite = () => desk.post("/staff/invite", { email: "sun@example.com" });

  const late = await invite();
  await desk.app.jobs.run("mail");
  assert.ok(late.link.startsWith("https://desk.example/app/sign-up?"));
  assert.ok(relay.received[0].text.includes(late.link));
  clock.advance(7 * DAY_MS + 1);
  assert.equal(
    (await signUp(desk.app, "sun@example.com", late.token)).status,
    403,
  );

  const { token } = await invite();
  assert.equal((await signUp(desk.app, "moon@example.com", token)).status, 403);
  const { body } = await signUp(desk.app, "sun@example.com", token);
  assert.deepEqual([body.role, body.property.id], ["staff", desk.property.id]);
  assert.equal((await desk.get("/staff")).items.length, 2);
});

test("roles change at once, removal ends access, and one owner always remains", async (t) => {
  const desk = await openDesk(t);
  const staff = await desk.addStaff();
  const [owner, member] = (await desk.get("/staff")).items;
  for (const [method, body] of [["DELETE"], ["PATCH", { role: "staff" }]]) {
    const refused = await desk.send(method, `/staff/${owner.id}`, body);
    assert.equal(refused.body.code, "last_owner");
  }
  assert.equal(
    (await staff.send("GET", "/staff")).body.message,
    "Owner access required",
  );
  await desk.patch(`/staff/${member.id}`, { role: "owner" });
  await staff.get("/staff");

  await desk.delete(`/staff/${member.id}`);
  assert.equal(await statusOf(staff), 401);
  assert.equal((await signIn(desk.app, staff.email, PASSWORD)).status, 401);
});

test("a removed member gets their id back only from the same property, at the same address", async (t) => {
  const desk = await openDesk(t);
  const neighbour = await addOwner(desk.app);
  async function idDuringStay(owner, email) {
    const { userId } = (await owner.addStaff(email)).session;
    await owner.delete(`/staff/${(await owner.get("/staff")).items[1].id}`);
    return userId;
  }
  const first = await desk.addStaff("sun@example.com");
  await desk.delete(`/staff/${(await desk.get("/staff")).items[1].id}`);
  const { userId } = first.session;

  assert.notEqual(await idDuringStay(desk, "moon@example.com"), userId);
  assert.notEqual(await idDuringStay(neighbour, "sun@example.com"), userId);
  assert.equal(await idDuringStay(desk, "sun@example.com"), userId);
  assert.equal((await desk.addStaff("sun@example.com")).session.userId, userId);
  assert.equal(await statusOf(first), 401);
});

test("a member who was removed before the upgrade is known from the history", async (t) => {
  const desk = await openDesk(t);
  const { db } = desk.app;
  const staff = await desk.addStaff();
  const room = await desk.addRoom();
  await staff.post(
    "/reservations",
    desk.bookingFor(room, "2037-07-10", "2037-07-11"),
  );
  await desk.delete(`/staff/${(await desk.get("/staff")).items[1].id}`);

  await db.schema.dropTable("formerMembers").execute();
  await db.schema.dropTable("passwordLinks").execute();
  await db.schema.alterTable("outgoingMail").dropColumn("expiresAt").execute();
  await addPasswordTables(db);
  assert.equal((await desk.addStaff()).session.userId, staff.session.userId);
});
