import assert from "node:assert/strict";
import { test } from "node:test";
import { PRESET_PROMPTS } from "../../../rules/assistant.js";
import { addOwner, freezeClock, openDesk } from "../../../standIns/desk.js";
import { startStandInModel } from "../../support/standInModel.js";

const WEEK = { prompt: PRESET_PROMPTS.en.week };
const DISCOUNT = { prompt: "Any ideas?", preset: "discount" };
const SUGGESTION = {
  name: "Quiet week",
  kind: "period",
  startDate: "2027-07-19",
  endDate: "2027-07-22",
  valueType: "percent",
  value: 12,
};

// Wednesday in Seoul.
async function bookedDesk(t, options) {
  freezeClock(t, "2027-07-06T16:00:00Z");
  const desk = await openDesk(t, options);
  const room = await desk.addRoom();
  await desk.book(room, "2027-07-04", "2027-07-07", {
    guestName: "남궁민수",
    guestPhone: "010-5550-1234",
    memo: "allergic",
  });
  await desk.book(room, "2027-07-09", "2027-07-15", { guestName: "Al" });
  return { desk, room, ask: (question) => desk.post("/assistant", question) };
}

async function deskWithModel(t, property) {
  const model = await startStandInModel(t);
  const environment = {
    ASSISTANT_URL: model.url,
    ASSISTANT_MODEL: "small",
    ASSISTANT_KEY: "k",
    ALLOW_PRIVATE_HOSTS: "false",
  };
  return { model, ...(await bookedDesk(t, { environment, property })) };
}

test("with no model, the week is worked out against the last, and says so", async (t) => {
  const { ask } = await bookedDesk(t);
  const { answer } = await ask(WEEK);
  assert.match(
    answer,
    /This week \(Jul 5 – Jul 11\): 2 bookings, 5 nights, 71.4% occupancy, ₩750,000/,
  );
  assert.match(answer, /Last week .*: 1 booking, 1 night, 14.3%/);
  assert.match(answer, /₩600,000 more than last week[^]*no AI model is set up/);
  assert.match(
    (await ask({ ...WEEK, language: "ko" })).answer,
    /예약 2건, 5박, 가동률 71.4%/,
  );
});

test("with no model, the emptiest open dates get an inactive draft that can be saved", async (t) => {
  const { desk, room, ask } = await bookedDesk(t);
  await desk.post("/closures", {
    roomId: room.id,
    from: "2027-07-15",
    to: "2027-07-18",
  });
  const { suggestedDiscount: draft } = await ask(DISCOUNT);
  assert.deepEqual(
    [draft.startDate, draft.endDate, draft.value, draft.active],
    ["2027-07-18", "2027-07-24", 15, false],
  );
  assert.deepEqual((await desk.get("/discounts")).items, []);
  assert.equal((await desk.post("/discounts", draft)).active, false);
});

test("a full house, or one with no rooms, is offered no discount", async (t) => {
  const { desk, room, ask } = await bookedDesk(t);
  await desk.book(room, "2027-07-15", "2027-08-15");
  const full = await ask(DISCOUNT);
  assert.match(full.answer, /need no discount/);
  assert.equal(full.suggestedDiscount, undefined);
  const newcomer = await addOwner(desk.app);
  assert.match(
    (await newcomer.post("/assistant", DISCOUNT)).answer,
    /No room is on sale/,
  );
});

test("with no model, free text says how to set one up; requests are kept, newest first", async (t) => {
  const { desk, ask } = await bookedDesk(t);
  const first = await ask(DISCOUNT);
  const second = await ask({ prompt: "How was June?" });
  assert.match(second.answer, /ASSISTANT_URL/);
  const page = await desk.get("/assistant?limit=1");
  assert.deepEqual(page.items, [second]);
  assert.deepEqual(await desk.get(`/assistant?cursor=${page.next}`), {
    items: [first],
    next: null,
  });
  assert.deepEqual(
    (await (await addOwner(desk.app)).get("/assistant")).items,
    [],
  );
});

test("the model is sent totals, and never a guest's name or phone", async (t) => {
  const { model, ask } = await deskWithModel(t);
  model.says("A good week.");
  assert.equal((await ask({ ...WEEK, language: "ko" })).answer, "A good week.");
  await ask({
    prompt:
      "남궁민수님 010-5550-1234, +82 10 5550 1234, AL: total 2027-07-01 2027-07-09?",
  });

  const [week, free] = model.requests;
  assert.deepEqual(
    [week.url, week.headers.authorization, week.body.model],
    ["/v1/chat/completions", "Bearer k", "small"],
  );
  assert.match(week.body.messages[0].content, /in Korean[^]*"revenue":750000/);
  assert.equal(
    free.body.messages[1].content,
    "[guest]님 [phone], [phone], [guest]: total 2027-07-01 2027-07-09?",
  );
  assert.doesNotMatch(JSON.stringify(model.requests), /남궁|5550-|allergic/);
});

test("a model's discount is read from wrapped JSON, in the currency's unit, and starts inactive", async (t) => {
  const { model, ask } = await deskWithModel(t, { currency: "USD" });
  const suggestedDiscount = {
    ...SUGGESTION,
    valueType: "fixed",
    value: 12.5,
    active: true,
  };
  const json = JSON.stringify({ answer: "Try this.", suggestedDiscount });
  model.says(`<think>{hm}</think>\n\`\`\`json\n${json}\n\`\`\``);
  const { answer, suggestedDiscount: draft } = await ask(DISCOUNT);
  assert.deepEqual(
    [answer, draft.value, draft.active],
    ["Try this.", 1250, false],
  );
});

