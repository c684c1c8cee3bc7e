// A link of closed nights names no guest, so which stay has which number can be put right later.
import {
  LINK_LAG_MS,
  hasOwnId,
  hasSameDates,
  isLive,
  isWithin,
  RELEASED,
  REVIVED,
} from "../stays.js";
import { staysNear } from "./nearby.js";

const ASIDE = { isAside: true, notify: false };

/**
 * A number given by arrival alone may belong to a stay that another link has not shown yet.
 * It is sure on a channel's only link, or if the stay appeared together with the mail.
 */
export function isNumberAGuess(ledger, { report, joinId }, stay) {
  if (report.checkOut || report.roomCode || joinId || ledger.linkCount < 2)
    return false;
  const writtenAt = report.reportedAt ?? ledger.change.now;
  return !isWithin(LINK_LAG_MS, stay.createdAt, writtenAt);
}

export const takeNumberFrom = (ledger, stay) =>
  ledger.save(
    stay,
    { externalId: null, facts: { idIsGuess: null, reportedAt: null } },
    ASIDE,
  );

/** The stay, in any room, that arrived on the same day and whose nights have reopened. */
export async function vanishedNamesake(ledger, { checkIn }) {
  const near = await staysNear(ledger, { checkIn });
  return near.findLast(
    (stay) =>
      stay.intake.vanished && !hasOwnId(stay) && stay.checkIn === checkIn,
  );
}

/**
 * Two guests had two units on the same dates, and the link that reopened was the other guest's
 * by our pairing. The cancellation says who really left, so the other takes the link still closed.
 */
export async function handLinkToTwin(ledger, stay) {
  if (!stay.mappingId || stay.intake.listed || !isLive(stay)) return;
  const room = { id: stay.soldRoomId };
  const twin = (await staysNear(ledger, { ...stay, room })).find(
    (other) =>
      other.intake.vanished &&
      hasSameDates(other, stay) &&
      other.intake.vanished !== stay.mappingId &&
      isWithin(LINK_LAG_MS, other.updatedAt, ledger.change.now),
  );
  if (!twin) return;
  const { note, ...revived } = REVIVED;
  await ledger.save(
    twin,
    { ...revived, mappingId: stay.mappingId },
    { ...ASIDE, note },
  );
  await ledger.save(stay, RELEASED, ASIDE);
}
