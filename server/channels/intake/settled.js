// Most polls say again what the last one did. If nothing waits on that link either, there is nothing to decide.
import { dateIn } from "../../../rules/dates.js";
import { precompiled } from "../../db/precompiled.js";
import { CATCH_UP_MS } from "./reconcile/echoes.js";

const readIfQuiet = precompiled((db, { id, calendar, exportedBefore }) =>
  db
    .selectFrom("links")
    .select("polledAt")
    .where("id", "=", id)
    .where("calendar", "=", calendar)
    .where(({ not, or, exists, selectFrom }) => {
      const rowsOf = (table) =>
        selectFrom(table).select("linkId").where("linkId", "=", id);
      const freshExports = rowsOf("exportedNights").where(
        (row) => row.fn.coalesce("freedAt", "readAt"),
        ">",
        exportedBefore,
      );
      return not(
        or([
          exists(rowsOf("questions")),
          exists(rowsOf("linkNights").where("takenFor", "!=", "closure")),
          exists(freshExports),
        ]),
      );
    }),
);

const countComingStays = precompiled((db, { id, today }) =>
  db
    .selectFrom("reservations as stay")
    .innerJoin("linkStays as onLink", "onLink.stayId", "stay.id")
    .innerJoin("links", "links.id", "stay.linkId")
    .select(({ fn, and, eb, ref }) => [
      fn.countAll().as("live"),
      fn
        .countAll()
        .filterWhere(
          and([
            eb("onLink.goneAt", "is", null),
            eb("onLink.checkIn", "=", ref("stay.checkIn")),
            eb("onLink.checkOut", "=", ref("stay.checkOut")),
            eb("links.roomId", "=", ref("stay.soldRoomId")),
          ]),
        )
        .as("asListed"),
    ])
    .where("stay.linkId", "=", id)
    .where("stay.checkOut", ">", today)
    .where("stay.status", "!=", "cancelled"),
);

/**
 * True if the link gave this very `calendar` earlier today, each of its guests is a live stay just as
 * listed, and it has no other stay, question or doubt. What may echo depends on the clock, so it never is.
 */
export async function isSettled({ trx, today, property }, link, calendar) {
  const { lists, mayEcho, events, unreadable } = calendar;
  if (lists !== "bookings" || mayEcho || unreadable.length > 0) return false;
  const { id, polledAt } = link;
  if (!polledAt || dateIn(property.timeZone, polledAt) !== today) return false;
  const [quiet] = await readIfQuiet(trx, {
    id,
    calendar: JSON.stringify(calendar),
    exportedBefore: new Date(Date.parse(polledAt) - CATCH_UP_MS).toISOString(),
  });
  if (!quiet) return false;
  const guests = events.filter(
    (it) => !it.isBlock && !it.cancelled && it.checkOut > today,
  );
  const [{ live, asListed }] = await countComingStays(trx, { id, today });
  return live === guests.length && asListed === guests.length;
}
