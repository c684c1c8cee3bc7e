import { z } from "zod";
import { isTimeZone } from "./dates.js";
import { name, text } from "./fields.js";
import { LIMITS } from "./limits.js";

export const PROPERTY_DEFAULTS = { currency: "KRW", timeZone: "Asia/Seoul" };

const time = z
  .string()
  .trim()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: "not_a_time" });

export const propertySchema = z.object({
  name,
  checkInTime: time,
  checkOutTime: time,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, { error: "not_a_currency" })
    .optional(),
  timeZone: text(LIMITS.name)
    .refine(isTimeZone, { error: "not_a_time_zone" })
    .optional(),
});
