// What an open feed should show, against what it has taken.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { toMajorUnits } from "../../../rules/money.js";
import { nightPrice } from "../../../rules/nightPrices.js";
import { priceStay } from "../../../rules/pricing.js";
import { listDiscounts } from "../../discounts/stored.js";
import { listRooms } from "../../rooms/rooms.js";
import { stockReader } from "./stock.js";

export const nightKey = ({ available, rate }) => `${available} ${rate}`;

// Matches no night's real key, so the night is pushed again. It keeps the last known count.
const unsureKey = (available) => `${available} ?`;
const availableIn = (key) => Number.parseInt(key, 10);

/** A night's key while a push of it may or may not have been taken. */
export const keyInFlight = (_night, before) =>
  before && unsureKey(availableIn(before));

/** Each night is priced as a stay of its own. */
function ratesOf(room, ahead, { currency, ...pricing }) {
  return ahead.dates.map((checkIn, night) => {
    const checkOut = ahead.dates[night + 1] ?? ahead.to;
    const amount =
      pricing.discounts.length === 0
        ? nightPrice(room, checkIn).price
        : priceStay({ room, checkIn, checkOut, ...pricing }).amount;
    return toMajorUnits(amount, currency);
  });
}

/** A Map from each of the channel's room codes to its room. */
async function roomsByCode(db, channel) {
  const rooms = await listRooms(db, channel.propertyId);
  const mappings = await db
    .selectFrom("mappings")
    .select(["externalRoomCode", "roomId"])
    .where("channelId", "=", channel.id)
    .execute();
  return new Map(
    rooms.flatMap((room) =>
      mappings
        .filter(({ roomId }) => roomId === room.id)
        .map((it) => [it.externalRoomCode, room]),
    ),
  );
}

/** `{ [date]: nightKey }`, without the days that have passed. */
async function takenNights(db, channelId, roomCode, today) {
  const row = await db
    .selectFrom("pushedRooms")
    .select("nights")
    .where("channelId", "=", channelId)
    .where("roomCode", "=", roomCode)
    .executeTakeFirst();
  const nights = Object.entries(JSON.parse(row?.nights ?? "{}"));
  return Object.fromEntries(nights.filter(([date]) => date >= today));
}

/**
 * Yields what the feed is owed, a push at a time: `[{ roomCode, nights, taken, basis }]`.
 * `settled` maps a room code to the `basis` on which the feed is known to be right, and
 * saves comparing it again; the caller adds the rooms that it has pushed.
 */
export async function* owedPushes(db, channel, property, settled) {
  const { ahead, stockOf } = stockReader(db, property);
  const discounts = (await listDiscounts(db, property.id)).filter(
    ({ active, channelIds }) => active && channelIds.includes(channel.id),
  );
  const { id: channelId, sealedBookingFeed, externalAccount } = channel;
  const { currency } = property;
  const pricing = { discounts, today: ahead.from, channelId, currency };
  const terms = JSON.stringify([pricing, sealedBookingFeed, externalAccount]);

  let push = [];
  for (const [roomCode, room] of await roomsByCode(db, channel)) {
    const stock = await stockOf(room);
    const basis = { stock, room: JSON.stringify(room), terms };
    const before = settled.get(roomCode);
    if (Object.keys(basis).every((part) => before?.[part] === basis[part]))
      continue;
    settled.delete(roomCode);
    const taken = await takenNights(db, channelId, roomCode, ahead.from);
    const rates = ratesOf(room, ahead, pricing);
    const nights = ahead.dates
      .map((date, night) => ({
        roomCode,
        date,
        available: Math.max(0, basis.stock.free[night]),
        rate: rates[night],
      }))
      .filter((night) => taken[night.date] !== nightKey(night));
    const size = push.reduce(
      (sum, it) => sum + it.nights.length,
      nights.length,
    );
    if (size > SYNC_LIMITS.nightsPerPush) {
      yield push;
      push = [];
    }
    if (nights.length > 0) push.push({ roomCode, nights, taken, basis });
    else settled.set(roomCode, basis);
    await yieldToOthers();
  }
  if (push.length > 0) yield push;
}

/** Stores a push's nights as `keyOf(night, keyBefore)`; an undefined key makes a night unknown. */
export function saveTaken(db, channelId, push, keyOf) {
  const rows = push.map(({ roomCode, nights, taken }) => {
    const keys = Object.fromEntries(
      nights.map((it) => [it.date, keyOf(it, taken[it.date])]),
    );
    const json = JSON.stringify({ ...taken, ...keys });
    return { channelId, roomCode, nights: json };
  });
  return db
    .insertInto("pushedRooms")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["channelId", "roomCode"])
        .doUpdateSet((row) => ({ nights: row.ref("excluded.nights") })),
    )
    .execute();
}

/** Gives `(roomCodes) => { [date]: units }`, the most that the feed was last known to show under any of them. */
export async function shownCounts(db, channelId) {
  const rows = await db
    .selectFrom("pushedRooms")
    .select(["roomCode", "nights"])
    .where("channelId", "=", channelId)
    .execute();
  return (roomCodes) => {
    const counts = {};
    for (const { roomCode, nights } of rows) {
      if (!roomCodes.includes(roomCode)) continue;
      for (const [date, key] of Object.entries(JSON.parse(nights)))
        counts[date] = Math.max(counts[date] ?? 0, availableIn(key));
    }
    return counts;
  };
}

/** The owner has set these nights on the feed's site. The next push sends them whatever they are by then. */
export async function saveSetByHand({ trx, today }, channelId, codes, nights) {
  const push = [];
  for (const roomCode of new Set(codes)) {
    const taken = await takenNights(trx, channelId, roomCode, today);
    push.push({ roomCode, nights, taken });
  }
  await saveTaken(trx, channelId, push, (it) => unsureKey(it.available));
}

export const forgetPushes = (db, channelId) =>
  db.deleteFrom("pushedRooms").where("channelId", "=", channelId).execute();
