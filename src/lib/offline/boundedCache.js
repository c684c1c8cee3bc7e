// Android reads at most 2 MB under one key, and a browser holds about 5 MB in all.
const CACHE_CHARACTERS = 1_600_000;

/** The query cache as text, within a budget: `first` queries, then the most recently fetched. */
export function boundedCacheText(saved, isFirst, budget = CACHE_CHARACTERS) {
  const ranked = saved.clientState.queries
    .slice()
    .sort(
      (a, b) =>
        isFirst(b) - isFirst(a) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
  let left = budget;
  const kept = [];
  for (const query of ranked) {
    // A refetch that failed must not make good data look failed after a restart.
    const state = { ...query.state, status: "success", error: null };
    const text = JSON.stringify({ ...query, state });
    if (text.length > left) continue;
    left -= text.length;
    kept.push(text);
  }
  const { buster, timestamp } = saved;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${kept}]}}`;
}
