import { day, goOffline, rows } from "./deskSteps.js";
import { button, heading, radio } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

const MOST_BYTES = 700_000;

test(
  "a first visit fetches at most 700 KB of the app, and the rest is there offline",
  { tag: "@phone-only" },
  async ({ page, owner, open }) => {
    const room = await owner.addRoom();
    await owner.book(room, day(0), day(1), { guestName: "Kim Minji" });
    await open("reservations");
    await expect(rows(page)).toHaveText([/Kim Minji/]);

    const bytes = await page.evaluate(() =>
      ["navigation", "resource"]
        .flatMap((type) => performance.getEntriesByType(type))
        .filter(({ name }) => name.includes("/app/"))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
    );
    expect(bytes).toBeGreaterThan(MOST_BYTES / 10);
    expect(bytes).toBeLessThanOrEqual(MOST_BYTES);

    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await goOffline(page);
    await page.reload();
    await goTo(page, "Rooms");
    await expect(heading(page, "Ocean A")).toBeVisible();
    await goTo(page, "Statistics");
    await expect(page.getByText(/^This needs the server/)).toBeVisible();
    await goTo(page, "Settings");
    await radio(page, "한국어").click();
    await expect(heading(page, "설정")).toBeVisible();
  },
);

test("words that fail to load are fetched again, and a failed switch says why @phone-only", async ({
  page,
  server,
}) => {
  const html = await (await page.request.get(`${server.url}/app/`)).text();
  const isWords = ({ pathname }) =>
    pathname.endsWith(".js") && !html.includes(pathname);
  await page.route(isWords, (route) => route.abort(), { times: 1 });
  await page.goto(`${server.url}/app/`);
  await expect(heading(page, "Sign in")).toBeVisible();

  await page.route(isWords, (route) => route.abort());
  await button(page, "한국어").click();
  await expect(page.getByText(/^The server cannot be reached/)).toBeVisible();
});

test("with the live stream blocked, another device's change still shows @phone-only", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await page.clock.install();
  await page.route("**/events", (route) => route.fulfill({ status: 502 }));
  await open("rooms");
  await expect(heading(page, "Ocean A")).toBeVisible();
  await owner.addRoom({ name: "Pine" });
  await expect(async () => {
    await page.clock.runFor(8000);
    await expect(heading(page, "Pine")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("a first screen with many headings is full of stays @phone-only", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  for (let night = 0; night < 12; night++)
    await owner.book(room, day(night), day(night + 1));
  await open("reservations");
  await expect(rows(page).nth(7)).toBeAttached();
  await expect(button(page, "Show more")).not.toBeInViewport();
});
