// Inbox items that are a stay's own flag, and so go by themselves when it clears.
import { freeByNight, holdOf, holdsOf } from "../../../rules/availability.js";
import { addDays } from "../../../rules/dates.js";
import {
  closuresIn,
  findFullNight,
  holdingStays,
} from "../../reservations/holds.js";
import { listRooms } from "../../rooms/rooms.js";
import { canMarkOwnBlock } from "../intake/links/reshaping.js";
import { readStays } from "../intake/stays.js";

const MOST_STAYS_SIDE_BY_SIDE = 4;

async function flagged(db, propertyId, today, flag) {
  const stays = await readStays(db, (query) =>
    query
      .where("propertyId", "=", propertyId)
      .where("checkOut", ">", today)
      .where(flag, "=", 1),
  );
  return stays.sort(
    (a, b) => a.checkIn.localeCompare(b.checkIn) || a.claim - b.claim,
  );
}

async function freeRoomsFor(db, rooms, stay) {
  const free = [];
  for (const room of rooms.filter(({ id }) => id !== stay.roomId)) {
    if (await findFullNight(db, room, holdOf(stay))) continue;
    free.push({ id: room.id, name: room.name });
  }
  return free;
}

/** The first night that is over, who else has it, and where each of them could go. */
async function describeClash(db, stay) {
  const { roomId, checkIn, checkOut } = stay;
  const rooms = await listRooms(db, stay.propertyId);
  const { units } = rooms.find(({ id }) => id === roomId);
  const stays = await holdingStays(db, roomId, checkIn, checkOut)
    .select(["id", "roomId"])
    .orderBy("claim", "desc")
    .execute();
  const closures = await closuresIn(db, roomId, checkIn, checkOut);
  const free = freeByNight(units, holdsOf(stays, closures), checkIn, checkOut);
  const overNights = free.flatMap((left, i) =>
    left < 0 ? [addDays(checkIn, i)] : [],
  );
  const clashes = ({ from, to }) =>
    overNights.some((it) => from <= it && it < to);

  const others = stays.filter((it) => it.id !== stay.id && clashes(holdOf(it)));
  const shown = [stay, ...others].slice(0, MOST_STAYS_SIDE_BY_SIDE);
  const freeRooms = {};
  for (const it of shown) freeRooms[it.id] = await freeRoomsFor(db, rooms, it);
  return {
    stayIds: shown.map(({ id }) => id),
    details: {
      date: overNights[0],
      closures: closures.filter(clashes),
      freeRooms,
    },
  };
}

export async function overbookedItems(db, propertyId, today) {
  const stays = await flagged(db, propertyId, today, "overbooked");
  return stays.map((stay) => ({
    id: `overbooked:${stay.id}`,
    kind: "overbooked",
    channelId: stay.channelId,
    stayIds: [stay.id],
    actions: [
      "move",
      "cancel",
      ...(canMarkOwnBlock(stay) ? ["own_block"] : []),
    ],
    describe: () => describeClash(db, stay),
  }));
}

/** Stays that went together are one item; one that went alone is its own. */
export async function missingItems(db, propertyId, today) {
  const stays = await flagged(db, propertyId, today, "missing");
  const items = new Map();
  for (const { id: stayId, channelId, mappingId, intake } of stays) {
    const id = `missing:${intake.emptied ? mappingId : stayId}`;
    if (!items.has(id)) {
      const reason = intake.emptied ? "feed_emptied" : "dropped";
      items.set(id, {
        id,
        kind: "missing",
        channelId,
        stayIds: [],
        actions: ["cancel", "keep"],
        details: { reason, cancelsAt: null },
      });
    }
    const item = items.get(id);
    item.stayIds.push(stayId);
    item.details.cancelsAt ??= intake.cancelsAt ?? null;
  }
  return [...items.values()];
}
