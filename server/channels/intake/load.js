// Reads all that is known of the bookings and links that some news is about.
import { groupBy, uniq } from "es-toolkit";
import { addDays, earlierOf, hourIn, laterOf } from "../../../rules/dates.js";
import { LIMITS } from "../../../rules/limits.js";
import { roomNameKey } from "../../../rules/rooms.js";
import { newId } from "../../db/ids.js";
import { precompiled } from "../../db/precompiled.js";
import { unindexed } from "../../db/unindexed.js";
import { reservationFromRow } from "../../reservations/stored.js";
import { listRooms } from "../../rooms/rooms.js";
import { catalogueEntry } from "../catalogue/index.js";
import { withArrivals } from "./receive.js";
import { keyOf } from "./reconcile/match.js";
import { roomCodesOf, roomFor } from "./reconcile/rooms.js";
import {
  byNight,
  cancellationId,
  inputFromRow,
  questionFromRow,
  readIn,
} from "./tables.js";

// A stay that a link has cut short can still get its nights back.
const DAYS_BEHIND = 7;

const readChannels = precompiled((db, { propertyId }) =>
  db.selectFrom("channels").selectAll().where("propertyId", "=", propertyId),
);

const readMappings = precompiled((db, { channelId }) =>
  db
    .selectFrom("mappings")
    .select(["id", "externalRoomCode", "roomId", "feedUrlHash"])
    .where("channelId", "=", channelId),
);

const readLinkHeads = precompiled((db, { channelId }) =>
  db
    .selectFrom("links")
    .select(["id", "roomId", "mappingId", "lists"])
    .where("channelId", "=", channelId),
);

const payerOf = (code) => catalogueEntry(code)?.via ?? code;

/** The channel with its rooms, mappings and links, without what the links hold. */
async function loadSetting({ trx, property }, channelId) {
  const rooms = await listRooms(trx, property.id);
  const channels = await readChannels(trx, { propertyId: property.id });
  const channel = channels.find(({ id }) => id === channelId) ?? null;
  const mappings = channel ? await readMappings(trx, { channelId }) : [];
  const heads = channel ? await readLinkHeads(trx, { channelId }) : [];
  const followed = new Set(
    mappings.flatMap((it) => (it.feedUrlHash ? it.id : [])),
  );
  for (const head of heads) head.isFollowed = followed.has(head.mappingId);
  // A brand and the channel that it sells through share booking numbers.
  const sharesNumbers = ({ id, code }) =>
    id === channelId ||
    (code !== "other" && payerOf(code) === payerOf(channel.code));
  return {
    channel: channel && {
      ...channel,
      echoes: channel.echoes === null ? null : Boolean(channel.echoes),
      closesEvenings: Boolean(channel.closesEvenings),
    },
    channelIds: channel
      ? channels.filter(sharesNumbers).map(({ id }) => id)
      : [],
    rooms: rooms.map((room) => ({ ...room, key: roomNameKey(room.name) })),
    mappings: mappings.map((it) => ({
      ...it,
      key: roomNameKey(it.externalRoomCode),
    })),
    heads,
    linkCount: followed.size,
    unfollowedLinkIds: new Set(
      heads.flatMap((it) => (it.isFollowed ? [] : it.id)),
    ),
  };
}

/** Gathers rows by id as several queries find them. */
function gathering(fromRow = (row) => row) {
  const byId = new Map();
  return {
    all: () => [...byId.values()],
    has: (id) => byId.has(id),
    add(rows) {
      for (const row of rows)
        if (!byId.has(row.id)) byId.set(row.id, fromRow(row));
    },
  };
}

const staysQuery = (trx) => trx.selectFrom("reservations").selectAll();

/** The own list and channels that are not connected have no channel id. */
const ofChannels =
  (ids, column = "channelId") =>
  (query) =>
    ids.length > 0
      ? query.where(column, "in", ids)
      : query.where(column, "is", null);

const numbersIn = (inputs) =>
  inputs.flatMap(({ report }) => [
    report.externalId,
    report.replacesExternalId,
  ]);

const takeUnseen = (seen, values) =>
  uniq(values).filter((it) => it && !seen.has(it) && seen.add(it));

