import { laterOf } from "./dates.js";

const MOVES = {
  confirmed: ["checked_in", "cancelled", "no_show"],
  checked_in: ["checked_out"],
  checked_out: [],
  cancelled: [],
  no_show: [],
};

export const STATUSES = Object.keys(MOVES);

export const hasArrived = (stay) => stay.status.startsWith("checked_");

/** Why an operator may not move `stay` to `status`, as an error code; null if they may. */
export function statusMoveProblem(stay, status, today) {
  if (!MOVES[stay.status].includes(status)) return "status_move";
  if (status === "no_show" && today <= stay.checkIn) return "no_show_too_early";
  return null;
}

export const nextStatuses = (stay, today) =>
  STATUSES.filter((status) => !statusMoveProblem(stay, status, today));

/** The `leftOn` of a stay that is given its status `today`: null unless that is a check-out before its time. */
export const leftEarlyOn = ({ status, checkIn, checkOut }, today) =>
  status === "checked_out" && today < checkOut ? laterOf(today, checkIn) : null;

export const RELEASING_STATUSES = ["checked_out", "no_show"];

/** Whether nights would be left to free once the guest has gone, or has not come. */
export const hasNightsLeft = (stay, today) =>
  !stay.releasedFrom && stay.checkOut > today;

export const canRelease = (stay, today) =>
  RELEASING_STATUSES.includes(stay.status) && hasNightsLeft(stay, today);

/** Stays in these states earn nothing, in settlement and statistics alike. */
export const UNSOLD_STATUSES = ["cancelled", "no_show"];

export const ATTENTION_FLAGS = [
  "overbooked",
  "missing",
  "pending",
  "unitClash",
];

/** Something about a stay that is not over yet wants a person's eye. */
export const needsAttention = (stay, today) =>
  ATTENTION_FLAGS.some((flag) => stay[flag]) &&
  ["confirmed", "checked_in"].includes(stay.status) &&
  stay.checkOut >= today;
