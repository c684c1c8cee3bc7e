// A feed of closed nights cannot tell where one guest ends and the next begins. The owner can.
import { earlierOf, laterOf } from "../../../../rules/dates.js";
import { brokenRule } from "../../../http/refusal.js";
import {
  findReservation,
  insertReservation,
  updateReservation,
} from "../../../reservations/write.js";
import { hasOwnId, isLive, pieceOf, readStays, remembering } from "../stays.js";
import { isPlaceholder } from "./adoption.js";

const isFromNights = (stay) => isLive(stay) && Boolean(stay.intake.fromNights);

export const canMarkOwnBlock = (stay) => Boolean(isPlaceholder(stay));

export const canSplit = (stay, date) =>
  isFromNights(stay) && stay.checkIn < date && date < stay.checkOut;

/** Of two stays that are joined, the one that says less about its guest goes. */
function inJoiningOrder(a, b) {
  const weight = (stay) => 2 * (stay.status !== "confirmed") + hasOwnId(stay);
  const [first, second] = a.checkIn < b.checkIn ? [a, b] : [b, a];
  return weight(second) > weight(first) ? [second, first] : [first, second];
}

const canJoin = (a, b) =>
  isFromNights(a) &&
  isFromNights(b) &&
  a.mappingId === b.mappingId &&
  a.channelId === b.channelId &&
  a.roomId === b.roomId &&
  (a.checkOut === b.checkIn || b.checkOut === a.checkIn) &&
  canMarkOwnBlock(inJoiningOrder(a, b)[1]);

export async function neighboursOf(db, stay) {
  if (!isFromNights(stay)) return [];
  const near = await readStays(db, (query) =>
    query
      .where("roomId", "=", stay.roomId)
      .where("checkOut", ">=", stay.checkIn)
      .where("checkIn", "<=", stay.checkOut),
  );
  return near.filter((other) => canJoin(stay, other));
}

const refusal = () =>
  brokenRule(
    "not_from_closed_nights",
    "This can be done only with stays that were made from a calendar's closed nights, and only within their dates",
  );

const release = (change, actor, stay, code) =>
  updateReservation(
    change,
    actor,
    stay,
    {
      status: "cancelled",
      mappingId: null,
      intake: remembering(stay.intake, { released: true }),
    },
    { note: { code } },
  );

export async function splitStay(change, actor, stay, { date }) {
  if (!canSplit(stay, date)) throw refusal();
  const options = { note: { code: "split" }, mayOverbook: true };
  await updateReservation(change, actor, stay, { checkOut: date }, options);
  await insertReservation(
    change,
    actor,
    pieceOf(stay, date, stay.checkOut),
    options,
  );
  return stay.id;
}

export async function joinStays(change, actor, stay, { otherId }) {
  const other = await findReservation(change, otherId);
  if (!canJoin(stay, other)) throw refusal();
  const [kept, gone] = inJoiningOrder(stay, other);
  await release(change, actor, gone, "joined");
  const amounts = [kept.amount, gone.amount].filter((it) => it !== null);
  const fields = {
    checkIn: earlierOf(kept.checkIn, gone.checkIn),
    checkOut: laterOf(kept.checkOut, gone.checkOut),
    guestName: kept.guestName ?? gone.guestName,
    guestPhone: kept.guestPhone ?? gone.guestPhone,
    amount: amounts.length > 0 ? amounts.reduce((a, b) => a + b) : null,
    paidAmount: kept.paidAmount + gone.paidAmount,
    memo: [kept.memo, gone.memo].filter(Boolean).join("\n"),
    claim: Math.min(kept.claim, gone.claim),
  };
  const options = { note: { code: "joined" }, mayOverbook: true };
  await updateReservation(change, actor, kept, fields, options);
  return kept.id;
}

/** The link already knows these nights as closed, so later polls make nothing of them. */
export async function markOwnBlock(change, actor, stay) {
  if (!canMarkOwnBlock(stay)) throw refusal();
  await release(change, actor, stay, "own_block");
  return stay.id;
}
