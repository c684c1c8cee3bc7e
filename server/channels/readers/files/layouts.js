// What each channel's export calls its columns, where the general names fall
// short. A layout may also say:
//   signature    headers that, all together, only this export has
//   dateOrder    its habit, for dates that fit several orders
//   decimalMark  "." if 1.234 is never a thousand
//   addsRows     every row of an order is a further charge, equal ones too
//   isStay, isNet  tests of a row's cells, by field
//   mayLackRoom  some of its column sets name no room
//   isOneRoom    an order is never for several rooms
//   shape        for headers in any language: `[field, pattern]` for each of
//                its first columns, which a row must fit
//   following    `{ field: [header, n] }`: the nth column after an untranslated header
// `amount` is gross and `netAmount` the payout. `commission` is the gap between
// them, and `orderAmount` a total that each row of an order repeats. `party`
// counts everyone, and `option` names what a row of an order sells.

const ANY = /^/;
const COUNT = /^\d{0,3}$/;
const DATE = /\d{4}|\d[-./]\d/;

export const LAYOUTS = [
  {
    channel: "naver",
    signature: ["예약번호", "유입경로", "예약신청일시"],
    addsRows: true,
    names: {
      guestName: "예약자",
      guestPhone: "전화번호",
      visitorName: "방문자",
      visitorPhone: "방문자전화번호",
      rooms: "수량",
      option: "가격분류 및 옵션",
      amount: "결제금액",
      orderAmount: "실결제금액",
    },
  },
  {
    channel: "yanolja",
    signature: ["NOL 숙소 예약번호"],
    names: {
      externalId: "NOL 숙소 예약번호|야놀자 예약번호",
      guestPhone: "050안심번호",
    },
  },
  {
    channel: "yeogi",
    signature: ["통합예약번호", "사용시간"],
    names: { externalId: "통합예약번호", checkIn: "사용시간" },
  },
  {
    channel: "airbnb",
    signature: ["Confirmation code", "Listing", "Earnings"],
    isOneRoom: true,
    names: { roomCode: "리스팅|숙소", netAmount: "Earnings|수입" },
    shape: [
      ["externalId", /^HM[A-Z\d]{8}$/],
      ["status", /\p{L}/u],
      ["guestName", ANY],
      ["guestPhone", ANY],
      ["adults", COUNT],
      ["children", COUNT],
      ["infants", COUNT],
      ["checkIn", DATE],
      ["checkOut", DATE],
      ["nights", COUNT],
      ["bookedAt", DATE],
      ["roomCode", /./],
      ["netAmount", /\d/],
    ],
  },
  ...[
    ["Confirmation code", "Listing", "Type", "Amount"],
    ["예약 코드", "리스팅", "종류", "금액"],
  ].map((signature) => ({
    channel: "airbnb",
    signature,
    dateOrder: "mdy",
    isOneRoom: true,
    addsRows: true,
    isStay: ({ rowType }) => /^(?:reservation|예약)\.?$/i.test(rowType),
    names: {
      rowType: "Type|종류",
      roomCode: "리스팅",
      amount: "Gross earnings|호스팅 총수입",
      netAmount: "Amount|금액",
      commission: "Service fee|Host fee|서비스 수수료",
    },
  })),
  {
    channel: "booking",
    signature: ["Book number", "Booked by"],
    decimalMark: ".",
    mayLackRoom: true,
    names: {
      externalId: "Book number",
      guestName: "Guest name(s)",
      bookerName: "Booked by",
      roomCode: "Unit type|Tipo de unidad|ユニットタイプ",
      rooms: "Rooms",
      party: "Persons|People",
      nights: "Duration (nights)",
    },
    shape: [
      ["externalId", /^\d{9,10}$/],
      ["bookerName", ANY],
      ["guestName", ANY],
      ["checkIn", DATE],
      ["checkOut", DATE],
      ["bookedAt", DATE],
      ["status", /^(?:ok|no_show|cancelled\w*|fraudulent)$/],
      ["rooms", COUNT],
      ["party", COUNT],
      ["adults", COUNT],
      ["children", COUNT],
      ["ages", ANY],
      ["amount", /\d [A-Z]{3}$/],
      ["commissionPct", ANY],
      ["commissionAmount", ANY],
      ["payment", ANY],
      ["paymentMethod", ANY],
      ["requests", ANY],
    ],
    following: { roomCode: ["Booker country", 3] },
  },
  {
    // The list of an account with several properties.
    channel: "booking",
    signature: ["Property name", "Booker name", "Reservation number"],
    decimalMark: ".",
    mayLackRoom: true,
    names: { guestName: "Booker name", amount: "Total payment" },
  },
  {
    channel: "agoda",
    signature: ["BookingIDExternal_reference_ID"],
    decimalMark: ".",
    names: {
      externalId: "BookingIDExternal_reference_ID",
      roomCode: "RoomType",
      checkIn: "StayDateFrom",
      checkOut: "StayDateTo",
      nights: "No_of_night",
      adults: "No_of_adult",
      amount: "ReferenceSellInclusive",
      netAmount: "Total_inclusive_rate",
      commission: "Commission",
    },
  },
  {
    channel: "agoda",
    signature: ["BookingId", "CheckinDate", "RoomTypeName", "PaymentModel"],
    dateOrder: "mdy",
    names: {},
  },
  {
    channel: "expedia",
    signature: ["Reservation ID", "Payment type", "Booking amount"],
    isNet: ({ collector }) => /expedia/i.test(collector),
    names: { externalId: "Reservation ID", collector: "Payment type" },
  },
];
