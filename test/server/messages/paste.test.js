import assert from "node:assert/strict";
import { test } from "node:test";
import { openChannelDesk } from "../../../standIns/channelDesk.js";
import {
  FORMS,
  messageMail,
  messageText,
} from "../../support/channelMessages.js";
import { clientOf } from "../../../standIns/desk.js";

const SIGN_IN_CODE = "[Web발신]\n[은행] 인증번호 [482913]을 입력하세요";
const AS_MAIL = { "content-type": "message/rfc822" };

async function openPasteDesk(t, options) {
  const desk = await openChannelDesk(t, { units: 5, ...options });
  await desk.connect("naver");
  await desk.connect("yanolja");
  const paste = (text, more) =>
    desk.post("/intake/messages", { text, ...more });
  return { ...desk, paste };
}

test("staff paste several channels' messages, and see what each did", async (t) => {
  const desk = await openPasteDesk(t);
  const staff = await desk.addStaff();
  const { naver, nol, yeogi } = FORMS;
  const text = [
    ...[naver, nol, nol, yeogi].map((it) => messageText(it)),
    SIGN_IN_CODE,
  ].join("\n\n");
  const { messages, ...counts } = await staff.post("/intake/messages", {
    text,
  });

  assert.deepEqual(
    messages.map(({ outcome, channelCode }) => [outcome, channelCode]),
    [
      ["created", "naver"],
      ["created", "yanolja"],
      ["unchanged", "yanolja"],
      ["inbox", "yeogi"],
      ["ignored", null],
    ],
  );
  assert.deepEqual(counts, {
    created: 2,
    updated: 0,
    cancelled: 0,
    unchanged: 1,
    inbox: 1,
    ignored: 1,
  });
  assert.equal(messages[0].report.text, undefined);

  await desk.connect("yeogi");
  assert.equal((await desk.stays()).length, 3);
});

test("pasting an old message again does not undo a newer change", async (t) => {
  const desk = await openPasteDesk(t);
  const old = messageText(FORMS.nol);
  await desk.paste(old);
  await desk.paste(old.replace("08-22(일)", "08-23(월)"));
  assert.equal((await desk.paste(old)).unchanged, 1);
  assert.deepEqual(await desk.brief(), ["08-20/08-23"]);
});

test("an older mail, uploaded or pasted as source, does not undo a newer one", async (t) => {
  const desk = await openPasteDesk(t);
  const text = messageText(FORMS.naver).replace("08.22.(일)", "08.23.(월)");
  const [older, newer] = await Promise.all([
    messageMail(FORMS.naver, {}, { date: new Date("2027-06-29") }),
    messageMail(FORMS.naver, {}, { date: new Date("2027-06-30"), text }),
  ]);
  assert.equal((await desk.paste(newer.toString())).created, 1);
  await desk.post("/intake/messages", older, AS_MAIL);
  assert.deepEqual(await desk.brief(), ["08-20/08-23"]);
});

test("pasting the text of an old mail does not undo a newer mail", async (t) => {
  const desk = await openPasteDesk(t);
  const old = messageText(FORMS.naver);
  for (const [day, text] of [
    ["29", old],
    ["30", old.replace("08.22.(일)", "08.23.(월)")],
  ]) {
    const date = new Date(`2027-06-${day}`);
    await desk.post(
      "/intake/messages",
      await messageMail(FORMS.naver, {}, { date, text }),
      AS_MAIL,
    );
  }
  await desk.paste(old);
  assert.deepEqual(await desk.brief(), ["08-20/08-23"]);
});

test("the chosen channel takes only messages that do not name their own", async (t) => {
  const desk = await openPasteDesk(t);
  const { id: channelId } = await desk.connect("coupang");
  const nameless = messageText(FORMS.generalKorean, { brand: "예약 알림" });
  const text = `${nameless}\n${messageText(FORMS.nol)}`;
  const { messages } = await desk.paste(text, { channelId });
  assert.deepEqual(
    messages.map((it) => it.channelCode),
    ["coupang", "yanolja"],
  );
});

test("what cannot be read waits in the Inbox with its text and no card", async (t) => {
  const desk = await openPasteDesk(t);
  await desk.connect("expedia");
  await desk.paste(messageText(FORMS.expedia).replace(/Aug 2\d, 2027/g, "?"));
  const [item] = await desk.inbox();
  assert.equal(item.kind, "unreadable");
  assert.equal(item.report.externalId, FORMS.expedia.id);
  assert.match(item.text, /Nora Quill/);
  assert.ok(!desk.app.sqlite.serialize().includes("5555-5555"));
});

test("a paste past the limits is refused whole", async (t) => {
  const desk = await openPasteDesk(t);
  const send = async (text) =>
    (await desk.send("POST", "/intake/messages", { text })).body.code;
  assert.equal(await send("가".repeat(200_001)), "invalid_input");
  assert.equal(
    await send(`${messageText(FORMS.nol)}\n`.repeat(501)),
    "too_many_messages",
  );
  assert.deepEqual(await desk.stays(), []);
});

test("a mail with thousands of parts is refused, and the next message is read", async (t) => {
  const desk = await openPasteDesk(t);
  const mail = `Content-Type: multipart/mixed; boundary=a\n\n${"--a\n\nx\n".repeat(3000)}`;
  const { status } = await desk.send("POST", "/intake/messages", mail, AS_MAIL);
  assert.equal(status, 413);
  assert.equal((await desk.paste(messageText(FORMS.nol))).created, 1);
});

test("the forwarding address takes JSON, forms and plain text, and keeps only bookings", async (t) => {
  const desk = await openPasteDesk(t);
  const phone = clientOf(desk.app);
  const { url, reachable } = await desk.get("/forwarding");
  assert.equal(reachable, false);
  const forward = (body, type) =>
    phone.post(new URL(url).pathname, body, type && { "content-type": type });
  const nol = (n) => messageText(FORMS.nol, { id: `270630112233440${n}` });
  const asForm = "application/x-www-form-urlencoded";

  await forward({ text: nol(1), receivedAt: "yesterday" });
  await forward(new URLSearchParams({ message: nol(2) }).toString(), asForm);
  await forward(nol(3), "text/plain; charset=utf-8");
  await forward(nol(4), asForm);
  await forward(nol(5));
  assert.equal((await desk.stays()).length, 5);

  for (const text of [
    SIGN_IN_CODE,
    "사장님 8월 20일 예약 가능한가요? 482913",
  ]) {
    assert.equal((await forward({ text })).ignored, 1);
  }
  assert.ok(!desk.app.sqlite.serialize().includes("482913"));
  assert.ok((await desk.get("/forwarding")).lastReceivedAt);
});

test("renewing the address ends the old one, and guessing is throttled", async (t) => {
  const desk = await openPasteDesk(t, {
    environment: { PUBLIC_URL: "https://inn.example.com" },
  });
  const old = await desk.get("/forwarding");
  assert.deepEqual(await desk.get("/forwarding"), old);
  const renewed = await desk.post("/forwarding/renew");
  assert.equal(renewed.reachable, true);
  const statusAt = async ({ url }) =>
    (
      await clientOf(desk.app).send("POST", new URL(url).pathname, {
        text: "hi",
      })
    ).status;

  for (let tries = 0; tries < 20; tries++)
    assert.equal(await statusAt(old), 404);
  assert.equal(await statusAt(old), 429);
  assert.equal(await statusAt(renewed), 200);
});
