import { addDays, weekdayOf } from "../rules/dates.js";
import { holidayOn } from "../rules/holidays.js";
import { day, goOffline, pickDay, reconnect, shown } from "./deskSteps.js";
import { card, roomChoice } from "./roomSteps.js";
import { button, field, radio } from "./support/find.js";
import { expect, test } from "./support/test.js";

const MORE = "Weekend, season and guest prices";

/** A coming Monday that is the only public holiday from the Thursday before to the Wednesday after. */
function holidayMonday() {
  const isAlone = (date) =>
    [-4, -3, -2, -1, 1, 2].every((days) => !holidayOn(addDays(date, days)));
  let date = day(7);
  while (!(weekdayOf(date) === 1 && holidayOn(date) && isAlone(date))) {
    date = addDays(date, 1);
  }
  return date;
}

const MONDAY = holidayMonday();
const [THURSDAY, TUESDAY, WEDNESDAY] = [-4, 1, 2].map((days) =>
  addDays(MONDAY, days),
);
const SEASON = { name: "Peak", from: MONDAY, to: TUESDAY, basePrice: 200000 };
const PRICES = {
  ...{ basePrice: 100000, fridayPrice: 120000, saturdayPrice: 150000 },
  ...{ maxGuests: 4, baseGuests: 2, extraGuestPrice: 20000 },
  seasons: [SEASON],
};
const LONG_STAY = {
  name: "Long stay",
  kind: "permanent",
  valueType: "percent",
  value: 10,
  minNights: 3,
};

const formFor = (checkIn, checkOut) =>
  `reservations/new?checkIn=${checkIn}&checkOut=${checkOut}`;

const dialog = (page, name) => page.getByRole("dialog", { name, exact: true });

const lines = (page) =>
  page
    .getByRole("list", { name: "How the price is made" })
    .getByRole("listitem");

const expectLines = (page, texts) =>
  expect(lines(page)).toHaveText(texts, { useInnerText: true });

/** Turns the picker, which opens on the month of `from`, to that of `date`. */
async function pickFarDay(page, from, date) {
  const monthOf = (it) => Number(it.slice(0, 4)) * 12 + Number(it.slice(5, 7));
  for (let month = monthOf(from); month < monthOf(date); month++) {
    await button(page, "Next month").click();
  }
  await page.getByTestId(`day-${date}`).click();
}

async function pickSeasonNights(page, from, to) {
  await page.getByRole("button", { name: /^First night:/ }).click();
  await pickFarDay(page, day(0), from);
  await pickFarDay(page, from, to);
}

async function pickCheckOut(page, date) {
  await page.getByRole("button", { name: /^Check-out:/ }).click();
  await pickDay(page, date);
}

/** Goes offline once the device has stored `text`, which the estimate needs. */
async function goOfflineWith(page, text) {
  await page.waitForFunction(
    (it) => Object.values(localStorage).join().includes(it),
    text,
  );
  await goOffline(page);
}

/** Saves the open room, and gives the fields that were sent. */
async function saveRoom(page) {
  const [request] = await Promise.all([
    page.waitForRequest((it) => it.method() === "PATCH"),
    button(page, "Save").click(),
  ]);
  await expect(dialog(page, "Edit room")).toBeHidden();
  const { version, ...fields } = request.postDataJSON();
  return fields;
}

test("prices set on screen make a stay's sum, line by line", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom({ basePrice: 100000, maxGuests: 4 });
  await owner.post("/discounts", LONG_STAY);
  await open("rooms");
  await button(card(page, "Ocean A"), "Edit").click();
  await expect(field(page, "Max guests")).toBeVisible();
  await expect(field(page, "Friday night")).toBeHidden();
  await button(page, MORE).click();
  await field(page, "Friday night").fill("120000");
  await field(page, "Saturday night").fill("150000");
  await field(page, "Each extra guest").fill("20000");

  await button(page, "Add season").click();
  await field(page, "Season name").fill("Peak");
  await pickSeasonNights(page, MONDAY, TUESDAY);
  await field(page, "Season price per night").fill("200000");
  await button(page, "Done").click();
  await expect(button(page, "Edit Peak")).toBeVisible();
  await button(page, "Save").click();
  await expect(
    shown(page, "Enter how many guests the price includes"),
  ).toBeVisible();
  await field(page, "Guests included").fill("2");
  await saveRoom(page);
  expect((await owner.get("/rooms")).items).toMatchObject([PRICES]);
  for (const text of [
    "Fri ₩120,000 · Sat ₩150,000",
    /Peak · .*₩200,000/s,
    "2 included, then ₩20,000 a guest",
  ]) {
    await expect(card(page, "Ocean A")).toContainText(text);
  }

  await open(formFor(THURSDAY, WEDNESDAY));
  await field(page, "Guest name").fill("Kim");
  await field(page, "Adults").fill("2");
  await field(page, "Children").fill("1");
  await expectLines(page, [
    "Weekday 1 night ₩100,000",
    "Friday 1 night ₩120,000",
    "Saturday 1 night ₩150,000",
    "Holiday eve 1 night ₩150,000",
    "Peak ₩200,000 × 2 nights ₩400,000",
    "Extra guests ₩20,000 × 1 guest × 6 nights ₩120,000",
    "Discount Long stay −₩92,000",
    "Total for 6 nights ₩948,000",
  ]);
  await expect(field(page, "Amount")).toHaveValue("948,000");
  await button(page, "Save").click();
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ amount: 948000, amountIsTyped: false }]);
});

