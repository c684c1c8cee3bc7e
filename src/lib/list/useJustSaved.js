import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useWrites } from "../offline/useWrites";

/** The id of the booking last entered on this device, until the person changes `filter` or leaves the screen. */
export function useJustSaved(filter) {
  // Every new booking passes through the queue, online too, so its id is found there.
  const id = useWrites(
    ({ waiting }) =>
      waiting.findLast(({ kind }) => kind === "create")?.reservationId,
  );
  const [last, setLast] = useState({});
  if (id && id !== last.id) setLast({ id, filter });
  else if (last.filter && last.filter !== filter) setLast({ id: last.id });
  useFocusEffect(
    useCallback(
      () => () => setLast((it) => (it.filter ? { id: it.id } : it)),
      [],
    ),
  );
  return last.filter && last.id;
}
