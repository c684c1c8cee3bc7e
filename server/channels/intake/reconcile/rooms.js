// Which of our rooms a report means.
import { splitEvenly } from "../../../../rules/money.js";
import { roomNameKey } from "../../../../rules/rooms.js";

const roomWithId = (draft, id) => draft.rooms.find((room) => room.id === id);

/** The room of a code; null for a product that is not a room; undefined if it is not mapped. */
export function roomFor(draft, code) {
  const key = roomNameKey(code);
  const mapping = draft.mappings.find((it) => it.key === key);
  if (mapping) return mapping.roomId && roomWithId(draft, mapping.roomId);
  return draft.rooms.find((room) => room.key === key);
}

/** A code that is a room's name maps itself. */
function mapByName(draft, externalRoomCode, room) {
  const key = roomNameKey(externalRoomCode);
  if (!draft.channel || draft.mappings.some((it) => it.key === key)) return;
  draft.mappings.push({ isNew: true, key, externalRoomCode, roomId: room.id });
}

export const roomCodesOf = ({ roomCode, otherRoomCodes, units = 1 }) =>
  otherRoomCodes ? [roomCode, ...otherRoomCodes] : Array(units).fill(roomCode);

const SHARED_FIELDS = ["amount", "paidAmount", "adults", "children"];

/** `report` once for each of `places`, with its money and party shared among them. */
export function sharedAmong(report, places) {
  const parts = places.map((place) => Object.assign({ ...report }, place));
  for (const field of parts.length > 1 ? SHARED_FIELDS : []) {
    if (report[field] === undefined) continue;
    const shares = splitEvenly(report[field], parts.length);
    parts.forEach((part, i) => (part[field] = shares[i]));
  }
  return parts;
}

/** The room that the owner chose stands for the order's first code. */
const isChosenRoom = ({ roomId, roomCode }, code) =>
  roomId && code === roomCode;

/**
 * One part for each room of the order, leaving out products that are not rooms.
 * A part's `room` is undefined if its code is not mapped, or if the report names none.
 */
export function partsOf(draft, report) {
  const places = roomCodesOf(report).flatMap((roomCode) => {
    if (isChosenRoom(report, roomCode))
      return { room: roomWithId(draft, report.roomId), roomCode: undefined };
    const room = roomCode && roomFor(draft, roomCode);
    if (room) mapByName(draft, roomCode, room);
    return room === null ? [] : { room, roomCode };
  });
  return sharedAmong(report, places);
}

export const onlyRoomOf = ({ rooms }) =>
  rooms.length === 1 ? rooms[0] : undefined;

export const isUnmapped = (part) => Boolean(part.roomCode) && !part.room;

/** The one room whose name or mapped code `text` contains. "Ocean Suite" does not also name "Ocean". */
function roomNamedIn(draft, text) {
  const written = roomNameKey(text ?? "");
  const named = [
    ...draft.rooms.map(({ key, id }) => ({ key, roomId: id })),
    ...draft.mappings.filter(({ roomId }) => roomId),
  ].filter(({ key }) => written.includes(key));
  const isPartOfAnother = ({ key }) =>
    named.some((it) => it.key !== key && it.key.includes(key));
  const ids = new Set(
    named.filter((it) => !isPartOfAnother(it)).map(({ roomId }) => roomId),
  );
  return ids.size === 1 ? roomWithId(draft, [...ids][0]) : undefined;
}

/** For each room of an input that waits, the room that it most likely is, or undefined. */
export function likelyRoomsOf(draft, { roomId, text }, report) {
  return roomCodesOf(report).flatMap((code) => {
    if (isChosenRoom({ ...report, roomId }, code))
      return [roomWithId(draft, roomId)];
    const room = code && roomFor(draft, code);
    if (room === null) return [];
    return [
      room ??
        roomNamedIn(draft, code) ??
        roomNamedIn(draft, text) ??
        onlyRoomOf(draft),
    ];
  });
}
