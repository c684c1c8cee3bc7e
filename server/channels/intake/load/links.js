// Finds the links that some news is about, with their nights and the stays that they may mean.
import { groupBy } from "es-toolkit";
import { addDays, earlierOf } from "../../../../rules/dates.js";
import { LIMITS } from "../../../../rules/limits.js";
import { readWhereIn } from "../../../db/batches.js";
import { unindexed } from "../../../db/unindexed.js";
import { keyOf } from "../reconcile/match.js";
import { byNight } from "../tables.js";

// A stay that a link has cut short can still get its nights back.
const DAYS_BEHIND = 7;

const listsBookings = ({ calendar }) => calendar?.lists === "bookings";

/** The links of closed nights in one room share its guests, so they are decided together. */
function idsOfWanted({ allLinks }, { polls, linkIds, roomIds }) {
  const named = allLinks.filter(
    ({ id }) => polls.has(id) || linkIds.includes(id),
  );
  const listsNights = ({ id, lists }) =>
    (polls.get(id)?.lists ?? lists) === "nights";
  const shared = [
    ...roomIds,
    ...named.filter(listsNights).map((it) => it.roomId),
  ];
  return allLinks
    .filter(
      (it) =>
        named.includes(it) || (listsNights(it) && shared.includes(it.roomId)),
    )
    .map(({ id }) => id);
}

/** `wanted` has the `polls`, other `linkIds`, and the `roomIds` that inputs are about. */
export async function loadLinks(found, wanted) {
  const { trx, now, today, rooms, allLinks, unfollowedLinkIds } = found;
  const ids = idsOfWanted(found, wanted);
  const read = (table, column) =>
    readWhereIn(trx.selectFrom(table).selectAll(), column, ids);
  const nights = groupBy(await read("linkNights", "linkId"), (it) => it.linkId);
  const exported = groupBy(
    await read("exportedNights", "linkId"),
    (it) => it.linkId,
  );
  return (await read("links", "id")).map((stored) => {
    const { id, roomId } = stored;
    const poll = wanted.polls.get(id);
    const followedInRoom = allLinks.filter(
      (it) => it.roomId === roomId && !unfollowedLinkIds.has(it.id),
    );
    const units = rooms.find((room) => room.id === roomId)?.units;
    return {
      ...stored,
      stored,
      isPolled: Boolean(poll),
      calendar: poll ?? JSON.parse(stored.calendar),
      polledAt: poll ? now : stored.polledAt,
      isFirstPoll: stored.calendar === null,
      isFollowed: !unfollowedLinkIds.has(id),
      units,
      isSole: units === 1 && followedInRoom.length <= 1,
      nights: byNight(nights[id] ?? [], today),
      exported: byNight(exported[id] ?? [], today),
    };
  });
}

/** A key that came or went may be a stay that moves between links. */
function changedKeysOf({ calendar }, own, today) {
  const had = new Set(own.map(({ externalId }) => externalId));
  const has = new Set(calendar.events.filter((it) => !it.isBlock).map(keyOf));
  const hasGone = ({ externalId, checkOut, status }) =>
    externalId &&
    !has.has(externalId) &&
    checkOut > today &&
    status !== "cancelled";
  return [
    ...[...has].filter((key) => !had.has(key)),
    ...own.filter(hasGone).map(({ externalId }) => externalId),
  ];
}

/** Adds the links' own stays, those of their rooms that no link follows, and those that their events name. */
export async function addStaysOfLinks(found, links) {
  const { stays, today, channelIds, unfollowedLinkIds } = found;
  const ofBookings = links.filter(listsBookings);
  const events = ofBookings.flatMap(({ calendar }) => calendar.events);
  const since = events
    .map(({ checkOut }) => checkOut)
    .reduce(earlierOf, addDays(today, -DAYS_BEHIND));
  const recent = stays.query.where("checkOut", ">=", since);
  const own = await stays.add(
    "linkId",
    links.map(({ id }) => id),
    recent,
  );
  const adrift = recent
    .where("channelId", "in", channelIds)
    .where((row) =>
      row(row.fn.coalesce("linkId", row.val("")), "in", [
        "",
        ...unfollowedLinkIds,
      ]),
    );
  await stays.add(
    "soldRoomId",
    links.map(({ roomId }) => roomId),
    adrift,
  );

  const byLink = groupBy(own, ({ linkId }) => linkId);
  const keys = new Set(
    ofBookings.flatMap((it) => changedKeysOf(it, byLink[it.id] ?? [], today)),
  );
  await stays.add(
    "externalId",
    keys,
    stays.query.where("channelId", "in", channelIds),
  );
  for (const { code } of events) if (keys.has(code)) found.numbers.add(code);
}

/** Two links that repeat each other list the same stays. That shows at a link's first poll. */
export function loadOtherLinksStays({ trx, today, channels }, links) {
  const hasCopies = ({ nights }) =>
    [...nights.values()].some(({ reason }) => reason === "other_link");
  const mayCopy = links.filter(
    (link) => link.calendar?.mayEcho && (link.isFirstPoll || hasCopies(link)),
  );
  if (mayCopy.length === 0) return [];
  const query = trx
    .selectFrom("reservations")
    .select(["id", "channelId", "linkId", "soldRoomId", "checkIn", "checkOut"])
    .where(
      "channelId",
      "in",
      channels.map(({ id }) => id),
    )
    .where("checkOut", ">", today)
    .where("checkOut", "<=", addDays(today, 2 * LIMITS.stayNights))
    .where("status", "!=", "cancelled")
    .where(unindexed("linkId"), "is not", null);
  return readWhereIn(
    query,
    "soldRoomId",
    mayCopy.map(({ roomId }) => roomId),
  );
}

/** Gives each stay its `onLink`. */
export async function addOnLink(trx, stays) {
  const linked = stays.filter(({ linkId }) => linkId).map(({ id }) => id);
  const rows = await readWhereIn(
    trx.selectFrom("linkStays").selectAll(),
    "stayId",
    linked,
  );
  for (const row of rows) {
    for (const flag of ["isCode", "pending", "wasChanged", "blinks"]) {
      row[flag] = row[flag] === 1;
    }
  }
  const byStay = new Map(rows.map((row) => [row.stayId, row]));
  for (const stay of stays) stay.onLink = byStay.get(stay.id) ?? null;
}
