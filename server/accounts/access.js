import { Refusal } from "../http/refusal.js";
import { findSession } from "./sessions.js";

/**
 * A route says who may call it in `config.access`, and is the owner's if it does not:
 * "open" (anyone), "account" (signed in, property or not), "staff" (any member).
 */
export async function guardRoute(request) {
  const { access = "owner" } = request.routeOptions.config;
  if (access === "open" || request.is404) return;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  const caller = token && (await findSession(request.server.db, token));
  if (!caller) throw new Refusal(401, "sign_in_required", "Sign in again");
  request.caller = caller;

  if (access === "account") return;
  if (!caller.property) {
    throw new Refusal(404, "no_property", "Set up the property first");
  }
  if (access === "owner") requireOwner(caller);
}

export function requireOwner(caller) {
  if (caller.role !== "owner") {
    throw new Refusal(403, "owner_required", "Owner access required");
  }
}

export const FOR_STAFF = { access: "staff" };
export const FOR_ANYONE = { access: "open" };
export const FOR_ANY_ACCOUNT = { access: "account" };
