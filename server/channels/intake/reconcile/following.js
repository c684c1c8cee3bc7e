// What a booking's word means for the stays that it has.
import { fingerprint } from "../report.js";
import { ask, cancel, changeDates, revive } from "./draft.js";
import { takeDetails } from "./guests.js";
import { askAbout, askForRoom } from "./inputs.js";
import { matchOwnRooms, staysLike } from "./match.js";
import { UNPLACED } from "./places.js";
import { addRoomOf, arrivalOnLink, takeArrival } from "./placing.js";
import { addPiece, mergeWithListed, narrowTo, TAKEN_OVER } from "./regroup.js";
import { isUnmapped, partsOf, roomCodesOf, sharedAmong } from "./rooms.js";
import {
  cancelledAt,
  datesOf,
  hasNight,
  hasSameDates,
  hasVanished,
  isFromNights,
  isLive,
  isPlaceholder,
  overlaps,
  putOnLink,
  sellAs,
} from "./stays.js";
import { isFirstMessage, isForeign, isNews, timeOf } from "./word.js";

const RETURNED = { note: { code: "returned" } };

/** The number was put on a stay made from closed nights, and the full booking now shows that to be another guest. */
export function isMisjoined(draft, { booking, word, stays }) {
  const [stay] = stays;
  if (!stay || !isLive(stay) || !isFromNights(stay)) return false;
  const [part] = word.report.checkOut ? partsOf(draft, word.report) : [];
  return Boolean(
    (part?.room && part.room.id !== stay.soldRoomId) ||
    (part && booking.numberIsGuess && part.checkIn !== stay.checkIn),
  );
}

/** Gives `stay` its share of the booking's guest, price and number. */
export function describe(draft, { booking, word }, part, stay) {
  takeDetails(stay, part, { replaces: Boolean(word.latest) });
  stay.externalId = booking.externalId ?? stay.externalId;
  // Another currency is never converted: the history keeps the figure, once.
  const foreign = word.inputs.find((it) =>
    isForeign(it.report, draft.currency),
  );
  if (foreign && isNews(foreign, booking)) stay.foreignAmount = foreign.report;
}

/** False if the link's event changed after the report was written: then the link's dates count. */
function isNewerThanLink(input, { onLink }) {
  if (!onLink?.listedAt) return true;
  const { reportedAt } = input.report;
  if (reportedAt) return reportedAt >= onLink.listedAt;
  return isFirstMessage(input)
    ? !onLink.wasChanged
    : input.position > onLink.position;
}

function moveToRoom(draft, stay, roomId) {
  // The link still shows the nights that the stay gives up, so they are watched until they reopen.
  if (stay.onLink && !stay.onLink.key && !stay.wasCancelled) {
    const left = { ...stay, ...UNPLACED, roomId: stay.soldRoomId };
    addPiece(draft, left, datesOf(stay), TAKEN_OVER);
  }
  sellAs(stay, roomId);
  putOnLink(stay, null);
  stay.externalId = stay.booking.externalId;
}

function setDates(draft, stay, dates, input) {
  // What the link showed was about the old dates, so the stay must be found on it again.
  if (stay.onLink && !stay.onLink.key && !hasSameDates(stay, dates)) {
    putOnLink(stay, stay.linkId);
  }
  if (!isFromNights(stay) || stay.wasCancelled) {
    return changeDates(draft, stay, dates, { inputId: input.id });
  }
  narrowTo(draft, stay, dates);
  return true;
}

/** Booking.com's mail about a change gives only the new arrival. */
function followArrival(draft, stay, part, input) {
  const { checkIn } = part;
  const isHeld = !stay.wasCancelled;
  if (isHeld && isFromNights(stay) && hasNight(stay, checkIn)) {
    return setDates(draft, stay, { checkIn, checkOut: stay.checkOut }, input);
  }
  const room = part.room ?? { id: stay.soldRoomId };
  const arrival = arrivalOnLink(draft, { checkIn, room }, stay);
  if (!arrival) {
    askAbout(draft, input, "unreadable", { reason: "no_dates" });
    return false;
  }
  const comesEarlier = isHeld && arrival.checkOut === stay.checkIn;
  const { checkOut } = comesEarlier ? stay : arrival;
  if (!setDates(draft, stay, { checkIn, checkOut }, input)) return false;
  takeArrival(draft, stay, arrival);
  return true;
}

