import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeRecord } from "../../src/lib/clashes/mergeRecord.js";
import { roomPartsOf } from "../../src/lib/rooms/roomParts.js";

const season = (name, from, to, basePrice = 200000) => ({
  name,
  from: `2027-${from}`,
  to: `2027-${to}`,
  basePrice,
});
const SUMMER = season("Summer", "07-15", "08-15");
const AUTUMN = season("Autumn", "10-01", "10-10");
const ROOM = {
  ...{ name: "Twin", basePrice: 100000, fridayPrice: null },
  ...{
    units: 2,
    unitNames: ["1", "2"],
    includes: [],
    seasons: [SUMMER, AUTUMN],
  },
};

function merge(myEdit, theirEdit, ...tried) {
  const [mine, current, ...tries] = [myEdit, theirEdit, ...tried].map(
    (edit) => ({ ...ROOM, ...edit }),
  );
  const states = { seen: ROOM, mine, current, tries };
  const { merged, clashes } = mergeRecord(roomPartsOf(states), states);
  return {
    merged,
    clashes,
    names: clashes.map(({ part }) => part.seasonName ?? part.name),
  };
}

test("different fields both stand, and the same change is no clash", () => {
  const { merged, names } = merge(
    { name: "Double", basePrice: 90000 },
    { fridayPrice: 120000, basePrice: 90000 },
  );
  assert.deepEqual(names, []);
  assert.deepEqual(merged, {
    ...ROOM,
    name: "Double",
    basePrice: 90000,
    fridayPrice: 120000,
  });
});

test("the same field clashes, and so do a count and unit names", () => {
  assert.deepEqual(merge({ basePrice: 1 }, { basePrice: 2 }).names, [
    "basePrice",
  ]);
  assert.deepEqual(
    merge({ unitNames: ["A", "2"] }, { units: 3, unitNames: [] }).names,
    ["units"],
  );
});

test("seasons that each person adds, edits or deletes all stand", () => {
  const [may, winter] = [
    season("Holiday", "05-01", "05-05"),
    season("Holiday", "12-24", "12-26"),
  ];
  const dearer = { ...SUMMER, basePrice: 250000 };
  const { merged, names } = merge(
    { seasons: [may, dearer, AUTUMN] },
    { seasons: [{ ...SUMMER, fridayPrice: null }, winter] },
  );
  assert.deepEqual([names, merged.seasons], [[], [may, dearer, winter]]);
});

test("one season clashes however it was changed, and either side can be taken", () => {
  const mine = { ...SUMMER, basePrice: 250000 };
  for (const theirs of [
    [{ ...SUMMER, basePrice: 260000 }],
    [{ ...SUMMER, name: "Peak" }],
    [{ ...SUMMER, to: "2027-08-20" }],
    [season("Summer", "06-01", "06-30")],
    [],
  ]) {
    const { merged, names, clashes } = merge(
      { seasons: [mine, AUTUMN] },
      { seasons: [...theirs, AUTUMN] },
    );
    assert.deepEqual([names, merged.seasons], [["Summer"], [mine, AUTUMN]]);
    const [{ part, sides }] = clashes;
    assert.deepEqual(part.put(merged, sides.theirs).seasons, [
      ...theirs,
      AUTUMN,
    ]);
  }
});

test("a save that got no answer is not another person's, also when it is taken back", () => {
  const tried = { basePrice: 90000 };
  for (const basePrice of [80000, ROOM.basePrice]) {
    const { merged, names } = merge({ basePrice }, tried, tried);
    assert.deepEqual([names, merged.basePrice], [[], basePrice]);
  }
});
