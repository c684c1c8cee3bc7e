// An input is one message, file row or open-feed booking as it arrived, with what a reader made of it.
// Its id is the same whenever the same thing comes again.
import { createHash } from "node:crypto";
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { inBatches } from "../../db/batches.js";
import { datesProblem, fingerprint, tidyReport } from "./report.js";

const LONGEST_KEPT_TEXT = 20_000;
const TRUST = ["unverified", "forwarded", "verified", "owner"];

const squeezed = (text) => text?.normalize("NFC").replace(/\s+/g, "");

function problemOf(raw) {
  if (raw.kind === "unreadable") return raw.reason;
  // A cancellation needs no dates if it has a number.
  if (raw.kind === "cancelled" && raw.externalId) return null;
  return datesProblem(raw);
}

/** What makes an input a repeat of an earlier one. */
function samenessOf({ report, route, problem, text }, wholeFile) {
  const { reportedAt, ...content } = report;
  if (problem) return [problem, content, squeezed(text)];
  if (route === "feed") {
    return report.kind === "booked"
      ? fingerprint(report)
      : [content, reportedAt];
  }
  // A later export may rightly set a booking back to what an earlier one said.
  if (route === "file" && content.externalId) return [content, wholeFile];
  // So may a later change, in the same words. A paste has no date to go by.
  if (content.isChange && reportedAt) return report;
  return [content, reportedAt && squeezed(text)];
}

export function inputOf(raw, { route, trust, text, channelCode }) {
  const report = tidyReport(
    raw.kind === "unreadable" ? (raw.found ?? {}) : raw,
  );
  return {
    channelId: null,
    channelCode,
    route,
    trust,
    sender: raw.sender ?? null,
    bookingId: null,
    roomId: null,
    answer: null,
    editOf: null,
    mayBeEditOf: null,
    report,
    problem: problemOf(raw),
    text: (raw.text ?? text)?.slice(0, LONGEST_KEPT_TEXT) ?? null,
  };
}

/** A large file takes long enough to let other requests in between. */
async function forEachInTurns(items, work) {
  for (const some of inBatches(items, 500)) {
    some.forEach(work);
    if (some.length < items.length) await yieldToOthers();
  }
}

/** One input for each of a reader's `reports`. `scope` keeps one channel's ids apart from another's. */
export async function inputsOf(reports, { scope, ...arrival }) {
  const { route } = arrival;
  const inputs = [];
  const hash = createHash("sha256");
  await forEachInTurns(reports, (raw) => {
    inputs.push(inputOf(raw, arrival));
    hash.update(JSON.stringify(inputs.at(-1).report));
  });
  const wholeFile = hash.digest("hex");

  const times = new Map();
  // Two equal rows of a file are two bookings; two equal messages are one.
  const areRows = route === "file" || route === "list";
  await forEachInTurns(inputs, (input) => {
    const sameness = fingerprint(scope, route, samenessOf(input, wholeFile));
    const nth = areRows ? (times.get(sameness) ?? 0) : 0;
    times.set(sameness, nth + 1);
    input.id = nth === 0 ? sameness : `${sameness}-${nth}`;
  });
  return inputs;
}

/** A feed can go back to what it said before, so its last word on a booking is new again. */
function isSaidAnew(input, stored, arriving, byId) {
  const isOfBooking = ({ route, report }) =>
    route === "feed" && report.externalId === input.report.externalId;
  return (
    input.route === "feed" &&
    arriving.findLast(isOfBooking) === input &&
    [...byId.values()].some(
      (it) => isOfBooking(it) && it.position > stored.position,
    )
  );
}

/** The `stored` inputs and the `arriving` ones together, in the order of their arrival. */
export function withArrivals(change, stored, arriving) {
  const byId = new Map(stored.map((input) => [input.id, input]));
  const arrival = () => ({
    receivedAt: change.now,
    position: change.nextPosition(),
  });
  for (const input of arriving) {
    const before = byId.get(input.id);
    if (!before) {
      byId.set(input.id, { isNew: true, ...arrival(), ...input });
      continue;
    }
    const revised = {};
    if (TRUST.indexOf(input.trust) > TRUST.indexOf(before.trust)) {
      revised.trust = input.trust;
    }
    // An owner who pastes again what they discarded wants another look.
    const isSentByOwner = input.trust === "owner" && input.route === "message";
    if (before.answer === "dismiss" && isSentByOwner) revised.answer = null;
    if (input.listId && input.listId !== before.listId) {
      revised.listId = input.listId;
    }
    // The owner has changed a row back to what it once was.
    if (before.answer === "replaced" && input.route === "list") {
      Object.assign(revised, input, arrival());
    }
    if (isSaidAnew(input, before, arriving, byId)) {
      Object.assign(revised, arrival());
    }
    const isRevised = before.isRevised || Object.keys(revised).length > 0;
    byId.set(input.id, {
      ...before,
      ...revised,
      isRevised,
      isRepeat: true,
      mends: input.mends,
    });
  }
  return [...byId.values()].sort((a, b) => a.position - b.position);
}
