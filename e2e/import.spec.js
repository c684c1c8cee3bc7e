import office from "officecrypto-tool";
import { addDays, calendarDay, todayIn } from "../rules/dates.js";
import { table, workbookOf } from "../test/support/files.js";
import { expect, test } from "./support/test.js";

test("a locked file with unknown columns is opened, explained, previewed and imported", async ({
  page,
  open,
  owner,
}) => {
  // The file is read again after each answer, five times in all.
  test.slow();
  await owner.addRoom();
  const channel = await owner.post("/channels", {
    code: "ddnayo",
    externalAccount: "sea-pine",
    commissionPct: 13,
  });
  const day = (days) => addDays(todayIn("Asia/Seoul"), days);
  const rows = [
    ["Order no", "Status", "Guest", "Space", "Check-in", "Check-out"],
    ["D-1", "Confirmed", "Mia Lund", "Sea view", day(3), day(5)],
    ["D-2", "Locked in", "Ola Berg", "Ocean A", day(6), day(7)],
    ["D-3", "Confirmed", "Eva Roth", "Ocean A", day(9), ""],
  ];
  const button = (name) => page.getByRole("button", { name, exact: true });
  const group = (name) => page.getByRole("group", { name, exact: true });

  await open(`import?channelId=${channel.id}`);
  const chooser = page.waitForEvent("filechooser");
  await button("Choose a file").click();
  await (
    await chooser
  ).setFiles({
    name: "bookings.xlsx",
    mimeType: "application/octet-stream",
    buffer: office.encrypt(workbookOf(rows), {
      password: "pine",
      type: "standard",
    }),
  });
  await page.getByLabel("File password", { exact: true }).fill("pine");
  await button("Open the file").click();

  await button("Room: Choose a column").click();
  await button("Space").click();
  await button("Use these columns").click();
  await page.getByRole("radio", { name: "Booked", exact: true }).click();
  await page.getByRole("radio", { name: "Ocean A" }).click();
  await expect(group("Will be added")).toContainText("Mia Lund");
  expect(await owner.stays()).toEqual([]);

  await page.getByRole("button", { name: "Import these rows" }).click();
  await expect(group("Added")).toContainText("Ola Berg");
  await expect(group("Waiting in the Inbox")).toContainText(
    /Eva Roth.*Row 4.*date is missing/,
  );
  await button("See reservations").click();
  await expect(
    page.getByText("Mia Lund").filter({ visible: true }),
  ).toBeVisible();
});

test("a ledger's preview shows its years, channels and cancelled rows", async ({
  page,
  open,
  owner,
}) => {
  await owner.addRoom();
  const day = (days) =>
    calendarDay(addDays(todayIn("Asia/Seoul"), days)).format("M/D");
  const rows = table(`
날짜|객실|이름|금액|예약경로|비고
${day(3)}|Ocean A|한결|15|에어|2박
${day(6)}|Ocean A|노을|12|전화|취소(환불완료)`);
  const group = (name) => page.getByRole("group", { name, exact: true });

  await open("import");
  await page.getByRole("radio", { name: "My own list" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (
    await chooser
  ).setFiles({
    name: "ledger.xlsx",
    mimeType: "application/octet-stream",
    buffer: workbookOf(rows),
  });
  await expect(
    page.getByText(/Dates without a year are read as 20/),
  ).toBeVisible();
  await page.getByRole("radio", { name: "₩150,000" }).click();
  await expect(group("Will be added")).toContainText(/한결.*₩150,000.*Airbnb/);
  await expect(group("Will be cancelled")).toContainText(
    /노을.*취소\(환불완료\)/,
  );

  await page.getByRole("button", { name: "Import these rows" }).click();
  await expect(group("Added")).toContainText("한결");
  expect(await owner.stays("status=confirmed")).toHaveLength(1);
});