/** False if the move has to wait for an answer. */
function move(draft, { booking, word }, part, stay) {
  const { latest } = word;
  if (!isNewerThanLink(latest, stay)) return true;
  const wasThere = isIn(stay, part);
  if (part.room && part.room.id !== stay.soldRoomId) {
    moveToRoom(draft, stay, part.room.id);
  }
  if (!part.checkOut) {
    const isSame = !part.checkIn || part.checkIn === stay.checkIn;
    return isSame || followArrival(draft, stay, part, latest);
  }
  const isDone = setDates(draft, stay, part, latest);
  Object.assign(booking, { datesFrom: "report", numberIsGuess: false });
  const listed =
    !wasThere &&
    isDone &&
    listedAs(draft, { ...part, room: { id: stay.soldRoomId } });
  if (listed) mergeWithListed(draft, stay, listed);
  return isDone;
}

/** The record that a link of bookings made for `part` from an event that no report has told of. */
const listedAs = (draft, part) =>
  staysLike(draft, part, (it) => it.onLink?.key && !it.booking).find(isLive);

const isIn = (stay, { room, checkIn, checkOut }) =>
  (!room || room.id === stay.soldRoomId) &&
  (!checkIn || checkIn === stay.checkIn) &&
  (!checkOut || checkOut === stay.checkOut);

/** A link with no codes shows a change as one stay gone and another come. */
function isListedElsewhere(draft, part, stay) {
  const place = { ...part, room: part.room ?? { id: stay.soldRoomId } };
  if (!part.checkIn) return false;
  if (!part.checkOut) return Boolean(arrivalOnLink(draft, place, stay));
  const isThere = (it) =>
    isPlaceholder(it) && it.soldRoomId === place.room.id && overlaps(it, part);
  return Boolean(draft.stays.some(isThere) || listedAs(draft, place));
}

/** The word says booked, and the stay is cancelled. False if the owner is asked about that. */
function followCancelled(draft, { booking, word }, part, stay) {
  const { latest, overruled } = word;
  const isFromFeed = latest.route === "feed";
  const wasCalledOff = booking.state === "cancelled";
  const mayHaveMoved =
    hasVanished(stay) && !isIn(stay, part) && isNewerThanLink(latest, stay);
  if (
    (overruled && wasCalledOff) ||
    (isFromFeed && latest.report.reportedAt > cancelledAt(stay)) ||
    (mayHaveMoved && isListedElsewhere(draft, part, stay))
  ) {
    revive(draft, stay, { ...RETURNED, wasCancelled: true });
    return true;
  }
  // A link that lists booking codes would still show this one, unless the booking moved to another room.
  const isOutOfItsSight =
    !stay.onLink?.isCode || (part.room && part.room.id !== stay.soldRoomId);
  const isUpdate = isFromFeed || (latest.report.isChange && !wasCalledOff);
  const mayBeComing =
    ((mayHaveMoved && isOutOfItsSight) ||
      (isUpdate && timeOf(latest) >= cancelledAt(stay))) &&
    (part.checkOut ?? stay.checkOut) > draft.today;
  if (mayBeComing) askAbout(draft, latest, "still_listed", { stays: [stay] });
  return !mayBeComing;
}

/** A room code that is new to the booking may mean a change of room, unless the stay's link says where it is. */
function newCodeAmong(parts, { booking, word, stays }) {
  const earlierCodes = word.inputs
    .filter((input) => !isNews(input, booking))
    .flatMap(({ report }) => roomCodesOf(report))
    .filter(Boolean);
  const isKnown = (code) =>
    parts.length <= stays.length &&
    (earlierCodes.includes(code) ||
      (earlierCodes.length === 0 && stays.some(({ linkId }) => linkId)));
  return parts.find((it) => isUnmapped(it) && !isKnown(it.roomCode))?.roomCode;
}

