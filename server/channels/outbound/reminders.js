// Tells the owner, once for a range, of near nights that are still on sale by hand.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { holdsOf } from "../../../rules/availability.js";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, nightsOf, todayIn } from "../../../rules/dates.js";
import { inBatches } from "../../db/batches.js";
import { perServer } from "../../net/perServer.js";
import { raiseNotice } from "../../notices/raise.js";
import { announce, changeProperty } from "../../properties/change.js";
import { covers } from "./byHand.js";
import { itemOf, markNights, pendingByHand } from "./closeByHand.js";

const watchesOf = perServer(() => new Map());

function watchOf(app, propertyId) {
  const watches = watchesOf(app);
  if (!watches.has(propertyId)) watches.set(propertyId, { imports: 0 });
  return watches.get(propertyId);
}

const placeOf = ({ channelId, roomId }) => `${channelId} ${roomId}`;
const keyOf = (range) => `${placeOf(range)} ${range.from} ${range.to}`;

const remindedRanges = (db, propertyId) =>
  db
    .selectFrom("remindedRanges")
    .innerJoin("channels", "channels.id", "remindedRanges.channelId")
    .select(["channelId", "roomId", "from", "to"])
    .where("propertyId", "=", propertyId)
    .execute();

/** The near ranges to close that are `added` or `gone`. Those with a near night that had no reminder are `news`. */
function planReminders(pending, reminded, today) {
  const nearDates = nightsOf(
    today,
    addDays(today, SYNC_LIMITS.remindWithinDays + 1),
  );
  const soon = nearDates.at(-1);
  const near = pending.flatMap(({ channel, ranges }) =>
    ranges
      .filter(({ change, from }) => change === "close" && from <= soon)
      .map((range) => ({ channelId: channel.id, ...range })),
  );
  const without = (ranges, others) => {
    const keys = new Set(others.map(keyOf));
    return ranges.filter((range) => !keys.has(keyOf(range)));
  };
  const [added, gone] = [without(near, reminded), without(reminded, near)];
  const nearNightsOf = (range) =>
    nearDates
      .filter((date) => covers(range, date))
      .map((date) => `${placeOf(range)} ${date}`);
  const known = new Set(gone.flatMap(nearNightsOf));
  const news = added.filter((range) =>
    nearNightsOf(range).some((night) => !known.has(night)),
  );
  return { added, gone, news };
}

async function remind(change, { added, gone, news }) {
  const { trx } = change;
  for (const range of gone) {
    await trx
      .deleteFrom("remindedRanges")
      .where((row) => row.and(range))
      .execute();
  }
  const rows = added.map(({ channelId, roomId, from, to }) => ({
    channelId,
    roomId,
    from,
    to,
  }));
  for (const batch of inBatches(rows)) {
    await trx.insertInto("remindedRanges").values(batch).execute();
  }
  for (const { channelId, roomName, from, to } of news) {
    const details = { roomName, checkIn: from, checkOut: to };
    raiseNotice(change, { kind: "close_by_hand", channelId, details });
  }
}

async function review(app, property, watch) {
  const today = todayIn(property.timeZone);
  const pending = await pendingByHand(app.db, property);
  const shown = JSON.stringify(pending.map(itemOf));
  if (shown !== (watch.shown ?? "[]")) {
    announce(app, property.id, { topics: ["inbox"] });
  }
  watch.shown = shown;

  await yieldToOthers();
  const reminded = await remindedRanges(app.db, property.id);
  const plan = planReminders(pending, reminded, today);
  if (plan.added.length + plan.gone.length > 0) {
    await changeProperty(app, property.id, (change) => remind(change, plan));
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

/**
 * Runs `apply`, which gives intake's outcome, for stays that the owner has already
 * closed on every other channel: they raise no close-by-hand item and no reminder.
 */
export async function applyClosedElsewhere(app, propertyId, apply) {
  const watch = watchOf(app, propertyId);
  watch.imports++;
  try {
    const outcome = await apply();
    const ids = new Set(
      outcome.results.flatMap((it) => it.reservationIds ?? []),
    );
    await changeProperty(app, propertyId, (change) =>
      markNights(change, (_place, { stays }) => {
        const holds = holdsOf(
          [...stays.values()].filter(({ id }) => ids.has(id)),
        );
        return (night) =>
          night.change === "close" &&
          holds.some((hold) => covers(hold, night.date));
      }),
    );
    return outcome;
  } finally {
    watch.imports--;
  }
}
