import { errorText } from "./i18n";
import { createStore } from "./store";

export const openQuestion = createStore(null);
export const openToast = createStore(null);

/**
 * Asks in the app's own dialog. Resolves to false unless the user agrees: then to true,
 * or to the `value` of the one of its `choices` that was pressed.
 */
export function confirm(question) {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      openQuestion.set(null);
      resolve(agreed);
    };
    openQuestion.set({ ...question, answer });
  });
}

let waitingToast = null;

/** A toast replaces the one before, unless it `canWait` and that one `isSaidOnce`. */
export function toast(text, { tone = "success", canWait, ...more } = {}) {
  const next = { text, tone, ...more };
  if (canWait && openToast.get()?.isSaidOnce) waitingToast = next;
  else openToast.set(next);
}

export function dismissToast() {
  openToast.set(waitingToast);
  waitingToast = null;
}

export const toastError = (error) =>
  toast(errorText(error), { tone: "danger" });
