import { holdsNights } from "../../../rules/availability.js";

export const emptyOutcome = () => ({
  created: 0,
  updated: 0,
  cancelled: 0,
  unchanged: 0,
  inbox: 0,
  ignored: 0,
});

/** What one write did to a stay; `before` is null for a new one. */
export function outcomeOfWrite(before, after) {
  if (before?.version === after.version) return "unchanged";
  if (!holdsNights(after) && (!before || holdsNights(before))) {
    return "cancelled";
  }
  return before ? "updated" : "created";
}
