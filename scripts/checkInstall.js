// Installs the package outside the checkout, from `npm pack`'s file and from a git URL,
// and proves that each `guesthouse` command serves the desktop app and takes a booking.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { addOwner } from "../test/support/desk.js";
import { setupTokenOf } from "../test/support/installation.js";
import { withScope } from "../test/support/scope.js";
import {
  startServerProcess,
  temporaryFolder,
} from "../test/support/serverProcess.js";

const ROOT = path.join(import.meta.dirname, "..");

const npm = (cwd, ...words) =>
  execFileSync("npm", [...words, "--loglevel=error"], {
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
  const font = /"(\/app\/assets\/[^"]+\.ttf)"/.exec(code.join(""))?.[1];
  assert.ok(font, "the app's code is served, and names its icon font");
  assert.equal((await fetch(origin + font)).status, 200, font);
}

async function prove(t, source) {
  const folder = temporaryFolder(t);
  fs.writeFileSync(path.join(folder, "package.json"), "{}");
  npm(folder, "install", source);
  const command = [path.join(folder, "node_modules/.bin/guesthouse")];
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
}

await withScope(async (t) => {
  await prove(t, packed(t));
  console.log(
    "From the packed file: starts, serves the app and takes a booking.",
  );
  await prove(t, `git+${pathToFileURL(ROOT)}`);
  console.log("From the git URL: starts, serves the app and takes a booking.");
});
