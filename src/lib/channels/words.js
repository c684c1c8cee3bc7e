import { i18n } from "../i18n";

const SYNC_COUNTS = ["created", "updated", "cancelled", "inbox"];

/** Why a link, a feed or the mailbox failed. `message` is the server's English. */
export const syncProblemText = (code, message = "") =>
  i18n.t(
    [`channels.syncProblems.${code}`, `errors.${code}`, "errors.unknown"],
    {
      replace: { message },
    },
  );

/** What one sync did: "2 new · 1 cancelled". */
export const syncChangesText = (sync) =>
  SYNC_COUNTS.filter((name) => sync[name] > 0)
    .map((name) => i18n.t(`channels.sync.${name}`, { count: sync[name] }))
    .join(" · ") || i18n.t("channels.sync.nothingNew");

/** What a calendar link holds: "12 bookings · 3 blocked ranges left out". */
export const foundText = ({ lists, stays, blocks, unreadable }) =>
  [
    i18n.t(`channels.found.${lists}`, { count: stays }),
    blocks > 0 && i18n.t("channels.found.blocks", { count: blocks }),
    unreadable > 0 &&
      i18n.t("channels.found.unreadable", { count: unreadable }),
  ]
    .filter(Boolean)
    .join(" · ");

/** A channel's own steps for its calendar link where we know them, else the usual ones. */
export const guideSteps = (code, part, channel) =>
  i18n.t([`channels.guides.${code}.${part}`, `channels.guides.usual.${part}`], {
    channel,
    returnObjects: true,
  });
