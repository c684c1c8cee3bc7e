import assert from "node:assert/strict";
import { test } from "node:test";
import { IMPORT_LIMITS } from "../../rules/imports.js";
import { addOwner, freezeClock, openDesk } from "../../standIns/desk.js";
import { csvOf, table, upload, workbookOf } from "../support/files.js";

const HEADER = [
  "예약번호",
  "예약상태",
  "예약자",
  "객실",
  "입실일",
  "퇴실일",
  "판매금액",
];
const FIRST = [
  "2802011200004417",
  "예약완료",
  "서지안",
  "Ocean A",
  "2028-03-03",
  "2028-03-05",
  300000,
];
const SECOND = [
  "2802011200004523",
  "예약완료",
  "노을",
  "Ocean A",
  "2028-03-10",
  "2028-03-11",
  150000,
];

async function openChannel(t, code = "yanolja") {
  freezeClock(t, "2028-02-20T03:00:00Z");
  const owner = await openDesk(t);
  const room = await owner.addRoom();
  const connect = (channelCode) =>
    owner.post("/channels", {
      code: channelCode,
      externalAccount: "sea-pine",
      commissionPct: 10,
    });
  const channel = await connect(code);
  const path = `/channels/${channel.id}/import`;
  const send = (bytes, fields) => upload(owner, path, bytes, fields);
  async function importRows(rows, fields, header = HEADER) {
    const { status, body } = await send(workbookOf([header, ...rows]), fields);
    assert.equal(status, 200, body.message);
    return body;
  }
  const inbox = async (kind) =>
    (await owner.get("/inbox")).items.filter((it) => it.kind === kind);
  return { owner, room, channel, path, connect, send, importRows, inbox };
}

test("a preview keeps nothing, an import keeps all, and a repeat changes nothing", async (t) => {
  const { owner, importRows } = await openChannel(t);
  const preview = await importRows([FIRST, SECOND], { preview: true });
  assert.deepEqual(
    preview.rows.map(({ row, outcome, guestName }) => [
      row,
      outcome,
      guestName,
    ]),
    [
      [2, "created", "서지안"],
      [3, "created", "노을"],
    ],
  );
  assert.deepEqual(await owner.stays(), []);

  assert.equal((await importRows([FIRST, SECOND])).created, 2);
  assert.equal((await importRows([FIRST, SECOND])).unchanged, 2);
  assert.deepEqual(
    (await owner.stays()).map(({ amount }) => amount).sort(),
    [150000, 300000],
  );
});

test("a later file changes and cancels by number, and a missing row cancels nothing", async (t) => {
  const { owner, importRows } = await openChannel(t);
  await importRows([FIRST, SECOND]);
  const moved = await importRows([FIRST.with(5, "2028-03-06")]);
  assert.deepEqual([moved.cancelled, moved.rows[0].changed], [0, ["checkOut"]]);
  assert.equal((await importRows([SECOND.with(1, "예약취소")])).cancelled, 1);
  const stays = await owner.stays("status=confirmed");
  assert.deepEqual(
    stays.map(({ checkOut }) => checkOut),
    ["2028-03-06"],
  );
});

test("picked columns and status words are remembered for that channel only", async (t) => {
  const { owner, connect, send, importRows } = await openChannel(t, "ddnayo");
  const header = ["접수", "단계", "분", "공간", "오는 날", "가는 날", "값"];
  const file = workbookOf([header, FIRST]);
  const refused = await send(file);
  assert.deepEqual(
    [refused.status, refused.body.code],
    [422, "file_columns_needed"],
  );
  assert.deepEqual(refused.body.headers[3], {
    name: "공간",
    example: "Ocean A",
  });

  const columns = {
    externalId: "접수",
    status: "단계",
    roomCode: "공간",
    checkIn: "오는 날",
    checkOut: "가는 날",
    guestName: "분",
    amount: "값",
  };
  await importRows(
    [FIRST.with(1, "잡음")],
    { columns, statuses: { 잡음: "booked" } },
    header,
  );
  assert.equal(
    (await importRows([SECOND.with(1, "잡음")], {}, header)).created,
    1,
  );
  assert.equal((await importRows([FIRST, SECOND])).unchanged, 2);
  const other = await connect("wehome");
  assert.equal(
    (await upload(owner, `/channels/${other.id}/import`, file)).status,
    422,
  );
});

