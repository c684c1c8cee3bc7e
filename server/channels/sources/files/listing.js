// Sets what intake did beside the rows of the file, for the owner to read.
import { pick } from "es-toolkit";
import { IMPORT_LIMITS } from "../../../../rules/imports.js";

const SHOWN = [
  ...["externalId", "guestName", "roomCode", "otherRoomCodes", "units"],
  ...[
    "checkIn",
    "checkOut",
    "amount",
    "currency",
    "soldOn",
    "isStruck",
    "cancelNote",
  ],
];

const rowOf = (report, place, { outcome, reason, changed }) => ({
  ...place,
  outcome,
  reason: report.reason ?? reason,
  changed,
  ...pick(report.found ?? report, SHOWN),
});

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
