import { startStandInChannel } from "../standIns/standInChannel.js";
import { day, rowOf, shown } from "./deskSteps.js";
import { button, field } from "./support/find.js";
import { expect, test } from "./support/test.js";

async function connect(owner, details, externalRoomCode, room) {
  const channel = await owner.post("/channels", details);
  await owner.post(`/channels/${channel.id}/mappings`, {
    externalRoomCode,
    roomId: room.id,
  });
  return channel;
}

test("a clash shows up in the open Inbox and is settled by a move", async ({
  page,
  server,
  owner,
  open,
}) => {
  const ocean = await owner.addRoom();
  await owner.addRoom({ name: "Garden B" });
  const feed = (await startStandInChannel(server)).addFeed();
  const channel = await connect(
    owner,
    { code: "ddnayo", bookingFeed: { url: feed.url } },
    "OCEAN",
    ocean,
  );
  await owner.book(ocean, day(2), day(4), { guestName: "Han Jiwoo" });
  await open("inbox");
  await expect(shown(page, "Nothing needs you")).toBeVisible();

  feed.publish({
    id: "D-77",
    status: "confirmed",
    roomCode: "OCEAN",
    checkIn: day(3),
    checkOut: day(5),
    guestName: "Oh Taemin",
  });
  await owner.post(`/channels/${channel.id}/sync?wait=true`);
  const clash = page.getByRole("article", { name: /^Ocean A is overbooked/ });
  await expect(clash.getByRole("link")).toHaveText([/Oh Taemin/, /Han Jiwoo/]);

  await button(clash, "Move to a free room").first().click();
  await button(page.getByRole("dialog"), "Garden B").click();
  await expect(shown(page, "Nothing needs you")).toBeVisible();
  expect(await owner.stays()).toMatchObject([
    { guestName: "Han Jiwoo", roomName: "Ocean A", overbooked: false },
    { guestName: "Oh Taemin", roomName: "Garden B", overbooked: false },
  ]);
});

test("a paste books what it can read, and the rest is completed in the Inbox", async ({
  page,
  owner,
  open,
}) => {
  const ocean = await owner.addRoom();
  await connect(owner, { code: "yanolja" }, "오션 스위트", ocean);
  await connect(owner, { code: "coolstay" }, "Ocean A", ocean);
  await open("channels");
  await expect(shown(page, "Waiting for the first message")).toHaveCount(2);

  await open("paste");
  await field(page, "Messages").fill(`[Web발신]
NOL 미리예약
<숙박>
솔바람펜션
2701051030000042
오션 스위트
180,000원
문가은 / 050712340042
${day(2)} 15:00
~${day(3)} 11:00 (1박)
도보방문

[Web발신]
[꿀스테이] 예약 확정
예약번호: CS-90817
예약자: 배도윤
체크인: ${day(6)}
체크아웃: ${day(8)}`);
  await button(page, "Read messages").click();
  await expect(shown(page, "Needs a look 1 · Added 1")).toBeVisible();

  await button(page, "Settle in the Inbox").click();
  await expect(
    page.getByRole("group", { name: "Original message" }),
  ).toContainText("CS-90817");
  await expect(field(page, "Guest name")).toHaveValue("배도윤");
  await page.getByRole("radio", { name: "Ocean A" }).click();
  await field(page, "Amount").fill("240000");
  await page.getByRole("button", { name: /^Show the whole Inbox/ }).click();
  await button(page, "Keep editing").click();
  await button(page, "Save booking").click();

  // Each channel has yet to be told of the other's sale.
  await button(page, "Show the whole Inbox (2)").click();
  for (const name of [/on Coolstay/, /on NOL/]) {
    const item = page.getByRole("article", { name });
    await item.getByRole("button", { name: /^Done: Close Ocean A/ }).click();
    await expect(item).toBeHidden();
  }

  await open("reservations");
  await expect(rowOf(page, "문가은")).toContainText("₩180,000");
  await expect(rowOf(page, "배도윤")).toContainText("Coolstay");
  await expect(rowOf(page, "배도윤")).toContainText("₩240,000");
});
