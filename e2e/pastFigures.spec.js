import { firstRates } from "../rules/commission.js";
import { calendarDay } from "../rules/dates.js";
import { button, field, radio } from "./support/find.js";
import { expect, test } from "./support/test.js";

const ratesOf = async (owner) =>
  (await owner.get("/channels")).items[0].commissionRates;

test("a new commission asks from which month, and says what it replaces", async ({
  page,
  owner,
  open,
}) => {
  await owner.addRoom();
  const { id } = await owner.post("/channels", {
    code: "naver",
    commissionPct: 15,
  });
  await open(`channels/${id}`);
  const dialog = page.getByRole("dialog");

  await button(page, "Commission and account").click();
  await expect(dialog).not.toContainText("From which month?");
  await field(page, "Commission").fill("20");
  // Read from the screen, as the month may turn while the test runs.
  const offered = await dialog.getByText(/^\w+ \d{4}$/).textContent();
  const thisMonth = calendarDay(new Date(`1 ${offered} UTC`));
  const [last, beforeLast] = [1, 2].map((it) =>
    thisMonth.subtract(it, "month"),
  );
  await button(dialog, "Previous month").click();
  await expect(dialog.getByRole("listitem")).toContainText([
    `15% up to ${beforeLast.format("MMMM YYYY")}`,
    `20% from ${last.format("MMMM YYYY")}`,
  ]);
  await button(dialog, "Save").click();
  await expect(dialog).toBeHidden();
  const rates = [
    ...firstRates(15),
    { from: last.format("YYYY-MM"), commissionPct: 20 },
  ];
  expect(await ratesOf(owner)).toEqual(rates);

  await owner.patch(`/channels/${id}`, {
    commissionPct: 25,
    commissionFrom: "2099-01",
  });
  await page.reload();
  await button(page, "Commission and account").click();
  await expect(dialog).toContainText("25% from January 2099");
  await field(page, "Commission").fill("21");
  await expect(dialog).toContainText(
    "This replaces the 25% set from January 2099.",
  );
  await field(page, "Commission").fill("20");
  await field(page, "Account code").fill("A1");
  await button(dialog, "Save").click();
  await expect(dialog).toBeHidden();
  expect(await ratesOf(owner)).toEqual([
    ...rates,
    { from: "2099-01", commissionPct: 25 },
  ]);
});

for (const code of ["naver", "other"]) {
  test(`${code} is connected again on the terms that it had`, async ({
    page,
    owner,
    open,
  }) => {
    await owner.addRoom();
    const displayName = code === "other" ? "Hanok Stays" : undefined;
    const terms = { externalAccount: "A1", commissionPct: 7.5 };
    const { id } = await owner.post("/channels", {
      code,
      displayName,
      ...terms,
    });
    await owner.delete(`/channels/${id}`);

    await open(`channels/connect?code=${code}`);
    if (displayName) await field(page, "Channel name").fill(displayName);
    await expect(field(page, "Commission")).toHaveValue("7.5");
    await expect(page.getByText("7.5% is kept from before")).toBeVisible();
    await button(page, "Connect").click();
    await expect(button(page, "Commission and account")).toBeVisible();
    expect(await owner.get(`/channels/${id}`)).toMatchObject({
      ...terms,
      commissionRates: firstRates(7.5),
    });
  });
}

test("a made-up currency is corrected from the list, once the owner agrees that prices keep their figures", async ({
  page,
  server,
  owner,
  open,
}) => {
  await server.app.db
    .updateTable("properties")
    .set({ currency: "WON" })
    .execute();
  await owner.addRoom({ basePrice: 150000_00 });
  const price = async () => (await owner.get("/rooms")).items[0].basePrice;
  await open("settings");
  await button(page, "Edit property").click();
  await expect(page.getByText("WON is not a currency")).toBeVisible();
  await button(page, "Currency: WON").click();
  await field(page, "Search by code or name").fill("won");
  await radio(page, "KRW · South Korean won").click();

  await button(page, "Save").click();
  const question = page.getByRole("dialog", {
    name: "Change the currency to KRW?",
  });
  await expect(question).toContainText(/WON\s150,000.00 becomes ₩150,000/);
  await button(question, "Cancel").click();
  expect(await price()).toBe(150000_00);

  await button(page, "Save").click();
  await button(question, "Change currency").click();
  await expect(page.getByText("KRW · Asia/Seoul")).toBeVisible();
  expect(await price()).toBe(150000);
});
