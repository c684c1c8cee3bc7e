// Keeps the snapshot (see snapshot.js) current in the query cache.
import { isEqual } from "es-toolkit";
import { MINUTE_MS, todayIn } from "../../../rules/dates.js";
import { api } from "../api/client";
import { fetchStay } from "../api/stayRecord";
import { getSession } from "../account/session";
import { fetchSnapshot, newestOf, reusingUnchanged } from "./snapshot";

export const SNAPSHOT_KEY = ["snapshot"];
export const detailKey = (id) => ["reservations", "detail", id];

// Past this many changed stays, fetching the whole snapshot is cheaper.
const MOST_FETCHED_SINGLY = 6;
const REFRESH_MS = 15 * MINUTE_MS;

async function loadSnapshot({ client, signal }) {
  const held = () => client.getQueryData(SNAPSHOT_KEY)?.items ?? [];
  const heldAtStart = new Set(held());
  const snapshot = await fetchSnapshot(
    (query) => api.get("/reservations", query, { signal }),
    todayIn(getSession().property.timeZone),
  );
  const keptMeanwhile = held().filter((stay) => !heldAtStart.has(stay));
  return { ...snapshot, items: newestOf(keptMeanwhile, snapshot.items) };
}

export const snapshotOptions = {
  queryKey: SNAPSHOT_KEY,
  queryFn: loadSnapshot,
  staleTime: REFRESH_MS,
  refetchInterval: REFRESH_MS,
  structuralSharing: reusingUnchanged,
  meta: { topics: ["rooms"] },
};

async function reloadSnapshot(queryClient) {
  // Cancel a first load that is under way: it began before the change, and invalidating alone would keep it.
  await queryClient.cancelQueries({ queryKey: SNAPSHOT_KEY });
  await queryClient.invalidateQueries({ queryKey: SNAPSHOT_KEY });
}

/** Shows a record that the server has just sent on every screen at once. */
export function keepRecord(
  queryClient,
  { events, hasInputs, undo, ...record },
) {
  const state = queryClient.getQueryState(SNAPSHOT_KEY);
  if (!state?.data) return void reloadSnapshot(queryClient);
  // A saved stay comes twice, as the reply and by its live event. Each change stores the whole cache again.
  const held = state.data.items.find(({ id }) => id === record.id);
  if (isEqual(held, record)) return;
  const items = newestOf(state.data.items, [record]);
  // Keep the snapshot's age, since only this one record is fresh.
  const age = { updatedAt: state.dataUpdatedAt };
  queryClient.setQueryData(SNAPSHOT_KEY, { ...state.data, items }, age);
}

/** Follows a live event that names the stays which changed. */
export async function followStays(queryClient, ids) {
  if (ids.length === 0 || ids.length > MOST_FETCHED_SINGLY) {
    return reloadSnapshot(queryClient);
  }
  try {
    for (const record of await Promise.all(ids.map(fetchStay))) {
      keepRecord(queryClient, record);
    }
  } catch {
    await reloadSnapshot(queryClient);
  }
}
