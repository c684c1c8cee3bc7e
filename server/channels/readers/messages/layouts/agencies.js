// The global travel agencies.
import { readDate, readGuests } from "../../values/index.js";
import { brandIn } from "../brands.js";
import { asNet, firstOf, oneLine, priceOf, unitsOf } from "../fields.js";
import { defineLayout } from "../layout.js";

const BOOKING_SUBJECT = /booking! ?\((\d{6,12}),\s?([^)]{1,60})\)/i;

/** Its mail holds only the number and the arrival; the calendar link has the rest. */
const booking = defineLayout({
  code: "booking",
  marks: BOOKING_SUBJECT,
  headlines: {
    cancelled: /cancell?ed booking! \(\d/,
    booked: /(?:new|modified|new last-minute) booking! \(\d/,
  },
  lacks: ["roomCode", "checkOut"],
  read({ whole, sentOn }) {
    const [, externalId, arrival] = BOOKING_SUBJECT.exec(whole);
    const { date } = readDate(arrival, { reference: sentOn });
    return { externalId, checkIn: date };
  },
});

const AGODA_ID = /Agoda Booking ID:? ?(\d{6,12})/i;
const AGODA_ROOM =
  /(?:^|\n|Extra Bed\s)(?!.{0,120}Extra Bed)([^\n\t]{1,120}?)\s(\d\d?)\s(\d\d? Adults?(?:, ?\d\d? Child(?:ren)?)?)/i;

/** Each label may be followed by the same label in the local language. */
function agodaGuest(text) {
  const cellsOf = (field) =>
    firstOf(text, field, (value) => value.split(/[\n\t]/)) ?? [];
  const at = Math.min(1, cellsOf("firstName").length - 1);
  const names = ["firstName", "lastName"].map((field) => cellsOf(field)[at]);
  return oneLine(names.join(" "));
}

const agoda = defineLayout({
  code: "agoda",
  marks: /Agoda Booking ID|Customer First Name[^]{0,200}Customer Last Name/i,
  headlines: {
    cancelled: /Agoda Booking ID:? \d+ [-–] (?:CANCEL|(?:예약)?취소)/,
    booked:
      /Agoda Booking ID:? \d+ [-–] (?:CONFIRMED|AMENDED|(?:예약)?(?:확정|변경))/,
  },
  flowing: true,
  labels: {
    id: "Booking ID",
    firstName: "Customer First Name",
    lastName: "Customer Last Name",
    checkIn: "Check-in",
    checkOut: "Check-out",
    room: "Room Type",
    units: "No. of Rooms",
    guests: "Occupancy",
    amount: "Reference sell rate (incl. taxes & fees)|Reference sell rate",
    net: "Net rate (incl. taxes & fees)|Net rate",
    other:
      "Country of Residence|Other Guests|No. of Extra Bed|Special Requests|Cancellation Policy|Compensation|Commission",
  },
  read(text, { roomCode: labelled, amount }) {
    const [, row, units, party] = AGODA_ROOM.exec(text.body) ?? [];
    const isRow = row && !/^(?:No\. of|Occupancy)/i.test(row);
    const roomCode = isRow ? oneLine(row) : labelled;
    const inBody = (value) => /(?<!\d)\d{6,12}(?!\d)/.exec(value)?.[0];
    return {
      externalId: AGODA_ID.exec(text.whole)?.[1] ?? firstOf(text, "id", inBody),
      guestName: agodaGuest(text),
      roomCode,
      ...(isRow && { ...unitsOf(roomCode, +units), ...readGuests(party) }),
      ...(!amount && asNet(priceOf(text, "net"))),
    };
  },
});

/** The selling brand's logo or name stands between the headline and the property's name. */
function expediaBrand({ lines }) {
  const headline = /^(?:New Reservation|Cancell?ation|Change|Modif\w+)$/i;
  const at = lines.findIndex((line) => headline.test(line));
  if (at < 0) return undefined;
  const [brand] = (lines[at + 1] ?? "").split(/[\]\t]/);
  if (/^\[?EAN\b/i.test(brand)) return "expedia-affiliate";
  return brandIn(brand, ({ via }) => via === "expedia");
}

const expedia = defineLayout({
  code: "expedia",
  marks:
    /Expedia - [\w ]{1,20} - Arriving|Reservation ID ?:[^]{0,1500}Room Type Name/i,
  headlines: {
    cancelled: /- cancell?(?:ed|ation) (?:booking)? - arriving|^cancell?ation$/,
    booked:
      /- (?:new|modified|changed) booking - arriving|^new reservation$|^change$/,
  },
  labels: {
    id: "Reservation ID",
    guest: "Guest",
    room: "Room Type Name",
    checkIn: "Check-In",
    checkOut: "Check-Out",
    amount: "Total Cost|Total",
    other:
      "Booked on|Guest Email|Room Type Code|Pricing Model|Payment Instructions|Adults|Kids/Ages|Room Nights|Hotel Conf",
  },
  read(text, { amount }) {
    const isPrepaid = /Expedia collects?\b|Guest has PRE-?PAID/i.test(
      text.body,
    );
    const [, adults, children] =
      /\d, \d{4}\s(\d\d?)\s(\d\d?)\b/.exec(text.body) ?? [];
    return {
      soldVia: expediaBrand(text),
      ...(adults && { adults: Number(adults), children: Number(children) }),
      ...(isPrepaid && { paid: true }),
      ...(isPrepaid && amount !== undefined && { amountIsNet: true }),
    };
  },
});

const trip = defineLayout({
  code: "trip",
  marks: /booking no\. ?#\d{8,20}#|Staying period ?:/i,
  headlines: {
    cancelled: /cancellation (?:request)? (?:accepted|confirmed).{0,40}#\d+#/,
    booked:
      /^(?!.*cancel)(?:.*booking no\. #\d+# accepted|.*new booking received)/,
  },
  lacks: ["roomCode"],
  labels: {
    id: "Booking no.|Booking number|Reservation no.",
    guest: "Guest Name",
    stay: "Staying period",
    guests: "Guests (estimated)|Guests",
    room: "Room Type|Room Name|Room",
    amount: "Total amount|Total price|Total",
    net: "Your payout|Net rate",
  },
  read: ({ whole }, { externalId, guestName }) => ({
    externalId: /no\. ?#(\d{8,20})#/i.exec(whole)?.[1] ?? externalId,
    guestName: guestName?.replace(/^([^/,]+)\/([^/,]+)/, "$2 $1"),
  }),
});

export const agencies = [booking, agoda, expedia, trip];
