import assert from "node:assert/strict";
import { test } from "node:test";
import { boundedWorker } from "../../../server/channels/sources/boundedWorker.js";

const SOURCE = `
  import { parentPort, threadId } from "node:worker_threads";
  parentPort.on("message", (task) => {
    const hoard = [];
    while (task === "spin");
    while (task === "hoard") hoard.push(new Array(100000).fill(0.5));
    if (task === "fail") throw new Error("broken");
    parentPort.postMessage(threadId);
  });`;

const start = (limits) =>
  boundedWorker(new URL(`data:text/javascript,${encodeURIComponent(SOURCE)}`), {
    seconds: 60,
    megabytes: 32,
    tooHeavy: () => new Error("too heavy"),
    ...limits,
  });

test("a task that never ends is stopped", () =>
  assert.rejects(start({ seconds: 0.2 })("spin"), /too heavy/));

test("a task that runs out of memory or fails does not harm those behind it", async () => {
  const ask = start({ isKept: true });
  const answers = await Promise.allSettled(
    ["hoard", "fail", "a", "b"].map(ask),
  );
  assert.deepEqual(
    answers.map(({ reason }) => reason?.message),
    ["too heavy", "broken", undefined, undefined],
  );
  assert.equal(answers[2].value, answers[3].value);
});

test("a thread that is not kept ends with its task", async () => {
  const ask = start();
  assert.notEqual(await ask("a"), await ask("b"));
});
