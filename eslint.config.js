import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import NOT_IN_HERMES from "./scripts/notInHermes.js";

const APP_FILES = [
  "App.js",
  "index.js",
  "src/**/*.{js,jsx}",
  "test/app/**/*.{js,jsx}",
];

const forbidImports = (files, group, message) => ({
  files,
  rules: {
    "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
  },
});

const message = "Hermes lacks this, so it would crash on a phone.";
// Without types, an iterator is known only where it is made: `map.values().filter(...)`.
const ITERATOR_HELPER =
  "MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name='matchAll'])";

export default defineConfig([
  globalIgnores([
    "dist/",
    "data/",
    ".expo/",
    "test-results/",
    "android/",
    "ios/",
  ]),
  js.configs.recommended,
  {
    ignores: [...APP_FILES, "rules/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["rules/**"],
    languageOptions: { globals: globals["shared-node-browser"] },
  },
  {
    files: ["e2e/**", "bench/**", "scripts/**"],
    languageOptions: { globals: globals.browser },
  },
  { files: ["public/**"], languageOptions: { globals: globals.serviceworker } },
  { files: APP_FILES, extends: [expo] },
  { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },

  {
    files: ["App.js", "index.js", "src/**/*.{js,jsx}", "rules/**"],
    ignores: ["**/*.web.{js,jsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NOT_IN_HERMES.globals.map((name) => ({ name, message })),
      ],
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES.methods.map((property) => ({ property, message })),
        ...Object.entries(NOT_IN_HERMES.statics).flatMap(([object, names]) =>
          names.map((property) => ({ object, property, message })),
        ),
      ],
      "no-restricted-syntax": ["error", { selector: ITERATOR_HELPER, message }],
    },
  },

  // The desktop's build gives an importer each export's first value only.
  {
    files: ["src/**/*.{js,jsx}", "rules/**"],
    plugins: { import: expo.find((it) => it.plugins?.import).plugins.import },
    rules: { "import/no-mutable-exports": "error" },
  },

  // Imports run one way.
  forbidImports(
    ["rules/**"],
    ["**/server/**", "**/src/**", "node:*", "react*"],
    "rules/ runs on both sides and uses neither.",
  ),
  {
    ...forbidImports(
      ["App.js", "index.js", "src/**"],
      ["**/server/**", "@react-native-async-storage/*"],
      "The app meets the server only over HTTP, and storage only through device/asyncStorage.js.",
    ),
    ignores: ["src/lib/device/asyncStorage.js"],
  },
  forbidImports(["server/**"], ["**/src/**"], "The server never uses the app."),
  forbidImports(
    ["server/{reservations,rooms,notices,properties}/**"],
    ["**/src/**", "**/channels/**"],
    "Channels call this code and watch its changes, never the reverse.",
  ),
  forbidImports(
    ["server/channels/readers/**"],
    [
      "**/src/**",
      "**/db/**",
      "**/intake/**",
      "**/sources/**",
      "**/outbound/**",
      "**/reservations/**",
    ],
    "A reader is a pure function from bytes to reports.",
  ),
]);
