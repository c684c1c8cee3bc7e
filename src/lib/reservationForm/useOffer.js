import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { addDays } from "../../../rules/dates.js";
import { partyOf, stayWarnings } from "../../../rules/party.js";
import {
  DIRECT_DEFAULTS,
  reservationEditSchema,
} from "../../../rules/reservations.js";
import { unitCount } from "../../../rules/rooms.js";
import {
  refreshRoom,
  useEstimateDiscounts,
  useQuote,
} from "../api/reservations";
import { useOnline } from "../offline/online";
import { useToday } from "../propertyTime";
import { estimateOf } from "./estimate";
import { stayDatesSchema, unitsOnPicking } from "./stayForm";
import { useRoomNights } from "../calendar/useRoomNights";
import { legsIn, takenUnits, vacancyFor } from "./vacancy";

// The form's fields may be empty, or hold text that is no number.
const guestsOf = (value, blank) =>
  reservationEditSchema.shape.adults.safeParse(value).data ?? blank;

/**
 * What is free on the picked dates and at what price: from this device at once, and for the
 * picked room from the server. `editing` is the stay being changed. A channel's has no price.
 */
export function useOffer(values, editing) {
  const { source, roomId, checkIn, checkOut } = values;
  const adults = guestsOf(values.adults, editing ? 0 : DIRECT_DEFAULTS.adults);
  const children = guestsOf(values.children, 0);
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
  const { rooms, isComplete } = useRoomNights(from, to, editing?.id);

  const choices = useMemo(
    () =>
      rooms.map((room) => {
        if (!hasDates) return { room, units: 1 };
        const place = {
          roomId: room.id,
          units:
            room.id === roomId ? units : unitsOnPicking(room, units, editing),
          checkIn,
          checkOut,
        };
        const legs = legsIn(place, editing);
        const wanted = { ...place, adults, children };
        return {
          room,
          units: place.units,
          legs,
          ...vacancyFor(legs, rooms, editing),
          price: isDirect
            ? estimateOf(wanted, editing, { rooms, discounts, today })
            : undefined,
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
      adults,
      children,
      discounts,
      today,
      editing,
    ],
  );

  const picked = choices.find(({ room }) => room.id === roomId);
  const asksServer = isOnline && Boolean(picked?.price);
  const quoting = useQuote(
    {
      roomId,
      units,
      checkIn,
      checkOut,
      adults,
      children,
      excludeId: editing?.id,
    },
    asksServer,
  );
  const quote = asksServer ? quoting.data : undefined;
  // The server's quote would miss the prices in a write that is still waiting.
  const isQuoted = quote && !quoting.isPlaceholderData && !editing?.lastWriteId;

  // Poll the picked room's channels, so that a booking made there seconds ago arrives as a live event.
  useEffect(() => {
    // The save is checked on the server either way.
    if (roomId && isDirect && isOnline) refreshRoom(roomId).catch(() => {});
  }, [roomId, isDirect, isOnline]);

  // A quote checks released nights too, so a stay with a release uses this device's answer.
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
    party: partyOf({ adults, children }),
    legs,
    left: picked?.left,
    fullThrough: picked?.fullOn === fullOn ? picked?.fullThrough : undefined,
    // Names are chosen for the first leg, and not at all once new dates leave it out.
    takenUnits:
      picked && legs[0]?.roomId === roomId
        ? takenUnits(picked.room, legs[0], editing, today)
        : undefined,
    price: isQuoted ? quote : picked?.price,
    fullOn,
    doubtOn,
    doubts,
    nightWarnings:
      quote?.warnings.filter(
        (it) => it.code !== "too_many_guests" && !isToldAsDoubt(it),
      ) ?? [],
    guestWarnings: picked
      ? stayWarnings(picked.room, { adults, children, units })
      : [],
    refresh: () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => ["quote", "doubts"].includes(queryKey[0]),
      }),
  };
}