test("a model that misbehaves gives a clear error, and nothing is saved", async (t) => {
  const { desk, model } = await deskWithModel(t);
  async function expectRefusal(code, message = /Try again/) {
    const { body } = await desk.send("POST", "/assistant", DISCOUNT);
    assert.equal(body.code, code);
    assert.match(body.message, message);
  }
  const suggests = (more) =>
    model.says({
      answer: "Do it.",
      suggestedDiscount: { ...SUGGESTION, ...more },
    });

  suggests({ value: 95 });
  await expectRefusal("assistant_bad_discount", /value: Enter 90 or less/);
  suggests({ valueType: "fixed", value: 150001 });
  await expectRefusal("assistant_bad_discount", /base price/);
  suggests({ endDate: "2027-02-30" });
  await expectRefusal("assistant_bad_discount", /endDate/);

  const endless = { answer: "la ".repeat(50_000) };
  for (const nonsense of [
    "",
    "purple monkey",
    '{"answer": "cut sh',
    { answer: 7 },
    endless,
  ]) {
    model.says(nonsense);
    await expectRefusal("assistant_unreadable");
  }
  for (const page of ["<html>Welcome</html>", "null", '{"choices":[]}']) {
    model.respond = (response) => response.end(page);
    await expectRefusal("assistant_unreadable");
  }

  model.respond = (response) => response.writeHead(500).end();
  await expectRefusal("assistant_failed", /HTTP 500/);
  model.respond = (response) => response.destroy();
  await expectRefusal("assistant_failed");

  const timeUp = new AbortController();
  const timeout = t.mock.method(AbortSignal, "timeout", () => timeUp.signal);
  model.respond = () => timeUp.abort(new DOMException("", "TimeoutError"));
  await expectRefusal("assistant_timeout", /took too long/);
  assert.deepEqual(timeout.mock.calls[0].arguments, [29_000]);

  assert.deepEqual((await desk.get("/assistant")).items, []);
  assert.deepEqual((await desk.get("/discounts")).items, []);
});

test("a given name does not reach the model, and the answer says what did", async (t) => {
  const { model, ask } = await deskWithModel(t);
  model.says({ answer: "Fine." });
  const { sentPrompt } = await ask({
    prompt: "민수 씨(m.s@example.com) 덕에 매출이 올랐어?",
  });
  assert.equal(sentPrompt, "[guest] 씨([address]) 덕에 매출이 올랐어?");
  assert.equal(model.requests[0].body.messages[1].content, sentPrompt);
  assert.equal((await ask({ prompt: "How was June?" })).sentPrompt, null);
});

test("a suggestion starts today at the earliest, and one that is over is refused", async (t) => {
  const { desk, model, ask } = await deskWithModel(t);
  const suggests = (startDate, endDate) =>
    model.says({
      answer: "Do it.",
      suggestedDiscount: { ...SUGGESTION, startDate, endDate },
    });
  suggests("2027-07-01", "2027-07-07");
  assert.equal((await ask(DISCOUNT)).suggestedDiscount.startDate, "2027-07-07");
  suggests("2027-07-01", "2027-07-06");
  const { body } = await desk.send("POST", "/assistant", DISCOUNT);
  assert.deepEqual(
    [body.code, body.suggested.problem],
    ["assistant_bad_discount", "in_the_past"],
  );
});

test("JSON is asked for by its schema, and without one where the endpoint refuses that", async (t) => {
  const { model, ask } = await deskWithModel(t);
  model.says({ answer: "Fine.", suggestedDiscount: null });
  const answering = model.respond;
  model.respond = (response) =>
    model.requests.at(-1).body.response_format
      ? response.writeHead(400).end()
      : answering(response);
  assert.equal((await ask(WEEK)).answer, "Fine.");
  const { type, json_schema: asked } = model.requests[0].body.response_format;
  assert.deepEqual(
    [type, asked.schema.required],
    ["json_schema", ["answer", "suggestedDiscount"]],
  );
});

test("thinking, fences and empty JSON give the answer or an error, never raw text", async (t) => {
  const { desk, model } = await deskWithModel(t);
  async function outcome() {
    const { body } = await desk.send("POST", "/assistant", WEEK);
    return body.code ?? body.answer;
  }
  const json = '{"answer": "Fine."}';
  for (const content of [
    `<think>Say {"answer": "Bad."}?</think>${json}`,
    `Hm, {so}.</think>\n${json}`,
    `${json}<think>Or`,
    "<THINKING>Hm.</THINKING> Fine.",
    `Here, as {asked}:\n\`\`\`json\n${json}\n\`\`\``,
    { answer: "<think>Hm.</think>Fine." },
    { answer: "Fine.", suggestedDiscount: {} },
  ]) {
    model.says(content);
    assert.equal(await outcome(), "Fine.", JSON.stringify(content));
  }
  for (const content of [
    ...[
      "{}",
      "[]",
      "null",
      '["Fine."]',
      "```\nFine.\n```",
      "<|channel|>analysis",
    ],
    ...[
      "<think>The owner wants",
      `<think>Perhaps ${json}`,
      "<think>Hm.</think>",
    ],
    ...[
      { answer: "" },
      { answer: "{}" },
      { answer: "<think>Hm" },
      { reply: "Fine." },
    ],
  ]) {
    model.says(content);
    assert.equal(
      await outcome(),
      "assistant_unreadable",
      JSON.stringify(content),
    );
  }
  const cutOff = {
    message: { content: "The owner wants" },
    finish_reason: "length",
  };
  model.respond = (response) =>
    response.end(JSON.stringify({ choices: [cutOff] }));
  assert.equal(await outcome(), "assistant_unreadable");
});
