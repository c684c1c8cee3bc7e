import { create } from "zustand";
import {
  onSessionWrittenElsewhere,
  readSession,
  writeSession,
} from "../device/sessionStorage";

export const useSession = create(() => null);
let savedText = null;

function show(text) {
  if (text === savedText) return;
  savedText = text;
  const saved = JSON.parse(text);
  const session = saved && {
    ...saved,
    isOwner: saved.role === "owner",
    scope: `${saved.server}|${saved.userId}`,
  };
  useSession.setState(session, true);
}

function save(text) {
  show(text);
  return writeSession(text);
}

export const getSession = useSession.getState;

/** Needs no server, so the app opens offline. */
export const restoreSession = async () => show(await readSession());

export const saveSession = ({ server, token, userId, email, role, property }) =>
  save(JSON.stringify({ server, token, userId, email, role, property }));

export const forgetSession = () => save(null);

onSessionWrittenElsewhere(restoreSession);
