import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** False in the background, where a phone drops connections without a word. */
export const useIsAwake = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
