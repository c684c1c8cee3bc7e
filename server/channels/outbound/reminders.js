// Tells open apps when the tasks change, and the owner, once for a range, of near full nights that are still on sale.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { uniqBy } from "es-toolkit";
import { SYNC_LIMITS } from "../../../rules/channels.js";
import { addDays, nightsOf, todayIn } from "../../../rules/dates.js";
import { inBatches } from "../../db/batches.js";
import { perServer } from "../../net/perServer.js";
import { raiseNotice } from "../../notices/raise.js";
import { announce, changeProperty } from "../../properties/change.js";
import { itemsOf, pendingByHand } from "./closeByHand.js";
import { markStaysClosed } from "./done.js";
import { covers } from "./ranges.js";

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

/** When the channel is overdue to read our export. NaN where no read is expected. */
const overdueAt = ({ waitingSince }) =>
  Date.parse(waitingSince) + SYNC_LIMITS.unreadExportMs;

const linksOf = (place) => place.listings ?? [place];

/** The export is new or was read lately, so the channel should read it soon with no reminder. */
function mayYetBeRead(place, { targetId }) {
  const link = place.listings?.find(({ id }) => id === targetId) ?? place;
  return overdueAt(link) > Date.now();
}

/** The near ranges to close that are `added` or `gone`. Those with a near night that had no reminder are `news`. */
function planReminders(places, reminded, today) {
  const nearDates = nightsOf(
    today,
    addDays(today, SYNC_LIMITS.remindWithinDays + 1),
  );
  const soon = nearDates.at(-1);
  const due = places.flatMap((place) =>
    place.ranges
      .filter((it) => it.available === 0 && it.from <= soon)
      .filter((it) => !mayYetBeRead(place, it))
      .map((range) => ({ channelId: place.channel.id, ...range })),
  );
  // Several listings of a room make one reminder.
  const near = uniqBy(
    due.sort((a, b) => b.to.localeCompare(a.to)),
    (range) => `${placeOf(range)} ${range.from}`,
  ).sort((a, b) => a.from.localeCompare(b.from));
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
  const startedAt = Date.now();
  const pending = await pendingByHand(app.db, property);
  const shown = JSON.stringify(itemsOf(pending));
  const places = pending.flatMap((it) => it.places);
  watch.dueAt = places
    .flatMap(linksOf)
    .map(overdueAt)
    .reduce(
      (first, at) => (at > startedAt && at < first ? at : first),
      Infinity,
    );
  if (shown !== (watch.shown ?? "[]")) {
    announce(app, property.id, { topics: ["inbox"] });
  }
  watch.shown = shown;

  await yieldToOthers();
  const reminded = await remindedRanges(app.db, property.id);
  const plan = planReminders(places, reminded, today);
  if (plan.added.length + plan.gone.length > 0) {
    await changeProperty(app, property.id, (change) => remind(change, plan));
  }
}

/** Looks again at each property that has changed, whose day has rolled on, or where a link has become overdue. */
export async function reviewByHand(app) {
  const properties = await app.db
    .selectFrom("properties")
    .select(["id", "timeZone"])
    .execute();
  for (const property of properties) {
    const watch = watchOf(app, property.id);
    const today = todayIn(property.timeZone);
    const isDue = watch.reviewedOn !== today || watch.dueAt <= Date.now();
    if (watch.imports > 0 || !isDue) continue;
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
      markStaysClosed(change, ids),
    );
    return outcome;
  } finally {
    watch.imports--;
  }
}
