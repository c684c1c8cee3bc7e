// Takes entries through intake inside one transaction, and says what became of each.
import { ask, readQuestions, withdrawOne } from "../questions.js";
import { placeBooking } from "./booking.js";
import { placeCancellation } from "./cancellation.js";
import { Ledger } from "./ledger.js";
import { placeOwnRow } from "./ownList.js";
import { hold, ignore, unreadable } from "./verdicts.js";

const BY_WEIGHT = ["created", "cancelled", "updated", "unchanged"];
const SHOWN_CHANGES =
  /^(room|check|guest|adults|children|amount$|status|pending)/;

async function verdictOn(ledger, entry) {
  const { channel } = ledger;
  const { report, route, problem } = entry;
  if (problem) {
    const isProduct =
      report.roomCode && (await ledger.roomFor(report.roomCode)) === null;
    if (isProduct) return ignore("not_a_room");
    const isOff =
      channel &&
      report.externalId &&
      ledger.earlyCancellation(report.externalId);
    return isOff ? ignore("cancelled_before") : unreadable(problem);
  }
  if (route === "list") return placeOwnRow(ledger, entry);
  if (!channel || channel.archivedAt) return hold("channel_not_connected");
  if (entry.trust === "unverified") return hold("unverified_sender");
  if (channel.status === "paused" && route === "message" && !entry.isApproved) {
    return hold("channel_paused");
  }
  return report.kind === "cancelled"
    ? placeCancellation(ledger, entry)
    : placeBooking(ledger, entry);
}

function resultOf(writes) {
  const outcome =
    BY_WEIGHT.find((it) => writes.some((write) => write.outcome === it)) ??
    "unchanged";
  const changed = writes.flatMap((write) => write.changed ?? []);
  const first = writes.filter((write) => write.outcome === outcome);
  return {
    outcome,
    reservationIds: [...new Set([...first, ...writes].map(({ id }) => id))],
    outcomes: writes.map((write) => write.outcome),
    changed: [...new Set(changed)].filter((field) => SHOWN_CHANGES.test(field)),
  };
}

function questionAbout(ledger, entry, channelCode, { details, ...question }) {
  const { id, report, route, trust, text, heardAt, problem, pastedId } = entry;
  return {
    id,
    ...question,
    channelId: ledger.channel?.id,
    channelCode: ledger.channel?.code ?? channelCode,
    roomId: entry.roomId ?? ledger.mappedRoom(report)?.id,
    details,
    report,
    text,
    arrival: { route, trust, heardAt, problem, pastedId },
  };
}

/** The entry that a stored question is about, to be tried again. */
export const entryOf = ({ id, report, text, arrival }) => ({
  id,
  report,
  text,
  ...arrival,
});

export async function placeEntries(change, source, entries) {
  const { channel, channelCode, ...options } = source;
  if (entries.length === 0) return [];
  const ledger = await Ledger.open(change, channel, entries, options);
  const asked = await readQuestions(change.trx, (questions) =>
    questions.where(
      "id",
      "in",
      entries.map(({ id }) => id),
    ),
  );
  const open = new Map(asked.map((question) => [question.id, question]));

  async function place(entry) {
    // The owner may have answered while this one waited for the lock.
    if (entry.isRetry && !open.has(entry.id)) return { outcome: "unchanged" };
    if (entry.isSuperseded || ledger.hasSeen(entry)) {
      if (open.delete(entry.id)) await withdrawOne(change, entry.id);
      const known = ledger.staysWithId(entry.report.externalId);
      return {
        outcome: "unchanged",
        reservationIds: known.map(({ id }) => id),
      };
    }
    ledger.writes = [];
    const verdict = (await verdictOn(ledger, entry)) ?? {};
    if (verdict.isDeferred) return verdict;
    if (verdict.question) {
      const { kind, details } = verdict.question;
      const question = questionAbout(
        ledger,
        entry,
        channelCode,
        verdict.question,
      );
      await ask(change, question, open.get(entry.id));
      open.set(entry.id, question);
      return {
        outcome: "inbox",
        reason: details.reason ?? kind,
        inboxId: entry.id,
        reservationIds: [],
      };
    }

    if (open.delete(entry.id)) await withdrawOne(change, entry.id);
    // A feed's repeats are told by the stay itself, so that it can go back to an earlier state.
    if (entry.route !== "feed" && verdict.ignored !== "not_a_room") {
      ledger.markSeen(entry);
    }
    if (verdict.ignored) {
      return {
        outcome: "ignored",
        reason: verdict.ignored,
        reservationIds: [],
      };
    }
    if (entry.route === "file" || entry.route === "list") {
      for (const { id } of ledger.writes) ledger.claimed.add(id);
    }
    return resultOf(ledger.writes);
  }

  const results = [];
  for (const entry of entries) results.push(await place(entry));
  return results;
}
