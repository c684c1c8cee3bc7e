import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import { priceStay } from "../../../rules/pricing.js";
import { useEstimateDiscounts } from "../api/reservations";
import { unitKind } from "../rooms/words";
import { useToday } from "../propertyTime";
import { useRoomNights } from "./useRoomNights";
import { vacancyFor } from "../reservationForm/vacancy";

const rankOf = ({ fullOn, doubtOn }) => (fullOn ? 2 : doubtOn ? 1 : 0);

/** `useRoomNights`, and for each room an offer of one unit: its `vacancyFor` and `price` for so many `adults`. The free ones come first, and among them those that fit. */
export function useFreeRooms(checkIn, checkOut, adults) {
  const today = useToday();
  const discounts = useEstimateDiscounts();
  const { rooms, ...nights } = useRoomNights(checkIn, checkOut);
  const offers = useMemo(() => {
    const offerOf = (room) => ({
      room,
      isTooSmall: unitKind(room) === "room" && room.maxGuests < adults,
      ...vacancyFor(
        [{ roomId: room.id, from: checkIn, to: checkOut, units: 1 }],
        rooms,
      ),
      price: priceStay({ room, checkIn, checkOut, adults, discounts, today }),
    });
    return sortBy(rooms.map(offerOf), [rankOf, (it) => Number(it.isTooSmall)]);
  }, [rooms, checkIn, checkOut, adults, discounts, today]);
  return { ...nights, offers };
}
