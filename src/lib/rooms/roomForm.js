// Between the room dialog's values and what is sent. `unitNames` is the text as typed.
import { isEqual } from "es-toolkit";
import { ROOM_DEFAULTS, roomsWithin } from "../../../rules/rooms.js";
import { readUnitNames } from "./unitNames";
import { namesLine } from "./words";

const NO_SPECIAL_PRICES = {
  ...{ fridayPrice: null, saturdayPrice: null, seasons: [] },
  ...{ baseGuests: null, extraGuestPrice: null },
};

export const hasSpecialPrices = (room) =>
  Object.entries(NO_SPECIAL_PRICES).some(
    ([field, none]) => !isEqual(room[field] ?? none, none),
  );

export const roomValuesOf = (room, t) => ({
  ...ROOM_DEFAULTS,
  ...NO_SPECIAL_PRICES,
  name: "",
  basePrice: null,
  ...room,
  includes: room?.includes ?? [],
  isWholeHouse: room?.includes?.length > 0,
  unitNames: namesLine(room?.unitNames ?? [], t),
});

/** Text that was not touched stands for the saved names, even one that looks like a range. */
export const typedNames = (text, room, t) =>
  text === roomValuesOf(room, t).unitNames
    ? (room?.unitNames ?? [])
    : readUnitNames(text);

export function roomInputOf({ isWholeHouse, ...values }, room, t) {
  if (isWholeHouse) {
    // A whole house with no rooms sends null, which is refused. An empty list would make it an ordinary room.
    const includes = values.includes.length > 0 ? values.includes : null;
    return { ...values, includes, units: 1, unitNames: [] };
  }
  const unitNames = typedNames(values.unitNames, room, t);
  const units = unitNames.length || values.units;
  return { ...values, includes: [], units, unitNames };
}

/** The rooms that `room` can include: not itself, nor a whole house that it is part of. */
export const includableRooms = (rooms, room) =>
  rooms.filter(({ id }) => !roomsWithin(rooms, id).has(room?.id));
