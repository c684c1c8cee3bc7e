// The status moves that this device is saving or has just saved. Their buttons take no press meanwhile.
import { create } from "zustand";

const SHOWN_MS = 4000;

const useMoves = create(() => ({}));

const keep = (id, move) => useMoves.setState({ [id]: move });

/** `{ status, isSaving }`, or undefined. */
export const justMoved = (id) => useMoves.getState()[id];

export const useJustMoved = (id) => useMoves((moves) => moves[id]);

export const forgetMove = (id) => keep(id, undefined);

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
