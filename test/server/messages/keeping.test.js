// Nothing that may be a booking is dropped, and nothing else is stored.
import assert from "node:assert/strict";
import { test } from "node:test";
import { worthKeeping } from "../../../server/channels/sources/messages/keeping.js";
import { openChannelDesk } from "../../../standIns/channelDesk.js";
import { FORMS, mailOf, messageText } from "../../support/channelMessages.js";
import { clientOf } from "../../../standIns/desk.js";

const NOL_ID = FORMS.nol.id;

async function openKeepingDesk(t) {
  const desk = await openChannelDesk(t, { units: 5 });
  const channels = {};
  for (const code of ["yanolja", "ddnayo", "airbnb", "booking"]) {
    channels[code] = await desk.connect(code);
  }
  const { pathname } = new URL((await desk.get("/forwarding")).url);
  const forward = (text) => clientOf(desk.app).post(pathname, { text });
  const paste = (text) => desk.post("/intake/messages", { text });
  const upload = async (mail) =>
    desk.post("/intake/messages", await mailOf(mail), {
      "content-type": "message/rfc822",
    });
  const questions = async () =>
    (await desk.inbox()).filter(({ kind }) => kind === "unreadable");
  const questionOn = async (text) =>
    (await questions()).find((item) => item.text === text);
  await paste(messageText(FORMS.nol));
  return { ...desk, channels, forward, paste, upload, questions, questionOn };
}

test("a text with the number of a stay is asked about, whatever its words", async (t) => {
  const desk = await openKeepingDesk(t);
  for (const [send, text] of [
    [
      desk.forward,
      `[NOL] ${NOL_ID} 건은 고객 사정으로 이용하지 않게 되었습니다.`,
    ],
    [desk.forward, `야놀자입니다. 접수 20991234, ${NOL_ID} 확인 바랍니다`],
    [desk.forward, `${NOL_ID} 취소요`],
    [desk.paste, `[NOL] ${NOL_ID} 손님 못 오신답니다`],
  ]) {
    assert.equal((await send(text)).inbox, 1, text);
    const { channelId, report } = await desk.questionOn(text);
    assert.deepEqual(
      [channelId, report.externalId, report.kind],
      [desk.channels.yanolja.id, NOL_ID, undefined],
    );
  }
  assert.deepEqual(await desk.brief(), ["08-20/08-22"]);
  const unknownNumber = "[NOL] 2706309999999999 건 확인 바랍니다";
  assert.equal((await desk.forward(unknownNumber)).ignored, 1);
});

test("a number of a channel that is not connected keeps nothing, and a taught message is always kept", async (t) => {
  const desk = await openKeepingDesk(t);
  const message = { numbers: [NOL_ID], mentioned: [], likeness: "perhaps" };
  const { airbnb } = desk.channels;
  assert.deepEqual(await worthKeeping(desk.app.db, [airbnb], [message]), []);
  const taught = { ...message, likeness: "none", isTaught: true };
  assert.deepEqual(await worthKeeping(desk.app.db, [], [taught]), [taught]);
});

test("a text that names a connected channel is kept under it if it has dates or a word for a booking", async (t) => {
  const desk = await openKeepingDesk(t);
  const { ddnayo, yanolja } = desk.channels;
  const own = await desk.connect("other", { displayName: "솔숲여행" });
  for (const [text, channel] of [
    ["[떠나요] 김하늘님 7/9부터 2박 별채 예약하셨어요", ddnayo],
    ["[떠나요] 이도윤/다락방/7.12~7.13/DN55013", ddnayo],
    ["[떠나요] 박서아 고객 취소 건 안내", ddnayo],
    ["7월 20일 최지우님 숙박이 바뀌었습니다.\n떠나요 드림", ddnayo],
    ["[G마켓] 8/3 입실 건이 변경되었습니다", yanolja],
    ["[솔숲여행] 정민호/별채/9.17~9.19", own],
    ["안녕하세요.\n10/2 예약을 솔숲여행에서 받았습니다", own],
  ]) {
    assert.equal((await desk.forward(text)).inbox, 1, text);
    assert.equal((await desk.questionOn(text)).channelId, channel.id, text);
  }
  for (const text of [
    "[꿀스테이] 김하늘님 7/9부터 2박 별채 예약하셨어요",
    "내일 7/9 3시에 치과 예약했어",
    "네이버 지도 보고 7/9에 식당 예약했어",
  ]) {
    assert.equal((await desk.forward(text)).ignored, 1, text);
  }
});

