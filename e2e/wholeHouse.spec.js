// A pension whose three rooms are also sold together.
import { day, goOffline, pickDay, shown } from "./deskSteps.js";
import { card, roomChoice } from "./roomSteps.js";
import { button, field } from "./support/find.js";
import { expect, test } from "./support/test.js";

const MORE = "Whole house and unit numbers";

const formFor = (from, to) =>
  `reservations/new?checkIn=${day(from)}&checkOut=${day(to)}`;

async function addPension(owner) {
  const rooms = [];
  for (const name of ["Pine", "Maple", "Birch"]) {
    rooms.push(await owner.addRoom({ name, basePrice: 100000 }));
  }
  const includes = rooms.map(({ id }) => id);
  const house = await owner.addRoom({
    name: "Lodge",
    basePrice: 270000,
    includes,
  });
  return { rooms, house };
}

test("a pension is set up room by room, then as a whole house", async ({
  page,
  owner,
  open,
}) => {
  await open("rooms");
  for (const name of ["Pine", "Maple", "Birch", "Lodge"]) {
    await button(page, "Add room").click();
    await field(page, "Room name").fill(name);
    await field(page, "Base price per night").fill("100000");
    await expect(page.getByRole("switch")).toBeHidden();
    await expect(button(page, MORE)).toBeVisible({ visible: name !== "Pine" });
    if (name === "Lodge") break;
    await button(page, "Save").click();
    await expect(card(page, name)).toBeVisible();
  }
  await field(page, "Units").fill("3");
  await button(page, MORE).click();
  await page.getByRole("switch").click();
  await expect(field(page, "Units")).toHaveValue("1");
  const included = page.getByRole("checkbox");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  for (const room of await included.all()) await room.click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("This is required");
  for (const room of await included.all()) await room.click();
  await button(page, "Save").click();

  await expect(card(page, "Lodge")).toContainText(
    "Includes Pine, Maple, Birch",
  );
  await expect(card(page, "Maple")).toContainText("Part of Lodge");
  const { items } = await owner.get("/rooms");
  expect(items[3]).toMatchObject({
    units: 1,
    includes: items.slice(0, 3).map(({ id }) => id),
  });

  await button(card(page, "Pine"), "Edit").click();
  await button(page, MORE).click();
  await page.getByRole("switch").click();
  await expect(included).toHaveText(["Maple", "Birch"]);
});

test("a room and the whole house close each other, and the form says why", async ({
  page,
  owner,
  open,
}) => {
  const { rooms, house } = await addPension(owner);
  await owner.book(rooms[1], day(2), day(3));
  await open(formFor(1, 3));
  await expect(roomChoice(page, "Lodge")).toContainText(
    "Full · Maple is booked",
  );
  await expect(roomChoice(page, "Pine")).toContainText(/Free · .*₩200,000/);
  await roomChoice(page, "Lodge").click();
  await expect(field(page, "Number of rooms")).toBeHidden();
  await expect(shown(page, "Room number")).toBeHidden();
  await field(page, "Guest name").fill("Kim");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText(`Room full on ${day(2)}`);
  await expect(page.getByRole("alert")).toContainText(
    "Maple is booked that night",
  );

  await open(formFor(3, 5));
  await roomChoice(page, "Lodge").click();
  await field(page, "Guest name").fill("Kim");
  await button(page, "Save").click();
  await expect(shown(page, "Saved")).toBeVisible();
  const [stay] = await owner.stays("q=Kim");
  expect(stay).toMatchObject({ roomId: house.id, amount: 540000 });

  await open(`reservations/${stay.id}/edit`);
  await expect(roomChoice(page, "Pine")).toContainText("Free");

  await open(formFor(4, 6));
  await goOffline(page);
  await expect(shown(page, "Full · Lodge is booked")).toHaveCount(3);
});

test("closing the whole house closes its rooms", async ({
  page,
  owner,
  open,
}) => {
  await addPension(owner);
  await open("rooms");
  await button(card(page, "Lodge"), "Close nights").click();
  const dialog = page.getByRole("dialog");
  await expect(dialog).toContainText(
    "This also takes Pine, Maple, Birch off sale",
  );
  await button(dialog, "Close nights").click();
  await expect(card(page, "Lodge")).toContainText("Closed for 1 night");
  await open(formFor(0, 1));
  await expect(shown(page, "Full · Lodge is closed")).toHaveCount(3);
});

test("editing a stay that moves keeps the move, unless its room is changed", async ({
  page,
  owner,
  open,
}) => {
  const { rooms } = await addPension(owner);
  const [pine, maple, birch] = rooms;
  const { id, version } = await owner.book(pine, day(1), day(4));
  await owner.post(`/reservations/${id}/move`, {
    version,
    roomId: maple.id,
    from: day(2),
  });
  await owner.book(pine, day(2), day(6));
  const saved = () => owner.get(`/reservations/${id}`);

  await open(`reservations/${id}`);
  await button(page, "Edit").click();
  await expect(page.getByText("This guest changes rooms")).toBeVisible();
  await page.getByRole("button", { name: /^Check-out:/ }).click();
  await pickDay(page, day(5));
  await expect(roomChoice(page, "Pine")).toContainText("Free");
  await button(page, "Save").click();
  await expect.poll(saved).toMatchObject({
    checkOut: day(5),
    moves: [{ from: day(2), roomId: maple.id }],
  });

  await button(page, "Edit").click();
  await roomChoice(page, "Birch").click();
  await expect(page.getByText("puts the whole stay in Birch")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(saved).toMatchObject({ roomId: birch.id });
  expect((await saved()).moves).toBeUndefined();
});
