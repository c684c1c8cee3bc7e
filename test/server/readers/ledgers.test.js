// The owner's own list, in the ways that owners keep it.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as XLSX from "@e965/xlsx";
import fc from "fast-check";
import writeExcelFile from "write-excel-file/node";
import { addDays, calendarDay, weekdayOf } from "../../../rules/dates.js";
import { PARTLY_STRUCK } from "../../../rules/imports.js";
import { readFile } from "../../../server/channels/readers/files/index.js";
import { csvOf, table, workbookOf } from "../../support/files.js";

const read = (bytes, options) =>
  readFile(bytes, {
    isList: true,
    encoding: "utf-8",
    currency: "KRW",
    today: "2028-01-10",
    knownRooms: ["솔방", "달방", "201호", "202호", "별채 A/B"],
    ...options,
  });

const readText = (text, options) => read(csvOf(table(text)), options);

const STAY = {
  입실일: "2028-03-03",
  퇴실일: "2028-03-05",
  객실: "솔방",
  이름: "한결",
};

/** The report of a list of one row, with these cells beside a plain stay's. */
async function reportOf(cells, options) {
  const row = { ...STAY, ...cells };
  const { reports } = await read(
    csvOf([Object.keys(row), Object.values(row)]),
    options,
  );
  assert.equal(reports.length, 1);
  return reports[0];
}

const outcomeOf = ({ kind, reason, noShow }) =>
  reason ?? (noShow ? "no_show" : kind);
const spansOf = ({ reports }) =>
  reports.map((it) => it.reason ?? `${it.checkIn} ${it.checkOut}`);
const checkInsOf = ({ reports }) =>
  reports.map((it) => it.reason ?? it.checkIn);

test("only a plain statement in a note cancels, and doubt is asked about", async () => {
  const notes = {
    cancelled: [
      ...[
        "취소",
        "예약 취소",
        "취소됨",
        "2/20 취소",
        "2월 20일 취소함",
        "캔슬",
      ],
      ...[
        "취소(환불완료)",
        "취소 - 환불함",
        "취소(환불 불가)",
        "취소, 5만원 환불",
      ],
      ...["태풍으로 취소", "개인사정 취소", "취소 (개인 사정)", "환불 후 취소"],
      ...[
        "단골, 3일 전 취소",
        "당일취소 50% 환불",
        "Cancelled by guest",
        "★취소★",
      ],
    ],
    booked: [
      ...[
        "취소 불가",
        "취소 문의",
        "취소 시 환불",
        "취소시 50% 환불",
        "바베큐 취소",
      ],
      ...[
        "취소/환불 불가",
        "취소·환불 규정 안내함",
        "무료 취소",
        "우천 시 바베큐 취소",
      ],
      ...[
        "조식 신청 취소",
        "보증금 환불",
        "취소 안 함",
        "not cancelled",
        "늦은 입실",
      ],
    ],
    unknown_status: [
      ...[
        "취소 요청",
        "취소 예정",
        "취소?",
        "1박 취소",
        "2명 취소",
        "달방 취소",
      ],
      ...[
        "취소 후 재예약",
        "취소, 다시 예약함",
        "취소(바베큐)",
        "바베큐(취소)",
      ],
      ...[
        "앞 손님 취소 자리",
        "환불 완료",
        "취소 철회",
        "우천 시 취소",
        "취소 (불가)",
      ],
      ...["태풍으로 취소할 수도", "노쇼 이력 있음", "취소, 환불 불가"],
    ],
    no_show: ["노쇼", "No-show"],
  };
  for (const [outcome, texts] of Object.entries(notes)) {
    for (const 비고 of texts) {
      assert.equal(outcomeOf(await reportOf({ 비고 })), outcome, 비고);
    }
  }
});

test("a cancellation is found in whichever cell it is written", async () => {
  const cases = [
    [{ 상태: "취소(환불함)" }, "cancelled"],
    [{ 상태: "완납" }, "booked"],
    [{ 상태: "취소 문의" }, "unknown_status"],
    [{ 상태: "확정", 비고: "취소" }, "unknown_status"],
    [{ 취소여부: "O" }, "cancelled"],
    [{ 취소여부: "X" }, "booked"],
    [{ 금액: "취소" }, "cancelled"],
    [{ 메모: "단골", 비고: "취소" }, "cancelled"],
    [{ 진행: "취소" }, "cancelled"],
    [{ 이름: "한결(취소)" }, "cancelled"],
  ];
  for (const [cells, outcome] of cases) {
    const report = await reportOf(cells);
    assert.equal(outcomeOf(report), outcome, JSON.stringify(cells));
    assert.equal((report.found ?? report).guestName, "한결");
  }
  const statuses = { "취소 요청": "booked" };
  assert.equal(
    (await reportOf({ 비고: "취소 요청" }, { statuses })).kind,
    "booked",
  );
});

