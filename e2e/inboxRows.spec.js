import { applyReports } from "../server/channels/intake/index.js";
import { day, nights } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field } from "./support/find.js";
import { expect } from "./support/test.js";

const item = (page, name) => page.getByRole("article", { name });

const importRows = ({ app, property, room }, ...rows) =>
  applyReports(app, {
    propertyId: property.id,
    route: "list",
    reports: rows.map((it) => ({ kind: "booked", roomCode: room.name, ...it })),
  });

test("a row of the owner's list is joined to the stay that it may be", async ({
  page,
  desk,
}) => {
  const link = await desk.link("booking");
  await link.list([nights(20, 22)]);
  await importRows(desk, nights(2, 3, { guestName: "이두리" }));
  await importRows(
    desk,
    nights(8, 10, { guestName: "이두리" }),
    nights(20, 22, { guestName: "김하나" }),
  );
  await desk.open("inbox?kind=ambiguous");

  const edited = item(page, "An edited row, or a new booking?");
  await expect(edited).toContainText("The row in your own list");
  await button(edited, "Same booking, update it").click();
  await expect(edited).toBeHidden();
  await button(page, "Yes, the same guest").click();
  await expect.poll(desk.live).toMatchObject([
    { guestName: "이두리", checkIn: day(8) },
    { guestName: "김하나", channelCode: "booking" },
  ]);
});

test("a party too large for its room is given a count of rooms", async ({
  page,
  desk,
}) => {
  await desk.addRoom({ name: "Twin", units: 4 });
  const row = {
    externalId: "A1",
    roomCode: "Twin",
    adults: 6,
    noRoomCount: true,
  };
  await desk.report("agoda", nights(2, 4, row), { route: "file" });
  await desk.open("inbox?kind=unreadable");

  const card = item(page, "How many rooms is this booking for?");
  await button(card, "Save booking").click();
  await expect(card.getByRole("alert")).toHaveText("This is required");
  await field(card, "Rooms or beds").fill("3");
  await button(card, "Save booking").click();
  await expect(card).toBeHidden();
  expect((await desk.stays()).map(({ adults }) => adults)).toEqual([2, 2, 2]);
});
