import assert from "node:assert/strict";
import { test } from "node:test";
import { createTapJudge } from "../../src/lib/stay/secondTap.js";

function judged(movedAtY, taps) {
  const judge = createTapJudge();
  judge.noteMove(movedAtY, 0);
  return taps.map(([y, ms]) => judge.judge(y, ms));
}

test("taps on the spot of a status move are ignored, then asked about, then meant", () => {
  assert.deepEqual(
    judged(400, [
      [410, 200],
      [395, 1100],
      [400, 2000],
      [400, 5000],
      [400, 18_000],
    ]),
    ["bounce", "bounce", "bounce", "repeat", "first"],
  );
});

test("a tap on the next row is meant at once, and one whose spot is unknown is asked about", () => {
  assert.deepEqual(
    judged(400, [
      [510, 300],
      [undefined, 400],
    ]),
    ["first", "repeat"],
  );
  assert.deepEqual(judged(undefined, [[510, 300]]), ["repeat"]);
});

test("a tap just after going back from a question is asked about, wherever it lands", () => {
  const taps = createTapJudge();
  taps.noteGoingBack(5000);
  assert.equal(taps.judge(600, 5200), "repeat");
  assert.equal(taps.judge(600, 6500), "first");
});
