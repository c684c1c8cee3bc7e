import { v7 as newId } from "uuid";
import { precompiled } from "../db/precompiled.js";

/** Who did it: `kind` is "member", "channel" or "system". */
export const memberActor = (caller) => ({
  kind: "member",
  id: caller.userId,
  name: caller.email,
});

export const channelActor = (channel) => ({
  kind: "channel",
  id: channel.id,
  name: channel.displayName,
});

export const SYSTEM_ACTOR = { kind: "system", id: "system", name: null };

const insertEvent = precompiled((db, event) =>
  db.insertInto("reservationEvents").values(event),
);

async function insertEvents({ trx }, events) {
  for (const event of events) await insertEvent(trx, event);
}

/** `changed` is `{ field: { from, to } }`; `note` is `{ code, ...facts }`, worded by the app. */
export function recordEvent(change, actor, reservationId, event) {
  const { kind = "changed", changed, note } = event;
  change.beforeCommit(insertEvents, {
    id: newId(),
    reservationId,
    position: change.nextPosition(),
    at: change.now,
    kind,
    actorId: actor.id,
    actorName: actor.name,
    change: JSON.stringify(changed),
    note: note ? JSON.stringify(note) : null,
  });
  change.touch("reservations", reservationId);
}

export async function historyOf(db, reservationId) {
  const rows = await db
    .selectFrom("reservationEvents")
    .leftJoin("channels", "channels.id", "actorId")
    .select(["reservationEvents.id", "reservationId", "at", "kind"])
    .select(["actorId", "actorName", "change", "note", "channels.code"])
    .where("reservationId", "=", reservationId)
    .orderBy("position")
    .execute();
  return rows.map(({ code, ...row }) => ({
    ...row,
    channelCode: code,
    byPerson: row.actorName !== null && code === null,
    note: JSON.parse(row.note),
  }));
}
