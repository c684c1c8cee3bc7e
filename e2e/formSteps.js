// What an operator does in the reservation form.
import { pickDay } from "./deskSteps.js";
import { button, field } from "./support/find.js";
import { expect } from "./support/test.js";

export const save = (page) => button(page, "Save").click();

export async function saveAndLeave(page) {
  await save(page);
  await expect(field(page, "Memo")).toBeHidden();
}

export async function pickDates(page, checkIn, checkOut) {
  await page.getByRole("button", { name: /^Check-in:/ }).click();
  await pickDay(page, checkIn);
  await pickDay(page, checkOut);
}

/** One side, such as "Mine", of a thing that was changed on both. */
export const sideOf = (page, part, side) =>
  page
    .getByRole("radiogroup", { name: `${part}: which to keep` })
    .getByRole("radio", { name: new RegExp(`^\\W*${side}`) });

export const roomOption = (page, name) =>
  page.getByRole("radio", { name: new RegExp(`^${name}`) });

export const expectInView = (locator) =>
  expect(locator).toBeInViewport({ ratio: 1 });

/** The source "Phone" has the same label. */
export const phoneField = (page) =>
  page.getByRole("textbox", { name: "Phone", exact: true });
