// A channel's name for a room is seldom ours, so it is often found only where two examples differ.
import { mayBeValue } from "./differences.js";
import { tellsState } from "./slots.js";

const ROOM_WORDS =
  /\d ?호|[동룸실채방관]$|스위트|디럭스|스탠다드|온돌|도미토리|글램핑|카라반|room|suite|dorm|villa|cabin|studio|double|twin|deluxe|standard/i;

export const isLikeRoom = ({ text, was }) =>
  [text, ...was].every((it) => ROOM_WORDS.test(it));

const isWithinCell = ({ tokens }, from, to) =>
  from >= to || tokens[from].cell === tokens[to - 1].cell;

/**
 * Widens the room's slot over differing words that touch it, as they are
 * part of its name. Gives the earlier message's full name.
 */
export function widenRoom(message, room, differences) {
  let code = room.slot.roomCode;
  for (const it of [...differences]) {
    const [from, to] = [Math.min(it.from, room.from), Math.max(it.to, room.to)];
    const touches = it.from === room.to || it.to === room.from;
    const isPlain = ![it.text, ...it.was].some(
      (text) => tellsState(text) || /[/|\n]/.test(text),
    );
    if (!touches || !isPlain || !isWithinCell(message, from, to)) continue;
    code = it.from === room.to ? code + it.was[0] : `${it.was[0]} ${code}`;
    Object.assign(room, { from, to });
    differences.splice(differences.indexOf(it), 1);
  }
  return code.trim();
}

/** A room whose name we do not know can be found only among the words that differ. */
export function roomAmong(differences, isAnotherRoom) {
  const names = differences.filter(({ text, was }) =>
    [text, ...was].every(mayBeValue),
  );
  const likely = names.filter(isLikeRoom);
  const candidates = likely.length > 0 || !isAnotherRoom ? likely : names;
  return candidates.length === 1 ? candidates[0] : undefined;
}