test("a text that names no channel is kept, and holds the room, if it tells a stay in one of ours", async (t) => {
  const desk = await openKeepingDesk(t);
  const text = "김하늘님 7/9부터 2박 ocean a 예약하셨어요";
  assert.equal((await desk.forward(text)).inbox, 1);
  assert.equal((await desk.questionOn(text)).details.holdsNights, true);
  const chat = "Ocean A 청소는 7/9로 예약했어";
  assert.equal((await desk.forward(chat)).ignored, 1);
});

test("what is known to be no booking is stored by no route", async (t) => {
  const desk = await openKeepingDesk(t);
  const texts = [
    "[NOL] 예약 관리 인증번호 [482913]",
    "(광고)[떠나요] 7/1~7/31 예약 수수료 인하",
    `[NOL] ${NOL_ID} 고객님이 후기를 남겼어요`,
    `[NOL] ${NOL_ID} 예약 정산금 288,000원이 지급되었습니다`,
    `[NOL] 내일 입실 예정 안내\n8/20~8/22 예약번호 ${NOL_ID}`,
    "[떠나요] 예약 문의가 도착했어요: 7/9~7/11 되나요",
    "[떠나요] 고객이 예약 변경을 요청했습니다 7/9~7/11",
    "Booking.com\nNora 님의 메시지\n8/20 예약을 취소할 수 있나요?",
    "8월 20일~22일 • Ocean A: 예린\n에어비앤비로 예약한 예린입니다",
    "엄마 010-1234-5678로 전화해",
  ];
  for (const text of texts) {
    assert.equal((await desk.forward(text)).ignored, 1, text);
    assert.equal((await desk.paste(text)).ignored, 1, text);
  }
  const details = FORMS.generalEnglish.write({ id: "7700123", room: "Twin" });
  const [airbnb, booking] = ["automated@airbnb.com", "noreply@booking.com"];
  for (const [from, subject, text] of [
    [airbnb, "Enquiry for Ocean A for 20–22 Aug 2027", "Can we book?"],
    [airbnb, "Nora wants to change their reservation", "20–23 Aug 2027"],
    [airbnb, "Reservation confirmed for Lisbon", "HMZX12CV34"],
    [airbnb, "Airbnb Reservation Cancelled", "Reservation HMZX12CV34"],
    [booking, "Your booking is confirmed at Harbour Hotel", details],
    [booking, "Harbour Hotel 예약이 취소되었습니다", "PIN 코드: 4821"],
    [booking, "Boost your booking rate with a deal", "Until 1 Aug 2027"],
    ["n.1@guest.booking.com", "Booking cancelled?", details],
    ["noreply@navercorp.com", "비밀번호 변경 안내", "2027.06.30"],
  ]) {
    const { ignored } = await desk.upload({ from, subject, text });
    assert.equal(ignored, 1, subject);
  }
  const stored = await desk.app.db.selectFrom("inputs").select("id").execute();
  assert.equal(stored.length, 1);
});

test("a paste applies what it knows and asks about the rest, wherever it stands", async (t) => {
  const desk = await openKeepingDesk(t);
  const nol = (n) => messageText(FORMS.nol, { id: `270630112233440${n}` });
  const unknown = [
    "[떠나요] 김하늘님 7/9부터 2박 별채 예약하셨어요",
    "최지우님이 9월 10일부터 9월 12일까지 솔방을 예약하셨습니다.",
    `[NOL] ${NOL_ID} 건은 이용하지 않게 되었습니다.`,
  ];
  const { messages } = await desk.paste(
    [unknown[0], nol(1), unknown[1], nol(2), unknown[2]].join("\n"),
  );
  assert.deepEqual(
    messages.map(({ outcome }) => outcome),
    ["inbox", "created", "inbox", "created", "inbox"],
  );
  const asked = (await desk.questions()).map(({ text }) => text);
  assert.deepEqual(asked.sort(), unknown.sort());
  assert.deepEqual(await desk.brief(), Array(3).fill("08-20/08-22"));
});

