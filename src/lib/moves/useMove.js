import { useState } from "react";
import { useAction } from "../action";
import { toast } from "../feedback";
import { moveWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";
import { placeText } from "../stay/history";
import { isAMove, isIn, legOn, splittingDate, usualStart } from "./moving";
import { guestLabel, savedText } from "../stay/stayWords";
import { useMoveChoices } from "./useMoveChoices";

/** The move dialog's state. `onSaved` is given the moved stay. */
export function useMove(stay, initial, onSaved, words) {
  const { t, format, today } = words;
  const { save } = useWriter();
  const [start, setFrom] = useState(initial.from ?? usualStart(stay, today));
  // The stay's dates may change while the dialog is open.
  const from = splittingDate(stay, start);
  const namesIn = (roomId) =>
    isIn(stay, roomId, from) ? legOn(stay, from).unitNames : [];
  const [picked, setPicked] = useState({
    roomId: initial.roomId,
    units: initial.units,
    names: initial.unit
      ? [initial.unit]
      : (initial.unitNames ?? namesIn(initial.roomId)),
  });
  const { choices, isKnown, refreshDoubts } = useMoveChoices(
    stay,
    from,
    picked,
  );
  const choice = choices.find(({ roomId }) => roomId === picked.roomId);
  const isOnOffer = (name) =>
    choice?.unitNames.includes(name) && !choice.takenUnits.includes(name);
  const unitNames = picked.names.filter(isOnOffer).slice(0, choice?.units);

  const sending = useAction(async (more) => {
    const { roomId, units, name: roomName } = choice;
    const place = { roomId, units, ...(unitNames.length > 0 && { unitNames }) };
    const write = moveWrite(stay, { ...place, from, ...more }, { roomName });
    const saved = await save(write).catch((error) => {
      // The doubt may be newer than the last live event.
      if (error.code === "room_in_doubt") refreshDoubts();
      throw error;
    });
    const done = t(from ? "desk.moving.doneFrom" : "desk.moving.done", {
      guest: guestLabel(stay, words),
      place: placeText(place, words),
      date: from && format.day(from),
    });
    toast(savedText(saved, done, words));
    await onSaved(saved);
  });

  return {
    from,
    choices,
    isKnown,
    choice,
    unitNames,
    isReady:
      Boolean(choice) &&
      !choice.fullOn &&
      isAMove(stay, choice, unitNames, from),
    busy: sending.busy,
    send: sending.run,
    setFrom,
    pickRoom: (roomId) => setPicked({ roomId, names: namesIn(roomId) }),
    pickCount: (units) => setPicked({ ...picked, units }),
    pickNames: (names) => setPicked({ ...picked, names }),
  };
}
