// What a guest has paid, and still owes the house.
import { UNSOLD_STATUSES } from "./status.js";

export const PAYMENT_FIELDS = ["paidAmount", "refundedAmount", "paymentMethod"];

/** What the house has kept of the guest's payments. */
export const keptOf = ({ paidAmount, refundedAmount = 0 }) =>
  paidAmount - refundedAmount;

/** Nothing is owed where the channel collects or the amount is unknown. `owing` in server/reservations/list.js is its SQL twin. */
export function balanceOf(stay) {
  const isOwed =
    stay.paymentMethod !== "channel" &&
    stay.amount != null &&
    !UNSOLD_STATUSES.includes(stay.status);
  return isOwed ? Math.max(0, stay.amount - keptOf(stay)) : 0;
}

/** The edit that records the whole balance as paid. */
export const balancePaid = (stay) => ({
  paidAmount: stay.paidAmount + balanceOf(stay),
});

/** Its date to pay by has passed with nothing paid, and the guest is still expected. */
export const isOverdue = (stay, today) =>
  stay.status === "confirmed" &&
  Boolean(stay.payBy) &&
  stay.payBy < today &&
  keptOf(stay) === 0 &&
  balanceOf(stay) > 0;
