import {
  agreeTo,
  day,
  dialog,
  nights,
  rowOf,
  shown,
  toastWith,
} from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button } from "./support/find.js";
import { expect } from "./support/test.js";

const isFree = async (owner, room, from, to) =>
  (
    await owner.get(
      `/quote?roomId=${room.id}&checkIn=${day(from)}&checkOut=${day(to)}`,
    )
  ).available;

test("a check-in is undone from the toast, which waits while the pointer is on it", async ({
  page,
  owner,
  open,
}) => {
  await owner.book(await owner.addRoom(), day(0), day(2), {
    guestName: "Ko Eunho",
  });
  await page.clock.install();
  await open("reservations");
  await agreeTo(page, "Check in: Ko Eunho", "Check in, pay later");
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.fastForward(6000);
  await button(page, "Undo").hover();
  await page.clock.fastForward(20_000);
  await button(page, "Undo").click();

  await expect(shown(page, "Check-in undone: Ko Eunho")).toBeVisible();
  await expect(rowOf(page, "Ko Eunho")).toContainText("Confirmed");
  expect(await owner.stays()).toMatchObject([
    { status: "confirmed", version: 3 },
  ]);
});

test("an early check-out releases the nights, and staff undo it and the check-in", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const stay = await owner.book(room, day(-1), day(2));
  await owner.edit(stay, { status: "checked_in" });
  await open(`reservations/${stay.id}`, { as: await owner.addStaff() });
  await agreeTo(page, "Check out", "Check out and release 2 nights");
  await expect(page.getByText(/^Released from /).last()).toBeVisible();
  await expect(
    page.getByText(/The nights from .* on were released/),
  ).toBeVisible();
  expect(await isFree(owner, room, 0, 2)).toBe(true);
  expect(await owner.stays()).toMatchObject([
    nights(-1, 2, { amount: 450000, releasedFrom: day(0) }),
  ]);

  await agreeTo(page, "Undo check-out", "Undo");
  await expect(
    page.getByText(/The nights from .* on are held again/),
  ).toBeVisible();
  expect(await isFree(owner, room, 0, 2)).toBe(false);
  await agreeTo(page, "Undo check-in", "Undo");
  await expect(shown(page, "The status change before was undone.")).toHaveCount(
    2,
  );
  await expect(page.getByRole("button", { name: /^Undo / })).toBeHidden();
  expect(await owner.stays()).toMatchObject([{ status: "confirmed" }]);
});

test.describe("on the phone", { tag: "@phone-only" }, () => {
  test("a no-show keeps its nights until they are released, and cannot be undone once they are sold", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    const { id } = await owner.book(room, day(-1), day(3));
    await open(`reservations/${id}`);
    await agreeTo(page, "Mark no-show", "Mark no-show, keep the nights");
    await expect(button(page, "Undo no-show")).toBeVisible();
    expect(await isFree(owner, room, 0, 3)).toBe(false);

    await agreeTo(page, "Release the remaining nights", "Release 3 nights");
    await expect(page.getByText(/^Released from /).last()).toBeVisible();
    await owner.book(room, day(1), day(2));
    await agreeTo(page, "Undo no-show", "Undo");
    await expect(toastWith(page, "Not undone")).toContainText(
      "Ocean A is now taken on",
    );
    expect(await owner.get(`/reservations/${id}`)).toMatchObject({
      status: "no_show",
      releasedFrom: day(0),
    });
  });

  test("the toast does not undo what someone else did after it", async ({
    page,
    owner,
    open,
  }) => {
    await owner.book(await owner.addRoom(), day(-1), day(0), {
      guestName: "Ko Eunho",
    });
    await open("reservations");
    await agreeTo(page, "Check in: Ko Eunho", "Check in, pay later");
    await expect(button(page, "Undo")).toBeVisible();
    await owner.edit((await owner.stays())[0], { status: "checked_out" });
    await button(page, "Undo").click();
    await expect(toastWith(page, "Not undone")).toContainText(
      "has changed since",
    );
    expect(await owner.stays()).toMatchObject([{ status: "checked_out" }]);
  });

  test("a cancellation is undone over doubt only after a yes", async ({
    page,
    desk,
  }) => {
    const { id } = await desk.book(desk.room, day(2), day(4));
    await desk.open(`reservations/${id}`);
    await agreeTo(page, "Cancel reservation");
    await expect(button(page, "Undo cancellation")).toBeVisible();
    await desk.report(
      "naver",
      nights(3, 5, { externalId: "N-1", roomCode: "Sea view" }),
    );
    await agreeTo(page, "Undo cancellation", "Undo");
    await expect(dialog(page)).toContainText("Naver Booking");
    await button(dialog(page), "Undo anyway").click();
    await expect
      .poll(() => desk.stays())
      .toMatchObject([{ status: "confirmed" }]);
  });

  test("a channel's stay says that the channel keeps released nights, and its own cancellation has no undo", async ({
    page,
    desk,
  }) => {
    await desk.report("naver", [
      nights(-1, 1, { externalId: "N-1", guestName: "Oh Taemin" }),
      nights(5, 6, { externalId: "N-2", guestName: "Han Jiwoo" }),
    ]);
    await desk.report("naver", { kind: "cancelled", externalId: "N-2" });
    const [absent, cancelled] = await desk.stays();
    await desk.open(`reservations/${absent.id}`);
    await button(page, "Mark no-show").click();
    await expect(dialog(page)).toContainText(
      "Naver Booking still has them as sold",
    );

    await desk.open(`reservations/${cancelled.id}`);
    await expect(
      shown(page, "Status changed from Confirmed to Cancelled"),
    ).toBeVisible();
    await expect(button(page, "Undo cancellation")).toBeHidden();
  });
});
