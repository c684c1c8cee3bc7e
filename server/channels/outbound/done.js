// Done: records what the owner has set on a channel's own site.
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { groupBy } from "es-toolkit";
import { runsOf } from "../../../rules/dates.js";
import { noteSetByHand } from "../intake/index.js";
import { changeByIntake } from "../intake/run.js";
import { setChannelColumns, setMappingColumns } from "../stored.js";
import { doneRecord } from "./byHand.js";
import { pendingByHand, salesOfPlace } from "./closeByHand.js";
import { saveSetByHand } from "./inventory.js";
import { salesOfListing } from "./listings.js";
import { pollBriefly, watchedLinks } from "./lookFirst.js";
import { opened, WHOLE_ROOM } from "./places.js";
import { boundsIn, covers, nightsIn, rangeOfId } from "./ranges.js";
import { countSales } from "./sales.js";
import { stockReader } from "./stock.js";

const nightsOfRanges = (ranges = [], ahead) =>
  ranges.flatMap(({ from, to, available }) => {
    const [first, end] = boundsIn(ahead, from, to);
    return ahead.dates
      .slice(first, end)
      .map((date, index) => ({ date, night: first + index, available }));
  });

function saveDone({ trx, today }, { channel, roomId }, listingId, done) {
  const coming = Object.entries(done).filter(([date]) => date >= today);
  const nights = JSON.stringify(Object.fromEntries(coming));
  const key = { channelId: channel.id, roomId, listingId };
  return trx
    .insertInto("handSetNights")
    .values({ ...key, nights })
    .onConflict((conflict) =>
      conflict.columns(Object.keys(key)).doUpdateSet({ nights }),
    )
    .execute();
}

function setCounts(change, { stock, ahead }, place, nights) {
  const { channel, roomCodes, done } = place;
  if (roomCodes) return saveSetByHand(change, channel.id, roomCodes, nights);
  const sales = countSales(salesOfPlace(stock, place), ahead);
  for (const { date, night, available } of nights)
    done[date] = doneRecord(available, sales, night);
  return saveDone(change, place, WHOLE_ROOM, done);
}

async function setListing(change, { stock, ahead }, place, listing, nights) {
  const { id, done, readRanges } = listing;
  const sales = countSales(salesOfListing(stock, place, listing), ahead);
  const read = nightsIn(readRanges, ahead);
  for (const { date, night, available } of nights) {
    if (available === 0) done[date] = doneRecord(0, sales, night);
    else {
      delete done[date];
      read[night] = 0;
    }
  }
  // A room's only listing saves under the room, so the record survives if its link is removed and connected again.
  const isOwn = listing.hasOwnDone || place.listings.length > 1;
  await saveDone(change, place, isOwn ? id : WHOLE_ROOM, done);
  const stillRead = runsOf(ahead.dates.filter((_date, night) => read[night]));
  await setMappingColumns(change.trx, id, {
    exportReadRanges: JSON.stringify(stillRead),
  });
}

/**
 * Records `nightsFor(place, targetId, { stock, ahead })` in each of `places` and their listings.
 * Gives the listings that it set, each with those `nights`.
 */
async function recordNights(change, places, nightsFor) {
  const { app, trx, property } = change;
  const { ahead, stockOf } = stockReader(app.db, property, trx);
  const setListings = [];
  for (const stored of places) {
    const place = opened(stored);
    const view = { stock: await stockOf(place.room), ahead };
    for (const listing of place.listings ?? [null]) {
      const nights = nightsFor(place, listing?.id ?? place.roomId, view);
      if (nights.length === 0) continue;
      if (listing) {
        await setListing(change, view, place, listing, nights);
        setListings.push({ ...listing, roomId: place.roomId, nights });
      } else await setCounts(change, view, place, nights);
    }
    await yieldToOthers();
  }
  change.touch("inbox");
  return setListings;
}

async function placesOfChannel(db, property, channelId, trx) {
  const pending = await pendingByHand(db, property, { trx });
  return pending.find((it) => it.channel.id === channelId)?.places ?? [];
}

/** If a link was not read just now, a new guest may have those nights, so intake is not told that the owner closed them. */
async function tellIntake(change, channelId, listings) {
  const watched = await watchedLinks(change.trx, channelId);
  const propertyId = change.property.id;
  for (const { id, roomId, hasLink, nights } of listings) {
    if (!hasLink) continue;
    const datesWhere = (test) => nights.filter(test).map(({ date }) => date);
    await noteSetByHand(
      change,
      { id, propertyId, channelId, roomId },
      {
        closed: datesWhere((it) => it.available === 0 && watched.has(id)),
        reopened: datesWhere((it) => it.available > 0),
      },
    );
  }
}

/** With no `rangeIds`, all that is pending on the channel now. */
export async function markDone(app, property, channelId, rangeIds) {
  const before = await placesOfChannel(app.db, property, channelId);
  const ranges =
    rangeIds?.flatMap((id) => rangeOfId(id) ?? []) ??
    before.flatMap((place) => place.ranges);
  const rangesFor = new Map(
    Object.entries(groupBy(ranges, (it) => it.targetId)),
  );
  const isNamed = ({ roomId, listings = [{ id: roomId }] }) =>
    listings.some(({ id }) => rangesFor.has(id));

  const linkIds = before
    .flatMap(({ listings = [] }) => listings)
    .filter(({ id, hasLink }) => hasLink && rangesFor.has(id))
    .map(({ id }) => id);
  if (linkIds.length > 0) await pollBriefly(app, channelId, linkIds);

  await changeByIntake(app, property.id, async (change) => {
    const { trx, now } = change;
    const places = await placesOfChannel(app.db, property, channelId, trx);
    const listings = await recordNights(
      change,
      places.filter(isNamed),
      (_place, targetId, { ahead }) =>
        nightsOfRanges(rangesFor.get(targetId), ahead),
    );
    await tellIntake(change, channelId, listings);
    await setChannelColumns(trx, channelId, { setByHandAt: now });
    change.touch("channels");
  });
}

/** Takes the nights that these stays hold as closed already, on every channel. */
export async function markStaysClosed(change, stayIds) {
  const { app, trx, property } = change;
  const pending = await pendingByHand(app.db, property, { trx });
  const places = pending
    .flatMap((it) => it.places)
    .filter(({ ranges }) => ranges.length > 0);
  await recordNights(change, places, (place, targetId, { stock, ahead }) => {
    const holds = stock.occupancy.stays.filter(({ id }) => stayIds.has(id));
    const toClose = place.ranges.filter(
      (range) => range.targetId === targetId && range.change === "close",
    );
    return nightsOfRanges(toClose, ahead).filter(({ date }) =>
      holds.some((hold) => covers(hold, date)),
    );
  });
}
