// A reservation as a table row, as the server works with it, and as the API shows it.
import { nightsBetween } from "../../rules/dates.js";
import { notFound } from "../http/refusal.js";

const FLAGS = [
  "amountIsNet",
  "amountIsTyped",
  "pending",
  "missing",
  "overbooked",
];
const JSON_FIELDS = ["lockedFields", "intake"];

/** Works on any subset of the columns, and in place: lists convert hundreds of rows. */
export function reservationFromRow(row) {
  for (const flag of FLAGS) if (flag in row) row[flag] = row[flag] === 1;
  for (const field of JSON_FIELDS) {
    if (field in row) row[field] = JSON.parse(row[field]);
  }
  return row;
}

export function rowFromFields(fields) {
  const row = { ...fields };
  for (const flag of FLAGS) if (flag in row) row[flag] = Number(row[flag]);
  for (const field of JSON_FIELDS) {
    if (field in row) row[field] = JSON.stringify(row[field]);
  }
  return row;
}

const SHOWN_COLUMNS = [
  "reservations.id",
  "reservations.propertyId",
  "roomId",
  "rooms.name as roomName",
  "channelId",
  "channels.code as channelCode",
  "channels.displayName as channelName",
  "source",
  "externalId",
  "soldVia",
  "checkIn",
  "checkOut",
  "guestName",
  "guestPhone",
  "adults",
  "children",
  "amount",
  "paidAmount",
  "paymentMethod",
  "discountId",
  "reservations.status",
  "memo",
  "lockedFields",
  "version",
  "reservations.createdAt",
  "updatedAt",
  ...FLAGS,
];

export const withRoomAndChannel = (db, propertyId) =>
  db
    .selectFrom("reservations")
    .leftJoin("rooms", "rooms.id", "reservations.roomId")
    .leftJoin("channels", "channels.id", "reservations.channelId")
    .where("reservations.propertyId", "=", propertyId);

/** The API's records for the reservations that `narrow` picks. */
export async function shownReservations(db, propertyId, narrow) {
  const rows = await withRoomAndChannel(db, propertyId)
    .select(SHOWN_COLUMNS)
    .$call(narrow)
    .execute();
  for (const row of rows) {
    reservationFromRow(row).nights = nightsBetween(row.checkIn, row.checkOut);
  }
  return rows;
}

export async function shownReservation(db, propertyId, id) {
  const [reservation] = await shownReservations(db, propertyId, (query) =>
    query.where("reservations.id", "=", id),
  );
  if (!reservation) throw notFound();
  return reservation;
}
