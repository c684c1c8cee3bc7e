import { addDays } from "../rules/dates.js";
import { goOffline, shown } from "./deskSteps.js";
import { button, field, radio } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

// A week without a holiday, in a year whose Seollal is Wednesday 11 February. The browser's clock is set to it.
const SUNDAY = "2032-01-18";
const FRIDAY = "2032-01-23";
const SATURDAY = "2032-01-24";

const setToday = (page, date) =>
  page.clock.setSystemTime(`${date}T12:00:00+09:00`);

const offers = (page) => page.getByTestId("room-offer");
const monthDay = (page, date) => page.getByTestId(`month-${date}`);
const named = (page, name) => page.getByRole("button", { name });
const monthLabel = (page) => named(page, /^Go to date/);

/** On Saturday, Pine is taken and with it the House; Maple, one Twin and five beds are free. */
async function addHouse(owner) {
  const weekend = { fridayPrice: 120000, saturdayPrice: 150000 };
  const pine = await owner.addRoom({ name: "Pine", basePrice: 100000 });
  const maple = await owner.addRoom({
    name: "Maple",
    basePrice: 100000,
    ...weekend,
    baseGuests: 2,
    maxGuests: 4,
    extraGuestPrice: 20000,
  });
  const includes = [pine.id, maple.id];
  await owner.addRoom({ name: "House", maxGuests: 6, includes });
  const twin = await owner.addRoom({
    name: "Twin",
    basePrice: 80000,
    units: 2,
  });
  const beds = { basePrice: 25000, units: 6, maxGuests: 1 };
  const dorm = await owner.addRoom({ name: "Dorm", ...beds });
  for (const room of [pine, twin, dorm]) {
    await owner.book(room, SATURDAY, addDays(SATURDAY, 1));
  }
  return { pine, maple, twin };
}

const SATURDAY_OFFERS = [
  "Maple₩150,000Available · up to 4 guestsOver 2: ₩20,000 a guest a night",
  "Twin₩80,0001 left · up to 2 guests",
  "Dorm₩25,0005 left · 1 guest",
  "PineFull · up to 2 guests",
  "HouseFull · up to 6 guests",
];

test("what is free on Saturday, and for how much, takes two taps from home on any day", async ({
  page,
  owner,
  open,
}) => {
  test.slow();
  await addHouse(owner);
  await page.addInitScript(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => window.taps++, true);
  });

  for (let weekday = 0; weekday < 7; weekday++) {
    await setToday(page, addDays(SUNDAY, weekday));
    await open("reservations");
    for (const name of [/Sat, Jan 24, 3 arrivals/, /^Free (tonight|on Sat)/]) {
      await expect(named(page, name)).toBeInViewport({ ratio: 0.9 });
      await named(page, name).click();
    }

    await expect(offers(page)).toHaveText(SATURDAY_OFFERS);
    await expect(offers(page).first()).toBeInViewport({ ratio: 0.9 });
    await expect(shown(page, "2 rooms free, 5 beds free")).toBeVisible();
    expect(await page.evaluate(() => window.taps)).toBe(2);
  }
});

test("the party on the phone changes the prices, and goes into the form", async ({
  page,
  owner,
  open,
}) => {
  await addHouse(owner);
  await setToday(page, FRIDAY);
  await open(`calendar?date=${SATURDAY}`);
  await button(page, "One guest more").click();
  await button(page, "One guest more").click();
  await expect(offers(page)).toHaveText([
    /^Maple₩190,000/,
    /^Dorm₩25,000/,
    /^Twin₩80,000/,
    /^House/,
    /^Pine/,
  ]);
  await offers(page).first().click();
  await expect(field(page, "Adults")).toHaveValue("4");
  await expect(field(page, "Amount")).toHaveValue("190,000");
});

test("a date of the grid lists its rooms, more nights change them, and a room opens the form", async ({
  page,
  owner,
  open,
}) => {
  const { maple } = await addHouse(owner);
  await owner.post("/discounts", {
    name: "Two nights",
    kind: "permanent",
    valueType: "percent",
    value: 10,
    minNights: 2,
  });
  await setToday(page, addDays(FRIDAY, -1));
  await open("calendar");

  await button(page, "Fri, Jan 23, 4 rooms free, 6 beds free").click();
  await expect(offers(page).nth(1)).toHaveText(/^Maple₩120,000Available/);
  await button(page, "One night more").click();
  await expect(offers(page)).toHaveText([
    /^Maple₩243,000Available.*₩27,000 off/,
    /^Twin₩144,0001 left/,
    /^Dorm₩45,0005 left/,
    /^PineFull on Jan 24/,
    /^HouseFull on Jan 24/,
  ]);

  await offers(page).first().click();
  await field(page, "Guest name").fill("Mina");
  await button(page, "Save").click();
  await expect
    .poll(() => owner.stays("q=Mina"))
    .toMatchObject([
      {
        roomId: maple.id,
        checkIn: FRIDAY,
        checkOut: "2032-01-25",
        amount: 243000,
      },
    ]);
});

test("staff, who are sent no discounts, still quote the discounted price", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await owner.post("/discounts", {
    name: "Always",
    kind: "permanent",
    valueType: "percent",
    value: 10,
  });
  await open(`calendar?date=${SATURDAY}`, { as: await owner.addStaff() });
  await expect(offers(page)).toHaveText(/^Ocean A₩135,000/);
});

