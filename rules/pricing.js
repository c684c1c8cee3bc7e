import { nightsBetween, nightsOf, weekdayOf } from "./dates.js";
import { percentOf, splitEvenly } from "./money.js";
import { allLegsOf, legsAfterEdit } from "./moves.js";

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

/**
 * The price of a stay with the single largest saving taken off.
 * `channelId` prices a pushed rate; without it the stay is a direct one.
 */
export function priceStay({
  room,
  checkIn,
  checkOut,
  units = 1,
  discounts,
  today,
  channelId = null,
}) {
  const nights = nightsOf(checkIn, checkOut);
  const base = nights.length * room.basePrice * units;
  let saving = 0;
  let discountId = null;
  for (const discount of discounts) {
    if (!discountApplies(discount, { room, nights, today, channelId }))
      continue;
    if (savingOf(discount, base) <= saving) continue;
    saving = savingOf(discount, base);
    discountId = discount.id;
  }
  const amount = base - saving;
  return { nights: nights.length, base, saving, discountId, amount };
}

/** A move costs nothing, so after an `edit` of dates or units, what `stay` keeps costs what was agreed. An added night costs its own room's price. */
export function priceMovedStay(stay, edit, rooms) {
  const byNight = (legs) =>
    legs.flatMap((leg) =>
      nightsOf(leg.from, leg.to).map((night) => ({ ...leg, night })),
    );
  const before = byNight(allLegsOf(stay));
  const agreed = splitEvenly(stay.amount ?? 0, before.length);
  const nightly = byNight(legsAfterEdit(stay, edit)).map(
    ({ night, roomId, units }) => {
      const at = before.findIndex((it) => it.night === night);
      if (at >= 0) return Math.round((agreed[at] * units) / before[at].units);
      return (rooms.find(({ id }) => id === roomId)?.basePrice ?? 0) * units;
    },
  );
  const amount = nightly.reduce((sum, it) => sum + it, 0);
  const { discountId = null } = stay;
  return {
    nights: nightly.length,
    base: amount,
    saving: 0,
    discountId,
    amount,
  };
}