test("a row that is struck through is cancelled, and half a row is asked about", async () => {
  const rowOf = (struck) =>
    Object.values(STAY).map((value, i) => ({
      value,
      ...(struck.includes(i) && { textDecoration: { strikethrough: true } }),
    }));
  const header = Object.keys(STAY);
  const sheets = [
    { sheet: "2월", data: [header, rowOf([])] },
    {
      sheet: "3월",
      data: [header, rowOf([0, 1, 2, 3]), rowOf([3]), rowOf([])],
    },
  ];
  const file = await read(await writeExcelFile(sheets).toBuffer());
  assert.deepEqual(file.reports.map(outcomeOf), [
    "booked",
    "cancelled",
    "unknown_status",
    "booked",
  ]);
  assert.deepEqual(file.questions.statuses, [
    { word: PARTLY_STRUCK, count: 1 },
  ]);
});

test("a date that is struck out beside the new one is not read", async () => {
  const book = XLSX.CFB.read(
    workbookOf([Object.keys(STAY), Object.values(STAY)], { bookSST: true }),
    { type: "buffer" },
  );
  const part = XLSX.CFB.find(book, "/xl/sharedStrings.xml");
  part.content = Buffer.from(
    String(Buffer.from(part.content)).replace(
      "<t>2028-03-03</t>",
      '<r><rPr><strike/></rPr><t>2028-03-01</t></r><r><t xml:space="preserve"> </t></r><r><t>2028-03-02</t></r>',
    ),
  );
  const bytes = XLSX.CFB.write(book, { fileType: "zip", type: "buffer" });
  assert.deepEqual(spansOf(await read(bytes)), ["2028-03-02 2028-03-05"]);
});

test("several rooms in a cell are one booking", async () => {
  const cases = [
    ...["솔방, 달방", "솔방+달방", "솔방 달방", "솔방/달방"].map((cell) => [
      cell,
      ["솔방", "달방"],
    ]),
    ["201·202호", ["201호", "202호"]],
    ["별채 A/B\n솔방", ["별채 A/B", "솔방"]],
    ["솔방 x2", ["솔방", "솔방"]],
    ["별채 A/B", ["별채 A/B"]],
    ["다락(복층, 스파)", ["다락(복층, 스파)"]],
  ];
  for (const [객실, rooms] of cases) {
    const { roomCode, otherRoomCodes = [] } = await reportOf({ 객실 });
    assert.deepEqual([roomCode, ...otherRoomCodes], rooms, 객실);
  }
});

test("a sheet named after a room, or the only room, needs no room column", async () => {
  const rows = table(`입실일|퇴실일|이름\n2028-03-03|2028-03-05|한결`);
  const { reports } = await read(workbookOf({ 솔방: rows, 달방: rows }));
  assert.deepEqual(
    reports.map((it) => it.roomCode),
    ["솔방", "달방"],
  );
  assert.equal(
    (await read(csvOf(rows), { onlyRoom: "솔방" })).reports[0].roomCode,
    "솔방",
  );
  await assert.rejects(read(csvOf(rows)), { code: "file_columns_needed" });
});

test("prices and payments read as owners write them", async () => {
  const cases = [
    [{ 금액: "24만", 예약금: "5만", 잔금: "19만" }, 240000, 50000],
    [{ 금액: "240,000", 예약금: "완납" }, 240000, 240000],
    [{ 금액: "240000", 예약금: "50000", 잔금: "0" }, 240000, 240000],
    [{ 금액: "240000", 예약금: "50000", 잔금: "19만 입금" }, 240000, 240000],
    [{ 금액: "240000", 예약금: "2/1 5만", 잔금: "현장" }, 240000, 50000],
    [{ 금액: "240000", 잔금: "190000" }, 240000, 50000],
    [{ 예약금: "50000", 잔금: "190000" }, 240000, 50000],
    [{ 금액: "240000", 입금여부: "O" }, 240000, 240000],
    [{ 금액: "240000", 예약금: "50000", 입금여부: "O" }, 240000, 50000],
    [{ 금액: "240000", 입금: "100000" }, 240000, 100000],
    [{ 금액: "240000", 비고: "완납" }, 240000, 240000],
    [{ 금액: "240000", 비고: "당일 완납 예정" }, 240000, undefined],
    [{ 금액: "240000", 상태: "예약금 입금완료" }, 240000, undefined],
    [{ 금액: "240000", 잔금: "#DIV/0!" }, 240000, undefined],
    [{ "금액（만원）": "２４,５" }, 245000, undefined],
    [{ 금액: "2박 21만+3만" }, 240000, undefined],
    [{ "금액(만원)": "24.5", 예약금: "5" }, 245000, 50000],
    [{ "금액(만원)": "240000", "예약금(만원)": "5만" }, 240000, 50000],
    [{ "금액 (단위: 천원)": "1,240" }, 1240000, undefined],
  ];
  for (const [cells, ...expected] of cases) {
    const { amount, paidAmount } = await reportOf(cells);
    assert.deepEqual([amount, paidAmount], expected, JSON.stringify(cells));
  }
});

