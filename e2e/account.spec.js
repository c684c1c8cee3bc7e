import { issueSetupToken } from "../server/accounts/signUp.js";
import { clientOf, PASSWORD } from "../standIns/desk.js";
import { button, field, heading, sendCredentials } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

test.describe("on a new server", () => {
  test.use({ environment: { ALLOW_SIGN_UP: "false" } });

  test("the first owner sets up, adds a room and invites staff, who see no settlement", async ({
    page,
    server,
    context,
  }) => {
    const token = await issueSetupToken(server.app);
    await page.goto(`${server.url}/app/sign-up?token=${token}`);
    await sendCredentials(page, "owner@example.com");

    await field(page, "Property name").fill("Sea Pine");
    await field(page, "Check-in time").fill("1600");
    await button(page, "Save").click();
    await expect(page).toHaveURL(/\/app\/rooms$/);
    await button(page, "Add room").click();
    await field(page, "Room name").fill("Ocean A");
    await field(page, "Base price per night").fill("150000");
    await button(page, "Save").click();
    await expect(page.getByRole("group", { name: "Ocean A" })).toContainText(
      /1 unit.*₩150,000/,
    );

    await goTo(page, "Staff");
    await button(page, "Invite").click();
    await field(page, "E-mail").fill("Helper@example.com");
    await field(page, "E-mail").press("Enter");
    const link = await page.getByText("/app/sign-up?").textContent();

    await page.goto(link);
    await expect(page.getByText("You are signed in as owner@")).toBeVisible();
    await goTo(page, "Staff");

    const device = await context.browser().newContext();
    const helper = await device.newPage();
    await helper.goto(link);
    await expect(field(helper, "E-mail")).toHaveValue("helper@example.com");
    await sendCredentials(helper, "helper@example.com");
    await expect(heading(helper, "Reservations")).toBeVisible();
    await helper.goto(`${server.url}/app/settlement`);
    await expect(helper.getByText("Owner access required")).toBeVisible();
    const menu = helper.getByRole("navigation", { includeHidden: true });
    await expect(menu).toContainText("Calendar");
    await expect(menu).not.toContainText("Settlement");

    const card = page.getByRole("group", { name: "helper@example.com" });
    await expect(card).not.toContainText("Invited");
    await button(card, "Make owner").click();
    await button(page, "Change role").click();
    await expect(menu).toContainText("Settlement");

    await button(card, "Remove").click();
    await button(page.getByRole("dialog"), "Remove").click();
    await expect(card).toBeHidden();
    await expect(heading(helper, "Sign in")).toBeVisible();
    await device.close();
  });
});

test("sign-in says what went wrong, then opens the link that was asked for", async ({
  page,
  server,
  owner,
  context,
}) => {
  await page.goto(`${server.url}/app/rooms`);
  await sendCredentials(page, "owner@");
  await expect(page.getByRole("alert")).toContainText(
    "Enter an e-mail address",
  );
  await sendCredentials(page, owner.email, "not the password");
  await expect(page.getByRole("alert")).toContainText(
    "Wrong e-mail or password",
  );
  await context.setOffline(true);
  await sendCredentials(page, owner.email);
  await expect(page.getByRole("alert")).toContainText(
    "The server cannot be reached",
  );
  await context.setOffline(false);
  await button(page, "Sign in").click();
  await expect(heading(page, "Rooms")).toBeVisible();
});

test("the property and password are changed, the language is kept, and signing out ends the session", async ({
  page,
  server,
  owner,
  open,
}) => {
  await open("settings");
  await button(page, "Edit property").click();
  await field(page, "Property name").fill("Pine Hill");
  await field(page, "Check-out time").fill("1030");
  await button(page, "Save").click();
  await expect(heading(page, "Pine Hill")).toBeVisible();
  await expect(page.getByText(/Check-out 10:30/)).toBeVisible();

  await button(page, "Change password").click();
  await field(page, "Current password").fill("a wrong guess");
  await field(page, "New password").fill("a brand new password");
  await button(page, "Save").click();
  await expect(page.getByText("The current password is wrong")).toBeVisible();
  await field(page, "Current password").fill(PASSWORD);
  await button(page, "Save").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await clientOf(server.app).post("/auth/sign-in", {
    email: owner.email,
    password: "a brand new password",
  });

  await page.getByRole("radio", { name: "한국어" }).click();
  await expect(heading(page, "설정")).toBeVisible();
  await page.reload();
  await button(page, "로그아웃").click();
  await expect(heading(page, "로그인")).toBeVisible();
  expect((await owner.send("GET", "/auth/me")).status).toBe(401);
});