/** A later report lacks one of the order's rooms. It may only be incomplete, so the owner is asked. */
function askAboutSurplus(draft, stay, input) {
  const answer = ask(draft, {
    id: fingerprint(stay.id, "missing"),
    kind: "missing",
    reason: "not_in_order",
    inputId: input.id,
    groupId: stay.id,
    stayIds: [stay.id],
  });
  stay.missing = !answer;
  if (answer?.action === "cancel") cancel(draft, stay, { by: "owner" });
}

function askAboutContradictions(draft, { word, stays }) {
  const live = stays.filter(isLive);
  if (live.length === 0) return;
  const { overruled, unsure } = word;
  // The open feed's times are the channel's own, while a message's may be a forwarder's.
  if (overruled?.route === "message" && overruled.report.reportedAt) {
    const input = overruled.replacement ?? overruled;
    askAbout(draft, input, "held", { reason: "cancel_unsure", stays: live });
  }
  for (const input of unsure) {
    askAbout(draft, input, "held", { reason: "change_unsure", stays: live });
  }
}

/** One room of the order. False if it has to wait for an answer. */
function followPart(draft, order, part, stay) {
  const { booking, word } = order;
  const isFresh = isNews(word.latest, booking) || word.latest.chosen;
  if (isFresh && !isLive(stay) && !followCancelled(draft, order, part, stay)) {
    return false;
  }
  if (isFresh && isLive(stay) && !move(draft, order, part, stay)) return false;
  // Taking over closed nights may have left the booking on another record.
  const kept =
    stay.booking && draft.stays.includes(stay)
      ? stay
      : draft.stays.findLast((it) => it.booking === booking);
  describe(draft, order, part, kept);
  if (!isLive(kept)) return true;
  kept.pending = part.pending && (Boolean(isFresh) || kept.pending);
  if (isFresh && part.noShow && kept.status === "confirmed") {
    kept.status = "no_show";
  }
  return true;
}

/** False if the booking has to wait for an answer. */
export function followWord(draft, order) {
  const { booking, word, stays } = order;
  const { latest, report } = word;
  const named = partsOf(draft, report);
  const live = stays.filter(isLive);
  const hasRoom = (stay) =>
    draft.rooms.some(({ id }) => id === stay.soldRoomId);
  const mayBeBack = word.overruled || latest.route === "feed" || latest.chosen;
  const isHomeless =
    mayBeBack && report.checkOut > draft.today && !stays.some(hasRoom);
  const roomCode =
    isNews(latest, booking) &&
    (isHomeless
      ? named.find(isUnmapped)?.roomCode
      : live.length > 0 && newCodeAmong(named, order));
  if (roomCode) {
    askForRoom(draft, latest, roomCode, { report, stays: live });
    return false;
  }
  const namesRooms = named.length === 0 || named.some(({ room }) => room);
  const unnamed = (live.length > 0 ? live : stays).map(() => ({}));
  const parts = namesRooms ? named : sharedAmong(report, unnamed);
  const stayOf = matchOwnRooms(parts, stays);

  const inOrder = new Set(stayOf.values());
  for (const stay of live.filter(({ linkId }) => !linkId)) {
    if (inOrder.has(stay) || stay.checkOut <= draft.today) stay.missing = false;
    else askAboutSurplus(draft, stay, latest);
  }
  const hasNews = word.inputs.some((it) => isNews(it, booking) || it.chosen);
  const done = (hasNews ? parts : []).map((part) => {
    const isAdded = isNews(latest, booking) && part.room && part.checkOut;
    const stay =
      stayOf.get(part) ?? (isAdded && addRoomOf(draft, booking, part));
    return !stay || followPart(draft, order, part, stay);
  });
  askAboutContradictions(draft, order);
  return done.every(Boolean);
}
