import { randomUUID } from "node:crypto";

let last = {};

/** A version 7 UUID. Ids in time order go to the end of an index, so a bulk write touches few pages. */
export function newId() {
  const now = Date.now();
  if (last.now !== now) {
    const time = now.toString(16).padStart(12, "0");
    last = { now, start: `${time.slice(0, 8)}-${time.slice(8)}-7` };
  }
  return last.start + randomUUID().slice(15);
}
