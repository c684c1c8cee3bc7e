// What Hermes 250829098.0.17, the engine of React Native 0.86, lacks and Expo does not add.
// Read from lib/VM/JSLib in its source. The linter forbids these, and jest runs without the statics and methods.
export default {
  globals: [
    "Atomics",
    "FinalizationRegistry",
    "Float16Array",
    "Iterator",
    "SharedArrayBuffer",
    "Temporal",
    "crypto",
  ],
  statics: {
    Array: ["fromAsync"],
    Intl: [
      "DisplayNames",
      "DurationFormat",
      "ListFormat",
      "Locale",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
      "supportedValuesOf",
    ],
    JSON: ["isRawJSON", "rawJSON"],
    Map: ["groupBy"],
    Math: ["f16round", "sumPrecise"],
    Object: ["groupBy"],
    RegExp: ["escape"],
    Uint8Array: ["fromBase64", "fromHex"],
  },
  methods: [
    "formatRange",
    "formatRangeToParts",
    // Dates have it, but numbers on iOS do not.
    "formatToParts",
    "getOrInsert",
    "getOrInsertComputed",
    "toBase64",
    "toHex",
    "toSorted",
  ],
};
