// A restore takes the bookings back in time, but not who has access or which secret addresses work.
// Each function here is given `later`: one property's rows from the database that is being replaced.
import { noop, pick } from "es-toolkit";
import { attachLink } from "../channels/intake/index.js";
import { setChannelColumns, setMappingColumns } from "../channels/stored.js";
import { rememberFormerMember } from "../staff/members.js";

const NO_LINK = { sealedFeedUrl: null, feedUrlHash: null };
const LINK = Object.keys(NO_LINK);

const ownRows = (trx, table, propertyId) =>
  trx.selectFrom(table).selectAll().where("propertyId", "=", propertyId);

/** Updates a row in place, so that rows which refer to it survive. Columns that this format lacks are left out. */
async function putRows(trx, table, rows) {
  const tables = await trx.introspection.getTables();
  const { columns } = tables.find(({ name }) => name === table);
  const names = columns.map(({ name }) => name);
  for (const row of rows.map((it) => pick(it, names))) {
    await trx
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute();
  }
}

async function replaceRows(trx, table, propertyId, rows) {
  await trx
    .deleteFrom(table)
    .where("propertyId", "=", propertyId)
    .where("id", "not in", ["", ...rows.map(({ id }) => id)])
    .execute();
  await putRows(trx, table, rows);
}

async function carryMembers(trx, propertyId, { members, users }) {
  const before = await ownRows(trx, "members", propertyId).execute();
  await trx
    .deleteFrom("members")
    .where("propertyId", "=", propertyId)
    .execute();
  // Someone who left another property for this one has a new account with the same address, so the old one goes.
  const outdated = trx
    .selectFrom("users")
    .select("id")
    .where(
      "id",
      "not in",
      users.map(({ id }) => id),
    )
    .where(({ or, eb }) =>
      or([
        eb(
          "id",
          "in",
          before.map(({ userId }) => userId),
        ),
        eb(
          "email",
          "in",
          users.map(({ email }) => email),
        ),
      ]),
    );
  await trx.deleteFrom("members").where("userId", "in", outdated).execute();
  await trx.deleteFrom("users").where("id", "in", outdated).execute();
  await putRows(trx, "users", users);
  await putRows(trx, "members", members);
}

const listingOf = (it) => `${it.channelId} ${it.roomId} ${it.externalRoomCode}`;

/** Each mapping takes its later export address. One removed since the backup takes its replacement's, or gets a new one. */
async function carryExports(trx, mappings, later) {
  const ids = new Set(mappings.map(({ id }) => id));
  const added = later.filter(({ id }) => !ids.has(id));
  const takeAdded = (mapping) => {
    const index = added.findIndex((it) => listingOf(it) === listingOf(mapping));
    return index < 0 ? undefined : added.splice(index, 1)[0];
  };
  const pairs = mappings.map((mapping) => [
    mapping,
    later.find(({ id }) => id === mapping.id) ?? takeAdded(mapping),
  ]);
  for (const [mapping, now] of pairs) {
    await setMappingColumns(trx, mapping.id, {
      sealedExportToken: now?.sealedExportToken ?? null,
      exportTokenHash: now?.exportTokenHash ?? null,
    });
  }
  return pairs;
}

/** A mapping that still has its room takes its later link, or none. No other mapping keeps that address. */
async function carryLinks(trx, pairs) {
  const isSameRoom = ([mapping, now]) => now?.roomId === mapping.roomId;
  const taken = pairs.filter(isSameRoom).map(([, now]) => now.feedUrlHash);
  const changed = pairs
    .map(([mapping, now]) => {
      if (isSameRoom([mapping, now])) return [mapping, pick(now, LINK)];
      return [mapping, taken.includes(mapping.feedUrlHash) ? NO_LINK : mapping];
    })
    .filter(([mapping, link]) => link.feedUrlHash !== mapping.feedUrlHash);
  // Clear all the links first, since two mappings may have swapped theirs.
  for (const [{ id }] of changed) await setMappingColumns(trx, id, NO_LINK);
  for (const [mapping, link] of changed) {
    await trx
      .deleteFrom("sourceStates")
      .where("source", "=", mapping.id)
      .execute();
    await attachLink({ trx, touch: noop }, { ...mapping, ...link }, mapping);
    await setMappingColumns(trx, mapping.id, link);
  }
}

async function carryFeeds(trx, propertyId, later) {
  for (const channel of await ownRows(trx, "channels", propertyId).execute()) {
    const now = later.find(({ id }) => id === channel.id);
    if (!channel.sealedBookingFeed || !now?.sealedBookingFeed) continue;
    if (now.sealedBookingFeed === channel.sealedBookingFeed) continue;
    await setChannelColumns(trx, channel.id, {
      ...pick(now, ["sealedBookingFeed", "externalAccount"]),
      feedCursor: null,
    });
  }
}

/** Gives whether all of `later` could be read. */
export async function carryOver(trx, propertyId, later) {
  const { members, users, mappings, channels } = later;
  const hasOwner = members?.some(
    ({ role, userId }) =>
      role === "owner" && users?.some(({ id }) => id === userId),
  );
  if (hasOwner) await carryMembers(trx, propertyId, later);
  for (const former of later.formerMembers ?? [])
    await rememberFormerMember(trx, former);
  if (mappings) {
    const own = await ownRows(trx, "mappings", propertyId).execute();
    await carryLinks(trx, await carryExports(trx, own, mappings));
  }
  if (channels) await carryFeeds(trx, propertyId, channels);
  // How far each folder was read stays as the backup has it, so the mail since then is read again.
  const replacedWhole = ["forwardingAddresses", "mailboxes"];
  for (const table of replacedWhole.filter((it) => later[it])) {
    await replaceRows(trx, table, propertyId, later[table]);
  }
  const others = [mappings, channels, ...replacedWhole.map((it) => later[it])];
  return Boolean(hasOwner) && others.every(Boolean);
}
