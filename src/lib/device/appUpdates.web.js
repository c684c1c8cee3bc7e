import { toast } from "../feedback";
import { i18n } from "../i18n";
import { onOnlineChange } from "../online";
import { reloadApp } from "./page";

/** Installs the worker that opens the app offline, and offers each new build once it is stored. */
export async function keepAppCurrent() {
  // Browsers have service workers only on HTTPS and localhost.
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;

  let isInstalled = Boolean(workers.controller);
  workers.addEventListener("controllerchange", () => {
    if (isInstalled) {
      toast(i18n.t("common.newVersion"), {
        tone: "info",
        action: { label: i18n.t("common.reload"), onPress: reloadApp },
      });
    }
    isInstalled = true;
  });

  const registration = await workers.register("/app/worker.js").catch(() => {});
  // An upgrade restarts the server, so coming back online is when to look.
  onOnlineChange((online) => online && registration?.update().catch(() => {}));
}
