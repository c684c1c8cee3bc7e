const KEY = "guesthouse.session";

export const readSession = async () => localStorage.getItem(KEY);

export const writeSession = async (text) =>
  text ? localStorage.setItem(KEY, text) : localStorage.removeItem(KEY);

/** Another tab signed in or out. */
export function onSessionWrittenElsewhere(listener) {
  window.addEventListener("storage", ({ key }) => key === KEY && listener());
}
