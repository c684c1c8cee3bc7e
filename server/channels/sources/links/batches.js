// Gathers the answers of one channel's links that arrive close together, to be applied as one.
import { difference, partition } from "es-toolkit";
import { SYNC_LIMITS } from "../../../../rules/channels.js";

const { linksInBatch, batchWaitMs, movedStayWaitMs } = SYNC_LIMITS;

/**
 * `apply(answers)` gets a batch once it is full, once no answer is still to come, or when none has come for
 * a moment. An answer that `isLoss` makes it wait longer, for the listing that its stay may have moved to.
 */
export function createBatches(apply) {
  let gathered = [];
  let awaited = 0;
  let timer;

  function send(batch) {
    gathered = difference(gathered, batch);
    const applied = apply(batch.map(({ answer }) => answer));
    for (const { resolve } of batch) resolve(applied);
  }

  function sendWhenDue() {
    clearTimeout(timer);
    const [losses, others] = partition(gathered, (it) => it.answer.isLoss);
    // Answers that lost a stay fill a batch of their own, so that they keep waiting while others are sent.
    const full = [others, losses].find((it) => it.length >= linksInBatch);
    if (full) {
      send(full);
      return sendWhenDue();
    }
    if (gathered.length === 0) return;
    if (awaited === 0) return send(gathered);
    const waitMs =
      losses.length > 0
        ? Math.max(0, losses[0].at + movedStayWaitMs - performance.now())
        : batchWaitMs;
    timer = setTimeout(() => send(gathered), waitMs);
  }

  /** Resolves to what `apply` gave for the batch of `coming`, a promise of an answer that never rejects. */
  return async function add(coming) {
    awaited++;
    const answer = await coming;
    awaited--;
    return new Promise((resolve) => {
      gathered.push({ answer, resolve, at: performance.now() });
      sendWhenDue();
    });
  };
}
