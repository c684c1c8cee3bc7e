// Whether a channel's bookings can come in and our closures get out.
// Each direction is a list of findings, `{ state, works, at, rooms?, count?, problem? }`, and works if all of them do.
import { groupBy, partition, uniq } from "es-toolkit";
import { SYNC_LIMITS } from "../../rules/channels.js";
import { DAY_MS, HOUR_MS, timestamp } from "../../rules/dates.js";
import { catalogueEntry } from "./catalogue/index.js";
import { FEED, INVENTORY } from "./health.js";
import { listingsAmong } from "./outbound/places.js";
import { takesInventory } from "./stored.js";

// A source that has not failed is late once its last good poll is this old: twelve polls' time.
const SYNC_LATE_MS = HOUR_MS;
// A phone's battery saver stops a forwarding app without a word.
const FORWARDER_SILENT_MS = 7 * DAY_MS;

const WORKING = ["synced", "mail", "forwarded", "pushed", "read", "by_hand"];

const finding = (state, at, more) => ({
  state,
  works: WORKING.includes(state),
  at: at ?? null,
  ...more,
});

const isOlder = (at, ms) => at <= timestamp(-ms);
const roomsOf = (listings) => uniq(listings.map(({ roomName }) => roomName));

/** One finding for each state that listings are in, as of the one that has waited longest. */
function byState(listings, findingOf) {
  const found = listings.map((it) => ({
    roomName: it.roomName,
    finding: findingOf(it),
  }));
  const groups = Object.values(groupBy(found, (it) => it.finding.state));
  return groups.map((some) => ({
    ...some[0].finding,
    at: some.flatMap((it) => it.finding.at ?? []).sort()[0] ?? null,
    rooms: roomsOf(some),
  }));
}

function syncFinding({ problem, goodAt } = {}) {
  if (problem) return finding("sync_failing", goodAt, { problem });
  if (!goodAt) return finding("sync_waiting");
  return finding(
    isOlder(goodAt, SYNC_LATE_MS) ? "sync_late" : "synced",
    goodAt,
  );
}

function mailFinding({ lastMailAt }, { problem }) {
  return problem
    ? finding("mail_failing", lastMailAt, { problem })
    : finding("mail", lastMailAt);
}

function messageFindings(channel, { mailbox, forwardedAnyAt }) {
  const { lastForwardedAt } = channel;
  const isSilent =
    !forwardedAnyAt || isOlder(forwardedAnyAt, FORWARDER_SILENT_MS);
  return [
    mailbox.channelIds.includes(channel.id) && mailFinding(channel, mailbox),
    lastForwardedAt &&
      finding(isSilent ? "forwarder_silent" : "forwarded", lastForwardedAt),
  ].filter(Boolean);
}

/** For rooms that nothing brings bookings of. */
function noWayIn(channel, { listings, unlinked }) {
  const { routes } = catalogueEntry(channel.code);
  if (routes.includes("calendar") && listings.length > 0)
    return finding("no_link", null, { rooms: roomsOf(unlinked) });
  if (channel.lastMessageAt)
    return finding("paste_needed", channel.lastMessageAt);
  return finding(routes.includes("calendar") ? "no_link" : "no_message");
}

function bookingsIn(channel, known) {
  const { listings, states } = known;
  const links = listings.filter(({ sealedFeedUrl }) => sealedFeedUrl);
  const fetched = [
    ...(channel.sealedBookingFeed ? [syncFinding(states.get(FEED))] : []),
    ...byState(links, ({ id }) => syncFinding(states.get(id))),
  ];
  // By room: a mapping with no link may be only the name that messages give a linked listing.
  const unlinked = listings.filter(
    ({ roomId }) => !links.some((link) => link.roomId === roomId),
  );
  const isAllFetched =
    channel.sealedBookingFeed || (links.length > 0 && unlinked.length === 0);
  const messages = messageFindings(channel, known);
  if (isAllFetched || messages.some(({ works }) => works)) {
    const matters = ({ state }) => state !== "forwarder_silent";
    return [...fetched, ...messages.filter(matters)];
  }
  return messages.length > 0
    ? [...fetched, ...messages]
    : [...fetched, noWayIn(channel, { listings, unlinked })];
}

export function exportStateOf({ exportReadAt }) {
  if (!exportReadAt) return "unread";
  return isOlder(exportReadAt, SYNC_LIMITS.unreadExportMs)
    ? "read_long_ago"
    : "read";
}

function pushFinding({ problem, goodAt } = {}) {
  if (problem) return finding("push_failing", goodAt, { problem });
  return finding(goodAt ? "pushed" : "push_waiting", goodAt);
}

/** How the channel is told of a sold night. */
function waysOut(channel, { listings, states }) {
  if (listings.length === 0) return [finding("no_rooms")];
  if (takesInventory(channel)) return [pushFinding(states.get(INVENTORY))];
  // A room with no link either way may not be offered one by the channel, so it counts as closed by hand.
  const linked = Object.values(groupBy(listings, (it) => it.roomId)).flatMap(
    (ofRoom) => listingsAmong(ofRoom, ofRoom[0]),
  );
  const byHand = listings.filter(
    ({ roomId }) => !linked.some((it) => it.roomId === roomId),
  );
  return [
    ...byState(linked, (it) => finding(exportStateOf(it), it.exportReadAt)),
    ...byState(byHand, () => finding("by_hand", channel.setByHandAt)),
  ];
}

const taskFindings = ({ toClose, toReopen }) =>
  Object.entries({ to_close: toClose, to_reopen: toReopen })
    .filter(([, count]) => count > 0)
    .map(([state, count]) => finding(state, null, { count }));

const direction = (findings) => ({
  works: findings.every(({ works }) => works),
  findings: partition(findings, ({ works }) => !works).flat(),
});

/**
 * `known` has the channel's `listings` (its mappings that have a room, with its `roomName` and `units`), its sources'
 * `states`, its `tasks`, and the property's `mailbox` and `forwardedAnyAt`.
 */
export function verdictOf(channel, known) {
  const isPaused = channel.status === "paused";
  const lastInAt = [channel.lastSyncAt, channel.lastMessageAt]
    .filter(Boolean)
    .sort()
    .at(-1);
  const inward = direction(
    isPaused ? [finding("paused", lastInAt)] : bookingsIn(channel, known),
  );
  const outward = direction([
    ...taskFindings(known.tasks),
    ...(isPaused ? [finding("still_selling")] : waysOut(channel, known)),
  ]);
  const working = inward.works && outward.works ? "working" : "attention";
  return {
    verdict: channel.status === "connected" ? working : channel.status,
    bookingsIn: inward,
    closuresOut: outward,
  };
}
