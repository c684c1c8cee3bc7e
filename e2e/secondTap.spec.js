// Taps go to a spot on the screen, as a finger's do, whatever has come to lie there.
import {
  day,
  dialog,
  goOffline,
  reconnect,
  rowOf,
  shown,
  toastWith,
} from "./deskSteps.js";
import { button } from "./support/find.js";
import { expect, test } from "./support/test.js";

async function fingerOn(page, target) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  const input = page.viewportSize().width < 768 ? "touchscreen" : "mouse";
  const spot = [x + width / 2, y + height / 2];
  return async (times = 1, pauseMs = 120) => {
    for (let tap = 0; tap < times; tap++) {
      await (input === "mouse"
        ? page.mouse.click(...spot)
        : page.touchscreen.tap(...spot));
      await page.waitForTimeout(pauseMs);
    }
  };
}

const statusesOf = async (owner) =>
  Object.fromEntries(
    (await owner.stays(`from=${day(-9)}`)).map((it) => [
      it.guestName,
      it.status,
    ]),
  );

/** Booked two hours ago, so that they are in their places in the list and not under "Just added". */
async function arrivals(server, owner, guests, from = 0, to = 2) {
  const room = await owner.addRoom({ units: 9 });
  const stays = [];
  for (const guestName of guests)
    stays.push(await owner.book(room, day(from), day(to), { guestName }));
  const earlier = new Date(Date.now() - 2 * 3600_000).toISOString();
  await server.app.db
    .updateTable("reservations")
    .set({ createdAt: earlier, updatedAt: earlier })
    .execute();
  return stays;
}

for (const place of ["row", "detail screen"]) {
  for (const isOffline of [false, true]) {
    test(`more taps on the ${place}'s Check in never check out a guest who is due to leave${isOffline ? ", offline" : ""}`, async ({
      page,
      server,
      owner,
      open,
    }) => {
      const [{ id }] = await arrivals(server, owner, ["Bae Sion"], -1, 0);
      await open(place === "row" ? "reservations" : `reservations/${id}`);
      if (isOffline) await goOffline(page);
      const suffix = place === "row" ? ": Bae Sion" : "";
      const tap = await fingerOn(page, button(page, `Check in${suffix}`));
      await tap(3);
      await expect(toastWith(page, "Checked in: Bae Sion")).toBeVisible();
      await page.waitForTimeout(1200);
      await tap();

      const checkOut = button(page, `Check out${suffix}`)
        .filter({ visible: true })
        .first();
      await (
        await fingerOn(page, checkOut)
      )();
      await expect(dialog(page)).toContainText("Check out Bae Sion now?");
      await button(dialog(page), "Go back").click();
      if (isOffline) await reconnect(page);
      await expect
        .poll(() => owner.get(`/reservations/${id}`))
        .toMatchObject({ status: "checked_in", version: 2 });
    });
  }
}

test("when the row leaves the list, the guest who slides under the finger is not checked in", async ({
  page,
  server,
  owner,
  open,
}) => {
  await arrivals(server, owner, ["Ahn", "Bae", "Cho"]);
  await open("reservations?status=confirmed");
  const first = page.getByRole("button", { name: /^Check in: / }).first();
  const tap = await fingerOn(page, first);
  await tap(4, 250);
  await expect(dialog(page)).toBeHidden();

  await page.waitForTimeout(1500);
  await tap();
  await expect(dialog(page)).toContainText(/Check in \w+ too\?/);
  expect(Object.values(await statusesOf(owner)).sort()).toEqual([
    "checked_in",
    "confirmed",
    "confirmed",
  ]);
});

test("a check-in on another device does not turn a tap into a check-out", async ({
  page,
  server,
  owner,
  open,
}) => {
  const [stay] = await arrivals(server, owner, ["Bae Sion"], -1, 0);
  await open("reservations");
  const tap = await fingerOn(page, button(page, "Check in: Bae Sion"));
  await owner.edit(stay, { status: "checked_in" });
  await expect(button(page, "Check out: Bae Sion")).toBeVisible();
  await tap();
  await expect(dialog(page)).toContainText("Check out Bae Sion now?");
  expect(await statusesOf(owner)).toEqual({ "Bae Sion": "checked_in" });
});

test("the day's routine stays one tap a guest", async ({
  page,
  server,
  owner,
  open,
}) => {
  await arrivals(server, owner, ["Ahn", "Bae"], -1, 0);
  await server.app.db
    .updateTable("reservations")
    .set({ status: "checked_in" })
    .execute();
  await open("reservations");
  for (const guest of ["Ahn", "Bae"]) {
    await button(page, `Check out: ${guest}`).click();
    await expect(shown(page, `Checked out: ${guest}`)).toBeVisible();
  }
  expect(await statusesOf(owner)).toEqual({
    Ahn: "checked_out",
    Bae: "checked_out",
  });
});

test(
  "the toast keeps its Undo away from the finger",
  { tag: "@phone-only" },
  async ({ page, server, owner, open }) => {
    await arrivals(server, owner, ["Ahn", "Bae", "Cho"]);
    await open("reservations");
    const lowest = page.getByRole("button", { name: /^Check in: / }).nth(2);
    const { y, height } = await lowest.boundingBox();
    await page.setViewportSize({
      width: 390,
      height: Math.round(y + height / 2 + 110),
    });
    await (
      await fingerOn(page, lowest)
    )();
    const toast = await toastWith(page, "Checked in: ").boundingBox();
    expect(toast.y + toast.height).toBeLessThan(y);
  },
);

test("Enter pressed again and again checks in once", async ({
  page,
  server,
  owner,
  open,
}) => {
  await arrivals(server, owner, ["Bae Sion"], -1, 0);
  await open("reservations");
  await button(page, "Check in: Bae Sion").focus();
  for (let press = 0; press < 20; press++)
    await page.keyboard.press("Enter", { delay: 300 });
  await expect(rowOf(page, "Bae Sion")).toContainText("Checked in");
  expect(await statusesOf(owner)).toEqual({ "Bae Sion": "checked_in" });
});
