import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readMessages } from "../../../server/channels/readers/messages/index.js";
import { FORMS, messageText, STAY } from "../../support/channelMessages.js";

const read = (text, sentOn = "2027-06-30") =>
  readMessages(text, { sentOn, currency: "KRW" });

function readOne(text, sentOn) {
  const messages = read(text, sentOn);
  assert.equal(messages.length, 1);
  return messages[0];
}

const pick = (object, keys) =>
  Object.fromEntries(keys.map((key) => [key, object[key]]));

const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

const JOURNEYS = {
  "as written": (text) => text,
  "with CRLF and blank lines": (text) => text.replaceAll("\n", "\r\n\r\n"),
  "in decomposed Hangul": (text) => text.normalize("NFD"),
  quoted: (text) => text.replace(/^/gm, "> "),
  "with entities": escaped,
  "as HTML": (text) =>
    `<table><tr><td>${escaped(text).replaceAll("\t", "</td><td>").replaceAll("\n", "<br>")}</td></tr></table>`,
  "from KakaoTalk": (text) =>
    text.startsWith("Subject") ? text : `[알림톡] [오후 1:05] ${text}`,
  "from a forwarder": (text) => `[발신번호] 15440000\n[Web발신]\n${text}`,
  "forwarded by Gmail": (text) =>
    `---------- Forwarded message ---------\n보낸사람: 숙소 <inn@example.com>\n${text
      .replace(/^(Subject: .{20,40}) (.*)/, "$1\n$2\nTo: <me@example.com>")
      .replace(/^(Check-?in|Reservation ID:|Total Price:) /gim, "*$1* ")}`,
  "forwarded by Outlook": (text) =>
    `________\n보낸 사람: 숙소\n보낸 날짜: 2027년 6월 30일 수요일 오후 1:05\n받는 사람: 나\n${text.replace(/^Subject:/, "제목:")}`,
  "forwarded in German": (text) =>
    `Von: Inn <inn@example.com>\nAn: me@example.com\n${text.replace(/^Subject:/, "Betreff: WG:")}`,
  "copied from Gmail's page": (text) =>
    text.replace(
      /^Subject: (.*)/,
      "Skip to content\n4 of 912\n$1\nInbox\nJun 30, 2027, 1:05 PM\nto me",
    ),
  "forwarded by hand": (text) =>
    `예약 취소된 건가요?\n----- Original Message -----\nFrom: Inn <inn@example.com>\nTo: me@example.com\n${text}`,
};
const ROOMS = ["Ocean A", "별채 (2~4인, 복층) 2호", "Standard Room 101"];

for (const [name, form] of Object.entries(FORMS)) {
  test(`${name} reads the same however it travelled`, () => {
    for (const room of ROOMS) {
      const expected = {
        kind: "booked",
        externalId: form.id,
        roomCode: room,
        ...STAY,
        guestName: "한예린",
        amount: 320000,
        amountIsNet: undefined,
        ...form.gives,
      };
      for (const [journey, carry] of Object.entries(JOURNEYS)) {
        const { report, channelCode } = readOne(
          carry(messageText(form, { room })),
        );
        assert.deepEqual(
          { journey, channelCode, ...pick(report, Object.keys(expected)) },
          { journey, channelCode: form.code, ...expected },
        );
      }
    }
  });

  if (form.neverCancels) continue;
  test(`${name} cancels its own number`, () => {
    const { report } = readOne(messageText(form, { cancels: true }));
    assert.deepEqual([report.kind, report.externalId], ["cancelled", form.id]);
  });
}

test("any two messages pasted together read as they do apart", () => {
  const texts = Object.values(FORMS).flatMap((form) => [
    messageText(form),
    ...(form.neverCancels ? [] : [messageText(form, { cancels: true })]),
  ]);
  const gist = ({ channelCode, report: { text, ...report } }) => [
    channelCode,
    report,
  ];
  const apart = new Map(texts.map((text) => [text, gist(readOne(text))]));
  for (const first of texts) {
    for (const second of texts.filter((text) => text !== first)) {
      assert.deepEqual(
        read(`${first}\n${second}`).map(gist),
        [apart.get(first), apart.get(second)],
        `${first}\n${second}`,
      );
    }
  }
});

test("NOL's message is read without its first line, tag, won sign and tilde", () => {
  const bare = messageText(FORMS.nol).split("\n").slice(2).join("\n");
  const { report } = readOne(bare.replace(/[원~]/g, ""));
  assert.deepEqual(pick(report, ["kind", "amount", "checkOut"]), {
    kind: "booked",
    amount: 320000,
    checkOut: STAY.checkOut,
  });
});

