import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { openChannelDesk } from "../../../standIns/channelDesk.js";
import { FORMS, messageText } from "../../support/channelMessages.js";
import { clientOf } from "../../../standIns/desk.js";
import { KOREAN_FORMS } from "../../support/koreanMessages.js";

const JSON_TYPE = "application/json; charset=utf-8";
const FORM_TYPE = "application/x-www-form-urlencoded";
// It has each character that a careless template breaks on.
const ROOM = '"바다" B&B 1+1 100%';
const nol = (more) => messageText(FORMS.nol, { room: ROOM, ...more });

async function openPhoneDesk(t, code = "yanolja") {
  const desk = await openChannelDesk(t, { units: 9 });
  const channel = await desk.connect(code);
  await desk.post(`/channels/${channel.id}/mappings`, {
    externalRoomCode: ROOM,
    roomId: desk.room.id,
  });
  const address = new URL((await desk.get("/forwarding")).url).pathname;
  const forward = (body, type, { method = "POST", query = "" } = {}) =>
    clientOf(desk.app).send(
      method,
      address + query,
      body,
      type && { "content-type": type },
    );
  const lastOutcome = async () => (await desk.get("/forwarding")).lastOutcome;
  return { ...desk, forward, lastOutcome };
}

const json = (fields) => [JSON.stringify(fields), JSON_TYPE];
const form = (fields) => new URLSearchParams(fields).toString();

async function multipart(fields) {
  const data = new FormData();
  for (const field of Object.entries(fields)) data.append(...field);
  const response = new Response(data);
  const bytes = Buffer.from(await response.arrayBuffer());
  return [bytes, response.headers.get("content-type")];
}

const BODIES = {
  "SMS Gateway's text": (message) =>
    json({
      event: "sms:received",
      payload: { message, sender: "16441346", simNumber: 1 },
    }),
  "SMS Gateway's long text": (body) =>
    json({
      event: "mms:downloaded",
      payload: { subject: "제목없음", body, attachments: [{ name: "a.smil" }] },
    }),
  "Incoming SMS to URL's": (text) =>
    json({ from: "16441346", text, sentStamp: Date.now(), sim: "sim1" }),
  "a field in capitals": (Text) => json({ From: "16441346", Text }),
  "a field with an underscore": (text) => json({ SMS_Message: text }),
  "a field of the owner's naming": (key) => json({ device: "My phone", key }),
  "a list of texts": (body) => json([{ body: "Hello" }, { body }]),
  "a notification, cut short beside its big text": (text) =>
    json({ title: "NOL", text: text.slice(0, 30), bigText: text }),
  "a JSON string": (text) => json(text),
  "JSON with raw line breaks and quotes": (text) => [
    `{"from": "16441346", "text": "${text}", "sentStamp": ${Date.now()}}`,
    JSON_TYPE,
  ],
  "nested JSON with raw CRLF and escaped quotes": (text) => [
    `{\n "payload": {\n  "message": "${text.replaceAll('"', '\\"').replaceAll("\n", "\r\n")}"\n }\n}`,
    JSON_TYPE,
  ],
  "plain text labelled as JSON": (text) => [text, JSON_TYPE],
  "plain text under a label that is no media type": (text) => [text, "text"],
  "JSON labelled as a form": (text) => [JSON.stringify({ text }), FORM_TYPE],
  "JSON labelled as text, after a byte order mark": (text) => [
    `\uFEFF${JSON.stringify({ text })}`,
    "text/plain",
  ],
  "SmsForwarder's form": (content) => [
    form({ from: "16441346", content, timestamp: Date.now() }),
    FORM_TYPE,
  ],
  "a form with no label": (Body) => [form({ Body })],
  "a form that was not encoded": (text) => [
    `from=16441346&text=${text}&sim=1`,
    FORM_TYPE,
  ],
  "a multipart form": (message) => multipart({ from: "16441346", message }),
  "the address of a POST": (text) => [
    "",
    JSON_TYPE,
    { query: `?${form({ text })}` },
  ],
  "the address of a GET": (msg) => [
    undefined,
    undefined,
    { method: "GET", query: `?${form({ msg })}` },
  ],
};

describe("a forwarder's body books and cancels", () => {
  for (const [name, bodyOf] of Object.entries(BODIES)) {
    test(name, async (t) => {
      const desk = await openPhoneDesk(t);
      await desk.forward(...(await bodyOf(nol())));
      const [stay] = await desk.stays();
      assert.deepEqual(
        [stay?.externalId, stay?.checkOut, stay?.amount],
        [FORMS.nol.id, "2027-08-22", 320000],
      );
      desk.clock.advance(1000);
      await desk.forward(...(await bodyOf(nol({ cancels: true }))));
      assert.deepEqual(await desk.brief(), ["08-20/08-22 cancelled"]);
      assert.deepEqual(await desk.asked(), []);
    });
  }
});