test("a season's dates are taken from another room, and only changes are sent", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom(PRICES);
  const garden = await owner.addRoom({ name: "Garden" });
  const edit = () => button(card(page, "Garden"), "Edit").click();
  const offered = page.getByRole("button", { name: /^Peak · / });
  await open("rooms");
  await edit();
  await owner.patch(`/rooms/${garden.id}`, { basePrice: 170000 });
  await offered.click();
  await field(page, "Season price per night").fill("250000");
  await button(page, "Done").click();
  await expect(offered).toBeHidden();

  await button(page, "Add season").click();
  await button(page, "Done").click();
  await expect(shown(page, "This is required")).toHaveCount(3);
  await field(page, "Season name").fill("Festival");
  await field(page, "Season price per night").fill("1");
  await pickSeasonNights(page, TUESDAY, WEDNESDAY);
  await button(page, "Done").click();
  await expect(
    page.getByText("These nights overlap Peak, which is just as long"),
  ).toBeVisible();
  await button(dialog(page, "Add season"), "Cancel").click();
  await button(page, "Discard").click();

  const unused = { fridayPrice: null, saturdayPrice: null };
  expect(await saveRoom(page)).toEqual({
    seasons: [{ ...SEASON, ...unused, basePrice: 250000 }],
  });
  await expect(card(page, "Garden")).toContainText(/₩170,000.*₩250,000/s);

  await edit();
  await button(page, "Edit Peak").click();
  await field(dialog(page, "Edit season"), "Saturday night").fill("300000");
  await button(page, "Done").click();
  await expect(dialog(page, "Edit season")).toBeHidden();
  await field(page, "Friday night").fill("180000");
  await saveRoom(page);
  await expect(card(page, "Garden")).toContainText("₩250,000 · Sat ₩300,000");

  await edit();
  await button(page, "Delete Peak").click();
  await field(page, "Friday night").fill("");
  expect(await saveRoom(page)).toEqual({ seasons: [], fridayPrice: null });
});

test("offline, a booking and its edit are estimated at what the server then saves", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom(PRICES);
  await owner.post("/discounts", LONG_STAY);
  await open(formFor(THURSDAY, WEDNESDAY));
  await expect(field(page, "Amount")).toHaveValue("828,000");
  await goOfflineWith(page, '"minNights":3');
  await field(page, "Guest name").fill("Kim");
  await field(page, "Adults").fill("3");
  await expect(field(page, "Amount")).toHaveValue("948,000");
  await button(page, "Save").click();
  await expect(field(page, "Guest name")).toBeHidden();
  await reconnect(page);
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ amount: 948000, amountIsTyped: false }]);

  const [{ id, roomId }] = await owner.stays();
  await owner.patch(`/rooms/${roomId}`, { extraGuestPrice: 30000 });
  await open(`reservations/${id}/edit`);
  await field(page, "Adults").fill("4");
  await expect(field(page, "Amount")).toHaveValue("1,128,000");
  await goOfflineWith(page, '"extraGuestPrice":30000');
  await pickCheckOut(page, TUESDAY);
  await expectLines(page, [
    "Agreed nights 5 nights ₩748,000",
    "Extra guests ₩30,000 × 1 guest × 5 nights ₩150,000",
    "Total for 5 nights ₩898,000",
  ]);
  await button(page, "Save").click();
  await expect(field(page, "Guest name")).toBeHidden();
  await reconnect(page);
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ amount: 898000, amountIsTyped: false }]);
});

