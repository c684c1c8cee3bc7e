// The kinds of input, declared once for forms and routes.
// A custom error is a key of PROBLEMS in problems.js.
import { z } from "zod";
import { isDate, nightsBetween } from "./dates.js";
import { LIMITS } from "./limits.js";

export const text = (max) => z.string().max(max).trim().normalize("NFC");

export const name = text(LIMITS.name).min(1);

export const id = z.guid().toLowerCase();

export const email = z
  .string()
  .max(LIMITS.email)
  .trim()
  .toLowerCase()
  .min(1)
  .pipe(z.email({ error: "not_an_email" }));

export const date = z
  .string()
  .refine(isDate, { error: "not_a_date", abort: true })
  .refine((value) => value >= LIMITS.firstDate && value <= LIMITS.lastDate, {
    error: "date_out_of_range",
  });

export const money = z.int().min(0).max(LIMITS.money);

/** "true" or "false" in a query string. */
export const flag = z.stringbool();

/** A check for an object schema: `endField` is 1 to `maxNights` nights after `startField`. */
export const nightRange =
  (startField, endField, maxNights = LIMITS.stayNights) =>
  (value, context) => {
    if (!isDate(value[startField]) || !isDate(value[endField])) return;
    const nights = nightsBetween(value[startField], value[endField]);
    if (nights >= 1 && nights <= maxNights) return;
    context.addIssue({
      code: "custom",
      path: [endField],
      message: nights < 1 ? "not_after_start" : "too_many_nights",
      params: { limit: maxNights },
    });
  };
