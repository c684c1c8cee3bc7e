// Tells which rows of an import are edits of rows that an earlier import had. A sheet gives its
// rows no identity, and row numbers shift, so this goes by what the rows say.
import { intersection, isEqual } from "es-toolkit";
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

/**
 * `fresh` are the rows that are new in this import, and `gone` the earlier rows that it lacks.
 * `listIds` are those of its unchanged rows. Gives the fresh rows their `editOf` or `mayBeEditOf`,
 * and adds to `listIds` the lists that the import turns out to be.
 */
export function markEdits({ fresh, gone, listIds, today }) {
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
  for (const [row, old] of unmoved) {
    row.editOf = old.id;
    if (old.listId) listIds.add(old.listId);
  }

  // Another list may well have the same guest again, in a further room or month.
  const isThisList = (old) => listIds.has(old.listId);
  const paired = new Set(unmoved.values());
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
        (old) => isThisList(old) || !old.report.checkOut,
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
}