/** Adds every input and stay of the bookings in hand, and of those that they replace. */
async function completeBookings(found, inputsInHand, bookingIds = []) {
  const { trx, propertyId, channelIds, channelCode, inputs, stays, seen } =
    found;
  const ofProperty = (query) =>
    query.where(unindexed("propertyId"), "=", propertyId);
  const isOurs = (input) =>
    input.channelId
      ? channelIds.includes(input.channelId)
      : input.channelCode === channelCode;
  const inputsQuery = trx.selectFrom("inputs").selectAll();
  let more = bookingIds;
  for (;;) {
    const inHand = [...inputsInHand, ...inputs.all()];
    const numbers = takeUnseen(seen.numbers, numbersIn(inHand));
    for (const column of ["externalId", "replacesExternalId"]) {
      const rows = await readIn(numbers, (some) =>
        inputsQuery
          .where("propertyId", "=", propertyId)
          .where(column, "in", some),
      );
      inputs.add(rows.filter(isOurs));
    }
    const numbered = await readIn(numbers, (some) =>
      staysQuery(trx)
        .$call(ofChannels(channelIds))
        .where("externalId", "in", some)
        .$call(ofProperty),
    );
    stays.add(numbered);

    const known = [...inputs.all(), ...numbered].map((it) => it.bookingId);
    const ids = takeUnseen(seen.bookingIds, [...more, ...known]);
    if (ids.length === 0) return;
    more = [];
    inputs.add(
      await readIn(ids, (some) => inputsQuery.where("bookingId", "in", some)),
    );
    stays.add(
      await readIn(ids, (some) =>
        staysQuery(trx).where("bookingId", "in", some),
      ),
    );
  }
}

/** The rooms that an input may be about: all of them, if it names none that is known. */
function roomIdsOf(setting, { roomId, report }) {
  if (roomId) return [roomId];
  const rooms = roomCodesOf(report).map(
    (code) => code && roomFor(setting, code),
  );
  const some = rooms.includes(undefined)
    ? setting.rooms
    : rooms.filter(Boolean);
  return some.map(({ id }) => id);
}

/** Adds the stays that arrive when an input does, as those are the ones that it can be without a number. */
async function addSameArrivals(found, setting, inputs, roomIds) {
  const { trx, stays } = found;
  const dated = inputs.filter(({ report }) => report.checkIn);
  if (dated.length === 0 || roomIds.length === 0) return;
  const arrivals = uniq(dated.map(({ report }) => report.checkIn)).sort();
  const lastCheckOut = dated
    .map(
      ({ report }) =>
        report.checkOut ?? addDays(report.checkIn, LIMITS.stayNights),
    )
    .reduce(laterOf);
  const { channel } = setting;
  const inRooms = channel
    ? staysQuery(trx)
        .where("channelId", "=", channel.id)
        .where("soldRoomId", "in", roomIds)
    : staysQuery(trx).where("roomId", "in", roomIds);
  const alike = await readIn(arrivals, (some) =>
    inRooms
      .where("checkOut", ">", arrivals[0])
      .where("checkOut", "<=", lastCheckOut)
      .where("checkIn", "in", some),
  );
  stays.add(alike);
  const hasNumberless = dated.some(({ report }) => !report.externalId);
  const mayBeJoined = (stay) =>
    channel && (hasNumberless || stay.linkId || !stay.externalId);
  return alike.filter(mayBeJoined).map(({ bookingId }) => bookingId);
}

async function loadLinks({ trx, today, now }, setting, ids, polls) {
  const ofLinks = async (table) =>
    groupBy(
      await readIn(ids, (some) =>
        trx.selectFrom(table).selectAll().where("linkId", "in", some),
      ),
      (row) => row.linkId,
    );
  const rows = await readIn(ids, (some) =>
    trx.selectFrom("links").selectAll().where("id", "in", some),
  );
  const [nights, exported] = [
    await ofLinks("linkNights"),
    await ofLinks("exportedNights"),
  ];
  return rows.map((stored) => {
    const { id, roomId } = stored;
    const inRoom = setting.heads.filter(
      (it) => it.roomId === roomId && it.isFollowed,
    );
    const { units } = setting.rooms.find((room) => room.id === roomId);
    return {
      ...stored,
      stored,
      calendar: polls.get(id) ?? JSON.parse(stored.calendar),
      polledAt: polls.has(id) ? now : stored.polledAt,
      isFirstPoll: stored.calendar === null,
      isFollowed: !setting.unfollowedLinkIds.has(id),
      isSole: units === 1 && inRoom.length <= 1,
      nights: byNight(nights[id] ?? [], today),
      exported: byNight(exported[id] ?? [], today),
    };
  });
}

const listsBookings = ({ calendar }) => calendar?.lists === "bookings";

