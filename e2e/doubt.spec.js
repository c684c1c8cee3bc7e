import {
  agreeTo,
  day,
  fillBooking,
  goOffline,
  nights,
  reconnect,
  rowOf,
  shown,
} from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field } from "./support/find.js";
import { expect, goTo } from "./support/test.js";

const CAUSE = /A booking came from Naver Booking under a room name/;
const QUESTION = "Which of your rooms is “Sea view”?";

/** A booking under an unknown room name, which can only be for the property's one room. */
const raiseDoubt = (desk, from, to) =>
  desk.report(
    "naver",
    nights(from, to, { externalId: `N-${from}`, roomCode: "Sea view" }),
  );

const refusal = (page) =>
  page.getByRole("alert").filter({ hasText: /Not saved.*Naver Booking/ });

const cell = (page, name) => page.getByRole("button", { name });

test("a doubt appears, stops a phone booking, is booked over and is answered", async ({
  page,
  desk,
}) => {
  await desk.open("reservations");
  const count = page.getByRole("link", { name: /possible booking/ });
  await expect(button(page, "Add a reservation")).toBeVisible();
  await expect(count).toBeHidden();
  await raiseDoubt(desk, 2, 4);
  await expect(count).toHaveText(/1 possible booking holds nights/);

  await fillBooking(page, "Seo Dain", day(3), day(5));
  await expect(page.getByRole("radio", { name: /^Ocean A/ })).toContainText(
    "In doubt",
  );
  await expect(page.getByText(CAUSE)).toBeVisible();
  await expect(page.getByText(/waits in the Inbox may need/)).toBeHidden();
  await button(page, "Save").click();
  await expect(refusal(page)).toBeVisible();
  expect(await desk.stays()).toEqual([]);

  await button(page, "Open the question").click();
  const question = page.getByRole("article", { name: QUESTION });
  await expect(question).toContainText("held until you answer");
  await button(page, "Back").click();
  await expect(field(page, "Guest name")).toHaveValue("Seo Dain");
  await button(page, "Book anyway").click();
  await expect(rowOf(page, "Seo Dain")).toBeVisible();
  expect(await desk.stays()).toMatchObject([
    nights(3, 5, { guestName: "Seo Dain", overbooked: false }),
  ]);

  await count.click();
  await button(question, "Ocean A").click();
  await expect(question).toBeHidden();
  await goTo(page, "Reservations");
  await expect(rowOf(page, "Naver Booking")).toContainText("Overbooked");
  await expect(count).toBeHidden();
});

