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
  // The token is sent in an HTTP header, so it must be printable ASCII.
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
