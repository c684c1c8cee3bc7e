import { startStandInChannel } from "../standIns/standInChannel.js";
import {
  agreeTo,
  day,
  fillBooking,
  openDetail,
  rowOf,
  rows,
  shown,
} from "./deskSteps.js";
import { button, field } from "./support/find.js";
import { expect, goTo, openAs, test } from "./support/test.js";

test("a phone booking is priced, listed and drawn, and its nights are not sold twice", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await open("reservations");
  await expect(
    shown(page, "No reservations yet — add one or connect a channel."),
  ).toBeVisible();

  await fillBooking(page, "Yoon Seoa", day(2), day(4));
  await expect(field(page, "Amount")).toHaveValue("300,000");
  await button(page, "Save").click();
  await expect(rowOf(page, "Yoon Seoa")).toContainText("₩300,000");

  await fillBooking(page, "Walk-in Guest", day(3), day(5));
  await page.getByRole("radio", { name: "On-site" }).click();
  await button(page, "Save").click();
  await expect(
    page.getByRole("alert").filter({ hasText: `Room full on ${day(3)}` }),
  ).toBeVisible();
  await expect(field(page, "Guest name")).toHaveValue("Walk-in Guest");
  expect(await owner.stays()).toMatchObject([
    { source: "phone", amount: 300000, amountIsTyped: false },
  ]);
  await button(page, "Back").click();
  await button(page, "Discard").click();

  // The night after the stay is free, and the keyboard alone books it.
  await goTo(page, "Calendar");
  await expect(
    page.getByRole("button", { name: /^Yoon Seoa, Ocean A/ }),
  ).toBeVisible();
  await page
    .getByRole("button", { name: /^Ocean A, .*Free$/ })
    .nth(1)
    .focus();
  for (let step = 0; step < 3; step++) await page.keyboard.press("ArrowRight");
  await page.keyboard.press("Enter");
  await field(page, "Guest name").fill("Next Guest");
  await field(page, "Amount").fill("99000");
  await button(page, "Save").click();
  await expect(
    page.getByRole("button", { name: /^Next Guest, Ocean A/ }),
  ).toBeVisible();
  expect((await owner.stays())[1]).toMatchObject({
    checkIn: day(4),
    checkOut: day(5),
    amount: 99000,
  });
});

test("tiles, search and links narrow the list, and a row checks its guest in", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom({ units: 4 });
  await owner.book(room, day(-200), day(-199), {
    guestName: "Long Ago",
    guestPhone: "010-7311-5520",
  });
  await owner.book(room, day(0), day(1), { guestName: "Arrives Today" });
  await owner.book(room, day(-1), day(0), { guestName: "Leaves Today" });
  await owner.book(room, day(21), day(22), { guestName: "Far Ahead" });

  await open(
    `reservations?from=${day(-210)}&to=${day(-190)}&channel=direct&status=confirmed`,
  );
  await expect(rows(page)).toHaveText([/Long Ago/]);

  // Three weeks on, the strip shows a day with one arrival.
  for (let week = 0; week < 3; week++) await button(page, "Next week").click();
  const busyDay = page.getByRole("button", { name: /, 1 arrival$/ });
  await expect(busyDay).toBeInViewport();
  await busyDay.click();
  await expect(rows(page)).toHaveText([/Far Ahead/]);

  // A swipe back brings today's week into the keyboard's reach.
  await busyDay.hover();
  const leftOf = async (offset) =>
    (await page.locator(`[data-date="${day(offset)}"]`).boundingBox()).x;
  await page.mouse.wheel(21 * ((await leftOf(20)) - (await leftOf(21))), 0);
  await expect(page.getByRole("button", { name: /^Today, / })).toBeInViewport();

  await button(page, "Arrivals 1").click();
  await expect(rows(page)).toHaveText([/Arrives Today/]);
  await agreeTo(page, "Check in: Arrives Today", "Check in, pay later");
  await expect(button(page, "In house 1")).toBeVisible();

  await page.getByRole("searchbox").fill("1155");
  await expect(rows(page)).toHaveText([/Long Ago/]);
  await expect(button(page, "Call Long Ago")).toBeVisible();

  await openDetail(page, "Long Ago");
  await button(page, "Mark no-show").click();
  await expect(page.getByRole("dialog")).toContainText("the amount stay as");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Mark no-show" })
    .click();
  await expect(
    shown(page, "Status changed from Confirmed to No-show"),
  ).toBeVisible();
});

