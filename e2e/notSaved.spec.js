import { startStandInChannel } from "../standIns/standInChannel.js";
import {
  agreeTo,
  day,
  dialog,
  editMemo,
  fillBooking,
  goOffline,
  openDetail,
  reconnect,
  roomChoice,
  shown,
} from "./deskSteps.js";
import {
  phoneField,
  pickDates,
  roomOption,
  save,
  saveAndLeave,
} from "./formSteps.js";
import { button, field, radio } from "./support/find.js";
import { test as base, expect } from "./support/test.js";

const GUEST = "Ko Eunho";

const test = base.extend({
  room: async ({ owner }, use) => use(await owner.addRoom()),
  stay: async ({ owner, room }, use) =>
    use(await owner.book(room, day(0), day(2), { guestName: GUEST })),
  record: ({ owner, stay }, use) =>
    use(() => owner.get(`/reservations/${stay.id}`)),
});

const expectSettled = (page) => expect(shown(page, "Not saved")).toBeHidden();

/** Stores a waiting edit of `stay` as the app does, and starts the app on it. */
async function startWith(page, stay, fields) {
  await page.evaluate(
    (write) => {
      const cache = Object.keys(localStorage).find((it) =>
        it.startsWith("cache:"),
      );
      const key = `${cache.replace("cache", "writes")}:${write.id}`;
      localStorage.setItem(key, JSON.stringify(write));
    },
    {
      format: 2,
      id: "stored",
      order: 1,
      kind: "edit",
      reservationId: stay.id,
      version: stay.version,
      fields,
      stay,
    },
  );
  await page.context().setOffline(false);
  await page.reload();
}