test("a price too small to be won is asked about, unless the title gives its unit", async () => {
  const text = `입실일|퇴실일|객실|금액\n2028-03-03|2028-03-05|솔방|24.5`;
  const asked = await readText(text);
  assert.deepEqual(
    [asked.reports[0].reason, asked.questions.amountUnit],
    ["bad_amount", { example: "24.5" }],
  );
  const amountOf = async (...given) =>
    (await readText(...given)).reports[0].amount;
  assert.equal(await amountOf(text, { amountUnit: 10000 }), 245000);
  assert.equal(await amountOf(`(단위: 만원)\n${text}`), 245000);
  assert.equal(await amountOf(text, { currency: "USD" }), 2450);
});

test("a row belongs to the channel that sold it, not to one where the guest looked", async () => {
  const ownChannels = [{ name: "숲길여행사", soldOn: "other:7" }];
  const sources = {
    yanolja: ["야놀자", "NOL", "놀"],
    naver: ["네이버", "네이버 예약", "네이버(선결제)"],
    airbnb: ["에어비앤비", "에어", "AirBnB"],
    booking: ["부킹", "Booking.com"],
    yeogi: ["여기 어때"],
    "other:7": ["숲길 여행사"],
    undefined: [
      "전화",
      "네이버 블로그",
      "네이버(전화)",
      "카톡",
      "에어컨",
      "예약",
      "",
    ],
  };
  for (const [soldOn, cells] of Object.entries(sources)) {
    for (const 예약경로 of cells) {
      const report = await reportOf({ 예약경로 }, { ownChannels });
      assert.equal(String(report.soldOn), soldOn, 예약경로);
    }
  }
  assert.equal((await reportOf({ 비고: "아고다, 늦은 입실" })).soldOn, "agoda");
  assert.equal((await reportOf({ 비고: "아고다 보고 옴" })).soldOn, undefined);
});

test("a row's number is no booking number, and a phone is found beside a name", async () => {
  for (const header of ["번호", "No", "ID", "예약번호"]) {
    assert.equal((await reportOf({ [header]: "12" })).externalId, undefined);
  }
  assert.equal(
    (await reportOf({ 예약번호: "1288000101" })).externalId,
    "1288000101",
  );
  const { guestName, guestPhone } = await reportOf({
    이름: "한결 / 010-5550-7101",
  });
  assert.deepEqual([guestName, guestPhone], ["한결", "010-5550-7101"]);
});

test("with one date column a row is a night, and a guest's nights in a row are one stay", async () => {
  const file = await readText(`
날짜|요일|객실|이름|금액|비고
2028-03-03|금|솔방|한결|100000|
||달방|노을|240000|2박 3일
46816|토|솔방|한결|130000|
〃|〃|달방|노을||연박
2028-03-05|일|솔방||0|
2028-03-06|월|솔방|한결|90000|1박 추가
3월 합계||||560000|
||달방|서지안|90000|`);
  assert.deepEqual(spansOf(file), [
    ...["2028-03-03 2028-03-05", "2028-03-03 2028-03-05"],
    ...["no_dates", "no_dates"],
  ]);
  assert.deepEqual(
    file.reports.slice(0, 2).map((it) => it.amount),
    [230000, 240000],
  );
  assert.deepEqual(
    file.skippedRows.map((it) => it.row),
    [6, 8],
  );
});

test("a guest's cancelled nights are one cancelled stay", async () => {
  const file = await readText(
    `날짜|객실|이름|비고\n2028-03-03|솔방|한결|취소\n2028-03-04|솔방|한결|〃`,
  );
  assert.deepEqual(
    [...spansOf(file), file.reports[0].kind],
    ["2028-03-03 2028-03-05", "cancelled"],
  );
});

