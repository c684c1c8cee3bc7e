// Rooms that a file names in its own words. `chosen` is `{ [roomCode]: roomId }`.
import { roomNameKey } from "../../../../rules/rooms.js";

const ROOM_REASONS = ["unmapped_room", "unknown_room"];
// More different names than this means that the column is not the room.
const MOST_QUESTIONS = 50;

/** `reports` with each chosen code replaced by its room's name, which intake knows. */
export function withRoomNames(reports, chosen, rooms) {
  const names = new Map(
    Object.entries(chosen).map(([code, roomId]) => [
      roomNameKey(code),
      rooms.find(({ id }) => id === roomId)?.name,
    ]),
  );
  if (names.size === 0) return reports;
  const nameOf = (code) => code && (names.get(roomNameKey(code)) ?? code);
  return reports.map((report) => ({
    ...report,
    roomCode: nameOf(report.roomCode),
    otherRoomCodes: report.otherRoomCodes?.map(nameOf),
  }));
}

/** The codes that bookings wait on, other than `knownCodes`, with how many wait on each. */
export function roomQuestions(reports, results, knownCodes) {
  const known = new Set(knownCodes.map(roomNameKey));
  const questions = new Map();
  for (const [i, { roomCode, otherRoomCodes = [] }] of reports.entries()) {
    if (!ROOM_REASONS.includes(results[i].reason)) continue;
    for (const code of new Set([roomCode, ...otherRoomCodes])) {
      const key = roomNameKey(code);
      if (known.has(key)) continue;
      if (!questions.has(key)) questions.set(key, { roomCode: code, count: 0 });
      questions.get(key).count++;
    }
  }
  return [...questions.values()].slice(0, MOST_QUESTIONS);
}
