// The demo's rooms, and who stays in them from a year ago to some weeks ahead.
import { addDays, calendarDay, weekdayOf } from "../../rules/dates.js";

export const DIRECT = "direct";

const BY_MESSAGE = ["naver", "naver", "naver", "yanolja", "yeogi"];
const USUAL_SELLERS = [...BY_MESSAGE, "other", DIRECT, DIRECT];

const room = (name, basePrice, maxGuests, unitNames, links = []) => ({
  details: {
    name,
    basePrice,
    maxGuests,
    unitNames,
    units: unitNames.length || 1,
  },
  links,
});

export const ROOMS = [
  room("오션 A", 150000, 2, [], ["airbnb", "booking"]),
  room("오션 B", 150000, 2, [], ["airbnb", "booking"]),
  room("솔숲 온돌", 120000, 4, [], ["airbnb"]),
  room("가족 독채", 260000, 6, [], ["airbnb"]),
  room("스탠다드 더블", 85000, 2, ["101", "102", "103"]),
];

/** For each unit, its stays around today as [first night, check-out], in days from today. */
const AROUND_TODAY = [
  [
    [-2, 0],
    [0, 2],
  ],
  [[-1, 2]],
  [[0, 1]],
  [[-3, 1]],
  [
    [-1, 0],
    [0, 3],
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

  function add({ details, links }, first, end) {
    const seller = pick([...USUAL_SELLERS, ...links, ...links]);
    const checkIn = addDays(today, first);
    const isSummer = [6, 7].includes(calendarDay(checkIn).month());
    const isForeign = links.includes(seller) && random() < 0.6;
    stays.push({
      number: String(7_310_000_000 + stays.length * 1373),
      seller,
      roomName: details.name,
      checkIn,
      checkOut: addDays(today, end),
      guestName: isForeign
        ? pick(FOREIGN_NAMES)
        : pick(SURNAMES) + pick(GIVEN_NAMES),
      // No Korean mobile number has a middle part that starts with 0.
      guestPhone: `010-0${99 + upTo(900)}-${999 + upTo(9000)}`,
      adults: 1 + upTo(details.maxGuests - 1),
      amount: (details.basePrice + (isSummer ? 40000 : 0)) * (end - first),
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
    for (const [first, end] of AROUND_TODAY[index]) add(inRoom, first, end);
  }
  for (const inRoom of units) {
    fill(inRoom, FIRST_DAY, -CLEAR_DAYS);
    fill(inRoom, CLEAR_UNTIL, LAST_DAY);
  }
  return stays;
}
