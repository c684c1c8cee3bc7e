import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { HOUR_MS } from "../../../rules/dates.js";
import { restore } from "../../../server/backups/restore.js";
import { pushesInHand } from "../../../server/channels/outbound/push.js";
import { syncsInHand } from "../../../server/channels/sources/index.js";
import { on } from "../../../standIns/channelDesk.js";
import { openClosingDesk } from "../../support/closingDesk.js";
import {
  addOwner,
  clientOf,
  PASSWORD,
  startServer,
} from "../../../standIns/desk.js";
import { imapTest, naverMail, openMailDesk } from "../../support/mailDesk.js";
import { backUpDesk, restoreDesk } from "../../support/restoring.js";

const openDesk = (t) => openClosingDesk(t, { onDisk: true });
const pathOf = (url) => new URL(url).pathname;
const damage = ({ databaseFile }) =>
  fs.writeFileSync(databaseFile, "no database");

const statusOf = async (app, ...request) =>
  (await clientOf(app).send(...request)).status;
const signInStatus = (app, email, password = PASSWORD) =>
  statusOf(app, "POST", "/auth/sign-in", { email, password });
const restoredItem = async (desk) =>
  (await desk.get("/inbox?kind=restored")).items[0];

const lostArrivals = async (desk) =>
  (await restoredItem(desk)).details.lostStays.map((it) => it.checkIn);

async function removeMember(desk, email) {
  const { items } = await desk.get("/staff");
  await desk.delete(`/staff/${items.find((it) => it.email === email).id}`);
}

test("a restore ends every session, and keeps removals, roles, new members and new passwords", async (t) => {
  const desk = await openDesk(t);
  const left = await desk.addStaff("left@example.com");
  const stays = await desk.addStaff("stays@example.com");
  await desk.addStaff("back@example.com");
  const invite = await desk.post("/staff/invite", { email: "no@example.com" });
  const backup = await backUpDesk(desk);

  for (const name of ["left", "back", "no"])
    await removeMember(desk, `${name}@example.com`);
  await desk.addStaff("back@example.com");
  await desk.addStaff("new@example.com");
  const { id } = (await desk.get("/staff")).items[1];
  await desk.patch(`/staff/${id}`, { role: "owner" });
  const password = "a newer password";
  await desk.post("/auth/password", { current: PASSWORD, next: password });
  const members = await desk.get("/staff");
  const app = await restoreDesk(t, desk, backup, { password });

  for (const { token } of [desk, left, stays])
    assert.equal(
      (await clientOf(app, token).send("GET", "/rooms")).status,
      401,
    );
  assert.deepEqual(await desk.get("/staff"), members);
  const signIns = [];
  for (const name of ["owner", "left", "stays", "back", "new"])
    signIns.push(await signInStatus(app, `${name}@example.com`));
  assert.deepEqual(signIns, [401, 401, 200, 200, 200]);
  const signUp = { email: invite.email, password, token: invite.token };
  assert.equal(await statusOf(app, "POST", "/auth/sign-up", signUp), 403);
});

test("a restore voids password links, and a member who was removed since still gets their id back", async (t) => {
  const desk = await openDesk(t);
  await desk.addStaff("stays@example.com");
  const left = await desk.addStaff("left@example.com");
  const { id } = (await desk.get("/staff")).items[1];
  const { token } = await desk.post(`/staff/${id}/password-link`);
  const backup = await backUpDesk(desk);
  await removeMember(desk, left.email);
  const app = await restoreDesk(t, desk, backup);

  const reset = { token, password: PASSWORD };
  assert.equal(await statusOf(app, "POST", "/auth/reset-password", reset), 403);
  const invite = await desk.post("/staff/invite", { email: left.email });
  const { userId } = await clientOf(app).post("/auth/sign-up", {
    email: left.email,
    password: PASSWORD,
    token: invite.token,
  });
  assert.equal(userId, left.session.userId);
});

