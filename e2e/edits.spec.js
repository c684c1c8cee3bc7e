// Two people edit one thing, and a save whose reply was lost is tried again.
import { day } from "./deskSteps.js";
import { expectInView, save, sideOf } from "./formSteps.js";
import { card } from "./roomSteps.js";
import { button, field } from "./support/find.js";
import { test as base, expect, openAs } from "./support/test.js";

const SALE = {
  name: "Sale",
  kind: "permanent",
  valueType: "percent",
  value: 10,
};

const test = base.extend({
  /** Opens a path on this device and on a second one, and gives the second. */
  async openOnBoth({ browser, server, owner, open }, use) {
    const context = await browser.newContext();
    await use(async (path) => {
      const other = await context.newPage();
      await Promise.all([open(path), openAs(other, server, owner, path)]);
      return other;
    });
    await context.close();
  },
  listed: ({ owner }, use) =>
    use(async (path) => (await owner.get(path)).items),
});

async function saveAndClose(page) {
  await save(page);
  await expect(button(page, "Save")).toBeHidden();
}

/** The server takes what `press` sends to `path`, and its reply never arrives. */
async function loseReply(page, path, press = save) {
  let isLost = false;
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (isLost || route.request().method() === "GET") return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
  await press(page);
  await expect(page.getByText("The server cannot be reached.")).toBeVisible();
}

async function priceSeason(page, name, price) {
  await button(page, `Edit ${name}`).click();
  await field(page, "Season price per night").fill(price);
  await button(page, "Done").click();
}

async function editSeasonalRoom(owner, openOnBoth) {
  await owner.addRoom({
    unitNames: ["201", "202"],
    seasons: [
      { name: "Peak", from: day(10), to: day(20), basePrice: 200000 },
      { name: "Festival", from: day(30), to: day(31), basePrice: 200000 },
    ],
  });
  return openOnBoth("rooms");
}

test("two people's changes to different fields and seasons of a room all stand", async ({
  page,
  owner,
  openOnBoth,
  listed,
}) => {
  const other = await editSeasonalRoom(owner, openOnBoth);
  for (const device of [page, other])
    await button(card(device, "Ocean A"), "Edit").click();
  await field(other, "Base price per night").fill("160000");
  await priceSeason(other, "Peak", "210000");
  await saveAndClose(other);
  await field(page, "Room name").fill("Ocean View");
  await priceSeason(page, "Festival", "300000");
  await saveAndClose(page);
  expect(await listed("/rooms")).toMatchObject([
    {
      name: "Ocean View",
      basePrice: 160000,
      seasons: [{ basePrice: 210000 }, { basePrice: 300000 }],
    },
  ]);
});

test("the second person chooses where both changed a room's price, season or unit names", async ({
  page,
  owner,
  openOnBoth,
  listed,
}) => {
  const other = await editSeasonalRoom(owner, openOnBoth);
  for (const [device, price, names] of [
    [page, "170000", "201, 203"],
    [other, "160000", "301, 202"],
  ]) {
    await button(card(device, "Ocean A"), "Edit").click();
    await field(device, "Base price per night").fill(price);
    await priceSeason(device, "Peak", `1${price}`);
    await field(device, "Numbers or names").fill(names);
  }
  await field(other, "Friday night").fill("180000");
  await saveAndClose(other);

  await save(page);
  await expectInView(
    page.getByRole("alert").getByText("3 things were changed"),
  );
  await expect(sideOf(page, "Base price per night", "Theirs")).toContainText(
    "₩160,000",
  );
  await sideOf(page, "Base price per night", "Mine").click();
  await sideOf(page, "Numbers or names", "Theirs").click();
  await save(page);
  await expectInView(page.getByText("Choose which one to keep"));
  expect(await listed("/rooms")).toMatchObject([{ basePrice: 160000 }]);
  await sideOf(page, "Peak", "Theirs").click();
  await saveAndClose(page);
  expect(await listed("/rooms")).toMatchObject([
    {
      basePrice: 170000,
      fridayPrice: 180000,
      unitNames: ["301", "202"],
      seasons: [{ basePrice: 1160000 }, { basePrice: 200000 }],
    },
  ]);
});

