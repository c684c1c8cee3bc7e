import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";

const ROOT = path.join(import.meta.dirname, "../..");
const NEEDED = [
  "app.json",
  "assets",
  "index.js",
  "package.json",
  "scripts/prebuildPlugin.cjs",
];

test("expo prebuild keeps package.json, asks for no push, and starts iOS in a scene", (t) => {
  const copy = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));
  t.after(() => fs.rmSync(copy, { recursive: true }));
  for (const name of NEEDED) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT, "node_modules"),
    path.join(copy, "node_modules"),
  );
  const read = (name, folder = copy) =>
    fs.readFileSync(path.join(folder, name), "utf8");

  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install"],
    {
      cwd: copy,
      stdio: "pipe",
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );

  assert.equal(read("package.json"), read("package.json", ROOT));
  assert.equal(read("app.json"), read("app.json", ROOT));
  assert.doesNotMatch(
    read("ios/Guesthouse/Guesthouse.entitlements"),
    /aps-environment/,
  );
  const info = read("ios/Guesthouse/Info.plist");
  assert.match(info, /UIApplicationSceneManifest/);
  assert.doesNotMatch(info, /remote-notification/);
});
