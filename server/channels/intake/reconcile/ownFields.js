// Puts on a stay what people told of it. `part` is one room's share of a row, as a stay's fields.
import { pick } from "es-toolkit";
import {
  DIRECT_DEFAULTS,
  editableFields,
} from "../../../../rules/reservations.js";
import { addStay, revive } from "./draft.js";
import { GUEST_FIELDS, isMasked } from "./guests.js";
import { UNPLACED } from "./places.js";
import { datesOf, isLive } from "./stays.js";

const PLACE = ["roomId", "checkIn", "checkOut"];
const DETAILS = [...GUEST_FIELDS, "amount", "paidAmount", "paymentMethod"];

export const isTheDesks = (stay) => editableFields(stay).includes("checkIn");

/** A channel collects for what it sold, unless the desk has taken money already. */
function leaveToChannel(stay) {
  if (stay.isNew || stay.paidAmount === 0) stay.paymentMethod = "channel";
}

/** It is the channel's from now on, and the channel's own word will outrank what people typed. */
export function giveToChannel(stay, channelId) {
  Object.assign(stay, {
    source: "channel",
    channelId,
    soldRoomId: stay.soldRoomId ?? stay.roomId,
    soldVia: null,
    discountId: null,
    payBy: null,
    byHand: true,
  });
  leaveToChannel(stay);
}

/** A channel that is not connected yet is noted as `soldVia`, and gets the stay once it is. */
function noteSeller(stay, { channelId, soldOn = null, source = "phone" }) {
  if (stay.channelId && !stay.byHand) return;
  if (channelId) return giveToChannel(stay, channelId);
  const direct = { channelId: null, byHand: false };
  if (stay.soldRoomId === stay.roomId) stay.soldRoomId = null;
  Object.assign(stay, direct, { source, soldVia: soldOn });
  if (soldOn) leaveToChannel(stay);
  else if (stay.paymentMethod === "channel") {
    stay.paymentMethod = DIRECT_DEFAULTS.paymentMethod;
  }
}

export function addListedStay(draft, part) {
  const stay = addStay(draft, {
    ...DIRECT_DEFAULTS,
    ...pick(part, [...PLACE, "status", "foreignAmount"]),
    adults: null,
    children: null,
    amountIsTyped: true,
  });
  noteSeller(stay, part);
  for (const field of [...DETAILS, "externalId", "memo"]) {
    stay[field] = part[field] ?? stay[field];
  }
  return stay;
}

/** Replaces the row's earlier note in the memo, and keeps what the desk has added. */
function memoAfter({ memo }, was = "", now = "") {
  if (was && memo.includes(was)) return memo.replace(was, () => now).trim();
  return memo.includes(now) ? memo : `${memo}\n${now}`.trim();
}

/** Applies the fields in which `part` differs from `earlier`. False if the channel's word overrules some. */
export function takeChanges(draft, stay, earlier, part) {
  const isChanged = (field) =>
    part[field] !== undefined && part[field] !== earlier[field];
  if (part.soldOn !== earlier.soldOn) noteSeller(stay, part);
  const editable = editableFields(stay);
  const { paidAmount, refundedAmount } = stay;
  const isPaidAtDesk =
    paidAmount !== (earlier.paidAmount || 0) || refundedAmount > 0;
  for (const field of [...DETAILS, "externalId"].filter(isChanged)) {
    if (editable.includes(field) || !stay.channelId) stay[field] = part[field];
  }
  // A list that lags behind the desk takes no payment back.
  if (isPaidAtDesk) stay.paidAmount = Math.max(stay.paidAmount, paidAmount);
  if (isChanged("amount") && editable.includes("amount")) {
    Object.assign(stay, { amountIsTyped: true, discountId: null });
  }
  if (part.memo !== earlier.memo) {
    stay.memo = memoAfter(stay, earlier.memo, part.memo);
  }

  const moves = [...PLACE, "status"].filter(isChanged);
  if (!isTheDesks(stay)) {
    return moves.every((field) => stay[field] === part[field]);
  }
  if (moves.includes("roomId")) {
    Object.assign(stay, UNPLACED, { roomId: part.roomId });
    stay.soldRoomId &&= part.roomId;
  }
  if (isChanged("checkIn") || isChanged("checkOut")) {
    Object.assign(stay, datesOf(part));
  }
  if (part.status !== "confirmed") {
    const isNews = moves.includes("status") && stay.status === "confirmed";
    if (isNews) stay.status = part.status;
  } else if (moves.length > 0) {
    revive(draft, stay);
  }
  return true;
}

/** A stay that no row made has no earlier row to compare with. This stands in for one, so that the row fills only blanks. */
export function asFilledIn(stay, part) {
  const isBlank = (field) =>
    [null, 0].includes(stay[field]) ||
    (field === "guestName" && isMasked(stay.guestName));
  const filled = [...DETAILS, "externalId"].filter((it) => !isBlank(it));
  return {
    ...pick(part, [...PLACE, ...filled]),
    // The desk knows better than the list who has come, and whose stay fell through.
    status:
      part.status === "confirmed" && (isLive(stay) || !stay.channelId)
        ? part.status
        : stay.status,
  };
}
