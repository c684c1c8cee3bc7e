// A link of closed nights cannot tell where one guest ends and the next begins, or whether there is one. The owner can.
import { earlierOf, laterOf, nightsOf } from "../../../../rules/dates.js";
import { markAnsweredGuest, markOwnBlock } from "./closedNights.js";
import { cancel, restore } from "./draft.js";
import { isExported, learnWhetherItEchoes } from "./echoes.js";
import { absorb, addPiece } from "./regroup.js";
import { comingNights, isFromNights, isLive, isPlaceholder } from "./stays.js";

const byOwner = (code) => ({ by: "owner", note: { code } });

const isReshapable = (stay) => isLive(stay) && isFromNights(stay);

export const canMarkOwnBlock = (stay) =>
  isPlaceholder(stay) && stay.status === "confirmed";

export const canSplit = (stay, date) =>
  isReshapable(stay) && stay.checkIn < date && date < stay.checkOut;

/** Of two stays that are joined, the one that says less about its guest goes. */
function inJoiningOrder(a, b) {
  const weight = (stay) =>
    2 * (stay.status !== "confirmed") + Boolean(stay.booking);
  const [first, second] = a.checkIn < b.checkIn ? [a, b] : [b, a];
  return weight(second) > weight(first) ? [second, first] : [first, second];
}

export const canJoin = (a, b) =>
  isReshapable(a) &&
  isReshapable(b) &&
  a.linkId === b.linkId &&
  a.roomId === b.roomId &&
  a.moves.length + b.moves.length === 0 &&
  (a.checkOut === b.checkIn || b.checkOut === a.checkIn) &&
  canMarkOwnBlock(inJoiningOrder(a, b)[1]);

const stayWithId = (draft, id) => draft.stays.find((stay) => stay.id === id);

// Each gives the ids of the stays that remain, or null if it cannot be done.
const CORRECTIONS = {
  split(draft, { stay, date }) {
    if (!stay || !canSplit(stay, date)) return null;
    const later = { checkIn: date, checkOut: stay.checkOut };
    addPiece(draft, stay, later, byOwner("split"));
    Object.assign(stay, { checkOut: date }, byOwner("split"));
    stay.onLink.shortenedAt = null;
    return [stay.id];
  },

  join(draft, { stay, otherId }) {
    const other = stayWithId(draft, otherId);
    if (!stay || !other || !canJoin(stay, other)) return null;
    const [kept, gone] = inJoiningOrder(stay, other);
    if (kept.amount !== null) kept.amount += gone.amount ?? 0;
    kept.checkIn = earlierOf(kept.checkIn, gone.checkIn);
    kept.checkOut = laterOf(kept.checkOut, gone.checkOut);
    absorb(draft, kept, gone, byOwner("joined"));
    Object.assign(kept, byOwner("joined"));
    return [kept.id];
  },

  own_block(draft, { stay, link }) {
    if (!stay || !link || !canMarkOwnBlock(stay)) return null;
    const nights = comingNights(stay, draft.today);
    if (stay.onLink.goneAt && link.emptiedAt) {
      for (const night of nights) link.nights.delete(night);
    }
    const closed = nights.filter((night) => link.nights.has(night));
    markOwnBlock(link, closed, draft.now, stay.id);
    cancel(draft, stay, { ...byOwner("own_block"), ownBlock: true });
    stay.onLink.absence = null;
    // It may have been our export coming back after all.
    const isCopy =
      closed.length > 0 && closed.every((it) => isExported(link, it));
    if (isCopy && draft.channel.echoes === false)
      learnWhetherItEchoes(draft, null);
    return [stay.id];
  },

  undo_own_block(draft, { link, from, to }) {
    const isBlocked = (it) => link?.nights.get(it)?.takenFor === "own_block";
    const nights = nightsOf(from, to).filter(isBlocked);
    if (nights.length === 0) return null;
    const stay = stayWithId(draft, link.nights.get(nights[0]).stayId);
    markAnsweredGuest(link, nights);
    if (stay) restore(draft, stay);
    return stay ? [stay.id] : [];
  },
};

export function takeCorrection(draft) {
  const { action, stayId, linkId, ...fields } = draft.correction;
  const stay = stayWithId(draft, stayId);
  const link = draft.links.find(({ id }) => id === (linkId ?? stay?.linkId));
  draft.correctedIds = CORRECTIONS[action](draft, { ...fields, stay, link });
}
