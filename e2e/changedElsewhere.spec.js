import {
  day,
  expectAllSent,
  goOffline,
  reconnect,
  shown,
} from "./deskSteps.js";
import {
  expectInView,
  phoneField,
  pickDates,
  roomOption,
  save,
  saveAndLeave,
  sideOf,
} from "./formSteps.js";
import { button, field, radio } from "./support/find.js";
import { test as base, expect, openAs } from "./support/test.js";

const test = base.extend({
  room: async ({ owner }, use) => use(await owner.addRoom()),
  stay: async ({ owner, room }, use) =>
    use(await owner.book(room, day(1), day(3), { guestName: "Han Jiu" })),
  record: ({ owner, stay }, use) =>
    use(() => owner.get(`/reservations/${stay.id}`)),

  /** Gives a way to fill in and save the stay's form on a colleague's device. */
  async elsewhere({ browser, server, owner, stay }, use) {
    const context = await browser.newContext();
    const other = await context.newPage();
    const staff = await owner.addStaff();
    await use(async (fill) => {
      const { version } = await owner.get(`/reservations/${stay.id}`);
      await openAs(other, server, staff, `reservations/${stay.id}/edit`);
      await fill(other);
      await saveAndLeave(other);
      await expect
        .poll(() => owner.stays("q=Han"))
        .toMatchObject([{ version: version + 1 }]);
    });
    await context.close();
  },
});

async function openForm(page, open, { id }) {
  await open(`reservations/${id}/edit`);
  await expect(field(page, "Guest name")).toHaveValue("Han Jiu");
}

async function meetConflict(page) {
  await save(page);
  await expectInView(shown(page, "Changed elsewhere"));
}

/** Saves, and gives the fields that were sent. */
async function sentBySave(page) {
  const sending = page.waitForRequest((it) => it.method() === "PATCH");
  await saveAndLeave(page);
  const { version, changeId, ...fields } = (await sending).postDataJSON();
  return fields;
}

test("a payment and a memo saved on one device stand beside the other's dates", async ({
  page,
  open,
  stay,
  record,
  elsewhere,
}) => {
  await openForm(page, open, stay);
  await elsewhere(async (other) => {
    await field(other, "Guest name").fill("Han Jiwoo");
    await phoneField(other).fill("010-4402-9917");
    await field(other, "Adults").fill("2");
    await field(other, "Children").fill("1");
    await field(other, "Paid amount").fill("100000");
    await radio(other, "Transfer").click();
    await field(other, "Memo").fill("Needs a cot");
  });
  await pickDates(page, day(2), day(5));
  await meetConflict(page);

  await expect(
    page.getByRole("list", { name: "Changed elsewhere" }).getByRole("listitem"),
  ).toHaveText([
    /Han Jiwoo/,
    /010-4402-9917/,
    /Adults/,
    /Children/,
    /₩100,000/,
    /Transfer/,
    /Needs a cot/,
  ]);
  const dates = { checkIn: day(2), checkOut: day(5) };
  const { amount = 450000, ...sent } = await sentBySave(page);
  expect([sent, amount]).toEqual([dates, 450000]);
  expect(await record()).toMatchObject({
    ...dates,
    guestName: "Han Jiwoo",
    amount: 450000,
    paidAmount: 100000,
    paymentMethod: "transfer",
    memo: "Needs a cot",
  });
});

