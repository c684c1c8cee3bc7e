// How queued writes are made, and how they show over what the server last said.
import { nightsBetween } from "../../../rules/dates.js";
import { DIRECT_DEFAULTS } from "../../../rules/reservations.js";
import { placeAfterMove, placeAfterEdit } from "./placePreview.js";

/** The defaults that differ for a channel's booking entered by hand. */
export const BY_HAND_DEFAULTS = {
  adults: null,
  children: null,
  paymentMethod: "channel",
};

/** `preview` is what only the server can settle, such as the room's name and an estimate. */
export const createWrite = (fields, preview) => ({
  kind: "create",
  reservationId: fields.id,
  fields,
  stay: {
    ...DIRECT_DEFAULTS,
    ...(fields.source === "channel" && { ...BY_HAND_DEFAULTS, byHand: true }),
    id: fields.id,
    status: "confirmed",
    version: 1,
    lockedFields: [],
  },
  preview,
});

/** A write that builds on `seen`, the stay as the operator saw it. */
export function writeOn(seen, kind, fields, preview) {
  const { events, hasInputs, undo, canUndo, lastWriteId, ...stay } = seen;
  return {
    kind,
    reservationId: stay.id,
    version: stay.version,
    after: lastWriteId,
    fields,
    stay,
    preview,
  };
}

export const editWrite = (seen, fields, preview) =>
  writeOn(seen, "edit", fields, preview);

/** `fields` are those of `POST /reservations/:id/move`; `preview` is `{ roomName }`. */
export const moveWrite = (seen, fields, preview) =>
  writeOn(seen, "move", fields, preview);

/** The status that an undo of the last status move leads back to. */
export const statusBefore = ({ status }) =>
  status === "checked_out" ? "checked_in" : "confirmed";

export const undoWrite = (seen, fields = {}) =>
  writeOn(seen, "undo", fields, {
    status: statusBefore(seen),
    releasedFrom: null,
  });

function changesBy({ kind, fields, preview }, stay) {
  if (kind === "move") return placeAfterMove(stay, fields, preview?.roomName);
  const { release, ...edits } = fields;
  return { ...preview, ...edits, ...placeAfterEdit(stay, edits) };
}

function applied(stay, write) {
  const next = { ...stay, ...changesBy(write, stay) };
  return {
    ...next,
    nights: nightsBetween(next.checkIn, next.checkOut),
    lastWriteId: write.id,
  };
}

/** `stays` as they will be once `writes` are saved. Those that wait have a `lastWriteId`. */
export function withWrites(stays, writes) {
  if (writes.length === 0) return stays;
  const byId = new Map(stays.map((stay) => [stay.id, stay]));
  for (const write of writes) {
    const stay = { ...write.stay, ...byId.get(write.reservationId) };
    byId.set(write.reservationId, applied(stay, write));
  }
  return [...byId.values()];
}
