// Files as people save, type and damage them.
import assert from "node:assert/strict";
import { test } from "node:test";
import { deflateRawSync } from "node:zlib";
import fc from "fast-check";
import { addDays, calendarDay } from "../../../rules/dates.js";
import { IMPORT_LIMITS } from "../../../rules/imports.js";
import { readFile } from "../../../server/channels/readers/files/index.js";
import { FileProblem } from "../../../server/channels/readers/files/problems.js";
import { csvOf, workbookOf } from "../../support/files.js";

const HEADER = [
  "Booking ID",
  "Status",
  "Guest",
  "Room",
  "Check-in",
  "Check-out",
  "Price",
];

const rowOf = (changes) =>
  Object.values({
    id: "B-1",
    status: "Confirmed",
    guest: "Noa",
    room: "Loft",
    checkIn: "2028-03-03",
    checkOut: "2028-03-05",
    price: "200000",
    ...changes,
  });

const read = (bytes, options) =>
  readFile(bytes, {
    encoding: "utf-8",
    currency: "KRW",
    today: "2028-02-20",
    ...options,
  });

const readRows = (rows, options) =>
  read(csvOf([HEADER, ...rows.map(rowOf)]), options);

const outcomesOf = ({ reports }) =>
  reports.map(({ kind, reason }) => reason ?? kind);

test("however a table is saved, it gives the same stays", async () => {
  const stay = fc.record({
    guest: fc.constantFrom("한결", "O'Neil, Pat", 'Jo "JJ" Kim', "a;b", "=1+1"),
    day: fc.nat(400),
    nights: fc.integer({ min: 1, max: 9 }),
    amount: fc.integer({ min: 1, max: 3000 }).map((n) => n * 1000),
    isCancelled: fc.boolean(),
  });
  const spelled = (format) => (date) => calendarDay(date).format(format);
  const saving = fc.record({
    save: fc.constantFrom(
      csvOf,
      (rows) => csvOf(rows, { separator: ";", newline: "\r\n" }),
      (rows) => csvOf(rows, { separator: "|", newline: "\r" }),
      (rows) =>
        Buffer.from(`\uFEFF${csvOf(rows, { separator: "\t" })}`, "utf16le"),
      (rows) => Buffer.from(`\uFEFF${csvOf(rows)}`.normalize("NFD")),
      workbookOf,
      (rows) => workbookOf(rows, { bookType: "biff8" }),
    ),
    date: fc.constantFrom(
      ...[
        "YYYY-MM-DD",
        "YYYY. M. D.",
        "YYYY년 M월 D일",
        "D MMM YYYY",
        "YYYYMMDD",
      ].map(spelled),
    ),
    money: fc.constantFrom(
      String,
      (n) => `${n.toLocaleString("en")}원`,
      (n) => n.toLocaleString("de"),
    ),
    heading: fc.constantFrom(String, (name) => ` ${name.toUpperCase()} `),
    order: fc.shuffledSubarray([...HEADER.keys()], {
      minLength: HEADER.length,
    }),
    titles: fc.constantFrom([], [["Bookings, 2028-03-01"], []]),
    footer: fc.constantFrom([], [[], ["Total", "", "9"]]),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stay, { minLength: 1 }),
      saving,
      async (stays, how) => {
        const expected = stays.map(
          ({ guest, day, nights, amount, isCancelled }, i) => {
            const checkIn = addDays("2028-01-01", day);
            const kind = isCancelled ? "cancelled" : "booked";
            return [
              `B-${i}`,
              kind,
              guest,
              "Loft",
              checkIn,
              addDays(checkIn, nights),
              amount,
            ];
          },
        );
        const written = expected.map(
          ([id, kind, guest, room, from, to, amount]) => [
            id,
            kind,
            guest,
            room,
            how.date(from),
            how.date(to),
            how.money(amount),
          ],
        );
        const rows = [HEADER.map(how.heading), ...written].map((cells) =>
          how.order.map((i) => cells[i]),
        );
        const { reports } = await read(
          how.save([...how.titles, ...rows, ...how.footer]),
        );
        assert.deepEqual(
          reports.map((it) => [
            it.externalId,
            it.kind,
            it.guestName,
            it.roomCode,
            it.checkIn,
            it.checkOut,
            it.amount,
          ]),
          expected,
        );
      },
    ),
    { seed: 2803, numRuns: 120 },
  );
});

