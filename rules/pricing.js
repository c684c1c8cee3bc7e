// A stay's price is a sum of charges, each `{ night, kind, price, count, season? }`.
import { groupBy, maxBy, sumBy } from "es-toolkit";
import { nightsBetween, nightsOf, weekdayOf } from "./dates.js";
import { percentOf, splitInProportion } from "./money.js";
import { allLegsOf, legsAfterEdit } from "./moves.js";
import { extraGuestsIn, nightPrice } from "./nightPrices.js";
import { partyOf } from "./reservations.js";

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
});

const todaysCharges = (room, night, units, party) => [
  roomCharge(room, night, units),
  guestCharge(room, night, extraGuestsIn(room, units, party)),
];

const isDiscountable = ({ kind }) => !["agreed", "extraGuests"].includes(kind);

const lineRank = ({ kind }) =>
  Number(kind === "extraGuests") - Number(kind === "agreed");

/** Like charges as one line. The agreed nights are one line whatever each cost, so it has no `price`. */
function linesOf(charges) {
  const alike = groupBy(charges, ({ kind, season, price, count }) =>
    kind === "agreed" ? kind : `${kind} ${price} ${count} ${season}`,
  );
  return Object.values(alike)
    .map((group) => {
      const { night, ...charge } = group[0];
      const line = charge.kind === "agreed" ? { kind: "agreed" } : charge;
      return { ...line, nights: group.length, amount: costOf(group) };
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
    nightPrices: byNight.map((it, at) => costOf(it) - savings[at]),
  };
}

/**
 * Today's price of a stay: `{ nights, base, saving, discountId, amount, lines }`, and the `nightPrices`, `extraGuests` and
 * `extraGuestPrice` that the stay keeps as agreed. `channelId` prices a pushed rate; without it the stay is a direct one.
 */
export function priceStay({ room, discounts, today, channelId, ...stay }) {
  const { checkIn, checkOut, units = 1 } = stay;
  const nights = nightsOf(checkIn, checkOut);
  const charges = nights.flatMap((it) => todaysCharges(room, it, units, stay));
  const extraGuests = extraGuestsIn(room, units, stay);
  return {
    ...sumUp(charges, discounts, { room, nights, today, channelId }),
    extraGuests,
    extraGuestPrice: extraGuests > 0 ? room.extraGuestPrice : 0,
  };
}

/** Whether `edit` gives a direct stay in `room` another party that may cost more or less. An unknown amount stays unknown. */
export const isPartyRepriced = (stay, edit, room) =>
  ["adults", "children"].some((it) => it in edit && edit[it] !== stay[it]) &&
  stay.amount !== null &&
  (room?.extraGuestPrice > 0 || stay.extraGuests > 0);

const nightsOfLegs = (legs) =>
  legs.flatMap(({ from, to, roomId, units }) =>
    nightsOf(from, to).map((night) => ({ night, roomId, units })),
  );

/** Each night of `stay` with its `price`. The stored prices give only the shares, as the amount may have been typed since. */
function agreedNights(stay) {
  const nights = nightsOfLegs(allLegsOf(stay));
  const shares =
    stay.nightPrices?.length === nights.length
      ? stay.nightPrices
      : nights.map(() => 1);
  const prices = splitInProportion(stay.amount, shares);
  return new Map(
    nights.map((it, at) => [it.night, { ...it, price: prices[at] }]),
  );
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
  const agreed = isAgreed ? agreedNights(before) : new Map();
  const nights = nightsOf(after.checkIn, after.checkOut);
  if (!nights.some((night) => agreed.has(night))) {
    return priceStay({ ...after, room, discounts, today, channelId: null });
  }

  const { extraGuests: charged = 0, extraGuestPrice: agreedFee = 0 } = stay;
  const moreGuests = room.extraGuestPrice
    ? extraGuestsIn(room, after.units, after) -
      extraGuestsIn(room, before.units, before)
    : Math.min(0, partyOf(after) - partyOf(before));
  const keptGuests = Math.max(0, charged + Math.min(0, moreGuests));
  const addedGuests = Math.max(0, moreGuests);
  const legs = isSameRoom
    ? legsAfterEdit(before, after)
    : allLegsOf({ ...after, moves: [] });
  const charges = nightsOfLegs(legs).flatMap((leg) => {
    const { night } = leg;
    const legRoom = roomOf(leg.roomId);
    const had = agreed.get(night);
    if (!had) return todaysCharges(legRoom, night, leg.units, after);
    const forUnits = Math.max(0, had.price - charged * agreedFee);
    const keptShare = Math.min(1, leg.units / had.units);
    const kept = Math.round(forUnits * keptShare) + keptGuests * agreedFee;
    return [
      { night, kind: "agreed", price: Math.min(kept, had.price), count: 1 },
      roomCharge(legRoom, night, leg.units - had.units),
      guestCharge(room, night, addedGuests),
    ];
  });
  // A fixed discount is given once a stay.
  const stillOpen = discounts.filter(
    ({ valueType }) => valueType === "percent" || !stay.discountId,
  );
  const price = sumUp(charges, stillOpen, { room, nights, today });
  return {
    ...price,
    discountId: price.discountId ?? stay.discountId ?? null,
    extraGuests: keptGuests + addedGuests,
    extraGuestPrice: addedGuests > 0 ? room.extraGuestPrice : agreedFee,
  };
}
