import { hash } from "node:crypto";

/** A short, stable id for any JSON values. */
export const fingerprint = (...values) =>
  hash("sha256", JSON.stringify(values), "hex").slice(0, 32);
