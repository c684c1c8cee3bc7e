import { SYNC_LIMITS } from "../../../../rules/channels.js";
import { callOut, callsAreStopped } from "../../../net/call.js";
import { SyncProblem } from "../../../net/problem.js";
import { changeProperty } from "../../../properties/change.js";
import { asSyncProblem, FEED, recordSources } from "../../health.js";
import { applyReports } from "../../intake/index.js";
import {
  findActiveChannel,
  inChannelTurn,
  setChannelColumns,
} from "../../stored.js";
import { noteOutcome } from "../history.js";
import { readFeedAnswer } from "../readAnswer.js";
import { inSourceTurn } from "../turns.js";
import { feedAddress, isSameFeed } from "./address.js";

const isAtLimit = ({ pages, bookings, bytes }) =>
  pages.length >= SYNC_LIMITS.feedPages ||
  bookings >= SYNC_LIMITS.feedBookings ||
  bytes >= SYNC_LIMITS.feedBytes;

/**
 * Gathers pages before any is applied: a booking and the cancellation that made room for it
 * can be a page apart. A failure on the way, or the limit, keeps the pages before it.
 */
async function fetchPages(app, channel, { property: { currency }, isUrgent }) {
  const fetched = {
    pages: [],
    bookings: 0,
    bytes: 0,
    cursor: channel.feedCursor,
  };
  try {
    const { url, ...request } = feedAddress(app, channel, "bookings");
    url.searchParams.set("account", channel.externalAccount);
    for (let more = true; more;) {
      if (isAtLimit(fetched)) throw new SyncProblem("feed_too_long");
      if (fetched.cursor) url.searchParams.set("cursor", fetched.cursor);
      const bytes = await callOut(app, url, { ...request, isUrgent });
      const page = await readFeedAnswer(bytes, { currency });
      const cursor = page.cursor ?? fetched.cursor;
      fetched.pages.push(page.reports);
      fetched.bookings += page.reports.length;
      fetched.bytes += bytes.length;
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
  const { id, propertyId } = channel;
  const alsoSave = ({ trx }) =>
    setChannelColumns(trx, id, { feedCursor: cursor });
  try {
    if (reports.length > 0 || cursor !== channel.feedCursor) {
      const batch = { propertyId, channel, route: "feed", reports, alsoSave };
      noteOutcome(app, id, await applyReports(app, batch));
    }
  } catch (error) {
    problem = asSyncProblem(app, error);
  }
  const result = { source: FEED, problem };
  await changeProperty(app, propertyId, (change) =>
    recordSources(change, id, [result]),
  );
  return result;
}

async function readOn(app, round) {
  // Read the channel again, since the poll before this one may have moved the cursor.
  const channel = await findActiveChannel(app.db, round.channel.id);
  if (!channel?.sealedBookingFeed) return null;
  const fetched = await fetchPages(app, channel, round);
  return inChannelTurn(app, channel.id, async () => {
    const current = await findActiveChannel(app.db, channel.id);
    if (!isSameFeed(current, channel) || callsAreStopped(app)) return null;
    return applyPages(app, current, fetched);
  });
}

/** Reads the channel's open booking feed on from its cursor, if `round` wants it, and returns how that went. */
export function pollFeed(app, round) {
  const { channel, wants, mayCall } = round;
  if (!channel.sealedBookingFeed || !wants(FEED) || !mayCall(FEED)) return null;
  return inSourceTurn(app, `${channel.id} ${FEED}`, () => readOn(app, round));
}
