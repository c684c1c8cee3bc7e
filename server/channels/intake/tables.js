// Intake's rows as the database has them and as reconciling works with them.
import { nightsOf, laterOf, runsOf } from "../../../rules/dates.js";
import { inBatches } from "../../db/batches.js";
import { fingerprint } from "./report.js";

export const inputFromRow = (row) => ({
  ...row,
  report: JSON.parse(row.report),
});

/** An input's report, with the columns that it is looked up by. */
export const reportColumns = ({ report, receivedAt }) => ({
  report: JSON.stringify(report),
  externalId: report.externalId ?? null,
  replacesExternalId: report.replacesExternalId ?? null,
  endsOn: report.checkOut ?? receivedAt.slice(0, 10),
});

export const bookingFromRow = (row) => ({
  ...row,
  numberIsGuess: row.numberIsGuess === 1,
});

export const questionFromRow = (row) => ({
  ...row,
  stayIds: JSON.parse(row.stayIds),
  report: JSON.parse(row.report),
});

export const BOOKING_FIELDS = [
  ...["channelId", "externalId", "state", "position", "heardAt"],
  ...["datesFrom", "numberIsGuess", "restoredPosition"],
];

export const ON_LINK_FIELDS = [
  ...["key", "uid", "isCode", "checkIn", "checkOut", "pending", "listedAt"],
  ...["position", "wasChanged", "goneAt", "absence", "shortenedAt", "blinks"],
];

/** The id in `forgottenInputs` that says that this booking number was cancelled. */
export const cancellationId = (channelId, externalId) =>
  fingerprint("cancelled", channelId, externalId);

/** Rows of `{ from, to, ...facts }` as a Map from each night from `today` on to its facts. */
export function byNight(rows, today) {
  const nights = new Map();
  for (const { linkId, from, to, ...facts } of rows) {
    for (const night of nightsOf(laterOf(from, today), to))
      nights.set(night, facts);
  }
  return nights;
}

/** The reverse of `byNight`. */
export function asRuns(nights) {
  const haveSameFacts = (...pair) => {
    const [a, b] = pair.map((night) => nights.get(night));
    return a === b || Object.keys(a).every((fact) => a[fact] === b[fact]);
  };
  return runsOf(nights.keys(), haveSameFacts).map((run) => ({
    ...run,
    ...nights.get(run.from),
  }));
}

/** Replaces a link's rows in `linkNights` or `exportedNights`. */
export async function saveRuns(trx, table, linkId, runs) {
  await trx.deleteFrom(table).where("linkId", "=", linkId).execute();
  for (const some of inBatches(runs)) {
    const rows = some.map((run) => ({ linkId, ...run }));
    await trx.insertInto(table).values(rows).execute();
  }
}
