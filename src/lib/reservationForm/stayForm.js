// Between the reservation form's values and what is sent.
import { isEqual } from "es-toolkit";
import { z } from "zod";
import { addDays, isDate } from "../../../rules/dates.js";
import { date, nightRange } from "../../../rules/fields.js";
import { allLegsOf } from "../../../rules/moves.js";
import {
  DETAIL_FIELDS,
  DIRECT_DEFAULTS,
  editableFields,
  PLACE_FIELDS,
  reservationEditSchema,
} from "../../../rules/reservations.js";
import { agreedPartOf } from "./estimate.js";

export const FORM_FIELDS = [
  ...DETAIL_FIELDS.filter((field) => field !== "unit"),
  "channelId",
  "externalId",
];
const TEXT_FIELDS = ["externalId", "guestName", "guestPhone", "memo"];
const TYPED_AMOUNT = {
  amountIsTyped: true,
  isEstimate: false,
  discountId: null,
};
const EMPTIED = { paidAmount: 0, payBy: null };

const stayDates = nightRange("checkIn", "checkOut");

export const stayDatesSchema = z
  .object({ checkIn: date, checkOut: date })
  .superRefine(stayDates);

export const editFormSchema = reservationEditSchema
  .omit({ version: true })
  .superRefine(stayDates);

/**
 * `unitNames` are only those that a person chose, so that saving pins no others. `amountIsTyped` means
 * "in this form": until then the amount follows the price, which keeps what the stay agreed.
 */
export const formValuesOf = (stay) => ({
  ...Object.fromEntries(
    FORM_FIELDS.map((field) => [
      field,
      stay[field] ?? (TEXT_FIELDS.includes(field) ? "" : null),
    ]),
  ),
  units: stay.units ?? 1,
  unitNames: (stay.unitPinned && stay.unitNames) || [],
  amountIsTyped: false,
});

/** A new booking: from a link's `roomId`, `unit`, `checkIn`, `checkOut` and `adults`, or as more nights `after` a stay. */
export function newStayOf({ params = {}, after, rooms, today }) {
  const checkIn =
    after?.checkOut ?? (isDate(params.checkIn) ? params.checkIn : today);
  const hasEnd = isDate(params.checkOut) && params.checkOut > checkIn;
  const wanted = after
    ? allLegsOf(after).at(-1)
    : { roomId: params.roomId, unitNames: [params.unit] };
  const room =
    rooms.length === 1
      ? rooms[0]
      : rooms.find(({ id }) => id === wanted.roomId);
  return {
    ...DIRECT_DEFAULTS,
    source: after ? "onsite" : "phone",
    roomId: room?.id,
    units: wanted.units,
    unitNames: wanted.unitNames.filter((it) => room?.unitNames?.includes(it)),
    unitPinned: true,
    checkIn,
    checkOut: hasEnd ? params.checkOut : addDays(checkIn, 1),
    guestName: after?.guestName,
    guestPhone: after?.guestPhone,
    adults: after?.adults ?? (Number(params.adults) || DIRECT_DEFAULTS.adults),
    children: after?.children ?? DIRECT_DEFAULTS.children,
  };
}

/** What was entered for the other kind of source, before that was changed, is left out. */
export const newInputOf = ({ channelId, externalId, payBy, ...values }) =>
  values.source === "channel"
    ? { ...values, channelId, externalId }
    : { ...values, payBy: payBy ?? undefined };

export function isMoved(values, stay) {
  const opened = formValuesOf(stay);
  return PLACE_FIELDS.some((field) => values[field] !== opened[field]);
}

/** The fields of `values` that the operator changed from `stay`. */
function changedFields(values, stay) {
  const opened = formValuesOf(stay);
  // A name belongs to its room: "3" in another dormitory is another bed.
  if (values.roomId !== stay.roomId) opened.unitNames = [];
  if (!values.amountIsTyped) opened.amount = values.amount;
  return editableFields(stay).filter(
    (field) => !isEqual(values[field], opened[field]),
  );
}

/** What `editFormSchema` checks: only the changes, but a move as a whole, and an amount that was typed. */
export function editInputOf(values, stay) {
  const moved = isMoved(values, stay) ? PLACE_FIELDS : [];
  const typed =
    values.amountIsTyped && values.amount !== null ? ["amount"] : [];
  // Any other emptied field must be refused, not left out as if it were unchanged.
  const emptied = (field) => (field in EMPTIED ? EMPTIED[field] : "");
  return Object.fromEntries(
    [...changedFields(values, stay), ...moved, ...typed].map((field) => [
      field,
      values[field] ?? emptied(field),
    ]),
  );
}

/**
 * What a write says of the amount: `{ fields, preview }`. `typed` is the form's own, and `price` what the place and party now cost,
 * if they are priced. An amount is sent only as the operator saw it: an estimate is left to the server.
 */
export function amountWrite(typed, price, editing) {
  const agreed = price && { ...agreedPartOf(price), amount: price.amount };
  if (typed !== undefined && (price || typed !== editing?.amount)) {
    const preview = { ...agreed, ...TYPED_AMOUNT };
    return { fields: { amount: typed }, preview };
  }
  if (!price) return {};
  return price.isEstimate
    ? { preview: { ...agreed, isEstimate: true } }
    : {
        fields: { amount: price.amount },
        preview: { ...agreed, amountIsTyped: false, isEstimate: false },
      };
}

/** Why the chosen names cannot be saved, in the shape of a refusal; or null. */
export function unitProblemOf(values, { units, takenUnits = [] }, editing) {
  const { unitNames } = values;
  if (unitNames.length > units) {
    return { code: "too_many_chosen", details: { units } };
  }
  // An edit that keeps its unit names is not refused for them, even if new dates make them clash.
  if (editing && !changedFields(values, editing).includes("unitNames")) {
    return null;
  }
  const taken = unitNames.filter((name) => takenUnits.includes(name));
  return taken.length > 0
    ? { code: "chosen_is_taken", details: { names: taken.join(", ") } }
    : null;
}

/** The count once `room` is picked: the edited stay's own in its room, and one where there is only one. */
export function unitsOnPicking(room, units, editing) {
  if (room.id === editing?.roomId) return editing.units ?? 1;
  return room.units > 1 ? units : 1;
}
