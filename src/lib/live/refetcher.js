import { delay } from "es-toolkit";

import { MINUTE_MS } from "../../../rules/dates.js";

const PAUSE_MS = 200;

export const EVERYTHING = "*";

/** For a query that is always in use: live events renew it, so a screen that opens need not. */
export const KEPT_CURRENT = { staleTime: 15 * MINUTE_MS };

const topicsOf = ({ queryKey, meta }) => [
  EVERYTHING,
  queryKey[0],
  ...(meta?.topics ?? []),
];

/**
 * Gives `(topics) => void`, which refetches the queries about those topics.
 * The first news acts at once, and a burst behind it makes one more round.
 */
export function createRefetcher(queryClient) {
  let waiting = new Set();
  let isRunning = false;

  async function run() {
    isRunning = true;
    while (waiting.size > 0) {
      const topics = waiting;
      waiting = new Set();
      const predicate = (query) =>
        topicsOf(query).some((topic) => topics.has(topic));
      // A first fetch in flight may predate the news, and invalidating alone would keep it.
      const loading = queryClient.getQueryCache().findAll({
        predicate: (query) =>
          query.state.data === undefined && predicate(query),
        fetchStatus: "fetching",
      });
      for (const query of loading) {
        query.promise
          ?.then(() =>
            queryClient.invalidateQueries({ predicate: (it) => it === query }),
          )
          .catch(() => {});
      }
      queryClient.invalidateQueries({ predicate });
      await delay(PAUSE_MS);
    }
    isRunning = false;
  }

  return (topics) => {
    topics.forEach((topic) => waiting.add(topic));
    if (!isRunning) run();
  };
}
