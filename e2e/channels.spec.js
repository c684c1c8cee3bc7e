import { startDovecot, WITHOUT_DOVECOT } from "../test/support/dovecot.js";
import { startStandInChannel } from "../standIns/standInChannel.js";
import { day, openDetail, rowOf, rows, shown } from "./deskSteps.js";
import { button, field } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

async function pickChannel(page, query, name) {
  await button(page, "Connect").click();
  await page.getByLabel("Search 73 channels").fill(query);
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

test("a feed's booking arrives with its dates locked, and its cancellation keeps the record", async ({
  page,
  server,
  owner,
  open,
}) => {
  await owner.addRoom();
  const feed = (await startStandInChannel(server)).addFeed();
  await open("channels");

  await pickChannel(page, "ㄸㄴㅇ", "Ddnayo");
  await page.getByRole("radio", { name: "Booking feed" }).click();
  await field(page, "Feed address").fill(feed.url);
  await field(page, "Channel's code for Ocean A").fill("OCEAN");
  await field(page, "Account code").fill("PINE-7");
  await button(page, "Connect").click();
  await expect(shown(page, "Last synced just now")).toBeVisible();
  expect(feed.bookings.requests[0].query.account).toBe("PINE-7");

  feed.publish({
    id: "D-501",
    status: "confirmed",
    roomCode: "OCEAN",
    checkIn: day(3),
    checkOut: day(5),
    guestName: "Seo Minji",
    amount: 280000,
  });
  await button(page, "Sync now").click();
  await expect(page.getByText(/ · 1 new$/)).toBeVisible();
  await button(page, "See reservations").click();
  await expect(rowOf(page, "Seo Minji")).toContainText("Ddnayo");
  await openDetail(page, "Seo Minji");
  await button(page, "Edit").click();
  await expect(field(page, "Amount")).toBeDisabled();
  await expect(
    page.getByRole("button", { name: /^Check-(in|out):/ }),
  ).toHaveCount(0);

  feed.publish({ id: "D-501", status: "cancelled" });
  await open("channels");
  await button(page, "Sync now").click();
  await goTo(page, "Reservations");
  await expect(rowOf(page, "Seo Minji")).toContainText("Cancelled");
});

test("a pasted Airbnb link says what it holds, and its stays reach the list", async ({
  page,
  server,
  owner,
  open,
}) => {
  await owner.addRoom();
  const airbnb = await startStandInChannel(server);
  const signInPage = airbnb.addCalendar("airbnb");
  signInPage.misbehave("login");
  const calendar = airbnb.addCalendar("airbnb", [
    { code: "HMQ4T7ZK2A", checkIn: day(1), checkOut: day(3) },
    { code: "HMB8W3XN5C", checkIn: day(3), checkOut: day(6) },
    { isBlock: true, checkIn: day(8), checkOut: day(10) },
  ]);
  await open("channels");

  await pickChannel(page, "air", "Airbnb");
  const link = field(page, "Calendar link for Ocean A");
  await link.fill(signInPage.url);
  await expect(page.getByRole("alert")).toContainText(
    "This is a web page, not a calendar",
  );
  await link.fill(` ${calendar.url} `);
  await expect(shown(page, "2 bookings · 1 block left out")).toBeVisible();
  await button(page, "Connect").click();

  await expect(shown(page, "Last synced just now")).toBeVisible();
  await expect(
    shown(page, "The internet cannot reach this address"),
  ).toBeVisible();
  const ourLink = page.getByRole("group", { name: "Our link for Ocean A" });
  const exportUrl = await ourLink.getByText(/\.ics$/).textContent();
  await fetch(exportUrl);
  await expect(shown(page, "Airbnb read it just now")).toBeVisible();

  await page.getByRole("button", { name: /^Renew/ }).click();
  await button(page.getByRole("dialog"), "Renew").click();
  await expect(ourLink).not.toContainText(exportUrl);
  expect((await fetch(exportUrl)).status).toBe(404);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await ourLink.getByRole("button").click();
  const copied = await page.evaluate("navigator.clipboard.readText()");
  expect((await fetch(copied)).status).toBe(200);

  await button(page, "See reservations").click();
  await expect(rows(page)).toHaveCount(2);
  await expect(rows(page).first()).toContainText("Airbnb");
});

test("a refused link is shown beside its room, and nothing is connected until it is put right", async ({
  page,
  server,
  owner,
  open,
}) => {
  for (const name of ["Attic", "Ocean A", "Pine"])
    await owner.addRoom({ name });
  const airbnb = await startStandInChannel(server);
  const [ocean, pine] = [
    airbnb.addCalendar("airbnb"),
    airbnb.addCalendar("airbnb"),
  ];
  const channels = async () => (await owner.get("/channels")).items;
  await open("channels");

  await pickChannel(page, "air", "Airbnb");
  await field(page, "Calendar link for Ocean A").fill(ocean.url);
  const pineLink = field(page, "Calendar link for Pine");
  await pineLink.fill(ocean.url);
  await button(page, "Connect").click();
  await expect(
    shown(page, "This link is already connected, as “Ocean A”"),
  ).toBeVisible();
  await expect(pineLink).toBeFocused();
  expect(await channels()).toEqual([]);

  await pineLink.fill(pine.url);
  await button(page, "Connect").click();
  await expect(shown(page, "Last synced just now")).toBeVisible();
  expect(await channels()).toMatchObject([{ code: "airbnb", linkCount: 2 }]);
});

test("a channel's mapping and commission are edited, and it is paused, resumed and disconnected", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await open("channels");
  await pickChannel(page, "gmarket", "Gmarket");
  await button(page, "Connect NOL (Yanolja)").click();
  await button(page, "Connect").click();
  const dialog = page.getByRole("dialog");

  await button(page, "Map a room").click();
  await field(page, "Channel's room code").fill("바비큐 세트");
  await page.getByRole("radio", { name: "Not a room" }).click();
  await button(dialog, "Save").click();
  await expect(shown(page, "“바비큐 세트” on NOL (Yanolja)")).toBeVisible();
  await button(page, "Edit Ocean A").click();
  await field(page, "Channel's room code").fill("바비큐 세트");
  await button(dialog, "Save").click();
  await expect(dialog).toContainText("This code is mapped to another room");
  await field(page, "Channel's room code").fill("오션 스위트");
  await button(dialog, "Save").click();
  await expect(shown(page, "“오션 스위트” on NOL (Yanolja)")).toBeVisible();

  await button(page, "Edit 바비큐 세트").click();
  await button(dialog, "Remove").click();
  await button(page.getByRole("dialog", { name: /^Remove/ }), "Remove").click();
  await expect(button(page, "Edit 바비큐 세트")).toBeHidden();

  await button(page, "Commission and account").click();
  await field(page, "Commission").fill("9.7");
  await button(dialog, "Save").click();
  await expect(shown(page, "9.7% commission · 1 room")).toBeVisible();

  await button(page, "Pause").click();
  await button(dialog, "Pause").click();
  await expect(shown(page, "Paused")).toBeVisible();
  await button(page, "Resume").click();
  await expect(shown(page, "Waiting for the first message")).toBeVisible();
  await button(page, "Disconnect").click();
  await button(dialog, "Disconnect").click();
  await expect(shown(page, "No channels yet")).toBeVisible();
});

