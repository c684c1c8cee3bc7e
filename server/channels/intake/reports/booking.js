// What a "booked" report means.
import { cancelKnownBooking, rememberCancellation } from "./cancellation.js";
import { reportOnKnown } from "./knownBooking.js";
import { placeNewBooking } from "./newBooking.js";
import { partsOf } from "./parts.js";
import { ignore } from "./verdicts.js";

/** "This number replaces that one": the old booking goes first, and hands on its memo. */
async function retireReplaced(ledger, entry) {
  const { externalId, replacesExternalId, reportedAt } = entry.report;
  const old = ledger.staysWithId(replacesExternalId);
  if (old.length === 0) {
    await rememberCancellation(ledger, replacesExternalId, reportedAt);
    return {};
  }
  const report = {
    kind: "cancelled",
    externalId: replacesExternalId,
    reportedAt,
  };
  const verdict = await cancelKnownBooking(ledger, { ...entry, report }, old, {
    code: "replaced",
    externalId,
  });
  const note = { code: "replaces", externalId: replacesExternalId };
  return { verdict, extra: { memo: old[0].memo, note } };
}

export async function placeBooking(ledger, entry) {
  const { externalId, replacesExternalId } = entry.report;
  const parts = await partsOf(ledger, entry);
  if (parts.length === 0) return ignore("not_a_room");

  const replaces = replacesExternalId && replacesExternalId !== externalId;
  const { verdict, extra } = replaces
    ? await retireReplaced(ledger, entry)
    : {};
  if (verdict) return verdict;

  const known = ledger.staysWithId(externalId);
  return known.length > 0
    ? reportOnKnown(ledger, entry, parts, known)
    : placeNewBooking(ledger, entry, parts, extra);
}
