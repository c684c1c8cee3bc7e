// A stay's price is a sum of charges, each `{ night, kind, price, count, season? }`. What they come to is kept as the stay's
// `agreedNights`: for each night, what its units cost and then what each extra guest does.
import { groupBy, maxBy, sum, sumBy } from "es-toolkit";
import { nightsBetween, nightsOf, weekdayOf } from "./dates.js";
import { percentOf, splitInProportion } from "./money.js";
import { allLegsOf, legsAfterEdit } from "./moves.js";
import { extraGuestsIn, nightPrice } from "./nightPrices.js";
import { partyOf } from "./party.js";
import { PLACE_FIELDS } from "./reservations.js";

function discountApplies(discount, { room, nights, today, channelId }) {
  const { startDate, endDate, minNights, weekdays, daysBeforeMin } = discount;
  return (
    discount.active &&
    (discount.kind === "permanent" ||
      (startDate <= nights[0] && nights.at(-1) <= endDate)) &&
    nights.length >= (minNights ?? 1) &&
    (!weekdays?.length ||
      nights.every((night) => weekdays.includes(weekdayOf(night)))) &&
    (!daysBeforeMin || nightsBetween(today, nights[0]) >= daysBeforeMin) &&
    (!discount.roomIds.length || discount.roomIds.includes(room.id)) &&
    (!channelId || discount.channelIds.includes(channelId))
  );
}

const savingOf = ({ valueType, value }, base) =>
  valueType === "percent" ? percentOf(base, value) : Math.min(value, base);

const costOf = (charges) => sumBy(charges, (it) => it.price * it.count);

const roomCharge = (room, night, count) => ({
  night,
  count,
  ...nightPrice(room, night),
});

const guestCharge = (room, night, count) => ({
  night,
  count,
  kind: "extraGuests",
  price: room.extraGuestPrice,
  isFee: true,
});

const todaysCharges = (room, night, units, party) => [
  roomCharge(room, night, units),
  guestCharge(room, night, extraGuestsIn(room, units, party)),
];

const isDiscountable = ({ kind, isFee }) => kind !== "agreed" && !isFee;

const lineRank = ({ kind }) =>
  Number(kind === "extraGuests") - Number(kind === "agreed");

/** Like charges as one line. The agreed nights are one line whatever each cost, so it has no `price`. */
function linesOf(charges) {
  const alike = groupBy(charges, ({ kind, season, price, count }) =>
    kind === "agreed" ? kind : `${kind} ${price} ${count} ${season}`,
  );
  return Object.values(alike)
    .map((group) => {
      const { night, isFee, ...charge } = group[0];
      const line = charge.kind === "agreed" ? { kind: "agreed" } : charge;
      const nights = new Set(group.map((it) => it.night)).size;
      return { ...line, nights, amount: costOf(group) };
    })
    .sort((a, b) => lineRank(a) - lineRank(b));
}

/** The single largest saving comes off what the rooms cost today. `terms` are what a discount's conditions ask about. */
function sumUp(allCharges, discounts, terms) {
  const charges = allCharges.filter(({ count }) => count > 0);
  const discountable = costOf(charges.filter(isDiscountable));
  const best = maxBy(
    discounts.filter((discount) => discountApplies(discount, terms)),
    (discount) => savingOf(discount, discountable),
  );
  const saving = best ? savingOf(best, discountable) : 0;
  const byNight = Object.values(groupBy(charges, ({ night }) => night));
  const savings = splitInProportion(
    saving,
    byNight.map((it) => costOf(it.filter(isDiscountable))),
  );
  const base = costOf(charges);
  return {
    nights: byNight.length,
    base,
    saving,
    discountId: saving > 0 ? best.id : null,
    amount: base - saving,
    lines: linesOf(charges),
    agreedNights: byNight.map((ofNight, at) => [
      costOf(ofNight.filter(({ isFee }) => !isFee)) - savings[at],
      ...ofNight.flatMap((it) =>
        it.isFee ? Array(it.count).fill(it.price) : [],
      ),
    ]),
  };
}

/**
 * Today's price of a stay: `{ nights, base, saving, discountId, amount, lines, agreedNights }`.
 * `channelId` prices a pushed rate; without it the stay is a direct one.
 */
export function priceStay({ room, discounts, today, channelId, ...stay }) {
  const { checkIn, checkOut, units = 1 } = stay;
  const nights = nightsOf(checkIn, checkOut);
  const charges = nights.flatMap((it) => todaysCharges(room, it, units, stay));
  return sumUp(charges, discounts, { room, nights, today, channelId });
}

