// A link of closed nights cannot tell where one guest ends and the next begins. These edits put
// its nights on other records once that is known, and keep the owner's work.
import { heldUntil } from "../../../../rules/availability.js";
import { earlierOf, laterOf } from "../../../../rules/dates.js";
import { hasArrived } from "../../../../rules/status.js";
import { addStay, cancel } from "./draft.js";
import { GUEST_FIELDS } from "./guests.js";
import { isPlacedByPeople, placeFrom } from "./places.js";
import { datesOf, putOnLink, sellAs, workOn } from "./stays.js";

/** A further stay on some of the nights of one that was made from closed nights. */
export function addPiece(draft, stay, dates, why) {
  if (dates.checkIn >= dates.checkOut) return;
  const { roomId, unitNames, soldRoomId, claim } = stay;
  const place = {
    roomId,
    unitNames,
    soldRoomId,
    claim,
    ...dates,
    ...placeFrom([stay], dates),
  };
  const piece = addStay(draft, { ...place, isQuiet: true, ...why });
  putOnLink(piece, stay.linkId);
  piece.onLink.blinks = stay.onLink.blinks;
}

export const TAKEN_OVER = { note: { code: "taken_over" }, isQuiet: true };

// Every night stays held, only by another record, so this is no channel shortening a guest.
const regrouping = (stay) =>
  hasArrived(stay) ? { ...TAKEN_OVER, by: "system" } : TAKEN_OVER;

/** A stay from closed nights turns out to be the guest on `dates`. Its other nights are other guests'. */
export function narrowTo(draft, stay, dates) {
  const { checkIn, checkOut } = stay;
  if (dates.checkIn > checkIn || dates.checkOut < checkOut) {
    const before = { checkIn, checkOut: earlierOf(dates.checkIn, checkOut) };
    const after = {
      checkIn: laterOf(dates.checkOut, checkIn),
      checkOut: heldUntil(stay),
    };
    for (const rest of [before, after]) addPiece(draft, stay, rest, TAKEN_OVER);
    Object.assign(stay, regrouping(stay));
  }
  Object.assign(stay, datesOf(dates));
}

/** What a report says is paid may be what the desk has recorded, so only two stored records add up. */
function takeMoney(kept, gone) {
  if (gone.isNew) {
    kept.paidAmount ||= gone.paidAmount;
    return;
  }
  if (gone.paymentMethod !== "channel" && kept.paidAmount === 0) {
    kept.paymentMethod = gone.paymentMethod;
  }
  for (const field of ["paidAmount", "refundedAmount"]) {
    kept[field] += gone[field];
    gone[field] = 0;
  }
}

/** Two records are one guest. `kept` gets what only `gone` had, but not its dates. */
export function absorb(draft, kept, gone, why = regrouping(gone)) {
  const isSent = (field) => gone.lockedFields.includes(field);
  for (const field of [...GUEST_FIELDS, "amount", "soldVia", "requests"]) {
    if (kept[field] === null || isSent(field)) kept[field] = gone[field];
  }
  if (isSent("amount")) kept.amountIsNet = gone.amountIsNet;
  const locked = new Set([...kept.lockedFields, ...gone.lockedFields]);
  kept.lockedFields = [...locked].sort();
  if (!isPlacedByPeople(kept)) Object.assign(kept, placeFrom([gone], kept));
  kept.memo = [kept.memo, gone.memo].filter(Boolean).join("\n");
  kept.claim = Math.min(...[kept, gone].map((it) => it.claim ?? Infinity));
  kept.keepsClaim = kept.claim < Infinity;
  takeMoney(kept, gone);
  if (gone.booking) {
    const { booking, externalId, pending, foreignAmount } = gone;
    Object.assign(kept, { booking, externalId, pending, foreignAmount });
    if (kept.status === "confirmed") kept.status = gone.status;
  }

  if (gone.isNew) {
    draft.stays.splice(draft.stays.indexOf(gone), 1);
  } else {
    cancel(draft, gone, { ...why, booking: null, externalId: null });
    putOnLink(gone, null);
  }
}

/** `listed` is a record that a link made for the guest of `stay`. One survives, with the link and its dates. */
export function mergeWithListed(draft, stay, listed) {
  if (workOn(listed) > workOn(stay)) return absorb(draft, listed, stay);
  const { linkId, onLink, soldRoomId, externalId } = listed;
  absorb(draft, stay, listed);
  sellAs(stay, soldRoomId);
  Object.assign(stay, { linkId, onLink, missing: false });
  stay.externalId ??= externalId;
}

/**
 * `booked` is a real booking on a link, and takes its nights from `others`, which that link made
 * from closed nights. Of the records that are its guest, the one with the owner's work survives.
 */
export function takeOver(draft, booked, others, isItsGuest) {
  const dates = datesOf(booked);
  const place = isPlacedByPeople(booked) ? {} : placeFrom(others, dates);
  const ownRecords = others.filter(isItsGuest);
  const inLine = booked.isNew
    ? [...ownRecords, booked]
    : [booked, ...ownRecords];
  const [kept, ...gone] = inLine.sort((a, b) => workOn(b) - workOn(a));
  for (const stay of ownRecords) {
    const checkIn = laterOf(stay.checkIn, dates.checkIn);
    const checkOut = earlierOf(stay.checkOut, dates.checkOut);
    narrowTo(draft, stay, { checkIn, checkOut });
  }
  for (const stay of gone) absorb(draft, kept, stay);
  Object.assign(kept, dates, place);

  for (const stay of others.filter((it) => !ownRecords.includes(it))) {
    const after = { checkIn: dates.checkOut, checkOut: heldUntil(stay) };
    addPiece(draft, stay, after, TAKEN_OVER);
    Object.assign(stay, { checkOut: dates.checkIn }, regrouping(stay));
    // Its nights were on the list already.
    if (kept.isNew) Object.assign(kept, { claim: stay.claim, isQuiet: true });
  }
}
