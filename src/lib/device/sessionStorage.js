import * as SecureStore from "expo-secure-store";
import { guarded } from "./asyncStorage";

const KEY = "session";
// The background check reads the session while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSession = guarded(() =>
  SecureStore.getItemAsync(KEY, OPTIONS),
);

export const writeSession = guarded((text) =>
  text
    ? SecureStore.setItemAsync(KEY, text, OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS),
);

/** A phone runs one copy of the app. */
export function onSessionWrittenElsewhere() {}
