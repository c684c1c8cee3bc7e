import { useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  useContext,
  useMemo,
  useSyncExternalStore,
} from "react";
import { useSnapshot } from "../api/reservations";
import { isOnline } from "../online";
import { editWrite, notSavedEntries, withWrites } from "./overlay";

export const QueueContext = createContext(null);

/** `{ waiting, refused, listedIds }`: the queued writes, oldest first, and the ids that the server replaced. */
export function useWrites() {
  const queue = useContext(QueueContext);
  return useSyncExternalStore(queue.subscribe, queue.getState);
}

export function useNotSaved() {
  const { refused } = useWrites();
  const snapshot = useSnapshot();
  // Reading `data` subscribes to it, which is worth a render only while something was refused.
  const saved = refused.length > 0 ? snapshot.data?.items : undefined;
  return useMemo(() => notSavedEntries(refused, saved), [refused, saved]);
}

export function useWriter() {
  const queue = useContext(QueueContext);
  const queryClient = useQueryClient();

  return useMemo(() => {
    /** Resolves to the stay as saved, or as it will be; throws if the server refuses. */
    async function save(write) {
      try {
        const sendNow = isOnline();
        const { writeId, record } = await queue.submit(write, { sendNow });
        return record ?? withWrites([], [{ ...write, id: writeId }])[0];
      } finally {
        queryClient.invalidateQueries({ queryKey: ["reservations"] });
      }
    }

    const discard = (entry) => queue.discard(entry.writes);

    /** Ends a "Not saved" entry whose fields are now in `saved`, by making its status moves. */
    async function settle(entry, saved) {
      const made = entry.statuses.indexOf(saved.status) + 1;
      let stay = saved;
      for (const status of entry.statuses.slice(made)) {
        stay = await save(editWrite(stay, { status }));
      }
      await discard(entry);
      return stay;
    }

    /**
     * Sends an entry that doubt held up again. Only the write that met the doubt books over it:
     * a later one may be for other nights. Resolves to "saved", "waiting" or "refused".
     */
    async function bookAnyway({ id, writes }) {
      await queue.requeue(writes, { despiteDoubt: true });
      if (isOnline()) await queue.flush();
      queryClient.invalidateQueries({ queryKey: ["reservations"] });
      const isIn = (list) =>
        queue.getState()[list].some((write) => write.reservationId === id);
      return ["refused", "waiting"].find(isIn) ?? "saved";
    }

    return { save, settle, bookAnyway, discard };
  }, [queue, queryClient]);
}
