// A phone's stack keeps a covered screen as it was.
export { Fragment as default } from "react";
export const LAYER_OPTIONS = {};
