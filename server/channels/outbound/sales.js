// A channel counts a sale in the room that it sold, for its full dates, wherever the guest sleeps.
import { precompiled } from "../../db/precompiled.js";
import { nightSpan, withNightsIn } from "../../reservations/stored.js";
import { boundsIn } from "./ranges.js";

const readSales = precompiled((db, values) =>
  db
    .selectFrom("reservations")
    .select(["id", "channelId", "linkId", "checkIn", "checkOut"])
    .select(["status", "units"])
    .where(
      "channelId",
      "in",
      db
        .selectFrom("channels")
        .select("id")
        .where("propertyId", "=", values.propertyId),
    )
    .where("soldRoomId", "=", values.roomId)
    .$call(withNightsIn(values)),
);

/** What channels have sold as this room, cancelled stays included. */
export const salesOf = (db, propertyId, roomId, { from, to }) =>
  readSales(db, { propertyId, roomId, ...nightSpan(from, to) });

/** How many units of `sales` are `sold`, and how many `cancelled`, on each night of `span`. */
export function countSales(sales, span) {
  const sold = new Uint16Array(span.dates.length);
  const cancelled = new Uint16Array(span.dates.length);
  for (const { checkIn, checkOut, status, units } of sales) {
    const counts = status === "cancelled" ? cancelled : sold;
    const [first, end] = boundsIn(span, checkIn, checkOut);
    for (let night = first; night < end; night++) counts[night] += units;
  }
  return { sold, cancelled };
}
