// Each channel's own export, in the shape that it is downloaded in.
import assert from "node:assert/strict";
import { test } from "node:test";
import office from "officecrypto-tool";
import { readFile } from "../../../server/channels/readers/files/index.js";
import { csvOf, table, workbookOf } from "../../support/files.js";

const read = (reader, bytes, options) =>
  readFile(bytes, { reader, encoding: "utf-8", currency: "KRW", ...options });

function assertReports({ reports }, expected) {
  const named = reports.map((report, i) =>
    Object.fromEntries(
      Object.keys(expected[i] ?? {}).map((key) => [key, report[key]]),
    ),
  );
  assert.deepEqual(named, expected);
}

const NAVER = table(`
개인정보가 담긴 파일입니다
보관에 주의해 주세요
예약번호|유입경로|상태|예약자|전화번호|방문자|방문자전화번호|이용기간|객실|수량|가격분류 및 옵션|결제금액|실결제금액|결제상태|예약신청일시
1288000101|검색|확정|한*결|******7101|||28. 3. 3.(금)~28. 3. 5.(일)|솔방|1|솔방|240000|255000|결제완료|28. 2. 1.(화) 오후 4:00
1288000101|검색|확정|한*결|******7101|||28. 3. 3.(금)~28. 3. 5.(일)|솔방|3|조식|24000|255000|결제완료|28. 2. 1.(화) 오후 4:00
1288000102|검색|취소|문*호|******7102|||28. 3. 4.(토)~28. 3. 5.(일)|달방|1|달방|130000|130000|환불완료|
1288000103|지도|노쇼|배*은|******7103|배소율|010-5550-7104|28. 3. 6.(월)~28. 3. 7.(화)|달방|2|달방|200000|200000|결제완료|`);

test("Naver: options join their order, and the visitor is the guest", async () => {
  assertReports(await read("naver", workbookOf(NAVER)), [
    {
      externalId: "1288000101",
      checkIn: "2028-03-03",
      checkOut: "2028-03-05",
      amount: 255000,
      paid: true,
      guestPhone: "******7101",
      otherRoomCodes: undefined,
      requests: "조식 ×3",
      noRoomCount: undefined,
    },
    { externalId: "1288000102", kind: "cancelled", amount: 130000 },
    {
      noShow: true,
      guestName: "배소율",
      guestPhone: "010-5550-7104",
      roomCode: "달방",
      otherRoomCodes: ["달방"],
    },
  ]);
});

test("a locked workbook opens with its password only", async () => {
  const locked = office.encrypt(workbookOf(NAVER), { password: "솔바람7" });
  await assert.rejects(read("naver", locked), { code: "file_password_needed" });
  await assert.rejects(read("naver", locked, { password: "x" }), {
    code: "file_password_wrong",
  });
  const { reports } = await read("naver", locked, { password: "솔바람7" });
  assert.equal(reports.length, 3);
});

test("NOL and Yeogi give the selling price, not the payout", async () => {
  const nol = table(`
NOL 숙소 예약번호|외부 판매채널 예약번호|예약상태|예약자|050안심번호|객실타입|입실일시|퇴실일시|판매금액|입금예정가
2802011200004417|77001|예약완료|서지안|050711114417|솔방|2028-03-03 15:00|2028-03-04 11:00|110,000|99,000`);
  assertReports(await read("yanolja", workbookOf(nol)), [
    {
      externalId: "2802011200004417",
      guestPhone: "050711114417",
      amount: 110000,
      amountIsNet: false,
    },
  ]);
  const yeogi = table(`
통합예약번호|진행상태|예약자|객실타입|사용시간|판매가|정산 금액(예정)
28020100000021YE1|예약대기|노을|달방|2028-03-03T15:00 ~ 2028-03-05T11:00|260000|234000`);
  assertReports(await read("yeogi", workbookOf(yeogi)), [
    { pending: true, checkOut: "2028-03-05", amount: 260000 },
  ]);
});

test("Airbnb's reservations: the nights settle the date order, and earnings are net", async () => {
  const rows = table(`
Confirmation code|Status|Guest name|Contact|# of adults|# of children|# of infants|Start date|End date|# of nights|Listing|Earnings
HMQ7T2K9ZA|Confirmed|Mia Lund|+47 555 01 234|2|1|1|3/4/2028|5/4/2028|2|Pine loft|₩214,300
HMQ7T2K9ZB|Canceled by guest|Ola Berg||1|0|0|7/4/2028|8/4/2028|1|Pine loft|₩0`);
  assertReports(await read("airbnb", csvOf(rows)), [
    { checkIn: "2028-04-03", children: 2, amount: 214300, amountIsNet: true },
    { kind: "cancelled", checkIn: "2028-04-07", amount: undefined },
  ]);
});

