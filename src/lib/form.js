import { isEqual, pick } from "es-toolkit";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { get, set, useForm as useHookForm } from "react-hook-form";
import { check } from "../../rules/problems.js";
import { dismissToast } from "./feedback";
import { errorText, problemWords } from "./i18n";
import { confirmDiscard, useLeaveGuard } from "./leaveGuard";
import { showFirstError } from "./fields/shownErrors";

/** For `onSubmit` to throw when the user went back from a question: nothing failed, and nothing was saved. */
export const CALLED_OFF = new Error("Called off");

/** An emptied field is null. Where the schema takes no null, it counts as left out. */
function checkForm(schema, input) {
  const result = check(schema, input);
  const emptied = (result.problems ?? []).filter(
    ({ field }) => input[field] === null,
  );
  if (emptied.length === 0) return result;
  const rest = { ...input };
  for (const { field } of emptied) delete rest[field];
  return check(schema, rest);
}

function resolve(schema, input) {
  const { value, problems } = checkForm(schema, input);
  if (!problems) return { values: value, errors: {} };
  const errors = {};
  // Reversed, so that a field's first problem is the one that stays.
  for (const problem of [...problems].reverse()) {
    const error = { type: problem.problem, message: problemWords(problem) };
    set(
      errors,
      problem.field.split(".").filter(isNaN).join(".") || "form",
      error,
    );
  }
  return { values: {}, errors };
}

const firstMessage = (errors) =>
  Object.values(errors)
    .map((error) =>
      typeof error.message === "string" ? error.message : firstMessage(error),
    )
    .find(Boolean);

/**
 * react-hook-form, checked by the schema that the server uses.
 * `onSubmit` gets the parsed values and throws to fail; `onSaved` may then navigate.
 * With `changesOnly` it gets just the fields that the person changed, so that what others have saved meanwhile stands.
 * A form that `startsUnsaved` asks before it is left, even untouched.
 */
export function useForm({
  schema,
  defaultValues,
  toInput = (values) => values,
  onSubmit,
  onSaved,
  guard = true,
  changesOnly = false,
  startsUnsaved = false,
}) {
  const form = useHookForm({
    defaultValues,
    // The library focuses the first text input with an error, and would skip a wrong choice or date above it.
    shouldFocusError: false,
    resolver: (values) => resolve(schema, toInput(values)),
  });
  const [shownFields] = useState(() => new Set());
  const [shownErrors] = useState(() => new Set());
  const [failure, setFailure] = useState(null);
  const [saved, setSaved] = useState(null);
  const forgetFailure = useCallback(() => setFailure(null), []);
  const isSending = useRef(false);
  const [opened] = useState(defaultValues);
  // What was sent by tries that got no answer. It may have been saved, so
  // those fields are sent again even if changed back.
  const unanswered = useRef({});
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const { setFocus } = form;

  const hasUnsaved = isDirty || (startsUnsaved && !saved);
  useLeaveGuard(guard && hasUnsaved);

  useEffect(() => {
    if (submitCount > 0) showFirstError(shownErrors, setFocus);
  }, [submitCount, shownErrors, setFocus]);

  // After the render in which the form became clean, so that the guard is off.
  const finish = useEffectEvent((result) => onSaved?.(result));
  useEffect(() => {
    if (saved) finish(saved.result);
  }, [saved]);

  function changesIn(values) {
    const [before, typed] = [opened, form.getValues()].map((it) => toInput(it));
    const isChanged = (field) =>
      field in unanswered.current || !isEqual(typed[field], before[field]);
    return pick(values, Object.keys(values).filter(isChanged));
  }

  async function send(values, choice) {
    const sent = changesOnly ? changesIn(values) : values;
    try {
      const result = await onSubmit(sent, choice);
      form.reset(form.getValues());
      setSaved({ result });
    } catch (error) {
      if (error === CALLED_OFF) return;
      if (error.unreachable) Object.assign(unanswered.current, sent);
      const { field } = error.details ?? {};
      if (!shownFields.has(field)) return setFailure(error);
      const message = errorText(error);
      form.setError(field, { type: "server", message });
    }
  }

  // A problem with no field on screen must not leave Save doing nothing.
  function refuse(errors) {
    if ([...shownFields].some((field) => get(errors, field))) return;
    setFailure({ code: "form", message: firstMessage(errors) });
  }

  /** `choice` goes to `onSubmit` for this one try. */
  async function submitWith(choice) {
    if (isSending.current) return;
    isSending.current = true;
    setFailure(null);
    // The last save's "Saved" must not stand over this one's refusal.
    dismissToast();
    try {
      await form.handleSubmit((values) => send(values, choice), refuse)();
    } finally {
      isSending.current = false;
    }
  }

  return {
    ...form,
    submit: () => submitWith(),
    submitWith,
    busy: isSubmitting,
    failure,
    forgetFailure,
    shownFields,
    shownErrors,
    confirmClose: async () => !hasUnsaved || confirmDiscard(),
  };
}
