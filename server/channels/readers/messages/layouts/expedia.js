import { readPhone } from "../../values/index.js";
import { brandIn } from "../brands.js";
import { asNet, firstOf, priceIn, priceOf } from "../fields.js";
import { defineLayout } from "../layout.js";

const TITLE = /^(?:New Reservation|Cancell?ation|Change|Modif\w+)$/i;
// A change repeats the whole booking twice: as it was, then as it is.
const NEW_VERSION = /^Updated Reservation\b/im;
const TOTAL = /(?<![A-Za-z])Total(?: Cost)? ?:\s?([^\n\t:]{1,30})/;
const PARTY = /\d,? \d{4}\s(\d\d?)\s(\d\d?)\b/;

/** The selling brand's logo or name stands between the title and the property's name. */
function brandOf({ lines }) {
  const at = lines.findIndex((line) => TITLE.test(line));
  if (at < 0) return undefined;
  const [brand] = (lines[at + 1] ?? "").split(/[\]\t]/);
  if (/^\[?EAN\b/i.test(brand)) return "expedia-affiliate";
  return brandIn(brand, ({ via }) => via === "expedia");
}

/** "Total Booking Amount" is what the guest pays. A plain total is net when Expedia collects. */
function priceOfStay(text, isPrepaid) {
  // The text part may run the total on after the taxes.
  const total = priceIn(TOTAL.exec(text.body)?.[1], text);
  return (
    priceOf(text, "gross") ??
    (isPrepaid ? asNet(total ?? priceOf(text, "payout")) : total)
  );
}

function partyOf(text) {
  const [, adults, children] = PARTY.exec(text.body) ?? [];
  if (adults) return { adults: Number(adults), children: Number(children) };
  // "1 /12" is one child of twelve.
  const kids = firstOf(text, "kids", (value) => /^\d\d?\b/.exec(value)?.[0]);
  return kids && { children: Number(kids) };
}

export const expedia = defineLayout({
  code: "expedia",
  marks:
    /Expedia - [\w ]{1,30} - Arriving|Reservation ID ?:[^]{0,1500}Room Type Name/i,
  headlines: {
    cancelled:
      /- (?:booking)? cancell?(?:ed|ation) (?:booking)? - arriving|^cancell?ation$/,
    changed:
      /- (?:(?:modified|changed|updated) booking|booking (?:update|change|modification)) - arriving|^change$/,
    booked: /- new booking - arriving|^new reservation$/,
    unknown: /Expedia - .{1,30} - arriving/,
  },
  hasGuestTotal: true,
  writesToTravellers: true,
  focus: (body) => body.split(NEW_VERSION).at(-1),
  labels: {
    id: "Reservation ID",
    guest: "Guest",
    room: "Room Type Name",
    checkIn: "Check-In",
    checkOut: "Check-Out",
    adults: "Adults",
    kids: "Kids/Ages",
    gross: "Total Booking Amount",
    payout: "Amount to Charge Expedia Group|Amount to Charge Expedia",
    requests: "Special Request|Special Requests",
    other:
      "Total Cost|Total|Booked on|Changed on|Cancelled on|Guest Email|Room Type Code|Pricing Model|Payment Instructions|Room Nights|Hotel Conf|Hotel Cancel Conf|Daily Rate|Daily Base Rate|Additional Booking Info",
  },
  read(text) {
    const isPrepaid = /Expedia collects?\b|Guest has PRE-?PAID/i.test(
      text.body,
    );
    // The phone has no label, and stands on a line of its own above the room.
    const [top] = text.body.split(/Room Type/i);
    const phone = /^\+?\d{1,3} [\d ()-]{7,20}$/m.exec(top)?.[0];
    return {
      soldVia: brandOf(text),
      guestPhone: phone && readPhone(phone),
      ...partyOf(text),
      ...priceOfStay(text, isPrepaid),
      ...(isPrepaid && { paid: true }),
    };
  },
});