test.describe("on the phone", { tag: "@phone-only" }, () => {
  for (const [side, checkIn, checkOut, amount] of [
    ["Mine", 2, 3, 150000],
    ["Theirs", 1, 4, 450000],
  ]) {
    test(`of a new check-in here and a new check-out there, one pair is picked: ${side}`, async ({
      page,
      open,
      stay,
      record,
      elsewhere,
    }) => {
      await openForm(page, open, stay);
      await pickDates(page, day(2), day(3));
      await elsewhere((other) => pickDates(other, day(1), day(4)));
      await meetConflict(page);

      await field(page, "Memo").fill("Late");
      await save(page);
      await expectInView(shown(page, "Choose which one to keep"));
      await sideOf(page, "Dates", side).click();
      await saveAndLeave(page);
      expect(await record()).toMatchObject({
        checkIn: day(checkIn),
        checkOut: day(checkOut),
        amount,
        memo: "Late",
      });
    });
  }

  test("three conflicts in a row each ask about what clashes then, and lose nothing", async ({
    page,
    owner,
    open,
    stay,
    record,
    elsewhere,
  }) => {
    await openForm(page, open, stay);
    await field(page, "Amount").fill("280000");
    await field(page, "Paid amount").fill("50000");
    await field(page, "Memo").fill("Mine");
    await elsewhere(async (other) => {
      await field(other, "Amount").fill("270000");
      await field(other, "Paid amount").fill("100000");
      await field(other, "Memo").fill("First");
    });
    await meetConflict(page);
    await sideOf(page, "Amount", "Theirs").click();
    await sideOf(page, "Payment", "Both payments").click();
    await sideOf(page, "Memo", "Mine").click();
    await expect(field(page, "Amount")).toHaveValue("270,000");

    await owner.edit(await record(), { memo: "Second", amount: 260000 });
    await save(page);
    await expect(sideOf(page, "Memo", "Theirs")).toContainText("Second");
    await expect(sideOf(page, "Memo", "Mine")).not.toBeChecked();
    await expect(sideOf(page, "Amount", "Mine")).toBeHidden();
    await sideOf(page, "Memo", "Mine").click();

    await owner.edit(await record(), { status: "cancelled" });
    await save(page);
    await expectInView(page.getByText("Saving does not bring it back"));
    expect(await sentBySave(page)).toEqual({
      paidAmount: 150000,
      memo: "Mine",
    });
    expect(await record()).toMatchObject({
      status: "cancelled",
      amount: 260000,
    });
  });

  test("another room does not end a colleague's move unasked", async ({
    page,
    owner,
    open,
    stay,
    record,
  }) => {
    const garden = await owner.addRoom({ name: "Garden B" });
    await owner.addRoom({ name: "Annex", basePrice: 80000 });
    await openForm(page, open, stay);
    await roomOption(page, "Annex").click();
    await field(page, "Memo").fill("Late");
    await owner.post(`/reservations/${stay.id}/move`, {
      version: stay.version,
      roomId: garden.id,
      from: day(2),
    });
    await meetConflict(page);

    await expect(sideOf(page, "Room", "Theirs")).toContainText(
      "Ocean A → Garden B",
    );
    await sideOf(page, "Room", "Theirs").click();
    expect(await sentBySave(page)).toEqual({ memo: "Late" });
    expect(await record()).toMatchObject({
      amount: 300000,
      moves: [{ roomId: garden.id }],
    });
  });

  test("an offline edit meets the same choices under Review and save", async ({
    page,
    open,
    stay,
    record,
    elsewhere,
  }) => {
    await openForm(page, open, stay);
    await goOffline(page);
    await pickDates(page, day(2), day(3));
    await phoneField(page).fill("010-4402-9917");
    await field(page, "Memo").fill("Mine");
    await saveAndLeave(page);
    await elsewhere(async (other) => {
      await pickDates(other, day(1), day(4));
      await field(other, "Paid amount").fill("100000");
      await field(other, "Memo").fill("Needs a cot");
    });
    await reconnect(page);
    await open("reservations");

    await button(page, "Review and save").click();
    await sideOf(page, "Dates", "Mine").click();
    await sideOf(page, "Memo", "Theirs").click();
    await saveAndLeave(page);
    await expect(shown(page, "Not saved")).toBeHidden();
    expect(await record()).toMatchObject({
      checkIn: day(2),
      checkOut: day(3),
      guestPhone: "010-4402-9917",
      amount: 150000,
      paidAmount: 100000,
      memo: "Needs a cot",
    });
  });

  for (const isOffline of [false, true]) {
    for (const [agreed, typed, price, shownAmount, amount] of [
      ["at 150,000 each", undefined, 200000, "500,000", 500000],
      ["by typing 90,000", 90000, 150000, "240,000", 240000],
    ]) {
      test(`two nights agreed ${agreed} keep that when one is added ${isOffline ? "offline" : "online"}`, async ({
        page,
        owner,
        open,
        room,
        stay,
        record,
      }) => {
        if (typed) await owner.edit(stay, { amount: typed });
        await owner.patch(`/rooms/${room.id}`, { basePrice: price });
        await openForm(page, open, stay);
        if (isOffline) await goOffline(page);
        await pickDates(page, day(1), day(4));
        await expect(field(page, "Amount")).toHaveValue(shownAmount);
        await saveAndLeave(page);
        if (isOffline) await reconnect(page);
        await expectAllSent(page);
        await expect.poll(record).toMatchObject({ nights: 3, amount });
      });
    }
  }
});
