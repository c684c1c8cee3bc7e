import ical from "ical-generator";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { runsOf, timestamp, todayIn } from "../../../rules/dates.js";
import { callsAreStopped } from "../../net/call.js";
import { announce } from "../../properties/change.js";
import { findProperty } from "../../properties/properties.js";
import { comingOccupancyOf } from "../../reservations/occupancy.js";
import { readRoom } from "../../rooms/stored.js";
import { hashToken } from "../../secrets.js";
import { noteExportRead } from "../intake/index.js";
import {
  OWN_PLACEHOLDER,
  OWN_PRODUCT,
  OWN_UID_SUFFIX,
} from "../readers/calendar/dialects.js";
import { setMappingColumns } from "../stored.js";
import { datesToExport } from "./listings.js";
import { pollBriefly, watchedLinks } from "./lookFirst.js";
import { placeOfMapping } from "./places.js";
import { spanOf } from "./ranges.js";
import { salesOf } from "./sales.js";

const hashOf = (ranges) => hashToken(JSON.stringify(ranges));

/** From today to the last night that anything holds, which may be further than the kept stock reaches. */
async function closedRanges(db, mapping, today) {
  const { id, propertyId, roomId } = mapping;
  const room = await readRoom(db, roomId);
  const occupancy = await comingOccupancyOf(db, room, today);
  const span = spanOf(today, occupancy.to);
  const place = await placeOfMapping(db, mapping);
  // Sales decide only which of several listings stay open.
  const sales =
    place.listings.length > 1
      ? await salesOf(db, propertyId, roomId, span)
      : [];
  return runsOf(datesToExport({ occupancy, sales }, place, id, span));
}

/** All-day events that end on the check-out day, with nothing about any guest. */
function calendarText(mapping, ranges) {
  const listed = ranges.length > 0 ? ranges : [OWN_PLACEHOLDER];
  const events = listed.map(({ from, to }) => ({
    // The id uses the end date, because the start moves as a stay's nights pass.
    id: hashToken(`${mapping.id} ${to}`).slice(0, 24) + OWN_UID_SUFFIX,
    start: from,
    end: to,
    allDay: true,
    summary: "Not available",
  }));
  const prodId = { ...OWN_PRODUCT, language: "EN" };
  return `${ical({ prodId, events })}\r\n`;
}

/** The channel has read these nights, so from now on its link may show them as echoes. */
async function expectEchoes(app, mapping, ranges) {
  if (hashOf(ranges) === mapping.exportReadHash) return;
  const isWatched = (await watchedLinks(app.db, mapping.channelId)).has(
    mapping.id,
  );
  await noteExportRead(app, mapping, ranges, { isBlind: !isWatched });
  await setMappingColumns(app.db, mapping.id, {
    exportReadHash: hashOf(ranges),
  });
}

/** Saves what the channel has read. A changed or overdue read may end close-by-hand tasks, so apps are told. */
async function saveReadRanges(app, mapping, ranges) {
  const exportReadRanges = JSON.stringify(ranges);
  await setMappingColumns(app.db, mapping.id, {
    exportReadAt: timestamp(),
    exportReadRanges,
  });
  const isRoutine =
    exportReadRanges === mapping.exportReadRanges &&
    mapping.exportReadAt > timestamp(-SYNC_LIMITS.unreadExportMs);
  if (!isRoutine) announce(app, mapping.propertyId, { topics: ["channels"] });
}

/** The .ics for one mapping. `isChannel` is false for a person who looks at it in a browser. */
export async function serveExport(app, mapping, { isChannel }) {
  const { timeZone } = await findProperty(app.db, mapping.propertyId);
  const closedNow = () => closedRanges(app.db, mapping, todayIn(timeZone));
  let ranges = await closedNow();
  if (!isChannel) return calendarText(mapping, ranges);

  let latePoll;
  if (mapping.sealedFeedUrl && hashOf(ranges) !== mapping.exportReadHash) {
    ({ latePoll } = await pollBriefly(app, mapping.channelId, [mapping.id]));
    ranges = await closedNow();
  }
  if (latePoll) {
    latePoll
      .then(() => callsAreStopped(app) || expectEchoes(app, mapping, ranges))
      .catch((err) => app.log.error({ err }, "export read not noted"));
  } else {
    await expectEchoes(app, mapping, ranges);
  }

  await saveReadRanges(app, mapping, ranges);
  return calendarText(mapping, ranges);
}
