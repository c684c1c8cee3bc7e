// What a direct stay costs, and what it keeps of that as agreed.
import { z } from "zod";
import { todayIn } from "../../rules/dates.js";
import { money } from "../../rules/fields.js";
import { priceEdit, priceStay } from "../../rules/pricing.js";
import { listDiscounts } from "../discounts/stored.js";
import { checked } from "../http/schemas.js";
import { listRooms } from "../rooms/rooms.js";
import { findRoom, readRoom } from "../rooms/stored.js";

const amountSchema = z.object({ amount: money });

/** The prices of `wanted`, which is new or what an edit makes of `editing`: `price` keeps what was agreed, and `anew` does not. */
export async function pricesOf(db, property, wanted, editing) {
  const discounts = await listDiscounts(db, property.id);
  const terms = { discounts, today: todayIn(property.timeZone) };
  const named = (price) => {
    const discount = discounts.find(({ id }) => id === price.discountId);
    return { ...price, discountName: discount?.name ?? null };
  };
  // A moved guest may extend after their first room is deleted, so the stay's own room is read even then.
  const room = await (wanted.roomId === editing?.roomId
    ? readRoom(db, wanted.roomId)
    : findRoom(db, property.id, wanted.roomId));
  const anew = named(
    priceStay({ ...editing, ...wanted, ...terms, room, channelId: null }),
  );
  if (!editing) return { price: anew, anew };
  const rooms = await listRooms(db, property.id);
  const price = priceEdit({ stay: editing, edit: wanted, rooms, ...terms });
  return { price: named(price), anew };
}

/** Most stays cost the same each night, and need no list. */
const storedNights = (nights) =>
  nights.some((it) => it.length > 1 || it[0] !== nights[0][0]) ? nights : [];

const agreedFields = ({ amount, discountId, agreedNights }, amountIsTyped) => ({
  // Many nights and units can add up to more than the largest amount allowed.
  ...checked(amountSchema, { amount }),
  amountIsTyped,
  discountId,
  agreedNights: storedNights(agreedNights),
});

/** An `amount` that is neither of those prices was typed: it bears no discount, and is shared among the nights as today's prices are. */
export async function priceFields({ trx, property }, wanted, amount, editing) {
  const { price, anew } = await pricesOf(trx, property, wanted, editing);
  if (amount === undefined || amount === price.amount) {
    const keepsNights = price.lines.some(({ kind }) => kind === "agreed");
    return agreedFields(price, keepsNights && editing.amountIsTyped);
  }
  if (amount === anew.amount) return agreedFields(anew, false);
  return agreedFields({ ...anew, amount, discountId: null }, true);
}
