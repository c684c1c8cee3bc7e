// What an open feed should show, against what it has taken.
import { setImmediate } from "node:timers/promises";
import { addDays } from "../../../rules/dates.js";
import { toMajorUnits } from "../../../rules/money.js";
import { priceStay } from "../../../rules/pricing.js";
import { listDiscounts } from "../../discounts/stored.js";
import { listRooms } from "../../rooms/rooms.js";
import { mappingsOf } from "../stored.js";
import { nightsAhead, stockOf } from "./stock.js";

export const nightKey = ({ available, rate }) => `${available} ${rate}`;

/** Each night is priced as a stay of its own. */
function rateOf(room, date, pricing) {
  if (pricing.discounts.length === 0) return room.basePrice;
  const checkOut = addDays(date, 1);
  return priceStay({ room, checkIn: date, checkOut, ...pricing }).amount;
}

/** `[{ roomCode, date, available, rate }]` for every mapped room and night ahead. */
export async function wantedNights(db, channel, property, today) {
  const mappings = await mappingsOf(db, channel.id).execute();
  const discounts = (await listDiscounts(db, property.id)).filter(
    ({ active, channelIds }) => active && channelIds.includes(channel.id),
  );
  const pricing = { discounts, today, channelId: channel.id };
  const ahead = nightsAhead(today);
  const nights = [];
  for (const room of await listRooms(db, property.id)) {
    const mapped = mappings.filter(({ roomId }) => roomId === room.id);
    if (mapped.length === 0) continue;
    const { free } = await stockOf(db, room, ahead);
    const stock = ahead.dates.map((date, night) => ({
      date,
      available: Math.max(0, free[night]),
      rate: toMajorUnits(rateOf(room, date, pricing), property.currency),
    }));
    for (const roomCode of new Set(mapped.map((it) => it.externalRoomCode))) {
      nights.push(...stock.map((night) => ({ roomCode, ...night })));
    }
    // Requests get their turn between rooms.
    await setImmediate();
  }
  return nights;
}

/** A Map from a room code to `{ [date]: nightKey }`. */
export async function takenNights(db, channelId) {
  const rows = await db
    .selectFrom("pushedRooms")
    .select(["roomCode", "nights"])
    .where("channelId", "=", channelId)
    .execute();
  return new Map(rows.map((row) => [row.roomCode, JSON.parse(row.nights)]));
}

/** Stores `taken` for the room codes among `nights`, without the days that have passed. */
export async function saveTaken(db, channelId, taken, { nights, today }) {
  const rows = [...new Set(nights.map((night) => night.roomCode))].map(
    (roomCode) => {
      const coming = Object.entries(taken.get(roomCode)).filter(
        ([date]) => date >= today,
      );
      const json = JSON.stringify(Object.fromEntries(coming));
      return { channelId, roomCode, nights: json };
    },
  );
  await db
    .insertInto("pushedRooms")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["channelId", "roomCode"])
        .doUpdateSet((row) => ({ nights: row.ref("excluded.nights") })),
    )
    .execute();
}

export const forgetPushes = (db, channelId) =>
  db.deleteFrom("pushedRooms").where("channelId", "=", channelId).execute();
