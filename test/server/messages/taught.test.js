import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "es-toolkit";
import fc from "fast-check";
import { addDays } from "../../../rules/dates.js";
import { CATALOGUE } from "../../../server/channels/catalogue/index.js";
import { on, openChannelDesk } from "../../../standIns/channelDesk.js";
import { mailOf, passFor } from "../../support/channelMessages.js";
import { INVENTED_LAYOUTS } from "../../support/inventedLayouts.js";
import { imapTest, openMailDesk } from "../../support/mailDesk.js";

const booking = (externalId, span, roomCode, guestName, amount, more) =>
  on(span, {
    ...{ externalId, roomCode, guestName, amount },
    ...{ guestPhone: "010-2345-6789", adults: 2, ...more },
  });

const FIRST = booking("TR-48213", "07-09/07-11", "별채", "김하늘", 240000);
const SECOND = booking(
  "TR-48977",
  "07-30/08-02",
  "사랑방",
  "남궁민수",
  1050000,
  {
    guestPhone: "0507-1234-5678",
    adults: 4,
    requests: "바베큐 신청합니다",
  },
);
const THIRD = booking(
  "TR-5100234",
  "12-31/12-31",
  "별채",
  "Mary Jane Park",
  90000,
  {
    checkOut: "2028-01-01",
    adults: 3,
  },
);
const TOLD = ["externalId", "checkIn", "checkOut", "guestName", "amount"];

async function openClassroom(t, open = openChannelDesk) {
  const desk = await open(t);
  const rooms = {};
  for (const name of ["별채", "사랑방", "다락"]) {
    rooms[name] = await desk.addRoom({ name, units: 99 });
  }
  const channel = await desk.connect("ddnayo", { commissionPct: 10 });
  const { url } = await desk.get("/forwarding");
  const complete = async (fields) => {
    const [{ id }] = await desk.inbox();
    return desk.post(`/inbox/${id}/resolve`, { action: "complete", ...fields });
  };
  const typed = ({ roomCode, requests, ...fields }, more) => ({
    ...fields,
    kind: "booked",
    channelId: channel.id,
    roomId: rooms[roomCode]?.id,
    ...more,
  });
  const paste = (text) =>
    desk.post("/intake/messages", { text, channelId: channel.id });
  return {
    ...desk,
    ...{ rooms, channel, complete, typed, paste },
    forward: (text) => desk.post(new URL(url).pathname, { text }),
    stayOf: async ({ externalId }) =>
      (await desk.stays()).find((it) => it.externalId === externalId),
    async teach(write, examples = [FIRST, SECOND]) {
      for (const example of examples) {
        await paste(write(example));
        await complete(typed(example));
      }
    },
  };
}

async function assertBooked(desk, wanted, roomName = wanted.roomCode) {
  const stay = await desk.stayOf(wanted);
  assert.deepEqual(
    [pick(stay ?? {}, TOLD), stay?.roomName, stay?.channelId, await desk.why()],
    [pick(wanted, TOLD), roomName, desk.channel.id, []],
  );
}

