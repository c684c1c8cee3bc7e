import jsQR from "jsqr";
import { addDays, todayIn } from "../rules/dates.js";
import { button, heading, radio } from "./support/find.js";
import { expect, goTo, test } from "./support/test.js";

const step = (page, title) =>
  page.getByRole("button", { name: new RegExp(`^${title}`) });

test("the checklist leads a new owner through each step, and goes when done", async ({
  page,
  context,
  owner,
  open,
}) => {
  await context.grantPermissions(["notifications"]);
  await open("");
  await step(page, "Enter your rooms").click();
  await expect(page).toHaveURL(/\/app\/rooms$/);
  const room = await owner.addRoom();
  await expect(step(page, "Enter your rooms")).toContainText("Done");
  await step(page, "Connect your first channel").click();
  await expect(page).toHaveURL(/\/app\/channels\/connect$/);
  await owner.post("/channels", { code: "airbnb" });

  await open("");
  await step(page, "Connect your mailbox").click();
  await expect(page).toHaveURL(/\/app\/channels\/messages$/);
  await open("");
  await button(page, "Skip: Connect your mailbox").click();
  await expect(step(page, "Connect your mailbox")).toContainText("Skipped");

  // With a stay to show, it makes room.
  const today = todayIn("Asia/Seoul");
  await owner.book(room, addDays(today, 1), addDays(today, 2));
  await expect(heading(page, "Set-up steps")).toBeHidden();
  await step(page, "Set-up 3/4").click();
  await step(page, "Try an alert").click();
  await button(page, "Send a test alert").click();
  await expect
    .poll(async () => (await owner.get("/auth/me")).property.checklistClosedAt)
    .not.toBeNull();
  await goTo(page, "Reservations");
  await expect(page.getByTestId("stay")).toBeVisible();
  await expect(step(page, "Set-up")).toBeHidden();
});

test("put away, the checklist costs the home screen no request, and staff never get it", async ({
  page,
  owner,
  open,
}) => {
  const asked = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  async function expectNone(as) {
    await page.goto("about:blank");
    asked.length = 0;
    await open("", { as });
    await expect(page.getByText("No reservations yet")).toBeVisible();
    await expect(heading(page, "Set-up steps")).toBeHidden();
    expect(asked).not.toContain("/checklist");
  }
  await expectNone(await owner.addStaff());
  await open("");
  await button(page, "Don't show again").click();
  await expect(heading(page, "Set-up steps")).toBeHidden();
  await expectNone(owner);
});

/** Reads the code from a screenshot, as a camera would from the screen. */
async function scan(page) {
  const picture = await page.getByRole("img", { name: "QR code" }).screenshot();
  const { pixels, width, height } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext("2d");
      canvas.drawImage(image, 0, 0);
      const pixels = canvas.getImageData(0, 0, width, height).data.join();
      return { pixels, width, height };
    },
    [...picture],
  );
  return jsQR(Uint8ClampedArray.from(pixels.split(",")), width, height)?.data;
}

test("Settings has a QR code for the phone app, and one for its browser", async ({
  page,
  server,
  open,
}) => {
  await open("settings");
  await expect
    .poll(() => scan(page))
    .toBe(`guesthouse://sign-in?server=${encodeURIComponent(server.url)}`);
  await radio(page, "The browser").click();
  await expect.poll(() => scan(page)).toBe(`${server.url}/app/`);
});

test("a link that names another server says so, and the session stays", async ({
  page,
  server,
  open,
}) => {
  await open("sign-in?server=https://other.example.com");
  await expect(
    page.getByText(
      `This link is for https://other.example.com. You are still signed in to ${server.url}.`,
    ),
  ).toBeVisible();
});