describe("a notification's title does not change how its text is read", () => {
  for (const [name, layout] of Object.entries(KOREAN_FORMS)) {
    test(name, async (t) => {
      const desk = await openPhoneDesk(t, layout.code);
      const { displayName: title } = await desk.connect(layout.code);
      const text = messageText(layout);
      await desk.forward(...json({ title, text }));
      assert.equal((await desk.live()).length, 1);
      await desk.forward(...json({ text }));
      assert.equal(await desk.lastOutcome(), "unchanged");
      assert.deepEqual(await desk.asked(), []);
    });
  }
});

test("a text that names no channel is its sender's, and a title is its first line", async (t) => {
  const desk = await openPhoneDesk(t, "agoda");
  await desk.forward(
    ...json({
      app: "Agoda YCS",
      title: "예약 확정",
      text: "예약번호: 55667788\n객실: Ocean A\n체크인: 2027-08-20\n체크아웃: 2027-08-22",
    }),
  );
  const [{ channelCode, externalId }] = await desk.stays();
  assert.deepEqual([channelCode, externalId], ["agoda", "55667788"]);
});

test("the forwarder's own time puts a late text in its place", async (t) => {
  const desk = await openPhoneDesk(t);
  const text = nol();
  const longer = text.replace("08-22", "08-23").replace("2박", "3박");
  await desk.forward(...json({ text: longer, sentStamp: String(Date.now()) }));
  const receivedAt = "2027-07-01T09:00:00.000+09:00";
  await desk.forward(...json({ payload: { message: text, receivedAt } }));
  assert.deepEqual(await desk.brief(), ["08-20/08-23"]);
});

test("a body with no text is refused with the way to send one, and the screen is told", async (t) => {
  const desk = await openPhoneDesk(t);
  const visit = await desk.forward(undefined, undefined, { method: "GET" });
  assert.equal(visit.status, 400);
  assert.equal(await desk.lastOutcome(), null);

  for (const body of [
    [],
    ["  ", "text/plain"],
    json({}),
    json({ from: "16441346", text: "" }),
    json({ text: 7, payload: { message: null } }),
    json({
      event: "mms:received",
      payload: { subject: "NOL 예약 확정 안내 문자" },
    }),
    [form({ from: "16441346", text: "" }), FORM_TYPE],
    [`${"[".repeat(5000)}${"]".repeat(5000)}`, JSON_TYPE],
  ]) {
    const { status, body: refusal } = await desk.forward(...body);
    assert.deepEqual([status, refusal.field], [400, "text"], body[0]);
    assert.match(refusal.message, /field named "text"/);
  }
  assert.equal(await desk.lastOutcome(), "unreadable");
});

test("a list of more texts than a paste may hold is refused whole", async (t) => {
  const desk = await openPhoneDesk(t);
  const { body } = await desk.forward(
    ...json(Array(501).fill({ text: nol() })),
  );
  assert.equal(body.code, "too_many_messages");
  assert.deepEqual(await desk.stays(), []);
});

test("the last text's outcome is shown, and nothing of a text that was not kept", async (t) => {
  const desk = await openPhoneDesk(t);
  const outcomeOf = async (text) => {
    desk.clock.advance(1000);
    await desk.forward(
      ...json({ from: "01055554444", title: "우리 엄마", text }),
    );
    return desk.lastOutcome();
  };
  assert.equal(await outcomeOf("저녁 먹으러 오렴"), "not_a_booking");
  const stored = desk.app.sqlite.serialize();
  for (const words of ["01055554444", "우리 엄마", "저녁"]) {
    assert.ok(!stored.includes(words), words);
  }

  const longer = nol().replace("08-22", "08-23").replace("2박", "3박");
  assert.equal(await outcomeOf(nol()), "created");
  assert.equal(await outcomeOf(nol()), "unchanged");
  assert.equal(await outcomeOf(longer), "updated");
  assert.equal(await outcomeOf(nol({ cancels: true })), "cancelled");
  assert.equal(
    await outcomeOf(nol({ id: "2706301122334499", room: "모르는 방" })),
    "inbox",
  );
  assert.equal((await desk.post("/forwarding/renew")).lastOutcome, null);
});
