import { errorText } from "./i18n";
import { createStore, useStore } from "./store";

export const openQuestion = createStore(null);
export const openToast = createStore(null);
/** The ids of the app's `FeedbackLayer` and of each open dialog's, the topmost last. */
export const layers = createStore([]);

/** Differs whenever a dialog, a question or a toast has come or gone. */
export const useCover = () =>
  [
    useStore(layers).length,
    useStore(openQuestion)?.id,
    useStore(openToast)?.text,
  ].join();

let questionsAsked = 0;

/**
 * Asks in the app's own dialog. Resolves to false unless the user agrees: then to true,
 * to the `value` of the one of its `choices` that was pressed, or to what its `kind` asks for.
 */
export function confirm(question) {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      openQuestion.set(null);
      resolve(agreed);
    };
    openQuestion.set({ ...question, id: ++questionsAsked, answer });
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
