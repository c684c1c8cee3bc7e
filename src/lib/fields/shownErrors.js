// A save that fails brings its first error into view, wherever the form scrolls.
import { minBy } from "es-toolkit";
import { createContext, useContext, useEffect, useRef } from "react";

/** The nearest `FormScroll`'s `{ boxOf(view), show(view) }`. A footer has none, as it is always in view. */
export const ScrollContext = createContext(null);

/** `{ form, name }` of the nearest `Field`. */
export const FieldContext = createContext({});

/** Gives the ref for a view that has an error of `form` while `isShown`. `name` is the field that it is about. */
export function useShownError(form, isShown, name) {
  const view = useRef(null);
  const scroll = useContext(ScrollContext);
  const shownErrors = form?.shownErrors;
  useEffect(() => {
    if (!isShown || !scroll || !shownErrors) return;
    const error = { view: view.current, scroll, name };
    shownErrors.add(error);
    return () => void shownErrors.delete(error);
  }, [isShown, scroll, shownErrors, name]);
  return view;
}

/** Scrolls to the topmost of `shownErrors`, after `focus(name)` if it is a field's. */
export async function showFirstError(shownErrors, focus) {
  const measured = await Promise.all(
    [...shownErrors].map(async (error) => ({
      ...error,
      box: await error.scroll.boxOf(error.view),
    })),
  );
  const first = minBy(measured, ({ box }) => box.top);
  if (first?.name) focus(first.name);
  first?.scroll.show(first.view);
}
