// Closed nights that may be our own export coming back, another channel's, or nobody's.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import {
  NOT_YET_ON_SALE,
  on,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";

async function reading(t, code = "booking") {
  const desk = await openChannelDesk(t);
  const link = await desk.link(code);
  const close = (...spans) =>
    code === "booking"
      ? link.close(...spans)
      : link.list(spans.map((it) => on(it)));
  await close();
  /** A phone stay that the channel has read from our export. */
  async function sell(span) {
    const { checkIn, checkOut } = on(span);
    const stay = await desk.book(desk.room, checkIn, checkOut);
    await link.readExport();
    return stay;
  }
  async function after(ms) {
    desk.clock.advance(ms);
    await link.sync();
  }
  const seen = async () => [await desk.brief(), await desk.why()];
  return { desk, link, close, sell, after, seen };
}

/** The owner has said that the channel shows our 07-10 to 07-14 back. */
async function echoing(t, code) {
  const site = await reading(t, code);
  const phone = await site.sell("07-10/07-14");
  await site.close("07-10/07-14");
  assert.deepEqual(await site.seen(), [
    ["07-10/07-14"],
    ["closed_nights copy"],
  ]);
  await site.desk.answer("dismiss");
  return { ...site, phone };
}

for (const code of ["booking", "other"]) {
  test(`${code}: the owner is asked at the first exact match, and not at the next`, async (t) => {
    const { close, sell, after, seen } = await echoing(t, code);
    await sell("07-20/07-22");
    await close("07-10/07-14", "07-20/07-22");
    await after(DAY_MS);
    assert.deepEqual(await seen(), [["07-10/07-14", "07-20/07-22"], []]);
  });

  test(`${code}: part of a range that the channel read is a guest, even on one that echoes`, async (t) => {
    const { close, sell, seen } = await echoing(t, code);
    await sell("07-20/07-24");
    await close("07-10/07-14", "07-21/07-22");
    assert.deepEqual(await seen(), [
      ["07-10/07-14", "07-20/07-24", "07-21/07-22 overbooked"],
      ["overbooked"],
    ]);
  });

  test(`${code}: an echo still closed two hours after the channel read that it is free is doubt`, async (t) => {
    const { desk, link, phone, after, close } = await echoing(t, code);
    await desk.edit(phone, { status: "cancelled" });
    await link.readExport();
    await after(2 * HOUR_MS - MINUTE_MS);
    assert.deepEqual(await desk.why(), []);
    await after(31 * MINUTE_MS);
    assert.deepEqual(
      [await desk.why(), (await desk.quote("07-12/07-13")).available],
      [["closed_nights lingering"], false],
    );
    await close();
    assert.deepEqual(
      [await desk.why(), (await desk.quote("07-12/07-13")).available],
      [[], true],
    );
  });

  test(`${code}: a channel that read a range and does not list it does not echo, so a match is a guest`, async (t) => {
    const { close, sell, after, seen } = await reading(t, code);
    await close("08-01/08-02");
    await sell("07-10/07-12");
    await after(2 * HOUR_MS);
    await sell("07-20/07-22");
    await close("07-20/07-22", "08-01/08-02");
    assert.deepEqual((await seen())[1], ["overbooked"]);
  });
}

test("one answer does for all the matches that came together, and a guest among them for none", async (t) => {
  const { desk, close, sell, seen } = await reading(t);
  const spans = ["07-10/07-12", "07-14/07-16", "07-18/07-20"];
  for (const span of spans) await sell(span);
  await close(...spans);
  const answerFirst = async (action) => {
    const { id } = (await desk.inbox()).find(
      ({ kind }) => kind === "closed_nights",
    );
    await desk.post(`/inbox/${id}/resolve`, { action });
  };
  await answerFirst("book");
  assert.equal((await desk.inbox()).length, 3);
  await answerFirst("dismiss");
  assert.deepEqual(await seen(), [
    [spans[0], `${spans[0]} overbooked`, ...spans.slice(1)],
    ["overbooked"],
  ]);
});

test("a guest beside an echo is a stay, and what is left of a freed echo is asked about at once", async (t) => {
  const { desk, link, phone, close, seen } = await echoing(t);
  await close("07-10/07-15");
  await desk.edit(phone, { status: "cancelled" });
  await link.readExport();
  await close("07-12/07-15");
  assert.deepEqual(await seen(), [
    ["07-10/07-14 cancelled", "07-14/07-15"],
    ["closed_nights lingering"],
  ]);
  await desk.answer("book");
  assert.equal((await desk.brief())[1], "07-12/07-14");
});

