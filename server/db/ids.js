import { randomUUID } from "node:crypto";

/** A version 7 UUID. Ids in time order go to the end of an index, so a bulk write touches few pages. */
export function newId() {
  const time = Date.now().toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
