// The demo's rooms, and who stays in them from a year ago to some weeks ahead.
import { addDays, calendarDay, weekdayOf } from "../../rules/dates.js";
import { priceStay } from "../../rules/pricing.js";

export const DIRECT = "direct";

const BY_MESSAGE = ["naver", "naver", "naver", "yanolja", "yeogi"];
const USUAL_SELLERS = [...BY_MESSAGE, "other", DIRECT, DIRECT];

const pricesOf = ([basePrice, fridayPrice, saturdayPrice]) => ({
  basePrice,
  fridayPrice,
  saturdayPrice,
});

const room = (name, prices, guests, unitNames, links = []) => ({
  details: {
    name,
    ...pricesOf(prices),
    ...guests,
    unitNames,
    units: unitNames.length || 1,
  },
  links,
});

const FOR_TWO = { maxGuests: 2 };
const withExtra = (baseGuests, maxGuests) => ({
  baseGuests,
  maxGuests,
  extraGuestPrice: 20000,
});
const SEA_VIEW = [150000, 170000, 190000];

export const ROOMS = [
  room("오션 A", SEA_VIEW, FOR_TWO, [], ["airbnb", "booking"]),
  room("오션 B", SEA_VIEW, FOR_TWO, [], ["airbnb", "booking"]),
  room("솔숲 온돌", [120000, 130000, 150000], withExtra(2, 4), [], ["airbnb"]),
  room("가족 독채", [260000, 290000, 340000], withExtra(4, 6), [], ["airbnb"]),
  room("스탠다드 더블", [85000, 95000, 110000], FOR_TWO, ["101", "102", "103"]),
];

const SUMMER_EXTRA = 40000;

/** A room's `details` with its high season: the next one to end, and the one before, which the past year has. */
export function withSummers(details, today) {
  const { basePrice, fridayPrice, saturdayPrice } = details;
  const prices = [basePrice, fridayPrice, saturdayPrice];
  const next = calendarDay(today).year() + Number(today.slice(5) > "08-22");
  const seasons = [next - 1, next].map((year) => ({
    name: "여름 성수기",
    from: `${year}-07-15`,
    to: `${year}-08-22`,
    ...pricesOf(prices.map((price) => price + SUMMER_EXTRA)),
  }));
  return { ...details, seasons };
}

/** For each unit, its stays around today as [first night, check-out], in days from today. One with a deposit still owes the rest. */
const AROUND_TODAY = [
  [
    [-2, 0],
    [0, 2, 100000],
  ],
  [[-1, 2]],
  [[0, 1]],
  [[-3, 1, 500000]],
  [
    [-1, 0],
    [0, 3, 50000],
  ],
  [[-2, 0]],
  [],
];
const FIRST_DAY = -365;
const LAST_DAY = 45;
const CLEAR_DAYS = 3;
/** The days up to this one are left for stays that tell a story. */
export const CLEAR_UNTIL = 8;

const SURNAMES = [..."김김김이이박박최정강조윤장임한오서신권황"];
const GIVEN_NAMES =
  "서연 민준 지우 도윤 하은 시우 수빈 준호 예린 현우 다인 태양 은서 지훈 소율 영숙 성민 미경 동현 가을".split(
    " ",
  );
const FOREIGN_NAMES = [
  "Emma Clarke",
  "Sato Haruka",
  "Lukas Brandt",
  "Chen Yi-ting",
  "Camille Roux",
  "Noah Whitfield",
];
// How likely a free night is to start a stay, January to December.
const DEMAND = [
  0.2, 0.17, 0.16, 0.22, 0.3, 0.3, 0.6, 0.7, 0.28, 0.32, 0.18, 0.24,
];

/** The same numbers on every run, so that two people's demos look alike. */
function seededRandom() {
  let state = 20240917;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function planStays(today) {
  const random = seededRandom();
  const upTo = (most) => 1 + Math.floor(random() * most);
  const pick = (items) => items[upTo(items.length) - 1];
  const stays = [];

  function add({ details, links }, first, end, deposit) {
    const seller = deposit
      ? DIRECT
      : pick([...USUAL_SELLERS, ...links, ...links]);
    const booked = {
      checkIn: addDays(today, first),
      checkOut: addDays(today, end),
      adults: 1 + upTo(details.maxGuests - 1),
    };
    const priced = withSummers(details, today);
    const isForeign = links.includes(seller) && random() < 0.6;
    stays.push({
      number: String(7_310_000_000 + stays.length * 1373),
      seller,
      roomName: details.name,
      ...booked,
      guestName: isForeign
        ? pick(FOREIGN_NAMES)
        : pick(SURNAMES) + pick(GIVEN_NAMES),
      // No Korean mobile number has a middle part that starts with 0.
      guestPhone: `010-0${99 + upTo(900)}-${999 + upTo(9000)}`,
      amount: priceStay({ room: priced, ...booked, discounts: [], today })
        .amount,
      ...(deposit && { deposit }),
    });
  }

  function fill(inRoom, from, to) {
    for (let day = from; day < to; day++) {
      const date = addDays(today, day);
      const weekend = weekdayOf(date) >= 5 ? 2.2 : 0.7;
      if (random() > DEMAND[calendarDay(date).month()] * weekend) continue;
      const end = Math.min(day + upTo(3), to);
      add(inRoom, day, end);
      day = end - 1;
    }
  }

  const units = ROOMS.flatMap((it) => Array(it.details.units).fill(it));
  for (const [index, inRoom] of units.entries()) {
    for (const stay of AROUND_TODAY[index]) add(inRoom, ...stay);
  }
  for (const inRoom of units) {
    fill(inRoom, FIRST_DAY, -CLEAR_DAYS);
    fill(inRoom, CLEAR_UNTIL, LAST_DAY);
  }
  return stays;
}
