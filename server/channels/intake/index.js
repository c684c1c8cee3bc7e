// Intake decides what a report or a poll means. Sources come in through here.
export { applyPolls } from "./links/applyPolls.js";
export { exportedRanges, noteExportRead } from "./links/exports.js";
export { moveLink, resetLink } from "./links/linkMemory.js";
export { forgetChannel } from "./questions.js";
export { applyReports } from "./reports/applyReports.js";
export { applyWaiting } from "./reports/waiting.js";
