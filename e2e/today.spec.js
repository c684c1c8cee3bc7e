import { day, goOffline } from "./deskSteps.js";
import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

test("Today has the day's guests, free rooms and cleaning, and a cleaner's text without phones or amounts", async ({
  page,
  owner,
  open,
}) => {
  const [garden, ocean, pine] = [
    await owner.addRoom({ name: "Garden" }),
    await owner.addRoom({ name: "Ocean" }),
    await owner.addRoom({ name: "Pine" }),
  ];
  const book = (room, from, to, guestName, more) =>
    owner.book(room, day(from), day(to), {
      ...{ guestName, guestPhone: "010-2345-6789", adults: 2 },
      ...{ memo: "Call 010-2345-6789 about 50,000", ...more },
    });
  await book(garden, -1, 0, "Ahn");
  await owner.edit(await book(ocean, -2, 0, "Bae"), { status: "checked_in" });
  const cho = await book(ocean, 0, 2, "Cho", { paidAmount: 300000 });
  await book(pine, -1, 1, "Do", { paidAmount: 100000 });
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await open("today");

  const part = (name) => page.getByRole("group", { name, exact: true });
  await expect(part("Arriving").getByTestId("guest")).toHaveText([
    /Ocean.*Cho · 2\sguests · 2 nights.*Last guest is still in/,
  ]);
  await expect(part("Leaving").getByTestId("guest")).toHaveText([/Ahn/, /Bae/]);
  await expect(part("Staying on")).toContainText("₩200,000 due");
  await expect(part("Free for the night").getByTestId("room-offer")).toHaveText(
    [/Garden.*₩150,000/],
  );
  await expect(page.getByTestId("job")).toHaveText([
    "OceanGuest arrives",
    "Garden",
  ]);

  await button(page, "Check in: Cho").click();
  await expect
    .poll(async () => (await owner.get(`/reservations/${cho.id}`)).status)
    .toBe("checked_in");

  await goOffline(page);
  await button(page, "Copy for cleaner").click();
  await expect(page.getByText("Copied")).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text.split("\n\n").slice(1)).toEqual([
    "Clean first, guests arrive from 15:00\n- Ocean",
    "Clean, nobody arrives\n- Garden",
    "Get ready for\n- Ocean · 2\u00a0guests · 2 nights",
    "Staying on\n- Pine",
  ]);

  await button(page, "Tomorrow").click();
  await expect(page.getByTestId("job")).toHaveText(["Pine"]);
});
