import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, calendarDay, weekdayOf } from "../../../rules/dates.js";
import {
  findPhone,
  readAmount,
  readDate,
  readGuests,
  readPaid,
  readPhone,
  readStatus,
  readStay,
  removeCardNumbers,
} from "../../../server/channels/readers/values/index.js";

const SEEDED = { seed: 20280303, numRuns: 300 };
const reference = "2028-02-20";

test("every spelling of a stay gives the same dates", () => {
  const spellings = [
    "2028.03.03.(금)~2028.03.05.(일) (2박 3일)",
    "28. 3. 3.(금)~28. 3. 5.(일)",
    "28.03.03 ~ 28.03.05",
    "2028-03-03(금) 15:00\n~2028-03-05(일) 11:00 (2박)",
    "2028-03-03T15:00 ~ 2028-03-05T11:00",
    "2028.03.03-2028.03.05",
    "2028/3/3 14시 0분 ~ 2028/3/5 11시 0분 (2박)",
    "2028년 3월 3일 오후 3시 ~ 2028년 3월 5일 오전 11시".normalize("NFD"),
    "2박(2028년 03월 03일~03월 05일)",
    "3월 3일~5일",
    "2028-03-03(금) / 2박",
    "20280303-20280305",
    "Mar 3, 2028 - Mar 5, 2028",
    "Mar 3 – 5, 2028",
    "Cancelled for Mar 3 – 5. Sorry",
    "3–5 Mar 2028",
    "3.3~3.5",
    "3月3日(金)～5日",
    ["vendredi 3 mars 2028", "5. März 2028"],
    ["3 tháng 3 năm 2028", "5 de marzo de 2028"],
    "3-Mar-2028 (03-03-2028) 5-Mar-2028 (05-03-2028)",
    "03/03/2028 - 03/05/2028 (2 nights)",
    ["3/3 (금) 17:00", "3/5 (일) 12:00 (2박)"],
    ["Friday, 3 March 2028", "Sunday, March 5, 2028"],
    ["Fri, Mar 3", "Sun, Mar 5"],
    ["03-Mar-28", "05-Mar-28"],
  ];
  for (const written of spellings) {
    assert.deepEqual(
      readStay(written, { reference }),
      { checkIn: "2028-03-03", checkOut: "2028-03-05" },
      String(written),
    );
  }
});

test("a missing year is the first that fits, and the weekday must agree", () => {
  const read = (text, on) => readDate(text, { reference: on });
  assert.deepEqual(read("1월 2일", "2028-12-30"), { date: "2029-01-02" });
  assert.deepEqual(read("12/31 (일)", "2029-01-01"), { date: "2028-12-31" });
  assert.deepEqual(read("3/3 (토)", reference), { date: "2029-03-03" });
  assert.deepEqual(read("3/3 (화)", reference), { problem: "ambiguous_dates" });
  assert.deepEqual(read("3월 3일"), { problem: "ambiguous_dates" });
  assert.deepEqual(readStay("2028년 12월 31일~01월 01일"), {
    checkIn: "2028-12-31",
    checkOut: "2029-01-01",
  });
  assert.deepEqual(readStay("Feb 17 - Feb 23", { reference }), {
    checkIn: "2028-02-17",
    checkOut: "2028-02-23",
  });
});

test("dates that are unsure, impossible or absent say so", () => {
  const unsure = ["04/05/2028", "04/06/2028"];
  assert.deepEqual(readStay(unsure), { problem: "ambiguous_dates" });
  assert.equal(readStay(unsure, { order: "dmy" }).checkOut, "2028-06-04");
  assert.equal(readStay(unsure, { nights: 1 }).checkOut, "2028-04-06");
  assert.deepEqual(readDate("2028-02-30"), { problem: "bad_dates" });
  assert.deepEqual(readStay("2028-03-05~2028-03-03"), { problem: "bad_dates" });
  assert.deepEqual(readDate("010-2028-0303"), { problem: "no_dates" });
  assert.deepEqual(readStay("2028.03.03.(금) 오전 10:00"), {
    problem: "no_dates",
    checkIn: "2028-03-03",
  });
});

test("any date reads back from any spelling", () => {
  const formats = ["YYYY.M.D", "YY. M. D.", "D MMM YYYY", "MMMM D, YYYY"];
  fc.assert(
    fc.property(fc.nat(360), fc.constantFrom(...formats), (days, format) => {
      const date = addDays(reference, days);
      assert.deepEqual(readDate(calendarDay(date).format(format)), { date });
      const yearless = `${calendarDay(date).format("M/D")} (${"일월화수목금토"[weekdayOf(date)]})`;
      assert.deepEqual(readDate(yearless, { reference }), { date });
    }),
    SEEDED,
  );
});

