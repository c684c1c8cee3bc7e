// A link's silence cancels no guest on a timer, and destroys none of the owner's work.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../rules/dates.js";
import {
  NOT_YET_ON_SALE,
  on,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";

const SPANS = ["08-10/08-12", "08-14/08-16", "08-20/08-22"];

/** `show(...spans)` lists those stays in the channel's own way, beside something that is no stay. */
async function linked(t, code, options) {
  const desk = await openChannelDesk(t, options);
  const link = await desk.link(code);
  const codeOf = (span) => `HM${span.replace(/\D/g, "")}`;
  const show = (...spans) =>
    code === "booking"
      ? link.close(...spans)
      : link.list([
          ...spans.map((span) => on(span, { code: codeOf(span) })),
          { ...NOT_YET_ON_SALE, isBlock: true },
        ]);
  async function after(ms) {
    desk.clock.advance(ms);
    await link.sync();
  }
  const seen = async () => [await desk.brief(), await desk.why()];
  return { desk, link, show, after, seen };
}

for (const code of ["booking", "airbnb"]) {
  test(`${code}: three stays that go at once are held for days, under one question`, async (t) => {
    const { desk, show, after, seen } = await linked(t, code);
    await show(...SPANS);
    await show();
    await after(3 * DAY_MS);
    assert.deepEqual(await seen(), [
      SPANS.map((it) => `${it} missing`),
      ["missing no_stays"],
    ]);

    const [{ stays }] = await desk.inbox();
    await desk.answer("cancel", { reservationId: stays[0].id });
    await after(HOUR_MS);
    assert.equal((await desk.inbox())[0].stays.length, 2);
    await show(...SPANS.slice(1));
    assert.deepEqual(await seen(), [
      [`${SPANS[0]} cancelled`, ...SPANS.slice(1)],
      [],
    ]);
  });

  test(`${code}: one or two that go are cancelled at once, though only a block is left`, async (t) => {
    const { show, seen } = await linked(t, code);
    await show(...SPANS.slice(1));
    await show();
    assert.deepEqual(await seen(), [
      SPANS.slice(1).map((it) => `${it} cancelled`),
      [],
    ]);
  });

  test(`${code}: "keep" answers one absence, and the owner is asked once more`, async (t) => {
    const { desk, link, show, after, seen } = await linked(t, code);
    await show(SPANS[0]);
    await link.list([]);
    await desk.answer("keep");
    await after(DAY_MS);
    assert.deepEqual(await seen(), [[SPANS[0]], []]);

    await show(SPANS[1]);
    assert.deepEqual(await seen(), [
      [`${SPANS[0]} missing`, SPANS[1]],
      ["missing dropped"],
    ]);
    await desk.answer("keep");
    await link.list([]);
    await show(SPANS[1], SPANS[2]);
    assert.deepEqual(await seen(), [SPANS, []]);
  });

  for (const [span, waitMs] of [
    ["08-10/08-12", DAY_MS],
    ["07-10/07-12", 6 * HOUR_MS],
  ]) {
    test(`${code}: ${span} has come back once, so it is held when it goes again`, async (t) => {
      const { desk, show, after, seen } = await linked(t, code);
      await show(span);
      const [{ id }] = await desk.stays();
      await show();
      await after(5 * HOUR_MS);
      await show(span);
      await show();
      await after(waitMs - MINUTE_MS);
      assert.deepEqual(await seen(), [[`${span} missing`], []]);
      await after(MINUTE_MS);
      assert.deepEqual(await desk.why(), ["missing blinking"]);
      await show(span);
      assert.deepEqual(
        [await seen(), (await desk.stays())[0].id],
        [[[span], []], id],
      );
    });
  }

  test(`${code}: a guest who vanishes under our export is kept and asked about`, async (t) => {
    const { desk, link, show, after, seen } = await linked(t, code);
    await desk.book(desk.room, "2027-07-10", "2027-07-12");
    await show("07-10/07-12");
    await link.readExport();
    await show();
    await after(DAY_MS);
    assert.deepEqual(await seen(), [
      ["07-10/07-12", "07-10/07-12 missing overbooked"],
      ["overbooked", "missing under_export"],
    ]);
  });

  test(`${code}: a stay that is missing stays asked about while an event cannot be read`, async (t) => {
    const { desk, link, show } = await linked(t, code);
    await show(SPANS[0]);
    await link.list([]);
    await link.list([
      { checkIn: "2027-09-01", checkOut: "2027-02-30", uid: "" },
    ]);
    assert.deepEqual(await desk.asked(), ["missing", "unreadable"]);
  });

  for (const first of ["old", "new"]) {
    test(`${code}: a stay that moves to another listing is one stay when the ${first} one tells first`, async (t) => {
      const { desk, link, show } = await linked(t, code, { units: 2 });
      const other = await desk.link(code);
      other.calendar.events = [NOT_YET_ON_SALE].map((it) => ({
        ...it,
        isBlock: true,
      }));
      await show(SPANS[0]);
      const stay = await desk.edit((await desk.stays())[0], { memo: "cot" });
      const listed = link.calendar.events;
      const steps = [() => show(), () => other.list(listed)];
      for (const step of first === "old" ? steps : steps.reverse()) {
        desk.clock.advance(5 * MINUTE_MS);
        await step();
      }
      const live = await desk.stays("status=confirmed");
      assert.deepEqual(
        [live.map((it) => [it.id, it.memo]), await desk.asked()],
        [[[stay.id, "cot"]], []],
      );
      await other.list(listed.slice(1));
      assert.deepEqual(await desk.stays("status=confirmed"), []);
    });
  }
}

test("nights that return revive the same records, with their split, memo and payment", async (t) => {
  const { desk, show, after } = await linked(t, "booking");
  await show("07-10/07-15");
  const [whole] = await desk.stays();
  await desk.post(`/reservations/${whole.id}/split`, { date: "2027-07-12" });
  const [first, second] = await desk.stays();
  await desk.edit(first, { memo: "cot" });
  await desk.edit(second, { paidAmount: 50000 });
  await show();
  await after(10 * MINUTE_MS);
  await show("07-10/07-15");
  assert.deepEqual(
    (await desk.stays()).map((it) => [
      it.id,
      it.status,
      it.memo,
      it.paidAmount,
    ]),
    [
      [first.id, "confirmed", "cot", 0],
      [second.id, "confirmed", "", 50000],
    ],
  );
});

test("a stay that lost its last nights gets them back when they return", async (t) => {
  const { desk, show, after } = await linked(t, "booking");
  await show("07-10/07-15");
  await show("07-10/07-12");
  await after(3 * HOUR_MS);
  await show("07-10/07-15");
  assert.deepEqual(await desk.brief(), ["07-10/07-15"]);
});

for (const [action, names] of [
  ["restore", ["Kim"]],
  ["new_guest", [null]],
  ["dismiss", []],
]) {
  test(`a named guest's nights that return hours later are held, and the owner may ${action}`, async (t) => {
    const { desk, show, after } = await linked(t, "booking");
    await show("07-10/07-12");
    await desk.edit((await desk.stays())[0], { guestName: "Kim" });
    await show();
    await after(2 * HOUR_MS);
    await show("07-10/07-12");
    assert.deepEqual(
      [await desk.why(), (await desk.quote("07-11/07-12")).available],
      [["still_listed returned"], false],
    );
    await desk.answer(action);
    await after(2 * HOUR_MS);
    const live = await desk.stays("status=confirmed");
    assert.deepEqual(
      [live.map((it) => it.guestName), await desk.asked()],
      [names, []],
    );
  });
}

for (const [action, expected] of [
  ["cancel", []],
  ["keep", ["2027-07-12"]],
]) {
  test(`a moved guest whose other nights lie under an echo is asked about; the owner may ${action}`, async (t) => {
    const { desk, link, show, after } = await linked(t, "booking");
    const spare = await desk.addRoom({ name: "Forest B" });
    await desk.book(desk.room, "2027-07-10", "2027-07-12");
    await show("07-11/07-14");
    await desk.answer("move", { roomId: spare.id });
    await link.readExport();
    await show("07-10/07-14");
    await desk.answer("dismiss");

    await show("07-10/07-12");
    assert.deepEqual(await desk.why(), ["missing partly_reopened"]);
    await desk.answer(action);
    await after(3 * HOUR_MS);
    const moved = await desk.stays(`status=confirmed&roomId=${spare.id}`);
    assert.deepEqual(
      [moved.map((it) => it.checkOut), await desk.asked()],
      [expected, []],
    );
  });
}

test("on a site whose UIDs change at every fetch, stays and answers are known by their dates", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("other");
  let fetches = 0;
  const broken = { checkIn: "2027-09-01", checkOut: "2027-02-30" };
  const show = (...events) =>
    link.list(events.map((it, i) => ({ ...it, uid: `${++fetches}-${i}` })));
  const [a, b, c] = SPANS.map((span) => on(span));
  await show(a, b, c);
  await desk.edit((await desk.stays())[0], { status: "cancelled" });
  desk.clock.advance(HOUR_MS);
  await show(a, b, broken);
  assert.deepEqual((await desk.brief())[2], SPANS[2]);
  for (const { id } of await desk.inbox()) {
    await desk.post(`/inbox/${id}/resolve`, { action: "dismiss" });
  }
  await show(a, b, broken);
  await show(a, b, broken);
  assert.deepEqual(
    [await desk.brief(), await desk.asked()],
    [[`${SPANS[0]} cancelled`, SPANS[1], `${SPANS[2]} cancelled`], []],
  );
});
