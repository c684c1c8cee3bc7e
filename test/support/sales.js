import { randomUUID } from "node:crypto";
import { read, utils } from "@e965/xlsx";
import { DAY_MS } from "../../rules/dates.js";
import { changeProperty } from "../../server/properties/change.js";
import { insertReservation } from "../../server/reservations/write.js";

export const addChannel = (owner, code, commissionPct) =>
  owner.post("/channels", { code, commissionPct });

/** A stay as `channel` sold it, written by the code that intake writes with. */
export const sell = (owner, channel, room, checkIn, checkOut, more) =>
  changeProperty(owner.app, owner.property.id, (change) =>
    insertReservation(
      change,
      { kind: "channel", id: channel.id, name: channel.displayName },
      {
        source: "channel",
        channelId: channel.id,
        externalId: randomUUID().slice(0, 8),
        roomId: room.id,
        checkIn,
        checkOut,
        ...more,
      },
      { notify: false },
    ),
  );

/** By sheet name: its `cells` by address, and its `rows` of raw values. */
export function sheetsOf(bytes) {
  const { Sheets } = read(bytes, { cellNF: true });
  return Object.fromEntries(
    Object.entries(Sheets).map(([name, cells]) => [
      name,
      { cells, rows: utils.sheet_to_json(cells, { header: 1, UTC: true }) },
    ]),
  );
}

/** Moves a desk's stopped clock on to noon of `date` in Seoul, by steps, as a session lasts only while it is used. */
export async function liveUntil(desk, date) {
  const noon = Date.parse(`${date}T12:00:00+09:00`);
  while (Date.now() < noon) {
    desk.clock.set(Math.min(noon, Date.now() + 10 * DAY_MS));
    await desk.get("/rooms");
  }
}
