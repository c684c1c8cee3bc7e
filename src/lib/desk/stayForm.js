// Between the reservation form's values and what is sent.
import { z } from "zod";
import { addDays, isDate } from "../../../rules/dates.js";
import { date, nightRange } from "../../../rules/fields.js";
import { allLegsOf, chosenNames } from "../../../rules/moves.js";
import {
  DETAIL_FIELDS,
  DIRECT_DEFAULTS,
  editableFields,
  reservationEditSchema,
} from "../../../rules/reservations.js";

export const PLACE_FIELDS = ["roomId", "units", "checkIn", "checkOut"];
export const FORM_FIELDS = [
  ...DETAIL_FIELDS.filter((field) => field !== "unit"),
  "channelId",
  "externalId",
];
const TEXT_FIELDS = ["externalId", "guestName", "guestPhone", "memo"];

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const stayDates = nightRange("checkIn", "checkOut");

export const stayDatesSchema = z
  .object({ checkIn: date, checkOut: date })
  .superRefine(stayDates);

export const editFormSchema = reservationEditSchema
  .omit({ version: true })
  .superRefine(stayDates);

/** `unitNames` are only those that a person chose, so that saving pins no others. */
export const formValuesOf = (stay) => ({
  ...Object.fromEntries(
    FORM_FIELDS.map((field) => [
      field,
      stay[field] ?? (TEXT_FIELDS.includes(field) ? "" : null),
    ]),
  ),
  units: stay.units ?? 1,
  unitNames: (stay.unitPinned && stay.unitNames) || [],
  amountIsTyped: Boolean(stay.amountIsTyped),
});

/** The form's values for `stay`, with what was entered in the "Not saved" entry `retry`. */
export function startingValues(stay, retry) {
  if (!retry) return formValuesOf(stay);
  const typed = retry.fields;
  const { amountIsTyped } = "amount" in typed ? retry.stay : stay;
  const values = formValuesOf({ ...stay, ...typed, amountIsTyped });
  const kept = values.roomId === stay.roomId ? values.unitNames : [];
  return { ...values, unitNames: chosenNames(typed) ?? kept };
}

/** A new booking: from a link's `roomId`, `unit`, `checkIn` and `checkOut`, or as more nights `after` a stay. */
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
    adults: after?.adults ?? DIRECT_DEFAULTS.adults,
    children: after?.children ?? DIRECT_DEFAULTS.children,
  };
}

/** A channel and number that were entered before the source was changed back are left out. */
export const newInputOf = ({ channelId, externalId, ...values }) =>
  values.source === "channel" ? { ...values, channelId, externalId } : values;

export function isMoved(values, stay) {
  const opened = formValuesOf(stay);
  return PLACE_FIELDS.some((field) => values[field] !== opened[field]);
}

/** The fields of `values` that the operator changed from `stay`. */
export function changedFields(values, stay) {
  const opened = formValuesOf(stay);
  // A name belongs to its room: "3" in another dormitory is another bed.
  if (values.roomId !== stay.roomId) opened.unitNames = [];
  return editableFields(stay).filter(
    (field) => !isEqual(values[field], opened[field]),
  );
}

/** What `editFormSchema` checks: only the changes, but a move as a whole, and a direct stay's with its amount. */
export function editInputOf(values, stay) {
  const priced = stay.source === "channel" ? [] : ["amount"];
  const moved = isMoved(values, stay) ? [...PLACE_FIELDS, ...priced] : [];
  // An emptied field must be refused, not left out as if it were unchanged.
  const emptied = (field) => (field === "paidAmount" ? 0 : "");
  return Object.fromEntries(
    [...changedFields(values, stay), ...moved].map((field) => [
      field,
      values[field] ?? emptied(field),
    ]),
  );
}

/** `{ field: { from, to } }` for what differs between two states of a stay. */
export const differences = (before, after) =>
  Object.fromEntries(
    [...FORM_FIELDS, "status", "moves"]
      .filter((field) => !isEqual(before[field] ?? null, after[field] ?? null))
      .map((field) => [field, { from: before[field], to: after[field] }]),
  );

/** Why the chosen names cannot be saved, in the shape of a refusal; or null. */
export function unitProblemOf(values, { units, takenUnits = [] }, editing) {
  const { unitNames } = values;
  if (unitNames.length > units) {
    return { code: "too_many_chosen", details: { units } };
  }
  // New dates may make a clash, but a stay that fits by count is not refused for it.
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
