import { addDays, todayIn } from "../rules/dates.js";
import { button, field } from "./support/find.js";
import { expect, test } from "./support/test.js";

test("a room is edited and closed, and is not deleted while it has a guest", async ({
  page,
  owner,
  open,
}) => {
  const today = todayIn(owner.property.timeZone);
  const room = await owner.addRoom();
  await owner.addRoom({ name: "Garden" });
  await owner.book(room, addDays(today, 5), addDays(today, 6));
  await open("rooms");
  const card = page.getByRole("group", { name: "Ocean A" });

  await button(card, "Edit").click();
  await field(page, "Room name").fill("garden");
  await field(page, "Base price per night").fill("180,000");
  await button(page, "Save").click();
  await expect(page.getByText("Another room has this name")).toBeVisible();
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await field(page, "Room name").fill("Ocean A");
  await button(page, "Save").click();
  await expect(card).toContainText("₩180,000");

  await button(card, "Close nights").click();
  await field(page, "Note").fill("Boiler");
  await button(page.getByRole("dialog"), "Close nights").click();
  await expect(card).toContainText("Closed for 1 night · Boiler");
  expect((await owner.get("/closures")).items).toMatchObject([
    { from: today, to: addDays(today, 1) },
  ]);
  await card.getByRole("button", { name: "Reopen" }).click();
  await button(page.getByRole("dialog"), "Reopen").click();
  await expect(card).not.toContainText("Boiler");

  await button(card, "Delete Ocean A").click();
  await expect(page.getByRole("alert")).toContainText(
    "This room has future reservations",
  );
});

test("deleting a room waits for its guest's check-out, and names what goes with it", async ({
  page,
  owner,
  open,
}) => {
  const today = todayIn(owner.property.timeZone);
  const room = await owner.addRoom();
  const roomId = room.id;
  await owner.post("/channels", {
    code: "naver",
    mappings: [{ externalRoomCode: "SEA", roomId }],
  });
  await owner.post("/discounts", {
    name: "Sea sale",
    kind: "permanent",
    valueType: "percent",
    value: 10,
    roomIds: [roomId],
  });
  const stay = await owner.edit(
    await owner.book(room, addDays(today, -1), today),
    { status: "checked_in" },
  );
  await open("rooms");
  await button(page, "Delete Ocean A").click();
  await expect(page.getByRole("alert")).toContainText("still checked in");

  await owner.edit(stay, { status: "checked_out" });
  await button(page, "Delete Ocean A").click();
  await expect(page.getByRole("dialog").getByRole("listitem")).toContainText([
    "the mapping of “SEA” is removed",
    "“Sea sale” has no other room",
  ]);
  await button(page, "Delete").click();
  await expect(page.getByText("No rooms yet")).toBeVisible();
});
