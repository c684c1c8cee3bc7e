// A row of the owner's own list becomes a direct stay, unless the desk has it already.
import { DIRECT_DEFAULTS } from "../../../../rules/reservations.js";
import { isSameGuest } from "../guests.js";
import { isLive } from "../stays.js";
import { foreignAmountNote } from "./merge.js";
import { partsOf } from "./parts.js";
import { unreadable } from "./verdicts.js";

function statusOf({ kind, noShow }) {
  if (kind === "cancelled") return "cancelled";
  return noShow ? "no_show" : "confirmed";
}

/** A list's numbers may be mere row numbers, so they count only together with the guest. */
async function findListed(ledger, part) {
  const isGuests = (stay) =>
    !ledger.claimed.has(stay.id) &&
    !ledger.writes.some(({ id }) => id === stay.id) &&
    (isSameGuest(stay.guestName, part.guestName) ||
      (!stay.guestName && !part.guestName));
  const onDates = (await ledger.staysOnDates(part.room, part)).filter(isGuests);
  return (
    onDates.find((stay) => isLive(stay) === (part.kind !== "cancelled")) ??
    onDates[0] ??
    ledger
      .staysWithId(part.externalId)
      .find((stay) => stay.guestName && isGuests(stay))
  );
}

export async function placeOwnRow(ledger, entry) {
  const { roomCode, checkIn, checkOut } = entry.report;
  if (!checkIn || !checkOut) return unreadable("no_dates");
  const parts = await partsOf(ledger, entry);
  if (parts.some(({ room }) => !room)) {
    return unreadable(roomCode ? "unknown_room" : "no_room");
  }

  for (const part of parts) {
    const foreign = foreignAmountNote(part, ledger.change.property.currency);
    const note = foreign ?? { code: "imported" };
    const amount = foreign ? undefined : part.amount;
    const place = { roomId: part.room.id, checkIn, checkOut };
    const stay = await findListed(ledger, part);
    if (!stay) {
      const { externalId, guestName, guestPhone, adults, children } = part;
      const { memo, source = "phone" } = part;
      const paidAmount = part.paidAmount ?? (part.paid ? amount : undefined);
      const given = {
        externalId,
        guestName,
        guestPhone,
        adults,
        children,
        memo,
        paidAmount,
      };
      const known = Object.entries(given).filter(([, it]) => it !== undefined);
      await ledger.create(
        {
          ...DIRECT_DEFAULTS,
          ...Object.fromEntries(known),
          ...place,
          source,
          amount,
          amountIsTyped: true,
          status: statusOf(part),
        },
        { note },
      );
    } else if (stay.source === "channel" || stay.status !== "confirmed") {
      await ledger.save(stay, {});
    } else {
      const guestPhone = stay.guestPhone ?? part.guestPhone;
      const edits = { ...place, amount, guestPhone, status: statusOf(part) };
      await ledger.save(stay, edits, { note });
    }
  }
}
