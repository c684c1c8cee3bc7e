import { legsOf } from "../rules/availability.js";
import { holidayOn } from "../rules/holidays.js";
import { day, goOffline, reconnect, shown } from "./deskSteps.js";
import { button, field, radio } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

const cell = (page, name) => page.getByRole("button", { name });

/** A pattern for how the calendar names a night. */
function nightName(offset) {
  const parts = { weekday: "short", month: "short", day: "numeric" };
  const format = new Intl.DateTimeFormat("en", { ...parts, timeZone: "UTC" });
  const holiday = holidayOn(day(offset)) ? ", [^,]+" : "";
  return `${format.format(new Date(day(offset)))}(, \\d{4})?${holiday}`;
}

const night = (page, place, offset, state = "Free") =>
  cell(page, new RegExp(`^${place}, ${nightName(offset)}, ${state}$`));

const addTwins = (owner) =>
  owner.addRoom({ name: "Twin", units: 3, unitNames: ["201", "202", "203"] });

const addDormitory = (owner) =>
  owner.addRoom({
    name: "Dorm",
    units: 40,
    maxGuests: 1,
    unitNames: Array.from({ length: 40 }, (_, n) => `B${n + 1}`),
  });

async function addPension(owner) {
  const pine = await owner.addRoom({ name: "Pine" });
  const maple = await owner.addRoom({ name: "Maple" });
  const includes = [pine.id, maple.id];
  const whole = await owner.addRoom({ name: "House", maxGuests: 6, includes });
  return { pine, maple, whole };
}

const book = (owner, room, from, to, guestName, more) =>
  owner.book(room, day(from), day(to), { guestName, adults: 1, ...more });

const move = (owner, { id, version }, place) =>
  owner.post(`/reservations/${id}/move`, { version, ...place });

const saved = (owner, { id }) => owner.get(`/reservations/${id}`);

async function middleOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Leaves the mouse's button down. */
async function dragOver(page, bar, target) {
  await bar.hover();
  await page.mouse.down();
  await page.mouse.move(...(await middleOf(target)), { steps: 6 });
}

