// How much the home screen shows at once, and in which order.
import {
  day,
  fillBooking,
  goOffline,
  rowOf,
  rows,
  shown,
} from "./deskSteps.js";
import { fillHouse, NOW, on } from "./highSeason.js";
import { test } from "./support/channelTest.js";
import { button, heading } from "./support/find.js";
import { expect, goTo } from "./support/test.js";

const isPhone = (page) => page.viewportSize().width < 768;

async function openHighSeason(page, desk, language) {
  await fillHouse(desk, language);
  await page.clock.install({ time: NOW });
  await desk.open("reservations", { keepsClock: true });
  await expect(page.getByRole("main").getByRole("link")).toHaveCount(3);
}

/** The rows whose first and last line of pixels nothing hides. */
const wholeRows = (page) =>
  rows(page).evaluateAll(
    (all) =>
      all.filter((row) => {
        const { left, right, top, bottom } = row.getBoundingClientRect();
        const isOnTop = (x, y) => row.contains(document.elementFromPoint(x, y));
        return [top + 1, bottom - 1].every(
          (y) => isOnTop(left + 30, y) && isOnTop(right - 30, y),
        );
      }).length,
  );

/** The texts that are cut short or stick out of their row. Only a guest's name may end in "…". */
const clippedTexts = (page) =>
  page
    .locator("[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const row = text
            .closest("[data-testid=stay]")
            ?.getBoundingClientRect();
          const sticksOut = text.getBoundingClientRect().right > row?.right;
          return sticksOut || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent)
        .filter((text) => !/^Alexandria/.test(text)),
    );

async function chooseChip(page, name) {
  if (isPhone(page)) await button(page, "Filters").click();
  await button(page, name).click();
}

for (const [language, locale, add] of [
  ["en", "en-US", "New Reservation"],
  ["ko", "ko-KR", "새 예약"],
]) {
  test.describe(`in high season, in ${language}`, () => {
    test.use({ locale, deskTime: NOW });

    test("the list opens on 6 stays on a phone and 15 on a desktop, with nothing clipped or under the +", async ({
      page,
      desk,
    }) => {
      await openHighSeason(page, desk, language);
      await expect
        .poll(() => wholeRows(page))
        .toBeGreaterThanOrEqual(isPhone(page) ? 6 : 15);
      expect(await clippedTexts(page)).toEqual([]);

      // The rows scroll in a box that the "+" lies outside of.
      const plus = await button(page, add).boundingBox();
      const list = await rows(page)
        .first()
        .evaluate((row) => {
          let box = row;
          while (getComputedStyle(box).overflowY !== "auto")
            box = box.parentElement;
          return box.getBoundingClientRect().toJSON();
        });
      expect(plus.y >= list.bottom || plus.y + plus.height <= list.top).toBe(
        true,
      );

      if (isPhone(page)) return;
      await rows(page).first().getByRole("button").first().click();
      await expect(page.getByRole("region")).toBeVisible();
      for (const width of [1440, 1100, 1000, 768]) {
        await page.setViewportSize({ width, height: 900 });
        await expect.poll(() => clippedTexts(page)).toEqual([]);
      }
    });
  });
}

test("a row has the stay's facts, and a balance only where the guest owes one", async ({
  page,
  desk,
}) => {
  await desk.book(desk.room, "2037-08-07", "2037-08-09", {
    guestName: "Yoon Seoa",
    adults: 2,
    children: 1,
    amount: 300000,
    paidAmount: 80000,
  });
  await desk.book(desk.room, "2037-08-31", "2037-09-01", {
    guestName: "Late Payer",
    payBy: "2037-07-29",
  });
  await desk.report("airbnb", {
    externalId: "HM1",
    guestName: "Olivia Hart",
    checkIn: "2037-08-10",
    checkOut: "2037-08-11",
    amount: 170000,
  });
  await page.clock.install({ time: NOW });
  await desk.open("reservations");

  for (const fact of [
    "Ocean A",
    "Fri Aug 7 – Sun 9",
    "2 nights",
    "3 guests",
    "₩300,000",
    "₩220,000",
    "Confirmed",
  ])
    await expect(rowOf(page, "Yoon Seoa")).toContainText(fact);
  await expect(rowOf(page, "Late Payer")).toContainText(
    "Mon Aug 31 – Tue Sep 1",
  );
  await expect(rowOf(page, "Late Payer")).toContainText("Was to pay by Jul 29");
  const sold = rowOf(page, "Olivia Hart");
  await expect(sold.getByRole("img", { name: "Airbnb" })).toBeVisible();
  await expect(sold).toContainText("₩170,000");
  await expect(sold).not.toContainText(/unpaid|due|₩.*₩/);
});

test("a search finds a guest whatever filter is set, and says when a memo matched", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom({ units: 3 });
  await owner.book(room, day(-200), day(-199), { guestName: "박*준" });
  await owner.book(room, day(9), day(10), {
    guestName: "Han Jiu",
    memo: "Needs a cot",
  });
  const calledOff = await owner.book(room, day(2), day(3), {
    guestName: "Called Off",
  });
  await owner.edit(calledOff, { status: "cancelled" });
  await open(`reservations?from=${day(2)}&to=${day(2)}&status=cancelled`);
  await expect(rows(page)).toHaveText([/Called Off/]);

  const search = page.getByRole("searchbox");
  await search.fill("박민준");
  await expect(rows(page)).toHaveText([/박\*준/]);
  await search.fill("cot");
  await expect(rows(page)).toHaveText([/Han Jiu.*Memo: Needs a cot/]);
  await search.fill("jiu");
  await expect(rowOf(page, "Han Jiu")).not.toContainText("Memo");
  await button(page, "Clear search").click();
  await expect(rows(page)).toHaveText([/Called Off/]);
});

