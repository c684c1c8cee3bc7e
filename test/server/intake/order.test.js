// The same evidence gives the same stays, in whatever order it arrives.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../../../rules/dates.js";
import {
  NOT_YET_ON_SALE,
  openChannelDesk,
} from "../../../standIns/channelDesk.js";
import { assertReconciled } from "../../support/reconcileAgain.js";
import { withScope } from "../../../standIns/scope.js";

// A guest books, may change, and may cancel. Each has ten days of the calendar to themselves.
const guest = fc.record({
  nights: fc.integer({ min: 1, max: 4 }),
  change: fc.option(
    fc.record({ shift: fc.nat(4), nights: fc.integer({ min: 1, max: 4 }) }),
    { freq: 2 },
  ),
  cancels: fc.boolean(),
  isPasted: fc.boolean(),
  isInFile: fc.boolean(),
  isRenamed: fc.boolean(),
});

/** What the channel says of one guest over time, oldest first. */
function historyOf({ nights, change, cancels, isRenamed }, n) {
  const datesFrom = (shift, length) => ({
    checkIn: addDays("2027-07-10", 10 * n + shift),
    checkOut: addDays("2027-07-10", 10 * n + shift + length),
  });
  const booked = {
    kind: "booked",
    externalId: `HM0000000${n}`,
    roomCode: isRenamed ? "Sea view" : "Ocean A",
    guestName: `Gu*st ${n}`,
    amount: 100000 * nights,
    ...datesFrom(0, nights),
  };
  const history = [booked];
  if (change) {
    const dates = datesFrom(change.shift, change.nights);
    history.push({
      ...booked,
      ...dates,
      isChange: true,
      amount: 90000 * change.nights,
      adults: 3,
    });
  }
  if (cancels)
    history.push({ ...history.at(-1), kind: "cancelled", isChange: false });
  return history;
}

/** Each piece of evidence, as a function that delivers it. */
function evidenceAbout(guests, code) {
  const histories = guests.map(historyOf);
  const messages = histories.flatMap((history, n) =>
    history.map((report, step) => {
      const reportedAt = guests[n].isPasted
        ? undefined
        : `2027-06-2${step}T00:00:00Z`;
      return (desk) => desk.report(code, { ...report, reportedAt });
    }),
  );
  const now = histories.map((history) => history.at(-1));
  const rows = now.flatMap((report, n) =>
    guests[n].isInFile
      ? { ...report, isChange: false, guestName: `Guest ${n}` }
      : [],
  );
  const events = now
    .filter(({ kind }) => kind === "booked")
    .map(({ externalId, checkIn, checkOut }) => ({
      code: externalId,
      checkIn,
      checkOut,
    }));
  return [
    ...messages,
    (desk) => desk.report(code, rows, { route: "file" }),
    (desk, link) =>
      link?.list([...events, { ...NOT_YET_ON_SALE, isBlock: true }]),
    async (desk) => {
      const mapping = { externalRoomCode: "Sea view", roomId: desk.room.id };
      await desk.post(
        `/channels/${(await desk.connect(code)).id}/mappings`,
        mapping,
      );
    },
  ];
}

async function staysAfter(t, code, evidence) {
  const desk = await openChannelDesk(t);
  const link = code === "naver" ? null : await desk.link(code);
  for (const deliver of evidence) await deliver(desk, link);
  await assertReconciled(desk);
  const fields = [
    "externalId",
    "checkIn",
    "checkOut",
    "guestName",
    "adults",
    "amount",
    "missing",
    "overbooked",
  ];
  const stays = await desk.stays();
  const isLive = ({ status }) => status !== "cancelled";
  return {
    live: stays.filter(isLive).map((stay) => fields.map((it) => stay[it])),
    cancelled: stays
      .flatMap((it) => (isLive(it) ? [] : (it.externalId ?? [])))
      .sort(),
  };
}

for (const code of ["naver", "airbnb", "booking"]) {
  test(`${code}: messages, a file, a link and a mapping give the same stays in any order`, () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(guest, { minLength: 1, maxLength: 4 }),
        fc.array(fc.nat(99), { minLength: 15, maxLength: 15 }),
        async (guests, turns) => {
          const evidence = evidenceAbout(guests, code);
          const turnOf = (deliver) => turns[evidence.indexOf(deliver)];
          const shuffled = evidence.toSorted((a, b) => turnOf(a) - turnOf(b));
          const inOrder = await withScope((t) => staysAfter(t, code, evidence));
          assert.equal(
            inOrder.live.length,
            guests.filter((it) => !it.cancels).length,
          );
          assert.deepEqual(
            await withScope((t) => staysAfter(t, code, shuffled)),
            inOrder,
          );
        },
      ),
      {
        seed: Number(process.env.SEED ?? 2027),
        numRuns: Number(process.env.RUNS ?? 12),
      },
    ));
}
