import { overbookedIds } from "../../rules/availability.js";
import { earlierOf, laterOf } from "../../rules/dates.js";
import { precompiled } from "../db/precompiled.js";
import { raiseStayNotice } from "../notices/raise.js";
import { recordEvent, SYSTEM_ACTOR } from "./history.js";
import { closuresIn, nightSpan, stayingIn } from "./holds.js";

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

const readInClaimOrder = precompiled((db, values) =>
  stayingIn(db, values.roomId, values)
    .select(["id", "channelId", "overbooked"])
    .orderBy("claim"),
);

const readUnits = precompiled((db, { roomId }) =>
  db.selectFrom("rooms").select("units").where("id", "=", roomId),
);

async function settleRoom(change, roomId, touched) {
  const { trx } = change;
  const staysIn = ({ from, to }) =>
    readInClaimOrder(trx, { roomId, ...nightSpan(from, to) });
  const affected = await staysIn(touched);
  if (affected.length === 0) return;

  // An affected stay may clash on a night outside the touched range.
  const { from, to } = affected.reduce(
    (range, stay) => widen(range, stay.checkIn, stay.checkOut),
    touched,
  );
  const isWider = from < touched.from || to > touched.to;
  const stays = isWider ? await staysIn({ from, to }) : affected;
  const [{ units }] = await readUnits(trx, { roomId });
  const closures = await closuresIn(trx, roomId, from, to);
  const over = overbookedIds(units, stays, closures, from, to);
  for (const stay of affected) {
    if (over.has(stay.id) === Boolean(stay.overbooked)) continue;
    await setFlag(change, stay, over.has(stay.id));
  }
}

async function settleRooms(change, ranges) {
  const byRoom = new Map();
  for (const { roomId, from, to } of ranges) {
    byRoom.set(roomId, widen(byRoom.get(roomId), from, to));
  }
  for (const [roomId, range] of byRoom) await settleRoom(change, roomId, range);
}

/**
 * Says that a room's holds changed on these nights. Flags are judged just before the
 * commit, so that a sync's cancellations and moves are all in by then.
 */
export function nightsChanged(change, roomId, from, to) {
  change.beforeCommit(settleRooms, { roomId, from, to });
}
