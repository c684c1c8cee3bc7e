// Hands messages that were read to intake, each under its channel.
import { groupBy } from "es-toolkit";
import { setTimeout as sleep } from "node:timers/promises";
import { catalogueEntry, OTHER } from "../../catalogue/index.js";
import {
  applyReports,
  claimMessages,
  emptyOutcome,
} from "../../intake/index.js";
import { hasName } from "../../readers/messages/brands.js";
import { setChannelColumns } from "../../stored.js";
import { syncChannel } from "../index.js";

// A slow link must not keep a booking off the screen. One that gives only
// an arrival date is nothing without the link, so it waits longer.
const POLL_WAIT_MS = 700;
const ARRIVAL_ONLY_WAIT_MS = 10_000;

export const fieldsOf = (report) => report.found ?? report;

export const connectedChannels = (db, propertyId) =>
  db
    .selectFrom("channels")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("archivedAt", "is", null)
    .execute();

/** The one connected channel whose name stands anywhere in the text. */
function channelMentioned({ mentioned, report }, channels) {
  const codes = mentioned.flatMap((code) => [code, catalogueEntry(code).via]);
  const named = channels.filter(({ code, displayName }) =>
    code === OTHER.code
      ? hasName(report.text, displayName)
      : codes.includes(code),
  );
  return named.length === 1 ? named[0] : null;
}

/** Null if the message's channel is not known or not connected. `chosen` is the owner's pick. */
export function channelFor(message, channels, chosen) {
  const { channelCode, isBranded, heading, report } = message;
  const taught = channels.find(({ id }) => id === message.taught?.channelId);
  // Several sites may write nearly alike, so only an exact fit outranks a name.
  if (message.taught?.isExact) return taught ?? null;
  const withCode = (code) => channels.find((it) => it.code === code);
  const named =
    withCode(channelCode) ??
    withCode(fieldsOf(report).soldVia) ??
    withCode(catalogueEntry(channelCode)?.via);
  if (isBranded) {
    const isItsBrand = catalogueEntry(chosen?.code)?.via === channelCode;
    return named ?? (isItsBrand ? chosen : null);
  }
  const ownName = channels.find(
    ({ code, displayName }) =>
      code === OTHER.code && heading.includes(displayName),
  );
  return (
    (message.isNamed ? named : (chosen ?? named)) ??
    ownName ??
    chosen ??
    taught ??
    (channelCode ? null : channelMentioned(message, channels))
  );
}

async function pollFirst(app, channel, reports) {
  const link = await app.db
    .selectFrom("mappings")
    .select("id")
    .where("channelId", "=", channel.id)
    .where("sealedFeedUrl", "is not", null)
    .executeTakeFirst();
  if (!link || channel.status === "paused") return;
  const isArrivalOnly = reports.some((it) => it.checkIn && !it.checkOut);
  const waitMs = isArrivalOnly ? ARRIVAL_ONLY_WAIT_MS : POLL_WAIT_MS;
  await Promise.race([
    syncChannel(app, channel),
    sleep(waitMs, undefined, { ref: false }),
  ]);
}

function reportOf({ report, channel, channelCode, sender }) {
  // No channel is known, so the owner completes it, which names the channel and teaches the layout.
  if (!channel && !channelCode && report.kind !== "unreadable") {
    const { text, ...found } = report;
    return { kind: "unreadable", reason: "no_channel", found, text, sender };
  }
  const isBrand = channel && catalogueEntry(channelCode)?.via === channel.code;
  return { ...report, sender, ...(isBrand && { soldVia: channelCode }) };
}

/** Notes when a message last came by mail or forwarding. A paste does not show that either works. */
async function noteWayIn({ trx, now }, channel, trust) {
  if (!channel || trust === "owner") return;
  const column = trust === "forwarded" ? "lastForwardedAt" : "lastMailAt";
  await setChannelColumns(trx, channel.id, { [column]: now });
}

/**
 * Each of `messages` has its `channel` and `trust` added. Returns the counts,
 * and in `results` intake's result for each message.
 */
export async function deliver(app, propertyId, messages) {
  const groups = groupBy(
    messages,
    ({ channel, channelCode, trust }) =>
      `${channel?.id ?? channelCode} ${trust}`,
  );

  const counts = emptyOutcome();
  const results = new Map();
  for (const group of Object.values(groups)) {
    const [{ channel, channelCode, trust }] = group;
    const reports = group.map(reportOf);
    if (channel) await pollFirst(app, channel, reports);
    const outcome = await applyReports(app, {
      propertyId,
      channel,
      channelCode,
      route: "message",
      reports,
      trust,
      alsoSave: (change) => noteWayIn(change, channel, trust),
    });
    if (channel && trust === "owner")
      await claimMessages(app, channel, reports);
    for (const key of Object.keys(counts)) counts[key] += outcome[key];
    group.forEach((message, i) => results.set(message, outcome.results[i]));
  }
  return { counts, results };
}
