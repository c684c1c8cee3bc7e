import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { searchChannels } from "../../rules/channelSearch.js";
import { CATALOGUE } from "../../server/channels/catalogue/index.js";

const find = (query) =>
  searchChannels(CATALOGUE, query).map(({ code }) => code);

test("a channel is found first however its name is typed", () => {
  for (const [query, code] of [
    ["야놀자", "yanolja"],
    ["야놀자".normalize("NFD"), "yanolja"],
    ["ㅇㄴㅈ", "yanolja"],
    ["nol", "yanolja"],
    ["에어비엔비", "airbnb"],
    ["에업", "airbnb"],
    [" AIR bnb", "airbnb"],
    ["여기 어때", "yeogi"],
    ["booking", "booking"],
    ["途家", "tujia"],
  ]) {
    assert.equal(find(query)[0], code, query);
  }
  assert.deepEqual(find("없는채널"), []);
});

test("every channel is found by both of its names, and all by none", () => {
  for (const { code, name, nameKo } of CATALOGUE) {
    assert.ok(find(name).includes(code), name);
    assert.ok(find(nameKo).includes(code), nameKo);
  }
  assert.deepEqual(searchChannels(CATALOGUE, " "), CATALOGUE);
});

test("no text breaks the search or lists a channel twice", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (query) => {
      const codes = find(query);
      assert.equal(new Set(codes).size, codes.length);
    }),
    { seed: 7 },
  );
});
