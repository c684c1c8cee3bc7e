// Each room's stock for the year ahead. It is kept between changes, since most touch one room.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { isEqual } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, todayIn } from "../../../rules/dates.js";
import { roomsSharingWith } from "../../../rules/rooms.js";
import { listFromColumn } from "../../db/lists.js";
import { freeUnitsIn, occupancyOf } from "../../reservations/occupancy.js";
import { wholeHousesOf } from "../../rooms/stored.js";
import { spanOf } from "./ranges.js";
import { salesOf } from "./sales.js";

// With more changed stays than this, an announcement may not name them all, so every room is read again.
const MOST_FOLLOWED_STAYS = 20;

const boardsByDatabase = new WeakMap();

/** `ahead` is the nights that channels are told about: tonight and a year on. */
function newBoard(today) {
  const to = addDays(today, SYNC_LIMITS.daysAhead);
  return {
    ahead: spanOf(today, to),
    stocks: new Map(),
    changedIds: new Set(),
    changes: 0,
  };
}

function boardOf(db, { id, timeZone }) {
  if (!boardsByDatabase.has(db)) boardsByDatabase.set(db, new Map());
  const boards = boardsByDatabase.get(db);
  const today = todayIn(timeZone);
  if (boards.get(id)?.ahead.from !== today) boards.set(id, newBoard(today));
  return boards.get(id);
}

/** Takes every announced change. */
export function noteStockChange(db, { propertyId, topics, reservationIds }) {
  const board = boardsByDatabase.get(db)?.get(propertyId);
  // Changes to closures and doubts name no room, so they may concern any.
  const isAnyRoom = topics.includes("closures") || topics.includes("doubts");
  if (!board || !(isAnyRoom || topics.includes("reservations"))) return;
  board.changes++;
  for (const id of reservationIds) board.changedIds.add(id);
  if (isAnyRoom || board.changedIds.size > MOST_FOLLOWED_STAYS) {
    board.stocks.clear();
    board.changedIds.clear();
  }
}

/** Drops the rooms that the changed stays were in, those that they are in now, and all that share with them. */
async function dropChangedRooms(db, board) {
  const { changes, stocks } = board;
  const ids = [...board.changedIds];
  const stays = await db
    .selectFrom("reservations")
    .select(["roomId", "soldRoomId", "moves"])
    .where("id", "in", ids)
    .execute();
  const roomIds = stays.flatMap(({ roomId, soldRoomId, moves }) => [
    roomId,
    soldRoomId,
    ...listFromColumn(moves).map((move) => move.roomId),
  ]);
  for (const [roomId, { stayIds, sharingIds }] of stocks) {
    const isChanged =
      ids.some((id) => stayIds.has(id)) ||
      roomIds.some((id) => id === roomId || sharingIds.includes(id));
    if (isChanged) stocks.delete(roomId);
  }
  if (board.changes === changes) board.changedIds.clear();
}

async function readStock(db, room, sharingIds, ahead) {
  const occupancy = await occupancyOf(db, room, ahead);
  const sales = await salesOf(db, room.propertyId, room.id, ahead);
  return {
    units: room.units,
    sharingIds,
    occupancy,
    sales,
    stayIds: new Set([...occupancy.stays, ...sales].map(({ id }) => id)),
    free: freeUnitsIn(occupancy),
  };
}

/**
 * `stockOf(room)` gives `{ units, occupancy, sales, free }`: what holds the room, what channels
 * sold as it, and its units left on each night, negative where overbooked.
 * It is the same object for as long as the room is unchanged.
 * Inside a change, which must not have moved any stay, pass its `trx` too.
 */
export function stockReader(db, property, trx = db) {
  const board = boardOf(db, property);
  let wholeHouses;
  async function stockOf(room) {
    wholeHouses ??= await wholeHousesOf(trx, property.id);
    const sharingIds = roomsSharingWith(wholeHouses, room.id);
    if (board.changedIds.size > 0) await dropChangedRooms(trx, board);
    const kept = board.stocks.get(room.id);
    if (kept?.units === room.units && isEqual(kept.sharingIds, sharingIds))
      return kept;
    const { changes } = board;
    const stock = await readStock(trx, room, sharingIds, board.ahead);
    if (board.changes === changes) board.stocks.set(room.id, stock);
    await yieldToOthers();
    return stock;
  }
  return { ahead: board.ahead, stockOf };
}
