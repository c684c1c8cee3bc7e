import {
  FORMS,
  messageMail,
  messageText,
} from "../test/support/channelMessages.js";
import { startDovecot, WITHOUT_DOVECOT } from "../test/support/dovecot.js";
import { startMailRelay } from "../test/support/mailRelay.js";
import { day, rowOf, shown } from "./deskSteps.js";
import { button, field } from "./support/find.js";
import { expect, test } from "./support/test.js";

function naverMail() {
  const text = FORMS.naver
    .write({ id: FORMS.naver.id, room: "Ocean A" })
    .replace(/이용일시.*/, `이용일시 ${day(2)}~${day(4)}`);
  return messageMail(FORMS.naver, {}, { text });
}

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

  await dovecot.deliver(await naverMail());
  await expect(rowOf(page, "한*린")).toContainText("₩320,000");
});

test("the set-up shows the watched folders and who checks senders, and an edit keeps them", async ({
  page,
  server,
  owner,
  open,
}) => {
  test.skip(Boolean(WITHOUT_DOVECOT), "Dovecot is not installed");
  const dovecot = await startDovecot(server);
  await dovecot.addFolders("청구·결제", "보낸메일함");
  await owner.addRoom();
  await owner.post("/channels", { code: "naver" });
  await open("channels/messages");
  await button(page, "Connect mailbox").click();
  await page.getByRole("radio", { name: "Kakao" }).click();
  await expect(page.getByText(/^In Kakao Mail/)).toBeVisible();

  await owner.put("/mailbox", dovecot.account);
  await open("channels/messages");
  await expect(shown(page, "Watching: Main inbox, 청구·결제")).toBeVisible();
  await expect(
    page.getByText(/^No mail here shows a sender check/),
  ).toBeVisible();
  await dovecot.deliver(await naverMail(), { into: "청구·결제" });
  await expect(page.getByText(/checked by mx\.example\.com/)).toBeVisible();
  await expect(shown(page, "Last booking mail just now")).toBeVisible();

  await button(page, "Edit").click();
  await expect(field(page, "Folder")).toHaveValue("");
  await button(page, "Test connection").click();
  await expect(shown(page, "It works: 2 folders to watch")).toBeVisible();
  await field(page, "Folder").fill("청구·결제");
  await button(page, "Save").click();
  await expect(shown(page, "Watching: 청구·결제")).toBeVisible();
});

test("the set-up tells what became of each forwarded text", async ({
  page,
  server,
  owner,
  open,
}) => {
  await owner.addRoom();
  await owner.post("/channels", { code: "yanolja" });
  await open("channels/messages");
  await expect(shown(page, "No text has arrived yet")).toBeVisible();
  await expect(page.getByText(/pick KakaoTalk and Pulse/)).toBeVisible();
  await page.getByRole("radio", { name: "iPhone" }).click();
  await expect(page.getByText(/^Do not filter on “예약” alone/)).toBeVisible();

  const { pathname } = new URL((await owner.get("/forwarding")).url);
  const nol = (more) =>
    messageText(FORMS.nol, more)
      .replace(/2027-08-20\(.\)/, day(2))
      .replace(/2027-08-22\(.\)/, day(4));
  for (const [message, words] of [
    [nol(), "Added as a new booking"],
    [nol(), "Already known"],
    ["See you at dinner", "Not a booking, so not kept"],
    ["", "Could not be read. Check that the app sends the message's text"],
    [nol({ cancels: true }), "It cancelled a booking"],
  ]) {
    const body = JSON.stringify({ payload: { message } });
    await fetch(server.url + pathname, { method: "POST", body });
    await expect(shown(page, words)).toBeVisible();
  }
  await expect(shown(page, "Last text arrived just now")).toBeVisible();
});

test("one switch lets the mailbox send, after a test mail that says why it failed", async ({
  page,
  server,
  owner,
  open,
}) => {
  test.skip(Boolean(WITHOUT_DOVECOT), "Dovecot is not installed");
  const { account } = await startDovecot(server);
  const relay = await startMailRelay(server, {
    user: { ...account, password: "another" },
  });
  const switchOf = (name) =>
    page.getByRole("switch", { name }).filter({ visible: true });
  const sending = switchOf("Send mail through my mailbox");
  await open("settings");
  await button(page, "Connect mailbox").click();
  await expect(page).toHaveURL(/channels\/messages$/);

  await owner.put("/mailbox", account);
  await sending.click();
  await field(page, "Port").fill(String(relay.port));
  await field(page, "Sender's address").fill("inn@example.com");
  await button(page, "Test and turn on").click();
  await expect(page.getByText(/refused the name or password/)).toBeVisible();
  relay.user = account;
  await button(page, "Test and turn on").click();
  await expect(sending).toBeChecked();
  expect(relay.received.map(({ to }) => to.text)).toEqual([owner.email]);

  await open("settings");
  await expect(switchOf("E-mail me the urgent ones")).toBeChecked();
  await expect(page.getByText("No alert can reach you")).toBeHidden();
  relay.refusing = true;
  await button(page, "Send a test e-mail").click();
  await expect(shown(page, "The last e-mail could not be sent")).toBeVisible();
  await sending.click();
  await expect(page.getByText("No alert can reach you")).toBeVisible();
});
