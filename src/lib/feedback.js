import { errorText } from "./i18n";
import { createStore } from "./store";

export const openQuestion = createStore(null);
export const openToast = createStore(null);

/** Asks in the app's own dialog. Resolves to true only if the user agrees. */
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

export const toast = (text, { tone = "success", action } = {}) =>
  openToast.set({ text, tone, action });

export const dismissToast = () => openToast.set(null);

export const toastError = (error) =>
  toast(errorText(error), { tone: "danger" });
