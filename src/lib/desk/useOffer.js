import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { addDays } from "../../../rules/dates.js";
import { priceStay } from "../../../rules/pricing.js";
import { stayWarnings } from "../../../rules/reservations.js";
import {
  refreshRoom,
  useEstimateDiscounts,
  useQuote,
} from "../api/reservations";
import { useOnline } from "../online";
import { useToday } from "../today";
import { roomVacancy, stayDatesSchema } from "./stayForm";
import { useRoomNights } from "./useRoomNights";

/**
 * What is free on the picked dates and at what price: from this device at once, and for the
 * picked room from the server. `editing` is the stay being changed. A channel's has no price.
 */
export function useOffer(
  { source, roomId, checkIn, checkOut, adults, children },
  editing,
) {
  const today = useToday();
  const isOnline = useOnline();
  const queryClient = useQueryClient();
  const discounts = useEstimateDiscounts();
  const isDirect = source !== "channel";
  const hasDates = stayDatesSchema.safeParse({ checkIn, checkOut }).success;
  const [from, to] = hasDates
    ? [checkIn, checkOut]
    : [today, addDays(today, 1)];
  const { rooms, isComplete } = useRoomNights(from, to);

  const choices = useMemo(
    () =>
      rooms.map((room) => {
        if (!hasDates) return { room };
        const dates = { checkIn, checkOut };
        const vacancy = roomVacancy(room, dates, editing);
        if (!isDirect) return { room, ...vacancy };
        const price = priceStay({ room, ...dates, discounts, today });
        const discountName = discounts.find(
          ({ id }) => id === price.discountId,
        )?.name;
        return {
          room,
          price: { ...price, discountName, isEstimate: true },
          ...vacancy,
        };
      }),
    [rooms, hasDates, isDirect, checkIn, checkOut, discounts, today, editing],
  );

  const picked = choices.find(({ room }) => room.id === roomId);
  const asksServer = isOnline && Boolean(picked?.price);
  const quoting = useQuote(
    { roomId, checkIn, checkOut, excludeId: editing?.id },
    asksServer,
  );
  const quote = asksServer ? quoting.data : undefined;

  // A booking made on a channel seconds ago then arrives as a live event.
  useEffect(() => {
    // The save is checked on the server either way.
    if (roomId && isDirect && isOnline) refreshRoom(roomId).catch(() => {});
  }, [roomId, isDirect, isOnline]);

  const { fullOn, doubtOn, doubts = [] } = quote ?? picked ?? {};
  const isToldAsDoubt = ({ code, kind, channelCode }) =>
    code === "open_question" &&
    doubts.some((it) => it.kind === kind && it.channelCode === channelCode);

  return {
    choices,
    hasDates,
    isComplete,
    room: picked?.room,
    price: quote ?? picked?.price,
    fullOn,
    doubtOn,
    doubts,
    nightWarnings: quote?.warnings.filter((it) => !isToldAsDoubt(it)) ?? [],
    guestWarnings: picked
      ? stayWarnings(picked.room, { adults, children })
      : [],
    refresh: () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => ["quote", "doubts"].includes(queryKey[0]),
      }),
  };
}
