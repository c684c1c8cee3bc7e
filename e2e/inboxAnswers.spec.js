import { HOUR_MS } from "../rules/dates.js";
import { day, nights } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button } from "./support/find.js";
import { expect } from "./support/test.js";

const PHONE_ONLY = { tag: "@phone-only" };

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
    await desk.open("inbox");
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
    // The link lists stays again, but not the one that was kept.
    await answer(/^A booking is gone/, "Still valid, keep");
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
      "No guest: it is my own block",
      "It is my own block",
    );
    await booking.list([...clashing, nights(20, 60), nights(70, 110)]);
    await answer(/^Is a guest in Hanok/, "Yes, add the booking");
    await answer(/^Is a guest in Hanok/, "No, they are only blocked");
    expect(await statusesIn(hanok)).toEqual([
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
  "a question says what came, what is held and what each answer does",
  PHONE_ONLY,
  async ({ page, desk }) => {
    const addRoom = (name) => desk.addRoom({ name });
    const itemOf = (name) => page.getByRole("article", { name });
    const staysIn = (room) => desk.stays(`roomId=${room.id}`);
    const agree = (label) => button(page.getByRole("dialog"), label).click();

    const airbnb = await desk.link("airbnb");
    await airbnb.list([nights(5, 7, { code: "HMFIRST001" })]);
    await (await desk.link("booking")).list([nights(5, 7)]);

    const loft = await addRoom("Loft");
    const agoda = await desk.link("agoda", loft);
    await agoda.list([]);
    await desk.book(loft, day(10), day(12));
    await agoda.readExport();
    await agoda.list([nights(10, 12)]);

    const hanok = await addRoom("Hanok");
    const report = (fields, more) =>
      desk.report("yeogi", { roomCode: "Hanok", ...fields }, more);
    await report(nights(20, 22, { externalId: "Y-2" }), { route: "file" });
    await report(nights(25, 27, { externalId: "Y-2", isChange: true }));

    await desk.open("inbox");
    await report(nights(0, 4, { externalId: "Y-1" }));
    await desk.edit((await desk.stays("q=Y-1"))[0], { status: "checked_in" });
    await report(nights(0, 2, { externalId: "Y-1", isChange: true }));

    const linked = itemOf("A second guest, or the booking from Airbnb?");
    await expect(linked).toContainText("HMFIRST001");
    await expect(linked).toContainText("remove the other's calendar");
    await button(linked, "It is the same booking").click();
    await expect(linked).toBeHidden();
    expect(await staysIn(desk.room)).toHaveLength(1);

    const copy = itemOf("Did Agoda sell Loft a second time?");
    await expect(copy).toContainText("do not ask about them again");
    await button(copy, "No, it shows our closure").click();
    await expect(copy).toBeHidden();
    expect(await staysIn(loft)).toMatchObject([{ source: "phone" }]);

    const unsure = itemOf("Which dates and room are right?");
    await expect(unsure).toContainText("held until you answer");
    await button(unsure, "Use what was sent").click();
    await agree("Use what was sent");
    await expect(unsure).toBeHidden();

    const shorter = itemOf("Fewer nights for a guest who has checked in");
    await expect(shorter).toContainText(
      /4\snights.*What Yeogieottae sent.*2\snights/,
    );
    await button(shorter, "Shorten the stay").click();
    await agree("Shorten the stay");
    await expect(shorter).toBeHidden();
    expect(await staysIn(hanok)).toMatchObject([nights(0, 2), nights(25, 27)]);
  },
);

test(
  "a channel that closes every evening is asked about once",
  PHONE_ONLY,
  async ({ page, desk }) => {
    const trip = await desk.link("trip");
    const closeEvening = (offset) => {
      desk.clock.set(`${day(offset)}T18:00:00+09:00`);
      return trip.list([nights(offset, offset + 1)]);
    };
    await closeEvening(1);
    await desk.open("inbox", { keepsClock: true });
    await button(page, "No, it closes every evening").click();
    await expect(page.getByRole("article")).toHaveCount(0);

    await closeEvening(2);
    expect(await desk.asked()).toEqual([]);
    expect(await desk.stays()).toEqual([]);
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
    await desk.open("inbox?kind=close_by_hand");

    const item = page.getByRole("article", { name: /on Naver/ });
    await expect(item).toContainText("325 more follow");
    await button(item, "All 525 done").click();
    await button(page.getByRole("dialog"), "All 525 done").click();
    await expect(item).toBeHidden();
  },
);
