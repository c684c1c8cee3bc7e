// Whether a report is newer than what a stay already has. Pure.
import { fingerprint } from "../fingerprint.js";

/**
 * A report with no time of its own counts from when it arrived, which matters if it then waited.
 * But a booking's first message is older than any that changes it.
 */
export function isOlderThan({ report, route, heardAt }, { intake }) {
  if (report.reportedAt && intake.reportedAt) {
    return report.reportedAt < intake.reportedAt;
  }
  const isFirstMessage =
    route === "message" && report.kind === "booked" && !report.isChange;
  return (
    (isFirstMessage && Boolean(intake.wasChanged)) ||
    (!report.reportedAt && heardAt < intake.heardAt)
  );
}

/** `cancellation` is a cancelled stay's memory, or that of a cancellation which came early. */
export const isNewerThan = ({ report }, cancellation, fallback) =>
  report.reportedAt > (cancellation.reportedAt ?? fallback);

export const feedPrintOf = ({ route, report }) =>
  route === "feed" && report.kind === "booked"
    ? fingerprint(report)
    : undefined;

/** What a stay remembers of a fresh report. */
export const factsOf = (entry) => ({
  reportedAt: entry.report.reportedAt,
  heardAt: entry.heardAt,
  wasChanged: entry.report.isChange,
  feedPrint: feedPrintOf(entry),
});
