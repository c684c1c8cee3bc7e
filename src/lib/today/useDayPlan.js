import { useMemo } from "react";
import { addDays } from "../../../rules/dates.js";
import { useSnapshot } from "../api/reservations";
import { dayPlan } from "./dayPlan";
import { useFreeRooms } from "../calendar/useFreeRooms";
import { useKnownStays } from "../stay/useStays";

/** `dayPlan` with the night's `free` offers, shaped like a query for `QueryState`. */
export function useDayPlan(day) {
  const snapshot = useSnapshot();
  const stays = useKnownStays();
  const { offers, roomsQuery, isComplete } = useFreeRooms(day, addDays(day, 1));
  const awaited = [snapshot, roomsQuery].find((query) => !query.data);
  const isLoaded = !awaited;

  const data = useMemo(() => {
    if (!isLoaded) return undefined;
    const rooms = roomsQuery.data.map((it) => ({ unitNames: [], ...it }));
    return {
      ...dayPlan({ stays, rooms, day }),
      free: offers.filter(({ fullOn, doubtOn }) => !fullOn && !doubtOn),
      hasRooms: rooms.length > 0,
      isComplete,
    };
  }, [isLoaded, roomsQuery.data, stays, day, offers, isComplete]);

  return { ...(awaited ?? snapshot), data };
}
