import {
  agreeTo,
  day,
  dialog,
  expectAllSent,
  goOffline,
  nights,
  pickDay,
  reconnect,
  shown,
  toastWith,
} from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field, radio } from "./support/find.js";
import { expect } from "./support/test.js";

const payment = (page) =>
  page.getByRole("group", { name: "Payment", exact: true });

/** Two nights for 300,000, of which 100,000 came by transfer. */
const bookWithDeposit = (owner, room, from, more) =>
  owner.book(room, day(from), day(from + 2), {
    guestName: "Bae Sion",
    amount: 300000,
    paidAmount: 100000,
    paymentMethod: "transfer",
    ...more,
  });

const expectSaved = (owner, { id }, fields) =>
  expect.poll(() => owner.get(`/reservations/${id}`)).toMatchObject(fields);

test("from the home screen a check-in with its balance is two taps and one write, and Undo takes both back", async ({
  page,
  owner,
  open,
}) => {
  const stay = await bookWithDeposit(owner, await owner.addRoom(), 0);
  await open("");
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await button(page, "Check in: Bae Sion").click();
  await expect(dialog(page)).toContainText("Still to pay₩200,000");
  await expect(dialog(page)).toContainText("₩100,000 of ₩300,000 is paid");
  await button(dialog(page), "Card").click();

  await expect(toastWith(page, "Checked in: Bae Sion")).toContainText(
    "₩200,000 received · Card",
  );
  expect(await page.evaluate(() => window.taps)).toBe(2);
  await expectSaved(owner, stay, {
    status: "checked_in",
    paidAmount: 300000,
    paymentMethod: "card",
    version: 2,
  });

  await button(page, "Undo").click();
  await expect(toastWith(page, "Check-in undone")).toContainText(
    "₩200,000 no longer counts as paid",
  );
  await expectSaved(owner, stay, {
    status: "confirmed",
    paidAmount: 100000,
    paymentMethod: "transfer",
  });
});

test("a balance left owing at check-in is offered again at an early check-out, in the question about the nights", async ({
  page,
  owner,
  open,
}) => {
  const stay = await bookWithDeposit(owner, await owner.addRoom(), -1);
  await open(`reservations/${stay.id}`);
  await agreeTo(page, "Check in", "Check in, pay later");
  await expect(toastWith(page, "Checked in")).toContainText(
    "Still to pay: ₩200,000",
  );
  await expectSaved(owner, stay, { status: "checked_in", paidAmount: 100000 });

  await button(page, "Check out").click();
  await expect(radio(page, "Later")).toBeChecked();
  await radio(page, "Cash").click();
  await button(dialog(page), "Check out and release 1 night").click();
  await expectSaved(owner, stay, {
    status: "checked_out",
    releasedFrom: day(0),
    paidAmount: 300000,
    paymentMethod: "cash",
    version: 3,
  });

  await expect(
    shown(page, "Paid amount changed from “₩100,000” to “₩300,000”"),
  ).toBeVisible();
  await button(page, "Undo check-out").click();
  await expect(dialog(page)).toContainText(
    "The payment of ₩200,000 that was recorded with it is taken back too.",
  );
});

test("the detail screen takes a part, then the rest in one tap", async ({
  page,
  owner,
  open,
}) => {
  const stay = await bookWithDeposit(owner, await owner.addRoom(), 5, {
    payBy: day(2),
  });
  await open(`reservations/${stay.id}`);
  await expect(payment(page)).toContainText("Still to pay₩200,000");
  await expect(payment(page)).not.toContainText("Pay by");

  await button(page, "Take a part").click();
  await field(page, "Amount received").fill("500000");
  await button(dialog(page), "Cash").click();
  await expect(dialog(page)).toContainText("Only ₩200,000 is still to pay");
  await field(page, "Amount received").fill("50000");
  await button(dialog(page), "Cash").click();
  await expect(payment(page)).toContainText("Still to pay₩150,000");

  await button(payment(page), "Card").click();
  await expect(payment(page)).toContainText("Paid in full");
  await expect(toastWith(page, "₩150,000 received · Card")).toBeVisible();
  await expectSaved(owner, stay, { paidAmount: 300000, paymentMethod: "card" });

  await button(page, "Undo").click();
  await expectSaved(owner, stay, {
    paidAmount: 150000,
    paymentMethod: "cash",
    status: "confirmed",
  });
});

