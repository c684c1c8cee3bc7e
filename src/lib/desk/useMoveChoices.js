import { useQueryClient } from "@tanstack/react-query";
import {
  heldUntil,
  holdsOf,
  shareANight,
} from "../../../rules/availability.js";
import { bestChoiceFirst, fitIn } from "../../../rules/moveChoices.js";
import { keepsItsUnit } from "../../../rules/unitNames.js";
import { useMoveChoicesReply } from "../api/reservations";
import { useOnline } from "../online";
import { useToday } from "../today";
import { legOn } from "./moving";
import { roomVacancy } from "./stayForm";
import { useRoomNights } from "./useRoomNights";

function namesIn(room, nights, stay, today) {
  const { unitNames = [] } = room;
  const legs = room.stays
    .filter(({ id }) => id !== stay.id)
    .flatMap((other) => holdsOf([other]).map((leg) => ({ ...other, ...leg })))
    .filter((leg) => shareANight(leg, nights));
  const closed = room.closures
    .filter((it) => shareANight(it, nights))
    .map((it) => it.unit);
  const holderOf = (name) => (leg) => leg.unitNames.includes(name);
  const fixed = legs.filter((leg) => keepsItsUnit(leg, today));
  return {
    unitNames,
    freeUnits: unitNames.filter(
      (it) => !closed.includes(it) && !legs.some(holderOf(it)),
    ),
    takenUnits: unitNames.filter(
      (it) => closed.includes(it) || fixed.some(holderOf(it)),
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
    const wanted = { checkIn: from, checkOut: to, units: fit.units };
    const vacancy = roomVacancy(room, wanted, stay);
    return {
      roomId: room.id,
      name: room.name,
      maxGuests: room.maxGuests,
      ...fit,
      ...vacancy,
      ...namesIn(room, { from, to }, stay, today),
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
