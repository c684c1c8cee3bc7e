const EVENTS = ["online", "offline"];

export function onNetworkChange(healthUrl, listener) {
  EVENTS.forEach((event) => window.addEventListener(event, listener));
  return () =>
    EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
