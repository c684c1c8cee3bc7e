import { startStandInChannel } from "../standIns/standInChannel.js";
import { day, dialog, fillBooking, rowOf, shown } from "./deskSteps.js";
import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

/** Links `room` to a channel's calendar that holds `events`, and reads it once. */
async function linkCalendar({ server, owner }, code, room, events = []) {
  const calendar = (await startStandInChannel(server)).addCalendar(code);
  calendar.events = events;
  const channel = await owner.post("/channels", { code });
  await owner.post(`/channels/${channel.id}/mappings`, {
    externalRoomCode: "ocean",
    roomId: room.id,
    feedUrl: calendar.url,
  });
  await owner.post(`/channels/${channel.id}/sync?wait=true`);
  return calendar;
}

test.describe("at the desk", { tag: "@phone-only" }, () => {
  test("a discounted stay names its discount, and is cancelled only after a yes", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    await owner.post("/discounts", {
      name: "Regulars",
      kind: "permanent",
      valueType: "percent",
      value: 10,
      active: true,
    });
    const { id } = await owner.book(room, day(1), day(2));
    await open(`reservations/${id}`);
    await expect(
      shown(page, "Regulars · Included in the amount"),
    ).toBeVisible();

    await button(page, "Cancel reservation").click();
    await button(dialog(page), "Go back").click();
    expect(await owner.stays()).toMatchObject([{ status: "confirmed" }]);

    await button(page, "Cancel reservation").click();
    await button(dialog(page), "Cancel reservation").click();
    await expect(
      shown(page, "Status changed from Confirmed to Cancelled"),
    ).toBeVisible();
    await owner.book(room, day(1), day(2));
  });

  test("the form learns of a channel's booking that no poll has fetched yet", async ({
    page,
    server,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    const calendar = await linkCalendar({ server, owner }, "airbnb", room);
    await open("reservations");
    calendar.events = [
      { uid: "new-1", code: "HMQ4T7ZK2B", checkIn: day(2), checkOut: day(4) },
    ];

    await fillBooking(page, "Nam Yeji", day(3), day(4));
    await expect(shown(page, `Room full on ${day(3)}`)).toBeVisible();
  });

  test("the form warns of a booking that waits in the Inbox for its nights", async ({
    page,
    server,
    owner,
    open,
  }) => {
    // With two rooms it has no likely one, so it holds nothing.
    await owner.addRoom();
    await owner.addRoom({ name: "Garden B" });
    const feed = (await startStandInChannel(server)).addFeed();
    const { id } = await owner.post("/channels", {
      code: "agoda",
      externalAccount: "A1",
      commissionPct: 15,
      bookingFeed: { url: feed.url },
    });
    feed.publish({
      id: "A-7",
      status: "confirmed",
      roomCode: "Unknown Suite",
      guestName: "Mina Seo",
      checkIn: day(2),
      checkOut: day(4),
    });
    await owner.post(`/channels/${id}/sync?wait=true`);
    await open("reservations");

    await fillBooking(page, "Nam Yeji", day(3), day(4));
    await page.getByRole("radio", { name: /^Ocean A/ }).click();
    await expect(
      page.getByText("Something from Agoda that waits"),
    ).toBeVisible();
    await button(page, "Save").click();
    await expect(rowOf(page, "Nam Yeji")).toBeVisible();
  });

  test("today turns at the property's midnight", async ({
    page,
    owner,
    open,
  }) => {
    const room = await owner.addRoom();
    await owner.book(room, "2032-03-28", "2032-03-29");
    await page.clock.install({ time: "2032-03-27T23:50:00+09:00" });
    await open("reservations");
    await expect(button(page, "Today, Sat, Mar 27, 0 arrivals")).toBeVisible();

    await page.clock.fastForward("11:00");
    await expect(button(page, "Arrivals 1")).toBeVisible();
    await expect(
      button(page, "Today, Sun, Mar 28, 1 arrival"),
    ).toBeInViewport();
  });
});
