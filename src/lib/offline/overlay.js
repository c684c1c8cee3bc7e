// How queued writes are made, and how they show over what the server last said.
import { nightsBetween } from "../../../rules/dates.js";
import { DIRECT_DEFAULTS } from "../../../rules/reservations.js";

/** Where a channel's booking, entered by hand, starts otherwise than a direct one. */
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

export function editWrite(seen, fields, preview) {
  const { events, hasInputs, lastWriteId, ...stay } = seen;
  return {
    kind: "edit",
    reservationId: stay.id,
    version: stay.version,
    after: lastWriteId,
    fields,
    stay,
    preview,
  };
}

function applied(stay, write) {
  const next = { ...stay, ...write.preview, ...write.fields };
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

/**
 * One entry for each reservation with refused writes, holding all that the operator entered.
 * A create that was saved, lost its reply and failed on the second try is among `saved`. It is
 * put right as an edit, since the server would answer another create with the first record.
 */
export function notSavedEntries(refused, saved = []) {
  const ids = new Set(refused.map((write) => write.reservationId));
  return [...ids].map((id) => {
    const writes = refused.filter((write) => write.reservationId === id);
    const all = writes.map((write) => write.fields);
    const {
      id: sameId,
      status,
      despiteDoubt,
      ...fields
    } = Object.assign({}, ...all);
    return {
      id,
      writes,
      isNew:
        writes[0].kind === "create" && !saved.some((stay) => stay.id === id),
      refusal: writes[0].refusal,
      stay: withWrites([], writes)[0],
      fields,
      statuses: [...new Set(all.flatMap((each) => each.status ?? []))],
    };
  });
}
