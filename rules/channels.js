import { z } from "zod";
import { HOUR_MS, MINUTE_MS } from "./dates.js";
import { id, name, text } from "./fields.js";
import { LIMITS } from "./limits.js";
import { month } from "./settlement.js";

export const SYNC_LIMITS = Object.freeze({
  pollEveryMs: 5 * MINUTE_MS,
  retryAfterMs: 15 * MINUTE_MS,
  longestQuietMs: 24 * HOUR_MS,
  callMs: 15_000,
  answerBytes: 5 * 1024 * 1024,
  redirects: 5,
  callsPerHost: 8,
  hostPlaceMs: 100,
  linksInBatch: 5,
  batchWaitMs: 100,
  movedStayWaitMs: 2000,
  readSeconds: 30,
  readMegabytes: 256,
  calendarEvents: 10_000,
  repeatDays: 400,
  feedPages: 100,
  feedBookings: 20_000,
  feedBytes: 20 * 1024 * 1024,
  daysAhead: 365,
  nightsPerPush: 1000,
  listedRanges: 200,
  unreadExportMs: 6 * HOUR_MS,
  nightsThatCannotWait: 2,
  remindWithinDays: 7,
  recentSyncs: 20,
});

/** Why a call to a channel failed. The API sends the key and this text; the app translates the key. */
export const SYNC_PROBLEMS = {
  private_address:
    "The address is on a private network, which this server does not call",
  unknown_host: "No site has this address. Check the link for a typing mistake",
  unreachable: "The site could not be reached",
  bad_certificate: "The site's security certificate is not valid",
  timed_out: "The site did not answer in time",
  too_large: "The answer is larger than 5 MB",
  bad_redirect: "The site keeps redirecting, or redirects to no web address",
  access_denied:
    "The site refused access. Copy the link or token from the channel again",
  link_gone:
    "The site does not know this address. Copy it from the channel again",
  rate_limited: "The site asked us to wait before calling again",
  site_error: "The site answered with an error",
  empty_answer: "The site sent an empty answer",
  web_page:
    "This is a web page, not a calendar. Use the channel's calendar export link",
  not_a_calendar: "The answer is not a calendar",
  cut_short: "The answer was cut short",
  too_many_events: "The calendar has more than 10,000 events",
  too_heavy: "The answer takes too long, or too much memory, to read",
  own_calendar:
    "This is this server's own export link. Paste the channel's link here",
  not_a_feed: "The answer is not a list of bookings",
  stuck_cursor: "The feed says that there is more, but gives no new cursor",
  feed_too_long:
    "The feed has more than one sync reads: 100 pages, 20,000 bookings or 20 MB. What was read is saved, and the next sync goes on from there",
  page_too_long: "One page of the feed has more than 20,000 bookings",
  not_applied: "The answer could not be saved. Nothing was lost",
};

// Pasted links arrive with spaces, invisible marks or the brackets of a mail around them.
const tidyLink = (pasted) =>
  pasted
    .replace(/\p{Cf}/gu, "")
    .replace(/^[\s<"']+|[\s>"']+$/g, "")
    .replace(/^webcals?:/i, "webcal:");

function isLink(address, protocols) {
  try {
    const { protocol, hostname, username } = new URL(address);
    return protocols.includes(protocol) && hostname !== "" && username === "";
  } catch {
    return false;
  }
}

const link = (...protocols) =>
  z
    .string()
    .max(LIMITS.url)
    .transform(tidyLink)
    .refine((address) => isLink(address, protocols), { error: "not_a_link" });

const calendarLink = link("https:", "http:", "webcal:");

const blankAsNull = (schema) =>
  z.preprocess(
    (value) => (typeof value === "string" && !value.trim() ? null : value),
    schema.nullable(),
  );

const commissionPct = z
  .number()
  .min(0)
  .max(100)
  .refine((percent) => Number(percent.toFixed(2)) === percent, {
    error: "too_many_decimals",
    params: { limit: 2 },
  });

const bookingFeed = z.object({
  url: link("https:", "http:"),
  // It goes into a header, which takes nothing else.
  token: blankAsNull(text(LIMITS.url).regex(/^[ -~]+$/)).optional(),
});

const channelDetails = z.object({
  displayName: name.optional(),
  externalAccount: text(LIMITS.code).nullish(),
  commissionPct: commissionPct.optional(),
  bookingFeed: bookingFeed.nullish(),
});

const channelCode = text(LIMITS.code).min(1).toLowerCase();

export const channelEditSchema = channelDetails.extend({
  commissionFrom: month.optional(),
  status: z.enum(["connected", "paused"]).optional(),
});

/** A null `roomId` marks a product that is not a room. */
export const mappingSchema = z.object({
  externalRoomCode: text(LIMITS.code).min(1),
  roomId: id.nullable(),
  feedUrl: blankAsNull(calendarLink).optional(),
});

export const newChannelSchema = channelDetails.extend({
  id: id.optional(),
  code: channelCode,
  mappings: z.array(mappingSchema).max(LIMITS.mappingsAtOnce).optional(),
});

export const linkCheckSchema = z.object({
  code: channelCode,
  feedUrl: calendarLink,
});
