import { readQuestions, withdrawOne } from "../../intake/questions.js";

/**
 * Whether this import has answered why the row was held. An older file that
 * merely lists the booking must not dismiss what may be its cancellation.
 */
function isAnswered({ details, text }, outcome, statuses) {
  if (details.reason !== "unknown_status") return outcome === "created";
  const lines = text.toLowerCase().split("\n");
  return Object.keys(statuses).some((word) =>
    lines.some((line) => line.endsWith(`: ${word.toLowerCase()}`)),
  );
}

/** Takes out of the Inbox the rows of earlier imports that have now been read. */
export async function releaseHeldRows(
  change,
  channel,
  { reports, results, statuses },
) {
  const outcomes = new Map(
    reports.map(({ externalId }, i) => [externalId, results[i].outcome]),
  );
  const held = await readQuestions(change.trx, (questions) =>
    questions
      .where("channelId", "=", channel.id)
      .where("kind", "=", "unreadable")
      .where("externalId", "is not", null),
  );
  for (const question of held) {
    const outcome = outcomes.get(question.externalId);
    const isReadRow =
      outcome && question.arrival?.route === "file" && question.text;
    if (isReadRow && isAnswered(question, outcome, statuses)) {
      await withdrawOne(change, question.id);
    }
  }
}
