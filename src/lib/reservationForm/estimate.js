// A direct stay's price by the server's own rule, from what this device has.
import { pick } from "es-toolkit";
import { priceEdit, priceStay } from "../../../rules/pricing.js";

/** In the shape of a quote. `wanted` is the room, units, dates and party of a new stay, or of `editing` after an edit. */
export function estimateOf(wanted, editing, { rooms, discounts, today }) {
  const room = rooms.find(({ id }) => id === wanted.roomId);
  const anew = priceStay({ ...wanted, room, discounts, today });
  const price = editing
    ? priceEdit({ stay: editing, edit: wanted, rooms, discounts, today })
    : anew;
  return {
    ...price,
    amountAnew: editing ? anew.amount : undefined,
    discountName: discounts.find(({ id }) => id === price.discountId)?.name,
    isEstimate: true,
  };
}

/** What a stay keeps of its `price`. A waiting write shows it, so that a second edit builds on the first. */
export const agreedPartOf = (price) =>
  pick(price, ["agreedNights", "discountId"]);
