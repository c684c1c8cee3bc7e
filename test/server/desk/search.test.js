import assert from "node:assert/strict";
import { test } from "node:test";
import { stayMatcher } from "../../../rules/search.js";
import { freezeClock, openDesk } from "../../../standIns/desk.js";

test("the server and the device find the same stays by masked name, memo, room and unit", async (t) => {
  freezeClock(t, "2027-07-01T03:00:00Z");
  const desk = await openDesk(t);
  const ocean = await desk.addRoom({ name: "Ocean A", units: 10 });
  const ondol = await desk.addRoom({
    ...{ name: "솔숲 온돌 7", units: 3, unitNames: ["201", "202", "12"] },
  });
  const book = (guestName, more, room = ocean) =>
    desk.book(room, "2027-07-05", "2027-07-07", { guestName, ...more });
  for (const name of [
    "박*준",
    "박민준",
    "박준",
    "남＊수",
    "이○○",
    "오O훈",
    "***",
  ]) {
    await book(name);
  }
  await book("K** Min*", { guestPhone: "010-****-5678" });
  await desk.edit(await book("최하늘"), { memo: "바비큐 신청, 늦은 입실" });
  await book("정유나", { unit: "201" }, ondol);
  const { id, version } = await book("한지우");
  await desk.post(`/reservations/${id}/move`, {
    ...{ version, roomId: ondol.id, unit: "202", from: "2027-07-06" },
  });

  const all = await desk.stays();
  const names = (stays) => stays.map(({ guestName }) => guestName).sort();
  const found = {
    박민준: ["박*준", "박민준"],
    박서준: ["박*준"],
    "박*준": ["박*준", "박민준"],
    박준: ["박준"],
    박민호: [],
    남궁민수: ["남＊수"],
    이서연: ["이○○"],
    오세훈: ["오O훈"],
    "kim minsu": ["K** Min*"],
    5678: ["K** Min*"],
    늦은입실: ["최하늘"],
    온돌: ["정유나", "한지우"],
    "온돌 7호": ["정유나", "한지우"],
    201: ["정유나"],
    "202호": ["한지우"],
    20: [],
    "***": [],
    "%": [],
    _: [],
  };
  for (const [q, expected] of Object.entries(found)) {
    const stays = await desk.stays(`q=${encodeURIComponent(q)}`);
    assert.deepEqual(names(stays), expected, q);
    assert.deepEqual(names(all.filter(stayMatcher(q))), expected, q);
  }
});
