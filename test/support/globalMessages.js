// The forms of global channels, and two for the general reader. See channelMessages.js.
export const GLOBAL_FORMS = {
  airbnb: {
    code: "airbnb",
    id: "HMQ4T7ZK2B",
    sender: "automated@airbnb.com",
    gives: { guestName: "Nora Quill", adults: 2, children: 1 },
    subject: ({ id, cancels }) =>
      cancels
        ? `Canceled: Reservation ${id} for Aug 20 – 22`
        : "Reservation confirmed - Nora Quill arrives Aug 20",
    write: ({
      id,
      room,
    }) => `https://www.airbnb.com/hosting/reservations/details/${id}?c=1
Hello! My other reservation was canceled.
예약이 취소되었습니다
${room}
Private room
Check-in      Checkout
Fri, Aug 20   Sun, Aug 22
Guests
2 adults, 1 child
Confirmation code
${id}
Guest paid
Guest service fee ₩45,000
Total (KRW) ₩365,000
Host payout
Host service fee (3.0%) -₩9,600
You earn ₩310,400`,
  },
  airbnbKorean: {
    code: "airbnb",
    id: "HMW8R3XC5D",
    subject: ({ id, cancels }) =>
      cancels
        ? `취소됨: 8월 20일~22일 예약(${id})`
        : "예약 확정 - 한예린 님이 8월 20일에 체크인할 예정입니다",
    write: ({ id, room }) => `${room}
집 전체
체크인
8월 20일 (금)
오후 3:00
체크아웃
8월 22일 (일)
성인 2명
예약 번호
${id}
총 금액(KRW) ₩365,000
호스트 서비스 수수료(3.0% + VAT) -₩10,560
호스트 수익 ₩309,440`,
  },
  booking: {
    code: "booking",
    id: "5566778899",
    gives: {
      roomCode: undefined,
      checkOut: undefined,
      guestName: undefined,
      amount: undefined,
    },
    subject: ({ id, cancels }) =>
      `Booking.com - ${cancels ? "Cancelled" : "New"} booking! (${id}, Friday, 20 August 2027)`,
    write: ({ id }) => `https://admin.booking.com/booking.html?res_id=${id}`,
  },
  agoda: {
    code: "agoda",
    id: "1822334455",
    gives: { guestName: "Nora Quill", adults: 2 },
    subject: ({ id, cancels }) =>
      `Agoda Booking ID ${id} - ${cancels ? "CANCELLED" : "CONFIRMED"} Hotel Country: South Korea`,
    write: ({ id, room }) =>
      [
        ...["Booking ID", "예약 번호", id],
        ...["Customer First Name", "고객 이름", "Nora"],
        ...["Customer Last Name", "고객 성", "Quill"],
        ...["Check-in", "체크인", "20-Aug-2027 (20-08-2027)"],
        ...["Check-out", "체크아웃", "22-Aug-2027 (22-08-2027)"],
        "Room Type\tNo. of Rooms\tOccupancy\tNo. of Extra Bed",
        `${room}\t1\t2 Adults\t0`,
        ...["Reference sell rate (incl. taxes & fees)", "KRW", "320,000.00"],
        ...["Net rate (incl. taxes & fees)", "KRW 272,000.00"],
      ].join("\n"),
  },
  expedia: {
    code: "expedia",
    id: "2733445566",
    gives: { guestName: "Nora Quill", amountIsNet: true, adults: 2 },
    subject: ({ cancels }) =>
      `Expedia - ${cancels ? "Cancelled" : "New"} Booking - Arriving on 20 Aug 2027`,
    write: ({
      id,
      room,
      cancels,
      brand = "[Expedia Logo]",
    }) => `${cancels ? "Cancellation" : "New Reservation"}
${brand}
Sea Pine
Reservation ID: ${id} Guest: Nora Quill  Booked on: Jun 30, 2027 1:00 AM PST
Room Type Name: ${room}
Payment Instructions: Expedia collects payment from traveler
Card Number 5555-5555-5555-4444
Expiration Date 09/30
Validation Code 737
Check-In Check-Out Adults Kids/Ages Room Nights Hotel Conf
Aug 20, 2027 Aug 22, 2027 2 0 2
Total Cost: 320,000 KRW`,
  },
  trip: {
    code: "trip",
    id: "1128143300556677",
    gives: { guestName: "NORA QUILL", amount: undefined },
    subject: ({ id, cancels }) =>
      cancels
        ? `Cancellation request accepted (booking no. #${id}#)`
        : `Booking no. #${id}# accepted`,
    write: ({ room }) => `Guest Name: QUILL/NORA
Room Type: ${room}
Staying period:Aug 20, 2027 - Aug 22, 2027
Guests (estimated):2 adults`,
  },
  generalKorean: {
    code: "ddnayo",
    id: "DN-20270630-77",
    write: ({
      id,
      room,
      cancels,
      brand = "떠나요",
    }) => `[${brand}] ${cancels ? "예약이 취소되었습니다" : "예약이 완료되었습니다"}
▶ 예약자명 : 한예린
▶ 예약번호 : ${id}
▶ 객실 : ${room}
▶ 이용기간 : 2027.08.20 ~ 2027.08.22
▶ 결제금액 : 320,000원
※ 예약 취소 시 수수료가 부과됩니다.`,
  },
  generalEnglish: {
    code: "klook",
    id: "KL88231",
    gives: { guestName: "Nora Quill" },
    write: ({
      id,
      room,
      cancels,
      brand = "Klook",
    }) => `[${brand}] Booking ${cancels ? "cancelled" : "confirmed"}
Booking reference: ${id}
Guest name: Nora Quill
Room type: ${room}
Check-in: 20 Aug 2027
Check-out: 22 Aug 2027
Total: KRW 320,000
Free cancellation until 13 Aug.`,
  },
};
