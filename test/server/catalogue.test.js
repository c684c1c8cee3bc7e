import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { channelPage, PAGE } from "../../scripts/channelTable.js";
import {
  CATALOGUE,
  catalogueEntry,
  OTHER,
} from "../../server/channels/catalogue/index.js";
import { openDesk } from "../../standIns/desk.js";

const rgbOf = (color) =>
  color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function contrastWithWhite(color) {
  const [red, green, blue] = rgbOf(color).map((part) =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

function degreesFromRed(color) {
  const [red, green, blue] = rgbOf(color);
  const hue = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return Math.abs((hue * 180) / Math.PI);
}

test("the catalogue counts 73 channels at their true level of support", () => {
  const counts = {};
  for (const { support } of CATALOGUE)
    counts[support] = (counts[support] ?? 0) + 1;
  assert.deepEqual(counts, {
    dedicated: 19,
    via: 13,
    calendar: 17,
    general: 24,
  });
  for (const entry of CATALOGUE.filter(
    ({ support }) => support === "general",
  )) {
    assert.deepEqual(entry.readers, {}, entry.code);
  }
});

test("no code, initials, spelling or sender belongs to two channels", () => {
  for (const valuesOf of [
    ({ code }) => [code],
    ({ initials }) => [initials],
    ({ name, nameKo, aliases }) => [name, nameKo, ...aliases],
    ({ domains }) => domains,
  ]) {
    const values = CATALOGUE.flatMap(valuesOf).map((value) =>
      value.toLowerCase(),
    );
    assert.deepEqual(values, [...new Set(values)]);
  }
});

test("a badge carries white initials and cannot be taken for an overbooking", () => {
  for (const { code, color } of [...CATALOGUE, OTHER]) {
    assert.ok(contrastWithWhite(color) >= 4.5, `${code} is too pale`);
    assert.ok(degreesFromRed(color) >= 25, `${code} is too red`);
  }
});

test("a brand is read by the reader of the channel that sells it", () => {
  assert.deepEqual(catalogueEntry("hotels-com").readers, {
    message: "expedia",
  });
  assert.equal(catalogueEntry("gmarket").via, "yanolja");
  assert.equal(catalogueEntry("constructor"), undefined);
});

test("staff can list the catalogue, which says where dates close by hand", async (t) => {
  const staff = await (await openDesk(t)).addStaff();
  const { items } = await staff.get("/catalogue");
  const byHand = (code) =>
    items.find((entry) => entry.code === code).closesByHand;

  assert.equal(items.length, 74);
  assert.deepEqual([items[0].code, items.at(-1).code], ["naver", "other"]);
  assert.deepEqual(items[0].routes, ["message", "file"]);
  assert.deepEqual(["naver", "gmarket", "airbnb", "hotels-com"].map(byHand), [
    true,
    true,
    false,
    false,
  ]);
});

test("the docs' channel list is current", async () => {
  assert.equal(
    fs.readFileSync(PAGE, "utf8"),
    await channelPage(),
    "Run: node scripts/channelTable.js",
  );
});
