// The stays that a link of bookings has, and does not list.
import { partition } from "es-toolkit";
import {
  canGoMissing,
  judgeAbsences,
  leaveAsItIs,
  letGo,
  noteListed,
} from "./absence.js";
import { mergeWithListed } from "./regroup.js";
import {
  hasSameDates,
  hasUid,
  isExpected,
  isLive,
  isWithin,
  LINK_LAG_MS,
} from "./stays.js";

/** Another listing showed its UID first, and a second record was made there. They are one stay. */
function movedToOtherLink(draft, link, stay, others) {
  const copy = others.find(
    (other) =>
      other.onLink?.key === stay.onLink.key &&
      isLive(other) &&
      hasSameDates(other, stay) &&
      other.claim > stay.claim &&
      isWithin(LINK_LAG_MS, other.createdAt, link.polledAt),
  );
  if (copy) mergeWithListed(draft, stay, copy);
  return Boolean(copy);
}

/** Call it once every link's events have their stays, as a stay may have gone to another link. */
export function judgeUnlistedStays(draft, link) {
  const [own, others] = partition(draft.stays, (it) => it.linkId === link.id);
  const isOfNoStay = ({ uid }) => !own.some((stay) => hasUid(stay, uid));
  const nameless = link.unanswered.filter(isOfNoStay);
  // Until the owner dismisses it, an event that cannot be read or named may be any stay's.
  const mayBeUnread = (stay) =>
    link.unreadable.some(({ uid }) => hasUid(stay, uid)) ||
    nameless.some(({ uid }) => !uid || !stay.onLink.isCode);

  const listed = [];
  const gone = [];
  for (const stay of own) {
    if (stay.linkId !== link.id) continue;
    if (link.listed.has(stay)) {
      if (isLive(stay)) listed.push(stay);
    } else if (!isExpected(stay)) {
      if (!link.isEmpty) stay.onLink.goneAt ??= link.polledAt;
      stay.missing = false;
    } else if (!canGoMissing(stay, draft.today)) {
      stay.missing = false;
    } else if (link.calledOff.has(stay)) {
      letGo(draft, link, stay, "vanished");
    } else if (mayBeUnread(stay)) {
      leaveAsItIs(draft, link, stay);
    } else if (!movedToOtherLink(draft, link, stay, others)) {
      gone.push(stay);
    }
  }
  for (const stay of judgeAbsences(draft, link, listed, gone)) {
    letGo(draft, link, stay, "vanished");
  }
  for (const stay of listed) noteListed(stay);
}