test("Airbnb's earnings, in both languages: instalments add up and payouts are no stays", async () => {
  const headers = [
    [
      "Reservation",
      "Date|Type|Confirmation code|Start date|End date|Guest|Listing|Currency|Amount|Service fee|Gross earnings",
    ],
    [
      "예약",
      "날짜|종류|예약 코드|시작일|종료일|게스트|리스팅|통화 단위|금액|서비스 수수료|호스팅 총수입",
    ],
  ];
  for (const [stay, header] of headers) {
    const rows = table(`${header}
04/03/2028|Payout||||||KRW|||
03/03/2028|${stay}|HMQ7T2K9ZC|03/02/2028|05/02/2028|Ida|Pine loft|KRW|970000|30000|1000000
04/03/2028|${stay}|HMQ7T2K9ZC|03/02/2028|05/02/2028|Ida|Pine loft|KRW|970000|30000|1000000
04/04/2028|Adjustment|HMQ7T2K9ZC|03/02/2028|05/02/2028|Ida|Pine loft|KRW|-5000||`);
    const file = await read("airbnb", csvOf(rows));
    assertReports(file, [
      { checkIn: "2028-03-02", amount: 2000000, amountIsNet: false },
    ]);
    assert.deepEqual(
      file.skippedRows.map(({ row }) => row),
      [2, 5],
    );
  }
});

test("Booking.com's .xls: an order lists its rooms in one cell", async () => {
  const rows = table(`
Book number|Booked by|Guest name(s)|Check-in|Check-out|Status|Rooms|Persons|Adults|Price|Commission %|Commission amount|Unit type
5510002201|Roth, Eva|Eva Roth|2028-03-03|2028-03-05|ok|2|4|4|312.505 EUR|15|46.8757 EUR|Twin, Loft
5510002202|Diaz, Leo||2028-03-03|2028-03-04|cancelled_by_guest|1|1|1|90 EUR|15||Loft, sea view`);
  assertReports(
    await read("booking", workbookOf(rows, { bookType: "biff8" })),
    [
      {
        roomCode: "Twin",
        otherRoomCodes: ["Loft"],
        amount: 31251,
        currency: "EUR",
      },
      { kind: "cancelled", guestName: "Diaz, Leo", roomCode: "Loft, sea view" },
    ],
  );
});

const BOOKING = table(`
Book Number|Booked by|Guest Name(s)|Check-in|Check-out|Booked on|Status|Rooms|People|Adults|Children|Children's age(s)|Price|Commission %|Commission Amount|Payment Status|Payment Method|Remarks|Booker country|Travel purpose|Device|Unit type|Duration (nights)
5510002203|Roth, Eva|Eva Roth|2028-03-03|2028-03-05|2028-01-09 10:12:40|ok|3|7|4|1|6|540000 KRW|15|81000 KRW|||Late arrival|de|Leisure|Mobile|Twin, Loft|2
5510002204|Diaz, Leo||2028-03-06|2028-03-07|2028-01-11 21:03:02|no_show|1|2||||90000 KRW|15|||||es||Mobile|Loft|1`);

const BOOKING_ORDERS = [
  {
    externalId: "5510002203",
    guestName: "Eva Roth",
    adults: 6,
    children: 1,
    amount: 540000,
  },
  {
    externalId: "5510002204",
    guestName: "Diaz, Leo",
    adults: 2,
    noShow: true,
    checkOut: "2028-03-07",
  },
];

test("Booking.com: everyone is counted, and an order holds as many rooms as it says", async () => {
  const file = await read("booking", workbookOf(BOOKING));
  assertReports(file, BOOKING_ORDERS);
  const [{ roomCode, otherRoomCodes, requests }] = file.reports;
  assert.deepEqual(
    [roomCode, ...otherRoomCodes, requests],
    ["Twin", "Loft", "Twin", "Twin, Loft (3)\nLate arrival"],
  );
  const knownRooms = ["Twin, Loft"];
  const oneKind = await read("booking", workbookOf(BOOKING), { knownRooms });
  assert.deepEqual(oneKind.reports[0].otherRoomCodes, [
    "Twin, Loft",
    "Twin, Loft",
  ]);
});

test("Booking.com without a room column gives the number of rooms", async () => {
  const rows = BOOKING.map((cells) => cells.slice(0, 18));
  const file = await read("booking", workbookOf(rows));
  assertReports(file, BOOKING_ORDERS);
  assertReports(file, [
    { kind: "booked", roomCode: undefined, units: 3, noRoomCount: undefined },
    { kind: "booked", roomCode: undefined, units: 1 },
  ]);
  assert.deepEqual(file.required, ["checkIn"]);

  const ofSeveralProperties = table(`
Property Name|Location|Booker Name|Genius Booker|Arrival|Departure|Booked on|Status|Total Payment|Commission|Currency|Reservation Number
Sea Pine|Jeju|Eva Roth|No|March 3, 2028|March 5, 2028|January 9, 2028|OK|300000|45000|KRW|5510002205`);
  assertReports(await read("booking", csvOf(ofSeveralProperties)), [
    {
      externalId: "5510002205",
      guestName: "Eva Roth",
      checkOut: "2028-03-05",
      amount: 300000,
      noRoomCount: true,
    },
  ]);
});

