import { readPhone } from "../../values/index.js";
import { firstOf, oneLine } from "../fields.js";
import { defineLayout } from "../layout.js";

const message = defineLayout({
  code: "stayfolio",
  marks: /\[스테이폴리오 ?,/,
  headlines: {
    cancelled: /\[스테이폴리오,.{0,200}예약취소\]/,
    booked: /\[스테이폴리오,.{0,200}예약(?:신청|확정)\]/,
  },
  labels: {
    stay: "예약 날짜",
    room: "예약 객실",
    guest: "예약자 명",
    phone: "전화 번호",
    amount: "결제 금액",
    paid: "결제 상태",
    options: "옵션",
    requests: "요청 사항",
    other: "예약확정/취소|전체 신청 내역",
  },
  read(text, { paid }) {
    const [name, id] = (firstOf(text, "guest") ?? "").split(/\((\d+)\)/);
    return {
      externalId: /\/bookings\/(\d+)/.exec(text.links)?.[1] ?? id,
      guestName: oneLine(name),
      guestPhone: firstOf(text, "phone", readPhone),
      ...(paid === false && text.status === "booked" && { status: "pending" }),
    };
  },
});

const mail = defineLayout({
  code: "stayfolio",
  marks: /(?:스테이폴리오|Guest Information)[^]{0,600}성함[^]{0,400}투숙 ?인원/,
  headlines: {
    booked:
      /^스테이폴리오.{0,150}님의 예약내용입니다|안녕하세요\. 스테이폴리오입니다/,
  },
  lacks: ["externalId"],
  flowing: true,
  labels: {
    guest: "성함",
    phone: "연락처",
    room: "객실명",
    guests: "투숙 인원",
    checkIn: "체크인",
    checkOut: "체크아웃",
    amount: "결제 금액",
    net: "정산 금액",
    method: "결제 방법",
    options: "옵션",
    requests: "요청 사항",
    other: "이메일|결제 정보|중개 수수료 퍼센트|중개 수수료",
  },
  read: (text) => ({
    // No cancellation mail is known, so one that says so is for the owner to read.
    status: /취소/.test(text.subject) ? undefined : "booked",
    paid: firstOf(text, "method", (method) => !method.includes("무통장")),
  }),
});

export const stayfolio = [message, mail];
