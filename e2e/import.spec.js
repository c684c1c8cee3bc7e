import office from "officecrypto-tool";
import { addDays, todayIn } from "../rules/dates.js";
import { workbookOf } from "../test/support/files.js";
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
