import { sql } from "kysely";
import { earlierOf, todayIn } from "../../rules/dates.js";
import { searchTermOf } from "../../rules/search.js";
import { ATTENTION_FLAGS, UNSOLD_STATUSES } from "../../rules/status.js";
import { readWhereIn } from "../db/batches.js";
import { precompiled } from "../db/precompiled.js";
import { unindexed } from "../db/unindexed.js";
import { jsonOf, jsonWithList } from "../http/json.js";
import { pageOf, wholeList } from "../http/schemas.js";
import { keptByRevision } from "./kept.js";
import { matching } from "./search.js";
import {
  isSet,
  monthOf,
  namesIn,
  nightSpan,
  recordsOf,
  shownRows,
} from "./stored.js";

// The SQL twin of `needsAttention` in rules/status.js.
const needingAttention = (db, { id, timeZone }) =>
  db
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", id)
    .where("checkOut", ">=", todayIn(timeZone))
    .where("status", "in", ["confirmed", "checked_in"])
    .where((row) => row.or(ATTENTION_FLAGS.map(isSet)));

// The SQL twin of `balanceOf` in rules/balance.js.
const owing = (query) =>
  query
    .where("paymentMethod", "!=", sql.lit("channel"))
    .where(sql`amount > "paidAmount" - "refundedAmount"`)
    .where("status", "not in", UNSOLD_STATUSES);

// Looks only at stays that span a month's end, which have a small index of their own.
const readFirstArrival = precompiled((db, { propertyId, from, lastCheckOut }) =>
  db
    .selectFrom("reservations")
    .select(({ fn }) => fn.min("checkIn").as("checkIn"))
    .where("propertyId", "=", propertyId)
    .where(monthOf("checkOut"), "!=", monthOf("checkIn"))
    .where("checkOut", ">=", from)
    .where("checkOut", "<=", lastCheckOut),
);

/** No stay that ends on or after `from` begins before this, so a scan by arrival can start there. */
async function earliestCheckIn(db, propertyId, from) {
  const span = { propertyId, ...nightSpan(from, from) };
  const [{ checkIn }] = await readFirstArrival(db, span);
  return earlierOf(checkIn ?? from, `${from.slice(0, 7)}-01`);
}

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

/** A page of the stays that `filter` picks, each only as `{ id, revision }`. */
async function pickStays(db, property, filter) {
  const { to, channel, roomId, status, q, attention, unpaid } = filter;
  const { from, cursor, limit, order } = filter;
  const term = q && searchTermOf(q);
  if (q && !term) return wholeList([]);

  let query = db
    .selectFrom("reservations")
    .select(["id", "revision", "checkIn"])
    // Those that need attention are few, and are looked up by id.
    .where(
      attention ? unindexed("propertyId") : "propertyId",
      "=",
      property.id,
    );
  if (from) {
    query = query
      .where("checkOut", ">=", from)
      .where("checkIn", ">=", await earliestCheckIn(db, property.id, from));
  }
  if (to) query = query.where("checkIn", "<=", to);
  if (attention)
    query = query.where("id", "in", needingAttention(db, property));
  if (channel === "direct") query = query.where("source", "!=", "channel");
  else if (channel) query = query.where(unindexed("channelId"), "=", channel);
  if (roomId) {
    query = query.where(({ or, eb }) =>
      or([eb("roomId", "=", roomId), eb("moves", "like", `%${roomId}%`)]),
    );
  }
  if (status) query = query.where("status", "=", status);
  if (unpaid) query = owing(query);
  if (term) query = query.where(await matching(db, property.id, term));
  if (cursor) query = afterCursor(query, cursor, order);
  const rows = await query
    // Nights that the owner blocked on a channel were never a guest.
    .where("ownBlock", "=", 0)
    .orderBy("checkIn", order)
    .orderBy("id", order)
    // With the limit as a parameter, SQLite would plan the query again at each run.
    .limit(sql.lit(limit + 1))
    .execute();
  return pageOf(rows, limit, (last) => `${last.checkIn}_${last.id}`);
}

// With these kept, a month of 20 rooms takes 1.8 ms; reading each stay's forty columns and writing them as JSON makes it 6.
const keptJson = keptByRevision(5000);

async function jsonById(db, names, ids) {
  const rows = await readWhereIn(shownRows(db), "id", ids);
  return new Map(recordsOf(rows, names).map((it) => [it.id, jsonOf(it)]));
}

/** `{ items, next }`, as the bytes of its JSON. It is one transaction, so that no stay is in a room newer than the names. */
export const listReservations = (app, property, filter) =>
  app.db.transaction().execute(async (trx) => {
    const { items, next } = await pickStays(trx, property, filter);
    const names = await namesIn(trx, property.id);
    const { rooms, channels } = names;
    const basis = JSON.stringify([...rooms.values(), ...channels.values()]);
    const make = (ids) => jsonById(trx, names, ids);
    const stays = await keptJson(app, items, make, basis);
    return jsonWithList("items", stays, { next });
  });
