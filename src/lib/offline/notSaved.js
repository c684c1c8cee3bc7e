// Refused writes, gathered by reservation so that they can be put right. What was typed is merged,
// for the form. Status moves, releases, moves and undos stay `steps`, in order.
import { omit, sumBy } from "es-toolkit";
import { PAYMENT_FIELDS } from "../../../rules/balance.js";
import { editOf, PARTS } from "../clashes/mergeEdit.js";
import { formValuesOf } from "../reservationForm/stayForm.js";
import { withWrites } from "./overlay.js";

const NEVER_TYPED = ["id", "status", "release", "despiteDoubt"];

const stayAfter = (write) => withWrites([], [write])[0];

/** Money that changed hands with a status move, or a refund, belongs to a step. */
const hasStepMoney = ({ fields }) =>
  Boolean(fields.status) || "refundedAmount" in fields;

const typedIn = (write) =>
  omit(write.fields, [
    ...NEVER_TYPED,
    ...(hasStepMoney(write) ? PAYMENT_FIELDS : []),
  ]);

function typedFields(writes) {
  let all = {};
  for (const typed of writes.map(typedIn)) {
    const { unit, unitNames, ...earlier } = all;
    // Unit names belong to one room, so a later room or choice of names drops the earlier ones.
    const dropsNames = typed.roomId || "unit" in typed || typed.unitNames;
    all = { ...(dropsNames ? earlier : all), ...typed };
  }
  return all;
}

// The form also sends a price that it worked out itself, which does not count as typed.
const typesAmount = ({ fields, preview }) =>
  "amount" in fields && preview?.amountIsTyped !== false;

/** What `writes` typed as an edit for `mergeEdit`: a new check-out comes with the check-in that it was entered beside. */
function typedEdit(writes) {
  const edit = {};
  for (const write of writes) {
    const typed = typedIn(write);
    const isTouched = (part) =>
      part !== "amount" && PARTS[part].some((field) => field in typed);
    const parts = Object.keys(PARTS).filter(isTouched);
    if ("unit" in typed) parts.push("place");
    // Once an amount was typed, later writes bring theirs too, since it includes any added nights.
    if (typesAmount(write) || edit.amountIsTyped) parts.push("amount");
    const values = { ...formValuesOf(stayAfter(write)), amountIsTyped: true };
    Object.assign(edit, editOf(values, parts));
  }
  return edit;
}

/** Whether a write counts as typed into the form. Moving all of a never-saved booking does: it is made in the new room. */
const isTyped = ({ kind, fields }, isNew) =>
  kind === "move" ? isNew && !fields.from : kind !== "undo";

/** What `write` added to the paid and refunded totals, so that it can be added to newer totals. */
function moneyIn(write) {
  const { fields, stay } = write;
  const added = (field) =>
    field in fields ? fields[field] - (stay[field] ?? 0) : 0;
  const [paid, refunded] = [added("paidAmount"), added("refundedAmount")];
  const { paymentMethod } = fields;
  const hasMoney = hasStepMoney(write) && (paid || refunded);
  return hasMoney ? { paid, refunded, paymentMethod } : null;
}

export const moneyOnly = ({ money }) =>
  money ? [{ kind: "edit", fields: {}, money }] : [];

/** A paid total that was typed later already includes the step's payment. */
function withoutPayment({ money, ...step }) {
  if (money?.refunded) return { ...step, money: { ...money, paid: 0 } };
  return money && !step.fields.status ? [] : step;
}

/** Drops an undone status move and its release. Its money is dropped too, unless more was recorded since. */
function withoutStatusAt(steps, undone) {
  const later = steps.slice(undone + 1);
  const keepsMoney = later.some((step) => step.money);
  return [
    ...steps.slice(0, undone),
    ...(keepsMoney ? moneyOnly(steps[undone]) : []),
    ...later.filter((step) => step.kind === "move" || step.money),
  ];
}

/** A refund and its corrections are added up into one step, or none if they cancel out. */
function withRefund(steps, money) {
  const last = steps.at(-1);
  if (!last?.money || last.fields.status)
    return [...steps, ...moneyOnly({ money })];
  const [paid, refunded] = ["paid", "refunded"].map(
    (it) => last.money[it] + money[it],
  );
  const sum = (paid || refunded) && { ...last.money, paid, refunded };
  return [...steps.slice(0, -1), ...moneyOnly({ money: sum })];
}

function stepsOf(writes, isNew) {
  let steps = [];
  for (const write of writes) {
    const { status, release, despiteDoubt, ...place } = write.fields;
    const { kind, preview } = write;
    const undone = steps.findLastIndex((step) => step.fields.status);
    if (kind === "undo" && undone >= 0) {
      steps = withoutStatusAt(steps, undone);
    } else if (kind === "undo") {
      steps = steps.filter((step) => !step.fields.release);
      steps.push({ kind, fields: {}, preview, undoes: write.stay.status });
    } else if (!isTyped(write, isNew)) {
      steps.push({ kind, fields: place, preview });
    } else {
      if (PARTS.payment.some((field) => field in typedIn(write))) {
        steps = steps.flatMap(withoutPayment);
      }
      const money = moneyIn(write);
      if (status)
        steps.push({
          kind: "edit",
          fields: { status },
          ...(money && { money }),
        });
      else if (money) steps = withRefund(steps, money);
      if (release) steps.push({ kind: "edit", fields: { release }, preview });
    }
  }
  return steps;
}

/**
 * One entry for each reservation with refused writes, holding all that the operator entered: `seen` is the
 * stay that they began with, and `stay` what they made of it.
 * A create that was saved, lost its reply and failed on the second try is among `saved`. It is
 * put right as an edit, since the server would answer another create with the first record.
 */
export function notSavedEntries(refused, saved = []) {
  const ids = new Set(refused.map((write) => write.reservationId));
  return [...ids].map((id) => {
    const writes = refused.filter((write) => write.reservationId === id);
    const [first] = writes;
    const isCreate = first.kind === "create";
    const isNew = isCreate && !saved.some((stay) => stay.id === id);
    const typed = writes.filter((write) => isTyped(write, isNew));
    return {
      id,
      writes,
      isNew,
      refusal: first.refusal,
      seen: isCreate ? stayAfter(first) : first.stay,
      stay: withWrites([], writes)[0],
      fields: typedFields(typed),
      edit: typedEdit(isCreate && !isNew ? typed.slice(1) : typed),
      steps: stepsOf(writes, isNew),
    };
  });
}

/** The entry's edit with `later`, which a form made on top of all its writes. The steps bring their own payments again. */
export function editWith({ edit, steps }, later) {
  const all = { ...edit, ...later };
  if (!("paidAmount" in later)) return all;
  const inSteps = sumBy(steps, ({ money }) => money?.paid ?? 0);
  return { ...all, paidAmount: Math.max(0, later.paidAmount - inSteps) };
}
