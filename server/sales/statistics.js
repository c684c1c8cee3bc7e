import { uniq } from "es-toolkit";
import { sql } from "kysely";
import { addDays, todayIn } from "../../rules/dates.js";
import { erasOf } from "../../rules/eras.js";
import { UNSOLD_STATUSES } from "../../rules/status.js";
import { SPAN_OF, spanAround, tally } from "../../rules/statistics.js";
import { readWhereIn } from "../db/batches.js";
import { listFromColumn } from "../db/lists.js";
import { precompiled } from "../db/precompiled.js";
import {
  channelsById,
  monthOf,
  nightSpan,
  propertyStaysIn,
  withNightsIn,
} from "../reservations/stored.js";
import { roomsOnSale } from "./roomsOnSale.js";

const dayOf = (column) =>
  sql`cast(substr(${sql.ref(column)}, 9, 2) as integer)`;

const soldStays = (db, propertyId) =>
  db
    .selectFrom("reservations")
    .where("propertyId", "=", propertyId)
    .where("status", "not in", UNSOLD_STATUSES);

// Most stays begin and end in one month. They need no spreading, so the database adds them up.
const readSubtotals = precompiled((db, { propertyId, from, to }) =>
  soldStays(db, propertyId)
    .select(({ fn }) => [
      "channelId",
      fn.min("checkIn").as("date"),
      fn.countAll().as("bookings"),
      fn.sum(sql`${dayOf("checkOut")} - ${dayOf("checkIn")}`).as("nights"),
      sql`coalesce(sum(amount), 0)`.as("revenue"),
      sql`count(*) - count(amount)`.as("unknownAmounts"),
    ])
    .where(monthOf("checkOut"), "=", monthOf("checkIn"))
    .where(monthOf("checkOut"), ">=", from)
    .where(monthOf("checkOut"), "<", to)
    .groupBy([monthOf("checkOut"), "channelId"]),
);

// The same expression as in the partial index that serves it.
const IS_UNEVEN = sql`(units > 1 or moves is not null or "releasedFrom" is not null)`;

/** The stays that do not fill exactly one unit on each of their nights. */
async function unevenStaysIn(db, propertyId, eras, { from, to }) {
  const stays = db
    .selectFrom("reservations")
    .select(["channelId", "roomId", "checkIn", "checkOut"])
    .select(["units", "moves", "releasedFrom"])
    .where("status", "not in", UNSOLD_STATUSES)
    .$call(withNightsIn(nightSpan(from, to)));
  const wholeIds = uniq(eras.flatMap((era) => [...era.wholeHouses.keys()]));
  return [
    ...(await stays
      .where("propertyId", "=", propertyId)
      .where(IS_UNEVEN)
      .execute()),
    ...(await readWhereIn(
      stays.where(sql`not ${IS_UNEVEN}`),
      "roomId",
      wholeIds,
    )),
  ].map((row) => ({ ...row, moves: listFromColumn(row.moves) }));
}

const soldNightsIn = (stays) =>
  stays
    .select(["channelId", "checkIn", "checkOut", "amount"])
    .where("status", "not in", UNSOLD_STATUSES);

const readStays = precompiled((db, span) =>
  soldNightsIn(propertyStaysIn(db, span)),
);

const readStaysAcrossMonths = precompiled((db, span) =>
  soldNightsIn(db.selectFrom("reservations"))
    .where("propertyId", "=", span.propertyId)
    .where(monthOf("checkOut"), "!=", monthOf("checkIn"))
    .$call(withNightsIn(span)),
);

async function salesIn(db, propertyId, period, { from, to }) {
  const span = { propertyId, ...nightSpan(from, to) };
  if (period === "day")
    return { stays: await readStays(db, span), subtotals: [] };
  const months = { propertyId, from: from.slice(0, 7), to: to.slice(0, 7) };
  return {
    stays: await readStaysAcrossMonths(db, span),
    subtotals: await readSubtotals(db, months),
  };
}

/** Archived channels too. Direct stays have no channel, and null for its code and name. */
async function withNames(db, propertyId, figures) {
  const channels = await channelsById(db, propertyId);
  return figures.map((row) => {
    const channel = channels.get(row.channelId);
    return {
      ...row,
      channelCode: channel?.code ?? null,
      channelName: channel?.displayName ?? null,
    };
  });
}

/** The figures for each `period` of `span`, whose `to` is exclusive. */
export async function figuresFor(db, property, period, span) {
  const eras = erasOf(await roomsOnSale(db, property, span), span);
  const figures = tally({
    period,
    span,
    eras,
    uneven: await unevenStaysIn(db, property.id, eras, span),
    ...(await salesIn(db, property.id, period, span)),
  });
  const channels = await withNames(db, property.id, figures.channels);
  return { period, ...span, ...figures, channels };
}

async function yearsWithSales(db, propertyId, fallbackDate) {
  const outermost = (column, order) =>
    soldStays(db, propertyId)
      .select(column)
      .orderBy(column, order)
      .limit(1)
      .executeTakeFirst();
  const first = await outermost("checkIn", "asc");
  const last = await outermost("checkOut", "desc");
  if (!first) return spanAround("year", fallbackDate);
  return spanAround("year", first.checkIn, addDays(last.checkOut, -1));
}

export async function statisticsOf(db, property, query) {
  const { period, date = todayIn(property.timeZone) } = query;
  const span =
    period === "year"
      ? await yearsWithSales(db, property.id, date)
      : spanAround(SPAN_OF[period], date);
  return figuresFor(db, property, period, span);
}
