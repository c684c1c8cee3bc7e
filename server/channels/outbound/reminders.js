// Tells the owner, once for a range, of near nights that are still on sale by hand.
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, nightsOf, todayIn } from "../../../rules/dates.js";
import { inBatches } from "../../db/batches.js";
import { perServer } from "../../net/perServer.js";
import { raiseNotice } from "../../notices/raise.js";
import { announce, changeProperty } from "../../properties/change.js";
import { rangesOf } from "./byHand.js";
import { markNights, pendingByHand } from "./closeByHand.js";

const watchesOf = perServer(() => new Map());

function watchOf(app, propertyId) {
  const watches = watchesOf(app);
  if (!watches.has(propertyId)) watches.set(propertyId, { imports: 0 });
  return watches.get(propertyId);
}

const keyOf = ({ channelId, roomId, date }) => `${channelId} ${roomId} ${date}`;

const remindedNights = (db, propertyId) =>
  db
    .selectFrom("remindedNights")
    .innerJoin("channels", "channels.id", "remindedNights.channelId")
    .select(["channelId", "roomId", "date"])
    .where("propertyId", "=", propertyId)
    .execute();

/** The near ranges to close that have a night with no reminder yet, and every night that then has one. */
function planReminders(pending, reminded, today) {
  const soon = addDays(today, SYNC_LIMITS.remindWithinDays);
  const known = new Set(reminded.map(keyOf));
  const near = pending.flatMap(({ channel, ranges }) =>
    ranges
      .filter(({ change, from }) => change === "close" && from <= soon)
      .map(({ roomId, roomName, from, to }) => ({
        channelId: channel.id,
        details: { roomName, checkIn: from, checkOut: to },
        nights: nightsOf(from, to).map((date) => ({
          channelId: channel.id,
          roomId,
          date,
        })),
      })),
  );
  return {
    news: near.filter(({ nights }) =>
      nights.some((night) => night.date <= soon && !known.has(keyOf(night))),
    ),
    nights: near.flatMap(({ nights }) => nights),
  };
}

async function remind(change, reminded, { news, nights }) {
  const { trx } = change;
  for (const channelId of new Set(reminded.map((night) => night.channelId))) {
    await trx
      .deleteFrom("remindedNights")
      .where("channelId", "=", channelId)
      .execute();
  }
  for (const batch of inBatches(nights)) {
    await trx.insertInto("remindedNights").values(batch).execute();
  }
  for (const { channelId, details } of news) {
    raiseNotice(change, { kind: "close_by_hand", channelId, details });
  }
}

async function review(app, property, watch) {
  const pending = (await pendingByHand(app.db, property)).map(
    ({ channel, nights }) => ({ channel, ranges: rangesOf(nights) }),
  );
  const shown = JSON.stringify(pending.map((it) => [it.channel.id, it.ranges]));
  if (shown !== (watch.shown ?? "[]")) {
    announce(app, property.id, { topics: ["inbox"] });
  }
  watch.shown = shown;

  const reminded = await remindedNights(app.db, property.id);
  const plan = planReminders(pending, reminded, watch.reviewedOn);
  if (plan.news.length > 0 || plan.nights.length !== reminded.length) {
    await changeProperty(app, property.id, (change) =>
      remind(change, reminded, plan),
    );
  }
}

/** Looks again at each property that has changed, or whose day has rolled on. */
export async function reviewByHand(app) {
  const properties = await app.db
    .selectFrom("properties")
    .select(["id", "timeZone"])
    .execute();
  for (const property of properties) {
    const watch = watchOf(app, property.id);
    const today = todayIn(property.timeZone);
    if (watch.imports > 0 || watch.reviewedOn === today) continue;
    watch.reviewedOn = today;
    await review(app, property, watch);
  }
}

export function reviewAgain(app, propertyId) {
  watchOf(app, propertyId).reviewedOn = null;
}

async function rangesOfStays(db, ids) {
  const ranges = [];
  for (const batch of inBatches(ids)) {
    const stays = await db
      .selectFrom("reservations")
      .select(["roomId", "checkIn as from", "checkOut as to"])
      .where("id", "in", batch)
      .where("status", "!=", "cancelled")
      .execute();
    ranges.push(...stays);
  }
  return ranges;
}

/**
 * Runs `apply`, which gives intake's outcome, for stays that the owner has already
 * closed on every other channel: they raise no close-by-hand item and no reminder.
 */
export async function applyClosedElsewhere(app, propertyId, apply) {
  const watch = watchOf(app, propertyId);
  watch.imports++;
  try {
    const outcome = await apply();
    const ids = outcome.results.flatMap((it) => it.reservationIds ?? []);
    const closed = new Set(
      (await rangesOfStays(app.db, ids)).flatMap(({ roomId, from, to }) =>
        nightsOf(from, to).map((date) => `${roomId} ${date}`),
      ),
    );
    await changeProperty(app, propertyId, (change) =>
      markNights(
        change,
        (night) =>
          night.change === "close" &&
          closed.has(`${night.roomId} ${night.date}`),
      ),
    );
    return outcome;
  } finally {
    watch.imports--;
  }
}
