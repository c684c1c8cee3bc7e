import assert from "node:assert/strict";
import { test } from "node:test";
import { addOwner, freezeClock, openDesk } from "../../../standIns/desk.js";
import { startMailRelay } from "../../support/mailRelay.js";
import { addChannel, sell, sheetsOf } from "../../support/sales.js";

const figures = (it) => [it.bookings, it.gross, it.commission, it.net];

async function soldJuly(t, options) {
  freezeClock(t, "2027-08-20T03:00:00Z");
  const desk = await openDesk(t, options);
  const room = await desk.addRoom({ units: 9 });
  const channel = await addChannel(desk, "airbnb", 15);
  const sold = (...stay) => sell(desk, channel, room, ...stay);
  const status = "checked_out";
  await sold("2027-06-29", "2027-07-01", {
    amount: 250000,
    status,
    guestName: "=1+1",
    externalId: "007",
  });
  await sold("2027-07-30", "2027-07-31", {
    amount: 150000,
    status,
    guestName: "<김&\u0007이>",
  });
  await desk.book(room, "2027-07-10", "2027-07-11", { amount: 100000 });
  return {
    desk,
    room,
    channel,
    sold,
    july: () => desk.get("/settlement?month=2027-07"),
  };
}

test("a month is settled by channel, and a line opens the stays that it counts", async (t) => {
  const { desk, sold, july } = await soldJuly(t);
  await sold("2027-07-31", "2027-08-01", { amount: 1 });
  await sold("2027-06-29", "2027-06-30", { amount: 1 });
  await sold("2027-07-05", "2027-07-06", { amount: 1, status: "cancelled" });
  await sold("2027-07-05", "2027-07-06", { amount: 1, status: "no_show" });

  const { lines, total } = await july();
  assert.deepEqual(lines.map(figures), [
    [2, 400000, 60000, 340000],
    [1, 100000, 0, 100000],
  ]);
  assert.deepEqual(figures(total), [3, 500000, 60000, 440000]);
  const amountsOf = async ({ channelId }) => {
    const { items } = await desk.get(
      `/settlement/stays?month=2027-07&channel=${channelId ?? "direct"}`,
    );
    return items.map((stay) => stay.amount);
  };
  assert.deepEqual(await amountsOf(lines[0]), [250000, 150000]);
  assert.deepEqual(await amountsOf(lines[1]), [100000]);
});

test("a payout bears no second commission, and an unknown amount marks its line", async (t) => {
  const { sold, july } = await soldJuly(t);
  await sold("2027-07-05", "2027-07-06", {
    amount: 85000,
    amountIsNet: true,
    status: "checked_in",
  });
  await sold("2027-07-06", "2027-07-07");
  const { lines, total } = await july();
  assert.deepEqual(figures(lines[0]), [4, 485000, 60000, 425000]);
  assert.deepEqual(
    [...lines, total].map((it) => it.incomplete),
    [true, false, true],
  );
});

test("a removed room and channel keep their place", async (t) => {
  const { desk, room, channel, july } = await soldJuly(t);
  const statistics = () => desk.get("/statistics?period=day&date=2027-07-01");
  const before = [await july(), await statistics()];
  await desk.delete(`/rooms/${room.id}`);
  await desk.delete(`/channels/${channel.id}`);
  assert.deepEqual([await july(), await statistics()], before);
});

test("the spreadsheet holds real numbers and dates, and names as text", async (t) => {
  const { desk, channel, sold } = await soldJuly(t);
  await sold("2027-07-30", "2027-07-31");
  const { bytes, headers } = await desk.send(
    "GET",
    "/settlement/export?month=2027-07",
  );
  assert.match(headers["content-disposition"], /settlement-2027-07\.xlsx/);
  const { Summary, Stays } = sheetsOf(bytes);
  const note = "Incomplete: the amount is unknown for 1";
  assert.deepEqual(Summary.rows[1], [
    channel.displayName,
    3,
    400000,
    0.15,
    60000,
    340000,
    note,
  ]);
  assert.deepEqual(Summary.rows[3].filter(Boolean), [
    "Total",
    4,
    500000,
    60000,
    440000,
    note,
  ]);

  const { B2, C2, E2, I2 } = Stays.cells;
  assert.deepEqual([C2.t, C2.v, C2.f, B2.v], ["s", "=1+1", undefined, "007"]);
  assert.deepEqual([E2.t, E2.w, I2.t, I2.v], ["n", "2027-06-29", "n", 250000]);
  assert.ok(Stays.rows.some((row) => row[2] === "<김&이>"));
  assert.equal(
    Stays.rows.find((row) => row[10] === "Amount unknown")[8],
    undefined,
  );
});

test("the spreadsheet is in the language asked for, and in the currency's own unit", async (t) => {
  const { desk } = await soldJuly(t, { property: { currency: "USD" } });
  const exported = async (query) =>
    sheetsOf((await desk.send("GET", `/settlement/export?${query}`)).bytes);
  const { cells } = (await exported("month=2027-07&language=ko"))["요약"];
  assert.deepEqual([cells.A4.v, cells.C4.w], ["합계", "5,000.00"]);
  assert.equal((await exported("month=2027-01")).Stays.rows.length, 1);
});

test("the spreadsheet is mailed, and a failure says which kind it is", async (t) => {
  const relay = await startMailRelay(t);
  const { desk } = await soldJuly(t, { environment: { SMTP_URL: relay.url } });
  const mail = (owner, to = "tax@example.com") =>
    owner.send("POST", "/settlement/email", { month: "2027-07", to });
  assert.equal((await mail(desk)).status, 200);
  const [{ to, subject, attachments }] = relay.received;
  assert.deepEqual(
    [to.text, subject, attachments[0].filename],
    [
      "tax@example.com",
      "Sea Pine: settlement for 2027-07",
      "settlement-2027-07.xlsx",
    ],
  );
  assert.equal(sheetsOf(attachments[0].content).Summary.cells.F4.v, 440000);

  assert.equal(
    (await mail(desk, "a@example.com, b@example.com")).body.field,
    "to",
  );
  relay.refusing = true;
  assert.equal((await mail(desk)).body.code, "mail_failed");
  assert.equal((await mail(await openDesk(t))).body.code, "mail_not_set_up");
});

test("a month that is none is refused", async (t) => {
  const desk = await openDesk(t);
  for (const month of ["2027-13", "2027-7", "2027-07-01", "1999-12", ""]) {
    const { status, body } = await desk.send(
      "GET",
      `/settlement?month=${month}`,
    );
    assert.deepEqual([status, body.field], [400, "month"]);
  }
});

test("staff and other properties see none of it", async (t) => {
  const { desk, channel } = await soldJuly(t);
  const staff = await desk.addStaff();
  for (const path of [
    "settlement",
    "settlement/stays",
    "settlement/export",
    "statistics",
    "discounts",
    "assistant",
  ]) {
    assert.equal(
      (await staff.send("GET", `/${path}?month=2027-07&period=year`)).status,
      403,
    );
  }
  const neighbour = await addOwner(desk.app);
  const stays = await neighbour.get(
    `/settlement/stays?month=2027-07&channel=${channel.id}`,
  );
  assert.deepEqual(stays.items, []);
  assert.deepEqual(
    (await neighbour.get("/statistics?period=year")).channels,
    [],
  );
});
