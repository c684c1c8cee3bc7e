import { LIMITS } from "../rules/limits.js";
import { CACHE_BYTES } from "../src/lib/offline/boundedCache.js";
import { PASSWORD } from "../standIns/desk.js";
import {
  agreeTo,
  day,
  editMemo,
  expectAllSent,
  fillBooking,
  goOffline,
  reconnect,
  rowOf,
  rows,
  shown,
} from "./deskSteps.js";
import { button, field, sendCredentials } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

async function bookOffline(page, guest, checkIn, checkOut) {
  await fillBooking(page, guest, checkIn, checkOut);
  await button(page, "Save").click();
  await expect(rowOf(page, guest)).toContainText("Not confirmed yet");
}

test("a booking saved just before the app is closed is there when it opens offline", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await page.clock.install();
  await open("reservations");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(page);
  await reconnect(page);
  await fillBooking(page, "Last Minute", day(1), day(2));
  // With no time passing, only closing the page can store the booking.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await button(page, "Save").click();
  await expect(shown(page, "Saved")).toBeVisible();

  await page.goto("about:blank");
  await page.clock.resume();
  await page.context().setOffline(true);
  await page.goBack();
  await expect(shown(page, "Offline")).toBeVisible();
  await expect(rowOf(page, "Last Minute")).toBeVisible();
});

test("a booking made in airplane mode is sent once, and the banner clears", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await open("reservations");
  await goOffline(page);
  await bookOffline(page, "Seo Dain", day(1), day(3));
  await expect(rowOf(page, "Seo Dain")).toContainText("About ₩300,000");

  await fillBooking(page, "Too Late", day(2), day(3));
  await button(page, "Save").click();
  await expect(
    page.getByRole("alert").filter({ hasText: `Room full on ${day(2)}` }),
  ).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Discard").click();

  await reconnect(page);
  await expectAllSent(page);
  await expect(rows(page)).toHaveCount(1);
  expect(await owner.stays()).toMatchObject([
    { guestName: "Seo Dain", amount: 300000 },
  ]);
});