for (const [name, write] of Object.entries(INVENTED_LAYOUTS)) {
  test(`${name}: the owner completes one, confirms the second, and the third applies`, async (t) => {
    const desk = await openClassroom(t);
    await desk.paste(write(FIRST));
    assert.equal((await desk.complete(desk.typed(FIRST))).layout, "learnt");

    await desk.forward(write(SECOND));
    const [{ report, details, channelId }] = await desk.inbox();
    assert.deepEqual(
      [details.reason, details.roomName, channelId, report.kind],
      ["confirm_layout", "사랑방", desk.channel.id, "booked"],
    );
    assert.deepEqual(pick(report, TOLD), pick(SECOND, TOLD));
    assert.equal(await desk.stayOf(SECOND), undefined);
    assert.equal((await desk.complete(desk.typed(SECOND))).layout, "confirmed");

    assert.equal((await desk.forward(write(THIRD))).created, 1);
    await assertBooked(desk, THIRD);
    await desk.paste(
      [FIRST, SECOND, THIRD].map((it) => write(it)).join("\n\n"),
    );
    assert.deepEqual([(await desk.stays()).length, await desk.why()], [3, []]);
  });

  test(`${name}: a cancellation in the same dress never books, and is taught apart`, async (t) => {
    const desk = await openClassroom(t);
    await desk.teach(write);
    const later = { ...THIRD, externalId: "TR-6", ...on("09-01/09-03") };
    await desk.forward(write(later));

    for (const gone of [THIRD, FIRST]) {
      await desk.forward(write(gone, true));
      const [{ report }] = await desk.inbox();
      assert.equal(report.externalId, gone.externalId);
      assert.notEqual(report.kind, "booked");
      assert.equal((await desk.live()).length, 3);
      await desk.complete({ kind: "cancelled" });
    }
    await desk.forward(write(SECOND, true));
    assert.deepEqual(
      [(await desk.live()).map((it) => it.externalId), await desk.why()],
      [["TR-6"], []],
    );
  });

  test(`${name}: any later booking is read rightly`, async (t) => {
    const desk = await openClassroom(t);
    await desk.teach(write);
    let number = 70000;
    const bookings = fc.record({
      day: fc.nat(330),
      nights: fc.integer({ min: 1, max: 14 }),
      roomCode: fc.constantFrom("별채", "사랑방", "다락"),
      guestName: fc.constantFrom(
        "이솔",
        "박*준",
        "선우은하",
        "Li Na",
        "O'Neil",
        "예약희",
      ),
      amount: fc.integer({ min: 1, max: 1500 }).map((it) => it * 10000),
      adults: fc.integer({ min: 1, max: 12 }),
    });
    const isRead = fc.asyncProperty(
      bookings,
      async ({ day, nights, ...more }) => {
        const checkIn = addDays("2027-07-01", day);
        const dates = { checkIn, checkOut: addDays(checkIn, nights) };
        const next = {
          ...FIRST,
          ...more,
          ...dates,
          externalId: `Q${number++}`,
        };
        await desk.forward(write(next));
        await assertBooked(desk, next);
      },
    );
    await fc.assert(isRead, { seed: 23, numRuns: 20, endOnFailure: true });
  });
}

const SENTENCE = INVENTED_LAYOUTS["a sentence, with nights"];
const SLASHES = INVENTED_LAYOUTS["between slashes"];
const NEXT_LINE = INVENTED_LAYOUTS["values on the next line"];
const WITH_NOTE = INVENTED_LAYOUTS["a short range, and a note"];

test("every channel can be taught", async (t) => {
  const desk = await openClassroom(t);
  for (const [i, { code }] of [...CATALOGUE, { code: "other" }].entries()) {
    const { id: channelId } = await desk.connect(code, { commissionPct: 10 });
    const tag = String.fromCharCode(0xb098 + 28 * i).repeat(20);
    const numbered = (it) => ({ ...it, externalId: `${it.externalId}${i}` });
    const send = (it) =>
      desk.post("/intake/messages", {
        text: `${tag} ${SLASHES(numbered(it)).split("\n")[1]}`,
        channelId,
      });
    for (const example of [FIRST, SECOND]) {
      await send(example);
      await desk.complete(desk.typed(numbered(example), { channelId }));
    }
    const { created, messages } = await send(THIRD);
    assert.deepEqual([created, messages[0].channelId], [1, channelId], code);
  }
});

test("messages of that shape that were waiting are read again, in their order", async (t) => {
  const desk = await openClassroom(t);
  for (const it of [FIRST, SECOND, THIRD]) await desk.paste(SENTENCE(it));
  assert.equal((await desk.complete(desk.typed(FIRST))).reread, 2);
  assert.deepEqual(
    await desk.why(),
    Array(2).fill("unreadable confirm_layout"),
  );
  await desk.paste(SENTENCE(SECOND));
  assert.equal((await desk.why()).length, 2);

  assert.equal((await desk.complete({})).layout, "confirmed");
  await assertBooked(desk, SECOND);
  await assertBooked(desk, THIRD);
});