test("a column that a file lacked when it was picked is read once it is there", async (t) => {
  const { importRows } = await openChannel(t);
  const columns = { externalId: "예약번호", status: null };
  await importRows(
    [FIRST.toSpliced(1, 1)],
    { columns },
    HEADER.toSpliced(1, 1),
  );
  assert.equal((await importRows([FIRST.with(1, "예약취소")])).cancelled, 1);
});

test("rows that are not taken are named, and wait in the Inbox", async (t) => {
  const { importRows, inbox } = await openChannel(t);
  const result = await importRows([
    FIRST.with(1, "보류"),
    SECOND,
    ["합계", "", "", "", "", "", 450000],
  ]);
  assert.deepEqual(
    result.rows.map(({ row, outcome, reason }) => [row, reason ?? outcome]),
    [
      [2, "unknown_status"],
      [3, "created"],
      [4, "skipped"],
    ],
  );
  assert.match((await inbox("unreadable"))[0].text, /예약상태: 보류/);
});

test("answering a held row's status in a second import settles it", async (t) => {
  const { importRows, inbox } = await openChannel(t);
  const rows = [FIRST.with(1, "보류")];
  await importRows(rows);
  await importRows([FIRST]);
  assert.equal((await inbox("unreadable")).length, 1);
  await importRows(rows, { statuses: { 보류: "pending" } });
  assert.deepEqual(await inbox("unreadable"), []);
});

test("a room chosen in the preview is mapped only by the import", async (t) => {
  const { owner, room, channel, importRows } = await openChannel(t);
  const rows = [FIRST.with(3, "바다 전망실")];
  const { questions } = await importRows(rows, { preview: true });
  assert.deepEqual(questions.rooms, [{ roomCode: "바다 전망실", count: 1 }]);

  const rooms = { "바다 전망실": room.id };
  const codes = async () =>
    (await owner.get(`/channels/${channel.id}/mappings`)).items.map(
      (it) => it.externalRoomCode,
    );
  assert.equal((await importRows(rows, { rooms, preview: true })).created, 1);
  assert.deepEqual(await codes(), []);
  assert.equal((await importRows(rows, { rooms })).created, 1);
  assert.deepEqual(await codes(), ["바다 전망실"]);
});

test("a booking number that lost its last digit makes no second booking", async (t) => {
  const { owner, send, importRows } = await openChannel(t);
  await importRows([FIRST]);
  const { body } = await send(
    workbookOf([HEADER, FIRST.with(0, "2802011200004410")]),
  );
  assert.equal(body.code, "file_ids_damaged");
  assert.equal((await owner.stays()).length, 1);
});

test("stays that are already closed elsewhere raise no closing by hand", async (t) => {
  const { owner, room, connect, importRows, inbox } = await openChannel(t);
  const naver = await connect("naver");
  await owner.post(`/channels/${naver.id}/mappings`, {
    externalRoomCode: "바다",
    roomId: room.id,
  });
  await importRows([FIRST]);
  await importRows([SECOND], { closedElsewhere: true });
  const [{ details }] = await inbox("close_by_hand");
  assert.deepEqual(
    details.ranges.map(({ from }) => from),
    ["2028-03-03"],
  );
});

test("a Korean channel's CSV is Korean Windows text unless it is said to be another", async (t) => {
  const { owner, send } = await openChannel(t);
  // "똠방", whose first letter the older EUC-KR lacks.
  const name = Buffer.from("8c63b9e6", "hex");
  const start =
    "Booking ID,Room,Check-in,Check-out,Guest\nB-1,Ocean A,2028-04-01,2028-04-02,";
  await send(Buffer.concat([Buffer.from(start), name]));
  assert.equal((await owner.stays())[0].guestName, "똠방");

  const file = csvOf([HEADER, FIRST]);
  assert.equal((await send(file)).body.code, "file_encoding");
  assert.equal((await send(file, { encoding: "UTF-8" })).body.created, 1);
});

