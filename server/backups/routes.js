import { HOUR_MS } from "../../rules/dates.js";
import { backUpIfDue } from "./backups.js";

export default async function backupJob(app) {
  app.jobs.add("backup", { everyMs: HOUR_MS, work: () => backUpIfDue(app) });
}
