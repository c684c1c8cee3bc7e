import { clientOf } from "../standIns/desk.js";
import { startMailRelay } from "../test/support/mailRelay.js";
import { button, field, heading } from "./support/find.js";
import { expect, test } from "./support/test.js";

const NEW_PASSWORD = "a brand new password";

async function choosePassword(page, link) {
  await page.goto(link);
  await field(page, "New password").fill(NEW_PASSWORD);
  await button(page, "Save and sign in").click();
}

async function askForLink(page, server, email) {
  await page.goto(`${server.url}/app/`);
  await field(page, "E-mail").fill(email);
  await button(page, "Forgot password?").click();
  await button(page, "Send me a link").click();
}

test("a forgotten password is replaced through a mailed link, which works once", async ({
  page,
  server,
  owner,
}) => {
  const relay = await startMailRelay(server);
  // Both addresses are known only once their servers listen.
  Object.assign(server.app.settings, {
    smtpUrl: relay.url,
    publicUrl: server.url,
  });
  await askForLink(page, server, owner.email);
  await expect(
    page.getByText(`If ${owner.email} has an account`),
  ).toBeVisible();
  await expect.poll(() => relay.received.length).toBe(1);
  const [link] = /^http\S+$/m.exec(relay.received[0].text);

  await choosePassword(page, link);
  await expect(heading(page, "Reservations")).toBeVisible();
  await expect(page.getByText(/^Password changed/)).toBeVisible();
  expect((await owner.send("GET", "/auth/me")).status).toBe(401);

  await page.goto(`${server.url}/app/settings`);
  await button(page, "Sign out").click();
  await expect(heading(page, "Sign in")).toBeVisible();
  await choosePassword(page, link);
  await expect(page.getByRole("alert")).toContainText("used up or expired");
  await button(page, "Get a new link").click();
  await expect(field(page, "E-mail")).toHaveValue(owner.email);
  await button(page, "Back to sign in").click();
  await expect(heading(page, "Sign in")).toBeVisible();
});

test("without mail, staff are sent to the owner, who makes them a link", async ({
  page,
  server,
  owner,
  open,
  context,
}) => {
  const { email } = await owner.addStaff();
  const device = await context.browser().newContext();
  const helper = await device.newPage();
  await askForLink(helper, server, email);
  await expect(
    helper.getByText("This server cannot mail you a link"),
  ).toBeVisible();
  await expect(
    helper.getByText(/ask the owner for a password link/),
  ).toBeVisible();

  await open("staff");
  await button(page, "Password link").click();
  await choosePassword(
    helper,
    await page.getByText("/app/new-password?").textContent(),
  );
  await expect(heading(helper, "Reservations")).toBeVisible();
  await clientOf(server.app).post("/auth/sign-in", {
    email,
    password: NEW_PASSWORD,
  });
  await device.close();
});