test("two people edit a discount: the same field is shown, and the others stand", async ({
  page,
  owner,
  openOnBoth,
  listed,
}) => {
  const { id } = await owner.post("/discounts", SALE);
  const other = await openOnBoth(`discounts/${id}`);
  await field(page, "Value").fill("20");
  await field(page, "Name").fill("Long stay");
  await field(other, "Value").fill("15");
  await field(other, "Minimum nights").fill("3");
  await saveAndClose(other);

  await save(page);
  await expect(sideOf(page, "Value", "Mine")).toContainText("20% off");
  await sideOf(page, "Value", "Theirs").click();
  await expect(field(page, "Value")).toHaveValue("15");
  await saveAndClose(page);
  expect(await listed("/discounts")).toMatchObject([
    { name: "Long stay", value: 15, minNights: 3 },
  ]);
});

test("a discount whose reply was lost is made once, as the form says at the last try", async ({
  page,
  open,
  listed,
}) => {
  await open("discounts/new");
  await field(page, "Name").fill("Sale");
  await page.getByRole("radio", { name: "Permanent" }).click();
  await field(page, "Value").fill("10");
  await loseReply(page, "/discounts");
  await field(page, "Value").fill("12");
  await saveAndClose(page);
  expect(await listed("/discounts")).toMatchObject([
    { name: "Sale", value: 12 },
  ]);
});

test("an edit whose reply was lost can be taken back", async ({
  page,
  owner,
  open,
  listed,
}) => {
  const { id } = await owner.post("/discounts", SALE);
  await open(`discounts/${id}`);
  await field(page, "Value").fill("50");
  await loseReply(page, `/discounts/${id}`);
  await field(page, "Value").fill("10");
  await saveAndClose(page);
  expect(await listed("/discounts")).toMatchObject([{ value: 10 }]);
});

test("a room and a closure whose replies were lost are made once", async ({
  page,
  open,
  listed,
}) => {
  await open("rooms");
  await button(page, "Add room").click();
  await field(page, "Room name").fill("Twin");
  await field(page, "Base price per night").fill("90000");
  await loseReply(page, "/rooms");
  await field(page, "Room name").fill("Double");
  await saveAndClose(page);
  expect(await listed("/rooms")).toMatchObject([{ name: "Double" }]);

  await button(card(page, "Double"), "Close nights").click();
  const close = () => button(page.getByRole("dialog"), "Close nights").click();
  await loseReply(page, "/closures", close);
  await field(page, "Note").fill("Boiler");
  await close();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await listed("/closures")).toMatchObject([{ note: "Boiler" }]);
});

test("the property, channel and mapping dialogs leave what was saved elsewhere meanwhile", async ({
  page,
  owner,
  open,
  listed,
}) => {
  const { id: roomId } = await owner.addRoom();
  const { id: gardenId } = await owner.addRoom({ name: "Garden" });
  const { id } = await owner.post("/channels", {
    code: "naver",
    mappings: [{ externalRoomCode: "SEA", roomId }],
  });
  const mappings = `/channels/${id}/mappings`;

  await open("settings");
  await button(page, "Edit property").click();
  await saveAndClose(page);
  await button(page, "Edit property").click();
  await field(page, "Property name").fill("Pine House");
  await owner.patch("/properties/current", { checkInTime: "16:00" });
  await saveAndClose(page);
  expect(await owner.get("/properties/current")).toMatchObject({
    name: "Pine House",
    checkInTime: "16:00",
  });

  await open(`channels/${id}`);
  await button(page, "Commission and account").click();
  await field(page, "Commission").fill("7");
  await owner.patch(`/channels/${id}`, { externalAccount: "pine" });
  await saveAndClose(page);
  expect(await listed("/channels")).toMatchObject([
    { commissionPct: 7, externalAccount: "pine" },
  ]);

  await button(page, "Edit SEA").click();
  await field(page, "Channel's room code").fill("OCEAN");
  const [mapping] = await listed(mappings);
  await owner.patch(`/mappings/${mapping.id}`, { roomId: gardenId });
  await saveAndClose(page);
  expect(await listed(mappings)).toMatchObject([
    { externalRoomCode: "OCEAN", roomId: gardenId },
  ]);
});
