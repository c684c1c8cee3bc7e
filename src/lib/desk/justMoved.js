// The status moves that this device is saving or has just saved. Their buttons take no press meanwhile.
import { useSyncExternalStore } from "react";
import { createStore } from "../store";

const SHOWN_MS = 4000;

const moves = createStore({});

function keep(id, move) {
  const { [id]: earlier, ...others } = moves.get();
  moves.set(move ? { ...others, [id]: move } : others);
}

/** `{ status, isSaving }`, or undefined. */
export const justMoved = (id) => moves.get()[id];

export const useJustMoved = (id) =>
  useSyncExternalStore(moves.subscribe, () => justMoved(id));

export const forgetMove = (id) => keep(id, null);

/** Resolves to what `save` does. */
export async function whileMoving(id, status, save) {
  keep(id, { status, isSaving: true });
  const saved = await save().catch((error) => {
    forgetMove(id);
    throw error;
  });
  const move = { status, isSaving: false };
  keep(id, move);
  setTimeout(() => justMoved(id) === move && forgetMove(id), SHOWN_MS);
  return saved;
}
