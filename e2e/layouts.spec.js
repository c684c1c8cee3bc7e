import { day, nights, pickDay, shown } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field, radio } from "./support/find.js";
import { expect } from "./support/test.js";

// Invented: one sentence, with no label that a reader knows.
const message = (
  number,
  guest,
  from,
  to,
  amount,
) => `[꿀스테이] 사장님, 예약이 들어왔어요!
${guest} 손님이 Ocean A 방에서 ${day(from)}에 짐을 풀고 ${day(to)}에 떠나요.
받으실 돈은 ${amount}원, 접수표는 ${number}입니다.`;

async function openWith(desk, ...texts) {
  const { id: channelId } = await desk.connect("coolstay");
  const paste = async (text) =>
    (await desk.post("/intake/messages", { text, channelId })).messages[0];
  for (const text of texts) await paste(text);
  await desk.open("inbox?kind=unreadable");
  return { channelId, paste };
}

async function placeIn(page, from, to) {
  await radio(page, "Ocean A").click();
  await page.getByRole("button", { name: /^Check-in:/ }).click();
  await pickDay(page, day(from));
  await pickDay(page, day(to));
}

async function fillIn(page, number, guest, from, to, amount) {
  await placeIn(page, from, to);
  await field(page, "Booking number").fill(number);
  await field(page, "Guest name").fill(guest);
  await field(page, "Amount").fill(amount);
}

const FIRST = ["KS70412", "배도윤", 2, 4, "240,000"];
const SECOND = ["KS70988", "남궁하늘", 6, 7, "95,000"];

test("a layout is taught in two messages, applies by itself, and is deleted", async ({
  page,
  desk,
}) => {
  const { channelId, paste } = await openWith(desk, message(...FIRST));
  await expect(page.getByText(/^The app learns this kind/)).toBeVisible();
  await radio(page, "New booking").click();
  await fillIn(page, ...FIRST);
  await button(page, "Save booking").click();
  await expect(
    page.getByText(/next message like this will come filled in/),
  ).toBeVisible();

  await paste(message(...SECOND));
  await expect(
    page.getByRole("group", { name: "What was read" }),
  ).toContainText(/New booking.*KS70988.*Ocean A.*남궁하늘.*₩95,000/);
  await button(page, "That's right").click();
  const learnt = page
    .getByRole("status")
    .filter({ hasText: "messages like this apply by themselves" });
  await expect(learnt).toBeVisible();
  await button(learnt, "Close").click();

  const third = await paste(message("KS71203", "Mia Park", 9, 12, "1,020,000"));
  expect(third.outcome).toBe("created");
  expect(await desk.stays()).toMatchObject([
    { externalId: "KS70412", guestName: "배도윤", amount: 240000 },
    { externalId: "KS70988", guestName: "남궁하늘", checkOut: day(7) },
    { externalId: "KS71203", guestName: "Mia Park", amount: 1020000 },
  ]);

  await desk.open(`channels/${channelId}`);
  const layout = page.getByRole("article", { name: "New booking" });
  await expect(layout).toContainText("Applies by itself");
  await expect(layout).toContainText(/Guest\sname\s+손님이/);
  await expect(layout).not.toContainText("배도윤");
  await button(layout, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(shown(page, "Messages that the app has learnt")).toBeHidden();
  const fourth = await paste(message("KS71777", "오세훈", 14, 15, "90,000"));
  expect(fourth.outcome).toBe("inbox");
});

test("a message that waited is read again, and can be corrected", async ({
  page,
  desk,
}) => {
  await openWith(desk, message(...FIRST), message(...SECOND));
  await radio(page, "New booking").click();
  await fillIn(page, ...FIRST);
  await button(page, "Save booking").click();
  await expect(
    page.getByText(/1 waiting message was read again/),
  ).toBeVisible();

  await button(page, "Correct it").click();
  await expect(field(page, "Guest name")).toHaveValue("남궁하늘");
  await field(page, "Amount").fill("90000");
  await button(page, "Save booking").click();
  await expect
    .poll(desk.stays)
    .toMatchObject([{ amount: 240000 }, { amount: 90000 }]);
});

test("an unread message is not taken for a booking until the owner says what it is", async ({
  page,
  desk,
}) => {
  await desk.report("coolstay", {
    externalId: "KS70412",
    checkIn: day(2),
    checkOut: day(4),
  });
  await openWith(
    desk,
    `[꿀스테이] 예약 안내
예약번호: KS70412
${day(2)} ~ ${day(4)} 손님이 오지 않기로 했어요.`,
  );
  const kinds = page.getByRole("radiogroup", { name: "This is a" });
  await expect(kinds.getByRole("radio", { checked: false })).toHaveCount(3);
  await fillIn(page, ...FIRST);
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("This is required");
  expect(await desk.stays()).toMatchObject([
    { status: "confirmed", guestName: null },
  ]);

  await radio(page, "Cancellation").click();
  await button(page, "Apply the cancellation").click();
  await expect.poll(desk.stays).toMatchObject([{ status: "cancelled" }]);
});

test("a change that does not say what changed sends the owner to the channel", async ({
  page,
  desk,
}) => {
  const booking = { kind: "booked", externalId: "HMCHANGE01" };
  await desk.report(
    "airbnb",
    nights(2, 4, { ...booking, guestName: "Tom Lee" }),
  );
  await desk.report("airbnb", {
    kind: "unreadable",
    reason: "no_dates",
    text: "Your reservation with Tom has been updated",
    found: { ...booking, isChange: true },
  });
  await desk.open("inbox?kind=unreadable");
  await expect(page.getByText(/Look at the booking on Airbnb/)).toBeVisible();

  await button(page, "Enter the change").click();
  await expect(radio(page, "Change")).toBeChecked();
  await placeIn(page, 3, 6);
  await button(page, "Save the change").click();
  await expect
    .poll(desk.stays)
    .toMatchObject([nights(3, 6, { guestName: "Tom Lee" })]);
});
