import { earlierOf, laterOf } from "../../../../rules/dates.js";
import { pieceOf, RELEASED } from "../stays.js";

const QUIETLY = { note: { code: "taken_over" }, notify: false, isAside: true };

export const liesInside = (stay, { checkIn, checkOut }) =>
  stay.checkIn >= checkIn && stay.checkOut <= checkOut;

/** Takes a real booking's nights out of the stays that a link made from them. */
export async function giveUpNights(ledger, stays, dates) {
  const { checkIn, checkOut } = dates;
  for (const stay of stays) {
    if (liesInside(stay, dates)) {
      await ledger.save(stay, { status: "cancelled", ...RELEASED }, QUIETLY);
    } else if (stay.checkIn >= checkIn) {
      await ledger.save(stay, { checkIn: checkOut }, QUIETLY);
    } else {
      const rest = pieceOf(stay, checkOut, stay.checkOut);
      await ledger.save(stay, { checkOut: checkIn }, QUIETLY);
      if (rest.checkOut > checkOut) await ledger.create(rest, QUIETLY);
    }
  }
}

/** `stay` is about to take a real booking's dates: its other nights become stays of their own. */
export async function keepOtherNights(ledger, stay, { checkIn, checkOut }) {
  const pieces = [
    pieceOf(stay, stay.checkIn, earlierOf(checkIn, stay.checkOut)),
    pieceOf(stay, laterOf(checkOut, stay.checkIn), stay.checkOut),
  ];
  for (const piece of pieces) {
    if (piece.checkIn < piece.checkOut) await ledger.create(piece, QUIETLY);
  }
}