test("cancelling a paid stay asks what was refunded, which can be corrected later", async ({
  page,
  owner,
  open,
}) => {
  const stay = await bookWithDeposit(owner, await owner.addRoom(), 5);
  await open(`reservations/${stay.id}`, { as: await owner.addStaff() });
  await agreeTo(page, "Cancel reservation");
  await expect(dialog(page)).toContainText(
    "Bae Sion paid ₩100,000. What was refunded?",
  );
  await expect(dialog(page)).toContainText("Choose one");
  await radio(page, "A part").click();
  await field(page, "Refunded in all").fill("700000");
  await button(dialog(page), "Cancel reservation").click();
  await expect(dialog(page)).toContainText("Only ₩100,000 was paid");
  await field(page, "Refunded in all").fill("70000");
  await button(dialog(page), "Cancel reservation").click();
  await expectSaved(owner, stay, {
    status: "cancelled",
    refundedAmount: 70000,
    version: 2,
  });
  await expect(shown(page, "Refunded set to “₩70,000”")).toBeVisible();
  await expect(payment(page)).not.toContainText("Still to pay");

  await button(page, "Undo cancellation").click();
  await expect(dialog(page)).toContainText("The refund of ₩70,000");
  await button(dialog(page), "Go back").click();

  await button(page, "Correct the refund").click();
  await expect(field(page, "Refunded in all")).toHaveValue("70,000");
  await radio(page, "All").click();
  await button(dialog(page), "Save").click();
  await expect(payment(page)).toContainText("Refunded₩100,000");
  await expectSaved(owner, stay, { refundedAmount: 100000 });
});

