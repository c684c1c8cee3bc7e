import { useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSnapshot } from "../api/reservations";
import { isOnline } from "./online";
import { notSavedEntries } from "./notSaved";
import { withWrites, writeOn } from "./overlay";
import { moneyFields } from "./redo";

export const QueueContext = createContext(null);

/**
 * What `select` takes from `{ waiting, refused, listedIds }`: the queued writes, oldest first, and the
 * ids that the server replaced. A component is drawn again only when that changes.
 */
export const useWrites = (select = (writes) => writes) =>
  useStore(useContext(QueueContext), useShallow(select));

export function useNotSaved() {
  const refused = useWrites((writes) => writes.refused);
  const snapshot = useSnapshot();
  // Reading `data` causes a render on each change, so it is read only while a write is refused.
  const saved = refused.length > 0 ? snapshot.data?.items : undefined;
  return useMemo(() => notSavedEntries(refused, saved), [refused, saved]);
}

const shownAfter = (write, id) => withWrites([], [{ ...write, id }])[0];

export function useWriter() {
  const queue = useContext(QueueContext);
  const queryClient = useQueryClient();

  return useMemo(() => {
    /** Resolves to the stay as saved, or as it will be; throws if the server refuses. */
    async function save(write) {
      let isSaved = false;
      try {
        const sendNow = isOnline();
        const { writeId, record } = await queue.submit(write, { sendNow });
        isSaved = Boolean(record);
        return record ?? shownAfter(write, writeId);
      } finally {
        queryClient.invalidateQueries({
          queryKey: ["reservations"],
          // Lists have a saved record from the snapshot, and its live event fetches their pages.
          predicate: ({ queryKey }) => !isSaved || queryKey[1] !== "list",
        });
      }
    }

    const discard = (entry) => queue.discard(entry.writes);

    /** Sends what waits. Resolves to "saved", "waiting" or "refused", for one reservation's writes. */
    async function outcomeFor(id) {
      if (isOnline()) await queue.flush();
      queryClient.invalidateQueries({ queryKey: ["reservations"] });
      const isIn = (list) =>
        queue.getState()[list].some((write) => write.reservationId === id);
      return ["refused", "waiting"].find(isIn) ?? "saved";
    }

    /** The entry that holds the write `writeId`, if that was refused. */
    const entryOf = (writeId) =>
      notSavedEntries(queue.getState().refused).find(({ writes }) =>
        writes.some(({ id }) => id === writeId),
      );

    /**
     * Ends a "Not saved" entry whose fields are now in `saved`, by taking `steps`. Resolves to `{ stay, outcome }`.
     * A step that is refused comes back as an entry of its own.
     */
    async function settle(entry, saved, steps) {
      let stay = saved;
      for (const { kind, fields, money, preview } of steps) {
        const sent = { ...fields, ...moneyFields(money, stay) };
        const write = writeOn(stay, kind, sent, preview);
        if (saved.id !== entry.id) write.isRedirected = true;
        const { writeId } = await queue.submit(write, { sendNow: false });
        stay = shownAfter(write, writeId);
      }
      await discard(entry);
      const outcome = await outcomeFor(saved.id);
      return { stay: outcome === "waiting" ? stay : saved, outcome };
    }

    /**
     * Sends an entry again that was refused for a doubt. Only its first write
     * books over the doubt: later ones may be for other nights.
     */
    async function bookAnyway({ id, writes }) {
      await queue.requeue(writes, { despiteDoubt: true });
      return outcomeFor(id);
    }

    return { save, entryOf, settle, bookAnyway, discard };
  }, [queue, queryClient]);
}
