// Between the reservation form's values and what is sent.
import { z } from "zod";
import {
  afterDoubt,
  firstFullNight,
  freeByNight,
  holdOf,
  holdsOf,
} from "../../../rules/availability.js";
import { addDays, isDate, nightsOf } from "../../../rules/dates.js";
import { date, nightRange } from "../../../rules/fields.js";
import {
  DETAIL_FIELDS,
  DIRECT_DEFAULTS,
  editableFields,
  reservationEditSchema,
} from "../../../rules/reservations.js";

export const PLACE_FIELDS = ["roomId", "checkIn", "checkOut"];
export const FORM_FIELDS = [...DETAIL_FIELDS, "channelId", "externalId"];
const TEXT_FIELDS = ["externalId", "guestName", "guestPhone", "memo"];

const stayDates = nightRange("checkIn", "checkOut");

export const stayDatesSchema = z
  .object({ checkIn: date, checkOut: date })
  .superRefine(stayDates);

export const editFormSchema = reservationEditSchema
  .omit({ version: true })
  .superRefine(stayDates);

export const formValuesOf = (stay) => ({
  ...Object.fromEntries(
    FORM_FIELDS.map((field) => [
      field,
      stay[field] ?? (TEXT_FIELDS.includes(field) ? "" : null),
    ]),
  ),
  amountIsTyped: Boolean(stay.amountIsTyped),
});

/** A new booking: from a link's `roomId`, `checkIn` and `checkOut`, or as more nights `after` a stay. */
export function newStayOf({ params = {}, after, rooms, today }) {
  const checkIn =
    after?.checkOut ?? (isDate(params.checkIn) ? params.checkIn : today);
  const hasEnd = isDate(params.checkOut) && params.checkOut > checkIn;
  const wanted = after?.roomId ?? params.roomId;
  const room =
    rooms.length === 1 ? rooms[0] : rooms.find(({ id }) => id === wanted);
  return {
    ...DIRECT_DEFAULTS,
    source: after ? "onsite" : "phone",
    roomId: room?.id,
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

export const isMoved = (values, stay) =>
  PLACE_FIELDS.some((field) => values[field] !== stay[field]);

/** The fields of `values` that the operator changed from `stay`. */
export function changedFields(values, stay) {
  const opened = formValuesOf(stay);
  return editableFields(stay).filter(
    (field) => values[field] !== opened[field],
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
    [...FORM_FIELDS, "status"]
      .filter((field) => (before[field] ?? null) !== (after[field] ?? null))
      .map((field) => [field, { from: before[field], to: after[field] }]),
  );

/** A room's units left on each night: `free` beside its stays and closures, and `left` after doubt too. */
function unitsIn(room, from, to, editing) {
  const others = room.stays.filter(({ id }) => id !== editing?.id);
  const holds = holdsOf(others, room.closures);
  const free = freeByNight(room.units, holds, from, to);
  return { free, left: afterDoubt(free, from, room.doubts) };
}

/** `{ fullOn, doubtOn, doubts, left }` for the dates in a room of `useRoomNights`, as the server would judge. */
export function roomVacancy(room, dates, editing) {
  const wanted = holdOf(dates);
  const { from, to } = wanted;
  const [alreadyHeld] = editing?.roomId === room.id ? holdsOf([editing]) : [];
  const { free, left } = unitsIn(room, from, to, editing);
  const fullOn = firstFullNight(free, wanted, alreadyHeld);
  const doubtOn = fullOn ? null : firstFullNight(left, wanted, alreadyHeld);
  const isInTheWay = (doubt) => doubtOn && doubt.from < to && from < doubt.to;
  return {
    fullOn,
    doubtOn,
    doubts: room.doubts.filter(isInTheWay),
    left: Math.min(...left),
  };
}

/** The nights from `from` up to `to` on which none of `rooms` has a unit left: those that are full, and those that doubt fills. */
export function takenNights(rooms, from, to, editing) {
  const units = rooms.map((room) => unitsIn(room, from, to, editing));
  const isTaken = (count, night) => units.every((it) => it[count][night] <= 0);
  const nights = rooms.length > 0 ? nightsOf(from, to) : [];
  return {
    fullNights: nights.filter((_, night) => isTaken("free", night)),
    doubtNights: nights.filter(
      (_, night) => isTaken("left", night) && !isTaken("free", night),
    ),
  };
}
