import { callsAreStopped } from "../../../net/call.js";
import { changeProperty } from "../../../properties/change.js";
import { asSyncProblem, recordSources } from "../../health.js";
import { applyPolls } from "../../intake/index.js";
import { findActiveChannel, inChannelTurn, mappingsOf } from "../../stored.js";
import { noteOutcome } from "../history.js";
import { summaryOf } from "./fetchCalendar.js";

/** Drops the answers of links whose address or room has changed since the fetch. */
async function stillValid(db, channelId, answers) {
  const placeOf = (link) => `${link.id} ${link.roomId} ${link.sealedFeedUrl}`;
  const ids = answers.map(({ link }) => link.id);
  const links = await mappingsOf(db, channelId)
    .where("id", "in", ids)
    .execute();
  const places = new Set(links.map(placeOf));
  return answers.filter(({ link }) => places.has(placeOf(link)));
}

/**
 * Applies one batch of `{ link, calendar }` and `{ link, problem }`, and records how each link went.
 * Returns those results, without the answers that were dropped.
 */
export const applyAnswers = (app, channelId, answers) =>
  inChannelTurn(app, channelId, async () => {
    const channel = await findActiveChannel(app.db, channelId);
    if (!channel || callsAreStopped(app)) return [];
    const valid = await stillValid(app.db, channelId, answers);
    const polls = valid
      .filter(({ calendar }) => calendar)
      .map(({ link, calendar }) => ({ mappingId: link.id, calendar }));

    let failure;
    try {
      if (polls.length > 0) {
        noteOutcome(app, channelId, await applyPolls(app, channel, polls));
      }
    } catch (error) {
      failure = asSyncProblem(app, error);
    }
    const results = valid.map(({ link, calendar, problem = failure }) =>
      problem
        ? { source: link.id, problem }
        : { source: link.id, found: summaryOf(calendar) },
    );
    await changeProperty(app, channel.propertyId, (change) =>
      recordSources(change, channelId, results),
    );
    return results;
  });
