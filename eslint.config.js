import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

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

  // Imports run one way.
  forbidImports(
    ["rules/**"],
    ["**/server/**", "**/src/**", "node:*", "react*"],
    "rules/ runs on both sides and uses neither.",
  ),
  forbidImports(
    ["App.js", "index.js", "src/**"],
    ["**/server/**"],
    "The app meets the server only over HTTP.",
  ),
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