/** Whether `edit` changes what a stay in `room` costs. An unknown amount stays unknown, and filling in an unknown party adds nobody. */
export function isRepriced(stay, edit, room) {
  if (stay.source === "channel" || stay.amount === null) return false;
  const isChanged = (field) => field in edit && edit[field] !== stay[field];
  const hasFees =
    room?.extraGuestPrice > 0 || stay.agreedNights?.some((it) => it.length > 1);
  return (
    PLACE_FIELDS.some(isChanged) ||
    Boolean(
      hasFees && stay.adults !== null && ["adults", "children"].some(isChanged),
    )
  );
}

const nightsOfLegs = (legs) =>
  legs.flatMap(({ from, to, roomId, units }) =>
    nightsOf(from, to).map((night) => ({ night, roomId, units })),
  );

/**
 * Each night of `stay` with its room `price` and extra-guest `fees`. A
 * typed amount pays the fees first, if it covers them.
 */
function agreedByNight(stay) {
  const nights = nightsOfLegs(allLegsOf(stay));
  const isStored = stay.agreedNights?.length === nights.length;
  const stored = isStored ? stay.agreedNights : nights.map(() => [1]);
  const allFees = sumBy(stored, ([, ...fees]) => sum(fees));
  const hasFees = allFees <= stay.amount;
  const prices = splitInProportion(
    stay.amount - (hasFees ? allFees : 0),
    stored.map(([price]) => price),
  );
  return new Map(
    nights.map((it, at) => [
      it.night,
      { ...it, price: prices[at], fees: hasFees ? stored[at].slice(1) : [] },
    ]),
  );
}

/** How many extra guests the edit adds. If the room no longer charges for them, the count can only fall. */
function moreGuestsIn(room, before, after) {
  if (before.adults === null) return 0;
  return room.extraGuestPrice
    ? extraGuestsIn(room, after.units, after) -
        extraGuestsIn(room, before.units, before)
    : Math.min(0, partyOf(after) - partyOf(before));
}

/** The charges for a night that the stay `had`, with new `units` and `moreGuests`. Fewer guests drop the latest fees first. */
function keptCharges(had, room, units, moreGuests) {
  const { night } = had;
  const agreed = (price) => ({ night, kind: "agreed", price, count: 1 });
  const keptFees = had.fees.slice(0, Math.max(0, had.fees.length + moreGuests));
  return [
    agreed(Math.round(had.price * Math.min(1, units / had.units))),
    ...keptFees.map((fee) => ({ ...agreed(fee), isFee: true })),
    roomCharge(room, night, units - had.units),
    guestCharge(room, night, room.extraGuestPrice ? moreGuests : 0),
  ];
}

/**
 * Like `priceStay`, for what `edit` makes of `stay`'s room, units, dates and party: what the stay keeps costs what was agreed, and
 * what it adds costs today's price. In another room it is booked anew, unless its amount was typed.
 */
export function priceEdit({ stay, edit, rooms, discounts, today }) {
  const { moves = [], unitNames = [], units = 1 } = stay;
  const before = { ...stay, moves, unitNames, units };
  const after = { ...before, ...edit };
  // A room that has been deleted has no price.
  const roomOf = (id) => rooms.find((it) => it.id === id) ?? { basePrice: 0 };
  const room = roomOf(after.roomId);
  const isSameRoom = after.roomId === before.roomId;
  const isAgreed = stay.amount != null && (isSameRoom || stay.amountIsTyped);
  const agreed = isAgreed ? agreedByNight(before) : new Map();
  const nights = nightsOf(after.checkIn, after.checkOut);
  if (!nights.some((night) => agreed.has(night))) {
    return priceStay({ ...after, room, discounts, today, channelId: null });
  }

  const legs = isSameRoom
    ? legsAfterEdit(before, after)
    : allLegsOf({ ...after, moves: [] });
  const moreGuests = moreGuestsIn(room, before, after);
  const charges = nightsOfLegs(legs).flatMap(({ night, roomId, units }) => {
    const had = agreed.get(night);
    if (!had) return todaysCharges(roomOf(roomId), night, units, after);
    // In another room the count may differ (four beds, one room), so the night keeps its whole price.
    return isSameRoom
      ? keptCharges(had, roomOf(roomId), units, moreGuests)
      : keptCharges(had, room, had.units, 0);
  });
  // A fixed discount is given once a stay, and a typed amount may have it already.
  const mayHaveDiscount = stay.discountId || stay.amountIsTyped;
  const allowedDiscounts = discounts.filter(
    ({ valueType }) => valueType === "percent" || !mayHaveDiscount,
  );
  const price = sumUp(charges, allowedDiscounts, { room, nights, today });
  return { ...price, discountId: price.discountId ?? stay.discountId ?? null };
}
