// Camping sites and the booking engines of a pension's own site.
import { firstOf, guestIn, oneLine, requestsIn, stayIn } from "../fields.js";
import { defineLayout } from "../layout.js";

const camfit = defineLayout({
  code: "camfit",
  marks: /캠핑존\s?:[^]{0,300}고객 ?정보/,
  unbranded: true,
  headlines: {
    cancelled: /무통장입금 예약취소 알림/,
    pending: /신규 예약이 신청되었습니다/,
    booked: /신규 예약이 성사되었습니다/,
  },
  labels: {
    id: "예약 번호",
    room: "캠핑존",
    stay: "예약 일자|입실 일자",
    guest: "고객 정보",
    amount: "결제 금액|결제 정보",
    guests: "인원 정보",
    options: "옵션|추가 옵션",
    requests: "요청 사항",
    other: "입금 마감",
  },
});

const thankq = defineLayout({
  code: "thankq",
  marks: /\[땡큐 ?캠핑\]/,
  headlines: {
    cancelled: /\[땡큐캠핑\] (?:예약)? 취소 안내/,
    pending: /\[땡큐캠핑\] (?:예약)? 신청 안내/,
    booked: /\[땡큐캠핑\] (?:예약)? 확정 안내/,
  },
  labels: {
    id: "예약 번호",
    checkIn: "예약 일자",
    room: "사이트 명",
    guest: "예약자 명",
    phone: "전화 번호",
    amount: "결제 금액",
    requests: "요청 사항",
  },
  read(text, { roomCode = "" }) {
    const site = /^(.*)\((.*?) ?\/? ?(\d{1,3}) ?박[^)]*\)/.exec(roomCode);
    if (!site) return {};
    return {
      roomCode: oneLine(`${site[1]} ${site[2]}`),
      ...stayIn(firstOf(text, "checkIn"), text, Number(site[3])),
    };
  },
});

const trip11 = defineLayout({
  code: "trip11",
  marks: /\[[^\]\n]{1,60}- ?(?:예약|취소접수)완료\]\s[\w-]{4,30} ?\//,
  unbranded: true,
  headlines: {
    cancelled: /^\[[^\]]{1,60}-취소접수완료\]/,
    booked: /^\[[^\]]{1,60}-예약완료\]/,
  },
  labels: { room: "객실명", checkIn: "입실일", requests: "요청 사항" },
  read({ body }) {
    const line = /완료\]\s([\w-]{4,30}) ?\/([^\n)]{1,80}\)?)/.exec(body);
    return { externalId: line?.[1], ...guestIn(line?.[2]) };
  },
});

const imweb = defineLayout({
  code: "imweb",
  marks: /총 ?예약 ?금액[^]{0,1500}\d박 ?\(\d{4}년/,
  unbranded: true,
  headlines: {
    pending: /예약이 접수되어 입금 확인이 필요합니다|무통장 입금 확인 안내/,
  },
  flowing: true,
  labels: {
    guest: "고객명",
    id: "예약 번호",
    amount: "최종 결제 금액",
    product: "예약 상품",
    note: "요청 사항",
    other: "예약 일자|결제 정보|총 예약 금액|결제 수단|주문 금액|기준 인원",
  },
  read(text) {
    const stays = text.body.match(/\d박 ?\(\d{4}년[^)]{1,40}\)/g) ?? [];
    const product = (block) =>
      block.split(/\n|\d박 ?\(/).find((line) => !/^\[.*\]$/.test(line));
    return {
      roomCode: oneLine(firstOf(text, "product", product)),
      requests: firstOf(text, "note", (note) =>
        requestsIn(note.split("\n")[0]),
      ),
      ...stayIn(stays[0], text),
      // How an order of several products is laid out is not known.
      ...(stays.length > 1 && { doubt: "no_room" }),
    };
  },
});

export const smallKorean = [camfit, thankq, trip11, imweb];
