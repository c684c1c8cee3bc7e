import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { addDays } from "../../../rules/dates.js";
import { priceStay } from "../../../rules/pricing.js";
import { stayWarnings } from "../../../rules/reservations.js";
import { unitCount } from "../../../rules/rooms.js";
import {
  refreshRoom,
  useEstimateDiscounts,
  useQuote,
} from "../api/reservations";
import { useOnline } from "../online";
import { useToday } from "../today";
import { stayDatesSchema, unitsOnPicking } from "./stayForm";
import { useRoomNights } from "./useRoomNights";
import { legsIn, takenUnits, vacancyFor } from "./vacancy";

/**
 * What is free on the picked dates and at what price: from this device at once, and for the
 * picked room from the server. `editing` is the stay being changed. A channel's has no price.
 */
export function useOffer(values, editing) {
  const { source, roomId, checkIn, checkOut, adults, children } = values;
  const units = unitCount.safeParse(values.units).data ?? 1;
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
        const place = {
          roomId: room.id,
          units:
            room.id === roomId ? units : unitsOnPicking(room, units, editing),
          checkIn,
          checkOut,
        };
        const legs = legsIn(place, editing);
        const vacancy = { legs, ...vacancyFor(legs, rooms, editing) };
        if (!isDirect) return { room, ...vacancy };
        const price = priceStay({ room, ...place, discounts, today });
        const discountName = discounts.find(
          ({ id }) => id === price.discountId,
        )?.name;
        return {
          room,
          price: { ...price, discountName, isEstimate: true },
          ...vacancy,
        };
      }),
    [
      rooms,
      hasDates,
      isDirect,
      roomId,
      units,
      checkIn,
      checkOut,
      discounts,
      today,
      editing,
    ],
  );

  const picked = choices.find(({ room }) => room.id === roomId);
  const asksServer = isOnline && Boolean(picked?.price);
  const quoting = useQuote(
    { roomId, units, checkIn, checkOut, excludeId: editing?.id },
    asksServer,
  );
  const quote = asksServer ? quoting.data : undefined;

  // A booking made on a channel seconds ago then arrives as a live event.
  useEffect(() => {
    // The save is checked on the server either way.
    if (roomId && isDirect && isOnline) refreshRoom(roomId).catch(() => {});
  }, [roomId, isDirect, isOnline]);

  // A quote is for all of the nights, also those that were released.
  const {
    fullOn,
    doubtOn,
    doubts = [],
  } = (!editing?.releasedFrom && quote) || picked || {};
  const legs = picked?.legs ?? [];
  const isToldAsDoubt = ({ code, kind, channelCode }) =>
    code === "open_question" &&
    doubts.some((it) => it.kind === kind && it.channelCode === channelCode);

  return {
    choices,
    hasDates,
    isComplete,
    room: picked?.room,
    units,
    legs,
    left: picked?.left,
    fullThrough: picked?.fullOn === fullOn ? picked?.fullThrough : undefined,
    // Names are chosen for the first leg, and not at all once new dates leave it out.
    takenUnits:
      picked && legs[0]?.roomId === roomId
        ? takenUnits(picked.room, legs[0], editing, today)
        : undefined,
    price: quote ?? picked?.price,
    fullOn,
    doubtOn,
    doubts,
    nightWarnings: quote?.warnings.filter((it) => !isToldAsDoubt(it)) ?? [],
    guestWarnings: picked
      ? stayWarnings(picked.room, { adults, children, units })
      : [],
    refresh: () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => ["quote", "doubts"].includes(queryKey[0]),
      }),
  };
}
