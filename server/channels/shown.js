// Channels and mappings as the API gives them.
import { pick } from "es-toolkit";
import { rateIn } from "../../rules/commission.js";
import { todayIn } from "../../rules/dates.js";
import { linkBase } from "../http/links.js";
import { notFound } from "../http/refusal.js";
import { isLocalHostname } from "../net/guard.js";
import { catalogueEntry } from "./catalogue/index.js";
import { ratesByChannel } from "./commission.js";
import { FEED, INVENTORY, sourceStatesOf } from "./health.js";
import { taskCounter } from "./openElsewhere.js";
import { isClosedByHand } from "./outbound/byHand.js";
import { exportPath, withExportToken } from "./outbound/exportLink.js";
import { readSetUp } from "./outbound/places.js";
import { messageWaysOf } from "./sources/messages/ways.js";
import {
  bookingFeedOf,
  listChannels,
  liveChannels,
  takesInventory,
} from "./stored.js";
import { exportStateOf, verdictOf } from "./verdict.js";

function shownState(state) {
  const { checkedAt = null, goodAt = null, problem = null } = state ?? {};
  const good = state ? "ok" : "unread";
  return {
    state: problem ? "error" : good,
    checkedAt,
    goodAt,
    problem,
    retryAt: state?.retryAt ?? null,
    found: state?.found ?? null,
  };
}

/** One word on how its bookings come in. */
function healthOf(channel, links) {
  if (channel.status !== "connected") return channel.status;
  if (channel.sealedBookingFeed || links.length > 0) {
    return channel.lastSyncAt ? "synced" : "waiting_for_sync";
  }
  if (channel.lastMessageAt) return "receiving_messages";
  const { routes } = catalogueEntry(channel.code);
  return routes.includes("calendar") ? "needs_link" : "waiting_for_message";
}

/** A channel whose mail cannot be read is in error too, unless it has a fault of its own or is paused. */
function withMailboxFailure(channel, { problem, channelIds }) {
  const isCutOff = problem && channelIds.includes(channel.id);
  if (channel.status !== "connected" || !isCutOff) return channel;
  const { code: errorCode, message: lastError } = problem;
  return { ...channel, status: "error", errorCode, lastError };
}

/** Gives a channel's rate of this month, and all its rates. */
async function commissionsOf(db, property) {
  const rates = await ratesByChannel(db, property.id);
  const month = todayIn(property.timeZone).slice(0, 7);
  return ({ id }) => ({
    commissionPct: rateIn(rates[id], month),
    commissionRates: rates[id],
  });
}

async function ownersView(app, stored, around) {
  const { setUp, ways, roomFacts, tasksOf, commissionOf } = around;
  const channel = withMailboxFailure(stored, ways.mailbox);
  const mappings = setUp.mappings[channel.id] ?? [];
  const states = await sourceStatesOf(app.db, channel.id);
  const links = mappings.filter((mapping) => mapping.sealedFeedUrl);
  const listings = mappings
    .filter((mapping) => mapping.roomId)
    .map((it) => Object.assign(it, roomFacts.get(it.roomId)));
  const tasks = tasksOf(channel.id);
  const feed = bookingFeedOf(app, channel);
  const problems = [...states.values()].flatMap((it) => it.problem ?? []);
  const readTimes = mappings.flatMap((mapping) => mapping.exportReadAt ?? []);
  const errorCode =
    channel.errorCode ??
    problems.find(({ message }) => message === channel.lastError)?.code;
  return {
    id: channel.id,
    propertyId: channel.propertyId,
    code: channel.code,
    displayName: channel.displayName,
    externalAccount: channel.externalAccount,
    ...commissionOf(channel),
    status: channel.status,
    ...verdictOf(channel, { ...ways, listings, states, tasks }),
    health: healthOf(channel, links),
    lastSyncAt: channel.lastSyncAt,
    lastMessageAt: channel.lastMessageAt,
    lastError: channel.lastError,
    errorCode: errorCode ?? null,
    roomCount: new Set(listings.map((it) => it.roomId)).size,
    linkCount: links.length,
    failingLinkCount: links.filter(({ id }) => states.get(id)?.problem).length,
    exportReadAt: readTimes.sort().at(-1) ?? null,
    closesByHand: (listings.length > 0 ? listings : [{}]).some((mapping) =>
      isClosedByHand(channel, mapping),
    ),
    takesRates: takesInventory(channel),
    bookingFeed: feed && {
      url: feed.url,
      hasToken: Boolean(feed.token),
      bookings: shownState(states.get(FEED)),
      inventory: shownState(states.get(INVENTORY)),
    },
    recentSyncs: JSON.parse(channel.recentSyncs),
    createdAt: channel.createdAt,
  };
}

/** The property's channels, or the one with `id`. Staff get no commission, link or health. */
export async function shownChannels(app, { propertyId, property, role }, id) {
  const isWanted = (channel) => !id || channel.id === id;
  if (role !== "owner") {
    return (await listChannels(app.db, propertyId))
      .filter(isWanted)
      .map((it) => pick(it, ["id", "code", "displayName", "status"]));
  }
  const setUp = await readSetUp(app.db, propertyId);
  const around = {
    setUp,
    ways: await messageWaysOf(app.db, propertyId),
    roomFacts: new Map(
      setUp.rooms.map(({ id, name, units }) => [id, { roomName: name, units }]),
    ),
    tasksOf: await taskCounter(app.db, property, setUp),
    commissionOf: await commissionsOf(app.db, property),
  };
  const shown = [];
  for (const channel of setUp.channels.filter(isWanted))
    shown.push(await ownersView(app, channel, around));
  return shown;
}

/** What each removed channel has kept for when it is connected again. */
export async function shownRemovedChannels(db, property) {
  const channels = await db
    .selectFrom("channels")
    .select(["id", "code", "displayName", "externalAccount"])
    .where("propertyId", "=", property.id)
    .where("archivedAt", "is not", null)
    .execute();
  const commissionOf = await commissionsOf(db, property);
  return channels.map((channel) => ({ ...channel, ...commissionOf(channel) }));
}

export async function shownChannel(app, caller, id) {
  const [channel] = await shownChannels(app, caller, id);
  if (!channel) throw notFound();
  return channel;
}

/** `mappings` are all of one channel. */
export async function shownMappings(request, mappings) {
  if (mappings.length === 0) return [];
  const app = request.server;
  const { channelId } = mappings[0];
  const channel = await liveChannels(app.db)
    .where("id", "=", channelId)
    .executeTakeFirstOrThrow();
  const states = await sourceStatesOf(app.db, channelId);
  const base = linkBase(request);
  const exportIsLocal = isLocalHostname(new URL(base).hostname);
  const shown = async (stored) => {
    const mapping = await withExportToken(app, stored);
    const { id, externalRoomCode, roomId, sealedFeedUrl } = mapping;
    return {
      id,
      channelId,
      externalRoomCode,
      roomId,
      feedUrl: sealedFeedUrl && app.vault.open(sealedFeedUrl),
      link: sealedFeedUrl && shownState(states.get(id)),
      exportUrl: roomId && base + exportPath(app, mapping),
      exportReadAt: mapping.exportReadAt,
      exportState: roomId && exportStateOf(mapping),
      exportIsLocal,
      closesByHand: Boolean(roomId) && isClosedByHand(channel, mapping),
    };
  };
  return Promise.all(mappings.map(shown));
}
