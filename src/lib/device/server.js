import AsyncStorage from "./asyncStorage";

const KEY = "server";

let lastServer = null;

export const CAN_CHOOSE_SERVER = true;

export async function restoreServer() {
  lastServer = await AsyncStorage.getItem(KEY);
}

/** The address last signed in to, else the build's. */
export const suggestedServer = () =>
  lastServer ?? process.env.EXPO_PUBLIC_SERVER_URL ?? "";

export function rememberServer(server) {
  lastServer = server;
  // Only a convenience, so signing in does not wait for it.
  AsyncStorage.setItem(KEY, server).catch(() => {});
}