test.describe("on the phone", { tag: "@phone-only" }, () => {
  test("offline, the balance goes with the check-in, and an undo says that it goes back", async ({
    page,
    owner,
    open,
  }) => {
    const stay = await bookWithDeposit(owner, await owner.addRoom(), 0);
    await open(`reservations/${stay.id}`);
    await goOffline(page);
    await agreeTo(page, "Check in", "Cash");
    await expect(payment(page)).toContainText("Paid in full");

    await button(page, "Undo check-in").click();
    await expect(dialog(page)).toContainText("The payment of ₩200,000");
    await button(dialog(page), "Undo").click();
    await expect(payment(page)).toContainText("Still to pay₩200,000");
    await agreeTo(page, "Check in", "Card");
    await expect(payment(page)).toContainText("Paid in full");

    await reconnect(page);
    await expectAllSent(page);
    await expectSaved(owner, stay, {
      status: "checked_in",
      paidAmount: 300000,
      paymentMethod: "card",
      version: 4,
    });
  });

  test("a balance that another device took meanwhile is not taken twice", async ({
    page,
    owner,
    open,
  }) => {
    const stay = await bookWithDeposit(owner, await owner.addRoom(), 0);
    await open("");
    await button(page, "Check in: Bae Sion").click();
    await owner.edit(stay, { paidAmount: 300000 });
    await button(dialog(page), "Cash").click();
    await expect(toastWith(page, "Changed elsewhere")).toBeVisible();
    await expectSaved(owner, stay, { paymentMethod: "transfer", version: 2 });
  });

  test("what a channel collects is neither owed nor refunded here", async ({
    page,
    desk,
  }) => {
    await desk.report("naver", [
      nights(0, 1, {
        externalId: "N-1",
        guestName: "Oh Taemin",
        amount: 90000,
      }),
      nights(5, 6, { externalId: "N-2", amount: 90000, paid: true }),
    ]);
    const [arriving, prepaid] = await desk.stays();
    expect(prepaid).toMatchObject({ paidAmount: 90000 });
    await desk.open(`reservations/${arriving.id}`);
    await expect(payment(page)).toContainText("The channel collects the money");
    await expect(payment(page).getByRole("button")).toHaveCount(0);
    await button(page, "Check in").click();
    await expectSaved(desk, arriving, { status: "checked_in", paidAmount: 0 });

    await desk.open(`reservations/${prepaid.id}`);
    await agreeTo(page, "Cancel reservation");
    await expectSaved(desk, prepaid, { status: "cancelled" });
    await expect(payment(page).getByRole("button")).toHaveCount(0);
  });

  test("a refund is recorded on a stay that its channel cancelled", async ({
    page,
    desk,
  }) => {
    await desk.report(
      "naver",
      nights(5, 6, { externalId: "N-1", amount: 90000 }),
    );
    const [stay] = await desk.stays();
    await desk.edit(stay, { paidAmount: 90000, paymentMethod: "transfer" });
    await desk.report("naver", { kind: "cancelled", externalId: "N-1" });
    await desk.open(`reservations/${stay.id}`);
    await button(page, "Record a refund").click();
    await radio(page, "All").click();
    await button(dialog(page), "Save").click();
    await expectSaved(desk, stay, {
      status: "cancelled",
      refundedAmount: 90000,
    });
  });

  test("the Inbox's overbooking answer asks what was refunded", async ({
    page,
    desk,
  }) => {
    const stay = await bookWithDeposit(desk, desk.room, 5);
    await desk.report("naver", nights(5, 7, { externalId: "N-1" }));
    await desk.open("inbox?kind=overbooked");
    await button(page, "Cancel booking").last().click();
    await expect(dialog(page)).toContainText("Bae Sion paid ₩100,000");
    await radio(page, "All").click();
    await button(dialog(page), "Cancel booking").click();
    await expect(toastWith(page, "Refund of ₩100,000 recorded")).toBeVisible();
    await expectSaved(desk, stay, {
      status: "cancelled",
      refundedAmount: 100000,
      undo: { money: { refundedAmount: { from: 0, to: 100000 } } },
    });
    expect(await desk.asked()).toEqual([]);
  });

  test("cancelling all missing stays asks about each paid guest first", async ({
    page,
    desk,
  }) => {
    const link = await desk.link("vrbo");
    await link.list(
      [5, 8, 11].map((from) => nights(from, from + 1, { code: `C${from}` })),
    );
    const stays = await desk.stays();
    for (const [at, guestName] of ["Ahn", "Bae"].entries()) {
      await desk.edit(stays[at], {
        guestName,
        paidAmount: 50000,
        paymentMethod: "cash",
      });
    }
    await link.list([]);
    await desk.open("inbox?kind=missing");

    await button(page, "Cancel all 3").click();
    for (const next of ["Next guest", "Cancel all 3"]) {
      await expect(button(dialog(page), next)).toBeEnabled();
      const isAhn = (await dialog(page).textContent()).includes("Ahn paid");
      await radio(page, isAhn ? "All" : "Nothing").click();
      await button(dialog(page), next).click();
    }
    await expect
      .poll(async () =>
        (await desk.stays()).map((it) => [it.status, it.refundedAmount]),
      )
      .toEqual([
        ["cancelled", 50000],
        ["cancelled", undefined],
        ["cancelled", undefined],
      ]);
  });
});

test("a booking that was not paid in time is settled in the Inbox in each of three ways", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom({ units: 3 });
  const book = (guestName) =>
    bookWithDeposit(owner, room, 9, {
      guestName,
      guestPhone: "010-7000-1234",
      paidAmount: 0,
      payBy: day(-2),
    });
  const [pays, waits, goes] = [
    await book("Ahn"),
    await book("Bae"),
    await book("Cho"),
  ];
  const card = (guest) =>
    page.getByRole("article", { name: `${guest} has not paid ₩300,000` });
  await open("inbox");
  await expect(card("Ahn")).toContainText("It was due by");
  await expect(button(card("Ahn"), "Call Ahn")).toBeVisible();

  await button(card("Ahn"), "The money came in").click();
  await expect(field(page, "Amount received")).toHaveValue("300,000");
  await field(page, "Amount received").fill("100000");
  await button(dialog(page), "Transfer").click();
  await expect(card("Ahn")).toBeHidden();
  await expectSaved(owner, pays, { paidAmount: 100000 });

  await button(card("Bae"), "Wait longer").click();
  await pickDay(page, day(2));
  await expect(card("Bae")).toBeHidden();
  await expectSaved(owner, waits, { payBy: day(2), status: "confirmed" });

  await agreeTo(page, "Cancel booking");
  await expect(shown(page, "Nothing needs you")).toBeVisible();
  await expectSaved(owner, goes, { status: "cancelled" });
});
