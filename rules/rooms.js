import { z } from "zod";
import { date, id, money, name, nightRange, text } from "./fields.js";
import { LIMITS } from "./limits.js";

export const ROOM_DEFAULTS = { units: 1, maxGuests: 2 };

const units = z.int().min(1).max(LIMITS.units);

export const roomSchema = z.object({
  name,
  units: units.optional(),
  basePrice: money,
  maxGuests: z.int().min(1).max(LIMITS.guests).optional(),
});

/** Without `units` the whole room closes. */
export const closureSchema = z
  .object({
    roomId: id,
    from: date,
    to: date,
    units: units.optional(),
    note: text(LIMITS.memo).default(""),
  })
  .superRefine(nightRange("from", "to"));

/** Two names with one key are the same room: case and spaces do not count. */
export const roomNameKey = (roomName) =>
  roomName.normalize("NFKC").toLowerCase().replace(/\s/g, "");