async function confirmDrop(page) {
  await page.mouse.up();
  await button(page.getByRole("dialog"), "Move").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("each named unit has a row, and its free night books that unit", async ({
  page,
  owner,
  open,
}) => {
  const twin = await addTwins(owner);
  await book(owner, twin, 0, 2, "Pair", {
    units: 2,
    unitNames: ["201", "202"],
  });
  const closed = { from: day(1), to: day(2), unit: "203" };
  await owner.post("/closures", { roomId: twin.id, ...closed });
  await open("calendar");

  await expect(cell(page, /^Pair, Twin 20[12], /)).toHaveCount(2);
  await expect(cell(page, /^Closed, Twin 203, /)).toBeVisible();
  await expect(night(page, "Twin", 0, "1 free")).toHaveText("1");
  await expect(night(page, "Twin", 1, "Full")).toHaveText("0");
  await expect(shown(page, "Unassigned")).toBeHidden();

  await night(page, "Twin 202", 2).click();
  await expect(radio(page, "202")).toBeChecked();
  await field(page, "Guest name").fill("Mina");
  await button(page, "Save").click();
  await expect
    .poll(() => owner.stays("q=Mina"))
    .toMatchObject([{ unit: "202", unitPinned: true, checkIn: day(2) }]);
});

test("a stay without an unbroken unit, and two on one unit, all show", async ({
  page,
  owner,
  open,
}) => {
  const names = { units: 2, unitNames: ["201", "202"] };
  const twin = await owner.addRoom({ name: "Twin", ...names });
  await book(owner, twin, 0, 1, "First", { unit: "201" });
  await book(owner, twin, 1, 2, "Second", { unit: "202" });
  await book(owner, twin, 0, 2, "Between");
  const longer = await book(owner, twin, 2, 3, "Longer", { unit: "201" });
  await book(owner, twin, 3, 4, "Next", { unit: "201" });
  await owner.edit(longer, { checkOut: day(4) });
  await open("calendar");

  await expect(cell(page, /^Between, Twin, .*Unassigned/)).toBeVisible();
  await expect(night(page, "Twin 202", 0, "Full")).toBeVisible();
  await expect(cell(page, /^(Longer|Next), Twin 201, /)).toHaveCount(2);
  await expect(shown(page, "201 twice")).toBeVisible();
  await expect(shown(page, "Overbooked")).toBeHidden();
});

test("a night taken through the whole house opens the stay that takes it", async ({
  page,
  owner,
  open,
}) => {
  const { pine, whole } = await addPension(owner);
  await book(owner, whole, 0, 2, "Family Han");
  const solo = await book(owner, pine, 2, 4, "Solo Kim");
  await open("calendar");

  await expect(cell(page, /^Taken through House, Family Han/)).toHaveCount(2);
  await expect(night(page, "Maple", 2)).toBeVisible();
  await expect(night(page, "House", 2)).toBeHidden();
  await expect(shown(page, "Overbooked")).toBeHidden();
  await expect(cell(page, /, 2 rooms free$/)).toHaveCount(31);

  await cell(page, /^Taken through Pine, Solo Kim, House/).click();
  await expect(page).toHaveURL(new RegExp(`/reservations/${solo.id}$`));
});

test("a moved stay continues in its other room, also in months that only the server has", async ({
  page,
  owner,
  open,
}) => {
  const { pine, maple } = await addPension(owner);
  const old = await book(owner, pine, -100, -96, "Old Guest");
  await move(owner, old, { roomId: maple.id, from: day(-98) });
  await open(`calendar?from=${day(-100)}`);

  await expect(cell(page, /^Old Guest, Pine, .*Moves to/)).toBeVisible();
  await expect(cell(page, /^Old Guest, Maple, .*Moved here/)).toBeVisible();
  await expect(cell(page, /^Taken through .*, House/)).toHaveCount(2);
  await expect(night(page, "Pine", -98)).toBeVisible();
});

test("released nights are free, in the room and its whole house", async ({
  page,
  owner,
  open,
}) => {
  const { pine } = await addPension(owner);
  const stay = await book(owner, pine, -1, 3, "Early Bird");
  const arrived = await owner.edit(stay, { status: "checked_in" });
  await open("calendar");
  await expect(cell(page, /^Early Bird, Pine/)).toBeVisible();
  await expect(night(page, "House", 1)).toBeHidden();

  await owner.edit(arrived, { status: "checked_out", release: true });
  await expect(night(page, "Pine", 0)).toBeVisible();
  await expect(night(page, "House", 1)).toBeVisible();
  await expect(cell(page, /^Early Bird, Pine/)).toBeVisible();
});

test("a finger on a bar scrolls the calendar and drags nothing @phone-only", async ({
  page,
  owner,
  open,
}) => {
  const dorm = await addDormitory(owner);
  await book(owner, dorm, 0, 3, "Sleeper", { unit: "B10" });
  await open("calendar");
  const bar = cell(page, /^Sleeper, Dorm B10/);
  await expect(bar).toBeVisible();
  const [x, y] = await middleOf(bar);

  const device = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    device.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x, y });
  for (let step = 1; step <= 10; step++) {
    await touch("touchMove", { x, y: y - step * 30 });
  }
  await touch("touchEnd");

  await expect(night(page, "Dorm B18", 0)).toBeInViewport();
  await expect(page.locator("[draggable=true]")).toHaveCount(0);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(shown(page, "Dorm").first()).toBeInViewport();
});

