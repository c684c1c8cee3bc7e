// Reads what a link or an open feed answered: here if that is quick, and else on another thread.
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { SyncProblem } from "../../net/problem.js";
import { readCalendar } from "../readers/calendar/index.js";
import { decodeCalendar, mayRepeat } from "../readers/calendar/parse.js";
import { readFeedPage } from "../readers/openFeed.js";
import { boundedWorker } from "./boundedWorker.js";

// Reading this much takes less than starting the thread, which then keeps its memory.
const QUICK_BYTES = 1024 * 1024;

const ask = boundedWorker(new URL("./answerWorker.js", import.meta.url), {
  seconds: SYNC_LIMITS.readSeconds,
  megabytes: SYNC_LIMITS.readMegabytes,
  tooHeavy: () => new SyncProblem("too_heavy"),
  isKept: true,
});

async function readInWorker(kind, bytes, options) {
  const { reading, code } = await ask({ kind, bytes, options });
  if (code) throw new SyncProblem(code);
  return reading;
}

export async function readCalendarAnswer(bytes, options) {
  const text = bytes.length <= QUICK_BYTES ? decodeCalendar(bytes) : null;
  // A few short repeat rules can make thousands of events, so such a calendar is read on the other thread.
  if (text === null || mayRepeat(text)) {
    return readInWorker("calendar", bytes, options);
  }
  return readCalendar(text, options);
}

export async function readFeedAnswer(bytes, options) {
  if (bytes.length > QUICK_BYTES) return readInWorker("feed", bytes, options);
  return readFeedPage(bytes, options);
}
