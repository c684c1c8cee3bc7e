// What is asked before the steps of a "Not saved" entry are taken again. `words` is `useWords()`.
import { isEqual } from "es-toolkit";
import { changeSentences, placeText } from "../stay/history";
import { differences } from "../clashes/mergeEdit";
import { guestLabel } from "../stay/stayWords";
import { confirm } from "../feedback";
import { errorText } from "../i18n";
import { moneyFields, planSteps, countedOnce } from "./redo";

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

/** Why one of `planSteps`' `barred` cannot be taken. */
export const whyBarred = ({ problem, status }, { t }) =>
  problem.code === "status_move"
    ? t("desk.notSaved.nowStatus", { status: t(`status.${status}`) })
    : errorText(problem);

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

/** The stay with the payment that has been recorded since `entry` began, apart from the entry's own. */
function recorded({ seen, edit: typed }, current, { paidAmount = 0 } = {}) {
  const inForm = paidAmount - (typed.paidAmount ?? seen.paidAmount);
  return {
    ...current,
    paidAmount: Math.max(current.paidAmount, seen.paidAmount + inForm),
  };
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

  // Money recorded elsewhere or in the form may be the same payment as the
  // steps'. Only the operator knows, so they are asked.
  const once = countedOnce(
    left,
    entry.seen,
    recorded(entry, current ?? entry.seen, edit),
  );
  const mayBeDouble = !isEqual(once, left);
  const isRoutine = !mayBeDouble && (left.length === 0 || changed.length === 0);
  if (edit && isRoutine && barred.length === 0) return left;

  const moneyChoices = Object.entries({ sameMoney: once, moreMoney: left }).map(
    ([name, value]) => ({
      value,
      kind: "secondary",
      label: t(`desk.redo.${name}`),
      means: totalsText(stay, value, words),
    }),
  );
  const sections = {
    changed,
    left: left.map((step) => stepText(step, words)),
    barred: barred.map(
      (it) => `${actionText(it.step, words)} — ${whyBarred(it, words)}`,
    ),
  };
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
    kind: "redo",
    title: t("desk.redo.title", { guest: guestLabel(stay, words) }),
    sections: Object.entries(sections)
      .filter(([, lines]) => lines.length > 0)
      .map(([name, lines]) => ({ label: t(`desk.redo.${name}`), lines })),
    asks: mayBeDouble && t("desk.redo.whichMoney"),
    choices: [
      ...(mayBeDouble ? moneyChoices : []),
      ...(left.length > 0 && !mayBeDouble ? [apply] : []),
      ...(edit ? [onlyEdit] : []),
    ],
    cancelLabel: t("desk.ask.keep"),
    resistsDoubleTap: true,
  });
}
