import { PASSWORD } from "../../standIns/desk.js";

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });

export const radio = (page, name) =>
  page.getByRole("radio", { name, exact: true });

export const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

/** Fills in and sends the sign-in or the create-account form. */
export async function sendCredentials(page, email, password = PASSWORD) {
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(password);
  await field(page, "Password").press("Enter");
}
