import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import {
  readUnitNames,
  writeUnitNames,
} from "../../src/lib/rooms/unitNames.js";

const TYPED = {
  "": [],
  "201, 202": ["201", "202"],
  "201\n202\n": ["201", "202"],
  "201 202 301": ["201", "202", "301"],
  "２０１，２０２": ["201", "202"],
  "8-11": ["8", "9", "10", "11"],
  "08 - 10": ["08", "09", "10"],
  "A1~A3, B1-2": ["A1", "A2", "A3", "B1", "B2"],
  "201~203호": ["201호", "202호", "203호"],
  "Bed 1–Bed 2": ["Bed 1", "Bed 2"],
  "101-1~101-3": ["101-1", "101-2", "101-3"],
  "A-1, A-2, 1-3": ["A-1", "A-2", "1", "2", "3"],
  "1-1, 1-2, 2-1": ["1-1", "1-2", "2-1"],
  "A1~B4": ["A1~B4"],
  "2층 1호, 매화": ["2층 1호", "매화"],
};

test("names are read from lists and ranges, and again from how they are written", () => {
  for (const [text, names] of Object.entries(TYPED)) {
    assert.deepEqual(readUnitNames(text), names, text);
    for (const through of ["~", "–"]) {
      assert.deepEqual(readUnitNames(writeUnitNames(names, through)), names);
    }
  }
});

test("only a long run is written as a range", () => {
  const names = readUnitNames("1-12, 14-40, A1, A2, A3");
  assert.equal(writeUnitNames(names, "~"), "1~12, 14~40, A1, A2, A3");
});

test("a range without end stops just over the limit", () => {
  assert.equal(readUnitNames("1-99999999999").length, LIMITS.units + 1);
});
