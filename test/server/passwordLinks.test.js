import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "../../rules/dates.js";
import { resetPassword } from "../../server/accounts/passwords.js";
import {
  addOwner,
  clientOf,
  freezeClock,
  openDesk,
  PASSWORD,
} from "../../standIns/desk.js";
import { startMailRelay } from "../support/mailRelay.js";

const NEW_PASSWORD = "a brand new password";

const linkIn = ({ text }) => new URL(/^https?:\S+$/m.exec(text)[0]);
const tokenIn = (mail) => linkIn(mail).searchParams.get("token");

async function openMailingDesk(t, environment) {
  const relay = await startMailRelay(t);
  const desk = await openDesk(t, {
    environment: {
      SMTP_URL: relay.url,
      PUBLIC_URL: "https://desk.example",
      ...environment,
    },
  });
  const anyone = clientOf(desk.app);
  const forgot = (email, headers) =>
    anyone.send("POST", "/auth/forgot-password", { email }, headers);
  async function sendMail() {
    await desk.app.jobs.run("passwordLinks");
    await desk.app.jobs.run("mail");
    return relay.received.splice(0);
  }
  const memberOf = async ({ email }) =>
    (await desk.get("/staff")).items.find((it) => it.email === email);
  return {
    ...desk,
    relay,
    forgot,
    sendMail,
    memberOf,
    async mailedToken({ email }) {
      await forgot(email);
      return tokenIn((await sendMail()).at(-1));
    },
    linkFor: async (person, owner = desk) =>
      owner.send("POST", `/staff/${(await memberOf(person)).id}/password-link`),
    reset: (token, password = NEW_PASSWORD) =>
      anyone.send("POST", "/auth/reset-password", { token, password }),
    signIn: async ({ email }, password) =>
      (await anyone.send("POST", "/auth/sign-in", { email, password })).status,
  };
}

test("a mailed link sets the password once, and ends the account's sessions, streams and other links", async (t) => {
  const desk = await openMailingDesk(t);
  const staff = await desk.addStaff();
  await desk.sendMail();
  const origin = await desk.app.listen({ port: 0, host: "127.0.0.1" });
  const stream = await fetch(`${origin}/events`, {
    headers: { authorization: `Bearer ${desk.token}` },
  });

  await desk.forgot(" Owner@Example.com", {
    host: "other.example",
    "x-forwarded-host": "other.example",
  });
  const [mail] = await desk.sendMail();
  assert.equal(mail.to.text, "owner@example.com");
  assert.ok(
    linkIn(mail).href.startsWith("https://desk.example/app/new-password?"),
  );
  const other = await desk.mailedToken(desk);
  assert.equal(await desk.signIn(desk, PASSWORD), 200);
  assert.equal((await desk.reset(tokenIn(mail), "short")).status, 400);

  const twice = await Promise.all([
    desk.reset(tokenIn(mail)),
    desk.reset(tokenIn(mail)),
  ]);
  assert.deepEqual(twice.map(({ status }) => status).sort(), [200, 403]);
  const { body } = twice.find(({ status }) => status === 200);
  assert.equal(
    (await clientOf(desk.app, body.token).get("/auth/me")).email,
    desk.email,
  );
  assert.match(await stream.text(), /^event: ready/);
  assert.equal((await desk.send("GET", "/auth/me")).status, 401);
  assert.equal((await staff.send("GET", "/auth/me")).status, 200);
  assert.equal((await desk.reset(other)).body.code, "link_expired");
  assert.equal(await desk.signIn(desk, PASSWORD), 401);
  assert.equal(await desk.signIn(desk, NEW_PASSWORD), 200);
});

test("asking gives every address the same answer, before any is looked up", async (t) => {
  const desk = await openMailingDesk(t);
  const written = () =>
    desk.app.sqlite.prepare("select total_changes()").pluck().get();
  const before = written();
  for (const email of [desk.email, "nobody@example.com"]) {
    const { status, body } = await desk.forgot(email);
    assert.deepEqual([status, body], [200, { canMail: true }]);
  }
  assert.equal(written(), before);
  assert.deepEqual(
    (await desk.sendMail()).map(({ to }) => to.text),
    [desk.email],
  );
});

for (const missing of ["SMTP_URL", "PUBLIC_URL"]) {
  test(`without ${missing} no link is mailed, and the answer says so`, async (t) => {
    const desk = await openMailingDesk(t, { [missing]: "" });
    for (const email of [desk.email, "nobody@example.com"]) {
      assert.deepEqual((await desk.forgot(email)).body, { canMail: false });
    }
    assert.deepEqual(await desk.sendMail(), []);
  });
}

