import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { MINUTE_MS, todayIn } from "../../rules/dates.js";
import { PROPERTY_DEFAULTS } from "../../rules/property.js";
import { useSession } from "./account/session";

const listeners = new Set();
let timer;

// On the minute, so that midnight is met exactly in any zone.
function scheduleTick() {
  clearTimeout(timer);
  timer = setTimeout(
    () => {
      listeners.forEach((listener) => listener());
      scheduleTick();
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

function onEachMinute(listener) {
  if (listeners.size === 0) scheduleTick();
  listeners.add(listener);
  const waking = AppState.addEventListener("change", listener);
  return () => {
    waking.remove();
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

const thisMinute = () => Date.now() - (Date.now() % MINUTE_MS);

/** The start of this minute, for what goes by the clock alone. */
export const useMinute = () => useSyncExternalStore(onEachMinute, thisMinute);

let known = {};

// Most components ask at each render, and `Intl` is slow.
function currentDate(timeZone) {
  const minute = thisMinute();
  if (known.minute !== minute || known.timeZone !== timeZone) {
    known = { minute, timeZone, date: todayIn(timeZone) };
  }
  return known.date;
}

export const useProperty = () => useSession()?.property ?? PROPERTY_DEFAULTS;

/** The date at the property, wherever the device is. */
export function useToday() {
  const { timeZone } = useProperty();
  return useSyncExternalStore(onEachMinute, () => currentDate(timeZone));
}