test("dates under an unknown header are not made up from the others", async () => {
  const file = await readText(
    `입실일|가는 날|객실\n2028-03-03|2028-03-06|솔방`,
  );
  assert.deepEqual(spansOf(file), ["no_dates"]);
  await assert.rejects(
    readText(
      `예약일|오는 날|퇴실일|객실\n2028-02-01|2028-03-03|2028-03-06|솔방`,
    ),
    ({ details }) => details.missing.join() === "checkIn",
  );
});

test("the month and the day may have a column each", async () => {
  const file = await readText(`
월|일|요일|호수|성함|기간
3|3|금|솔방|한결|1박2일
|||달방|노을|2박
|11|토|솔방|서지안|`);
  assert.deepEqual(spansOf(file), [
    "2028-03-03 2028-03-04",
    "2028-03-03 2028-03-05",
    "2028-03-11 2028-03-12",
  ]);
});

const listOf = (dates) => [
  ["날짜", "객실", "이름"],
  ...dates.map((date, i) => [date, "솔방", `손님${i}`]),
];

test("a year comes from the sheet's name, a title, a weekday or a dated row", async () => {
  const cases = [
    [{ "2026년 1월": listOf(["12/31", "1/9"]) }, ["2025-12-31", "2026-01-09"]],
    [{ 26.07: listOf(["3", "4일(토)"]) }, ["2026-07-03", "2026-07-04"]],
    [
      { 2026: listOf(["1/5", "10/3", "2/1", "7/4"]) },
      ["2026-01-05", "2026-10-03", "2026-02-01", "2026-07-04"],
    ],
    [
      { 장부: [["2026 예약 장부"], ...listOf(["5/1", "12/30", "1/2"])] },
      ["2026-05-01", "2026-12-30", "2027-01-02"],
    ],
    [
      {
        "2026년 12월": [
          ...listOf(["30"]),
          ["1월"],
          ["3월부터 요금 인상"],
          ["2", "솔방", "노을"],
        ],
      },
      ["2026-12-30", "2027-01-02"],
    ],
    [{ 장부: listOf(["3/6 토", "3/3(금)"]) }, ["2027-03-06", "2028-03-03"]],
    [
      { 장부: listOf(["2025-12-24", "12/30", "1/2"]) },
      ["2025-12-24", "2025-12-30", "2026-01-02"],
    ],
    // Last year's title on this year's sheet.
    [
      { "2027년 3월": listOf(["3/3(금)", "3/4(토)"]) },
      ["2028-03-03", "2028-03-04"],
    ],
    [
      { "2028년": listOf(["3/3(금)", "3/4(일)", "3/5(일)"]) },
      ["2028-03-03", "ambiguous_dates", "2028-03-05"],
    ],
    [
      { 장부: listOf(["3/3(금)", "3/4(일)", "3/5(일)"]) },
      ["2028-03-03", "ambiguous_dates", "2028-03-05"],
    ],
  ];
  for (const [sheets, checkIns] of cases) {
    const file = await read(workbookOf(sheets));
    assert.deepEqual(checkInsOf(file), checkIns);
    assert.equal(file.inferredYears.guess, undefined);
  }
});

test("with no other clue, the order of the rows gives the year if only one is near today", async () => {
  const dates = ["12/23", "1/1", "1/21"];
  const checkIns = ["2027-12-23", "2028-01-01", "2028-01-21"];
  const file = await read(csvOf(listOf(dates)));
  assert.deepEqual(checkInsOf(file), checkIns);
  assert.deepEqual(file.inferredYears, {
    years: [2027, 2028],
    guess: { example: "12/23", year: 2027 },
  });
  assert.deepEqual(
    checkInsOf(await read(csvOf(listOf(dates.toReversed())))),
    checkIns.toReversed(),
  );
  assert.deepEqual(
    checkInsOf(await read(csvOf(listOf(dates)), { year: "2025" })),
    ["2025-12-23", "2026-01-01", "2026-01-21"],
  );

  // Excel gave all three the year in which they were typed, and does not show it.
  const typed = ["12-23", "01-01", "01-21"].map((day) => ({
    t: "d",
    v: new Date(`2027-${day}`),
    z: 'm"월" d"일"',
  }));
  assert.deepEqual(checkInsOf(await read(workbookOf(listOf(typed)))), checkIns);

  for (const unsure of [["7/8"], ["1/3", "6/5", "12/28"]]) {
    const { questions } = await read(csvOf(listOf(unsure)));
    assert.deepEqual(questions.year, { example: unsure[0] });
  }
});

