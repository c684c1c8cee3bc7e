import { writeUnitNames } from "./unitNames.js";

/** Several units that sleep one each are spoken of as beds. */
export const unitKind = (room) =>
  room.units > 1 && room.maxGuests === 1 ? "bed" : "room";

export const namesLine = (names, t) =>
  writeUnitNames(names, t("rooms.names.through"));
