// What is asked before a status move, a release or an undo. `words` is `useWords()`.
import { balanceOf } from "../../../rules/balance.js";
import {
  HOUR_MS,
  laterOf,
  nightsBetween,
  timestamp,
} from "../../../rules/dates.js";
import { canRelease } from "../../../rules/status.js";
import {
  askingRefund,
  moneySentences,
  refundableOf,
} from "../money/payments.js";
import { guestLabel, placeLabel, sourceLabel } from "./stayWords.js";

export const firstFreedNight = (stay, today) => laterOf(stay.checkIn, today);

// A check-in here or on another device may have just turned the button into "Check out".
const isJustChanged = (stay) =>
  Boolean(stay.lastWriteId) || stay.updatedAt > timestamp(-HOUR_MS);

function topicOf(stay, status, today, isRepeat) {
  const isOwing = balanceOf(stay) > 0;
  if (status === "checked_in") {
    if (stay.checkIn > today) return "earlyCheckIn";
    return isOwing ? "owingCheckIn" : isRepeat && "checkIn";
  }
  if (status === "checked_out") {
    if (stay.checkOut > today) return "earlyCheckOut";
    if (isOwing) return "owingCheckOut";
    return (isRepeat || isJustChanged(stay)) && "checkOut";
  }
  if (status === "no_show") return "noShow";
  return stay.source === "channel" ? "cancelChannel" : "cancel";
}

const factsOf = (stay, words) => ({
  guest: guestLabel(stay, words),
  channel: sourceLabel(stay, words),
  place: placeLabel(stay, words),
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
    // A stay with no booking number may come from closed nights, where back-to-back guests look like one.
    stay.source === "channel" &&
      !stay.externalId &&
      nightsBetween(stay.checkIn, stay.checkOut) > 1 &&
      t("desk.release.mayBeTwo"),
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
      value: { release: true },
      label: t(`desk.release.with.${status}`, { nights }),
      means,
    },
    {
      value: {},
      kind: "secondary",
      label: t(`desk.release.without.${status}`),
      means: t("desk.release.keepMeans"),
    },
  ];
}

/**
 * All that there is to ask of a status move, as one question; null for the day's routine.
 * `confirm` answers with what goes into the same write: a release, a payment or a refund.
 */
export function statusQuestion(stay, status, words, { isRepeat }) {
  const topic = topicOf(stay, status, words.today, isRepeat);
  if (!topic) return null;
  const question = questionOn(topic, stay, words);
  const after = { ...stay, status };
  if (canRelease(after, words.today)) {
    question.choices = releaseChoices(stay, status, words);
  }
  if (balanceOf(after) > 0) {
    return { ...question, kind: "balance", stay, status, words };
  }
  if (question.choices) return question;
  question.confirmLabel = words.t(`desk.move.${status}`);
  question.danger = ["cancelled", "no_show"].includes(status);
  const asksRefund = status === "cancelled" && refundableOf(stay) > 0;
  return asksRefund ? askingRefund(question, stay, words) : question;
}

export function releaseQuestion(stay, words) {
  const { nights, means } = releaseWords(stay, words);
  return {
    ...questionOn("release", stay, words, { means }),
    confirmLabel: words.t("desk.release.confirm", { nights }),
  };
}

function undoneMoneySentences(stay, money, words) {
  if (money !== undefined) {
    return moneySentences(stay, { ...stay, ...money }, words, "willGoBack");
  }
  const mayHaveAny =
    stay.status === "cancelled" ? stay.refundedAmount : refundableOf(stay);
  return mayHaveAny > 0 ? [words.t("desk.money.mayGoBack")] : [];
}

/** `money` is what `moneyUndone` gives. */
export function undoQuestion(stay, backTo, money, words) {
  const { t } = words;
  const takesNights = stay.status === "cancelled" || stay.releasedFrom;
  const question = questionOn(takesNights ? "undoFreed" : "undo", stay, words, {
    what: t(`desk.undo.what.${stay.status}`),
    status: t(`status.${backTo}`),
  });
  const said = [question.message, ...undoneMoneySentences(stay, money, words)];
  return {
    ...question,
    message: said.join("\n\n"),
    confirmLabel: t("common.undo"),
  };
}
