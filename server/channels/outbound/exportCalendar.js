import { setTimeout } from "node:timers/promises";
import ical from "ical-generator";
import {
  addDays,
  MINUTE_MS,
  runsOf,
  timestamp,
  todayIn,
} from "../../../rules/dates.js";
import { callsAreStopped } from "../../net/call.js";
import { announce } from "../../properties/change.js";
import { findProperty } from "../../properties/properties.js";
import {
  comingOccupancyOf,
  freeUnitsIn,
  readRoom,
} from "../../reservations/occupancy.js";
import { hashToken } from "../../secrets.js";
import { sourceStatesOf } from "../health.js";
import { findLink, noteExportRead } from "../intake/index.js";
import { OWN_PRODUCT, OWN_UID_SUFFIX } from "../readers/calendar/dialects.js";
import { syncChannel } from "../sources/index.js";
import { setMappingColumns } from "../stored.js";

// A channel gives up on a slow link, which would leave sold nights on sale.
const BRIEF_POLL_MS = 3000;
const RECENT_POLL_MS = 20 * MINUTE_MS;

const hashOf = (ranges) => hashToken(JSON.stringify(ranges));

/** The nights from today on which the mapping's room is full without what its own link brought. */
async function closedRanges(db, { id, channelId, roomId }, today) {
  const room = await readRoom(db, roomId);
  const readBy = { linkId: (await findLink(db, id))?.id, channelId };
  const free = freeUnitsIn(await comingOccupancyOf(db, room, today, readBy));
  return runsOf(
    free.flatMap((units, night) => (units > 0 ? [] : addDays(today, night))),
  );
}

/** All-day events that end on the check-out day, with nothing about any guest. */
function calendarText(mapping, ranges) {
  const events = ranges.map(({ from, to }) => ({
    // By its end, which stays the same while a stay's past nights drop off.
    id: hashToken(`${mapping.id} ${to}`).slice(0, 24) + OWN_UID_SUFFIX,
    start: from,
    end: to,
    allDay: true,
    summary: "Not available",
  }));
  const prodId = { ...OWN_PRODUCT, language: "EN" };
  return `${ical({ prodId, events })}\r\n`;
}

/** From now on these nights in the channel's calendar may be our own coming back. */
async function rememberRead(app, mapping, ranges) {
  if (hashOf(ranges) === mapping.exportReadHash) return;
  const states = await sourceStatesOf(app.db, mapping.channelId);
  const isWatched = states.get(mapping.id)?.goodAt > timestamp(-RECENT_POLL_MS);
  await noteExportRead(app, mapping, ranges, { isBlind: !isWatched });
  await setMappingColumns(app.db, mapping.id, {
    exportReadHash: hashOf(ranges),
  });
}

/** The .ics for one mapping. `isChannel` is false for a person who looks at it in a browser. */
export async function serveExport(app, mapping, { isChannel }) {
  const { timeZone } = await findProperty(app.db, mapping.propertyId);
  const closedNow = () => closedRanges(app.db, mapping, todayIn(timeZone));
  let ranges = await closedNow();
  if (!isChannel) return calendarText(mapping, ranges);

  let latePoll = null;
  if (mapping.sealedFeedUrl && hashOf(ranges) !== mapping.exportReadHash) {
    // What the channel lists before it has read these nights is a guest, not an echo.
    const poll = syncChannel(app, { id: mapping.channelId }, [mapping.id]);
    const late = setTimeout(BRIEF_POLL_MS, true, { ref: false });
    if (await Promise.race([poll, late])) latePoll = poll;
    ranges = await closedNow();
  }
  if (latePoll) {
    latePoll
      .then(() => callsAreStopped(app) || rememberRead(app, mapping, ranges))
      .catch((err) => app.log.error({ err }, "export read not noted"));
  } else {
    await rememberRead(app, mapping, ranges);
  }

  await setMappingColumns(app.db, mapping.id, { exportReadAt: timestamp() });
  if (!mapping.exportReadAt) {
    announce(app, mapping.propertyId, { topics: ["channels"] });
  }
  return calendarText(mapping, ranges);
}
