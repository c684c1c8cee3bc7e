// Reads all that is known of the bookings and links that some news is about.
import { v7 as newId } from "uuid";
import { hourIn } from "../../../../rules/dates.js";
import { readWhereIn } from "../../../db/batches.js";
import { reservationFromRow } from "../../../reservations/stored.js";
import { withArrivals } from "../receive.js";
import { bookingFromRow, inputFromRow, questionFromRow } from "../tables.js";
import {
  addBookingsOfInputs,
  loadBookings,
  loadForgottenCancellations,
  readForgotten,
} from "./bookings.js";
import {
  addOnLink,
  addStaysOfLinks,
  loadLinks,
  loadOtherLinksStays,
} from "./links.js";
import { loadSetting } from "./setting.js";

/** Gathers a table's rows, each once, as several queries find them. */
function gathering(trx, table, fromRow) {
  const byId = new Map();
  const query = trx.selectFrom(table).selectAll();
  function keep(rows) {
    for (const row of rows)
      if (!byId.has(row.id)) byId.set(row.id, fromRow(row));
    return rows;
  }
  return {
    query,
    keep,
    add: async (column, values, narrowed = query) =>
      keep(await readWhereIn(narrowed, column, values)),
    has: (id) => byId.has(id),
    all: () => [...byId.values()],
  };
}

async function loadQuestions(trx, inputs, links) {
  const questions = gathering(trx, "questions", questionFromRow);
  await questions.add(
    "inputId",
    inputs.flatMap((it) => (it.isNew ? [] : it.id)),
  );
  await questions.add(
    "linkId",
    links.flatMap((it) => (it.calendar ? it.id : [])),
  );
  return questions.all();
}

/**
 * `source` is `{ channelId, channelCode }`. `news` may have `arriving` inputs, stored `inputIds` to go
 * over again, `stayIds` that people have told of, `polls` (a Map from a link's id to its calendar), `linkIds`, the owner's `answers`
 * (a Map by question) or a `correction`, and the ids of stays `claimed` by earlier rows of a file.
 */
export async function load(change, source, news) {
  const { trx, property, now, today } = change;
  const {
    arriving = [],
    inputIds = [],
    linkIds = [],
    stayIds = [],
    polls = new Map(),
  } = news;
  const setting = await loadSetting(change, source.channelId);
  const found = {
    ...{ ...setting, trx, now, today, propertyId: property.id },
    channelCode: setting.channel?.code ?? source.channelCode ?? null,
    inputs: gathering(trx, "inputs", inputFromRow),
    stays: gathering(trx, "reservations", reservationFromRow),
    bookings: gathering(trx, "bookings", bookingFromRow),
    numbers: new Set(),
    bookingIds: new Set(),
    editedIds: new Set(),
  };

  const arrivingIds = arriving.map(({ id }) => id);
  await found.inputs.add("id", [...arrivingIds, ...inputIds]);
  await found.stays.add("id", stayIds);
  const unstored = arrivingIds.filter((id) => !found.inputs.has(id));
  const repeats = new Set(
    (await readForgotten(trx, unstored)).map((it) => it.id),
  );
  const roomIds = await addBookingsOfInputs(found, arriving);
  const links = await loadLinks(found, { polls, linkIds, roomIds });
  if (links.length > 0) await addStaysOfLinks(found, links);

  const fresh = arriving.filter(({ id }) => !repeats.has(id));
  const inputs = withArrivals(change, found.inputs.all(), fresh);
  const stays = found.stays.all().sort((a, b) => a.claim - b.claim);
  await addOnLink(trx, stays);
  return {
    ...{ ...setting, now, today, newId, inputs, stays, links },
    channelCode: found.channelCode,
    hour: hourIn(property.timeZone),
    currency: property.currency,
    position: change.nextPosition(),
    bookings: await loadBookings(found, [...inputs, ...stays]),
    forgottenCancellations: await loadForgottenCancellations(found),
    otherLinksStays: await loadOtherLinksStays(found, links),
    questions: await loadQuestions(trx, inputs, links),
    answers: news.answers,
    correction: news.correction,
    claimed: news.claimed,
  };
}
