import * as SecureStore from "expo-secure-store";

const KEY = "session";
// The background check reads the session while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSession = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeSession = (text) =>
  text
    ? SecureStore.setItemAsync(KEY, text, OPTIONS)
    : SecureStore.deleteItemAsync(KEY, OPTIONS);

/** A phone runs one copy of the app. */
export function onSessionWrittenElsewhere() {}