test("the month counts rooms and beds apart, and follows a new booking", async ({
  page,
  owner,
  open,
}) => {
  const { maple, twin } = await addHouse(owner);
  await setToday(page, SUNDAY);
  await open("calendar");
  await radio(page, "Month").click();

  const saturday = monthDay(page, SATURDAY);
  await expect(saturday).toHaveAccessibleName(
    "Sat, Jan 24, 2 rooms free, 5 beds free",
  );
  await expect(monthDay(page, "2032-01-17")).toBeDisabled();
  await saturday.click();
  await expect(offers(page)).toHaveText(SATURDAY_OFFERS);
  await button(page, "Close").click();

  await owner.book(maple, SATURDAY, "2032-01-25");
  await owner.book(twin, SATURDAY, "2032-01-25");
  await expect(saturday).toHaveAccessibleName("Sat, Jan 24, 5 beds free");
});

test("weekends and holidays are marked in the grid, the month and the date picker", async ({
  page,
  owner,
  open,
}) => {
  const [BLUE, RED] = ["rgb(29, 78, 216)", "rgb(185, 28, 28)"];
  const numberIn = (day) => day.getByText(/^\d+$/).first();
  await owner.addRoom();
  await setToday(page, "2032-02-05");
  await open("calendar");

  const seollal = button(page, "Wed, Feb 11, Seollal, 1 room free");
  await expect(seollal).toContainText("Seollal");
  await expect(numberIn(seollal)).toHaveCSS("color", RED);
  await expect(numberIn(named(page, /^Sat, Feb 7,/))).toHaveCSS("color", BLUE);
  await expect(numberIn(named(page, /^Sun, Feb 8,/))).toHaveCSS("color", RED);

  await radio(page, "Month").click();
  await expect(monthDay(page, "2032-02-11")).toContainText("Seollal");
  await expect(numberIn(monthDay(page, "2032-02-11"))).toHaveCSS("color", RED);
  await button(page, "Next month").click();
  await expect(shown(page, "1 Independence Movement Day")).toBeVisible();

  await open("reservations/new");
  await named(page, /^Check-in:/).click();
  const picked = page.getByTestId("day-2032-02-11");
  await expect(picked).toHaveAccessibleName("Wed, Feb 11, Seollal");
  await expect(picked).toHaveText("11Seollal");
  await expect(shown(page, "10–12 Seollal holiday")).toBeVisible();
});

test("the month and a long stay's name stay in view while scrolling, and Today comes back", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  await owner.book(room, "2032-01-25", "2032-02-27", { guestName: "Writer" });
  await setToday(page, SATURDAY);
  await open("calendar");
  const today = named(page, /^Sat, Jan 24, /);
  await expect(monthLabel(page)).toContainText("January 2032");

  await named(page, /^Ocean A, Sat, Jan 24, Free/).hover();
  await page.mouse.wheel(12 * 52, 0);
  await expect(today).not.toBeInViewport();
  await expect(monthLabel(page)).toContainText("February 2032");
  const roomName = await shown(page, "Ocean A").boundingBox();
  const guestName = await shown(page, "Writer").boundingBox();
  expect(guestName.x).toBeGreaterThan(roomName.x + roomName.width);
  expect(guestName.x).toBeLessThan(roomName.x + 200);

  await button(page, "Go to today").click();
  await expect(today).toBeInViewport({ ratio: 0.9 });
  await expect(monthLabel(page)).toContainText("January 2032");

  await radio(page, "Month").click();
  await button(page, "Next month").click();
  await expect(monthLabel(page)).toContainText("February 2032");
  await button(page, "Go to today").click();
  await expect(monthDay(page, SATURDAY)).toBeVisible();
});

test("offline, the device's copy answers as far as it reaches @phone-only", async ({
  page,
  owner,
  open,
}) => {
  await addHouse(owner);
  await setToday(page, SUNDAY);
  // The device keeps the first 1,000 coming stays, and the last of those starts on 30 January.
  const hall = await owner.addRoom({ name: "Hall", units: 200, maxGuests: 1 });
  await owner.post("/closures", {
    roomId: hall.id,
    from: SATURDAY,
    to: "2032-01-25",
  });
  for (let stay = 0; stay < 1000; stay++) {
    const checkIn = addDays("2032-01-26", stay % 5);
    await owner.book(hall, checkIn, addDays(checkIn, 1));
  }
  await open("reservations");
  await goOffline(page);
  await goTo(page, "Calendar");
  await radio(page, "Month").click();

  await monthDay(page, SATURDAY).click();
  await expect(offers(page)).toHaveText([
    ...SATURDAY_OFFERS,
    "HallFull · 1 guest",
  ]);
  await button(page, "Close").click();

  await expect(monthDay(page, "2032-01-29")).toHaveAccessibleName(
    "Thu, Jan 29, 4 rooms free, 6 beds free",
  );
  await button(page, "Fri, Jan 30, Not known").click();
  await expect(page.getByText(/^Some of these dates are not/)).toBeVisible();
  await expect(offers(page).first()).toHaveText(/^Pine₩100,000Not known/);
});
