// What people tell of a stay: a row of the owner's own list, or a channel's booking entered by hand.
// The stay is then the desk's to edit, so a row is applied once, and an edit of it only where it differs.
import { pick } from "es-toolkit";
import {
  DIRECT_DEFAULTS,
  editableFields,
} from "../../../../rules/reservations.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { addStay, cancel, revive } from "./draft.js";
import { GUEST_FIELDS, isMasked } from "./guests.js";
import { addBooking, askAbout, isSetAside } from "./inputs.js";
import { matchOwnRooms } from "./match.js";
import { hasNumber, matchByHand, matchListedRooms } from "./matchOwn.js";
import { partsOf } from "./rooms.js";
import { datesOf, isLive, numberOf, overlaps } from "./stays.js";
import { isForeign, isOwn } from "./word.js";

const PLACE = ["roomId", "checkIn", "checkOut"];
const DETAILS = [...GUEST_FIELDS, "amount", "paidAmount", "paymentMethod"];

const isTheDesks = (stay) => editableFields(stay).includes("checkIn");

function statusOf({ kind, noShow }) {
  if (kind === "cancelled") return "cancelled";
  return noShow ? "no_show" : "confirmed";
}

/** The connected channel that `soldOn` names: by "other:" and its id, its code, or a brand's that sells through it. */
function channelNamed({ channels }, soldOn) {
  if (!soldOn) return undefined;
  const connected = channels.filter(({ archivedAt }) => !archivedAt);
  return (
    connected.find((it) => [it.code, `other:${it.id}`].includes(soldOn)) ??
    connected.find(({ code }) => code === catalogueEntry(soldOn)?.via)
  );
}

/** A row's rooms, each with its share of the row as a stay's fields. */
function roomsIn(draft, { report, roomId }) {
  const channelId = channelNamed(draft, report.soldOn)?.id;
  return partsOf(draft, { ...report, roomId }).map((part) => {
    const isOtherMoney = isForeign(part, draft.currency);
    const amount = isOtherMoney ? undefined : part.amount;
    return {
      ...part,
      channelId,
      roomId: part.room?.id,
      status: statusOf(part),
      amount,
      paidAmount: part.paidAmount ?? (part.paid && amount),
      foreignAmount: isOtherMoney ? part : undefined,
    };
  });
}

/** It is the channel's from now on, and the channel's own word will outrank what people typed. */
function giveToChannel(stay, channelId) {
  Object.assign(stay, {
    source: "channel",
    channelId,
    soldRoomId: stay.roomId,
    soldVia: null,
    discountId: null,
    byHand: true,
  });
  if (stay.isNew || stay.paidAmount === 0) stay.paymentMethod = "channel";
}

/** A channel that is not connected yet is noted as `soldVia`, and gets the stay once it is. */
function noteSeller(stay, { channelId, soldOn = null, source = "phone" }) {
  if (stay.channelId && !stay.byHand) return;
  if (channelId) return giveToChannel(stay, channelId);
  const direct = { channelId: null, soldRoomId: null, byHand: false };
  Object.assign(stay, direct, { source, soldVia: soldOn });
}

