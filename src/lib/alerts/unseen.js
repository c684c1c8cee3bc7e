import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { HOUR_MS } from "../../../rules/dates.js";
import { api } from "../api/client";
import { toastError } from "../feedback";

const NONE = { reservationIds: [], notice: null };

const UNSEEN = {
  queryKey: ["notices", "unseen"],
  queryFn: () => api.get("/notices/unseen"),
  // Each screen asks as it opens, and live events keep the answer current.
  staleTime: HOUR_MS,
  refetchInterval: HOUR_MS,
  meta: { topics: ["reservations"] },
};

/** The overbookings that this person has not seen: `{ reservationIds, notice }`. */
export const useUnseen = () => useQuery(UNSEEN).data ?? NONE;

/** Gives `(reservationIds) => void`. Offline it waits for the connection. */
export function useMarkSeen() {
  const client = useQueryClient();
  const { queryKey } = UNSEEN;
  return useMutation({
    mutationFn: (reservationIds) =>
      api.post("/notices/seen", { reservationIds }),
    async onMutate(seen) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, (unseen) =>
        unseen?.reservationIds.every((id) => seen.includes(id)) ? NONE : unseen,
      );
    },
    onError: toastError,
    onSettled: () => client.invalidateQueries({ queryKey }),
  }).mutate;
}

/** Opening a stay marks its alert as seen. An alert that comes while it is open does not count: nobody may be looking. */
export function useSeenOnOpening(id) {
  const markSeen = useMarkSeen();
  useEffect(() => {
    if (!id) return;
    // Not from the cache, which is behind when a notification has just woken the app.
    UNSEEN.queryFn().then(
      ({ reservationIds }) => reservationIds.includes(id) && markSeen([id]),
      () => {},
    );
  }, [id, markSeen]);
}