test("a grid of dates by rooms is refused as one, and a list with odd headers is not", async () => {
  const grids = [
    `날짜|솔방|달방\n3/3|한결|노을\n3/4|한결|서지안`,
    `날짜|요일|1호|2호\n2028-03-03|금|한결|\n2028-03-04|토||노을`,
    `3월\n객실|1|2|3|4\n솔방|한결|||노을`,
    `일|월|화|수|목|금|토\n|||1|2|3|4\n|||||한결|노을`,
  ];
  for (const text of grids) {
    await assert.rejects(
      readText(text, { onlyRoom: "솔방" }),
      { code: "file_is_grid" },
      text,
    );
  }
  await assert.rejects(
    readText(`날짜|공간|분\n3/3|다락|한결\n3/4|사랑채|노을`),
    {
      code: "file_columns_needed",
    },
  );
});

test("however a list is typed and saved, it gives the same stays", async () => {
  const stay = fc.record({
    gap: fc.nat(9),
    nights: fc.integer({ min: 1, max: 4 }),
    adults: fc.integer({ min: 1, max: 12 }),
    amount: fc.integer({ min: 6, max: 240 }).map((n) => n * 5000),
    isCancelled: fc.boolean(),
  });
  const spelled = (format) => (date) => calendarDay(date).format(format);
  const withWeekday = (date) =>
    `${spelled("M/D")(date)}(${"일월화수목금토"[weekdayOf(date)]})`;
  const typing = fc.record({
    save: fc.constantFrom(
      workbookOf,
      (rows) => workbookOf(rows, { bookType: "biff8" }),
      csvOf,
      (rows) => csvOf(rows, { separator: ";", newline: "\r\n" }),
      (rows) => csvOf(rows, { separator: "\t" }),
    ),
    date: fc.constantFrom(
      ...[
        "YYYY-MM-DD",
        "YY.MM.DD",
        "YYYYMMDD",
        "M/D",
        "MM-DD",
        "M.D",
        "M월 D일",
      ].map(spelled),
      withWeekday,
    ),
    dateCell: fc.constantFrom(null, "yyyy-mm-dd", "m/d", 'm"월" d"일"'),
    money: fc.constantFrom(
      Number,
      (n) => `${n / 10000}만`,
      (n) => `₩${n.toLocaleString("en")}`,
    ),
    count: fc.constantFrom(
      Number,
      (n) => n.toFixed(1),
      (n) => n.toExponential(2),
      (n) => `${n}명`,
    ),
    phone: fc.constantFrom("01055507101", 1055507101),
    heading: fc.constantFrom(String, (name) => ` ${[...name].join(" ")} `),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 9 }),
    margin: fc.constantFrom([], [""]),
    titles: fc.constantFrom([], [["솔바람 예약 장부"], []]),
    between: fc.constantFrom([], [[]]),
    footer: fc.constantFrom([], [["합계", "", 900000]]),
  });
  const header = [
    "번호",
    "입실일",
    "퇴실일",
    "객실",
    "이름",
    "연락처",
    "인원",
    "금액",
    "비고",
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(stay, { minLength: 1 }),
      typing,
      async (stays, how) => {
        const isText = how.save !== workbookOf || !how.dateCell;
        const dateOf = (date) =>
          isText
            ? how.date(date)
            : { t: "d", v: new Date(date), z: how.dateCell };
        let day = "2027-12-20";
        const expected = stays.map(
          ({ gap, nights, adults, amount, isCancelled }) => {
            day = addDays(day, gap);
            return [
              isCancelled ? "cancelled" : "booked",
              day,
              addDays(day, nights),
              "01055507101",
              adults,
              amount,
            ];
          },
        );
        const written = expected.map(
          ([kind, from, to, , adults, amount], i) => [
            ...[i + 1, dateOf(from), dateOf(to), "솔방", `손님${i}`, how.phone],
            ...[
              how.count(adults),
              how.money(amount),
              kind === "cancelled" ? "취소" : "",
            ],
          ],
        );
        const rows = [header.map(how.heading), ...written].flatMap((cells) => [
          [...how.margin, ...how.order.map((i) => cells[i])],
          ...how.between,
        ]);
        const { reports } = await read(
          how.save([...how.titles, ...rows, ...how.footer]),
        );
        assert.deepEqual(
          reports.map((it) => [
            it.kind,
            it.checkIn,
            it.checkOut,
            it.guestPhone,
            it.adults,
            it.amount,
          ]),
          expected,
        );
      },
    ),
    { seed: 2805, numRuns: 150 },
  );
});