test("an account gets two mails an hour whoever asks, and a link lasts that hour", async (t) => {
  const clock = freezeClock(t, "2027-01-01T00:00:00Z");
  const desk = await openMailingDesk(t);
  const mails = [];
  const statuses = [];
  for (let n = 0; n < 11; n++) {
    statuses.push((await desk.forgot(desk.email)).status);
    await desk.forgot(desk.email, { "x-forwarded-for": `203.0.113.${n}` });
    mails.push(...(await desk.sendMail()));
  }
  assert.deepEqual(statuses, [...Array(10).fill(200), 429]);
  assert.equal(mails.length, 2);

  clock.advance(HOUR_MS);
  assert.equal((await desk.reset(tokenIn(mails[0]))).status, 403);
  const token = await desk.mailedToken(desk);
  clock.advance(59 * MINUTE_MS);
  assert.equal((await desk.reset(token)).status, 200);
});

test("a token is not readable in the database, and its mail is not sent once it has expired", async (t) => {
  const clock = freezeClock(t, "2027-01-01T00:00:00Z");
  const desk = await openMailingDesk(t);
  await desk.forgot(desk.email);
  await desk.app.jobs.run("passwordLinks");
  const stored = desk.app.sqlite.serialize();
  const [mail] = await desk.sendMail();
  assert.ok(stored.includes(mail.subject));
  assert.ok(!stored.includes(tokenIn(mail)));

  desk.relay.refusing = true;
  await desk.forgot(desk.email);
  await desk.sendMail();
  desk.relay.refusing = false;
  clock.advance(HOUR_MS);
  assert.deepEqual(await desk.sendMail(), []);
});

test("an owner makes a link for their own staff only, with no mail set up", async (t) => {
  const desk = await openMailingDesk(t, { SMTP_URL: "" });
  const staff = await desk.addStaff();
  const partner = await desk.addStaff("partner@example.com");
  await desk.patch(`/staff/${(await desk.memberOf(partner)).id}`, {
    role: "owner",
  });
  const invited = await desk.post("/staff/invite", {
    email: "new@example.com",
  });
  for (const person of [desk, partner, invited]) {
    assert.equal((await desk.linkFor(person)).body.code, "not_active_staff");
  }
  assert.equal((await desk.linkFor(staff, staff)).status, 403);
  assert.equal(
    (await desk.linkFor(staff, await addOwner(desk.app))).status,
    404,
  );

  const replaced = (await desk.linkFor(staff)).body;
  const { status, body } = await desk.linkFor(staff);
  assert.equal(status, 201);
  assert.equal(new URL(body.link).searchParams.get("token"), body.token);
  assert.equal((await desk.reset(replaced.token)).status, 403);
  assert.equal((await desk.reset(body.token)).body.email, staff.email);
  assert.equal((await staff.send("GET", "/auth/me")).status, 401);
});

const changeOwnPassword = (person) =>
  person.post("/auth/password", {
    current: PASSWORD,
    next: "another password",
  });

for (const [event, happen] of Object.entries({
  "the member changes the password": ({ staff }) => changeOwnPassword(staff),
  "the server's command resets it": ({ desk, staff }) =>
    resetPassword(desk.app, staff.email),
  "the member is removed and invited again": async ({
    desk,
    staff,
    pathOf,
  }) => {
    await desk.delete(await pathOf(staff));
    await desk.addStaff(staff.email);
  },
  "the member becomes an owner": async ({ desk, staff, pathOf }) =>
    desk.patch(await pathOf(staff), { role: "owner" }),
  "its maker becomes staff": async ({ desk, maker, pathOf }) =>
    desk.patch(await pathOf(maker), { role: "staff" }),
  "its maker is removed": async ({ desk, maker, pathOf }) =>
    desk.delete(await pathOf(maker)),
  "its maker changes their own password": ({ maker }) =>
    changeOwnPassword(maker),
})) {
  test(`a link is void once ${event}`, async (t) => {
    const desk = await openMailingDesk(t);
    const pathOf = async (person) =>
      `/staff/${(await desk.memberOf(person)).id}`;
    const staff = await desk.addStaff();
    const maker = await desk.addStaff("partner@example.com");
    await desk.patch(await pathOf(maker), { role: "owner" });
    const { token } = (await desk.linkFor(staff, maker)).body;
    await happen({ desk, staff, maker, pathOf });
    assert.equal((await desk.reset(token)).body.code, "link_expired");
  });
}
