import { day, goOffline, rows } from "./deskSteps.js";
import { heading, radio } from "./support/find.js";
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
