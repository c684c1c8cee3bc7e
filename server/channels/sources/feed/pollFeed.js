import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { callOut, callsAreStopped } from "../../../net/call.js";
import { SyncProblem } from "../../../net/problem.js";
import { changeProperty } from "../../../properties/change.js";
import { asSyncProblem, FEED, recordSources } from "../../health.js";
import { applyReports } from "../../intake/index.js";
import { readFeedPage } from "../../readers/openFeed.js";
import {
  findActiveChannel,
  inChannelTurn,
  setChannelColumns,
} from "../../stored.js";
import { feedAddress, isSameFeed } from "./address.js";

/**
 * Gathers pages before any is applied: a booking and the cancellation that made room for it
 * can be a page apart. A failure on the way keeps the pages before it.
 */
async function fetchPages(app, { channel, property, isUrgent }) {
  const fetched = { pages: [], cursor: channel.feedCursor };
  try {
    const { url, ...request } = feedAddress(app, channel, "bookings");
    url.searchParams.set("account", channel.externalAccount);
    for (
      let more = true;
      more && fetched.pages.length < SYNC_LIMITS.feedPages;
    ) {
      if (fetched.cursor) url.searchParams.set("cursor", fetched.cursor);
      const bytes = await callOut(app, url, { ...request, isUrgent });
      const page = readFeedPage(new TextDecoder().decode(bytes), property);
      const cursor = page.cursor ?? fetched.cursor;
      fetched.pages.push(page.reports);
      more = page.more;
      if (more && cursor === fetched.cursor) {
        throw new SyncProblem("stuck_cursor");
      }
      fetched.cursor = cursor;
    }
  } catch (error) {
    fetched.problem = asSyncProblem(app, error);
  }
  return fetched;
}

async function applyPages(app, channel, { pages, cursor, problem }) {
  const reports = pages.flat();
  const outcomes = [];
  const { id, propertyId } = channel;
  const alsoSave = ({ trx }) =>
    setChannelColumns(trx, id, { feedCursor: cursor });
  try {
    if (reports.length > 0 || cursor !== channel.feedCursor) {
      const batch = { propertyId, channel, route: "feed", reports, alsoSave };
      outcomes.push(await applyReports(app, batch));
    }
  } catch (error) {
    problem = asSyncProblem(app, error);
  }
  const results = [{ source: FEED, problem }];
  await changeProperty(app, propertyId, (change) =>
    recordSources(change, id, results),
  );
  return { results, outcomes };
}

/** Reads the channel's open booking feed on from its cursor, if `round` wants it. */
export async function pollFeed(app, round) {
  const { channel, wants, mayCall } = round;
  if (!channel.sealedBookingFeed || !wants(FEED) || !mayCall(FEED)) return null;
  const fetched = await fetchPages(app, round);
  return inChannelTurn(app, channel.id, async () => {
    const current = await findActiveChannel(app.db, channel.id);
    if (!isSameFeed(current, channel) || callsAreStopped(app)) return null;
    return applyPages(app, current, fetched);
  });
}
