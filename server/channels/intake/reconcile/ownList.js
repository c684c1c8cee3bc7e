// A row of the owner's own list becomes a direct stay, unless the desk has it already.
// The stay is then the owner's to edit, so a row is applied only once.
import { pickBy } from "es-toolkit";
import { DIRECT_DEFAULTS } from "../../../../rules/reservations.js";
import { addStay } from "./draft.js";
import { GUEST_FIELDS } from "./guests.js";
import { addBooking, askAbout, isSetAside } from "./inputs.js";
import { matchListedRooms } from "./match.js";
import { partsOf } from "./rooms.js";
import { datesOf } from "./stays.js";
import { isForeign } from "./word.js";

const ROW_FIELDS = [...GUEST_FIELDS, "externalId", "memo", "source"];

function statusOf({ kind, noShow }) {
  if (kind === "cancelled") return "cancelled";
  return noShow ? "no_show" : "confirmed";
}

function applyRow(draft, part, stay) {
  const isOtherMoney = isForeign(part, draft.currency);
  const amount = isOtherMoney ? undefined : part.amount;
  const fields = {
    roomId: part.room.id,
    ...datesOf(part),
    status: statusOf(part),
    note: { code: "imported" },
    foreignAmount: isOtherMoney ? part : undefined,
  };
  if (!stay) {
    const isGiven = (value, field) => ROW_FIELDS.includes(field);
    return addStay(draft, {
      ...DIRECT_DEFAULTS,
      source: "phone",
      ...pickBy(part, isGiven),
      ...fields,
      soldRoomId: null,
      amount: amount ?? null,
      amountIsTyped: true,
      paidAmount: part.paidAmount ?? ((part.paid && amount) || 0),
    });
  }
  if (stay.source !== "channel" && stay.status === "confirmed") {
    Object.assign(stay, fields, { amount: amount ?? stay.amount });
    stay.guestPhone ??= part.guestPhone ?? null;
  }
  return stay;
}

function whatIsLacking(report, parts) {
  if (!report.checkIn || !report.checkOut) return "no_dates";
  if (parts.every(({ room }) => room)) return null;
  return report.roomCode ? "unknown_room" : "no_room";
}

export function reconcileOwnList(draft) {
  for (const input of draft.inputs) {
    const isOpen = !input.bookingId && !input.problem && !isSetAside(input);
    if (input.route !== "list" || !isOpen) continue;
    const parts = partsOf(draft, { ...input.report, roomId: input.roomId });
    const reason = whatIsLacking(input.report, parts);
    if (reason) {
      askAbout(draft, input, "unreadable", { reason });
      continue;
    }
    const stayOf = matchListedRooms(draft, parts);
    const stays = parts.map((part) => applyRow(draft, part, stayOf.get(part)));
    const direct = stays.filter(({ channelId }) => !channelId);
    const booking =
      direct.find((it) => it.booking)?.booking ?? addBooking(draft);
    Object.assign(booking, { state: "booked", position: input.position });
    for (const stay of direct) stay.booking ??= booking;
    for (const { id } of stays) draft.claimed.add(id);
    Object.assign(input, { bookingId: booking.id, stays });
  }
}
