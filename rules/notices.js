import { z } from "zod";
import { id } from "./fields.js";
import { LIMITS } from "./limits.js";

/** Kinds that are also mailed, because they cost money while they wait. */
export const URGENT_NOTICE_KINDS = [
  "overbooked",
  "unplaced",
  "channel_error",
  "close_by_hand",
];

export const NOTICE_KINDS = [
  "booked",
  "changed",
  "cancelled",
  ...URGENT_NOTICE_KINDS,
];

/** One toggle for each kind, and one for mail. All start on. */
const NOTICE_TOGGLES = [...NOTICE_KINDS, "mail"];

export const noticePreferencesSchema = z.strictObject(
  Object.fromEntries(
    NOTICE_TOGGLES.map((toggle) => [toggle, z.boolean().optional()]),
  ),
);

export const seenSchema = z.object({
  reservationIds: z.array(id).min(1).max(LIMITS.page),
});

export const withNoticeDefaults = (chosen) =>
  Object.fromEntries(
    NOTICE_TOGGLES.map((toggle) => [toggle, chosen[toggle] ?? true]),
  );
