// What a channel's cancellation means. Each function gives false if it has to wait.
import { uniq } from "es-toolkit";
import { hasArrived } from "../../../../rules/status.js";
import { datesProblem } from "../report.js";
import { cancel } from "./draft.js";
import { describe } from "./following.js";
import { areDifferentGuests } from "./guests.js";
import { askAbout, join } from "./inputs.js";
import { staysLike } from "./match.js";
import { addRoomOf, takeNumberFrom } from "./placing.js";
import { narrowTo } from "./regroup.js";
import { partsOf, sharedAmong } from "./rooms.js";
import {
  datesOf,
  hasVanished,
  isFromNights,
  isLive,
  isWithin,
  LINK_LAG_MS,
  numberOf,
} from "./stays.js";
import { isNews, timeOf } from "./word.js";

const isApproved = ({ answer, chosen }) =>
  answer === "apply" || chosen?.action === "join";

function hold(draft, { cancellation }, reason, stays) {
  const input = cancellation.replacement ?? cancellation;
  askAbout(draft, input, "held", { reason, stays });
  return false;
}

function cancelStay(draft, { cancellation }, stay) {
  const externalId = cancellation.replacement?.report.externalId;
  if (isLive(stay)) {
    cancel(draft, stay, {
      by: isApproved(cancellation) && hasArrived(stay) ? "owner" : undefined,
      note: externalId && { code: "replaced", externalId },
    });
  }
  // A stay that had only vanished is now cancelled outright, so it is not revived if its nights close again.
  if (stay.onLink) stay.onLink.absence = null;
}

/** The number was matched by arrival alone. If another stay with that arrival has vanished, the number moves there. */
function correctGuess(draft, booking, stay) {
  const reopened = draft.stays.findLast(
    (it) => hasVanished(it) && !numberOf(it) && it.checkIn === stay.checkIn,
  );
  if (!reopened) return null;
  takeNumberFrom(stay);
  join(draft, booking, reopened);
  return reopened;
}

/** A guest in the house whose booking is replaced keeps the record, under the new number. */
function renumber(draft, { booking, word }, stays) {
  const replacing = word.inputs.findLast((it) => it.replacement)?.replacement;
  const next = draft.bookings.find(({ id }) => id === replacing?.bookingId);
  if (!next || draft.stays.some((it) => it.booking === next)) return false;
  next.datesFrom = booking.datesFrom;
  const note = { code: "replaces", externalId: booking.externalId };
  for (const stay of stays) {
    Object.assign(stay, { booking: next, externalId: next.externalId, note });
  }
  return true;
}

export function cancelBooking(draft, order) {
  const { booking, word } = order;
  const { cancellation, report, relisted } = word;
  let { stays } = order;
  const live = stays.filter(isLive);
  if (live.some(hasArrived) && renumber(draft, order, live)) return true;
  if (live.length > 0 && !isApproved(cancellation)) {
    if (booking.numberIsGuess && !report.checkOut) {
      const reopened = correctGuess(draft, booking, live[0]);
      if (!reopened) return hold(draft, word, "cancel_unsure", live);
      stays = [reopened];
    } else if (live.some(hasArrived)) {
      return hold(draft, word, "cancel_checked_in", live);
    }
  }

  const hasNews = word.inputs.some((input) => isNews(input, booking));
  const parts = sharedAmong(
    report,
    stays.map(() => ({})),
  );
  for (const [index, stay] of stays.entries()) {
    if (report.checkOut && isLive(stay) && isFromNights(stay)) {
      if (stay.checkIn === report.checkIn) narrowTo(draft, stay, report);
    }
    cancelStay(draft, word, stay);
    if (!hasNews) continue;
    if (word.latest && report.checkOut && !stay.linkId && !stay.by) {
      Object.assign(stay, datesOf(report));
    }
    describe(draft, order, parts[index], stay);
  }
  if (relisted && stays[0]?.checkOut > draft.today) {
    askAbout(draft, relisted, "still_listed", { stays });
  }
  return true;
}

/** The room may have been sold again on the same dates, so room and dates alone could cancel the wrong guest. */
const isUnsure = ({ cancellation, report }, stay) =>
  cancellation.trust === "forwarded" ||
  cancellation.route === "file" ||
  (stay.linkId && !report.checkOut) ||
  timeOf(cancellation) < stay.createdAt ||
  areDifferentGuests(stay.guestName, report.guestName);

/** A cancellation with no number may be about one room of a larger order, which it does not join. */
function cancelByRoomAndDates(draft, { booking, word }, stays) {
  const isWholeOrder = (stay) =>
    !stay.booking ||
    draft.stays.every(
      (it) => it.booking !== stay.booking || stays.includes(it),
    );
  for (const stay of stays) {
    if (isWholeOrder(stay)) join(draft, booking, stay);
    else cancelStay(draft, word, stay);
  }
  return true;
}

/** For a cancelled booking that has no stay: finds the one that it means, or leaves a record. */
export function cancelUnplaced(draft, order) {
  const { booking, word } = order;
  const { cancellation, report } = word;
  const parts = partsOf(draft, report);
  if (parts.length === 0) {
    booking.ignored = "not_a_room";
    return false;
  }
  const mayBeMeant = (stay) =>
    !cancellation.isForgotten &&
    isWithin(LINK_LAG_MS, cancellation.receivedAt, stay.createdAt);
  const alike = uniq(parts.flatMap((it) => staysLike(draft, it))).filter(
    mayBeMeant,
  );
  const chosenId = cancellation.chosen?.reservationId;
  const live = alike.filter(
    (it) => isLive(it) && (chosenId ?? it.id) === it.id,
  );
  // If a matching stay has vanished already, take it as the cancelled one. If that is wrong, the live stay's link will drop it too.
  const vanished = alike.filter(hasVanished);
  const isExplained =
    vanished.length >= parts.length && live.every(({ linkId }) => linkId);

  if (live.length > 0 && (chosenId || !isExplained)) {
    if (live.length > parts.length) {
      const input = cancellation.replacement ?? cancellation;
      askAbout(draft, input, "ambiguous", { stays: live });
      return false;
    }
    if (!isApproved(cancellation)) {
      const isSure =
        parts.every(({ room, roomCode }) => room || !roomCode) &&
        !live.some((stay) => isUnsure(word, stay));
      if (!isSure) return hold(draft, word, "cancel_unsure", live);
      if (live.some(hasArrived)) {
        return hold(draft, word, "cancel_checked_in", live);
      }
    }
    return cancelByRoomAndDates(draft, order, live);
  }
  const gone = booking.externalId || vanished.length > 0 ? vanished : alike;
  if (gone.length > 0) {
    return cancelByRoomAndDates(draft, order, gone.slice(-parts.length));
  }
  if (!booking.externalId && cancellation.route === "message") {
    askAbout(draft, cancellation, "unreadable", { reason: "no_id" });
    return false;
  }

  booking.state = "cancelled";
  const isStay = report.checkOut && !datesProblem(report);
  if (!isStay || !parts.every(({ room }) => room)) {
    // The cancellation came before its booking. A cancelled stay is recorded once the room and dates arrive.
    booking.ignored = "cancelled_before";
    return false;
  }
  for (const part of parts) {
    addRoomOf(draft, booking, part, { status: "cancelled" });
  }
  return true;
}