test("Yeogi's dates take their year from the number, even when pasted a year late", () => {
  const { report } = readOne(messageText(FORMS.yeogi), "2028-07-01");
  assert.equal(report.checkIn, STAY.checkIn);
});

test("a request waits as pending, and two of a room are two rooms", () => {
  const text = messageText(FORMS.naver)
    .replace("확정되었습니다", "접수되었습니다")
    .replace("Ocean A(1)", "Ocean A(2)");
  assert.deepEqual(pick(readOne(text).report, ["pending", "otherRoomCodes"]), {
    pending: true,
    otherRoomCodes: ["Ocean A"],
  });
});

test("the general reader asks rather than guess", () => {
  const korean = messageText(FORMS.generalKorean);
  const english = messageText(FORMS.generalEnglish);
  const headed = (words) => korean.replace("예약이 완료되었습니다", words);
  const cases = [
    [headed("예약 취소 요청이 접수되었습니다"), "no_kind"],
    [headed("예약 취소 규정 안내"), "no_kind"],
    [`${korean}\n예약상태: 취소요청`, "no_kind"],
    [english.replace("confirmed", "cancellation request"), "no_kind"],
    [english.replace("confirmed", "could not be cancelled"), "no_kind"],
    ...[
      "예약 취소(요청)",
      "예약취소-철회",
      "예약 취소 완료가 되지 않았습니다",
      "바베큐 옵션 주문이 취소되었습니다",
      "예약 확정 실패",
      "예약 요청이 거절되었습니다",
    ].map((words) => [headed(words), "no_kind"]),
    ...[
      "has not been cancelled",
      "has not been confirmed",
      "cancellation declined",
      "request expired",
    ].map((words) => [english.replace("confirmed", words), "no_kind"]),
    [
      korean.replace("08.22", "08.22 → 2027.09.01 ~ 2027.09.03"),
      "ambiguous_dates",
    ],
    [korean.replace(/08\.22.*/, "08.21 (2박)"), "ambiguous_dates"],
    [
      `${english}\nNew dates\n${english
        .match(/^Check-.*/gim)
        .join("\n")
        .replaceAll("Aug", "Sep")}`,
      "ambiguous_dates",
    ],
    [korean.replace(/.*예약번호.*/, ""), "no_id"],
    [korean.replace(/.*객실.*/, ""), "no_room"],
    [`${korean}\n객실 : 다락방`, "no_room"],
    [korean.replace(" ~ 2027.08.22", ""), "no_dates"],
    [korean.replace("08.22", "08.32"), "bad_dates"],
    [
      english.replace("20 Aug ", "08/09/").replace("22 Aug ", "09/09/"),
      "ambiguous_dates",
    ],
  ];
  for (const [text, reason] of cases) {
    assert.equal(readOne(text).report.reason, reason, text);
  }
});

test("a headline is believed where its other words do not take it back", () => {
  const korean = messageText(FORMS.generalKorean);
  const english = messageText(FORMS.generalEnglish);
  const headed = (words) => korean.replace("예약이 완료되었습니다", words);
  for (const [text, kind, isChange] of [
    [headed("고객 요청으로 예약이 취소되었습니다"), "cancelled"],
    [headed("입금기한 만료로 예약이 취소되었습니다"), "cancelled"],
    [headed("예약이 변경되었습니다"), "booked", true],
    [english.replace("confirmed", "amended"), "booked", true],
    [
      english.replace("confirmed", "confirmed, free cancellation of it"),
      "booked",
    ],
    [
      "Booking.com - Modified booking! (4100000002, 20 August 2027)",
      "booked",
      true,
    ],
  ]) {
    const { report } = readOne(text);
    assert.deepEqual([report.kind, report.isChange], [kind, isChange], text);
  }
});

test("a guest's note neither changes the booking nor cancels another", () => {
  const naver = messageText(FORMS.naver).replace(/\n요청사항.*/, "");
  const noted = (note) => read(`${naver}\n요청사항${note}`);
  const [{ report }] = noted(" 결제금액: 10,000원 추가, 이용기간: 9/5~9/6");
  assert.deepEqual([report.checkIn, report.amount], [STAY.checkIn, 320000]);
  assert.equal(noted(" 예약번호 1800000099 건은 취소했어요").length, 1);
  const kinds = noted("\n지난 예약 취소 완료\n예약번호 1800000099").map(
    (it) => it.report.kind,
  );
  assert.deepEqual(kinds, ["booked", "unreadable"]);
});

