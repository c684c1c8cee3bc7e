import { splitEvenly } from "../../../../rules/money.js";

/** `report` once for each of `rooms`, with the amount shared among them. */
export function sharedAmong(report, rooms) {
  const shares =
    report.amount === undefined ? [] : splitEvenly(report.amount, rooms.length);
  return rooms.map((room, i) => ({ ...report, ...room, amount: shares[i] }));
}

/**
 * One part for each room of the order, leaving out products that are not rooms.
 * A part's `room` is undefined if its code is not mapped, or if the report names none.
 */
export async function partsOf(ledger, { report, roomId }) {
  if (roomId) {
    const room = ledger.rooms.find(({ id }) => id === roomId);
    return sharedAmong(report, [{ room }]);
  }
  const rooms = [];
  for (const roomCode of [report.roomCode, ...(report.otherRoomCodes ?? [])]) {
    const room = roomCode && (await ledger.roomFor(roomCode));
    if (room !== null) rooms.push({ room, roomCode });
  }
  return sharedAmong(report, rooms);
}

export const isUnmapped = (part) => Boolean(part.roomCode) && !part.room;