test("the calendar draws doubt, and takes the owner to its question", async ({
  page,
  desk,
}) => {
  await desk.open("calendar");
  await expect(cell(page, /^Ocean A, .*, Free$/)).toHaveCount(35);
  await raiseDoubt(desk, 1, 3);
  await expect(cell(page, /^Ocean A, .*, Free$/)).toHaveCount(33);

  await cell(page, /^In doubt, Ocean A, .*, Naver Booking$/).click();
  const [{ questionId }] = (await desk.get("/doubts")).items;
  await expect(page).toHaveURL(new RegExp(`/inbox\\?id=${questionId}$`));
  await button(page, "Not a room").click();
  await button(page.getByRole("dialog"), "Not a room").click();
  await expect(page.getByRole("article")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(cell(page, /^Ocean A, .*, Free$/)).toHaveCount(35);
});

test.describe("on the phone", { tag: "@phone-only" }, () => {
  test("staff are told what the doubt is, and may book anyway", async ({
    page,
    desk,
  }) => {
    await raiseDoubt(desk, 1, 3);
    await desk.open("reservations", { as: await desk.addStaff() });
    await page.getByRole("link", { name: /possible booking/ }).click();
    await cell(page, /^In doubt, Ocean A/).click();
    const dialog = page.getByRole("dialog");
    await expect(dialog).toContainText(CAUSE);

    await button(dialog, "New Reservation").click();
    await field(page, "Guest name").fill("Jang Yul");
    await expect(page.getByText(/^The owner has been asked/)).toBeVisible();
    await expect(button(page, "Open the question")).toBeHidden();
    await button(page, "Book anyway").click();
    await expect(cell(page, /^Jang Yul, Ocean A/)).toBeVisible();
    expect(await desk.stays()).toMatchObject([nights(1, 2)]);
  });

  test("Book anyway counts for that one press", async ({ page, desk }) => {
    await raiseDoubt(desk, 1, 2);
    await desk.open(`reservations/new?checkIn=${day(1)}`);
    await button(page, "Book anyway").click();
    await expect(shown(page, "This is required")).toBeVisible();

    await field(page, "Guest name").fill("Ko Eunho");
    await button(page, "Save").click();
    await expect(refusal(page)).toBeVisible();
    expect(await desk.stays()).toEqual([]);

    await desk.answer("not_a_room");
    await expect(button(page, "Book anyway")).toBeHidden();
    await expect(page.getByRole("alert")).toHaveCount(0);
  });

  test("the date picker tells doubt from a full night, and a stay is extended over it", async ({
    page,
    desk,
  }) => {
    // Early in a month, so that the picker shows these nights together.
    const [first, second, third, fourth] = [1, 2, 3, 4].map(
      (date) => `${day(45).slice(0, 7)}-0${date}`,
    );
    const stay = await desk.book(desk.room, first, second);
    await desk.book(desk.room, third, fourth);
    await desk.report("naver", {
      checkIn: second,
      checkOut: third,
      roomCode: "Sea view",
    });
    await desk.open(`reservations/${stay.id}/edit`);
    await page.getByRole("button", { name: /^Check-in:/ }).click();
    await expect(page.getByTestId(`day-${second}`)).toHaveText("2Doubt");
    await expect(page.getByTestId(`day-${third}`)).toHaveText("3Full");
    await page.getByTestId(`day-${first}`).click();
    // A stay can end on the day that the next one begins.
    await expect(page.getByTestId(`day-${third}`)).not.toContainText("Full");
    await page.getByTestId(`day-${third}`).click();
    await button(page, "Book anyway").click();
    await expect
      .poll(() => desk.get(`/reservations/${stay.id}`))
      .toMatchObject({ checkOut: third, amount: 300000 });
  });

  test("offline, the form knows of cached doubt", async ({ page, desk }) => {
    await raiseDoubt(desk, 1, 3);
    await desk.open("reservations");
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);
    await page.reload();
    await fillBooking(page, "Bae Sion", day(1), day(2));
    await expect(page.getByText(CAUSE)).toBeVisible();
    await button(page, "Save").click();
    await expect(refusal(page)).toBeVisible();

    await button(page, "Book anyway").click();
    await expect(rowOf(page, "Bae Sion")).toContainText("Not confirmed yet");
    await reconnect(page);
    await expect.poll(() => desk.stays()).toMatchObject([nights(1, 2)]);
  });

  test("a queued booking that meets doubt is kept, and booked anyway in one step", async ({
    page,
    desk,
  }) => {
    await desk.open("reservations");
    await goOffline(page);
    await fillBooking(page, "Lim Harin", day(0), day(2));
    await field(page, "Memo").fill("Travels with a dog");
    await button(page, "Save").click();
    await agreeTo(page, "Check in: Lim Harin", "Check in, pay later");
    await expect(rowOf(page, "Lim Harin")).toContainText("Checked in");
    await raiseDoubt(desk, 1, 3);

    await reconnect(page);
    await expect(shown(page, "Not saved")).toBeVisible();
    await page.reload();
    await expect(page.getByText(CAUSE)).toBeVisible();
    expect(await desk.stays()).toEqual([]);
    await button(page, "Book anyway").click();

    await expect(shown(page, "Not saved")).toBeHidden();
    await expect
      .poll(() => desk.stays())
      .toMatchObject([{ memo: "Travels with a dog", status: "checked_in" }]);
  });

  test("a calendar that was cached without doubts still opens offline", async ({
    page,
    desk,
  }) => {
    await desk.book(desk.room, day(1), day(2), { guestName: "Cached Guest" });
    await desk.open("calendar");
    await page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        Object.values(localStorage).join().includes('["calendar"'),
    );
    await goOffline(page);
    await page.addInitScript(() => {
      const key = Object.keys(localStorage).find((it) => /^cache:/.test(it));
      const cache = JSON.parse(localStorage[key], (name, value) =>
        name === "doubts" ? undefined : value,
      );
      cache.clientState.queries = cache.clientState.queries.filter(
        ({ queryKey }) => !["doubts", "ownBlocks"].includes(queryKey[0]),
      );
      localStorage[key] = JSON.stringify(cache);
    });
    await page.reload();
    await expect(cell(page, /^Cached Guest, Ocean A/)).toBeVisible();
    await expect(cell(page, /^Ocean A, .*, Free$/)).toHaveCount(34);
  });

  test("a clash is moved into doubt only after a yes", async ({
    page,
    desk,
  }) => {
    await desk.addRoom({ name: "Loft" });
    await desk.book(desk.room, day(1), day(2));
    await desk.report("yeogi", nights(1, 2, { guestName: "Oh Taemin" }));
    await desk.open("inbox?kind=overbooked");
    // The doubt comes between the choice of the room and its arrival at the server.
    await page.context().route(
      /\/resolve$/,
      async (route) => {
        await desk.report("naver", nights(1, 2, { roomCode: "Loft deal" }));
        await route.continue();
      },
      { times: 1 },
    );
    await button(page, "Move to a free room").first().click();
    await button(page.getByRole("dialog"), "Loft").click();
    await expect(page.getByText(CAUSE)).toBeVisible();
    await button(page, "Move anyway").click();
    await expect
      .poll(() => desk.stays("q=Taemin"))
      .toMatchObject([{ roomName: "Loft", overbooked: false }]);
  });
});