test("amounts come out in the currency's smallest unit", () => {
  const cases = [
    ["별채(1) 210,000원 + 조식(2) 18,000원 = 228,000원", 228000, "KRW"],
    ["￦176,000 (₩160,000 ₩16,000)", 176000, "KRW"],
    ["\\95,000", 95000, "KRW"],
    ["12만 5천원", 125000, "KRW"],
    ["150000.00", 150000],
    ["150.000", 150000],
    ["1 250 000", 1250000],
    ["$91.30 CAD", 9130, "CAD"],
    ["212.4471 EUR", 21245, "EUR"],
    ["1.234,50\u00a0€", 123450, "EUR"],
    ["VND 2,340,000.00", 2340000, "VND"],
    ["¥41,000", 41000, "JPY"],
  ];
  for (const [text, amount, currency] of cases) {
    assert.deepEqual(
      readAmount(text, { currency: "KRW" }),
      { amount, ...(currency && { currency }) },
      text,
    );
  }
  for (const text of ["€1.234", "-₩4,500", "15,0000", "1.2.3", "1.5E+05"]) {
    assert.deepEqual(readAmount(text), { problem: "bad_amount" }, text);
  }
  assert.equal(readAmount("€1.234", { decimalMark: "." }).amount, 123);
  assert.equal(readAmount("-₩4,500", { signed: true }).amount, -4500);
  assert.equal(readAmount("-"), null);
  assert.equal(readAmount("(3.0% + VAT) 9,600").amount, 9600);
});

test("phones keep their spelling, in domestic form", () => {
  assert.equal(readPhone("0504-1111-2222"), "0504-1111-2222");
  assert.equal(readPhone("******4821"), "******4821");
  assert.equal(readPhone("+82 10-5550-1234"), "010-5550-1234");
  assert.equal(readPhone("1055501234"), "01055501234");
  assert.equal(readPhone("10-5550-1234"), "010-5550-1234");
  assert.equal(readPhone("1,055,501,234"), "01055501234");
  assert.equal(readPhone("1055501234.0"), "01055501234");
  assert.equal(readPhone("1.05550123E+09"), undefined);
  assert.equal(readPhone("+1 (415) 555-0100"), "+1 (415) 555-0100");
  assert.equal(readPhone("안심번호 만료"), undefined);
  assert.equal(readPhone("2028-03-03 15:00"), undefined);
  assert.deepEqual(findPhone("오세린 (01055501234)"), {
    phone: "01055501234",
    rest: "오세린",
  });
});

test("guests are counted by kind", () => {
  const cases = [
    [
      "성인 - 3명 / 청소년 - 1명 / 미취학 아동 - 1명",
      { adults: 3, children: 2 },
    ],
    ["2 adults 1 child", { adults: 2, children: 1 }],
    ["Adults: 2 Children: 0", { adults: 2, children: 0 }],
    ["4명", { adults: 4 }],
    ["-", {}],
  ];
  for (const [text, guests] of cases)
    assert.deepEqual(readGuests(text), guests);
});

test("a count reads the same however it is formatted, and is never made up", () => {
  const cases = [
    ...["2", "2.0", "2,0", "2.00E+00", "2.0명", "２"].map((text) => [
      text,
      { adults: 2 },
    ]),
    ["1.20E+01", { adults: 12 }],
    ...[
      "4+1",
      "4 + 1명",
      "4명+유아1",
      "5명(아이 1명)",
      "성인4.0 아동1.0",
      "성인 4, 아기 1 (아기 18개월)",
    ].map((text) => [text, { adults: 4, children: 1 }]),
    ["성인2 아동1", { adults: 2, children: 1 }],
    ...["many", "2.5", "2.5명", "미정", "150000", "-2"].map((text) => [
      text,
      {},
    ]),
  ];
  for (const [text, guests] of cases)
    assert.deepEqual(readGuests(text), guests, text);
});

test("a status is known whole or not at all", () => {
  for (const word of [
    "예약취소/고객취소",
    "Canceled by guest",
    "입금대기취소",
  ]) {
    assert.equal(readStatus(word).kind, "cancelled", word);
  }
  assert.equal(readStatus("예약 대기").pending, true);
  assert.equal(readStatus("no_show").noShow, true);
  assert.deepEqual(readStatus("OK"), { kind: "booked", pending: false });
  for (const word of ["취소 요청", "not cancelled", "Storniert", ""]) {
    assert.equal(readStatus(word), null, word);
  }
  assert.deepEqual(["카드 결제완료", "not paid", "-"].map(readPaid), [
    true,
    false,
    undefined,
  ]);
});

test("card details go and booking numbers stay", () => {
  assert.equal(
    removeCardNumbers(
      "2803031200000018 Card Number\n2223003122003222 CVV: 123, 4111 1111 1111 1111, 378282246310005",
    ),
    "2803031200000018 Card Number\n[removed] CVV: [removed], [removed], [removed]",
  );
});

test("no text makes a reader throw", () => {
  const pieces = [
    ..."0123456789./-~ ,:()년월일박원$=*+",
    "Mar",
    "2028",
    "(금)",
  ];
  const readers = [readAmount, readGuests, readPhone, readStatus];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...pieces), { size: "medium" }),
      (list) => {
        const text = list.join("");
        for (const read of readers) read(text);
        const stay = readStay(text, { reference });
        assert.ok(stay.problem || stay.checkIn <= stay.checkOut);
      },
    ),
    SEEDED,
  );
});
