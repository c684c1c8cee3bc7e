import { readQuestions } from "../questions.js";
import { placeInSteps } from "./inSteps.js";
import { entryOf } from "./placeEntries.js";

/**
 * Tries again every report of `channel` that waits in the Inbox, in the order they came.
 * A new mapping, a resumed channel or a stay from a link may be all that one lacked.
 */
export async function applyWaiting(app, channel, isWanted = () => true) {
  const { propertyId } = channel;
  const waiting = await readQuestions(app.db, (query) =>
    query
      .where("propertyId", "=", propertyId)
      .where("mappingId", "is", null)
      .where(({ or, and, eb }) =>
        or([
          eb("channelId", "=", channel.id),
          and([
            eb("channelId", "is", null),
            eb("channelCode", "=", channel.code),
          ]),
        ]),
      )
      .orderBy("position"),
  );
  const questions = waiting.filter(isWanted);
  if (questions.length === 0) return;
  const current = await app.db
    .selectFrom("channels")
    .selectAll()
    .where("id", "=", channel.id)
    .executeTakeFirstOrThrow();
  const entries = questions.map((question) => ({
    ...entryOf(question),
    isRetry: true,
  }));
  await placeInSteps(app, propertyId, { channel: current }, entries);
}
