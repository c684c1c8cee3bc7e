// A link's row belongs to its channel and room. It outlives the mapping and the address that feed it,
// so that stays, own blocks and answers are still there when a link is replaced or connected again.
import { randomUUID } from "node:crypto";
import { maxBy } from "es-toolkit";
import { nightsOf } from "../../../rules/dates.js";
import { precompiled } from "../../db/precompiled.js";
import { changeProperty } from "../../properties/change.js";
import { setMappingColumns } from "../stored.js";
import { markSetByHand } from "./reconcile/closedNights.js";
import { datesKey } from "./reconcile/stays.js";
import { asRuns, byNight, saveRuns } from "./tables.js";

const readLink = precompiled((db, { mappingId }) =>
  db
    .selectFrom("links")
    .select(["id", "polledAt"])
    .where("mappingId", "=", mappingId),
);

export const findLink = async (db, mappingId) =>
  (await readLink(db, { mappingId }))[0];

const readMapping = precompiled((db, { mappingId }) =>
  db.selectFrom("mappings").selectAll().where("id", "=", mappingId),
);

export const setLink = (trx, id, columns) =>
  trx.updateTable("links").set(columns).where("id", "=", id).execute();

async function addLink(
  { trx },
  { id: mappingId, propertyId, channelId, roomId },
) {
  const id = randomUUID();
  await trx
    .insertInto("links")
    .values({ id, propertyId, channelId, roomId, mappingId })
    .execute();
  return { id };
}

/** The channel's links that have no address now, and that had this address or this room. */
async function unfollowedLinks(trx, { channelId, roomId, feedUrlHash }) {
  const links = await trx
    .selectFrom("links")
    .leftJoin("mappings", "mappings.id", "links.mappingId")
    .select(["links.id", "links.roomId", "addressHash", "calendar"])
    .where("links.channelId", "=", channelId)
    .where("feedUrlHash", "is", null)
    .where("polledAt", "is not", null)
    .orderBy("polledAt", "desc")
    .execute();
  const sameAddress = links.find((it) => it.addressHash === feedUrlHash);
  return sameAddress
    ? [sameAddress]
    : links.filter((it) => it.roomId === roomId);
}

async function follow(trx, { id: mappingId, roomId, feedUrlHash }, own, link) {
  if (own && own.id !== link.id)
    await setLink(trx, own.id, { mappingId: null });
  await setLink(trx, link.id, { mappingId, roomId, addressHash: feedUrlHash });
}

/** The link that a poll is of. A new address that several earlier links could be shows at its first poll which it is. */
export async function linkOfPoll({ trx }, mappingId, { events }) {
  const own = await findLink(trx, mappingId);
  if (own.polledAt) return own;
  const [mapping] = await readMapping(trx, { mappingId });
  const listed = new Set(events.map(datesKey));
  const inCommon = ({ calendar }) =>
    JSON.parse(calendar).events.filter((it) => listed.has(datesKey(it))).length;
  const earlier = maxBy(await unfollowedLinks(trx, mapping), inCommon);
  if (!earlier || inCommon(earlier) === 0) return own;
  await follow(trx, mapping, own, earlier);
  // What the channel has read of our export is noted anew, for this link.
  await setMappingColumns(trx, mappingId, { exportReadHash: null });
  return { id: earlier.id };
}

/** A link that is not read any more asks only about the stays that it left missing. */
async function withdrawQuestions({ trx, touch }, linkId) {
  await trx
    .deleteFrom("questions")
    .where("linkId", "=", linkId)
    .where("kind", "!=", "missing")
    .where("answer", "is", null)
    .execute();
  for (const topic of ["inbox", "doubts", "ownBlocks"]) touch(topic);
}

export async function detachLink(change, mappingId) {
  const link = await findLink(change.trx, mappingId);
  if (!link) return;
  await setLink(change.trx, link.id, { mappingId: null });
  await withdrawQuestions(change, link.id);
}

/** Call after a mapping's address or room has changed. */
export async function attachLink(change, mapping, before) {
  const { trx } = change;
  const { id: mappingId, roomId, feedUrlHash: addressHash } = mapping;
  // Another room at another address is another listing, and the old one's guests stay where they are.
  const isSameListing = addressHash && addressHash === before.feedUrlHash;
  if (roomId !== before.roomId && !isSameListing)
    await detachLink(change, mappingId);
  const own = await findLink(trx, mappingId);
  if (!addressHash) {
    if (own) await withdrawQuestions(change, own.id);
    return;
  }
  const earlier = own?.polledAt ? [] : await unfollowedLinks(trx, mapping);
  const link =
    earlier.length === 1
      ? earlier[0]
      : (own ?? (await addLink(change, mapping)));
  await follow(trx, mapping, own, link);
}

/** Lets `edit` change the Map of what `table` has for each coming night of the mapping's link. */
async function editNights(change, mapping, table, edit) {
  const { trx, today } = change;
  const link =
    (await findLink(trx, mapping.id)) ?? (await addLink(change, mapping));
  const rows = await trx
    .selectFrom(table)
    .selectAll()
    .where("linkId", "=", link.id)
    .execute();
  const nights = byNight(rows, today);
  edit(nights);
  await saveRuns(trx, table, link.id, asRuns(nights));
}

/**
 * The channel has just read that `ranges` are closed, and that all other nights are free.
 * `isBlind` says that its link could not be read just before, so a guest may hide in those nights.
 */
export function noteExportRead(app, mapping, ranges, { isBlind }) {
  return changeProperty(app, mapping.propertyId, async (change) => {
    const { now } = change;
    await editNights(change, mapping, "exportedNights", (nights) => {
      const closed = new Set(
        ranges.flatMap(({ from, to }) => nightsOf(from, to)),
      );
      for (const [night, read] of nights) {
        if (!closed.has(night))
          nights.set(night, { ...read, freedAt: read.freedAt ?? now });
      }
      const justRead = { readAt: now, freedAt: null, isBlind: Number(isBlind) };
      for (const night of closed) {
        if (!nights.has(night) || nights.get(night).freedAt)
          nights.set(night, justRead);
      }
    });
  });
}

/** The owner has `closed` and `reopened` these nights on the listing's own page. Call it in an intake turn. */
export const noteSetByHand = (change, mapping, { closed, reopened }) =>
  editNights(change, mapping, "linkNights", (nights) =>
    markSetByHand({ nights }, closed, reopened, change.now),
  );
