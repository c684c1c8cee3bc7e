import { dateIn, DAY_MS } from "../../rules/dates.js";
import { catalogueEntry } from "../../server/channels/catalogue/index.js";
import { DIALECTS } from "../../server/channels/readers/calendar/dialects.js";
import { openChannelDesk } from "../../standIns/channelDesk.js";
import { bookingsJudge, FAULTS, nightsJudge, remadeJudge } from "./faults.js";

const MONTH_MS = 30.44 * DAY_MS;

/** Serves each poll on loopback at its own time, syncs through the API, and judges the result. */
export async function replayHistory(t, { channel: code, timeZone }, polls) {
  const desk = await openChannelDesk(t, {
    now: polls[0].at,
    property: { timeZone },
  });
  const link = await desk.link(code);
  const { lists } = DIALECTS[catalogueEntry(code).readers.calendar];
  const judges = [
    lists === "nights" ? nightsJudge() : bookingsJudge(),
    remadeJudge(),
  ];
  const faults = Object.fromEntries(FAULTS.map((fault) => [fault, new Map()]));
  let open = new Set();
  let questions = 0;
  let stays = [];

  for (const { at, events } of polls) {
    desk.clock.set(at);
    await link.list(
      events.map(({ from, to, ...event }) => ({
        ...event,
        checkIn: from,
        checkOut: to,
      })),
    );
    stays = await desk.stays();
    const poll = { events, at, today: dateIn(timeZone, at) };
    const found = Object.assign(
      {},
      ...judges.map((judge) => judge(poll, stays)),
    );
    for (const fault of FAULTS) {
      for (const what of found[fault]) {
        if (!faults[fault].has(what)) faults[fault].set(what, at);
      }
    }
    const ids = (await desk.inbox()).map(({ id }) => id);
    questions += ids.filter((id) => !open.has(id)).length;
    open = new Set(ids);
  }

  const months =
    (Date.parse(polls.at(-1).at) - Date.parse(polls[0].at)) / MONTH_MS;
  return { faults, questions, months, stays: stays.length };
}
