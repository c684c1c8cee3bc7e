// Whether a row is booked or cancelled: a report's status fields, `{ isSkipped }`,
// or `{ unknownWord }` for the owner to be asked about.
import { PARTLY_STRUCK } from "../../../../rules/imports.js";
import { LIMITS } from "../../../../rules/limits.js";
import {
  readPaid,
  readStatus,
  removeCardNumbers,
  STATUS_FIELDS,
} from "../values/index.js";
import { isNo, isYes } from "./ledger/marks.js";
import { readNote, UNSURE } from "./ledger/notes.js";

// A file with no status says nothing of whether a stay is still pending.
const NO_STATUS = { kind: "booked" };

/** The spelling under which a status word is asked about and remembered. */
export const statusKey = (word) =>
  removeCardNumbers(word).toLowerCase().slice(0, LIMITS.name).trim();

/** What the owner said that `written` means, or else `known`. */
function meaningOf(written, known, { statuses }) {
  const word = statusKey(written);
  const meaning = statuses.get(word);
  if (meaning === "skip") return { isSkipped: true };
  return STATUS_FIELDS[meaning] ?? known ?? { unknownWord: word };
}

export function exportStatusOf({ cells: { status, cancelledAt } }, options) {
  if (!status && cancelledAt) return STATUS_FIELDS.cancelled;
  if (status === undefined) return NO_STATUS;
  return meaningOf(status, readStatus(status), options);
}

/** "all" if both the guest and the check-in are struck through, "some" if one is. */
function struckPartOf({ table, row }) {
  if (!row.struckColumns) return undefined;
  const written = [table.columns.guestName, table.columns.checkIn].filter(
    (i) => row.cells[i] && !row.mergedColumns?.includes(i),
  );
  const struck = written.filter((i) => row.struckColumns.includes(i));
  if (!struck.length) return undefined;
  return struck.length === written.length ? "all" : "some";
}

function inStatusColumn({ status, cancelledAt, cancelMark }, options) {
  if (cancelMark && !isNo(cancelMark)) {
    const known = isYes(cancelMark)
      ? STATUS_FIELDS.cancelled
      : readStatus(cancelMark);
    return meaningOf(cancelMark, known, options);
  }
  if (!status) return cancelledAt ? STATUS_FIELDS.cancelled : NO_STATUS;
  const isPayment = readPaid(status) !== undefined;
  const known =
    readStatus(status) ??
    STATUS_FIELDS[readNote(status)] ??
    (isPayment ? NO_STATUS : null);
  return meaningOf(status, known, options);
}

/** An owner notes a cancellation in any cell, or strikes the row through. `isStruck` and `cancelNote` say which. */
export function listStatusOf(record, options) {
  const { table, row, cells } = record;
  const stated = inStatusColumn(cells, options);
  if (stated.kind !== "booked" || stated.noShow) return stated;

  const isStatusCell = (i) => i === table.columns.status;
  const notes = row.cells.flatMap((cell, i) => {
    const text = i === table.columns.guestName ? record.noteInName : cell;
    const meaning = text && !isStatusCell(i) && readNote(text);
    return meaning ? [{ text, meaning }] : [];
  });
  const note = notes.find(({ meaning }) => meaning !== UNSURE) ?? notes[0];
  const struck = struckPartOf(record);
  if (struck === "all") return { ...STATUS_FIELDS.cancelled, isStruck: true };
  if (!note) return struck ? meaningOf(PARTLY_STRUCK, null, options) : stated;

  // If the status column says booked and only a note says cancelled, the owner is asked.
  const isDisputed = stated !== NO_STATUS && !struck;
  const known = isDisputed ? null : STATUS_FIELDS[note.meaning];
  const status = meaningOf(note.text, known, options);
  return status.kind === "cancelled"
    ? {
        ...status,
        cancelNote: removeCardNumbers(note.text).slice(0, LIMITS.name),
      }
    : status;
}
