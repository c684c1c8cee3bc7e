import en from "../../src/locales/en";
import ko from "../../src/locales/ko";
import { foundIn } from "./support/sources";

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

const english = keysOf(en);
const korean = keysOf(ko);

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
  expect(JSON.stringify(ko).match(/"\w+_(one|other)":/g)).toBeNull();
});

test("every key that the app spells out exists", () => {
  const areas = Object.keys(en).join("|");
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
