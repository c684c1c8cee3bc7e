import { catalogueEntry } from "../channels/catalogue/index.js";
import { withoutNames } from "./guestNames.js";

const DATE_OR_PHONE = /(\d{4}-\d\d-\d\d(?!\d))|\+?\d(?:[ ().-]{0,2}\d){8,}/g;
const MAIL_ADDRESS = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;

/** The owner's question without phone numbers, mail addresses and the names of the property's guests. */
export async function withoutGuestDetails(db, propertyId, question) {
  const distinct = (table, columns) =>
    db
      .selectFrom(table)
      .select(columns)
      .distinct()
      .where("propertyId", "=", propertyId)
      .execute();
  const guests = await distinct("reservations", "guestName");
  const rooms = await distinct("rooms", "name");
  const channels = await distinct("channels", ["code", "displayName"]);
  const ownNames = [
    ...rooms.map(({ name }) => name),
    ...channels.flatMap((it) => [
      it.displayName,
      catalogueEntry(it.code)?.nameKo,
    ]),
  ];
  return withoutNames(
    question.replace(MAIL_ADDRESS, "[address]"),
    guests.map(({ guestName }) => guestName).filter(Boolean),
    ownNames.filter(Boolean),
  ).replace(DATE_OR_PHONE, (_, date) => date ?? "[phone]");
}
