// What the steps of a "Not saved" entry come to on the stay as it is now.
import { clamp, omit } from "es-toolkit";
import { heldUntil, holdsNights } from "../../../rules/availability.js";
import { PAYMENT_FIELDS } from "../../../rules/balance.js";
import {
  RELEASING_STATUSES,
  statusMoveProblem,
} from "../../../rules/status.js";
import { moneyOnly } from "./notSaved.js";

// Refusals of an undo that the device cannot foresee, and that a retry would only get again.
const LASTING_REFUSALS = [
  "nothing_to_undo",
  "cancelled_on_channel",
  "room_removed",
];

const statusAfter = ({ fields, preview }) => fields.status ?? preview?.status;

function moveProblem({ from }, stay) {
  if (!holdsNights(stay)) return { code: "not_movable" };
  const date = from ?? stay.checkIn;
  const isOutside = date < stay.checkIn || date >= heldUntil(stay);
  return isOutside && { code: "move_outside_stay", details: { date } };
}

/** The refusal that the server would give `step` on `stay`, if that is certain. */
function problemOf(step, stay, { writes, refusal }, today) {
  const { status, release } = step.fields;
  if (step.kind === "move") return moveProblem(step.fields, stay);
  if (step.kind === "undo") {
    // An undo takes back whatever came last, which must be the move that it was meant for.
    if (step.undoes !== stay.status) return { code: "status_move" };
    const isLasting = LASTING_REFUSALS.includes(refusal.code);
    return writes[0].kind === "undo" && isLasting && refusal;
  }
  if (release && !RELEASING_STATUSES.includes(stay.status)) {
    return { code: "release_too_early" };
  }
  const code = status && statusMoveProblem(stay, status, today);
  return code && { code };
}

const hasMoneyChanged = (seen, stay) =>
  stay.paidAmount !== seen.paidAmount ||
  (stay.refundedAmount ?? 0) !== (seen.refundedAmount ?? 0);

/** Once more money was recorded, an undo takes none back, so its preview must not either. */
const withTruePreview = (step, seen, stay) =>
  step.kind === "undo" && hasMoneyChanged(seen, stay)
    ? { ...step, preview: omit(step.preview, PAYMENT_FIELDS) }
    : step;

/**
 * `{ left, barred }`: the steps that `stay` lacks and can take, and `{ step, problem }` for those that it cannot.
 * Money has changed hands either way, so that of a step which is done or barred is still left.
 */
export function planSteps(entry, stay, today) {
  const reached = entry.steps.findLastIndex(
    (step) => statusAfter(step) === stay.status,
  );
  const plan = { left: [], barred: [] };
  let now = stay;
  for (const [at, step] of entry.steps.entries()) {
    const isDone = step.fields.release
      ? now.releasedFrom
      : step.kind !== "move" && at <= reached;
    const problem = !isDone && problemOf(step, now, entry, today);
    if (problem) plan.barred.push({ step, problem, status: now.status });
    if (isDone || problem) {
      plan.left.push(...moneyOnly(step));
    } else {
      plan.left.push(withTruePreview(step, entry.seen, stay));
      now = { ...now, status: statusAfter(step) ?? now.status };
      if (step.kind === "undo") now.releasedFrom = null;
    }
  }
  return plan;
}

/** The fields that record a step's `money` on top of what `stay` has. */
export function moneyFields(money, stay) {
  if (!money) return {};
  const { paid, refunded, paymentMethod } = money;
  const paidAmount = Math.max(0, stay.paidAmount + paid);
  const refundedAmount = (stay.refundedAmount ?? 0) + refunded;
  return {
    ...(paid && { paidAmount }),
    ...(paid && paymentMethod && { paymentMethod }),
    ...(refunded && { refundedAmount: clamp(refundedAmount, 0, paidAmount) }),
  };
}

/** `steps` without the money that `stay` has gained since `seen`, for when that was the same payment or refund. */
export function countedOnce(steps, seen, stay) {
  const gained = (field) =>
    Math.max(0, (stay[field] ?? 0) - (seen[field] ?? 0));
  const unmatched = {
    paid: gained("paidAmount"),
    refunded: gained("refundedAmount"),
  };
  return steps.flatMap(({ money, ...step }) => {
    if (!money) return step;
    const rest = { ...money };
    for (const kind of ["paid", "refunded"]) {
      const matched = clamp(money[kind], 0, unmatched[kind]);
      unmatched[kind] -= matched;
      rest[kind] -= matched;
    }
    if (rest.paid || rest.refunded) return { ...step, money: rest };
    return step.fields.status ? step : [];
  });
}
