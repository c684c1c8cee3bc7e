import { addDays, todayIn } from "../rules/dates.js";
import { startMailRelay } from "../test/support/mailRelay.js";
import { startStandInChannel } from "../standIns/standInChannel.js";
import { day, nights, openDetail } from "./deskSteps.js";
import { button, heading } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

const installed = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

const notificationsOf = (page) =>
  page.evaluate(async () => {
    const shown = await (
      await navigator.serviceWorker.ready
    ).getNotifications();
    return shown.map(({ title, data }) => ({ title, path: data.path }));
  });

test("a channel's booking is announced in the open app, and the alert opens it", async ({
  page,
  context,
  server,
  owner,
  open,
}) => {
  await context.grantPermissions(["notifications"]);
  await owner.addRoom();
  const feed = (await startStandInChannel(server)).addFeed();
  const { id } = await owner.post("/channels", {
    code: "agoda",
    externalAccount: "A1",
    commissionPct: 15,
    bookingFeed: { url: feed.url },
  });
  await open("alerts");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await installed(page);

  const checkIn = addDays(todayIn(owner.property.timeZone), 20);
  feed.publish({
    id: "A-7",
    status: "confirmed",
    roomCode: "Ocean A",
    guestName: "Mina Seo",
    checkIn,
    checkOut: addDays(checkIn, 2),
  });
  await owner.post(`/channels/${id}/sync?wait=true`);
  const [stay] = await owner.stays();
  const title = "New booking from Agoda";
  await expect(
    page.getByRole("status").filter({ hasText: title }),
  ).toBeVisible();
  await expect
    .poll(() => notificationsOf(page))
    .toEqual([{ title, path: `reservations/${stay.id}` }]);

  await page.getByRole("button", { name: title }).click();
  await expect(page).toHaveURL(new RegExp(`/app/reservations/${stay.id}$`));
  await button(page, "Back").click();

  await goTo(page, "Settings");
  await page.getByRole("switch", { name: "New bookings" }).click();
  await expect
    .poll(async () => (await owner.get("/notices/preferences")).booked)
    .toBe(false);
  await button(page, "Send a test alert").click();
  await expect
    .poll(() => notificationsOf(page))
    .toContainEqual({ title: "Test alert", path: "settings" });
});

test("an overbooking's alert stays until it is opened or dismissed, or the clash is gone", async ({
  page,
  server,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const feed = (await startStandInChannel(server)).addFeed();
  const { id } = await owner.post("/channels", {
    code: "agoda",
    bookingFeed: { url: feed.url },
  });
  await owner.book(room, day(1), day(9));
  function send(guestName, from, status = "confirmed") {
    feed.publish(
      nights(from, from + 1, {
        id: guestName,
        guestName,
        status,
        roomCode: "Ocean A",
      }),
    );
    return owner.post(`/channels/${id}/sync?wait=true`);
  }
  const alert = page
    .getByRole("alert")
    .filter({ hasText: "A booking from Agoda overbooks a room" });
  async function expectSeen() {
    await expect(alert).toBeHidden();
    await expect
      .poll(async () => (await owner.get("/notices/unseen")).notice)
      .toBeNull();
  }

  // It comes before this device has ever opened the app.
  await send("Mina Seo", 1);
  await page.clock.install();
  await open("rooms");
  await expect(alert).toContainText("Mina Seo · Ocean A");
  await page.clock.fastForward("00:20");
  await expect(alert).toBeVisible();
  await page.reload();
  await alert.getByRole("link").click();
  await expect(page).toHaveURL(/\/app\/reservations\/[\w-]+$/);
  await expectSeen();

  await open("reservations");
  await send("Jun Park", 3);
  await send("Ara Lim", 5);
  await expect(alert).toContainText(/Jun Park.*and 1 more/);
  await openDetail(page, "Jun Park");
  await expect(alert).toContainText("Ara Lim");
  await send("Ara Lim", 5, "cancelled");
  await expectSeen();

  await send("Hana Yoo", 7);
  await button(alert, "Dismiss this alert").click();
  await expectSeen();
});

test("Settings says when notifications are blocked and no alert can arrive", async ({
  page,
  context,
  open,
}) => {
  // Granting none denies all.
  await context.grantPermissions([]);
  await open("settings");
  await expect(page.getByText("Notifications are blocked")).toBeVisible();
  await expect(page.getByText("No alert can reach you")).toBeVisible();
});

test("the desktop app opens with no connection, and catches up when it is back", async ({
  page,
  context,
  owner,
  open,
}) => {
  await owner.addRoom();
  await open("rooms");
  await expect(heading(page, "Ocean A")).toBeVisible();
  await installed(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((text) => text.includes("Ocean A")),
  );

  await context.setOffline(true);
  await page.reload();
  await expect(heading(page, "Ocean A")).toBeVisible();
  await expect(button(page, "Add room")).toBeDisabled();

  await owner.addRoom({ name: "Garden" });
  await context.setOffline(false);
  await expect(heading(page, "Garden")).toBeVisible();
  await expect(button(page, "Add room")).toBeEnabled();
});

test(
  "a test e-mail reaches the owner, or Settings says why not",
  { tag: "@phone-only" },
  async ({ page, server, owner, open }) => {
    const relay = await startMailRelay(server);
    server.app.settings.smtpUrl = relay.url;
    await open("settings");
    relay.refusing = true;
    await button(page, "Send a test e-mail").click();
    await expect(page.getByText(/Mailbox is full/)).toBeVisible();

    relay.refusing = false;
    await button(page, "Send a test e-mail").click();
    await expect(
      page.getByText(`Test e-mail sent to ${owner.email}`),
    ).toBeVisible();
    expect(relay.received.map((mail) => mail.to.text)).toEqual([owner.email]);
  },
);
