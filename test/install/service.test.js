import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { allOrNothing } from "../../scripts/install/machine.js";
import { guardData, ownersLines, unit } from "../../scripts/install/service.js";
import { everyStay, install } from "../support/installation.js";
import { temporaryFolder } from "../support/serverProcess.js";

const ROOT = path.join(import.meta.dirname, "../..");
const UNIT = unit({
  node: process.execPath,
  current: ROOT,
  domain: "desk.example.com",
});

const WITHOUT_SYSTEMD =
  Boolean(spawnSync("systemd-analyze", ["--version"]).error) &&
  !process.env.CI &&
  "systemd-analyze is not installed (systemd)";

test("systemd finds no fault in the unit", { skip: WITHOUT_SYSTEMD }, (t) => {
  const file = path.join(temporaryFolder(t), "guesthouse.service");
  function faultsIn(text) {
    fs.writeFileSync(file, text);
    const { status, stderr } = spawnSync("systemd-analyze", ["verify", file], {
      encoding: "utf8",
    });
    // It also remarks on the machine's other units.
    const lines = stderr.split("\n").filter((it) => it.includes("guesthouse"));
    return { status, lines };
  }
  assert.deepEqual(faultsIn(UNIT), { status: 0, lines: [] });
  assert.match(
    faultsIn(UNIT.replace("Restart=", "Restrat=")).lines[0],
    /Restrat/,
  );
});

test("settings that the owner added to a hand-written unit are carried over", () => {
  const byHand = `[Service]
ExecStart=/usr/local/bin/guesthouse
Environment=HOST=127.0.0.1 DATA_DIR=/var/lib/guesthouse PUBLIC_URL=https://old.example.com
Environment=PORT=3001 "HOST=127.0.0.1" \\
"MAIL_FROM=Sea Pine <desk@example.com>"
EnvironmentFile=/etc/guesthouse.env
`;
  assert.deepEqual(ownersLines(byHand), [
    'Environment=PORT=3001 "MAIL_FROM=Sea Pine <desk@example.com>"',
    "EnvironmentFile=/etc/guesthouse.env",
  ]);
  assert.deepEqual(ownersLines(UNIT), []);
});

test("a failed install puts back files and links, and goes on past an undo that fails", async (t) => {
  const folder = temporaryFolder(t);
  const [program, link, added] = ["main.js", "guesthouse", "new"].map((name) =>
    path.join(folder, name),
  );
  fs.writeFileSync(program, "old", { mode: 0o700 });
  fs.symlinkSync(program, link);

  const failing = allOrNothing((changes) => {
    changes.put(link, { text: "a script" });
    assert.equal(fs.readFileSync(program, "utf8"), "old");
    changes.put(program, { text: "new" });
    changes.onFailure(() => Promise.reject(new Error("Could not stop")));
    changes.put(added, { linkTo: program });
    throw new Error("Did not start");
  });
  await assert.rejects(failing, {
    message: "Did not start",
    notUndone: ["Could not stop"],
  });
  assert.deepEqual(fs.readdirSync(folder), ["guesthouse", "main.js"]);
  assert.equal(fs.readlinkSync(link), program);
  assert.equal(fs.readFileSync(program, "utf8"), "old");
  assert.equal(fs.statSync(program).mode & 0o777, 0o700);
});

test("a version that migrates and then fails leaves the data, and its sessions, to the earlier one", async (t) => {
  const { dataDir, server, owner, room, startAgain } = await install(t);
  const stay = await owner.book(room, "2037-07-10", "2037-07-12");
  // Killed, it leaves the booking in the write-ahead log.
  await server.stop("SIGKILL");
  const failing = allOrNothing(async (changes) => {
    await guardData(changes, dataDir, path.join(temporaryFolder(t), "spare"));
    new Database(path.join(dataDir, "guesthouse.db"))
      .exec("insert into migrations values ('999-later', '')")
      .close();
    throw new Error("Did not start");
  });
  await assert.rejects(failing, { message: "Did not start", notUndone: [] });
  const [kept] = await everyStay((await startAgain()).client);
  assert.equal(kept.id, stay.id);
});

test("the installer refuses what is no domain name, in both languages", (t) => {
  // A copy with no program beside it, so that it could install nothing if it took one.
  const script = path.join(temporaryFolder(t), "install.sh");
  fs.copyFileSync(path.join(ROOT, "install.sh"), script);
  const refusal = (...words) => {
    const { status, stderr } = spawnSync("bash", [script, ...words], {
      encoding: "utf8",
    });
    assert.equal(status, 1);
    return stderr;
  };
  assert.match(refusal(), /도메인을 함께[^]*Give the domain name/);
  for (const name of [
    "desk",
    "127.0.0.1",
    "my desk.localhost",
    "desk.localhost:8443",
    "desk..localhost",
    "desk.localhost/app",
    "*.localhost",
    "desk.localhost {",
  ]) {
    assert.match(
      refusal(name),
      /도메인이 아닙니다[^]*is not a domain name/,
      name,
    );
  }
});
