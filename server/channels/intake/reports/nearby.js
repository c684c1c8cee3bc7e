import { addDays } from "../../../../rules/dates.js";
import { staysHiding } from "./joining.js";

/** The channel's stays on a part's nights that nothing in this input has taken yet. */
export async function staysNear(ledger, part) {
  const { room, checkIn, checkOut = addDays(checkIn, 1) } = part;
  const rooms = room ? [room] : ledger.rooms;
  const stays = await ledger.staysSoldIn(rooms, checkIn, checkOut);
  const isTaken = ({ id }) =>
    ledger.claimed.has(id) || ledger.writes.some((write) => write.id === id);
  return stays.filter((stay) => !isTaken(stay));
}

/** A report with only an arrival takes its room and end from the nights that a link closed. */
export function completedByLink(ledger, part, stays) {
  const firstNight = { ...part, checkOut: addDays(part.checkIn, 1) };
  const found = ledger.rooms.flatMap((room) => {
    const sold = stays.filter((stay) => stay.soldRoomId === room.id);
    return staysHiding(firstNight, sold, { room, today: part.checkIn }).map(
      ({ checkOut }) => ({ ...part, room, checkOut, endIsGuessed: true }),
    );
  });
  return found.length === 1 ? found[0] : null;
}
