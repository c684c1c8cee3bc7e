// What is asked before the steps of a "Not saved" entry are taken again. `words` is `useWords()`.
import { changeSentences, placeText } from "../desk/history";
import { differences } from "../desk/mergeEdit";
import { guestLabel } from "../desk/stayWords";
import { confirm } from "../feedback";
import { errorText } from "../i18n";
import { hasMoneyChanged, moneyFields, planSteps, withoutMoney } from "./redo";

function actionText({ kind, fields, undoes }, words) {
  const { t, format } = words;
  if (kind === "undo") return t(`desk.undo.action.${undoes}`);
  if (kind === "move") {
    return t(fields.from ? "desk.notSaved.moveFrom" : "desk.notSaved.move", {
      place: placeText(fields, words),
      date: fields.from && format.day(fields.from),
    });
  }
  if (fields.release) return t("desk.release.action");
  return (
    fields.status &&
    `${t("desk.field.status")}: ${t(`status.${fields.status}`)}`
  );
}

export function stepText(step, words) {
  const { t, format } = words;
  const { paid, refunded, paymentMethod } = step.money ?? {};
  return [
    actionText(step, words),
    paid && t("desk.notSaved.paid", { amount: format.money(paid) }),
    paid && paymentMethod && t(`desk.payment.${paymentMethod}`),
    refunded && t("desk.notSaved.refunded", { amount: format.money(refunded) }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export const barredText = ({ step, problem }, words) =>
  `${actionText(step, words)} — ${errorText(problem)}`;

function totalsText(stay, steps, { t, format }) {
  const { paidAmount, refundedAmount } = steps.reduce(
    (now, step) => ({
      ...now,
      ...step.preview,
      ...moneyFields(step.money, now),
    }),
    stay,
  );
  return t(`desk.redo.${refundedAmount ? "totalsRefunded" : "totals"}`, {
    paid: format.money(paidAmount),
    refunded: format.money(refundedAmount),
  });
}

/** Whether money that was recorded elsewhere is the same as the steps' own, only the operator knows. */
function moneyChoices(stay, steps, words) {
  const choice = (name, value) => ({
    value,
    kind: "secondary",
    label: words.t(`desk.redo.${name}`),
    means: totalsText(stay, value, words),
  });
  return [choice("sameMoney", withoutMoney(steps)), choice("moreMoney", steps)];
}

/**
 * Resolves to the steps of `entry` to take, or to false if the operator goes back. `current` is the stay now, if it
 * exists. With `edit`, the fields that the form saves first, it asks only if the stay changed or a step is barred.
 */
export async function chooseSteps(entry, { current, edit }, words) {
  const { t, today } = words;
  const booked = { ...entry.seen, status: "confirmed", releasedFrom: null };
  const stay = { ...(current ?? booked), ...edit };
  const { left, barred } = planSteps(entry, stay, today);
  const changes = current ? differences(entry.seen, current) : {};
  const changed = changeSentences(changes, words);
  const isRoutine = left.length === 0 || changed.length === 0;
  if (edit && isRoutine && barred.length === 0) return left;

  const section = (name, lines) =>
    lines.length > 0 &&
    [t(`desk.redo.${name}`), ...lines.map((line) => `• ${line}`)].join("\n");
  const mayBeDouble =
    left.some((step) => step.money) &&
    current &&
    hasMoneyChanged(entry.seen, current);
  const cancels = left.some(({ fields }) => fields.status === "cancelled");
  const apply = {
    value: left,
    kind: cancels ? "danger" : "primary",
    label: t(edit ? "desk.redo.saveAndApply" : "desk.redo.apply"),
  };
  const onlyEdit = {
    value: [],
    kind: "secondary",
    label: t("desk.redo.onlyEdit"),
  };
  return confirm({
    title: t("desk.redo.title", { guest: guestLabel(stay, words) }),
    message: [
      section("changed", changed),
      section(
        "left",
        left.map((step) => stepText(step, words)),
      ),
      section(
        "barred",
        barred.map((it) => barredText(it, words)),
      ),
      mayBeDouble && t("desk.redo.whichMoney"),
    ]
      .filter(Boolean)
      .join("\n\n"),
    choices: [
      ...(mayBeDouble ? moneyChoices(stay, left, words) : []),
      ...(left.length > 0 && !mayBeDouble ? [apply] : []),
      ...(edit ? [onlyEdit] : []),
    ],
    cancelLabel: t("desk.ask.keep"),
    resistsDoubleTap: true,
  });
}
