import { useRef, useState } from "react";
import { toast, toastError } from "./feedback";

/** A button's call to the server: one at a time, with a toast for how it went. */
export function useAction(act, { success } = {}) {
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...details) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      const result = await act(...details);
      if (success) toast(success);
      return result;
    } catch (error) {
      toastError(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
