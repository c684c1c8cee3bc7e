import { useQueryClient } from "@tanstack/react-query";
import { heldUntil } from "../../../rules/availability.js";
import {
  bestChoiceFirst,
  holdsParty,
  unitsAfterMove,
} from "../../../rules/moveChoices.js";
import { useMoveChoicesReply } from "../api/reservations";
import { useOnline } from "../offline/online";
import { useToday } from "../propertyTime";
import { countsIn, legOn } from "./moving";
import { useRoomNights } from "../calendar/useRoomNights";
import { takenUnits, vacancyFor } from "../reservationForm/vacancy";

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
 * gives it, with its `doubts` and the `counts` of units to choose from. This device answers until the
 * server has, while a write of the stay waits, and for the `picked` room's own count.
 */
export function useMoveChoices(stay, from = stay.checkIn, picked) {
  const today = useToday();
  const isOnline = useOnline();
  const queryClient = useQueryClient();
  const to = heldUntil(stay);
  const { rooms, isComplete } = useRoomNights(from, to);
  const asksServer = isOnline && !stay.lastWriteId;
  const reply = useMoveChoicesReply(stay.id, from, asksServer);
  const fromServer = asksServer ? reply.data : undefined;

  const leaving = legOn(stay, from);
  const left = rooms.find(({ id }) => id === leaving.roomId);

  function onDevice(room, units) {
    const leg = { roomId: room.id, from, to, units };
    const vacancy = vacancyFor([leg], rooms, stay);
    return {
      units,
      ...vacancy,
      available: !vacancy.fullOn && !vacancy.doubtOn,
      fitsParty: holdsParty(room, units, stay),
    };
  }

  function choiceOf(room) {
    const usual = {
      room,
      roomId: room.id,
      name: room.name,
      maxGuests: room.maxGuests,
      unitNames: room.unitNames,
      ...onDevice(room, unitsAfterMove(room, stay, left, leaving.units)),
      ...namesIn(room, { from, to }, stay, today),
      ...fromServer?.find(({ roomId }) => roomId === room.id),
    };
    const counts =
      room.id === leaving.roomId ? [] : countsIn(room, stay, usual.units);
    return { ...usual, counts };
  }

  // After sorting, so that the picked room keeps its place.
  const recounted = (choice) =>
    choice.roomId === picked.roomId &&
    choice.counts.includes(picked.units) &&
    picked.units !== choice.units
      ? { ...choice, ...onDevice(choice.room, picked.units) }
      : choice;

  return {
    choices: rooms.map(choiceOf).sort(bestChoiceFirst).map(recounted),
    isKnown: isComplete || Boolean(fromServer),
    refreshDoubts: () =>
      queryClient.invalidateQueries({ queryKey: ["doubts"] }),
  };
}
