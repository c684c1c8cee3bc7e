import { mock } from "node:test";
import { HOUR_MS } from "../rules/dates.js";
import { openChannelDesk } from "../test/support/channelDesk.js";
import { day } from "./deskSteps.js";
import { button } from "./support/find.js";
import { test as base, expect, openAs } from "./support/test.js";

const PHONE_ONLY = { tag: "@phone-only" };

const nights = (from, to, more) => ({
  checkIn: day(from),
  checkOut: day(to),
  ...more,
});

const test = base.extend({
  // Its clock stands two hours back until the Inbox opens, for what is asked only after a wait.
  async desk({ page, server }, use) {
    const now = Date.now() - 2 * HOUR_MS;
    const desk = await openChannelDesk({ after: server.after, mock }, { now });
    const url = await desk.app.listen({ port: 0, host: "127.0.0.1" });
    await use({
      ...desk,
      openInbox(query = "") {
        mock.timers.reset();
        return openAs(page, { url }, desk, `inbox${query}`);
      },
    });
    mock.timers.reset();
    await page.close();
    desk.app.server.closeAllConnections();
  },
});

test(
  "every kind of question is answered in the Inbox",
  PHONE_ONLY,
  async ({ page, desk }) => {
    test.slow();
    const addRoom = (name, units) => desk.addRoom({ name, units });
    const statusesIn = async (room) =>
      (await desk.stays())
        .filter(({ roomId }) => roomId === room.id)
        .map(({ status }) => status)
        .sort();

    /** Presses `label` on the item that `title` names, and then `confirmation`. */
    async function answer(title, label, confirmation) {
      const items = page.getByRole("article", { name: title });
      await expect(items.first()).toBeVisible();
      const count = await items.count();
      await button(items.first(), label).first().click();
      if (confirmation)
        await button(page.getByRole("dialog"), confirmation).click();
      await expect(items).toHaveCount(count - 1);
    }

    const listed = [1, 3, 5].map((from) =>
      nights(from, from + 1, { code: `HMSTILL00${from}` }),
    );
    const airbnb = await desk.link("airbnb");
    await airbnb.list(listed);
    for (const { code } of listed)
      await desk.report("airbnb", { kind: "cancelled", externalId: code });
    await airbnb.sync();
    desk.clock.advance(HOUR_MS);
    await airbnb.sync();
    await desk.openInbox();
    for (const label of [
      "Same guest, restore it",
      "It is a new guest",
      "Leave it cancelled",
    ])
      await answer(/still booked on Airbnb/, label);
    expect(await statusesIn(desk.room)).toEqual([
      "cancelled",
      "cancelled",
      "confirmed",
      "confirmed",
    ]);

    const loft = await addRoom("Loft");
    const loftLink = await desk.link("vrbo", loft);
    await loftLink.list([
      nights(10, 11, { code: "A" }),
      nights(12, 13, { code: "B" }),
    ]);
    await loftLink.list([]);
    const missing = page.getByRole("article", { name: /^2 bookings are gone/ });
    await button(missing, "Still valid, keep").first().click();
    await answer(/^A booking is gone/, "Cancel booking", "Cancel booking");
    await loftLink.list(
      [14, 16].map((from) => nights(from, from + 1, { code: `C${from}` })),
    );
    await loftLink.list([]);
    await answer(/^2 bookings are gone/, "Cancel all 2", "Cancel all 2");
    expect(await statusesIn(loft)).toEqual([
      "cancelled",
      "cancelled",
      "cancelled",
      "confirmed",
    ]);

    const hanok = await addRoom("Hanok");
    const booking = await desk.link("booking", hanok);
    for (const from of [1, 4]) await desk.book(hanok, day(from), day(from + 1));
    const clashing = [nights(1, 2), nights(4, 5)];
    await booking.list(clashing);
    await answer(/^Hanok is overbooked/, "Cancel booking", "Cancel booking");
    await answer(
      /^Hanok is overbooked/,
      "Not a guest: I blocked these nights myself",
      "It is my own block",
    );
    await booking.list([...clashing, nights(20, 60), nights(70, 110)]);
    await answer(/^Is a guest in Hanok/, "Yes, add the booking");
    await answer(/^Is a guest in Hanok/, "No, they are only blocked");
    expect(await statusesIn(hanok)).toEqual([
      "cancelled",
      "cancelled",
      "confirmed",
      "confirmed",
      "confirmed",
    ]);

    const dorm = await addRoom("Dorm", 5);
    const report = (fields, more) =>
      desk.report(
        "stayfolio",
        nights(7, 9, { roomCode: "Dorm", ...fields }),
        more,
      );
    for (const guestName of ["Kim Sol", "Park Bada"])
      await report({ guestName });
    await report({ adults: 4 });
    await answer(/^Which booking is this/, "It is this one");
    await report({ adults: 3 });
    await answer(/^Which booking is this/, "None: it is a new booking");
    await report(
      { kind: "cancelled", guestName: "Kim Sol" },
      { trust: "forwarded" },
    );
    await answer(
      /^Was this booking cancelled/,
      "Apply the cancellation",
      "Cancel booking",
    );
    await report({ kind: "cancelled" });
    await answer(
      /^Which booking was cancelled/,
      "This one was cancelled",
      "Cancel booking",
    );
    await report(nights(0, 1, { externalId: "S-1" }), { trust: "unverified" });
    await answer(/^Is this mail really/, "It is real, apply it");
    await desk.edit((await desk.stays("q=S-1"))[0], { status: "checked_in" });
    await report({ kind: "cancelled", externalId: "S-1" });
    await answer(/who has checked in/, "Do not cancel", "Do not cancel");
    await report({ kind: "cancelled", externalId: "S-1" });
    await answer(
      /who has checked in/,
      "Apply the cancellation",
      "Cancel booking",
    );
    await report(nights(15, 16, { externalId: "S-2", roomCode: "Bunks" }));
    await answer(/“Bunks”/, "Dorm");
    await report({ externalId: "S-3", roomCode: "Barbecue" });
    await answer(/“Barbecue”/, "Not a room", "Not a room");
    const { id } = await desk.connect("stayfolio");
    await desk.patch(`/channels/${id}`, { status: "paused" });
    await report(nights(20, 21, { externalId: "S-4" }));
    await answer(/is paused/, "Apply this one");
    expect(await statusesIn(dorm)).toEqual([
      "cancelled",
      "cancelled",
      "cancelled",
      "confirmed",
      "confirmed",
      "confirmed",
    ]);
    expect(await desk.asked()).toEqual([]);
  },
);

test(
  "All done also ticks off the dates that are too many to list",
  PHONE_ONLY,
  async ({ page, desk }) => {
    const naver = await desk.connect("naver");
    const sales = [];
    for (const name of ["Loft", "Hanok", "Dorm"]) {
      const { id: roomId } = await desk.addRoom({ name });
      await desk.post(`/channels/${naver.id}/mappings`, {
        externalRoomCode: name,
        roomId,
      });
      for (let from = 1; from < 350; from += 2)
        sales.push(
          nights(from, from + 1, { roomCode: name, externalId: name + from }),
        );
    }
    await desk.report("airbnb", sales, { route: "file" });
    await desk.openInbox("?kind=close_by_hand");

    const item = page.getByRole("article", { name: /on Naver/ });
    await expect(item).toContainText("325 more follow");
    await button(item, "All 525 done").click();
    await button(page.getByRole("dialog"), "All 525 done").click();
    await expect(item).toBeHidden();
  },
);
