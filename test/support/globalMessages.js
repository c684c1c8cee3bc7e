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
  airbnbUk: {
    code: "airbnb",
    id: "HMP2N6VB9K",
    sender: "automated@airbnb.com",
    gives: { guestName: "Nora Quill", adults: 3 },
    subject: ({ id, cancels }) =>
      cancels
        ? `Cancelled: Reservation ${id} for 20–22 Aug 2027`
        : "Reservation confirmed - Nora Quill arrives 20 Aug",
    write: ({ id, room, cancels }) =>
      cancels
        ? `RESERVATION CANCELLED
${room}
Listing #48151623
20–22 Aug, 3 guests
Unfortunately, your guest Nora had to cancel reservation
${id} for 20–22 Aug 2027.`
        : `NEW BOOKING CONFIRMED! NORA ARRIVES 20 AUG.
https://www.airbnb.co.uk/hosting/reservations/details/${id}   Nora Quill
We booked a tour for 25–27 Aug, and will be
5 adults there.
${room}
Entire cottage
Check-in
Fri 20 Aug
Checkout
Sun 22 Aug
Guests
3 adults, 1 pet
Confirmation code
${id}
Guest paid
Total (KRW)
₩320,000
Host payout
Host service fee (15.5% + VAT)
-₩54,560
You earn
₩265,440`,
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
  bookingKorean: {
    code: "booking",
    id: "5566778801",
    sender: "noreply@booking.com",
    gives: {
      roomCode: undefined,
      checkOut: undefined,
      guestName: undefined,
      amount: undefined,
    },
    subject: ({ id, cancels }) =>
      `Booking.com - ${cancels ? "취소된" : "신규"} 예약 안내! (${id}, 2027년 8월 20일 금요일)`,
    write: ({ id, cancels }) =>
      `솔향스테이\n${cancels ? "Cancellation" : "Booking confirmation"} — ${id}`,
  },
  bookingPush: {
    code: "booking",
    id: "5566778802",
    gives: { guestName: undefined },
    write: ({ id, room, cancels }) =>
      cancels
        ? `취소\n#${id} (Nora Quill) \n1 x ${room}`
        : `신규 예약: 2027년 8월 20일 (금)부터 2박 \n#${id} 1 x ${room}\n 총 요금: KRW 320000.00`,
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
  agodaKorean: {
    code: "agoda",
    id: "1822334456",
    sender: "no-reply@agoda.com",
    gives: { guestName: "Nora Quill", children: 1, requests: "HighFloor" },
    subject: ({ id, cancels }) =>
      `아고다 예약 ID ${id} - ${cancels ? "취소" : "확정"}`,
    write: ({ id, room }) => `Booking ID
예약 번호
${id}
예약 정보
(Property ID 70012345)
Customer First Name 고객 이름 Nora
Customer Last Name 고객 성 Quill
Country of Residence 거주 국가 Ireland
Check-in 체크인 2027년 8월 20일
Check-out 체크아웃 2027년 8월 22일
Room Type
객실 종류
No. of Rooms
객실 수
Occupancy
인원
No. of Extra Bed
간이 침대 수 :
${room}
1
2 Adults, 1 Child
0
Special Requests 특별 요청 ( All special requests are subject to availability upon arrival. 보장되지 않습니다. )
HighFloor
Cancellation Policy 취소 정책
부담 없이 예약하세요! 2027년 8월 13일까지는 요금이 없습니다.
August 20, 2027 KRW 136,000.00
August 21, 2027 KRW 136,000.00
Reference sell rate (incl. taxes & fees) 판매 요금 KRW 320,000.00
Net rate (incl. taxes & fees) 입금 금액 KRW 272,000.00`,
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
  tripScreen: {
    code: "trip",
    id: "1128143300556688",
    gives: { guestName: "NORA QUILL", amountIsNet: true, adults: undefined },
    write: ({
      id,
      room,
      cancels,
    }) => `Reservation: ${id} · ${cancels ? "Cancelled" : "Confirmed"}
Guest name:
QUILL/NORA
Stay period:
Aug 20, 2027 - Aug 22, 2027 2 night(s)
Room type:
${room} 1 room(s)
Final room rate
(incl. taxes and fees)
320000.00
Your payout
KRW
320000.00`,
  },
  traveloka: {
    code: "traveloka",
    id: "20270099887766",
    sender: "hotel@traveloka.com",
    gives: { guestName: "Nora Quill", amountIsNet: true, adults: 2 },
    subject: ({ id, cancels }) =>
      `${cancels ? "CANCELLED" : "CONFIRMED"} - Traveloka Itinerary ID ${id} (Sea Pine, SOUTH KOREA)`,
    write: ({ id, room }) => `Itinerary ID
${id}
Customer First Name
Nora
Customer Last Name
Quill
Check-in\tAug 20, 2027
Check-out\tAug 22, 2027
Room Information\tGuest Information\tExtra Bed Information
(1 × ) ${room}\t2 Adult(s)
0 Child (0 - 11) y.o.\t0 per room
Special Request\t-
Subtotal Rates\tKRW 340,000
Total you will receive\tKRW 320,000`,
  },
  hostelworld: {
    code: "hostelworld",
    id: "310555-588001122",
    sender: "support@hostelworld.com",
    gives: { guestName: "Nora Quill", adults: 1 },
    subject: ({ cancels }) =>
      `Hostelworld ${cancels ? "Cancelled" : "Confirmed"} Booking - Sea Pine, Gangneung`,
    write: ({
      id,
      room,
    }) => `This booking was made on 30th Jun 2027 by the customer (ref: ${id}):
Nora Quill
Arrival: 20th Aug 2027
Nights: 2
Guests: 1
Room Details:
20th Aug 2027: 1 Bed reserved in ${room}
21st Aug 2027: 1 Bed reserved in ${room}
Total Price: KRW 320000.00
Deposit Paid: KRW 48000.00`,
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
