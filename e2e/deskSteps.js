// What an operator does at the desk, shared by the reservation and offline journeys.
import { addDays, dateIn } from "../rules/dates.js";
import { button, field } from "./support/find.js";
import { expect } from "./support/test.js";

// The browser's clock. `Date` stands two hours back in some journeys, which after midnight is another day.
const realNow = () => performance.timeOrigin + performance.now();

export const day = (offset) => addDays(dateIn("Asia/Seoul", realNow()), offset);

export const nights = (from, to, more) => ({
  checkIn: day(from),
  checkOut: day(to),
  ...more,
});

export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const rows = (page) =>
  page.getByTestId("stay").filter({ visible: true });

export const rowOf = (page, guest) => rows(page).filter({ hasText: guest });

export async function pickDay(page, date) {
  const cell = page.getByTestId(`day-${date}`);
  await expect(button(page, "Next month")).toBeVisible();
  if (!(await cell.isVisible())) await button(page, "Next month").click();
  await cell.click();
}

/** Opens the form from the list and fills it, for a property with one room. */
export async function fillBooking(page, guest, checkIn, checkOut) {
  await button(page, "New Reservation").click();
  await page.getByRole("button", { name: /^Check-in:/ }).click();
  await pickDay(page, checkIn);
  await pickDay(page, checkOut);
  await field(page, "Guest name").fill(guest);
}

export async function openDetail(page, guest) {
  await rowOf(page, guest).getByRole("button").first().click();
}

/** From the list, and back to it. */
export async function editMemo(page, guest, memo) {
  await openDetail(page, guest);
  await button(page, "Edit").click();
  await field(page, "Memo").fill(memo);
  await button(page, "Save").click();
  await expect(field(page, "Memo")).toBeHidden();
  await button(page, page.viewportSize().width < 768 ? "Back" : "Close")
    .first()
    .click();
}

const CACHED = ['["snapshot"]', '["rooms"]', '["closures"]', '["doubts"]'];

/** Airplane mode, once the app has stored its cache. */
export async function goOffline(page) {
  await page.waitForFunction(
    (keys) =>
      keys.every((key) => Object.values(localStorage).join().includes(key)),
    CACHED,
  );
  await page.context().setOffline(true);
  await expect(shown(page, "Offline")).toBeVisible();
}

export async function reconnect(page) {
  await page.context().setOffline(false);
  await expect(shown(page, "Offline")).toBeHidden();
}

export const dialog = (page) => page.getByRole("dialog");

export const toastWith = (page, text) =>
  page
    .getByRole("status")
    .or(page.getByRole("alert"))
    .filter({ hasText: text });

export const roomChoice = (page, name) =>
  dialog(page).getByRole("radio", { name: new RegExp(`^${name}`) });

/** Presses `action` on the detail screen, and `answer` in the question that follows. */
export async function agreeTo(page, action, answer = action) {
  await button(page, action).click();
  await button(dialog(page), answer).click();
}

export const expectAllSent = (page) =>
  expect(shown(page, "Not confirmed yet")).toHaveCount(0);
