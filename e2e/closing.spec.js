import { nights } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button } from "./support/find.js";
import { expect } from "./support/test.js";

const book = (desk, room, from, to, more) =>
  desk.book(room, ...Object.values(nights(from, to)), more);

async function sellOnNaver(desk, ...rooms) {
  const { id } = await desk.connect("naver");
  for (const { id: roomId, name: externalRoomCode } of rooms)
    await desk.post(`/channels/${id}/mappings`, { externalRoomCode, roomId });
}

const pending = async (desk) =>
  (await desk.get("/inbox?kind=close_by_hand")).items.flatMap(({ details }) =>
    details.ranges.map(({ roomName }) => roomName),
  );

const dayOfMonth = (offset) => Number(nights(offset, 0).checkIn.slice(8));

test("staff work through a long list, a range or a room at a time", async ({
  page,
  desk,
}) => {
  const dorm = await desk.addRoom({ name: "Dorm", units: 6 });
  await sellOnNaver(desk, desk.room, dorm);
  for (let from = 2; from < 50; from += 4)
    await book(desk, desk.room, from, from + 3);
  await book(desk, dorm, 3, 4, { units: 2 });
  await book(desk, dorm, 8, 9);
  const firstToLast = new RegExp(
    `\\s${dayOfMonth(2)} – .*\\s${dayOfMonth(4)}Close`,
  );
  await desk.open("inbox", { as: await desk.addStaff() });

  const item = page.getByRole("article", { name: /on Naver/ });
  const rows = item.getByRole("listitem");
  await expect(rows).toHaveCount(10);
  await expect(rows.first()).toContainText(firstToLast);
  await expect(rows.nth(1)).toContainText("Set Dorm to 4 left");
  await expect(
    button(item, "Open its partner site: Naver Booking"),
  ).toBeVisible();

  // The second tap of a double tap must not reach the next row.
  await rows.first().getByRole("button").dblclick({ delay: 150 });
  await expect(rows.first()).toContainText("Set Dorm to 4 left");
  expect(await pending(desk)).toHaveLength(13);

  await button(item, "Dorm").click();
  await button(item, "These 2 done").click();
  await expect(rows).toHaveCount(10);
  expect(await pending(desk)).toEqual(Array(11).fill("Ocean A"));
  await button(item, "These 10 done").click();
  await expect(rows).toHaveCount(1);
  await rows.getByRole("button").click();
  await expect(page.getByText("Nothing needs you")).toBeVisible();
});

test("a link's task says to refresh, and leaves the open screen once the export is read", async ({
  page,
  desk,
}) => {
  const airbnb = await desk.link("airbnb");
  await book(desk, desk.room, 3, 5);
  await desk.open("inbox");
  desk.app.jobs.start();
  const item = page.getByRole("article", { name: /on Airbnb/ });
  await expect(item).toContainText(/never read our calendar link.*refresh/);
  await expect(item.getByRole("button", { name: /^By hand/ })).toBeVisible();

  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await button(item, "Open its calendar: Airbnb").click();
  expect(await page.evaluate(() => window.opened)).toBe(
    "https://www.airbnb.com/multicalendar",
  );

  await airbnb.readExport();
  await expect(item).toBeHidden();
});