test("nights that the channel read while its link was down are asked about, not trusted as an echo", async (t) => {
  const { desk, link, close, sell } = await echoing(t);
  link.calendar.misbehave("error");
  desk.clock.advance(HOUR_MS);
  await sell("07-20/07-22");
  link.calendar.behave();
  await close("07-10/07-14", "07-20/07-22");
  assert.deepEqual(await desk.why(), ["closed_nights copy"]);
});

for (const code of ["booking", "other"]) {
  test(`${code}: a new link that copies another channel's stay makes no second one`, async (t) => {
    const desk = await openChannelDesk(t);
    const airbnb = await desk.link("airbnb");
    await airbnb.list([
      on("07-10/07-15", { code: "HMAAAAAAA1" }),
      on("08-01/08-02", { code: "HMBBBBBBB2" }),
    ]);
    const link = await desk.link(code);
    await link.list([on("07-10/07-15")]);
    assert.deepEqual(
      [await desk.brief(), await desk.why(), await airbnb.exported()],
      [["07-10/07-15", "08-01/08-02"], ["closed_nights other_channel"], []],
    );
    await desk.answer("dismiss");

    // If it is still closed once that guest has cancelled, it was no copy.
    await airbnb.list(airbnb.calendar.events.slice(1));
    await link.sync();
    assert.deepEqual(await desk.asked(), []);
    desk.clock.advance(HOUR_MS);
    await link.sync();
    assert.deepEqual(await desk.asked(), ["closed_nights"]);
  });
}

test("Trip.com closing tonight each evening leaves no record, and the owner can say so once", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("trip");
  const guest = on("07-20/07-22");
  async function evening(day, next) {
    desk.clock.set(`2027-07-${day}T18:00:00+09:00`);
    await link.list([on(`07-${day}/07-${next}`), guest]);
    return [
      await desk.why(),
      (await desk.quote(`07-${day}/07-${next}`)).available,
    ];
  }
  async function morning(day) {
    desk.clock.set(`2027-07-${day}T07:00:00+09:00`);
    await link.list([guest]);
    assert.deepEqual(
      [await desk.brief(), await desk.asked()],
      [["07-20/07-22"], []],
    );
  }
  assert.deepEqual(await evening("01", "02"), [
    ["closed_nights evening"],
    false,
  ]);
  await morning("02");
  await evening("02", "03");
  await desk.answer("dismiss", { everyEvening: true });
  await morning("03");
  assert.deepEqual(await evening("03", "04"), [[], true]);
  await morning("04");

  desk.clock.set("2027-07-04T15:00:00+09:00");
  await link.list([on("07-04/07-05"), guest]);
  assert.deepEqual(await desk.brief(), ["07-04/07-05", "07-20/07-22"]);
});

test("closed nights more than 400 days out make nothing until they come into sight, whole", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.list([{ checkIn: "2028-08-06", checkOut: "2028-08-09" }]);
  assert.deepEqual([await desk.stays(), await desk.asked()], [[], []]);
  for (let day = 0; day < 4; day++) {
    desk.clock.advance(DAY_MS);
    await link.sync();
  }
  assert.deepEqual(await desk.brief(), ["08-06/08-09"]);
});

test("a channel's own block makes nothing, and the form warns of it", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("airbnb");
  await link.list([on("09-20/09-25", { isBlock: true })]);
  const { available, warnings } = await desk.quote("09-21/09-22");
  assert.deepEqual(
    [
      available,
      warnings.map((it) => `${it.code} ${it.channelCode}`),
      await desk.stays(),
    ],
    [true, ["closed_on_channel airbnb"], []],
  );
  await link.list([]);
  assert.deepEqual((await desk.quote("09-21/09-22")).warnings, []);
});

test("thousands of closures that run for ten years are a few marks and no stay", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  const closures = Array.from({ length: 2000 }, (_, n) => ({
    uid: String(n),
    checkIn: n % 2 ? "2027-08-01" : NOT_YET_ON_SALE.checkIn,
    checkOut: `${2037 + (n % 50)}-01-01`,
  }));
  await link.list([on("07-10/07-12"), ...closures]);
  const marks = await desk.app.db
    .selectFrom("linkNights")
    .select("takenFor")
    .execute();
  assert.deepEqual(
    [await desk.brief(), await desk.asked(), marks.map((it) => it.takenFor)],
    [["07-10/07-12"], [], ["guest", "closure"]],
  );
});
