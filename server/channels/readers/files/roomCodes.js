// The rooms that a row names, with one code for each room of the order.
import { LIMITS } from "../../../../rules/limits.js";
import { roomNameKey } from "../../../../rules/rooms.js";

// Not inside brackets, which describe one room: "오션(복층, 스파)".
const LIST_SEPARATOR = /(?:[,+/&·ㆍ]| 및 | and )(?![^()]*\))/;
const MOST_WORDS = 6;
const TIMES = /^(.+?) ?(?:[x×*] ?(\d\d?)|\(?(\d\d?) ?개\)?)$/i;

const repeated = (code, count) =>
  new Array(Math.min(count, LIMITS.units)).fill(code);

const partsOf = (cell, separator) =>
  cell
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

/** Booking.com lists each kind of room once, with commas, and does not say which it sold twice. */
export function exportRoomsOf(cell, count, knownRooms) {
  if (count === 1) return { rooms: [cell] };
  const listed = partsOf(cell, ",");
  const isOneKind = listed.length < 2 || listed.length > count;
  if (isOneKind || knownRooms.has(roomNameKey(cell))) {
    return { rooms: repeated(cell, count) };
  }
  const rooms = repeated(null, count).map((_, i) => listed[i % listed.length]);
  return { rooms, isGuessed: listed.length < count };
}

/** The names in a cell that has only known ones, with spaces or line breaks between. */
function knownNamesIn(cell, isKnown) {
  const words = cell.split(" ");
  const names = [];
  while (words.length > 0) {
    const ends = (_, i) => isKnown(words.slice(0, i + 1).join(" "));
    const last = words.slice(0, MOST_WORDS).findLastIndex(ends);
    if (last < 0) return null;
    names.push(words.splice(0, last + 1).join(" "));
  }
  return names;
}

/** From "오션, 숲속", "오션 숲속", "101·102호" or "오션 x2". */
export function listRoomsOf(cell, count, knownRooms) {
  const isKnown = (code) => knownRooms.has(roomNameKey(code));
  if (isKnown(cell)) return { rooms: repeated(cell, count) };
  const parts = knownNamesIn(cell, isKnown) ?? partsOf(cell, LIST_SEPARATOR);
  const ending = /[호동]실?$/.exec(cell)?.[0] ?? "";
  const rooms = parts.flatMap((part) => {
    if (isKnown(part)) return part;
    if (isKnown(part + ending)) return part + ending;
    const [, code, times, pieces] = TIMES.exec(part) ?? [];
    return code && isKnown(code)
      ? repeated(code, Number(times ?? pieces) || 1)
      : part;
  });
  return {
    rooms:
      rooms.length === 1
        ? repeated(rooms[0], count)
        : rooms.slice(0, LIMITS.units),
  };
}
