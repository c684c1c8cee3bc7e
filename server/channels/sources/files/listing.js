// Sets what intake did beside the rows of the file, for the owner to read.
import { IMPORT_LIMITS } from "../../../../rules/imports.js";

function rowOf(report, place, { outcome, reason, changed }) {
  const {
    externalId,
    guestName,
    roomCode,
    checkIn,
    checkOut,
    amount,
    currency,
  } = report.found ?? report;
  return {
    ...place,
    outcome,
    reason: report.reason ?? reason,
    changed,
    externalId,
    guestName,
    roomCode,
    checkIn,
    checkOut,
    amount,
    currency,
  };
}

/** Every row that changes a stay or is not taken, and the first of those that make one. */
export function listRows({ reports, places, skippedRows }, results) {
  let created = 0;
  const isListed = ({ outcome }) =>
    outcome === "created"
      ? ++created <= IMPORT_LIMITS.createdRowsListed
      : outcome !== "unchanged";
  return [
    ...results.flatMap((result, i) =>
      isListed(result) ? [rowOf(reports[i], places[i], result)] : [],
    ),
    ...skippedRows.map((place) => ({ ...place, outcome: "skipped" })),
  ];
}
