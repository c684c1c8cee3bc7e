import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { DAY_MS, HOUR_MS } from "../../../rules/dates.js";
import {
  clientOf,
  freezeClock,
  openDesk,
  PASSWORD,
  startServer,
} from "../../../standIns/desk.js";
import { everyStay, install } from "../../support/installation.js";
import { runCommand, temporaryFolder } from "../../support/serverProcess.js";

const NIGHTS = { checkIn: "2040-07-10", checkOut: "2040-07-12" };
const backupsIn = (dataDir) => fs.readdirSync(path.join(dataDir, "backups"));

function alterDatabase(dataDir, sql) {
  const sqlite = new Database(path.join(dataDir, "guesthouse.db"));
  sqlite.exec(sql);
  sqlite.close();
}

test("a backup of a running server restores on a new machine, and syncs", async (t) => {
  const site = await install(t);
  await site.owner.book(site.room, NIGHTS.checkIn, NIGHTS.checkOut);
  const { stdout } = await runCommand(
    site.dataDir,
    "backup",
    temporaryFolder(t),
  );
  const backup = /Backed up to (.+)/.exec(stdout)[1];
  await assert.rejects(
    runCommand(site.dataDir, "restore", backup),
    /server is running/,
  );
  await site.server.stop();

  const elsewhere = temporaryFolder(t);
  await runCommand(elsewhere, "restore", backup);
  const { server } = await site.startAgain(elsewhere);
  const { token } = await clientOf(server).post("/auth/sign-in", {
    email: site.owner.email,
    password: PASSWORD,
  });
  const client = clientOf(server, token);
  site.feed.publish({
    id: "A",
    status: "confirmed",
    roomCode: "Ocean A",
    ...NIGHTS,
  });
  await client.post(site.syncUrl);
  assert.equal((await everyStay(client)).length, 2);
  assert.equal(
    site.feed.bookings.requests.at(-1).headers.authorization,
    "Bearer feed-token-1234",
  );

  fs.truncateSync(path.join(backup, "guesthouse.db"), 9000);
  await assert.rejects(runCommand(site.dataDir, "restore", backup), /damaged/);
  assert.equal((await everyStay((await site.startAgain()).client)).length, 1);
});

test("one backup is made a day, and the last 14 are kept", async (t) => {
  const clock = freezeClock(t, "2027-07-01T03:00:00Z");
  const { app } = await openDesk(t, { onDisk: true });
  for (let day = 0; day < 16; day++) {
    await app.jobs.run("backup");
    clock.advance(HOUR_MS);
    await app.jobs.run("backup");
    clock.advance(DAY_MS - HOUR_MS);
  }
  const kept = backupsIn(app.settings.dataDir);
  assert.deepEqual([kept.length, kept[0].slice(0, 10)], [14, "2027-07-03"]);
});

/** The data folder of a server that ran once, and a way to start it again. */
async function stoppedServer(t) {
  const dataDir = temporaryFolder(t);
  const open = () =>
    startServer(t, { onDisk: true, environment: { DATA_DIR: dataDir } });
  await (await open()).close();
  return { dataDir, open };
}

test("an upgrade is backed up first; a newer database or a lost key is refused", async (t) => {
  const { dataDir, open } = await stoppedServer(t);
  alterDatabase(
    dataDir,
    "drop table discounts; delete from migrations where name = '005-discounts'",
  );
  await (await open()).close();
  assert.match(backupsIn(dataDir).join(), /^[^,]+-upgrade$/);

  alterDatabase(dataDir, "insert into migrations values ('999-later', '')");
  await assert.rejects(open(), /newer version/);
  fs.rmSync(path.join(dataDir, "secret.key"));
  await assert.rejects(open(), /key .* is missing/);
});

test("an upgrade that fails leaves the database as it was", async (t) => {
  const { dataDir, open } = await stoppedServer(t);
  alterDatabase(
    dataDir,
    "drop table discounts; delete from migrations where name in ('005-discounts', '006-notices')",
  );
  await assert.rejects(open(), /"notices" already exists/);
  assert.throws(
    () => alterDatabase(dataDir, "select * from discounts"),
    /no such table/,
  );
});

test("a second server on one data folder is refused, until the first has ended in any way", async (t) => {
  const site = await install(t);
  await assert.rejects(
    site.startAgain(),
    /A server is running on .+ Stop it first/,
  );
  assert.equal((await site.owner.get("/rooms")).items.length, 1);
  await site.server.stop("SIGKILL");
  const { client } = await site.startAgain();
  assert.equal((await client.get("/rooms")).items.length, 1);
});

test("the server starts however long its loading takes", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const hurry = setInterval(() => t.mock.timers.tick(HOUR_MS), 1);
  const app = await startServer(t).finally(() => clearInterval(hurry));
  assert.equal((await clientOf(app).get("/health")).status, "ok");
});

test("a forgotten password is reset by a command, which ends every session", async (t) => {
  const { dataDir, server, owner } = await install(t);
  await assert.rejects(
    runCommand(dataDir, "reset-password", "no@example.com"),
    /No account/,
  );
  const { stdout } = await runCommand(dataDir, "reset-password", owner.email);
  const password = /New password: (\S+)/.exec(stdout)[1];
  assert.equal((await owner.send("GET", "/rooms")).status, 401);
  await clientOf(server).post("/auth/sign-in", {
    email: owner.email,
    password,
  });
});
