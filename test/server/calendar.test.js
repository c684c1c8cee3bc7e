// The server keeps each stay's bars between calendars, so these look before and after every change.
import assert from "node:assert/strict";
import { test } from "node:test";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";

/** For each room, its bars in few words and its units left. */
async function calendarOf(desk, from, to) {
  const { rooms } = await desk.get(`/calendar?from=2027-${from}&to=2027-${to}`);
  const inBrief = (bar) =>
    [
      `${bar.checkIn.slice(5)}/${bar.checkOut.slice(5)}`,
      bar.guestName,
      bar.channelCode,
      bar.unitNames?.join(),
      bar.overbooked && "overbooked",
    ]
      .filter(Boolean)
      .join(" ");
  return rooms.map(({ stays, free }) => [...stays.map(inBrief), free.join()]);
}

test("a calendar shows each later edit, move and cancellation", async (t) => {
  const desk = await openChannelDesk(t);
  const other = await desk.addRoom({ name: "Pine" });
  const look = () => calendarOf(desk, "07-10", "07-12");
  let stay = await desk.book(desk.room, "2027-07-10", "2027-07-12");
  assert.deepEqual(await look(), [["07-10/07-12 홍길동", "0,0,1"], ["1,1,1"]]);

  stay = await desk.edit(stay, { guestName: "Kim", checkOut: "2027-07-13" });
  assert.deepEqual(await look(), [["07-10/07-13 Kim", "0,0,0"], ["1,1,1"]]);

  stay = await desk.post(`/reservations/${stay.id}/move`, {
    version: stay.version,
    roomId: other.id,
    from: "2027-07-12",
  });
  assert.deepEqual(await calendarOf(desk, "07-10", "07-10"), [
    ["07-10/07-12 Kim", "0"],
    ["1"],
  ]);
  assert.deepEqual(await look(), [
    ["07-10/07-12 Kim", "0,0,1"],
    ["07-12/07-13 Kim", "1,1,0"],
  ]);

  await desk.edit(stay, { status: "cancelled" });
  assert.deepEqual(await look(), [["1,1,1"], ["1,1,1"]]);
});

test("a calendar shows changes that make no new version of a stay", async (t) => {
  const desk = await openChannelDesk(t);
  const look = async () => (await calendarOf(desk, "07-10", "07-10"))[0];
  const first = await desk.book(desk.room, "2027-07-10", "2027-07-11");
  const booking = { externalId: "N-1", guestName: "Lee" };
  await desk.report("naver", on("07-10/07-12", booking));
  assert.deepEqual(await look(), [
    "07-10/07-11 홍길동",
    "07-10/07-12 Lee naver overbooked",
    "-1",
  ]);

  await desk.edit(first, { status: "cancelled" });
  assert.deepEqual(await look(), ["07-10/07-12 Lee naver", "0"]);
  for (const name of ["201", "301"]) {
    await desk.patch(`/rooms/${desk.room.id}`, { unitNames: [name] });
    assert.deepEqual(await look(), [`07-10/07-12 Lee naver ${name}`, "0"]);
  }
});

test("a month's last night has every stay, however much later it leaves", async (t) => {
  const desk = await openChannelDesk(t, { units: 4 });
  for (const checkOut of ["2027-08-01", "2027-09-15", "2028-07-31"])
    await desk.book(desk.room, "2027-07-31", checkOut);
  await desk.book(desk.room, "2027-08-01", "2028-08-01");

  const [room] = await calendarOf(desk, "07-30", "07-31");
  assert.equal(room.at(-1), "4,1");
  const { total } = await desk.get("/statistics?period=day&date=2027-07-01");
  assert.equal(total.nights, 3);
  const quote = await desk.get(
    `/quote?roomId=${desk.room.id}&checkIn=2027-07-31&checkOut=2027-08-01&units=2`,
  );
  assert.equal(quote.fullOn, "2027-07-31");
});
