// Installs the package outside the checkout, from `npm pack`'s file, a git URL and the installer's file,
// and proves that each `guesthouse` command serves the desktop app and takes a booking.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { addOwner } from "../standIns/desk.js";
import { setupTokenOf } from "../test/support/installation.js";
import { withScope } from "../standIns/scope.js";
import {
  startServerProcess,
  temporaryFolder,
} from "../test/support/serverProcess.js";
import { build } from "./install/build.js";

const ROOT = path.join(import.meta.dirname, "..");

const npm = (cwd, ...words) =>
  execFileSync("npm", ["--loglevel=error", ...words], {
    cwd,
    stdio: ["ignore", "ignore", "inherit"],
  });

function packed(t) {
  const folder = temporaryFolder(t);
  npm(ROOT, "pack", "--pack-destination", folder);
  return path.join(folder, fs.readdirSync(folder)[0]);
}

async function requireDesktopApp(origin) {
  const page = await (await fetch(`${origin}/app/reservations`)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(
    ([, url]) => url,
  );
  const code = await Promise.all(
    scripts.map(async (url) => (await fetch(origin + url)).text()),
  );
  const part = /"(\/app\/[^"]+ownerScreens[^"]+\.js)"/.exec(code.join(""))?.[1];
  assert.ok(
    part,
    "the app's code is served, and names the part that it loads later",
  );
  assert.equal((await fetch(origin + part)).status, 200, part);
}

function installByNpm(t, source) {
  const folder = temporaryFolder(t);
  const { allowScripts } = JSON.parse(
    fs.readFileSync(path.join(ROOT, "package.json")),
  );
  // npm 12 runs no install script, and takes no git URL, unless told to.
  fs.writeFileSync(
    path.join(folder, "package.json"),
    JSON.stringify({ allowScripts }),
  );
  fs.writeFileSync(path.join(folder, ".npmrc"), "allow-git=root\n");
  npm(folder, "install", source);
  return [path.join(folder, "node_modules/.bin/guesthouse")];
}

/** The installer's own file and build step, without the service and the proxy. */
async function buildFromInstaller(t) {
  const [folder, release] = [temporaryFolder(t), temporaryFolder(t)];
  npm(ROOT, "run", "installer", "--", folder);
  const file = fs.readFileSync(path.join(folder, fs.readdirSync(folder)[0]));
  const mark = "\n# PROGRAM\n";
  execFileSync("tar", ["-xz", "-C", release], {
    input: file.subarray(file.indexOf(mark) + mark.length),
  });
  await build({ release, current: folder });
  return [process.execPath, path.join(release, "server/main.js")];
}

async function prove(t, origin, command) {
  const server = await startServerProcess(t, temporaryFolder(t), { command });
  await requireDesktopApp(server.origin);
  const owner = await addOwner(server, { token: setupTokenOf(server) });
  const stay = await owner.book(
    await owner.addRoom(),
    "2040-07-10",
    "2040-07-12",
  );
  assert.equal(stay.amount, 300000);
  assert.equal(await server.stop(), 0);
  console.log(`From ${origin}: starts, serves the app and takes a booking.`);
}

await withScope(async (t) => {
  await prove(t, "the packed file", installByNpm(t, packed(t)));
  await prove(t, "the git URL", installByNpm(t, `git+${pathToFileURL(ROOT)}`));
  if (process.platform === "linux") {
    await prove(t, "the installer's file", await buildFromInstaller(t));
  }
});
