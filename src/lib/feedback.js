import { without } from "es-toolkit";
import { create } from "zustand";
import { errorText } from "./i18n";

/** `layers` are the ids of the app's `FeedbackLayer` and of each open dialog's, the topmost last. */
export const useFeedback = create(() => ({
  question: null,
  toast: null,
  layers: [],
}));
const { getState, setState } = useFeedback;

/** Returns the way to remove it. */
export function addLayer(id) {
  setState({ layers: [...getState().layers, id] });
  return () => setState({ layers: without(getState().layers, id) });
}

/** Differs whenever a dialog, a question or a toast has come or gone. */
export const useOverlayKey = () =>
  useFeedback(({ layers, question, toast }) =>
    [layers.length, question?.id, toast?.text].join(),
  );

let questionsAsked = 0;

/**
 * Asks in the app's own dialog. Resolves to false unless the user agrees: then to true,
 * to the `value` of the one of its `choices` that was pressed, or to what its `kind` asks for.
 */
export function confirm(question) {
  getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      setState({ question: null });
      resolve(agreed);
    };
    setState({ question: { ...question, id: ++questionsAsked, answer } });
  });
}

let waitingToast = null;

/** A toast replaces the one showing. If that one `isSaidOnce`, a toast that `canWait` shows after it. */
export function toast(text, { tone = "success", canWait, ...more } = {}) {
  const next = { text, tone, ...more };
  if (canWait && getState().toast?.isSaidOnce) waitingToast = next;
  else setState({ toast: next });
}

export function dismissToast() {
  setState({ toast: waitingToast });
  waitingToast = null;
}

export const toastError = (error) =>
  toast(errorText(error), { tone: "danger" });
