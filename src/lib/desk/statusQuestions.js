// What is asked before a status move, a release or an undo. `words` is `useWords()`.
import {
  HOUR_MS,
  laterOf,
  nightsBetween,
  timestamp,
} from "../../../rules/dates.js";
import { canRelease } from "../../../rules/status.js";
import { guestLabel, sourceLabel } from "./stayWords.js";

export const firstFreedNight = (stay, today) => laterOf(stay.checkIn, today);

// The change may be a check-in, here or on another device, that turned the button just now.
const isJustChanged = (stay) =>
  Boolean(stay.lastWriteId) || stay.updatedAt > timestamp(-HOUR_MS);

function topicOf(stay, status, today, isRepeat) {
  if (status === "checked_in") {
    return stay.checkIn > today ? "earlyCheckIn" : isRepeat && "checkIn";
  }
  if (status === "checked_out") {
    if (stay.checkOut > today) return "earlyCheckOut";
    return (isRepeat || isJustChanged(stay)) && "checkOut";
  }
  if (status === "no_show") return "noShow";
  return stay.source === "channel" ? "cancelChannel" : "cancel";
}

const factsOf = (stay, words) => ({
  guest: guestLabel(stay, words),
  channel: sourceLabel(stay, words),
  dates: words.format.range(stay.checkIn, stay.checkOut),
});

function questionOn(topic, stay, words, more) {
  const facts = { ...factsOf(stay, words), ...more };
  return {
    title: words.t(`desk.ask.${topic}.title`, facts),
    message: words.t(`desk.ask.${topic}.message`, facts),
    cancelLabel: words.t("desk.ask.keep"),
    resistsDoubleTap: true,
  };
}

/** How many nights a release frees, and what that means. */
function releaseWords(stay, words) {
  const { t, format, today } = words;
  const from = firstFreedNight(stay, today);
  const means = [
    t("desk.release.means", { date: format.day(from) }),
    stay.source === "channel" &&
      t("desk.release.onChannel", factsOf(stay, words)),
  ];
  return {
    nights: format.nights(nightsBetween(from, stay.checkOut)),
    means: means.filter(Boolean).join(" "),
  };
}

function releaseChoices(stay, status, words) {
  const { t } = words;
  const { nights, means } = releaseWords(stay, words);
  return [
    {
      value: "release",
      label: t(`desk.release.with.${status}`, { nights }),
      means,
    },
    {
      value: "keep",
      kind: "secondary",
      label: t(`desk.release.without.${status}`),
      means: t("desk.release.keepMeans"),
    },
  ];
}

/** For `confirm`, which answers "release" if the nights are to be freed; null for the day's routine. */
export function statusQuestion(stay, status, words, { isRepeat }) {
  const topic = topicOf(stay, status, words.today, isRepeat);
  if (!topic) return null;
  const question = questionOn(topic, stay, words);
  return canRelease({ ...stay, status }, words.today)
    ? { ...question, choices: releaseChoices(stay, status, words) }
    : {
        ...question,
        confirmLabel: words.t(`desk.move.${status}`),
        danger: ["cancelled", "no_show"].includes(status),
      };
}

export function releaseQuestion(stay, words) {
  const { nights, means } = releaseWords(stay, words);
  return {
    ...questionOn("release", stay, words, { means }),
    confirmLabel: words.t("desk.release.confirm", { nights }),
  };
}

export function undoQuestion(stay, backTo, words) {
  const { t } = words;
  const takesNights = stay.status === "cancelled" || stay.releasedFrom;
  return {
    ...questionOn(takesNights ? "undoFreed" : "undo", stay, words, {
      what: t(`desk.undo.what.${stay.status}`),
      status: t(`status.${backTo}`),
    }),
    confirmLabel: t("common.undo"),
  };
}
