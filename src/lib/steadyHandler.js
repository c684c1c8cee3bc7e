import { useCallback, useInsertionEffect, useRef } from "react";

/** A function that keeps its identity and calls the latest `handler`, so that a memoized child can skip a render. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current?.(...args), []);
}
