import { earlierOf, laterOf } from "../../rules/dates.js";
import { raiseStayNotice } from "../notices/raise.js";
import { recordEvent, SYSTEM_ACTOR } from "./history.js";
import { occupancyOf, overbookedIn, readRoom } from "./occupancy.js";

const widen = (range, from, to) => ({
  from: earlierOf(range?.from ?? from, from),
  to: laterOf(range?.to ?? to, to),
});

async function setFlag(change, stay, overbooked) {
  // The version stays: the flag is nobody's edit, so it must not cause "Changed elsewhere".
  await change.trx
    .updateTable("reservations")
    .set({ overbooked: Number(overbooked), updatedAt: change.now })
    .where("id", "=", stay.id)
    .execute();
  recordEvent(change, SYSTEM_ACTOR, stay.id, {
    changed: { overbooked: { from: !overbooked, to: overbooked } },
  });
  change.touch("inbox");
  if (overbooked && stay.checkOut > change.today) {
    raiseStayNotice(change, "overbooked", stay);
  }
}

async function reviewRoom(change, roomId, touched) {
  const { trx } = change;
  const room = await readRoom(trx, roomId);
  const near = await occupancyOf(trx, room, touched);
  const affected = near.stays;

  // An affected stay may clash on a night outside the touched range.
  const range = affected.reduce(
    (widest, stay) => widen(widest, stay.checkIn, stay.checkOut),
    touched,
  );
  const isWider = range.from < touched.from || range.to > touched.to;
  const over = overbookedIn(
    isWider ? await occupancyOf(trx, room, range) : near,
  );
  for (const stay of affected) {
    if (over.has(stay.id) === Boolean(stay.overbooked)) continue;
    await setFlag(change, stay, over.has(stay.id));
  }
}

async function reviewRooms(change, ranges) {
  const byRoom = new Map();
  for (const { roomId, from, to } of ranges) {
    byRoom.set(roomId, widen(byRoom.get(roomId), from, to));
  }
  for (const [roomId, range] of byRoom) await reviewRoom(change, roomId, range);
}

/**
 * Says that a room's holds changed on these nights. Flags are judged just before the
 * commit, so that a sync's cancellations and moves are all in by then.
 */
export function nightsChanged(change, roomId, from, to) {
  change.beforeCommit(reviewRooms, { roomId, from, to });
}
