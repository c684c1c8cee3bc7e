import { createElement } from "react";

/**
 * The component of the module that `load` requires. An imported one runs before the list's first
 * paint, with all its parts and styles; this one runs when it is first drawn, and never suspends.
 */
export const onFirstUse = (load) =>
  function OnFirstUse(props) {
    return createElement(load().default, props);
  };