test("a word that is added anywhere makes it a question", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(WITH_NOTE);
  await desk.teach(SLASHES);
  const text = WITH_NOTE(THIRD);
  for (const marked of [
    `[취소] ${text}`,
    `${text}\n이 건은 없던 일로 합니다`,
    `${text} (예약 취소됨)`,
    text.replace("Park", "Park 노쇼"),
    text.replace("별채", "별채 환불"),
    SLASHES({ ...THIRD, guestName: "한별 보류" }),
    SLASHES({ ...THIRD, guestName: "Mary Park - removed" }),
    text.replace("오세요", "안 오세요"),
  ]) {
    await desk.paste(marked);
    assert.equal(await desk.stayOf(THIRD), undefined, marked);
    await desk.answer("dismiss");
  }
});

test("a booking whose footer has changed or gone is asked about, with its values", async (t) => {
  const desk = await openClassroom(t);
  const footer =
    "\n이용해 주셔서 고맙습니다. 자세한 내용은 파트너 화면에서 보세요.";
  await desk.teach((it) => SENTENCE(it) + footer.repeat(30));
  for (const other of [
    "",
    footer,
    "\n[공지] 추석에는 상담을 쉽니다.".repeat(9),
  ]) {
    await desk.forward(SENTENCE(THIRD) + other);
    const [{ report, channelId }] = await desk.inbox();
    assert.deepEqual(
      [pick(report, TOLD), channelId],
      [pick(THIRD, TOLD), desk.channel.id],
    );
    await desk.answer("dismiss");
  }
});

test("a cancellation at the far end of a long mail never books", async (t) => {
  const desk = await openClassroom(t);
  const write = (it) =>
    SENTENCE(it) + "\n늘 함께해 주셔서 고맙습니다.".repeat(400);
  await desk.teach(write);
  await desk.paste(`${write(THIRD)}\n이 건은 취소되었습니다.`);
  assert.deepEqual(await desk.why(), ["unreadable no_kind"]);
  await desk.answer("dismiss");
  await desk.paste(write(THIRD));
  await assertBooked(desk, THIRD);
});

test("completing a cancellation without saying so does not teach it as a booking", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(SLASHES);
  const cancellation = (it) => SLASHES(it).replace(">O/", ">취소/");
  await desk.paste(cancellation(FIRST));
  await desk.complete({});
  await desk.paste(cancellation(THIRD));
  assert.equal(await desk.stayOf(THIRD), undefined);
});

test("a labelled message that names no channel is asked about, and teaches whose it is", async (t) => {
  const desk = await openClassroom(t);
  const write = (it) =>
    `[펜션마을] 예약완료\n예약번호: ${it.externalId}\n객실: ${it.roomCode}\n입실: ${it.checkIn.replaceAll("-", ".")}\n퇴실: ${it.checkOut.replaceAll("-", ".")}\n예약자: ${it.guestName} (${it.guestPhone})\n금액: ${it.amount}원`;
  for (const it of [FIRST, SECOND, THIRD]) await desk.forward(write(it));
  assert.deepEqual(await desk.why(), Array(3).fill("unreadable no_channel"));
  await desk.complete({ channelId: desk.channel.id });
  await desk.complete({});
  await assertBooked(desk, THIRD);
});

test("a message that waits as nobody's goes once it is pasted as a channel's", async (t) => {
  const desk = await openClassroom(t);
  const text =
    "예약 확정\n예약번호: P-100\n객실: 별채\n입실: 2027-07-09\n퇴실: 2027-07-11";
  await desk.forward(text);
  await desk.paste(text);
  assert.deepEqual(
    [await desk.brief(), await desk.why()],
    [["07-09/07-11"], []],
  );
});

test("a date with no year that has just passed is not booked for next year", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(SLASHES);
  await desk.paste(SLASHES({ ...THIRD, ...on("06-25/06-26") }));
  assert.deepEqual(await desk.why(), ["unreadable no_dates"]);
});

