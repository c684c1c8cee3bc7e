import { z } from "zod";
import { date, id, money, name, nightRange, text } from "./fields.js";
import { LIMITS } from "./limits.js";
import { unitCount, unitName, unitNameList } from "./rooms.js";
import { STATUSES } from "./status.js";

export const DIRECT_SOURCES = ["phone", "onsite"];
export const PAYMENT_METHODS = ["cash", "card", "transfer", "channel"];

export const DIRECT_DEFAULTS = {
  guestPhone: null,
  adults: 1,
  children: 0,
  paidAmount: 0,
  paymentMethod: "cash",
  memo: "",
};

const guests = z.int().min(0).max(LIMITS.guests);

const stay = { roomId: id, checkIn: date, checkOut: date };
// A person's choice of one unit by name, or of several. Null or none leaves the choice to the server.
const units = {
  units: unitCount.optional(),
  unit: unitName.nullish(),
  unitNames: unitNameList.optional(),
};
const stayDates = nightRange("checkIn", "checkOut");

const details = z.object({
  source: z.enum(DIRECT_SOURCES),
  ...stay,
  ...units,
  guestName: name,
  guestPhone: text(LIMITS.phone)
    .nullable()
    .transform((phone) => phone || null)
    .optional(),
  adults: guests.optional(),
  children: guests.optional(),
  amount: money.optional(),
  paidAmount: money.optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
  payBy: date.nullish(),
  memo: text(LIMITS.memo).optional(),
});

export const staySchema = z.object(stay).superRefine(stayDates);

// Books over the nights that an open question holds. It is for this request only, and is not stored.
const despiteDoubt = z.boolean().optional();

// Channels write their numbers in capitals, and "#" is no part of one.
const externalId = text(LIMITS.code)
  .toUpperCase()
  .nullable()
  .transform((number) => number?.replace(/[#\s]/g, "") || null)
  .optional();

/** With `source` "channel" it is a booking that a connected channel sold. */
export const newReservationSchema = details
  .extend({
    id,
    despiteDoubt,
    source: z.enum([...DIRECT_SOURCES, "channel"]),
    channelId: id.nullish(),
    externalId,
  })
  .superRefine(stayDates)
  .refine(({ source, channelId }) => source !== "channel" || channelId, {
    path: ["channelId"],
    error: "required",
  });

/** Every change names the version that it builds on. With a `changeId` it is safe to send again. */
export const changeSchema = z.object({
  version: z.int().min(1),
  changeId: text(LIMITS.code).min(1).optional(),
  despiteDoubt,
});

export const reservationEditSchema = details.partial().extend({
  ...changeSchema.shape,
  status: z.enum(STATUSES).optional(),
  release: z.boolean().optional(),
  refundedAmount: money.optional(),
  externalId,
});

export const moveSchema = changeSchema.extend({
  roomId: id,
  from: date.optional(),
  ...units,
});

export const PLACE_FIELDS = ["roomId", "units", "checkIn", "checkOut"];

export const DETAIL_FIELDS = Object.keys(details.shape);

const DIRECT_ONLY = ["source", "units", "payBy"];
const CHANNEL_OWNS = [...DIRECT_ONLY, "roomId", "checkIn", "checkOut"];

/** What the channel sent is locked; what it left out may be filled in. */
export function editableFields(reservation) {
  if (reservation.source !== "channel") return DETAIL_FIELDS;
  const { byHand, lockedFields } = reservation;
  const locked = byHand ? DIRECT_ONLY : [...CHANNEL_OWNS, ...lockedFields];
  const open = DETAIL_FIELDS.filter((field) => !locked.includes(field));
  return byHand ? [...open, "externalId"] : open;
}
