import {
  firstOf,
  labelledFields,
  oneLine,
  requestsIn,
  roomsOf,
} from "../fields.js";
import { defineLayout } from "../layout.js";

const OLD_SECTION = /^예약 ?취소 ?내역$|\s예약 ?취소 ?내역\s(?=예약 ?번호)/m;

/** The sum opens with "room(2)" when two of it were ordered. */
function orderedUnits(message, roomCode) {
  const sum = firstOf(message, "amount") ?? "";
  if (!sum.startsWith(roomCode)) return {};
  const quantity = /^ ?\((\d\d?)\)/.exec(sum.slice(roomCode.length))?.[1];
  return roomsOf([[roomCode, quantity]]);
}

/** The sum's later items are options. The guest's note may hold any label's words, so it runs to the end of its line. */
function requestsOf(message) {
  const [sum] = (firstOf(message, "amount") ?? "").split("=");
  const options = sum
    .split(/(?<=\d ?원) ?\+ ?/)
    .slice(1)
    .map((item) => item.replace(/ ?[\d,]{1,15} ?원 ?$/, ""));
  const note = /요청 ?사항 ?:?\s(.*)/.exec(message.body)?.[1];
  return requestsIn(options.join(", "), note?.split(/자세히 ?보기/)[0]);
}

/** Lodging always has a range. One date is a party room, a lesson or the like, which takes no night. */
function dayUse(message, { checkIn, checkOut }) {
  const isOneDay = checkIn && !checkOut && !/~/.test(firstOf(message, "stay"));
  return isOneDay && message.status !== "cancelled" && { checkOut: checkIn };
}

/** A change is a new booking number, followed by the one that it replaces. */
function replacedId(message, externalId) {
  const old = /신규 ?예약 ?내역/.test(message.body)
    ? oneLine(message.body.split(OLD_SECTION)[1])
    : undefined;
  if (!old) return undefined;
  const find = naver.findLabels(old);
  const oldId = labelledFields({ ...message, find }).externalId;
  return oldId === externalId ? undefined : oldId;
}

export const naver = defineLayout({
  code: "naver",
  marks:
    /\[네이버 ?예약\]|booking\.naver\.com|예약 ?(?:신청|변경) ?일시[^]{0,300}예약 ?상품|예약 ?상품[^]{0,200}이용 ?일시/,
  headlines: {
    cancelled: /고객님이 예약을 취소 (?:하셨|했)습니다/,
    pending: /새로운 예약이 접수 (?:되었습니다|되어 입금대기)/,
    changed: /고객님이 예약을 변경 하셨습니다/,
    booked: /새로운 예약이 확정 되었습니다(?!!)|입금이 완료되어 예약이 확정/,
  },
  // The business's name.
  aboveHeadline: /^[^\d:]{1,30}(?<![다요.!])$/,
  flowing: true,
  labels: {
    id: "예약 번호",
    guest: "예약자 명",
    room: "예약 상품",
    stay: "이용 일시|이용 기간",
    paid: "결제 상태",
    amount: "결제 금액|결제 예상 금액",
    other:
      "예약 신청 일시|예약 취소 일시|예약 변경 일시|예약 내역|예약 취소 내역|신규 예약 내역|결제 수단|환불 금액|환불 수수료|매장 방문 결제|요청 사항|취소 사유|자세히 보기",
  },
  read: (message, { externalId, roomCode, paid, ...stay }) => ({
    ...dayUse(message, stay),
    requests: requestsOf(message),
    ...orderedUnits(message, roomCode),
    replacesExternalId: replacedId(message, externalId),
    paid: /결제 ?예상 ?금액/.test(message.body) ? false : paid,
  }),
});
