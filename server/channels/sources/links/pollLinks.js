import PQueue from "p-queue";
import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { todayIn } from "../../../../rules/dates.js";
import { callsAreStopped } from "../../../net/call.js";
import { changeProperty } from "../../../properties/change.js";
import { asSyncProblem, recordSources } from "../../health.js";
import { applyPolls } from "../../intake/index.js";
import { findActiveChannel, inChannelTurn, mappingsOf } from "../../stored.js";
import {
  dialectOfChannel,
  fetchCalendar,
  staysIn,
  summaryOf,
} from "./fetchCalendar.js";

const linksOf = (db, channelId) =>
  mappingsOf(db, channelId).where("sealedFeedUrl", "is not", null).execute();

function fetchLinks(app, { channel, property, states, isUrgent }, links) {
  // Less than the host's cap, so that one slow channel cannot take all of a shared host.
  const queue = new PQueue({ concurrency: SYNC_LIMITS.callsPerChannel });
  async function fetchLink(link) {
    // An empty calendar shows no dialect, and must not turn a feed of nights into one of bookings.
    const found = states.get(link.id)?.found;
    const dialect =
      found?.lists === "nights"
        ? found.dialect
        : dialectOfChannel(channel.code);
    const options = { dialect, timeZone: property.timeZone, isUrgent };
    try {
      const feedUrl = app.vault.open(link.sealedFeedUrl);
      return { link, calendar: await fetchCalendar(app, feedUrl, options) };
    } catch (error) {
      return { link, problem: asSyncProblem(app, error) };
    }
  }
  return queue.addAll(links.map((link) => () => fetchLink(link)));
}

/** A stay that left one listing may have moved to another, which must be read before it is cancelled. */
async function hasLostAStay(db, { property }, polls) {
  for (const { link, calendar } of polls) {
    if (calendar?.lists !== "bookings") continue;
    const listed = new Set(staysIn(calendar).map((it) => it.code ?? it.uid));
    const stays = await db
      .selectFrom("reservations")
      .select("externalId")
      .where("propertyId", "=", property.id)
      .where("checkOut", ">", todayIn(property.timeZone))
      .where("mappingId", "=", link.id)
      .where("status", "!=", "cancelled")
      .execute();
    if (stays.some(({ externalId }) => !listed.has(externalId))) return true;
  }
  return false;
}

async function applyFetched(app, channelId, fetched) {
  const channel = await findActiveChannel(app.db, channelId);
  if (!channel || callsAreStopped(app)) return null;
  const placeOf = (link) => `${link.id} ${link.roomId} ${link.sealedFeedUrl}`;
  const current = new Set((await linksOf(app.db, channelId)).map(placeOf));
  const polls = fetched.filter(({ link }) => current.has(placeOf(link)));
  const good = polls
    .filter(({ calendar }) => calendar)
    .map(({ link, calendar }) => ({ mappingId: link.id, calendar }));

  let outcome, failure;
  try {
    if (good.length > 0) outcome = await applyPolls(app, channel, good);
  } catch (error) {
    failure = asSyncProblem(app, error);
  }
  const results = polls.map(({ link, calendar, problem = failure }) =>
    problem
      ? { source: link.id, problem }
      : { source: link.id, found: summaryOf(calendar) },
  );
  return { results, outcomes: outcome ? [outcome] : [] };
}

/** Fetches the links that `round` wants, and applies the good ones together. */
export async function pollLinks(app, round) {
  const { channel, wants, mayCall } = round;
  const links = (await linksOf(app.db, channel.id)).filter(({ id }) =>
    mayCall(id),
  );
  const wanted = links.filter(({ id }) => wants(id));
  if (wanted.length === 0) return null;
  const fetched = await fetchLinks(app, round, wanted);
  const others = links.filter(({ id }) => !wants(id));
  if (others.length > 0 && (await hasLostAStay(app.db, round, fetched))) {
    fetched.push(...(await fetchLinks(app, round, others)));
  }
  return inChannelTurn(app, channel.id, async () => {
    const applied = await applyFetched(app, channel.id, fetched);
    if (applied) {
      await changeProperty(app, channel.propertyId, (change) =>
        recordSources(change, channel.id, applied.results),
      );
    }
    return applied;
  });
}
