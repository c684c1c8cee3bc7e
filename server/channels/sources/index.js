// Starts syncs. One channel's never overlap, and channels never wait for each other.
import { MINUTE_MS, timestamp } from "../../../rules/dates.js";
import { callsAreStopped } from "../../net/call.js";
import { perServer } from "../../net/perServer.js";
import { FEED } from "../health.js";
import { activeChannels } from "../stored.js";
import { runRound } from "./round.js";

const REFRESH_GAP_MS = MINUTE_MS / 2;
// After a round that could not even be recorded, as on a full disk.
const REST_AFTER_CRASH_MS = MINUTE_MS;

const syncsOf = perServer(() => ({
  lines: new Map(),
  restsUntil: new Map(),
  refreshedAt: new Map(),
}));

/** Requests that come during a round share the next one. */
function requestRound(app, channelId, { sources, isUrgent }) {
  const { lines, restsUntil } = syncsOf(app);
  const line = lines.get(channelId) ?? { last: Promise.resolve() };
  lines.set(channelId, line);
  if (!line.next) {
    const wanted = { isWhole: false, sources: new Set(), isUrgent: false };
    line.next = wanted;
    line.last = line.last.then(async () => {
      line.next = null;
      try {
        if (!callsAreStopped(app)) await runRound(app, channelId, wanted);
      } catch (err) {
        app.log.error({ err }, "sync failed");
        restsUntil.set(channelId, Date.now() + REST_AFTER_CRASH_MS);
      }
      if (!line.next) lines.delete(channelId);
    });
  }
  line.next.isWhole ||= !sources;
  line.next.isUrgent ||= isUrgent;
  for (const source of sources ?? []) line.next.sources.add(source);
  return line.last;
}

/**
 * Resolves after a fetch that began after this call, and never rejects.
 * `sources` narrows it to some mappings' links.
 */
export const syncChannel = (app, channel, sources) =>
  requestRound(app, channel.id, { sources, isUrgent: true });

/** Starts what is due and returns at once, so that a slow channel holds up no later tick. */
export async function startDueSyncs(app) {
  const { lines, restsUntil } = syncsOf(app);
  const due = await activeChannels(app.db)
    .clearSelect()
    .select("id")
    .where("syncDueAt", "<=", timestamp())
    .execute();
  for (const { id } of due) {
    if (lines.has(id) || restsUntil.get(id) > Date.now()) continue;
    requestRound(app, id, { isUrgent: false });
  }
}

export const syncsInHand = (app) =>
  Promise.all([...syncsOf(app).lines.values()].map((line) => line.last));

/** Starts a poll of whatever sells this room, at most twice a minute. */
export async function refreshRoom(app, roomId) {
  const { refreshedAt } = syncsOf(app);
  if (Math.abs(Date.now() - refreshedAt.get(roomId)) < REFRESH_GAP_MS) return;
  refreshedAt.set(roomId, Date.now());
  const sellers = await app.db
    .selectFrom("mappings")
    .innerJoin("channels", "channels.id", "mappings.channelId")
    .select(["mappings.id", "channelId", "sealedFeedUrl", "sealedBookingFeed"])
    .where("roomId", "=", roomId)
    .execute();
  for (const { id, channelId, sealedFeedUrl, sealedBookingFeed } of sellers) {
    if (!sealedFeedUrl && !sealedBookingFeed) continue;
    syncChannel(app, { id: channelId }, [id, FEED]);
  }
}
