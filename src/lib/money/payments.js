// Payments and refunds at the desk: what is asked, what an undo puts back, and what is said after.
import { keptOf, PAYMENT_FIELDS } from "../../../rules/balance.js";
import { money } from "../../../rules/fields.js";
import { check } from "../../../rules/problems.js";
import { PAYMENT_METHODS } from "../../../rules/reservations.js";
import { guestLabel } from "../stay/stayWords.js";

export const DESK_METHODS = PAYMENT_METHODS.filter((it) => it !== "channel");

export const channelCollects = (stay) => stay.paymentMethod === "channel";

/** The guest's money that the house holds, and so could give back. */
export const refundableOf = (stay) =>
  channelCollects(stay) ? 0 : keptOf(stay);

/** For `confirm`, which answers `{ amount, paymentMethod }`. The field starts at `amount`. */
export const paymentQuestion = (stay, words, amount = null) => ({
  kind: "payment",
  title: words.t("desk.money.paymentFrom", { guest: guestLabel(stay, words) }),
  resistsDoubleTap: true,
  ...{ stay, words, amount },
});

/** `question`, asking also what was refunded. `confirm` answers `{ refundedAmount }`, all refunds together. */
export const askingRefund = (question, stay, words) => ({
  ...question,
  kind: "refund",
  resistsDoubleTap: true,
  ...{ stay, words },
});

/** What is wrong with a typed sum, if anything. `tooMuch` is the key of the words for more than `most`. */
export function sumProblem(sum, most, tooMuch, { t, format }) {
  if (sum > most) return t(tooMuch, { most: format.money(most) });
  const isSum = sum > 0 && !check(money, sum).problems;
  return isSum ? undefined : t("desk.money.notASum");
}

/** The edit that takes back the money in `edits`; null if they record none. */
export function moneyBefore(stay, edits) {
  const before = { ...stay, refundedAmount: stay.refundedAmount ?? 0 };
  const changed = PAYMENT_FIELDS.filter(
    (field) => field in edits && edits[field] !== before[field],
  ).map((field) => [field, before[field]]);
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

/**
 * The money fields that undoing `stay`'s status puts back, as the server's `lastStatusMove` will find them:
 * null if there are none, and undefined if this device cannot know.
 * `waiting` are the stay's unsent writes, and `record` is the server's last whole record of it.
 */
export function moneyUndone(stay, waiting, record) {
  let undone = 0;
  for (const { kind, fields, stay: seen } of [...waiting].reverse()) {
    const before = moneyBefore(seen, fields);
    if (fields.status && undone === 0) return before;
    if (before) return null;
    if (kind === "undo") undone += 1;
    if (fields.status) undone -= 1;
  }
  if (undone > 0 || record?.version !== stay.version) return undefined;
  const changed = Object.entries(record.undo?.money ?? {});
  if (changed.length === 0) return null;
  return Object.fromEntries(changed.map(([field, it]) => [field, it.from]));
}

/**
 * A sentence for the payment, and one for the refund, that lie between two states of a stay.
 * `less` names the words for a sum that went down.
 */
export function moneySentences(before, after, words, less = "takenBack") {
  const { t, format } = words;
  return ["paidAmount", "refundedAmount"].flatMap((field) => {
    const rise = (after[field] ?? 0) - (before[field] ?? 0);
    if (rise === 0) return [];
    return t(`desk.money.${rise > 0 ? "recorded" : less}.${field}`, {
      amount: format.money(Math.abs(rise)),
      method: t(`desk.payment.${after.paymentMethod}`),
    });
  });
}
