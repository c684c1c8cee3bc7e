// Polls a channel's links. Each goes its own way from fetch to batch, so none waits for one that hangs.
import { memoize, once, partition, sortBy } from "es-toolkit";
import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { todayIn } from "../../../../rules/dates.js";
import { perServer } from "../../../net/perServer.js";
import { asSyncProblem } from "../../health.js";
import { hasLostAStay } from "../../intake/index.js";
import { mappingsOf } from "../../stored.js";
import { inSourceTurn } from "../turns.js";
import { applyAnswers } from "./applyAnswers.js";
import { createBatches } from "./batches.js";
import { dialectOfChannel, fetchCalendar } from "./fetchCalendar.js";
import { readLink } from "./lastReadings.js";

const batchesOf = perServer((app) =>
  memoize((channelId) =>
    createBatches((answers) => applyAnswers(app, channelId, answers)),
  ),
);

const hasFailed = ({ states }, link) => Boolean(states.get(link.id)?.problem);

function readingOptions({ channel, property: { timeZone } }, found) {
  // An empty calendar shows no dialect, and must not turn a feed of nights into one of bookings.
  const dialect =
    found?.lists === "nights" ? found.dialect : dialectOfChannel(channel.code);
  return { dialect, timeZone, today: todayIn(timeZone) };
}

async function fetchAnswer(app, round, link, { rank, onLoss, found }) {
  const order = hasFailed(round, link)
    ? { rank: Infinity }
    : { rank, isUrgent: round.isUrgent };
  try {
    const feedUrl = app.vault.open(link.sealedFeedUrl);
    const bytes = await fetchCalendar(app, feedUrl, order);
    const options = readingOptions(round, found);
    const { calendar, before } = await readLink(app, link.id, bytes, options);
    // A link that was never read has no stay to lose.
    const hasChanged = calendar !== before && Boolean(before ?? found);
    // A stay that left one listing may have moved to another, which must be read before it is cancelled.
    const isLoss =
      hasChanged &&
      (await hasLostAStay(app.db, link.id, calendar, options.today));
    if (isLoss) onLoss?.();
    return { link, calendar, isLoss };
  } catch (error) {
    return { link, problem: asSyncProblem(app, error) };
  }
}

function pollLink(app, round, link, options) {
  // The key has the address, so that a poll of a new address does not wait for one of the old.
  const key = `${link.id} ${link.sealedFeedUrl}`;
  return inSourceTurn(app, key, async (resultBefore) => {
    const found = resultBefore?.found ?? round.states.get(link.id)?.found;
    const addToBatch = batchesOf(app)(link.channelId);
    const results = await addToBatch(
      fetchAnswer(app, round, link, { ...options, found }),
    );
    return results.find(({ source }) => source === link.id);
  });
}

/**
 * Links that failed last time go last, and a room's go together, for they concern the same stays.
 * Channels that share a host take turns, a batch at a time.
 */
const pollEach = (app, round, links, onLoss) =>
  Promise.all(
    sortBy(links, [(link) => hasFailed(round, link), "roomId"]).map(
      (link, index) => {
        const rank = Math.floor(index / SYNC_LIMITS.linksInBatch);
        return pollLink(app, round, link, { rank, onLoss });
      },
    ),
  );

/** Polls the links that `round` wants, and returns how each went once all are applied. */
export async function pollLinks(app, round) {
  const links = await mappingsOf(app.db, round.channel.id)
    .where("sealedFeedUrl", "is not", null)
    .execute();
  const [wanted, others] = partition(
    links.filter(({ id }) => round.mayCall(id)),
    ({ id }) => round.wants(id),
  );
  // When a link loses a stay, the other links are polled too. They are not awaited here, as one may hang.
  const pollOthers = once(() =>
    pollEach(app, round, others).catch((err) =>
      app.log.error({ err }, "sync failed"),
    ),
  );
  return pollEach(app, round, wanted, pollOthers);
}
