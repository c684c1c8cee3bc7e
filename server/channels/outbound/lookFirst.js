// What a link lists before we close nights there is a guest's, so it is read first.
import { setTimeout } from "node:timers/promises";
import { MINUTE_MS, timestamp } from "../../../rules/dates.js";
import { sourceStatesOf } from "../health.js";
import { syncChannel } from "../sources/index.js";

// A channel gives up on a slow export, and a person on a slow button.
const BRIEF_POLL_MS = 3000;
const RECENT_POLL_MS = 20 * MINUTE_MS;

/** Polls these mappings' links. If they are slow, it gives the `latePoll` that is still under way. */
export async function pollBriefly(app, channelId, mappingIds) {
  const poll = syncChannel(app, { id: channelId }, mappingIds);
  const late = setTimeout(BRIEF_POLL_MS, true, { ref: false });
  return (await Promise.race([poll, late])) ? { latePoll: poll } : {};
}

/** The ids of the channel's mappings whose links were read lately. */
export async function watchedLinks(db, channelId) {
  const since = timestamp(-RECENT_POLL_MS);
  const states = [...(await sourceStatesOf(db, channelId))];
  return new Set(states.flatMap(([id, it]) => (it.goodAt > since ? id : [])));
}
