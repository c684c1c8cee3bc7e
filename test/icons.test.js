import assert from "node:assert/strict";
import { test } from "node:test";
import { foundInApp, pathOf } from "../scripts/collectIcons.js";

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