/** Adds the links' own stays, those of their rooms that no link has, and those that their events name. */
async function addStaysOfLinks(found, setting, links, today) {
  const { trx, stays, channelIds } = found;
  const events = links
    .filter(listsBookings)
    .flatMap((it) => it.calendar.events);
  const since = events
    .map(({ checkOut }) => checkOut)
    .reduce(earlierOf, addDays(today, -DAYS_BEHIND));
  const recent = staysQuery(trx).where("checkOut", ">=", since);
  const linkIds = links.map(({ id }) => id);
  stays.add(
    await readIn(linkIds, (some) => recent.where("linkId", "in", some)),
  );
  const unfollowed = [...setting.unfollowedLinkIds];
  stays.add(
    await readIn(
      links.map(({ roomId }) => roomId),
      (some) =>
        recent
          .where("channelId", "=", setting.channel.id)
          .where("soldRoomId", "in", some)
          .where(({ eb, or }) =>
            or([
              eb(unindexed("linkId"), "is", null),
              eb(unindexed("linkId"), "in", ["", ...unfollowed]),
            ]),
          ),
    ),
  );

  // A key that came or went may be a stay that moves between links.
  const staysByLink = groupBy(stays.all(), (stay) => stay.linkId);
  const changedKeys = links
    .filter(listsBookings)
    .flatMap(({ id, calendar }) => {
      const own = staysByLink[id] ?? [];
      const had = new Set(own.map(({ externalId }) => externalId));
      const has = new Set(
        calendar.events.flatMap((it) => (it.isBlock ? [] : keyOf(it))),
      );
      const isComing = (it) => it.checkOut > today && it.status !== "cancelled";
      const coming = own.filter(isComing).map(({ externalId }) => externalId);
      return [
        ...[...has].filter((it) => !had.has(it)),
        ...coming.filter((it) => it && !has.has(it)),
      ];
    });
  stays.add(
    await readIn(changedKeys, (some) =>
      staysQuery(trx)
        .where("channelId", "in", channelIds)
        .where("externalId", "in", some),
    ),
  );
  const changed = new Set(changedKeys);
  return events.flatMap(({ code }) => (changed.has(code) ? code : []));
}

/** Two channels that read each other list the same stays. That shows at a link's first poll. */
function loadOtherChannelsStays({ trx, today }, channel, links) {
  const hasCopies = ({ nights }) =>
    [...nights.values()].some(({ reason }) => reason === "other_channel");
  const mayCopy = links.filter(
    (link) => link.calendar?.mayEcho && (link.isFirstPoll || hasCopies(link)),
  );
  return readIn(
    mayCopy.map(({ roomId }) => roomId),
    (some) =>
      trx
        .selectFrom("reservations")
        .select(["id", "soldRoomId", "checkIn", "checkOut"])
        .where("roomId", "in", some)
        .where("checkOut", ">", today)
        .where("checkOut", "<=", addDays(today, 2 * LIMITS.stayNights))
        .where("status", "!=", "cancelled")
        .where(unindexed("linkId"), "is not", null)
        .where(unindexed("channelId"), "!=", channel.id),
  );
}

async function withOnLink(trx, stays) {
  const linked = stays.flatMap(({ id, linkId }) => (linkId ? id : []));
  const rows = await readIn(linked, (some) =>
    trx.selectFrom("linkStays").selectAll().where("stayId", "in", some),
  );
  const byStay = new Map(rows.map((row) => [row.stayId, row]));
  for (const row of rows) {
    row.isCode = row.isCode === 1;
    row.pending = row.pending === 1;
    row.wasChanged = row.wasChanged === 1;
    row.blinks = row.blinks === 1;
  }
  for (const stay of stays) stay.onLink = byStay.get(stay.id) ?? null;
  return stays.sort((a, b) => a.claim - b.claim);
}

async function loadBookings({ trx, channelIds }, owners, numbers) {
  const query = trx.selectFrom("bookings").selectAll();
  const bookings = gathering((row) => ({
    ...row,
    numberIsGuess: row.numberIsGuess === 1,
  }));
  if (channelIds.length > 0) {
    bookings.add(
      await readIn(numbers, (some) =>
        query
          .where("channelId", "in", channelIds)
          .where("externalId", "in", some),
      ),
    );
  }
  const ids = owners.flatMap(({ bookingId: id }) =>
    id && !bookings.has(id) ? id : [],
  );
  bookings.add(await readIn(ids, (some) => query.where("id", "in", some)));
  return bookings.all();
}

const readForgotten = (trx, ids) =>
  readIn(ids, (some) =>
    trx.selectFrom("forgottenInputs").selectAll().where("id", "in", some),
  );

