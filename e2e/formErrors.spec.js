import { startStandInChannel } from "../standIns/standInChannel.js";
import { day, dialog, goOffline, shown } from "./deskSteps.js";
import { expectInView, pickDates, roomOption, save } from "./formSteps.js";
import { button, field, radio } from "./support/find.js";
import { expect, test } from "./support/test.js";

async function addRooms(owner, count) {
  const rooms = [];
  for (let number = 1; number <= count; number++) {
    rooms.push(await owner.addRoom({ name: `Room ${100 + number}` }));
  }
  return rooms;
}

test.describe("a failed save", { tag: "@phone-only" }, () => {
  test("shows the topmost error, of a choice as of an input, each time", async ({
    page,
    owner,
    open,
  }) => {
    await addRooms(owner, 20);
    await owner.post("/channels", { code: "airbnb" });
    await owner.post("/channels", { code: "booking" });
    await open("reservations/new");
    const saveFromTheEnd = async () => {
      await field(page, "Memo").click();
      await save(page);
    };

    for (const pass of ["first", "second"]) {
      await test.step(pass, async () => {
        await saveFromTheEnd();
        await expectInView(shown(page, "Choose a room"));
      });
    }
    await roomOption(page, "Room 120").click();
    await saveFromTheEnd();
    await expectInView(shown(page, "This is required"));
    await expect(field(page, "Guest name")).toBeFocused();

    await field(page, "Guest name").fill("Seo Dain");
    await radio(page, "Channel").click();
    await saveFromTheEnd();
    await expectInView(shown(page, "This is required"));
    await expectInView(radio(page, "Airbnb"));
  });

  test("shows an error below the screen", async ({ page, owner, open }) => {
    await owner.addRoom();
    await open("reservations/new");
    await field(page, "Paid amount").fill("1.5");
    await field(page, "Guest name").fill("Seo Dain");
    await radio(page, "On-site").click();
    await save(page);
    await expectInView(shown(page, "Enter a whole number"));
  });

  test("shows a date that is missing", async ({ page, owner, open }) => {
    await addRooms(owner, 20);
    await open("discounts/new");
    await field(page, "Name").fill("Autumn");
    await field(page, "Value").fill("10");
    await page.getByRole("checkbox", { name: "Room 120" }).click();
    await save(page);
    await expectInView(shown(page, "This is required").first());
  });

  test("shows the server's refusal, of the whole form or of a field", async ({
    page,
    server,
    owner,
    open,
  }) => {
    await addRooms(owner, 20);
    const { url } = (await startStandInChannel(server)).addCalendar("airbnb");
    await open("channels/connect?code=airbnb");
    const links = page.getByRole("textbox", { name: /Room 1\d\d/ });
    await links.nth(0).fill(url);
    await links.nth(1).fill(url);
    await page.route(
      "**/channels",
      (route) => route.fulfill({ status: 507, json: { code: "disk_full" } }),
      { times: 1 },
    );
    await links.last().click();
    await button(page, "Connect").click();
    await expectInView(page.getByText("Nothing was saved"));

    await links.last().click();
    await button(page, "Connect").click();
    await expectInView(page.getByText("already connected"));
  });

  test("shows an error in a dialog that scrolls", async ({ page, open }) => {
    await page.setViewportSize({ width: 390, height: 480 });
    await open("rooms");
    await button(page, "Add room").first().click();
    await field(page, "Base price per night").fill("90000");
    await dialog(page)
      .getByRole("button", { expanded: false })
      .last()
      .scrollIntoViewIfNeeded();
    await save(page);
    await expectInView(shown(page, "This is required"));

    await page.route(
      "**/rooms",
      (route) => route.fulfill({ status: 507, json: { code: "disk_full" } }),
      { times: 1 },
    );
    await field(page, "Room name").fill("Annex");
    await save(page);
    await expectInView(page.getByText("Nothing was saved"));
  });

  for (const isOffline of [false, true]) {
    test(`for a full room is forgotten with that room or those dates, ${isOffline ? "offline" : "online"}`, async ({
      page,
      owner,
      open,
    }) => {
      const [first, second] = await addRooms(owner, 3);
      await owner.book(first, day(1), day(4));
      await owner.book(second, day(2), day(4));
      await open(
        `reservations/new?roomId=${first.id}&checkIn=${day(1)}&checkOut=${day(3)}`,
      );
      await field(page, "Guest name").fill("Seo Dain");
      if (isOffline) await goOffline(page);
      const refusal = page.getByRole("alert").filter({ hasText: "Room full" });
      async function meetRefusal(date) {
        await save(page);
        await expect(refusal).toContainText(`Room full on ${date}`);
      }

      await meetRefusal(day(1));
      await roomOption(page, second.name).click();
      await expect(shown(page, `Room full on ${day(2)}`)).toBeVisible();
      await expect(refusal).toBeHidden();

      await meetRefusal(day(2));
      await pickDates(page, day(3), day(4));
      await expect(shown(page, `Room full on ${day(3)}`)).toBeVisible();
      await expect(refusal).toBeHidden();

      await meetRefusal(day(3));
      await roomOption(page, "Room 103").click();
      await expect(page.getByText("Room full")).toBeHidden();
    });
  }

  test("for a room sold unseen is forgotten too", async ({
    page,
    owner,
    open,
  }) => {
    const [first, second] = await addRooms(owner, 2);
    await open(`reservations/new?roomId=${first.id}&checkIn=${day(1)}`);
    await field(page, "Guest name").fill("Seo Dain");
    await page.route(
      "**/reservations",
      async (route) => {
        await owner.book(first, day(1), day(2));
        await route.continue();
      },
      { times: 1 },
    );
    await save(page);
    await expect(shown(page, `Room full on ${day(1)}`)).toBeVisible();
    await roomOption(page, second.name).click();
    await expect(page.getByText("Room full")).toBeHidden();
  });
});
