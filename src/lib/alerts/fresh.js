import { limitAsync, sortBy } from "es-toolkit";
import { todayIn } from "../../../rules/dates.js";
import { URGENT_NOTICE_KINDS } from "../../../rules/notices.js";
import { channelNamer, fetchCatalogue } from "../api/catalogue";
import { noticesAfter } from "../api/notices";
import AsyncStorage from "../device/asyncStorage";
import { showNotification } from "../device/notifications";
import { createFormat } from "../format";
import { i18n } from "../i18n";
import { describeNotice } from "./describe";

const MOST_FETCHED = 500;
// After a long absence, more than this many are summed up rather than shown.
const MOST_SHOWN = 4;

// Kept in memory as well, so that each open tab tells of every notice.
const lastPositions = new Map();

async function takeFresh({ scope }) {
  const key = `alerts|${scope}`;
  const last = lastPositions.get(key) ?? (await AsyncStorage.getItem(key));
  const notices = await noticesAfter(last, last === null ? 1 : MOST_FETCHED);
  const newest = String(notices[0]?.position ?? last ?? 0);
  lastPositions.set(key, newest);
  // A full disk may repeat an alert after a restart, but must not lose this one.
  await AsyncStorage.setItem(key, newest).catch(() => {});
  // What happened before this device first signed in is no news.
  return last === null ? [] : notices.reverse();
}

const isUrgent = ({ kind }) => URGENT_NOTICE_KINDS.includes(kind);

/** Oldest first and urgent ones last, so that they end up on top. */
async function alertsFor(notices, { property, isOwner }) {
  if (notices.length === 0) return [];
  // Without the catalogue a channel keeps its stored name, and the alert still goes out.
  const nameOf = channelNamer(
    await fetchCatalogue().catch(() => []),
    i18n.language,
  );
  const format = createFormat(
    i18n.language,
    property,
    todayIn(property.timeZone),
  );
  const ranked = sortBy(notices, [isUrgent]);
  const alerts = ranked
    .slice(-MOST_SHOWN)
    .map((notice) => describeNotice(notice, { format, isOwner, nameOf }));
  const count = ranked.length - alerts.length;
  if (count === 0) return alerts;
  const title = i18n.t("alerts.moreAlerts", { count });
  return [{ id: ranked[0].id, title, path: "alerts" }, ...alerts];
}

async function check(session) {
  const alerts = await alertsFor(await takeFresh(session), session);
  for (const { id, kind, title, facts, advice, path } of alerts) {
    const body = [facts, advice].filter(Boolean).join("\n");
    await showNotification({
      id,
      title,
      body,
      path: path ?? "alerts",
      stays: kind === "overbooked",
    }).catch(() => {});
  }
  return alerts;
}

/**
 * Raises a notification for each notice that this device has not told of, and returns them.
 * One check runs at a time, or two would both find the same notice.
 */
export const raiseFreshAlerts = limitAsync(check, 1);
