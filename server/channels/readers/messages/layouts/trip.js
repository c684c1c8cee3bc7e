// Trip.com's mail and its eBooking screen. A mail in another language repeats itself in English.
import { readAmount } from "../../values/index.js";
import { asNet, firstOf, oneLine, requestsIn, roomsOf } from "../fields.js";
import { defineLayout } from "../layout.js";

const ID =
  /(?:no\.|번호|番号) ?# ?(\d{8,20}) ?#|Reservation(?: no\.|:)\s?(\d{8,20})/i;
// The room's text ends in its rate plan, may wrap, and is followed by the count.
const ROOM = /Room type:\s?([^:]{1,250}?)\s?[|｜]?\s(\d\d?)\sroom\(s\)/i;
const REQUESTS =
  /(?:Other|Special) requests:\s?([^]{1,400}?)(?:\nThe guest's original|\n|$)/i;

/** The first such line is the order's; those of each night follow. */
function priceAfter(label, text) {
  const figure = String.raw`\s?(?:\(incl\.[^)]{0,30}\))?:?\s?((?:[A-Z]{3}\s?)?\d[\d,.]{0,20})`;
  const written = new RegExp(label + figure).exec(text.body)?.[1];
  const price = written && readAmount(written, { currency: text.currency });
  return price?.currency && !price.problem ? price : undefined;
}

/** Under a net-rate contract the "final rate" is the payout again, and the guest's price is not told. */
function priceOfStay(text) {
  const gross = priceAfter("Final room rate", text);
  const net =
    priceAfter("Your payout", text) ?? priceAfter("Total amount", text);
  return gross?.amount > net?.amount ? gross : asNet(net);
}

/** The reminder to accept a booking comes for requests to change or cancel as well. */
function reminderStatus(text) {
  const type = firstOf(text, "type");
  return type && { status: /^New\b/i.test(type) ? "pending" : undefined };
}

export const trip = defineLayout({
  code: "trip",
  marks:
    /(?:booking no\.|예약 ?번호|予約番号) ?# ?\d{8,20} ?#|Staying period ?:|Reservation:\s?\d{13,20}\b/i,
  headlines: {
    cancelled:
      /(?:cancellation (?:request)? (?:accepted|confirmed)|(?:booking|reservation) cancell?ed).{0,40}#\d+#|#\d+# (?:has been)? cancell?ed|^Reservation: \d+ · Cancell?ed$/,
    changed:
      /(?:(?:modification|change) (?:request)? (?:accepted|confirmed)|(?:booking|reservation) (?:modified|changed)).{0,40}#\d+#|#\d+# (?:has been)? modified/,
    booked:
      /^(?!.*(?:cancel|modif|change))(?:.*booking no\. #\d+# (?:accepted|confirmed)|.*new booking received)|^新しい予約が入りました|^Reservation: \d+ · Confirmed$/,
    unknown:
      /\(booking no\. #\d+#\)|^booking no\. #\d+#.{3}|^Reservation: \d+ ·/,
  },
  lacks: ["roomCode"],
  isBilingual: true,
  hasGuestTotal: true,
  writesToTravellers: true,
  labels: {
    id: "Booking no.|Booking number|Reservation no.",
    type: "Reservation type",
    guest: "Guest Name",
    stay: "Staying period|Stay period",
    checkIn: "Check-in date",
    checkOut: "Check-out date",
    guests: "Guests (estimated)|Guests|Occupancy",
    room: "Room Type|Room Name",
    units: "Room(s)",
    phone: "Telephone",
    other: "Bed type|Meals|Arrival time",
  },
  read(text, { externalId, guestName }) {
    const { body, whole } = text;
    const [, number = externalId] = ID.exec(whole)?.filter(Boolean) ?? [];
    const [, room, count] = ROOM.exec(body) ?? [];
    return {
      ...reminderStatus(text),
      externalId: number,
      // "LAST/FIRST", and one name for each room.
      guestName: guestName
        ?.split(/[,;]\s?(?=[^/]+\/)/)[0]
        .replace(/^([^/]+)\/(.+)/, "$2 $1"),
      ...roomsOf([[oneLine(room), count]]),
      ...priceOfStay(text),
      requests: requestsIn(REQUESTS.exec(body)?.[1]),
      ...(/[|｜] ?Prepaid|prepaid reservation/i.test(body) && { paid: true }),
    };
  },
});