/** By number, when it was cancelled, for the numbers that no stay or input remembers. */
async function loadForgottenCancellations(trx, channel, numbers, stays) {
  const withStay = new Set(stays.map(({ externalId }) => externalId));
  const unknown = channel ? numbers.filter((it) => !withStay.has(it)) : [];
  const byId = new Map(
    unknown.map((it) => [cancellationId(channel.id, it), it]),
  );
  const rows = await readForgotten(trx, byId.keys());
  return new Map(rows.map(({ id, reportedAt }) => [byId.get(id), reportedAt]));
}

async function loadQuestions(trx, inputs, links) {
  const questions = gathering(questionFromRow);
  const query = trx.selectFrom("questions").selectAll();
  const inputIds = inputs.flatMap(({ id, isNew }) => (isNew ? [] : id));
  const linkIds = links.flatMap(({ id, calendar }) => (calendar ? id : []));
  questions.add(
    await readIn(inputIds, (some) => query.where("inputId", "in", some)),
  );
  questions.add(
    await readIn(linkIds, (some) => query.where("linkId", "in", some)),
  );
  return questions.all();
}

/**
 * `source` is `{ channelId, channelCode }`. `news` may have `arriving` inputs, stored `inputIds` to go
 * over again, `polls` (a Map from a link's id to its calendar), `linkIds`, the owner's `answers`
 * (a Map by question) or a `correction`, and the ids of stays `claimed` by earlier rows of a file.
 */
export async function load(change, source, news) {
  const { trx, property, now, today } = change;
  const {
    arriving = [],
    inputIds = [],
    linkIds = [],
    polls = new Map(),
  } = news;
  const { channelIds, heads, ...setting } = await loadSetting(
    change,
    source.channelId,
  );
  const { channel } = setting;
  const found = {
    trx,
    propertyId: property.id,
    channelIds,
    channelCode: channel?.code ?? source.channelCode ?? null,
    inputs: gathering(inputFromRow),
    stays: gathering(reservationFromRow),
    seen: { numbers: new Set(), bookingIds: new Set() },
  };

  const arrivingIds = arriving.map(({ id }) => id);
  found.inputs.add(
    await readIn([...arrivingIds, ...inputIds], (some) =>
      trx.selectFrom("inputs").selectAll().where("id", "in", some),
    ),
  );
  const unstored = arrivingIds.filter((id) => !found.inputs.has(id));
  const repeats = new Set(
    (await readForgotten(trx, unstored)).map(({ id }) => id),
  );
  await completeBookings(found, arriving);
  const inHand = [...arriving, ...found.inputs.all()];
  const roomIds = uniq([
    ...inHand.flatMap((input) => roomIdsOf(setting, input)),
    ...found.stays.all().flatMap(({ soldRoomId }) => soldRoomId ?? []),
  ]);
  const hasStays = channel || inHand.some(({ route }) => route === "list");
  const joinable =
    hasStays && (await addSameArrivals(found, setting, inHand, roomIds));
  if (joinable?.length) await completeBookings(found, arriving, joinable);

  // The links of closed nights in one room share its guests, and are decided together.
  const named = heads.filter(({ id }) => polls.has(id) || linkIds.includes(id));
  const listsNights = ({ id, lists }) =>
    (polls.get(id)?.lists ?? lists) === "nights";
  const withNights = [
    ...roomIds,
    ...named.filter(listsNights).map((it) => it.roomId),
  ];
  const wanted = heads.filter(
    (head) =>
      (named.includes(head) ||
        (listsNights(head) && withNights.includes(head.roomId))) &&
      setting.rooms.some(({ id }) => id === head.roomId),
  );
  const links = await loadLinks(
    change,
    { ...setting, heads },
    wanted.map(({ id }) => id),
    polls,
  );
  const newCodes =
    links.length > 0 ? await addStaysOfLinks(found, setting, links, today) : [];

  const fresh = arriving.filter(({ id }) => !repeats.has(id));
  const inputs = withArrivals(change, found.inputs.all(), fresh);
  const stays = await withOnLink(trx, found.stays.all());
  const numbers = [...found.seen.numbers, ...newCodes];
  return {
    ...setting,
    now,
    today,
    hour: hourIn(property.timeZone),
    currency: property.currency,
    position: change.nextPosition(),
    newId,
    inputs,
    stays,
    links,
    bookings: await loadBookings(found, [...inputs, ...stays], numbers),
    forgottenCancellations: await loadForgottenCancellations(
      trx,
      channel,
      numbers,
      stays,
    ),
    otherChannelsStays: await loadOtherChannelsStays(change, channel, links),
    questions: await loadQuestions(trx, inputs, links),
    answers: news.answers,
    correction: news.correction,
    claimed: news.claimed,
  };
}
