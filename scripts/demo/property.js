// Plays a guesthouse's last year through the real API, with the clock set back.
import { addDays, HOUR_MS, todayIn } from "../../rules/dates.js";
import { issueSetupToken } from "../../server/accounts/signUp.js";
import { addOwner, freezeClock } from "../../standIns/desk.js";
import { startStandInChannel } from "../../standIns/standInChannel.js";
import { bookingMessage, connectSellers } from "./sellers.js";
import { CLEAR_UNTIL, DIRECT, planStays, ROOMS, withSummers } from "./stays.js";

const ROUND_DAYS = 14;
// The last round is this long ago, and sells all that is still to come.
const LAST_ROUND_DAYS_AGO = 40;

const atHour = (date, hour) => `${date}T${hour}:00:00+09:00`;

async function openHouse(scope, app, today) {
  const owner = await addOwner(app, {
    email: "owner@example.com",
    token: await issueSetupToken(app),
    property: { name: "강릉 해솔 게스트하우스" },
  });
  await owner.delete("/checklist");
  const rooms = new Map();
  for (const { details } of ROOMS)
    rooms.set(details.name, await owner.addRoom(withSummers(details, today)));
  const house = { owner, rooms, standIn: await startStandInChannel(scope) };
  return { ...house, sellers: await connectSellers(house) };
}

async function sellAll({ sellers }, stays) {
  for (const [code, seller] of Object.entries(sellers)) {
    await seller.sell(stays.filter((stay) => stay.seller === code));
  }
}

/** Checks out, then in, the guests of each day from `from` up to `to`. */
async function runDesk({ owner }, clock, from, to) {
  const stays = await owner.stays(`from=${from}&to=${to}&limit=500`);
  for (let date = from; date < to; date = addDays(date, 1)) {
    for (const [field, hour, status] of [
      ["checkOut", 10, "checked_out"],
      ["checkIn", 16, "checked_in"],
    ]) {
      clock.set(atHour(date, hour));
      for (const stay of stays.filter((it) => it[field] === date)) {
        Object.assign(stay, await owner.edit(stay, { status }));
      }
    }
  }
}

async function playYear(house, clock, stays, { opening, today }) {
  const lastRound = addDays(today, -LAST_ROUND_DAYS_AGO);
  for (let from = opening; from < today;) {
    const isLast = from >= lastRound;
    const to = isLast ? today : addDays(from, ROUND_DAYS);
    clock.set(atHour(from, "09"));
    await sellAll(
      house,
      stays.filter(
        ({ checkIn }) => checkIn >= from && (isLast || checkIn < to),
      ),
    );
    await runDesk(house, clock, from, to);
    from = to;
  }
}

/** Two parties that need more than one room: one takes two doubles, and one the upper floor, for which it has not paid in time. */
async function bookParties({ owner, rooms }, today) {
  const details = {
    name: "2층 독채",
    basePrice: 280000,
    fridayPrice: 320000,
    saturdayPrice: 360000,
    maxGuests: 4,
    includes: ["오션 A", "오션 B"].map((name) => rooms.get(name).id),
  };
  const floor = await owner.addRoom(withSummers(details, today));
  const nightsFrom = (day) => [addDays(today, day), addDays(today, day + 2)];
  await owner.book(rooms.get("스탠다드 더블"), ...nightsFrom(3), {
    guestName: "한결 산악회",
    adults: 4,
    units: 2,
    paidAmount: 100000,
    paymentMethod: "transfer",
  });
  await owner.book(floor, ...nightsFrom(CLEAR_UNTIL - 2), {
    guestName: "윤세아",
    guestPhone: "010-0555-7318",
    paymentMethod: "transfer",
    payBy: addDays(today, -1),
    adults: 4,
  });
}

async function closeAllByHand({ owner }) {
  const { items } = await owner.get("/inbox?kind=close_by_hand");
  for (const { id, details } of items) {
    if (details.reason === "link") continue;
    await owner.post(`/inbox/${id}/resolve`, { action: "done" });
  }
}

/** What came in during the last hours, some of which waits in the Inbox. */
async function bringNews(house, clock, today) {
  const { naver, yanolja, yeogi, airbnb, booking } = house.sellers;
  const stay = (number, roomName, first, nights, guestName, amount) => ({
    ...{ number, roomName, guestName, amount, adults: 2 },
    checkIn: addDays(today, first),
    checkOut: addDays(today, first + nights),
    guestPhone: `010-0555-${number.slice(-4)}`,
  });
  const calledOff = stay("7420001184", "솔숲 온돌", 3, 2, "문지아", 240000);
  await yeogi.sell([calledOff]);
  await house.sellers[DIRECT].sell([
    {
      ...stay("7420002291", "오션 A", 3, 2, "배수현", 300000),
      memo: "결혼기념일. 밤 10시쯤 도착, 케이크 냉장 보관",
    },
  ]);
  await yeogi.send(bookingMessage(calledOff, "예약 취소"));
  await closeAllByHand(house);

  for (const happen of [
    () =>
      airbnb.sell([stay("7420003307", "오션 A", 4, 2, "Olivia Hart", 318000)]),
    () =>
      yanolja.send(
        bookingMessage(
          stay("7420004412", "스탠다드 더블", 2, 1, "노유진", 85000),
          "입금 대기",
        ),
      ),
    // Its product is not mapped but names a room, so its nights are in doubt.
    () =>
      naver.sell([
        stay("7420005528", "[얼리버드] 오션 B 조식", 2, 2, "송하람", 270000),
      ]),
    () =>
      yeogi.send(
        "[예약 확정]\n예약번호: 7420006630\n예약자: 백승우\n객실: 솔숲 온돌\n이용 일정은 파트너센터에서 확인해 주세요.",
      ),
    airbnb.readExports,
    booking.readExports,
  ]) {
    clock.advance(HOUR_MS / 3);
    await happen();
  }
}

/** Fills `app`'s empty database. Returns the owner and a member of staff. */
export async function buildDemoProperty(scope, app) {
  const now = Date.now();
  const today = todayIn("Asia/Seoul");
  const stays = planStays(today);
  const opening = stays.map(({ checkIn }) => checkIn).sort()[0];
  const clock = freezeClock(scope, atHour(opening, "08"));
  const house = await openHouse(scope, app, today);
  const { owner, rooms, sellers } = house;
  await playYear(house, clock, stays, { opening, today });

  clock.set(now - 3 * HOUR_MS);
  await owner.post("/discounts", {
    name: "평일 연박 10% 할인",
    kind: "permanent",
    valueType: "percent",
    value: 10,
    minNights: 2,
    weekdays: [0, 1, 2, 3, 4],
  });
  await owner.post("/discounts", {
    name: "독채 얼리버드",
    kind: "period",
    startDate: today,
    endDate: addDays(today, 90),
    valueType: "fixed",
    value: 30000,
    daysBeforeMin: 30,
    roomIds: [rooms.get("가족 독채").id],
    channelIds: [sellers.other.channel.id],
  });
  await owner.post("/closures", {
    roomId: rooms.get("가족 독채").id,
    from: addDays(today, 3),
    to: addDays(today, 5),
    note: "보일러 교체",
  });
  await bookParties(house, today);
  await bringNews(house, clock, today);
  scope.mock.timers.reset();
  await app.jobs.run("oldNotices");
  return { owner, staff: await owner.addStaff() };
}