test("a note may come and go, and never takes in the next message", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(WITH_NOTE);
  const fourth = { ...FIRST, externalId: "TR-44444" };
  const bare = WITH_NOTE(THIRD).replace(/\n요청사항.*/, "");
  await desk.paste(`${WITH_NOTE({ ...fourth, requests: "" })}\n${bare}`);
  await assertBooked(desk, THIRD);
  assert.equal((await desk.stayOf(fourth)).requests, null);
});

test("a guest's note goes on the stay", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(WITH_NOTE);
  await desk.forward(
    WITH_NOTE({ ...THIRD, requests: "늦게 도착합니다. 10시쯤?" }),
  );
  const { requests, adults } = await desk.stayOf(THIRD);
  assert.deepEqual([requests, adults], ["늦게 도착합니다. 10시쯤?", 3]);
});

test("two places that had the same value in both examples must agree, or it asks", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(SLASHES, [FIRST, { ...SECOND, adults: 3 }]);
  await desk.forward(SLASHES(THIRD));
  assert.deepEqual(await desk.why(), ["unreadable confirm_layout"]);
  await desk.complete(desk.typed(THIRD));

  const fourth = { ...FIRST, externalId: "TR-4", adults: 5 };
  await desk.forward(SLASHES(fourth));
  await assertBooked(desk, fourth);
  assert.equal((await desk.stayOf(fourth)).adults, 5);
});

test("day and month that the examples cannot tell apart are asked about", async (t) => {
  const desk = await openClassroom(t);
  const latin = (it, span) => ({
    ...it,
    ...on(span),
    guestName: "Ann",
    roomCode: "Ocean A",
  });
  const typed = (it) => desk.typed(it, { roomId: desk.room.id });
  for (const it of [
    latin(FIRST, "08-08/09-09"),
    latin(SECOND, "10-10/11-11"),
  ]) {
    await desk.paste(NEXT_LINE(it));
    await desk.complete(typed(it));
  }
  await desk.paste(NEXT_LINE(latin(THIRD, "12-01/12-03")));
  assert.deepEqual(await desk.why(), ["unreadable confirm_layout"]);
});

for (const [first, second, third] of [
  ["201호", "302호", "201호"],
  ["별채 디럭스", "사랑방 온돌", "별채 디럭스"],
  ["해돋이", "노을", "해돋이"],
]) {
  test(`rooms that the channel calls ${first} and ${second} are learnt from the owner's choice`, async (t) => {
    const desk = await openClassroom(t);
    const called = (it, roomCode) => SENTENCE({ ...it, roomCode });
    await desk.paste(called(FIRST, first));
    await desk.complete(desk.typed(FIRST));
    await desk.paste(called(SECOND, second));
    assert.equal((await desk.inbox())[0].report.checkOut, SECOND.checkOut);
    await desk.complete(desk.typed(SECOND));

    await desk.paste(called(THIRD, third));
    await assertBooked(desk, THIRD, "별채");
    await desk.paste(called({ ...THIRD, externalId: "TR-4" }, "405호"));
    assert.deepEqual(await desk.asked(), ["unmapped_room"]);
  });
}

for (const [taught, other] of [
  ["201호", "202호"],
  ["20101", "20103"],
  ["2인 객실", "6인 객실"],
]) {
  test(`a room that both examples called ${taught} does not stand for ${other}`, async (t) => {
    const desk = await openClassroom(t);
    const write = (it, roomCode = taught) => SENTENCE({ ...it, roomCode });
    await desk.teach(write, [FIRST, { ...SECOND, roomCode: "별채" }]);
    await desk.paste(write(THIRD));
    await assertBooked(desk, THIRD, "별채");
    await desk.paste(write({ ...THIRD, externalId: "TR-4" }, other));
    assert.deepEqual(
      [(await desk.stays()).length, await desk.asked()],
      [3, ["unreadable"]],
    );
  });
}