test.describe("with a mouse", () => {
  test.skip(({ hasTouch }) => hasTouch, "A finger scrolls");

  test("a bar is dragged to another unit, and keeps its dates", async ({
    page,
    owner,
    open,
  }) => {
    const twin = await addTwins(owner);
    const stay = await book(owner, twin, 1, 3, "Mover", { unit: "201" });
    await book(owner, twin, 2, 4, "Stayer", { unit: "202" });
    await open("calendar");
    const bar = cell(page, /^Mover, /);

    await dragOver(page, bar, night(page, "Twin 202", 0));
    await expect(shown(page, "Twin 202 · Taken on these nights")).toBeVisible();
    await page.mouse.up();
    await expect(page.getByText(/^Twin 202 · /)).toBeHidden();

    await dragOver(page, bar, night(page, "Twin 203", 9));
    await expect(shown(page, "Twin 203 · Free")).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(shown(page, "Twin 203 · Free")).toBeHidden();
    await page.mouse.up();
    await expect(page.getByRole("dialog")).toBeHidden();
    expect(await saved(owner, stay)).toMatchObject({ version: 1 });

    await dragOver(page, bar, night(page, "Twin 203", 9));
    await confirmDrop(page);
    await expect
      .poll(() => saved(owner, stay))
      .toMatchObject({ unit: "203", checkIn: day(1), checkOut: day(3) });

    await cell(page, /^Mover, Twin 203/).click();
    await expect(page).toHaveURL(new RegExp(`/reservations/${stay.id}$`));
  });

  test("a guest in the house moves from tonight, and a later leg from its start", async ({
    page,
    owner,
    open,
  }) => {
    const { pine, maple } = await addPension(owner);
    const stay = await book(owner, pine, -1, 4, "Resident");
    await owner.edit(stay, { status: "checked_in" });
    const later = await book(owner, pine, 6, 10, "Later");
    await move(owner, later, { roomId: maple.id, from: day(8) });
    await book(owner, maple, 6, 7, "Neighbour");
    await open("calendar");

    await dragOver(page, cell(page, /^Resident/), night(page, "Maple", 0));
    await confirmDrop(page);
    await expect
      .poll(() => saved(owner, stay))
      .toMatchObject({
        roomId: pine.id,
        moves: [{ from: day(0), roomId: maple.id }],
      });

    await dragOver(page, cell(page, /^Later, Pine/), night(page, "House", 5));
    await expect(page.getByText(/^House · Full on /)).toBeVisible();
    await page.mouse.up();

    await dragOver(page, cell(page, /^Later, Maple/), night(page, "Pine", 8));
    await confirmDrop(page);
    await expect
      .poll(async () => legsOf(await saved(owner, later)))
      .toMatchObject([{ roomId: pine.id, from: day(6), to: day(10) }]);
  });

  test("one bed of a party is dragged to the far end of a dormitory", async ({
    page,
    owner,
    open,
  }) => {
    const dorm = await addDormitory(owner);
    const beds = { units: 2, unitNames: ["B1", "B2"] };
    const stay = await book(owner, dorm, 1, 3, "Friends", beds);
    await open("calendar");

    await dragOver(
      page,
      cell(page, /^Friends, Dorm B2/),
      night(page, "Dorm B4", 1),
    );
    await night(page, "Dorm B4", 1).evaluate((view) => {
      while (view.scrollHeight < view.clientHeight + 500)
        view = view.parentElement;
      view.scrollTop = view.scrollHeight;
    });
    const last = night(page, "Dorm B40", 1);
    await page.mouse.move(...(await middleOf(last)), { steps: 4 });
    await expect(shown(page, "Dorm B40 · Free")).toBeVisible();
    await confirmDrop(page);
    await expect
      .poll(() => saved(owner, stay))
      .toMatchObject({ units: 2, unitNames: ["B1", "B40"] });
  });

  test("a stay that the device does not hold is fetched for its move", async ({
    page,
    owner,
    open,
  }) => {
    const { pine, maple } = await addPension(owner);
    const stay = await book(owner, pine, -100, -98, "Misplaced");
    await open(`calendar?from=${day(-100)}`);

    await dragOver(page, cell(page, /^Misplaced/), night(page, "Maple", -100));
    await confirmDrop(page);
    await expect(cell(page, /^Misplaced, Maple/)).toBeVisible();
    expect(await saved(owner, stay)).toMatchObject({ roomId: maple.id });
  });

  test("a drag without a connection shows at once, and is sent later", async ({
    page,
    owner,
    open,
  }) => {
    const { pine, whole } = await addPension(owner);
    const stay = await book(owner, pine, 1, 3, "Upgrade");
    await open("reservations");
    await goTo(page, "Calendar");
    await expect(night(page, "Maple", 1)).toBeVisible();
    await goOffline(page);

    await dragOver(page, cell(page, /^Upgrade/), night(page, "House", 0));
    await confirmDrop(page);
    await expect(cell(page, /^Upgrade, House, .*Not confirmed/)).toBeVisible();
    await expect(cell(page, /^Taken through House, Upgrade/)).toHaveCount(2);

    await reconnect(page);
    await expect
      .poll(() => saved(owner, stay))
      .toMatchObject({ roomId: whole.id });
  });
});
