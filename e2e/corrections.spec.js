import { nights, openDetail, rows, shown } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, field } from "./support/find.js";
import { expect, goTo } from "./support/test.js";

const PHONE_ONLY = { tag: "@phone-only" };
const INPUTS = "Messages and rows that made it";

const agree = (page, label) => button(page.getByRole("dialog"), label).click();
const storedText = (page) =>
  page.evaluate(() => Object.values(localStorage).join());

test("a stay shows the owner what made it, and the device keeps none of it", async ({
  page,
  desk,
}) => {
  await desk.open("reservations");
  const booking = nights(1, 3, { externalId: "N-1", guestName: "Moon Gaeun" });
  await desk.report("naver", booking, { text: "<b>Door code 4471</b>" });
  await desk.report(
    "naver",
    { ...booking, amount: 250000 },
    { route: "file", text: "N-1, 250000" },
  );
  await openDetail(page, "Moon Gaeun");
  const texts = page.getByRole("group", { name: "Original message" });
  await expect(button(page, INPUTS)).toBeVisible();
  await expect(texts).toHaveCount(0);
  await button(page, INPUTS).click();
  await expect(texts).toHaveText(["<b>Door code 4471</b>", "N-1, 250000"]);

  const [stay] = await desk.stays();
  await desk.edit(stay, { memo: "Stored after the texts were shown" });
  await expect.poll(() => storedText(page)).toContain("Stored after");
  expect(await storedText(page)).not.toContain("Door code");

  await desk.open(`reservations/${stay.id}`, { as: await desk.addStaff() });
  await expect(page.getByText(/^Booked: Ocean A/)).toBeVisible();
  await expect(button(page, INPUTS)).toBeHidden();
});

test("a wrong mapping is corrected, and its coming stays move", async ({
  page,
  desk,
}) => {
  await desk.addRoom({ name: "Garden B" });
  const naver = await desk.connect("naver");
  await desk.post(`/channels/${naver.id}/mappings`, {
    externalRoomCode: "Deluxe",
    roomId: desk.room.id,
  });
  const report = (fields) =>
    desk.report("naver", { roomCode: "Deluxe", ...fields }, { text: "Sent" });
  await report(nights(-5, -3, { externalId: "N-1" }));
  await report(nights(5, 7, { externalId: "N-2" }));
  const rooms = async () => (await desk.stays()).map((it) => it.roomName);

  async function mapTo(name, warning, confirmation) {
    await button(page, "Edit Deluxe").click();
    await page.getByRole("radio", { name }).click();
    await button(page, "Save").click();
    await expect(page.getByText(warning)).toBeVisible();
    await agree(page, confirmation);
  }

  await desk.open(`reservations/${(await desk.stays())[1].id}`);
  await button(page, INPUTS).click();
  await button(page, "Wrong room? Check the mapping").click();
  await mapTo("Garden B", /put in Ocean A move to Garden B/, "Back");
  expect(await rooms()).toEqual(["Ocean A", "Ocean A"]);
  await button(page, "Save").click();
  await agree(page, "Save and move");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await rooms()).toEqual(["Ocean A", "Garden B"]);

  await mapTo("Not a room", /Nothing is cancelled now/, "It is not a room");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await desk.asked()).toEqual(["missing"]);
  await report(nights(10, 11, { externalId: "N-3" }));
  await mapTo("Garden B", /that were left out go into/, "Save and add");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await rooms()).toEqual(["Ocean A", "Garden B", "Garden B"]);
  expect(await desk.asked()).toEqual([]);
});

test(
  "a link that was mapped to the wrong room takes its stays along",
  PHONE_ONLY,
  async ({ page, desk }) => {
    await desk.addRoom({ name: "Garden B" });
    const { channel, mapping, list } = await desk.link("airbnb");
    await list([nights(5, 7, { code: "HMWRONG001" })]);
    await desk.open(`channels/${channel.id}`);
    await button(page, `Edit ${mapping.externalRoomCode}`).click();
    await page.getByRole("radio", { name: "Garden B" }).click();
    await button(page, "Save").click();
    await agree(page, "Save and move");
    await expect
      .poll(() => desk.stays())
      .toMatchObject([{ roomName: "Garden B", status: "confirmed" }]);
  },
);

test("an own block leaves the list, and is undone from the toast and from its record", async ({
  page,
  desk,
}) => {
  await (await desk.link("booking")).list([nights(1, 3)]);
  await desk.open("reservations");
  await openDetail(page, "Name not given");

  async function markAsBlock() {
    await button(page, "This is my own block").click();
    await agree(page, "It is my own block");
    await expect(shown(page, "No guest")).toBeVisible();
    await expect(page.getByTestId("stay")).toHaveCount(0);
    await expect(page.getByText(/(to|from) Cancelled/)).toHaveCount(0);
    expect(await desk.stays()).toEqual([]);
  }

  for (const undo of ["Undo", "Undo the block"]) {
    await markAsBlock();
    await button(page, undo).click();
    await expect(button(page, "This is my own block")).toBeVisible();
    expect(await desk.stays()).toMatchObject([
      nights(1, 3, { status: "confirmed" }),
    ]);
  }
});

test("the calendar draws an own block, keeps its nights bookable and undoes it", async ({
  page,
  desk,
}) => {
  await (await desk.link("booking")).list([nights(1, 3)]);
  await desk.post(`/reservations/${(await desk.stays())[0].id}/own-block`);
  await desk.open("calendar");
  const block = page.getByRole("button", {
    name: /^Own block, Ocean A, .*, Booking\.com$/,
  });
  const free = page.getByRole("button", { name: /^Ocean A, .*, Free$/ });
  await expect(block).toBeVisible();
  await expect(free).toHaveCount(35);

  // The grid starts with last night.
  await free.nth(2).click();
  await expect(page.getByText(/blocked on Booking\.com/)).toBeVisible();
  await expect(field(page, "Guest name")).toBeVisible();
  await button(page, "Back").click();

  await block.click();
  await agree(page, "Undo the block");
  await expect(block).toBeHidden();
  await expect(free).toHaveCount(33);
  await goTo(page, "Reservations");
  await expect(rows(page)).toHaveText([/Booking\.com.*Confirmed/]);
});

test(
  "staff cannot undo an own block, and one that has ended says so",
  PHONE_ONLY,
  async ({ page, desk }) => {
    const link = await desk.link("booking");
    await link.list([nights(1, 3), nights(10, 12)]);
    const [stay] = await desk.stays();
    await desk.post(`/reservations/${stay.id}/own-block`);
    await desk.open("calendar", { as: await desk.addStaff() });
    await page.getByRole("button", { name: /^Own block/ }).click();
    await expect(
      page.getByText(/^The owner blocked these nights/),
    ).toBeVisible();
    await expect(button(page, "Undo the block")).toBeHidden();

    await desk.open(`reservations/${stay.id}`);
    await expect(button(page, "Undo the block")).toBeVisible();
    await link.list([nights(10, 12)]);
    await expect(page.getByText(/^The block has ended/)).toBeVisible();
    await expect(button(page, "Undo the block")).toBeHidden();
  },
);
