// A hostel that sells the beds of two dormitories.
import { day, goOffline, pickDay, reconnect, shown } from "./deskSteps.js";
import { card, roomChoice } from "./roomSteps.js";
import { button, field, radio } from "./support/find.js";
import { expect, test } from "./support/test.js";

const NAMES = "Numbers or names";

const bed = (page, name) => page.getByRole("checkbox", { name, exact: true });
const formIn = (room, more = "") =>
  `reservations/new?roomId=${room.id}&checkIn=${day(1)}&checkOut=${day(3)}${more}`;

async function addHostel(owner) {
  const beds = { basePrice: 25000, maxGuests: 1, unitNames: [..."123456"] };
  return {
    women: await owner.addRoom({ name: "Women", ...beds }),
    mixed: await owner.addRoom({ name: "Mixed", ...beds }),
  };
}

/** Saves the form, and gives the fields that it sent. */
async function save(page) {
  const answer = page.waitForResponse(
    (it) =>
      it.url().includes("/reservations") && it.request().method() !== "GET",
  );
  await button(page, "Save").click();
  const response = await answer;
  expect(response.ok()).toBe(true);
  await expect(field(page, "Guest name")).toBeHidden();
  const { version, changeId, ...fields } = response.request().postDataJSON();
  return fields;
}

test("beds are named by a range, and the count follows the names", async ({
  page,
  owner,
  open,
}) => {
  await open("rooms");
  await button(page, "Add room").click();
  await field(page, "Room name").fill("Mixed");
  await field(page, "Base price per night").fill("25000");
  await field(page, "Max guests").fill("1");
  await field(page, "Units").fill("8");
  await button(page, "Room or bed numbers").click();
  await field(page, NAMES).fill("1-4, 4");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Give each name only once");
  await field(page, NAMES).fill("");
  await expect(field(page, "Units")).toHaveValue("8");
  await field(page, NAMES).fill("1-40");
  await expect(page.getByText(/^40 names: 1 · 2 .* 39 · 40$/)).toBeVisible();
  await expect(field(page, "Units")).toHaveValue("40");
  await button(page, "Save").click();
  await expect(card(page, "Mixed")).toContainText("40 beds");
  await expect(card(page, "Mixed")).toContainText("1–40");

  const [room] = (await owner.get("/rooms")).items;
  expect(room.unitNames).toEqual(
    Array.from({ length: 40 }, (_, at) => `${at + 1}`),
  );
  await owner.book(room, day(0), day(2), { unit: "40" });
  await button(card(page, "Mixed"), "Edit").click();
  await field(page, NAMES).fill("1-38");
  await expect(page.getByText("changes the units from 40 to 38")).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("40 has a guest");
  await field(page, NAMES).fill("1-38, 40");
  await button(page, "Save").click();
  await expect(card(page, "Mixed")).toContainText("1–38, 40");
});

test("one named bed is closed, unless a guest has chosen it", async ({
  page,
  owner,
  open,
}) => {
  const { women } = await addHostel(owner);
  await owner.book(women, day(0), day(2), { unit: "2" });
  await open("rooms");
  await button(card(page, "Women"), "Close nights").click();
  const dialog = page.getByRole("dialog");
  await radio(page, "2").click();
  await button(dialog, "Close nights").click();
  await expect(dialog.getByRole("alert")).toContainText("2 is taken on");
  await radio(page, "3").click();
  await button(dialog, "Close nights").click();
  await expect(card(page, "Women")).toContainText("Closed for 1 night · No. 3");
  expect((await owner.get("/closures")).items).toMatchObject([
    { unit: "3", units: 1 },
  ]);
});

test("four beds are booked in one form, all or none", async ({
  page,
  owner,
  open,
}) => {
  const { women, mixed } = await addHostel(owner);
  await owner.book(women, day(2), day(4), { units: 3 });
  await owner.book(mixed, day(2), day(4), { unit: "1" });
  await owner.book(mixed, day(2), day(4));
  await open(formIn(women));
  await field(page, "Guest name").fill("Ana");
  await field(page, "Adults").fill("4");
  await expect(page.getByText("This room is for up to 1.")).toBeVisible();
  await field(page, "Number of beds").fill("4");
  await expect(page.getByText("This room is for up to")).toBeHidden();
  await expect(roomChoice(page, "Women")).toContainText("Only 3 left");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Fewer than 4 left");
  expect(await owner.stays("q=Ana")).toEqual([]);

  await roomChoice(page, "Mixed").click();
  await expect(field(page, "Amount")).toHaveValue("200,000");
  await expect(bed(page, "Any")).toBeChecked();
  await expect(bed(page, "1")).toBeDisabled();
  for (const name of "2345") await bed(page, name).click();
  await save(page);
  expect(await owner.stays("q=Ana")).toMatchObject([
    {
      roomId: mixed.id,
      units: 4,
      amount: 200000,
      unitNames: [..."2345"],
      unitPinned: true,
    },
  ]);
});