test("NOL's room may end in a number or start with a tag of its own", () => {
  for (const room of ["디럭스 201", "<무료취소> 디럭스"]) {
    const { report } = readOne(
      messageText(FORMS.nol, { room }).replace("원", ""),
    );
    assert.deepEqual(
      [report.kind, report.roomCode, report.amount],
      ["booked", room, 320000],
    );
  }
});

test("the general reader takes a table with its values in the row below", () => {
  const row = (cells) => `<tr><td>${cells.join("</td><td>")}</td></tr>`;
  const { report } = readOne(`<p>신규 예약</p><table>
    ${row(["예약번호", "객실명", "입실일", "퇴실일", "예약자"])}
    ${row(["A-771", "솔방", "2027-08-20", "2027-08-22", "한예린"])}</table>`);
  const expected = { externalId: "A-771", roomCode: "솔방", ...STAY };
  assert.deepEqual(pick(report, Object.keys(expected)), expected);
});

test("sign-in codes, chatter, requests and reminders are no bookings", () => {
  const airbnb = FORMS.airbnb.write({ id: "HMQ4T7ZK2B", room: "Ocean A" });
  for (const text of [
    "[여기어때] 파트너 예약 관리 인증번호는 482913 입니다",
    "엄마 오늘 늦어요",
    `Subject: Reservation reminder: Nora is coming soon\n${airbnb}`,
    `Subject: RE: Reservation for Ocean A\n${airbnb}`,
    `Subject: 대기 중: 예약 요청\n${airbnb}`,
  ]) {
    assert.equal(readOne(text).likeness, "none", text);
  }
});

test("options and requests are read, and what stands for none is not", () => {
  const { naver, stayfolio, stayfolioMail, yeogiMail, generalKorean } = FORMS;
  const { expedia, trip, traveloka } = FORMS;
  const firewood = "불멍 세트 (장작, 토치)(1)";
  for (const [text, requests] of [
    [
      messageText(naver),
      `${firewood} / 비가 오면 예약을 취소 하고 싶어요. 결제금액 환불되나요?`,
    ],
    [messageText(naver).replace(/요청사항 .*/, "요청사항 -"), firewood],
    [`${messageText(stayfolio)}\n옵션 : 자전거 * 2`, "자전거 * 2"],
    [messageText(stayfolioMail), "취소 규정이 궁금합니다"],
    [
      messageText(stayfolioMail).replace(/취소 .*니다/, "요청사항이 없습니다."),
      undefined,
    ],
    [`${messageText(yeogiMail)}\n전달사항\n밤 10시 도착`, "밤 10시 도착"],
    [`${messageText(generalKorean)}\n요청사항: 수건 추가`, "수건 추가"],
    [`${messageText(generalKorean)}\n요청사항: 없음`, undefined],
    [`${messageText(expedia)}\nSpecial Request\nA cot`, "A cot"],
    [
      `${messageText(expedia)}\nSpecial Request\nDaily Rate - 160,000 KRW`,
      undefined,
    ],
    [`${messageText(trip)}\nOther requests:\nQuiet room`, "Quiet room"],
    [messageText(traveloka), undefined],
  ]) {
    assert.equal(readOne(text).report.requests, requests, text);
  }
});

test("card details are gone from the text that is kept", () => {
  const { text } = readOne(messageText(FORMS.expedia)).report;
  assert.doesNotMatch(text, /5555|09\/30|737/);
  for (const card of [
    "Card Number\tCVV-code\tExpiry Date\nMaster\t5555555555554444\t737\t09/30",
    "*Validation Code* 737\nValid Until\n09/30",
  ]) {
    const { report } = readOne(`${messageText(FORMS.agoda)}\n${card}`);
    assert.doesNotMatch(report.text, /5555|09\/30|737/);
  }
});

test("a mangled booking never throws, and never reads as a cancellation", () => {
  const texts = Object.values(FORMS).map((form) => messageText(form));
  const edit = fc.tuple(
    fc.nat(600),
    fc.nat(40),
    fc.string({ unit: "binary", maxLength: 6 }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...texts),
      fc.array(edit, { maxLength: 4 }),
      (text, edits) => {
        const mangled = edits.reduce(
          (it, [at, cut, put]) => it.slice(0, at) + put + it.slice(at + cut),
          text,
        );
        return read(mangled).every(({ report }) => report.kind !== "cancelled");
      },
    ),
    { seed: 27, numRuns: 1500 },
  );
});
