/** Calls `listener` when another tab changes the browser's storage. Returns the way to stop. */
export function onOtherTabWrite(listener) {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
