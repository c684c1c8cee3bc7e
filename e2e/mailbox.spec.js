import { FORMS, messageMail } from "../test/support/channelMessages.js";
import { startDovecot, WITHOUT_DOVECOT } from "../test/support/dovecot.js";
import { day, rowOf, shown } from "./deskSteps.js";
import { expect, test } from "./support/test.js";

test("a booking mail appears on the open list by itself", async ({
  page,
  server,
  owner,
  open,
}) => {
  test.skip(Boolean(WITHOUT_DOVECOT), "Dovecot is not installed");
  const dovecot = await startDovecot(server);
  await owner.addRoom();
  await owner.post("/channels", { code: "naver" });
  await owner.put("/mailbox", dovecot.account);
  await expect
    .poll(async () => (await owner.get("/mailbox")).lookingBack)
    .toBe(false);
  await open("reservations");
  await expect(
    shown(page, "No reservations yet — add one or connect a channel."),
  ).toBeVisible();

  const text = FORMS.naver
    .write({ id: FORMS.naver.id, room: "Ocean A" })
    .replace(/이용일시.*/, `이용일시 ${day(2)}~${day(4)}`);
  await dovecot.deliver(await messageMail(FORMS.naver, {}, { text }));
  await expect(rowOf(page, "한*린")).toContainText("₩320,000");
});
