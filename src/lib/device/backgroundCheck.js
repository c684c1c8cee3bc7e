import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { raiseFreshAlerts } from "../alerts/fresh";
import { restoreLanguage } from "../i18n";
import { getSession, restoreSession } from "../account/session";

const TASK = "check-alerts";
// The least that Android allows. Both systems may wait much longer.
const EVERY_MINUTES = 15;

// Defined on import, because the system starts the app with no screen to run it.
TaskManager.defineTask(TASK, async () => {
  try {
    await Promise.all([restoreSession(), restoreLanguage()]);
    if (getSession()?.property) await raiseFreshAlerts(getSession());
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export const canCheckInBackground = async () =>
  (await BackgroundTask.getStatusAsync()) ===
  BackgroundTask.BackgroundTaskStatus.Available;

export const startBackgroundCheck = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