test("a mangled file is read or refused, and never crashes the reader", async () => {
  const files = [csvOf, workbookOf].map((save) => save([HEADER, rowOf()]));
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.constantFrom(0, 10, 34, 44, 49, 255)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      edits,
      async (file, changes) => {
        const bytes = Buffer.from(file);
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        await read(bytes).catch((error) =>
          assert.ok(error instanceof FileProblem, error),
        );
      },
    ),
    { seed: 2804, numRuns: 200 },
  );
});

test("date, number and merged cells read as they show", async () => {
  const day = (date) => new Date(`${date}T15:00Z`);
  const rows = [
    HEADER,
    rowOf({
      id: 1288000101,
      checkIn: day("2028-03-03"),
      checkOut: 46817,
      price: { t: "n", v: 180.5, z: '"$"#,##0.00' },
    }),
    rowOf({ id: "", room: "Twin", price: "" }),
  ];
  const [report] = (
    await read(workbookOf(rows, { merges: ["A2:A3", "G2:G3"] }))
  ).reports;
  const { externalId, checkIn, checkOut, amount, currency, otherRoomCodes } =
    report;
  assert.deepEqual(
    [externalId, checkIn, checkOut, amount, currency, otherRoomCodes],
    ["1288000101", "2028-03-03", "2028-03-05", 18050, "USD", ["Twin"]],
  );
});

test("an HTML table and every sheet with bookings are read", async () => {
  const html = workbookOf([HEADER, rowOf({ id: "007" })], { bookType: "html" });
  assert.equal((await read(html)).reports[0].externalId, "007");

  const file = await read(
    workbookOf({
      March: [HEADER, rowOf()],
      Notes: [["Buy towels"]],
      April: [HEADER, rowOf({ id: "B-2" })],
    }),
  );
  assert.deepEqual(file.places, [
    { sheet: "March", row: 2 },
    { sheet: "April", row: 2 },
  ]);
  assert.deepEqual(file.skippedSheets, ["Notes"]);
});

test("one row settles the date order for all; otherwise it is asked", async () => {
  const unsure = { checkIn: "04/05/2028", checkOut: "04/06/2028" };
  const asked = await readRows([unsure]);
  assert.deepEqual(outcomesOf(asked), ["ambiguous_dates"]);
  assert.deepEqual(
    asked.questions.dateOrder.choices.map(({ checkIn }) => checkIn),
    ["2028-04-05", "2028-05-04"],
  );

  const answered = await readRows([unsure], { dateOrder: "mdy" });
  assert.equal(answered.reports[0].checkIn, "2028-04-05");
  const settled = await readRows([
    unsure,
    { id: "B-2", checkIn: "13/05/2028", checkOut: "14/05/2028" },
  ]);
  assert.equal(settled.reports[0].checkIn, "2028-05-04");
});

test("a missing year is asked for, unless a weekday gives it", async () => {
  const rows = [{ checkIn: "1월 30일", checkOut: "2월 1일" }];
  assert.ok((await readRows(rows)).questions.year);
  const checkIn = async (...given) =>
    (await readRows(...given)).reports[0].checkIn;
  assert.equal(await checkIn(rows, { year: "2027" }), "2027-01-30");
  assert.equal(await checkIn(rows, { year: "upcoming" }), "2029-01-30");
  assert.equal(
    await checkIn([{ checkIn: "1/30(일)", checkOut: "2/1(화)" }]),
    "2028-01-30",
  );
});

test("rows of one order merge only where they agree", async () => {
  const [nights] = (
    await readRows([{}, {}, { checkIn: "2028-03-05", checkOut: "2028-03-06" }])
  ).reports;
  assert.deepEqual([nights.checkOut, nights.amount], ["2028-03-06", 400000]);
  const [partly] = (await readRows([{ status: "Cancelled" }, { room: "Twin" }]))
    .reports;
  assert.deepEqual(
    [partly.kind, partly.roomCode, partly.amount],
    ["booked", "Twin", 200000],
  );
  assert.deepEqual(outcomesOf(await readRows([{}, { status: "Cancelled" }])), [
    "unknown_status",
  ]);
  assert.deepEqual(
    outcomesOf(await readRows([{}, { room: "Twin", checkOut: "2028-03-09" }])),
    ["bad_booking"],
  );
});