test("an unknown message below a cancellation that has no dates is not taken for part of it", async (t) => {
  const desk = await openKeepingDesk(t);
  const cancellations = [
    "[떠나요] 예약이 취소되었습니다\n예약번호: 58210437",
    "Subject: Canceled: Reservation HMAAAA1111",
  ];
  const unknown = [
    "정다운님 9/19부터 2박 별채 예약하셨어요",
    "새 손님 알림\n정다운 / 별채 / 2027.09.19~2027.09.21 / 15만원",
    "Guest Dawn Jung booked Ocean from 19 Sep to 21 Sep 2027",
  ];
  for (const above of cancellations) {
    for (const text of unknown) {
      const { messages } = await desk.paste(`${above}\n${text}`);
      assert.deepEqual(
        [messages.length, messages[1]?.outcome],
        [2, "inbox"],
        `${above} ${text}`,
      );
    }
  }
});

test("news of a booking is kept, whatever else its words are like", async (t) => {
  const desk = await openKeepingDesk(t);
  for (const text of [
    "[떠나요] 당일예약 / 오늘 15시 입실 예정 / 한예린 / 7/1~7/2",
    "[떠나요] 내일 입실 예정인 한예린 고객의 일정이 7/5~7/6으로 변경되었습니다",
    "[떠나요] 예약 변경 요청이 처리되었습니다. 한예린 8/21~8/23",
    "새 메시지: [떠나요] 예약이 취소되었습니다 한예린 8/20~8/22",
    "[떠나요] 예약알림\n한예린 8/20~8/22 / 예약문의 ☎1588-0000",
    "[떠나요] 이벤트룸 8/20 입실일이 변경되었습니다",
    "[떠나요] 한예린님 환불 완료 8/20",
    "떠나요에서는 8/20 한예린 예약을 취소 처리했습니다",
  ]) {
    assert.equal((await desk.forward(text)).inbox, 1, text);
  }
  const subject = "Nora accepted your change request";
  const mail = { from: "automated@airbnb.com", subject, text: "HMZX12CV34" };
  assert.equal((await desk.upload(mail)).inbox, 1);
});

test("other businesses' texts are not stored, though they cancel or name a channel", async (t) => {
  const desk = await openKeepingDesk(t);
  for (const text of [
    "[바른치과] 예약이 취소되었습니다.\n예약번호: 20481234",
    "[G마켓] 반품/취소 접수 완료 주문번호 4012345678",
    "우리카드(1234)승인취소 150,000원 07/01 12:30 야놀자",
    "[떠나요] 시스템 점검 안내 7/5 02:00~7/5 04:00",
    "우리 7/20에 떠나요! 7/23에 와요",
  ]) {
    assert.equal((await desk.forward(text)).outcome, "not_a_booking", text);
  }
});

test("a headline that says two things neither books nor cancels", async (t) => {
  const desk = await openKeepingDesk(t);
  const under = (headline, id) =>
    `[떠나요] ${headline}\n예약번호: ${id}\n객실: Ocean A\n입실: 2027-09-03\n퇴실: 2027-09-05`;
  await desk.forward(under("예약이 확정되었습니다 (무료취소)", "DN-1001"));
  const before = await desk.stays();
  assert.equal(before.length, 2);
  for (const headline of [
    "예약 신청이 취소되었습니다",
    "예약완료 건 환불 처리",
    "입금대기 예약 자동취소",
    "미입금 시 예약이 취소됨을 알려드립니다",
    "예약 취소 안내 - 오늘 18시 자동 취소 예정",
    "예약이 확정되었습니다. 예약 취소 안내는 아래 참고",
    "예약 취소 완료 건 복구 안내",
  ]) {
    for (const id of ["DN-1001", "DN-1002"]) {
      assert.equal(
        (await desk.forward(under(headline, id))).inbox,
        1,
        headline,
      );
    }
  }
  assert.deepEqual(await desk.stays(), before);
});