test("what the owner did not type may vary", async (t) => {
  const desk = await openClassroom(t);
  const least = ["externalId", "checkIn", "checkOut", "roomCode"];
  for (const example of [FIRST, SECOND]) {
    await desk.paste(SLASHES(example));
    await desk.complete(desk.typed(pick(example, least)));
  }
  await desk.paste(SLASHES(THIRD));
  const { checkOut, guestName, amount } = await desk.stayOf(THIRD);
  assert.deepEqual([checkOut, guestName, amount], [THIRD.checkOut, null, null]);
});

test("a correction of the second message is learnt, and the third is confirmed too", async (t) => {
  const desk = await openClassroom(t);
  const write = (it) => `${SENTENCE(it)} 실수령 ${it.amount - 7000}원`;
  await desk.paste(write(FIRST));
  await desk.complete(desk.typed(FIRST, { amount: FIRST.amount - 7000 }));
  await desk.paste(write(SECOND));
  assert.equal((await desk.complete(desk.typed(SECOND))).layout, "learnt");
  await desk.paste(write(THIRD));
  assert.equal((await desk.complete({})).layout, "confirmed");
  await assertBooked(desk, THIRD);
});

test("the owner sees a layout without its guests, and can delete it", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(SLASHES);
  const [layout, other] = (await desk.get("/layouts")).items;
  assert.deepEqual(
    [layout.kind, layout.isConfirmed, layout.channelCode, other],
    ["booked", true, "ddnayo", undefined],
  );
  assert.equal(
    layout.parts.map(({ text, field }) => text ?? `{${field}}`).join(""),
    "<별헤는밤>O/{externalId}/{checkIn}/{nights}/{roomCode}/{guestName}/{guestPhone}/{adults}/{amount}",
  );

  await desk.delete(`/layouts/${layout.id}`);
  assert.equal((await desk.paste(SLASHES(THIRD))).inbox, 1);
  assert.deepEqual((await desk.get("/layouts")).items, []);
});

imapTest(
  "mail in a taught layout applies by itself only from an address that the owner has believed",
  async (t) => {
    const desk = await openClassroom(t, openMailDesk);
    await desk.teach(SENTENCE);
    await desk.connectMailbox();
    async function mail(
      externalId,
      from,
      checks = [passFor(from.split("@")[1])],
    ) {
      const text = SENTENCE({ ...THIRD, externalId });
      await desk.deliver(mailOf({ from, checks, text }));
      const isAsked = async () =>
        (await desk.inbox()).some((it) => it.report.externalId === externalId);
      await desk.until(
        async () => (await desk.stayOf({ externalId })) || isAsked(),
      );
      return isAsked();
    }

    assert.equal(await mail("M1", "notice@moon.example"), true);
    await desk.answer("apply");
    assert.equal(await mail("M2", "notice@moon.example"), false);
    assert.equal(await mail("M3", "notice@moon.example", []), true);
    assert.equal(await mail("M4", "someone@else.example"), true);
  },
);

imapTest(
  "a mail that the owner discarded is not asked about again when the mailbox is connected anew",
  async (t) => {
    const desk = await openClassroom(t, openMailDesk);
    const from = "naverbooking_noreply@navercorp.com";
    const checks = [passFor("navercorp.com")];
    const text = "예약 1400000001 건 7월 9일~11일 안내";
    await desk.deliver(mailOf({ from, checks, subject: "예약 알림", text }));
    await desk.connectMailbox();
    await desk.answer("dismiss");
    await desk.delete("/mailbox");
    await desk.connectMailbox();
    assert.deepEqual(await desk.why(), []);
  },
);

test("a site that writes nearly as a taught one does keeps its own messages", async (t) => {
  const desk = await openClassroom(t);
  await desk.teach(SENTENCE);
  const { id: channelId } = await desk.connect("coolstay", {
    commissionPct: 9,
  });
  const text = SENTENCE(THIRD).replace("달빛여행", "별빛숙소");
  await desk.post("/intake/messages", { text, channelId });
  const [item] = await desk.inbox();
  assert.deepEqual(
    [item.channelId, item.report.checkIn],
    [channelId, THIRD.checkIn],
  );
});