test("an edit sends only what changed, and asks which bed is given up", async ({
  page,
  owner,
  open,
}) => {
  const { women, mixed } = await addHostel(owner);
  const { id } = await owner.book(women, day(1), day(3), { units: 3 });
  const edit = () => button(page, "Edit").click();
  await open(`reservations/${id}`);

  await edit();
  await expect(page.getByText("It has 1, 2, 3 for now")).toBeVisible();
  await field(page, "Memo").fill("Late");
  expect(await save(page)).toEqual({ memo: "Late" });

  await edit();
  for (const name of "456") await bed(page, name).click();
  expect(await save(page)).toEqual({ unitNames: [..."456"] });

  await edit();
  await expect(bed(page, "6")).toBeChecked();
  await button(page, "Fewer: Number of beds").click();
  await button(page, "Save").click();
  await expect(page.getByText("Choose at most 2")).toBeInViewport();
  await bed(page, "4").click();
  await save(page);
  expect(await owner.stays()).toMatchObject([
    { units: 2, unitNames: ["5", "6"], amount: 100000 },
  ]);

  await edit();
  await expect(field(page, "Number of beds")).toHaveValue("2");
  await roomChoice(page, "Mixed").click();
  await expect(bed(page, "Any")).toBeChecked();
  for (const name of "56") await bed(page, name).click();
  await save(page);
  expect(await owner.stays()).toMatchObject([
    { roomId: mixed.id, unitNames: ["5", "6"], unitPinned: true },
  ]);
});

test("a link's bed is chosen, and offline the estimate follows the count", async ({
  page,
  owner,
  open,
}) => {
  const { women } = await addHostel(owner);
  await owner.book(women, day(1), day(2), { unit: "2" });
  await open(formIn(women, "&unit=4"));
  await expect(radio(page, "4")).toBeChecked();
  await goOffline(page);
  await expect(radio(page, "2")).toBeDisabled();
  await button(page, "More: Number of beds").click();
  await expect(field(page, "Amount")).toHaveValue("100,000");
  await expect(shown(page, "1 more will be assigned.")).toBeVisible();
  await field(page, "Guest name").fill("Ana");
  await button(page, "Save").click();
  await reconnect(page);
  await expect
    .poll(() => owner.stays("q=Ana"))
    .toMatchObject([{ units: 2, unitNames: ["4", "1"], amount: 100000 }]);
});

test("a channel's stay can choose its bed, but not take more", async ({
  page,
  owner,
  open,
}) => {
  const { women } = await addHostel(owner);
  const channel = await owner.post("/channels", { code: "naver" });
  await open(formIn(women));
  await radio(page, "Channel").click();
  await page.getByRole("radio", { name: /Naver/ }).click();
  await button(page, "More: Number of beds").click();
  await expect(page.getByText("Each is listed as a reservation")).toBeVisible();
  await field(page, "Guest name").fill("Ana");
  await save(page);
  const stays = await owner.stays();
  expect(stays).toMatchObject(
    Array(2).fill({ channelId: channel.id, units: 1 }),
  );

  await open(`reservations/${stays[0].id}/edit`);
  await radio(page, "5").click();
  await expect(field(page, "Number of beds")).toBeHidden();
  expect(await save(page)).toEqual({ unitNames: ["5"] });
});

test("a guest may stay on although the bed is promised, and is warned", async ({
  page,
  owner,
  open,
}) => {
  const { women } = await addHostel(owner);
  const stay = await owner.book(women, day(0), day(1));
  await owner.edit(stay, { status: "checked_in" });
  await owner.book(women, day(1), day(3), { unit: "1" });
  await open(`reservations/${stay.id}/edit`);
  await expect(shown(page, "The guest has 1, and keeps it.")).toBeVisible();
  await page.getByRole("button", { name: /^Check-out:/ }).click();
  await pickDay(page, day(2));
  await expect(page.getByText("Another guest has 1 on some")).toBeVisible();
  await save(page);
  expect(await owner.get(`/reservations/${stay.id}`)).toMatchObject({
    checkOut: day(2),
    unit: "1",
    unitClash: true,
  });
});

test("an edit that meets a colleague's move does not undo it", async ({
  page,
  owner,
  open,
}) => {
  const { women, mixed } = await addHostel(owner);
  const { id, version } = await owner.book(women, day(1), day(3), {
    unit: "2",
  });
  await open(`reservations/${id}/edit`);
  await field(page, "Memo").fill("Late");
  await owner.post(`/reservations/${id}/move`, {
    version,
    roomId: mixed.id,
    unit: "6",
  });
  await button(page, "Save").click();
  await expect(shown(page, "Changed elsewhere")).toBeVisible();
  await expect(radio(page, "6")).toBeChecked();
  expect(await save(page)).toEqual({ memo: "Late" });
});

test("a bed that was taken while offline is chosen again", async ({
  page,
  owner,
  open,
}) => {
  const { women } = await addHostel(owner);
  await open(formIn(women, "&unit=4"));
  await goOffline(page);
  await field(page, "Guest name").fill("Ana");
  await button(page, "Save").click();
  await owner.book(women, day(2), day(3), { unit: "4" });
  await reconnect(page);
  await expect(page.getByText("4 is taken on")).toBeVisible();
  await page.getByRole("button", { name: /^(Rebook|Review and save)/ }).click();
  await expect(
    page.getByText("4 is taken on some of these nights"),
  ).toBeVisible();
  await radio(page, "5").click();
  await save(page);
  expect(await owner.stays("q=Ana")).toMatchObject([{ unit: "5" }]);
});
