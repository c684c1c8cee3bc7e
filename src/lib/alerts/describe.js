import { syncProblemText } from "../channels/words";
import { i18n } from "../i18n";

const LOOKS = {
  booked: { tone: "success", icon: "calendar-plus" },
  changed: { tone: "info", icon: "calendar-edit" },
  cancelled: { tone: "neutral", icon: "calendar-remove" },
  bulk: { tone: "info", icon: "calendar-multiple" },
  overbooked: { tone: "danger", icon: "alert-octagon" },
  unplaced: { tone: "warning", icon: "help-circle" },
  channel_error: { tone: "danger", icon: "link-variant-off" },
  close_by_hand: { tone: "warning", icon: "hand-back-right" },
};

const joined = (parts, between) => parts.filter(Boolean).join(between);

/** The path under /app/ that settles the notice; null where staff can do nothing. */
function pathOf({ kind, reservationId, channelId, details }, isOwner) {
  if (kind === "bulk") return "reservations";
  if (kind === "close_by_hand") return "inbox?kind=close_by_hand";
  if (kind === "overbooked" && details.count)
    return isOwner ? "inbox?kind=overbooked" : "reservations?tile=attention";
  if (reservationId && !(details.count && isOwner))
    return `reservations/${reservationId}`;
  if (!isOwner) return null;
  if (kind !== "channel_error") return "inbox";
  return channelId ? `channels/${channelId}` : "channels/messages";
}

/** A notice in the reader's language: `{ id, kind, title, facts, advice, tone, icon, path }`. */
export function describeNotice(notice, { format, isOwner, nameOf }) {
  const { id, kind, details } = notice;
  const { guestName, roomName, checkIn, checkOut, count, errorCode } = details;
  const t = (key, options) => i18n.t(`alerts.${key}`, options);
  const channel =
    details.channelCode && nameOf(details.channelCode, details.channelName);
  const counts = ["booked", "changed", "cancelled"].map(
    (counted) =>
      kind === "bulk" &&
      details[counted] > 0 &&
      t(`counts.${counted}`, { count: details[counted] }),
  );
  const range = kind === "close_by_hand" ? format.firstToLast : format.range;
  const dates =
    checkIn && (checkOut ? range(checkIn, checkOut) : format.day(checkIn));
  const more = count > 1 && t("andMore", { count: count - 1 });
  const lines = [
    joined([guestName, roomName, ...counts], " · "),
    joined([dates, more], " · "),
    errorCode && syncProblemText(errorCode, details.message),
  ];
  return {
    id,
    kind,
    ...LOOKS[kind],
    title: channel ? t(`from.${kind}`, { channel }) : t(`titles.${kind}`),
    facts: joined(lines, "\n"),
    advice: t(`advice.${kind}`, { defaultValue: "" }),
    path: pathOf(notice, isOwner),
  };
}
