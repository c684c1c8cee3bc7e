import { pick } from "es-toolkit";
import { useEstimateDiscounts, useQuote } from "../api/reservations";
import { useRooms } from "../api/rooms";
import { useOnline } from "../offline/online";
import { useToday } from "../propertyTime";
import { estimateOf } from "../reservationForm/estimate";

const KEPT = ["roomId", "checkIn", "checkOut", "adults", "children"];

/** The price of `stay` after `edit`: the server's quote, else this device's estimate, which `isLoading` while a quote is due. */
export function useDropPrice(stay, edit, enabled) {
  const today = useToday();
  const discounts = useEstimateDiscounts();
  const { data: rooms = [] } = useRooms();
  // The server's quote would miss the prices in a write that is still waiting.
  const asksServer = useOnline() && enabled && !stay.lastWriteId;
  const wanted = { ...pick(stay, KEPT), ...edit };
  const quote = useQuote({ ...wanted, excludeId: stay.id }, asksServer);
  if (!enabled) return null;
  if (asksServer && quote.data && !quote.isPlaceholderData) return quote.data;
  const knowsRoom = rooms.some(({ id }) => id === stay.roomId);
  return {
    ...(knowsRoom && estimateOf(wanted, stay, { rooms, discounts, today })),
    isEstimate: true,
    isLoading: asksServer && quote.isFetching,
  };
}
