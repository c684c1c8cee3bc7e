import { useQuery } from "@tanstack/react-query";
import { rememberServer } from "../device/server";
import { forgetSession, getSession, saveSession } from "../account/session";
import { api } from "./client";

const SIGN_OUT_TIMEOUT_MS = 3000;

async function enter(path, { server, ...credentials }) {
  const account = await api.post(path, credentials, { server });
  rememberServer(server);
  await saveSession({ ...account, server });
}

export const signIn = (details) => enter("/auth/sign-in", details);
export const signUp = (details) => enter("/auth/sign-up", details);
export const resetPassword = (details) =>
  enter("/auth/reset-password", details);

export const askForPasswordLink = ({ server, email }) =>
  api.post("/auth/forgot-password", { email }, { server });

/** Leaves this device even when the server cannot be told. */
export async function signOut() {
  await api
    .post("/auth/sign-out", undefined, { timeoutMs: SIGN_OUT_TIMEOUT_MS })
    .catch(() => {});
  await forgetSession();
}

export const changePassword = (passwords) =>
  api.post("/auth/password", passwords);

export async function refreshSession() {
  const { token } = getSession();
  const account = await api.get("/auth/me");
  if (getSession()?.token === token) {
    await saveSession({ ...getSession(), ...account });
  }
  return null;
}

export async function createProperty(details) {
  await api.post("/properties", details).catch((error) => {
    // An earlier try was saved and its answer lost.
    if (error.code !== "has_property") throw error;
  });
}

export async function updateProperty(details) {
  await api.patch("/properties/current", details);
  await refreshSession();
}

/** Keeps the session's role and property current. */
export function useSessionRefresh() {
  useQuery({
    queryKey: ["staff", "me"],
    queryFn: refreshSession,
    meta: { topics: ["property"] },
  });
}
