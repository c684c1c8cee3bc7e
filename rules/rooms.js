import { z } from "zod";
import { nightsBetween } from "./dates.js";
import { date, id, money, name, nightRange, text } from "./fields.js";
import { LIMITS } from "./limits.js";

export const ROOM_DEFAULTS = { units: 1, maxGuests: 2 };

export const unitCount = z.int().min(1).max(LIMITS.units);

export const unitName = text(LIMITS.unitName).min(1);

export const unitNameList = z
  .array(unitName)
  .max(LIMITS.units)
  .refine((names) => new Set(names.map(roomNameKey)).size === names.length, {
    error: "repeated_name",
  });

const guestCount = z.int().min(1).max(LIMITS.guests);

const weekendPrices = {
  fridayPrice: money.nullish(),
  saturdayPrice: money.nullish(),
};

/** `from` and `to` are its first and last night. */
export const seasonSchema = z
  .object({ name, from: date, to: date, basePrice: money, ...weekendPrices })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "before_start",
  });

// Where two seasons meet the shorter counts, so two of one length may not meet.
const seasonList = z
  .array(seasonSchema)
  .max(LIMITS.seasons)
  .superRefine((seasons, context) => {
    for (const [at, { from, to }] of seasons.entries()) {
      const other = seasons
        .slice(0, at)
        .filter(
          (it) => nightsBetween(it.from, it.to) === nightsBetween(from, to),
        )
        .find((it) => it.from <= to && from <= it.to);
      if (!other) continue;
      context.addIssue({
        code: "custom",
        path: [at, "from"],
        message: "seasons_overlap",
        params: { limit: other.name },
      });
    }
  });

export const roomSchema = z.object({
  name,
  units: unitCount.optional(),
  basePrice: money,
  ...weekendPrices,
  seasons: seasonList.optional(),
  baseGuests: guestCount.nullish(),
  extraGuestPrice: money.nullish(),
  maxGuests: guestCount.optional(),
  includes: z.array(id).max(LIMITS.includedRooms).optional(),
  unitNames: unitNameList.optional(),
});

/** Without `units` or a named `unit` the whole room closes. */
export const closureSchema = z
  .object({
    roomId: id,
    from: date,
    to: date,
    units: unitCount.optional(),
    unit: unitName.nullish(),
    note: text(LIMITS.memo).default(""),
  })
  .superRefine(nightRange("from", "to"));

/** Two names with one key are the same room: case and spaces do not count. */
export const roomNameKey = (roomName) =>
  roomName.normalize("NFKC").toLowerCase().replace(/\s/g, "");

/** The ids of a room and of all that it includes, through other whole houses too. */
export function roomsWithin(rooms, roomId) {
  const found = new Set([roomId]);
  for (const within of found) {
    const { includes = [] } = rooms.find((it) => it.id === within) ?? {};
    for (const included of includes) found.add(included);
  }
  return found;
}

/** The ids of the other rooms that cannot be sold on a night when this one is. Only the whole houses among `rooms` matter. */
export function roomsSharingWith(rooms, roomId) {
  const wholes = rooms.filter(({ includes }) => includes?.length > 0);
  if (wholes.length === 0) return [];
  const own = roomsWithin(wholes, roomId);
  const overlapping = wholes.filter((whole) =>
    [...roomsWithin(wholes, whole.id)].some((it) => own.has(it)),
  );
  const all = new Set([...own, ...overlapping.map((whole) => whole.id)]);
  return [...all].filter((it) => it !== roomId);
}