test.describe("a refused offline write", { tag: "@phone-only" }, () => {
  async function startOffline(page, open) {
    await open("reservations");
    await goOffline(page);
  }

  async function cancel(page) {
    await openDetail(page, GUEST);
    await agreeTo(page, "Cancel reservation");
    await button(page, "Back").click();
  }

  test("that cancels shows what changed first, each time, and asks", async ({
    page,
    owner,
    open,
    stay,
    record,
  }) => {
    await startOffline(page, open);
    await cancel(page);
    await owner.edit(stay, { paidAmount: 300000, memo: "Rang to confirm" });
    await reconnect(page);

    await button(page, "Apply again").click();
    await expect(dialog(page)).toContainText(
      /₩300,000.*Rang to confirm.*Status: Cancelled/s,
    );
    await button(dialog(page), "Go back").click();
    expect(await record()).toMatchObject({ status: "confirmed" });

    await button(page, "Apply again").click();
    await owner.edit(await record(), { adults: 3 });
    await button(dialog(page), "Apply").click();
    await expect(page.getByText("Still not saved")).toBeVisible();
    await button(page, "Apply again").click();
    await expect(dialog(page)).toContainText("Adults changed from “1” to “3”");
    await button(dialog(page), "Apply").click();
    await expectSettled(page);
    await expect
      .poll(record)
      .toMatchObject({ status: "cancelled", paidAmount: 300000 });
  });

  test("that moves shows what changed before it offers rooms", async ({
    page,
    owner,
    open,
    stay,
    record,
  }) => {
    await owner.addRoom({ name: "Garden B" });
    await startOffline(page, open);
    await openDetail(page, GUEST);
    await button(page, "Move").click();
    await roomChoice(page, "Garden B").click();
    await button(dialog(page), "Move").click();
    await button(page, "Back").click();
    await owner.edit(stay, { memo: "Wants the sea view" });
    await reconnect(page);

    await button(page, "Choose a room").click();
    await expect(dialog(page)).toContainText("Wants the sea view");
    await button(dialog(page), "Apply").click();
    await button(dialog(page), "Move").click();
    await expect.poll(record).toMatchObject({ roomName: "Garden B" });
    await expectSettled(page);
  });

  for (const [answer, paidAmount] of [
    ["The same: count it once", 300000],
    ["Not the same: add mine", 400000],
  ]) {
    test(`that took money asks about a payment recorded elsewhere: ${answer}`, async ({
      page,
      owner,
      open,
      stay,
      record,
    }) => {
      await startOffline(page, open);
      await button(page, `Check in: ${GUEST}`).click();
      await button(dialog(page), "Card").click();
      await owner.edit(stay, { paidAmount: 100000 });
      await reconnect(page);

      await expect(
        shown(page, "Status: Checked in · ₩300,000 received · Card"),
      ).toBeVisible();
      await button(page, "Apply again").click();
      await expect(dialog(page)).toContainText(
        /in all: ₩300,000.*in all: ₩400,000/s,
      );
      await button(dialog(page), answer).click();
      await expect
        .poll(record)
        .toMatchObject({ status: "checked_in", paidAmount });
      await expectSettled(page);
    });
  }

  test("with a memo and a cancellation asks before it cancels", async ({
    page,
    owner,
    open,
    stay,
    record,
  }) => {
    await startOffline(page, open);
    await editMemo(page, GUEST, "Not coming");
    await cancel(page);
    await owner.edit(stay, { paidAmount: 300000 });
    await reconnect(page);

    await button(page, "Review and save").click();
    await save(page);
    await button(dialog(page), "Go back").click();
    expect(await record()).toMatchObject({ memo: "", status: "confirmed" });
    await save(page);
    await button(dialog(page), "Save and apply").click();
    await expect
      .poll(record)
      .toMatchObject({ memo: "Not coming", status: "cancelled" });
  });

  test("saves its memo although its cancellation is no longer possible", async ({
    page,
    owner,
    open,
    stay,
    record,
  }) => {
    await startOffline(page, open);
    await editMemo(page, GUEST, "Not coming");
    await cancel(page);
    await owner.edit(stay, { status: "checked_in" });
    await reconnect(page);

    await button(page, "Review and save").click();
    await save(page);
    await expect(dialog(page)).toContainText(
      /No longer possible.*Status: Cancelled/s,
    );
    await button(dialog(page), "Save only the form").click();
    await expect(field(page, "Memo")).toBeHidden();
    await expectSettled(page);
    expect(await record()).toMatchObject({
      memo: "Not coming",
      status: "checked_in",
    });
  });

  test("that can never be applied says why, and can be discarded", async ({
    page,
    owner,
    open,
    stay,
  }) => {
    await startOffline(page, open);
    await cancel(page);
    await owner.edit(stay, { status: "checked_in" });
    await reconnect(page);

    await expect(
      page.getByText(
        "no longer be applied. The reservation is now “Checked in”",
      ),
    ).toBeVisible();
    await expect(button(page, "Apply again")).toBeHidden();
    await agreeTo(page, "Discard");
    await expectSettled(page);
  });

  test("is taken into a form that was opened on top of it", async ({
    page,
    owner,
    open,
    room,
    stay,
    record,
  }) => {
    await startOffline(page, open);
    await openDetail(page, GUEST);
    await button(page, "Edit").click();
    await pickDates(page, day(0), day(4));
    await phoneField(page).fill("010-4402-9917");
    await saveAndLeave(page);
    await button(page, "Edit").click();
    await field(page, "Memo").fill("Late");
    await owner.book(room, day(3), day(4));
    await reconnect(page);

    await save(page);
    await expect(page.getByText("It is in this form now")).toBeVisible();
    await pickDates(page, day(0), day(3));
    await saveAndLeave(page);
    expect(await record()).toMatchObject({
      id: stay.id,
      checkOut: day(3),
      guestPhone: "010-4402-9917",
      memo: "Late",
    });
    await button(page, "Back").click();
    await expectSettled(page);
  });

  test("that books keeps its typed amount in a form that is open on it", async ({
    page,
    owner,
    open,
    room,
  }) => {
    await startOffline(page, open);
    await fillBooking(page, "Seo Dain", day(1), day(2));
    await field(page, "Amount").fill("90000");
    await saveAndLeave(page);
    await openDetail(page, "Seo Dain");
    await button(page, "Edit").click();
    await field(page, "Memo").fill("Late");
    await owner.book(room, day(1), day(2));
    await reconnect(page);

    await expect(shown(page, `Room full on ${day(1)}`)).toBeVisible();
    await pickDates(page, day(2), day(3));
    await saveAndLeave(page);
    expect(await owner.stays("q=Dain")).toMatchObject([
      { checkIn: day(2), amount: 90000, memo: "Late" },
    ]);
  });

  test("for a room that was deleted asks for another", async ({
    page,
    owner,
    open,
    room,
  }) => {
    const garden = await owner.addRoom({ name: "Garden B" });
    await startOffline(page, open);
    await fillBooking(page, "Seo Dain", day(3), day(4));
    await roomOption(page, "Garden B").click();
    await saveAndLeave(page);
    await owner.delete(`/rooms/${garden.id}`);
    await reconnect(page);

    await button(page, "Rebook").click();
    await expect(roomOption(page, "Garden B")).toBeHidden();
    await save(page);
    await expect(shown(page, "Not saved. Choose another room.")).toBeVisible();
    await roomOption(page, room.name).click();
    await saveAndLeave(page);
    expect(await owner.stays("q=Dain")).toMatchObject([{ roomId: room.id }]);
  });

  test("for a channel that was removed asks for another source", async ({
    page,
    owner,
    open,
    room,
  }) => {
    const channel = await owner.post("/channels", { code: "airbnb" });
    await open(`reservations/new?roomId=${room.id}`);
    await radio(page, "Channel").click();
    await goOffline(page);
    await field(page, "Guest name").fill("Seo Dain");
    await saveAndLeave(page);
    await owner.delete(`/channels/${channel.id}`);
    await reconnect(page);

    await button(page, "Rebook").click();
    await expect(radio(page, "Airbnb")).toBeHidden();
    await save(page);
    await expect(page.getByText("This channel has been removed")).toBeVisible();
    await radio(page, "Phone").click();
    await saveAndLeave(page);
    expect(await owner.stays()).toMatchObject([
      { guestName: "Seo Dain", source: "phone" },
    ]);
  });

  test("for a stay that the server no longer has books it again, whole", async ({
    page,
    owner,
    open,
    stay,
  }) => {
    await startOffline(page, open);
    const lost = {
      ...stay,
      id: crypto.randomUUID(),
      guestName: "Seo Dain",
      checkIn: day(3),
      checkOut: day(5),
      amount: 250000,
      paidAmount: 50000,
    };
    await startWith(page, lost, { memo: "Late" });

    await expect(
      shown(page, "This reservation is no longer on the server"),
    ).toBeVisible();
    await button(page, "Rebook").click();
    await saveAndLeave(page);
    await expectSettled(page);
    expect(await owner.stays("q=Dain")).toMatchObject([
      { checkIn: day(3), amount: 250000, paidAmount: 50000, memo: "Late" },
    ]);
  });

  test("leaves out what the channel has sent since, and saves the rest", async ({
    page,
    server,
    owner,
    open,
    room,
  }) => {
    const feed = (await startStandInChannel(server)).addFeed();
    const { id: channelId } = await owner.post("/channels", {
      code: "agoda",
      externalAccount: "A1",
      commissionPct: 15,
      bookingFeed: { url: feed.url },
    });
    await owner.post(`/channels/${channelId}/mappings`, {
      externalRoomCode: "ocean",
      roomId: room.id,
    });
    const { id } = await owner.book(room, day(0), day(2), {
      source: "channel",
      channelId,
      externalId: "A-7",
      guestName: GUEST,
    });
    await open(`reservations/${id}/edit`);
    await goOffline(page);
    await field(page, "Guest name").fill("Ko Eunhoo");
    await field(page, "Memo").fill("Late");
    await saveAndLeave(page);
    feed.publish({
      id: "A-7",
      status: "confirmed",
      roomCode: "ocean",
      guestName: GUEST,
      checkIn: day(0),
      checkOut: day(2),
    });
    await owner.post(`/channels/${channelId}/sync?wait=true`);
    await reconnect(page);
    await open("reservations");

    // The form starts from the cache, which may be from before the channel's word.
    await page.waitForFunction(() =>
      Object.entries(localStorage).every(
        ([key, text]) => !(key.startsWith("cache:") && text.includes("byHand")),
      ),
    );
    await button(page, "Review and save").click();
    await expect(page.getByText("“Ko Eunhoo” is left out")).toBeVisible();
    await saveAndLeave(page);
    expect(await owner.stays()).toMatchObject([
      { guestName: GUEST, memo: "Late" },
    ]);
  });
});

test("a payment typed while rebooking is not added to the check-in's own unasked", async ({
  page,
  owner,
  open,
  room,
}) => {
  await owner.addRoom({ name: "Garden B" });
  await open("reservations");
  await goOffline(page);
  await fillBooking(page, "Seo Dain", day(0), day(2));
  await roomOption(page, room.name).click();
  await saveAndLeave(page);
  await button(page, "Check in: Seo Dain").click();
  await button(dialog(page), "Card").click();
  await owner.book(room, day(0), day(2));
  await reconnect(page);
  await button(page, "Rebook").click();
  await roomOption(page, "Garden B").click();
  await field(page, "Paid amount").fill("300000");
  await save(page);
  await button(dialog(page), "The same: count it once").click();
  await expect
    .poll(() => owner.stays("q=Dain"))
    .toMatchObject([{ status: "checked_in", paidAmount: 300000 }]);
});
