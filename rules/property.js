import { z } from "zod";
import { isTimeZone } from "./dates.js";
import { name, text } from "./fields.js";
import { LIMITS } from "./limits.js";
import { CURRENCIES } from "./money.js";

export const PROPERTY_DEFAULTS = { currency: "KRW", timeZone: "Asia/Seoul" };

const time = z
  .string()
  .trim()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: "not_a_time" });

const currencyCode = z.string().trim().toUpperCase();

export const propertySchema = z.object({
  name,
  checkInTime: time,
  checkOutTime: time,
  currency: currencyCode
    .refine((code) => CURRENCIES.includes(code), { error: "not_a_currency" })
    .optional(),
  timeZone: text(LIMITS.name)
    .refine(isTimeZone, { error: "not_a_time_zone" })
    .optional(),
});

/** The code is checked only if it changes, as earlier releases stored any three letters. `keepFigures` agrees that prices are not converted. */
export const propertyEditSchema = propertySchema
  .extend({ currency: currencyCode, keepFigures: z.boolean() })
  .partial();
