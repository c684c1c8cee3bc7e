import { useSyncExternalStore } from "react";

/** One value that components can follow and plain code can read. */
export function createStore(value) {
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      for (const listener of [...listeners]) listener(next);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useStore = (store) =>
  useSyncExternalStore(store.subscribe, store.get);
