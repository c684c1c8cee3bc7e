// Hostelworld sells beds, and lists them night by night.
import { groupBy, uniq } from "es-toolkit";
import { oneLine, roomsOf } from "../fields.js";
import { defineLayout } from "../layout.js";

const REFERENCE = /\(ref:\s?(\d{4,8}-\d{7,12})\):?(?:\n([^\n:]{1,80})$)?/im;
const NIGHT = /\d{4}:\s(\d\d?) Beds? reserved in ([^\n]{1,150})/gi;
const BEDS_BY_WORD = { single: 1, double: 2, twin: 2, triple: 3 };

/** In a dorm each bed is a unit. A private room is counted in beds too, and its name says how many it has. */
function unitsOf(name, beds) {
  if (!/private/i.test(name) || /dorm/i.test(name)) return beds;
  const word = /single|double|twin|triple/i.exec(name)?.[0].toLowerCase();
  const size = /(\d\d?) Bed/i.exec(name)?.[1] ?? BEDS_BY_WORD[word];
  return Number(size) ? Math.ceil(beds / size) : undefined;
}

function roomsIn(body) {
  const nights = [...body.matchAll(NIGHT)];
  const rooms = Object.entries(groupBy(nights, ([, , name]) => oneLine(name)));
  const ordered = rooms.map(([name, rows]) => [
    name,
    unitsOf(name, rows[0][1]),
  ]);
  const dates = uniq(body.match(/\w{1,4} \w{3,9} \d{4}(?=:\s\d\d? Beds? )/gi));
  // A party that changes rooms or size during the stay is for the owner to place.
  const isSteady = rooms.every(
    ([, rows]) =>
      rows.length === dates.length &&
      rows.every(([, beds]) => beds === rows[0][1]),
  );
  const isCounted = ordered.every(([, units]) => units);
  return {
    ...roomsOf(ordered),
    ...(!(isSteady && isCounted) && { doubt: "no_room" }),
  };
}

export const hostelworld = defineLayout({
  code: "hostelworld",
  marks: /\(ref:\s?\d{4,8}-\d{7,12}\)/i,
  headlines: {
    cancelled: /^Hostelworld Cancell?ed Booking/,
    changed: /^Hostelworld (?:Modified|Amended) Booking/,
    booked: /^Hostelworld Confirmed Booking/,
  },
  labels: {
    checkIn: "Arrival",
    nights: "Nights",
    guests: "Guests",
    phone: "Phone",
    amount: "Total Price",
    requests: "Special Requests",
    other: "Room Details|Deposit Paid|Arrival Time",
  },
  read({ whole, body, status }) {
    const [, externalId, guestName] = REFERENCE.exec(whole);
    const { doubt, ...rooms } = roomsIn(body);
    return {
      externalId,
      guestName,
      ...rooms,
      ...(status !== "cancelled" && { doubt }),
    };
  },
});
