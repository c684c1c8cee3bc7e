import fs from "node:fs";
import path from "node:path";
import { PROBLEMS } from "../../rules/problems.js";
import { errorText, i18n } from "../../src/lib/i18n";
import { WORDS } from "../../src/locales";

const withoutPlural = (key) => key.replace(/_(one|other)$/, "");

const entriesOf = (words, prefix = "") =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + withoutPlural(key), value]]
      : entriesOf(value, `${prefix}${key}.`),
  );

const keysOf = (words) => new Set(entriesOf(words).map(([key]) => key));

const missingFrom = (known, wanted) =>
  [...new Set(wanted)].filter((key) => !known.has(key));

/** The first group of each match of `pattern` in the code under `folder`. */
const foundIn = (folder, pattern) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(folder, file), "utf8"))
    .flatMap((code) => [...code.matchAll(pattern)].map((match) => match[1]));

const english = keysOf(WORDS.en);
const korean = keysOf(WORDS.ko);

test("Korean and English have the same keys", () => {
  expect({
    notInKorean: missingFrom(korean, english),
    notInEnglish: missingFrom(english, korean),
  }).toEqual({
    notInKorean: [],
    notInEnglish: [],
  });
});

// Without Intl.PluralRules, as on a phone, a count of 1 would miss "_other".
test("Korean has no plural forms", () => {
  expect(JSON.stringify(WORDS.ko).match(/"\w+_(one|other)":/g)).toBeNull();
});

test("every error code and problem that the server sends has words", () => {
  const codes = foundIn(
    "server",
    /(?:brokenRule\(|new Refusal\(\s*[\w.]+,)\s*"(\w+)"/g,
  );
  expect(codes).toContain("room_full");
  const keys = [
    ...codes.map((code) => `errors.${code}`),
    ...Object.keys(PROBLEMS).map((it) => `problems.${it}`),
  ];
  expect(missingFrom(korean, keys)).toEqual([]);
});

test("every key that the app spells out exists", () => {
  const areas = Object.keys(WORDS.en).join("|");
  const keys = foundIn(
    "src",
    new RegExp(`\\bt\\(\\s*"((?:${areas})\\.[\\w.]+)"`, "g"),
  );
  expect(keys).toContain("common.save");
  // A screen may name its keys from a prefix.
  const exists = (key) =>
    [...english].some((known) => `.${known}.`.includes(`.${key}.`));
  expect(keys.filter((key) => !exists(key))).toEqual([]);
});

test("a failure is worded by its code, or else by the server", async () => {
  const full = { code: "room_full", details: { date: "2027-07-10" } };
  expect(errorText(full)).toBe("Room full on 2027-07-10");
  await i18n.changeLanguage("ko");
  expect(errorText(full)).toBe(
    "7월 10일 (토)에는 이 객실 예약이 마감되었습니다",
  );
  expect(
    errorText({
      code: "invalid_input",
      details: { problem: "too_short", limit: 8 },
    }),
  ).toBe("8자 이상 입력해 주세요");
  expect(errorText({ code: "from_a_newer_server", message: "Not now" })).toBe(
    "Not now",
  );
});