function addListedStay(draft, part, id) {
  const stay = addStay(draft, {
    ...DIRECT_DEFAULTS,
    ...pick(part, [...PLACE, "status", "foreignAmount"]),
    ...(id && { id }),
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

/** What the desk wrote since the row's last import stays. */
function memoAfter({ memo }, was = "", now = "") {
  if (was && memo.includes(was)) return memo.replace(was, () => now).trim();
  return memo.includes(now) ? memo : `${memo}\n${now}`.trim();
}

/** Gives `stay` what `part` says otherwise than `earlier`. False if the channel's word overrules some of it. */
function takeChanges(draft, stay, earlier, part) {
  const isChanged = (field) =>
    part[field] !== undefined && part[field] !== earlier[field];
  if (part.soldOn !== earlier.soldOn) noteSeller(stay, part);
  const editable = editableFields(stay);
  for (const field of [...DETAILS, "externalId"].filter(isChanged)) {
    if (editable.includes(field) || !stay.channelId) stay[field] = part[field];
  }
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
    stay.roomId = part.roomId;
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

/** As the earlier row of a stay that no row made, this leaves only its blanks to be filled. */
function asFilledIn(stay, part) {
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

/** The row's stays get a booking, by which its edits and the channel's messages find them. */
function attach(draft, input, stays) {
  const booking =
    stays.find((it) => it.booking)?.booking ??
    Object.assign(addBooking(draft), {
      state: "booked",
      position: input.position,
    });
  for (const stay of stays) {
    stay.booking ??= booking;
    draft.claimed.add(stay.id);
    if (input.route === "hand") stay.by = "owner";
    else stay.note = { code: "imported" };
  }
  const sold = stays.find((it) => it.channelId && it.booking === booking);
  booking.channelId = sold?.channelId ?? null;
  if (sold) {
    booking.datesFrom ??= "report";
    // While the desk can still mend a stay's number, only the stay has it.
    if (!sold.byHand && !numberOf(sold) && input.report.externalId) {
      sold.externalId = booking.externalId = input.report.externalId;
    }
  }
  Object.assign(input, { bookingId: booking.id, stays });
}

function whatIsLacking(report, parts) {
  if (!report.checkIn || !report.checkOut) return "no_dates";
  if (parts.every(({ room }) => room)) return null;
  return report.roomCode ? "unknown_room" : "no_room";
}

/** For each room of the `earlier` row that has a stay: `{ stay, part }`. */
function staysOfRow(draft, earlier) {
  const stays = draft.stays.filter(
    ({ booking }) => booking && booking.id === earlier?.bookingId,
  );
  if (stays.length === 0) return [];
  const parts = roomsIn(draft, earlier);
  return [...matchOwnRooms(parts, stays)].map(([part, stay]) => ({
    stay,
    part,
  }));
}

/** A number that a stay on other nights has is a slip. Taking it would make two guests one booking. */
function withOwnNumber(draft, input, part) {
  const others = draft.stays.filter(
    (it) => hasNumber(it, part) && (isLive(it) || !it.byHand),
  );
  const isFurtherRoom = others.some((it) => isLive(it) && overlaps(it, part));
  if (others.length === 0 || isFurtherRoom) return part;
  input.numberTakenBy = others[0];
  return { ...part, externalId: undefined };
}

function applyRow(draft, input, parts) {
  const rowWithId = (id) => draft.inputs.find((it) => it.id === id);
  const { action } = input.chosen ?? {};
  const doubted = action !== "new_stay" && rowWithId(input.mayBeEditOf);
  const mayHaveMoved = doubted && !isSetAside(doubted) && doubted;
  if (action === "join" && mayHaveMoved) input.editOf = mayHaveMoved.id;
  // Only a stay that is still the desk's to move can be the row on quite other nights.
  const isStillIts = ({ stay }) =>
    overlaps(stay, input.report) ||
    (isTheDesks(stay) && ["confirmed", "cancelled"].includes(stay.status));
  const earlier = staysOfRow(draft, rowWithId(input.editOf)).filter(isStillIts);
  const { stayOf, candidatesOf } =
    input.route === "hand"
      ? matchByHand(draft, parts)
      : matchListedRooms(draft, parts, { chosen: input.chosen, earlier });

  const [reason, candidates] =
    candidatesOf.size > 0
      ? ["channel_stay", [...candidatesOf.values()].flat()]
      : ["edited_row", staysOfRow(draft, mayHaveMoved).map((it) => it.stay)];
  const stays = stayOf.size === 0 ? candidates.filter(isLive) : [];
  if (stays.length > 0) {
    return askAbout(draft, input, "ambiguous", { reason, stays });
  }

  const placed = parts.map((part) => {
    const stay = stayOf.get(part);
    if (!stay)
      return addListedStay(
        draft,
        withOwnNumber(draft, input, part),
        input.stayId,
      );
    const before = earlier.find((it) => it.stay === stay)?.part;
    if (!takeChanges(draft, stay, before ?? asFilledIn(stay, part), part)) {
      input.ignored = "set_by_channel";
    }
    return stay;
  });
  for (const { stay } of earlier) {
    if (placed.includes(stay) || !isTheDesks(stay)) continue;
    if (stay.status === "confirmed") cancel(draft, stay);
    placed.push(stay);
  }
  attach(draft, input, placed);
}

export function reconcileOwnList(draft) {
  for (const input of draft.inputs) {
    if (!isOwn(input) || input.problem || isSetAside(input)) continue;
    if (input.bookingId) continue;
    const parts = roomsIn(draft, input);
    const reason = whatIsLacking(input.report, parts);
    if (reason) askAbout(draft, input, "unreadable", { reason });
    else applyRow(draft, input, parts);
  }

  for (const stay of draft.stays) {
    const channel = !stay.channelId && channelNamed(draft, stay.soldVia);
    if (!channel) continue;
    giveToChannel(stay, channel.id);
    Object.assign(stay.booking, { channelId: channel.id, datesFrom: "report" });
  }
}
