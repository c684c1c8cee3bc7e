import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import {
  foundInApp,
  ICONS_FILE,
  namedIcons,
  pathOf,
} from "../scripts/collectIcons.js";

test("the app holds every icon that it names", () => {
  const held = JSON.parse(fs.readFileSync(ICONS_FILE));
  const missing = Object.keys(namedIcons()).filter((name) => !held[name]);
  assert.deepEqual(missing, [], `Run \`npm run icons\` to add ${missing}`);
});

test("an icon's name is written whole, and is a real one", () => {
  const names = foundInApp(
    /(?:\bicon|_ICON|<Icon\s+name)\s*[=:]\s*\{?["`]([^/]+?)["`]/g,
  );
  assert.ok(names.includes("magnify"));
  assert.deepEqual(
    names.filter((name) => name.includes("$") || !pathOf(name)),
    [],
  );
});
