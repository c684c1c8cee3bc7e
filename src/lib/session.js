import {
  onSessionWrittenElsewhere,
  readSession,
  writeSession,
} from "./device/sessionStorage";
import { createStore, useStore } from "./store";

const session = createStore(null);
let savedText = null;

function show(text) {
  if (text === savedText) return;
  savedText = text;
  const saved = JSON.parse(text);
  session.set(
    saved && {
      ...saved,
      isOwner: saved.role === "owner",
      scope: `${saved.server}|${saved.userId}`,
    },
  );
}

function save(text) {
  show(text);
  return writeSession(text);
}

export const getSession = session.get;
export const useSession = () => useStore(session);

/** Needs no server, so the app opens offline. */
export const restoreSession = async () => show(await readSession());

export const saveSession = ({ server, token, userId, email, role, property }) =>
  save(JSON.stringify({ server, token, userId, email, role, property }));

export const forgetSession = () => save(null);

onSessionWrittenElsewhere(restoreSession);
