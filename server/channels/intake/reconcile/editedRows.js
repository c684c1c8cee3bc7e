// Tells which rows of an import are edits of rows that an earlier import had. A sheet gives its
// rows no identity, and row numbers shift, so this goes by what the rows say.
import { countBy, intersection, isEqual } from "es-toolkit";
import { roomNameKey } from "../../../../rules/rooms.js";
import { isSameGuest, lastDigits } from "./guests.js";
import { indexBy, match } from "./match.js";
import { roomCodesOf } from "./rooms.js";
import { hasSameDates, overlaps } from "./stays.js";
import { isCancellation } from "./word.js";

const roomsOf = ({ report }) =>
  roomCodesOf(report).map((code) => roomNameKey(code ?? ""));

const isSameRoom = (a, b) => isEqual(roomsOf(a), roomsOf(b));

const sharesARoom = (a, b) => intersection(roomsOf(a), roomsOf(b)).length > 0;

const isOnSameDates = (a, b) => hasSameDates(a.report, b.report);

const sharesNights = (a, b) => overlaps(a.report, b.report);

const isSamePerson = ({ report: a }, { report: b }) =>
  isSameGuest(a.guestName, b.guestName) || (!a.guestName && !b.guestName);

/** Undefined unless both rows have a phone. */
function isSamePhone(...rows) {
  const [a, b] = rows.map(({ report }) => lastDigits(report.guestPhone));
  return a && b ? a === b : undefined;
}

const hasSameDetails = (a, b) =>
  ["amount", "paidAmount", "memo"].every((it) => a.report[it] === b.report[it]);

const keysOf = ({ text, report }) =>
  [
    text,
    report.checkIn,
    report.externalId,
    report.guestName && roomNameKey(report.guestName),
  ].filter(Boolean);

/** Gives `(row) => rows`, so that a long list is not compared row with row. */
function finderAmong(rows) {
  const keyed = rows.flatMap((row) => keysOf(row).map((key) => [key, row]));
  const byKey = indexBy(keyed, ([key]) => key);
  return (row) => [
    ...new Set(
      keysOf(row).flatMap((key) => byKey.get(key)?.map(([, it]) => it) ?? []),
    ),
  ];
}

/** The earlier lists that this import is a new copy of: it still has a fair share of their rows. */
function listsAmong(kept, gone, today) {
  const lacking = countBy(
    gone.filter(({ report }) => !(report.checkOut < today)),
    ({ listId }) => listId,
  );
  return Object.entries(
    countBy(
      kept.filter((it) => it.listId),
      (it) => it.listId,
    ),
  )
    .filter(([listId, count]) => 2 * count >= (lacking[listId] ?? 0))
    .map(([listId]) => listId);
}

/**
 * `fresh` are the rows that are new in this import, `kept` the earlier rows that it has too, and `gone`
 * those that it lacks. Gives fresh rows their `editOf` or `mayBeEditOf`, and returns the ids of the lists that it is.
 */
export function markEdits({ fresh, kept, gone, today }) {
  const [goneLike, freshLike] = [gone, fresh].map(finderAmong);
  const where = (fits) => (row) => goneLike(row).filter((it) => fits(row, it));
  const unmoved = match(fresh, [
    { find: where((row, old) => row.text && row.text === old.text) },
    {
      find: where(
        (...rows) =>
          isSamePerson(...rows) &&
          isOnSameDates(...rows) &&
          isSameRoom(...rows),
      ),
    },
  ]).stayOf;
  for (const [row, old] of unmoved) row.editOf = old.id;
  const paired = new Set(unmoved.values());
  const unpaired = gone.filter((it) => !paired.has(it));
  const listIds = listsAmong([...kept, ...paired], unpaired, today);

  // Another list may well have the same guest again, in a further room or month.
  const isThisList = (old) => listIds.includes(old.listId);
  const pass = (fits, isSure) => ({
    find: where((row, old) => !paired.has(old) && fits(row, old)),
    isSure: ([old, rival], row) =>
      !rival &&
      isSure(old, row) &&
      freshLike(old).every((it) => it === row || it.editOf || !fits(it, old)),
  });
  const isSameBooker = (row, old) =>
    isSameGuest(row.report.guestName, old.report.guestName) &&
    isSamePhone(row, old) !== false;
  const mayMove = (row, old) =>
    !isCancellation(row) &&
    !isCancellation(old) &&
    !(old.report.checkIn < today);
  const { stayOf, candidatesOf } = match(
    fresh.filter((row) => !row.editOf),
    [
      pass(
        (row, old) =>
          row.report.externalId &&
          row.report.externalId === old.report.externalId &&
          isSameBooker(row, old),
        () => true,
      ),
      pass(
        (...rows) =>
          isSameBooker(...rows) &&
          sharesNights(...rows) &&
          sharesARoom(...rows),
        () => true,
      ),
      pass(
        (...rows) => isSameBooker(...rows) && sharesNights(...rows),
        (old) => isThisList(old) || !old.bookingId,
      ),
      pass(
        (row, old) =>
          isSameBooker(row, old) && (mayMove(row, old) || !old.bookingId),
        (old, row) =>
          !old.report.checkOut ||
          (isThisList(old) &&
            (kept.length + paired.size > 1 || hasSameDetails(row, old))),
      ),
      // The name was mended, or the line was used again for another guest.
      pass(
        (row, old) =>
          isThisList(old) &&
          !isCancellation(old) &&
          isOnSameDates(row, old) &&
          isSameRoom(row, old),
        (old, row) => isSamePhone(row, old) || !old.report.guestName,
      ),
    ],
  );
  for (const [row, old] of stayOf) row.editOf = old.id;
  const taken = new Set(stayOf.values());
  for (const [row, olds] of candidatesOf) {
    row.mayBeEditOf = olds.find((it) => it.bookingId && !taken.has(it))?.id;
  }
  return listIds;
}
