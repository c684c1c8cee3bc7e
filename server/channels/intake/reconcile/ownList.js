// What people tell of a stay: a row of the owner's own list, or a channel's booking entered by hand.
// The stay is then the desk's to edit, so a row is applied once, and an edit of it only where it differs.
import { catalogueEntry } from "../../catalogue/index.js";
import { cancel } from "./draft.js";
import { addBooking, askAbout, isSetAside } from "./inputs.js";
import { matchOwnRooms } from "./match.js";
import {
  hasNumber,
  matchByHand,
  matchListedRooms,
  takeShareOfStay,
} from "./matchOwn.js";
import {
  addListedStay,
  asFilledIn,
  giveToChannel,
  isTheDesks,
  takeChanges,
} from "./ownFields.js";
import { partsOf } from "./rooms.js";
import { isLive, numberOf, overlaps } from "./stays.js";
import { isForeign, isOwn } from "./word.js";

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

/** The row's stays get a booking, by which its edits and the channel's messages find them. */
function attach(draft, input, stays) {
  for (const stay of stays) {
    // A room that the guest took by phone is no part of a channel's order.
    const sibling = stays.find(
      (it) => it.booking && it.channelId === stay.channelId,
    );
    stay.booking ??=
      sibling?.booking ??
      Object.assign(addBooking(draft), {
        state: "booked",
        position: input.position,
      });
    const { booking, channelId } = stay;
    booking.channelId = channelId;
    if (channelId) booking.datesFrom ??= "report";
    // The desk can still correct the number, so it is kept on the stay and not yet on the booking.
    if (
      channelId &&
      !stay.byHand &&
      !numberOf(stay) &&
      input.report.externalId
    ) {
      stay.externalId = booking.externalId = input.report.externalId;
    }
    draft.claimed.add(stay.id);
    if (input.route === "hand") stay.by = "owner";
    else stay.note = { code: "imported" };
  }
  Object.assign(input, { bookingId: stays[0].booking.id, stays });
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

/** A number that a stay on other nights has is a typing mistake. Using it would make two guests one booking. */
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
  // A row on wholly other nights can be an edit only of a stay that the desk may still move.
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

  // The id and the unit that the desk's form gave for each room.
  const fromForm = [...(input.fromForm ?? [])];
  const placed = parts.map((part) => {
    const stay = stayOf.get(part);
    const { id, ...unit } = fromForm.shift() ?? {};
    if (!stay) {
      const added = addListedStay(draft, withOwnNumber(draft, input, part));
      return Object.assign(added, id && { id }, unit);
    }
    if (stay.roomId === part.roomId) Object.assign(stay, unit);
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
    const whole =
      !reason &&
      input.route === "list" &&
      !input.editOf &&
      takeShareOfStay(draft, parts);
    if (reason) askAbout(draft, input, "unreadable", { reason });
    else if (whole) input.stays = [whole];
    else applyRow(draft, input, parts);
  }

  for (const stay of draft.stays) {
    const channel = !stay.channelId && channelNamed(draft, stay.soldVia);
    if (!channel) continue;
    giveToChannel(stay, channel.id);
    Object.assign(stay.booking, { channelId: channel.id, datesFrom: "report" });
  }
}
