// AsyncStorage, with calls that always end.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { withTimeout } from "es-toolkit";

const TIMEOUT_MS = 10_000;

/** Gives a `call` to the device's storage that fails with the code "storage", also if no answer comes. */
export const guarded =
  (call) =>
  (...args) =>
    withTimeout(() => call(...args), TIMEOUT_MS).catch((cause) => {
      throw Object.assign(new Error("The device's storage failed", { cause }), {
        code: "storage",
      });
    });

export default {
  getAllKeys: guarded(() => AsyncStorage.getAllKeys()),
  getItem: guarded((key) => AsyncStorage.getItem(key)),
  multiGet: guarded((keys) => AsyncStorage.multiGet(keys)),
  setItem: guarded((key, text) => AsyncStorage.setItem(key, text)),
  removeItem: guarded((key) => AsyncStorage.removeItem(key)),
};