test("the owner's own list becomes direct stays, once", async (t) => {
  const { owner, room } = await openChannel(t);
  const file = csvOf([
    ["번호", "이름", "전화", "방", "입실", "박수", "금액", "예약금", "비고"],
    [
      1,
      "한결",
      "1055507101",
      "바다",
      "28.03.03",
      2,
      "30만원",
      50000,
      "늦게 도착",
    ],
  ]);
  const send = (fields) => upload(owner, "/reservations/import", file, fields);
  assert.equal((await send({ rooms: { 바다: room.id } })).body.created, 1);
  assert.equal((await send()).body.unchanged, 1);
  const [{ source, guestPhone, checkOut, amount, paidAmount, memo }] =
    await owner.stays();
  assert.deepEqual(
    [source, guestPhone, checkOut, amount, paidAmount, memo],
    ["phone", "01055507101", "2028-03-05", 300000, 50000, "늦게 도착"],
  );
});

test("a ledger's rows go to their channels, and its cancelled ones hold no room", async (t) => {
  const { owner, channel } = await openChannel(t);
  await owner.addRoom({ name: "Forest" });
  const agency = await owner.post("/channels", {
    code: "other",
    displayName: "숲길여행사",
    externalAccount: "sea-pine",
    commissionPct: 5,
  });
  const file = workbookOf({
    "3월": table(`
2028년 3월 예약 장부
번호|입실일|퇴실일|객실|예약자|인원|금액(만원)|예약금|예약경로|비고
1|3/3|3/4|Ocean A, Forest|한결|4+2|40|완납|전화|
2|3/10|3/11|Ocean A|노을|2|15||전화|2/18 취소
3|3/10|3/11|Ocean A|서지안|2|15||야놀자|취소 불가
4|3/17|3/18|Forest|배소율|many|12.5|5|숲길여행사|
합계||||||82.5`),
  });
  const send = async (fields) =>
    (await upload(owner, "/reservations/import", file, fields)).body;
  const { rows, inferredYears } = await send({ preview: true });
  assert.deepEqual(
    rows.map((it) => [
      it.outcome,
      it.soldOn ?? it.cancelNote ?? it.otherRoomCodes,
    ]),
    [
      ["created", ["Forest"]],
      ["cancelled", "2/18 취소"],
      ["created", "yanolja"],
      ["created", `other:${agency.id}`],
      ["skipped", undefined],
    ],
  );
  assert.deepEqual(inferredYears, { years: [2028] });

  await send();
  assert.equal((await send()).unchanged, 4);
  const stays = await owner.stays("status=confirmed");
  assert.deepEqual(
    stays
      .map((it) => [
        it.checkIn,
        it.channelId,
        it.adults,
        it.amount,
        it.paidAmount,
      ])
      .sort(),
    [
      ["2028-03-03", null, 2, 200000, 200000],
      ["2028-03-03", null, 2, 200000, 200000],
      ["2028-03-10", channel.id, 2, 150000, 0],
      ["2028-03-17", agency.id, null, 125000, 50000],
    ],
  );
});

test("a small price is imported once the owner has given its unit", async (t) => {
  const { owner } = await openChannel(t);
  const file = csvOf(table(`날짜|이름|금액\n2028-03-03|한결|15`));
  const send = (fields) => upload(owner, "/reservations/import", file, fields);
  const { body } = await send({ preview: true });
  assert.deepEqual(body.questions.amountUnit, { example: "15" });
  assert.equal((await send({ amountUnit: 7 })).body.field, "amountUnit");
  await send({ amountUnit: 10000 });
  assert.equal((await owner.stays())[0].amount, 150000);
  assert.equal((await send()).body.unchanged, 1);
});

test("a bad request names its cause, and only the owner may import", async (t) => {
  const { owner, path, send } = await openChannel(t);
  const file = workbookOf([HEADER, FIRST]);
  const answers = [
    await send(null),
    await owner.send("POST", path, {}),
    await send(file, { columns: "{" }),
    await send(file, { encoding: "klingon" }),
    await send(Buffer.alloc(IMPORT_LIMITS.fileBytes + 1)),
    await upload(await owner.addStaff(), path, file),
    await upload(await addOwner(owner.app), path, file),
  ];
  assert.deepEqual(
    answers.map(({ status, body }) => [status, body.field ?? body.code]),
    [
      [400, "file"],
      [400, "file"],
      [400, "columns"],
      [400, "encoding"],
      [413, "file_too_large"],
      [403, "owner_required"],
      [404, "not_found"],
    ],
  );
});