test("an added night costs today's price, unless the whole stay or the old total is chosen", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const { id } = await owner.book(room, day(1), day(3));
  const other = await owner.book(room, day(6), day(8));
  await owner.patch(`/rooms/${room.id}`, { basePrice: 200000 });
  const saved = () => owner.get(`/reservations/${id}`);

  await open(`reservations/${id}/edit`);
  await pickCheckOut(page, day(4));
  await expectLines(page, [
    "Agreed nights 2 nights ₩300,000",
    "Room price 1 night ₩200,000",
    "Total for 3 nights ₩500,000",
  ]);
  await expect(radio(page, "As above, ₩500,000")).toBeChecked();
  await radio(page, "Today's prices, ₩600,000").click();
  await pickCheckOut(page, day(5));
  await expect(field(page, "Amount")).toHaveValue("800,000");
  await pickCheckOut(page, day(3));
  await expect(field(page, "Amount")).toHaveValue("300,000");
  await pickCheckOut(page, day(4));
  await expect(field(page, "Amount")).toHaveValue("500,000");
  await radio(page, "Today's prices, ₩600,000").click();
  await button(page, "Save").click();
  await expect
    .poll(saved)
    .toMatchObject({ amount: 600000, amountIsTyped: false });

  await open(`reservations/${other.id}/edit`);
  await pickCheckOut(page, day(9));
  await radio(page, "The old total, ₩300,000").click();
  await button(page, "Save").click();
  await expect
    .poll(() => owner.get(`/reservations/${other.id}`))
    .toMatchObject({ checkOut: day(9), amount: 300000 });
});

test("the form shows the balance, and takes and clears a date to pay by", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await open(formFor(day(5), day(7)));
  await expectLines(page, ["Room price ₩150,000 × 2 nights ₩300,000"]);
  await field(page, "Guest name").fill("Kim");
  await field(page, "Paid amount").fill("300000");
  await expect(shown(page, "Paid in full")).toBeVisible();
  await field(page, "Paid amount").fill("100000");
  await expect(shown(page, "Balance ₩200,000")).toBeVisible();
  await expect(radio(page, "Tomorrow")).toBeHidden();
  await button(page, "Set a date to pay by").click();
  await radio(page, "Tomorrow").click();
  await button(page, "Save").click();
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ paidAmount: 100000, payBy: day(1) }]);

  const [{ id }] = await owner.stays();
  await open(`reservations/${id}/edit`);
  await button(page, "Clear: Pay by").click();
  await button(page, "Save").click();
  await expect.poll(async () => (await owner.stays())[0].payBy).toBeUndefined();
});

test("of 20 rooms the free ones that fit come first, and a pick folds the rest away", async ({
  page,
  owner,
  open,
}) => {
  for (let number = 101; number <= 120; number++) {
    const isLarge = number >= 119;
    const room = await owner.addRoom({
      name: `No. ${number}`,
      basePrice: 100000,
      ...(isLarge && { maxGuests: 4, baseGuests: 2, extraGuestPrice: 20000 }),
    });
    if (number <= 103) await owner.book(room, day(2), day(3));
    if (number === 118) await owner.book(room, day(3), day(4));
  }
  const rooms = page
    .getByRole("radiogroup", { name: "Room", exact: true })
    .getByRole("radio");
  await open(formFor(day(1), day(3)));
  await expect(rooms).toHaveCount(17);
  await field(page, "Adults").fill("3");
  const asSeen = { useInnerText: true };
  await expect(rooms.first()).toHaveText(
    "No. 119 Free · up to 4 guests ₩240,000",
    asSeen,
  );
  await expect(rooms.nth(2)).toHaveText(
    "No. 104 Free · only for 2 ₩200,000",
    asSeen,
  );
  await button(page, "Show 3 full rooms").click();
  await expect(rooms.last()).toHaveText("No. 103 Full", asSeen);

  await roomChoice(page, "No. 118").evaluate((it) => it.scrollIntoView());
  await roomChoice(page, "No. 118").click();
  await expect(rooms).toHaveCount(1);
  await expect(rooms).toBeInViewport();
  await expect(field(page, "Guest name")).toBeInViewport();
  await button(page, "Choose another room").click();
  await expect(rooms).toHaveCount(17);
  await roomChoice(page, "No. 118").click();

  // New dates fill the picked room, so the free ones are back.
  await pickCheckOut(page, day(4));
  await expect(rooms).toHaveCount(17);
  await expect(rooms.first()).toHaveText("No. 118 Full", asSeen);
});

test("dropping a bed takes its share off a typed amount, offline too", async ({
  page,
  owner,
  open,
}) => {
  const dorm = await owner.addRoom({ units: 6, maxGuests: 1 });
  const party = { units: 4, adults: 4, amount: 100000 };
  const { id } = await owner.book(dorm, day(1), day(3), party);
  async function drop(amounts) {
    await button(page, "Drop one").click();
    await expect(page.getByRole("dialog")).toContainText(amounts);
    await button(page.getByRole("dialog"), "Drop one").click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await open(`reservations/${id}`);
  await drop("₩100,000 → ₩75,000");
  await goOfflineWith(page, '"amount":75000');
  await drop(/₩75,000 → about ₩50,000/i);
  await reconnect(page);
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ units: 2, adults: 2, amount: 50000 }]);
});
