// A reservation as a table row, as the server works with it, and as the API shows it.
import { sql } from "kysely";
import { addDays, earlierOf, nightsBetween } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { listFromColumn, listToColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";
import { unindexed } from "../db/unindexed.js";
import { notFound } from "../http/refusal.js";

const FLAGS = [
  "amountIsNet",
  "amountIsTyped",
  "pending",
  "missing",
  "overbooked",
  "ownBlock",
  "byHand",
  "unitPinned",
  "unitClash",
];

// The partial indexes by month serve only this expression, with checkOut on the left.
export const monthOf = (column) => sql`substr(${sql.ref(column)}, 1, 7)`;

/** The longest stay bounds the check-outs, which ends the index scan early. */
export const nightSpan = (from, to) => ({
  from,
  to,
  lastCheckOut: addDays(earlierOf(to, LIMITS.lastDate), LIMITS.stayNights),
});

/** Narrows a query on reservations to those with a night in a `nightSpan`. */
export const withNightsIn =
  ({ from, to, lastCheckOut }) =>
  (query) =>
    query
      .where("checkOut", ">", from)
      .where("checkOut", "<=", lastCheckOut)
      .where("checkIn", "<", to);

/** A whole row, converted in place. */
export function reservationFromRow(row) {
  for (const flag of FLAGS) row[flag] = row[flag] === 1;
  row.lockedFields = JSON.parse(row.lockedFields);
  row.unitNames = listFromColumn(row.unitNames);
  row.moves = listFromColumn(row.moves);
  row.agreedNights = listFromColumn(row.agreedNights);
  return row;
}

export function rowFromFields(fields) {
  const row = { ...fields };
  for (const flag of FLAGS) if (flag in row) row[flag] = Number(row[flag]);
  if (row.lockedFields) row.lockedFields = JSON.stringify(row.lockedFields);
  if (row.unitNames) row.unitNames = listToColumn(row.unitNames);
  if (row.moves) row.moves = listToColumn(row.moves);
  if (row.agreedNights) row.agreedNights = listToColumn(row.agreedNights);
  return row;
}

const SHOWN_COLUMNS = [
  ...["id", "roomId", "channelId", "source", "externalId", "soldVia"],
  ...["checkIn", "checkOut", "guestName", "guestPhone", "adults", "children"],
  ...["amount", "paidAmount", "paymentMethod", "discountId", "status", "memo"],
  ...["units", "unitNames", "moves", "releasedFrom"],
  ...["refundedAmount", "payBy", "agreedNights", "leftOn"],
  ...[
    "requests",
    "lockedFields",
    "version",
    "createdAt",
    "updatedAt",
    ...FLAGS,
  ],
];

const readRooms = precompiled((db, { propertyId }) =>
  db
    .selectFrom("rooms")
    .select(["id", "name"])
    .where("propertyId", "=", propertyId),
);

const readChannels = precompiled((db, { propertyId }) =>
  db
    .selectFrom("channels")
    .select(["id", "code", "displayName"])
    .where("propertyId", "=", propertyId),
);

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Archived ones too. A join would copy the same few names out of the database for every stay. */
export const channelsById = async (db, propertyId) =>
  byId(await readChannels(db, { propertyId }));

async function shown(db, propertyId, narrow) {
  const all = db.selectFrom("reservations").select(SHOWN_COLUMNS);
  const rows = await narrow(all).execute();
  const rooms = byId(await readRooms(db, { propertyId }));
  const channels = await channelsById(db, propertyId);
  const withRoomName = (move) => ({
    ...move,
    roomName: rooms.get(move.roomId).name,
  });
  // Spelled out, because one object literal is far quicker to make and to serialise.
  return rows.map((row) => ({
    id: row.id,
    propertyId,
    roomId: row.roomId,
    roomName: rooms.get(row.roomId).name,
    units: row.units,
    unit: row.unitNames && JSON.parse(row.unitNames)[0],
    unitNames: row.unitNames ? JSON.parse(row.unitNames) : undefined,
    unitPinned: row.unitPinned === 1 || undefined,
    unitClash: row.unitClash === 1 || undefined,
    moves: row.moves ? JSON.parse(row.moves).map(withRoomName) : undefined,
    releasedFrom: row.releasedFrom ?? undefined,
    leftOn: row.leftOn ?? undefined,
    channelId: row.channelId,
    channelCode: channels.get(row.channelId)?.code ?? null,
    channelName: channels.get(row.channelId)?.displayName ?? null,
    source: row.source,
    externalId: row.externalId,
    soldVia: row.soldVia,
    checkIn: row.checkIn,
    checkOut: row.checkOut,
    nights: nightsBetween(row.checkIn, row.checkOut),
    guestName: row.guestName,
    guestPhone: row.guestPhone,
    adults: row.adults,
    children: row.children,
    amount: row.amount,
    paidAmount: row.paidAmount,
    refundedAmount: row.refundedAmount || undefined,
    paymentMethod: row.paymentMethod,
    payBy: row.payBy ?? undefined,
    agreedNights: row.agreedNights ? JSON.parse(row.agreedNights) : undefined,
    discountId: row.discountId,
    status: row.status,
    memo: row.memo,
    requests: row.requests,
    amountIsNet: row.amountIsNet === 1,
    amountIsTyped: row.amountIsTyped === 1,
    pending: row.pending === 1,
    missing: row.missing === 1,
    overbooked: row.overbooked === 1,
    ownBlock: row.ownBlock === 1 || undefined,
    byHand: row.byHand === 1 || undefined,
    lockedFields: JSON.parse(row.lockedFields),
    version: row.version,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  }));
}

/** The API's records for those of the property's reservations that `narrow` picks. */
export const shownReservations = (db, propertyId, narrow) =>
  shown(db, propertyId, (all) =>
    narrow(all.where("propertyId", "=", propertyId)),
  );

export const shownReservationsById = (db, propertyId, ids) =>
  shown(db, propertyId, (all) =>
    all.where("id", "in", ids).where(unindexed("propertyId"), "=", propertyId),
  );

export async function shownReservation(db, propertyId, id) {
  const [reservation] = await shownReservationsById(db, propertyId, [id]);
  if (!reservation) throw notFound();
  return reservation;
}
