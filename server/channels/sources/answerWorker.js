import { parentPort } from "node:worker_threads";
import { SyncProblem } from "../../net/problem.js";
import { readCalendar } from "../readers/calendar/index.js";
import { decodeCalendar } from "../readers/calendar/parse.js";
import { readFeedPage } from "../readers/openFeed.js";

parentPort.on("message", ({ kind, bytes, options }) => {
  try {
    const reading =
      kind === "feed"
        ? readFeedPage(bytes, options)
        : readCalendar(decodeCalendar(Buffer.from(bytes)), options);
    parentPort.postMessage({ reading });
  } catch (error) {
    if (!(error instanceof SyncProblem)) throw error;
    parentPort.postMessage({ code: error.code });
  }
});
