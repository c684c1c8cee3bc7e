// One source's polls take turns, from fetch to commit, so an older answer is never applied after a newer one.
import { noop } from "es-toolkit";
import { perServer } from "../../net/perServer.js";

const linesOf = perServer(() => new Map());

function runNext(line, resultBefore) {
  const poll = line.next;
  line.next = null;
  // The site sent Retry-After while this poll waited for its turn.
  return resultBefore?.problem?.waitMs ? resultBefore : poll(resultBefore);
}

/**
 * Runs `poll(resultBefore)` at once, or after the one in hand under `key`. A result is `{ source, found, problem }`.
 * Those that come meanwhile share one run, of the newest `poll`.
 */
export function inSourceTurn(app, key, poll) {
  const lines = linesOf(app);
  const line = lines.get(key) ?? {};
  const isShared = Boolean(line.next);
  line.next = poll;
  if (isShared) return line.last;

  const run = line.last
    ? line.last.catch(noop).then((result) => runNext(line, result))
    : runNext(line);
  line.last = run.finally(() => line.next || lines.delete(key));
  lines.set(key, line);
  return line.last;
}

export const pollsInHand = (app) =>
  Promise.allSettled([...linesOf(app).values()].map(({ last }) => last));
