// Puts an edit that was made on one state of a stay on top of a newer one.
import { isEqual, pick } from "es-toolkit";
import { editableFields } from "../../../rules/reservations.js";
import { FORM_FIELDS, formValuesOf } from "../reservationForm/stayForm.js";

// These fields are merged as groups: one person's check-in with another's check-out is a stay that neither entered.
const TOGETHER = {
  dates: ["checkIn", "checkOut"],
  place: ["roomId", "units", "unitNames"],
  party: ["adults", "children"],
  payment: ["paidAmount", "paymentMethod"],
};
const ALONE = FORM_FIELDS.filter(
  (field) => !Object.values(TOGETHER).flat().includes(field),
);

/** The form's fields, by the part that they are kept or given up with. */
export const PARTS = {
  ...TOGETHER,
  ...Object.fromEntries(ALONE.map((field) => [field, [field]])),
};

const TOLD_FIELDS = [
  ...FORM_FIELDS,
  ...["status", "moves", "releasedFrom", "refundedAmount"],
  ...["requests", "soldVia", "pending", "missing", "overbooked"],
];

// Records leave out some of what is blank, and a waiting write's preview does not.
const orNull = (value) =>
  value === false || value?.length === 0 ? null : (value ?? null);

/** `{ field: { from, to } }` for what differs between two states of a stay. */
export function differences(before, after) {
  const [was, is] = [before, after].map((stay) => ({
    ...stay,
    units: stay.units ?? 1,
    refundedAmount: stay.refundedAmount ?? 0,
  }));
  return Object.fromEntries(
    TOLD_FIELDS.filter(
      (field) => !isEqual(orNull(was[field]), orNull(is[field])),
    ).map((field) => [field, { from: was[field], to: is[field] }]),
  );
}

/** Whether the form's `values` have `part` as `other` has it. Amounts that follow the price are alike. */
export function hasPart(values, part, other) {
  if (part === "amount") {
    if (values.amountIsTyped !== other.amountIsTyped) return false;
    if (!values.amountIsTyped) return true;
  }
  return PARTS[part].every((field) => isEqual(values[field], other[field]));
}

const partOf = (values, part) =>
  pick(values, part === "amount" ? ["amount", "amountIsTyped"] : PARTS[part]);

/** The whole of each of `parts` in the form's `values`. */
export const editOf = (values, parts) =>
  Object.assign({}, ...parts.map((part) => partOf(values, part)));

/** The edit that the form's `values` make of `stay`. */
export function editBetween(stay, values) {
  const opened = formValuesOf(stay);
  const isChanged = (part) => !hasPart(values, part, opened);
  return editOf(values, Object.keys(PARTS).filter(isChanged));
}

/** Each side may have recorded a payment of its own. */
function bothPayments(base, mine, theirs) {
  const added = mine.paidAmount - base.paidAmount;
  const isEach = added > 0 && theirs.paidAmount > base.paidAmount;
  return isEach && { both: { ...mine, paidAmount: theirs.paidAmount + added } };
}

/** Each side may have a note of its own. What the operator only added goes after theirs. */
function bothMemos({ memo: base }, { memo: mine }, { memo: theirs }) {
  const added = mine.startsWith(base) ? mine.slice(base.length).trim() : mine;
  return added && theirs && { both: { memo: `${theirs}\n${added}` } };
}

const BOTH = { payment: bothPayments, memo: bothMemos };

/**
 * `edit` has the whole parts that the operator changed on `seen`, and `current` is the stay now. Gives
 * - `values`: the form's, which are `current` with `edit` on top
 * - `changes`: all that was changed elsewhere, as `differences` has it
 * - `clashes`: `{ part, sides: { mine, theirs, both? } }` for each part that both changed, in different ways.
 *   Two equal payments may be one or two, so their sides are `{ once, both }`
 * - `locked`: `{ part, mine }` for what is left out because a channel has since set it
 */
export function mergeEdit(seen, edit, current) {
  const [base, now] = [seen, current].map(formValuesOf);
  const changes = differences(seen, current);
  const editable = editableFields(current);
  const merged = { values: { ...now }, changes, clashes: [], locked: [] };

  for (const [part, fields] of Object.entries(PARTS)) {
    if (!(fields[0] in edit)) continue;
    const [mine, theirs] = [edit, now].map((side) => partOf(side, part));
    const differing = fields.filter((it) => !isEqual(mine[it], theirs[it]));
    if (differing.some((field) => !editable.includes(field))) {
      merged.locked.push({ part, mine });
      continue;
    }
    Object.assign(merged.values, mine);
    const isTheirsToo =
      fields.some((field) => !isEqual(base[field], now[field])) ||
      // They moved the guest, and saving another room would undo that move.
      (part === "place" && "moves" in changes);
    const both = BOTH[part]?.(base, mine, theirs);
    if (isTheirsToo && differing.length > 0) {
      merged.clashes.push({ part, sides: { mine, theirs, ...both } });
    } else if (part === "payment" && both) {
      merged.clashes.push({ part, sides: { once: mine, ...both } });
    }
  }
  return merged;
}

/** A clash ends with a pick, or once its fields are changed by hand. */
export const isUndecided = ({ part, sides }, values) =>
  !values.picks?.[part] && hasPart(values, part, sides.mine ?? sides.once);
