import { z } from "zod";
import { date, id, money, name } from "./fields.js";
import { LIMITS } from "./limits.js";

export const DISCOUNT_KINDS = ["permanent", "period"];
export const VALUE_TYPES = ["percent", "fixed"];
export const DISCOUNT_LIMITS = { percent: 90, daysBefore: 365, ids: 200 };

export const DISCOUNT_DEFAULTS = {
  startDate: null,
  endDate: null,
  minNights: null,
  weekdays: null,
  daysBeforeMin: null,
  roomIds: [],
  channelIds: [],
  active: true,
};

const setOf = (item) =>
  z
    .array(item)
    .max(DISCOUNT_LIMITS.ids)
    .overwrite((items) => [...new Set(items)]);

/** Each field by itself, as an edit sends them; `discountSchema` checks them together. */
export const discountFields = z.object({
  name,
  kind: z.enum(DISCOUNT_KINDS),
  startDate: date.nullish(),
  endDate: date.nullish(),
  valueType: z.enum(VALUE_TYPES),
  value: z.int().min(1).pipe(money),
  minNights: z.int().min(1).max(LIMITS.stayNights).nullish(),
  weekdays: setOf(z.int().min(0).max(6)).nullish(),
  daysBeforeMin: z.int().min(0).max(DISCOUNT_LIMITS.daysBefore).nullish(),
  roomIds: setOf(id).optional(),
  channelIds: setOf(id).optional(),
  active: z.boolean().optional(),
});

/** The lowest base price among the rooms covered; Infinity if there is none. */
export const mostFixedValue = (rooms, roomIds = []) =>
  Math.min(
    ...rooms
      .filter((room) => roomIds.length === 0 || roomIds.includes(room.id))
      .map((room) => room.basePrice),
  );

const priceOf = ({ valueType, value, roomIds }) =>
  `${valueType} ${value} ${roomIds}`;

function* problemsOf(discount, rooms, saved) {
  const { kind, startDate, endDate, valueType, value, roomIds } = discount;
  if (valueType === "percent" && value > DISCOUNT_LIMITS.percent) {
    yield ["value", "too_big", DISCOUNT_LIMITS.percent];
  }
  // A saved discount can still be renamed or switched off after its room became cheaper.
  const isNewPrice = !saved || priceOf(saved) !== priceOf(discount);
  if (
    valueType === "fixed" &&
    isNewPrice &&
    value > mostFixedValue(rooms, roomIds)
  ) {
    yield ["value", "above_base_price"];
  }
  if (kind !== "period") return;
  if (!startDate) yield ["startDate", "required"];
  if (!endDate) yield ["endDate", "required"];
  if (endDate < startDate) yield ["endDate", "before_start"];
}

/** A whole discount for a property with these rooms: the form's, the API's and the assistant's. `saved` is the one being edited. */
export const discountSchema = (rooms, saved) =>
  discountFields
    .superRefine((discount, context) => {
      for (const [field, message, limit] of problemsOf(
        discount,
        rooms,
        saved,
      )) {
        const params = { limit };
        context.addIssue({ code: "custom", path: [field], message, params });
      }
    })
    .overwrite((discount) => ({
      ...DISCOUNT_DEFAULTS,
      ...discount,
      ...(discount.kind === "permanent" && { startDate: null, endDate: null }),
    }));
