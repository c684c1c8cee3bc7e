import {
  agreeTo,
  day,
  dialog,
  expectAllSent,
  fillBooking,
  goOffline,
  openDetail,
  reconnect,
  roomChoice,
  rowOf,
  shown,
  toastWith,
} from "./deskSteps.js";
import { button, radio } from "./support/find.js";
import { expect, test } from "./support/test.js";

async function moveTo(page, room) {
  await button(page, "Move").click();
  await roomChoice(page, room).click();
  await button(dialog(page), "Move").click();
}

test.describe("offline", { tag: "@phone-only" }, () => {
  test("a move, a release and its undo show at once, outlive a reload and go in order", async ({
    page,
    owner,
    open,
  }) => {
    const ocean = await owner.addRoom();
    const twin = await owner.addRoom({
      name: "Twin",
      units: 2,
      unitNames: ["201", "202"],
    });
    const house = await owner.addRoom({
      name: "Whole house",
      includes: [twin.id],
    });
    await owner.book(twin, day(1), day(2), { unit: "201" });
    const stay = await owner.book(ocean, day(-1), day(2), {
      guestName: "Ko Eunho",
    });
    await owner.edit(stay, { status: "checked_in" });
    await open("reservations");
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);
    await openDetail(page, "Ko Eunho");
    await button(page, "Move").click();
    await expect(roomChoice(page, house.name)).toContainText("Full on");
    await roomChoice(page, "Twin").click();
    await expect(radio(page, "201")).toBeDisabled();
    await radio(page, "202").click();
    await button(dialog(page), "Move").click();
    await agreeTo(page, "Check out", "Check out and release 2 nights");
    await expect(page.getByText(/^Released from /).last()).toBeVisible();
    await button(page, "Undo").click();
    await expect(toastWith(page, "Check-out undone")).toContainText(
      "Kept on this device",
    );

    await button(page, "Back").click();
    await page.reload();
    await expect(page.getByText(/3 changes to send/)).toBeVisible();
    await expect(rowOf(page, "Ko Eunho")).toContainText(
      /Ocean A → Twin \(202\).*Checked in/,
    );
    await reconnect(page);
    await expectAllSent(page);
    const saved = await owner.get(`/reservations/${stay.id}`);
    expect(saved).toMatchObject({
      status: "checked_in",
      version: 5,
      moves: [{ from: day(0), roomId: twin.id, unitNames: ["202"] }],
    });
    expect(saved.releasedFrom).toBeUndefined();
  });

  test("a move into a room that was sold meanwhile waits with the check-in behind it", async ({
    page,
    owner,
    open,
  }) => {
    const ocean = await owner.addRoom();
    const garden = await owner.addRoom({ name: "Garden B" });
    await owner.addRoom({ name: "Annex" });
    await owner.book(ocean, day(0), day(2), { guestName: "Ko Eunho" });
    await open("reservations");
    await goOffline(page);
    await openDetail(page, "Ko Eunho");
    await moveTo(page, "Garden B");
    await agreeTo(page, "Check in", "Check in, pay later");
    await button(page, "Back").click();
    await owner.book(garden, day(1), day(2));

    await reconnect(page);
    await expect(
      shown(page, "Move to Garden B · Status: Checked in"),
    ).toBeVisible();
    await expect(shown(page, `Room full on ${day(1)}`)).toBeVisible();
    await button(page, "Choose a room").click();
    await roomChoice(page, "Annex").click();
    await button(dialog(page), "Move").click();
    await expect(shown(page, "Not saved")).toBeHidden();
    await expect
      .poll(() => owner.stays("q=Eunho"))
      .toMatchObject([{ roomName: "Annex", status: "checked_in" }]);
  });

  test("a cancellation is not undone into nights that this device has sold again", async ({
    page,
    owner,
    open,
  }) => {
    await owner.book(await owner.addRoom(), day(1), day(3), {
      guestName: "Ko Eunho",
    });
    await open("reservations");
    await goOffline(page);
    await openDetail(page, "Ko Eunho");
    await agreeTo(page, "Cancel reservation");
    await button(page, "Back").click();
    await fillBooking(page, "Seo Dain", day(2), day(3));
    await button(page, "Save").click();
    await openDetail(page, "Ko Eunho");
    await button(page, "Undo cancellation").click();
    await expect(toastWith(page, "Not undone")).toContainText(
      "Ocean A is now taken on",
    );
  });

  test("a cancellation that was undone is not offered again when both are refused", async ({
    page,
    owner,
    open,
  }) => {
    const stay = await owner.book(await owner.addRoom(), day(1), day(3), {
      guestName: "Ko Eunho",
    });
    await open("reservations");
    await goOffline(page);
    await openDetail(page, "Ko Eunho");
    await agreeTo(page, "Cancel reservation");
    await button(page, "Undo").click();
    await button(page, "Back").click();
    await owner.edit(stay, { memo: "Cot" });

    await reconnect(page);
    await expect(page.getByText(/nothing is left to save/)).toBeVisible();
    await expect(button(page, "Apply again")).toBeHidden();
    expect(await owner.stays()).toMatchObject([{ status: "confirmed" }]);
  });
});
