// What the channel cards and the home screen say of bookings coming in and closures getting out.
import { HOUR_MS, MINUTE_MS } from "../rules/dates.js";
import { day, shown } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field, heading } from "./support/find.js";
import { expect, goTo } from "./support/test.js";

const cardOf = (page, name) => page.getByRole("group", { name, exact: true });
const link = (page, name) => page.getByRole("link", { name });

test("a card turns green when our link is read, and stops by the clock alone", async ({
  page,
  desk,
}) => {
  // Up to the browser's time, from which both clocks are moved together.
  desk.clock.advance(2 * HOUR_MS);
  const airbnb = await desk.link("airbnb");
  await airbnb.sync();
  await page.clock.install({ time: Date.now() });
  await desk.open("channels", { keepsClock: true });
  const card = cardOf(page, "Airbnb");
  await expect(card).toContainText("Needs a look");
  await expect(card).toContainText("It has not read our calendar yet");

  await airbnb.readExport();
  await expect(card).toContainText("Connected");
  await expect(card).toContainText("It read our calendar just now");

  desk.clock.advance(6 * HOUR_MS);
  await page.clock.fastForward(6 * HOUR_MS + MINUTE_MS);
  await expect(card).toContainText("Needs a look");
  await expect(card).toContainText("It last read our calendar 6 h");
  await expect(card).toContainText("Press refresh in the channel's calendar");

  await airbnb.readExport();
  await button(card, "Sync now").click();
  await expect(card).toContainText("Connected");

  await page.context().setOffline(true);
  await expect(shown(page, "Offline")).toBeVisible();
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(card).toContainText("Not known");
});

test("the home screen counts what is open elsewhere for staff, and leads to the list", async ({
  page,
  desk,
}) => {
  const mappings = [{ externalRoomCode: "오션", roomId: desk.room.id }];
  const naver = await desk.connect("naver", { mappings });
  const airbnb = await desk.link("airbnb");
  await desk.open("reservations", { as: await desk.addStaff() });
  await expect(button(page, "Attention 0")).toBeVisible();

  const stay = await desk.book(desk.room, day(10), day(12));
  await expect(button(page, "Attention 2")).toBeVisible();
  await expect(link(page, "2 date ranges to close")).toContainText(
    "Airbnb 1 · Naver Booking 1",
  );
  await airbnb.readExport();
  await button(page, "Attention 1").click();
  await expect(page).toHaveURL(/inbox\?kind=close_by_hand$/);

  await desk.post(`/inbox/close_by_hand:${naver.id}/resolve`, {
    action: "done",
  });
  await goTo(page, "Reservations");
  await expect(button(page, "Attention 0")).toBeVisible();
  await desk.edit(stay, { status: "cancelled" });
  await link(page, "1 date range to reopen").click();
  await expect(page).toHaveURL(/inbox\?kind=close_by_hand$/);
});

test("a channel with no room mapped counts as open, and its card leads to its dates once it has one", async ({
  page,
  desk,
}) => {
  await desk.connect("naver");
  await desk.book(desk.room, day(10), day(12));
  await desk.open("reservations");
  await expect(button(page, "Attention 1")).toBeVisible();
  await link(page, "Sold dates may still be open on Naver Booking").click();
  await expect(
    shown(page, "No room is mapped, so sold dates stay open there"),
  ).toBeVisible();

  await button(page, "Map a room").click();
  await button(page.getByRole("dialog"), "Save").click();
  await expect(
    shown(page, "1 date range is still on sale there"),
  ).toBeVisible();
  await button(page, "See the dates").click();
  await expect(page).toHaveURL(/inbox\?id=close_by_hand/);
  await expect(page.getByRole("main").filter({ visible: true })).toContainText(
    "Ocean A",
  );
});

test("a dormitory is connected to Booking.com without a link, and the owner is led to mail and pushes", async ({
  page,
  desk,
}) => {
  const note = "Booking.com may offer no calendar link for Dorm";
  await desk.addRoom({ name: "Dorm", units: 6 });
  await desk.open("channels/connect?code=airbnb");
  await expect(field(page, "Calendar link for Dorm")).toBeVisible();
  await expect(page.getByRole("switch")).toHaveCount(0);

  await desk.open("channels/connect?code=booking");
  await expect(shown(page, note)).toBeVisible();
  await expect(page.getByRole("switch")).toHaveText(
    "Dorm is sold there without a link",
  );
  await field(page, "Calendar link for Ocean A").fill(
    desk.standIn.addCalendar("booking").url,
  );
  await button(page, "Connect").click();
  await expect(
    shown(page, "Dorm: No calendar link, and no message comes in by itself"),
  ).toBeVisible();
  expect((await desk.get("/channels")).items).toMatchObject([
    { roomCount: 2, linkCount: 1 },
  ]);

  await button(page, "Edit Dorm").click();
  await expect(page.getByRole("dialog")).toContainText(note);
  await page.keyboard.press("Escape");
  await button(
    page.getByRole("status").filter({ hasText: note }),
    "Set up mail and app pushes",
  ).click();
  await expect(heading(page, "Texts and notifications")).toBeVisible();
});
