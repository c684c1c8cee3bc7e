import { useQueryClient } from "@tanstack/react-query";
import { heldUntil } from "../../../rules/availability.js";
import { bestChoiceFirst, fitIn } from "../../../rules/moveChoices.js";
import { useMoveChoicesReply } from "../api/reservations";
import { useOnline } from "../online";
import { useToday } from "../today";
import { legOn } from "./moving";
import { useRoomNights } from "./useRoomNights";
import { takenUnits, vacancyFor } from "./vacancy";

function namesIn(room, leg, stay, today) {
  const taken = takenUnits(room, leg, stay, today);
  const inUse = room.stays.flatMap((it) =>
    it.id === stay.id ? [] : (it.unitNames ?? []),
  );
  return {
    takenUnits: taken,
    freeUnits: room.unitNames.filter(
      (name) => !taken.includes(name) && !inUse.includes(name),
    ),
  };
}

/**
 * Each room as a place for `stay` from `from` on, best first: as `GET /reservations/:id/move-choices`
 * gives it, with its `doubts`. This device answers until the server has, and while a write of the stay waits.
 */
export function useMoveChoices(stay, from = stay.checkIn) {
  const today = useToday();
  const isOnline = useOnline();
  const queryClient = useQueryClient();
  const to = heldUntil(stay);
  const { rooms, isComplete } = useRoomNights(from, to);
  const asksServer = isOnline && !stay.lastWriteId;
  const reply = useMoveChoicesReply(stay.id, from, asksServer);
  const fromServer = asksServer ? reply.data : undefined;

  function onDevice(room) {
    const fit = fitIn(room, stay, legOn(stay, from));
    const leg = { roomId: room.id, from, to, units: fit.units };
    const vacancy = vacancyFor([leg], rooms, stay);
    return {
      roomId: room.id,
      name: room.name,
      maxGuests: room.maxGuests,
      unitNames: room.unitNames,
      ...fit,
      ...vacancy,
      ...namesIn(room, leg, stay, today),
      available: !vacancy.fullOn && !vacancy.doubtOn,
    };
  }

  return {
    choices: rooms
      .map((room) => ({
        ...onDevice(room),
        ...fromServer?.find(({ roomId }) => roomId === room.id),
      }))
      .sort(bestChoiceFirst),
    isKnown: isComplete || Boolean(fromServer),
    refreshDoubts: () =>
      queryClient.invalidateQueries({ queryKey: ["doubts"] }),
  };
}
