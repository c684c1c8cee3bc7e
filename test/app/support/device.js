// Stands in for the phone's native modules. The app's own code and the server are real.
import { runInThisContext } from "node:vm";
import { AccessibilityInfo } from "react-native";
import NOT_IN_HERMES from "../../../scripts/notInHermes.js";

// The linter reads only our code. This shows that the libraries do without them too.
for (const [owner, names] of Object.entries(NOT_IN_HERMES.statics)) {
  for (const name of names) delete globalThis[owner][name];
}
for (const { prototype } of [
  Array,
  Map,
  Uint8Array,
  Intl.DateTimeFormat,
  Intl.NumberFormat,
]) {
  for (const name of NOT_IN_HERMES.methods) delete prototype[name];
}

// Expo's fetch is native code, so Node's own takes its place.
for (const name of ["fetch", "AbortController", "TextDecoder"]) {
  Object.defineProperty(globalThis, name, {
    value: runInThisContext(name),
    configurable: true,
    writable: true,
  });
}

// The preset answers false, which would take every toast away at once.
AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(
  async (ms) => ms,
);

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
}));
jest.mock("expo-crypto", () => require("node:crypto"));

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, text) => void items.set(key, text)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(async () => {}),
}));

// jest-expo poses as Expo Go, which has no notifications on Android.
jest.mock("expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => false,
}));
