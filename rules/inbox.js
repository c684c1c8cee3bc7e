import { z } from "zod";
import { date, id, money, nightRange, text } from "./fields.js";
import { LIMITS } from "./limits.js";

const guests = z.int().min(0).max(LIMITS.guests);

/** What the owner may fill in for a booking that could not be read. */
export const completionFields = z.object({
  channelId: id.optional(),
  kind: z.enum(["booked", "cancelled"]).optional(),
  isChange: z.boolean().optional(),
  externalId: text(LIMITS.code).nullish(),
  roomId: id.optional(),
  units: z.int().min(1).max(LIMITS.units).optional(),
  checkIn: date.optional(),
  checkOut: date.optional(),
  guestName: text(LIMITS.name).nullish(),
  guestPhone: text(LIMITS.phone).nullish(),
  adults: guests.nullish(),
  children: guests.nullish(),
  amount: money.nullish(),
});

/** A cancellation needs only its booking number; anything else needs a room and dates. */
export const completionSchema = completionFields.superRefine(
  (value, context) => {
    if (value.kind === "cancelled" && value.externalId) return;
    for (const field of ["roomId", "checkIn", "checkOut"]) {
      if (value[field]) continue;
      context.addIssue({ code: "custom", path: [field], message: "required" });
    }
    nightRange("checkIn", "checkOut")(value, context);
  },
);