test("renewed addresses work after a restore, and the old or removed ones do not", async (t) => {
  const desk = await openDesk(t);
  const [renewed, removed, remade] = [
    await desk.link("airbnb"),
    await desk.link("agoda"),
    await desk.link("booking"),
  ];
  const oldForwarding = await desk.get("/forwarding");
  const backup = await backUpDesk(desk);

  const { exportUrl } = await desk.post(
    `/mappings/${renewed.mapping.id}/renew-export`,
  );
  const calendar = desk.standIn.addCalendar("airbnb");
  calendar.events = [on("07-10/07-12")];
  await desk.patch(`/mappings/${renewed.mapping.id}`, {
    feedUrl: calendar.url,
  });
  for (const { mapping } of [removed, remade])
    await desk.delete(`/mappings/${mapping.id}`);
  const again = await desk.link("booking", desk.room, remade.calendar);
  const forwarding = await desk.post("/forwarding/renew");
  const app = await restoreDesk(t, desk, backup);

  const statuses = [];
  for (const it of [
    { exportUrl },
    again.mapping,
    renewed.mapping,
    removed.mapping,
    remade.mapping,
  ])
    statuses.push(await statusOf(app, "GET", pathOf(it.exportUrl)));
  for (const { url } of [forwarding, oldForwarding])
    statuses.push(await statusOf(app, "POST", pathOf(url), { text: "Hello" }));
  assert.deepEqual(statuses, [200, 200, 404, 404, 404, 200, 404]);
  await renewed.sync();
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("one item gives the backup's time and the stays that are not back yet", async (t) => {
  const desk = await openDesk(t);
  const link = await desk.link("airbnb");
  await desk.take("07-03/07-04");
  const backup = await backUpDesk(desk);
  desk.clock.advance(HOUR_MS);
  await desk.take("07-05/07-06", desk.room, { guestName: "박민준" });
  await link.list([on("07-10/07-12")]);
  const [newest] = (await desk.get("/notices")).items;
  const app = await restoreDesk(t, desk, backup);

  const lost = () => lostArrivals(desk);
  const { id, details } = await restoredItem(desk);
  assert.deepEqual(
    [details.backupAt, details.isCarried, details.lostStays[0].guestName],
    ["2027-07-01T03:00:00.000Z", true, "박민준"],
  );
  assert.deepEqual(await lost(), ["2027-07-05", "2027-07-10"]);
  await app.jobs.run("polls");
  await syncsInHand(app);
  assert.deepEqual(await lost(), ["2027-07-05"]);
  // A device that saw the newest notice before the restore is told of those after it.
  const fresh = await desk.get(`/notices?after=${newest.position}`);
  assert.deepEqual(
    fresh.items.map(({ kind }) => kind),
    ["booked"],
  );
  await desk.take("07-05/07-06");
  assert.deepEqual(await lost(), []);

  await desk.post(`/inbox/${id}/resolve`, { action: "dismiss" });
  assert.equal(await restoredItem(desk), undefined);
});

test("over a database that cannot be read, sessions and invitations end and the owner is told", async (t) => {
  const desk = await openDesk(t);
  await desk.post("/staff/invite", { email: "invited@example.com" });
  await desk.take("07-03/07-04");
  const backup = await backUpDesk(desk);
  const renamed = path.join(path.dirname(backup), "copy");
  fs.renameSync(backup, renamed);
  desk.clock.advance(HOUR_MS);
  const app = await restoreDesk(t, desk, renamed, { meanwhile: damage });

  assert.equal(
    (await clientOf(app, desk.token).send("GET", "/rooms")).status,
    401,
  );
  assert.equal((await desk.get("/staff")).items.length, 1);
  assert.deepEqual((await restoredItem(desk)).details, {
    backupAt: "2027-07-01T03:00:00.000Z",
    isCarried: false,
    lostStays: [],
  });
});

for (const isChecked of [false, true]) {
  test(`members are not taken from an older backup that was restored first${isChecked ? " and checked" : ""}`, async (t) => {
    const desk = await openDesk(t);
    const { email } = await desk.addStaff();
    const older = await backUpDesk(desk);
    desk.clock.advance(HOUR_MS);
    await removeMember(desk, email);
    const newer = await backUpDesk(desk);
    desk.clock.advance(HOUR_MS);
    await restoreDesk(t, desk, older, { meanwhile: damage });
    if (isChecked) await desk.answer("dismiss");
    desk.clock.advance(HOUR_MS);
    assert.equal(
      await signInStatus(await restoreDesk(t, desk, newer), email),
      401,
    );
  });
}

test("a removal after a restore over damage outlives the next restore", async (t) => {
  const desk = await openDesk(t);
  const { email } = await desk.addStaff();
  await restoreDesk(t, desk, await backUpDesk(desk), { meanwhile: damage });
  desk.clock.advance(HOUR_MS);
  const backup = await backUpDesk(desk);
  await removeMember(desk, email);
  assert.equal(
    await signInStatus(await restoreDesk(t, desk, backup), email),
    401,
  );
});

test("a removal is read from a database that is cut short", async (t) => {
  const desk = await openDesk(t);
  const { email } = await desk.addStaff();
  const backup = await backUpDesk(desk);
  await removeMember(desk, email);
  const meanwhile = ({ databaseFile }) =>
    fs.truncateSync(databaseFile, fs.statSync(databaseFile).size - 4096);
  const app = await restoreDesk(t, desk, backup, { meanwhile });
  assert.equal(await signInStatus(app, email), 401);
});

test("a stay that was moved or made since is listed, also after a second restore", async (t) => {
  const desk = await openDesk(t);
  const stay = await desk.take("07-10/07-12");
  const backup = await backUpDesk(desk);
  desk.clock.advance(HOUR_MS);
  await desk.edit(stay, on("07-20/07-22"));
  await desk.take("07-05/07-06");
  await restoreDesk(t, desk, [backup, backup]);
  assert.deepEqual(await lostArrivals(desk), ["2027-07-05", "2027-07-20"]);
  await desk.edit(stay, on("07-20/07-22"));
  assert.deepEqual(await lostArrivals(desk), ["2027-07-05"]);
});

test("links that were swapped, added or taken off since are as they last were", async (t) => {
  const desk = await openDesk(t);
  const pine = await desk.addRoom({ name: "Pine" });
  const [a, b] = [await desk.link("airbnb"), await desk.link("airbnb", pine)];
  const dropped = await desk.link("vrbo");
  const bare = await desk.sellOn("expedia", pine);
  const backup = await backUpDesk(desk);
  const added = desk.standIn.addCalendar("expedia");
  for (const [{ id }, feedUrl] of [
    [a.mapping, null],
    [b.mapping, a.calendar.url],
    [a.mapping, b.calendar.url],
    [dropped.mapping, null],
    [bare, added.url],
  ]) {
    await desk.patch(`/mappings/${id}`, { feedUrl });
  }
  const app = await restoreDesk(t, desk, backup);

  a.calendar.events = [on("07-10/07-12")];
  added.events = [on("07-14/07-15")];
  dropped.calendar.events = [on("07-20/07-22")];
  await app.jobs.run("polls");
  await syncsInHand(app);
  assert.deepEqual(
    (await desk.stays()).map((it) => [it.roomName, it.checkIn]),
    [
      ["Pine", "2027-07-10"],
      ["Pine", "2027-07-14"],
    ],
  );
});

test("a restore that is cut off leaves the data that it was to replace", async (t) => {
  const desk = await openDesk(t);
  const backup = await backUpDesk(desk);
  await desk.take("07-10/07-12");
  const { settings } = desk.app;
  await desk.app.close();
  const { renameSync } = fs;
  const failing = t.mock.method(fs, "renameSync", (from, to) => {
    if (to === settings.databaseFile) throw new Error("Power cut");
    renameSync(from, to);
  });
  await assert.rejects(restore(settings, backup), /Power cut/);
  failing.mock.restore();
  await restoreDesk(t, desk, []);
  assert.deepEqual(await desk.brief(), ["07-10/07-12"]);
});

test("a restore names the properties that the backup lacks", async (t) => {
  const app = await startServer(t, { onDisk: true });
  const backup = await backUpDesk({ app });
  await addOwner(app);
  await app.close();
  const { isCarried, lacking } = await restore(app.settings, backup);
  assert.deepEqual([isCarried, lacking], [false, ["Sea Pine"]]);
});

test("what channels show is unknown after a restore: all is pushed and checked again", async (t) => {
  const desk = await openDesk(t);
  const feed = await desk.sellOnFeed();
  await desk.sellOn("naver");
  const link = await desk.link("airbnb");
  await desk.take("07-10/07-12");
  await desk.push();
  await link.readExport();
  await desk.done();
  assert.deepEqual(await desk.todo(), []);
  const app = await restoreDesk(t, desk, await backUpDesk(desk));

  assert.deepEqual((await desk.todo()).sort(), [
    "airbnb close Ocean A 07-10/07-12",
    "naver close Ocean A 07-10/07-12 again",
  ]);
  feed.pushes.length = 0;
  await app.jobs.run("pushes");
  await pushesInHand(app);
  assert.equal(feed.lastPush().length, 365);
});

test("the echo of a stay that the backup lacks is asked about, and makes no guest", async (t) => {
  const desk = await openDesk(t);
  const link = await desk.link("booking");
  await link.close();
  const backup = await backUpDesk(desk);
  await desk.take("07-10/07-12");
  await link.readExport();
  await restoreDesk(t, desk, backup);

  await link.close("07-10/07-12", "07-20/07-22");
  assert.deepEqual(
    [await desk.brief(), await desk.why(), await desk.isFree("07-10/07-11")],
    [["07-20/07-22"], ["restored", "closed_nights copy"], false],
  );
});

imapTest("the mail since the backup is read again", async (t) => {
  const desk = await openMailDesk(t, { onDisk: true });
  await desk.deliver(naverMail(1));
  await desk.connectMailbox();
  const backup = await backUpDesk(desk);
  await desk.deliver(naverMail(2));
  await desk.untilListed(2);
  await restoreDesk(t, desk, backup);

  assert.deepEqual(await desk.numbers(), [1]);
  await desk.untilListed(2);
  assert.deepEqual(await desk.numbers(), [1, 2]);
});
