import { day, fillBooking, rowOf } from "./deskSteps.js";
import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

test("a booking is saved without randomUUID, as on a plain-HTTP address @phone-only", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await open("reservations");
  await fillBooking(page, "Seo Dain", day(1), day(3));
  await button(page, "Save").click();
  await expect(rowOf(page, "Seo Dain")).toBeVisible();
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ guestName: "Seo Dain" }]);
});

test("full storage fails a save at the form, which saves once there is room @phone-only", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  await open("reservations");
  await fillBooking(page, "Seo Dain", day(1), day(3));
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await button(page, "Save").click();
  await expect(
    page.getByRole("alert").filter({ hasText: "storage is full" }),
  ).toBeVisible();
  expect(await owner.stays()).toEqual([]);

  await setItem.evaluate(
    (working) => void (Storage.prototype.setItem = working),
  );
  await button(page, "Save").click();
  await expect
    .poll(() => owner.stays())
    .toMatchObject([{ guestName: "Seo Dain" }]);
});
