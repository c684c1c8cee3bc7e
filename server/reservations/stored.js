// A reservation as a table row, as the server works with it, and as the API shows it.
import { sql } from "kysely";
import {
  addDays,
  earlierOf,
  laterOf,
  nightsBetween,
} from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { listFromColumn, listToColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";
import { unindexed } from "../db/unindexed.js";
import { notFound } from "../http/refusal.js";
import { readRoom } from "../rooms/stored.js";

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

// With the 1 as a parameter, SQLite would plan the query again at each run to see if a partial index fits.
export const isSet = (flag) => sql`${sql.ref(flag)} = 1`;

// The partial indexes by month serve only this expression, with checkOut on the left.
export const monthOf = (column) => sql`substr(${sql.ref(column)}, 1, 7)`;

/** The longest stay bounds the check-outs, which ends the index scan early. `monthEnd` ends the last night's month. */
export const nightSpan = (from, to) => ({
  from,
  to,
  monthEnd: `${laterOf(from, addDays(to, -1)).slice(0, 7)}-31`,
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

/**
 * The reservations of `span.propertyId` with a night in that `nightSpan`. The scan ends at their last check-out,
 * found in the small index of stays that span a month's end, and so passes over the rest of the coming year.
 */
export function propertyStaysIn(db, span) {
  const own = db
    .selectFrom("reservations")
    .where("propertyId", "=", span.propertyId);
  const lastCheckOut = own
    .select(({ fn, val }) =>
      fn.coalesce(fn.max("checkOut"), val(span.monthEnd)).as("last"),
    )
    .where(monthOf("checkOut"), "!=", monthOf("checkIn"))
    .$call(withNightsIn({ ...span, from: span.monthEnd }));
  return own.$call(withNightsIn({ ...span, lastCheckOut }));
}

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

/** Lists go by `revision` to tell that a stay has changed, so every update must set it. */
export const updateRow = ({ trx, property }, id, fields) =>
  trx
    .updateTable("reservations")
    .set({ ...rowFromFields(fields), revision: property.revision })
    .where("id", "=", id)
    .execute();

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

/** The rooms and channels that a property's records name. Read them after the rows, which may be of a new one. */
export const namesIn = async (db, propertyId) => ({
  propertyId,
  rooms: byId(await readRooms(db, { propertyId })),
  channels: await channelsById(db, propertyId),
});

export const shownRows = (db) =>
  db.selectFrom("reservations").select(SHOWN_COLUMNS);

/** The API's records for rows of `shownRows`. */
export function recordsOf(rows, { propertyId, rooms, channels }) {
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
export async function shownReservations(db, propertyId, narrow) {
  const own = shownRows(db).where("propertyId", "=", propertyId);
  return recordsOf(await narrow(own).execute(), await namesIn(db, propertyId));
}

export async function shownReservationsById(db, propertyId, ids) {
  const rows = await shownRows(db)
    .where("id", "in", ids)
    .where(unindexed("propertyId"), "=", propertyId)
    .execute();
  return recordsOf(rows, await namesIn(db, propertyId));
}

const readShown = precompiled((db, { propertyId, id }) =>
  shownRows(db).where("id", "=", id).where("propertyId", "=", propertyId),
);

/** It reads only its own names: those of 200 rooms took a tenth of a save. */
export async function shownReservation(db, propertyId, id) {
  const [row] = await readShown(db, { propertyId, id });
  if (!row) throw notFound();
  const rooms = new Map();
  for (const { roomId } of [row, ...listFromColumn(row.moves)])
    rooms.set(roomId, await readRoom(db, roomId));
  const channels = row.channelId
    ? await channelsById(db, propertyId)
    : new Map();
  return recordsOf([row], { propertyId, rooms, channels })[0];
}
