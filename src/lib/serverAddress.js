import { z } from "zod";
import { text } from "../../rules/fields.js";
import { LIMITS } from "../../rules/limits.js";

// Any link to the desktop app names its server, so one may be pasted whole.
function toOrigin(typed) {
  const link = typed.includes("://") ? typed : `https://${typed}`;
  return /^https?:\/\/[^\s/?#@]+(?=$|[/?#])/i.exec(link)?.[0].toLowerCase();
}

export const serverAddress = text(LIMITS.url)
  .min(1)
  .transform((typed) => toOrigin(typed) ?? "")
  .pipe(z.string().min(1, { error: "not_a_link" }));

/** The value of `name` in a link's query, or undefined. */
export function linkParameter(link, name) {
  const query = link.trim().split("#")[0].split("?")[1];
  return new URLSearchParams(query).get(name) ?? undefined;
}
