import { mock } from "node:test";
import { openChannelDesk } from "../test/support/channelDesk.js";
import { clientOf, PASSWORD } from "../test/support/desk.js";
import { backUpDesk, restoreDesk } from "../test/support/restoring.js";
import { expect, openAs, test } from "./support/test.js";

test("after a restore the Inbox names the backup's time and the lost booking, until the owner has checked", async ({
  page,
  server,
}) => {
  const scope = { after: server.after, mock };
  const now = "2040-07-01T09:30:00+09:00";
  const desk = await openChannelDesk(scope, { onDisk: true, now });
  const backup = await backUpDesk(desk);
  await desk.book(desk.room, "2040-07-10", "2040-07-12", {
    guestName: "박민준",
    guestPhone: "010-1234-5678",
  });
  const app = await restoreDesk(scope, desk, backup);
  mock.timers.reset();
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  const { email } = desk;
  const { token } = await clientOf(app).post("/auth/sign-in", {
    email,
    password: PASSWORD,
  });

  await openAs(page, { url }, clientOf(app, token), "inbox");
  const card = page.getByRole("article", {
    name: /put back to Jul 1, 2040 09:30/,
  });
  await expect(card).toContainText(/박민준 · Ocean A · .+ · 010-1234-5678/);
  await card.getByRole("button", { name: "I have checked" }).click();
  await expect(page.getByText("Nothing needs you")).toBeVisible();
  await page.close();
  app.server.closeAllConnections();
});
