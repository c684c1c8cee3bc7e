// An entry is a report with how it came: { id, report, route, trust, text, heardAt, problem }.
// Its id is the same whenever the same input comes again.
import { createHash } from "node:crypto";
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { timestamp } from "../../../../rules/dates.js";
import { inBatches } from "../../../db/batches.js";
import { fingerprint } from "../fingerprint.js";
import { datesProblem, tidyReport } from "./tidy.js";

const LONGEST_KEPT_TEXT = 20_000;

const squeezed = (text) => text?.normalize("NFC").replace(/\s+/g, "");

function problemOf(raw) {
  if (raw.kind === "unreadable") return raw.reason;
  // A cancellation needs no dates if it has an id.
  if (raw.kind === "cancelled" && raw.externalId) return undefined;
  return datesProblem(raw) ?? undefined;
}

/** What makes an entry a repeat of an earlier one. */
function samenessOf(entry, wholeInput) {
  const { reportedAt, ...content } = entry.report;
  if (entry.problem) return [entry.problem, content, squeezed(entry.text)];
  if (entry.route === "feed") return [content, reportedAt];
  // A later export may rightly set a booking back to what an earlier one said.
  if (entry.route === "file" && content.externalId) {
    return [content, wholeInput];
  }
  // So may a later message, but then its words differ. A paste has no date to go by.
  return [content, reportedAt && squeezed(entry.text)];
}

/** A feed may list a booking's whole history: its last word counts, after its last details. */
function markSuperseded(entries) {
  const latest = new Map();
  for (const entry of entries) {
    const { externalId, kind, reportedAt } = entry.report;
    if (entry.problem || !externalId || kind !== "booked") continue;
    const earlier = latest.get(externalId);
    const isOlder = reportedAt < earlier?.report.reportedAt;
    if (earlier) (isOlder ? entry : earlier).isSuperseded = true;
    if (!isOlder) latest.set(externalId, entry);
  }
}

/** A large file takes long enough to let other requests in between. */
async function forEachInTurns(items, work) {
  for (const some of inBatches(items, 500)) {
    some.forEach(work);
    if (some.length < items.length) await yieldToOthers();
  }
}

export async function entriesOf(reports, { scope, route, trust, text }) {
  const heardAt = timestamp();
  const entries = [];
  const hash = createHash("sha256");
  await forEachInTurns(reports, (raw) => {
    const report = tidyReport(
      raw.kind === "unreadable" ? (raw.found ?? {}) : raw,
    );
    hash.update(JSON.stringify(report));
    entries.push({
      report,
      problem: problemOf(raw),
      text: (raw.text ?? text)?.slice(0, LONGEST_KEPT_TEXT),
      route,
      trust,
      heardAt,
    });
  });
  const wholeInput = hash.digest("hex");

  const times = new Map();
  // Two equal rows of a file are two bookings; two equal messages are one.
  const areRows = route === "file" || route === "list";
  await forEachInTurns(entries, (entry) => {
    const sameness = fingerprint(scope, route, samenessOf(entry, wholeInput));
    const nth = areRows ? (times.get(sameness) ?? 0) : 0;
    times.set(sameness, nth + 1);
    if (route === "message" && !entry.problem) {
      // The id that it has when it is pasted, which loses its date.
      const undated = {
        ...entry,
        report: { ...entry.report, reportedAt: undefined },
      };
      entry.pastedId = fingerprint(scope, route, samenessOf(undated));
    }
    entry.id = nth === 0 ? sameness : `${sameness}-${nth}`;
  });
  if (route === "feed") markSuperseded(entries);
  return entries;
}
