import { isDate } from "../../../../../rules/dates.js";
import { hasDate } from "../../values/index.js";
import { firstOf, guestIn, labelledFields, stayIn } from "../fields.js";
import { defineLayout } from "../layout.js";

const ID = /(?<!\w)\d{6}[\dA-Z]{4,12}YE\d(?!\w)/;
const idIn = ({ whole }) => ID.exec(whole)?.[0];

/** The dates have no year, but the id starts with the day of booking. */
function datedById(text, id = "") {
  const sentOn = id.replace(/^(\d\d)(\d\d)(\d\d).*/, "20$1-$2-$3");
  const stay = isDate(sentOn) && labelledFields({ ...text, sentOn });
  return stay?.checkOut
    ? { checkIn: stay.checkIn, checkOut: stay.checkOut }
    : {};
}

const message = defineLayout({
  code: "yeogi",
  marks: /(?:\[여기어때\]|YE\d\b)[^]{0,200}객실 ?정보/,
  headlines: {
    cancelled: /\[여기어때\].{0,12}취소(?!요청|불가|가능|규정)/,
    pending: /\[여기어때\].{0,12}대기/,
    booked: /\[여기어때\].{0,6}예약(?:확정|완료)? - (?:숙박|연박|대실)/,
  },
  labels: {
    id: "예약 번호",
    room: "객실 정보",
    amount: "판매 금액",
    checkIn: "입실 일시",
    checkOut: "퇴실 일시",
    guest: "예약자 명",
    phone: "안심 번호",
    requests: "전달 사항|요청 사항",
    other: "방문 방법",
  },
  read: (text, { externalId, roomCode }) => ({
    roomCode: roomCode?.replace(
      roomCode.includes(" / ") ? /^.*? \/ / : /^.*?\//,
      "",
    ),
    ...datedById(text, externalId),
  }),
});

const screen = defineLayout({
  code: "yeogi",
  marks: /통합 ?예약 ?번호/,
  labels: {
    id: "통합 예약 번호",
    status: "예약 상태",
    guest: "예약자|예약자 명|예약자 정보|고객명",
    phone: "연락처|안심 번호",
    room: "상품명|객실명",
    checkIn: "입실|입실 일시|체크인",
    checkOut: "퇴실|퇴실 일시|체크아웃",
    amount: "판매가|판매 금액|총 판매가",
    net: "입금가|입금 예정가|정산 금액",
    requests: "전달 사항|요청 사항",
  },
  read(text, fields) {
    const stayLines = text.lines.filter(
      (line) => hasDate(line) && !/예약|결제|\d:\d\d:\d/.test(line),
    );
    const guest = /^[^\d\n]{1,40}0\d[\d-]{8,12}$/m.exec(text.body)?.[0];
    const word = /(?:^|\s)(예약 ?(?:확정|대기|취소)|이용 ?완료)(?:\s|$)/;
    return {
      statusWord: firstOf(text, "status") ?? word.exec(text.body)?.[1],
      externalId: fields.externalId ?? idIn(text),
      ...(!fields.guestName && guestIn(guest)),
      ...(!fields.checkOut && stayIn(stayLines.join(" "), text)),
    };
  },
});

const mail = defineLayout({
  code: "yeogi",
  marks: new RegExp(`\\[여기어때\\] ?예약|제휴점명 ?:|${ID.source}`),
  headlines: {
    cancelled:
      /^(?:\[여기어때\].{0,40}|.{0,40}YE\d.{0,9})예약 (?:대기)? 취소(?!요청)/,
    pending: /^(?:\[여기어때\].{0,40}|.{0,40}YE\d.{0,9})예약 대기/,
    booked: /^(?:\[여기어때\].{0,40}|.{0,40}YE\d.{0,9})예약 확정/,
  },
  labels: {
    id: "예약 번호",
    checkIn: "체크인",
    checkOut: "체크아웃",
    guest: "고객명",
    phone: "연락처",
    room: "객실명",
    amount: "총 판매가",
    requests: "전달 사항",
    other: "제휴점명|결제일|투숙 기간|총 입금가|할인|쿠폰|포인트|최종 매출가",
  },
  read(text, { externalId, roomCode, requests }) {
    const row = /\d박\s([^\d]{1,60}\d[\d-]{8,14})/.exec(text.body);
    return {
      externalId: externalId ?? idIn(text),
      roomCode: roomCode?.replace(/ ?\(?잔여 ?객실.*/, ""),
      ...guestIn(row?.[1]),
      // The channel puts its own notices to the host there too.
      requests: /여기어때|파트너|고객 ?(?:행복)? ?센터/.test(requests)
        ? undefined
        : requests,
    };
  },
});

export const yeogi = [message, screen, mail];