test("translated headers are read by where the columns stand", async () => {
  const translated = ([header, ...rows]) => [
    header.map((name, i) => (name === "Booker country" ? name : `열 ${i}`)),
    ...rows,
  ];
  const booking = await read("booking", workbookOf(translated(BOOKING)));
  assertReports(booking, BOOKING_ORDERS);
  assert.equal(booking.reports[1].roomCode, "Loft");
  const noRoom = translated(BOOKING).map((cells) => cells.toSpliced(21, 1));
  assert.equal(
    (await read("booking", csvOf(noRoom))).reports[1].roomCode,
    undefined,
  );

  const airbnb = table(`
a|b|c|d|e|f|g|h|i|j|k|l|m
HMQ7T2K9ZD|게스트에 의해 취소됨|오 하늘||2|0|0|2028. 3. 3.|2028. 3. 5.|2|2028-01-09|솔방|₩0
HMQ7T2K9ZE|확정됨|노 을|+82 10-5550-7105|2|1|0|2028. 3. 6.|2028. 3. 7.|1|2028-01-10|솔방|₩97,000`);
  assertReports(await read("airbnb", csvOf(translated(airbnb))), [
    { kind: "cancelled", externalId: "HMQ7T2K9ZD" },
    {
      kind: "booked",
      roomCode: "솔방",
      children: 1,
      amount: 97000,
      amountIsNet: true,
      noRoomCount: undefined,
    },
  ]);
});

test("an order with a row for each room has the party of them all", async () => {
  const rows = table(`
Order no|Guest|Room|Check-in|Check-out|Adults|Special requests
D-1|Mia Lund|Twin|2028-03-03|2028-03-05|2|Quiet room
D-1|Mia Lund|Loft|2028-03-03|2028-03-05|3|Quiet room
D-2|Ola Berg|Loft|2028-03-06|2028-03-07|many|`);
  assertReports(await read(undefined, csvOf(rows)), [
    { adults: 5, requests: "Quiet room", noRoomCount: undefined },
    { adults: undefined, requests: undefined, noRoomCount: true },
  ]);
});

test("Agoda: gross is the net rate plus commission, and a translated status is asked about", async () => {
  const full = table(`
BookingIDExternal_reference_ID|Status|StayDateFrom|StayDateTo|Customer_Name|RoomType|Total_inclusive_rate|Currency|ReferenceSellInclusive|Commission
1770003301|Confirmed|2028-03-03|2028-03-05|Lin Wei|Loft (4401)|170000.00|KRW|0|30000.00
1770003302|Storniert|2028-03-06|2028-03-07|Jan Vogt|Loft (4401)|0|KRW|0|0`);
  const file = await read("agoda", csvOf(full));
  assertReports(file, [
    { amount: 200000, amountIsNet: false },
    { kind: "unreadable", reason: "unknown_status" },
  ]);
  assert.deepEqual(file.questions.statuses, [{ word: "storniert", count: 1 }]);

  const short = table(`
PropertyName|BookingId|GuestName|CheckinDate|CheckoutDate|RoomTypeName|Adults|Children|PaymentModel
Sea Pine|1770003301|Lin Wei|03/03/2028 00:00:00|03/05/2028 00:00:00|Loft (4401)|2|0|Prepaid`);
  assertReports(await read("agoda", csvOf(short)), [
    { kind: "booked", checkOut: "2028-03-05", roomCode: "Loft (4401)" },
  ]);
});

test("Expedia's amount is net when Expedia collects it", async () => {
  const rows = table(`
Guest|Reservation ID|Confirmation #|Check-in|Check-out|Room|Payment type|Booking amount|Status
Ann Cole|2610004401|A1|Mar 3, 2028|Mar 4, 2028|Loft|Expedia Collect|85000|prestay
Bo Hale|2610004402|A2|Mar 5, 2028|Mar 6, 2028|Loft|Hotel Collect|100000|departingToday`);
  assertReports(await read("expedia", csvOf(rows)), [
    { externalId: "2610004401", amountIsNet: true },
    { externalId: "2610004402", kind: "booked", amountIsNet: false },
  ]);
});

test("another channel's export is recognised and named", async () => {
  assert.equal((await read("airbnb", workbookOf(NAVER))).looksLike, "naver");
  assert.equal((await read("naver", workbookOf(NAVER))).looksLike, null);
});
