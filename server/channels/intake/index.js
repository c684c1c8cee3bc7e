// Intake keeps what channels said, and decides what it means. Sources come in through here.
export { unplaceBookings } from "./inputs.js";
export {
  attachLink,
  detachLink,
  findLink,
  noteExportRead,
  noteSetByHand,
} from "./links.js";
export { emptyOutcome } from "./outcome.js";
export { claimListedStays } from "./ownList.js";
export { applyPolls, hasLostAStay, reviewLink } from "./polls.js";
export {
  applyReports,
  claimMessages,
  rereadInputs,
  reviewWaiting,
  unreadMessages,
} from "./reports.js";
