// These packages ship only ES modules or JSX.
const UNCOMPILED =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|gifted-charts-core|es-hangul|@hyunbinseo";

const project = (platform, files) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: [`<rootDir>/test/app/${files}`],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup.js",
    "<rootDir>/test/app/support/device.js",
  ],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/.expo/"],
});

module.exports = {
  globalSetup: "<rootDir>/test/app/support/startServer.mjs",
  globalTeardown: "<rootDir>/test/app/support/stopServer.mjs",
  testTimeout: 120_000,
  // What draws nothing needs only one platform.
  projects: [
    project("ios", "*.spec.{js,jsx}"),
    project("android", "*.phone.spec.jsx"),
  ],
};
