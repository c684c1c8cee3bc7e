import { readGuests } from "../../values/index.js";
import { firstOf, oneLine, roomsOf } from "../fields.js";
import { defineLayout, either } from "../layout.js";

const ID = /(?:Itinerary ID:?|Traveloka CANCELLATION)\s?(\d{8,20})/i;
// "(2 × ) Deluxe Double", then the party.
const ROOM_ROW =
  /\((\d\d?) ?[×x] ?\)\s?([^]{1,150}?)\s(\d\d? Adult\(s\))(?:,?\s(\d\d? Child))?/gi;

const subjectWith = (words) => ({
  source: `^(?:${words}) - Traveloka Itinerary ID`,
});

export const traveloka = defineLayout({
  code: "traveloka",
  marks:
    /- Traveloka Itinerary ID|Traveloka CANCELLATION \d|Itinerary ID[^]{0,400}Customer First Name/i,
  headlines: {
    cancelled: either(
      subjectWith("CANCELL?ED|(?:Booking)? Cancellation"),
      /^Traveloka CANCELLATION \d{8,20}$/,
    ),
    changed: subjectWith("AMENDED|MODIFIED"),
    booked: subjectWith("CONFIRMED"),
    unknown: subjectWith(".{1,40}"),
  },
  hasGuestTotal: true,
  labels: {
    firstName: "Customer First Name",
    lastName: "Customer Last Name",
    phone: "Guest Phone",
    checkIn: "Check-in",
    checkOut: "Check-out",
    net: "Total you will receive",
    requests: "Special Request|Special Requests",
    other: "Guest Email|Booking time|Cancellation policy",
  },
  read(text) {
    const rows = [...text.body.matchAll(ROOM_ROW)];
    const names = ["firstName", "lastName"].map((it) => firstOf(text, it));
    return {
      externalId: ID.exec(text.whole)?.[1],
      guestName: oneLine(names.join(" ")),
      ...roomsOf(rows.map(([, count, name]) => [oneLine(name), count])),
      ...readGuests(rows.flatMap((row) => row.slice(3)).join(" ")),
      ...(/Payable by\sTraveloka/i.test(text.body) && { paid: true }),
    };
  },
});
