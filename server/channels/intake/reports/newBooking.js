// A "booked" report whose number, if it has one, no stay has yet.
import { hasOwnId, isLive } from "../stays.js";
import { isInDoubt, twinsOf } from "./joining.js";
import { completedByLink, staysNear } from "./nearby.js";
import { isNewerThan } from "./order.js";
import { isUnmapped } from "./parts.js";
import { createStay, placeNewStay, updateStay } from "./placing.js";
import { askForRoom, askOwner, ignore, unreadable } from "./verdicts.js";

/** `{ stay }` to join, `{ part, stays }` to place anew, or `{ verdict }`. */
async function findPlace(ledger, entry, part, alike) {
  const stays = await staysNear(ledger, part);
  const chosen = stays.find(({ id }) => id === entry.joinId);
  if (chosen) return { part, stay: chosen };
  const isWhole = part.room && part.checkOut;
  if (entry.isNewStay && isWhole) return { part, stays: [] };

  const twins = twinsOf(part, stays);
  const live = twins.filter(isLive);
  if (live.length > alike || live.some((stay) => isInDoubt(part, stay))) {
    return { verdict: askOwner("ambiguous", {}, live) };
  }
  if (live.length > 0) return { part, stay: live[0] };

  // Where one side has no number, a late copy of a cancelled booking looks just like a new one.
  const gone = twins.findLast((stay) => hasOwnId(stay) || stay.intake.vanished);
  if (gone && part.reportedAt < gone.updatedAt) return { part, stay: gone };
  if (gone && !part.reportedAt && isWhole) {
    return { verdict: askOwner("ambiguous", {}, [gone]) };
  }

  // Cancelled and sold again between two polls, so that the link never showed a change.
  const [resold, another] = stays.filter(
    (stay) =>
      !isLive(stay) &&
      stay.mappingId &&
      !stay.intake.vanished &&
      !stay.intake.listed &&
      stay.checkIn === part.checkIn,
  );
  if (resold && !another && !part.checkOut) {
    const { soldRoomId: id, checkOut, mappingId } = resold;
    const room = ledger.rooms.find((it) => it.id === id);
    const link = { mappingId, facts: { fromNights: true } };
    return { part: { ...part, room, checkOut }, stays: [], link };
  }

  const whole = isWhole
    ? part
    : !part.checkOut && completedByLink(ledger, part, stays);
  if (whole) return { part: whole, stays };
  return { verdict: unreadable(part.checkOut ? "no_room" : "no_dates") };
}

export async function placeParts(ledger, entry, parts, extra) {
  const alike = ({ room }) => parts.filter((it) => it.room === room).length;
  // An order is placed whole or not at all.
  const first = [];
  for (const part of parts) {
    first.push(await findPlace(ledger, entry, part, alike(part)));
  }
  const doubt = first.find(({ verdict }) => verdict);
  if (doubt) return doubt.verdict;

  for (const [index, each] of parts.entries()) {
    const { part, stay, stays, link } =
      index === 0 ? first[0] : await findPlace(ledger, entry, each, Infinity);
    if (stay)
      await updateStay(ledger, entry, part, stay, stay.memo ? {} : extra);
    else await placeNewStay(ledger, entry, part, stays, { ...extra, ...link });
  }
}

export async function placeNewBooking(ledger, entry, parts, extra) {
  const { externalId, checkIn } = entry.report;
  const early = externalId && ledger.earlyCancellation(externalId);
  const isRebooked =
    entry.route === "feed" && early && isNewerThan(entry, early);
  if (early && !isRebooked && !entry.isNewStay) {
    if (!parts.every((part) => part.room && checkIn && part.checkOut)) {
      return ignore("cancelled_before");
    }
    const facts = { reportedAt: early.reportedAt ?? undefined };
    for (const part of parts) {
      await createStay(ledger, entry, part, { status: "cancelled", facts });
    }
    return;
  }
  if (parts.some(isUnmapped)) return askForRoom(parts.find(isUnmapped));
  if (!checkIn) return unreadable("no_dates");
  return placeParts(ledger, entry, parts, extra);
}
