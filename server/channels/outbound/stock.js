import { freeByNight, holdsOf } from "../../../rules/availability.js";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, nightsOf } from "../../../rules/dates.js";
import { closuresIn, holdingStays } from "../../reservations/holds.js";

/** The nights that channels are told about: tonight and a year on. */
export function nightsAhead(today) {
  const to = addDays(today, SYNC_LIMITS.daysAhead);
  return { from: today, to, dates: nightsOf(today, to) };
}

/** A room's stays in those nights, and its units left on each: negative where overbooked. */
export async function stockOf(db, room, { from, to }) {
  const stays = await holdingStays(db, room.id, from, to)
    .select(["channelId", "intake"])
    .execute();
  const holds = holdsOf(stays, await closuresIn(db, room.id, from, to));
  return { stays, free: freeByNight(room.units, holds, from, to) };
}
