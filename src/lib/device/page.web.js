/** Returns a function that stops the warning. */
export function warnBeforeUnload() {
  const warn = (event) => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
}

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

export const reloadApp = () => window.location.reload();