test("two browsers see each other's changes, and the later save keeps both", async ({
  page,
  context,
  server,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const { id } = await owner.book(room, day(1), day(3), {
    guestName: "Han Jiu",
  });
  await open(`reservations/${id}/edit`);
  await field(page, "Memo").fill("Arrives after ten");

  const elsewhere = await context.browser().newContext();
  const other = await elsewhere.newPage();
  await openAs(
    other,
    server,
    await owner.addStaff(),
    `reservations/${id}/edit`,
  );
  await field(other, "Guest name").fill("Han Jiwoo");
  await button(other, "Save").click();
  await expect(rowOf(other, "Han Jiwoo")).not.toContainText(
    "Not confirmed yet",
  );

  await button(page, "Save").click();
  await expect(shown(page, "Changed elsewhere")).toBeVisible();
  await expect(field(page, "Guest name")).toHaveValue("Han Jiwoo");
  await expect(field(page, "Memo")).toHaveValue("Arrives after ten");

  await openDetail(other, "Han Jiwoo");
  const sending = page.waitForRequest(
    (request) => request.method() === "PATCH",
  );
  await button(page, "Save").click();
  expect(Object.keys((await sending).postDataJSON())).toEqual([
    "memo",
    "version",
    "changeId",
  ]);
  await expect(shown(other, "Memo set to “Arrives after ten”")).toBeVisible();
  await elsewhere.close();
});

test("a calendar's stay is split, filled in and extended, but never moved", async ({
  page,
  server,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const calendar = (await startStandInChannel(server)).addCalendar("booking");
  calendar.events = [{ uid: "closed-1", checkIn: day(3), checkOut: day(6) }];
  const channel = await owner.post("/channels", { code: "booking" });
  await owner.post(`/channels/${channel.id}/mappings`, {
    externalRoomCode: "ocean",
    roomId: room.id,
    feedUrl: calendar.url,
  });
  await owner.post(`/channels/${channel.id}/sync?wait=true`);
  const [stay] = await owner.stays();
  await open(`reservations/${stay.id}`);
  await expect(shown(page, "Amount unknown")).toBeVisible();

  await button(page, "Split into two stays").click();
  await button(page, "Split").click();
  await button(page, "Join with the stay after").click();
  await button(page, "Join").click();
  await expect(shown(page, "Two stays were joined into one.")).toBeVisible();

  await button(page, "Edit").click();
  await field(page, "Guest name").fill("Noa Berg");
  await expect(page.getByRole("button", { name: /^Check-in:/ })).toBeHidden();
  await field(page, "Amount").fill("410000");
  await button(page, "Save").click();

  await button(page, "Add nights").click();
  await expect(field(page, "Guest name")).toHaveValue("Noa Berg");
  await button(page, "Save").click();
  await expect
    .poll(() => owner.stays("status=confirmed"))
    .toMatchObject([
      { source: "channel", checkIn: day(3), checkOut: day(6), amount: 410000 },
      { source: "onsite", checkIn: day(6), checkOut: day(7), amount: 150000 },
    ]);
});

test("moving a stay reprices it, unless its amount was typed", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  await owner.addRoom({ name: "Garden B", basePrice: 90000 });
  const { id } = await owner.book(room, day(1), day(3), {
    guestName: "Ryu Hana",
  });
  await open(`reservations/${id}`);

  async function moveTo(roomName, typedAmount) {
    await button(page, "Edit").click();
    if (typedAmount) await field(page, "Amount").fill(typedAmount);
    await page.getByRole("radio", { name: new RegExp(`^${roomName}`) }).click();
    await button(page, "Save").click();
    await expect(field(page, "Amount")).toBeHidden();
    const saved = await owner.get(`/reservations/${id}`);
    return [saved.roomName, saved.amount];
  }
  expect(await moveTo("Garden B")).toEqual(["Garden B", 180000]);
  expect(await moveTo("Ocean A", "200000")).toEqual(["Ocean A", 200000]);
  expect(await moveTo("Garden B")).toEqual(["Garden B", 200000]);
});

for (const timezoneId of [
  "Asia/Seoul",
  "America/Los_Angeles",
  "Europe/Berlin",
]) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("dates and today are the property's", async ({
      page,
      owner,
      open,
    }) => {
      const room = await owner.addRoom();
      // Berlin's clocks go forward during this night.
      await owner.book(room, "2032-03-27", "2032-03-28", {
        guestName: "Lena Vogt",
      });
      await page.clock.install({ time: "2032-03-27T08:30:00+09:00" });
      await open("reservations");

      await expect(button(page, "Arrivals 1")).toBeVisible();
      await expect(button(page, "Today, Sat, Mar 27, 1 arrival")).toBeVisible();
      await expect(rowOf(page, "Lena Vogt")).toContainText(
        "Sat Mar 27 – Sun 28",
      );

      await fillBooking(page, "Theo Park", "2032-03-28", "2032-03-29");
      await button(page, "Save").click();
      await expect(rowOf(page, "Theo Park")).toContainText(
        "Sun Mar 28 – Mon 29",
      );
      await goTo(page, "Calendar");
      await expect(
        page.getByRole("button", {
          name: /^Theo Park, Ocean A, Sun, Mar 28 – Mon, Mar 29/,
        }),
      ).toBeVisible();
      await expect
        .poll(() => owner.stays())
        .toMatchObject([{}, { checkIn: "2032-03-28", checkOut: "2032-03-29" }]);
    });
  });
}
