import { todayIn } from "../../../rules/dates.js";
import { inBatches } from "../../db/batches.js";
import {
  channelsById,
  shownReservationsById,
} from "../../reservations/stored.js";
import { closeByHandItems } from "../outbound/closeByHand.js";
import { overbookedItems } from "./overbooked.js";
import { hasId, questionItems } from "./questions.js";
import { restoredItems } from "./restored.js";
import { unpaidItems } from "./unpaid.js";

// What can still cost a double booking comes first.
const MOST_URGENT_FIRST = [
  "restored",
  "overbooked",
  "unmapped_room",
  "close_by_hand",
  "held",
  "still_listed",
  "ambiguous",
  "closed_nights",
  "missing",
  "unreadable",
  "unpaid",
];

async function openItems(db, { property, role }) {
  const forStaff = await closeByHandItems(db, property);
  if (role !== "owner") return forStaff;
  const today = todayIn(property.timeZone);
  const rank = ({ kind }) => MOST_URGENT_FIRST.indexOf(kind);
  return [
    ...forStaff,
    ...(await restoredItems(db, property.id)),
    ...(await overbookedItems(db, property.id, today)),
    ...(await questionItems(db, property.id, today)),
    ...(await unpaidItems(db, property.id, today)),
  ].sort((a, b) => rank(a) - rank(b));
}

async function staysById(db, propertyId, items) {
  const ids = [...new Set(items.flatMap(({ stayIds = [] }) => stayIds))];
  const stays = new Map();
  for (const some of inBatches(ids)) {
    for (const stay of await shownReservationsById(db, propertyId, some)) {
      stays.set(stay.id, stay);
    }
  }
  return stays;
}

export async function listInbox(db, caller, { cursor, limit, ...wanted }) {
  const open = await openItems(db, caller);
  const counts = {};
  for (const { kind } of open) counts[kind] = (counts[kind] ?? 0) + 1;
  const all = open.filter(
    (item) =>
      (wanted.kind ?? item.kind) === item.kind &&
      (!wanted.id || hasId(item, wanted.id)),
  );
  const start = Number(cursor) || 0;
  const page = [];
  for (const { describe, questionIds, ...item } of all.slice(
    start,
    start + limit,
  )) {
    page.push({ ...item, ...(await describe?.()) });
  }

  const stays = await staysById(db, caller.propertyId, page);
  const channels = await channelsById(db, caller.propertyId);
  const items = page.map(({ stayIds = [], ...item }) => {
    const channel = channels.get(item.channelId);
    return {
      report: null,
      text: null,
      createdAt: null,
      ...item,
      channelCode: channel?.code ?? item.channelCode ?? null,
      channelName: channel?.displayName ?? null,
      reservationId: stayIds[0] ?? null,
      stays: stayIds.map((id) => stays.get(id)),
    };
  });
  const next = start + limit < all.length ? String(start + limit) : null;
  return { items, next, total: open.length, counts };
}