test("today's arrivals lead after a sync, and a booking saved here shows above them until the screen is left", async ({
  page,
  desk,
}) => {
  await desk.book(desk.room, day(0), day(1), { guestName: "Arrives Today" });
  await desk.open("reservations");
  const feed = await desk.feed();
  await feed.send(
    ...Array.from({ length: 12 }, (_, n) => ({
      id: `S-${n}`,
      guestName: `Synced ${n}`,
      checkIn: day(n + 1),
      checkOut: day(n + 2),
    })),
  );
  await expect(heading(page, "Just added")).toBeVisible();
  await expect(rows(page).first()).toContainText("Arrives Today");

  await fillBooking(page, "Saved Here", day(20), day(21));
  await button(page, "Save").click();
  await expect(rows(page).first()).toContainText("Saved Here");
  await expect(rowOf(page, "Saved Here")).toBeInViewport({ ratio: 1 });
  await expect(rowOf(page, "Arrives Today")).toBeInViewport({ ratio: 1 });

  await goTo(page, "Calendar");
  await goTo(page, "Reservations");
  await expect(rows(page).first()).toContainText("Arrives Today");
  await expect(rowOf(page, "Saved Here")).toHaveCount(1);
});

test("Unpaid lists what is owed with the urgent first, offline too", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom({ units: 4 });
  const book = (guestName, from, more) =>
    owner.book(room, day(from), day(from + 1), { guestName, ...more });
  await book("Long Ago", -200);
  await book("Next Week", 7);
  await book("Tonight", 0, { paidAmount: 50000 });
  await book("Overdue", 20, { payBy: day(-1) });
  await book("Paid Up", 0, { amount: 150000, paidAmount: 150000 });
  await open("reservations");
  await goOffline(page);

  await chooseChip(page, "Unpaid");
  await expect(rows(page)).toHaveText([
    /Overdue/,
    /Tonight.*₩100,000/,
    /Next Week/,
  ]);
  await expect(
    shown(page, "This is what is on this device. The server may have more."),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect(rows(page)).toHaveText([
    /Overdue/,
    /Tonight/,
    /Next Week/,
    /Long Ago/,
  ]);
  await expect(page).toHaveURL(/unpaid=true/);
});

test("the home screen leads to Today, and to the free rooms of tonight or of a picked day", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await page.clock.install({ time: NOW });
  await open("reservations");
  await button(page, "Free tonight").click();
  await expect(page).toHaveURL(new RegExp(`calendar\\?date=${on(0)}`));

  await open("reservations");
  await page.getByRole("button", { name: /^Sat, Aug 1,/ }).click();
  await page.getByRole("button", { name: /^Free on Sat\sAug\s1$/ }).click();
  await expect(page).toHaveURL(new RegExp(`calendar\\?date=${on(1)}`));

  await open("reservations");
  await button(page, "Today").last().click();
  await expect(page).toHaveURL(/\/today$/);
});

test("a covered list cannot be reached, and comes back where it was left @phone-only", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom({ units: 20 });
  for (let n = 0; n < 20; n++) await owner.book(room, day(0), day(1));
  await open("reservations");
  const row = rows(page).nth(15);
  await row.scrollIntoViewIfNeeded();
  const place = await row.boundingBox();

  await row.getByRole("button").first().click();
  await expect(button(page, "Edit")).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  for (let n = 0; n < 20; n++) {
    await page.keyboard.press("Tab");
    await expect(page.locator("[data-testid=stay] :focus")).toHaveCount(0);
  }

  await button(page, "Back").click();
  await expect(row).toBeInViewport();
  expect(await row.boundingBox()).toEqual(place);
});

test("the date strip follows midnight and a wider window while the list is covered @phone-only", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await page.clock.install({ time: NOW });
  await open("reservations");
  const today = page.getByRole("button", { name: /^Today, / });
  await expect(today).toHaveAccessibleName(/Fri, Jul 31/);

  for (const change of [
    () => page.clock.fastForward("24:00:00"),
    () => page.setViewportSize({ width: 700, height: 844 }),
  ]) {
    await goTo(page, "Settings");
    await change();
    await goTo(page, "Reservations");
    await expect(today).toHaveAccessibleName(/Sat, Aug 1/);
    await expect(today).toBeInViewport({ ratio: 0.9 });
  }
});

test("more rooms than fill a screen all show in Rooms, Today and the form @phone-only", async ({
  page,
  owner,
  open,
}) => {
  for (let n = 1; n <= 16; n++) await owner.addRoom({ name: `Room ${n}` });
  await open("rooms");
  await expect(heading(page, "Room 16")).toBeVisible();
  await goTo(page, "Today");
  await expect(page.getByTestId("room-offer")).toHaveCount(16);
  await goTo(page, "Reservations");
  await button(page, "New Reservation").click();
  await expect(page.getByRole("radio", { name: /^Room \d/ })).toHaveCount(16);
});
