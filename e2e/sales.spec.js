import fs from "node:fs";
import { addDays, todayIn } from "../rules/dates.js";
import { startMailRelay } from "../test/support/mailRelay.js";
import { addChannel, sell, sheetsOf } from "../test/support/sales.js";
import { startStandInModel } from "../test/support/standInModel.js";
import { expect, goTo, test } from "./support/test.js";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const box = (page, name) => page.getByRole("textbox", { name, exact: true });
const words = (page, text) => page.getByText(text).filter({ visible: true });

const saleOf = (percent) => ({
  name: "Sale",
  kind: "permanent",
  valueType: "percent",
  value: percent,
});

test("a period discount made in the form prices a booking, which names it", async ({
  page,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const month = addDays(`${todayIn("Asia/Seoul").slice(0, 7)}-01`, 31).slice(
    0,
    7,
  );
  await open("discounts");
  await button(page, "Add a discount").click();
  await box(page, "Name").fill("Two nights");
  await page.getByRole("button", { name: /^Start date/ }).click();
  await button(page, "Next month").click();
  await page.getByTestId(`day-${month}-10`).click();
  await page.getByTestId(`day-${month}-20`).click();
  await box(page, "Minimum nights").fill("2");
  await box(page, "Value").fill("95");
  await button(page, "Save").click();
  await expect(words(page, "Enter 90 or less")).toBeVisible();
  await box(page, "Value").fill("10");
  await button(page, "Save").click();
  await expect(
    page.getByRole("button", { name: /Two nights.*Active.*10% off/ }),
  ).toBeVisible();

  await open(
    `reservations/new?roomId=${room.id}&checkIn=${month}-12&checkOut=${month}-14`,
  );
  await expect(
    page.getByRole("listitem").filter({ hasText: "Two nights" }),
  ).toContainText("−₩30,000");
  await box(page, "Guest name").fill("김서연");
  await button(page, "Save").click();
  await expect.poll(async () => (await owner.stays())[0]?.amount).toBe(270000);

  await open("discounts");
  await page.getByRole("button", { name: /Two nights/ }).click();
  await box(page, "Value").fill("20");
  await button(page, "Delete").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(words(page, "No discounts yet")).toBeVisible();
});

test("a month is settled, downloaded and e-mailed", async ({
  page,
  context,
  server,
  owner,
  open,
}) => {
  const room = await owner.addRoom();
  const channel = await addChannel(owner, "airbnb", 15);
  const status = "checked_out";
  await sell(owner, channel, room, "2025-03-01", "2025-03-03", {
    amount: 250000,
    status,
    guestName: "=1+1",
  });
  await sell(owner, channel, room, "2025-03-08", "2025-03-09", {
    amount: 150000,
    status,
  });
  await open("settlement?month=2025-04");
  await expect(words(page, "No data for this period.")).toBeVisible();
  await button(page, "Previous month").click();
  await page
    .getByRole("button", {
      name: "Gross ₩400,000, Commission ₩60,000, Net ₩340,000",
    })
    .click();
  await expect(
    page.getByRole("dialog").getByRole("button", { name: /Ocean A/ }),
  ).toHaveCount(2);
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  const downloading = page.waitForEvent("download");
  await button(page, "Export spreadsheet").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("settlement-2025-03.xlsx");
  expect(
    sheetsOf(fs.readFileSync(await download.path())).Stays.cells.C2.v,
  ).toBe("=1+1");

  await button(page, "E-mail").click();
  await box(page, "Recipient").fill("tax@example.com");
  await button(page, "Send").click();
  await expect(words(page, "Mail cannot be sent yet")).toBeVisible();
  const relay = await startMailRelay(server);
  server.app.settings.smtpUrl = relay.url;
  await button(page, "Send").click();
  await expect(words(page, "Sent to tax@example.com")).toBeVisible();
  const { Summary } = sheetsOf(relay.received[0].attachments[0].content);
  expect(Summary.rows[1].slice(0, 6)).toEqual([
    "Airbnb",
    2,
    400000,
    0.15,
    60000,
    340000,
  ]);

  await context.setOffline(true);
  await expect(button(page, "Export spreadsheet")).toBeDisabled();
  await expect(button(page, "E-mail")).toBeDisabled();
});

test("three channels' shares sum to 100%", async ({ page, owner, open }) => {
  const room = await owner.addRoom({ units: 3 });
  const today = todayIn("Asia/Seoul");
  for (const code of ["airbnb", "agoda", "booking"]) {
    await sell(
      owner,
      await addChannel(owner, code, 15),
      room,
      today,
      addDays(today, 1),
      { amount: 90000 },
    );
  }
  await open("reservations");
  await goTo(page, "Statistics");
  await page.getByRole("tab", { name: "Month" }).click();
  await expect(
    page.getByRole("img", { name: "Revenue by month" }),
  ).toBeVisible();
  const shares = page
    .getByRole("table", { name: "By channel" })
    .getByRole("cell", { name: "%" });
  await expect(shares).toHaveText(["33.4%", "33.3%", "33.3%"]);
  await button(page, "Previous year").click();
  await expect(words(page, "No data for this period.")).toBeVisible();
});

test("a suggested discount opens as an inactive draft; a bad one is refused and retried", async ({
  page,
  context,
  server,
  owner,
  open,
}) => {
  await owner.addRoom();
  const suggest = button(page, "Suggest a discount for low-occupancy dates");
  await open("assistant");
  await suggest.click();
  await expect(words(page, "no AI model is set up")).toBeVisible();
  await button(page, "Save as draft").click();
  await expect(box(page, "Value")).toHaveValue("15");
  await expect(page.getByRole("switch", { name: "Active" })).not.toBeChecked();
  await button(page, "Save").click();
  await expect(
    page.getByRole("button", { name: /Inactive.*15% off/ }),
  ).toBeVisible();

  const model = await startStandInModel(server);
  server.app.settings.assistantUrl = model.url;
  model.says({ answer: "Go low.", suggestedDiscount: saleOf(95) });
  await open("assistant");
  await box(page, "Your question").fill("How do I fill May?");
  await button(page, "Ask").click();
  await expect(words(page, /not allowed.*Enter 90 or less/)).toBeVisible();
  model.says("Offer long stays.");
  await button(page, "Try again").click();
  await expect(words(page, "Offer long stays.")).toBeVisible();

  await context.setOffline(true);
  await expect(suggest).toBeDisabled();
});

test("the assistant shows what it sent, and leaving its draft asks first", async ({
  page,
  server,
  owner,
  open,
}) => {
  const today = todayIn(owner.property.timeZone);
  await owner.book(await owner.addRoom(), today, addDays(today, 1), {
    guestName: "Emily Carter",
  });
  const model = await startStandInModel(server);
  server.app.settings.assistantUrl = model.url;
  model.says({ answer: "A little.", suggestedDiscount: saleOf(5) });
  await open("assistant");
  await box(page, "Your question").fill("A discount for Emily?");
  await button(page, "Ask").click();
  await expect(
    words(page, "Sent to the AI model as: A discount for [guest]?"),
  ).toBeVisible();

  await button(page, "Save as draft").click();
  await expect(box(page, "Value")).toHaveValue("5");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(box(page, "Value")).toHaveValue("5");
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(box(page, "Value")).toBeHidden();
  expect((await owner.get("/discounts")).items).toEqual([]);
});
