import {
  day,
  dialog,
  nights,
  openDetail,
  roomChoice,
  rowOf,
  shown,
} from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button, radio } from "./support/find.js";
import { expect } from "./support/test.js";

const addTwin = (owner, unitNames = ["201", "202", "203"]) =>
  owner.addRoom({ name: "Twin", units: unitNames.length, unitNames });

const addDorm = (owner) =>
  owner.addRoom({
    name: "Dorm",
    basePrice: 30000,
    maxGuests: 1,
    units: 4,
    unitNames: ["A", "B", "C", "D"],
  });

const confirmMove = (page) => button(dialog(page), "Move").click();

test("staff move a guest in the house from today on, to a room that fits", async ({
  page,
  owner,
  open,
}) => {
  const ocean = await owner.addRoom({ maxGuests: 4 });
  await owner.addRoom({ name: "Attic", maxGuests: 2 });
  const full = await owner.addRoom({ name: "Barn", maxGuests: 4 });
  const garden = await owner.addRoom({
    name: "Garden B",
    maxGuests: 4,
    basePrice: 90000,
  });
  await owner.book(full, day(1), day(2));
  const stay = await owner.book(ocean, day(-1), day(2), {
    guestName: "Ko Eunho",
    adults: 3,
  });
  await owner.edit(stay, { status: "checked_in" });
  await open("reservations", { as: await owner.addStaff() });
  await openDetail(page, "Ko Eunho");
  await button(page, "Move").click();

  await expect(dialog(page)).toContainText(
    "The dates and the amount stay as they are.",
  );
  await expect(radio(page, "From a date on")).toBeChecked();
  await expect(
    page.getByRole("radiogroup", { name: "Move to" }).getByRole("radio"),
  ).toHaveText([
    /^Garden BFree/,
    /^Attic.*only up to 2, and they are 3/,
    /^BarnFull on /,
  ]);
  await expect(roomChoice(page, "Barn")).toBeDisabled();
  await roomChoice(page, "Garden B").click();
  await confirmMove(page);

  await expect(page.getByText(/^From .* on: Garden B$/)).toBeVisible();
  await expect(
    page
      .getByText(/^Ocean A → Garden B from /)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  expect(await owner.get(`/reservations/${stay.id}`)).toMatchObject(
    nights(-1, 2, {
      amount: 450000,
      roomId: ocean.id,
      moves: [{ from: day(0), roomId: garden.id }],
    }),
  );

  await button(page, "Move").click();
  await roomChoice(page, "Ocean A").click();
  await confirmMove(page);
  await expect(
    page.getByText(/^No longer moves to Garden B on /),
  ).toBeVisible();
});

test("one of four beds is dropped, with its name and the new price", async ({
  page,
  owner,
  open,
}) => {
  await owner.book(await addDorm(owner), day(1), day(3), {
    guestName: "Team Sol",
    units: 4,
    adults: 4,
  });
  await open("reservations");
  await expect(rowOf(page, "Team Sol")).toContainText("Dorm ×4 (A, B, C, D)");
  await openDetail(page, "Team Sol");
  await button(page, "Drop one").click();
  await radio(page, "B").click();
  await expect(dialog(page)).toContainText("₩240,000 → ₩180,000");
  await button(dialog(page), "Drop one").click();

  await expect(
    shown(page, "Unit changed from “A, B, C, D” to “A, C, D”"),
  ).toBeVisible();
  expect(await owner.stays()).toMatchObject([
    {
      units: 3,
      unitNames: ["A", "C", "D"],
      amount: 180000,
      amountIsTyped: false,
    },
  ]);
});

test.describe("on the phone", { tag: "@phone-only" }, () => {
  test("a property with one room has no Move, and no word of units", async ({
    page,
    owner,
    open,
  }) => {
    const { id } = await owner.book(await owner.addRoom(), day(0), day(2));
    await open(`reservations/${id}`);
    await expect(page.getByText(/^Booked: /)).toBeVisible();
    await expect(
      page.getByText(/^(Move|Drop one|Unit|Unassigned|Released)$/),
    ).toHaveCount(0);
  });

  test("a party in the house drops a bed from today on, and keeps its amount", async ({
    page,
    owner,
    open,
  }) => {
    const stay = await owner.book(await addDorm(owner), day(-1), day(2), {
      unitNames: ["A", "B"],
      units: 2,
    });
    await owner.edit(stay, { status: "checked_in" });
    await open(`reservations/${stay.id}`);
    await button(page, "Drop one").click();
    await radio(page, "A").click();
    await expect(dialog(page)).toContainText("The amount stays as it is");
    await button(dialog(page), "Drop one").click();
    await expect(page.getByText(/^From .* on: Dorm \(B\)$/)).toBeVisible();
    await expect(button(page, "Drop one")).toBeHidden();
    expect(await owner.stays()).toMatchObject([
      {
        units: 2,
        amount: 180000,
        moves: [{ from: day(0), units: 1, unitNames: ["B"] }],
      },
    ]);
  });

  test("four beds become two twin rooms", async ({ page, owner, open }) => {
    const twin = await addTwin(owner);
    await owner.book(twin, day(1), day(2));
    const stay = await owner.book(await addDorm(owner), day(1), day(3), {
      units: 4,
      adults: 4,
    });
    await open(`reservations/${stay.id}`);
    await button(page, "Move").click();
    await roomChoice(page, "Twin").click();
    await expect(roomChoice(page, "Twin")).toContainText("Free · up to 4");
    await confirmMove(page);
    await expect
      .poll(() => owner.get(`/reservations/${stay.id}`))
      .toMatchObject({ units: 2, unitNames: ["202", "203"], amount: 240000 });
  });

  test("a unit that a person chose cannot be taken, and any other gives way", async ({
    page,
    owner,
    open,
  }) => {
    const twin = await addTwin(owner);
    await owner.book(twin, day(1), day(3), {
      guestName: "Pinned",
      unit: "203",
    });
    const stay = await owner.book(twin, day(1), day(3), { guestName: "Mover" });
    await owner.book(twin, day(1), day(3), { guestName: "Yields" });
    await open(`reservations/${stay.id}`);
    await button(page, "Move").click();
    await roomChoice(page, "Twin").click();
    await expect(button(dialog(page), "Move")).toBeDisabled();
    await expect(radio(page, "203")).toBeDisabled();
    await radio(page, "202").click();
    await expect(dialog(page)).toContainText(
      "The booking that has 202 now gets another unit.",
    );
    await confirmMove(page);

    await expect(shown(page, "Mover moved to Twin (202)")).toBeVisible();
    const units = (await owner.stays()).map(
      (it) => `${it.guestName} ${it.unit}`,
    );
    expect(units.sort()).toEqual(["Mover 202", "Pinned 203", "Yields 201"]);
  });

  test("a stay without a unit, and two stays in one, say what to do", async ({
    page,
    owner,
    open,
  }) => {
    const twin = await addTwin(owner, ["201", "202"]);
    await owner.book(twin, day(1), day(2), { unit: "201" });
    await owner.book(twin, day(2), day(3), { unit: "202" });
    await owner.book(twin, day(1), day(3), { guestName: "Between" });
    const longer = await owner.book(twin, day(5), day(6), {
      guestName: "Longer",
      unit: "201",
    });
    await owner.book(twin, day(6), day(7), { guestName: "Next", unit: "201" });
    await owner.edit(longer, { checkOut: day(7) });
    await open("reservations");
    await expect(rowOf(page, "Between")).toContainText("Twin (Unassigned)");
    await expect(rowOf(page, "Next")).toContainText("Unit taken twice");

    await openDetail(page, "Next");
    await button(page, "Choose another unit").click();
    await radio(page, "202").click();
    await confirmMove(page);
    await expect(shown(page, "Unit taken twice")).toHaveCount(0);
    expect(await owner.stays("q=Next")).toMatchObject([{ unit: "202" }]);
  });

  test("a channel's stay moves over doubt only by Move anyway", async ({
    page,
    desk,
  }) => {
    await desk.report(
      "naver",
      nights(2, 4, { externalId: "N-1", roomCode: "Sea view" }),
    );
    await desk.addRoom({ name: "Garden B" });
    await desk.report(
      "yanolja",
      nights(2, 4, { externalId: "Y-1", roomCode: "Garden B", amount: 170000 }),
    );
    const [stay] = await desk.stays();
    await desk.open(`reservations/${stay.id}`);
    await button(page, "Move").click();
    await expect(dialog(page)).toContainText("is not told");
    await expect(roomChoice(page, "Ocean A")).toContainText("In doubt");
    await roomChoice(page, "Ocean A").click();
    await expect(button(dialog(page), "Move")).toBeDisabled();
    await button(page, "Move anyway").click();
    await expect
      .poll(() => desk.stays())
      .toMatchObject([nights(2, 4, { roomName: "Ocean A", amount: 170000 })]);
  });

  test("a room sold inside a booked whole house is moved out of it from the Inbox", async ({
    page,
    desk,
  }) => {
    const house = await desk.addRoom({
      name: "Whole house",
      includes: [desk.room.id],
    });
    await desk.addRoom({ name: "Annex" });
    await desk.book(house, day(2), day(4), { guestName: "Han Jiwoo" });
    await desk.report(
      "naver",
      nights(3, 5, { externalId: "N-1", guestName: "Oh Taemin" }),
    );
    await desk.open("inbox");
    const clash = page.getByRole("article", { name: /^Ocean A is overbooked/ });
    await expect(clash).toContainText(
      "Ocean A and Whole house cannot both be sold",
    );
    await button(clash, "Move to a free room").first().click();
    await button(dialog(page), "Annex").click();
    await expect(clash).toBeHidden();
    expect(await desk.stays("q=Taemin")).toMatchObject([
      { roomName: "Annex", overbooked: false },
    ]);
  });

  test("a clash in a stay's second room is named for that room, and moves only those nights", async ({
    page,
    desk,
  }) => {
    const garden = await desk.addRoom({ name: "Garden B" });
    const annex = await desk.addRoom({ name: "Annex" });
    const stay = await desk.book(desk.room, day(1), day(5), {
      guestName: "Han Jiwoo",
    });
    await desk.post(`/reservations/${stay.id}/move`, {
      version: 1,
      roomId: garden.id,
      from: day(3),
    });
    await desk.report(
      "naver",
      nights(4, 5, { externalId: "N-1", roomCode: "Garden B" }),
    );
    await desk.open("inbox");
    const clash = page.getByRole("article", {
      name: /^Garden B is overbooked/,
    });
    await expect(clash).toContainText("Ocean A → Garden B from");
    await button(clash, "Move to a free room").last().click();
    await expect(dialog(page)).toContainText(
      "the nights before stay where they are",
    );
    await button(dialog(page), "Annex").click();
    await expect(clash).toBeHidden();
    expect(await desk.stays("q=Jiwoo")).toMatchObject([
      { roomName: "Ocean A", moves: [{ from: day(3), roomId: annex.id }] },
    ]);
  });
});