test("the mailbox says why it refuses, then connects; a forwarded text shows its arrival", async ({
  page,
  server,
  open,
}) => {
  test.skip(Boolean(WITHOUT_DOVECOT), String(WITHOUT_DOVECOT));
  const { account } = await startDovecot(server);
  await open("channels/messages");

  await button(page, "Connect mailbox").click();
  await page.getByRole("radio", { name: "Other" }).click();
  await field(page, "IMAP server").fill(account.host);
  await field(page, "Port").fill(String(account.port));
  await page.getByRole("switch", { name: "Use SSL" }).click();
  await field(page, "E-mail address or ID").fill(account.username);
  await field(page, "App password").fill(account.password);
  await field(page, "Folder").fill("Bookings");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText(
    "The mailbox has no folder of this name",
  );
  await field(page, "Folder").clear();
  await button(page, "Test connection").click();
  await expect(shown(page, "It works: 1 folder to watch")).toBeVisible();
  await button(page, "Save").click();
  await expect(shown(page, `Connected · ${account.username}`)).toBeVisible();

  const address = page.getByRole("group", { name: "Forwarding address" });
  const url = await address.getByText(/^http/).textContent();
  await fetch(url, { method: "POST", body: "예약" });
  await expect(shown(page, "Last text arrived just now")).toBeVisible();
});
