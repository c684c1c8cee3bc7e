import { sql } from "kysely";

const DATE_OR_PHONE = /(\d{4}-\d\d-\d\d(?!\d))|\+?\d(?:[ ().-]{0,2}\d){8,}/g;

function namePattern(guestName) {
  const literal = guestName.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&");
  // "Al" is not in "total". A Korean name runs straight into its particle, so only Latin letters bound it.
  return new RegExp(`(?<![a-z])${literal}(?![a-z])`, "giu");
}

/** The owner's question without phone numbers and the names of the property's guests. */
export async function withoutGuestDetails(db, propertyId, question) {
  const guests = await db
    .selectFrom("reservations")
    .select("guestName")
    .distinct()
    .where("propertyId", "=", propertyId)
    .where(
      sql`lower(${question})`,
      "like",
      sql`'%' || lower("guestName") || '%'`,
    )
    .execute();
  return guests
    .map(({ guestName }) => guestName)
    .filter((guestName) => guestName.length > 1)
    .sort((a, b) => b.length - a.length)
    .reduce(
      (text, name) => text.replace(namePattern(name), "[guest]"),
      question,
    )
    .replace(DATE_OR_PHONE, (_, date) => date ?? "[phone]");
}