test.describe("on the phone", { tag: "@phone-only" }, () => {
  test("a reply lost after the server saved doubles nothing", async ({
    page,
    context,
    owner,
    open,
  }) => {
    await owner.addRoom({ units: 2 });
    await open("reservations");
    let sent = 0;
    await context.route(
      ({ pathname, search }) => pathname === "/reservations" && !search,
      async (route) => {
        const response = await route.fetch();
        await (++sent === 1 ? route.abort() : route.fulfill({ response }));
      },
    );
    await fillBooking(page, "Oh Minjun", day(1), day(2));
    await button(page, "Save").click();

    await expect.poll(() => sent).toBe(2);
    await expectAllSent(page);
    await expect(rows(page)).toHaveText([/Oh Minjun/]);
    expect(await owner.stays()).toHaveLength(1);
  });

  test("a create, an edit and a check-in outlive a reload and go in order", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    await owner.book(room, day(5), day(6), {
      guestName: "Cached Guest",
      guestPhone: "010-4402-9917",
    });
    await open("reservations");
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);
    await bookOffline(page, "Bae Sion", day(0), day(1));
    await editMemo(page, "Bae Sion", "Barbecue at seven");
    await agreeTo(page, "Check in: Bae Sion", "Check in, pay later");
    await expect(rowOf(page, "Bae Sion")).toContainText("Checked in");

    await page.reload();
    await expect(page.getByText(/3 changes to send/)).toBeVisible();
    await expect(rowOf(page, "Bae Sion")).toContainText("Checked in");
    const search = page.getByRole("searchbox");
    await search.fill("0299");
    await expect(rows(page)).toHaveText([/Cached Guest/]);
    await search.clear();
    await goTo(page, "Calendar");
    await expect(
      page.getByRole("button", { name: /^Bae Sion.*Not confirmed yet$/ }),
    ).toBeVisible();

    await reconnect(page);
    await expect
      .poll(() => owner.stays())
      .toMatchObject([
        { memo: "Barbecue at seven", status: "checked_in", version: 3 },
        {},
      ]);
  });

  test("a booking whose room was sold meanwhile is kept whole and rebooked", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    await owner.addRoom({ name: "Garden B", basePrice: 90000 });
    await open("reservations");
    await goOffline(page);
    await fillBooking(page, "Lim Harin", day(1), day(2));
    await page.getByRole("radio", { name: /^Ocean A/ }).click();
    await field(page, "Memo").fill("Travels with a dog");
    await button(page, "Save").click();
    await expect(rowOf(page, "Lim Harin")).toContainText("Not confirmed yet");
    await owner.book(room, day(1), day(2), { guestName: "Was Quicker" });

    await reconnect(page);
    await expect(shown(page, "Not saved")).toBeVisible();
    await page.reload();
    await expect(shown(page, `Room full on ${day(1)}`)).toBeVisible();
    await button(page, "Rebook").click();
    await page.getByRole("radio", { name: /^Garden B/ }).click();
    await button(page, "Save").click();

    await expect(rowOf(page, "Lim Harin")).toContainText("Garden B");
    await expect(shown(page, "Not saved")).toBeHidden();
    expect(await owner.stays("q=Harin")).toMatchObject([
      { memo: "Travels with a dog", amount: 90000 },
    ]);
  });

  test("an edit that lost to the desktop overwrites nothing, and can be saved after it", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    const stay = await owner.book(room, day(1), day(2), {
      guestName: "Ko Eunho",
    });
    await open("reservations");
    await goOffline(page);
    await editMemo(page, "Ko Eunho", "Needs a cot");
    await owner.edit(stay, { adults: 2 });

    await reconnect(page);
    await expect(shown(page, "Memo: Needs a cot")).toBeVisible();
    expect(await owner.stays()).toMatchObject([{ adults: 2, memo: "" }]);
    await button(page, "Review and save").click();
    await expect(
      page.getByText(/Adults changed from “1” to “2”/),
    ).toBeVisible();
    await button(page, "Save").click();

    await expect(rowOf(page, "Ko Eunho")).toBeVisible();
    await expect(shown(page, "Not saved")).toBeHidden();
    expect(await owner.stays()).toMatchObject([
      { adults: 2, memo: "Needs a cot" },
    ]);
  });

  test("a removed member's writes wait for that member alone, and go once they are invited again", async ({
    page,
    owner,
    open,
  }) => {
    await owner.addRoom();
    const staff = await owner.addStaff();
    const colleague = await owner.addStaff("colleague@example.com");
    const stored = () =>
      page.evaluate(() =>
        Object.keys(localStorage).flatMap(
          (key) => /^(cache|writes):/.exec(key)?.[1] ?? [],
        ),
      );
    await open("reservations", { as: staff });
    await goOffline(page);
    await bookOffline(page, "Jang Yul", day(1), day(2));

    await owner.delete(`/staff/${(await owner.get("/staff")).items[1].id}`);
    await page.context().setOffline(false);
    await expect(button(page, "Sign in")).toBeVisible();
    await expect.poll(stored).toEqual(["writes"]);

    await sendCredentials(page, colleague.email);
    await expect(button(page, "New Reservation").first()).toBeVisible();
    await expect(rows(page)).toHaveCount(0);
    await goTo(page, "Settings");
    await button(page, "Sign out").click();
    await expect(button(page, "Sign in")).toBeVisible();
    expect(await owner.stays()).toEqual([]);

    await owner.addStaff(staff.email);
    await sendCredentials(page, staff.email);
    await expect
      .poll(() => owner.stays())
      .toMatchObject([{ guestName: "Jang Yul" }]);
  });

  test("more Korean text than the store holds leaves the nearest stays to read offline", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom({ units: 20 });
    const memo = "가".repeat(LIMITS.memo);
    const count = Math.ceil(2 ** 21 / Buffer.byteLength(memo));
    for (let n = 0; n < count; n++) {
      const first = Math.floor(n / 10);
      await owner.book(room, day(first), day(first + 1), {
        guestName: `손님 ${n}번`,
        memo,
      });
    }
    await open("reservations");
    await page.evaluate(() =>
      localStorage.setItem("cache:another", "left behind"),
    );
    await page.reload();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await goOffline(page);
    const sizes = await page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith("cache:"))
        .map(([, text]) => new Blob([text]).size),
    );
    expect(sizes).toHaveLength(1);
    expect(sizes[0]).toBeLessThanOrEqual(CACHE_BYTES);
    await page.reload();
    await expect(rows(page).first()).toContainText(/손님 \d번/);
  });

  test("writes warn at sign-out, and outlive a session that expired", async ({
    page,
    owner,
    open,
  }) => {
    await owner.addRoom();
    const staff = await owner.addStaff();
    await open("reservations", { as: staff });
    await goOffline(page);
    await bookOffline(page, "Jang Yul", day(1), day(2));

    await goTo(page, "Settings");
    await button(page, "Sign out").click();
    await expect(
      shown(page, "1 change has not reached the server"),
    ).toBeVisible();
    await button(page, "Stay signed in").click();

    await staff.post("/auth/sign-out");
    await page.context().setOffline(false);
    await field(page, "E-mail").fill(staff.email);
    expect(await owner.stays()).toEqual([]);
    await field(page, "Password").fill(PASSWORD);
    await button(page, "Sign in").click();
    await expect
      .poll(() => owner.stays())
      .toMatchObject([{ guestName: "Jang Yul" }]);
  });
});
