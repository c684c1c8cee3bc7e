// A "booked" report about stays that already have its number.
import { isLive, REVIVED } from "../stays.js";
import { twinsOf } from "./joining.js";
import { completedByLink, staysNear } from "./nearby.js";
import { placeNewBooking, placeParts } from "./newBooking.js";
import { takeNumberFrom } from "./numberless.js";
import { feedPrintOf, isNewerThan, isOlderThan } from "./order.js";
import { isUnmapped, sharedAmong } from "./parts.js";
import { updateStay } from "./placing.js";
import { askForRoom, askOwner, unreadable } from "./verdicts.js";

/** Each part with the stay that is its room's, or else with any that is left. */
function pairUp(parts, stays) {
  const left = new Set(stays);
  const take = (stay) => (left.delete(stay) ? stay : undefined);
  const inRoom = parts.map(({ room }) =>
    take([...left].find((stay) => stay.soldRoomId === room?.id)),
  );
  const pairs = parts.map((part, i) => [part, inRoom[i] ?? take([...left][0])]);
  return { pairs, surplus: [...left] };
}

async function updateBooking(ledger, entry, givenParts, stays, extra) {
  const { report } = entry;
  const isFresh = !isOlderThan(entry, stays[0]);
  const namesRooms = givenParts.some((part) => part.room);
  const parts = namesRooms
    ? givenParts
    : sharedAmong(
        report,
        stays.map(() => ({})),
      );
  const { pairs, surplus } = pairUp(parts, stays);
  for (const [part, stay] of pairs) {
    if (stay) await updateStay(ledger, entry, part, stay, extra);
    else if (isFresh && part.room && part.checkOut) {
      await placeParts(ledger, entry, [part]);
    }
  }
  // The order seems to have lost a room, which is too little to cancel on.
  for (const stay of isFresh ? surplus.filter(isLive) : []) {
    await ledger.save(stay, { missing: !stay.intake.kept });
  }
}

/** The part with whole dates, if closed nights that no booking explains stand where it says. */
async function movedOnLink(ledger, part, stay) {
  if (!part.checkIn) return null;
  const room = ledger.rooms.find(({ id }) => id === stay.soldRoomId);
  const stays = await staysNear(ledger, { ...part, room: part.room ?? room });
  const others = stays.filter((other) => other !== stay);
  if (!part.checkOut) return completedByLink(ledger, part, others);
  return twinsOf(part, others).some(isLive) ? part : null;
}

async function reportOnCancelled(ledger, entry, parts, stays) {
  const [stay] = stays;
  const isNewer = isNewerThan(entry, stay.intake, stay.updatedAt);
  if (entry.restores || (entry.route === "feed" && isNewer)) {
    return updateBooking(ledger, entry, parts, stays, REVIVED);
  }
  // A link that lists nights shows a change of dates as one stay gone and another come.
  const moved =
    stay.intake.vanished &&
    !isOlderThan(entry, stay) &&
    (await movedOnLink(ledger, parts[0], stay));
  if (moved) return updateBooking(ledger, entry, [moved], [stay], REVIVED);

  const hasNews =
    entry.route === "feed"
      ? !entry.report.reportedAt && stay.intake.feedPrint
      : entry.report.reportedAt > stay.updatedAt &&
        !isOlderThan(entry, stay) &&
        entry.report.reportedAt !== stay.intake.reportedAt;
  if (hasNews && stay.checkOut > ledger.change.today) {
    return askOwner("still_listed", {}, stays);
  }
  return updateBooking(ledger, entry, parts.slice(0, stays.length), stays);
}

export async function reportOnKnown(ledger, entry, parts, known) {
  const feedPrint = feedPrintOf(entry);
  if (feedPrint && known.some(({ intake }) => intake.feedPrint === feedPrint)) {
    ledger.writes.push({ id: known[0].id, outcome: "unchanged" });
    return;
  }
  const stays = known.filter(isLive);
  if (stays.length === 0) return reportOnCancelled(ledger, entry, parts, known);

  const [stay] = stays;
  const { checkIn, checkOut } = entry.report;
  if (isOlderThan(entry, stay))
    return updateBooking(ledger, entry, parts, stays);

  // A stay's link knows its room. Otherwise a new code may mean another room.
  const isNewCode = (part) =>
    isUnmapped(part) &&
    (parts.length > stays.length ||
      !stays.some(
        ({ mappingId, intake }) =>
          intake.roomCode === part.roomCode || (mappingId && !intake.roomCode),
      ));
  if (parts.some(isNewCode)) return askForRoom(parts.find(isNewCode));

  // The nights that it was joined to are still closed on their link, so they are another guest's.
  const isElsewhere = parts.every(
    ({ room }) => room && room.id !== stay.soldRoomId,
  );
  if (stay.intake.fromNights && isElsewhere && checkOut) {
    await takeNumberFrom(ledger, stay);
    return placeNewBooking(ledger, entry, parts);
  }

  if (checkIn && !checkOut && checkIn !== stay.checkIn) {
    const moved = await movedOnLink(ledger, parts[0], stay);
    const arrival = stay.intake.fromNights &&
      checkIn > stay.checkIn &&
      checkIn < stay.checkOut && {
        ...parts[0],
        checkOut: stay.checkOut,
        endIsGuessed: true,
      };
    if (!moved && !arrival) return unreadable("no_dates");
    return updateBooking(ledger, entry, [moved || arrival], [stay]);
  }
  return updateBooking(ledger, entry, parts, stays);
}
