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
  await button(page, "Delete").click();
  await expect(page.getByRole("alert")).toContainText(
    "This room has future reservations",
  );
});
