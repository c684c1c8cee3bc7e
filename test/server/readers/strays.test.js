// Messages in no known layout, pasted among others.
import assert from "node:assert/strict";
import { test } from "node:test";
import { readMessages } from "../../../server/channels/readers/messages/index.js";
import { FORMS, messageText } from "../../support/channelMessages.js";

const read = (text) =>
  readMessages(text, { sentOn: "2027-06-30", currency: "KRW" });

const reportsOf = (text) =>
  read(text).map(({ channelCode, report }) => ({ channelCode, ...report }));

const UNKNOWN = [
  "[떠나요] 김하늘님 7/9부터 2박 별채 예약하셨어요 (DN55012) 문의 1588-0000",
  "[꿀스테이] 이도윤/다락방/8월 22일/1박/90,000원/CS778812",
  "[쿠팡 트래블] 새 소식\n박서아\n별채\n2027.09.03\n2027.09.05\nCP20331",
  "최지우님이 9월 10일부터 9월 12일까지 솔방을 예약하셨습니다.",
  "[솔향예약] 정민호/별채/9.17~9.19/SH40021",
  "숙박 예약 알림\n오세린\n다락방\n10/1~10/3\nAB123456",
  "(위홈) 유나님 10/8 입실 2박 취소되었어요",
  "[미스터멘션]\n\n강다온 님의 예약이 들어왔어요\n\n별채 11월 1일 ~ 11월 8일",
];

function assertApart(texts) {
  for (const gap of ["\n", "\n\n"]) {
    const paste = texts.join(gap);
    assert.deepEqual(reportsOf(paste), texts.flatMap(reportsOf), paste);
  }
}

test("an unknown message is asked about with its number and dates, and no kind that it did not say", () => {
  const found = UNKNOWN.flatMap(reportsOf).map(({ found }) =>
    [found.kind, found.externalId, found.checkIn, found.checkOut].join(" "),
  );
  assert.deepEqual(found, [
    " DN55012 2027-07-09 2027-07-11",
    " CS778812 2027-08-22 2027-08-23",
    " CP20331 2027-09-03 2027-09-05",
    "  2027-09-10 2027-09-12",
    " SH40021 2027-09-17 2027-09-19",
    " AB123456 2027-10-01 2027-10-03",
    "  2027-10-08 2027-10-10",
    "  2027-11-01 2027-11-08",
  ]);
});

test("unknown messages pasted together each keep their own lines", () => {
  assertApart(UNKNOWN);
  assertApart(UNKNOWN.toReversed());
  assertApart([
    "떠나요 알림\n김하늘\n별채\n7/9~7/11\nAB123456",
    "떠나요 알림\n이도윤\n별채\n7/11~7/12\nAB123457",
  ]);
});

for (const [name, form] of Object.entries(FORMS)) {
  test(`an unknown message before or after ${name} changes neither`, () => {
    for (const cancels of form.neverCancels ? [false] : [false, true]) {
      const known = messageText(form, { cancels });
      for (const unknown of UNKNOWN) {
        assertApart([known, unknown]);
        assertApart([unknown, known]);
      }
    }
  });
}

test("a cancellation without dates is cut off the booking above it", () => {
  const { nol } = FORMS;
  for (const cancellation of [
    `${nol.id} 취소합니다`,
    "2706309988776655 건 취소 처리",
    "김하늘님이 취소하셨어요",
  ]) {
    assertApart([messageText(nol), cancellation]);
  }
});

test("sections, terms, footers, old dates and tagged rooms cut no message", () => {
  for (const text of [
    `[떠나요] 예약 접수 안내\n\n[예약 정보]\n김하늘님 / 별채\n7월 9일(금) ~ 7월 11일(일) 2박
\n[취소 규정]\n7/2까지 전액 환불\n7/3~7/8 취소 시 50%\n\n[떠나요] 고객센터 1588-0000`,
    "[꿀스테이] 예약 변경\n김하늘님\n기존 예약 7/9~7/11\n바뀐 예약 7/10~7/12\nCS778812",
    `${messageText(FORMS.generalKorean)}\n\n한예린님의 8/20~8/22 예약입니다.\n무료 취소 기한 8/1~8/13`,
    messageText(FORMS.nol, { room: "[NOL 단독] 디럭스" }),
    messageText(FORMS.airbnbUk, { room: "[Solhyang/2BR] 복층" }),
    `${messageText(FORMS.airbnbUk)}\n[Airbnb]\nAirbnb Ireland UC\nDublin 2`,
  ]) {
    assert.equal(read(text).length, 1, text);
  }
});
