import { nights, toastWith } from "./deskSteps.js";
import { test } from "./support/channelTest.js";
import { button } from "./support/find.js";
import { expect } from "./support/test.js";

test.use({ locale: "ko-KR" });

test("a channel stay's history and a refusal read in Korean", async ({
  page,
  desk,
}) => {
  const room = await desk.addRoom({ name: "바다방" });
  const booking = {
    externalId: "7001",
    roomCode: room.name,
    guestName: "박민준",
  };
  await desk.report("yanolja", nights(3, 5, { ...booking, amount: 200000 }));
  desk.clock.advance(60_000);
  await desk.report(
    "yanolja",
    nights(3, 6, {
      ...booking,
      amount: 300000,
      soldVia: "interpark",
      isChange: true,
    }),
  );
  const [stay] = await desk.stays();
  await desk.edit(stay, { paidAmount: 50000, paymentMethod: "transfer" });
  const { version } = await desk.get(`/reservations/${stay.id}`);
  await desk.edit(
    { ...stay, version },
    { status: "cancelled", refundedAmount: 50000 },
  );
  await desk.book(room, stay.checkIn, stay.checkOut);

  await desk.open(`reservations/${stay.id}`);
  const history = page.getByRole("group", { name: "변경 내역" });
  for (const words of [
    "예약 접수: 바다방",
    "금액 변경: 200,000원 → 300,000원",
    "판매처 입력: 인터파크 투어",
    "결제 수단 변경: 채널 결제 → 계좌이체",
    "상태 변경: 예약 확정 → 취소",
    "환불한 금액 입력: 50,000원",
  ]) {
    await expect(history).toContainText(words);
  }
  await expect(history.getByText(/^야놀자 · /)).toHaveCount(2);
  const text = (await history.innerText()).replaceAll(desk.email, "");
  expect(text).not.toMatch(/[a-z]|\d{4}-\d\d/i);

  await button(page, "취소 되돌리기").click();
  await button(page.getByRole("dialog"), "되돌리기").click();
  const refusal = toastWith(page, "되돌리지 못했습니다");
  await expect(refusal).toContainText(
    /\d+월 \d+일 \(.\)에 바다방 객실이 찼습니다/,
  );
});
