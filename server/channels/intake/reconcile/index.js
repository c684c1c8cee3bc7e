// Decides, from all that is known, which stays and questions there should be. Everything in this
// folder is pure: it reads no clock and no database, and does not know which route brought the news.
import { reconcileBookings } from "./bookings.js";
import { takeCorrection } from "./corrections.js";
import { draftOf } from "./draft.js";
import { askAboutTheRest } from "./inputs.js";
import { reconcileLinks } from "./links.js";
import { reconcileOwnList } from "./ownList.js";

/** `known` is what ../load/ gives. Returns a copy of it as it should be, with the `questions` that apply. */
export function reconcile(known) {
  const draft = draftOf(known);
  if (draft.correction) takeCorrection(draft);
  reconcileBookings(draft);
  reconcileOwnList(draft);
  askAboutTheRest(draft);
  reconcileLinks(draft);
  return draft;
}
