import { z } from "zod";
import { text } from "../../../rules/fields.js";
import { LIMITS } from "../../../rules/limits.js";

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

/** Opens the phone app at sign-in, with the address filled in. */
export const signInLink = (server) =>
  `guesthouse://sign-in?server=${encodeURIComponent(server)}`;

/** The server that such a link names, unless it is spelled so that it could pass for another. */
export function linkedServer(params) {
  const origin = toOrigin(String(params?.server ?? ""));
  return /^https?:\/\/[\w.:[\]-]+$/.test(origin) ? origin : undefined;
}
