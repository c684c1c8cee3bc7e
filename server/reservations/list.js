import { sql } from "kysely";
import { addDays, todayIn } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { searchTermOf } from "../../rules/search.js";
import { ATTENTION_FLAGS, UNSOLD_STATUSES } from "../../rules/status.js";
import { unindexed } from "../db/unindexed.js";
import { pageOf, wholeList } from "../http/schemas.js";
import { matching } from "./search.js";
import { shownReservations } from "./stored.js";

// The SQL twin of `needsAttention` in rules/status.js.
const needingAttention = (db, { id, timeZone }) =>
  db
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", id)
    .where("checkOut", ">=", todayIn(timeZone))
    .where("status", "in", ["confirmed", "checked_in"])
    .where((row) => row.or(ATTENTION_FLAGS.map((f) => row(f, "=", 1))));

// The SQL twin of `balanceOf` in rules/balance.js.
const owing = (query) =>
  query
    .where("paymentMethod", "!=", sql.lit("channel"))
    .where(sql`amount > "paidAmount" - "refundedAmount"`)
    .where("status", "not in", UNSOLD_STATUSES);

// The bound on `checkIn` follows from the longest stay; it lets the scan start late.
const endingFrom = (query, from) =>
  query
    .where("checkOut", ">=", from)
    .where("checkIn", ">=", addDays(from, -LIMITS.stayNights));

function afterCursor(query, cursor, order) {
  const [checkIn, id = ""] = cursor.split("_");
  return query.where(({ eb, refTuple, tuple }) =>
    eb(
      refTuple("checkIn", "id"),
      order === "asc" ? ">" : "<",
      tuple(checkIn, id),
    ),
  );
}

export async function listReservations(db, property, filter) {
  const { to, channel, roomId, status, q, attention, unpaid } = filter;
  const { cursor, limit, order } = filter;
  const from = filter.from ?? (attention && todayIn(property.timeZone));
  const term = q && searchTermOf(q);
  if (q && !term) return wholeList([]);
  const isFound = term && (await matching(db, property.id, term));

  const rows = await shownReservations(db, property.id, (all) => {
    let query = all;
    if (from) query = endingFrom(query, from);
    if (to) query = query.where("checkIn", "<=", to);
    if (attention) {
      query = query.where("id", "in", needingAttention(db, property));
    }
    if (channel === "direct") query = query.where("source", "!=", "channel");
    else if (channel) query = query.where(unindexed("channelId"), "=", channel);
    if (roomId) {
      query = query.where(({ or, eb }) =>
        or([eb("roomId", "=", roomId), eb("moves", "like", `%${roomId}%`)]),
      );
    }
    if (status) query = query.where("status", "=", status);
    if (unpaid) query = owing(query);
    if (isFound) query = query.where(isFound);
    // Nights that the owner blocked on a channel were never a guest.
    query = query.where("ownBlock", "=", 0);
    if (cursor) query = afterCursor(query, cursor, order);
    return query
      .orderBy("checkIn", order)
      .orderBy("id", order)
      .limit(limit + 1);
  });
  return pageOf(rows, limit, (last) => `${last.checkIn}_${last.id}`);
}
