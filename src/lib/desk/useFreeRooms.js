import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import { priceStay } from "../../../rules/pricing.js";
import { useEstimateDiscounts } from "../api/reservations";
import { useToday } from "../today";
import { useRoomNights } from "./useRoomNights";
import { vacancyFor } from "./vacancy";

const rankOf = ({ fullOn, doubtOn }) => (fullOn ? 2 : doubtOn ? 1 : 0);

/** `useRoomNights`, and for each room an offer of one unit: its `vacancyFor` and `price`. The free ones come first. */
export function useFreeRooms(checkIn, checkOut) {
  const today = useToday();
  const discounts = useEstimateDiscounts();
  const { rooms, ...nights } = useRoomNights(checkIn, checkOut);
  const offers = useMemo(() => {
    const offerOf = (room) => ({
      room,
      ...vacancyFor(
        [{ roomId: room.id, from: checkIn, to: checkOut, units: 1 }],
        rooms,
      ),
      price: priceStay({ room, checkIn, checkOut, discounts, today }),
    });
    return sortBy(rooms.map(offerOf), [rankOf]);
  }, [rooms, checkIn, checkOut, discounts, today]);
  return { ...nights, offers };
}
