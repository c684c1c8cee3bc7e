// What this device keeps for one user of one server: the query cache and the write queue.
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { debounce } from "es-toolkit";
import { DAY_MS, todayIn } from "../../../rules/dates.js";
import { request } from "../api/client";
import { announceAlreadyListed } from "./alreadyListed";
import AsyncStorage from "../device/asyncStorage";
import { newId } from "../device/newId";
import { getSession } from "../account/session";
import { boundedCacheText } from "./boundedCache";
import { keepRecord, SNAPSHOT_KEY } from "./snapshotCache";
import { createWriteQueue } from "./writeQueue";
import { openWriteStore, writeRequest } from "./writeStore";

// Raise this when a cached reply changes shape; the old cache is then dropped.
const CACHE_FORMAT = "1";
const CACHE_PREFIX = "cache:";
const PAUSE_MS = 500;
const EXTRAS_LIFE_MS = 14 * DAY_MS;

// Nothing else is stored: other replies may hold secret links or raw messages.
const ESSENTIAL_KEYS = [
  SNAPSHOT_KEY,
  ["rooms"],
  ["closures"],
  ["doubts"],
  ["notices", "unseen"],
  ["catalogue"],
  ["channels", "names"],
  ["discounts", "estimate"],
];
const EXTRA_KEYS = [["reservations", "detail"], ["calendar"], ["ownBlocks"]];

const isUnder = (keys, { queryKey }) =>
  keys.some((key) => key.every((part, index) => queryKey[index] === part));

const isStored = (query) =>
  query.state.data !== undefined &&
  (isUnder(ESSENTIAL_KEYS, query) ||
    (isUnder(EXTRA_KEYS, query) &&
      query.state.dataUpdatedAt > Date.now() - EXTRAS_LIFE_MS));

function createQueryClient() {
  const retry = (failures, error) => error.unreachable && failures < 1;
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry } },
  });
  for (const key of [...ESSENTIAL_KEYS, ...EXTRA_KEYS]) {
    queryClient.setQueryDefaults(key, { gcTime: Infinity });
  }
  return queryClient;
}

async function sendAs(scope, write, version) {
  // Sending that outlasts a sign-out must not go on as the next user.
  if (getSession()?.scope !== scope) throw new Error("Signed out");
  const { method, path, body } = writeRequest(write, version);
  const reply = await request(method, path, { body });
  const savedVersion = Number(reply.headers.get("Saved-Version"));
  // A Wi-Fi sign-in page also answers 200.
  if (!savedVersion) throw new Error("Not the server's answer");
  return { record: reply.body, savedVersion };
}

let opened = null;

/**
 * Storing the cache holds up the screen, so it waits for a pause in the changes, or for `flush`.
 * The persister is called for any event in the cache, and most change nothing that is stored.
 */
function storingAtPauses(persister) {
  const store = debounce(persister.persistClient, PAUSE_MS);
  let last;
  return {
    ...persister,
    persistClient(saved) {
      const stamp = saved.clientState.queries
        .map(({ queryHash, state }) => queryHash + state.dataUpdateCount)
        .join();
      if (stamp !== last) store(saved);
      last = stamp;
    },
    flush: store.flush,
  };
}

/** One account is signed in at a time. A cache that another left behind would use up the store. */
async function dropCachesBut(keptKey) {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys) {
    if (key.startsWith(CACHE_PREFIX) && key !== keptKey)
      await AsyncStorage.removeItem(key);
  }
}

function createAccount({ scope, property }) {
  const cacheKey = CACHE_PREFIX + scope;
  const dropCache = () => AsyncStorage.removeItem(cacheKey);
  const queryClient = createQueryClient();
  let isClosed = false;

  const persister = storingAtPauses(
    createAsyncStoragePersister({
      key: cacheKey,
      storage: {
        getItem: (key) =>
          dropCachesBut(key).then(() => AsyncStorage.getItem(key)),
        // A waiting save may come due after sign-out.
        setItem: async (key, text) =>
          isClosed || AsyncStorage.setItem(key, text),
        removeItem: dropCache,
      },
      serialize: (saved) =>
        boundedCacheText(saved, {
          isEssential: (query) => isUnder(ESSENTIAL_KEYS, query),
          isSnapshot: (query) => isUnder([SNAPSHOT_KEY], query),
          today: todayIn(property.timeZone),
        }),
      throttleTime: 0,
    }),
  );

  return {
    scope,
    queryClient,
    persistOptions: {
      persister,
      buster: CACHE_FORMAT,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: isStored },
    },
    queue: createWriteQueue({
      store: openWriteStore(AsyncStorage, scope, dropCache),
      send: (write, version) => sendAs(scope, write, version),
      onRecord: (record) => keepRecord(queryClient, record),
      onAlreadyListed: announceAlreadyListed,
      newId,
    }),
    storeCacheNow: persister.flush,
    forgetCache() {
      isClosed = true;
      if (opened?.scope === scope) opened = null;
      return dropCache();
    },
  };
}

export function currentAccount() {
  const session = getSession();
  if (opened?.scope !== session.scope) opened = createAccount(session);
  return opened;
}
