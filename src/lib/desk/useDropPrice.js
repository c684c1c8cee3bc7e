import { priceStay } from "../../../rules/pricing.js";
import { useEstimateDiscounts, useQuote } from "../api/reservations";
import { useOnline } from "../online";

/** `{ amount, isEstimate, isLoading }` for `stay` with `units`: the server's quote, else this device's estimate. */
export function useDropPrice(stay, units, enabled, { roomOf, today }) {
  const { id: excludeId, roomId, checkIn, checkOut } = stay;
  const isOnline = useOnline();
  const discounts = useEstimateDiscounts();
  const wanted = { roomId, checkIn, checkOut, units };
  const quote = useQuote({ ...wanted, excludeId }, enabled && isOnline);
  const room = roomOf(roomId);
  if (!enabled) return null;
  if (isOnline && quote.data) return { amount: quote.data.amount };
  return {
    amount: room && priceStay({ room, ...wanted, discounts, today }).amount,
    isEstimate: true,
    isLoading: isOnline && quote.isPending,
  };
}