test("a faulty row is held with its reason, and the others are read", async () => {
  const faults = [
    { id: "" },
    { room: "" },
    { checkOut: "" },
    { checkIn: "2028-02-30" },
    { price: "-500" },
    { status: "Cancel requested" },
    { id: "2.80201E+15" },
    {},
  ];
  const rows = faults.map((fault, i) => rowOf({ id: `B-${i}`, ...fault }));
  const shifted = Buffer.from(`${rowOf({ id: "B-9", price: "200,000" })}\n`);
  assert.deepEqual(
    outcomesOf(await read(Buffer.concat([csvOf([HEADER, ...rows]), shifted]))),
    [
      "no_id",
      "no_room",
      "no_dates",
      "bad_dates",
      "bad_amount",
      "unknown_status",
      "damaged_id",
      "booked",
      "bad_booking",
    ],
  );
});

test("cancellations under an unknown header are still found", async () => {
  const { reports } = await read(
    csvOf([HEADER.with(1, "Stage"), rowOf({ status: "Cancelled" })]),
  );
  assert.equal(reports[0].kind, "cancelled");
});

test("line breaks and no-break spaces in a name are plain spaces", async () => {
  const { reports } = await readRows([{ guest: "Noa\u00a0de\n Vries" }]);
  assert.equal(reports[0].guestName, "Noa de Vries");
});

test("a held row keeps no card details", async () => {
  const rows = [
    [...HEADER, "Note", "CVC"],
    [...rowOf({ room: "" }), "pay by 4111 1111 1111 1111", "737"],
  ];
  const [{ text }] = (await read(csvOf(rows))).reports;
  assert.match(text, /Guest: Noa/);
  assert.doesNotMatch(text, /4111|737/);
});

test("a file whose booking numbers have all lost digits is refused", async () => {
  const zeroed = ["10", "20", "30"].map((end) =>
    rowOf({ id: `28020112000044${end}` }),
  );
  for (const file of [
    csvOf([HEADER, rowOf({ id: "2.80201E+15" })]),
    csvOf([HEADER, ...zeroed]),
    workbookOf([HEADER, rowOf({ id: 2802011200004410 })]),
  ]) {
    await assert.rejects(read(file), { code: "file_ids_damaged" });
  }
});

test("a file without a header offers its columns by letter", async () => {
  const bytes = csvOf([rowOf(), rowOf({ id: "B-2" })]);
  await assert.rejects(
    read(bytes),
    ({ details }) => details.headers[3].example === "Loft",
  );
  const columns = {
    externalId: "A",
    roomCode: "D",
    checkIn: "E",
    checkOut: "F",
  };
  assert.deepEqual(outcomesOf(await read(bytes, { columns })), [
    "booked",
    "booked",
  ]);
});

/** A ZIP of one entry that declares no size at all. */
function archiveOfZeros(size) {
  const record = (signature, length) => {
    const bytes = Buffer.alloc(length);
    bytes.write(signature, "latin1");
    return bytes;
  };
  const [entry, end] = [record("PK\x03\x04", 30), record("PK\x05\x06", 22)];
  const packed = deflateRawSync(Buffer.alloc(size), { level: 1 });
  entry.writeUInt16LE(8, 8);
  end.writeUInt16LE(1, 8);
  end.writeUInt32LE(entry.length + packed.length, 16);
  return Buffer.concat([entry, packed, record("PK\x01\x02", 46), end]);
}

test("what cannot be read, or is past a limit, is refused by name", async () => {
  const refusals = [
    ["file_empty", Buffer.from(" \n,,\n")],
    ["file_unreadable", Buffer.from("%PDF-1.7 booking")],
    ["file_unreadable", workbookOf([HEADER]).subarray(0, 900)],
    ["file_unpacks_too_large", archiveOfZeros(IMPORT_LIMITS.unpackedBytes + 1)],
    ["file_open_quote", Buffer.from(`${HEADER}\nB-1,"Confirmed`)],
    ["file_encoding", Buffer.from([0xb0, 0xb4, 0xbd, 0xc7])],
    [
      "file_too_many_rows",
      Buffer.from(`${HEADER}\n${"B-1\n".repeat(IMPORT_LIMITS.rows + 1)}`),
    ],
  ];
  for (const [code, bytes] of refusals)
    await assert.rejects(read(bytes), { code });
});

test("a booking number loses the grouping that a number format gave it", async () => {
  const ids = ["4,100,000,001", "4 100 000 002", "4100000003.00"];
  const { reports } = await read(
    csvOf([HEADER, ...ids.map((id) => rowOf({ id }))]),
  );
  assert.deepEqual(
    reports.map(({ externalId }) => externalId),
    ["4100000001", "4100000002", "4100000003"],
  );
});
