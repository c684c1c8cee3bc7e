import {
  day,
  editMemo,
  fillBooking,
  goOffline,
  nights,
  openDetail,
  pickDay,
  reconnect,
  rowOf,
  rows,
  shown,
} from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field, radio } from "./support/find.js";
import { expect } from "./support/test.js";

const MESSAGE = `[Web발신]
[꿀스테이] 예약 확정
예약번호: CS-90817
객실: Ocean A
예약자: 배도윤
체크인: ${day(2)}
체크아웃: ${day(4)}
결제금액: 240,000원`;

async function fillChannelBooking(page, channel, number, ...booking) {
  await fillBooking(page, ...booking);
  await radio(page, "Channel").click();
  await radio(page, channel).click();
  await field(page, "Booking number").fill(number);
}

/** Airplane mode, once the channels' names are stored too. */
async function goOfflineWithChannels(page) {
  await page.waitForFunction(() =>
    Object.values(localStorage).join().includes('["channels","names"]'),
  );
  await goOffline(page);
}

test("a channel's booking is entered by hand, and its message then joins it", async ({
  page,
  desk,
}) => {
  await desk.open("reservations/new");
  await expect(radio(page, "Phone")).toBeChecked();
  await expect(radio(page, "Channel")).toBeHidden();

  await desk.connect("naver");
  const channel = await desk.connect("coolstay");
  await desk.open("reservations");
  await fillChannelBooking(
    page,
    "Coolstay",
    "CS-90817",
    "배도윤",
    day(2),
    day(3),
  );
  await expect(field(page, "Amount")).toHaveValue("");
  await expect(shown(page, "Room price")).toBeHidden();
  await button(page, "Save").click();
  await expect(page).toHaveURL(/reservations$/);
  await expect(rowOf(page, "배도윤")).toContainText("Coolstay");
  const [entered] = await desk.stays();
  expect(entered).toMatchObject({
    channelId: channel.id,
    byHand: true,
    amount: null,
    adults: null,
    paymentMethod: "channel",
  });

  const note = shown(page, "Entered by hand. Coolstay has not told of it yet.");
  await desk.open(`reservations/${entered.id}`);
  await expect(note).toBeVisible();
  await button(page, "Edit").click();
  await page.getByRole("button", { name: /^Check-in:/ }).click();
  await pickDay(page, day(2));
  await pickDay(page, day(4));
  await button(page, "Save").click();
  await expect(page).toHaveURL(new RegExp(`${entered.id}$`));
  await expect
    .poll(desk.stays)
    .toMatchObject([{ checkOut: day(4), amount: null }]);

  await desk.open("paste");
  await field(page, "Messages").fill(MESSAGE);
  await button(page, "Read messages").click();
  await button(page, "Open reservation").click();
  await expect(shown(page, "₩240,000")).toBeVisible();
  await expect(note).toBeHidden();
  expect(await desk.stays()).toMatchObject([{ id: entered.id }]);
});

test("staff record one in a full room, and are told that it is overbooked", async ({
  page,
  desk,
}) => {
  await desk.connect("coolstay");
  await desk.book(desk.room, day(2), day(3));
  await desk.open("reservations", { as: await desk.addStaff() });
  await fillChannelBooking(page, "Coolstay", "", "배도윤", day(2), day(4));
  await expect(page.getByText(/^This room is full on/)).toBeVisible();
  await button(page, "Save").click();
  await expect(rowOf(page, "배도윤")).toContainText("Overbooked");
});

test("going back to a phone booking leaves nothing of the channel", async ({
  page,
  desk,
}) => {
  await desk.connect("coolstay");
  await desk.open("reservations");
  await fillChannelBooking(page, "Coolstay", "CS-1", "배도윤", day(2), day(4));
  await radio(page, "Phone").click();
  await button(page, "Save").click();
  await expect(rowOf(page, "배도윤")).toContainText("₩300,000");
  expect(await desk.stays()).toMatchObject([
    { channelId: null, externalId: null, adults: 1, paymentMethod: "cash" },
  ]);
});

test("one that the channel's calendar has brought is filled in, not doubled", async ({
  page,
  desk,
}) => {
  const airbnb = await desk.link("airbnb");
  await airbnb.list([nights(2, 4, { code: "HMBYHAND01" })]);
  const [listed] = await desk.stays();
  await desk.open("reservations");
  await fillChannelBooking(page, "Airbnb", "", "Mia Park", day(2), day(4));
  await button(page, "Save").click();

  await expect(
    page.getByText(/already on the list \(Mia Park\)/),
  ).toBeVisible();
  await expect(page).toHaveURL(new RegExp(listed.id));
  expect(await desk.stays()).toMatchObject([{ guestName: "Mia Park" }]);
});

test("one entered offline is sent later, and its message joins it", async ({
  page,
  desk,
}) => {
  await desk.connect("coolstay");
  await desk.open("reservations");
  await goOfflineWithChannels(page);
  await fillChannelBooking(
    page,
    "Coolstay",
    "CS-90817",
    "배도윤",
    day(2),
    day(4),
  );
  await button(page, "Save").click();
  await expect(rowOf(page, "배도윤")).toContainText(
    /Coolstay.*Not confirmed yet/,
  );

  await reconnect(page);
  await expect(shown(page, "Not confirmed yet")).toHaveCount(0);
  await desk.post("/intake/messages", { text: MESSAGE });
  await expect(rows(page)).toHaveText([/배도윤.*₩240,000/]);
});

test("if its message came while offline, later edits and the open screen follow that record", async ({
  page,
  desk,
}) => {
  await desk.connect("coolstay");
  await desk.open("reservations");
  await goOfflineWithChannels(page);
  await fillChannelBooking(
    page,
    "Coolstay",
    "CS-90817",
    "배도윤",
    day(2),
    day(4),
  );
  await button(page, "Save").click();
  await editMemo(page, "배도윤", "Late arrival");
  await openDetail(page, "배도윤");
  await desk.post("/intake/messages", { text: MESSAGE });

  await reconnect(page);
  await expect(page.getByText(/already on the list/)).toBeVisible();
  await expect(
    page.getByText(/^The dates and all else that Coolstay/),
  ).toBeVisible();
  await expect(shown(page, "Late arrival")).toBeVisible();
  await expect
    .poll(desk.stays)
    .toMatchObject([{ memo: "Late arrival", amount: 240000 }]);
});

test("a guest's requests stand apart from the memo, and an unknown party is not counted", async ({
  page,
  desk,
}) => {
  await desk.report(
    "coolstay",
    nights(2, 4, { externalId: "CS-2", requests: "바비큐 2인" }),
  );
  const [stay] = await desk.stays();
  await desk.open(`reservations/${stay.id}`);
  const fact = (label) => shown(page, label).locator("..");
  await expect(fact("Guest's requests")).toContainText("바비큐 2인");
  await expect(fact("Adults")).toContainText("Unknown");
  await button(page, "Edit").click();
  await expect(field(page, "Memo")).toHaveValue("");
  await expect(field(page, "Adults")).toHaveValue("");
});
